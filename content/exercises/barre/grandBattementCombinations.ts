import type { ExerciseEntry } from '../../entry';
import type { Key } from '../../movement/movement';
import { arm, arms, at, through, type Pose } from '../../poses';
import {
  applyArms,
  ATTITUDE_VIEW,
  BENT_KNEE_VIEW,
  createExtension,
  createLowAttitudeBack,
  createLowAttitudeFront,
  createProfileAttitudeBack,
  createProfileAttitudeFront,
  createRetire,
  createTendu,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthOverheadHeadRight,
  firstArmsFront,
  firstArmsSide,
  FRONT_AND_BACK_VIEW,
  LIFTED_LEG_VIEW,
  passingFirst,
  PROFILE_VIEW,
} from './poses';

const balancoireFront: Pose = {
  ...createExtension(firstArmsSide, 'front', 105),
  pelvis: { forward: -10 },
  upperBack: { forward: -8 },
};
const balancoireBack: Pose = {
  ...createExtension(firstArmsSide, 'back', 92),
  lowerBack: { forward: -22 },
  upperBack: { forward: -16 },
  head: { forward: -14 },
};

/** Four counts from a tendu behind: swings to `front`, `back` and `front`, each through first position. */
function createSwingKeys(front: Pose, back: Pose): [Key, ...Key[]] {
  const passing = applyArms(passingFirst, arm.front);
  return [
    at(0, createTendu(firstArmsFront, 'back')),
    through(0.5, passing),
    at(1, front),
    through(1.5, passing),
    at(2, back),
    through(2.5, passing),
    at(3, front),
    through(3.5, passing),
  ];
}

