import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, sit, spine, type Pose } from '../../poses';
import { createGlidingArm, createSoftStraddle, handOnThigh, STRADDLE_HINGE_VIEWS } from './poses';

const narrowStraddle: Pose = { ...sit.straddle(88), ...arms(handOnThigh) };
const narrowStraddleHinge: Pose = {
  ...narrowStraddle,
  ...arms(createGlidingArm(0.6)),
  pelvis: { forward: 20 },
  ...spine({ forward: 8 }),
  head: { forward: -8 },
};

const wideStraddle: Pose = { ...sit.straddle(122), ...arms(handOnThigh) };
const straddleArmsSide: Pose = { ...wideStraddle, ...arms(arm.side) };
const straddleSideBend: Pose = {
  ...wideStraddle,
  ...arms(arm.on('leg'), { ...arm.overhead, reach: [-0.15, 1, 0.12], bend: 40 }),
  pelvis: { right: 10, forward: 6 },
  ...spine({ right: 43 }),
};
const wideStraddleHinge: Pose = {
  ...wideStraddle,
  ...arms(createGlidingArm(1.5)),
  pelvis: { forward: 44 },
  ...spine({ forward: 12 }),
  head: { forward: -10 },
};
const deeperStraddleHinge: Pose = { ...wideStraddleHinge, ...arms(createGlidingArm(1.8)), pelvis: { forward: 49 } };

const fullStraddle: Pose = { ...sit.straddle(148), ...arms(createGlidingArm(0.5)), pelvis: { forward: 14 } };
const pancake: Pose = {
  ...fullStraddle,
  ...arms({ ...createGlidingArm(5), wrist: -8 }),
  pelvis: { forward: 76 },
  ...spine({ forward: 8 }),
  head: { forward: -14 },
};

const softNarrowStraddle = createSoftStraddle(58, 24);
const softStraddle = createSoftStraddle(84, 24);
const softStraddleArmSide: Pose = { ...softStraddle, leftArm: arm.side };
const softStraddleSideBend: Pose = {
  ...softStraddle,
  leftArm: arm.overhead,
  pelvis: { right: 7 },
  ...spine({ right: 19 }),
};
const softStraddleHinge: Pose = { ...softStraddle, ...arms(arm.on('leg')), pelvis: { forward: 27 } };
const softPancake: Pose = {
  ...softStraddle,
  ...arms(createGlidingArm(0.9)),
  pelvis: { forward: 27 },
  ...spine({ forward: 4 }),
  head: { forward: -8 },
};

