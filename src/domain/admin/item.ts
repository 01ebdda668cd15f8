import * as v from 'valibot';
import type { LocalizedText } from '../language';
import type { DraftExercise, DraftProgramme, DraftTerm } from './draftSchemas';

export const ITEM_KINDS = ['exercises', 'programmes', 'terms'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** An authored catalogue with its editing metadata. */
export interface DraftCatalogue {
  exercises: DraftExercise[];
  programmes: DraftProgramme[];
  terms: DraftTerm[];
}
export type Item<Kind extends ItemKind = ItemKind> = DraftCatalogue[Kind][number];

/** Items of every kind by `formatItemKey`. */
export type ItemIndex = ReadonlyMap<string, Item>;

export const MAX_ITEMS: Record<ItemKind, number> = { exercises: 5000, programmes: 500, terms: 2000 };

export interface ItemReference {
  kind: ItemKind;
  id: string;
}

export const ItemLabelSchema = v.object({ kind: v.picklist(ITEM_KINDS), id: v.string(), title: v.string() });
export type ItemLabel = v.InferOutput<typeof ItemLabelSchema>;

export const isExercise = (item: Item): item is DraftExercise => 'cues' in item;
export const isProgramme = (item: Item): item is DraftProgramme => 'plan' in item;
export const isTerm = (item: Item): item is DraftTerm => 'meaning' in item;

export function getItemKind(item: Item): ItemKind {
  if (isExercise(item)) return 'exercises';
  return isProgramme(item) ? 'programmes' : 'terms';
}

export const formatItemKey = ({ kind, id }: ItemReference) => `${kind}/${id}`;

export const getItemKey = (item: Item) => formatItemKey({ kind: getItemKind(item), id: item.id });

export const getTitleText = (item: Item): LocalizedText => (isTerm(item) ? item.name : item.title);

export function getItemTitle(item: Item): string {
  const { en, nl, ru } = getTitleText(item);
  return en || nl || ru || item.id;
}

export function getItemLabel(item: Item): ItemLabel {
  return { kind: getItemKind(item), id: item.id, title: getItemTitle(item) };
}

export type TitleLookup = (reference: ItemReference) => string;

/** Looks in each of `indexes` in turn, and falls back to the id. */
export function createTitleLookup(...indexes: ItemIndex[]): TitleLookup {
  return (reference) => {
    const key = formatItemKey(reference);
    const item = indexes.find((index) => index.has(key))?.get(key);
    return item ? getItemTitle(item) : reference.id;
  };
}

export function indexItems(items: readonly Item[]): ItemIndex {
  return new Map(items.map((item) => [getItemKey(item), item]));
}

export function indexCatalogue({ exercises, programmes, terms }: DraftCatalogue): ItemIndex {
  return indexItems([...exercises, ...programmes, ...terms]);
}

/** Each list is sorted by id, so equal catalogues serialize to equal bytes and get the same ETag. */
export function toDraftCatalogue(index: ItemIndex): DraftCatalogue {
  const items = [...index.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  return { exercises: items.filter(isExercise), programmes: items.filter(isProgramme), terms: items.filter(isTerm) };
}