export const GRAND_BATTEMENT_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'grand-battement-pointe',
    level: 'intermediate',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'core', 'hips'],
    cautions: [],
    title: { en: 'Grand battement pointé', nl: 'Grand battement pointé', ru: 'Гран батман пуанте' },
    aliases: ['grand battement jeté pointé', 'grand battement piqué', 'гранд батман жете пуанте'],
    termIds: ['grand-battement', 'fifth-position', 'devant'],
    setup: {
      en: 'Fifth position, right foot in front. Left hand on a chair or wall, right arm overhead.',
      nl: 'Vijfde positie, rechts voor. Linkerhand aan stoel of muur, rechterarm boven je hoofd.',
      ru: 'Пятая позиция, правая впереди. Левая рука на стуле или стене, правая над головой.',
    },
    cues: [
      {
        en: 'Throw to the front and lower to a point. Throw again from there, and once more. Then close.',
        nl: 'Gooi je been naar voren en laat het zakken tot tendu. Gooi van daaruit opnieuw, en nog eens. Sluit dan.',
        ru: 'Бросок вперёд и на носок. Оттуда второй бросок и третий. Затем закройте.',
      },
      {
        en: 'Touch lightly, and keep your weight back on the standing leg.',
        nl: 'Tik licht aan en houd je gewicht op je standbeen.',
        ru: 'Касайтесь пола легко, вес остаётся на опорной.',
      },
      {
        en: 'Three with the left, left arm high. Keep your stomach pulled up.',
        nl: 'Drie met links, linkerarm hoog. Houd je buik aangespannen.',
        ru: 'Три броска левой, левая рука наверху. Живот подтянут.',
      },
      {
        en: 'Make the third as high as the first. You can do it.',
        nl: 'Maak de derde even hoog als de eerste. Je kunt het.',
        ru: 'Третий бросок не ниже первого. Вы сможете.',
      },
    ],
    easier: {
      en: 'From third, keep the kicks low, with the free hand on your hip.',
      nl: 'Zwaai vanuit de derde laag, met je vrije hand in je zij.',
      ru: 'Из третьей позиции бросайте невысоко, свободная рука на поясе.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: FRONT_AND_BACK_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 3,
      keys: [
        at(0, fifthOverheadHeadRight),
        through(0.4, createTendu(fifthOverheadHeadRight, 'front')),
        at(1, createExtension(fifthOverheadHeadRight, 'front', 82)),
        at(2, createTendu(fifthOverheadHeadRight, 'front'), { hold: 0.25 }),
        at(3, createExtension(fifthOverheadHeadRight, 'front', 82)),
        at(4, createTendu(fifthOverheadHeadRight, 'front'), { hold: 0.25 }),
        at(5, createExtension(fifthOverheadHeadRight, 'front', 82)),
        at(6, createTendu(fifthOverheadHeadRight, 'front')),
        at(7, fifthOverheadHeadRight, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxLegHeight: 45, everyPose: { ...arms(arm.onHip), head: {} } },
      setup: {
        en: 'Third position, right foot in front. Left hand on a chair or wall, right hand on your hip.',
        nl: 'Derde positie, rechts voor. Linkerhand aan stoel of muur, rechterhand in je zij.',
        ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене, правая на поясе.',
      },
      cues: [
        {
          en: 'A low kick to the front, and down to a point. Again from there, and once more. Then close.',
          nl: 'Zwaai laag naar voren en zak tot tendu. Van daaruit opnieuw, en nog eens. Sluit dan.',
          ru: 'Невысокий бросок вперёд и на носок. Оттуда второй и третий. Затем закройте.',
        },
        'same',
        {
          en: 'Three low ones with the left. Keep your stomach pulled up.',
          nl: 'Drie lage met links. Houd je buik aangespannen.',
          ru: 'Три невысоких броска левой. Живот подтянут.',
        },
        'same',
      ],
    },
  },
  {
    id: 'attitude-swings-en-cloche',
    level: 'intermediate',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips', 'back'],
    title: { en: 'Attitude swings', nl: 'Zwaaien in attitude', ru: 'Махи в аттитюд' },
    aliases: ['battement en cloche en attitude', 'balançoire', 'балансуар в аттитюде', 'клош'],
    termIds: ['attitude', 'en-cloche', 'first-position'],
    setup: {
      en: 'Left hand on a chair or wall, right arm rounded in front. Point the right foot behind you.',
      nl: 'Linkerhand aan stoel of muur, rechterarm rond voor je. Strek je rechtervoet naar achteren.',
      ru: 'Левая рука на стуле или стене, правая округлена перед собой. Правая нога сзади на носке.',
    },
    cues: [
      {
        en: 'Brush through first and swing a bent leg front, back, front. Then point behind.',
        nl: 'Veeg door de eerste en zwaai je gebogen been voor, achter, voor. Dan tendu achter.',
        ru: 'Через первую мах согнутой ногой вперёд, назад, вперёд. Затем назад на носок.',
      },
      {
        en: 'Straighten the knee each time the foot brushes the floor.',
        nl: 'Strek je knie telkens als je voet over de vloer gaat.',
        ru: 'Проходя по полу, каждый раз выпрямляйте колено.',
      },
      {
        en: 'Let the left leg swing by its own weight, with the knee turned out.',
        nl: 'Laat je linkerbeen losjes zwaaien, je knie uitgedraaid.',
        ru: 'Левая летит под собственным весом, колено развёрнуто наружу.',
      },
      {
        en: 'Loose in the hip and tall above it. It should feel good.',
        nl: 'Los in je heup en lang daarboven. Dit mag lekker voelen.',
        ru: 'Нога свободна, корпус подтянут. Это должно быть приятно.',
      },
    ],
    easier: {
      en: 'Swing low, with the foot no higher than the other knee.',
      nl: 'Zwaai laag, je voet niet hoger dan je andere knie.',
      ru: 'Делайте махи пониже, стопа не выше колена.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      barre: 'oneHand',
      view: ATTITUDE_VIEW,
      alternateView: LIFTED_LEG_VIEW,
      poster: 1,
      keys: createSwingKeys(createProfileAttitudeFront(firstArmsFront), createProfileAttitudeBack(firstArmsFront)),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: createSwingKeys(createLowAttitudeFront(firstArmsFront), createLowAttitudeBack(firstArmsFront)),
      },
      setup: 'same',
      cues: [
        {
          en: 'Brush through first and swing a bent leg low: front, back, front. Then point behind.',
          nl: 'Veeg door de eerste en zwaai je gebogen been laag: voor, achter, voor. Dan tendu achter.',
          ru: 'Через первую невысокий мах согнутой ногой: вперёд, назад, вперёд. Затем назад на носок.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'grand-battement-developpe',
    level: 'advanced',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['hips'],
    title: { en: 'Grand battement développé', nl: 'Grand battement développé', ru: 'Мягкий гран батман' },
    aliases: ['grand battement jeté développé', 'soft battement', 'гранд батман девлоппе', 'мягкий батман'],
    termIds: ['grand-battement', 'developpe', 'retire', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot in front. Left hand on a chair or wall, right arm rounded. Leave plenty of room.',
      nl: 'Vijfde, rechts voor. Linkerhand aan stoel of muur, rechterarm rond voor je. Zorg voor veel ruimte.',
      ru: 'Пятая, правая впереди. Левая рука на стуле или стене, правая перед собой. Нужно много места.',
    },
    cues: [
      {
        en: 'Whip the foot past the knee and shoot it high in front. Come down straight and close. Then to the side.',
        nl: 'Trek je voet snel langs je knie en schiet hem hoog naar voren. Gestrekt omlaag en sluit. Dan opzij.',
        ru: 'Быстро через пассе выбросьте ногу высоко вперёд. Опустите прямой и закройте. Затем в сторону.',
      },
      {
        en: 'Do not stop at the knee. It is all one throw.',
        nl: 'Stop niet bij je knie. Het is één worp.',
        ru: 'У колена не задерживайтесь, это один бросок.',
      },
      {
        en: 'Left leg, front and side. The knee straightens at the very top.',
        nl: 'Linkerbeen, voor en opzij. Je knie strekt op het hoogste punt.',
        ru: 'Левая, вперёд и в сторону. Колено дотягивается в самой верхней точке.',
      },
      {
        en: 'Unroll it like a ribbon, and let it float down.',
        nl: 'Rol je been uit als een lint en laat het neerzweven.',
        ru: 'Раскройте ногу, как ленту, и дайте ей плавно опуститься.',
      },
    ],
    easier: {
      en: 'From third, pass by the shin and unfold low.',
      nl: 'Ga vanuit de derde langs je scheen en ontvouw laag.',
      ru: 'Из третьей позиции проводите стопу у голени и раскрывайте ногу невысоко.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      barre: 'oneHand',
      view: LIFTED_LEG_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 5.4,
      keys: [
        at(0, fifthArmsFront),
        through(0.6, createRetire(fifthArmsFront, 'front')),
        at(1.4, createExtension(fifthOverheadHeadRight, 'front', 112)),
        through(2.6, createTendu(fifthArmsSide, 'front')),
        at(3.5, fifthArmsFront, { hold: 0.5 }),
        through(4.6, createRetire(fifthArmsFront, 'side')),
        at(5.4, createExtension(fifthArmsOverhead, 'side', 116)),
        through(6.6, createTendu(fifthArmsSide, 'side')),
        at(7.5, fifthArmsFront, { hold: 0.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxRetire: 0.35, maxLegHeight: 48, view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third, right foot in front. Left hand on a chair or wall, right arm rounded before you.',
        nl: 'Derde, rechts voor. Linkerhand aan stoel of muur, rechterarm rond voor je.',
        ru: 'Третья, правая впереди. Левая рука на стуле или стене, правая перед собой.',
      },
      cues: [
        {
          en: 'Pick the foot up past the ankle and unfold it low in front. Come down straight and close. Then to the side.',
          nl: 'Trek je voet op langs je enkel en ontvouw laag naar voren. Gestrekt omlaag en sluit. Dan opzij.',
          ru: 'Поднимите стопу выше щиколотки и раскройте ногу невысоко вперёд. Опустите прямой и закройте. Затем в сторону.',
        },
        {
          en: 'Do not stop at the shin. It is all one movement.',
          nl: 'Stop niet bij je scheen. Het is één beweging.',
          ru: 'У голени не задерживайтесь, это одно движение.',
        },
        {
          en: 'Left leg, front and side. Let the knee straighten without a snap.',
          nl: 'Linkerbeen, voor en opzij. Strek je knie zonder ruk.',
          ru: 'Левая, вперёд и в сторону. Колено выпрямляется без рывка.',
        },
        'same',
      ],
    },
  },
  {
    id: 'grand-battement-balancoire',
    level: 'advanced',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['hips', 'back'],
    title: { en: 'Grand battement balançoire', nl: 'Grand battement balançoire', ru: 'Гран батман балансуар' },
    aliases: ['grand battement en cloche', 'grand battement jeté balancé', 'гранд батман жете балансе'],
    termIds: ['grand-battement', 'balancoire', 'first-position'],
    setup: {
      en: 'Left hand on a chair or wall, right foot pointed behind. Leave room front and back.',
      nl: 'Linkerhand aan stoel of muur, rechts gestrekt achter. Maak voor en achter ruimte.',
      ru: 'Левая рука на стуле или стене, правая нога на носке сзади. Впереди и сзади свободно.',
    },
    cues: [
      {
        en: 'Swing high to the front, back, and front, through first. Then point behind and breathe.',
        nl: 'Zwaai door de eerste hoog naar voren, naar achteren en naar voren. Dan tendu achter, en adem door.',
        ru: 'Через первую бросок вперёд, назад и вперёд. Затем на носок назад, и вдох.',
      },
      {
        en: 'The body tips away from the leg, all in one piece.',
        nl: 'Je romp kantelt als één geheel van je been af.',
        ru: 'Корпус отклоняется от ноги целиком, как качели.',
      },
      {
        en: 'The left leg swings. Keep both knees straight, and brush the heel through.',
        nl: 'Je linkerbeen zwaait. Houd beide knieën gestrekt en veeg met je hiel door.',
        ru: 'Летит левая. Оба колена натянуты, пятка проходит по полу.',
      },
      {
        en: 'Big and free, like a swing. Enjoy it.',
        nl: 'Groot en vrij, als een schommel. Geniet ervan.',
        ru: 'Широко и свободно, в своё удовольствие.',
      },
    ],
    easier: {
      en: 'Stay nearly upright and swing to less than half the height.',
      nl: 'Blijf bijna rechtop en zwaai nog niet half zo hoog.',
      ru: 'Держите корпус почти прямо и бросайте вдвое ниже.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -46, pitch: 3 },
      alternateView: PROFILE_VIEW,
      poster: 3,
      keys: [
        at(0, createTendu(firstArmsSide, 'back')),
        through(0.35, passingFirst),
        at(1.1, balancoireFront),
        through(2.05, passingFirst),
        at(3, balancoireBack),
        through(4, passingFirst),
        at(5, balancoireFront),
        through(6, passingFirst),
        at(6.75, createTendu(firstArmsSide, 'back'), { hold: 1.25 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxLegHeight: 43 },
      setup: 'same',
      cues: [
        {
          en: 'Swing low to the front, back, and front, through first. Then point behind and breathe.',
          nl: 'Zwaai door de eerste laag naar voren, naar achteren en naar voren. Dan tendu achter, en adem door.',
          ru: 'Через первую невысокий мах вперёд, назад и вперёд. Затем на носок назад, и вдох.',
        },
        {
          en: 'Your body stays tall, and gives only a little as the leg goes back.',
          nl: 'Je romp blijft lang en geeft maar een beetje mee als je been naar achteren gaat.',
          ru: 'Корпус вытянут и лишь слегка подаётся вперёд, когда нога идёт назад.',
        },
        'same',
        {
          en: 'Easy and even, like a pendulum.',
          nl: 'Licht en gelijkmatig, als een slinger.',
          ru: 'Легко и ровно, как маятник.',
        },
      ],
    },
  },
];
