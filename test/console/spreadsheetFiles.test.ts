import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_FILE_MB, readSheets, writeTable } from '../../admin/spreadsheet/files';
import { normalizeText } from '../../src/domain/admin/spreadsheet/sheet';

const COLUMNS = [
  { header: 'English', role: 'text' },
  { header: 'Reference', role: 'reference' },
];

const writeTexts = (texts, format) =>
  writeTable({ columns: COLUMNS, rows: texts.map((text) => [text, 'ref']) }, format);
const readRows = async (content, name = 'texts.csv') => (await readSheets(new File([content], name)))[0].rows;

const textArbitrary = fc
  .oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...`=+-@'",;\n\t<&я1/ `) }),
    fc.constantFrom('=SUM(A1)', "'=1", "'s Avonds", '007', 'TRUE', '_x0041_'),
  )
  .map(normalizeText)
  .filter((text) => text && !text.includes('\uFFFD'));

test.for(['xlsx', 'csv'])('any text survives a round trip through %s', async (format) => {
  const checkRoundTrip = async (texts) => {
    const [, ...rows] = await readRows(await writeTexts(texts, format), `texts.${format}`);
    expect(rows.map(([text]) => text)).toEqual(texts);
  };
  await fc.assert(fc.asyncProperty(fc.array(textArbitrary, { minLength: 20 }), checkRoundTrip), { numRuns: 10 });
});

test('no CSV cell starts like a formula', async () => {
  const csv = await (await writeTexts(['=1+1', '+1', '-1', '@A1'], 'csv')).text();

  expect(csv.split('\r\n').slice(1)).toEqual([`"'=1+1",ref`, `"'+1",ref`, `"'-1",ref`, `"'@A1",ref`]);
});

test.for([
  ['semicolons and a byte-order mark', '\uFEFFEnglish;Reference\r\nBend, hold, rise;ref'],
  ['tabs', 'English\tReference\nBend, hold, rise\tref'],
  ['a title with commas', 'Texts, Dutch, March\n\nEnglish;Reference\nBend, hold, rise;ref'],
])('a CSV file with %s is read', async ([, csv]) => {
  expect((await readRows(csv)).at(-1)).toEqual(['Bend, hold, rise', 'ref']);
});

test.for([
  ['Windows-1252', Buffer.from('English,Reference\nPlié,ref', 'latin1'), 'texts.csv', /not UTF-8/],
  ['UTF-16', Buffer.from('\uFEFFEnglish,Reference', 'utf16le'), 'texts.csv', /not UTF-8/],
  [
    'Cyrillic replaced by question marks',
    'Russian,Reference\n???????? ??????,ref',
    'texts.csv',
    /Row 2 has question marks/,
  ],
  ['an unclosed quote', 'English,Reference\n"Bend,ref\nRise,ref', 'texts.csv', /Row 2 has a quotation mark/],
  ['an empty file', '', 'texts.xlsx', /empty/],
  ['a damaged workbook', 'PK', 'texts.xlsx', /damaged/],
  ['another format', 'PK', 'texts.numbers', /Only .xlsx and CSV/],
])('%s is rejected with its cause', async ([, content, name, expectedMessage]) => {
  await expect(readRows(content, name)).rejects.toThrow(expectedMessage);
});

test('a file over the size limit is rejected unread', async () => {
  await expect(readSheets({ name: 'texts.csv', size: MAX_FILE_MB * 1_000_000 + 1 })).rejects.toThrow(/larger than/);
});
