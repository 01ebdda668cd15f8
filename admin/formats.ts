import { CHANGE_TYPES, type ChangeType } from '../src/domain/admin/changes';
import { LANGUAGE_NAMES, type Names } from '../src/domain/admin/valueNames';
import type { Language } from '../src/domain/language';

export const CHANGE_NAMES: Names<ChangeType> = { added: 'New', changed: 'Changed', removed: 'Removed' };

const LOCALE = 'en-GB';
const MAX_LISTED = 5;
const dateTimeFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
const listFormat = new Intl.ListFormat(LOCALE);

export const formatDateTime = (instant: string) => dateTimeFormat.format(Date.parse(instant));

export const formatNumber = (count: number) => count.toLocaleString(LOCALE);

/** Shortens a long list: "a, b, c, d and 3 more". */
export function formatList(words: readonly string[]): string {
  if (words.length <= MAX_LISTED) return listFormat.format(words);
  const listed = words.slice(0, MAX_LISTED - 1);
  return listFormat.format([...listed, `${formatNumber(words.length - listed.length)} more`]);
}

export const formatCount = (count: number, noun: string) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Example: 65 returns "1 min 5 s". */
export function formatDuration(seconds: number): string {
  const [minutes, rest] = [Math.floor(seconds / 60), seconds % 60];
  return [minutes > 0 && `${minutes} min`, (rest > 0 || minutes === 0) && `${rest} s`].filter(Boolean).join(' ');
}

export function formatFieldLabel({ label, language }: { label: string; language?: Language }): string {
  return language ? `${label} in ${LANGUAGE_NAMES[language]}` : label;
}

/** Example: "2 new and 1 removed". */
export function formatChangeCounts(counts: Record<ChangeType, number>): string {
  const types = CHANGE_TYPES.filter((type) => counts[type] > 0);
  return formatList(types.map((type) => `${formatNumber(counts[type])} ${CHANGE_NAMES[type].toLowerCase()}`));
}
