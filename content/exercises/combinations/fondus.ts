import type { ExerciseEntry } from '../../entry';
import {
  arm,
  at,
  chainSteps,
  leg,
  link,
  stand,
  step,
  through,
  withCounts,
  type Leg,
  type Pose,
  type Step,
} from '../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  BENT_KNEE_VIEW,
  createCouDePied,
  createExtension,
  createFondu,
  createHalfFondu,
  createLowRetire,
  createProfileAttitudeBack,
  createTendu,
  fifthArabesqueArm,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthOverheadHeadRight,
  firstArmsSide,
  headToHands,
  LIFTED_LEG_VIEW,
  PROFILE_VIEW,
  type LegDirection,
} from '../barre/poses';
import {
  BEGINNER_VIEW,
  chainOnDiagonal,
  closingStep,
  closingThroughFirstStep,
  EACH_SIDE_AT_BARRE,
  fifthBehindAllonge,
  fifthHeadRight,
  firstAllonge,
  firstHeadRight,
  getDiagonalView,
  LOW_LEG_VIEW,
  lowArabesqueArmOverhead,
  riseStep,
  riseWithArmStep,
  tenduStep,
  type FootPlacement,
} from './barreSteps';

/** The working leg halfway between the ankle and its extension. */
const HALF_OPEN_LEGS: Record<LegDirection, Leg> = {
  front: { ...leg.extended(28, 52), knee: 56 },
  side: createHalfFondu(stand.fifth).rightLeg,
  back: { ...leg.extended(125, 34), knee: 56 },
};

function createMelt(placement: FootPlacement): Pose {
  return { ...createFondu(stand.fifth, placement), plie: 50, ...headToHands };
}

function createHalfOpen(direction: LegDirection): Pose {
  return { ...fifthArmsFront, plie: 26, rightLeg: HALF_OPEN_LEGS[direction] };
}

/** Four counts: the arm lowers as both knees bend, and passes through the front as they stretch into `extension`. */
function fonduStep(
  direction: LegDirection,
  extension: Pose,
  placement: FootPlacement = direction === 'back' ? 'back' : 'front',
): Step {
  return step('fondu', 4, [
    at(1.75, createMelt(placement)),
    through(2.7, createHalfOpen(direction)),
    at(3.7, extension),
  ]);
}

/** Eight counts: a fondu that rises with the foot at the ankle, then one that opens to the side. */
function doubleFonduStep(extension: Pose): Step {
  return step('fondu', 8, [
    at(1.75, createMelt('back')),
    at(3.25, applyRise(createCouDePied(fifthArmsFront, 'back'))),
    through(4, { ...createCouDePied(fifthArmsFront, 'back'), plie: 16 }),
    at(5, createFondu(fifthArmsFront, 'back')),
    through(6, createHalfOpen('side')),
    at(7, extension),
  ]);
}

/** Eight counts from and to first position, opening to the floor. */
function slowFonduStep(open: Pose, direction: LegDirection): Step {
  const placement = direction === 'back' ? 'back' : 'front';
  return step('fondu', 8, [
    through(1, { ...createCouDePied(applyArms(stand.first, arm.lowSide), placement), plie: 18 }),
    at(2.5, createMelt(placement)),
    through(3.75, createHalfOpen(direction)),
    at(5, createTendu(open, direction), { hold: 1 }),
    at(7.5, firstArmsSide),
  ]);
}

/** Eight counts: a fondu to the floor, and one to 45°. */
function createLowFondus(open: Pose, direction: LegDirection): Step[] {
  return [
    fonduStep(direction, createTendu(open, direction)),
    fonduStep(direction, createExtension(open, direction, 48)),
  ];
}

function risingFonduStep(open: Pose, direction: LegDirection, lift: number): Step {
  return fonduStep(direction, applyRise(createExtension(open, direction, lift)));
}

const lowSide = createExtension(fifthArmsSide, 'side', 48);
const carryToSide = step('rond-de-jambe', 4, [at(2.5, lowSide)]);

/** Four counts: a plié under the raised leg, which travels to the side as she rises. */
function plieAndCarryStep(open: Pose, direction: LegDirection): Step {
  return step('rond-de-jambe', 4, [
    at(1.25, applyPlie(createExtension(open, direction, 62))),
    at(3.25, applyRise(createExtension(fifthArmsSide, 'side', 62))),
  ]);
}

