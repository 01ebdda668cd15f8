import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexItems } from '../../../src/domain/admin/item';
import { buildExportTable } from '../../../src/domain/admin/spreadsheet/exportRows';
import { buildSaves, planImport } from '../../../src/domain/admin/spreadsheet/importPlan';
import { getTranslationCoverage } from '../../../src/domain/admin/translations';
import { createEditorArbitrary, SAMPLE_ITEMS } from './support/arbitraries';
import { createDraftExercise, createDraftProgramme, createDraftTerm, editItem, saveItem } from './support/items';

const plie = createDraftExercise();
const rewordedPlie = editItem(plie, ({ cues }) => (cues[0].text.en = 'Bend softly'));

/** Returns the rows as objects keyed by header. */
function exportRecords(items, options) {
  const defaults = { translations: ['nl'], programmeId: null, onlyIncomplete: false };
  const { columns, rows } = buildExportTable(indexItems(items), { ...defaults, ...options });
  return rows.map((row) => Object.fromEntries(columns.map(({ header }, index) => [header, row[index]])));
}

const exportFirstCue = (item, edits) => ({ ...exportRecords([item]).find(({ Part }) => Part === 'Cue 1'), ...edits });
const toRows = (records) => [Object.keys(records[0]), ...records.map(Object.values)];
const planRows = (rows, items = [plie]) => planImport([{ name: 'Texts', rows }], indexItems(items));
const planRecords = (records, items) => planRows(toRows(records), items);

function importRecords(records, item) {
  const [save] = buildSaves([{ item, version: 'v1' }], planRecords(records, [item]).edits);
  return saveItem(save.item, item);
}

