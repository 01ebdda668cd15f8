import type { ExerciseEntry } from '../../../entry';
import { arm, at, chainSteps, mirror, step, type Pose, type Step } from '../../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  createCouDePied,
  createExtension,
  fifthArmsFront,
  fifthArmsSide,
  fifthBehindArmsSide,
  firstArmsFront,
  firstArmsSide,
  secondArmsSide,
} from '../../barre/poses';
import {
  createClosingStep,
  EACH_SIDE_AT_BARRE,
  RISE_IN_SECOND_BARRE,
  EASIER_COMBINATION_PLIE,
  createPlieWithArmStep,
  createPositionChangeStep,
  createRelevePasseStep,
  retireBalanceStep,
  createRiseStep,
  createRiseWithArmStep,
  createSousSusStep,
  createTenduStep,
  twoFlatPasses,
  twoRelevePasses,
} from './barreSteps';

/** Four counts: plié, relevé, plié and stretch. */
function createReleveStep(raised: Pose, closed: Pose): Step {
  return step('releve', 4, [
    at(1.25, applyPlie(applyArms(closed, arm.low))),
    at(2, applyRise(raised), { hold: 0.5 }),
    at(3.25, applyPlie(closed)),
    at(4, closed),
  ]);
}

/** Four counts: a plié and a relevé on the left leg, with the right leg held as in `held`. */
function createSingleLegReleveStep(held: Pose): Step {
  return step('releve', 4, [at(1.5, { ...held, plie: 45 }), at(2.5, applyRise(held))]);
}

/** Four counts: both feet spring out to second and close in `end`, with the other foot in front. */
function createEchappeStep(end: Pose): Step {
  return step('echappe-releve', 4, [
    at(1.25, applyPlie(applyArms(mirror(end), arm.front))),
    at(2, applyRise(secondArmsSide), { hold: 0.5, slides: ['rightLeg', 'leftLeg'] }),
    at(3.25, applyPlie(end), { slides: ['rightLeg', 'leftLeg'] }),
    at(4, end),
  ]);
}

const twoEchappes = [createEchappeStep(fifthBehindArmsSide), createEchappeStep(fifthArmsSide)];
/** Replaces `twoEchappes` where the feet may not spring. */
const twoTendus = [
  createTenduStep(fifthArmsSide, 'side', 4, fifthBehindArmsSide),
  createTenduStep(fifthArmsSide, 'side', 4),
];

function chainIntermediateReleves(footChanges: Step[], passes: Step[]) {
  return chainSteps(fifthArmsSide, [
    createReleveStep(fifthArmsFront, fifthArmsSide),
    createReleveStep(fifthArmsFront, fifthArmsSide),
    ...footChanges,
    ...passes,
    createSousSusStep(fifthArmsSide, 8, { offBarre: true }),
  ]);
}

function chainAdvancedReleves(footChanges: Step[]) {
  const atAnkle = createSingleLegReleveStep(createCouDePied(fifthArmsFront, 'front'));
  const atSide = createSingleLegReleveStep(createExtension(fifthArmsSide, 'side', 56));
  return chainSteps(fifthArmsSide, [
    ...footChanges,
    ...twoRelevePasses,
    atAnkle,
    atAnkle,
    atSide,
    atSide,

    createClosingStep(fifthArmsSide, 'side', 4),
    createPlieWithArmStep(fifthArmsSide, 4),
    createSousSusStep(fifthArmsSide, 8),
    ...footChanges.slice(0, 1),
    createRelevePasseStep('front'),
    retireBalanceStep,
  ]);
}

