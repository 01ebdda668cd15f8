import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, sit, spine, stand, through, type Pose } from '../../poses';
import { slidingLeg, supineKneesRight, supineKneesUp } from './poses';

const armsWide: Pose = { ...stand.parallel, ...arms(arm.straight([1, 0, 0.2], [0, 1, 0.3])) };
const armsOverhead: Pose = { ...stand.parallel, ...arms(arm.overhead), head: { forward: -12 } };
const palmsAtChest: Pose = {
  ...stand.parallel,
  ...arms(arm.bent([0.7, -0.5, 0.5], [-0.8, 0.12, 0.55], [0, -1, 0])),
};
const palmsAtHips: Pose = {
  ...stand.parallel,
  plie: 18,
  ...arms({ ...arm.bent([0.3, -1, 0.15], [-0.35, -0.7, 0.6], [0, -1, -0.4]), wrist: -35 }),
  head: { forward: 10 },
};

const reclinedKneesUp: Pose = {
  ...sit.onHands,
  ...legs({ ...leg.bent([0.15, 0.62, 0.77], [0.08, -0.68, 0.73]), floor: 'foot' }),
};
const reclinedKneesRight: Pose = {
  ...sit.onHands,
  ...legs(
    { ...leg.bent([0.62, 0.32, 0.72], [-0.4, -0.4, 0.82]), floor: 'foot' },
    { ...leg.bent([-0.3, 0.48, 0.82], [0.52, -0.52, 0.68]), floor: 'foot' },
  ),
};

const kneesHugged: Pose = {
  ...lie.onBack,
  ...legs(leg.bent([0, 0.64, 0.77], [-0.04, -1, -0.06])),
  ...arms(arm.on('shin')),
};
const kneesHuggedRight: Pose = {
  ...kneesHugged,
  ...legs(leg.bent([0.38, 0.64, 0.67], [-0.07, -1, -0.03]), leg.bent([-0.38, 0.64, 0.67], [0, -1, -0.07])),
  pelvis: { turn: 28 },
  ...spine({ turn: -10 }),
  head: { turn: 12 },
};

const restKneesBent: Pose = { ...lie.kneesBent, hasClosedEyes: true };
const restLegsLong: Pose = { ...lie.onBack, hasClosedEyes: true };
const supineRest: Pose = {
  ...restLegsLong,
  ...legs({ ...leg.long, lift: 8, toward: 90, turnout: 30 }),
  ...arms(arm.resting([0.65, -1, -0.1], [0, 0, 1])),
};

