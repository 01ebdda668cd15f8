import { getLocales } from 'expo-localization';
import { DAYS_PER_WEEK } from '../domain/progress/weeks';
import { DEFAULT_REGION, type Region } from '../domain/region';

/** Firefox lacks `getWeekInfo`. `firstDay` runs from 1 for Monday to 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser, expo-localization reports no first weekday, clock or measurement system. */
export function getRegion(): Region {
  const [{ regionCode, languageTag }] = getLocales();
  // A tag without a region can be one that `Intl` rejects, such as "C" on Linux.
  if (!regionCode) return DEFAULT_REGION;

  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return {
    code: regionCode,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? DEFAULT_REGION.firstWeekday) % DAYS_PER_WEEK,
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    lengthUnit: regionCode === 'US' ? 'in' : 'cm',
  };
}