/** `heldPose` is the attitude, or what replaces it in the easier variant. */
function chainAdvancedFondus(heldPose: Pose) {
  return chainOnDiagonal(fifthArmsSide, [
    risingFonduStep(fifthHeadRight, 'front', 48),
    risingFonduStep(fifthOverheadHeadRight, 'front', 86),
    risingFonduStep(fifthArmsSide, 'side', 48),
    risingFonduStep(fifthArmsOverhead, 'side', 86),
    risingFonduStep(fifthArabesqueArm, 'back', 48),
    risingFonduStep(fifthArabesqueArm, 'back', 80),
    doubleFonduStep(applyRise(lowSide)),

    risingFonduStep(fifthOverheadHeadRight, 'front', 60),
    plieAndCarryStep(fifthOverheadHeadRight, 'front'),
    risingFonduStep(fifthArabesqueArm, 'back', 60),
    plieAndCarryStep(fifthArabesqueArm, 'back'),

    step('attitude', 8, [
      at(2, createMelt('back')),
      through(3.25, { ...createLowRetire(fifthArmsFront, 'back'), plie: 36 }),
      at(5, heldPose),
    ]),
    step('arabesque', 4, [at(2.5, createExtension(fifthArabesqueArm, 'back', 80))]),
    closingThroughFirstStep(fifthArmsSide),
  ]);
}

