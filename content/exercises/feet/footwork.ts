import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  leg,
  legs,
  mirror,
  plieRightFront,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';
import { liftHeel } from './poses';

const fifthArmsLow: Pose = { ...stand.fifth, ...arms(arm.allongeLow) };
const bourreeClosed: Pose = { ...fifthArmsLow, ...legs(stand.sousSus.rightLeg, stand.sousSus.leftLeg), rise: 1 };
const bourreeOpen: Pose = {
  ...bourreeClosed,
  ...legs(leg.standing(-0.057, 0.04), leg.standing(-0.057, -0.04)),
  plie: 5,
};
const STEPS_PER_FOOT = 10;
const COUNTS_PER_STEP = 0.25;

/** Small alternating steps from `startCount`, travelling towards the side of `leadingLeg`. */
function createBourreeKeys(startCount: number, leadingLeg: 'rightLeg' | 'leftLeg') {
  const isRightward = leadingLeg === 'rightLeg';
  const trailingLeg = isRightward ? 'leftLeg' : 'rightLeg';
  const diagonalArms = isRightward ? arms(arm.allongeHigh, arm.allongeLow) : arms(arm.allongeLow, arm.allongeHigh);
  return Array.from({ length: STEPS_PER_FOOT }, (_, index) => {
    const pairStart = startCount + index * 2 * COUNTS_PER_STEP;
    return [
      through(pairStart + COUNTS_PER_STEP, { ...bourreeOpen, ...diagonalArms }, { slides: [leadingLeg] }),
      through(pairStart + 2 * COUNTS_PER_STEP, { ...bourreeClosed, ...diagonalArms }, { slides: [trailingLeg] }),
    ];
  }).flat();
}

const couDePiedStand: Pose = { ...stand.first, rightLeg: leg.couDePied('back'), ...arms(arm.side, arm.front) };
const couDePiedFondu: Pose = { ...couDePiedStand, plie: 50 };

const retireOnDemiPointe: Pose = { ...stand.fifth, ...releve, rightLeg: leg.retire('side'), ...arms(arm.front) };

const piquePreparation: Pose = { ...legs(leg.extended('side', 50), leg.standing(0.2)), plie: 48, ...arms(arm.side) };
const tenduSide: Pose = { ...piquePreparation, plie: 0, rightLeg: leg.tendu('side') };
const piqueStep: Pose = {
  ...piquePreparation,
  ...legs(liftHeel(leg.standing(0.2), 0), { ...leg.standing(0.2), heel: 45, knee: 8 }),
  weightOnRight: 0.6,
};
const piqueBalance: Pose = {
  ...legs(leg.standing(0.2), leg.lowRetire('back')),
  ...releve,
  ...arms(arm.overhead, arm.side),
};

const arabesqueFondu: Pose = { ...stand.arabesque(72), plie: 46 };
const tenduBack: Pose = { ...stand.arabesque(0), rightLeg: leg.tendu('back') };

