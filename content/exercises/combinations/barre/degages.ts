import type { ExerciseEntry } from '../../../entry';
import { at, chainSteps, link, mirrorStep, step, through, type Pose, type Step } from '../../../poses';
import {
  BENT_KNEE_VIEW,
  createDegage,
  createTendu,
  fifthArmsSide,
  fifthBehindArmsSide,
  firstArmsSide,
  passingFirst,
  type LegDirection,
} from '../../barre/poses';
import {
  BEGINNER_VIEW,
  createDemiPlieStep,
  EACH_SIDE_AT_BARRE,
  fifthBehindAllonge,
  fifthHeadRight,
  firstAllonge,
  firstHeadRight,
  LOW_LEG_VIEW,
  createPlieWithArmStep,
  createSousSusStep,
  createTenduStep,
  twoFlatPasses,
  twoRelevePasses,
} from './barreSteps';

/** Four counts: the foot brushes out, holds, and returns through a tendu. */
function createSlowDegageStep(closed: Pose, direction: LegDirection): Step {
  const tendu = createTendu(closed, direction);
  return step('degage', 4, [
    through(0.7, tendu),
    at(1, createDegage(closed, direction), { hold: 1.25 }),
    through(3, tendu),
    at(4, closed),
  ]);
}

/** Two counts. */
function createDegageStep(closed: Pose, direction: LegDirection): Step {
  return step('degage', 2, [
    through(0.7, createTendu(closed, direction)),
    at(1, createDegage(closed, direction), { hold: 0.25 }),
    through(1.5, createTendu(closed, direction)),
    at(2, closed),
  ]);
}

/** One count, with the accent on the closing. */
function createQuickDegageStep(closed: Pose, direction: LegDirection): Step {
  return step('degage', 1, [at(0.5, createDegage(closed, direction)), at(1, closed)]);
}

/** Four counts: three quick dégagés and a pause. */
function createQuickDegages(closed: Pose, direction: LegDirection): Step[] {
  const degage = createQuickDegageStep(closed, direction);
  return [degage, degage, degage, link(1)];
}

/** Four counts: a dégagé, then a tap on the floor in each of `tapDirections`. */
function createPiqueStep(
  closed: Pose,
  direction: LegDirection,
  tapDirections: [LegDirection, LegDirection] = [direction, direction],
): Step {
  return step('battement-pique', 4, [
    at(1, createDegage(closed, direction)),
    ...tapDirections.flatMap((tapDirection, index) => [
      at(index + 2, createTendu(closed, tapDirection)),
      at(index + 2.3, createDegage(closed, tapDirection)),
    ]),
    at(4, closed),
  ]);
}

/** From fifth: a dégagé to the front, `roundTripCount` swings to the back and front again, and a closing in front. */
function createClocheStep(roundTripCount: number, swingCounts: number): Step {
  const swingCount = 2 * roundTripCount;
  const swings = Array.from({ length: swingCount }, (_, index) => [
    through((index + 1.5) * swingCounts, passingFirst),
    at((index + 2) * swingCounts, createDegage(firstArmsSide, index % 2 === 0 ? 'back' : 'front')),
  ]);
  const counts = (swingCount + 2) * swingCounts;
  return step('en-cloche', counts, [
    at(swingCounts, createDegage(firstArmsSide, 'front')),
    ...swings.flat(),
    at(counts, fifthArmsSide),
  ]);
}

const quickSidePair = [
  createQuickDegageStep(fifthBehindArmsSide, 'side'),
  createQuickDegageStep(fifthArmsSide, 'side'),
];

const slowSidePair = [createSlowDegageStep(fifthBehindArmsSide, 'side'), createSlowDegageStep(fifthArmsSide, 'side')];
const sidePair = [createDegageStep(fifthBehindArmsSide, 'side'), createDegageStep(fifthArmsSide, 'side')];

/** One slow dégagé replaces each pair of the intermediate combination. */
const easierIntermediateDegages = chainSteps(fifthArmsSide, [
  createSlowDegageStep(fifthHeadRight, 'front'),
  createPiqueStep(fifthHeadRight, 'front'),
  createSlowDegageStep(fifthArmsSide, 'side'),
  createPiqueStep(fifthBehindArmsSide, 'side'),
  createSlowDegageStep(fifthBehindAllonge, 'back'),
  createPiqueStep(fifthBehindAllonge, 'back'),
  createSlowDegageStep(fifthBehindArmsSide, 'side'),
  createPiqueStep(fifthArmsSide, 'side'),

  createClocheStep(1, 2),
  createPlieWithArmStep(fifthArmsSide, 8),
  ...slowSidePair,
  createSousSusStep(fifthArmsSide, 8),
]);

