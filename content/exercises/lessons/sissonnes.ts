import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  jumpStep,
  leg,
  mirror,
  plieRightBehind,
  stand,
  through,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { brushFromFirst, createSideToSideKeys, firstPlie, secondOnDemiPointe } from '../jumps/poses';
import { KNEE_VIEW } from './views';

const thirdArms = arms(arm.frontCentred, arm.side);
const sidewaysLean: Partial<Pose> = { pelvis: { right: 8 }, lowerBack: { right: 10 }, upperBack: { right: 10 } };
const steppedSissonneLanding: Pose = { ...mirror(brushFromFirst), ...thirdArms, head: {} };
const turnedInKnee = { ...leg.kneeUp(78), toward: -14, knee: 100 };

export const SISSONNE_LESSONS: ExerciseEntry[] = [
  {
    id: 'sissonne-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: sissonne', nl: 'Uitleg: sissonne', ru: 'Урок: сиссон' },
    termIds: ['sissonne', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot in front, with room to your right.',
      nl: 'Vijfde positie, rechtervoet voor, met ruimte aan je rechterkant.',
      ru: 'Пятая позиция, правая нога впереди. Справа нужно место.',
    },
    lesson: {
      watch: {
        say: {
          en: 'A sissonne goes from two feet to one. Watch the legs open and shut like scissors.',
          nl: 'Een sissonne gaat van twee voeten naar één. Je benen knippen als een schaar.',
          ru: 'Сиссон: это прыжок с двух ног на одну. Ноги работают, как ножницы.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            say: {
              en: 'Bend, and push from both feet. There is no brush.',
              nl: 'Buig, en zet af met twee voeten. Je veegt niet uit.',
              ru: 'Плие и толчок двумя ногами, без броска по полу.',
            },
          },
          {
            count: 1.55,
            guides: ['legLine'],
            say: {
              en: 'Fly to the right, as the left leg opens to the side.',
              nl: 'Zweef naar rechts, terwijl je linkerbeen opzij opent.',
              ru: 'Летите вправо, а левая раскрывается в сторону.',
            },
          },
          {
            count: 2.1,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Land on the right, with the knee over the toes.',
              nl: 'Land op rechts, met je knie boven je tenen.',
              ru: 'Приземлитесь на правую, колено над носком.',
            },
          },
          {
            count: 2.7,
            say: {
              en: 'Close the left in front at once. That makes it fermée.',
              nl: 'Sluit links meteen voor. Daarom heet hij fermée.',
              ru: 'Сразу закройте левую вперёд. Это и есть ферме.',
            },
          },
        ],
      },
      mistake: {
        count: 2.1,
        pose: { ...plieRightBehind, leftLeg: leg.extended('side', 50), ...thirdArms, ...sidewaysLean },
        guides: ['shoulderLine'],
        say: {
          en: 'Do not let your body topple on past the standing foot.',
          nl: 'Laat je bovenlijf niet doorkantelen voorbij je standvoet.',
          ru: 'Не давайте корпусу завалиться за опорную ногу.',
        },
        correction: {
          en: 'Travel less far, and arrive upright, all in one piece.',
          nl: 'Ga minder ver en kom rechtop aan, in één geheel.',
          ru: 'Продвигайтесь меньше и приходите с ровным корпусом.',
        },
      },
      practice: {
        say: {
          en: 'Together now, right and back again.',
          nl: 'Nu samen, naar rechts en weer terug.',
          ru: 'Теперь вместе, вправо и обратно.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, to the right, and close. Stretch. Bend, to the left, and close.',
        nl: 'Buig, naar rechts, en sluit. Strek. Buig, naar links, en sluit.',
        ru: 'Плие, вправо, и закрыли. Встали. Плие, теперь влево, и закрыли.',
      },
      {
        en: 'Open the scissors, and shut them. Stay in plié until the foot is in.',
        nl: 'Schaar open, en dicht. Blijf in plié tot je voet gesloten is.',
        ru: 'Ножницы открылись и закрылись. Держите плие, пока не закроете ногу.',
      },
    ],
    easier: {
      en: 'Step sideways from a small plié in first, point the other foot and close it, without jumping.',
      nl: 'Stap opzij vanuit een kleine plié in de eerste, strek je andere voet en sluit, zonder sprong.',
      ru: 'Из неглубокого плие в первой шагните вбок, вытяните другую ногу и закройте её, без прыжка.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 32,
        maxRise: 0.45,
        poster: 2.3,
        keys: alternating(4, [
          at(0, stand.first),
          at(0.7, firstPlie),
          through(1.6, { ...secondOnDemiPointe, ...thirdArms, head: {} }, { steps: ['rightLeg'] }),
          at(2.3, steppedSissonneLanding),
          at(3.2, { ...firstPlie, ...thirdArms }),
        ]),
      },
      setup: {
        en: 'First position, arms low, with room to your right.',
        nl: 'Eerste positie, armen laag, met ruimte aan je rechterkant.',
        ru: 'Первая позиция, руки внизу. Справа нужно место.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'A sissonne goes from two feet to one, like scissors. We do it as a step.',
            nl: 'Een sissonne gaat van twee voeten naar één, als een schaar. Wij stappen hem.',
            ru: 'Сиссон идёт с двух ног на одну, как ножницы. Мы сделаем его шагом.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 0.7,
              say: {
                en: 'Begin with a small plié on both feet.',
                nl: 'Begin met een kleine plié op twee voeten.',
                ru: 'Начните с небольшого плие на двух ногах.',
              },
            },
            {
              count: 1.6,
              say: {
                en: 'Step to the right, and stretch both knees.',
                nl: 'Stap naar rechts en strek beide knieën.',
                ru: 'Шагните вправо и вытяните оба колена.',
              },
            },
            {
              count: 2.3,
              view: KNEE_VIEW,
              guides: ['kneeOverToes'],
              say: {
                en: 'Soften the right knee. The left foot points to the side.',
                nl: 'Buig je rechterknie licht. Je linkervoet strekt opzij.',
                ru: 'Смягчите правое колено. Левая в стороне на носке.',
              },
            },
            {
              count: 3.2,
              say: {
                en: 'Slide it closed at once. That makes it fermée.',
                nl: 'Schuif hem meteen dicht. Daarom heet hij fermée.',
                ru: 'Сразу закройте её по полу. Это и есть ферме.',
              },
            },
          ],
        },
        mistake: { count: 2.3, pose: { ...steppedSissonneLanding, plie: 32, ...sidewaysLean } },
      },
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 1.55,
      keys: createSideToSideKeys(jumpStep.sissonneSide, stand.fifth),
    },
  },
  {
    id: 'pas-de-chat-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: pas de chat', nl: 'Uitleg: pas de chat', ru: 'Урок: па де ша' },
    termIds: ['pas-de-chat', 'retire', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Stand in fifth, right foot behind. You will travel to the right first.',
      nl: 'Sta in de vijfde, rechtervoet achter. Je gaat eerst naar rechts.',
      ru: 'Пятая позиция, правая нога сзади. Сначала двигаемся вправо.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Pas de chat is the step of the cat. The feet lift one by one, and land one by one.',
          nl: 'Pas de chat is de kattensprong. Je voeten gaan één voor één op, en één voor één neer.',
          ru: 'Па де ша значит кошачий шаг. Ноги по очереди взлетают и по очереди опускаются.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.55,
            say: {
              en: 'Bend, and pick up the right foot. Look over the right arm.',
              nl: 'Buig en trek je rechtervoet op. Kijk over je rechterarm.',
              ru: 'Плие, поднимите правую стопу. Взгляд поверх правой руки.',
            },
          },
          {
            count: 2.05,
            guides: ['legLine'],
            say: {
              en: 'Spring, and pick up the left. The legs make a diamond.',
              nl: 'Spring en trek ook links op. Je benen vormen een ruit.',
              ru: 'Прыгните и подберите левую. Ноги рисуют ромб.',
            },
          },
          {
            count: 2.55,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Land on the right, with the left knee still up.',
              nl: 'Land op rechts, met je linkerknie nog hoog.',
              ru: 'Придите на правую, левое колено ещё наверху.',
            },
          },
          {
            count: 3,
            say: {
              en: 'The left follows, and closes behind.',
              nl: 'Links volgt en sluit achter.',
              ru: 'Следом левая закрывается назад.',
            },
          },
        ],
      },
      mistake: {
        count: 1.55,
        pose: { ...plieRightBehind, rightLeg: turnedInKnee, ...thirdArms, head: gaze.right },
        view: { yaw: -18 },
        guides: ['legLine'],
        say: {
          en: 'Do not lift the knees in front of you, as if climbing stairs.',
          nl: 'Til je knieën niet voor je op, alsof je een trap op loopt.',
          ru: 'Не поднимайте колени перед собой, как на лестнице.',
        },
        correction: {
          en: 'Open each knee to the side, with the toes underneath you.',
          nl: 'Open elke knie opzij, met je tenen onder je.',
          ru: 'Отводите колено в сторону, а носок держите под собой.',
        },
      },
      practice: {
        say: {
          en: 'With me, there and back, on soft paws.',
          nl: 'Samen heen en terug, op zachte pootjes.',
          ru: 'Вместе туда и обратно, на мягких лапах.',
        },
      },
    },
    cues: [
      {
        en: 'Bend. Right knee, left knee, and close. Now left knee, right knee, close.',
        nl: 'Buig. Rechterknie, linkerknie, en sluit. Nu links, rechts, en sluit.',
        ru: 'Плие. Правое колено, левое, и закрыли. Теперь левое, правое, закрыли.',
      },
      {
        en: 'As if over something small on the floor. Quiet as a cat.',
        nl: 'Alsof er iets kleins op de vloer ligt. Zo stil als een kat.',
        ru: 'Будто через что-то маленькое на полу. Тихо, по-кошачьи.',
      },
    ],
    easier: {
      en: 'Hold a chair and step sideways, lifting one knee and then the other, without jumping.',
      nl: 'Houd een stoel vast en stap opzij, met eerst de ene en dan de andere knie omhoog, zonder sprong.',
      ru: 'Держитесь за стул и шагайте вбок, поднимая колени по очереди, без прыжка.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        view: 'back',
        maxPlie: 32,
        maxRise: 0.4,
        stanceScale: 0.6,
        poster: 1,
        keys: alternating(4, [
          at(0, stand.first),
          at(1, { ...firstPlie, rightLeg: leg.lowRetire('side') }),
          through(2, { ...secondOnDemiPointe, head: {} }),
          at(3, { ...firstPlie, leftLeg: leg.lowRetire('side') }),
        ]),
      },
      setup: {
        en: 'Face a chair or wall in first position, and rest both hands on it.',
        nl: 'Sta in de eerste voor een stoel of muur en leg er beide handen op.',
        ru: 'Встаньте в первую лицом к стулу или стене, обе руки на опоре.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'Pas de chat is the step of the cat. Ours walks: one foot lifts, and then the other.',
            nl: 'Pas de chat is de kattensprong. Onze kat stapt: eerst de ene voet op, dan de andere.',
            ru: 'Па де ша значит кошачий шаг. Наша кошка не прыгает, а поднимает лапы по очереди.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1,
              guides: ['legLine'],
              say: {
                en: 'Bend a little, and draw the right foot up to the calf.',
                nl: 'Buig een beetje en trek je rechtervoet op tot je kuit.',
                ru: 'Небольшое плие, правый носок поднимается к голени.',
              },
            },
            {
              count: 2,
              say: {
                en: 'Step over to the right, onto the ball of the foot.',
                nl: 'Stap over naar rechts, op de bal van je voet.',
                ru: 'Перешагните вправо, на подушечку стопы.',
              },
            },
            {
              count: 3,
              guides: ['legLine'],
              say: {
                en: 'Soften that knee, as the left foot draws up.',
                nl: 'Buig die knie licht, terwijl je linkervoet optrekt.',
                ru: 'Смягчите это колено и поднимите левый носок.',
              },
            },
            {
              count: 4,
              say: {
                en: 'Put it down in first, and stretch.',
                nl: 'Zet hem neer in de eerste, en strek.',
                ru: 'Поставьте ногу в первую и выпрямитесь.',
              },
            },
          ],
        },
        mistake: {
          count: 1,
          pose: {
            ...stand.first,
            plie: 32,
            rightLeg: leg.lowRetire('side'),
            pelvis: { right: -17 },
            lowerBack: { right: 8 },
          },
          view: 'back',
          guides: ['hipLine'],
          say: {
            en: 'Do not hitch the hip up with the knee.',
            nl: 'Trek je heup niet mee op met je knie.',
            ru: 'Не задирайте бедро вместе с коленом.',
          },
          correction: {
            en: 'Keep the hips level, even if the foot stays lower.',
            nl: 'Houd je heupen recht, ook als je voet dan lager blijft.',
            ru: 'Держите таз ровно, пусть стопа будет и пониже.',
          },
        },
      },
    },
    music: { style: 'jig', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 2.05,
      keys: createSideToSideKeys(jumpStep.pasDeChatChange),
    },
  },
];
