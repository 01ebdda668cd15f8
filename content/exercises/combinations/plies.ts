import type { ExerciseEntry } from '../../entry';
import {
  arm,
  at,
  chainSteps,
  grandPlie,
  grandPlieInSecond,
  link,
  spine,
  stand,
  step,
  through,
  type Pose,
  type Step,
} from '../../poses';
import {
  applyArms,
  applyPlie,
  createTendu,
  fifthArmsSide,
  firstArmsSide,
  headRight,
  headToHands,
  secondArmsSide,
} from '../barre/poses';
import {
  backBendStep,
  demiPlieStep,
  EACH_SIDE_AT_BARRE,
  forwardBendStep,
  plieWithArmStep,
  positionChangeStep,
  riseStep,
  riseWithArmStep,
  sousSusStep,
} from './barreSteps';

const fourthArmsSide = applyArms(stand.fourth, arm.side);

/** Fifth is nearest to the chair, so any deeper her elbow would meet it. */
const grandPlieInFifth = { plie: 104, rise: 0.4 };

function grandPlieStep(closed: Pose, counts: number, depth: Partial<Pose> = grandPlie): Step {
  return step('grand-plie', counts, [
    through(counts * 0.25, { ...applyPlie(applyArms(closed, arm.allongeLow)), ...headRight }),
    at(counts * 0.5, { ...applyArms(closed, arm.low), ...depth, ...headToHands }),
    through(counts * 0.75, applyPlie(applyArms(closed, arm.front))),
    at(counts, closed),
  ]);
}

/** Towards the chair, under the free arm. */
function sideBendStep(closed: Pose, counts: number): Step {
  const overhead = applyArms(closed, arm.overhead);
  return step('cambre', counts, [
    through(counts * 0.22, applyArms(closed, arm.highSide)),
    at(counts * 0.5, { ...overhead, ...spine({ right: -32 }), head: { right: -8, turn: -20 } }),
    through(counts * 0.8, applyArms(closed, arm.highSide)),
    at(counts, closed),
  ]);
}

