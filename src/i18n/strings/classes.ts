import { defineStrings } from '../defineStrings';

export const classes = defineStrings({ en: {}, nl: {}, ru: {} });