export const FOOTWORK: ExerciseEntry[] = [
  {
    id: 'bourrees-side-to-side',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['balance'],
    title: { en: 'Gliding bourrées', nl: 'Glijdende bourrées', ru: 'Па де бурре сюиви' },
    aliases: ['pas de bourrée suivi', 'couru', 'bourrée', 'сюиви'],
    termIds: ['bourree', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot in front, with a metre free on your right.',
      nl: 'Vijfde positie, rechts voor, met rechts van je een meter ruimte.',
      ru: 'Пятая позиция, правая впереди. Справа нужен метр свободного места.',
    },
    cues: [
      {
        en: 'Rise and travel to the right in tiny steps. Travel back to the left, and lower.',
        nl: 'Kom omhoog en ga met piepkleine pasjes naar rechts. Terug naar links, en zak.',
        ru: 'Поднимитесь и мелко переступайте вправо. Теперь обратно влево, и опуститесь.',
      },
      {
        en: 'The second foot hurries after the first, so the legs stay crossed.',
        nl: 'Je tweede voet sluit meteen aan, zo blijven je benen gekruist.',
        ru: 'Вторая нога сразу догоняет первую, позиция не раскрывается.',
      },
      {
        en: 'The high arm shows the way. Supple knees keep your head from bobbing.',
        nl: 'Je hoge arm wijst de weg. Met soepele knieën wipt je hoofd niet op en neer.',
        ru: 'Поднятая рука указывает путь. Колени мягкие, голова не подпрыгивает.',
      },
      {
        en: 'Busy feet below, a calm swan above.',
        nl: 'Drukke voeten onder water, een kalme zwaan erboven.',
        ru: 'Ноги спешат, а лебедь плывёт спокойно.',
      },
    ],
    easier: {
      en: 'Keep the feet parallel and move along a wall or worktop.',
      nl: 'Houd je voeten parallel en beweeg langs een muur of het aanrecht.',
      ru: 'Переступайте в шестой позиции вдоль стены или стола.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'front',
      poster: 7,
      alternateView: 'feet',
      keys: [
        at(0, fifthArmsLow, { slides: ['rightLeg', 'leftLeg'] }),
        through(1, { ...bourreeClosed, ...arms(arm.allongeSide) }, { slides: ['rightLeg', 'leftLeg'] }),
        ...createBourreeKeys(2, 'rightLeg'),
        ...createBourreeKeys(9, 'leftLeg'),
      ],
    },
  },
  {
    id: 'releves-sur-le-cou-de-pied',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees', 'balance'],
    title: { en: 'Relevés on one foot', nl: 'Relevés op één voet', ru: 'Релеве с ногой на ку-де-пье' },
    aliases: ['relevé sur le cou-de-pied', 'single-leg relevé', 'сюр ле ку-де-пье'],
    termIds: ['releve', 'demi-plie', 'cou-de-pied', 'demi-pointe'],
    setup: {
      en: 'Stand on the left leg, right foot behind the ankle.',
      nl: 'Sta op links, je rechtervoet achter je enkel.',
      ru: 'Опорная нога левая, правая стопа сзади у щиколотки.',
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
      en: 'Hold a chair and rest after every second one.',
      nl: 'Houd een stoel vast en rust na elke twee.',
      ru: 'Держитесь за стул и отдыхайте после каждых двух подъёмов.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: { yaw: -20, pitch: 5 },
      poster: 1.5,
      alternateView: 'feet',
      start: couDePiedStand,
      keys: [at(0, couDePiedFondu, { hold: 0.25 }), at(1, { ...couDePiedFondu, ...releve }, { hold: 1.5 })],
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
    termIds: ['releve', 'passe', 'demi-plie', 'fifth-position', 'standing-leg'],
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
      en: 'Keep the standing heel down and lift only to the ankle.',
      nl: 'Blijf op een platte voet en til maar tot je enkel.',
      ru: 'Оставайтесь на всей стопе и поднимайте ногу только до щиколотки.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      poster: 1.5,
      start: stand.fifth,
      keys: alternating(4, [
        at(0, plieRightFront, { hold: 0.2 }),
        at(1, retireOnDemiPointe, { hold: 1.25, slides: ['leftLeg'] }),
        at(3.4, mirror(plieRightFront), { slides: ['leftLeg'] }),
      ]),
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
    termIds: ['pique', 'demi-plie', 'demi-pointe'],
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
      en: 'Take a small step onto a flat foot.',
      nl: 'Maak een kleine stap op een platte voet.',
      ru: 'Делайте небольшой шаг на всю стопу.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 7,
      view: 'front',
      poster: 1,
      start: tenduSide,
      keys: alternating(2, [
        at(0, piquePreparation),
        through(0.35, piqueStep),
        at(0.7, piqueBalance, { hold: 0.5 }),
        through(1.65, { ...piqueBalance, leftLeg: leg.couDePied('back'), rise: 0, plie: 40, ...arms(arm.side) }),
      ]),
    },
  },
  {
    id: 'releves-in-arabesque',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'back'],
    cautions: ['knees', 'back', 'balance'],
    title: { en: 'Relevés in arabesque', nl: 'Relevés in arabesque', ru: 'Релеве в арабеске' },
    aliases: ['arabesque relevé', 'арабеск на полупальцах'],
    termIds: ['releve', 'arabesque', 'demi-plie', 'demi-pointe'],
    setup: {
      en: 'Point the right foot behind you, left arm forward.',
      nl: 'Strek je rechtervoet naar achteren, linkerarm voor.',
      ru: 'Правая нога сзади на носке, левая рука вперёд.',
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
      en: 'Rest the front hand on a chair and keep the leg low.',
      nl: 'Leg je voorste hand op een stoel en houd je been laag.',
      ru: 'Обопритесь рукой о стул и держите ногу невысоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 2,
      repeats: 6,
      twoSided: true,
      view: { yaw: -72, pitch: 5 },
      poster: 1,
      start: tenduBack,
      keys: [at(0, arabesqueFondu, { hold: 0.1 }), at(0.6, { ...arabesqueFondu, ...releve }, { hold: 0.65 })],
    },
  },
];