describe('export', () => {
  test('a row has the text’s context, limits and languages', () => {
    expect(exportFirstCue(plie)).toEqual({
      Item: 'Title of plie (exercise)',
      Part: 'Cue 1',
      'Seconds to say it': 10,
      'Character limit': 400,
      English: 'Bend',
      Dutch: 'Bend (nl)',
      'Dutch status': '',
      Reference: expect.stringMatching(/^exercises\/plie\/cues\.0\.text\//),
    });
  });

  test('the last cue may last until the end of the exercise', () => {
    expect(exportRecords([plie]).find(({ Part }) => Part === 'Cue 3')['Seconds to say it']).toBe(40);
  });

  test('a programme comes with its exercises and their terms, once each', () => {
    const items = [
      createDraftProgramme({ plan: [['plie'], ['plie']] }),
      createDraftExercise({ termIds: ['turnout'] }),
      createDraftExercise({ id: 'unused' }),
      createDraftTerm(),
    ];

    const titles = exportRecords(items, { programmeId: 'course' }).filter(({ Part }) => /^(Title|Name)$/.test(Part));

    expect(titles.map(({ English }) => English)).toEqual(['Title of course', 'Title of plie', 'Name of turnout']);
  });

  test('it can be limited to missing and outdated translations', () => {
    const item = editItem(rewordedPlie, ({ title }) => delete title.nl);

    const statuses = exportRecords([item], { onlyIncomplete: true }).map((record) => record['Dutch status']);

    expect(statuses).toEqual(['Missing', 'Outdated. The English was: Bend']);
  });
});

describe('import', () => {
  test('an edited cell reaches its cue after the cue has moved', () => {
    const moved = editItem(plie, ({ cues }) => (cues[0].atSec = 50));

    const { cues } = importRecords([exportFirstCue(plie, { Dutch: 'Buig' })], moved);

    expect(cues.map(({ text }) => text.nl)).toEqual(['Hold (nl)', 'Rise (nl)', 'Buig']);
  });

  test('edited English outdates only the translations that were not edited with it', () => {
    const item = importRecords([exportFirstCue(plie, { English: 'Sink', Dutch: 'Zak' })], plie);

    expect(getTranslationCoverage(item).outdated).toEqual(['ru']);
  });

  test.for(['OK', 'ok.', 'ОК'])('the status %s confirms an outdated translation', (status) => {
    const item = importRecords([exportFirstCue(rewordedPlie, { 'Dutch status': status })], rewordedPlie);

    expect(getTranslationCoverage(item).outdated).toEqual(['ru']);
  });

  test('other kinds of space are not an edit', () => {
    const record = exportFirstCue(plie, { English: 'Bend\0', Dutch: ' Bend\u00A0\t(nl)\r\n' });

    expect(planRecords([record]).edits).toEqual([]);
  });

  test('importing a file again changes nothing', () => {
    const records = [exportFirstCue(plie, { English: 'Sink', Dutch: 'Zak' })];

    expect(planRecords(records, [importRecords(records, plie)]).edits).toEqual([]);
  });

  test.for([
    ['nl', 'The Dutch has changed since the export'],
    ['en', 'The English has changed since the export, to “Other”'],
    ['ru', null],
  ])('after the %s text changed in the draft, a Dutch edit has the conflict %j', ([language, conflict]) => {
    const changed = editItem(plie, ({ cues }) => (cues[0].text[language] = 'Other'));

    expect(planRecords([exportFirstCue(plie, { Dutch: 'Buig' })], [changed]).edits).toMatchObject([{ conflict }]);
  });

  test.for([
    [{ Dutch: '' }, 'Its Dutch cell is empty'],
    [{ Dutch: 'x'.repeat(401) }, 'Its Dutch has 401 characters; the limit is 400'],
    [{ Dutch: new Date(0) }, 'date'],
    [{ Dutch: '#NAAM?' }, 'formula'],
    [{ Dutch: 'Buig', Reference: 'exercises/plie' }, 'Reference'],
    [{ Dutch: 'Buig', Reference: 'exercises/plie/cues.99.text/en-00000000' }, 'no longer in the draft'],
  ])('a row is skipped with its cause (%#)', ([edits, reason]) => {
    expect(planRecords([exportFirstCue(plie, edits)])).toMatchObject({
      edits: [],
      skippedRows: [{ rowLabel: 'Row 2', reason: expect.stringContaining(reason) }],
    });
  });

  test('a renamed language column is reported', () => {
    const { Dutch, ...record } = exportFirstCue(plie);

    expect(planRecords([{ ...record, Vertaling: 'Buig' }]).missingColumns).toEqual(['nl']);
  });

  test.for([
    ['no header row', [['Name'], ['Plié']], /no header row/],
    ['two columns for one language', [['Reference', 'Dutch', 'DUTCH']], /Two columns are headed “Dutch”/],
    [
      'two edits of one text',
      toRows(['Buig', 'Zak'].map((Dutch) => exportFirstCue(plie, { Dutch }))),
      /Row 2 and Row 3/,
    ],
  ])('a file with %s is rejected', ([, rows, expectedMessage]) => {
    expect(() => planRows(rows)).toThrow(expectedMessage);
  });

  test('an unedited export changes nothing, whatever has happened to the draft since', () => {
    const records = exportRecords(SAMPLE_ITEMS, { translations: ['nl', 'ru'] });
    fc.assert(
      fc.property(createEditorArbitrary('editor'), (applyEdits) => {
        expect(planRecords(records, SAMPLE_ITEMS.map(applyEdits))).toMatchObject({ edits: [], skippedRows: [] });
      }),
    );
  });

  test('the result is the same under a title, upper-case headers, extra cells and any order', () => {
    const records = exportRecords([plie]).map((record, index) => ({
      ...record,
      Dutch: `Tekst ${index}`,
      Note: 'seen',
    }));
    const [headers, ...rows] = toRows(records);
    const shuffle = (list) => fc.shuffledSubarray(list, { minLength: list.length });
    fc.assert(
      fc.property(shuffle([...headers.keys()]), shuffle([...rows, [], []]), (columnOrder, shuffledRows) => {
        const table = [headers.map((header) => ` ${header.toUpperCase()}`), ...shuffledRows];
        const { edits } = planRows([['For Marieke'], ...table.map((row) => columnOrder.map((index) => row[index]))]);
        const entries = [{ item: plie, version: 'v1' }];
        expect(buildSaves(entries, edits)).toEqual(buildSaves(entries, planRecords(records).edits));
      }),
    );
  });
});
