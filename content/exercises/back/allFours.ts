import type { ExerciseEntry } from '../../entry';
import { at, kneel, spine, through, type Pose } from '../../poses';

const rounded: Pose = { ...kneel.allFours, pelvis: { forward: -26 }, ...spine({ forward: 56 }), head: { forward: 28 } };
const hollowed: Pose = {
  ...kneel.allFours,
  pelvis: { forward: 16 },
  ...spine({ forward: -34 }),
  head: { forward: -20 },
};

export const ALL_FOURS: ExerciseEntry[] = [
  {
    id: 'cat-and-cow',
    level: 'beginner',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['back', 'core'],
    cautions: ['knees', 'wrists'],
    isFree: true,
    title: { en: 'Cat and cow', nl: 'Kat en koe', ru: 'Кошка и корова' },
    aliases: ['cat stretch', 'holle en bolle rug', 'кошечка'],
    setup: {
      en: 'On all fours, hands under shoulders, knees under hips.',
      nl: 'Op handen en knieën, handen onder je schouders, knieën onder je heupen.',
      ru: 'Встаньте на четвереньки: ладони под плечами, колени под тазом.',
    },
    cues: [
      {
        en: 'Breathe out and round your back. Breathe in and let it dip, looking ahead.',
        nl: 'Adem uit en maak je rug bol. Adem in, maak hem hol en kijk vooruit.',
        ru: 'На выдохе округлите спину. На вдохе прогнитесь и посмотрите вперёд.',
      },
      {
        en: 'Keep the elbows straight and start each wave at the tailbone.',
        nl: 'Houd je ellebogen gestrekt en begin elke golf bij je stuitje.',
        ru: 'Не сгибайте локти и начинайте каждую волну от копчика.',
      },
      {
        en: 'Your spine moves more freely with every breath.',
        nl: 'Met elke ademhaling beweegt je rug vrijer.',
        ru: 'С каждым вдохом позвоночник движется свободнее.',
      },
    ],
    easier: {
      en: 'Do it on a chair, with your hands on your knees.',
      nl: 'Doe het op een stoel, met je handen op je knieën.',
      ru: 'Выполняйте сидя на стуле, ладони на коленях.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      poster: 2,
      keys: [through(0, kneel.allFours), at(2, rounded, { hold: 0.5 }), at(6, hollowed, { hold: 0.5 })],
    },
  },
];
