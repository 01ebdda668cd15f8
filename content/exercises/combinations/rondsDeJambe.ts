import type { ExerciseEntry } from '../../entry';
import { arm, at, chainSteps, step, through, withCounts, withPortDeBras, type Pose, type Step } from '../../poses';
import {
  applyArms,
  applyPlie,
  BENT_KNEE_VIEW,
  createExtension,
  createTendu,
  firstArmsFront,
  firstArmsSide,
  headToHands,
  passingFirst,
  PROFILE_VIEW,
  rondAtCalf,
  rondBackArc,
  rondExtended,
  rondFrontArc,
} from '../barre/poses';
import {
  backBendStep,
  BEGINNER_VIEW,
  chainOnDiagonal,
  EACH_SIDE_AT_BARRE,
  firstAllonge,
  firstHeadRight,
  forwardBendStep,
  getDiagonalView,
  LOW_LEG_VIEW,
  plieWithArmStep,
  riseStep,
  riseWithArmStep,
} from './barreSteps';

/** Where the half circle starts and ends. */
interface Rotation {
  from: 'front' | 'back';
  to: 'front' | 'back';
}

const EN_DEHORS: Rotation = { from: 'front', to: 'back' };
const EN_DEDANS: Rotation = { from: 'back', to: 'front' };
/** The arm and head that accompany a raised leg. */
const RAISED_LEG_POSES = { front: firstHeadRight, back: firstAllonge };

/** Four counts, with a stop at each point of the half circle. */
function markedRondStep({ from, to }: Rotation): Step {
  return step('rond-de-jambe', 4, [
    at(0.75, createTendu(firstArmsSide, from), { hold: 0.25 }),
    at(1.75, createTendu(firstArmsSide, 'side'), { hold: 0.25 }),
    at(2.75, createTendu(firstArmsSide, to), { hold: 0.25 }),
    at(3.75, firstArmsSide),
  ]);
}

/** With `end` as `passingFirst`, the foot brushes on into the next step. */
function rondStep({ from, to }: Rotation, counts: number, end = firstArmsSide): Step {
  return step('rond-de-jambe', counts, [
    at(counts * 0.25, createTendu(firstArmsSide, from)),
    through(counts * 0.5, createTendu(firstArmsSide, 'side')),
    at(counts * 0.75, createTendu(firstArmsSide, to)),
    end === passingFirst ? through(counts, end) : at(counts, end),
  ]);
}

/** The supporting knee bends as the foot slides out, and stretches as the half circle ends. */
function rondInPlieStep({ from, to }: Rotation, counts: number): Step {
  const rond = step('rond-de-jambe', 4, [
    through(0.6, { ...applyArms(firstArmsSide, arm.low), plie: 30 }),
    at(1.4, { ...applyPlie(createTendu(firstArmsFront, from)), ...headToHands }),
    through(2.4, applyPlie(createTendu(firstArmsSide, 'side'))),
    at(3.4, createTendu(firstArmsSide, to)),
    through(4, passingFirst),
  ]);
  return withCounts(rond, counts);
}

/** Four counts, with the leg `lift` degrees from the vertical. */
function raisedRondStep(termId: 'rond-de-jambe' | 'grand-rond-de-jambe', { from, to }: Rotation, lift: number): Step {
  return step(termId, 4, [
    through(0.4, createTendu(RAISED_LEG_POSES[from], from)),
    at(1, createExtension(RAISED_LEG_POSES[from], from, lift)),
    at(2, createExtension(firstArmsSide, 'side', lift)),
    at(3, createExtension(RAISED_LEG_POSES[to], to, lift)),
    through(3.6, createTendu(firstArmsSide, to)),
    at(4, firstArmsSide),
  ]);
}

/** Four counts: the leg lifts to the side, the foot draws two ovals, and the leg closes. */
function rondEnLAirStep(inwardArc: Pose, outwardArc: Pose): Step {
  const tendu = createTendu(firstArmsSide, 'side');
  return step('rond-de-jambe-en-l-air', 4, [
    through(0.45, tendu),
    at(1, rondExtended),
    ...[1, 2].flatMap((count) => [
      through(count + 0.25, inwardArc),
      at(count + 0.45, rondAtCalf),
      through(count + 0.65, outwardArc),
      at(count + 1, rondExtended),
    ]),
    through(3.55, tendu),
    at(4, firstArmsSide),
  ]);
}

