import { defineStrings } from '../defineStrings';

export const welcome = defineStrings({ en: {}, nl: {}, ru: {} });
