import type { ExerciseEntry } from '../../../entry';
import { at, chainSteps, link, mirror, step, through, type Pose, type Step } from '../../../poses';
import {
  balancoireBack,
  balancoireFront,
  BENT_KNEE_VIEW,
  createExtension,
  createRetire,
  createTendu,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthBehindArmsSide,
  fifthOverheadHeadRight,
  firstArmsSide,
  LIFTED_LEG_VIEW,
  passingFirst,
  PROFILE_VIEW,
  type LegDirection,
} from '../../barre/poses';
import {
  BEGINNER_VIEW,
  chainOnDiagonal,
  EACH_SIDE_AT_BARRE,
  DIAGONAL_BARRE,
  fifthBehindAllonge,
  firstAllonge,
  firstHeadRight,
  getDiagonalView,
  createPlieWithArmStep,
  createRelevePasseStep,
  createRiseStep,
  createSousSusStep,
  createTenduStep,
} from './barreSteps';

/** Four counts: a throw, a controlled descent and a closing. In the last count the arm and head move to `end`. */
function createBattementStep(closed: Pose, direction: LegDirection, lift: number, end = closed): Step {
  const tendu = createTendu(closed, direction);
  return step('grand-battement', 4, [
    through(0.4, tendu),
    at(1, createExtension(closed, direction, lift)),
    through(2.1, tendu),
    at(2.8, closed),
    at(4, end),
  ]);
}

/** Four counts: two throws, with the toes touching the floor between them. */
function createBattementPointeStep(closed: Pose, direction: LegDirection, lift: number, end: Pose): Step {
  const [tendu, thrown] = [createTendu(closed, direction), createExtension(closed, direction, lift)];
  return step('grand-battement', 4, [
    through(0.5, tendu),
    at(1, thrown),
    at(2, tendu, { hold: 0.4 }),
    at(3, thrown),
    through(3.65, createTendu(end, direction)),
    at(4, end),
  ]);
}

/** Four counts: the foot passes the knee and unfolds in one throw. */
function createBattementDeveloppeStep(open: Pose, direction: LegDirection, lift: number, end: Pose): Step {
  return step('developpe', 4, [
    at(1, createRetire(open, direction)),
    at(2, createExtension(open, direction, lift)),
    through(3.25, createTendu(end, direction)),
    at(4, end),
  ]);
}

/** Sixteen counts from fifth: seven swings through first, starting and ending in front, and a closing. */
function createBalancoireStep(): Step {
  const swings = Array.from({ length: 6 }, (_, index) => [
    through(2 * index + 2, passingFirst),
    at(2 * index + 3, index % 2 === 0 ? balancoireBack : balancoireFront),
  ]);
  return step('balancoire', 16, [
    at(1.1, balancoireFront),
    ...swings.flat(),
    through(14.25, createTendu(fifthArmsSide, 'front')),
    at(15, fifthArmsSide),
  ]);
}

