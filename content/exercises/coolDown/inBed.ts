import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, lie, type Pose } from '../../poses';

const hugged: Pose = {
  ...lie.kneesBent,
  rightLeg: { lift: 128, knee: 128, point: 0.5 },
  ...arms(arm.on('shin', 'right')),
};

export const IN_BED: ExerciseEntry[] = [
  {
    id: 'knee-hug-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['back', 'hips'],
    cautions: [],
    title: { en: 'Knee hug in bed', nl: 'Knie omarmen in bed', ru: 'Колено к груди в постели' },
    aliases: ['knee to chest', 'knie naar de borst'],
    setup: {
      en: 'Lie on your back with both knees bent.',
      nl: 'Lig op je rug met beide knieën gebogen.',
      ru: 'Лягте на спину и согните обе ноги.',
    },
    cues: [
      {
        en: 'Draw the right knee towards you and hold it with both hands.',
        nl: 'Trek je rechterknie naar je toe en houd hem met beide handen vast.',
        ru: 'Подтяните правое колено и обнимите его руками.',
      },
      {
        en: 'Leave your head and shoulders heavy on the bed.',
        nl: 'Laat je hoofd en schouders zwaar op het bed liggen.',
        ru: 'Голова и плечи тяжело лежат на постели.',
      },
      {
        en: 'Gather in the left knee, without pulling hard.',
        nl: 'Haal je linkerknie naar je toe, zonder hard te trekken.',
        ru: 'Обнимите левое колено, не притягивая его силой.',
      },
      {
        en: 'There is nothing more to do today.',
        nl: 'Vandaag hoef je niets meer.',
        ru: 'На сегодня все дела закончены.',
      },
    ],
    easier: {
      en: 'Hold behind the thigh instead of the knee.',
      nl: 'Houd de achterkant van je bovenbeen vast in plaats van je knie.',
      ru: 'Держитесь не за колено, а под бедром.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 5,
      keys: [at(0, lie.kneesBent), at(2, hugged, { hold: 8 })],
    },
  },
];
