import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { arm, arms, at, legs, stand, through, type Pose } from '../../poses';
import { applyArms, applyPlie, applyRise, firstHandsOnHips, PROFILE_VIEW } from '../barre/poses';

const firstPlie = applyPlie(firstHandsOnHips);
const fifth = applyArms(stand.fifth, arm.onHip);
const sousSus = applyArms(stand.sousSus, arm.onHip);
const feetApart: Pose = { ...applyRise(stand.fourth), ...arms(arm.onHip) };

function createSousSusKeys(closed: Pose): Movement['keys'] {
  return [
    at(0, closed),
    at(2, applyPlie(closed)),
    at(3, sousSus, { hold: 2, slides: ['rightLeg', 'leftLeg'] }),
    at(6.5, applyPlie(closed), { slides: ['rightLeg', 'leftLeg'] }),
  ];
}

export const RISE_LESSONS: ExerciseEntry[] = [
  {
    id: 'rise-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Lesson: rise', nl: 'Uitleg: élevé', ru: 'Урок: элеве' },
    termIds: ['rise', 'demi-pointe', 'first-position'],
    setup: {
      en: 'Heels together, toes apart. Left hand on a chair or wall.',
      nl: 'Hielen samen, tenen uit elkaar. Linkerhand op een stoel of aan de muur.',
      ru: 'Пятки вместе, носки врозь. Левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'A rise, or élevé, lifts you onto the balls of the feet. Watch: the knees never bend.',
          nl: 'Élevé betekent opgetild: je komt op de bal van je voeten. Kijk, de knieën buigen niet.',
          ru: 'Элеве значит подъём: вы встаёте на подушечки стоп. Смотрите, колени не сгибаются.',
        },
      },
      breakdown: {
        view: 'feet',
        holds: [
          {
            count: 0.75,
            say: {
              en: 'Spread your toes, and peel both heels off the floor.',
              nl: 'Spreid je tenen en rol beide hielen van de vloer.',
              ru: 'Расправьте пальцы и плавно оторвите пятки от пола.',
            },
          },
          {
            count: 1.5,
            say: {
              en: 'Go higher, with all ten toes flat. This is demi-pointe.',
              nl: 'Ga hoger, met alle tien je tenen plat. Dit heet de halve teen.',
              ru: 'Ещё выше, все пальцы лежат на полу. Это полупальцы.',
            },
          },
          {
            count: 1.5,
            view: PROFILE_VIEW,
            guides: ['plumbLine'],
            say: {
              en: 'You go straight up, like a lift, without leaning.',
              nl: 'Je gaat recht omhoog, als een lift, zonder te leunen.',
              ru: 'Вы едете прямо вверх, как в лифте, без наклона.',
            },
          },
          {
            count: 4,
            view: PROFILE_VIEW,
            guides: ['plumbLine'],
            say: {
              en: 'Lower slowly, as if your head could stay up there.',
              nl: 'Zak langzaam, alsof je hoofd boven wil blijven.',
              ru: 'Медленно опуститесь, а макушка будто остаётся наверху.',
            },
          },
        ],
      },
      mistake: {
        count: 1.5,
        pose: { ...applyRise(stand.first), ...legs({ ...stand.first.rightLeg, ankleOut: 30 }) },
        view: { yaw: -45, pitch: 8, closeUp: 'feet' },
        guides: ['legLine'],
        say: {
          en: 'Do not roll onto the little toes. That strains the ankles.',
          nl: 'Rol niet naar je kleine tenen. Zo verzwik je je enkels.',
          ru: 'Не заваливайтесь на мизинцы: так легко подвернуть ногу.',
        },
        correction: {
          en: 'Press through the big and second toes, even if you rise less.',
          nl: 'Duw via je grote en tweede teen, ook als je dan minder hoog komt.',
          ru: 'Опирайтесь на большой и второй пальцы, пусть выйдет и ниже.',
        },
      },
      practice: {
        say: { en: 'Rise with me, twice.', nl: 'Kom twee keer mee omhoog.', ru: 'Поднимемся вместе, два раза.' },
      },
    },
    cues: [
      {
        en: 'Heels up, and stay. Now slowly down, without a sound.',
        nl: 'Hielen omhoog, en blijf. Nu langzaam en stil omlaag.',
        ru: 'Пятки вверх, постоим. Теперь медленно и тихо вниз.',
      },
      {
        en: 'Up again, over the big toes. Stay tall as you lower.',
        nl: 'Weer op, boven je grote tenen. Blijf lang als je zakt.',
        ru: 'Снова вверх, щиколотки ровные. И вниз, не оседая.',
      },
    ],
    easier: {
      en: 'Lift the heels only halfway.',
      nl: 'Til je hielen maar half op.',
      ru: 'Поднимайте пятки только наполовину.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: [
        at(0, stand.first),
        through(0.75, { ...stand.first, rise: 0.5 }),
        at(1.5, applyRise(stand.first), { hold: 0.6 }),
        at(3.6, stand.first, { hold: 0.4 }),
      ],
    },
  },
  {
    id: 'releve-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Lesson: relevé', nl: 'Uitleg: relevé', ru: 'Урок: релеве' },
    termIds: ['releve', 'demi-plie', 'demi-pointe', 'first-position'],
    setup: {
      en: 'Stand in first, with your left hand on a chair or wall.',
      nl: 'Sta in de eerste, met je linkerhand op een stoel of aan de muur.',
      ru: 'Встаньте в первую позицию, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Relevé means raised. Watch: it is a rise that starts and ends in a plié.',
          nl: 'Relevé betekent opgeheven. Kijk: het is een élevé die begint en eindigt in plié.',
          ru: 'Релеве значит поднятый. Смотрите: подъём на полупальцы из плие и обратно в плие.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            guides: ['kneeOverToes'],
            say: {
              en: 'Bend, with the heels down. This is your spring.',
              nl: 'Buig, met je hielen op de vloer. Dit is je veer.',
              ru: 'Присядьте, не отрывая пяток. Это ваша пружина.',
            },
          },
          {
            count: 3,
            guides: ['legLine'],
            say: {
              en: 'Push the floor away. Knees and ankles stretch in one go.',
              nl: 'Duw de vloer weg. Knieën en enkels strekken in één keer.',
              ru: 'Оттолкнитесь от пола: колени и стопы вытягиваются разом.',
            },
          },
          {
            count: 6,
            guides: ['kneeOverToes'],
            say: {
              en: 'Roll the heels down, and let the knees catch you softly.',
              nl: 'Rol je hielen omlaag en vang jezelf zacht op in je knieën.',
              ru: 'Опустите пятки и мягко примите вес, сгибая колени.',
            },
          },
          {
            count: 8,
            say: {
              en: 'Then straighten, and you are ready again.',
              nl: 'Strek dan, en je staat weer klaar.',
              ru: 'Выпрямитесь, и можно начинать снова.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: { ...firstHandsOnHips, rise: 0.8, plie: 42 },
        guides: ['legLine'],
        say: {
          en: 'Knees that stay bent at the top will make you wobble.',
          nl: 'Blijven je knieën bovenin gebogen, dan ga je wiebelen.',
          ru: 'Если наверху колени остались согнуты, вас будет качать.',
        },
        correction: {
          en: 'Draw the thighs up until each leg is one straight line.',
          nl: 'Trek je bovenbenen op tot elk been één rechte lijn is.',
          ru: 'Подтяните бёдра, чтобы каждая нога стала прямой линией.',
        },
      },
      practice: {
        say: { en: 'Two relevés, together.', nl: 'Twee relevés, samen.', ru: 'Два релеве, вместе.' },
      },
    },
    cues: [
      {
        en: 'Bend, and push up. Stay there. Softly down, and stretch.',
        nl: 'Buig, en duw omhoog. Blijf daar. Zacht omlaag, en strek.',
        ru: 'Плие, и толчок вверх. Стоим. Мягко вниз, и выпрямились.',
      },
      {
        en: 'Plié, and up on long knees. Melt down, and stand tall.',
        nl: 'Plié, en op met lange knieën. Smelt omlaag, en sta lang.',
        ru: 'Плие, и вверх на прямые ноги. Плавно вниз, и выросли.',
      },
    ],
    easier: {
      en: 'Start and finish in a very small plié.',
      nl: 'Begin en eindig in een heel kleine plié.',
      ru: 'Начинайте и заканчивайте совсем неглубоким плие.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32 },
      setup: {
        en: 'First position, left hand on a chair or wall. Bend only a little.',
        nl: 'Eerste positie, linkerhand op een stoel of aan de muur. Buig maar een beetje.',
        ru: 'Первая позиция, левая рука на стуле или стене. Приседайте неглубоко.',
      },
      cues: ['same', 'same'],
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: 0, pitch: 8 },
      poster: 3,
      keys: [
        at(0, firstHandsOnHips),
        at(2, firstPlie),
        at(3, applyRise(firstHandsOnHips), { hold: 1.5 }),
        at(6, firstPlie),
        at(7.5, firstHandsOnHips, { hold: 0.5 }),
      ],
    },
  },
  {
    id: 'sous-sus-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Lesson: sous-sus', nl: 'Uitleg: sous-sus', ru: 'Урок: су-сю' },
    termIds: ['sous-sus', 'demi-plie', 'demi-pointe', 'fifth-position'],
    setup: {
      en: 'Left hand on a chair or wall. Fifth position: right heel by the left toes.',
      nl: 'Linkerhand op een stoel of aan de muur. Vijfde positie: rechterhiel bij je linkertenen.',
      ru: 'Левая рука на стуле или стене. Пятая позиция: правая пятка у левого носка.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Sous-sus means under, over. Watch the feet draw together as she rises.',
          nl: 'Sous-sus betekent onder, boven. Kijk hoe de voeten bij het opgaan naar elkaar trekken.',
          ru: 'Су-сю значит под и над. Смотрите, как на подъёме стопы собираются вместе.',
        },
      },
      breakdown: {
        view: 'feet',
        holds: [
          {
            count: 2,
            say: {
              en: 'Bend with the feet crossed, and equal weight on both.',
              nl: 'Buig met gekruiste voeten, je gewicht op allebei.',
              ru: 'Сделайте плие. Стопы скрещены, вес поровну на обеих.',
            },
          },
          {
            count: 3,
            say: {
              en: 'Push up, and pull both feet in, one behind the other.',
              nl: 'Duw omhoog en trek beide voeten in, de een achter de ander.',
              ru: 'Поднимитесь и стяните стопы под себя, одну за другую.',
            },
          },
          {
            count: 3,
            view: 'front',
            say: {
              en: 'Zip the inner thighs together, so two legs look like one.',
              nl: 'Rits je dijen dicht, zodat twee benen er één lijken.',
              ru: 'Сомкните бёдра, чтобы две ноги казались одной.',
            },
          },
          {
            count: 6.5,
            say: {
              en: 'Let the feet ease apart, and lower into your plié.',
              nl: 'Laat je voeten iets uit elkaar gaan en zak in plié.',
              ru: 'Чуть отпустите стопы и сойдите в плие.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: feetApart,
        view: { yaw: -50, pitch: 10, closeUp: 'feet' },
        say: {
          en: 'A gap between the feet leaves you swaying.',
          nl: 'Met een gat tussen je voeten blijf je wankelen.',
          ru: 'Если между стопами остался просвет, устоять трудно.',
        },
        correction: {
          en: 'Bring both feet under you, until the legs touch.',
          nl: 'Breng beide voeten onder je, tot je benen elkaar raken.',
          ru: 'Соберите стопы под собой, чтобы ноги соприкоснулись.',
        },
      },
      practice: {
        say: { en: 'Now you. Right foot in front.', nl: 'Nu jij. Rechtervoet voor.', ru: 'Теперь вы. Правая впереди.' },
      },
    },
    cues: [
      {
        en: 'Plié, and draw together. Hold it. And down, and stretch.',
        nl: 'Plié, en trek samen. Houd vast. En omlaag, en strek.',
        ru: 'Плие, и собрали стопы. Держим. И вниз, и выпрямились.',
      },
      {
        en: 'Bend, and up, as narrow as a candle. And lower softly.',
        nl: 'Buig, en op, zo smal als een kaars. En zacht weer neer.',
        ru: 'Присели, и вверх, стройно, как свеча. И мягко вниз.',
      },
    ],
    easier: {
      en: 'Cross the feet only halfway, in third, and keep the plié small.',
      nl: 'Kruis je voeten maar half, in de derde, en houd de plié klein.',
      ru: 'Скрестите стопы лишь наполовину, в третью позицию, и приседайте неглубоко.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, keys: createSousSusKeys(applyArms(stand.third, arm.onHip)) },
      setup: {
        en: 'Left hand on a chair or wall. Third position, right in front, and a small plié.',
        nl: 'Linkerhand op een stoel of aan de muur. Derde positie, rechts voor, en een kleine plié.',
        ru: 'Левая рука на стуле или стене. Третья позиция, правая впереди, плие неглубокое.',
      },
      cues: ['same', 'same'],
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: -10 },
      poster: 3,
      keys: createSousSusKeys(fifth),
    },
  },
];
