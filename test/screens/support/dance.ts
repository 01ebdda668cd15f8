import { act } from '@testing-library/react-native';
import { settled } from '../../support/fakePhone';

const STRIDE_SEC = 5;

/** Lets this many seconds pass on the phone, in strides short enough for each next exercise to load. */
export async function dance(phone, seconds) {
  for (let left = seconds; left > 0; left -= STRIDE_SEC) {
    await act(async () => {
      phone.clock.advance(Math.min(left, STRIDE_SEC) * 1000);
      await settled();
    });
  }
}
