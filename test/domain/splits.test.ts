import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_GAP_MM } from '../../src/domain/records/personalRecords';
import {
  changeDraftUnit,
  createCheckDraft,
  findLatestFreeDate,
  validateCheckDate,
  validateDraft,
} from '../../src/domain/splits/checkForm';
import { parseGap } from '../../src/domain/splits/gapInput';
import { GAP_FIELDS, getGapSeries, isCheckDue } from '../../src/domain/splits/gaps';
import { convertLength } from '../../src/domain/splits/lengths';
import { DEFAULT_REGION } from '../../src/domain/region';
import { createFormats } from '../../src/i18n/formats';
import { createLog } from '../support/builders';

const unitArbitrary = fc.constantFrom('cm', 'in');

describe('parseGap', () => {
  it.each([
    ['12,5', 'cm', 125],
    ['12.5', 'cm', 125],
    ['12, 5', 'cm', 125],
    [' 12 cm', 'cm', 120],
    ['12СМ.', 'cm', 120],
    ['12.', 'cm', 120],
    [',5', 'cm', 5],
    ['0', 'cm', 0],
    ['100', 'cm', 1000],
    ['125 mm', 'cm', 125],
    ['4”', 'cm', 101.6],
    ['4 дюйма', 'cm', 101.6],
    ['12 cm', 'in', 120],
    ['4 1/2', 'in', 114.3],
    ['4-1/2 inches', 'in', 114.3],
    ['4½', 'in', 114.3],
    ['3/4', 'in', 19.05],
    ['  ', 'cm', null],
  ])('reads "%s" with the unit set to %s as %s mm', (text, unit, gapMm) => {
    expect(parseGap(text, unit)).toEqual({ ok: true, gapMm });
  });

  it.each([
    ['twelve', 'notANumber'],
    ['cm', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['12 5', 'notANumber'],
    ['10-12', 'notANumber'],
    ['1e1', 'notANumber'],
    ['41/2', 'notANumber'],
    ['0/0', 'notANumber'],
    ['-3', 'negative'],
    ['100,1', 'tooLarge'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseGap(text, 'cm')).toEqual({ ok: false, error });
  });

  it('reads back every length that the app displays, in every language', () => {
    const languageArbitrary = fc.constantFrom('en', 'nl', 'ru');
    fc.assert(
      fc.property(
        fc.nat(MAX_GAP_MM),
        unitArbitrary,
        unitArbitrary,
        languageArbitrary,
        (gapMm, unit, defaultUnit, language) => {
          const result = parseGap(createFormats(language, DEFAULT_REGION).length(gapMm, unit), defaultUnit);
          expect(convertLength(result.gapMm, unit)).toBe(convertLength(gapMm, unit));
        },
      ),
    );
  });

  it('never accepts a gap outside the range of the record', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0149 .,/-½"') });
    fc.assert(
      fc.property(textArbitrary, unitArbitrary, (text, unit) => {
        const { ok, gapMm } = parseGap(text, unit);
        return !ok || gapMm === null || (gapMm >= 0 && gapMm <= MAX_GAP_MM);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('the draft of a check', () => {
  const saved = { leftMm: 123, rightMm: 100, sideMm: null };
  const createDraft = (gaps, edits, unit) => ({ ...createCheckDraft(gaps, unit), edits });

  it('keeps the exact value of an unedited field', () => {
    expect(validateDraft(createDraft(saved, { rightMm: '4' }, 'in')).gaps).toEqual({ ...saved, rightMm: 101.6 });
  });

  it('accepts 0 as the only value', () => {
    expect(validateDraft(createDraft(undefined, { sideMm: '0' }, 'cm')).ok).toBe(true);
  });

  it('rejects a form whose values were all cleared', () => {
    expect(validateDraft(createDraft(saved, { leftMm: '', rightMm: '' }, 'cm')).errors.leftMm).toBe('empty');
  });

  it('keeps every length through any changes of unit', () => {
    fc.assert(
      fc.property(fc.nat(390), unitArbitrary, fc.array(unitArbitrary), (tenths, unit, laterUnits) => {
        const draft = createDraft(saved, { leftMm: String(tenths / 10) }, unit);
        expect(validateDraft(laterUnits.reduce(changeDraftUnit, draft))).toEqual(validateDraft(draft));
      }),
    );
  });

  it('reads a value that was too large in the corrected unit', () => {
    const draft = changeDraftUnit(createDraft(undefined, { leftMm: '45' }, 'in'), 'cm');
    expect(validateDraft(draft).gaps.leftMm).toBe(450);
  });
});

describe('the date of a check', () => {
  const measurements = [{ id: '2027-02-28' }, { id: '2027-03-01' }];

  it.each([
    ['2027-02-27', undefined],
    ['2027-02-28', 'dateTaken'],
    ['2027-03-02', 'dateOutOfRange'],
    ['0027-03-01', 'dateOutOfRange'],
    ['', 'dateOutOfRange'],
  ])('%j has the error %s', (date, expected) => {
    expect(validateCheckDate(date, '2027-03-01', measurements)).toBe(expected);
  });

  it('defaults to the latest date without a check', () => {
    expect(findLatestFreeDate(measurements, '2027-03-01')).toBe('2027-02-27');
  });
});

describe('isCheckDue', () => {
  it.each([
    [14, [1, 7, 14]],
    [30, [1, 7, 14, 21, 28, 30]],
  ])('selects, of a %i-day goal, days %j', (dayCount, expected) => {
    const dayIndexes = Array.from({ length: dayCount }, (_, index) => index + 1);
    const logs = dayIndexes.map((dayIndex) => createLog({ dayIndex, advanced: true, finished: dayIndex === dayCount }));
    expect(logs.filter(isCheckDue).map((log) => log.dayIndex)).toEqual(expected);
  });

  it('is false for a repeated day', () => {
    expect(isCheckDue(createLog({ dayIndex: 1, advanced: false }))).toBe(false);
  });
});

describe('getGapSeries', () => {
  it('skips the measurements that lack a field', () => {
    const measurements = [
      { id: '2027-03-01', leftMm: 300, rightMm: null, sideMm: null },
      { id: '2027-03-07', leftMm: 0, rightMm: 200, sideMm: null },
    ];
    expect(getGapSeries(measurements, GAP_FIELDS)).toMatchObject([
      { field: 'leftMm', points: [{ gapMm: 300 }, { gapMm: 0 }] },
      { field: 'rightMm', points: [{ gapMm: 200 }] },
    ]);
  });
});
