import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, sit, spine, type Pose } from '../../poses';

const upright: Pose = { ...sit.butterfly, ...arms(arm.on('shin')) };
const leaning: Pose = {
  ...sit.butterfly,
  ...arms(arm.on('ankle')),
  pelvis: { forward: 18 },
  ...spine({ forward: 16 }),
};

export const SEATED_HIPS: ExerciseEntry[] = [
  {
    id: 'butterfly-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    isFree: true,
    title: { en: 'Butterfly', nl: 'Vlinder', ru: 'Бабочка' },
    aliases: ['inner thigh stretch', 'vlinderzit', 'растяжка бабочка'],
    setup: {
      en: 'Sit with the soles together and let your knees fall open.',
      nl: 'Ga zitten, voetzolen tegen elkaar, en laat je knieën openvallen.',
      ru: 'Сядьте, соедините подошвы и разведите колени в стороны.',
    },
    cues: [
      {
        en: 'Sit tall, slide your hands to your ankles and lean forward.',
        nl: 'Maak je lang, schuif je handen naar je enkels en leun naar voren.',
        ru: 'Вытянитесь вверх, возьмитесь за щиколотки и наклонитесь вперёд.',
      },
      {
        en: 'Let the knees drop by their own weight, without pushing.',
        nl: 'Laat je knieën door hun eigen gewicht zakken, zonder te duwen.',
        ru: 'Колени опускаются под своим весом, не давите на них.',
      },
      {
        en: 'Come up for a breath, and lean in once more.',
        nl: 'Kom even omhoog, adem in en leun nog een keer naar voren.',
        ru: 'Поднимитесь, сделайте вдох и наклонитесь ещё раз.',
      },
      {
        en: 'Well done. Every breath out makes a little more room.',
        nl: 'Goed gedaan. Elke uitademing geeft wat meer ruimte.',
        ru: 'Отлично. Каждый выдох даёт чуть больше свободы.',
      },
    ],
    easier: {
      en: 'Sit on a cushion with your feet further away.',
      nl: 'Ga op een kussen zitten, met je voeten verder van je af.',
      ru: 'Сядьте на подушку и отодвиньте стопы подальше.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 20,
      repeats: 1,
      view: { yaw: 25, pitch: 14 },
      poster: 4,
      keys: [at(0, upright), at(2, leaning, { hold: 8 }), at(11.5, upright), at(13, leaning, { hold: 5.75 })],
    },
  },
];
