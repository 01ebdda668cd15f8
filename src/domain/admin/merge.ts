import { diff3Merge } from 'node-diff3';
import { LANGUAGES, type Language } from '../language';
import { isSameContent } from './content';
import { isBlankText, type DraftText } from './draftSchemas';
import type { Field, Fields, ListField } from './fieldTypes';
import type { Item } from './item';
import { getTranslationSource, TRANSLATED_LANGUAGES } from './translations';
import {
  getChildLocation,
  getElementField,
  getElementLocation,
  ROOT_LOCATION,
  toTree,
  updateTree,
  type FieldLocation,
  type ListElement,
  type Tree,
} from './tree';

export type MergeSide = 'local' | 'remote';

/** Two edits and their common ancestor. */
export type Versions<Value = unknown> = Record<'base' | MergeSide, Value>;

/** A field that both sides changed differently. A removed group or list element is null or undefined. */
export interface Conflict extends FieldLocation, Versions {
  field: Field;
  language?: Language;
}

type ResolveConflict = (conflict: Conflict) => MergeSide;

export function mapVersions<From, To>({ base, local, remote }: Versions<From>, map: (value: From) => To): Versions<To> {
  return { base: map(base), local: map(local), remote: map(remote) };
}

/** Returns the side that changed, and calls `resolve` if both did. */
function chooseSide({ base, local, remote }: Versions, resolve: () => MergeSide): MergeSide {
  if (isSameContent(local, base) || isSameContent(local, remote)) return 'remote';
  return isSameContent(remote, base) ? 'local' : resolve();
}

/** Returns the keys of both sides, in the order of the side that moved any. Other keys follow their predecessor. */
function mergeOrder(keys: Versions<string[]>, resolve: () => MergeSide): string[] {
  const isCommon = (key: string) => Object.values(keys).every((list) => list.includes(key));
  const commonKeys = mapVersions(keys, (list) => list.filter(isCommon));
  const [primary, secondary] =
    chooseSide(commonKeys, resolve) === 'local' ? [keys.local, keys.remote] : [keys.remote, keys.local];
  const order = [...primary];
  let insertionIndex = 0;
  for (const key of secondary) {
    if (!order.includes(key)) order.splice(insertionIndex, 0, key);
    insertionIndex = order.indexOf(key) + 1;
  }
  return order;
}

function mergeSet(sets: Versions<string[]>, resolve: () => MergeSide): string[] {
  const isRemoved = (member: string) =>
    sets.base.includes(member) && !(sets.local.includes(member) && sets.remote.includes(member));
  return mergeOrder(sets, resolve).filter((member) => !isRemoved(member));
}

function mergeSequence(sequences: Versions<string[]>, resolve: () => MergeSide): string[] {
  const regions = diff3Merge(sequences.local, sequences.base, sequences.remote);
  return regions.some(({ conflict }) => conflict) ? sequences[resolve()] : regions.flatMap(({ ok = [] }) => ok);
}

function mergeText(nullableTexts: Versions<DraftText | null>, resolve: (language: Language) => MergeSide) {
  const texts = mapVersions(nullableTexts, (text): DraftText => text ?? { en: '' });
  const merged: DraftText = { en: '' };
  for (const language of LANGUAGES) {
    const values = mapVersions(texts, (text) => text[language] ?? '');
    const value = values[chooseSide(values, () => resolve(language))];
    if (value) merged[language] = value;
  }
  for (const language of TRANSLATED_LANGUAGES.filter((language) => merged[language])) {
    const sources = [texts.local, texts.remote]
      .filter((text) => text[language] === merged[language])
      .map((text) => getTranslationSource(text, language));
    const source = sources.includes(merged.en) ? merged.en : sources[0];
    merged.translatedFrom = { ...merged.translatedFrom, [language]: source };
  }
  return isBlankText(merged) && Object.values(nullableTexts).includes(null) ? null : merged;
}

function mergeList(
  [name, field]: [string, ListField],
  lists: Versions<ListElement[]>,
  parent: FieldLocation,
  resolve: ResolveConflict,
): Tree[] {
  const { sortField } = field;
  const keys = mapVersions(lists, (list) => list.map(({ key }) => key));
  const resolveOrder = () => resolve({ ...getChildLocation(parent, name, field.label), field, ...lists });
  const order = mergeOrder(keys, sortField ? () => 'local' : resolveOrder);
  const merged = order.flatMap((key, index) => {
    const location = getElementLocation(parent, [name, field], { key, index });
    const elements = mapVersions(lists, (list) => list.find((element) => element.key === key));
    const element = mergeField(getElementField(field), elements, location, resolve);
    return element ? [element as Tree] : [];
  });
  return sortField ? merged.sort((a, b) => Number(a[sortField]) - Number(b[sortField])) : merged;
}

function mergeField(
  field: Exclude<Field, ListField>,
  values: Versions,
  location: FieldLocation,
  resolve: ResolveConflict,
): unknown {
  const conflict = { ...location, field, ...values };
  switch (field.type) {
    case 'text':
      return mergeText(values as Versions<DraftText | null>, (language) =>
        resolve({ ...conflict, path: `${location.path}.${language}`, language }),
      );
    case 'set':
      return mergeSet(values as Versions<string[]>, () => resolve(conflict));
    case 'sequence':
      return mergeSequence(values as Versions<string[]>, () => resolve(conflict));
    case 'group':
    case 'value':
      // A group that either side added or removed is merged as one value.
      return field.type === 'group' && Object.values(values).every(Boolean)
        ? mergeTree(field.fields, values as Versions<Tree>, location, resolve)
        : values[chooseSide(values, () => resolve(conflict))];
  }
}

function mergeTree(fields: Fields, trees: Versions<Tree>, parent: FieldLocation, resolve: ResolveConflict): Tree {
  const merged = { ...trees.local };
  for (const [name, field] of Object.entries(fields)) {
    const values = mapVersions(trees, (tree) => tree[name]);
    merged[name] =
      field.type === 'list'
        ? mergeList([name, field], values as Versions<ListElement[]>, parent, resolve)
        : mergeField(field, values, getChildLocation(parent, name, field.label), resolve);
  }
  return merged;
}

/**
 * Three-way merge of items with complete editing metadata. Each conflict takes the side that `resolutions` gives for its
 * path, or else the local side. Every translation in the result has an explicit `translatedFrom`.
 */
export function mergeItems(
  items: Versions<Item>,
  resolutions: Readonly<Record<string, MergeSide>> = {},
): { item: Item; conflicts: Conflict[] } {
  const conflicts: Conflict[] = [];
  const item = updateTree(items.local, (fields) =>
    mergeTree(fields, mapVersions(items, toTree), ROOT_LOCATION, (conflict) => {
      conflicts.push(conflict);
      return resolutions[conflict.path] ?? 'local';
    }),
  );
  return { item, conflicts };
}
