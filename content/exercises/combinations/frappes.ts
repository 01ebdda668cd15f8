import type { ExerciseEntry } from '../../entry';
import {
  arm,
  at,
  chainSteps,
  link,
  releve,
  stand,
  step,
  through,
  withPortDeBras,
  withPose,
  type Pose,
  type Step,
} from '../../poses';
import {
  applyArms,
  applyRise,
  BENT_KNEE_VIEW,
  createBeatOpening,
  createCouDePied,
  createDegage,
  createRetire,
  createTendu,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  firstArmsSide,
  headRight,
  headToHands,
  type LegDirection,
} from '../barre/poses';
import {
  BEGINNER_VIEW,
  demiPlieStep,
  EACH_SIDE_AT_BARRE,
  LOW_LEG_VIEW,
  plieWithArmStep,
  riseWithArmStep,
  sousSusStep,
  tenduStep,
  type FootPlacement,
} from './barreSteps';

const beatOpening = createBeatOpening(fifthArmsSide);

function createAtAnkle(placement: FootPlacement): Pose {
  return createCouDePied(fifthArmsSide, placement);
}

function getOtherPlacement(placement: FootPlacement): FootPlacement {
  return placement === 'front' ? 'back' : 'front';
}

/** Eight counts from a low arm: it opens through the front, and the foot points to the side. */
function preparationStep(closed: Pose): Step {
  const open = applyArms(closed, arm.side);
  return step('tendu', 8, [
    at(2, { ...applyArms(closed, arm.front), ...headToHands }),
    at(4, open),
    at(6, createTendu(open, 'side')),
  ]);
}

/** Four counts: the foot comes to the ankle from a tendu in `startDirection`, waits, and strikes to the floor. */
function slowFrappeStep(startDirection: LegDirection, placement: FootPlacement, direction: LegDirection): Step {
  // Coming in from the side, the toes would drag along the floor without this key.
  const liftKeys = startDirection === 'side' ? [through(0.6, beatOpening)] : [];
  return step('frappe', 4, [
    ...liftKeys,
    at(1, createAtAnkle(placement), { hold: 0.5 }),
    at(2, createTendu(fifthArmsSide, direction)),
  ]);
}

/** Two counts: the foot comes to the ankle, and strikes just off the floor. */
function frappeStep(direction: LegDirection, placement: FootPlacement): Step {
  return step('frappe', 2, [at(0.55, createAtAnkle(placement)), at(1, createDegage(fifthArmsSide, direction))]);
}

/** Four counts: the foot beats one side of the ankle, then `placement`, and strikes. */
function doubleFrappeStep(direction: LegDirection, placement: FootPlacement): Step {
  return step('frappe', 4, [
    through(0.55, beatOpening),
    at(0.9, createAtAnkle(getOtherPlacement(placement))),
    through(1.2, beatOpening),
    at(1.5, createAtAnkle(placement)),
    at(2, createDegage(fifthArmsSide, direction)),
  ]);
}

/** Eight counts: `beatCount` beats, an even number, from and to the front of the ankle. */
function petitBattementStep(beatCount: number): Step {
  const beatCounts = 6 / beatCount;
  const beats = Array.from({ length: beatCount }, (_, index) => [
    through(1 + (index + 0.5) * beatCounts, beatOpening),
    at(1 + (index + 1) * beatCounts, createAtAnkle(index % 2 === 0 ? 'back' : 'front')),
  ]);
  return step('petit-battement', 8, [at(1, createAtAnkle('front')), ...beats.flat()]);
}

function turnHeadRight(original: Step): Step {
  return withPose(original, headRight);
}

