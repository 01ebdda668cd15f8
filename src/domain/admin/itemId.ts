import { normalizeText } from '../search/normalizeText';
import type { ItemKind } from './item';
import { ITEM_NAMES } from './valueNames';

const MAX_SLUG_LENGTH = 60;

/** Returns `name`, with the first free numeric suffix if it is in `usedNames`: `demi-plie-2`. */
export function makeUnique(name: string, usedNames: ReadonlySet<string | undefined>): string {
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName); suffix++) uniqueName = `${name}-${suffix}`;
  return uniqueName;
}

/** Returns a unique slug of `title`, or of the kind's name if `title` has no Latin letter or digit. */
export function createItemId(kind: ItemKind, title: string, usedIds: ReadonlySet<string>): string {
  const words = normalizeText(title).match(/[a-z0-9]+/g) ?? [ITEM_NAMES[kind]];
  return makeUnique(words.join('-').slice(0, MAX_SLUG_LENGTH), usedIds);
}
