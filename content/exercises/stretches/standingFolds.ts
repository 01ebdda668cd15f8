import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, spine, stand, through, type Pose } from '../../poses';
import { SQUARE_HIPS_VIEW } from './poses';

const longStance: Pose = {
  ...legs(leg.standingParallel(0.09, 0.32), { ...leg.standingParallel(0.09, -0.32), turnout: 25 }),
  ...arms(arm.onHip),
};
const pyramid: Pose = {
  ...longStance,
  ...arms(arm.on('leg', 'right')),
  pelvis: { forward: 98 },
  ...spine({ forward: 34 }),
  head: { forward: 24 },
};
const pyramidPassing: Pose = { ...pyramid, pelvis: { forward: 58 }, ...spine({ forward: 6 }) };
const halfPyramid: Pose = {
  ...longStance,
  leftArm: arm.on('thigh', 'right'),
  pelvis: { forward: 50 },
  head: { forward: -8 },
};

const triangleStance: Pose = {
  ...legs(leg.standing(0.46), leg.standingParallel(0.46)),
  ...arms(arm.wide),
};
const triangle: Pose = {
  ...triangleStance,
  ...arms(arm.on('leg'), { ...arm.straight([0, 1, 0], [0, 0, 1]), inRoom: true }),
  pelvis: { right: 58, forward: 8 },
  ...spine({ right: 26 }),
  head: { turn: -15 },
};

const wideStance: Pose = { ...legs({ ...leg.standingParallel(0.44), turnout: 8 }), ...arms(arm.onHip) };
const wideFlatBack: Pose = { ...wideStance, plie: 14, pelvis: { forward: 62 }, ...arms(arm.on('thigh')) };
const wideFold: Pose = {
  ...wideStance,
  ...arms(arm.fingertipsDown),
  pelvis: { forward: 100 },
  ...spine({ forward: 36 }),
  head: { forward: 34 },
};

const forwardFold: Pose = {
  ...stand.together,
  plie: 10,
  ...arms(arm.fingertipsDown),
  pelvis: { forward: 110 },
  ...spine({ forward: 34 }),
  head: { forward: 16 },
};
const foldWithLowLeg: Pose = { ...forwardFold, rightLeg: { lift: 42, toward: 180, point: 1 } };
const standingSplit: Pose = { ...forwardFold, rightLeg: { lift: 162, toward: 180, point: 1 } };

/** To spread into a standing pose: the hinge that brings her hands to a chair seat. */
const hingeToSeat = { plie: 14, pelvis: { forward: 78 }, head: { forward: -8 } } satisfies Partial<Pose>;

const wideFoldAtChair: Pose = { ...wideStance, ...hingeToSeat, plie: 6 };

const narrowTriangleStance: Pose = {
  ...legs(leg.standing(0.38), leg.standingParallel(0.38)),
  ...arms(arm.wide, arm.onHip),
};
const highTriangle: Pose = {
  ...narrowTriangleStance,
  rightArm: arm.on('thigh'),
  pelvis: { right: 21 },
  ...spine({ right: 16 }),
};

const halfFoldAtChair: Pose = { ...stand.together, ...hingeToSeat };

