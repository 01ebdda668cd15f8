import type { ExerciseEntry } from '../../entry';
import type { Barre } from '../../movement/barre';
import type { Movement } from '../../movement/movement';
import { at, leg, through, type Pose } from '../../poses';
import {
  ATTITUDE_VIEW,
  createExtension,
  createLowAttitudeBack,
  createTendu,
  firstArabesqueArm,
  firstArmsFront,
  PROFILE_VIEW,
} from '../barre/poses';

const tenduBack = createTendu(firstArabesqueArm, 'back');
/* The knees are more open than in the drills, so that each shin keeps its length in profile. */
const attitudeFront: Pose = { ...firstArmsFront, rightLeg: { ...leg.extended(14, 88), knee: 60, turnout: 64 } };
const lowAttitudeFront: Pose = { ...firstArmsFront, rightLeg: { ...leg.extended(12, 57), knee: 50, turnout: 55 } };
const attitudeBack: Pose = { ...createArabesque(66), rightLeg: { ...leg.extended(162, 66), knee: 66, turnout: 58 } };

/** Far enough forward to show the hand on it, and far enough back to leave the front foot against the wall. */
const ATTITUDE_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.46, forward: 0.28, facing: -78 } };
/** Further back than `ATTITUDE_BARRE`, because a low front foot reaches less far. */
const LOW_ATTITUDE_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.48, forward: 0.22, facing: -84 } };
/** Behind profile, which shows the back shin at its full length. */
const BACK_ATTITUDE_VIEW = { yaw: -104, pitch: 6 };
/** Low and well ahead of her, so that the hand stays clear of her face at full tilt. */
const PENCHE_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.42, forward: 0.48, facing: -90, railHeight: 0.95 } };

function createArabesque(lift: number): Pose {
  return createExtension(firstArabesqueArm, 'back', lift);
}

/** An arabesque of `lift` degrees that is tipped forward by `tilt` degrees, with its shape unchanged. */
function createPenche(lift: number, tilt: number): Pose {
  const arabesque = createArabesque(lift);
  return {
    ...arabesque,
    rightLeg: leg.extended('back', lift + tilt),
    pelvis: { forward: (arabesque.pelvis?.forward ?? 0) + tilt },
    head: { forward: -12 },
  };
}

function createPencheKeys(lift: number, tilt: number): Movement['keys'] {
  return [
    at(0, tenduBack),
    at(1.5, createArabesque(lift)),
    at(4, createPenche(lift, tilt), { hold: 0.25 }),
    at(6.5, createArabesque(lift)),
  ];
}

function createAttitudeKeys(front: Pose, back: Pose): Movement['keys'] {
  const tenduFront = createTendu(firstArmsFront, 'front');
  return [
    at(0, firstArmsFront),
    through(0.6, tenduFront),
    at(1.75, front, { hold: 0.5 }),
    through(3.4, tenduFront),
    at(4, firstArmsFront),
    through(4.6, tenduBack),
    at(5.75, back, { hold: 0.5 }),
    through(7.4, tenduBack),
  ];
}

