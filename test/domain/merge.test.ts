import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { CONCERNS, LEVELS } from '../../src/domain/catalogue/vocabulary';
import { RECORD_DESCRIPTORS } from '../../src/domain/records/kinds';
import { mergeRecords, trackChanges } from '../../src/domain/records/taggedRecord';
import format1Database from '../fixtures/server-format-1.json';
import { createLog, createMeasurement } from '../support/builders';

const anyGap = fc.constantFrom(null, 0, 300);

/** A kind, the fields that all versions of one record share, and the fields in which they differ. */
const CASES = [
  ['enrollments', { id: 'run', programmeId: 'splits', startedAt: '2027-03-01' }, { closed: fc.boolean() }],
  ['activeGoals', { id: 'active', since: '2027-03-01' }, { programmeId: fc.constantFrom(null, 'splits', 'posture') }],
  [
    'reminders',
    { id: 'daily', enrollmentId: null, pushToken: null },
    { enabled: fc.boolean(), localTime: fc.constantFrom('07:00', '09:00') },
  ],
  ['preferences', { id: 'level' }, { value: fc.constantFrom(...LEVELS) }],
  ['preferences', { id: 'goEasyOn' }, { value: fc.subarray([...CONCERNS]) }],
  ['measurements', { id: '2027-03-01' }, { leftMm: anyGap, rightMm: anyGap, sideMm: anyGap }],
  ['favouriteExercises', { id: 'step-1' }, {}],
  ['savedClasses', { id: 'mine' }, { name: fc.constantFrom('A', 'B'), exerciseIds: fc.subarray(['a', 'b']) }],
];

/** Timestamps come from a small range, so that ties are common. */
function anyVersion(kind, constantFields, variableFields) {
  const anyEdit = fc.record(
    { ...variableFields, updatedAt: fc.nat(4), deletedAt: fc.nat(1) },
    { requiredKeys: ['updatedAt', ...Object.keys(variableFields)] },
  );
  const applyEdit = (base, edit) => trackChanges(base, { kind, record: { ...constantFields, ...edit } }).record;
  return fc
    .array(anyEdit, { minLength: 1, maxLength: 3 })
    .map((edits) => edits.toSorted((a, b) => a.updatedAt - b.updatedAt).reduce(applyEdit, undefined));
}

const LOG = createLog();
const anyLogCopy = fc
  .record({ name: fc.constant('Mondays'), utcOffsetMinutes: fc.constant(60) }, { requiredKeys: [] })
  .map((optionalFields) => ({ ...LOG, ...optionalFields }));

describe.each([
  { kind: 'logs', id: 'any', anyRecord: anyLogCopy },
  ...CASES.map(([kind, constantFields, variableFields]) => ({
    kind,
    id: constantFields.id,
    anyRecord: anyVersion(kind, constantFields, variableFields),
  })),
])('the merge of $kind with id $id', ({ kind, anyRecord }) => {
  const merge = (a, b) => mergeRecords(a, { kind, record: b }).record;
  const check = (predicate) =>
    fc.assert(
      fc.property(anyRecord, anyRecord, anyRecord, (a, b, c) => void predicate(a, b, c)),
      { numRuns: 300 },
    );

  test('is commutative', () => check((a, b) => expect(merge(a, b)).toEqual(merge(b, a))));
  test('is associative', () => check((a, b, c) => expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)))));
  test('is idempotent', () => check((a) => expect(merge(a, a)).toEqual(a)));
  test('is a valid record', () =>
    check((a, b) => expect(v.parse(RECORD_DESCRIPTORS[kind].schema, merge(a, b))).toEqual(merge(a, b))));
});

test.each([
  ['reminders', { id: 'daily', enabled: false }, { enabled: true }],
  ['measurements', createMeasurement({ leftMm: 300 }), { leftMm: 280 }],
])('an edit of %s keeps a field that its writer does not know', (kind, content, changes) => {
  const stored = { ...content, updatedAt: 1, newerField: 'kept' };
  const edited = trackChanges(stored, { kind, record: { ...content, ...changes, updatedAt: 2 } });
  expect(mergeRecords(stored, edited).record).toMatchObject({ ...changes, newerField: 'kept' });
});

// The server would store a default as if version 1.0.0 had chosen it.
test('no schema adds a default to a format 1 record', () => {
  const storedRecords = Object.values(format1Database).filter((document) => document.kind);
  expect(storedRecords).toHaveLength(10);
  for (const { kind, json } of storedRecords) {
    expect(v.parse(RECORD_DESCRIPTORS[kind].schema, JSON.parse(json))).toEqual(JSON.parse(json));
  }
});
