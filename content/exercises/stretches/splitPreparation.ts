import type { ExerciseEntry } from '../../entry';
import { arm, at, kneel, spine, type Pose } from '../../poses';
import { createHeelForwardPose, createStride, SQUARE_HIPS_VIEW, standingLunge } from './poses';

const halfSplitUpright: Pose = { ...kneel.half, rightLeg: kneel.halfSplit.rightLeg };
const halfSplitFlatBack: Pose = {
  ...kneel.halfSplit,
  pelvis: { forward: 56 },
  ...spine({ forward: 20 }),
  head: { forward: -18 },
};

const standingHalfSplitStart = createHeelForwardPose(0.55);
const standingHalfSplit: Pose = {
  ...standingHalfSplitStart,
  leftArm: arm.on('thigh', 'right'),
  pelvis: { forward: 42 },
  head: { forward: -8 },
};

export const SPLIT_PREPARATION: ExerciseEntry[] = [
  {
    id: 'low-lunge',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips'],
    title: { en: 'Low lunge', nl: 'Lage uitvalspas', ru: 'Низкий выпад' },
    aliases: ['hip flexor stretch', 'heupbuiger', 'выпад на колене'],
    setup: {
      en: 'Kneel on your left knee, with the right foot well in front.',
      nl: 'Kniel op je linkerknie, met je rechtervoet ruim voor je.',
      ru: 'Встаньте на левое колено, правая стопа далеко впереди.',
    },
    cues: [
      {
        en: 'Hands on the front thigh. Let your hips sink forward, and stay.',
        nl: 'Handen op je voorste bovenbeen. Zak met je heupen naar voren en blijf daar.',
        ru: 'Ладони на правом бедре. Мягко подайте таз вперёд и задержитесь.',
      },
      {
        en: 'Front knee over the ankle. Point the tailbone down to keep your back long.',
        nl: 'Voorste knie boven je enkel. Richt je stuitje omlaag, dan trek je niet hol.',
        ru: 'Колено над пяткой. Направьте копчик вниз, чтобы не прогибать поясницу.',
      },
      {
        en: 'Left foot in front. Ease forward until the front of the right hip stretches.',
        nl: 'Linkervoet voor. Zak rustig tot het rekt aan de voorkant van je rechterheup.',
        ru: 'Впереди левая нога. Подайтесь вперёд, пока не потянет правое бедро спереди.',
      },
      {
        en: 'A gentle pull is enough. It should never hurt.',
        nl: 'Een lichte rek is genoeg, het mag geen pijn doen.',
        ru: 'Достаточно лёгкого натяжения, боли быть не должно.',
      },
    ],
    easier: {
      en: 'Stay standing, with a hand on a chair, and bend the front knee only a little.',
      nl: 'Blijf staan met een hand op een stoel en buig je voorste knie maar een beetje.',
      ru: 'Выполняйте стоя, держась за стул, и лишь слегка сгибайте переднее колено.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 10,
      keys: [
        at(0, { ...kneel.half, rightLeg: { lift: 85, knee: 62, floor: 'sole' } }),
        at(4, kneel.lunge(25), { hold: 17 }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [
          at(0, createStride(0.25, 10), { slides: ['leftLeg'] }),
          at(4, standingLunge, { hold: 17, slides: ['leftLeg'] }),
        ],
      },
      setup: {
        en: 'Right hand on a chair or a wall. Put the left foot a small step behind.',
        nl: 'Rechterhand op een stoel of muur. Zet je linkervoet een stapje naar achteren.',
        ru: 'Правая рука на стуле или стене. Левая нога на полшага сзади.',
      },
      cues: [
        {
          en: 'Slide the left foot well back, soften the front knee and tuck your tailbone under.',
          nl: 'Schuif links ver naar achteren, buig je voorste knie licht en trek je stuitje in.',
          ru: 'Скользите левой ногой назад, чуть согните переднее колено и подкрутите копчик.',
        },
        {
          en: 'Squeeze the left buttock, and the front of that hip will stretch.',
          nl: 'Span je linkerbil aan, dan rekt de voorkant van die heup.',
          ru: 'Напрягите левую ягодицу, и бедро потянется спереди.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'half-split',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    isFree: true,
    title: { en: 'Half split', nl: 'Halve spagaat', ru: 'Полушпагат' },
    aliases: ['hamstring stretch', 'splits', 'шпагат'],
    setup: {
      en: 'Kneel on your left knee and rest the right heel out in front.',
      nl: 'Kniel op je linkerknie en zet je rechterhiel ver voor je.',
      ru: 'Стоя на левом колене, вытяните правую ногу вперёд на пятку.',
    },
    cues: [
      {
        en: 'Tip forward from the hips and reach your fingertips towards the floor.',
        nl: 'Kantel vanuit je heupen naar voren, vingertoppen richting de vloer.',
        ru: 'Наклонитесь с прямой спиной и потянитесь пальцами рук к полу.',
      },
      {
        en: 'Reach your chest towards the toes. Stop at a mild pull, and do not bounce.',
        nl: 'Reik met je borst naar je tenen. Stop bij een lichte rek en veer niet.',
        ru: 'Тянитесь грудью к носку до лёгкого натяжения и не пружиньте.',
      },
      {
        en: 'Left heel in front. Fold slowly, with your hips above the right knee.',
        nl: 'Linkerhiel voor. Buig langzaam, met je heupen boven je rechterknie.',
        ru: 'Впереди левая пятка. Наклоняйтесь медленно, таз над правым коленом.',
      },
      {
        en: 'Wherever you stop today is far enough.',
        nl: 'Hoe ver je vandaag ook komt, het is ver genoeg.',
        ru: 'Сколько получается сегодня, столько и достаточно.',
      },
    ],
    easier: {
      en: 'Stand with a hand on a chair and one heel in front, and tip forward from there.',
      nl: 'Sta met een hand op een stoel en één hiel voor je, en kantel zo naar voren.',
      ru: 'Встаньте у стула, поставьте ногу вперёд на пятку и наклоняйтесь стоя.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 10,
      keys: [at(0, halfSplitUpright), at(4, halfSplitFlatBack, { hold: 17 })],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: { barre: 'oneHand', keys: [at(0, standingHalfSplitStart), at(4, standingHalfSplit, { hold: 17 })] },
      setup: {
        en: 'Stand with your right hand on a chair or a wall, and the right heel out in front.',
        nl: 'Sta met je rechterhand op een stoel of muur en zet je rechterhiel voor je.',
        ru: 'Стоя, держитесь правой рукой за стул или стену. Правая нога впереди на пятке.',
      },
      cues: [
        {
          en: 'Send your hips back and tip forward, with the free hand on your thigh.',
          nl: 'Duw je heupen naar achteren en kantel voorover, je vrije hand op je bovenbeen.',
          ru: 'Отведите таз назад и наклонитесь, свободная ладонь на бедре.',
        },
        'same',
        {
          en: 'Left heel in front. Fold slowly, with the standing knee just unlocked.',
          nl: 'Linkerhiel voor. Buig langzaam voorover, je standbeen licht gebogen.',
          ru: 'Впереди левая пятка. Наклоняйтесь медленно, опорное колено мягкое.',
        },
        'same',
      ],
    },
  },
];
