import type { Language } from '../../../src/domain/language';
import type { Mail } from '../ports';

/** The mail that confirms a deletion. */
export const DELETION_EMAIL: Record<Language, Omit<Mail, 'to'>> = {
  en: {
    subject: 'Your Aplomb account has been deleted',
    text: [
      'Your Aplomb account has been deleted, with your classes, goals, reminders and measurements.',
      'This does not cancel a subscription. If you have one, cancel it in the App Store or Google Play.',
      'Thank you for dancing with us.',
    ].join('\n\n'),
  },
  nl: {
    subject: 'Je Aplomb-account is verwijderd',
    text: [
      'Je Aplomb-account is verwijderd, samen met je lessen, doelen, herinneringen en metingen.',
      'Hiermee is een abonnement niet opgezegd. Heb je er een, zeg het dan op in de App Store of Google Play.',
      'Bedankt dat je met ons hebt gedanst.',
    ].join('\n\n'),
  },
  ru: {
    subject: 'Ваш аккаунт Aplomb удалён',
    text: [
      'Ваш аккаунт Aplomb удалён вместе с занятиями, целями, напоминаниями и замерами.',
      'Подписка при этом не отменяется. Если она у вас есть, отмените её в App Store или Google Play.',
      'Спасибо, что занимались с нами.',
    ].join('\n\n'),
  },
};
