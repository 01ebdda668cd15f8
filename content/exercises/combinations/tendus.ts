import type { ExerciseEntry } from '../../entry';
import { arm, at, chainSteps, demiPlie, link, stand, step, through, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { demiPlieStep, riseStep, tenduStep } from './barreSteps';

const armSide: Pose = { ...stand.first, rightArm: arm.side };
const armFront: Pose = { ...stand.first, rightArm: arm.frontCentred };
const armOverhead: Pose = { ...stand.first, rightArm: arm.overhead };

/** The arm lowers as she bends, and opens through the front as she stretches. */
const plieWithArm = step('demi-plie', 4, [
  at(2, { ...stand.first, ...demiPlie }),
  through(3, { ...armFront, plie: 28 }),
  at(4, armSide),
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
      repeats: 1,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: 25 },
      alternateView: 'feet',
      poster: 10,
      ...chainSteps(armSide, [
        tenduStep({ ...armSide, head: gaze.right }, 'front', 4),
        plieWithArm,

        tenduStep(armSide, 'side', 4),
        tenduStep(armSide, 'side', 2),
        tenduStep(armSide, 'side', 2),

        tenduStep({ ...armSide, head: gaze.downRight }, 'back', 4),
        demiPlieStep(stand.first, 4),

        riseStep(armOverhead, 6),
        link(2, [at(2, armSide)]),
      ]),
    },
  },
];
