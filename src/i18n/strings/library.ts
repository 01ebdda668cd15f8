import { defineStrings } from '../defineStrings';

export const library = defineStrings({ en: {}, nl: {}, ru: {} });
