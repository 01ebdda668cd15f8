import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import {
  arm,
  arms,
  at,
  chainSteps,
  createLeftLegPose,
  createReach,
  createRightLegPose,
  createTransfer,
  demiPlie,
  fifthRightBehind,
  fondu,
  jeteLanding,
  jumpStep,
  leg,
  legs,
  link,
  mirror,
  mirrorStep,
  plieRightBehind,
  releve,
  stand,
  step,
  through,
  type Leg,
  type Pose,
  type Step,
} from '../../poses';
import { firstPlie } from '../jumps/poses';
import { KNEE_VIEW } from './views';

/** `jumpStep.jete` drifts 5 cm backwards, and a lesson must end where it began. */
const jeteInPlace: Step = {
  ...jumpStep.jete,
  keys: jumpStep.jete.keys.with(-1, at(jumpStep.jete.counts, jeteLanding, { travel: { forward: 0.05 } })),
};
const danglingLeg: Leg = { lift: 14, toward: 150, knee: 62, turnout: 8, point: 0 };
const jeteFondu: Pose = { ...createLeftLegPose(leg.couDePied('back')), ...fondu };
const steppedJete = step('jete', 3, [
  at(1.2, { ...mirror(jeteFondu), rightLeg: leg.tendu('side') }),
  through(2.1, { ...legs(leg.standing(0.07)), ...releve, ...arms(arm.side) }),
  at(3, jeteFondu),
]);

/** Exact profile. From nearer the front, the turned-out landing knee points at the camera and looks straight. */
const LEAP_VIEW = { yaw: -90 };

const leapArms = arms({ ...arm.allongeBack, reach: [0.75, -0.2, -0.7] }, arm.allongeFront);
const lowArms = arms(arm.low);
const leapStart: Pose = { ...createLeftLegPose(leg.tendu('front')), ...lowArms };
const lowArabesque: Pose = { ...mirror(stand.arabesque(24)), ...legs(leg.standing(0), leg.tendu('back')), ...leapArms };
const collapsedTrunk: Partial<Pose> = {
  pelvis: { forward: 46 },
  lowerBack: { forward: 4 },
  upperBack: { forward: 14 },
  head: { forward: 12 },
};
const leapPreparation = link(1, [at(1, { ...mirror(createReach('front')), ...lowArms })]);
/** Lower than `jumpStep.grandJete`, with a shorter flight, to suit a floor at home. It covers 1.1 m. */
const lowLeap = step('grand-jete', 3, [
  through(0.8, { ...mirror(createTransfer('plie', 0, 0.36)), ...lowArms }),
  through(1.4, { ...createReach('front'), ...demiPlie, ...arms(arm.front) }),
  at(1.75, { ...mirror(stand.arabesque(42)), rightLeg: leg.extended('front', 46), ...leapArms }),
  at(
    2.15,
    { ...mirror(stand.arabesque(50)), rightLeg: leg.standing(0), ...demiPlie, ...leapArms },
    { travel: { forward: 0.74 } },
  ),
]);
const steppedLeap = step('grand-jete', 4, [
  through(0.8, mirror(createStride(0.4))),
  at(1.8, { ...createRightLegPose(leg.tendu('front')), ...fondu, ...arms(arm.front) }),
  through(2.7, { ...createStride(0.6), ...leapArms }),
  at(3.6, { ...lowArabesque, ...fondu }),
]);

/** The middle of a walking step, with the right heel `length` metres ahead of the left. */
function createStride(length: number): Pose {
  return { ...legs(leg.standing(0, length / 2), leg.standing(0, -length / 2)), rise: 0.4, ...lowArms };
}

/** `leap` lasts four counts and covers `distance` metres. Four steps backwards return her to the start. */
function createLeapKeys(leap: Step[], distance: number): Movement['keys'] {
  const stride = createStride(distance / 4);
  const tenduBack = { ...leapStart, leftLeg: leg.tendu('back') };
  const twoStepsBack = link(4, [
    through(1, stride),
    at(2, mirror(tenduBack)),
    through(3, mirror(stride)),
    at(4, leapStart),
  ]);
  return chainSteps(leapStart, [
    ...leap,
    link(2, [at(2, lowArabesque)]),
    twoStepsBack,
    link(1, [at(1, tenduBack)]),
    twoStepsBack,
    link(1),
  ]).keys;
}

