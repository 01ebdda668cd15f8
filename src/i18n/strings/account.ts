import { defineStrings } from '../defineStrings';

export const account = defineStrings({ en: {}, nl: {}, ru: {} });
