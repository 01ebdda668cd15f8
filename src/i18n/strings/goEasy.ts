import { defineStrings } from '../defineStrings';

export const goEasy = defineStrings({ en: {}, nl: {}, ru: {} });
