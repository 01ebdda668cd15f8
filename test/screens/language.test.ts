import { describe, expect, it, jest } from '@jest/globals';
import { DEFAULT_REGION } from '../../src/domain/region';
import { createFormats } from '../../src/i18n/formats';
import { getStrings } from '../../src/i18n/resources';
import { US_REGION } from '../support/regions';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** A language may spell a count out, as in "one day", so `count` is optional. */
const placeholders = (text) => [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();

describe('translations', () => {
  it('count days in Russian on an engine without Intl.PluralRules', () => {
    const builtIn = Intl.PluralRules;
    delete Intl.PluralRules;
    try {
      jest.isolateModules(() => {
        const t = require('../../src/i18n/translator').translatorFor('ru');
        const streaks = [1, 2, 5, 11, 21].map((count) => t('common.days', { count }));
        expect(streaks).toEqual(['1 день', '2 дня', '5 дней', '11 дней', '21 день']);
      });
    } finally {
      Intl.PluralRules = builtIn;
    }
  });

  it.each(['nl', 'ru'])('in %s have the placeholders of the English', (language) => {
    const english = Object.fromEntries(flatten(getStrings('en')));
    const disagreeing = flatten(getStrings(language)).filter(([key, text]) => {
      const original = english[key] ?? english[key.replace(/_(few|many)$/, '_other')];
      return String(placeholders(text)) !== String(placeholders(original));
    });
    expect(disagreeing).toEqual([]);
  });

  it('in Russian keep the number in the singular form, which 21 and 31 also take', () => {
    const russian = Object.fromEntries(flatten(getStrings('ru')));
    const numberless = Object.keys(russian)
      .filter((key) => key.endsWith('_many') && russian[key].includes('{{count'))
      .filter((key) => !russian[key.replace(/many$/, 'one')].includes('{{count'));
    expect(numberless).toEqual([]);
  });
});

describe('formats', () => {
  const { clock, duration } = createFormats('en', DEFAULT_REGION);

  it('round a length to the unit that a person would say', () => {
    const lengths = [45, 59.6, 310, 3600, 4800, 7200].map((seconds) => duration(seconds).replace(/\s/g, ' '));
    expect(lengths).toEqual(['45 s', '1 min', '5 min', '60 min', '1 h 20 min', '2 h']);
  });

  it('show zero on a countdown only once it has run out', () => {
    expect([65, 59.2, 0.1, 0, -1].map(clock)).toEqual(['1:05', '1:00', '0:01', '0:00', '0:00']);
  });

  it('name a date in the chosen language', () => {
    expect(createFormats('nl', US_REGION).date('2027-10-31', 'full')).toBe('zondag 31 oktober');
  });

  it.each([
    ['US', 'October 31, 2027'],
    ['GB', '31 October 2027'],
    ['RU', '31 October 2027'],
  ])('order an English date for the region %s', (code, expected) => {
    expect(createFormats('en', { ...DEFAULT_REGION, code }).date('2027-10-31')).toBe(expected);
  });

  it('separate the digits of a number as the region does', () => {
    expect(createFormats('en', { ...DEFAULT_REGION, code: 'DE' }).number(1250.5)).toBe('1.250,5');
  });

  it.each([
    ['00:05', DEFAULT_REGION, /^00:05$/],
    ['00:05', US_REGION, /^12:05\sAM$/],
    ['20:00', { ...US_REGION, uses24HourClock: true }, /^20:00$/],
  ])('show %s on the clock of %j', (localTime, region, expected) => {
    expect(createFormats('en', region).localTime(localTime)).toMatch(expected);
  });
});