export const FONDU_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'fondu-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'fondu',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['knees'],
    title: { en: 'Three fondus and a rise', nl: 'Drie fondu’s en een élevé', ru: 'Три фондю и подъём на полупальцы' },
    termIds: ['fondu', 'cou-de-pied', 'tendu', 'rise', 'first-position'],
    setup: {
      en: 'Stand in first, with the left hand on a chair or wall. The left leg supports you.',
      nl: 'Sta in de eerste positie, linkerhand op een stoel of muur. Links is je standbeen.',
      ru: 'Встаньте в первую позицию, левая рука на стуле или стене. Опорная нога левая.',
    },
    cues: [
      {
        count: 0,
        en: 'Foot to the ankle and melt. Open front, and close.',
        nl: 'Voet naar je enkel en buig. Strek voor, en sluit.',
        ru: 'Стопу к щиколотке, плие. Откройте вперёд, закройте.',
      },
      {
        count: 8,
        en: 'To the side. Both knees straighten together.',
        nl: 'Opzij. Beide knieën strekken tegelijk.',
        ru: 'В сторону. Оба колена выпрямляются вместе.',
      },
      {
        count: 16,
        en: 'Foot behind the ankle, and open to the back.',
        nl: 'Voet achter je enkel, en strek naar achter.',
        ru: 'Стопу за щиколотку, и откройте назад.',
      },
      {
        count: 24,
        en: 'One tendu to the side, and rise on both feet.',
        nl: 'Eén tendu opzij, en omhoog op twee voeten.',
        ru: 'Одно тандю в сторону, и на полупальцы.',
      },
    ],
    easier: {
      en: 'Let the standing knee give only a little.',
      nl: 'Laat de knie van je standbeen maar een beetje meegeven.',
      ru: 'Сгибайте опорное колено лишь чуть-чуть.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: BEGINNER_VIEW,
      alternateView: 'otherSide',
      poster: 2.5,
      ...chainSteps(firstArmsSide, [
        slowFonduStep(firstHeadRight, 'front'),
        slowFonduStep(firstArmsSide, 'side'),
        slowFonduStep(firstAllonge, 'back'),
        tenduStep(firstArmsSide, 'side', 4),
        riseStep(firstArmsSide, 4),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32 },
      setup: 'same',
      cues: [
        {
          count: 0,
          en: 'Foot to the ankle, a small bend. Open front, and close.',
          nl: 'Voet naar je enkel, buig licht. Strek voor, en sluit.',
          ru: 'Стопу к щиколотке, чуть присядьте. Вперёд, и закройте.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'fondu-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'fondu',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees'],
    title: {
      en: 'Fondu lullaby with demi-ronds',
      nl: 'Wiegende fondu’s met demi-ronds',
      ru: 'Фондю под колыбельную, с деми-рондами',
    },
    termIds: ['fondu', 'cou-de-pied', 'rond-de-jambe', 'rise', 'fifth-position'],
    setup: {
      en: 'Fifth with the right foot in front, and the left hand on a chair or wall.',
      nl: 'De vijfde met je rechtervoet voor, en je linkerhand op een stoel of muur.',
      ru: 'Пятая позиция с правой впереди, левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Two fondus front: to the floor, then lifted.',
        nl: 'Twee fondu’s voor: naar de vloer, dan opgetild.',
        ru: 'Два фондю вперёд: носком в пол, затем на воздух.',
      },
      { count: 4, en: 'Two to the side.', nl: 'Twee opzij.', ru: 'Два в сторону.' },
      {
        count: 8,
        en: 'Two to the back. The knee stays open.',
        nl: 'Twee naar achter. Je knie blijft open.',
        ru: 'Два назад. Колено развёрнуто.',
      },
      {
        count: 12,
        en: 'A double: melt, rise, melt, and open side.',
        nl: 'Een dubbele: buig, omhoog, buig, en strek opzij.',
        ru: 'Двойное: плие, полупальцы, плие, и в сторону.',
      },
      {
        count: 16,
        en: 'Fondu front, and carry the leg to the side.',
        nl: 'Fondu voor, en breng je been opzij.',
        ru: 'Фондю вперёд, и переведите ногу в сторону.',
      },
      {
        count: 20,
        en: 'Fondu back, and round to the side.',
        nl: 'Fondu achter, en rond naar opzij.',
        ru: 'Фондю назад, и по дуге в сторону.',
      },
      {
        count: 24,
        en: 'Hold it there. Lower slowly, and close in front.',
        nl: 'Houd vast. Laat langzaam zakken en sluit voor.',
        ru: 'Задержите. Медленно опустите и закройте вперёд.',
      },
      {
        count: 28,
        en: 'Rise on both feet, with the arm overhead.',
        nl: 'Omhoog op twee voeten, arm boven je hoofd.',
        ru: 'На полупальцы, рука над головой.',
      },
    ],
    easier: {
      en: 'Bend the standing knee a little, keep its heel down, and lift the other leg less.',
      nl: 'Buig je standbeen een beetje, houd de hiel op de vloer en til je andere been minder hoog.',
      ru: 'Опорное колено сгибайте немного, пятку не поднимайте, вторую ногу держите пониже.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 3.9,
      // A count is a bar of 3/4, so each step takes half as many.
      ...chainSteps(
        fifthArmsSide,
        [
          ...createLowFondus(fifthHeadRight, 'front'),
          ...createLowFondus(fifthArmsSide, 'side'),
          ...createLowFondus(fifthBehindAllonge, 'back'),
          doubleFonduStep(lowSide),

          fonduStep('front', createExtension(fifthOverheadHeadRight, 'front', 48)),
          carryToSide,
          fonduStep('back', createExtension(fifthBehindAllonge, 'back', 48)),
          carryToSide,

          link(2),
          closingStep(fifthArmsSide, 'side', 6),
          riseWithArmStep(fifthArmsSide, 8),
        ].map((original) => withCounts(original, original.counts / 2)),
      ),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0, maxLegHeight: 41, closeIn: 'third', view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third with the right foot in front, and the left hand on a chair or wall.',
        nl: 'De derde met je rechtervoet voor, en je linkerhand op een stoel of muur.',
        ru: 'Третья позиция с правой впереди, левая рука на стуле или стене.',
      },
      cues: [
        'same',
        'same',
        'same',
        {
          count: 12,
          en: 'A double: melt, stretch, melt, and open side.',
          nl: 'Een dubbele: buig, strek, buig, en open opzij.',
          ru: 'Двойное: плие, вытянитесь, плие, и в сторону.',
        },
        'same',
        'same',
        'same',
        {
          count: 28,
          en: 'Stand tall, lift the arm, and open it.',
          nl: 'Word lang, til je arm op en open hem.',
          ru: 'Вытянитесь, поднимите руку и откройте её.',
        },
      ],
    },
  },
  {
    id: 'fondu-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'fondu',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees', 'hips', 'back'],
    title: {
      en: 'A slow tango of fondus',
      nl: 'Een trage tango van fondu’s',
      ru: 'Фондю под медленное танго',
    },
    termIds: ['fondu', 'cou-de-pied', 'releve', 'rond-de-jambe', 'attitude', 'arabesque', 'fifth-position'],
    setup: {
      en: 'Take fifth on the room’s diagonal, right foot front, left hand on a chair or wall.',
      nl: 'Sta schuin in de kamer: vijfde, rechts voor, linkerhand op een stoel of muur.',
      ru: 'Встаньте по диагонали комнаты: пятая, правая впереди, левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Two fondus front with relevé: low, then high.',
        nl: 'Twee fondu’s voor met relevé: laag, dan hoog.',
        ru: 'Два фондю вперёд на полупальцы: низко и высоко.',
      },
      {
        count: 8,
        en: 'To the side. Both legs arrive together.',
        nl: 'Opzij. Beide benen komen tegelijk aan.',
        ru: 'В сторону. Обе ноги вытягиваются вместе.',
      },
      { count: 16, en: 'To the back, into arabesque.', nl: 'Naar achter, tot in arabesque.', ru: 'Назад, в арабеск.' },
      {
        count: 24,
        en: 'A slow double fondu to the side.',
        nl: 'Een langzame dubbele fondu opzij.',
        ru: 'Медленное двойное фондю в сторону.',
      },
      {
        count: 32,
        en: 'Fondu front. Plié there, and carry it side.',
        nl: 'Fondu voor. Daar plié, en breng je been opzij.',
        ru: 'Фондю вперёд. Плие, и переведите ногу в сторону.',
      },
      { count: 40, en: 'The same from the back.', nl: 'Hetzelfde van achteren.', ru: 'То же, начиная назад.' },
      {
        count: 48,
        en: 'Melt, and lift into attitude behind.',
        nl: 'Buig, en til op naar attitude achter.',
        ru: 'Плие, и поднимите ногу назад в аттитюд.',
      },
      {
        count: 56,
        en: 'Lengthen to arabesque. Brush through, and close.',
        nl: 'Strek naar arabesque. Veeg door, en sluit.',
        ru: 'Вытяните в арабеск. Проведите вперёд и закройте.',
      },
    ],
    easier: {
      en: 'Stay on a flat foot, with a shallow bend and a low leg.',
      nl: 'Blijf op platte voet, met een ondiepe buiging en een laag been.',
      ru: 'Оставайтесь на всей стопе: плие неглубокое, нога невысоко.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: getDiagonalView(LIFTED_LEG_VIEW),
      alternateView: getDiagonalView(PROFILE_VIEW),
      poster: 23.8,
      ...chainAdvancedFondus(applyRise(createProfileAttitudeBack(fifthOverheadHeadRight))),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainAdvancedFondus(lowArabesqueArmOverhead),
        maxPlie: 28,
        maxRise: 0,
        maxRetire: 0.3,
        maxLegHeight: 43,
        closeIn: 'third',
        view: getDiagonalView(BENT_KNEE_VIEW),
      },
      setup: {
        en: 'Take third, right foot front, and rest the left hand on a chair or wall.',
        nl: 'Neem de derde, rechts voor, en leg je linkerhand op een stoel of muur.',
        ru: 'Встаньте в третью, правая впереди, левую руку положите на стул или стену.',
      },
      cues: [
        {
          count: 0,
          en: 'Two low fondus front, standing heel down.',
          nl: 'Twee lage fondu’s voor, standhiel op de vloer.',
          ru: 'Два низких фондю вперёд, пятка на полу.',
        },
        'same',
        'same',
        'same',
        'same',
        'same',
        {
          count: 48,
          en: 'Melt, and open low behind with the arm up.',
          nl: 'Buig, en strek laag naar achter met je arm hoog.',
          ru: 'Плие, и невысоко откройте ногу назад, рука вверх.',
        },
        {
          count: 56,
          en: 'Reach the arm forward. Brush through, and close.',
          nl: 'Reik met je arm naar voren. Veeg door, en sluit.',
          ru: 'Руку вперёд. Проведите ногу по полу и закройте.',
        },
      ],
    },
  },
];
