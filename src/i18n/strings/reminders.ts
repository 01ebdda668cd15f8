import { defineStrings } from '../defineStrings';

export const reminders = defineStrings({ en: {}, nl: {}, ru: {} });