export const JETE_LESSONS: ExerciseEntry[] = [
  {
    id: 'jete-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: jeté', nl: 'Uitleg: jeté', ru: 'Урок: прыжок жете' },
    termIds: ['jete', 'cou-de-pied', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Stand in fifth, right foot behind, as for an assemblé.',
      nl: 'Sta in de vijfde, rechtervoet achter, zoals voor een assemblé.',
      ru: 'Пятая позиция, правая нога сзади, как для ассамбле.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Jeté means thrown. One leg brushes out, and that is the leg you land on.',
          nl: 'Jeté betekent geworpen. Eén been veegt uit, en op dat been land je ook.',
          ru: 'Жете значит брошенный. Нога делает бросок, и на неё же вы приземляетесь.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            guides: ['legLine'],
            say: {
              en: 'From your plié, brush the right foot to the side.',
              nl: 'Veeg vanuit je plié je rechtervoet opzij.',
              ru: 'Из плие проведите правую по полу в сторону.',
            },
          },
          {
            count: 2.45,
            guides: ['legLine'],
            say: {
              en: 'Spring off the left, and stretch both legs.',
              nl: 'Zet af met links en strek beide benen.',
              ru: 'Оттолкнитесь левой и вытяните обе ноги.',
            },
          },
          {
            count: 3,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Land on the right, underneath you, left foot behind the ankle.',
              nl: 'Land op rechts, recht onder je, met links achter je enkel.',
              ru: 'Придите на правую прямо под собой, левая сзади у щиколотки.',
            },
          },
          {
            count: 5,
            say: {
              en: 'From there the left brushes out, and you land on that.',
              nl: 'Van daaruit veegt links uit, en daar land je op.',
              ru: 'Оттуда бросок делает левая, и вы приходите на неё.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: { ...jeteLanding, leftLeg: danglingLeg },
        view: 'diagonal',
        guides: ['legLine'],
        say: {
          en: 'Do not leave the back foot dangling behind you.',
          nl: 'Laat je achterste voet niet los achter je bungelen.',
          ru: 'Не оставляйте свободную стопу болтаться сзади.',
        },
        correction: {
          en: 'Point it against the back of the ankle, with the knee open.',
          nl: 'Leg hem gestrekt achter je enkel, met je knie open.',
          ru: 'Вытяните её и прижмите сзади к щиколотке, колено в сторону.',
        },
      },
      practice: {
        say: {
          en: 'With me: two jetés, and close.',
          nl: 'Samen: twee jetés, en sluit.',
          ru: 'Вместе: два жете, и закрыть.',
        },
      },
    },
    cues: [
      {
        en: 'Bend. Brush, onto the right. Brush, onto the left. Close, and stretch.',
        nl: 'Buig. Veeg uit, op rechts. Veeg uit, op links. Sluit, en strek.',
        ru: 'Плие. Открыли, на правую. Открыли, на левую. Закрыли, и встали.',
      },
      {
        en: 'Brush through the floor each time, and stay on your spot.',
        nl: 'Veeg elke keer over de vloer en blijf op je plek.',
        ru: 'Каждый раз скользите стопой по полу и не уходите с места.',
      },
    ],
    easier: {
      en: 'Hold a chair, slide the foot out and step onto it underneath you, without jumping.',
      nl: 'Houd een stoel vast, schuif je voet uit en stap er recht onder je op, zonder sprong.',
      ru: 'Держитесь за стул, выводите ногу в сторону и переступайте на неё под собой, без прыжка.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        view: 'back',
        maxPlie: 32,
        maxRise: 0.45,
        poster: 2,
        keys: chainSteps(stand.first, [link(0.8, [at(0.8, firstPlie)]), steppedJete, mirrorStep(steppedJete)]).keys,
      },
      setup: {
        en: 'Stand in first, facing a chair or wall, with both hands on it.',
        nl: 'Sta in de eerste, met beide handen op een stoel of tegen de muur.',
        ru: 'Первая позиция, лицом к стулу или стене, обе руки на опоре.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'Jeté means thrown. One leg brushes out, and we step onto it without the jump.',
            nl: 'Jeté betekent geworpen. Eén been veegt uit, en wij stappen erop zonder sprong.',
            ru: 'Жете значит брошенный. Нога скользит в сторону, и мы переступаем на неё.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 2,
              guides: ['legLine'],
              say: {
                en: 'From a small plié, brush the right foot to the side.',
                nl: 'Veeg vanuit een kleine plié je rechtervoet opzij.',
                ru: 'Из небольшого плие выведите правую в сторону.',
              },
            },
            {
              count: 2.9,
              say: {
                en: 'Bring it back underneath you, on a low rise.',
                nl: 'Zet hem terug onder je, op lage halve teen.',
                ru: 'Верните её под себя, на низкие полупальцы.',
              },
            },
            {
              count: 3.8,
              say: {
                en: 'Sink onto it, with the left foot behind the ankle.',
                nl: 'Zak erop, met je linkervoet achter je enkel.',
                ru: 'Опуститесь на неё, левая сзади у щиколотки.',
              },
            },
            {
              count: 6.8,
              say: {
                en: 'Now the left brushes out, and takes your weight.',
                nl: 'Nu veegt links uit en neemt je gewicht over.',
                ru: 'Теперь левая скользит в сторону и принимает вес.',
              },
            },
          ],
        },
        mistake: { count: 3.8, pose: { ...jeteFondu, plie: 32, leftLeg: danglingLeg }, view: { yaw: 158 } },
      },
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 2.45,
      keys: chainSteps(fifthRightBehind, [
        link(1, [at(1, plieRightBehind)]),
        jeteInPlace,
        mirrorStep(jeteInPlace),
        link(1, [at(1, plieRightBehind)]),
      ]).keys,
    },
  },
  {
    id: 'grand-jete-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: a small grand jeté', nl: 'Uitleg: een kleine grand jeté', ru: 'Урок: невысокое гран жете' },
    termIds: ['grand-jete', 'arabesque'],
    setup: {
      en: 'Clear two metres ahead of you. Point the left foot in front, arms low.',
      nl: 'Maak twee meter voor je vrij. Strek je linkervoet voor, armen laag.',
      ru: 'Освободите два метра перед собой. Левая впереди на носке, руки внизу.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Grand jeté means a big throw: a leap from one leg to the other. We keep it low, as if over a puddle. Then we walk back.',
          nl: 'Grand jeté is een grote worp: een sprong van het ene been op het andere. We houden hem laag, als over een plas. Dan lopen we terug.',
          ru: 'Гран жете значит большой бросок: прыжок с ноги на ногу. Мы прыгаем невысоко, как через лужу. Потом шагаем назад.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2.4,
            guides: ['legLine'],
            say: {
              en: 'Step into a plié on the left, and brush the right leg forward.',
              nl: 'Stap in plié op links en veeg je rechterbeen naar voren.',
              ru: 'Шаг в плие на левую, и правая делает бросок вперёд.',
            },
          },
          {
            count: 2.75,
            guides: ['legLine'],
            say: {
              en: 'Push off, and stretch both legs. The left arm reaches ahead.',
              nl: 'Zet af en strek beide benen. Je linkerarm reikt vooruit.',
              ru: 'Оттолкнитесь и вытяните обе ноги. Левая рука вперёд.',
            },
          },
          {
            count: 3.15,
            say: {
              en: 'Land in plié on the right, with the back leg still lifted.',
              nl: 'Land in plié op rechts, met je achterste been nog in de lucht.',
              ru: 'Приземлитесь в плие на правую, левая остаётся в воздухе.',
            },
          },
        ],
      },
      mistake: {
        count: 3.15,
        pose: { ...lowArabesque, ...demiPlie, ...collapsedTrunk, leftLeg: leg.extended('back', 44) },
        say: {
          en: 'Do not let your chest dive towards the floor as you arrive.',
          nl: 'Duik niet met je borst naar de vloer als je neerkomt.',
          ru: 'Приходя на ногу, не ныряйте грудью в пол.',
        },
        correction: {
          en: 'Lift your back, and look out beyond your front hand.',
          nl: 'Richt je rug op en kijk over je voorste hand de verte in.',
          ru: 'Поднимите спину и смотрите вдаль поверх руки.',
        },
      },
      practice: {
        say: {
          en: 'Two leaps with me. Keep them low.',
          nl: 'Twee sprongen samen. Houd ze laag.',
          ru: 'Два прыжка вместе. Невысоко.',
        },
      },
    },
    cues: [
      {
        en: 'Step left, brush, and over! Land softly, and lower the back foot. Now four steps back.',
        nl: 'Stap links, veeg, en erover! Land zacht en zet je achterste voet neer. Nu vier passen terug.',
        ru: 'Шаг левой, бросок, летим! Мягко пришли, опустили ногу. Теперь четыре шага назад.',
      },
      {
        en: 'Eyes ahead, and over the puddle. Let the plié catch you. Walk back, tall and calm.',
        nl: 'Kijk vooruit, en over de plas. Je plié vangt je op. Loop terug, lang en rustig.',
        ru: 'Взгляд вперёд, и через лужу. Плие вас подхватит. Спокойно отойдите назад.',
      },
    ],
    easier: {
      en: 'Take a long step instead of leaping, and finish with the back toes on the floor.',
      nl: 'Neem een lange pas in plaats van een sprong, en eindig met je achterste tenen op de vloer.',
      ru: 'Вместо прыжка сделайте длинный шаг и оставьте носок задней ноги на полу.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, poster: 3.6, keys: createLeapKeys([steppedLeap], 1) },
      setup: {
        en: 'Leave two steps free ahead. Point the left foot in front, arms low.',
        nl: 'Houd twee passen voor je vrij. Strek je linkervoet voor, armen laag.',
        ru: 'Впереди нужно место на два шага. Левая впереди на носке, руки внизу.',
      },
      cues: [
        {
          en: 'Step left, brush the right, and over. Straighten the knee. Now four steps back.',
          nl: 'Stap links, veeg rechts, en erover. Strek je knie. Nu vier passen terug.',
          ru: 'Шаг левой, правая вперёд, перешли. Выпрямите колено. Теперь четыре шага назад.',
        },
        'same',
      ],
      lesson: {
        watch: {
          say: {
            en: 'Grand jeté means a big throw: a leap from one leg to the other. We take it as a long step over a puddle, and walk back.',
            nl: 'Grand jeté is een grote worp: een sprong van het ene been op het andere. Wij nemen een lange pas over een plas, en lopen terug.',
            ru: 'Гран жете значит большой бросок: прыжок с ноги на ногу. Мы заменим его длинным шагом через лужу и вернёмся назад.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1.8,
              guides: ['legLine'],
              say: {
                en: 'Step onto a soft left leg, and brush the right foot forward.',
                nl: 'Stap op een zacht linkerbeen en veeg je rechtervoet naar voren.',
                ru: 'Мягко шагните на левую и выведите правую вперёд.',
              },
            },
            {
              count: 2.7,
              say: {
                en: 'Travel over two straight legs. The left arm reaches ahead.',
                nl: 'Ga over twee gestrekte benen. Je linkerarm reikt vooruit.',
                ru: 'Перейдите через прямые ноги. Левая рука тянется вперёд.',
              },
            },
            {
              count: 3.6,
              say: {
                en: 'Arrive in a small plié on the right, with the left toes behind you.',
                nl: 'Kom aan in een kleine plié op rechts, je linkertenen achter je.',
                ru: 'Придите в небольшое плие на правой, левая сзади на носке.',
              },
            },
          ],
        },
        mistake: { count: 3.6, pose: { ...lowArabesque, plie: 32, ...collapsedTrunk } },
        practice: {
          say: {
            en: 'Cross the puddle with me, twice.',
            nl: 'Stap twee keer met me over de plas.',
            ru: 'Перешагнём лужу вместе, два раза.',
          },
        },
      },
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 2,
      view: LEAP_VIEW,
      poster: 2.75,
      keys: createLeapKeys([leapPreparation, lowLeap], 1.1),
    },
  },
];