export const RECOVERY: ExerciseEntry[] = [
  {
    id: 'three-closing-breaths',
    level: 'beginner',
    phase: 'coolDown',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Three closing breaths', nl: 'Drie ademhalingen tot slot', ru: 'Три вдоха напоследок' },
    aliases: ['cool-down', 'breathing', 'cooling-down', 'заминка'],
    setup: {
      en: 'Stand quietly and let your arms hang.',
      nl: 'Sta stil en laat je armen hangen.',
      ru: 'Встаньте спокойно, руки свободно опущены.',
    },
    cues: [
      {
        en: 'Breathe in as the arms float up. Breathe out and press them down in front.',
        nl: 'Adem in, je armen zweven omhoog. Adem uit en duw ze voorlangs omlaag.',
        ru: 'На вдохе руки плывут вверх. На выдохе опустите ладони перед собой.',
      },
      {
        en: 'Make the breath out longer than the breath in.',
        nl: 'Adem langer uit dan je inademt.',
        ru: 'Пусть выдох будет длиннее вдоха.',
      },
      {
        en: 'The last one. Take this calm with you.',
        nl: 'De laatste. Neem deze rust met je mee.',
        ru: 'Последний раз. Возьмите это спокойствие с собой.',
      },
    ],
    easier: {
      en: 'Sit down, and lift the arms only to shoulder height.',
      nl: 'Ga zitten en hef je armen maar tot schouderhoogte.',
      ru: 'Сядьте и поднимайте руки только до плеч.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 3,
      view: 'front',
      alternateView: { yaw: -50 },
      poster: 2.6,
      keys: [
        at(0, stand.parallel),
        through(0.8, armsWide),
        at(1.6, armsOverhead),
        through(2.6, palmsAtChest),
        through(3.4, palmsAtHips),
      ],
    },
  },
  {
    id: 'seated-hip-release',
    level: 'beginner',
    phase: 'coolDown',
    position: 'seated',
    bodyParts: ['hips', 'legs'],
    cautions: ['wrists'],
    title: { en: 'Windscreen wipers', nl: 'Ruitenwissers', ru: 'Дворники' },
    aliases: ['hip release', 'cool-down', 'heupen losmaken', 'заминка'],
    setup: {
      en: 'Sit leaning on your hands, knees bent, feet apart.',
      nl: 'Ga zitten, handen achter je, knieën gebogen, voeten uit elkaar.',
      ru: 'Сядьте с опорой на руки, колени согнуты, стопы врозь.',
    },
    cues: [
      {
        en: 'Tip both knees to the right, then over to the left.',
        nl: 'Laat beide knieën naar rechts vallen, en dan naar links.',
        ru: 'Наклоните оба колена вправо, а потом влево.',
      },
      {
        en: 'This is not a stretch, so keep it small and lazy.',
        nl: 'Dit is geen rekoefening, dus houd het klein en lui.',
        ru: 'Это уже не растяжка, двигайтесь лениво.',
      },
      {
        en: 'Let your hips forget the hard work.',
        nl: 'Je heupen hebben hard gewerkt. Nu mogen ze los.',
        ru: 'Бёдра потрудились, теперь пусть отдыхают.',
      },
    ],
    easier: {
      en: 'Lie on your back to do it.',
      nl: 'Doe het liggend op je rug.',
      ru: 'Делайте то же самое лёжа на спине.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 4,
      view: { yaw: 0, pitch: 36 },
      alternateView: { yaw: 70, pitch: 12 },
      poster: 1,
      keys: alternating(2, [through(0, reclinedKneesUp), at(1, reclinedKneesRight)]),
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        view: { yaw: 180, pitch: 40 },
        alternateView: 'above',
        keys: alternating(2, [through(0, supineKneesUp), at(1, supineKneesRight)]),
      },
      setup: {
        en: 'Lie on your back, knees bent, feet apart, arms resting.',
        nl: 'Ga op je rug liggen, knieën gebogen, voeten uit elkaar.',
        ru: 'Лягте на спину, колени согнуты, стопы врозь.',
      },
      cues: ['same', 'same', 'same'],
    },
  },
  {
    id: 'hug-and-rock',
    level: 'beginner',
    phase: 'coolDown',
    position: 'lying',
    bodyParts: ['back', 'hips', 'core'],
    cautions: [],
    title: { en: 'Hug and rock', nl: 'Wiegen op je rug', ru: 'Колыбель' },
    aliases: ['knees to chest', 'cool-down', 'knieën naar de borst', 'колени к груди'],
    setup: {
      en: 'Lie on your back and gather both knees in.',
      nl: 'Ga op je rug liggen en pak beide knieën vast.',
      ru: 'Лягте на спину и обнимите оба колена.',
    },
    cues: [
      {
        en: 'Roll a little to the right, and a little to the left.',
        nl: 'Rol een stukje naar rechts en een stukje naar links.',
        ru: 'Перекатитесь немного вправо и немного влево.',
      },
      {
        en: 'Your head stays down and simply rolls along.',
        nl: 'Je hoofd blijft liggen en rolt gewoon mee.',
        ru: 'Голова лежит на полу и просто поворачивается следом.',
      },
      {
        en: 'The floor is giving your lower back a massage.',
        nl: 'De vloer geeft je onderrug een massage.',
        ru: 'Пол сам массирует вам поясницу.',
      },
    ],
    easier: {
      en: 'Hold behind the thighs, with the knees apart.',
      nl: 'Houd je knieholtes vast, met je knieën uit elkaar.',
      ru: 'Держитесь под коленями и разведите их пошире.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 140, pitch: 16 },
      alternateView: { yaw: 180, pitch: 22 },
      poster: 0,
      keys: alternating(4, [through(0, kneesHugged), at(2, kneesHuggedRight)]),
    },
  },
  {
    id: 'final-rest',
    level: 'beginner',
    phase: 'coolDown',
    position: 'lying',
    bodyParts: ['back', 'legs'],
    cautions: [],
    title: { en: 'Rest on the floor', nl: 'Uitrusten op de vloer', ru: 'Отдых на полу' },
    aliases: ['relaxation', 'savasana', 'eindontspanning', 'шавасана'],
    setup: {
      en: 'Lie down with your knees bent and close your eyes.',
      nl: 'Ga liggen met gebogen knieën en sluit je ogen.',
      ru: 'Лягте, согните колени и закройте глаза.',
    },
    cues: [
      {
        en: 'Slide the right leg long, then the left, and turn your palms up.',
        nl: 'Strek je rechterbeen, dan je linker, en draai je handpalmen omhoog.',
        ru: 'Вытяните правую ногу, затем левую, и разверните ладони вверх.',
      },
      {
        en: 'Let the feet fall open. Nothing needs holding any more.',
        nl: 'Laat je voeten openvallen. Je hoeft niets meer vast te houden.',
        ru: 'Носки свободно расходятся в стороны. Больше ничего не нужно держать.',
      },
      {
        en: 'Notice the warmth that your work has left behind.',
        nl: 'Voel hoe warm je spieren nog zijn.',
        ru: 'Почувствуйте тепло, которое осталось после работы.',
      },
      {
        en: 'In a moment, bend your knees. Roll to one side before you get up.',
        nl: 'Buig zo meteen je knieën. Rol op je zij voordat je opstaat.',
        ru: 'Не спеша согните колени. Вставать лучше через бок.',
      },
    ],
    easier: {
      en: 'Keep the knees bent, and let them lean against each other.',
      nl: 'Houd je knieën gebogen en laat ze tegen elkaar rusten.',
      ru: 'Оставьте колени согнутыми и прислоните их друг к другу.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 56,
      repeats: 1,
      view: 'above',
      alternateView: { yaw: 90, pitch: 8 },
      poster: 20,
      keys: [
        at(0, restKneesBent),
        through(0.75, { ...restKneesBent, rightLeg: slidingLeg }),
        at(3, { ...restKneesBent, rightLeg: leg.long }),
        through(3.75, { ...restLegsLong, leftLeg: slidingLeg }),
        at(6, restLegsLong),
        at(9, supineRest, { hold: 41 }),
        through(53, { ...restLegsLong, ...legs(slidingLeg) }),
        at(54, restKneesBent, { hold: 2 }),
      ],
    },
  },
];
