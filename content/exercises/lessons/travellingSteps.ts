import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  at,
  chainSteps,
  createLeftLegPose,
  createReach,
  createRightLegPose,
  createTransfer,
  leg,
  legs,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  releve,
  stand,
  step,
  through,
  verticalLeg,
  withPose,
  type Leg,
  type Pose,
  type Step,
} from '../../poses';
import { handsOnHips, quietArms } from '../centre/poses';
import { withToesOnFloor } from '../centre/steps';

const first: Pose = { ...stand.first, ...quietArms };
const tenduSide: Pose = { ...createRightLegPose(leg.tendu('side')), head: {} };
const tombeLanding: Pose = { ...mirror(createReach('back')), ...quietArms };

const tombeAndReturn = [
  link(2, [at(1, createRightLegPose(leg.degage('front'))), through(2, createReach('front'))]),
  linkingStep.tombeForward,
  link(1.5),
  link(2.5, [
    through(0.75, mirror(createTransfer('plie', 0, -0.42))),
    at(1.75, createRightLegPose(leg.tendu('front'))),
  ]),
].map((current) => withPose(current, quietArms));

const pique: Pose = { ...createLeftLegPose(leg.couDePied('back')), ...releve, head: {} };

const firstHandsOnHips: Pose = { ...stand.first, ...handsOnHips };

/** A polka to the right and one to the left. `takeOff`, `hop` and `landing` are on the left leg. */
function createPolkasEachWay(takeOff: Pose, hop: Pose, landing: Pose): Step[] {
  const sideStep: Pose = { ...legs(leg.standing(0.16)), ...handsOnHips, plie: 18, rise: 0.2 };
  const polka = step('polka', 4, [
    at(0.55, hop),
    at(1, landing),
    through(2, sideStep),
    at(2.8, { ...firstHandsOnHips, rise: 0.8 }, { steps: ['leftLeg'] }),
    through(3.45, sideStep, { steps: ['rightLeg'] }),
    at(4, mirror(takeOff)),
  ]);
  const steps = [
    link(2, [at(1, firstHandsOnHips), at(2, takeOff)]),
    polka,
    mirrorStep(polka),
    link(2, [at(1, firstHandsOnHips)]),
  ];
  return steps.map((current) => withPose(current, handsOnHips));
}

const polkaLanding: Pose = { ...createReach('side'), ...handsOnHips };
const hoppedPolkas = createPolkasEachWay(
  { ...polkaLanding, rightLeg: leg.couDePied('back') },
  { ...firstHandsOnHips, ...legs(leg.couDePied('side'), verticalLeg) },
  polkaLanding,
);
const softTendu: Pose = { ...tenduSide, ...handsOnHips, plie: 32 };
const steppedPolkas = createPolkasEachWay(softTendu, { ...tenduSide, rise: 0.45 }, softTendu);
const danglingLeg: Leg = { lift: 52, toward: 76, knee: 52, turnout: 45, point: -0.6 };

