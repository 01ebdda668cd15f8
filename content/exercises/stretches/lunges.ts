import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, leg, legs, stand, through, type Pose } from '../../poses';
import { BOTH_ARMS } from '../../poses/limbs';
import { createHeelForwardPose, LUNGE_LENGTH, SQUARE_HIPS_VIEW, standingLunge, standingLungeStart } from './poses';

const longHalfKneel: Pose = { ...kneel.half, rightLeg: { lift: 76, knee: 36, floor: 'sole' } };
const deepLunge = kneel.lunge(40);

const crescent: Pose = {
  ...deepLunge,
  ...arms({ ...arm.overhead, reach: [0.09, 1, -0.05] }),
  upperBack: { forward: -18 },
  head: { forward: -4, turn: -20 },
};

const runnersLunge: Pose = {
  ...deepLunge,
  ...arms(arm.propped('fingertips', [0.2, -1, 0.1])),
  tuck: 0,
  pelvis: { forward: 52 },
  head: { forward: -15 },
};
const hipsBack: Pose = {
  ...kneel.halfSplit,
  ...legs({ lift: 60, floor: 'sole', heel: -76 }, { ...leg.kneeling, lift: 10, knee: 102 }),
};

const backFootRaised: Pose = {
  ...deepLunge,
  leftLeg: { ...deepLunge.leftLeg, knee: 95, floor: 'knee' },
  leftArm: arm.straight([0.5, -1, -0.2]),
};
const backFootHeld: Pose = {
  ...deepLunge,
  leftLeg: { ...deepLunge.leftLeg, knee: 124, floor: 'knee' },
  leftArm: { ...arm.on('foot'), elbow: [0.6, -1, 0] },
  upperBack: { turn: -14 },
  head: { turn: 10 },
};

const standingCrescent: Pose = {
  ...standingLunge,
  leftArm: crescent.leftArm,
  upperBack: crescent.upperBack,
  head: crescent.head,
};
const standingHipsBack: Pose = {
  ...createHeelForwardPose(LUNGE_LENGTH),
  leftArm: arm.on('thigh', 'right'),
  pelvis: { forward: 40 },
  head: { forward: -8 },
};

const standingBackFootRaised: Pose = {
  ...stand.parallel,
  ...arms(arm.onHip),
  leftLeg: { lift: 22, toward: 180, knee: 85, point: 0.6 },
  plie: 10,
  pelvis: { forward: 6 },
};
const toesBehind: Pose = {
  ...standingBackFootRaised,
  leftLeg: { lift: 20, toward: 180, knee: 8, point: 0.6, floor: 'foot' },
};

