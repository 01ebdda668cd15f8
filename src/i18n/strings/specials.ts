import { defineStrings } from '../defineStrings';

export const specials = defineStrings({ en: {}, nl: {}, ru: {} });
