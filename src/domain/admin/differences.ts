import * as v from 'valibot';
import { LANGUAGES, LanguageSchema, type Language, type LocalizedText } from '../language';
import type { DataField, Field, Fields, ListField } from './fieldTypes';
import type { Item, TitleLookup } from './item';
import {
  getChildLocation,
  getElementField,
  getElementLocation,
  getItemFields,
  ROOT_LOCATION,
  toTree,
  type FieldLocation,
  type ListElement,
  type Tree,
} from './tree';

/** One field's change as editors read it. An absent value is an empty string. */
export const DifferenceSchema = v.object({
  label: v.string(),
  language: v.optional(LanguageSchema),
  before: v.string(),
  after: v.string(),
});
export type Difference = v.InferOutput<typeof DifferenceSchema>;

interface Pair<Value> {
  before: Value | undefined;
  after: Value | undefined;
}

function formatData(field: DataField, value: unknown, getTitle: TitleLookup): string {
  if (field.format) return field.format(value);
  const formatMember = (id: string) =>
    field.target ? getTitle({ kind: field.target, id }) : (field.names?.[id] ?? id);
  const members = [value].flat().map(String);
  return members.map(formatMember).join(field.type === 'sequence' ? '\n' : ', ');
}

export function formatFieldValue(
  field: Field,
  value: unknown,
  getTitle: TitleLookup,
  language: Language = 'en',
): string {
  if (value === null || value === undefined) return '';
  switch (field.type) {
    case 'text':
      return (value as LocalizedText)[language] ?? '';
    case 'group':
      return diffTrees(field.fields, { before: undefined, after: value as Tree }, ROOT_LOCATION, getTitle)
        .map(({ label, after }) => (label ? `${label}: ${after}` : after))
        .join('\n');
    case 'list':
      return (value as Tree[])
        .map((element) => formatFieldValue(getElementField(field), element, getTitle).split('\n', 1).join())
        .map((firstLine, index) => `${field.elementLabel} ${index + 1}. ${firstLine}`)
        .join('\n');
    default:
      return formatData(field, value, getTitle);
  }
}

function diffLists(
  [name, field]: [string, ListField],
  { before = [], after = [] }: Pair<ListElement[]>,
  parent: FieldLocation,
  getTitle: TitleLookup,
): Difference[] {
  const beforeKeys = before.map(({ key }) => key);
  const afterKeys = after.map(({ key }) => key);
  const commonKeysBefore = beforeKeys.filter((key) => afterKeys.includes(key));
  const commonKeysAfter = afterKeys.filter((key) => beforeKeys.includes(key));
  const formatPosition = (index: number) => `${field.elementLabel} ${index + 1}`;

  return [...beforeKeys.filter((key) => !afterKeys.includes(key)), ...afterKeys].flatMap((key) => {
    const [beforeIndex, afterIndex] = [beforeKeys.indexOf(key), afterKeys.indexOf(key)];
    const index = afterIndex < 0 ? beforeIndex : afterIndex;
    const location = getElementLocation(parent, [name, field], { key, index });
    const elements = { before: before[beforeIndex], after: after[afterIndex] };
    const differences = diffTrees(field.fields, elements, location, getTitle);
    const isMoved = beforeIndex !== afterIndex && commonKeysBefore.indexOf(key) !== commonKeysAfter.indexOf(key);
    const move = { label: location.label, before: formatPosition(beforeIndex), after: formatPosition(afterIndex) };
    return isMoved ? [move, ...differences] : differences;
  });
}

function diffTrees(fields: Fields, trees: Pair<Tree>, parent: FieldLocation, getTitle: TitleLookup): Difference[] {
  return Object.entries(fields).flatMap(([name, field]) => {
    const values = { before: trees.before?.[name], after: trees.after?.[name] };
    const location = getChildLocation(parent, name, field.label);
    if (field.type === 'list') return diffLists([name, field], values as Pair<ListElement[]>, parent, getTitle);
    if (field.type === 'group') return diffTrees(field.fields, values as Pair<Tree>, location, getTitle);

    return (field.type === 'text' ? LANGUAGES : [undefined]).flatMap((language) => {
      const formatValues = (formatReference: TitleLookup) => ({
        before: formatFieldValue(field, values.before, formatReference, language),
        after: formatFieldValue(field, values.after, formatReference, language),
      });
      // Compared by id, because two items may share a title.
      const { before, after } = formatValues(({ id }) => id);
      return before === after ? [] : { label: location.label, language, ...formatValues(getTitle) };
    });
  });
}

/** Compares two versions of an item with element keys. `before` is undefined if it is new, `after` if it is removed. */
export function listDifferences({ before, after }: Pair<Item>, getTitle: TitleLookup): Difference[] {
  const item = after ?? before;
  if (!item) return [];
  const trees = { before: before && toTree(before), after: after && toTree(after) };
  return diffTrees(getItemFields(item), trees, ROOT_LOCATION, getTitle);
}
