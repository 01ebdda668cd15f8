import type { ExerciseEntry } from '../../../entry';
import {
  arm,
  at,
  chainSteps,
  leg,
  legs,
  link,
  mirror,
  mirrorStep,
  stand,
  step,
  through,
  withCounts,
  withPortDeBras,
  type Pose,
  type Step,
} from '../../../poses';
import {
  applyPlie,
  applyRise,
  BENT_KNEE_VIEW,
  createCouDePied,
  createTendu,
  fifthArmsLowSide,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthBehindArmsSide,
  fifthOverheadHeadRight,
  firstArmsSide,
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
  retireBalanceStep,
  createRiseWithArmStep,
  createSousSusStep,
  createTenduStep,
} from './barreSteps';

/** From a wider second she would reach the chair only if it crowded her in fifth. */
const narrowSecond: Pose = { ...fifthArmsSide, ...legs(leg.standing(0.17)) };

/** Four counts: a tendu that closes into a demi-plié in `end`, and stretches. */
function createTenduToPlieStep(closed: Pose, direction: LegDirection, end = closed): Step {
  return step('tendu', 4, [
    at(1, createTendu(closed, direction), { hold: 0.25 }),
    through(2.1, { ...end, plie: 18 }),
    at(3, applyPlie(end)),
    at(4, end),
  ]);
}

/** Eight counts: a tendu to the side, `inSecond` on both feet, and another tendu that closes in `end`. */
function createTenduThroughSecondStep(inSecond: Pose, end: Pose): Step {
  const tendu = createTendu(fifthArmsSide, 'side');
  return step('tendu', 8, [
    at(1, tendu, { hold: 0.25 }),
    through(2.5, narrowSecond),
    at(4, inSecond),
    through(5.5, narrowSecond),
    at(6.5, tendu, { hold: 0.25 }),
    at(8, end),
  ]);
}

/** Seven counts: two tendus of two counts and three of one. They close in `end` and `closed` by turns. */
function createSlowAndQuickTendus(closed: Pose, direction: LegDirection, end = closed): Step[] {
  const quickTendus = [end, closed, end].map((position) =>
    step('tendu', 1, [at(0.5, createTendu(closed, direction)), at(1, position)]),
  );
  return [createTenduStep(closed, direction, 2, end), createTenduStep(closed, direction, 2), ...quickTendus];
}

/** Replaces `createSlowAndQuickTendus` in an easier variant: three tendus of two counts, and a pause. */
function createSlowTendus(closed: Pose, direction: LegDirection, end = closed): Step[] {
  return [...[end, closed, end].map((position) => createTenduStep(closed, direction, 2, position)), link(1)];
}

function chainAdvancedTendus(createTendus: typeof createSlowAndQuickTendus) {
  return chainSteps(fifthArmsSide, [
    ...createTendus(fifthHeadRight, 'front'),
    link(1, [at(1, fifthArmsOverhead)]),
    ...createTendus(mirror(fifthArmsOverhead), 'back').map(mirrorStep),
    link(1, [at(1, fifthArmsSide)]),
    ...createTendus(fifthArmsSide, 'side', fifthBehindArmsSide),
    link(1),
    withCounts(createTenduThroughSecondStep(narrowSecond, fifthBehindArmsSide), 4),
    createPlieWithArmStep(fifthBehindAllonge, 4),

    ...createTendus(fifthBehindAllonge, 'back'),
    link(1, [at(1, mirror(fifthArmsOverhead))]),
    ...createTendus(fifthArmsOverhead, 'front').map(mirrorStep),
    link(1, [at(1, fifthBehindArmsSide)]),
    ...createTendus(fifthBehindArmsSide, 'side', fifthArmsSide),
    link(1),
    retireBalanceStep,
  ]);
}

const pasDeCheval = step('pas-de-cheval', 4, [
  at(1, createCouDePied(fifthArmsLowSide, 'front')),
  through(1.5, { ...fifthArmsLowSide, rightLeg: { ...leg.extended(24, 48), knee: 36 } }),
  at(2, createTendu(fifthArmsLowSide, 'front'), { hold: 0.75 }),
  at(4, fifthArmsLowSide),
]);

