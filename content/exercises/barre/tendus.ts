import type { ExerciseEntry } from '../../entry';
import { at, leg, stand, through, type Pose } from '../../poses';
import { createDemiTendu, createTendu, firstArmsLowSide, firstHandsOnHips, FRONT_AND_BACK_VIEW } from './poses';

const ballOfFootBehind: Pose = { ...stand.first, rightLeg: { ...leg.demiTendu('back'), point: 0.5 } };

export const TENDUS: ExerciseEntry[] = [
  {
    id: 'tendu-to-the-side',
    level: 'beginner',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: [],
    isFree: true,
    title: { en: 'Tendu to the side', nl: 'Tendu opzij', ru: 'Батман тандю в сторону' },
    aliases: ['battement tendu à la seconde', 'tendu de côté', 'тандю', 'тендю'],
    termIds: ['tendu', 'first-position', 'a-la-seconde'],
    setup: {
      en: 'First position, left hand on a chair or wall, right on your hip.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur, rechts in je zij.',
      ru: 'Первая позиция, левая рука на стуле или стене, правая на поясе.',
    },
    cues: [
      {
        en: 'Slide the right foot sideways onto its ball, then point. Back to the ball, and close.',
        nl: 'Schuif rechts opzij tot op de bal van je voet en strek je tenen. Terug op de bal en sluit.',
        ru: 'Правая стопа скользит в сторону: на полупальцы, на носок. На полупальцы, и закройте.',
      },
      {
        en: 'Keep the toes long. Do not curl them under.',
        nl: 'Houd je tenen lang, krul ze niet om.',
        ru: 'Пальцы длинные, не поджимайте их.',
      },
      {
        en: 'The left foot: ball, point, ball, close. Your weight stays on the right.',
        nl: 'Links: bal, tenen, bal, sluit. Je gewicht blijft op rechts.',
        ru: 'Левая: полупальцы, носок, полупальцы, в позицию. Вес на правой ноге.',
      },
      {
        en: 'Polish the floor with your sole. This is how strong feet are made.',
        nl: 'Poets de vloer met je voetzool. Zo krijg je sterke voeten.',
        ru: 'Скользите с нажимом, будто натираете пол. Так стопы и становятся сильными.',
      },
    ],
    easier: {
      en: 'Stop at the ball of the foot.',
      nl: 'Ga niet verder dan de bal van je voet.',
      ru: 'Выводите стопу только до полупальцев.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      barre: 'oneHand',
      view: 'front',
      alternateView: 'feet',
      poster: 3.5,
      keys: [
        at(0, firstHandsOnHips, { hold: 0.5 }),
        at(2, createDemiTendu(firstHandsOnHips, 'side')),
        at(3, createTendu(firstHandsOnHips, 'side'), { hold: 1.5 }),
        at(5.5, createDemiTendu(firstHandsOnHips, 'side')),
        at(7, firstHandsOnHips, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, firstHandsOnHips, { hold: 0.5 }),
          at(3, createDemiTendu(firstHandsOnHips, 'side'), { hold: 1.5 }),
          at(7, firstHandsOnHips, { hold: 1 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Slide the right foot sideways until only its ball is down. Stay, and slide it home.',
          nl: 'Schuif rechts opzij tot alleen de bal van je voet nog staat. Blijf, en schuif terug.',
          ru: 'Правая стопа скользит в сторону до полупальцев. Задержитесь и верните её в позицию.',
        },
        {
          en: 'Lift the heel, and let the toes lie long on the floor.',
          nl: 'Til je hiel op en laat je tenen lang op de vloer liggen.',
          ru: 'Пятка поднимается, а пальцы спокойно лежат на полу.',
        },
        {
          en: 'The left foot: out to the ball, and close. Your weight stays on the right.',
          nl: 'Links: opzij tot op de bal, en sluit. Je gewicht blijft op rechts.',
          ru: 'Левая: на полупальцы и в позицию. Вес на правой ноге.',
        },
        'same',
      ],
    },
  },
  {
    id: 'tendu-to-the-front',
    level: 'beginner',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Tendu to the front', nl: 'Tendu naar voren', ru: 'Батман тандю вперёд' },
    aliases: ['battement tendu devant', 'тандю', 'тендю'],
    termIds: ['tendu', 'first-position', 'devant'],
    setup: {
      en: 'Heels together, left hand on a chair. A wall will do.',
      nl: 'Hielen tegen elkaar, linkerhand op een stoel. Een muur kan ook.',
      ru: 'Пятки вместе, левая рука на стуле. Подойдёт и стена.',
    },
    cues: [
      {
        en: 'Slide the right foot forward until it points. Wait, and draw it back to first.',
        nl: 'Schuif je rechtervoet naar voren tot hij gestrekt is. Wacht en trek hem terug.',
        ru: 'Выведите правую ногу по полу вперёд, на носок. Задержите и верните в первую позицию.',
      },
      {
        en: 'The heel leads the way out, and the toes lead the way home.',
        nl: 'Op de heenweg gaat je hiel voorop, op de terugweg je tenen.',
        ru: 'Вперёд ногу ведёт пятка, обратно ведёт носок.',
      },
      {
        en: 'Left foot forward. Stay tall, without leaning away from it.',
        nl: 'Linkervoet naar voren. Blijf rechtop en leun niet achterover.',
        ru: 'Левая нога вперёд. Тянитесь вверх и не отклоняйтесь назад.',
      },
      {
        en: 'One line from hip to toe. Very nice.',
        nl: 'Eén lijn van heup tot teen. Heel mooi.',
        ru: 'Одна линия от бедра до кончиков пальцев. Очень красиво.',
      },
    ],
    easier: {
      en: 'Turn out less, and slide only as far as the ball of the foot.',
      nl: 'Draai minder uit en schuif maar tot op de bal van je voet.',
      ru: 'Меньше разворачивайте стопы и выводите ногу только до полупальцев.',
    },
    music: { style: 'march', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      barre: 'oneHand',
      view: FRONT_AND_BACK_VIEW,
      alternateView: { yaw: 30, pitch: 12, closeUp: 'feet' },
      poster: 2,
      keys: [
        at(0, firstArmsLowSide, { hold: 0.25 }),
        through(1, createDemiTendu(firstArmsLowSide, 'front')),
        at(1.5, createTendu(firstArmsLowSide, 'front'), { hold: 1 }),
        through(3, createDemiTendu(firstArmsLowSide, 'front')),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxTurnout: 35,
        keys: [
          at(0, firstArmsLowSide, { hold: 0.25 }),
          at(1.5, createDemiTendu(firstArmsLowSide, 'front'), { hold: 1 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Slide the right foot a short way forward, onto its ball. Wait, and draw it back.',
          nl: 'Schuif je rechtervoet een stukje naar voren, tot op de bal. Wacht en trek hem terug.',
          ru: 'Выведите правую стопу немного вперёд, на полупальцы. Задержите и верните обратно.',
        },
        'same',
        'same',
        {
          en: 'A short slide with a straight knee is a good beginning.',
          nl: 'Een klein stukje met een gestrekte knie is een goed begin.',
          ru: 'Недалеко, зато с прямым коленом. Хорошее начало.',
        },
      ],
    },
  },
  {
    id: 'tendu-to-the-back',
    level: 'beginner',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: [],
    title: { en: 'Tendu to the back', nl: 'Tendu naar achteren', ru: 'Батман тандю назад' },
    aliases: ['battement tendu derrière', 'тандю', 'тендю'],
    termIds: ['tendu', 'first-position', 'derriere'],
    setup: {
      en: 'First position, facing a chair or a wall, with both hands on it.',
      nl: 'Eerste positie, beide handen voor je op een stoel of tegen de muur.',
      ru: 'Первая позиция лицом к стулу или стене, обе руки на опоре.',
    },
    cues: [
      {
        en: 'Send the right toes straight behind you, stay, and slide the heel back in.',
        nl: 'Schuif je rechtertenen recht naar achteren, blijf, en breng je hiel terug.',
        ru: 'Отведите правую ногу на носок точно назад, задержите и верните пяткой в позицию.',
      },
      {
        en: 'Lift your lower belly, so the back does not hollow.',
        nl: 'Span je onderbuik aan, dan wordt je rug niet hol.',
        ru: 'Подтяните живот, чтобы не прогибаться в пояснице.',
      },
      {
        en: 'Now the left, straight behind you, with the knee fully stretched.',
        nl: 'Nu links, recht achter je hiel, met een helemaal gestrekte knie.',
        ru: 'Теперь левая, по линии пятки. Колено вытянуто до конца.',
      },
      {
        en: 'You cannot see this one, so feel it. That is the start of an arabesque.',
        nl: 'Je ziet hem niet, dus voel hem. Dit is het begin van een arabesque.',
        ru: 'Эту ногу не видно, её надо чувствовать. Так начинается арабеск.',
      },
    ],
    easier: {
      en: 'Slide less far, and keep the ball of the foot down.',
      nl: 'Schuif minder ver en houd de bal van je voet op de vloer.',
      ru: 'Отводите ногу недалеко, не отрывая подушечку стопы.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      barre: 'bothHands',
      view: { yaw: -65, pitch: 6 },
      alternateView: 'feet',
      poster: 4,
      keys: [
        at(0, stand.first, { hold: 0.5 }),
        through(2, createDemiTendu(stand.first, 'back')),
        at(3, createTendu(stand.first, 'back'), { hold: 2 }),
        through(6, createDemiTendu(stand.first, 'back')),
        at(7.5, stand.first, { hold: 0.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, stand.first, { hold: 0.5 }),
          at(3, ballOfFootBehind, { hold: 2 }),
          at(7.5, stand.first, { hold: 0.5 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Slide the right foot a short way back, with its ball on the floor. Stay, and close.',
          nl: 'Schuif je rechtervoet een stukje naar achteren, de bal op de vloer. Blijf, en sluit.',
          ru: 'Отведите правую стопу немного назад, подушечка на полу. Задержите и закройте.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
];
