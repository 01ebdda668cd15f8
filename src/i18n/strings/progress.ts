import { defineStrings } from '../defineStrings';

export const progress = defineStrings({ en: {}, nl: {}, ru: {} });
