import { defineStrings } from '../defineStrings';

export const tracker = defineStrings({ en: {}, nl: {}, ru: {} });
