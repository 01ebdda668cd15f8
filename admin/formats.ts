import { CHANGE_TYPES, type Change } from '../src/domain/admin/changes';
import { CHANGE_NAMES, FIELD_NAMES, type Names } from './labels';

const LOCALE = 'en-GB';
const dateTimeFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
const listFormat = new Intl.ListFormat(LOCALE);

export const formatDateTime = (instant: string) => dateTimeFormat.format(Date.parse(instant));

export const formatList = (words: readonly string[]) => listFormat.format(words);

export const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Example: 65 returns "1 min 5 s". */
export function formatDuration(seconds: number): string {
  const [minutes, rest] = [Math.floor(seconds / 60), seconds % 60];
  return [minutes > 0 && `${minutes} min`, (rest > 0 || minutes === 0) && `${rest} s`].filter(Boolean).join(' ');
}

export function formatFieldNames(fields: readonly string[]): string {
  const names: Names = FIELD_NAMES;
  return fields.map((field) => names[field] ?? field).join(', ');
}

/** Example: "2 new and 1 removed". */
export function formatChangeCounts(counts: Record<Change['type'], number>): string {
  const types = CHANGE_TYPES.filter((type) => counts[type] > 0);
  return formatList(types.map((type) => `${counts[type]} ${CHANGE_NAMES[type].toLowerCase()}`));
}
