import { defineStrings } from '../defineStrings';

export const goEasy = defineStrings({
  en: {
    title: 'Go easy on…',
    explanation: 'Choose anything that needs care. Classes use easier versions or gentler exercises, and still count.',
    easierVersions: 'Easier versions',
    startEasier: 'Start with easier versions',
    startEasierHint: 'An exercise that you switch yourself keeps your choice.',
    nothing: 'Nothing chosen',
    choices: {
      knees: 'Knees',
      hips: 'Hips',
      back: 'Back',
      wrists: 'Wrists',
      balance: 'Balance',
      jumps: 'No jumps',
      floor: 'No floor work',
    },
  },
  nl: {
    title: 'Rustig aan met…',
    explanation:
      'Kies wat je wilt ontzien. Je krijgt dan lichtere versies of mildere oefeningen, en de les telt gewoon mee.',
    easierVersions: 'Lichtere versies',
    startEasier: 'Begin met lichtere versies',
    startEasierHint: 'Wissel je zelf bij een oefening, dan blijft die keuze staan.',
    nothing: 'Niets gekozen',
    choices: {
      knees: 'Knieën',
      hips: 'Heupen',
      back: 'Rug',
      wrists: 'Polsen',
      balance: 'Evenwicht',
      jumps: 'Geen sprongen',
      floor: 'Niet op de vloer',
    },
  },
  ru: {
    title: 'Что поберечь',
    explanation:
      'Отметьте, где нужна осторожность. Такие упражнения станут проще или заменятся щадящими, а занятие будет засчитано.',
    easierVersions: 'Варианты попроще',
    startEasier: 'Начинать с вариантов попроще',
    startEasierHint: 'Если вы сами переключите упражнение, ваш выбор сохранится.',
    nothing: 'Ничего не выбрано',
    choices: {
      knees: 'Колени',
      hips: 'Таз и бёдра',
      back: 'Спина',
      wrists: 'Запястья',
      balance: 'Равновесие',
      jumps: 'Без прыжков',
      floor: 'Без упражнений на полу',
    },
  },
});
