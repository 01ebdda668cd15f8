import { defineStrings } from '../defineStrings';

export const specials = defineStrings({
  en: {
    title: 'Specials',
    intro: 'Complete classes for any day. Tap one to begin.',
    details: 'Details: {{title}}',
    empty: 'No specials yet',
    emptyMessage: 'In the meantime, you can build a class of your own.',
  },
  nl: {
    title: 'Specials',
    intro: 'Complete lessen voor elke dag. Tik op een les om te beginnen.',
    details: 'Details: {{title}}',
    empty: 'Nog geen specials',
    emptyMessage: 'Tot die tijd kun je zelf een les samenstellen.',
  },
  ru: {
    title: 'Готовые занятия',
    intro: 'Занятия на любой день. Нажмите, чтобы начать.',
    details: 'Подробнее: {{title}}',
    empty: 'Готовых занятий пока нет',
    emptyMessage: 'А пока можно собрать своё занятие.',
  },
});
