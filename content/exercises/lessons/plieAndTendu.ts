import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, demiPlie, leg, legs, stand, through, type Pose } from '../../poses';

const first: Pose = { ...stand.first, ...arms(arm.onHip) };
const firstPlie: Pose = { ...first, ...demiPlie };
const demiTendu: Pose = { ...first, rightLeg: leg.demiTendu('side') };
const tendu: Pose = { ...first, rightLeg: leg.tendu('side') };

/** High enough to show the rings round the toes, and turned enough that a knee still looks bent when it rolls in. */
const KNEE_VIEW = { yaw: -15, pitch: 12 };

export const PLIE_AND_TENDU_LESSONS: ExerciseEntry[] = [
  {
    id: 'demi-plie-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Lesson: demi-plié', nl: 'Les: demi-plié', ru: 'Урок: деми-плие' },
    termIds: ['demi-plie', 'first-position', 'turnout'],
    setup: {
      en: 'Heels together, toes apart, a hand on a chair or wall.',
      nl: 'Hielen samen, tenen uit, een hand op een stoel of muur.',
      ru: 'Пятки вместе, носки врозь, рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Just watch. Demi-plié means half bent. Every jump begins and ends with it.',
          nl: 'Kijk eerst. Demi-plié betekent half gebogen. Elke sprong begint en eindigt ermee.',
          ru: 'Сначала посмотрите. Деми-плие значит полуприседание. С него начинается любой прыжок.',
        },
      },
      breakdown: {
        view: 'side',
        guides: ['plumbLine'],
        holds: [
          {
            count: 0,
            say: {
              en: 'Stand tall: ears over shoulders, shoulders over hips.',
              nl: 'Sta lang: oren boven je schouders, schouders boven je heupen.',
              ru: 'Вытянитесь вверх: уши над плечами, плечи над тазом.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Bend the knees, and slide straight down this line.',
              nl: 'Buig je knieën en glijd recht langs deze lijn omlaag.',
              ru: 'Согните колени и скользите вниз точно по этой линии.',
            },
          },
          {
            count: 2,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Each knee opens over its toes, and the heels stay down.',
              nl: 'Elke knie opent boven de tenen, en je hielen blijven op de vloer.',
              ru: 'Колени раскрываются над носками, пятки остаются на полу.',
            },
          },
          {
            count: 4,
            view: KNEE_VIEW,
            guides: [],
            say: {
              en: 'Press the floor away until the knees are straight.',
              nl: 'Duw de vloer weg tot je knieën gestrekt zijn.',
              ru: 'Отталкивайтесь от пола, пока колени не выпрямятся.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...firstPlie, ...legs({ ...stand.first.rightLeg, kneeIn: 46 }) },
        view: KNEE_VIEW,
        guides: ['kneeOverToes'],
        say: {
          en: 'Do not let the knees roll in. That twists them.',
          nl: 'Laat je knieën niet naar binnen vallen. Dat verdraait ze.',
          ru: 'Не заваливайте колени внутрь: так они скручиваются.',
        },
        correction: {
          en: 'Open the thighs from the hips, or turn the feet out less.',
          nl: 'Open je bovenbenen vanuit je heupen, of draai je voeten minder uit.',
          ru: 'Раскрывайте ноги от бёдер или разверните стопы поменьше.',
        },
      },
      practice: {
        say: { en: 'Now with me, twice.', nl: 'Nu samen, twee keer.', ru: 'Теперь вместе, два раза.' },
      },
    },
    cues: [
      {
        en: 'Slowly bend, and slowly stretch.',
        nl: 'Langzaam buigen, en langzaam strekken.',
        ru: 'Медленно вниз, и медленно вверх.',
      },
      {
        en: 'Knees over toes, and grow tall.',
        nl: 'Knieën boven je tenen, en groei omhoog.',
        ru: 'Колени над носками, и растите вверх.',
      },
    ],
    easier: {
      en: 'Bend half as far, with both hands on the chair.',
      nl: 'Buig half zo diep, met beide handen op de stoel.',
      ru: 'Приседайте вдвое меньше, держась за стул обеими руками.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: [at(0, first), at(2, firstPlie)],
    },
  },
  {
    id: 'tendu-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Lesson: tendu', nl: 'Les: tendu', ru: 'Урок: батман тандю' },
    termIds: ['tendu', 'first-position', 'standing-leg'],
    setup: {
      en: 'First position, left hand on a chair or wall.',
      nl: 'Eerste positie, linkerhand op een stoel of muur.',
      ru: 'Первая позиция, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Watch first. Tendu means stretched: the foot slides out, and never leaves the floor.',
          nl: 'Kijk even mee. Tendu betekent gestrekt: je voet glijdt uit en blijft aan de vloer.',
          ru: 'Посмотрите. Тандю значит вытянутый: стопа скользит, не отрываясь от пола.',
        },
      },
      breakdown: {
        view: 'feet',
        guides: ['footPath'],
        holds: [
          {
            count: 1,
            say: {
              en: 'Slide the right foot the way it points. The heel lifts, the ball stays down.',
              nl: 'Schuif rechts in de richting van je tenen. De hiel komt los, de bal niet.',
              ru: 'Ведите правую стопу туда, куда смотрит носок. Пятка поднимается.',
            },
          },
          {
            count: 1.75,
            say: {
              en: 'Stretch the toes. Their tips touch, with no weight on them.',
              nl: 'Strek je tenen. De puntjes raken de vloer, zonder gewicht.',
              ru: 'Вытяните пальцы. Они лишь касаются пола, без веса.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Come back along the same line: toes, ball, heel.',
              nl: 'Kom langs dezelfde lijn terug: tenen, bal, hiel.',
              ru: 'Вернитесь по той же линии: пальцы, подушечка, пятка.',
            },
          },
        ],
      },
      mistake: {
        count: 1.75,
        pose: { ...tendu, pelvis: { right: -13 }, lowerBack: { right: 12 } },
        guides: ['hipLine'],
        say: {
          en: 'Do not let the hip ride up with the leg.',
          nl: 'Laat je heup niet met je been mee omhoog gaan.',
          ru: 'Не поднимайте бедро вслед за ногой.',
        },
        correction: {
          en: 'Keep both hips level, and reach only as far as that allows.',
          nl: 'Houd je heupen even hoog en reik niet verder dan dat toelaat.',
          ru: 'Держите таз ровно и не выводите ногу дальше, чем он позволяет.',
        },
      },
      practice: {
        guides: ['hipLine'],
        say: { en: 'Your turn. Two tendus.', nl: 'Nu jij. Twee tendus.', ru: 'Ваша очередь. Два тандю.' },
      },
    },
    cues: [
      {
        en: 'Slide, point, slide, and close.',
        nl: 'Schuif, strek, schuif en sluit.',
        ru: 'Скользим, носок, обратно, закрыли.',
      },
      {
        en: 'Again, with both knees straight.',
        nl: 'Nog eens, met beide knieën gestrekt.',
        ru: 'Ещё раз, оба колена прямые.',
      },
    ],
    easier: {
      en: 'Stop at the ball of the foot.',
      nl: 'Ga niet verder dan de bal van je voet.',
      ru: 'Выводите стопу только до полупальцев.',
    },
    music: { style: 'march', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: [at(0, first), through(1, demiTendu), at(1.75, tendu, { hold: 0.5 }), through(3, demiTendu)],
    },
  },
];
