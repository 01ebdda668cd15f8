import { MEDIA_TYPES, type MediaType } from './fieldTypes';
import type { Item, ItemIndex, ItemReference } from './item';
import { listDataLeaves, type FieldLocation } from './tree';

export interface MediaReference extends FieldLocation {
  mediaType: MediaType;
  mediaId: string;
}

function listIds(value: unknown): string[] {
  return [value].flat().filter((id): id is string => typeof id === 'string' && id !== '');
}

export function listItemReferences(item: Item): ItemReference[] {
  return listDataLeaves(item).flatMap(({ field: { target }, value }) =>
    target ? listIds(value).map((id) => ({ kind: target, id })) : [],
  );
}

export function listMediaReferences(item: Item): MediaReference[] {
  return listDataLeaves(item).flatMap(({ path, label, field: { mediaType }, value }) =>
    mediaType ? listIds(value).map((mediaId) => ({ path, label, mediaType, mediaId })) : [],
  );
}

/** Returns the distinct media ids in `items` by media type. */
export function groupMediaIds(items: ItemIndex): Record<string, string[]> {
  const references = [...items.values()].flatMap(listMediaReferences);
  const listMediaIds = (type: MediaType) =>
    references.filter(({ mediaType }) => mediaType === type).map(({ mediaId }) => mediaId);
  return Object.fromEntries(MEDIA_TYPES.map((type) => [type, [...new Set(listMediaIds(type))]]));
}
