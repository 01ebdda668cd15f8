import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, legs, lie, spine, stand, through, type Arm, type Pose } from '../../poses';
import { BOTH_ARMS } from '../../poses/limbs';

const handsClasped: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.claspedBehind, reach: [-0.24, -1, -0.34], bend: 36, wrist: -22, fingers: 3 }),
};
const chestStretched: Pose = {
  ...stand.parallel,
  ...arms({
    ...arm.claspedBehind,
    reach: [-0.33, -1, -1.15],
    wrist: -10,
    fingers: 3,
    shoulderForward: -1,
    shrug: -0.3,
  }),
  upperBack: { forward: -12 },
  head: { forward: 2 },
};

const createArmSlidePose = (out: number, up: number): Pose => ({
  ...lie.kneesBent,
  ...arms(arm.resting([out, up, -0.1], [0, 0, 1])),
});

const lowerArmForward = arm.resting([0, 0, 1], [-1, 0, 0]);
const armsStacked: Pose = {
  ...lie.onSideKneesBent,
  ...arms(arm.straight([-0.5, 0, 1], [-1, 0, 0]), lowerArmForward),
  head: { right: -28 },
};
/** The chest rolls back by `turn` degrees, while the left arm stays where it lies on the floor. */
function createChestRotationPose(turn: number, rightArm: Arm): Pose {
  const turnRadians = (turn * Math.PI) / 180;
  return {
    ...armsStacked,
    ...spine({ turn }),
    rightArm,
    leftArm: { ...lowerArmForward, reach: [Math.sin(turnRadians), 0, Math.cos(turnRadians)] },
  };
}
const halfRotation: Pose = {
  ...createChestRotationPose(20, arm.straight([1, 0, 0.4], [0, 0, 1])),
  head: { turn: 44, right: -20, forward: -10 },
};
const fullRotation: Pose = {
  ...createChestRotationPose(48, arm.straight([1, 0, -0.35], [0, 0, 1])),
  head: { turn: 62, right: -14, forward: -14 },
};

const kneesHugged: Pose = {
  ...lie.onBack,
  ...legs({ lift: 116, toward: 6, knee: 126, point: 0.4 }),
  ...arms(arm.on('backOfThigh')),
};