export const PLIE_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'plie-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['knees'],
    title: {
      en: 'Pliés and rises in two positions',
      nl: 'Pliés en élevés in twee posities',
      ru: 'Плие и подъёмы в двух позициях',
    },
    termIds: ['demi-plie', 'rise', 'tendu', 'first-position', 'second-position', 'port-de-bras'],
    setup: {
      en: 'Heels together, left hand on a chair or wall, right arm open.',
      nl: 'Hielen tegen elkaar, linkerhand op een stoel of muur, rechterarm open.',
      ru: 'Пятки вместе, левая рука на стуле или стене, правая открыта в сторону.',
    },
    cues: [
      {
        count: 0,
        en: 'Two demi-pliés, heels on the floor.',
        nl: 'Twee demi-pliés, hielen op de vloer.',
        ru: 'Два деми-плие, пятки на полу.',
      },
      {
        count: 8,
        en: 'One slow one. The arm goes down, forward and open.',
        nl: 'Eén langzame. Je arm gaat omlaag, naar voren en open.',
        ru: 'Одно медленное. Рука вниз, вперёд и в сторону.',
      },
      {
        count: 16,
        en: 'Rise and lower. Then point, and stand in second.',
        nl: 'Omhoog en omlaag. Dan tendu naar de tweede positie.',
        ru: 'На полупальцы и вниз. Через тандю во вторую позицию.',
      },
      {
        count: 24,
        en: 'Two pliés, knees over your toes.',
        nl: 'Twee pliés, knieën boven je tenen.',
        ru: 'Два плие, колени над носками.',
      },
      {
        count: 32,
        en: 'Now the slow one, with the arm.',
        nl: 'Nu de langzame, met je arm.',
        ru: 'Теперь медленное, с рукой.',
      },
      {
        count: 40,
        en: 'Rise and lower. Point, and close in first.',
        nl: 'Omhoog en omlaag. Tendu, en sluit in de eerste.',
        ru: 'На полупальцы и вниз. Тандю, и закройте в первую.',
      },
      {
        count: 48,
        en: 'Plié, and take the arm all the way up.',
        nl: 'Plié, en breng je arm helemaal omhoog.',
        ru: 'Плие, и поднимите руку над головой.',
      },
      {
        count: 56,
        en: 'Rise with the arm, and stay a moment.',
        nl: 'Op halve teen, je arm gaat mee. Blijf even.',
        ru: 'На полупальцы, рука вверх. Задержитесь.',
      },
    ],
    easier: {
      en: 'Bend only a little, and keep second position narrow.',
      nl: 'Buig maar een klein stukje en houd de tweede positie smal.',
      ru: 'Сгибайте колени совсем немного, а вторую позицию сделайте поуже.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: 'front',
      alternateView: 'otherSide',
      poster: 26,
      ...chainSteps(firstArmsSide, [
        demiPlieStep(firstArmsSide, 4),
        demiPlieStep(firstArmsSide, 4),
        plieWithArmStep(firstArmsSide, 8),
        riseStep(firstArmsSide, 4),
        positionChangeStep('side', secondArmsSide, 4),

        demiPlieStep(secondArmsSide, 4),
        demiPlieStep(secondArmsSide, 4),
        plieWithArmStep(secondArmsSide, 8),
        riseStep(secondArmsSide, 4),
        positionChangeStep('side', firstArmsSide, 4),

        plieWithArmStep(applyArms(stand.first, arm.overhead), 6),
        link(2, [through(1, applyArms(stand.first, arm.highSide)), at(2, firstArmsSide)]),
        riseWithArmStep(firstArmsSide, 8),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 30, stanceScale: 0.8 },
      setup: 'same',
      cues: [
        {
          count: 0,
          en: 'Two small pliés. Just soften the knees.',
          nl: 'Twee kleine pliés. Buig je knieën maar licht.',
          ru: 'Два маленьких плие. Лишь смягчите колени.',
        },
        'same',
        'same',
        'same',
        'same',
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'plie-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['knees', 'back'],
    title: { en: 'Plié waltz with cambrés', nl: 'Pliéwals met cambrés', ru: 'Плие под вальс с наклонами' },
    termIds: [
      'demi-plie',
      'grand-plie',
      'cambre',
      'rise',
      'tendu',
      'first-position',
      'second-position',
      'fifth-position',
    ],
    setup: {
      en: 'Begin in first, left hand on a chair or wall, right arm to the side.',
      nl: 'Begin in de eerste positie, linkerhand op een stoel of muur, rechterarm opzij.',
      ru: 'Начните в первой позиции: левая рука на стуле или стене, правая в сторону.',
    },
    cues: [
      { count: 0, en: 'Two demi-pliés in first.', nl: 'Twee demi-pliés in de eerste.', ru: 'Два деми-плие по первой.' },
      {
        count: 4,
        en: 'Grand plié. The heels lift as late as they can.',
        nl: 'Grand plié. Je hielen komen zo laat mogelijk los.',
        ru: 'Гран плие. Пятки отрываются как можно позже.',
      },
      {
        count: 8,
        en: 'Bend forward, come up, and tendu to second.',
        nl: 'Buig voorover, kom op, en tendu naar de tweede.',
        ru: 'Наклон вперёд, поднимитесь, и тандю во вторую.',
      },
      {
        count: 12,
        en: 'Two demi-pliés, knees wide.',
        nl: 'Twee demi-pliés, knieën naar buiten.',
        ru: 'Два деми-плие, колени в стороны.',
      },
      {
        count: 16,
        en: 'Grand plié. Here the heels stay down.',
        nl: 'Grand plié. Hier blijven je hielen staan.',
        ru: 'Гран плие. Здесь пятки остаются на полу.',
      },
      {
        count: 20,
        en: 'Bend towards your support, then close in fifth.',
        nl: 'Buig naar je steun toe en sluit dan in de vijfde.',
        ru: 'Наклон к опоре, затем закройте в пятую.',
      },
      {
        count: 24,
        en: 'Two pliés, the second with the arm.',
        nl: 'Twee pliés, de tweede met je arm.',
        ru: 'Два плие, второе с рукой.',
      },
      {
        count: 28,
        en: 'Rise with the arm up. Lower, and tendu to first.',
        nl: 'Omhoog, je arm mee. Zak, en tendu naar de eerste.',
        ru: 'На полупальцы, рука вверх. Вниз, и тандю в первую.',
      },
    ],
    easier: {
      en: 'Keep every plié shallow, bend the body half as far, and use third for fifth.',
      nl: 'Houd elke plié ondiep, buig half zo ver en neem de derde positie in plaats van de vijfde.',
      ru: 'Все плие неглубокие, наклоны вдвое меньше, вместо пятой позиции третья.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: { yaw: -31, pitch: 5 },
      alternateView: 'otherSide',
      poster: 18,
      ...chainSteps(firstArmsSide, [
        demiPlieStep(firstArmsSide, 2),
        demiPlieStep(firstArmsSide, 2),
        grandPlieStep(firstArmsSide, 4),
        forwardBendStep(firstArmsSide, 3),
        positionChangeStep('side', secondArmsSide, 1),

        demiPlieStep(secondArmsSide, 2),
        demiPlieStep(secondArmsSide, 2),
        grandPlieStep(secondArmsSide, 4, grandPlieInSecond),
        sideBendStep(secondArmsSide, 3),
        positionChangeStep('side', fifthArmsSide, 1),

        demiPlieStep(fifthArmsSide, 2),
        plieWithArmStep(fifthArmsSide, 2),
        riseWithArmStep(fifthArmsSide, 3),
        positionChangeStep('side', firstArmsSide, 1),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, trunkScale: 0.5, closeIn: 'third', view: { yaw: -10, pitch: 5 } },
      setup: 'same',
      cues: [
        'same',
        {
          count: 4,
          en: 'One slow plié, no deeper than those.',
          nl: 'Eén langzame plié, niet dieper dan net.',
          ru: 'Одно медленное плие, не глубже прежних.',
        },
        {
          count: 8,
          en: 'A small bow, come up, and tendu to second.',
          nl: 'Buig licht voorover, kom op, tendu naar de tweede.',
          ru: 'Лёгкий наклон вперёд, поднимитесь, тандю во вторую.',
        },
        'same',
        {
          count: 16,
          en: 'Slow and shallow, with the arm.',
          nl: 'Langzaam en ondiep, met je arm.',
          ru: 'Медленно и неглубоко, с рукой.',
        },
        {
          count: 20,
          en: 'Lean gently to your support, then close in third.',
          nl: 'Buig licht naar je steun en sluit dan in de derde.',
          ru: 'Лёгкий наклон к опоре, затем закройте в третью.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'plie-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['knees', 'back', 'balance'],
    title: { en: 'Pliés through four positions', nl: 'Pliés door vier posities', ru: 'Плие по четырём позициям' },
    termIds: [
      'grand-plie',
      'demi-plie',
      'cambre',
      'sous-sus',
      'tendu',
      'first-position',
      'second-position',
      'fourth-position',
      'fifth-position',
    ],
    setup: {
      en: 'First position, left hand on a chair or wall. Open the right arm.',
      nl: 'Eerste positie, linkerhand op een stoel of muur. Open je rechterarm.',
      ru: 'Первая позиция, левая рука на стуле или стене. Откройте правую.',
    },
    cues: [
      {
        count: 0,
        en: 'Grand plié: four counts down, four up.',
        nl: 'Grand plié: vier tellen neer, vier op.',
        ru: 'Гран плие: четыре счёта вниз, четыре вверх.',
      },
      {
        count: 8,
        en: 'Port de bras forward, and tendu to second.',
        nl: 'Port de bras voorover, en tendu naar de tweede.',
        ru: 'Пор де бра с наклоном вперёд, и тандю во вторую.',
      },
      {
        count: 16,
        en: 'Grand plié, with the back upright.',
        nl: 'Grand plié, met je rug rechtop.',
        ru: 'Гран плие, спина вертикальна.',
      },
      {
        count: 24,
        en: 'Cambré to your support. Tendu front, into fourth.',
        nl: 'Cambré naar je steun. Tendu voor, naar de vierde.',
        ru: 'Камбре к опоре. Тандю вперёд, в четвёртую.',
      },
      {
        count: 32,
        en: 'Two demi-pliés, weight between the feet.',
        nl: 'Twee demi-pliés, gewicht tussen je voeten.',
        ru: 'Два деми-плие, вес на обеих ногах.',
      },
      {
        count: 40,
        en: 'Lift, and cambré back. Close in fifth.',
        nl: 'Word lang, en cambré achterover. Sluit in de vijfde.',
        ru: 'Вытянитесь, и камбре назад. Закройте в пятую.',
      },
      {
        count: 48,
        en: 'The last grand plié. No sitting at the bottom.',
        nl: 'De laatste grand plié. Blijf beneden niet zitten.',
        ru: 'Последнее гран плие. Внизу не задерживайтесь.',
      },
      {
        count: 56,
        en: 'Sous-sus, both arms up. Then tendu to first.',
        nl: 'Sous-sus, beide armen hoog. Dan tendu naar de eerste.',
        ru: 'Су-сю, обе руки вверх. Затем тандю в первую.',
      },
    ],
    easier: {
      en: 'Take slow, shallow pliés and small bends, close in third, and keep holding on.',
      nl: 'Maak langzame, ondiepe pliés en kleine buigingen, sluit in de derde en blijf vasthouden.',
      ru: 'Медленные неглубокие плие и небольшие наклоны, третья позиция, рука остаётся на опоре.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      barre: { grip: 'oneHand', chair: { right: -0.45, forward: 0.24, facing: -90 } },
      view: { yaw: -30, pitch: 7 },
      alternateView: 'otherSide',
      poster: 27,
      ...chainSteps(firstArmsSide, [
        grandPlieStep(firstArmsSide, 8),
        forwardBendStep(firstArmsSide, 6),
        positionChangeStep('side', secondArmsSide, 2),

        grandPlieStep(secondArmsSide, 8, grandPlieInSecond),
        sideBendStep(secondArmsSide, 6),
        step('tendu', 2, [
          through(0.7, createTendu(firstArmsSide, 'side')),
          at(1.35, createTendu(firstArmsSide, 'front')),
          at(2, fourthArmsSide),
        ]),

        demiPlieStep(fourthArmsSide, 4),
        plieWithArmStep(fourthArmsSide, 4),
        backBendStep(fourthArmsSide, 6),
        positionChangeStep('front', fifthArmsSide, 2),

        grandPlieStep(fifthArmsSide, 8, grandPlieInFifth),
        sousSusStep(fifthArmsSide, 6, { offBarre: true }),
        positionChangeStep('side', firstArmsSide, 2),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 30,
        trunkScale: 0.45,
        stanceScale: 0.8,
        closeIn: 'third',
        everyPose: { offBarre: undefined },
        view: { yaw: -10, pitch: 10 },
      },
      setup: 'same',
      cues: [
        {
          count: 0,
          en: 'A shallow plié: four counts down, four up.',
          nl: 'Ondiepe plié: vier tellen neer, vier op.',
          ru: 'Неглубокое плие: на четыре вниз, на четыре вверх.',
        },
        'same',
        {
          count: 16,
          en: 'A small plié, with the back upright.',
          nl: 'Een kleine plié, met je rug rechtop.',
          ru: 'Небольшое плие, спина вертикальна.',
        },
        'same',
        {
          count: 32,
          en: 'Two small pliés, weight between the feet.',
          nl: 'Twee kleine pliés, gewicht tussen je voeten.',
          ru: 'Два маленьких плие, вес на обеих ногах.',
        },
        {
          count: 40,
          en: 'Arm up, and lift your breastbone. Close in third.',
          nl: 'Arm hoog, til je borstbeen op. Sluit in de derde.',
          ru: 'Рука вверх, приподнимите грудь. Закройте в третью.',
        },
        {
          count: 48,
          en: 'One more plié, smooth all the way.',
          nl: 'Nog één plié, in één vloeiende lijn.',
          ru: 'Ещё одно плие, плавно и слитно.',
        },
        {
          count: 56,
          en: 'Plié, and rise holding on. Then tendu to first.',
          nl: 'Plié, en omhoog met steun. Dan tendu naar de eerste.',
          ru: 'Плие, на полупальцы с опорой. Затем тандю в первую.',
        },
      ],
    },
  },
];
