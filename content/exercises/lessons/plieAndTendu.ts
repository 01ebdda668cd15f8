import type { ExerciseEntry } from '../../entry';
import { at, grandPlie, legs, stand, through, type Pose } from '../../poses';
import { GRAND_PLIE_BARRE } from '../barre/grandPlies';
import { applyPlie, createDemiTendu, createTendu, firstHandsOnHips, PROFILE_VIEW } from '../barre/poses';
import { KNEE_VIEW, ROLLED_KNEE_VIEW } from './views';

const firstPlie = applyPlie(firstHandsOnHips);
const rolledKnees: Pose = { ...firstPlie, ...legs({ ...stand.first.rightLeg, kneeIn: 46, ankleOut: -10 }), plie: 64 };
const demiTendu = createDemiTendu(firstHandsOnHips, 'side');
const tendu = createTendu(firstHandsOnHips, 'side');
const firstGrandPlie: Pose = { ...firstHandsOnHips, ...grandPlie };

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
    title: { en: 'Lesson: demi-plié', nl: 'Uitleg: demi-plié', ru: 'Урок: деми-плие' },
    termIds: ['demi-plie', 'first-position', 'turnout'],
    setup: {
      en: 'Heels together in first position, left hand on a chair or wall.',
      nl: 'Hielen samen in de eerste positie, linkerhand op een stoel of aan de muur.',
      ru: 'Пятки вместе, первая позиция. Левая рука на стуле или стене.',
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
        view: PROFILE_VIEW,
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
        pose: rolledKnees,
        view: ROLLED_KNEE_VIEW,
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
        en: 'Slowly bend, heels on the floor. And slowly stretch.',
        nl: 'Langzaam buigen, hielen op de vloer. En langzaam strekken.',
        ru: 'Медленно вниз, пятки остаются на полу. И медленно вверх.',
      },
      {
        en: 'Again, with the knees over the toes. And grow tall.',
        nl: 'Nog eens, je knieën boven je tenen. En groei omhoog.',
        ru: 'Ещё раз, колени точно над носками. И растите вверх.',
      },
    ],
    easier: {
      en: 'Bend only half as far.',
      nl: 'Buig maar half zo diep.',
      ru: 'Приседайте вдвое меньше.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 36 },
      setup: {
        en: 'First position, left hand on a chair or wall. A small bend is enough.',
        nl: 'Eerste positie, linkerhand op een stoel of aan de muur. Een beetje buigen is genoeg.',
        ru: 'Первая позиция, левая рука на стуле или стене. Достаточно присесть чуть-чуть.',
      },
      cues: ['same', 'same'],
      lesson: { mistake: { pose: { ...rolledKnees, plie: 52 } } },
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: [at(0, firstHandsOnHips), at(2, firstPlie)],
    },
  },
  {
    id: 'grand-plie-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    title: { en: 'Lesson: grand plié', nl: 'Uitleg: grand plié', ru: 'Урок: гран плие' },
    termIds: ['grand-plie', 'demi-plie', 'first-position'],
    setup: {
      en: 'First position. Rest your left hand on a chair or wall.',
      nl: 'Eerste positie. Leg je linkerhand op een stoel of tegen de muur.',
      ru: 'Первая позиция. Положите левую руку на стул или стену.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Grand plié is the big bend. Watch how it takes as long to come up as to go down, with no rest at the bottom.',
          nl: 'Grand plié is de grote buiging. Kijk: omhoog duurt even lang als omlaag, en beneden rust ze niet.',
          ru: 'Гран плие — большое приседание. Смотрите: подъём длится столько же, сколько спуск, и внизу нет остановки.',
        },
      },
      breakdown: {
        view: KNEE_VIEW,
        holds: [
          {
            count: 1,
            say: {
              en: 'First your deepest demi-plié, with the heels still down.',
              nl: 'Eerst je diepste demi-plié, je hielen nog op de vloer.',
              ru: 'Сначала полное деми-плие, пятки ещё на полу.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Go lower. The heels lift only as far as they must.',
              nl: 'Zak verder. Je hielen komen alleen zo ver los als nodig.',
              ru: 'Ещё ниже. Пятки поднимаются, лишь насколько нужно.',
            },
          },
          {
            count: 3,
            say: {
              en: 'To come up, press the heels down first.',
              nl: 'Duw op de weg omhoog eerst je hielen neer.',
              ru: 'На подъёме сначала прижмите пятки к полу.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Then straighten. If a knee hurts, keep to demi-plié.',
              nl: 'Strek dan pas. Bij kniepijn blijf je bij demi-plié.',
              ru: 'Выпрямитесь. Если колену больно, хватит деми-плие.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...firstGrandPlie, pelvis: { forward: 30 }, head: { forward: -14 } },
        view: { yaw: -76, pitch: 4 },
        guides: ['plumbLine'],
        say: {
          en: 'Do not squat, with the seat out and chest forward.',
          nl: 'Hurk niet, met je billen naar achteren.',
          ru: 'Не отводите таз назад и не клонитесь вперёд.',
        },
        correction: {
          en: 'Go only as low as your back stays upright.',
          nl: 'Zak alleen zolang je rug rechtop blijft.',
          ru: 'Опускайтесь, только пока спина отвесна.',
        },
      },
      practice: {
        say: { en: 'Now two slow ones.', nl: 'Nu twee langzame.', ru: 'Два раза, не спеша.' },
      },
    },
    cues: [
      {
        en: 'Through the demi-plié, and on down.',
        nl: 'Door de demi-plié, en verder omlaag.',
        ru: 'Через деми-плие, и дальше вниз.',
      },
      {
        en: 'Heels to the floor, and then stretch.',
        nl: 'Hielen naar de vloer, en dan strekken.',
        ru: 'Пятки в пол, и только потом колени.',
      },
      {
        en: 'Down again, the knees opening wide.',
        nl: 'Weer omlaag, je knieën wijd open.',
        ru: 'Снова вниз, колени широко в стороны.',
      },
      {
        en: 'And straight back up, with no rest.',
        nl: 'En meteen weer omhoog, zonder rust.',
        ru: 'И сразу наверх, не задерживаясь.',
      },
    ],
    easier: {
      en: 'Keep the slow timing, but bend only a little, with the heels down.',
      nl: 'Houd het trage tempo aan, maar buig slechts een beetje, met je hielen op de vloer.',
      ru: 'Сохраните медленный темп, но приседайте неглубоко, не отрывая пяток.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, firstHandsOnHips),
          through(1, { ...firstHandsOnHips, plie: 22 }),
          at(2, { ...firstHandsOnHips, plie: 33 }),
          through(3, { ...firstHandsOnHips, plie: 22 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Bend a little, and a little more.',
          nl: 'Buig een beetje, en nog een beetje.',
          ru: 'Чуть согните колени, и ещё немного.',
        },
        {
          en: 'Take just as long to stretch.',
          nl: 'Neem evenveel tijd om te strekken.',
          ru: 'Выпрямляйтесь так же долго.',
        },
        {
          en: 'Down again, as slow as honey.',
          nl: 'Weer omlaag, zo traag als honing.',
          ru: 'Снова вниз, тягуче, как мёд.',
        },
        'same',
      ],
      lesson: {
        watch: {
          say: {
            en: 'Grand plié is the big bend. To spare your knees, we keep its slow, unbroken flow and leave out the depth.',
            nl: 'Grand plié is de grote buiging. Om je knieën te sparen houden we het trage vloeien en laten we de diepte weg.',
            ru: 'Гран плие — большое приседание. Чтобы поберечь колени, возьмём от него плавность, а глубоко не пойдём.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1,
              say: {
                en: 'Begin to bend, more slowly than feels natural.',
                nl: 'Begin te buigen, langzamer dan je vanzelf zou doen.',
                ru: 'Начните сгибать колени, медленнее, чем хочется.',
              },
            },
            {
              count: 2,
              guides: ['kneeOverToes'],
              say: {
                en: 'This is low enough. The heels stay down, the knees over the toes.',
                nl: 'Dit is diep genoeg. Hielen op de vloer, knieën boven je tenen.',
                ru: 'Этой глубины достаточно. Пятки на полу, колени над носками.',
              },
            },
            {
              count: 4,
              say: {
                en: 'Without a pause, grow back up at the same speed.',
                nl: 'Groei zonder pauze in hetzelfde tempo weer omhoog.',
                ru: 'Без паузы вырастайте обратно в том же темпе.',
              },
            },
          ],
        },
        mistake: { pose: { ...firstHandsOnHips, plie: 33, pelvis: { forward: 30 }, upperBack: { forward: 6 } } },
      },
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: GRAND_PLIE_BARRE,
      view: 'front',
      poster: 2,
      keys: [at(0, firstHandsOnHips), through(1, firstPlie), at(2, firstGrandPlie), through(3, firstPlie)],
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
    title: { en: 'Lesson: tendu', nl: 'Uitleg: tendu', ru: 'Урок: батман тандю' },
    termIds: ['tendu', 'first-position', 'standing-leg'],
    setup: {
      en: 'First position, left hand on a chair or wall.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur.',
      ru: 'Первая позиция, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Watch first. Tendu means stretched: the foot slides out, and never leaves the floor.',
          nl: 'Kijk even mee. Tendu betekent gestrekt: je voet schuift weg en blijft aan de vloer.',
          ru: 'Посмотрите. Тандю значит вытянутый: стопа скользит, не отрываясь от пола.',
        },
      },
      breakdown: {
        view: 'feet',
        guides: ['footPath'],
        holds: [
          {
            count: 0,
            view: 'front',
            guides: [],
            say: {
              en: 'Your left leg will carry you. It is called the standing leg.',
              nl: 'Je linkerbeen gaat je dragen. Dat heet je standbeen.',
              ru: 'Вес будет на левой ноге. Она называется опорной.',
            },
          },
          {
            count: 1,
            say: {
              en: 'Slide the right foot the way it points. The heel lifts, the ball stays down.',
              nl: 'Schuif je rechtervoet waar je tenen wijzen. De hiel komt los, de bal niet.',
              ru: 'Ведите правую стопу за носком. Пятка поднимается, подушечка на полу.',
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
      keys: [at(0, firstHandsOnHips), through(1, demiTendu), at(1.75, tendu, { hold: 0.5 }), through(3, demiTendu)],
    },
  },
];