export const RELEASES: ExerciseEntry[] = [
  {
    id: 'floor-angels',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Snow angels', nl: 'Sneeuwengel', ru: 'Снежный ангел' },
    aliases: ['floor angels', 'arm slides', 'engeltjes', 'скольжение руками лёжа'],
    setup: {
      en: 'Lie on your back, knees bent, arms by your sides with the palms up.',
      nl: 'Ga op je rug liggen, knieën gebogen, armen naast je, handpalmen omhoog.',
      ru: 'Лягте на спину, согните колени. Руки вдоль тела ладонями вверх.',
    },
    cues: [
      {
        en: 'Sweep your arms along the floor, out and up past your ears. Sweep them down again.',
        nl: 'Schuif je armen over de vloer opzij en omhoog, langs je oren. En weer omlaag.',
        ru: 'Ведите руки по полу через стороны за голову. И обратно вниз.',
      },
      {
        en: 'Turn back where the ribs start to leave the mat.',
        nl: 'Keer om waar je ribben van de mat willen komen.',
        ru: 'Как только рёбра отрываются от коврика, возвращайтесь.',
      },
      {
        en: 'Let the backs of your hands brush the floor.',
        nl: 'Laat de rug van je handen over de vloer strijken.',
        ru: 'Тыльная сторона кистей гладит пол.',
      },
      {
        en: 'Gravity is opening your chest for you.',
        nl: 'De zwaartekracht opent je borst, jij hoeft niets te doen.',
        ru: 'Грудная клетка раскрывается сама, под собственным весом.',
      },
    ],
    easier: {
      en: 'Stop at shoulder height, with the elbows soft.',
      nl: 'Stop op schouderhoogte, met zachte ellebogen.',
      ru: 'Доводите руки только до уровня плеч, локти мягкие.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 72, pitch: 52 },
      alternateView: 'side',
      poster: 2,
      keys: [
        at(0, createArmSlidePose(0.35, -1)),
        through(1, createArmSlidePose(1, 0)),
        at(2, createArmSlidePose(0.4, 1)),
        through(3, createArmSlidePose(1, 0)),
      ],
    },
  },
  {
    id: 'side-lying-open-book',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Open book', nl: 'Open boek', ru: 'Раскрытая книга' },
    aliases: ['thoracic rotation', 'side-lying twist', 'boek openslaan', 'книжка'],
    setup: {
      en: 'Lie on your left side, knees bent, both arms in front.',
      nl: 'Ga op je linkerzij liggen, knieën gebogen, beide armen voor je.',
      ru: 'Лягте на левый бок, колени согнуты, обе руки перед собой.',
    },
    cues: [
      {
        en: 'Carry the right arm up and over, and let your chest follow. Close again.',
        nl: 'Breng je rechterarm in een boog naar achteren, je borst draait mee. Sluit weer.',
        ru: 'Ведите правую руку по дуге назад, разворачивая грудь. И обратно.',
      },
      {
        en: 'The knees stay stacked, one on the other.',
        nl: 'Je knieën blijven op elkaar liggen.',
        ru: 'Колени лежат одно на другом.',
      },
      {
        en: 'Open with the left arm and watch the hand go.',
        nl: 'Open nu met links en kijk je hand na.',
        ru: 'Раскрывайте левую руку и смотрите ей вслед.',
      },
      {
        en: 'It need not reach the floor. Every page opens further.',
        nl: 'De vloer halen hoeft niet. Elke bladzijde valt verder open.',
        ru: 'До пола доставать не нужно. С каждой страницей будет легче.',
      },
    ],
    easier: {
      en: 'Open only halfway, until the arm points at the ceiling.',
      nl: 'Open maar half, tot je arm naar het plafond wijst.',
      ru: 'Раскрывайтесь только наполовину, пока рука не укажет в потолок.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 32, pitch: 42 },
      alternateView: { yaw: -160, pitch: 26 },
      poster: 2,
      keys: [
        at(0, armsStacked),
        through(0.9, halfRotation),
        at(1.8, fullRotation, { hold: 0.5 }),
        through(3.1, halfRotation),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { keys: [at(0, armsStacked), at(1.8, halfRotation, { hold: 0.5 })] },
      setup: 'same',
      cues: [
        {
          en: 'Raise the right arm until it points at the ceiling, turning a little. Close again.',
          nl: 'Breng je rechterarm recht omhoog en draai een klein stukje mee. Sluit weer.',
          ru: 'Поднимите правую руку к потолку, слегка разворачивая грудь. И обратно.',
        },
        'same',
        'same',
        {
          en: 'Half open is enough. Stay where it feels easy.',
          nl: 'Half open is genoeg. Blijf waar het makkelijk voelt.',
          ru: 'Достаточно приоткрыть книгу. Двигайтесь, пока это легко.',
        },
      ],
    },
  },
  {
    id: 'clasped-hands-chest-opener',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Hands clasped behind', nl: 'Handen vouwen achter je rug', ru: 'Замок за спиной' },
    aliases: ['chest opener', 'shoulder stretch', 'borstspieren rekken', 'раскрытие грудной клетки'],
    setup: {
      en: 'Stand tall and lace your fingers behind your back.',
      nl: 'Sta rechtop en vouw je handen achter je rug.',
      ru: 'Встаньте прямо и сцепите пальцы за спиной.',
    },
    cues: [
      {
        en: 'Roll the shoulders back and draw the hands away from you. Stay there.',
        nl: 'Rol je schouders naar achteren en breng je handen van je af. Blijf zo.',
        ru: 'Разверните плечи и отведите руки назад. Задержитесь.',
      },
      {
        en: 'Do not lean forward to get them higher. Now ease off slowly.',
        nl: 'Buig niet voorover om hoger te komen. Laat ze nu rustig zakken.',
        ru: 'Не наклоняйтесь ради высоты. Теперь плавно опустите руки.',
      },
      {
        en: 'Once more. Breathe into the space under your collarbones.',
        nl: 'Nog eens. Adem naar de ruimte onder je sleutelbeenderen.',
        ru: 'Ещё раз. Направьте вдох под ключицы.',
      },
      {
        en: 'Keep this open feeling when the hands come down.',
        nl: 'Houd dit open gevoel vast als je handen zakken.',
        ru: 'Руки опустятся, а грудь пусть останется раскрытой.',
      },
    ],
    easier: {
      en: 'Rest your palms on your lower back and draw the elbows together.',
      nl: 'Leg je handen op je onderrug en trek je ellebogen naar elkaar.',
      ru: 'Положите ладони на поясницу и сводите локти.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      view: { yaw: 118, pitch: 5 },
      alternateView: { yaw: 155, closeUp: 'upperBody' },
      poster: 8,
      keys: [at(0, handsClasped, { hold: 0.5 }), at(3.5, chestStretched, { hold: 10 })],
    },
  },
  {
    id: 'settling-into-childs-pose',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['back', 'hips'],
    cautions: ['knees', 'wrists'],
    title: { en: "Child's pose", nl: 'Kindhouding', ru: 'Поза ребёнка' },
    aliases: ['rest position', 'shell stretch', 'balasana', 'rusthouding', 'баласана'],
    setup: {
      en: 'Start on all fours, with the tops of your feet on the mat.',
      nl: 'Begin op handen en knieën, je wreven op de mat.',
      ru: 'Встаньте на четвереньки, стопы лежат подъёмами на коврике.',
    },
    cues: [
      {
        en: 'Sink your hips back to your heels, with your arms long in front.',
        nl: 'Zak met je billen naar je hielen, je armen lang voor je.',
        ru: 'Опустите таз к пяткам, руки остаются вытянутыми вперёд.',
      },
      {
        en: 'Do not hold your head up. Let it grow heavy.',
        nl: 'Houd je hoofd niet omhoog. Laat het zwaar worden.',
        ru: 'Не держите голову на весу, пусть она тяжелеет.',
      },
      {
        en: 'Breathe into your back and feel it widen.',
        nl: 'Adem naar je rug en voel hem breder worden.',
        ru: 'Почувствуйте, как на вдохе спина становится шире.',
      },
      {
        en: 'A well-earned rest. Come up slowly.',
        nl: 'Welverdiende rust. Kom langzaam weer omhoog.',
        ru: 'Заслуженный отдых. Медленно поднимайтесь.',
      },
    ],
    easier: {
      en: 'Turn it over: lie on your back and draw your thighs towards you.',
      nl: 'Draai de houding om: ga op je rug liggen en haal je bovenbenen naar je toe.',
      ru: 'Переверните позу: лягте на спину и притяните бёдра к себе.',
    },
    music: { style: 'lullaby', bpm: 72 },
    movement: {
      counts: 12,
      repeats: 1,
      view: 'side',
      alternateView: { yaw: 42, pitch: 26 },
      poster: 6,
      keys: [at(0, kneel.allFours, { slides: BOTH_ARMS }), at(2, kneel.childsPose, { hold: 8.5, slides: BOTH_ARMS })],
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        alternateView: { yaw: 120, pitch: 34 },
        keys: [at(0, lie.kneesBent), at(2, kneesHugged, { hold: 8.5 })],
      },
      setup: {
        en: 'Lie on your back, with your knees bent and your feet on the mat.',
        nl: 'Ga op je rug liggen, knieën gebogen en je voeten op de mat.',
        ru: 'Лягте на спину, согните колени и поставьте стопы на коврик.',
      },
      cues: [
        {
          en: 'Bring both knees towards your chest, and hold behind the thighs.',
          nl: 'Breng beide knieën naar je borst en pak je bovenbenen van achteren.',
          ru: 'Подтяните оба колена к груди и обхватите бёдра сзади.',
        },
        {
          en: 'Your feet relax, and your head is heavy on the mat.',
          nl: 'Je voeten ontspannen en je hoofd ligt zwaar op de mat.',
          ru: 'Стопы расслаблены, голова тяжело лежит на коврике.',
        },
        'same',
        {
          en: 'A well-earned rest. Put your feet down slowly.',
          nl: 'Welverdiende rust. Zet je voeten langzaam weer neer.',
          ru: 'Заслуженный отдых. Медленно опустите стопы.',
        },
      ],
    },
  },
];
