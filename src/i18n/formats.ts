import type { Language } from '../domain/language';
import type { Region } from '../domain/region';
import { convertLength, type LengthUnit } from '../domain/splits/lengths';
import type { LocalDate } from '../domain/values';
import { translatorFor } from './translator';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

const FALLBACK_LOCALES: Record<Language, string> = { en: 'en-GB', nl: 'nl-NL', ru: 'ru-RU' };

/** The examples are for en-GB. */
const DATE_STYLES = {
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Thursday 7 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** Thursday */
  longWeekday: { weekday: 'long' },
  /** January */
  month: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** For a pair that it has no data for, such as en-RU, `Intl` would use the formats of the United States. */
function resolveLocale(language: Language, regionCode: string | null): string {
  const locale = `${language}-${regionCode}`;
  const isSupported = regionCode && new Intl.NumberFormat(locale).resolvedOptions().locale === locale;
  return isSupported ? locale : FALLBACK_LOCALES[language];
}

/** Words follow `language`. The order of a date, the separators in a number and the clock follow `region`. */
export function createFormats(language: Language, region: Region) {
  const t = translatorFor(language);
  const locale = resolveLocale(language, region.code);
  const timeOptions: Intl.DateTimeFormatOptions = region.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  /** A calendar date parses as midnight UTC, so it is printed in UTC to stay the same day in every zone. */
  function formatDate(date: LocalDate, style: DateStyle = 'long'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(new Date(date));
  }

  return {
    date: formatDate,

    /** A month as a title: Maart 2027. `Intl` alone gives "maart 2027" and "март 2027 г.". */
    month: (date: LocalDate): string => {
      const name = formatDate(date, 'month');
      return `${name.charAt(0).toUpperCase()}${name.slice(1)} ${new Date(date).getUTCFullYear()}`;
    },

    /** The time of day in the device's zone: 08:05 or 8:05 AM. */
    time: (instant: string | number | Date): string => new Date(instant).toLocaleTimeString(locale, timeOptions),

    /** The same for a time of day given as HH:mm. */
    localTime: (localTime: string): string =>
      new Date(`1970-01-01T${localTime}:00Z`).toLocaleTimeString(locale, { ...timeOptions, timeZone: 'UTC' }),

    /** A countdown or an exact length: 1:05. */
    clock: (seconds: number): string => {
      const whole = Math.max(0, Math.ceil(seconds));
      return `${Math.floor(whole / SECONDS_PER_MINUTE)}:${String(whole % SECONDS_PER_MINUTE).padStart(2, '0')}`;
    },

    /** A rounded length: 45 s, 5 min, 1 h 20 min. */
    duration: (seconds: number): string => {
      if (Math.round(seconds) < SECONDS_PER_MINUTE) return t('common.units.sec', { count: Math.round(seconds) });
      const total = Math.round(seconds / SECONDS_PER_MINUTE);
      if (total <= MINUTES_PER_HOUR) return t('common.units.min', { count: total });
      const hours = t('common.units.hour', { count: Math.floor(total / MINUTES_PER_HOUR) });
      const minutes = total % MINUTES_PER_HOUR;
      return minutes === 0 ? hours : `${hours} ${t('common.units.min', { count: minutes })}`;
    },

    /** Whole minutes without a unit. A positive duration is never shown as 0: 1,250 or <1. */
    minutes: (seconds: number): string => {
      const minutes = Math.round(seconds / SECONDS_PER_MINUTE);
      return minutes === 0 && seconds > 0 ? '<1' : numberFormat.format(minutes);
    },

    /** 1,250.5 or 1.250,5. */
    number: (value: number): string => numberFormat.format(value),

    /** 12.5 cm or 4.25 in. */
    length: (lengthMm: number, unit: LengthUnit): string =>
      `${numberFormat.format(convertLength(lengthMm, unit))}\u00A0${t(`tracker.unitSymbols.${unit}`)}`,
  };
}

export type Formats = ReturnType<typeof createFormats>;
