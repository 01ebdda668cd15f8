import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  leg,
  legs,
  lie,
  sit,
  spine,
  through,
  type Arm,
  type Leg,
  type Pose,
} from '../../poses';
import { createCurlPose, createLeg, createRollBackPose } from '../../poses/floorWork';

const shinLevel: Leg = { lift: 142, knee: 58, point: 1 };
const legsLong = legs({ ...leg.along(), point: 1 });
const holdingThighs: Pose = { ...createRollBackPose(30), ...arms(arm.on('backOfThigh')) };
const halfRollBack: Pose = { ...createRollBackPose(70), upperBack: { forward: 30 }, head: { forward: 16 } };
const longCurl: Pose = { ...createCurlPose({ ...leg.long, point: 1 }), ...arms(arm.front) };
const longRollBack: Pose = { ...createRollBackPose(58), ...legsLong, ...spine({ forward: 52 }) };
const teaserCurl: Pose = { ...createCurlPose(createLeg({ flexion: 34 })), ...arms(arm.front) };

function createSeatBalancePose(armShape: Arm, rightLeg: Leg, leftLeg?: Leg): Pose {
  return {
    on: ['hips'],
    ...legs(rightLeg, leftLeg),
    ...arms(armShape),
    pelvis: { forward: -44 },
    ...spine({ forward: 18 }),
    head: { forward: 14 },
  };
}

