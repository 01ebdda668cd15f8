import { getCalendars, getLocales } from 'expo-localization';
import { DEFAULT_REGION, type Region } from '../domain/region';

export function getRegion(): Region {
  const [{ regionCode, measurementSystem }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    code: regionCode,
    // Both platforms number the weekdays from 1 for Sunday.
    firstWeekday: firstWeekday ? firstWeekday - 1 : DEFAULT_REGION.firstWeekday,
    uses24HourClock: uses24hourClock ?? DEFAULT_REGION.uses24HourClock,
    lengthUnit: measurementSystem === 'us' ? 'in' : 'cm',
  };
}
