import { defineStrings } from '../defineStrings';

export const goals = defineStrings({ en: {}, nl: {}, ru: {} });
