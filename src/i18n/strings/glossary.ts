import { defineStrings } from '../defineStrings';

export const glossary = defineStrings({ en: {}, nl: {}, ru: {} });