export const TENDU_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'first-tendu-combination',
    kind: 'combination',
    level: 'beginner',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'First tendu combination', nl: 'Eerste tenducombinatie', ru: 'Первая комбинация тандю' },
    termIds: ['tendu', 'demi-plie', 'rise', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall, right arm to the side.',
      nl: 'Eerste positie, linkerhand op een stoel of muur, rechterarm opzij.',
      ru: 'Первая позиция, левая рука на стуле или стене, правая в сторону.',
    },
    cues: [
      {
        count: 0,
        en: 'Right foot: tendu front, then plié.',
        nl: 'Rechts: tendu voor, dan plié.',
        ru: 'Правой: тандю вперёд, затем плие.',
        secondSide: {
          en: 'Left foot: tendu front, then plié.',
          nl: 'Links: tendu voor, dan plié.',
          ru: 'Левой: тандю вперёд, затем плие.',
        },
      },
      {
        count: 8,
        en: 'To the side: one slow, two quick.',
        nl: 'Opzij: één langzaam, twee snel.',
        ru: 'В сторону: одно медленно, два быстро.',
      },
      { count: 16, en: 'To the back, then plié.', nl: 'Naar achter, dan plié.', ru: 'Назад, затем плие.' },
      {
        count: 24,
        en: 'Rise with the arm up, lower, and open.',
        nl: 'Omhoog met je arm mee, zak en open.',
        ru: 'На полупальцы, рука вверх. Вниз, и откройте.',
      },
    ],
    easier: {
      en: 'Leave the free hand on your hip, and think only of the feet.',
      nl: 'Laat je vrije hand in je zij en let alleen op je voeten.',
      ru: 'Оставьте свободную руку на поясе и следите только за стопами.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: BEGINNER_VIEW,
      alternateView: 'otherSide',
      poster: 10,
      ...chainSteps(firstArmsSide, [
        createTenduStep(firstHeadRight, 'front', 4),
        createPlieWithArmStep(firstArmsSide, 4),

        createTenduStep(firstArmsSide, 'side', 4),
        createTenduStep(firstArmsSide, 'side', 2),
        createTenduStep(firstArmsSide, 'side', 2),

        createTenduStep(firstAllonge, 'back', 4),
        createDemiPlieStep(stand.first, 4),

        createRiseWithArmStep(firstArmsSide, 8),
      ]),
    },
  },
  {
    id: 'tendu-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: {
      en: 'Tendu tango with pas de cheval',
      nl: 'Tendutango met pas de cheval',
      ru: 'Тандю под танго с па де шеваль',
    },
    termIds: ['tendu', 'demi-plie', 'pas-de-cheval', 'cou-de-pied', 'rise', 'sous-sus', 'en-croix', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot in front, left hand on a chair or wall.',
      nl: 'Vijfde positie, rechtervoet voor, linkerhand op een stoel of muur.',
      ru: 'Пятая позиция, правая нога впереди, левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Arm up. Three tendus front, the last to plié.',
        nl: 'Arm hoog. Drie tendu’s voor, de derde in plié.',
        ru: 'Рука вверх. Три тандю вперёд, третье в плие.',
      },
      {
        count: 8,
        en: 'To the side: close back, front, and back in plié.',
        nl: 'Opzij: sluit achter, voor, en achter in plié.',
        ru: 'В сторону: закройте назад, вперёд, назад в плие.',
      },
      {
        count: 16,
        en: 'Three to the back, the last to plié.',
        nl: 'Drie naar achter, de laatste naar plié.',
        ru: 'Три назад, последнее в плие.',
      },
      {
        count: 24,
        en: 'Side again: front, back, and front in plié.',
        nl: 'Weer opzij: voor, achter, en voor in plié.',
        ru: 'Снова в сторону: вперёд, назад, вперёд в плие.',
      },
      {
        count: 32,
        en: 'Two pas de cheval to the front.',
        nl: 'Twee keer pas de cheval naar voren.',
        ru: 'Два па де шеваль вперёд.',
      },
      {
        count: 40,
        en: 'Tendu side, plié in second, point, close back.',
        nl: 'Tendu opzij, plié in de tweede, strek, sluit achter.',
        ru: 'Тандю в сторону, плие по второй, носок, закройте назад.',
      },
      {
        count: 48,
        en: 'Again with a rise, and close in front.',
        nl: 'Nog eens, nu met élevé, en sluit voor.',
        ru: 'То же с подъёмом на полупальцы, закройте вперёд.',
      },
      {
        count: 56,
        en: 'Plié, and sous-sus with the arm high.',
        nl: 'Plié, en sous-sus met je arm hoog.',
        ru: 'Плие, и су-сю, рука наверх.',
      },
    ],
    easier: {
      en: 'Work from third position, and leave out the pliés.',
      nl: 'Werk vanuit de derde positie en sla de pliés over.',
      ru: 'Работайте из третьей позиции, без плие.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 17,
      ...chainSteps(fifthArmsSide, [
        withPortDeBras(createTenduStep(fifthHeadRight, 'front', 2), [arm.side, arm.highSide, arm.overhead]),
        createTenduStep(fifthOverheadHeadRight, 'front', 2),
        createTenduToPlieStep(fifthOverheadHeadRight, 'front', fifthArmsSide),

        createTenduStep(fifthArmsSide, 'side', 2, fifthBehindArmsSide),
        createTenduStep(fifthArmsSide, 'side', 2),
        createTenduToPlieStep(fifthBehindArmsSide, 'side'),

        createTenduStep(fifthBehindAllonge, 'back', 2),
        createTenduStep(fifthBehindAllonge, 'back', 2),
        createTenduToPlieStep(fifthBehindAllonge, 'back', fifthBehindArmsSide),

        createTenduStep(fifthArmsSide, 'side', 2),
        createTenduStep(fifthArmsSide, 'side', 2, fifthBehindArmsSide),
        createTenduToPlieStep(fifthArmsSide, 'side', fifthArmsLowSide),

        pasDeCheval,
        pasDeCheval,

        createTenduThroughSecondStep(applyPlie(narrowSecond), fifthBehindArmsSide),
        createTenduThroughSecondStep(applyRise(narrowSecond), fifthArmsSide),
        createSousSusStep(fifthArmsSide, 8),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 0, closeIn: 'third', view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third position, right foot in front, left hand on a chair or wall.',
        nl: 'Derde positie, rechtervoet voor, linkerhand op een stoel of muur.',
        ru: 'Третья позиция, правая нога впереди, левая рука на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'Arm up. Three tendus to the front.',
          nl: 'Arm omhoog. Drie tendu’s naar voren.',
          ru: 'Рука наверх. Три тандю вперёд.',
        },
        {
          count: 8,
          en: 'To the side: close back, front, and back.',
          nl: 'Opzij: sluit achter, voor en achter.',
          ru: 'В сторону: закройте назад, вперёд и назад.',
        },
        {
          count: 16,
          en: 'Three to the back. The toes lead out.',
          nl: 'Drie naar achter. Je tenen gaan voorop.',
          ru: 'Три назад. Начинает носок.',
        },
        {
          count: 24,
          en: 'Side again: front, back, and front.',
          nl: 'Weer opzij: voor, achter en voor.',
          ru: 'Снова в сторону: вперёд, назад и вперёд.',
        },
        'same',
        {
          count: 40,
          en: 'Tendu side, heel down, point, close back.',
          nl: 'Tendu opzij, hiel neer, strek, sluit achter.',
          ru: 'В сторону, пятку на пол, на носок, закройте назад.',
        },
        'same',
        {
          count: 56,
          en: 'Rise on both feet, with the arm high.',
          nl: 'Omhoog op twee voeten, met je arm hoog.',
          ru: 'На полупальцы, рука наверх.',
        },
      ],
    },
  },
  {
    id: 'tendu-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees', 'balance'],
    title: {
      en: 'Slow and quick tendus for both legs',
      nl: 'Trage en snelle tendu’s met beide benen',
      ru: 'Медленные и быстрые тандю с двух ног',
    },
    termIds: ['tendu', 'demi-plie', 'releve', 'retire', 'fifth-position'],
    setup: {
      en: 'Left hand on a chair or wall. A tight fifth, right foot in front.',
      nl: 'Linkerhand op een stoel of muur. Een gesloten vijfde, rechts voor.',
      ru: 'Левая рука на стуле или стене. Плотная пятая, правая впереди.',
    },
    cues: [
      {
        count: 0,
        en: 'Tendus front: two slow, three quick.',
        nl: 'Tendu voor: twee langzaam, drie snel.',
        ru: 'Тандю вперёд: два медленно, три быстро.',
      },
      {
        count: 8,
        en: 'The same with the inside leg, to the back.',
        nl: 'Hetzelfde met je binnenbeen, naar achter.',
        ru: 'То же назад, ногой у опоры.',
      },
      {
        count: 16,
        en: 'Outside leg to the side, changing each time.',
        nl: 'Buitenbeen opzij, wissel elke keer.',
        ru: 'Внешней ногой в сторону, каждый раз со сменой.',
      },
      {
        count: 24,
        en: 'Tendu, heel down, point, close behind. Plié.',
        nl: 'Tendu, hiel neer, strek, sluit achter. Plié.',
        ru: 'Тандю, пятку на пол, носок, закройте назад. Плие.',
      },
      {
        count: 32,
        en: 'Now reverse it, starting to the back.',
        nl: 'Nu omgekeerd: begin naar achter.',
        ru: 'Теперь обратно: начните назад.',
      },
      { count: 40, en: 'Inside leg to the front.', nl: 'Binnenbeen naar voren.', ru: 'Ногой у опоры вперёд.' },
      {
        count: 48,
        en: 'Outside leg to the side. Finish in front.',
        nl: 'Buitenbeen opzij. Eindig voor.',
        ru: 'Внешней в сторону. Закончите впереди.',
      },
      {
        count: 56,
        en: 'Plié, relevé to retiré, and let go.',
        nl: 'Plié, relevé naar retiré, en laat los.',
        ru: 'Плие, релеве в ретире, и отпустите опору.',
      },
    ],
    easier: {
      en: 'Leave out the pliés and quick tendus, close in third, and hold on in a low retiré on a flat foot.',
      nl: 'Sla de pliés en snelle tendu’s over, sluit in de derde en houd vast in een lage retiré op platte voet.',
      ru: 'Без плие и быстрых тандю, из третьей позиции. В конце низкое ретире на всей стопе, с опорой.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: LOW_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 1,
      ...chainAdvancedTendus(createSlowAndQuickTendus),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainAdvancedTendus(createSlowTendus),
        maxPlie: 0,
        maxRise: 0,
        maxRetire: 0.4,
        closeIn: 'third',
        everyPose: { offBarre: undefined },
        view: BENT_KNEE_VIEW,
      },
      setup: {
        en: 'Left hand on a chair or wall. An easy third, right foot in front.',
        nl: 'Linkerhand op een stoel of muur. Een ruime derde, rechts voor.',
        ru: 'Левая рука на стуле или стене. Удобная третья, правая впереди.',
      },
      cues: [
        {
          count: 0,
          en: 'Three slow tendus to the front.',
          nl: 'Drie langzame tendu’s naar voren.',
          ru: 'Три медленных тандю вперёд.',
        },
        'same',
        'same',
        {
          count: 24,
          en: 'Tendu, heel down, point, close behind. Circle the arm.',
          nl: 'Tendu, hiel neer, strek, sluit achter. Cirkel je arm.',
          ru: 'Тандю, пятку вниз, носок, закройте назад. Круг рукой.',
        },
        'same',
        'same',
        'same',
        {
          count: 56,
          en: 'Draw up to a low retiré, with the arm overhead.',
          nl: 'Naar een lage retiré, met je arm boven je hoofd.',
          ru: 'Низкое ретире, рука над головой.',
        },
      ],
    },
  },
];
