import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  fondu,
  jumpStep,
  leg,
  legs,
  link,
  releve,
  withPose,
  type Pose,
} from '../../poses';
import { PROFILE_VIEW } from '../barre/poses';
import { steppedSpringPointKeys } from '../jumps/easierSteps';
import { firstHandsOnHips, springPoint, springPointKeys } from '../jumps/poses';
import { KNEE_VIEW, PROFILE_BARRE } from './views';

const hopCarriage: Partial<Pose> = { ...arms(arm.onHip), upperBack: {}, head: {} };
const hopPlie: Pose = {
  ...firstHandsOnHips,
  ...legs(leg.standing(-0.02), leg.couDePied('back')),
  ...fondu,
  ...hopCarriage,
};

export const HOP_LESSONS: ExerciseEntry[] = [
  {
    id: 'spring-points-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: spring points', nl: 'Uitleg: spring points', ru: 'Урок: перескоки с носком в пол' },
    termIds: ['spring-points', 'demi-plie', 'first-position'],
    setup: {
      en: 'Heels together in first, hands on your hips.',
      nl: 'Hielen samen in de eerste, handen in je zij.',
      ru: 'Пятки вместе в первой позиции, руки на поясе.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Spring points are just that: a little spring, and one foot points in front.',
          nl: 'Spring points zijn kleine sprongetjes waarbij steeds één voet naar voren wijst.',
          ru: 'Это лёгкие перескоки с ноги на ногу. Свободный носок касается пола впереди.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            guides: ['legLine'],
            say: {
              en: 'Spring onto a bent left leg. The right toes touch the floor in front.',
              nl: 'Spring op een gebogen linkerbeen. Je rechtertenen tikken voor je aan.',
              ru: 'Перескочите в плие на левой. Правый носок касается пола впереди.',
            },
          },
          {
            count: 3.5,
            view: 'front',
            say: {
              en: 'Spring again. The feet pass each other underneath you.',
              nl: 'Spring opnieuw. Je voeten passeren elkaar onder je.',
              ru: 'Снова перескок. Стопы встречаются прямо под вами.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Land on the right, and point the left, with no weight on it.',
              nl: 'Land op rechts en strek links, zonder erop te steunen.',
              ru: 'Вы на правой, а левая на носке, без веса.',
            },
          },
          {
            count: 6,
            view: 'front',
            say: {
              en: 'A last spring brings both feet to first.',
              nl: 'Met een laatste sprongetje sta je in de eerste.',
              ru: 'Последний прыжок собирает ноги в первую.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...springPoint, pelvis: { forward: -14 }, lowerBack: { forward: -12 }, head: { forward: 20 } },
        view: PROFILE_VIEW,
        guides: ['plumbLine'],
        say: {
          en: 'Do not lean back, away from the pointed foot.',
          nl: 'Hang niet achterover, weg van je gestrekte voet.',
          ru: 'Не отклоняйтесь назад от вытянутой ноги.',
        },
        correction: {
          en: 'Bring your chest over the standing foot.',
          nl: 'Breng je borst boven je standvoet.',
          ru: 'Держите корпус над опорной стопой.',
        },
      },
      practice: {
        say: {
          en: 'Join me. The right foot points first.',
          nl: 'Doe mee. Rechts wijst als eerste.',
          ru: 'Теперь вместе. Первым идёт правый носок.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, and point right. Point left. Together, and stretch.',
        nl: 'Buig, en rechts voor. Links voor. Samen, en strek.',
        ru: 'Плие, правый носок. Левый носок. Вместе, и встали.',
      },
      {
        en: 'Soft standing knee, long front leg. And feet together.',
        nl: 'Zachte standknie, lang voorste been. En voeten samen.',
        ru: 'Опорное колено мягкое, другое прямое. И ноги вместе.',
      },
    ],
    easier: {
      en: 'Hold a chair, stay in a small plié and point each foot in turn, without springing.',
      nl: 'Houd een stoel vast, blijf in een kleine plié en strek om de beurt een voet, zonder sprong.',
      ru: 'Держитесь за стул и в неглубоком плие по очереди выводите ноги на носок, без прыжка.',
    },
    easierVariant: {
      cautions: [],
      movement: { barre: PROFILE_BARRE, maxPlie: 32, keys: steppedSpringPointKeys },
      setup: {
        en: 'Heels together in first, left hand on a chair or wall.',
        nl: 'Hielen samen in de eerste, linkerhand op een stoel of aan de muur.',
        ru: 'Первая позиция, левая рука на стуле или стене.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'In spring points, each foot points in front in turn. We leave out the spring.',
            nl: 'Bij spring points wijst om de beurt een voet naar voren. Wij laten de sprong weg.',
            ru: 'Носки по очереди касаются пола впереди. Мы обойдёмся без самого перескока.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 2,
              guides: ['legLine'],
              say: {
                en: 'Bend a little, and slide the right foot forward to a point.',
                nl: 'Buig een beetje en schuif je rechtervoet naar voren tot hij strekt.',
                ru: 'Слегка согните колени и выведите правую вперёд на носок.',
              },
            },
            {
              count: 3.5,
              say: {
                en: 'Draw it back to first, and stay in your plié.',
                nl: 'Haal hem terug naar de eerste en blijf in je plié.',
                ru: 'Верните её в первую, оставаясь в плие.',
              },
            },
            {
              count: 4.5,
              say: {
                en: 'Now point the left, with no weight on it.',
                nl: 'Strek nu links, zonder erop te steunen.',
                ru: 'Теперь левая на носок, без веса.',
              },
            },
            {
              count: 7,
              view: 'front',
              say: {
                en: 'Close it, and straighten both knees.',
                nl: 'Sluit, en strek beide knieën.',
                ru: 'Закройте её и выпрямите колени.',
              },
            },
          ],
        },
      },
    },
    music: { style: 'jig', bpm: 90 },
    movement: { counts: 8, repeats: 2, view: 'otherSide', poster: 2, keys: springPointKeys },
  },
  {
    id: 'temps-leve-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: temps levé', nl: 'Uitleg: temps levé', ru: 'Урок: тан леве' },
    termIds: ['temps-leve', 'cou-de-pied'],
    setup: {
      en: 'Stand in first. Put your hands on your hips, to feel them stay level.',
      nl: 'Sta in de eerste. Handen in je zij, dan voel je of je heupen recht blijven.',
      ru: 'Первая позиция. Руки на поясе: так вы почувствуете, ровно ли стоит таз.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Temps levé is a lifted step: a hop, from one foot onto that same foot.',
          nl: 'Temps levé is een opgetilde pas: je hinkt van één voet op diezelfde voet.',
          ru: 'Тан леве: это подскок на одной ноге. С какой оттолкнулись, на ту и пришли.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.5,
            say: {
              en: 'Bend the right knee, with the left foot behind the ankle.',
              nl: 'Buig je rechterknie, met je linkervoet achter je enkel.',
              ru: 'Плие на правой, левая стопа сзади у щиколотки.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Hop, and stretch the right leg to the toes. The left keeps its shape.',
              nl: 'Hink, en strek rechts tot in je tenen. Links houdt zijn vorm.',
              ru: 'Подскок: правая вытянута до пальцев, левая не меняет положения.',
            },
          },
          {
            count: 2.5,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Land through the foot, knee over toes. Then close, and change legs.',
              nl: 'Land door je voet, knie boven je tenen. Sluit dan en wissel van been.',
              ru: 'Приземлитесь через стопу, колено над носком. Затем смените ногу.',
            },
          },
        ],
      },
      mistake: {
        count: 2.5,
        pose: { ...hopPlie, pelvis: { right: -19 }, lowerBack: { right: 16 }, upperBack: { right: 12 } },
        guides: ['hipLine'],
        say: {
          en: 'Do not let the free hip drop as you come down.',
          nl: 'Laat je vrije heup niet zakken als je neerkomt.',
          ru: 'Опускаясь, не роняйте бедро свободной ноги.',
        },
        correction: {
          en: 'Stay lifted over the standing leg, with both hips level.',
          nl: 'Blijf lang boven je standbeen, met je heupen op één lijn.',
          ru: 'Подтянитесь на опорной ноге и держите таз ровно.',
        },
      },
      practice: {
        say: {
          en: 'With me: right leg, then left.',
          nl: 'Samen: eerst op rechts, dan op links.',
          ru: 'Вместе: на правой, потом на левой.',
        },
      },
    },
    cues: [
      {
        en: 'On the right: hop, and close. On the left: hop, and close.',
        nl: 'Op rechts: hink, en sluit. Nu op links: hink, en sluit.',
        ru: 'На правой: подскок, закрыли. На левой: подскок, закрыли.',
      },
      {
        en: 'A tiny hop is enough. Let the heel come down each time.',
        nl: 'Een klein hupje is genoeg. Zet je hiel steeds neer.',
        ru: 'Хватит крошечного подскока. Пятку каждый раз на пол.',
      },
    ],
    easier: {
      en: 'Hold a chair, and lift the heel a little from a small plié instead of hopping.',
      nl: 'Houd een stoel vast en til vanuit een kleine plié je hiel iets op, zonder te hinken.',
      ru: 'Держитесь за стул и вместо подскока из неглубокого плие чуть поднимайте пятку.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        maxPlie: 32,
        maxRise: 0.45,
        keys: alternating(4, [
          at(0, firstHandsOnHips),
          at(1, hopPlie),
          at(2, { ...hopPlie, ...releve }),
          at(3, hopPlie),
        ]),
      },
      setup: {
        en: 'Stand in first, and rest your left hand on a chair or wall.',
        nl: 'Sta in de eerste en leg je linkerhand op een stoel of tegen de muur.',
        ru: 'Встаньте в первую, левую руку положите на стул или стену.',
      },
      cues: [
        {
          en: 'On the right: up, down, close. On the left: up, down, close.',
          nl: 'Op rechts: op, neer en sluit. Op links: op, neer en sluit.',
          ru: 'На правой: вверх, вниз, закрыли. На левой: вверх, вниз.',
        },
        {
          en: 'The heel lifts only a little. The free foot stays at the ankle.',
          nl: 'Je hiel komt maar iets los. Je vrije voet blijft bij je enkel.',
          ru: 'Пятка поднимается чуть-чуть. Другая стопа у щиколотки.',
        },
      ],
      lesson: {
        watch: {
          say: {
            en: 'Temps levé is a hop on one foot. We make it a low rise, and stay on the floor.',
            nl: 'Temps levé is een hinksprong. Wij tillen alleen de hiel op en blijven op de vloer.',
            ru: 'Тан леве: это подскок на одной ноге. Мы заменим его невысоким подъёмом.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1,
              say: {
                en: 'Soften the right knee, with the left foot behind the ankle.',
                nl: 'Buig je rechterknie licht, met je linkervoet achter je enkel.',
                ru: 'Чуть согните правое колено, левая стопа сзади у щиколотки.',
              },
            },
            {
              count: 2,
              say: {
                en: 'Straighten it, and let the heel lift. The left leg keeps its shape.',
                nl: 'Strek hem en laat je hiel loskomen. Links houdt zijn vorm.',
                ru: 'Выпрямите его и приподнимите пятку. Левая не меняет положения.',
              },
            },
            {
              count: 3,
              view: KNEE_VIEW,
              guides: ['kneeOverToes'],
              say: {
                en: 'Lower and bend, knee over toes. Then close, and change legs.',
                nl: 'Zak en buig, knie boven je tenen. Sluit dan en wissel van been.',
                ru: 'Опуститесь в плие, колено над носком. Затем смените ногу.',
              },
            },
          ],
        },
        mistake: { count: 3 },
      },
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 2,
      keys: alternating(
        4,
        chainSteps(firstHandsOnHips, [link(1.5, [at(1.5, hopPlie)]), withPose(jumpStep.tempsLeve, hopCarriage)]).keys,
      ),
    },
  },
];