export const STANDING_FOLDS: ExerciseEntry[] = [
  {
    id: 'pyramid-stretch',
    level: 'intermediate',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['back'],
    title: { en: 'Pyramid', nl: 'Piramide', ru: 'Пирамида' },
    aliases: ['hamstring stretch', 'parsvottanasana', 'наклон к передней ноге'],
    setup: {
      en: 'Right foot a long step ahead, both legs straight, heels down.',
      nl: 'Rechtervoet een grote stap voor, benen gestrekt, hielen op de vloer.',
      ru: 'Правая нога на большой шаг впереди, колени прямые, пятки на полу.',
    },
    cues: [
      {
        en: 'Fold over the front leg and let your hands travel down the shin.',
        nl: 'Buig over je voorste been en laat je handen langs je scheen zakken.',
        ru: 'Наклонитесь к передней ноге, ладони скользят вниз по голени.',
      },
      {
        en: 'Pull the right hip back until it is level with the left.',
        nl: 'Trek je rechterheup terug tot hij naast de linker staat.',
        ru: 'Уведите правое бедро назад, чтобы выровнять таз.',
      },
      {
        en: 'Left foot in front. Lead with your chest and fold over that leg.',
        nl: 'Linkervoet voor. Buig met een lange rug over dat been.',
        ru: 'Потянитесь грудью вперёд и опуститесь к левой ноге.',
      },
      {
        en: 'This is the front leg of your split, learning its job.',
        nl: 'Zo bereid je het voorste been van je spagaat voor.',
        ru: 'Так передняя нога готовится к шпагату.',
      },
    ],
    easier: {
      en: 'Take a shorter step and stop halfway, with one hand on the back of a chair.',
      nl: 'Maak de stap kleiner en stop halverwege, met één hand op een stoelleuning.',
      ru: 'Сделайте шаг короче и остановитесь на полпути, держась за спинку стула.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 6,
      keys: [
        at(0, longStance),
        through(1.25, pyramidPassing),
        at(2.5, pyramid, { hold: 7.5 }),
        through(11, pyramidPassing),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', stanceScale: 0.8, keys: [at(0, longStance), at(2.5, halfPyramid, { hold: 7.5 })] },
      setup: {
        en: 'Right hand on a chair or a wall, right foot a step ahead, heels down.',
        nl: 'Rechterhand op een stoel of muur, rechts een stap voor, hielen neer.',
        ru: 'Правая рука на стуле или стене, правая нога на шаг впереди, пятки на полу.',
      },
      cues: [
        {
          en: 'Tip forward halfway, with your free hand on the front thigh.',
          nl: 'Kantel tot halverwege, je vrije hand op je voorste bovenbeen.',
          ru: 'Наклонитесь наполовину, свободная ладонь на переднем бедре.',
        },
        'same',
        {
          en: 'Left foot in front. Lead with your chest, and stop while your back is flat.',
          nl: 'Linkervoet voor. Je borst gaat voorop. Stop voordat je rug bol wordt.',
          ru: 'Впереди левая нога. Тянитесь грудью вперёд, пока спина остаётся ровной.',
        },
        'same',
      ],
    },
  },
  {
    id: 'triangle-stretch',
    level: 'intermediate',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'back', 'core'],
    cautions: ['back'],
    title: { en: 'Triangle', nl: 'Driehoek', ru: 'Треугольник' },
    aliases: ['trikonasana', 'driehoekshouding', 'триконасана'],
    setup: {
      en: 'Stand wide with the right foot turned out and your arms spread.',
      nl: 'Voeten wijd, draai je rechtervoet uit en spreid je armen.',
      ru: 'Ноги широко, правая стопа развёрнута наружу, руки в стороны.',
    },
    cues: [
      {
        en: 'Tip to the right. That hand rests on the shin and the other points up.',
        nl: 'Kantel naar rechts. Die hand rust op je scheen, de andere wijst omhoog.',
        ru: 'Наклонитесь вправо: нижняя рука на голени, верхняя смотрит в потолок.',
      },
      {
        en: 'Roll the top shoulder back, as if against a wall.',
        nl: 'Draai je bovenste schouder open, alsof er een muur achter je staat.',
        ru: 'Раскройте верхнее плечо, будто за спиной стена.',
      },
      {
        en: 'Left foot turned out. Reach far to the left, then lower the hand.',
        nl: 'Linkervoet uitgedraaid. Reik ver naar links en laat dan je hand zakken.',
        ru: 'Развёрнута левая стопа. Потянитесь далеко влево и опустите руку на голень.',
      },
      {
        en: 'One long line from hand to hand. That is a fine shape.',
        nl: 'Eén lange lijn van hand tot hand. Heel mooi.',
        ru: 'Одна длинная линия от кисти до кисти. Очень красиво.',
      },
    ],
    easier: {
      en: 'Rest the lower hand on your thigh and the upper one on your hip.',
      nl: 'Leg je onderste hand op je bovenbeen en de andere in je zij.',
      ru: 'Нижнюю руку положите на бедро, верхнюю поставьте на пояс.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'front',
      alternateView: { yaw: -42, pitch: 8 },
      poster: 10,
      keys: [at(0, triangleStance), at(5, triangle, { hold: 15 })],
    },
    easierVariant: {
      cautions: [],
      movement: { keys: [at(0, narrowTriangleStance), at(5, highTriangle, { hold: 15 })] },
      setup: {
        en: 'Feet apart, right foot and arm out, left hand on your hip.',
        nl: 'Spreidstand, rechtervoet uit, rechterarm opzij, links in je zij.',
        ru: 'Ноги врозь, правые стопа и рука в сторону, левая рука на поясе.',
      },
      cues: [
        {
          en: 'Tip a little to the right, and rest that hand on your thigh.',
          nl: 'Kantel een stukje naar rechts en leg die hand op je bovenbeen.',
          ru: 'Немного наклонитесь вправо и положите ладонь на бедро.',
        },
        'same',
        {
          en: 'Left foot turned out. Reach left, and let the hand settle on the thigh.',
          nl: 'Linkervoet uitgedraaid. Reik naar links en steun op je bovenbeen.',
          ru: 'Развёрнута левая стопа. Потянитесь влево и опустите руку на бедро.',
        },
        {
          en: 'Both sides of your waist stay long. That is a fine shape.',
          nl: 'Beide kanten van je taille blijven lang. Heel mooi.',
          ru: 'Оба бока остаются длинными. Очень красиво.',
        },
      ],
    },
  },
  {
    id: 'wide-standing-fold',
    level: 'intermediate',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['back'],
    title: { en: 'Wide standing fold', nl: 'Diepe buiging in spreidstand', ru: 'Глубокий наклон, ноги врозь' },
    aliases: ['wide-legged forward bend', 'standing straddle', 'prasarita'],
    setup: {
      en: 'Feet very wide and parallel, hands on your hips.',
      nl: 'Voeten heel wijd en parallel, handen in je zij.',
      ru: 'Стопы очень широко и параллельно, руки на поясе.',
    },
    cues: [
      {
        en: 'Hinge forward with a flat back until your fingertips find the floor.',
        nl: 'Buig met een rechte rug voorover tot je vingertoppen de vloer raken.',
        ru: 'Наклоняйтесь с ровной спиной, пока пальцы не коснутся пола.',
      },
      {
        en: 'Bring your weight off the heels and let the head hang.',
        nl: 'Breng je gewicht iets naar voren en laat je hoofd hangen.',
        ru: 'Не оседайте на пятки и расслабьте шею.',
      },
      {
        en: 'Gravity is doing the work for you.',
        nl: 'De zwaartekracht doet het werk voor je.',
        ru: 'Вес корпуса всё делает за вас.',
      },
      {
        en: 'Soften the knees, hands to your thighs, and rise slowly.',
        nl: 'Knieën zacht, handen op je bovenbenen, en kom langzaam omhoog.',
        ru: 'Чуть согните колени, ладони на бёдра, и медленно поднимайтесь.',
      },
    ],
    easier: {
      en: 'Put your hands on the seat of a chair and keep your head above your hips.',
      nl: 'Leg je handen op een stoelzitting en houd je hoofd boven heuphoogte.',
      ru: 'Обопритесь на сиденье стула и не опускайте голову ниже таза.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      view: { yaw: 38, pitch: 6 },
      alternateView: 'side',
      poster: 12,
      keys: [
        at(0, wideStance),
        through(3, wideFlatBack),
        at(6, wideFold, { hold: 20 }),
        through(29, { ...wideFlatBack, plie: 32 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHandsOnSeat',
        stanceScale: 0.85,
        view: { yaw: 56, pitch: 8 },
        alternateView: { yaw: 112, pitch: 30 },
        start: wideStance,
        keys: [at(0, { ...wideFoldAtChair, plie: 34, pelvis: { forward: 72 } }), at(6, wideFoldAtChair, { hold: 20 })],
      },
      setup: {
        en: 'Face the seat of a chair, feet wide and parallel.',
        nl: 'Sta voor de zitting van een stoel, voeten wijd en parallel.',
        ru: 'Встаньте лицом к сиденью стула, стопы широко и параллельно.',
      },
      cues: [
        {
          en: 'Knees bent, hands on the seat. Now slowly lengthen the legs, without locking them.',
          nl: 'Knieën gebogen, handen op de zitting. Strek je benen nu langzaam, maar niet op slot.',
          ru: 'Колени согнуты, ладони на сиденье. Медленно выпрямляйте ноги, но не до конца.',
        },
        {
          en: 'Look at the seat, and lengthen from tailbone to crown.',
          nl: 'Kijk naar de zitting en maak je lang van stuitje tot kruin.',
          ru: 'Смотрите на сиденье и вытягивайтесь от копчика до макушки.',
        },
        'same',
        {
          en: 'Bend the knees again, press off the chair and rise slowly.',
          nl: 'Buig je knieën weer, duw je van de stoel af en kom langzaam op.',
          ru: 'Снова согните колени, оттолкнитесь от стула и медленно поднимитесь.',
        },
      ],
    },
  },
  {
    id: 'standing-split',
    level: 'advanced',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['hips', 'back', 'balance'],
    title: { en: 'Standing split', nl: 'Staande spagaat', ru: 'Вертикальный шпагат с опорой' },
    aliases: ['penché stretch', 'needle', 'splits', 'шпагат стоя'],
    setup: {
      en: 'Feet together. Fold forward and set your fingertips on the floor.',
      nl: 'Voeten bij elkaar. Buig voorover en zet je vingertoppen op de vloer.',
      ru: 'Стопы вместе. Наклонитесь и поставьте пальцы рук на пол.',
    },
    cues: [
      {
        en: 'Raise the right leg behind you, slowly, and keep it there.',
        nl: 'Hef je rechterbeen langzaam achter je en houd het daar.',
        ru: 'Медленно поднимите правую ногу назад и удерживайте её.',
      },
      {
        en: 'Do not swing for height. Stay a moment, then lower the leg slowly.',
        nl: 'Zwaai niet om hoger te komen. Nog even, en laat je been rustig zakken.',
        ru: 'Не добирайте высоту махом. Задержитесь и медленно опустите ногу.',
      },
      {
        en: 'Send the left toes to the ceiling. The standing knee stays unlocked.',
        nl: 'Breng je linkervoet naar het plafond. Zet je standbeen niet op slot.',
        ru: 'Левый носок тянется в потолок. Опорное колено не переразгибайте.',
      },
      {
        en: 'Your penché grows from this line. Come down slowly.',
        nl: 'Uit deze lijn groeit je penché. Kom rustig terug.',
        ru: 'Из этой линии вырастает панше. Опускайте ногу плавно.',
      },
    ],
    easier: {
      en: 'Put your hands on the seat of a chair and keep the leg below hip height.',
      nl: 'Zet je handen op een stoelzitting en houd je been onder heuphoogte.',
      ru: 'Обопритесь на сиденье стула и не поднимайте ногу выше таза.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: { yaw: -50, pitch: 8 },
      poster: 10,
      keys: [
        at(0, forwardFold),
        through(1.25, foldWithLowLeg),
        at(5, standingSplit, { hold: 14 }),
        through(22.75, foldWithLowLeg),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHandsOnSeat',
        alternateView: { yaw: -65, pitch: 12 },
        keys: [
          at(0, halfFoldAtChair),
          at(5, { ...halfFoldAtChair, rightLeg: { lift: 48, toward: 180, point: 1 } }, { hold: 14 }),
        ],
      },
      setup: {
        en: 'Feet together, knees soft. Tip forward and put your hands on the seat of a chair.',
        nl: 'Voeten bij elkaar, knieën zacht. Kantel voorover en zet je handen op een stoelzitting.',
        ru: 'Стопы вместе, колени мягкие. Наклонитесь и поставьте ладони на сиденье стула.',
      },
      cues: [
        {
          en: 'Lengthen the right leg behind you, lift it halfway to hip height and stay.',
          nl: 'Strek je rechterbeen naar achteren, til het half op en blijf zo.',
          ru: 'Вытяните правую ногу назад, невысоко поднимите и удерживайте.',
        },
        'same',
        {
          en: 'Reach the left toes away behind you, with both hips facing the floor.',
          nl: 'Reik met je linkertenen ver naar achteren, beide heupen naar de vloer.',
          ru: 'Тянитесь левым носком назад, таз смотрит в пол.',
        },
        'same',
      ],
    },
  },
];
