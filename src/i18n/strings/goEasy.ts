import { defineStrings } from '../defineStrings';

export const goEasy = defineStrings({
  en: {
    title: 'Go easy on…',
    explanation: 'Choose anything that needs care. Classes swap those exercises for gentler ones, and still count.',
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
    explanation: 'Kies wat je wilt ontzien. Lessen vervangen die oefeningen door mildere en tellen gewoon mee.',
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
    explanation: 'Отметьте, где нужна осторожность. Такие упражнения заменятся щадящими, а занятие будет засчитано.',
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