export const GRAND_BATTEMENT_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'grand-battement-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    title: {
      en: 'A first march of grands battements',
      nl: 'Een eerste mars met grands battements',
      ru: 'Гран батман: первый марш',
    },
    aliases: ['grand battement jeté', 'гранд батман жете'],
    termIds: ['grand-battement', 'tendu', 'demi-plie', 'rise', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall. Check that the right leg has room.',
      nl: 'Eerste positie, linkerhand op een stoel of muur. Kijk of je rechterbeen ruimte heeft.',
      ru: 'Первая позиция, левая рука на стуле или стене. Проверьте, есть ли место для броска.',
    },
    cues: [
      {
        count: 0,
        en: 'Front: one tendu, then brush and throw.',
        nl: 'Voor: één tendu, dan vegen en opgooien.',
        ru: 'Вперёд: одно тандю, затем бросок.',
      },
      {
        count: 8,
        en: 'The same to the side. Come down slowly.',
        nl: 'Hetzelfde opzij. Kom langzaam neer.',
        ru: 'То же в сторону. Опускайте медленно.',
      },
      {
        count: 16,
        en: 'To the back, a little lower. Stay tall.',
        nl: 'Naar achter, iets lager. Blijf lang.',
        ru: 'Назад, чуть пониже. Тянитесь вверх.',
      },
      {
        count: 24,
        en: 'Plié, stretch, and one proud rise.',
        nl: 'Plié, strek, en één keer fier omhoog.',
        ru: 'Плие, вытянитесь, и гордо на полупальцы.',
      },
    ],
    easier: {
      en: 'Throw the leg no higher than a dégagé.',
      nl: 'Gooi je been niet hoger dan een dégagé.',
      ru: 'Бросайте ногу не выше, чем в жете.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: { ...BEGINNER_VIEW, pitch: 2 },
      alternateView: PROFILE_VIEW,
      poster: 13,
      ...chainSteps(firstArmsSide, [
        createTenduStep(firstHeadRight, 'front', 4),
        createBattementStep(firstHeadRight, 'front', 58, firstArmsSide),
        createTenduStep(firstArmsSide, 'side', 4),
        createBattementStep(firstArmsSide, 'side', 58, firstAllonge),
        createTenduStep(firstAllonge, 'back', 4),
        createBattementStep(firstAllonge, 'back', 48, firstArmsSide),
        createPlieWithArmStep(firstArmsSide, 4),
        createRiseStep(firstArmsSide, 4),
      ]),
    },
  },
  {
    id: 'grand-battement-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['knees', 'hips', 'back'],
    title: { en: 'Grand battement mazurka', nl: 'Mazurka met grands battements', ru: 'Гран батман под мазурку' },
    termIds: ['grand-battement', 'passe', 'releve', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Stand proud in fifth, right foot front, left hand on a chair or wall.',
      nl: 'Sta fier in de vijfde, rechts voor, linkerhand op een stoel of muur.',
      ru: 'Гордая осанка, пятая позиция, правая впереди, левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'One grand battement front, and close.',
        nl: 'Eén grand battement voor, en sluit.',
        ru: 'Один гран батман вперёд, и закройте.',
      },
      {
        count: 4,
        en: 'Now throw, touch the floor, throw, close.',
        nl: 'Nu gooi, tik de vloer, gooi, sluit.',
        ru: 'Теперь бросок, носок в пол, бросок, закрыть.',
      },
      {
        count: 8,
        en: 'The same to the side. Finish behind.',
        nl: 'Hetzelfde opzij. Eindig achter.',
        ru: 'То же в сторону. Закончите сзади.',
      },
      {
        count: 16,
        en: 'To the back, with the chest lifted.',
        nl: 'Naar achter, met je borst hoog.',
        ru: 'Назад, грудь приподнята.',
      },
      {
        count: 24,
        en: 'Relevé passé to the front, and a calm plié.',
        nl: 'Relevé passé naar voren, en een rustige plié.',
        ru: 'Релеве пассе вперёд, и спокойное плие.',
      },
    ],
    easier: {
      en: 'Throw low from third, take the passé on a flat foot, and leave out the pliés.',
      nl: 'Gooi laag vanuit de derde, doe de passé op platte voet en sla de pliés over.',
      ru: 'Невысокие броски из третьей позиции, пассе на всей стопе, без плие.',
    },
    music: { style: 'mazurka', bpm: 160 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: { yaw: -36, pitch: 4 },
      alternateView: PROFILE_VIEW,
      poster: 17,
      ...chainSteps(fifthArmsSide, [
        createBattementStep(fifthArmsSide, 'front', 86, fifthOverheadHeadRight),
        createBattementPointeStep(fifthOverheadHeadRight, 'front', 86, fifthArmsSide),
        createBattementStep(fifthArmsSide, 'side', 86),
        createBattementPointeStep(fifthArmsSide, 'side', 86, fifthBehindAllonge),
        createBattementStep(fifthBehindAllonge, 'back', 68),
        createBattementPointeStep(fifthBehindAllonge, 'back', 68, fifthBehindArmsSide),
        createRelevePasseStep('front'),
        link(1, [at(1, fifthArmsSide)]),
        createPlieWithArmStep(fifthArmsSide, 3),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        closeIn: 'third',
        maxLegHeight: 43,
        maxPlie: 0,
        maxRise: 0,
        maxRetire: 0.35,
        view: BENT_KNEE_VIEW,
      },
      setup: {
        en: 'Stand proud in third, right foot front, left hand on a chair or wall.',
        nl: 'Sta fier in de derde, rechts voor, linkerhand op een stoel of muur.',
        ru: 'Гордая осанка, третья позиция, правая впереди, левая рука на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'One low battement front, and close.',
          nl: 'Eén laag battement voor, en sluit.',
          ru: 'Один невысокий бросок вперёд, закройте.',
        },
        'same',
        'same',
        'same',
        {
          count: 24,
          en: 'A low passé to the front, and circle the arm.',
          nl: 'Een lage passé naar voren, en cirkel je arm.',
          ru: 'Низкое пассе вперёд, и круг рукой.',
        },
      ],
    },
  },
  {
    id: 'grand-battement-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back', 'core'],
    cautions: ['knees', 'hips', 'back'],
    title: {
      en: 'Battements thrown, unfolded and swung',
      nl: 'Battements: gooien, ontvouwen, zwaaien',
      ru: 'Гран батман: прямой, мягкий и балансуар',
    },
    aliases: ['grand battement développé', 'grand battement balançoire'],
    termIds: ['grand-battement', 'developpe', 'balancoire', 'demi-plie', 'sous-sus', 'fifth-position'],
    setup: {
      en: 'Face a corner, with room to kick. Fifth, right foot front, left hand on a chair or wall.',
      nl: 'Sta diagonaal, met ruimte rondom. Vijfde, rechts voor, linkerhand op een stoel of muur.',
      ru: 'Встаньте по диагонали комнаты. Пятая, правая впереди, левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Front: one straight, one through développé.',
        nl: 'Voor: één gestrekt, één via développé.',
        ru: 'Вперёд: один прямой, один через девлоппе.',
      },
      {
        count: 8,
        en: 'To the side. The second closes behind.',
        nl: 'Opzij. De tweede sluit achter.',
        ru: 'В сторону. Второй закройте назад.',
      },
      { count: 16, en: 'Both to the back.', nl: 'Allebei naar achter.', ru: 'Оба назад.' },
      {
        count: 24,
        en: 'Two straight to the side, arm up. Close in front.',
        nl: 'Twee gestrekt opzij, arm hoog. Sluit voor.',
        ru: 'Два прямых в сторону, рука вверх. Закройте вперёд.',
      },
      {
        count: 32,
        en: 'Balançoire: seven swings, starting front.',
        nl: 'Balançoire: zeven zwaaien, begin voor.',
        ru: 'Балансуар: семь махов, первый вперёд.',
      },
      {
        count: 40,
        en: 'Brush the floor each time. Close in front.',
        nl: 'Veeg elke keer over de vloer. Sluit voor.',
        ru: 'Каждый раз через пол. Закройте вперёд.',
      },
      {
        count: 48,
        en: 'A long plié. Get your breath back.',
        nl: 'Een lange plié. Kom op adem.',
        ru: 'Долгое плие. Восстановите дыхание.',
      },
      {
        count: 56,
        en: 'Sous-sus, and finish tall.',
        nl: 'Sous-sus, en eindig lang.',
        ru: 'Су-сю, и вытянитесь напоследок.',
      },
    ],
    easier: {
      en: 'Keep every throw and swing low, work from third, and leave out the pliés.',
      nl: 'Houd elke worp en zwaai laag, werk vanuit de derde en sla de pliés over.',
      ru: 'Все броски и махи невысокие, из третьей позиции и без плие.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      barre: DIAGONAL_BARRE,
      view: getDiagonalView(LIFTED_LEG_VIEW),
      alternateView: getDiagonalView(PROFILE_VIEW),
      poster: 25,
      ...chainOnDiagonal(fifthArmsSide, [
        createBattementStep(fifthArmsSide, 'front', 104, fifthOverheadHeadRight),
        createBattementDeveloppeStep(fifthOverheadHeadRight, 'front', 110, fifthArmsSide),
        createBattementStep(fifthArmsSide, 'side', 100),
        createBattementDeveloppeStep(fifthArmsSide, 'side', 100, fifthBehindAllonge),
        createBattementStep(fifthBehindAllonge, 'back', 86),
        createBattementDeveloppeStep(fifthBehindAllonge, 'back', 88, mirror(fifthArmsOverhead)),
        createBattementStep(mirror(fifthArmsOverhead), 'side', 112),
        createBattementStep(fifthArmsOverhead, 'side', 112, fifthArmsSide),

        createBalancoireStep(),
        createPlieWithArmStep(fifthArmsSide, 8),
        createSousSusStep(fifthArmsSide, 8),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        closeIn: 'third',
        maxLegHeight: 43,
        maxPlie: 0,
        maxRetire: 0.35,
        view: getDiagonalView(BENT_KNEE_VIEW),
      },
      setup: {
        en: 'Clear some floor all round. Third, right foot front, left hand on a chair or wall.',
        nl: 'Maak rondom wat ruimte. Derde, rechts voor, linkerhand op een stoel of muur.',
        ru: 'Освободите место вокруг. Третья, правая впереди, левая рука на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'Low to the front: one straight, one unfolding.',
          nl: 'Laag naar voren: één gestrekt, één ontvouwen.',
          ru: 'Невысоко вперёд: прямой, затем через девлоппе.',
        },
        'same',
        'same',
        'same',
        'same',
        'same',
        {
          count: 48,
          en: 'Circle the arm slowly. Get your breath back.',
          nl: 'Cirkel rustig je arm. Kom op adem.',
          ru: 'Медленный круг рукой. Восстановите дыхание.',
        },
        {
          count: 56,
          en: 'Rise on both feet, and finish tall.',
          nl: 'Omhoog op twee voeten, en eindig lang.',
          ru: 'На полупальцы, и вытянитесь напоследок.',
        },
      ],
    },
  },
];