export const ARABESQUE_LESSONS: ExerciseEntry[] = [
  {
    id: 'arabesque-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['back', 'legs', 'hips'],
    cautions: ['back'],
    title: { en: 'Lesson: arabesque', nl: 'Uitleg: arabesque', ru: 'Урок: арабеск' },
    termIds: ['arabesque', 'tendu', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall, and room behind you.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur, en ruimte achter je.',
      ru: 'Первая позиция, левая рука на стуле или стене. Сзади должно быть свободно.',
    },
    lesson: {
      watch: {
        say: {
          en: 'The arabesque is named after a flowing ornament. Watch one long line appear, from the fingertips to the toes.',
          nl: 'De arabesque is genoemd naar een sierlijk ornament. Kijk hoe er één lange lijn ontstaat, van vingertoppen tot tenen.',
          ru: 'Арабеск назван в честь плавного узора. Смотрите, как возникает одна длинная линия, от пальцев руки до носка.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Slide the right foot back, and reach the arm forward.',
              nl: 'Schuif rechts naar achteren en reik je arm vooruit.',
              ru: 'Отведите правую ногу назад, а руку вытяните вперёд.',
            },
          },
          {
            count: 4,
            guides: ['legLine'],
            say: {
              en: 'Firm the seat, and lift the straight leg a little.',
              nl: 'Span je bil aan en til je gestrekte been iets op.',
              ru: 'Напрягите ягодицу и немного поднимите прямую ногу.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Chest forward and up. Look out over your fingers.',
              nl: 'Borst naar voren en omhoog. Kijk over je vingers.',
              ru: 'Грудь вперёд и вверх. Взгляд поверх пальцев.',
            },
          },
          {
            count: 8,
            say: {
              en: 'Lower the toes, and draw the foot in.',
              nl: 'Zet je tenen neer en schuif dicht.',
              ru: 'Опустите носок и закройте ногу.',
            },
          },
        ],
      },
      mistake: {
        count: 4,
        pose: {
          ...firstArabesqueArm,
          rightLeg: { ...leg.extended('back', 38), knee: 36, turnout: 5, point: 0.4 },
          pelvis: { forward: 26 },
          upperBack: { forward: 10 },
          head: { forward: 8 },
        },
        guides: ['legLine'],
        say: {
          en: 'Do not let the back knee bend and the chest drop.',
          nl: 'Buig je achterste knie niet, en zak niet voorover.',
          ru: 'Не сгибайте колено сзади и не опускайте грудь.',
        },
        correction: {
          en: 'Stretch that knee and look ahead. Length beats height.',
          nl: 'Strek die knie en kijk vooruit. Lengte telt, hoogte niet.',
          ru: 'Дотяните колено и смотрите вдаль. Длина важнее высоты.',
        },
      },
      practice: {
        say: { en: 'Now your own arabesque.', nl: 'Nu je eigen arabesque.', ru: 'Теперь ваш арабеск.' },
      },
    },
    cues: [
      {
        en: 'Foot back, arm forward, and lift.',
        nl: 'Voet achter, arm voor, en til op.',
        ru: 'Нога назад, рука вперёд, и подняли.',
      },
      {
        en: 'Stay. Now toes down, and close.',
        nl: 'Blijf. Nu tenen neer, en sluit.',
        ru: 'Стоим. Носок на пол, и закрыли.',
      },
      {
        en: 'Again, reaching both ways at once.',
        nl: 'Nog eens, reik naar twee kanten.',
        ru: 'Ещё раз, тянемся сразу в обе стороны.',
      },
      {
        en: 'That is your line. And lower.',
        nl: 'Dat is jouw lijn. En laat zakken.',
        ru: 'Вот она, ваша линия. И опускаем.',
      },
    ],
    easier: {
      en: 'Lift the toes only just off the floor.',
      nl: 'Til je tenen maar net van de vloer.',
      ru: 'Лишь слегка отрывайте носок от пола.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxLegHeight: 36 },
      setup: {
        en: 'First position, left hand on a chair or wall. The leg stays very low.',
        nl: 'Eerste positie, linkerhand op een stoel of aan de muur. Je been blijft laag.',
        ru: 'Первая позиция, левая рука на стуле или стене. Нога будет совсем низко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: ATTITUDE_VIEW,
      poster: 4,
      keys: [
        at(0, firstArmsFront),
        at(2, tenduBack),
        at(4, createArabesque(52), { hold: 1.25 }),
        through(6.75, tenduBack),
      ],
    },
  },
  {
    id: 'attitude-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['hips', 'back', 'legs'],
    cautions: ['hips', 'back'],
    title: { en: 'Lesson: attitude', nl: 'Uitleg: attitude', ru: 'Урок: аттитюд' },
    termIds: ['attitude', 'tendu', 'first-position'],
    setup: {
      en: 'Heels together in first, left hand on a chair or wall.',
      nl: 'Hielen samen in de eerste, linkerhand op een stoel of aan de muur.',
      ru: 'Пятки вместе, в первой позиции. Левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Attitude simply means pose. It comes from a statue of Mercury in flight. Watch the lifted leg stay bent, in front and then behind.',
          nl: 'Attitude betekent gewoon houding, naar een beeld van de vliegende Mercurius. Kijk: het geheven been blijft gebogen, voor en achter.',
          ru: 'Аттитюд значит просто поза. Её подсказала статуя летящего Меркурия. Смотрите: поднятая нога согнута, впереди, а затем сзади.',
        },
      },
      breakdown: {
        guides: ['legLine'],
        holds: [
          {
            count: 1.75,
            say: {
              en: 'Lift the right leg in front, half bent, with the knee turned out.',
              nl: 'Til je rechterbeen half gebogen voor op, je knie naar buiten.',
              ru: 'Поднимите полусогнутую правую ногу вперёд, коленом наружу.',
            },
          },
          {
            count: 4,
            guides: [],
            say: {
              en: 'Stretch it down to the floor, and close.',
              nl: 'Strek het naar de vloer, en sluit.',
              ru: 'Вытяните её носком в пол и закройте.',
            },
          },
          {
            count: 5.75,
            view: BACK_ATTITUDE_VIEW,
            say: {
              en: 'Lift it behind as for an arabesque, and bend the knee without lowering it.',
              nl: 'Til het achter op als voor een arabesque, en buig je knie zonder te zakken.',
              ru: 'Поднимите её назад, как в арабеск, и согните, не опуская колена.',
            },
          },
        ],
      },
      mistake: {
        count: 5.75,
        view: BACK_ATTITUDE_VIEW,
        pose: { ...createArabesque(20), rightLeg: { ...leg.extended('back', 14), knee: 118, turnout: 0 } },
        guides: ['legLine'],
        say: {
          en: 'Do not let the knee hang and fold up tight.',
          nl: 'Laat je knie niet hangen en dichtklappen.',
          ru: 'Не роняйте колено и не поджимайте пятку к себе.',
        },
        correction: {
          en: 'Turn the thigh out, lift the knee, and open the angle.',
          nl: 'Draai je bovenbeen uit, til je knie op en maak de hoek ruimer.',
          ru: 'Разверните бедро, поднимите колено и раскройте угол.',
        },
      },
      practice: {
        say: { en: 'Try both with me.', nl: 'Probeer ze allebei mee.', ru: 'Попробуем обе позы.' },
      },
    },
    cues: [
      {
        en: 'Attitude in front, knee out. And close.',
        nl: 'Attitude voor, knie open. En sluit.',
        ru: 'Аттитюд вперёд, выворотно. Закрыли.',
      },
      {
        en: 'Attitude behind, knee up. And close.',
        nl: 'Attitude achter, knie omhoog. En sluit.',
        ru: 'Аттитюд назад, колено вверх. Закрыли.',
      },
      {
        en: 'Front again, in one soft curve.',
        nl: 'Weer voor, in één zachte boog.',
        ru: 'Снова вперёд, одной мягкой дугой.',
      },
      {
        en: 'And behind, as proud as a statue.',
        nl: 'En achter, zo trots als een standbeeld.',
        ru: 'И назад, гордо, как статуя.',
      },
    ],
    easier: {
      en: 'Make both shapes low: the foot at shin height in front, and at about knee height behind.',
      nl: 'Maak beide vormen laag: je voet voor op scheenhoogte en achter ongeveer op kniehoogte.',
      ru: 'Делайте обе позы низко: стопа впереди на уровне голени, сзади примерно на уровне колена.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: createAttitudeKeys(lowAttitudeFront, createLowAttitudeBack(firstArabesqueArm)),
        barre: LOW_ATTITUDE_BARRE,
      },
      setup: {
        en: 'First position, left hand on a chair or wall. Keep the leg low.',
        nl: 'Eerste positie, linkerhand op een stoel of aan de muur. Houd je been laag.',
        ru: 'Первая позиция, левая рука на стуле или стене. Ногу держите низко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: ATTITUDE_BARRE,
      view: ATTITUDE_VIEW,
      poster: 5.75,
      keys: createAttitudeKeys(attitudeFront, attitudeBack),
    },
  },
  {
    id: 'penche-lesson',
    kind: 'lesson',
    level: 'advanced',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['back', 'legs', 'hips'],
    cautions: ['hips', 'back'],
    title: { en: 'Lesson: penché', nl: 'Uitleg: penché', ru: 'Урок: панше' },
    termIds: ['penche', 'arabesque'],
    setup: {
      en: 'Left hand on a chair or wall, right foot pointed behind.',
      nl: 'Linkerhand op een stoel of aan de muur, rechtervoet gestrekt achter.',
      ru: 'Левая рука на стуле или стене, правая нога сзади на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Penché means leaning. Watch the arabesque tip like a see-saw: the body goes down only as far as the leg goes up.',
          nl: 'Penché betekent voorover geheld. Kijk hoe de arabesque kantelt als een wip: het lijf zakt maar zo ver als het been stijgt.',
          ru: 'Панше значит наклонённый. Смотрите: арабеск клонится, как качели. Корпус опускается ровно настолько, насколько поднялась нога.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.5,
            guides: ['legLine'],
            say: {
              en: 'Lift to your arabesque. This shape will not change.',
              nl: 'Til op naar je arabesque. Deze vorm verandert niet meer.',
              ru: 'Поднимите ногу в арабеск. Эта форма уже не изменится.',
            },
          },
          {
            count: 4,
            guides: ['footPath'],
            say: {
              en: 'The leg rises and tips you forward. Stay over the whole foot.',
              nl: 'Je been stijgt en kantelt je voorover. Blijf op je hele voet.',
              ru: 'Нога идёт выше и наклоняет вас вперёд. Стойте на всей стопе.',
            },
          },
          {
            count: 6.5,
            say: {
              en: 'To come up, lead with the back, and keep the leg lifted.',
              nl: 'Kom omhoog met je rug voorop, en houd je been geheven.',
              ru: 'Поднимайтесь, начиная со спины, и не роняйте ногу.',
            },
          },
        ],
      },
      mistake: {
        count: 4,
        pose: {
          ...firstArabesqueArm,
          rightLeg: leg.extended('back', 54),
          pelvis: { forward: 58 },
          upperBack: { forward: 12 },
          head: { forward: 12 },
        },
        guides: ['legLine'],
        say: {
          en: 'Do not dive with the chest and leave the leg behind.',
          nl: 'Duik niet met je borst omlaag terwijl je been achterblijft.',
          ru: 'Не ныряйте грудью вниз, оставив ногу на месте.',
        },
        correction: {
          en: 'Keep the back lifted, and stop when the leg stops rising.',
          nl: 'Houd je rug geheven en stop zodra je been niet meer stijgt.',
          ru: 'Держите спину и остановитесь, когда нога выше не идёт.',
        },
      },
      practice: {
        say: {
          en: 'Try it, at your own depth.',
          nl: 'Probeer het, op jouw diepte.',
          ru: 'Попробуйте, на свою глубину.',
        },
      },
    },
    cues: [
      {
        en: 'Arabesque, and the leg tips you over.',
        nl: 'Arabesque, en je been kantelt je.',
        ru: 'Арабеск, и нога наклоняет вас.',
      },
      {
        en: 'The back brings you up. Toes down.',
        nl: 'Je rug brengt je omhoog. Tenen neer.',
        ru: 'Спина поднимает вас. Носок на пол.',
      },
      {
        en: 'Lift again, and tip in one piece.',
        nl: 'Til weer op, en kantel uit één stuk.',
        ru: 'Снова подняли, и наклон единой линией.',
      },
      {
        en: 'Look ahead, come up, and rest.',
        nl: 'Kijk vooruit, kom omhoog, en rust.',
        ru: 'Взгляд вперёд, поднялись, и отдых.',
      },
    ],
    easier: {
      en: 'Start from a low arabesque, and tip only a little.',
      nl: 'Begin in een lage arabesque en kantel maar een beetje.',
      ru: 'Начните с низкого арабеска и наклоняйтесь совсем немного.',
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createPencheKeys(41, 18) },
      setup: {
        en: 'Left hand on a chair or wall, right foot behind. The tilt stays small.',
        nl: 'Linkerhand op een stoel of aan de muur, rechts achter. Je kantelt maar licht.',
        ru: 'Левая рука на стуле или стене, правая нога сзади. Наклон будет небольшим.',
      },
      cues: ['same', 'same', 'same', 'same'],
      lesson: {
        mistake: {
          pose: {
            ...firstArabesqueArm,
            rightLeg: leg.extended('back', 33),
            pelvis: { forward: 40 },
            upperBack: { forward: 16 },
            head: { forward: 12 },
          },
        },
      },
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: PENCHE_BARRE,
      view: PROFILE_VIEW,
      poster: 4,
      keys: createPencheKeys(78, 42),
    },
  },
];
