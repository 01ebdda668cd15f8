import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, leg, lie, sit, spine, through, type Pose } from '../../poses';
import { createFigureFourLeg, handOnThigh } from './poses';

const wideHalfKneel: Pose = {
  ...kneel.half,
  rightLeg: { lift: 78, toward: 24, turnout: 20, knee: 44, floor: 'sole' },
};
const lizard: Pose = {
  ...kneel.lunge(44),
  rightLeg: { lift: 104, toward: 32, turnout: 20, knee: 108, floor: 'sole' },
  ...arms(arm.propped('palm', [-0.04, -1, 0.08])),
  tuck: 0,
  pelvis: { forward: 68 },
  head: { forward: -12 },
};
/** Carries the right hand over the thigh before it goes down inside it. */
const lizardPassing: Pose = {
  ...kneel.lunge(20),
  rightLeg: { lift: 90, toward: 28, turnout: 20, knee: 78, floor: 'sole' },
  ...arms({ ...arm.straight([-0.2, -0.7, 1], [0, -1, 0]), bend: 30, inRoom: true }),
  pelvis: { forward: 22 },
};

const supineKneeHeld: Pose = {
  ...lie.onBack,
  rightLeg: { lift: 88, knee: 100, point: 0.3 },
  ...arms(arm.on('backOfThigh'), arm.restingBeside),
};
/** The lizard's legs, face up: the right knee is beside the ribs with the shin upright. */
const supineLizard: Pose = {
  ...supineKneeHeld,
  rightLeg: { ...leg.bent([0.4, 0.5, 0.76], [0.05, -0.5, 0.86]), point: -0.2 },
};

const pigeonOnForearms: Pose = {
  ...kneel.pigeon,
  ...arms(arm.forearmDown),
  pelvis: { forward: 72 },
  ...spine({ forward: 6 }),
};
const chairFigureFour: Pose = {
  ...sit.onChair,
  rightLeg: createFigureFourLeg(84, 0.15),
  ...arms({ ...arm.on('shin'), elbow: handOnThigh.elbow }, { ...arm.on('ankle', 'right'), elbow: handOnThigh.elbow }),
};

