import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, stand, type Pose } from '../../poses';

const ready: Pose = { ...stand.first, ...arms(arm.side) };
const tendu = (way: 'front' | 'side' | 'back'): Pose => ({ ...ready, rightLeg: leg.tendu(way) });

export const TENDUS: ExerciseEntry[] = [
  {
    id: 'tendu-en-croix-from-first',
    level: 'beginner',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: [],
    isFree: true,
    title: { en: 'Tendu en croix', nl: 'Tendu en croix', ru: 'Батман тандю крестом' },
    aliases: ['battement tendu', 'тандю', 'тендю'],
    setup: {
      en: 'Heels together, arms wide. The right leg works first.',
      nl: 'Hielen tegen elkaar, armen opzij. Je rechterbeen begint.',
      ru: 'Пятки вместе, руки в стороны. Начинает правая нога.',
    },
    cues: [
      {
        en: 'Slide the foot to the front and close. Then side, back, and side again.',
        nl: 'Schuif je voet naar voren en sluit. Dan opzij, naar achteren en weer opzij.',
        ru: 'Выведите ногу на носок вперёд и закройте. Затем в сторону, назад и в сторону.',
      },
      {
        en: 'The toes touch the floor but carry no weight.',
        nl: 'Je tenen raken de vloer, maar dragen geen gewicht.',
        ru: 'Носок касается пола, но не опирайтесь на него.',
      },
      {
        en: 'Draw the same cross with this foot, both knees straight.',
        nl: 'Teken hetzelfde kruis met deze voet, beide knieën gestrekt.',
        ru: 'Начертите тот же крест этой ногой, оба колена вытянуты.',
      },
      {
        en: 'Quiet hips, long leg. That is a real tendu.',
        nl: 'Stille heupen, een lang been. Dat is een echte tendu.',
        ru: 'Таз спокоен, нога длинная. Это настоящее тандю.',
      },
    ],
    easier: {
      en: 'Rest a hand on a chair and point only to the front and side.',
      nl: 'Leg een hand op een stoel en ga alleen naar voren en opzij.',
      ru: 'Держитесь за стул и выводите ногу только вперёд и в сторону.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -30, pitch: 8 },
      poster: 6,
      keys: [
        at(0, ready, { hold: 0.5 }),
        at(2, tendu('front'), { hold: 0.5 }),
        at(4, ready, { hold: 0.5 }),
        at(6, tendu('side'), { hold: 0.5 }),
        at(8, ready, { hold: 0.5 }),
        at(10, tendu('back'), { hold: 0.5 }),
        at(12, ready, { hold: 0.5 }),
        at(14, tendu('side'), { hold: 0.5 }),
      ],
    },
  },
];