export const TRAVELLING_STEP_LESSONS: ExerciseEntry[] = [
  {
    id: 'tombe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'core', 'hips'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: tombé', nl: 'Uitleg: tombé', ru: 'Урок: томбе' },
    termIds: ['tombe', 'fondu', 'first-position'],
    setup: {
      en: 'First position, with a long step of room ahead of you.',
      nl: 'Eerste positie, met een grote stap ruimte voor je.',
      ru: 'Первая позиция. Впереди нужно место на большой шаг.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Tombé means fallen. You let your whole weight go onto one leg, and a soft knee catches it.',
          nl: 'Tombé betekent gevallen. Je laat je hele gewicht op één been komen, en een zachte knie vangt het op.',
          ru: 'Томбе значит падение. Весь вес уходит на одну ногу, и мягкое колено его подхватывает.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Reach the right foot forward, and bend the left knee.',
              nl: 'Reik met rechts naar voren en buig je linkerknie.',
              ru: 'Вытяните правую ногу вперёд и согните левое колено.',
            },
          },
          {
            count: 2.55,
            say: {
              en: 'Let your weight go forward, through toes, ball and heel.',
              nl: 'Laat je gewicht naar voren gaan: tenen, bal, hiel.',
              ru: 'Отпустите вес вперёд, с носка на всю стопу.',
            },
          },
          {
            count: 3,
            say: {
              en: 'Sink onto the right leg, knee over toes. The left carries nothing.',
              nl: 'Zak op rechts, je knie boven je tenen. Links draagt niets.',
              ru: 'Плие на правой, колено над носком. На левой веса нет.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: {
          ...tombeLanding,
          pelvis: { forward: 36 },
          lowerBack: { forward: 4 },
          upperBack: { forward: 12 },
          head: { forward: 15 },
        },
        guides: ['plumbLine'],
        say: {
          en: 'Do not let your chest fall too. The step turns into a stumble.',
          nl: 'Laat je borst niet meevallen. Dan lijkt het of je struikelt.',
          ru: 'Не роняйте корпус вслед за ногой: выйдет, будто вы споткнулись.',
        },
        correction: {
          en: 'Send your hips over the foot, and keep your back lifted.',
          nl: 'Breng je heupen boven je voet en houd je rug rechtop.',
          ru: 'Подайте таз на опорную ногу, а спину держите высоко.',
        },
      },
      practice: {
        say: {
          en: 'Your turn. Right, then left.',
          nl: 'Nu jij. Rechts, dan links.',
          ru: 'Ваша очередь. Правой, потом левой.',
        },
      },
    },
    cues: [
      {
        en: 'Reach right, and tombé. Push back, and close.',
        nl: 'Reik met rechts, en tombé. Duw terug en sluit.',
        ru: 'Правая вперёд, и томбе. Вернулись, закрыли.',
      },
      {
        en: 'Reach left, and over. Back, and close.',
        nl: 'Reik met links, en erop. Terug en sluit.',
        ru: 'Левая вперёд, и на неё. Назад, закрыли.',
      },
      { en: 'Right again, without a sound.', nl: 'Weer rechts, zonder geluid.', ru: 'Снова правой, совсем беззвучно.' },
      { en: 'And left, with your eyes up.', nl: 'En links, met je blik vooruit.', ru: 'И левой, не опуская глаз.' },
    ],
    easier: {
      en: 'Take a short step onto a slightly bent knee, with the free toes on the floor.',
      nl: 'Neem een korte stap op een licht gebogen knie, met je vrije tenen op de vloer.',
      ru: 'Делайте короткий шаг на чуть согнутое колено, оставляя свободный носок на полу.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      view: { yaw: 85 },
      poster: 3,
      keys: alternating(8, chainSteps(first, tombeAndReturn).keys),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: alternating(8, chainSteps(first, tombeAndReturn.map(withToesOnFloor)).keys),
        maxPlie: 30,
        maxLegHeight: 'floor',
        stanceScale: 0.75,
      },
      setup: {
        en: 'First position. The step will be short, the bend slight.',
        nl: 'Eerste positie. De stap wordt kort, de buiging licht.',
        ru: 'Первая позиция. Шаг будет коротким, плие неглубоким.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'pique-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: piqué', nl: 'Uitleg: piqué', ru: 'Урок: пике' },
    termIds: ['pique', 'fondu', 'cou-de-pied', 'demi-pointe'],
    setup: {
      en: 'Stand on the left leg, arms wide, right foot pointed to the side.',
      nl: 'Sta op links, armen wijd, je rechtervoet gestrekt opzij.',
      ru: 'Стойте на левой, руки раскрыты, правая в стороне на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Piqué means pricked. You step onto the ball of the foot, with a leg as straight as a pin.',
          nl: 'Piqué betekent geprikt. Je stapt op de bal van je voet, met een been zo recht als een speld.',
          ru: 'Пике значит укол. Вы шагаете сразу на полупальцы, и нога прямая, как игла.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            guides: ['legLine'],
            say: {
              en: 'Bend the left knee. The right leg reaches out, fully stretched.',
              nl: 'Buig je linkerknie. Je rechterbeen reikt uit, helemaal gestrekt.',
              ru: 'Плие на левой. Правая тянется в сторону, колено прямое.',
            },
          },
          {
            count: 2.5,
            say: {
              en: 'Push off and arrive on top of it, left foot behind the ankle.',
              nl: 'Zet af en kom erbovenop, met je linkervoet achter je enkel.',
              ru: 'Оттолкнитесь и встаньте на неё, левая стопа сзади у щиколотки.',
            },
          },
          {
            count: 5.5,
            say: {
              en: 'Lower the heel quietly. Now you can return to the left.',
              nl: 'Laat je hiel stil zakken. Links is vrij om terug te gaan.',
              ru: 'Тихо опустите пятку. Левая свободна для шага обратно.',
            },
          },
        ],
      },
      mistake: {
        count: 2.5,
        pose: { ...pique, plie: 42, rise: 0.55, pelvis: { forward: 10 } },
        say: {
          en: 'Do not step onto a bent knee and then climb up.',
          nl: 'Stap niet op een gebogen knie om daarna omhoog te klimmen.',
          ru: 'Не шагайте на согнутое колено, чтобы потом выпрямиться.',
        },
        correction: {
          en: 'The leg you leave does the pushing. The one you step on stays straight.',
          nl: 'Het been dat je verlaat, zet af. Het been waarop je stapt, blijft recht.',
          ru: 'Толкает та нога, с которой вы уходите. Другая остаётся прямой.',
        },
      },
      practice: {
        say: {
          en: 'Together, from side to side.',
          nl: 'Samen, heen en weer.',
          ru: 'Вместе, из стороны в сторону.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, and up on the right. Stay, and lower.',
        nl: 'Buig, en op rechts. Blijf, en zak.',
        ru: 'Плие, и на правую. Стоим, и мягко вниз.',
      },
      {
        en: 'Bend, and up on the left. Stay, and down.',
        nl: 'Buig, en op links. Blijf, en omlaag.',
        ru: 'Плие, и на левую. Стоим, опускаемся.',
      },
      {
        en: 'To the right. Bring your hips with you.',
        nl: 'Naar rechts. Neem je heupen mee.',
        ru: 'Вправо. Таз идёт вместе с ногой.',
      },
      {
        en: 'And left, onto a long, straight leg.',
        nl: 'En links, op een lang, recht been.',
        ru: 'И влево, на длинную прямую ногу.',
      },
    ],
    easier: {
      en: 'Hold a chair with both hands, and take a small step onto a low rise.',
      nl: 'Houd een stoel met beide handen vast en stap klein, op een lage halve teen.',
      ru: 'Держитесь за стул обеими руками и делайте небольшой шаг на низкие полупальцы.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      poster: 2.5,
      keys: alternating(8, [
        at(0, tenduSide),
        at(1, createReach('side')),
        through(1.8, createTransfer('demiPointe', 0.4)),
        at(2.5, pique, { hold: 1.5 }),
        at(5.5, { ...pique, rise: 0 }),
        at(7, mirror(tenduSide)),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 32,
        maxRise: 0.4,
        maxLegHeight: 'floor',
        stanceScale: 0.35,
        view: 'back',
      },
      setup: {
        en: 'Both hands on a chair or wall, right foot pointed to the side.',
        nl: 'Beide handen op een stoel of aan de muur, rechtervoet opzij.',
        ru: 'Обе руки на стуле или стене, правая нога в стороне на носке.',
      },
      cues: ['same', 'same', 'same', 'same'],
      lesson: { mistake: { pose: { ...pique, plie: 58, rise: 0.3, pelvis: { forward: 10 } } } },
    },
  },
  {
    id: 'polka-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Lesson: polka', nl: 'Uitleg: polka', ru: 'Урок: полька' },
    termIds: ['polka', 'first-position'],
    setup: {
      en: 'First position, hands on hips, with room to your right.',
      nl: 'Eerste positie, handen op je heupen, ruimte rechts van je.',
      ru: 'Первая позиция, руки на поясе. Справа нужно место.',
    },
    lesson: {
      watch: {
        say: {
          en: 'The polka is a Bohemian folk dance: a little lift, then step, together, step.',
          nl: 'De polka is een Boheemse volksdans: even omhoog, en dan stap, sluit, stap.',
          ru: 'Полька родом из Чехии: лёгкий взлёт, а потом шаг, приставка, шаг.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 3,
            say: {
              en: 'Hop on the left leg, and land softly with the right reaching out.',
              nl: 'Hup op links en land zacht, terwijl rechts opzij reikt.',
              ru: 'Подскок на левой. Приземляясь, вытяните правую в сторону.',
            },
          },
          {
            count: 4.8,
            say: {
              en: 'Step to the right, and bring the left foot in on demi-pointe.',
              nl: 'Stap naar rechts en sluit links aan op de halve teen.',
              ru: 'Шаг вправо, и приставьте левую на полупальцах.',
            },
          },
          {
            count: 6,
            say: {
              en: 'Step right again and bend. This is the leg that hops next.',
              nl: 'Stap weer naar rechts en buig. Op dit been komt de volgende hup.',
              ru: 'Ещё шаг вправо, в плие. На этой ноге будет новый подскок.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: { ...polkaLanding, rightLeg: danglingLeg },
        guides: ['legLine'],
        say: {
          en: 'Do not forget the free foot and leave it dangling.',
          nl: 'Vergeet je vrije voet niet: laat hem niet bungelen.',
          ru: 'Не забывайте о свободной ноге: она не должна болтаться.',
        },
        correction: {
          en: 'Stretch the knee and toes towards where you are going.',
          nl: 'Strek je knie en je tenen in de richting waar je heen gaat.',
          ru: 'Вытяните колено и носок туда, куда собираетесь шагнуть.',
        },
      },
      practice: { say: { en: 'Dance it with me.', nl: 'Dans met me mee.', ru: 'Станцуем вместе.' } },
    },
    cues: [
      {
        en: 'Ready, and hop, step, together, step. Hop, step, together, step.',
        nl: 'Klaar, en hup, stap, sluit, stap. Hup, stap, sluit, stap.',
        ru: 'Готовы, и подскок, шаг, вместе, шаг. Подскок, шаг, вместе, шаг.',
      },
      {
        en: 'Once more to the right, light and cheerful, and back to the left.',
        nl: 'Nog eens naar rechts, licht en vrolijk, en terug naar links.',
        ru: 'Ещё раз вправо, легко и весело, и обратно влево.',
      },
    ],
    easier: {
      en: 'Lift the heel in place of the hop, and keep the free toes on the floor.',
      nl: 'Til je hiel op in plaats van te huppen, en houd je vrije tenen op de vloer.',
      ru: 'Вместо подскока приподнимайте пятку, а свободный носок оставляйте на полу.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: { ...chainSteps(firstHandsOnHips, hoppedPolkas), repeats: 2, view: 'front', poster: 2.55 },
    easierVariant: {
      cautions: ['balance'],
      movement: { ...chainSteps(firstHandsOnHips, steppedPolkas), maxRise: 0.45 },
      setup: 'same',
      lesson: {
        breakdown: {
          holds: [
            {
              count: 2.55,
              say: {
                en: 'Point the right foot. Lift the left heel a little, and lower it.',
                nl: 'Strek rechts opzij. Til je linkerhiel even op en zet hem neer.',
                ru: 'Правая на носке. Приподнимите левую пятку и опустите.',
              },
            },
            {
              count: 4.8,
              say: {
                en: 'Step to the right, and bring the left foot in.',
                nl: 'Stap naar rechts en sluit links aan.',
                ru: 'Шагните вправо и приставьте левую.',
              },
            },
            {
              count: 6,
              say: {
                en: 'Step right again, with a soft knee. The left points the way back.',
                nl: 'Stap weer naar rechts, met een zachte knie. Links wijst de weg terug.',
                ru: 'Ещё шаг вправо, колено мягкое. Левая показывает путь назад.',
              },
            },
          ],
        },
        mistake: { pose: { ...softTendu, rightLeg: danglingLeg } },
      },
      cues: [
        {
          en: 'Ready, and lift, step, together, step. Lift, step, together, step.',
          nl: 'Klaar, en op, stap, sluit, stap. Op, stap, sluit, stap.',
          ru: 'Готовы, и вверх, шаг, вместе, шаг. Вверх, шаг, вместе, шаг.',
        },
        'same',
      ],
    },
  },
];
