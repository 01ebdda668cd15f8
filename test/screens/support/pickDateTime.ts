import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { tap } from './openApp';

/** Picks `instant` in the platform's picker. `label` is 'Date' or 'Time'. */
export async function pickDateTime(label, instant) {
  const nativeEvent = { timestamp: Date.parse(instant), utcOffset: 0 };
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent });
  } else {
    const action = `${label.toLowerCase()}SetAction`;
    NativeModules[`RNC${label}Picker`].open.mockResolvedValueOnce({ action, ...nativeEvent });
    await tap(new RegExp(`^${label}`));
  }
}