/** The advanced combination without its one-count dégagés and swings. */
const easierAdvancedDegages = chainSteps(fifthArmsSide, [
  createSlowDegageStep(fifthHeadRight, 'front'),
  createPiqueStep(fifthBehindArmsSide, 'front', ['side', 'back']),
  createSlowDegageStep(fifthBehindArmsSide, 'back'),
  createPiqueStep(fifthArmsSide, 'back', ['side', 'front']),
  ...slowSidePair,
  createClocheStep(1, 2),

  createSlowDegageStep(fifthHeadRight, 'front'),
  mirrorStep(createSlowDegageStep(fifthBehindArmsSide, 'back')),
  ...sidePair,
  createPlieWithArmStep(fifthArmsSide, 4),
  ...twoFlatPasses,
  createSousSusStep(fifthArmsSide, 8),
]);

export const DEGAGE_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'degage-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'degage',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'From tendu to dégagé', nl: 'Van tendu naar dégagé', ru: 'От тандю к жете' },
    termIds: ['tendu', 'degage', 'demi-plie', 'first-position'],
    setup: {
      en: 'Stand in first, left hand on a chair or wall. The right leg works.',
      nl: 'Sta in de eerste positie, linkerhand op een stoel of muur. Rechts werkt.',
      ru: 'Первая позиция, левая рука на стуле или стене. Работает правая нога.',
    },
    cues: [
      {
        count: 0,
        en: 'To the front: one tendu, one dégagé.',
        nl: 'Naar voren: één tendu, één dégagé.',
        ru: 'Вперёд: одно тандю, одно жете.',
      },
      {
        count: 8,
        en: 'To the side: on the floor, then just off it.',
        nl: 'Opzij: over de vloer, dan net erboven.',
        ru: 'В сторону: по полу, затем чуть над полом.',
      },
      {
        count: 16,
        en: 'The same to the back, with a straight knee.',
        nl: 'Hetzelfde naar achter, met een gestrekte knie.',
        ru: 'То же назад, колено прямое.',
      },
      {
        count: 24,
        en: 'Two quicker dégagés to the side, and plié.',
        nl: 'Twee snellere dégagés opzij, en plié.',
        ru: 'Два жете в сторону побыстрее, и плие.',
      },
    ],
    easier: {
      en: 'Keep your toes on the floor, so that each dégagé is a brisk tendu.',
      nl: 'Houd je tenen op de vloer, zodat elke dégagé een vlotte tendu wordt.',
      ru: 'Не отрывайте носок от пола: пусть каждое жете будет быстрым тандю.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: BEGINNER_VIEW,
      alternateView: 'otherSide',
      poster: 14,
      ...chainSteps(firstArmsSide, [
        createTenduStep(firstHeadRight, 'front', 4),
        createSlowDegageStep(firstHeadRight, 'front'),

        createTenduStep(firstArmsSide, 'side', 4),
        createSlowDegageStep(firstArmsSide, 'side'),

        createTenduStep(firstAllonge, 'back', 4),
        createSlowDegageStep(firstAllonge, 'back'),

        createDegageStep(firstArmsSide, 'side'),
        createDegageStep(firstArmsSide, 'side'),
        createPlieWithArmStep(firstArmsSide, 4),
      ]),
    },
  },
  {
    id: 'degage-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'degage',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: {
      en: 'Dégagé jig with piqués and cloches',
      nl: 'Dégagés op een jig, met piqué en cloche',
      ru: 'Жете под джигу, с пике и ан клош',
    },
    termIds: ['degage', 'battement-pique', 'en-cloche', 'demi-plie', 'sous-sus', 'en-croix', 'fifth-position'],
    setup: {
      en: 'Right foot in front in fifth, left hand light on a chair or wall.',
      nl: 'Rechts voor in de vijfde, linkerhand licht op een stoel of muur.',
      ru: 'Правая впереди в пятой, левая рука легко лежит на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Two dégagés front. On the third, tap twice.',
        nl: 'Twee dégagés voor. Tik bij de derde twee keer.',
        ru: 'Два жете вперёд, на третьем два пике.',
      },
      {
        count: 8,
        en: 'The same to the side. Close back, front, back.',
        nl: 'Hetzelfde opzij. Sluit achter, voor, achter.',
        ru: 'То же в сторону. Закройте назад, вперёд, назад.',
      },
      {
        count: 16,
        en: 'To the back. Keep the taps light.',
        nl: 'Naar achter. Houd de tikjes licht.',
        ru: 'Назад. Касайтесь пола легко.',
      },
      {
        count: 24,
        en: 'And side, finishing in front.',
        nl: 'En opzij, je eindigt voor.',
        ru: 'И в сторону, закончите впереди.',
      },
      {
        count: 32,
        en: 'En cloche: front, back, front, close.',
        nl: 'En cloche: voor, achter, voor, sluit.',
        ru: 'Ан клош: вперёд, назад, вперёд, закрыть.',
      },
      {
        count: 40,
        en: 'A slow plié, with the arm.',
        nl: 'Een langzame plié, met je arm.',
        ru: 'Медленное плие, с рукой.',
      },
      {
        count: 48,
        en: 'Four to the side, changing feet.',
        nl: 'Vier opzij, wissel van voet.',
        ru: 'Четыре в сторону, со сменой ног.',
      },
      {
        count: 56,
        en: 'Plié, sous-sus, and be still.',
        nl: 'Plié, sous-sus, en sta stil.',
        ru: 'Плие, су-сю, и замрите.',
      },
    ],
    easier: {
      en: 'Take one slow dégagé for every two, close in third, and leave out the pliés.',
      nl: 'Doe één langzame dégagé in plaats van twee, sluit in de derde en sla de pliés over.',
      ru: 'Одно медленное дегаже вместо двух, из третьей позиции и без плие.',
    },
    music: { style: 'jig', bpm: 90 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 17,
      ...chainSteps(fifthArmsSide, [
        createDegageStep(fifthHeadRight, 'front'),
        createDegageStep(fifthHeadRight, 'front'),
        createPiqueStep(fifthHeadRight, 'front'),

        ...sidePair,
        createPiqueStep(fifthBehindArmsSide, 'side'),

        createDegageStep(fifthBehindAllonge, 'back'),
        createDegageStep(fifthBehindAllonge, 'back'),
        createPiqueStep(fifthBehindAllonge, 'back'),

        createDegageStep(fifthArmsSide, 'side'),
        createDegageStep(fifthBehindArmsSide, 'side'),
        createPiqueStep(fifthArmsSide, 'side'),

        createClocheStep(1, 2),
        createPlieWithArmStep(fifthArmsSide, 8),

        ...sidePair,
        ...sidePair,

        createSousSusStep(fifthArmsSide, 8),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { ...easierIntermediateDegages, maxPlie: 0, closeIn: 'third', view: BENT_KNEE_VIEW },
      setup: {
        en: 'Right foot in front in third, left hand light on a chair or wall.',
        nl: 'Rechts voor in de derde, linkerhand licht op een stoel of muur.',
        ru: 'Правая впереди в третьей, левая рука легко лежит на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'One slow dégagé front. On the second, tap twice.',
          nl: 'Eén langzame dégagé voor. Tik bij de tweede twee keer.',
          ru: 'Медленное дегаже вперёд. На втором два касания.',
        },
        {
          count: 8,
          en: 'The same to the side. Finish behind.',
          nl: 'Hetzelfde opzij. Eindig achter.',
          ru: 'То же в сторону. В конце закройте назад.',
        },
        'same',
        'same',
        'same',
        {
          count: 40,
          en: 'Stand tall. The arm goes down, forward and open.',
          nl: 'Sta lang. Je arm gaat omlaag, naar voren en open.',
          ru: 'Стойте прямо. Рука вниз, вперёд и в сторону.',
        },
        {
          count: 48,
          en: 'Two slow ones to the side, changing feet.',
          nl: 'Twee langzame opzij, met voetwissel.',
          ru: 'Два медленных в сторону, со сменой ног.',
        },
        {
          count: 56,
          en: 'Rise with the arm high, and be still.',
          nl: 'Kom omhoog met je arm hoog, en sta stil.',
          ru: 'На полупальцы, рука наверх, и замрите.',
        },
      ],
    },
  },
  {
    id: 'degage-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'degage',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees', 'balance'],
    title: {
      en: 'Quick dégagés with a fan of piqués',
      nl: 'Snelle dégagés met een waaier van piqués',
      ru: 'Быстрые жете и пике веером',
    },
    termIds: ['degage', 'battement-pique', 'en-cloche', 'demi-plie', 'releve', 'passe', 'sous-sus', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot front, weight forward. Left hand on a chair or wall.',
      nl: 'Vijfde, rechts voor, gewicht naar voren. Linkerhand op een stoel of muur.',
      ru: 'Пятая, правая впереди, вес ближе к носкам. Левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Three front. Then brush, tap side, tap back, close.',
        nl: 'Drie voor. Dan uit, tik opzij, tik achter, sluit.',
        ru: 'Три вперёд. Бросок, пике в сторону, назад, закрыть.',
      },
      {
        count: 8,
        en: 'Three back, and tap round to the front.',
        nl: 'Drie achter, en tik rond naar voren.',
        ru: 'Три назад, и пике по дуге вперёд.',
      },
      {
        count: 16,
        en: 'Six to the side, changing, and plié.',
        nl: 'Zes opzij, steeds wisselen, en plié.',
        ru: 'Шесть в сторону со сменой, и плие.',
      },
      {
        count: 24,
        en: 'Seven swings en cloche, and close in front.',
        nl: 'Zeven keer en cloche, en sluit voor.',
        ru: 'Семь раз ан клош, и закройте вперёд.',
      },
      {
        count: 32,
        en: 'Three front, then three back with the inside leg.',
        nl: 'Drie voor, dan drie achter met je binnenbeen.',
        ru: 'Три вперёд, затем три назад ногой у опоры.',
      },
      {
        count: 40,
        en: 'Outside leg: four to the side, changing. A slow plié.',
        nl: 'Buitenbeen: vier opzij, met wissel. Langzame plié.',
        ru: 'Внешней ногой четыре в сторону, со сменой. Плие.',
      },
      {
        count: 48,
        en: 'Relevé passé to the back, and to the front.',
        nl: 'Relevé passé naar achter, en naar voren.',
        ru: 'Релеве пассе назад, и вперёд.',
      },
      {
        count: 56,
        en: 'Sous-sus. Take your hand off and balance.',
        nl: 'Sous-sus. Hand los, en balanceer.',
        ru: 'Су-сю. Снимите руку и держите равновесие.',
      },
    ],
    easier: {
      en: 'Take fewer, slower dégagés from third and low passés on a flat foot. Leave out the pliés, and hold on.',
      nl: 'Doe minder en langzamere dégagés vanuit de derde, en lage passés op platte voet. Sla de pliés over en houd vast.',
      ru: 'Дегаже реже и медленнее, из третьей позиции. Пассе низкие, на всей стопе. Без плие, рука на опоре.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 25,
      ...chainSteps(fifthArmsSide, [
        ...createQuickDegages(fifthHeadRight, 'front'),
        createPiqueStep(fifthBehindArmsSide, 'front', ['side', 'back']),

        ...createQuickDegages(fifthBehindArmsSide, 'back'),
        createPiqueStep(fifthArmsSide, 'back', ['side', 'front']),

        ...quickSidePair,
        ...quickSidePair,
        ...quickSidePair,
        createDemiPlieStep(fifthArmsSide, 2),

        createClocheStep(3, 1),

        ...createQuickDegages(fifthHeadRight, 'front'),
        ...createQuickDegages(fifthBehindArmsSide, 'back').map(mirrorStep),

        ...quickSidePair,
        ...quickSidePair,
        createPlieWithArmStep(fifthArmsSide, 4),

        ...twoRelevePasses,

        createSousSusStep(fifthArmsSide, 8, { offBarre: true }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...easierAdvancedDegages,
        maxPlie: 0,
        maxRetire: 0.4,
        closeIn: 'third',
        view: BENT_KNEE_VIEW,
      },
      setup: {
        en: 'Third, right foot front, weight forward. Left hand on a chair or wall.',
        nl: 'Derde, rechts voor, gewicht naar voren. Linkerhand op een stoel of muur.',
        ru: 'Третья, правая впереди, вес ближе к носкам. Левая рука на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'One front. Then brush, tap side, tap back, close.',
          nl: 'Eén voor. Dan uit, tik opzij, tik achter, sluit.',
          ru: 'Одно вперёд. Бросок, точка сбоку, сзади, закрыть.',
        },
        {
          count: 8,
          en: 'One back, and tap round to the front.',
          nl: 'Eén achter, en tik rond naar voren.',
          ru: 'Одно назад, и точками по кругу вперёд.',
        },
        {
          count: 16,
          en: 'Two slow ones to the side, changing.',
          nl: 'Twee langzame opzij, met wissel.',
          ru: 'Два медленных в сторону, со сменой.',
        },
        {
          count: 24,
          en: 'Three slow swings en cloche, and close in front.',
          nl: 'Drie rustige zwaaien en cloche, en sluit voor.',
          ru: 'Три спокойных маха, и закройте вперёд.',
        },
        {
          count: 32,
          en: 'One front, then one back with the inside leg.',
          nl: 'Eén voor, dan één achter met je binnenste been.',
          ru: 'Одно вперёд, затем другой ногой одно назад.',
        },
        {
          count: 40,
          en: 'Outside leg: two to the side, changing. Circle the arm.',
          nl: 'Buitenste been: twee opzij, met wissel. Cirkel je arm.',
          ru: 'Первой ногой два в сторону, со сменой. Круг рукой.',
        },
        {
          count: 48,
          en: 'A low passé to the back, and to the front.',
          nl: 'Een lage passé naar achter, en naar voren.',
          ru: 'Низкое пассе назад, и вперёд.',
        },
        {
          count: 56,
          en: 'Rise on both feet, and keep holding on.',
          nl: 'Omhoog op twee voeten, en blijf vasthouden.',
          ru: 'На полупальцы, рука остаётся на опоре.',
        },
      ],
    },
  },
];
