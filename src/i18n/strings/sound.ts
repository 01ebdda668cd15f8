import { defineStrings } from '../defineStrings';

export const sound = defineStrings({ en: {}, nl: {}, ru: {} });