export const RELEVE_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'releve-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Rises and relevés to a waltz', nl: 'Élevés en relevés op een wals', ru: 'Элеве и релеве под вальс' },
    termIds: ['rise', 'releve', 'demi-plie', 'tendu', 'first-position', 'second-position'],
    setup: {
      en: 'Stand tall in first, the left hand resting on a chair or wall.',
      nl: 'Sta lang in de eerste positie, je linkerhand rust op een stoel of muur.',
      ru: 'Вытянитесь в первой позиции, левая рука лежит на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Two rises with straight knees.',
        nl: 'Twee keer omhoog met gestrekte knieën.',
        ru: 'Два подъёма на полупальцы с прямыми коленями.',
      },
      {
        count: 4,
        en: 'Now relevé: plié, up, plié, stretch.',
        nl: 'Nu relevé: plié, omhoog, plié, strek.',
        ru: 'Теперь релеве: плие, вверх, плие, вытянуться.',
      },
      {
        count: 8,
        en: 'Point to the side, and stand in second.',
        nl: 'Tendu opzij, en ga in de tweede staan.',
        ru: 'Носок в сторону, и встаньте во вторую.',
      },
      {
        count: 12,
        en: 'Two rises. Press through the big toes.',
        nl: 'Twee keer omhoog. Duw door je grote tenen.',
        ru: 'Два подъёма. Опирайтесь на большие пальцы.',
      },
      { count: 16, en: 'One slow one, with the arm.', nl: 'Eén langzame, met je arm.', ru: 'Один медленный, с рукой.' },
      {
        count: 20,
        en: 'Point, and bring the heels together.',
        nl: 'Tendu, en breng je hielen bij elkaar.',
        ru: 'На носок, и соедините пятки.',
      },
      {
        count: 24,
        en: 'One more relevé. Come down softly.',
        nl: 'Nog één relevé. Kom zacht neer.',
        ru: 'Ещё одно релеве. Опускайтесь мягко.',
      },
      {
        count: 28,
        en: 'A slow plié, to lengthen the calves.',
        nl: 'Een langzame plié, om je kuiten te rekken.',
        ru: 'Медленное плие, чтобы потянуть икры.',
      },
    ],
    easier: {
      en: 'Lift the heels only halfway.',
      nl: 'Til je hielen maar half op.',
      ru: 'Поднимайте пятки только наполовину.',
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      barre: RISE_IN_SECOND_BARRE,
      view: { yaw: -12 },
      alternateView: 'feet',
      poster: 18,
      ...chainSteps(firstArmsSide, [
        createRiseStep(firstArmsSide, 2),
        createRiseStep(firstArmsSide, 2),
        createReleveStep(firstArmsFront, firstArmsSide),
        createPositionChangeStep('side', secondArmsSide, 4),

        createRiseStep(secondArmsSide, 2),
        createRiseStep(secondArmsSide, 2),
        createRiseWithArmStep(secondArmsSide, 4),
        createPositionChangeStep('side', firstArmsSide, 4),

        createReleveStep(firstArmsFront, firstArmsSide),
        createPlieWithArmStep(firstArmsSide, 4),
      ]),
    },
  },
  {
    id: 'releve-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees', 'balance'],
    title: {
      en: 'Mazurka of échappés and passés',
      nl: 'Mazurka van échappés en passés',
      ru: 'Мазурка из эшаппе и пассе',
    },
    termIds: ['releve', 'echappe-releve', 'passe', 'sous-sus', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot front. Left hand on a chair or wall, with room to open the feet.',
      nl: 'Vijfde, rechts voor. Linkerhand op een stoel of muur, met ruimte voor je voeten.',
      ru: 'Пятая, правая впереди. Левая рука на стуле или стене, не стойте вплотную.',
    },
    cues: [
      { count: 0, en: 'Two relevés in fifth.', nl: 'Twee relevés in de vijfde.', ru: 'Два релеве по пятой.' },
      {
        count: 8,
        en: 'Two échappés to second, changing feet.',
        nl: 'Twee échappés naar de tweede, wissel van voet.',
        ru: 'Два эшаппе во вторую, со сменой ног.',
      },
      {
        count: 16,
        en: 'Relevé passé: close back, then close front.',
        nl: 'Relevé passé: sluit achter, dan voor.',
        ru: 'Релеве пассе: закройте назад, затем вперёд.',
      },
      {
        count: 24,
        en: 'Sous-sus, and lift both arms.',
        nl: 'Sous-sus, en til beide armen op.',
        ru: 'Су-сю, и поднимите обе руки.',
      },
    ],
    easier: {
      en: 'Rise less high from third, take tendus for the échappés and a flat foot for the passés, and keep holding on.',
      nl: 'Kom vanuit de derde minder hoog, doe tendu’s voor de échappés en de passés op platte voet, en blijf vasthouden.',
      ru: 'Невысокие подъёмы из третьей, тандю вместо эшаппе, пассе на всей стопе, рука остаётся на опоре.',
    },
    music: { style: 'mazurka', bpm: 160 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: { yaw: -10 },
      alternateView: 'otherSide',
      poster: 10,
      ...chainIntermediateReleves(twoEchappes, twoRelevePasses),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainIntermediateReleves(twoTendus, twoFlatPasses),
        maxPlie: EASIER_COMBINATION_PLIE,
        maxRise: 0.7,
        maxRetire: 0.45,
        closeIn: 'third',
        everyPose: { offBarre: undefined },
      },
      setup: {
        en: 'Third, right foot front. The left hand stays on a chair or wall.',
        nl: 'Derde, rechts voor. Je linkerhand blijft op een stoel of muur.',
        ru: 'Третья, правая впереди. Левая рука всё время на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'Two low relevés in third.',
          nl: 'Twee lage relevés in de derde.',
          ru: 'Два невысоких релеве по третьей.',
        },
        {
          count: 8,
          en: 'Two tendus to the side, changing feet.',
          nl: 'Twee tendu’s opzij, wissel van voet.',
          ru: 'Два тандю в сторону, со сменой ног.',
        },
        {
          count: 16,
          en: 'A low passé: close back, then close front.',
          nl: 'Een lage passé: sluit achter, dan voor.',
          ru: 'Низкое пассе: закройте назад, затем вперёд.',
        },
        {
          count: 24,
          en: 'A small rise, and lift the free arm.',
          nl: 'Iets omhoog, en til je vrije arm op.',
          ru: 'Невысокий подъём, свободная рука вверх.',
        },
      ],
    },
  },
  {
    id: 'releve-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees', 'balance'],
    title: {
      en: 'Relevés from two feet to one',
      nl: 'Relevés van twee voeten naar één',
      ru: 'Релеве с двух ног на одну',
    },
    termIds: ['releve', 'echappe-releve', 'passe', 'cou-de-pied', 'retire', 'sous-sus', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Right foot front in fifth. The left hand barely touches a chair or wall.',
      nl: 'Rechts voor in de vijfde. Je linkerhand raakt een stoel of muur maar net.',
      ru: 'Правая впереди в пятой. Левая рука едва касается стула или стены.',
    },
    cues: [
      { count: 0, en: 'Two échappés, changing.', nl: 'Twee échappés, met wissel.', ru: 'Два эшаппе со сменой ног.' },
      {
        count: 8,
        en: 'Passé to the back, passé to the front.',
        nl: 'Passé naar achter, passé naar voren.',
        ru: 'Пассе назад, пассе вперёд.',
      },
      {
        count: 16,
        en: 'Foot at the ankle: two relevés on one leg.',
        nl: 'Voet bij je enkel: twee relevés op één been.',
        ru: 'Стопа у щиколотки: два релеве на одной ноге.',
      },
      {
        count: 24,
        en: 'Two more, with the leg held to the side.',
        nl: 'Nog twee, met je been opzij.',
        ru: 'Ещё два, нога открыта в сторону.',
      },
      {
        count: 32,
        en: 'Close in front, and breathe through a plié.',
        nl: 'Sluit voor, en adem uit in een plié.',
        ru: 'Закройте вперёд, и выдохните в плие.',
      },
      {
        count: 40,
        en: 'Sous-sus, legs drawn tightly together.',
        nl: 'Sous-sus, benen strak tegen elkaar.',
        ru: 'Су-сю, ноги плотно собраны.',
      },
      { count: 48, en: 'One échappé, one passé.', nl: 'Eén échappé, één passé.', ru: 'Одно эшаппе, одно пассе.' },
      {
        count: 56,
        en: 'Up to retiré, and balance on your own.',
        nl: 'Omhoog naar retiré, en balanceer zonder steun.',
        ru: 'Вверх в ретире, и стойте без опоры.',
      },
    ],
    easier: {
      en: 'Lift the heels only halfway from small pliés, take tendus for the échappés, and keep holding on.',
      nl: 'Til je hielen vanuit kleine pliés maar iets op, doe tendu’s voor de échappés en blijf vasthouden.',
      ru: 'Маленькие плие и низкие полупальцы, тандю вместо эшаппе, рука остаётся на опоре.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: { yaw: -10 },
      alternateView: 'otherSide',
      poster: 60,
      ...chainAdvancedReleves(twoEchappes),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainAdvancedReleves(twoTendus),
        maxPlie: EASIER_COMBINATION_PLIE,
        maxRise: 0.48,
        maxRetire: 0.45,
        maxLegHeight: 42,
        closeIn: 'third',
        everyPose: { offBarre: undefined },
      },
      setup: {
        en: 'Right foot front in third. The left hand is firm on a chair or wall.',
        nl: 'Rechts voor in de derde. Je linkerhand steunt op een stoel of muur.',
        ru: 'Правая впереди в третьей. Левая рука надёжно на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'Two tendus side, changing.',
          nl: 'Twee tendu’s opzij, met wissel.',
          ru: 'Два тандю в сторону со сменой.',
        },
        'same',
        'same',
        'same',
        'same',
        {
          count: 40,
          en: 'A low rise on both feet, arm up.',
          nl: 'Iets omhoog op twee voeten, arm hoog.',
          ru: 'Невысокий подъём на двух ногах, рука вверх.',
        },
        { count: 48, en: 'One tendu, one passé.', nl: 'Eén tendu, één passé.', ru: 'Одно тандю, одно пассе.' },
        {
          count: 56,
          en: 'A low retiré. Keep your support, and stay.',
          nl: 'Een lage retiré. Houd je steun vast en blijf.',
          ru: 'Низкое ретире. Задержитесь, не отпуская опору.',
        },
      ],
    },
  },
];