export const FRAPPE_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'frappe-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: [],
    title: { en: 'Frappés two by two', nl: 'Frappés twee aan twee', ru: 'Фраппе по два' },
    termIds: ['frappe', 'cou-de-pied', 'tendu', 'demi-plie', 'rise', 'en-croix', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall, right arm low.',
      nl: 'Eerste positie, linkerhand op een stoel of muur, rechterarm laag.',
      ru: 'Первая позиция, левая рука на стуле или стене, правая внизу.',
    },
    cues: [
      {
        count: 0,
        en: 'Open the arm, and point to the side.',
        nl: 'Open je arm en strek je voet opzij.',
        ru: 'Откройте руку, ногу на носок в сторону.',
      },
      {
        count: 8,
        en: 'To the ankle, and strike front. Twice.',
        nl: 'Naar je enkel, en sla voor uit. Twee keer.',
        ru: 'К щиколотке, и удар вперёд. Два раза.',
      },
      {
        count: 16,
        en: 'Two to the side. The thigh stays quiet.',
        nl: 'Twee opzij. Je bovenbeen blijft rustig.',
        ru: 'Два в сторону. Бедро спокойно.',
      },
      {
        count: 24,
        en: 'From behind the ankle, two to the back.',
        nl: 'Van achter je enkel, twee naar achter.',
        ru: 'Из-за щиколотки два назад.',
      },
      {
        count: 32,
        en: 'Two more to the side, nice and crisp.',
        nl: 'Nog twee opzij, lekker pittig.',
        ru: 'Ещё два в сторону, чётко.',
      },
      {
        count: 40,
        en: 'Close in first. One tendu to the side.',
        nl: 'Sluit in de eerste. Eén tendu opzij.',
        ru: 'Закройте в первую. Одно тандю в сторону.',
      },
      {
        count: 48,
        en: 'A soft plié, to rest the legs.',
        nl: 'Een zachte plié, om je benen te ontspannen.',
        ru: 'Мягкое плие, ноги отдыхают.',
      },
      {
        count: 56,
        en: 'Rise with the arm, and float down.',
        nl: 'Omhoog met je arm mee, en zak zacht.',
        ru: 'На полупальцы с рукой, и плавно вниз.',
      },
    ],
    easier: {
      en: 'Strike once in each direction, and rest your toes on the floor in between.',
      nl: 'Sla één keer uit in elke richting en laat je tenen tussendoor op de vloer rusten.',
      ru: 'Делайте по одному удару в каждом направлении, а между ними оставляйте носок на полу.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: BEGINNER_VIEW,
      alternateView: 'otherSide',
      poster: 17,
      ...chainSteps(stand.first, [
        preparationStep(stand.first),
        ...[slowFrappeStep('side', 'front', 'front'), slowFrappeStep('front', 'front', 'front')].map(turnHeadRight),
        slowFrappeStep('front', 'front', 'side'),
        slowFrappeStep('side', 'back', 'side'),
        slowFrappeStep('side', 'back', 'back'),
        slowFrappeStep('back', 'back', 'back'),
        slowFrappeStep('back', 'back', 'side'),
        slowFrappeStep('side', 'front', 'side'),

        link(4, [at(2, firstArmsSide)]),
        tenduStep(firstArmsSide, 'side', 4),
        plieWithArmStep(firstArmsSide, 8),
        riseWithArmStep(stand.first, 8),
      ]),
    },
  },
  {
    id: 'frappe-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['knees'],
    title: {
      en: 'Frappés in threes, with petits battements',
      nl: 'Frappés per drie, met petits battements',
      ru: 'Фраппе по три и пти батман',
    },
    termIds: ['frappe', 'cou-de-pied', 'petit-battement', 'tendu', 'demi-plie', 'sous-sus', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot in front, arm low. Left hand on a chair or wall.',
      nl: 'Vijfde, rechts voor, arm laag. Linkerhand op een stoel of muur.',
      ru: 'Пятая, правая нога впереди, рука внизу. Левая на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Prepare: the arm opens, then tendu side.',
        nl: 'Préparation: arm open, dan tendu opzij.',
        ru: 'Препарасьон: рука открывается, тандю в сторону.',
      },
      {
        count: 8,
        en: 'Three frappés front, and hold.',
        nl: 'Drie frappés voor, en houd vast.',
        ru: 'Три фраппе вперёд, и пауза.',
      },
      {
        count: 16,
        en: 'Three to the side. Stretch the knee fully.',
        nl: 'Drie opzij. Strek je knie helemaal.',
        ru: 'Три в сторону. Дотягивайте колено.',
      },
      { count: 24, en: 'Three to the back.', nl: 'Drie naar achter.', ru: 'Три назад.' },
      {
        count: 32,
        en: 'Two doubles to the side: beat, beat, out.',
        nl: 'Twee dubbele opzij: tik, tik, uit.',
        ru: 'Два двойных в сторону: раз, два, удар.',
      },
      {
        count: 40,
        en: 'Petits battements, as the arm travels up.',
        nl: 'Petits battements, terwijl je arm omhooggaat.',
        ru: 'Пти батман, рука плывёт наверх.',
      },
      {
        count: 48,
        en: 'Open to the side, close in front, and plié.',
        nl: 'Open opzij, sluit voor, en plié.',
        ru: 'Откройте в сторону, закройте вперёд, и плие.',
      },
      { count: 56, en: 'Sous-sus to finish.', nl: 'Sous-sus tot slot.', ru: 'И в конце су-сю.' },
    ],
    easier: {
      en: 'Start from third with less turnout, and end with small pliés and a plain rise.',
      nl: 'Begin in de derde met minder uitdraai, en eindig met kleine pliés en een gewone élevé.',
      ru: 'Начните из третьей позиции, разворот поменьше. В конце маленькие плие и простой подъём.',
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 47,
      ...chainSteps(stand.fifth, [
        preparationStep(stand.fifth),
        ...[frappeStep('front', 'front'), frappeStep('front', 'front'), frappeStep('front', 'front')].map(
          turnHeadRight,
        ),
        link(2),
        frappeStep('side', 'front'),
        frappeStep('side', 'back'),
        frappeStep('side', 'front'),
        link(2),
        frappeStep('back', 'back'),
        frappeStep('back', 'back'),
        frappeStep('back', 'back'),
        link(2),

        doubleFrappeStep('side', 'front'),
        doubleFrappeStep('side', 'back'),
        withPortDeBras(petitBattementStep(6), [arm.side, arm.low, arm.front, arm.overhead]),
        link(4, [
          through(0.8, applyArms(beatOpening, arm.highSide)),
          at(2, createTendu(fifthArmsSide, 'side')),
          at(4, fifthArmsSide),
        ]),
        plieWithArmStep(fifthArmsSide, 4),
        sousSusStep(stand.fifth, 8),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 24, closeIn: 'third', view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third, right foot in front, arm low. Left hand on a chair or wall.',
        nl: 'Derde, rechts voor, arm laag. Linkerhand op een stoel of muur.',
        ru: 'Третья, правая нога впереди, рука внизу. Левая на стуле или стене.',
      },
      cues: [
        'same',
        'same',
        'same',
        'same',
        'same',
        'same',
        'same',
        {
          count: 56,
          en: 'A little plié and a rise to finish.',
          nl: 'Een kleine plié en omhoog tot slot.',
          ru: 'В конце маленькое плие и на полупальцы.',
        },
      ],
    },
  },
  {
    id: 'frappe-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['knees', 'balance'],
    title: {
      en: 'Single and double frappés into retiré',
      nl: 'Enkele en dubbele frappés naar retiré',
      ru: 'Простые и двойные фраппе с ретире',
    },
    termIds: [
      'frappe',
      'cou-de-pied',
      'petit-battement',
      'retire',
      'tendu',
      'demi-plie',
      'demi-pointe',
      'fifth-position',
    ],
    setup: {
      en: 'Left hand on a chair or wall, right arm low, right foot front in fifth.',
      nl: 'Linkerhand op een stoel of muur, rechterarm laag, rechts voor in de vijfde.',
      ru: 'Левая рука на стуле или стене, правая внизу. Пятая, правая нога впереди.',
    },
    cues: [
      {
        count: 0,
        en: 'Open the arm, and tendu to the side.',
        nl: 'Open je arm, en tendu opzij.',
        ru: 'Откройте руку, и тандю в сторону.',
      },
      {
        count: 8,
        en: 'On demi-pointe, front: two singles, one double.',
        nl: 'Op halve teen, voor: twee enkele, één dubbele.',
        ru: 'На полупальцах вперёд: два простых, одно двойное.',
      },
      { count: 16, en: 'The same to the side.', nl: 'Hetzelfde opzij.', ru: 'То же в сторону.' },
      {
        count: 24,
        en: 'To the back. Keep the knee out.',
        nl: 'Naar achter. Houd je knie naar buiten.',
        ru: 'Назад. Колено смотрит в сторону.',
      },
      { count: 32, en: 'Two doubles to the side.', nl: 'Twee dubbele opzij.', ru: 'Два двойных в сторону.' },
      {
        count: 40,
        en: 'Quick petits battements, and a slow arm.',
        nl: 'Snelle petits battements, en een trage arm.',
        ru: 'Быстрые пти батман, рука не спешит.',
      },
      {
        count: 48,
        en: 'Draw up to retiré. Let go, and balance.',
        nl: 'Trek op naar retiré. Laat los en balanceer.',
        ru: 'Поднимите в ретире. Отпустите опору, стойте.',
      },
      {
        count: 56,
        en: 'Close in front, and a good plié.',
        nl: 'Sluit voor, en een rustige plié.',
        ru: 'Закройте вперёд, и спокойное плие.',
      },
    ],
    easier: {
      en: 'Keep the standing heel down, and hold on in a low retiré.',
      nl: 'Houd je standhiel op de vloer en blijf vasthouden in een lage retiré.',
      ru: 'Опорная пятка на полу, ретире низкое, рука остаётся на опоре.',
    },
    music: { style: 'jig', bpm: 96 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 22.5,
      ...chainSteps(stand.fifth, [
        preparationStep(stand.fifth),
        ...[
          ...[frappeStep('front', 'front'), frappeStep('front', 'front'), doubleFrappeStep('front', 'front')].map(
            turnHeadRight,
          ),
          frappeStep('side', 'front'),
          frappeStep('side', 'back'),
          doubleFrappeStep('side', 'back'),
          frappeStep('back', 'back'),
          frappeStep('back', 'back'),
          doubleFrappeStep('back', 'back'),
          doubleFrappeStep('side', 'front'),
          doubleFrappeStep('side', 'back'),
          withPortDeBras(petitBattementStep(12), [arm.side, arm.low, arm.front]),
        ].map((original) => withPose(original, releve)),
        step('retire', 8, [
          at(2, applyRise(createRetire(fifthArmsFront, 'front'))),
          at(4, { ...applyRise(createRetire(fifthArmsOverhead, 'front')), offBarre: true }),
        ]),
        link(4, [through(2, applyRise(createAtAnkle('front'))), at(3.5, fifthArmsSide)]),
        demiPlieStep(stand.fifth, 4),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 24,
        maxRise: 0,
        maxRetire: 0.45,
        closeIn: 'third',
        everyPose: { offBarre: undefined },
        view: BENT_KNEE_VIEW,
      },
      setup: {
        en: 'Left hand on a chair or wall, right arm low, right foot front in third.',
        nl: 'Linkerhand op een stoel of muur, rechterarm laag, rechts voor in de derde.',
        ru: 'Левая рука на стуле или стене, правая внизу. Третья, правая нога впереди.',
      },
      cues: [
        'same',
        {
          count: 8,
          en: 'On a flat foot, front: two singles, one double.',
          nl: 'Op platte voet, voor: twee enkele, één dubbele.',
          ru: 'На всей стопе вперёд: два простых, одно двойное.',
        },
        'same',
        'same',
        'same',
        'same',
        {
          count: 48,
          en: 'Foot up the shin, arm overhead. Keep holding on.',
          nl: 'Voet langs je scheen, arm hoog. Blijf vasthouden.',
          ru: 'Стопу к голени, руку вверх. Держитесь за опору.',
        },
        'same',
      ],
    },
  },
];
