import { expect, jest, test } from '@jest/globals';
import { getCalendars, getLocales } from 'expo-localization';
import { DEFAULT_REGION } from '../../src/domain/region';
import { getRegion } from '../../src/services/region';
import { US_REGION } from '../support/regions';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
const { Weekday } = jest.requireActual('expo-localization');

test('reads the settings of a phone in the United States', () => {
  getLocales.mockReturnValue([{ regionCode: 'US', measurementSystem: 'us' }]);
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.SUNDAY, uses24hourClock: false }]);
  expect(getRegion()).toEqual(US_REGION);
});

test('uses the default for each setting that the phone does not report', () => {
  getLocales.mockReturnValue([{ regionCode: null, measurementSystem: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);
  expect(getRegion()).toEqual(DEFAULT_REGION);
});
