import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, spine, stand, through, type Pose } from '../../poses';

const longStance: Pose = {
  ...legs(leg.standingParallel(0.09, 0.32), { ...leg.standingParallel(0.09, -0.32), turnout: 25 }),
  ...arms(arm.onHip),
};
const pyramid: Pose = {
  ...longStance,
  ...arms(arm.on('leg', 'right')),
  pelvis: { forward: 98 },
  ...spine({ forward: 28 }),
};

const triangleStance: Pose = {
  ...legs(leg.standing(0.38), leg.standingParallel(0.38)),
  ...arms(arm.wide),
};
const triangle: Pose = {
  ...triangleStance,
  ...arms(arm.on('leg'), { ...arm.straight([0, 1, 0], [0, 0, 1]), inRoom: true }),
  pelvis: { right: 44, forward: 8 },
  ...spine({ right: 28 }),
  head: { turn: -15 },
};

const wideStance: Pose = { ...legs({ ...leg.standingParallel(0.44), turnout: 8 }), ...arms(arm.onHip) };
const wideFlatBack: Pose = { ...wideStance, plie: 14, pelvis: { forward: 62 }, ...arms(arm.on('thigh')) };
const wideFold: Pose = {
  ...wideStance,
  ...arms(arm.fingertipsDown),
  pelvis: { forward: 102 },
  ...spine({ forward: 26 }),
};

const forwardFold: Pose = {
  ...stand.together,
  plie: 10,
  ...arms(arm.fingertipsDown),
  pelvis: { forward: 114 },
  ...spine({ forward: 26 }),
};
const standingSplit: Pose = { ...forwardFold, rightLeg: { lift: 142, toward: 180, point: 1 } };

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
      en: 'Stop halfway, with your hands on the seat of a chair.',
      nl: 'Stop halverwege, met je handen op de zitting van een stoel.',
      ru: 'Остановитесь на полпути, положив ладони на сиденье стула.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 6,
      keys: [at(0, longStance), at(2.5, pyramid, { hold: 7.5 })],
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
      poster: 10,
      keys: [at(0, triangleStance), at(5, triangle, { hold: 15 })],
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
      en: 'Put your hands on a stool and keep your head level with your hips.',
      nl: 'Zet je handen op een krukje en houd je hoofd op heuphoogte.',
      ru: 'Обопритесь на табурет и не опускайте голову ниже таза.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      view: { yaw: 50, pitch: 6 },
      poster: 12,
      keys: [at(0, wideStance), through(3, wideFlatBack), at(6, wideFold, { hold: 20 }), through(29, wideFlatBack)],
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
    termIds: ['standing-leg'],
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
      en: 'Put your hands on a chair and raise the leg to hip height.',
      nl: 'Zet je handen op een stoel en hef je been tot heuphoogte.',
      ru: 'Обопритесь на стул и поднимайте ногу до уровня таза.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      poster: 10,
      keys: [at(0, forwardFold), at(5, standingSplit, { hold: 14 })],
    },
  },
];
