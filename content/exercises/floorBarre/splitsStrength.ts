import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, kneel, leg, legs, lie, sit, type Pose } from '../../poses';

const seatedFirst: Pose = {
  ...sit.long,
  ...legs({ ...leg.along(), turnout: 40, point: 1 }),
  pelvis: { forward: -6 },
  lowerBack: { forward: 4 },
};
const seatedStraddle: Pose = { ...sit.straddle(100), ...arms(arm.side) };
const lungeKneeDown: Pose = {
  ...legs({ lift: 106, knee: 102, floor: 'sole' }, { lift: 50, toward: 180, knee: 54, floor: 'sole', heel: 78 }),
  ...arms(arm.fingertipsDown),
  pelvis: { forward: 52 },
  upperBack: { forward: 8 },
  head: { forward: -18 },
};
const lungeKneeStraight: Pose = {
  ...lungeKneeDown,
  ...legs({ lift: 102, knee: 104, floor: 'sole' }, { lift: 74, toward: 180, knee: 0, floor: 'sole', heel: 62 }),
  pelvis: { forward: 56 },
};
const halfSplitPointed: Pose = { ...kneel.halfSplit, rightLeg: { ...kneel.halfSplit.rightLeg, turnout: 20, point: 1 } };
const narrowStraddle: Pose = {
  ...sit.straddle(52),
  ...arms(arm.fingertipsBeside),
  pelvis: { forward: -10 },
  lowerBack: { forward: 4 },
};
const leftKneeHeld: Pose = {
  ...seatedFirst,
  ...legs({ ...leg.along(), turnout: 20, point: 1 }, { lift: 138, toward: 4, knee: 104, floor: 'sole' }),
  ...arms(arm.on('knee', 'left')),
  pelvis: { forward: -18 },
  lowerBack: { forward: 8 },
};

function createHeldThighPose(knee: number, point: number): Pose {
  return { ...lie.kneesBent, ...arms(arm.on('backOfThigh', 'right')), rightLeg: { lift: 94, knee, point } };
}

/** A short standing lunge, with the right foot in front and the left heel raised. */
function createStandingLungePose(backKnee: number, backHeel: number): Pose {
  return {
    ...legs(
      { ...leg.standingParallel(0.09, 0.24), knee: 28, isKneeFree: true },
      { ...leg.standingParallel(0.09, -0.28), knee: backKnee, heel: backHeel },
    ),
    ...arms(arm.onHip),
    weightOnRight: 0.62,
  };
}

const heelRaised = createHeldThighPose(14, -1);

