import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, stand, through, type Pose } from '../../poses';

const open: Pose = { ...stand.first, ...arms(arm.side) };
const footBehind: Pose = { ...open, leftLeg: leg.tendu(205) };
const curtsy: Pose = {
  ...stand.first,
  plie: 48,
  leftLeg: { ...leg.tendu(215), lift: 14, knee: 62, turnout: 30 },
  ...arms(arm.allongeLow),
  pelvis: { forward: 10 },
  head: { forward: 22 },
};

export const REVERENCES: ExerciseEntry[] = [
  {
    id: 'step-and-curtsy',
    level: 'beginner',
    phase: 'reverence',
    position: 'standing',
    bodyParts: ['legs', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Révérence with a curtsy', nl: 'Révérence met een kniebuiging', ru: 'Реверанс с шагом' },
    aliases: ['révérence', 'bow', 'поклон'],
    setup: {
      en: 'Heels together, arms low. It is time to say thank you.',
      nl: 'Hielen tegen elkaar, armen laag. Tijd om te bedanken.',
      ru: 'Пятки вместе, руки внизу. Пора поблагодарить за урок.',
    },
    cues: [
      {
        en: 'Step to the right, point the left foot behind and bend. Then the other way.',
        nl: 'Stap naar rechts, zet je linkervoet achter en buig. Dan de andere kant op.',
        ru: 'Шаг вправо, левая нога назад на носок, и присядьте. Затем в другую сторону.',
      },
      {
        en: 'Keep your weight on the front foot and bow only your head.',
        nl: 'Houd je gewicht op je voorste voet en buig alleen je hoofd.',
        ru: 'Вес на передней ноге, склоняется только голова.',
      },
      {
        en: 'Thank yourself for dancing today.',
        nl: 'Bedank jezelf dat je vandaag hebt gedanst.',
        ru: 'Поблагодарите себя за сегодняшний танец.',
      },
    ],
    easier: {
      en: 'Stay on both feet and make a small bend.',
      nl: 'Blijf op twee voeten staan en buig een klein beetje.',
      ru: 'Останьтесь на двух ногах и слегка присядьте.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 16,
      repeats: 1,
      view: 'front',
      poster: 5,
      keys: alternating(8, [
        at(0, stand.first),
        through(1, { ...stand.first, rightLeg: leg.tendu('side'), ...arms(arm.front) }),
        through(2, { ...stand.second, plie: 25, ...arms(arm.offered) }),
        at(3, footBehind),
        at(4.5, curtsy, { hold: 0.5 }),
        at(6.5, footBehind),
      ]),
    },
  },
];
