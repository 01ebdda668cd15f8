import { defineStrings } from '../defineStrings';

export const welcome = defineStrings({
  en: {
    tagline: 'Ballet, stretching and the splits at home. No experience or equipment needed.',
    language: 'Language',
    level: 'Your level',
    levelHints: {
      beginner: 'New to ballet, or starting again from scratch.',
      intermediate: 'You’ve danced before and remember the basics.',
      advanced: 'You take class often and want a challenge.',
    },
    interest: 'What would you like to work on?',
    interests: {
      splits: 'Splits',
      posture: 'Posture',
      flexibility: 'Flexibility',
      ballet: 'Ballet',
      strength: 'Strength',
    },
    google: 'Continue with Google',
    skip: 'Skip',
    signIn: {
      failed: 'We couldn’t sign you in. You may be offline. Try again, or skip and sign in later.',
      unavailable: 'Signing in isn’t available in this version. Skip to train as a guest.',
    },
  },
  nl: {
    tagline: 'Ballet, stretchen en de spagaat, gewoon thuis. Zonder ervaring of materiaal.',
    language: 'Taal',
    level: 'Je niveau',
    levelHints: {
      beginner: 'Je begint net, of wilt weer van voren af aan.',
      intermediate: 'Je hebt eerder gedanst en kent de basis nog.',
      advanced: 'Je neemt vaak les en zoekt uitdaging.',
    },
    interest: 'Waar wil je aan werken?',
    interests: {
      splits: 'Spagaat',
      posture: 'Houding',
      flexibility: 'Lenigheid',
      ballet: 'Ballet',
      strength: 'Kracht',
    },
    google: 'Doorgaan met Google',
    skip: 'Overslaan',
    signIn: {
      failed:
        'Inloggen is niet gelukt. Misschien ben je offline. Probeer het opnieuw, of sla dit over en log later in.',
      unavailable: 'In deze versie kun je niet inloggen. Sla dit over en train als gast.',
    },
  },
  ru: {
    tagline: 'Балет, растяжка и шпагат дома. Без опыта и инвентаря.',
    language: 'Язык',
    level: 'Ваш уровень',
    levelHints: {
      beginner: 'Вы новичок или хотите начать заново.',
      intermediate: 'Вы уже занимались и помните основы.',
      advanced: 'Вы занимаетесь регулярно и хотите большего.',
    },
    interest: 'Над чем хотите поработать?',
    interests: { splits: 'Шпагат', posture: 'Осанка', flexibility: 'Гибкость', ballet: 'Балет', strength: 'Сила' },
    google: 'Войти через Google',
    skip: 'Пропустить',
    signIn: {
      failed:
        'Не удалось войти. Возможно, нет подключения. Попробуйте ещё раз или пропустите этот шаг и войдите позже.',
      unavailable: 'В этой версии вход недоступен. Пропустите этот шаг и занимайтесь как гость.',
    },
  },
});