export const LUNGES: ExerciseEntry[] = [
  {
    id: 'crescent-lunge',
    level: 'intermediate',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['knees', 'hips'],
    title: { en: 'Crescent lunge', nl: 'Uitvalspas met hoge armen', ru: 'Выпад с руками вверх' },
    aliases: ['anjaneyasana', 'hip flexor stretch', 'halve maan', 'полумесяц'],
    setup: {
      en: 'Left knee down, right foot a long way forward.',
      nl: 'Linkerknie op de vloer, rechtervoet ver naar voren.',
      ru: 'Левое колено на полу, правая стопа далеко впереди.',
    },
    cues: [
      {
        en: 'Sink into the lunge and carry your rounded arms forward and overhead.',
        nl: 'Zak in de uitvalspas en breng je armen voorlangs rond boven je hoofd.',
        ru: 'Опускаясь в выпад, поднимите округлые руки вперёд и наверх.',
      },
      {
        en: 'Arch only between the shoulder blades, with the belly drawn in.',
        nl: 'De boog zit tussen je schouderbladen. Houd je buik in.',
        ru: 'Прогиб только под лопатками, живот подтянут.',
      },
      {
        en: 'Left foot in front: hips go forward, arms and chest go up.',
        nl: 'Linkervoet voor: heupen naar voren, armen en borst omhoog.',
        ru: 'Впереди левая нога: таз идёт вперёд, руки и грудь вверх.',
      },
      {
        en: 'Feel one long arc from the back knee to your fingertips.',
        nl: 'Voel één lange boog van je achterste knie tot je vingertoppen.',
        ru: 'Почувствуйте одну длинную дугу от колена до кончиков пальцев.',
      },
    ],
    easier: {
      en: 'Stand with one hand on a chair, lunge a little and raise the other arm.',
      nl: 'Sta met één hand op een stoel, zak een klein stukje en hef je andere arm.',
      ru: 'Стоя у стула, сделайте неглубокий выпад и поднимите одну руку.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: { yaw: 68, pitch: 10 },
      alternateView: { yaw: 25, pitch: 10 },
      poster: 6,
      keys: [
        at(0, longHalfKneel),
        through(1.5, { ...kneel.lunge(24), ...arms(arm.front) }),
        at(3, crescent, { hold: 7 }),
        through(11, { ...kneel.lunge(24), ...arms(arm.side) }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [
          at(0, { ...standingLungeStart, leftArm: arm.low }),
          through(1.5, { ...standingLunge, leftArm: arm.front }),
          at(3, standingCrescent, { hold: 7 }),
          through(11, { ...standingLunge, leftArm: arm.side }),
        ],
      },
      setup: {
        en: 'Right hand on a chair or a wall, left foot a long step behind.',
        nl: 'Rechterhand op een stoel of muur, links een grote stap achter.',
        ru: 'Правая рука на стуле или стене, левая нога далеко сзади.',
      },
      cues: [
        {
          en: 'Bend the front knee a little and carry the left arm forward and overhead.',
          nl: 'Buig je voorste knie iets en breng je linkerarm voorlangs boven je hoofd.',
          ru: 'Чуть согните переднее колено и поднимите левую руку вперёд и наверх.',
        },
        'same',
        {
          en: 'Left foot in front: hips go forward, the right arm and chest go up.',
          nl: 'Linkervoet voor: heupen naar voren, rechterarm en borst omhoog.',
          ru: 'Впереди левая нога: таз идёт вперёд, правая рука и грудь вверх.',
        },
        {
          en: 'Feel one long arc from the back heel to your fingertips.',
          nl: 'Voel één lange boog van je achterste hiel tot je vingertoppen.',
          ru: 'Почувствуйте одну длинную дугу от пятки до кончиков пальцев.',
        },
      ],
    },
  },
  {
    id: 'lunge-to-half-split',
    level: 'intermediate',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: { en: 'Lunge to half split', nl: 'Van uitvalspas naar halve spagaat', ru: 'Из выпада в полушпагат' },
    aliases: ["runner's stretch", 'splits', 'перекаты в выпаде'],
    setup: {
      en: 'Kneel on the left knee and step the right foot far ahead.',
      nl: 'Kniel op links en stap met rechts ver naar voren.',
      ru: 'Встаньте на левое колено и шагните правой ногой подальше.',
    },
    cues: [
      {
        en: 'Lunge forward and put your fingertips down on either side of the foot.',
        nl: 'Zak naar voren en zet je vingertoppen aan weerszijden van je voet.',
        ru: 'Уйдите в выпад и поставьте пальцы рук по обе стороны от стопы.',
      },
      {
        en: 'Now draw the hips back, straighten the front leg and lift its toes.',
        nl: 'Trek nu je heupen terug, strek je voorste been en til je tenen op.',
        ru: 'Теперь отведите таз назад, выпрямите переднюю ногу, носок на себя.',
      },
      {
        en: 'Lunge onto the left foot, with the knee above the ankle.',
        nl: 'Zak naar je linkervoet, met je knie boven je enkel.',
        ru: 'Опуститесь в выпад на левую ногу, колено над пяткой.',
      },
      {
        en: 'Hips back, and straighten the leg. These are the two halves of your split.',
        nl: 'Heupen terug en strek je been. Dit zijn de twee helften van je spagaat.',
        ru: 'Таз назад, нога прямая. Из этих двух половин и складывается шпагат.',
      },
    ],
    easier: {
      en: 'Do both halves standing, with a hand on a chair.',
      nl: 'Doe beide helften staand, met een hand op een stoel.',
      ru: 'Выполняйте обе части стоя, держась за стул.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 8,
      keys: [
        at(0, longHalfKneel),
        at(4, runnersLunge, { hold: 12.5 }),
        at(19.5, hipsBack, { hold: 10, slides: BOTH_ARMS }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: {
        barre: 'oneHand',
        keys: [
          at(0, standingLungeStart),
          at(4, standingLunge, { hold: 12.5 }),
          at(19.5, standingHipsBack, { hold: 10 }),
        ],
      },
      setup: {
        en: 'Right hand on a chair or a wall. Step the right foot well ahead.',
        nl: 'Rechterhand op een stoel of muur. Stap met rechts ruim voor.',
        ru: 'Правая рука на стуле или стене. Широко шагните правой вперёд.',
      },
      cues: [
        {
          en: 'Stand tall and ease your hips forward over a soft front knee.',
          nl: 'Blijf lang en breng je heupen naar voren, je voorste knie licht gebogen.',
          ru: 'Корпус прямой. Подайте таз вперёд, слегка согнув переднее колено.',
        },
        'same',
        {
          en: 'A small lunge onto the left foot, with the back heel lifted.',
          nl: 'Een kleine uitvalspas naar je linkervoet, je achterste hiel los.',
          ru: 'Небольшой выпад на левую ногу, задняя пятка поднята.',
        },
        'same',
      ],
    },
  },
  {
    id: 'lunge-with-foot-hold',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: { en: 'Lunge holding the back foot', nl: 'Uitvalspas met voet in de hand', ru: 'Выпад с захватом стопы' },
    aliases: ['kneeling quad stretch', 'couch stretch', 'квадрицепс'],
    setup: {
      en: 'Take a low lunge on your mat, right foot in front, left knee down.',
      nl: 'Kom op je mat in een lage uitvalspas, rechts voor, linkerknie neer.',
      ru: 'Низкий выпад на коврике: правая впереди, левое колено на полу.',
    },
    cues: [
      {
        en: 'Bend the back knee and catch that foot with your left hand.',
        nl: 'Buig je achterste knie en pak die voet met je linkerhand.',
        ru: 'Согните заднюю ногу и возьмите стопу левой рукой.',
      },
      {
        en: 'Keep your hips low, so that you rest just above the kneecap.',
        nl: 'Blijf laag, dan steun je net boven je knieschijf en niet erop.',
        ru: 'Таз держите низко: опора выше коленной чашечки, а не на ней.',
      },
      {
        en: 'Reach back with the right hand and bring the right heel in.',
        nl: 'Reik met rechts naar achteren en haal je rechterhiel naar je toe.',
        ru: 'Потянитесь назад правой рукой и подведите к себе правую пятку.',
      },
      {
        en: 'This is strong, so keep breathing. Never let the foot snap back.',
        nl: 'Dit is pittig, dus adem door. Laat je voet straks niet losschieten.',
        ru: 'Тянет сильно, а вы спокойны. В конце опустите стопу плавно.',
      },
    ],
    easier: {
      en: 'Stand at a chair and lift the foot behind you, without pulling on it.',
      nl: 'Sta bij een stoel en til je voet achter je op, zonder eraan te trekken.',
      ru: 'Стоя у стула, поднимите стопу сзади, не притягивая её рукой.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 12,
      keys: [
        at(0, deepLunge),
        through(2.5, backFootRaised),
        at(5, backFootHeld, { hold: 22 }),
        through(29.5, backFootRaised),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: { barre: 'oneHand', keys: [at(0, toesBehind), at(5, standingBackFootRaised, { hold: 22 })] },
      setup: {
        en: 'Right hand on a chair or a wall, left toes on the floor behind you.',
        nl: 'Rechterhand op een stoel of muur, je linkertenen achter je op de vloer.',
        ru: 'Правая рука на стуле или стене, левая нога сзади на носке.',
      },
      cues: [
        {
          en: 'Leave the left thigh behind you and lift that heel, as far as the knee likes.',
          nl: 'Houd je linkerbovenbeen achter je en til je hiel op, zo ver als je knie toelaat.',
          ru: 'Оставьте левое бедро сзади и поднимите пятку, насколько позволяет колено.',
        },
        {
          en: 'Draw your belly in, so that the thigh stretches and the back does not arch.',
          nl: 'Trek je buik in, dan rekt je bovenbeen en trekt je rug niet hol.',
          ru: 'Подтяните живот, чтобы тянулось бедро, а не прогибалась поясница.',
        },
        {
          en: 'Now the right heel rises, with the knee pointing down and back.',
          nl: 'Nu gaat je rechterhiel omhoog. Je knie wijst schuin naar achteren.',
          ru: 'Теперь поднимается правая пятка, колено смотрит вниз и назад.',
        },
        {
          en: 'If the back of the leg cramps, put the toes down for a moment.',
          nl: 'Krijg je kramp achter in je been, zet je tenen dan even neer.',
          ru: 'Если ногу сводит сзади, ненадолго опустите носок на пол.',
        },
      ],
    },
  },
];
