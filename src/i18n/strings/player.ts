import { defineStrings } from '../defineStrings';

export const player = defineStrings({ en: {}, nl: {}, ru: {} });
