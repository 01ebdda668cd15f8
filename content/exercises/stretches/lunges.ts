import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, leg, legs, spine, through, type Pose } from '../../poses';
import { BOTH_ARMS } from './limbs';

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
  ...legs({ lift: 60, floor: 'sole', heel: -58 }, { ...leg.kneeling, lift: 10, knee: 102 }),
};

const wideHalfKneel: Pose = { ...kneel.half, rightLeg: { lift: 78, toward: 24, turnout: 20, knee: 44, floor: 'sole' } };
const lizard: Pose = {
  ...kneel.lunge(44),
  rightLeg: { lift: 104, toward: 32, turnout: 20, knee: 108, floor: 'sole' },
  ...arms(arm.propped('palm', [-0.04, -1, 0.08])),
  tuck: 0,
  pelvis: { forward: 68 },
  head: { forward: -12 },
};

const pigeonOnForearms: Pose = {
  ...kneel.pigeon,
  ...arms(arm.forearmDown),
  pelvis: { forward: 72 },
  ...spine({ forward: 6 }),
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
      en: 'Raise one arm and keep the other hand on a chair.',
      nl: 'Hef één arm en houd je andere hand op een stoel.',
      ru: 'Поднимите одну руку, а другой держитесь за стул.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: { yaw: 54, pitch: 10 },
      poster: 6,
      keys: [
        at(0, longHalfKneel),
        through(1.5, { ...kneel.lunge(24), ...arms(arm.front) }),
        at(3, crescent, { hold: 7 }),
        through(11, { ...kneel.lunge(24), ...arms(arm.side) }),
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
      en: 'Keep a pile of books under each hand and make the lunge smaller.',
      nl: 'Leg onder elke hand een stapel boeken en zak minder diep.',
      ru: 'Положите под руки по стопке книг и сделайте выпад неглубоким.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 8,
      keys: [
        at(0, longHalfKneel),
        at(4, runnersLunge, { hold: 12.5 }),
        at(19.5, hipsBack, { hold: 10, slides: BOTH_ARMS }),
      ],
    },
  },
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
      en: 'Put your hands on a low stool and pad the back knee.',
      nl: 'Zet je handen op een laag krukje en leg iets zachts onder je knie.',
      ru: 'Обопритесь на низкий табурет и подложите под колено полотенце.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: { yaw: 58, pitch: 12 },
      poster: 10,
      keys: [at(0, wideHalfKneel), at(5, lizard, { hold: 15 })],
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
      en: 'Put a cushion under the front hip, or do the figure four on your back.',
      nl: 'Leg een kussen onder je voorste bil, of doe het viertje op je rug.',
      ru: 'Подложите подушку под ягодицу или сделайте «четвёрку» лёжа.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: { yaw: -62, pitch: 14 },
      poster: 0,
      keys: [at(0, kneel.pigeon, { hold: 1 }), at(3.5, pigeonOnForearms, { hold: 10.5 })],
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
      en: 'Low lunge, right foot in front, padding under the left knee.',
      nl: 'Lage uitvalspas, rechts voor, iets zachts onder je linkerknie.',
      ru: 'Низкий выпад, правая впереди, под левым коленом полотенце.',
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
      en: 'Use a towel round the foot, with your free hand on a chair.',
      nl: 'Gebruik een handdoek om je voet en steun met je vrije hand op een stoel.',
      ru: 'Накиньте на стопу полотенце, свободной рукой держитесь за стул.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 12,
      keys: [
        at(0, deepLunge),
        through(2.5, backFootRaised),
        at(5, backFootHeld, { hold: 22 }),
        through(29.5, backFootRaised),
      ],
    },
  },
];
