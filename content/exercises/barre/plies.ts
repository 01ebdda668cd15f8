import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, demiPlie, stand } from '../../poses';

export const PLIES: ExerciseEntry[] = [
  {
    id: 'demi-plie-in-first',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Demi-plié in first', nl: 'Demi-plié in de eerste positie', ru: 'Деми-плие по первой позиции' },
    aliases: ['demi-plié', 'knee bend', 'плие', 'полуприседание'],
    setup: {
      en: 'Heels together, toes apart, arms low and round.',
      nl: 'Hielen tegen elkaar, tenen naar buiten, armen laag en rond.',
      ru: 'Пятки вместе, носки врозь, округлые руки внизу.',
    },
    cues: [
      {
        en: 'Bend the knees for two counts as the arms open, and stretch for two.',
        nl: 'Buig je knieën in twee tellen, open je armen, en strek in twee.',
        ru: 'На два счёта согните колени, приоткрывая руки, и на два выпрямите.',
      },
      {
        en: 'Send your knees out over your toes, and keep the heels down.',
        nl: 'Stuur je knieën over je tenen en houd je hielen op de vloer.',
        ru: 'Направляйте колени к носкам, пятки остаются на полу.',
      },
      {
        en: 'Slide your back down an imaginary wall.',
        nl: 'Glijd met je rug langs een denkbeeldige muur.',
        ru: 'Спина словно скользит вдоль стены.',
      },
      {
        en: 'Lovely. Come up a little taller every time.',
        nl: 'Mooi. Kom elke keer iets langer omhoog.',
        ru: 'Прекрасно. Каждый раз вырастайте чуть выше.',
      },
    ],
    easier: {
      en: 'Hold the back of a chair and bend half as far.',
      nl: 'Houd een stoelleuning vast en buig half zo diep.',
      ru: 'Держитесь за спинку стула и приседайте вдвое меньше.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: 'front',
      poster: 2,
      keys: [at(0, stand.first), at(2, { ...stand.first, ...demiPlie, ...arms(arm.lowSide) })],
    },
  },
];
