import type { Language } from '../../language';
import { LANGUAGE_NAMES } from '../valueNames';

/** A cell is a string, a number, a boolean, a `Date` or null. */
export interface Sheet {
  name: string;
  rows: readonly (readonly unknown[])[];
}

/** The whole file is rejected. The message is shown to the editor. */
export class SpreadsheetError extends Error {}

export const REFERENCE_HEADER = 'Reference';

export const getStatusHeader = (language: Language) => `${LANGUAGE_NAMES[language]} status`;

/** Removes the invisible differences that saving and pasting introduce. Line breaks stay. */
export function normalizeText(text: string): string {
  const lines = text.normalize('NFC').split(/\r\n?|\n/);
  return lines
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' '))
    .join('\n')
    .trim();
}
