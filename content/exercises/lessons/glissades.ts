import type { ExerciseEntry } from '../../entry';
import { arm, arms, jumpStep, leg, mirror, plieRightFront, type Leg, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { steppedAssembleKeys, steppedGlissadeKeys } from '../jumps/easierSteps';
import { brushFromFirst, createSideToSideKeys } from '../jumps/poses';
import { KNEE_VIEW } from './views';

const landing: Pose = { ...plieRightFront, ...arms(arm.lowSide), head: gaze.right };
const slackLeg: Leg = { lift: 34, toward: 62, knee: 48, turnout: 25, point: -0.2 };

export const GLISSADE_LESSONS: ExerciseEntry[] = [
  {
    id: 'glissade-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: glissade', nl: 'Uitleg: glissade', ru: 'Урок: глиссад' },
    termIds: ['glissade', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot behind. Leave a long step free to your right.',
      nl: 'Vijfde positie, rechtervoet achter. Houd rechts een grote stap vrij.',
      ru: 'Пятая позиция, правая нога сзади. Справа нужно место на большой шаг.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Glissade means glide. It skims the floor, and carries you into bigger jumps.',
          nl: 'Glissade betekent glijpas. Hij scheert over de vloer en leidt grotere sprongen in.',
          ru: 'Глиссад значит скольжение. Он стелется над полом и ведёт к другим прыжкам.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.8,
            guides: ['legLine'],
            say: {
              en: 'In plié, slide the back foot out to the right.',
              nl: 'Schuif in plié je achterste voet uit naar rechts.',
              ru: 'В плие выведите заднюю ногу по полу вправо.',
            },
          },
          {
            count: 2.12,
            guides: ['legLine'],
            say: {
              en: 'Push off. For an instant, both legs are straight.',
              nl: 'Zet af. Heel even zijn beide benen gestrekt.',
              ru: 'Оттолкнитесь. На миг обе ноги вытянуты.',
            },
          },
          {
            count: 2.44,
            say: {
              en: 'Land on a soft right leg, with the left still pointed.',
              nl: 'Land zacht op rechts, met links nog gestrekt.',
              ru: 'Мягко придите на правую, левая ещё вытянута.',
            },
          },
          {
            count: 3,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Slide the left in front, and finish in plié.',
              nl: 'Schuif links voor aan en eindig in plié.',
              ru: 'Закройте левую вперёд, оставаясь в плие.',
            },
          },
        ],
      },
      mistake: {
        count: 2.44,
        pose: { ...landing, leftLeg: slackLeg },
        guides: ['legLine'],
        say: {
          en: 'Do not drag the second leg in with a bent knee and a limp foot.',
          nl: 'Sleep je tweede been niet mee met een kromme knie en slappe voet.',
          ru: 'Не подтаскивайте вторую ногу с согнутым коленом и вялой стопой.',
        },
        correction: {
          en: 'Stretch it as fully as the first, then slide it closed.',
          nl: 'Strek het net zo ver als het eerste, en schuif dan dicht.',
          ru: 'Вытяните её так же, как первую, и закройте по полу.',
        },
      },
      practice: {
        say: {
          en: 'Glide with me, right and left.',
          nl: 'Glijd mee, naar rechts en links.',
          ru: 'Скользим вместе, вправо и влево.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, glide to the right, close, and stretch. Now back to the left.',
        nl: 'Buig, glijd naar rechts, sluit en strek. Nu terug naar links.',
        ru: 'Плие, скользим вправо, закрыли и встали. Теперь обратно, влево.',
      },
      {
        en: 'Stay low, as if under a ceiling. Show both pointed feet.',
        nl: 'Blijf laag, als onder een plafond. Laat twee gestrekte voeten zien.',
        ru: 'Невысоко, будто под низким потолком. Дотяните обе стопы.',
      },
    ],
    easier: {
      en: 'Hold a chair, slide out, step across on a low rise and close, without leaving the floor.',
      nl: 'Houd een stoel vast, schuif uit, stap over op lage halve teen en sluit, zonder los te komen.',
      ru: 'Держась за стул, выведите ногу, перейдите через низкие полупальцы и закройте, без прыжка.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        view: 'back',
        maxPlie: 32,
        maxRise: 0.45,
        stanceScale: 0.6,
        poster: 2,
        keys: steppedGlissadeKeys,
      },
      setup: {
        en: 'First position, facing a chair or wall, with both hands resting on it.',
        nl: 'Eerste positie voor een stoel of muur, met beide handen erop.',
        ru: 'Первая позиция лицом к стулу или стене, обе руки лежат на опоре.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'Glissade means glide. Watch it as a smooth step sideways: down, over and down.',
            nl: 'Glissade betekent glijpas. Kijk, een vloeiende stap opzij: laag, erover en laag.',
            ru: 'Глиссад значит скольжение. У нас это плавный шаг вбок: вниз, через верх и вниз.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1.4,
              guides: ['legLine'],
              say: {
                en: 'In a small plié, slide the right foot out.',
                nl: 'Schuif in een kleine plié je rechtervoet uit.',
                ru: 'В небольшом плие выведите правую в сторону.',
              },
            },
            {
              count: 2,
              say: {
                en: 'Step across, with straight knees and the heels just lifted.',
                nl: 'Stap over, met gestrekte knieën en je hielen net los.',
                ru: 'Перейдите через прямые ноги, чуть подняв пятки.',
              },
            },
            {
              count: 2.6,
              say: {
                en: 'Soften the right knee, and point the left foot.',
                nl: 'Buig je rechterknie licht en strek je linkervoet.',
                ru: 'Смягчите правое колено, левая на носке.',
              },
            },
            {
              count: 3.2,
              say: {
                en: 'Slide it in to first, still in plié.',
                nl: 'Schuif hem naar de eerste, nog in plié.',
                ru: 'Закройте её в первую, оставаясь в плие.',
              },
            },
          ],
        },
        mistake: { count: 2.6, pose: { ...mirror(brushFromFirst), plie: 32, leftLeg: slackLeg, head: gaze.right } },
      },
    },
    music: { style: 'jig', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 2.12,
      keys: createSideToSideKeys(jumpStep.glissadeChangee),
    },
  },
  {
    id: 'assemble-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Lesson: assemblé', nl: 'Uitleg: assemblé', ru: 'Урок: ассамбле' },
    termIds: ['assemble', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth position, with the right foot behind and the arms low.',
      nl: 'Vijfde positie, met je rechtervoet achter en je armen laag.',
      ru: 'Пятая позиция, правая нога сзади, руки внизу.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Assemblé means joined. You take off from one foot, and land on two.',
          nl: 'Assemblé betekent samengebracht. Je zet af van één voet en landt op twee.',
          ru: 'Ассамбле значит собранный. Вы отталкиваетесь одной ногой, а приходите на две.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.95,
            guides: ['legLine'],
            say: {
              en: 'Bend, and brush the right foot along the floor to the side.',
              nl: 'Buig, en veeg je rechtervoet over de vloer opzij.',
              ru: 'Плие, и правая стопа скользит по полу в сторону.',
            },
          },
          {
            count: 2.35,
            say: {
              en: 'As it leaves the floor, spring straight up from the left.',
              nl: 'Zodra hij loskomt, spring je van links recht omhoog.',
              ru: 'Как только она оторвалась, толкайтесь левой прямо вверх.',
            },
          },
          {
            count: 2.66,
            say: {
              en: 'Join the legs in the air, right foot front.',
              nl: 'Sluit je benen in de lucht, rechts voor.',
              ru: 'Соберите ноги в воздухе, правая впереди.',
            },
          },
          {
            count: 3,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Land in fifth, on both feet at once.',
              nl: 'Land in de vijfde, op twee voeten tegelijk.',
              ru: 'Приземлитесь в пятую, сразу на обе ноги.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: { ...landing, rightLeg: { ...leg.extended('side', 62), knee: 28, point: 0.3 }, upperBack: { right: -8 } },
        say: {
          en: 'Do not land on one foot, with the other still on its way.',
          nl: 'Land niet op één voet terwijl de andere nog onderweg is.',
          ru: 'Не приземляйтесь на одну ногу, пока другая ещё в пути.',
        },
        correction: {
          en: 'Brush lower, so the legs have time to meet. You hear one landing.',
          nl: 'Veeg lager, dan zijn je benen op tijd samen. Je hoort één landing.',
          ru: 'Бросайте ногу ниже, чтобы успеть собрать. Звук должен быть один.',
        },
      },
      practice: {
        say: {
          en: 'Your turn: right, then left.',
          nl: 'Nu jij: rechts, dan links.',
          ru: 'Ваша очередь: с правой, потом с левой.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, brush the right, join, and stretch. Brush the left, and join.',
        nl: 'Buig, veeg rechts uit, samen en strek. Veeg links uit, en samen.',
        ru: 'Плие, правая в сторону, собрали, встали. Теперь левая, собрали.',
      },
      {
        en: 'Go up, not sideways. Both heels come down together.',
        nl: 'Ga omhoog, niet opzij. Beide hielen komen tegelijk neer.',
        ru: 'Вверх, а не вбок. Обе пятки опускаются одновременно.',
      },
    ],
    easier: {
      en: 'Brush out from first, and join the feet on a low rise instead of in the air.',
      nl: 'Veeg uit vanuit de eerste en sluit je voeten op lage halve teen in plaats van in de lucht.',
      ru: 'Выводите ногу из первой позиции и собирайте ноги на низких полупальцах, а не в воздухе.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0.48, poster: 1.5, keys: steppedAssembleKeys },
      setup: {
        en: 'First position, with your weight on both feet and the arms low.',
        nl: 'Eerste positie, met je gewicht op beide voeten en je armen laag.',
        ru: 'Первая позиция, вес на обеих ногах, руки внизу.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'Assemblé means joined. One foot brushes out, and we join the legs on a low rise.',
            nl: 'Assemblé betekent samengebracht. Je veegt uit en sluit op lage halve teen.',
            ru: 'Ассамбле значит собранный. Мы соберём ноги на низких полупальцах, без прыжка.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1.5,
              guides: ['legLine'],
              say: {
                en: 'Bend a little, and brush the right foot out to a point.',
                nl: 'Buig een beetje en veeg je rechtervoet uit tot hij strekt.',
                ru: 'Небольшое плие, правая скользит в сторону на носок.',
              },
            },
            {
              count: 2.3,
              say: {
                en: 'Draw it in as you straighten, and lift both heels a little.',
                nl: 'Trek hem aan terwijl je strekt, en til beide hielen iets op.',
                ru: 'Выпрямляясь, подтяните её и приподнимите обе пятки.',
              },
            },
            {
              count: 3.2,
              view: KNEE_VIEW,
              guides: ['kneeOverToes'],
              say: {
                en: 'Lower them together, into a soft plié.',
                nl: 'Laat ze tegelijk zakken, in een zachte plié.',
                ru: 'Опустите их одновременно, в мягкое плие.',
              },
            },
          ],
        },
        mistake: {
          count: 1.5,
          pose: { ...brushFromFirst, plie: 32, lowerBack: { right: -10 }, upperBack: { right: -10 } },
          guides: ['shoulderLine'],
          say: {
            en: 'Do not lean away from the brushing leg.',
            nl: 'Hel niet weg van het been dat uitveegt.',
            ru: 'Не отклоняйтесь от работающей ноги.',
          },
          correction: {
            en: 'Keep the shoulders level, ready to go straight up.',
            nl: 'Houd je schouders recht, klaar om omhoog te gaan.',
            ru: 'Держите плечи ровно, чтобы подняться прямо вверх.',
          },
        },
      },
    },
    music: { style: 'polka', bpm: 90 },
    movement: { counts: 8, repeats: 2, view: 'front', poster: 2.35, keys: createSideToSideKeys(jumpStep.assemble) },
  },
];
