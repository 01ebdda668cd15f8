import { fold } from '../search/words';

const MAX_SLUG_LENGTH = 60;

/** Returns a slug of `title`, with a numeric suffix if it is in `usedIds`: `demi-plie-2`. */
export function createItemId(title: string, usedIds: ReadonlySet<string>): string {
  const slug = (fold(title).match(/[a-z0-9]+/g) ?? ['untitled']).join('-').slice(0, MAX_SLUG_LENGTH);
  let id = slug;
  for (let suffix = 2; usedIds.has(id); suffix++) id = `${slug}-${suffix}`;
  return id;
}