export const STRADDLES: ExerciseEntry[] = [
  {
    id: 'easy-straddle',
    level: 'beginner',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'First straddle', nl: 'Eerste spreidzit', ru: 'Ноги врозь сидя' },
    aliases: ['seated V', 'wide-legged seat', 'side split', 'разножка'],
    setup: {
      en: 'Sit with your legs open to about a right angle.',
      nl: 'Ga zitten en spreid je benen tot ongeveer een rechte hoek.',
      ru: 'Сядьте и разведите ноги примерно под прямым углом.',
    },
    cues: [
      {
        en: 'Grow tall, tip forward a little and rest your hands on the floor.',
        nl: 'Maak je lang, kantel iets naar voren en leg je handen op de vloer.',
        ru: 'Вытянитесь вверх, чуть наклонитесь и опустите руки на пол.',
      },
      {
        en: 'Your kneecaps keep looking at the ceiling.',
        nl: 'Je knieschijven blijven naar het plafond wijzen.',
        ru: 'Колени всё время смотрят в потолок.',
      },
      {
        en: 'If just sitting upright is a stretch, you are already doing it.',
        nl: 'Voel je al rek als je rechtop zit? Dan ben je goed bezig.',
        ru: 'Если тянет даже без наклона, упражнение уже работает.',
      },
    ],
    easier: {
      en: 'Make the V narrower, soften your knees and keep your hands on your legs.',
      nl: 'Maak de V smaller, buig je knieën iets en laat je handen op je benen.',
      ru: 'Разведите ноги поуже, чуть согните колени и оставьте ладони на ногах.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      ...STRADDLE_HINGE_VIEWS,
      poster: 8,
      keys: [at(0, narrowStraddle), at(2.5, narrowStraddleHinge, { hold: 11.5 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, softNarrowStraddle),
          at(2.5, { ...softNarrowStraddle, ...arms(arm.on('leg')), pelvis: { forward: 19 } }, { hold: 11.5 }),
        ],
      },
      setup: {
        en: 'Sit with your legs in a narrow V and your knees a little bent.',
        nl: 'Ga zitten met je benen in een smalle V, knieën iets gebogen.',
        ru: 'Сядьте, нешироко разведите ноги и чуть согните колени.',
      },
      cues: [
        {
          en: 'Grow tall, and tip forward until your hands slide just past your knees.',
          nl: 'Maak je lang en kantel naar voren, tot je handen net voorbij je knieën zijn.',
          ru: 'Вытянитесь вверх и чуть наклонитесь, чтобы ладони оказались ниже колен.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'straddle-side-bend',
    level: 'intermediate',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['hips', 'back', 'legs'],
    cautions: ['hips', 'back'],
    title: { en: 'Straddle side bend', nl: 'Zijbuiging in spreidzit', ru: 'Боковой наклон, ноги врозь' },
    aliases: ['seated second', 'side stretch', 'наклон в разножке'],
    setup: {
      en: 'Sit in a wide straddle, with your arms open to the sides.',
      nl: 'Kom in een wijde spreidzit, armen opzij.',
      ru: 'Сядьте, широко разведите ноги и откройте руки в стороны.',
    },
    cues: [
      {
        en: 'Slide the right hand down its leg and arch the left arm over your head.',
        nl: 'Schuif je rechterhand over je been en buig je linkerarm over je hoofd.',
        ru: 'Правая ладонь скользит по ноге, левая рука дугой над головой.',
      },
      {
        en: 'Anchor the left hip, and keep your chest from turning to the floor.',
        nl: 'Je linkerbil blijft zitten en je borst draait niet naar de vloer.',
        ru: 'Левая ягодица прижата, грудь не заваливается к полу.',
      },
      {
        en: 'Lift out of the waist and pour over to the left, right arm above.',
        nl: 'Maak je taille lang en buig naar links, rechterarm boven je hoofd.',
        ru: 'Вытянитесь вверх и наклонитесь влево, правая рука над головой.',
      },
      {
        en: 'Even on the floor, this is dancing.',
        nl: 'Ook op de vloer is dit dansen.',
        ru: 'Даже на полу это остаётся танцем.',
      },
    ],
    easier: {
      en: 'Sit narrower with soft knees, and bend only a little, one hand on your thigh.',
      nl: 'Zit smaller met zachte knieën en buig maar een beetje, één hand op je bovenbeen.',
      ru: 'Сядьте поуже, смягчите колени и наклоняйтесь чуть-чуть, опираясь на бедро.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: { yaw: 0, pitch: 32 },
      alternateView: { yaw: 34, pitch: 26 },
      poster: 6,
      keys: [at(0, straddleArmsSide), at(2.5, straddleSideBend, { hold: 7.5 })],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        alternateView: { yaw: 72, pitch: 24 },
        keys: [at(0, softStraddleArmSide), at(2.5, softStraddleSideBend, { hold: 7.5 })],
      },
      setup: {
        en: 'Sit in an easy V, knees soft, with the left arm out to the side.',
        nl: 'Zit in een ruime V met zachte knieën, je linkerarm opzij.',
        ru: 'Ноги удобно врозь, колени мягкие, левая рука в сторону.',
      },
      cues: [
        {
          en: 'Lean on your right thigh, lift the left arm and curve a little to the right.',
          nl: 'Steun op je rechterbovenbeen, hef je linkerarm en buig iets naar rechts.',
          ru: 'Обопритесь на правое бедро, поднимите левую руку и чуть наклонитесь вправо.',
        },
        'same',
        {
          en: 'Right arm up, and a small curve to the left. Think up more than over.',
          nl: 'Rechterarm op, en een kleine boog naar links. Denk vooral omhoog.',
          ru: 'Правая рука вверх и лёгкий наклон влево. Тянитесь больше вверх, чем вбок.',
        },
        'same',
      ],
    },
  },
  {
    id: 'straddle-forward-reach',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'seated',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'Straddle forward reach', nl: 'Naar voren in spreidzit', ru: 'Наклон вперёд, ноги врозь' },
    aliases: ['half pancake', 'wide-angle fold', 'side split', 'складка ноги врозь'],
    setup: {
      en: 'Open your legs as wide as you can while sitting upright.',
      nl: 'Spreid je benen zo ver als lukt met een rechte rug.',
      ru: 'Разведите ноги настолько, чтобы спина оставалась прямой.',
    },
    cues: [
      {
        en: 'Slide your hands away along the floor and let the pelvis follow.',
        nl: 'Schuif je handen over de vloer weg en laat je bekken meekantelen.',
        ru: 'Скользите ладонями по полу вперёд, таз наклоняется следом.',
      },
      {
        en: 'Stop where your back would start to round or your legs to roll in.',
        nl: 'Stop voordat je rug bol wordt of je benen naar binnen rollen.',
        ru: 'Остановитесь раньше, чем округлится спина или завалятся внутрь стопы.',
      },
      {
        en: 'Sit up, take a breath, and glide out again.',
        nl: 'Kom rechtop, haal adem en glijd opnieuw naar voren.',
        ru: 'Сядьте ровно, вдохните и снова уйдите вперёд.',
      },
      {
        en: 'The second time, you often gain a centimetre.',
        nl: 'De tweede keer krijg je vaak een centimeter cadeau.',
        ru: 'Второй подход часто дарит лишний сантиметр.',
      },
    ],
    easier: {
      en: 'Sit narrower with soft knees, and slide your hands along your legs.',
      nl: 'Zit smaller met zachte knieën en schuif je handen over je benen.',
      ru: 'Сядьте поуже, смягчите колени и скользите ладонями по ногам.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 48,
      repeats: 1,
      view: { yaw: 40, pitch: 26 },
      alternateView: { yaw: 92, pitch: 26 },
      poster: 10,
      keys: [
        at(0, wideStraddle),
        at(5, wideStraddleHinge, { hold: 20 }),
        at(28.5, wideStraddle),
        at(32, deeperStraddleHinge, { hold: 13 }),
      ],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        ...STRADDLE_HINGE_VIEWS,
        keys: [
          at(0, softStraddle),
          at(5, softStraddleHinge, { hold: 20 }),
          at(28.5, softStraddle),
          at(32, { ...softStraddleHinge, pelvis: { forward: 34 } }, { hold: 13 }),
        ],
      },
      setup: {
        en: 'Open your legs to a right angle at most, and soften the knees.',
        nl: 'Spreid je benen hooguit tot een rechte hoek, met zachte knieën.',
        ru: 'Разведите ноги не шире прямого угла и смягчите колени.',
      },
      cues: [
        {
          en: 'Slide your hands down your legs, and let the pelvis tip after them.',
          nl: 'Schuif je handen over je benen en laat je bekken meekantelen.',
          ru: 'Скользите ладонями по ногам, таз наклоняется следом.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'pancake-stretch',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'seated',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['hips', 'back'],
    title: { en: 'Pancake', nl: 'Platte spreidzit', ru: 'Складка ноги врозь' },
    aliases: ['flat straddle', 'upavistha konasana', 'side split', 'pannenkoek', 'блинчик'],
    setup: {
      en: 'Take your widest straddle, hands on the floor in front.',
      nl: 'Spreid je benen zo wijd als het gaat, handen voor je.',
      ru: 'Разведите ноги как можно шире, ладони на полу перед собой.',
    },
    cues: [
      {
        en: 'Travel forward on your hands: belly first, then ribs, then chest.',
        nl: 'Glijd op je handen naar voren: eerst je buik, dan je ribben, dan je borst.',
        ru: 'Уходите за руками вперёд: сначала живот, потом рёбра, потом грудь.',
      },
      {
        en: 'Keep turning the thighs back, so the feet do not fall forward.',
        nl: 'Blijf je bovenbenen uitdraaien, zodat je voeten niet naar voren vallen.',
        ru: 'Разворачивайте бёдра назад, чтобы стопы не падали вперёд.',
      },
      {
        en: 'Months of patient work are in this shape. Enjoy it.',
        nl: 'In deze houding zitten maanden geduld. Geniet ervan.',
        ru: 'За этой позой месяцы терпения. Насладитесь ею.',
      },
      {
        en: 'Take a last breath here, and let your arms push you up.',
        nl: 'Adem hier nog één keer, en duw jezelf met je armen op.',
        ru: 'Последний выдох внизу, и поднимайтесь, отталкиваясь руками.',
      },
    ],
    easier: {
      en: 'Stay high, with the legs closer, the knees soft and your hands on the floor.',
      nl: 'Blijf hoog, met je benen minder wijd, zachte knieën en je handen op de vloer.',
      ru: 'Не ложитесь: ноги поуже, колени мягкие, ладони на полу.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 20,
      repeats: 1,
      view: { yaw: 42, pitch: 24 },
      alternateView: { yaw: 100, pitch: 26 },
      poster: 10,
      keys: [at(0, fullStraddle), at(4, pancake, { hold: 13 })],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: { ...STRADDLE_HINGE_VIEWS, keys: [at(0, softStraddle), at(4, softPancake, { hold: 13 })] },
      setup: {
        en: 'Take a comfortable straddle, with the knees slightly bent.',
        nl: 'Spreid je benen zo ver als prettig is, knieën licht gebogen.',
        ru: 'Разведите ноги, насколько удобно, и слегка согните колени.',
      },
      cues: [
        {
          en: 'Put your hands on the floor and tip forward a little, with a long back.',
          nl: 'Leg je handen op de vloer en kantel met een lange rug iets naar voren.',
          ru: 'Опустите руки на пол и немного наклонитесь с ровной спиной.',
        },
        'same',
        {
          en: 'Every flat pancake started at this height.',
          nl: 'Elke platte spreidzit is op deze hoogte begonnen.',
          ru: 'Любая глубокая складка начиналась с этой высоты.',
        },
        'same',
      ],
    },
  },
];
