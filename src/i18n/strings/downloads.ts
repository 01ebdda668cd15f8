import { defineStrings } from '../defineStrings';

export const downloads = defineStrings({ en: {}, nl: {}, ru: {} });
