import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createTransfer,
  leg,
  legs,
  mirror,
  plieRightFront,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';

const couDePiedStand: Pose = { ...stand.first, rightLeg: leg.couDePied('back'), ...arms(arm.side, arm.front) };
const couDePiedFondu: Pose = { ...couDePiedStand, plie: 50 };

const retireOnDemiPointe: Pose = { ...stand.fifth, ...releve, rightLeg: leg.retire('side'), ...arms(arm.front) };

const piquePreparation: Pose = { ...legs(leg.extended('side', 50), leg.standing(0.2)), plie: 48, ...arms(arm.side) };
const tenduSide: Pose = { ...piquePreparation, plie: 0, rightLeg: leg.tendu('side') };
const piqueStep = createTransfer('demiPointe', 0.4);
const piqueBalance: Pose = {
  ...legs(leg.standing(0.2), leg.lowRetire('back')),
  ...releve,
  ...arms(arm.overhead, arm.side),
};

const arabesqueFondu: Pose = { ...stand.arabesque(72), rightArm: arm.allongeFront, plie: 46 };
const tenduBack: Pose = { ...stand.arabesque(0), rightArm: arm.allongeFront, rightLeg: leg.tendu('back') };

export const FOOTWORK: ExerciseEntry[] = [
  {
    id: 'releves-sur-le-cou-de-pied',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Relevés on one foot', nl: 'Relevés op één voet', ru: 'Релеве с ногой на ку-де-пье' },
    aliases: ['relevé sur le cou-de-pied', 'single-leg relevé', 'сюр ле ку-де-пье'],
    termIds: ['releve', 'demi-plie', 'cou-de-pied', 'demi-pointe'],
    setup: {
      en: 'Left hand on a chair or wall. Stand on the left leg, right foot behind the ankle.',
      nl: 'Linkerhand op een stoel of aan de muur. Sta op links, je rechtervoet achter je enkel.',
      ru: 'Левая рука на стуле или стене. Стойте на левой ноге, правая стопа сзади у щиколотки.',
    },
    cues: [
      {
        en: 'Melt into plié and press up to demi-pointe. Down, and up.',
        nl: 'Zak zacht in plié en duw je op naar halve teen. Neer, en op.',
        ru: 'Мягко в плие и на полупальцы, колено вытянуто. Вниз и вверх.',
      },
      {
        en: 'Roll down through the foot before the knee takes over.',
        nl: 'Rol eerst door je voet af, dan pas buigt je knie.',
        ru: 'Опускайтесь через стопу, колено сгибается следом.',
      },
      {
        en: 'Left foot behind. It stays at the ankle, with the knee open.',
        nl: 'Linkervoet achter. Die blijft aan je enkel, met de knie open.',
        ru: 'Сзади левая. Она не отходит от щиколотки, колено в сторону.',
      },
      {
        en: 'Make the last one as high as the first.',
        nl: 'Maak de laatste net zo hoog als de eerste.',
        ru: 'Последнее релеве такое же высокое, как первое.',
      },
    ],
    easier: {
      en: 'Go at half the speed, with a small bend and a low rise.',
      nl: 'Neem het half zo snel, met een kleine plié en een lage relevé.',
      ru: 'Делайте вдвое медленнее, с маленьким плие и невысоким подъёмом.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      barre: 'oneHand',
      view: 'front',
      poster: 1.5,
      alternateView: { yaw: -50, closeUp: 'feet' },
      start: couDePiedStand,
      keys: [at(0, couDePiedFondu, { hold: 0.25 }), at(1, { ...couDePiedFondu, ...releve }, { hold: 1.5 })],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0.48, slowdown: 2 },
      setup: 'same',
      cues: [
        {
          en: 'Bend a little, then stretch the knee and lift the heel halfway. Stay there.',
          nl: 'Buig een beetje, strek dan je knie en til je hiel half op. Blijf even.',
          ru: 'Чуть согните колено, затем вытяните и поднимите пятку до середины. Задержитесь.',
        },
        'same',
        'same',
        {
          en: 'Low and steady builds more than high and wobbly.',
          nl: 'Laag en stabiel levert meer op dan hoog en wiebelig.',
          ru: 'Невысоко и устойчиво полезнее, чем высоко и шатко.',
        },
      ],
    },
  },
  {
    id: 'releve-passe-changing-legs',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees', 'balance'],
    title: { en: 'Relevé passé', nl: 'Relevé passé', ru: 'Релеве с пассе' },
    aliases: ['retiré passé', 'sissonne simple', 'пассе на полупальцах'],
    termIds: ['releve', 'passe', 'demi-plie', 'fifth-position', 'demi-pointe'],
    setup: {
      en: 'Fifth position, right foot in front. Begin from a plié.',
      nl: 'Vijfde positie, rechts voor. Je begint vanuit plié.',
      ru: 'Встаньте в пятую, впереди правая. Приготовьтесь к плие.',
    },
    cues: [
      {
        en: 'Right foot to the knee as you rise, and close behind. Now the left, and close behind.',
        nl: 'Relevé, rechtervoet naar je knie, en sluit achter. Nu links, en sluit achter.',
        ru: 'Релеве, правая к колену, и закройте назад. Теперь левая, и тоже назад.',
      },
      {
        en: 'The toe arrives just as the standing knee straightens.',
        nl: 'Je teen is boven op het moment dat je standbeen strekt.',
        ru: 'Носок приходит к колену ровно тогда, когда вытянулась опорная.',
      },
      {
        en: 'Both heels land together, and the hips stay level.',
        nl: 'Beide hielen landen tegelijk en je heupen blijven recht.',
        ru: 'Обе пятки опускаются одновременно, таз ровный.',
      },
      {
        en: 'Each of these is a pirouette waiting to happen.',
        nl: 'In elke passé zit al een pirouette verstopt.',
        ru: 'В каждом таком пассе уже спрятан пируэт.',
      },
    ],
    easier: {
      en: 'Hold a chair, rise only halfway and lift the foot to the shin.',
      nl: 'Houd een stoel vast, kom half omhoog en til je voet tot je scheenbeen.',
      ru: 'Держитесь за стул, поднимайтесь невысоко, а носок ведите до середины голени.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'otherSide',
      poster: 1.5,
      start: stand.fifth,
      keys: alternating(4, [
        at(0, plieRightFront, { hold: 0.2 }),
        at(1, retireOnDemiPointe, { hold: 1.25, slides: ['leftLeg'] }),
        at(3.4, mirror(plieRightFront), { slides: ['leftLeg'] }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: { grip: 'oneHand', hand: 'left', chair: { right: -0.47, forward: 0.14, facing: -90 } },
        maxPlie: 32,
        maxRise: 0.45,
        maxRetire: 0.45,
        closeIn: 'third',
        slowdown: 2,
      },
      setup: {
        en: 'Third, right foot in front, left hand on a chair or wall.',
        nl: 'Derde positie, rechts voor, linkerhand aan stoel of muur.',
        ru: 'Третья, правая впереди. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'A small plié. Right toes to the shin on a low rise, and close behind. Now the left.',
          nl: 'Kleine plié. Lage relevé, rechtertenen naar je scheen, en sluit achter. Nu links.',
          ru: 'Маленькое плие. Приподнимитесь, правый носок к голени, и закройте назад. Теперь левая.',
        },
        'same',
        'same',
        {
          en: 'You have time to find your balance on every one.',
          nl: 'Je hebt elke keer alle tijd om je evenwicht te vinden.',
          ru: 'Каждый раз у вас есть время найти равновесие.',
        },
      ],
    },
  },
  {
    id: 'pique-steps-side-to-side',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees', 'balance'],
    title: { en: 'Piqués from side to side', nl: 'Piqués heen en weer', ru: 'Пике из стороны в сторону' },
    aliases: ['piqué de côté', 'posé', 'шаг пике'],
    termIds: ['pique', 'fondu', 'demi-pointe'],
    setup: {
      en: 'Point the right foot to the side, ready to plié on the left.',
      nl: 'Strek je rechtervoet opzij, klaar voor een plié op links.',
      ru: 'Правая нога в сторону на носок. Начинаем с плие на левой.',
    },
    cues: [
      {
        en: 'Step onto the right demi-pointe, left foot behind the calf. Melt, and step to the left.',
        nl: 'Stap op rechts op halve teen, links achter je kuit. Zak in plié en stap naar links.',
        ru: 'Шаг на полупальцы правой, левая сзади у икры. Опуститесь в плие и шагните влево.',
      },
      {
        en: 'Step onto a leg that is already straight.',
        nl: 'Stap op een been dat al gestrekt is.',
        ru: 'Вставайте на уже вытянутую ногу.',
      },
      {
        en: 'Push off hard enough to bring your hips over the foot.',
        nl: 'Zet zo stevig af dat je heupen boven je voet komen.',
        ru: 'Отталкивайтесь так, чтобы таз сразу оказался над стопой.',
      },
      {
        en: 'Hang there for a breath. That is the magic.',
        nl: 'Blijf daar heel even zweven. Dat maakt het zo mooi.',
        ru: 'Замрите наверху на один вдох. В этом всё волшебство.',
      },
    ],
    easier: {
      en: 'Hold a chair, and take a small step onto a low rise.',
      nl: 'Houd een stoel vast en maak een kleine stap op een lage halve teen.',
      ru: 'Держитесь за стул и делайте небольшой шаг на низкие полупальцы.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 7,
      view: 'front',
      alternateView: 'back',
      poster: 1,
      start: tenduSide,
      keys: alternating(2, [
        at(0, piquePreparation),
        through(0.35, piqueStep),
        at(0.7, piqueBalance, { hold: 0.5 }),
        through(1.65, { ...piqueBalance, leftLeg: leg.couDePied('back'), rise: 0, plie: 40, ...arms(arm.side) }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 30,
        maxRise: 0.48,
        maxLegHeight: 'floor',
        maxRetire: 0.1,
        stanceScale: 0.45,
        view: 'back',
        alternateView: 'feet',
      },
      setup: {
        en: 'Face a chair or wall, with both hands on it. Point the right foot to the side.',
        nl: 'Leg beide handen op een stoelleuning of tegen de muur. Strek je rechtervoet opzij.',
        ru: 'Встаньте лицом к стулу или стене, обе руки на опоре. Правая нога в сторону на носок.',
      },
      cues: [
        {
          en: 'A small step to the right, heel just lifted, left foot behind the ankle. Soften, and step left.',
          nl: 'Een stapje naar rechts, hiel net los, links achter je enkel. Buig licht en stap naar links.',
          ru: 'Шажок вправо на низкие полупальцы, левая сзади у щиколотки. Смягчите колено и шагните влево.',
        },
        'same',
        {
          en: 'Let your hips arrive together with the foot.',
          nl: 'Laat je heupen tegelijk met je voet aankomen.',
          ru: 'Пусть таз приходит на место вместе со стопой.',
        },
        'same',
      ],
    },
  },
  {
    id: 'releves-in-arabesque',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'back'],
    cautions: ['knees', 'back'],
    title: { en: 'Relevés in arabesque', nl: 'Relevés in arabesque', ru: 'Релеве в арабеске' },
    aliases: ['arabesque relevé', 'арабеск на полупальцах'],
    termIds: ['releve', 'arabesque', 'demi-plie', 'demi-pointe'],
    setup: {
      en: 'Left hand on a chair or wall. Point the right foot behind you, right arm forward.',
      nl: 'Linkerhand op een stoel of aan de muur. Rechtervoet naar achteren, rechterarm voor.',
      ru: 'Левая рука на стуле или стене. Правая нога сзади на носке, правая рука вперёд.',
    },
    cues: [
      {
        en: 'Lift the leg and plié. Press up to demi-pointe, and melt again.',
        nl: 'Til je been op en plié. Duw je op naar halve teen, en zak weer zacht.',
        ru: 'Поднимите ногу, плие. Встаньте на полупальцы и снова в плие.',
      },
      {
        en: 'The back leg keeps its height as you come down.',
        nl: 'Je achterste been blijft even hoog als je zakt.',
        ru: 'Вы опускаетесь, а нога сзади остаётся на той же высоте.',
      },
      {
        en: 'Left leg behind. Keep your chest over the standing toes.',
        nl: 'Linkerbeen achter. Houd je borst boven de tenen van je standbeen.',
        ru: 'Сзади левая. Грудь держите над пальцами опорной ноги.',
      },
      {
        en: 'Look past your fingertips, to the last row.',
        nl: 'Kijk over je vingers heen, tot de achterste rij.',
        ru: 'Смотрите поверх пальцев, до самой галёрки.',
      },
    ],
    easier: {
      en: 'Keep the leg just off the floor, with a small bend and a low rise.',
      nl: 'Houd je been net boven de vloer, met een kleine plié en een lage relevé.',
      ru: 'Держите ногу у самого пола, плие маленькое, подъём невысокий.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 2,
      repeats: 6,
      twoSided: true,
      barre: { grip: 'oneHand', chair: { right: -0.5, forward: 0.5, facing: -90 } },
      view: { yaw: -66 },
      alternateView: { yaw: -50, closeUp: 'feet' },
      poster: 1,
      start: tenduBack,
      keys: [at(0, arabesqueFondu, { hold: 0.1 }), at(0.6, { ...arabesqueFondu, ...releve }, { hold: 0.65 })],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0.48, maxLegHeight: 42, slowdown: 2 },
      setup: 'same',
      cues: [
        {
          en: 'Float the toes off the floor and bend a little. Stretch, lift the heel halfway, and soften.',
          nl: 'Til je tenen net op en buig licht. Strek, til je hiel half op en zak weer zacht.',
          ru: 'Чуть оторвите носок, маленькое плие. Приподнимитесь на прямой ноге и снова смягчите колено.',
        },
        {
          en: 'Reach the leg away, not up.',
          nl: 'Reik je been ver weg, niet omhoog.',
          ru: 'Тяните ногу вдаль, а не вверх.',
        },
        'same',
        'same',
      ],
    },
  },
];
