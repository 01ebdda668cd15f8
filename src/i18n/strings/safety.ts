import { defineStrings } from '../defineStrings';

export const safety = defineStrings({ en: {}, nl: {}, ru: {} });