export const SPLITS_STRENGTH: ExerciseEntry[] = [
  {
    id: 'heel-press-to-the-ceiling',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs'],
    cautions: [],
    title: { en: 'Heel up, hands off', nl: 'Been omhoog, handen los', ru: 'Удержание ноги без рук' },
    aliases: ['active hamstring stretch', 'front split', 'spagaat', 'подготовка к шпагату'],
    termIds: ['flex'],
    setup: {
      en: 'Lie on your back, knees bent, and hold behind the right thigh.',
      nl: 'Ga op je rug liggen, knieën gebogen, en pak je rechterdij van achteren vast.',
      ru: 'Лягте на спину, согните ноги и обхватите правое бедро сзади.',
    },
    cues: [
      {
        en: 'Press the right heel up. Let go, arms overhead, and keep it there. Bend, and take hold.',
        nl: 'Duw je rechterhiel omhoog. Armen boven je hoofd, je been blijft staan. Buig, en pak vast.',
        ru: 'Правая пятка вверх. Вытяните руки за головой, нога держится сама. Согните и обхватите.',
      },
      {
        en: 'Go only to a mild pull, and do not let the thigh drift away.',
        nl: 'Ga tot een lichte rek en laat je bovenbeen niet wegzakken.',
        ru: 'Только до лёгкого натяжения. Не давайте бедру опускаться.',
      },
      {
        en: 'Left heel up. Tighten the front of the thigh, and the hamstring will give.',
        nl: 'Linkerhiel omhoog. Span de voorkant van je dij, dan geeft de achterkant mee.',
        ru: 'Левая пятка вверх. Напрягите бедро спереди, и сзади оно расслабится.',
      },
      {
        en: 'It need not be straight today. A little further is enough.',
        nl: 'Je been hoeft vandaag niet recht te zijn. Een beetje verder is genoeg.',
        ru: 'Выпрямлять до конца не обязательно. Чуть дальше, чем в прошлый раз, уже хорошо.',
      },
    ],
    easier: {
      en: 'Keep holding the thigh, with the knee more bent.',
      nl: 'Blijf je dij vasthouden en houd je knie meer gebogen.',
      ru: 'Не отпускайте бедро и оставьте колено согнутым сильнее.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -140, pitch: 32 },
      poster: 2.5,
      keys: [
        at(0, createHeldThighPose(110, 0.6)),
        at(1, heelRaised, { hold: 0.25 }),
        at(2, { ...heelRaised, ...arms(arm.overhead) }, { hold: 1 }),
      ],
    },
  },
  {
    id: 'seated-turned-out-leg-lifts',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Seated leg lifts', nl: 'Been heffen in langzit', ru: 'Подъёмы ноги сидя' },
    aliases: ['relevé lent', 'pike leg lifts', 'релеве лян'],
    termIds: ['turnout'],
    setup: {
      en: 'Sit tall, legs long and turned out, fingertips on the floor.',
      nl: 'Ga rechtop zitten, benen lang en uitgedraaid, vingertoppen op de vloer.',
      ru: 'Сядьте прямо. Ноги вытянуты и развёрнуты, пальцы рук на полу.',
    },
    cues: [
      {
        en: 'Float the right leg off the floor and set it down. Now the left.',
        nl: 'Til je rechterbeen van de vloer en leg het neer. Nu links.',
        ru: 'Приподнимите правую ногу над полом и положите. Теперь левую.',
      },
      {
        en: 'Grow taller as it lifts. Do not slump to get it higher.',
        nl: 'Word langer terwijl je heft. Zak niet in om hoger te komen.',
        ru: 'Нога вверх, и макушка вверх. Не сутультесь ради высоты.',
      },
      {
        en: 'Harder than it looks, and every centimetre counts towards a higher leg.',
        nl: 'Zwaarder dan het lijkt, en elke centimeter telt voor een hoger been.',
        ru: 'Это труднее, чем кажется, и каждый сантиметр потом добавит ноге высоты.',
      },
    ],
    easier: {
      en: 'Lean back on your forearms and bend the resting knee.',
      nl: 'Leun op je onderarmen en buig je rustende knie.',
      ru: 'Обопритесь сзади на предплечья и согните вторую ногу.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 66, pitch: 12 },
      alternateView: { yaw: 24, pitch: 22 },
      poster: 2,
      keys: alternating(4, [
        at(0, seatedFirst),
        at(1.5, { ...seatedFirst, rightLeg: { lift: 108, turnout: 45, point: 1 } }, { hold: 1 }),
      ]),
    },
  },
  {
    id: 'straddle-leg-lifts',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips'],
    title: { en: 'Leg lifts in straddle', nl: 'Been heffen in spreidzit', ru: 'Подъёмы ноги сидя, ноги врозь' },
    aliases: ['à la seconde', 'side split', 'straddle lifts', 'поперечный шпагат'],
    setup: {
      en: 'Sit with your legs wide, kneecaps up, arms out to the sides.',
      nl: 'Ga zitten met je benen wijd, knieschijven omhoog, armen opzij.',
      ru: 'Сядьте, ноги широко, колени смотрят вверх, руки в стороны.',
    },
    cues: [
      {
        en: 'Lift the right leg, hold it, and lay it down. Over to the left.',
        nl: 'Til je rechterbeen op, houd vast en leg het neer. Door naar links.',
        ru: 'Поднимите правую ногу, задержите и положите. То же левой.',
      },
      {
        en: 'Stay on both sitting bones, without leaning away from the leg.',
        nl: 'Blijf op beide zitbotten en leun niet van je been weg.',
        ru: 'Сидите на обеих седалищных костях, не отклоняйтесь от ноги.',
      },
      {
        en: 'If the thigh cramps, shake it out and join in again. It does get easier.',
        nl: 'Kramp in je dij? Schud los en doe weer mee. Het wordt echt makkelijker.',
        ru: 'Если сводит бедро, встряхните ногу и продолжайте. Дальше будет легче.',
      },
    ],
    easier: {
      en: 'Narrow the legs and steady yourself with your fingertips on the floor.',
      nl: 'Spreid minder wijd en steun met je vingertoppen op de vloer.',
      ru: 'Сведите ноги поуже и придерживайтесь пальцами за пол.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 5,
      view: { yaw: 0, pitch: 16 },
      alternateView: { yaw: 84, pitch: 20 },
      poster: 2,
      keys: alternating(4, [
        at(0, seatedStraddle),
        at(1.25, { ...seatedStraddle, rightLeg: { lift: 108, toward: 50, turnout: 65, point: 1 } }, { hold: 1.25 }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 80, pitch: 4 },
        alternateView: { yaw: 0, pitch: 28 },
        keys: alternating(4, [
          at(0, narrowStraddle),
          at(1.25, { ...narrowStraddle, rightLeg: { lift: 104, toward: 26, turnout: 36, point: 1 } }, { hold: 0.75 }),
        ]),
      },
      setup: {
        en: 'Sit with your legs in a narrow V, fingertips on the floor beside you.',
        nl: 'Zit met je benen in een smalle V, vingertoppen naast je op de vloer.',
        ru: 'Сядьте, ноги нешироко врозь, пальцы рук на полу по бокам.',
      },
      cues: [
        {
          en: 'Lift the right leg just a little, and lay it down. Over to the left.',
          nl: 'Til je rechterbeen een klein stukje op en leg het neer. Door naar links.',
          ru: 'Чуть приподнимите правую ногу и положите. То же левой.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'lunge-with-back-knee-lifts',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips'],
    title: {
      en: 'Back knee lifts in a lunge',
      nl: 'Achterste knie strekken in uitval',
      ru: 'Выпрямление колена в выпаде',
    },
    aliases: ['active hip flexor stretch', 'front split', 'spagaat', 'продольный шпагат'],
    setup: {
      en: 'Lunge low, right foot in front, fingertips down, back toes tucked.',
      nl: 'Kom in een lage uitval, rechts voor, vingers op de vloer, achter op je tenen.',
      ru: 'Низкий выпад, правая впереди. Пальцы рук на полу, левая стопа на полупальцах.',
    },
    cues: [
      {
        en: 'Push the left heel back until the knee is straight. Then bend it softly.',
        nl: 'Duw je linkerhiel naar achter tot je knie gestrekt is. Buig dan zacht.',
        ru: 'Тянитесь левой пяткой назад, пока колено не выпрямится. Мягко согните.',
      },
      {
        en: 'The knee rises. Keep your hips as low as you can.',
        nl: 'Je knie komt omhoog. Houd je heupen zo laag als je kunt.',
        ru: 'Колено поднимается, а таз держите как можно ниже.',
      },
      {
        en: 'Left foot in front. Straighten the right knee and squeeze that buttock.',
        nl: 'Linkervoet voor. Strek je rechterknie en span die bil aan.',
        ru: 'Впереди левая нога. Выпрямляйте правое колено, напрягая ягодицу.',
      },
      {
        en: 'This is how the back knee of a split learns to be straight.',
        nl: 'Zo leer je je achterste knie strekken in de spagaat.',
        ru: 'Так заднее колено привыкает быть прямым в шпагате.',
      },
    ],
    easier: {
      en: 'Stand in a short lunge with a hand on a chair, and straighten the back knee there.',
      nl: 'Sta in een korte uitval met een hand op een stoel en strek zo je achterste knie.',
      ru: 'Встаньте в короткий выпад, держась за стул, и выпрямляйте заднее колено стоя.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      view: 'side',
      alternateView: { yaw: 36, pitch: 16 },
      poster: 2,
      keys: [at(0, lungeKneeDown), at(1.5, lungeKneeStraight, { hold: 1 })],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: {
        barre: { grip: 'oneHand', hand: 'right' },
        alternateView: { yaw: 36 },
        keys: [at(0, createStandingLungePose(34, 37)), at(1.5, createStandingLungePose(0, 22), { hold: 1 })],
      },
      setup: {
        en: 'Right hand on a chair or wall. Step the left foot back, heel up, knees soft.',
        nl: 'Rechterhand aan een stoel of muur. Stap links naar achter, hiel omhoog.',
        ru: 'Правая рука на стуле или стене. Левая нога сзади на полупальцах, колени мягкие.',
      },
      cues: [
        'same',
        {
          en: 'Stay upright, with your tailbone pointing down.',
          nl: 'Blijf rechtop, met je stuitje naar de vloer.',
          ru: 'Корпус прямой, копчик смотрит в пол.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'half-split-leg-lifts',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'Leg lifts in half split', nl: 'Been heffen in halve spagaat', ru: 'Подъёмы ноги в полушпагате' },
    aliases: ['active split', 'front split', 'lift-offs', 'активная растяжка'],
    setup: {
      en: 'Kneel on the left knee, right leg straight in front, fingertips down.',
      nl: 'Kniel op links, rechterbeen gestrekt voor je, vingertoppen op de vloer.',
      ru: 'Встаньте на левое колено, правая нога прямая впереди, пальцы рук на полу.',
    },
    cues: [
      {
        en: 'Pull the belly in and lift the right heel off the floor. Hold, and lower.',
        nl: 'Trek je buik in en til je rechterhiel van de vloer. Houd vast, en zak.',
        ru: 'Втяните живот и оторвите правую пятку от пола. Задержите и опустите.',
      },
      {
        en: 'Keep your chest over the leg. Do not rock back to lift it.',
        nl: 'Houd je borst boven je been. Schommel niet naar achter om te heffen.',
        ru: 'Грудь остаётся над ногой. Не откидывайтесь назад ради подъёма.',
      },
      {
        en: 'Now the left heel hovers, with the kneecap pulled up tight.',
        nl: 'Nu zweeft je linkerhiel, met je knieschijf strak opgetrokken.',
        ru: 'Теперь над полом левая пятка. Колено туго натянуто.',
      },
      {
        en: 'Even a finger of daylight under the heel is a win.',
        nl: 'Al past er maar een vinger onder je hiel, het is winst.',
        ru: 'Даже просвет в палец под пяткой — уже победа.',
      },
    ],
    easier: {
      en: 'Sit on the floor, hold the bent knee and lift the straight leg from there.',
      nl: 'Ga op de vloer zitten, houd je gebogen knie vast en til zo je gestrekte been op.',
      ru: 'Сядьте на пол, держитесь за согнутое колено и поднимайте прямую ногу сидя.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -38, pitch: 16 },
      poster: 2,
      keys: [
        at(0, halfSplitPointed, { hold: 0.5 }),
        at(1.5, { ...halfSplitPointed, rightLeg: { lift: 74, turnout: 25, point: 1 } }, { hold: 1.25 }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        keys: [
          at(0, leftKneeHeld, { hold: 0.5 }),
          at(1.5, { ...leftKneeHeld, rightLeg: { lift: 104, turnout: 25, point: 1 } }, { hold: 1.25 }),
        ],
      },
      setup: {
        en: 'Sit with the right leg long. Bend the left knee and hold on to it.',
        nl: 'Zit met je rechterbeen gestrekt. Buig je linkerknie en houd hem vast.',
        ru: 'Сядьте, вытянув правую ногу. Левую согните и возьмитесь за колено.',
      },
      cues: [
        'same',
        {
          en: 'Use your arms to sit tall, and do not rock back.',
          nl: 'Gebruik je armen om rechtop te blijven en schommel niet naar achter.',
          ru: 'Помогайте себе руками сидеть прямо и не откидывайтесь назад.',
        },
        'same',
        'same',
      ],
    },
  },
];
