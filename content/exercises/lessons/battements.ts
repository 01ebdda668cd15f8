import type { ExerciseEntry } from '../../entry';
import { at, leg, spine, through, type Pose } from '../../poses';
import {
  createDegage,
  createDemiTendu,
  createExtension,
  createTendu,
  firstHandsOnHips,
  PROFILE_VIEW,
} from '../barre/poses';
import { PROFILE_BARRE } from './views';

const tenduSide = createTendu(firstHandsOnHips, 'side');
const tenduFront = createTendu(firstHandsOnHips, 'front');
/** Higher than `createDegage`, so that the toes are visibly off the floor in profile. */
const degageFront = createExtension(firstHandsOnHips, 'front', 43);
const degageBack = createExtension(firstHandsOnHips, 'back', 40);
/** The heels meet, but the right foot takes no weight, so the pelvis does not sway. */
const brushingFirst: Pose = { ...firstHandsOnHips, rightLeg: { lift: 2.3, toward: -90, turnout: 'ballet' } };

/** Nearly in profile, which shows a swing to the front or back and still shows the turnout. */
const SWING_VIEW = { yaw: -80, pitch: 3 };

export const BATTEMENT_LESSONS: ExerciseEntry[] = [
  {
    id: 'degage-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'degage',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Lesson: dégagé', nl: 'Uitleg: dégagé', ru: 'Урок: батман жете' },
    termIds: ['degage', 'tendu', 'first-position'],
    setup: {
      en: 'Feet in first, and your left hand on a chair or wall.',
      nl: 'Voeten in de eerste, je linkerhand op een stoel of aan de muur.',
      ru: 'Стопы в первой позиции, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Dégagé means set free. It is a tendu so brisk that the toes leave the floor.',
          nl: 'Dégagé betekent losgemaakt: een tendu die zo vlot gaat dat je tenen loskomen.',
          ru: 'Жете значит бросок. Это тандю, такое быстрое, что носок отрывается от пола.',
        },
      },
      breakdown: {
        view: { yaw: 0, pitch: 4, closeUp: 'feet' },
        guides: ['footPath'],
        holds: [
          {
            count: 0.5,
            say: {
              en: 'Brush the right foot out along the floor, as if striking a match.',
              nl: 'Veeg je rechtervoet over de vloer, alsof je een lucifer afstrijkt.',
              ru: 'Проведите правой стопой по полу, будто чиркаете спичкой.',
            },
          },
          {
            count: 1,
            say: {
              en: 'The toes point and fly off. Stop them a hand’s width up.',
              nl: 'Je tenen strekken en schieten los. Stop op een handbreed hoogte.',
              ru: 'Носок вытягивается и взлетает. Замрите на ладонь от пола.',
            },
          },
          {
            count: 2.4,
            say: {
              en: 'On the way back, the toes find the floor first.',
              nl: 'Op de terugweg raken je tenen als eerste de vloer.',
              ru: 'На обратном пути пола сначала касается носок.',
            },
          },
          {
            count: 3,
            say: {
              en: 'Then slide home. Neither knee has bent.',
              nl: 'Schuif dan dicht. Je knieën blijven steeds gestrekt.',
              ru: 'Затем скользите в позицию. Колени всё время прямые.',
            },
          },
        ],
      },
      mistake: {
        count: 1,
        pose: {
          ...firstHandsOnHips,
          rightLeg: leg.extended('side', 58),
          pelvis: { right: -14 },
          lowerBack: { right: 2 },
        },
        guides: ['hipLine'],
        say: {
          en: 'Kicking too high tips the hips and the whole body.',
          nl: 'Schop je te hoog, dan kantelen je heupen en je hele lijf.',
          ru: 'От слишком высокого броска кренятся таз и весь корпус.',
        },
        correction: {
          en: 'Send the foot far away and low, and the hips stay level.',
          nl: 'Stuur je voet ver weg en laag, dan blijven je heupen recht.',
          ru: 'Посылайте стопу вдаль, а не вверх, и таз останется ровным.',
        },
      },
      practice: {
        say: {
          en: 'Try two, small and crisp.',
          nl: 'Probeer er twee, klein en fel.',
          ru: 'Два раза, невысоко и чётко.',
        },
      },
    },
    cues: [
      {
        en: 'Brush out, hold it still, and close.',
        nl: 'Veeg uit, houd even stil, en sluit.',
        ru: 'Бросок, замерли в воздухе, и закрыли.',
      },
      {
        en: 'Strike the match, stay low, and in.',
        nl: 'Strijk de lucifer af, laag, en dicht.',
        ru: 'Чиркнули, держим низко, и в позицию.',
      },
    ],
    easier: {
      en: 'Slide to a tendu first, then lift the toes just clear of the floor.',
      nl: 'Schuif eerst naar tendu en til je tenen dan net van de vloer.',
      ru: 'Сначала сделайте тандю, а потом чуть приподнимите носок.',
    },
    music: { style: 'march', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 1,
      keys: [
        at(0, firstHandsOnHips),
        through(0.5, createDemiTendu(firstHandsOnHips, 'side')),
        through(0.7, tenduSide),
        at(1, createDegage(firstHandsOnHips, 'side'), { hold: 1 }),
        through(2.4, tenduSide),
        at(3, firstHandsOnHips, { hold: 1 }),
      ],
    },
  },
  {
    id: 'en-cloche-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'degage',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    title: { en: 'Lesson: en cloche', nl: 'Uitleg: en cloche', ru: 'Урок: ан клош' },
    termIds: ['en-cloche', 'degage', 'first-position'],
    setup: {
      en: 'Left hand on a chair or wall. Point the right foot behind you.',
      nl: 'Linkerhand op een stoel of aan de muur. Strek je rechtervoet naar achteren.',
      ru: 'Левая рука на стуле или стене. Правая нога сзади на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'En cloche means like a bell. Watch the leg swing while the body stays still.',
          nl: 'En cloche betekent als een klok. Kijk hoe het been zwaait en het lijf stil blijft.',
          ru: 'Ан клош значит как колокол. Смотрите: нога качается, а корпус неподвижен.',
        },
      },
      breakdown: {
        guides: ['footPath'],
        holds: [
          {
            count: 1,
            view: { yaw: -24, pitch: 14, closeUp: 'feet' },
            guides: [],
            say: {
              en: 'Brush into first position. The whole sole meets the floor.',
              nl: 'Veeg naar de eerste positie. Je hele zool raakt de vloer.',
              ru: 'Проведите ногу через первую позицию, всей стопой по полу.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Carry on to a low dégagé in front.',
              nl: 'Ga door naar een lage dégagé voor.',
              ru: 'Продолжите невысоким броском вперёд.',
            },
          },
          {
            count: 3,
            view: { yaw: -24, pitch: 14, closeUp: 'feet' },
            guides: [],
            say: {
              en: 'Through first again: heel down, toes still turned out.',
              nl: 'Weer door de eerste: hiel neer, tenen nog steeds naar buiten.',
              ru: 'Снова через первую: пятка на полу, носок развёрнут.',
            },
          },
          {
            count: 4,
            say: {
              en: 'And out behind, just as low, with a straight knee.',
              nl: 'En naar achteren, net zo laag, met een gestrekte knie.',
              ru: 'И назад, так же невысоко, с прямым коленом.',
            },
          },
        ],
      },
      mistake: {
        count: 4,
        pose: {
          ...firstHandsOnHips,
          rightLeg: leg.extended('back', 54),
          pelvis: { forward: 30 },
          lowerBack: { forward: -2 },
        },
        view: PROFILE_VIEW,
        say: {
          en: 'Do not rock forward as the leg swings back.',
          nl: 'Kiep niet voorover als je been naar achteren zwaait.',
          ru: 'Не клонитесь вперёд, когда нога уходит назад.',
        },
        correction: {
          en: 'Stand like the bell tower, and make the swing smaller.',
          nl: 'Sta zo stil als de klokkentoren en maak de zwaai kleiner.',
          ru: 'Стойте прямо, как колокольня, и уменьшите размах.',
        },
      },
      practice: {
        say: {
          en: 'Foot behind, and swing with me.',
          nl: 'Voet achter, en zwaai mee.',
          ru: 'Нога сзади, качаем вместе.',
        },
      },
    },
    cues: [
      {
        en: 'Through to the front, through to the back. Front, and rest behind.',
        nl: 'Erdoor naar voren, erdoor naar achteren. Voor, en achter neer.',
        ru: 'По полу вперёд, и по полу назад. Вперёд, и назад на носок.',
      },
      {
        en: 'Again, and hear the sole brush the floor every time.',
        nl: 'Nog eens, en hoor je zool elke keer over de vloer vegen.',
        ru: 'Ещё раз. Слушайте, как стопа каждый раз шуршит по полу.',
      },
    ],
    easier: {
      en: 'Keep the toes on the floor at both ends of the swing.',
      nl: 'Houd je tenen aan beide kanten van de zwaai op de vloer.',
      ru: 'Не отрывайте носок от пола ни впереди, ни сзади.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: PROFILE_BARRE,
      view: SWING_VIEW,
      poster: 2,
      keys: [
        at(0, createTendu(firstHandsOnHips, 'back')),
        through(1, brushingFirst),
        at(2, degageFront),
        through(3, brushingFirst),
        at(4, degageBack),
        through(5, brushingFirst),
        at(6, degageFront),
        through(7, brushingFirst),
      ],
    },
  },
  {
    id: 'grand-battement-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'grandBattement',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    title: { en: 'Lesson: grand battement', nl: 'Uitleg: grand battement', ru: 'Урок: гран батман' },
    termIds: ['grand-battement', 'tendu', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall, and room in front of you.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur, en ruimte voor je.',
      ru: 'Первая позиция, левая рука на стуле или стене. Впереди должно быть свободно.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Grand battement means big beat. Watch: the leg is thrown up, and floats down.',
          nl: 'Grand battement betekent grote slag. Kijk: het been vliegt op en zweeft omlaag.',
          ru: 'Гран батман — большой бросок. Смотрите: нога взлетает, а опускается плавно.',
        },
      },
      breakdown: {
        guides: ['footPath'],
        holds: [
          {
            count: 1.4,
            say: {
              en: 'Brush the right foot forward. The power comes from the floor.',
              nl: 'Veeg je rechtervoet naar voren. De kracht komt uit de vloer.',
              ru: 'Скользните правой стопой вперёд. Силу броску даёт пол.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Let the straight leg fly up, only as far as it goes freely.',
              nl: 'Laat je gestrekte been opvliegen, zo hoog als vanzelf gaat.',
              ru: 'Прямая нога взлетает, насколько получается без усилия.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Brake on the way down, so the toes land without a sound.',
              nl: 'Rem af op de weg omlaag, zodat je tenen geluidloos landen.',
              ru: 'Притормозите её, чтобы носок коснулся пола беззвучно.',
            },
          },
          {
            count: 6,
            say: {
              en: 'Close as you would from a tendu.',
              nl: 'Sluit zoals na een tendu.',
              ru: 'Закройте ногу, как после тандю.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: {
          ...firstHandsOnHips,
          ...spine({ forward: 46 }),
          pelvis: { forward: -8 },
          plie: 30,
          rightLeg: { ...leg.extended('front', 86), knee: 34, turnout: 15 },
        },
        exemptFrom: ['joints'],
        view: PROFILE_VIEW,
        guides: ['plumbLine'],
        say: {
          en: 'Straining for height rounds the back and bends the knees.',
          nl: 'Wil je te hoog, dan wordt je rug bol en buigen je knieën.',
          ru: 'В погоне за высотой спина горбится, а колени сгибаются.',
        },
        correction: {
          en: 'Throw lower, with a tall back and two straight legs.',
          nl: 'Gooi lager, met een lange rug en twee gestrekte benen.',
          ru: 'Бросайте ниже, но с ровной спиной и прямыми ногами.',
        },
      },
      practice: {
        say: { en: 'Your turn. Keep it light.', nl: 'Jouw beurt. Houd het licht.', ru: 'Ваш черёд. Бросаем легко.' },
      },
    },
    cues: [
      {
        en: 'Brush and throw. Float to the toes, and close in first.',
        nl: 'Veeg en gooi. Zweef naar je tenen, en sluit in de eerste.',
        ru: 'По полу и бросок. Плавно на носок, и закрыли в первую.',
      },
      {
        en: 'And throw again. A quiet landing, and stand tall.',
        nl: 'En gooi nog eens. Land heel stil, en sta weer lang.',
        ru: 'И ещё бросок. Тихо опустили, закрыли и стоим ровно.',
      },
    ],
    easier: {
      en: 'Throw the foot no higher than your shin.',
      nl: 'Gooi je voet niet hoger dan je scheenbeen.',
      ru: 'Бросайте стопу не выше середины голени.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: PROFILE_BARRE,
      view: SWING_VIEW,
      poster: 2,
      keys: [
        at(0, firstHandsOnHips, { hold: 0.9 }),
        through(1.4, tenduFront),
        at(2, createExtension(firstHandsOnHips, 'front', 59)),
        at(4, tenduFront, { hold: 0.5 }),
        at(6, firstHandsOnHips, { hold: 2 }),
      ],
    },
  },
];
