import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform, Text } from 'react-native';
import { ReloadOnRemount } from '../../src/components/common/ReloadOnRemount';
import { speech } from '../../src/services/playback/expo/speech';
import { expoSpeech } from '../screens/support/expoPlayers';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));

const say = (language) => speech.say('text', { language, volume: 1, rate: 1 });

beforeEach(() => {
  expoSpeech.speak.mockClear();
  expoSpeech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-US' }, { language: 'nl-BE' }]);
});

test.each([
  ['nl', 1],
  ['ru', 0],
])('with English and Flemish voices, text in %s is spoken %d times', async (language, expectedCount) => {
  say(language);
  await new Promise(setImmediate);
  expect(expoSpeech.speak).toHaveBeenCalledTimes(expectedCount);
});

test('stop cancels text that is waiting for the list of voices', async () => {
  say('en');
  speech.stop();
  await new Promise(setImmediate);
  expect(expoSpeech.speak).not.toHaveBeenCalled();
});

test('a second mount of the root reloads the app instead of rendering it, on Android only', () => {
  const isAndroid = Platform.OS === 'android';
  render(<Text>App</Text>, { wrapper: ReloadOnRemount }).unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  render(<Text>App</Text>, { wrapper: ReloadOnRemount });
  expect(reloadAppAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(screen.queryAllByText('App')).toHaveLength(isAndroid ? 0 : 1);
});
