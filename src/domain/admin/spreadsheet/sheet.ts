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

/** Removes the differences that spreadsheet programs introduce when they save. */
export const normalizeText = (text: string) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