const lowSideLift = step('releve-lent', 4, [
  through(0.6, createTendu(firstArmsSide, 'side')),
  at(1.5, createExtension(firstArmsSide, 'side', 42), { hold: 1 }),
  through(3.4, createTendu(firstArmsSide, 'side')),
  at(4, firstArmsSide),
]);

/** The easier variant replaces the two steps with the leg at the side. */
function chainAdvancedRonds(sideStepEnDehors: Step, sideStepEnDedans: Step) {
  const createHalf = (rotation: Rotation, sideStep: Step) => [
    rondInPlieStep(rotation, 2),
    rondStep(rotation, 1, passingFirst),
    rondStep(rotation, 1),
    sideStep,
    raisedRondStep('grand-rond-de-jambe', rotation, 86),
  ];
  return chainOnDiagonal(firstArmsSide, [
    ...createHalf(EN_DEHORS, sideStepEnDehors),
    forwardBendStep(firstArmsSide, 4),
    ...createHalf(EN_DEDANS, sideStepEnDedans),
    backBendStep(firstArmsSide, 4),
  ]);
}

export const ROND_DE_JAMBE_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'rond-de-jambe-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'feet'],
    cautions: [],
    title: {
      en: 'Ronds de jambe, outwards and inwards',
      nl: 'Ronds de jambe, naar buiten en naar binnen',
      ru: 'Ронд де жамб наружу и внутрь',
    },
    termIds: ['rond-de-jambe', 'demi-plie', 'rise', 'en-dehors', 'en-dedans', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall. The right foot draws.',
      nl: 'Eerste positie, linkerhand op een stoel of muur. Je rechtervoet tekent.',
      ru: 'Первая позиция, левая рука на стуле или стене. Рисует правая нога.',
    },
    cues: [
      {
        count: 0,
        en: 'Stop at each point: front, side, back, close.',
        nl: 'Stop op elk punt: voor, opzij, achter, sluit.',
        ru: 'По точкам: вперёд, в сторону, назад, закрыть.',
      },
      {
        count: 4,
        en: 'Now two smooth ones. The hips stay still.',
        nl: 'Nu twee vloeiende. Je heupen blijven stil.',
        ru: 'Теперь два слитно. Таз неподвижен.',
      },
      {
        count: 12,
        en: 'Demi-plié, and follow your hand with your eyes.',
        nl: 'Demi-plié, en volg je hand met je ogen.',
        ru: 'Деми-плие, проводите кисть взглядом.',
      },
      {
        count: 16,
        en: 'The other way: back, side, front, close.',
        nl: 'Andersom: achter, opzij, voor, sluit.',
        ru: 'Обратно: назад, в сторону, вперёд, закрыть.',
      },
      {
        count: 20,
        en: 'Two smooth ones. The heel comes down in first.',
        nl: 'Twee vloeiende. In de eerste komt je hiel neer.',
        ru: 'Два слитно. В первой позиции пятка на полу.',
      },
      {
        count: 28,
        en: 'Rise, lift the arm, and open it as you lower.',
        nl: 'Kom omhoog, til je arm op en open hem als je zakt.',
        ru: 'На полупальцы, рука вверх. Опускаясь, откройте её.',
      },
    ],
    easier: {
      en: 'Draw a smaller half circle, and stop at each point every time.',
      nl: 'Teken een kleinere halve cirkel en stop elke keer op ieder punt.',
      ru: 'Рисуйте полукруг поменьше и каждый раз останавливайтесь в каждой точке.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: BEGINNER_VIEW,
      alternateView: 'otherSide',
      poster: 3,
      ...chainSteps(firstArmsSide, [
        markedRondStep(EN_DEHORS),
        rondStep(EN_DEHORS, 4),
        rondStep(EN_DEHORS, 4),
        plieWithArmStep(firstArmsSide, 4),

        markedRondStep(EN_DEDANS),
        rondStep(EN_DEDANS, 4),
        withPortDeBras(rondStep(EN_DEDANS, 4), [arm.side, arm.side, arm.lowSide]),
        riseWithArmStep(firstArmsSide, 4),
      ]),
    },
  },
  {
    id: 'rond-de-jambe-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['knees', 'back'],
    title: {
      en: 'Ronds de jambe on and off the floor',
      nl: 'Ronds de jambe op en boven de vloer',
      ru: 'Ронд де жамб по полу и над полом',
    },
    termIds: ['rond-de-jambe', 'demi-plie', 'cambre', 'rise', 'en-dehors', 'en-dedans', 'port-de-bras'],
    setup: {
      en: 'Left hand on a chair or wall, feet in first, weight ready on the left leg.',
      nl: 'Linkerhand op een stoel of muur, eerste positie, gewicht alvast op links.',
      ru: 'Левая рука на стуле или стене, первая позиция, опорная нога левая.',
    },
    cues: [
      {
        count: 0,
        en: 'En dehors: one slow rond in plié.',
        nl: 'En dehors: één langzame rond in plié.',
        ru: 'Ан деор: один медленный ронд на плие.',
      },
      {
        count: 4,
        en: 'Two quicker, on a straight leg.',
        nl: 'Twee snellere, op een gestrekt been.',
        ru: 'Два быстрее, на прямой ноге.',
      },
      {
        count: 8,
        en: 'Lift to the front, and carry it round low.',
        nl: 'Til je been voor op en breng het laag rond.',
        ru: 'Невысоко поднимите ногу вперёд и обведите назад.',
      },
      {
        count: 12,
        en: 'Bend forward with a long back, and come up.',
        nl: 'Buig met een lange rug voorover en kom op.',
        ru: 'Наклон вперёд с длинной спиной, и поднимитесь.',
      },
      {
        count: 16,
        en: 'En dedans: plié, and start from the back.',
        nl: 'En dedans: plié, en begin achter.',
        ru: 'Ан дедан: плие, и начните назад.',
      },
      {
        count: 20,
        en: 'One quicker. Close, and rise.',
        nl: 'Eén snellere. Sluit, en kom omhoog.',
        ru: 'Один быстрее. Закройте, и на полупальцы.',
      },
      {
        count: 24,
        en: 'Lift behind, and carry it to the front.',
        nl: 'Til je been achter op en breng het naar voren.',
        ru: 'Поднимите ногу назад и обведите вперёд.',
      },
      {
        count: 28,
        en: 'Arm overhead, and cambré back.',
        nl: 'Arm boven je hoofd, en cambré achterover.',
        ru: 'Рука над головой, и камбре назад.',
      },
    ],
    easier: {
      en: 'Barely bend the standing knee, skim the floor with the lifted foot, and keep both bends small.',
      nl: 'Buig je standbeen nauwelijks, houd je voet vlak boven de vloer en maak beide buigingen klein.',
      ru: 'Едва сгибайте опорное колено, ведите стопу над самым полом, оба наклона небольшие.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 1.4,
      ...chainSteps(firstArmsSide, [
        rondInPlieStep(EN_DEHORS, 4),
        rondStep(EN_DEHORS, 2, passingFirst),
        rondStep(EN_DEHORS, 2, passingFirst),
        raisedRondStep('rond-de-jambe', EN_DEHORS, 48),
        forwardBendStep(firstArmsSide, 4),

        rondInPlieStep(EN_DEDANS, 4),
        rondStep(EN_DEDANS, 2),
        riseStep(firstArmsSide, 2),
        raisedRondStep('rond-de-jambe', EN_DEDANS, 48),
        backBendStep(firstArmsSide, 4),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 30, maxLegHeight: 37, trunkScale: 0.48, view: BENT_KNEE_VIEW },
      setup: 'same',
      cues: [
        'same',
        'same',
        'same',
        {
          count: 12,
          en: 'Tip forward a little from the hips, and come up.',
          nl: 'Kantel vanuit je heupen iets voorover en kom op.',
          ru: 'Слегка наклонитесь от бёдер, и поднимитесь.',
        },
        'same',
        'same',
        'same',
        {
          count: 28,
          en: 'Arm overhead, and lift the chest to it.',
          nl: 'Arm boven je hoofd, en til je borst ernaartoe.',
          ru: 'Рука над головой, потянитесь к ней грудью.',
        },
      ],
    },
  },
  {
    id: 'rond-de-jambe-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['knees', 'hips', 'back'],
    title: {
      en: 'Ronds de jambe, from the floor upwards',
      nl: 'Ronds de jambe, van de vloer de lucht in',
      ru: 'Ронд де жамб: с пола в воздух',
    },
    termIds: [
      'rond-de-jambe',
      'rond-de-jambe-en-l-air',
      'grand-rond-de-jambe',
      'demi-plie',
      'cambre',
      'en-dehors',
      'en-dedans',
    ],
    setup: {
      en: 'First position, left hand on a chair or wall. In a small room, face a corner.',
      nl: 'Eerste positie, linkerhand op een stoel of muur. Weinig ruimte? Sta diagonaal.',
      ru: 'Первая позиция, левая рука на стуле или стене. Если тесно, встаньте по диагонали.',
    },
    cues: [
      {
        count: 0,
        en: 'En dehors: one rond in plié, two quick.',
        nl: 'En dehors: één rond in plié, twee snel.',
        ru: 'Ан деор: один ронд на плие, два быстрых.',
      },
      {
        count: 4,
        en: 'Lift to the side: two ronds in the air, thigh still.',
        nl: 'Til opzij: twee ronds in de lucht, bovenbeen stil.',
        ru: 'Ногу в сторону: два ронда в воздухе, бедро неподвижно.',
      },
      {
        count: 8,
        en: 'Grand rond: front, side, arabesque.',
        nl: 'Grand rond: voor, opzij, arabesque.',
        ru: 'Гран ронд: вперёд, в сторону, в арабеск.',
      },
      {
        count: 12,
        en: 'Breathe out, and bend forward.',
        nl: 'Adem uit en buig voorover.',
        ru: 'Выдох, и наклон вперёд.',
      },
      {
        count: 16,
        en: 'All of it en dedans: one in plié, two quick.',
        nl: 'Alles en dedans: één in plié, twee snel.',
        ru: 'Всё ан дедан: один на плие, два быстрых.',
      },
      {
        count: 20,
        en: 'Two in the air, circling inwards.',
        nl: 'Twee in de lucht, naar binnen toe.',
        ru: 'Два в воздухе, теперь внутрь.',
      },
      {
        count: 24,
        en: 'From arabesque, carry the leg to the front.',
        nl: 'Breng je been vanuit arabesque naar voren.',
        ru: 'Из арабеска обведите ногу вперёд.',
      },
      {
        count: 28,
        en: 'Grow taller, and arch the upper back.',
        nl: 'Word langer en buig je bovenrug achterover.',
        ru: 'Вытянитесь и прогнитесь под лопатками.',
      },
    ],
    easier: {
      en: 'Keep the leg low, hold it still in place of the ronds in the air, and make the pliés and bends small.',
      nl: 'Houd je been laag, houd het stil in plaats van de ronds in de lucht, en maak pliés en buigingen klein.',
      ru: 'Нога невысоко, вместо рондов в воздухе просто держите её, плие и наклоны небольшие.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: getDiagonalView(LOW_LEG_VIEW),
      alternateView: getDiagonalView(PROFILE_VIEW),
      poster: 11,
      ...chainAdvancedRonds(rondEnLAirStep(rondBackArc, rondFrontArc), rondEnLAirStep(rondFrontArc, rondBackArc)),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainAdvancedRonds(lowSideLift, lowSideLift),
        maxPlie: 30,
        maxLegHeight: 37,
        trunkScale: 0.48,
        view: getDiagonalView(BENT_KNEE_VIEW),
      },
      setup: 'same',
      cues: [
        'same',
        {
          count: 4,
          en: 'Lift low to the side, hold, and close.',
          nl: 'Til je been laag opzij, houd vast en sluit.',
          ru: 'Невысоко поднимите ногу в сторону, держите, закройте.',
        },
        {
          count: 8,
          en: 'Just off the floor: front, side, back.',
          nl: 'Net boven de vloer: voor, opzij, achter.',
          ru: 'Чуть над полом: вперёд, в сторону, назад.',
        },
        'same',
        'same',
        {
          count: 20,
          en: 'The low lift to the side again.',
          nl: 'Til je been weer laag opzij.',
          ru: 'Снова невысокий подъём в сторону.',
        },
        'same',
        'same',
      ],
    },
  },
];