export const DEEP_HIPS: ExerciseEntry[] = [
  {
    id: 'lizard-lunge',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'Lizard', nl: 'Hagedis', ru: 'Ящерица' },
    aliases: ['deep lunge', 'diepe uitvalspas', 'глубокий выпад'],
    setup: {
      en: 'On your left knee, with the right foot forward and out to the side.',
      nl: 'Op je linkerknie, met je rechtervoet schuin voor je.',
      ru: 'Встаньте на левое колено, правая стопа впереди и чуть в стороне.',
    },
    cues: [
      {
        en: 'Put both palms down inside the right foot and let your hips melt forward.',
        nl: 'Zet beide handen aan de binnenkant van je rechtervoet en laat je heupen zakken.',
        ru: 'Поставьте обе ладони слева от правой стопы и мягко опустите таз.',
      },
      {
        en: 'Keep the front knee close to your shoulder and the whole sole down.',
        nl: 'Houd je voorste knie bij je schouder en je hele voet op de vloer.',
        ru: 'Колено держите рядом с плечом, стопа целиком на полу.',
      },
      {
        en: 'Hands inside the left foot. Reach your breastbone ahead.',
        nl: 'Handen aan de binnenkant van je linkervoet, borstbeen naar voren.',
        ru: 'Ладони справа от левой стопы, грудью тянитесь вперёд.',
      },
      {
        en: 'Unclench your jaw, and the hips will follow.',
        nl: 'Ontspan je kaken, dan volgen je heupen vanzelf.',
        ru: 'Расслабьте челюсть, и следом расслабятся бёдра.',
      },
    ],
    easier: {
      en: 'Lie on your back and draw one knee towards your armpit, with the other leg long.',
      nl: 'Ga op je rug liggen en trek één knie naar je oksel. Je andere been blijft lang.',
      ru: 'Лёжа на спине, подтяните колено к подмышке, другая нога прямая.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: { yaw: -75, pitch: 12 },
      alternateView: { yaw: 20, pitch: 18 },
      poster: 10,
      keys: [
        at(0, wideHalfKneel),
        through(2, lizardPassing),
        at(5, lizard, { hold: 15 }),
        through(22.5, lizardPassing),
      ],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'lying',
      movement: {
        view: { yaw: -80, pitch: 16 },
        alternateView: { yaw: 60, pitch: 40 },
        keys: [at(0, supineKneeHeld), at(5, supineLizard, { hold: 15 })],
      },
      setup: {
        en: 'On your back, left leg long. Hold behind the right thigh.',
        nl: 'Op je rug, linkerbeen lang. Pak je rechterbovenbeen vast.',
        ru: 'Лягте на спину, левая нога прямая. Возьмитесь под правое бедро.',
      },
      cues: [
        {
          en: 'Draw the right knee towards your armpit, and raise that foot.',
          nl: 'Trek je rechterknie naar je oksel en breng die voet omhoog.',
          ru: 'Подтяните правое колено к подмышке и поднимите стопу.',
        },
        {
          en: 'The long leg stays heavy on the floor.',
          nl: 'Je lange been blijft zwaar op de vloer liggen.',
          ru: 'Прямая нога спокойно лежит на полу.',
        },
        {
          en: 'Now the left knee comes in, just outside your ribs.',
          nl: 'Nu komt je linkerknie naar je toe, net naast je ribben.',
          ru: 'Теперь подтяните левое колено, чуть в сторону от рёбер.',
        },
        'same',
      ],
    },
  },
  {
    id: 'pigeon-stretch',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips'],
    title: { en: 'Pigeon', nl: 'Duif', ru: 'Голубь' },
    aliases: ['glute stretch', 'duifhouding', 'поза голубя'],
    setup: {
      en: 'Fold the right shin in front of you and slide the left leg long behind.',
      nl: 'Leg je rechterbeen gebogen voor je en schuif je linkerbeen naar achteren.',
      ru: 'Положите согнутую правую ногу перед собой, левую вытяните назад.',
    },
    cues: [
      {
        en: 'Lift your chest, then come down onto your forearms.',
        nl: 'Til eerst je borst op en zak dan op je onderarmen.',
        ru: 'Потянитесь грудью вверх, затем опуститесь на предплечья.',
      },
      {
        en: 'You should feel this in the buttock. If the knee hurts, come out.',
        nl: 'Dit hoor je in je bil te voelen. Protesteert je knie, kom er dan uit.',
        ru: 'Тянуться должна ягодица. Если больно колену, выйдите из позы.',
      },
      {
        en: 'With the left shin in front, lower down without rolling to one side.',
        nl: 'Nu ligt je linkerbeen voor. Zak omlaag zonder opzij te rollen.',
        ru: 'Впереди левая голень. Опускайтесь, не заваливаясь набок.',
      },
      {
        en: 'Grow heavier with each breath out. Use your hands when you come up.',
        nl: 'Word bij elke uitademing zwaarder. Duw je straks met je handen omhoog.',
        ru: 'С каждым выдохом расслабляйтесь. Поднимайтесь потом с опорой на руки.',
      },
    ],
    easier: {
      en: 'Sit on a chair, cross one ankle over the other thigh and lean forward.',
      nl: 'Ga op een stoel zitten, leg je enkel op je andere bovenbeen en leun naar voren.',
      ru: 'Сядьте на стул, положите щиколотку на другое бедро и наклонитесь вперёд.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: { yaw: 48, pitch: 24 },
      alternateView: { yaw: -100, pitch: 14 },
      poster: 0,
      keys: [at(0, kneel.pigeon, { hold: 1 }), at(3.5, pigeonOnForearms, { hold: 10.5 })],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'seated',
      movement: {
        view: { yaw: 36, pitch: 18 },
        alternateView: { yaw: 80, pitch: 10 },
        keys: [
          at(0, chairFigureFour, { hold: 1 }),
          at(3.5, { ...chairFigureFour, pelvis: { forward: 30 }, head: { forward: -10 } }, { hold: 10.5 }),
        ],
      },
      setup: {
        en: 'Sit on a chair and lay the right ankle on your left thigh.',
        nl: 'Ga op een stoel zitten en leg je rechterenkel op je linkerbovenbeen.',
        ru: 'Сядьте на стул и положите правую щиколотку на левое бедро.',
      },
      cues: [
        {
          en: 'Grow tall, then lean forward from the hips. Do not press on the knee.',
          nl: 'Maak je lang en leun vanuit je heupen naar voren. Duw niet op je knie.',
          ru: 'Вытянитесь вверх и наклонитесь с прямой спиной. На колено не давите.',
        },
        'same',
        {
          en: 'Left ankle on top, foot flexed. Lean in with both sitting bones down.',
          nl: 'Linkerenkel boven, voet in flex. Leun naar voren op beide zitbotten.',
          ru: 'Сверху левая щиколотка, стопа на себя. Наклоняйтесь, сидя ровно.',
        },
        {
          en: 'Let the hip soften with each breath out, and sit up slowly.',
          nl: 'Laat je heup bij elke uitademing los, en kom langzaam rechtop.',
          ru: 'С каждым выдохом отпускайте бедро, затем медленно выпрямитесь.',
        },
      ],
    },
  },
];
