import type { ExerciseEntry } from '../../entry';
import { arms, at, legs, sit, spine, type Arm, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';
import { fingertipsBehind } from './poses';

/** Holds the ankle from above. `arm.on('ankle')` takes its outer side, which is on the floor here. */
const handOverAnkle: Arm = {
  reach: [-0.07, -0.36, 0.15],
  bend: 72,
  elbow: [1, 0, -0.3],
  palm: [0, -1, -0.3],
  wrist: -25,
  fingers: 1.8,
  inRoom: true,
};
const handOverShin: Arm = {
  ...handOverAnkle,
  reach: [0.12, -0.29, 0.26],
  bend: 68,
  elbow: [0.6, -0.5, -1],
  fingers: 1,
};
const upright: Pose = { ...sit.butterfly, ...arms(handOverShin) };
const leaning: Pose = {
  ...sit.butterfly,
  ...arms(handOverAnkle),
  pelvis: { forward: 24 },
  ...spine({ forward: 6 }),
  head: { forward: -14 },
};

const diamond: Pose = {
  ...sit.butterfly,
  ...legs(createLeg({ flexion: 86, turnout: 58, knee: 96, point: 0.4, floor: 'foot' })),
  ...arms(fingertipsBehind),
};
const diamondLeaning: Pose = { ...diamond, pelvis: { forward: 20 }, head: { forward: -8 } };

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
      en: 'Move your feet further away, into a long diamond, and lean less.',
      nl: 'Leg je voeten verder van je af, in een lange ruit, en leun minder ver.',
      ru: 'Отодвиньте стопы подальше, чтобы получился ромб, и наклоняйтесь меньше.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 20,
      repeats: 1,
      view: { yaw: 28, pitch: 22 },
      alternateView: { yaw: 75, pitch: 14 },
      poster: 4,
      keys: [at(0, upright), at(2, leaning, { hold: 8 }), at(11.5, upright), at(13, leaning, { hold: 5.75 })],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        view: { yaw: 22, pitch: 26 },
        keys: [
          at(0, diamond),
          at(2, diamondLeaning, { hold: 8 }),
          at(11.5, diamond),
          at(13, diamondLeaning, { hold: 5.75 }),
        ],
      },
      setup: {
        en: 'Sit with your feet together and well away from you, knees falling open.',
        nl: 'Ga zitten, voeten tegen elkaar en ver van je af, knieën open.',
        ru: 'Сядьте, соедините стопы подальше от себя и разведите колени.',
      },
      cues: [
        {
          en: 'With your fingertips on the floor behind you, sit tall and tip forward a little.',
          nl: 'Zet je vingertoppen achter je, maak je lang en kantel iets naar voren.',
          ru: 'Касаясь пальцами пола за спиной, вытянитесь вверх и слегка наклонитесь вперёд.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
];
