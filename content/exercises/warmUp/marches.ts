import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, stand, type Pose } from '../../poses';

const marching: Pose = {
  ...stand.parallel,
  rightLeg: leg.kneeUp(65),
  ...arms(arm.bent([0.15, -1, -0.45], [0, -1, 0.5]), arm.bent([0.15, -1, 0.5], [-0.1, 0.2, 1])),
};

export const MARCHES: ExerciseEntry[] = [
  {
    id: 'marching-on-the-spot',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Marching on the spot', nl: 'Marcheren op de plaats', ru: 'Шаг на месте' },
    aliases: ['march', 'ходьба на месте', 'марш'],
    setup: {
      en: 'Stand tall, feet under your hips and arms loose.',
      nl: 'Sta rechtop, voeten onder je heupen en armen los.',
      ru: 'Встаньте прямо, стопы под тазом, руки свободны.',
    },
    cues: [
      {
        en: 'Lift the right knee, then the left, and keep going with the music.',
        nl: 'Til je rechterknie op, dan je linker, en ga door op de muziek.',
        ru: 'Поднимите правое колено, затем левое и шагайте под музыку.',
      },
      {
        en: 'Let the opposite arm swing forward.',
        nl: 'Laat je andere arm mee naar voren zwaaien.',
        ru: 'Противоположная рука свободно идёт вперёд.',
      },
      {
        en: 'Stay upright. The knee comes to you, so there is no need to lean.',
        nl: 'Blijf rechtop. De knie komt naar jou toe, dus leunen hoeft niet.',
        ru: 'Не наклоняйтесь к колену: оно само поднимается к вам.',
      },
      {
        en: 'Put each foot down quietly, toes first.',
        nl: 'Zet elke voet zacht neer, de tenen eerst.',
        ru: 'Ставьте стопу тихо, с носка на пятку.',
      },
      {
        en: 'Good. You should be feeling warmer already.',
        nl: 'Goed zo. Je wordt vast al wat warmer.',
        ru: 'Хорошо. Тело уже начинает согреваться.',
      },
    ],
    easier: {
      en: 'Keep the knees low, with a hand on a wall.',
      nl: 'Houd je knieën laag, met een hand tegen de muur.',
      ru: 'Поднимайте колени невысоко, держась за стену.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 22,
      view: 'diagonal',
      poster: 1,
      keys: alternating(2, [at(0, stand.parallel), at(1, marching)]),
    },
  },
];