export const ROLL_BACKS: ExerciseEntry[] = [
  {
    id: 'half-roll-back',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'back'],
    cautions: ['back'],
    title: { en: 'Half roll-back', nl: 'Half terugrollen', ru: 'Откат назад сидя' },
    aliases: ['C-curve', 'roll-down', 'buikspieren', 'пресс'],
    setup: {
      en: 'Sit tall with bent knees and flat feet. Round your arms in front.',
      nl: 'Ga rechtop zitten, knieën gebogen, voeten plat. Maak je armen rond voor je.',
      ru: 'Сядьте прямо, колени согнуты, стопы на полу. Округлите руки перед собой.',
    },
    cues: [
      {
        en: 'Tuck your tailbone and roll halfway back. Stay. Come up and sit tall.',
        nl: 'Kantel je bekken en rol half naar achteren. Houd even vast, en kom weer rechtop.',
        ru: 'Подкрутите копчик и откатитесь наполовину. Задержитесь. Вернитесь и выпрямитесь.',
      },
      {
        en: 'Make a round letter C, with the navel drawing back.',
        nl: 'Maak een ronde letter C en trek je navel naar achter.',
        ru: 'Спина круглая, как буква С, пупок уходит внутрь.',
      },
      {
        en: 'If your feet want to lift, you have gone far enough.',
        nl: 'Willen je voeten loskomen, dan ben je ver genoeg.',
        ru: 'Если стопы начинают отрываться, дальше не нужно.',
      },
      {
        en: 'A little trembling is only the muscles learning.',
        nl: 'Een beetje trillen hoort erbij: je spieren leren.',
        ru: 'Лёгкая дрожь не страшна: так мышцы учатся.',
      },
    ],
    easier: {
      en: 'Hold the backs of your thighs and let the arms help.',
      nl: 'Houd de achterkant van je dijen vast en laat je armen helpen.',
      ru: 'Держитесь за бёдра сзади и помогайте себе руками.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      poster: 3,
      keys: [at(0, createRollBackPose(5)), at(3, halfRollBack, { hold: 1 }), at(7, createRollBackPose(5), { hold: 1 })],
    },
  },
  {
    id: 'supported-seat-balance',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'hips'],
    cautions: ['back'],
    title: { en: 'First seated balance', nl: 'Eerste balans in zit', ru: 'Первый баланс сидя' },
    aliases: ['half boat', 'bootje', 'уголок с согнутыми ногами'],
    setup: {
      en: 'Sit with your knees bent, hold behind your thighs and lean back a little.',
      nl: 'Ga zitten met gebogen knieën, pak je dijen van achteren en leun iets achterover.',
      ru: 'Сядьте, согните ноги, обхватите бёдра снизу и слегка отклонитесь.',
    },
    cues: [
      {
        en: 'Lift the right foot, then the left. Balance here. Put them down one by one.',
        nl: 'Til je rechtervoet op, dan je linker. Blijf in balans. Zet ze één voor één neer.',
        ru: 'Поднимите правую стопу, затем левую. Держите баланс. Опустите по одной.',
      },
      {
        en: 'Lift your breastbone, and let the shoulders drop.',
        nl: 'Til je borstbeen op en laat je schouders zakken.',
        ru: 'Грудь тянется вверх, плечи опущены.',
      },
      {
        en: 'Every wobble that you catch makes you steadier.',
        nl: 'Wiebel je en vang je het op? Zo word je stabieler.',
        ru: 'Качнуло, а вы удержались? Так и приходит устойчивость.',
      },
    ],
    easier: {
      en: 'Keep the toes of one foot on the floor.',
      nl: 'Houd de tenen van één voet op de vloer.',
      ru: 'Оставляйте носок одной ноги на полу.',
    },
    music: { style: 'lullaby', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 4,
      view: 'side',
      poster: 2,
      keys: [
        at(0, holdingThighs),
        at(0.6, { ...holdingThighs, rightLeg: shinLevel }),
        at(1.2, createSeatBalancePose(arm.on('backOfThigh'), shinLevel), { hold: 1.6 }),
        at(3.4, { ...holdingThighs, leftLeg: shinLevel }),
      ],
    },
  },
  {
    id: 'roll-up-with-port-de-bras',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'back', 'arms'],
    cautions: ['back'],
    title: {
      en: 'Roll-up with port de bras',
      nl: 'Oprollen tot zit met port de bras',
      ru: 'Подъём в сед с пор де бра',
    },
    aliases: ['roll-up', 'sit-up', 'pilates', 'пресс'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Lie on your back, legs long and together, arms rounded overhead.',
      nl: 'Ga op je rug liggen, benen lang en gesloten, armen rond boven je hoofd.',
      ru: 'Лягте на спину, ноги вытянуты вместе, округлые руки за головой.',
    },
    cues: [
      {
        en: 'Arms forward, and roll up to sit. Arms overhead, and open. Now roll slowly down.',
        nl: 'Armen naar voren en rol op tot zit. Armen omhoog, en open. Rol nu langzaam af.',
        ru: 'Руки вперёд, и круглой спиной поднимитесь в сед. Руки вверх и в стороны. Медленно ложитесь.',
      },
      {
        en: 'Keep your heels heavy. Breathe out to come up, without a swing.',
        nl: 'Houd je hielen op de vloer. Kom omhoog op een uitademing, zonder zwaai.',
        ru: 'Пятки прижаты к полу. Поднимайтесь на выдохе, без рывка.',
      },
      {
        en: 'On the way down, the waist touches before the ribs do.',
        nl: 'Bij het afrollen raakt eerst je taille de vloer, dan pas je ribben.',
        ru: 'На пути вниз сначала ложится поясница, потом рёбра.',
      },
      {
        en: 'Arrive at the top as if the curtain had just gone up.',
        nl: 'Kom boven aan alsof het doek net opengaat.',
        ru: 'Садитесь так, будто только что поднялся занавес.',
      },
    ],
    easier: {
      en: 'Bend your knees and walk your hands up your thighs.',
      nl: 'Buig je knieën en trek je aan je dijen omhoog.',
      ru: 'Согните колени и помогайте себе, держась за бёдра.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 5,
      view: { yaw: 68, pitch: 12 },
      poster: 4,
      keys: [
        at(0, { ...lie.onBack, ...legs({ ...leg.long, point: 1 }), ...arms(arm.overhead) }),
        through(2.5, longCurl),
        through(4, longRollBack),
        at(6.5, { ...sit.long, ...legsLong, ...arms(arm.overhead) }),
        at(8.5, { ...sit.long, ...legsLong, ...arms(arm.side) }),
        through(11.5, longRollBack),
        through(13.5, longCurl),
      ],
    },
  },
  {
    id: 'seat-balance-with-developpe',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'legs'],
    cautions: ['back'],
    title: { en: 'Seated balance with développé', nl: 'Zitbalans met développé', ru: 'Баланс сидя с девлоппе' },
    aliases: ['boat pose', 'V-sit', 'bootje', 'уголок'],
    termIds: ['developpe'],
    setup: {
      en: 'Sit with your knees bent, lean back and open your arms.',
      nl: 'Ga zitten met gebogen knieën, leun naar achter en open je armen.',
      ru: 'Сядьте, согните ноги, отклонитесь и раскройте руки в стороны.',
    },
    cues: [
      {
        en: 'Feet off the floor. Unfold the right leg and fold it. Then the left.',
        nl: 'Voeten van de vloer. Strek je rechterbeen uit en buig het. Dan links.',
        ru: 'Стопы над полом. Раскройте правую ногу и согните. Затем левую.',
      },
      {
        en: 'The knees stay level with each other, and the chest stays up.',
        nl: 'Je knieën blijven naast elkaar en je borst blijft hoog.',
        ru: 'Колени остаются рядом, грудь не опускается.',
      },
      {
        en: 'Calm arms, calm face. Only you know how hard this is.',
        nl: 'Rustige armen, rustig gezicht. Alleen jij weet hoe zwaar dit is.',
        ru: 'Спокойные руки, спокойное лицо. Как это трудно, знаете только вы.',
      },
    ],
    easier: {
      en: 'Put your fingertips on the floor behind you.',
      nl: 'Zet je vingertoppen achter je op de vloer.',
      ru: 'Поставьте пальцы рук на пол позади себя.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 62, pitch: 12 },
      poster: 2,
      start: { ...createRollBackPose(26), ...arms(arm.side) },
      keys: alternating(4, [
        at(0, createSeatBalancePose(arm.side, shinLevel)),
        at(1.75, createSeatBalancePose(arm.side, { ...shinLevel, knee: 0, turnout: 25 }, shinLevel), {
          hold: 0.5,
        }),
      ]),
    },
  },
  {
    id: 'teaser-with-arms-overhead',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'legs'],
    cautions: ['back'],
    title: { en: 'Rising into a V', nl: 'Oprollen tot een V', ru: 'Подъём в уголок' },
    aliases: ['teaser', 'V-up', 'V-sit', 'складка на пресс'],
    setup: {
      en: 'Lie on your back, knees lifted, arms rounded overhead.',
      nl: 'Ga op je rug liggen, knieën opgetild, armen rond boven je hoofd.',
      ru: 'Лягте на спину, поднимите колени, округлые руки за головой.',
    },
    cues: [
      {
        en: 'Legs long on a diagonal. Roll up to a V and lift your arms. Roll down with the legs still up.',
        nl: 'Benen schuin omhoog. Rol op tot een V en hef je armen. Rol af en houd je benen hoog.',
        ru: 'Ноги по диагонали. Поднимитесь в уголок, руки вверх. Ложитесь, не опуская ног.',
      },
      {
        en: 'Peel up through a round back. A jerk will only tip you over.',
        nl: 'Rol op met een ronde rug. Met een zwaai verlies je alleen je balans.',
        ru: 'Поднимайтесь с круглой спиной. Рывок только собьёт равновесие.',
      },
      {
        en: 'Take a moment at the top. You have earned it.',
        nl: 'Neem bovenin even de tijd. Dat heb je verdiend.',
        ru: 'Замрите наверху на мгновение. Эту позу вы заслужили.',
      },
    ],
    easier: {
      en: 'Keep your knees bent and your arms in front.',
      nl: 'Houd je knieën gebogen en je armen voor je.',
      ru: 'Оставьте колени согнутыми, а руки перед собой.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 5,
      view: 'side',
      poster: 2,
      start: { ...lie.tabletop, ...arms(arm.overhead) },
      keys: [
        at(0, { ...lie.onBack, ...legs(createLeg({ flexion: 45 })), ...arms(arm.overhead) }),
        through(0.7, teaserCurl),
        through(1.4, createSeatBalancePose(arm.front, createLeg({ flexion: 136 }))),
        at(2, createSeatBalancePose(arm.overhead, createLeg({ flexion: 136 })), { hold: 0.4 }),
        through(3.3, teaserCurl),
      ],
    },
  },
];
