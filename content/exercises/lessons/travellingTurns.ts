import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, createLeftLegPose, fondu, leg, legs, link, mirror, through, turnStep } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { createCrossingKeys } from '../centre/phrases';
import { turnPreparation } from '../centre/poses';
import { doubleChaines, lowChaines } from '../centre/steps';

const FLOOR_VIEW = { yaw: 0, pitch: 12 };

/** Slightly forward, which recovers the ground that the coupé loses. */
const stepOut = link(2, [
  through(1, { ...legs(leg.standing(0.17, 0.04), leg.standing(0.17, -0.04)), ...fondu, ...arms(arm.side) }),
  at(2, mirror(turnPreparation)),
]);

export const TRAVELLING_TURN_LESSONS: ExerciseEntry[] = [
  {
    id: 'chaines-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['feet', 'core', 'legs'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: chaînés', nl: 'Uitleg: chaînés', ru: 'Урок: шене' },
    termIds: ['chaines', 'spotting', 'demi-pointe'],
    setup: {
      en: 'Point the right foot side, with two metres free that way.',
      nl: 'Strek je rechtervoet opzij, met daar twee meter ruimte.',
      ru: 'Правая нога в стороне. Справа нужны два свободных метра.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Chaînés means chained. Every step is half a turn, and the halves join like links along a straight line.',
          nl: 'Chaînés betekent geketend. Elke stap is een halve draai, en ze haken als schakels in elkaar, op één lijn.',
          ru: 'Шене значит цепочка. Каждый шаг даёт пол-оборота, и они сцепляются, как звенья, по прямой.',
        },
      },
      breakdown: {
        view: FLOOR_VIEW,
        guides: ['travelPath'],
        holds: [
          {
            count: 2,
            say: {
              en: 'Step onto the ball of the right foot, and spot the right wall.',
              nl: 'Stap op de bal van je rechtervoet en spot de rechtermuur.',
              ru: 'Шаг на полупальцы правой. Точка на правой стене.',
            },
          },
          {
            count: 3,
            say: {
              en: 'Half a turn right. Put the left foot down close by, arms rounded.',
              nl: 'Een halve draai rechtsom. Zet links er vlak naast, armen rond.',
              ru: 'Пол-оборота вправо. Левая встаёт рядом, руки собраны.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Another half onto the right foot, and find the wall again.',
              nl: 'Nog een halve op rechts, en vind de muur terug.',
              ru: 'Ещё пол-оборота на правую, и снова найдите точку.',
            },
          },
        ],
      },
      mistake: {
        count: 4,
        pose: {
          ...legs({ ...leg.standing(0.2), turnout: 25 }),
          ...arms(arm.front),
          plie: 20,
          rise: 0.6,
          head: { turn: 55 },
        },
        say: {
          en: 'Do not let the feet spread. Wide steps make you lurch.',
          nl: 'Laat je voeten niet uit elkaar gaan. Met grote passen ga je slingeren.',
          ru: 'Не расставляйте ноги: от широких шагов вас будет мотать.',
        },
        correction: {
          en: 'Keep the heels almost touching, and the knees straight.',
          nl: 'Houd je hielen bijna tegen elkaar en je knieën gestrekt.',
          ru: 'Пятки почти касаются друг друга, колени вытянуты.',
        },
      },
      practice: {
        say: { en: 'Slowly, there and back.', nl: 'Rustig aan, heen en terug.', ru: 'Не спеша, туда и обратно.' },
      },
    },
    cues: [
      {
        en: 'Bend, step right, and half a turn on every step.',
        nl: 'Buig, stap rechts, en op elke pas een halve draai.',
        ru: 'Плие, шаг вправо, и пол-оборота на каждый шаг.',
      },
      {
        en: 'Now to the left, and spot the left wall.',
        nl: 'Nu naar links, en spot de linkermuur.',
        ru: 'Теперь влево, точка на левой стене.',
      },
      {
        en: 'Right again, in tiny, even steps.',
        nl: 'Weer rechts, in kleine, gelijke pasjes.',
        ru: 'Снова вправо, мелко и ровно.',
      },
      {
        en: 'And home. Then let your head settle.',
        nl: 'En terug. Kom daarna even bij.',
        ru: 'И обратно. Потом немного постойте.',
      },
    ],
    easier: {
      en: 'Make one turn each way, with low heels and a rest after it.',
      nl: 'Maak naar elke kant één draai, met lage hielen en daarna rust.',
      ru: 'Делайте по одному повороту в каждую сторону, на низких полупальцах и с отдыхом.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: { counts: 16, repeats: 2, view: 'front', poster: 4, keys: createCrossingKeys([doubleChaines]) },
    easierVariant: {
      cautions: ['balance'],
      movement: {
        keys: createCrossingKeys([lowChaines, link(2, [at(1.5, mirror(turnPreparation))])]),
        maxPlie: 34,
        maxRise: 0.35,
        maxLegHeight: 'floor',
      },
      setup: {
        en: 'Right foot to the side. Just one turn each way, heels low.',
        nl: 'Rechtervoet opzij. Eén draai per kant, met lage hielen.',
        ru: 'Правая в стороне. По одному повороту, пятки невысоко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'pique-turn-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: piqué turn', nl: 'Uitleg: piqué-draai', ru: 'Урок: тур пике' },
    termIds: ['pique-turn', 'pique', 'retire', 'spotting', 'en-dedans'],
    setup: {
      en: 'Right foot pointed side, right arm rounded. Look to the right.',
      nl: 'Rechtervoet opzij, rechterarm rond. Kijk naar rechts.',
      ru: 'Правая нога в стороне, правая рука впереди. Взгляд вправо.',
    },
    lesson: {
      watch: {
        say: {
          en: 'A piqué turn is a piqué with one whole turn on top. The step itself gives you all the force you need.',
          nl: 'Een piqué-draai is een piqué met een hele draai erop. De stap zelf geeft je alle vaart die je nodig hebt.',
          ru: 'Тур пике соединяет шаг пике и полный поворот. Всю нужную силу даёт сам шаг.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.8,
            say: {
              en: 'Push from the left leg onto a straight right one, and open the arms.',
              nl: 'Zet af van links, stap op een gestrekt rechterbeen en open je armen.',
              ru: 'Оттолкнитесь левой, шагните на прямую правую и раскройте руки.',
            },
          },
          {
            count: 3.6,
            say: {
              en: 'Turn to the right, with the left toes behind the knee and the arms closed.',
              nl: 'Draai rechtsom, met je linkertenen achter je knie en je armen dicht.',
              ru: 'Поворот вправо: левый носок сзади под коленом, руки собраны.',
            },
          },
          {
            count: 5,
            say: {
              en: 'Come down on the left, directly under you. The right is ready again.',
              nl: 'Kom neer op links, recht onder je. Rechts is alweer klaar.',
              ru: 'Опуститесь на левую, точно под собой. Правая снова готова.',
            },
          },
        ],
      },
      mistake: {
        count: 3.6,
        pose: {
          ...createLeftLegPose(leg.lowRetire('back')),
          ...arms(arm.front),
          plie: 40,
          rise: 0.5,
          pelvis: { forward: 10 },
          upperBack: { right: 10 },
          head: gaze.right,
        },
        say: {
          en: 'Do not let the standing knee give way as you step onto that leg.',
          nl: 'Laat je standknie niet inzakken als je op dat been stapt.',
          ru: 'Не подгибайте опорное колено, когда встаёте на ногу.',
        },
        correction: {
          en: 'Arrive on a straight leg, with your body right above it.',
          nl: 'Kom aan op een gestrekt been, met je romp er recht boven.',
          ru: 'Встаньте на прямую ногу, корпус держите точно над ней.',
        },
      },
      practice: {
        say: {
          en: 'Now one each way with me.',
          nl: 'Nu samen, één per kant.',
          ru: 'Теперь вместе, вправо и влево.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, step up and turn right. Down, and step out.',
        nl: 'Buig, stap op en draai rechtsom. Neer, stap uit.',
        ru: 'Плие, шаг, поворот вправо. Вниз, и вышли.',
      },
      {
        en: 'Bend, and to the left. Down, and step out.',
        nl: 'Buig, en naar links. Neer, en stap uit.',
        ru: 'Плие, и влево. Опустились, и шаг в сторону.',
      },
      {
        en: 'Right again. Eyes on the side wall.',
        nl: 'Weer rechts. Je blik op de zijmuur.',
        ru: 'Снова вправо. Взгляд на боковую стену.',
      },
      {
        en: 'And left, as tall as you can be.',
        nl: 'En links, zo lang als je kunt.',
        ru: 'И влево, вырастая как можно выше.',
      },
    ],
    easier: {
      en: 'Step onto a low rise with the foot at the ankle, and stay facing the front.',
      nl: 'Stap op een lage halve teen met je voet bij de enkel, en draai niet.',
      ru: 'Шагайте на низкие полупальцы со стопой у щиколотки, без поворота.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      poster: 3.6,
      keys: createCrossingKeys([turnStep.piqueTurn, stepOut]),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { turnScale: 0, maxPlie: 34, maxRise: 0.4, maxRetire: 0.06, maxLegHeight: 'floor' },
      setup: 'same',
      lesson: {
        watch: {
          say: {
            en: 'A piqué turn is a piqué with a turn on top. We learn its footwork and arms, and leave the turn for later.',
            nl: 'Een piqué-draai is een piqué met een draai erop. Wij leren de voeten en de armen; de draai komt later.',
            ru: 'Тур пике соединяет шаг пике и поворот. Мы разучим работу ног и рук, а поворот оставим на потом.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1.8,
              say: {
                en: 'Step onto a straight right leg, with the heel just lifted.',
                nl: 'Stap op een gestrekt rechterbeen, je hiel net van de vloer.',
                ru: 'Шагните на прямую правую ногу, чуть приподняв пятку.',
              },
            },
            {
              count: 3.6,
              say: {
                en: 'Bring the left toes behind the ankle, and close the arms.',
                nl: 'Breng je linkertenen achter je enkel en sluit je armen.',
                ru: 'Левый носок сзади у щиколотки, руки собраны.',
              },
            },
            {
              count: 5,
              say: {
                en: 'Step down on the left, and point the right foot again.',
                nl: 'Stap neer op links en strek rechts weer opzij.',
                ru: 'Опуститесь на левую и снова откройте правую на носок.',
              },
            },
          ],
        },
      },
      cues: [
        {
          en: 'Soften, step right and stay. Down, and step out.',
          nl: 'Buig licht, stap rechts en blijf. Neer, stap uit.',
          ru: 'Чуть присели, шаг вправо, стоим. Вниз, вышли.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
];
