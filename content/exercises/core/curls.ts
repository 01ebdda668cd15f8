import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, lie, through, type Pose } from '../../poses';
import { createCurlPose, createLeg } from '../../poses/floorWork';

const handsBehindHead: Pose = { ...lie.kneesBent, ...arms(arm.behindHead) };
const diagonalCurl: Pose = {
  ...lie.curledUp,
  ...arms(arm.behindHead),
  rightLeg: leg.tabletop,
  upperBack: { forward: 36, turn: 26 },
};
const kneeHugged: Pose = {
  ...createCurlPose({ lift: 110, knee: 118, point: 1 }, createLeg({ flexion: 18 })),
  ...arms(arm.on('shin', 'right')),
};

/** `armRise` is the vertical component of the arms' direction: 0 is level with the shoulders. */
function createHundredPose(armRise: number): Pose {
  return {
    ...createCurlPose(createLeg({ flexion: 42 })),
    ...arms({ ...arm.straight([0.18, armRise, 1], [0, -1, 0]), inRoom: true }),
  };
}

export const CURLS: ExerciseEntry[] = [
  {
    id: 'curl-with-port-de-bras',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'arms'],
    cautions: ['back'],
    title: { en: 'Curl with port de bras', nl: 'Oprollen met port de bras', ru: 'Скручивание с пор де бра' },
    aliases: ['ballet crunch', 'chest lift', 'buikspieren', 'пресс'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Lie on your back, knees bent, arms rounded beyond your head.',
      nl: 'Ga op je rug liggen, knieën gebogen, armen rond voorbij je hoofd.',
      ru: 'Лягте на спину, колени согнуты, округлые руки за головой.',
    },
    cues: [
      {
        en: 'Bring the arms forward and lift your head and shoulders. Open the arms. Close, and lie back.',
        nl: 'Breng je armen naar voren en til hoofd en schouders op. Open je armen. Sluit, en rol terug.',
        ru: 'Руки вперёд, поднимите голову и плечи. Раскройте руки. Соберите и лягте.',
      },
      {
        en: 'Look at your knees, with room for a peach under your chin.',
        nl: 'Kijk naar je knieën en houd ruimte voor een perzik onder je kin.',
        ru: 'Смотрите на колени. Под подбородком остаётся место для персика.',
      },
      {
        en: 'The belly does the lifting, so the arms are free to be graceful.',
        nl: 'Je buik doet het tilwerk, dus je armen mogen sierlijk zijn.',
        ru: 'Поднимает вас живот, а рукам остаётся только быть красивыми.',
      },
    ],
    easier: {
      en: 'Keep one hand behind your head and move the other arm.',
      nl: 'Houd één hand achter je hoofd en beweeg de andere arm.',
      ru: 'Одной ладонью поддерживайте затылок, работайте другой рукой.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 54, pitch: 24 },
      poster: 1.25,
      keys: [
        at(0, { ...lie.kneesBent, ...arms(arm.overhead) }),
        at(1.25, { ...lie.curledUp, ...arms(arm.front) }),
        at(2, { ...lie.curledUp, ...arms(arm.side) }),
        through(2.75, { ...lie.curledUp, ...arms(arm.front) }),
      ],
    },
  },
  {
    id: 'diagonal-curl-to-the-knee',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: ['back'],
    title: { en: 'Diagonal curl to the knee', nl: 'Schuin oprollen naar de knie', ru: 'Косое скручивание к колену' },
    aliases: ['oblique crunch', 'schuine buikspieren', 'пресс'],
    setup: {
      en: 'Lie on your back, knees bent, hands behind your head.',
      nl: 'Ga op je rug liggen, knieën gebogen, handen achter je hoofd.',
      ru: 'Лягте на спину, колени согнуты, ладони под затылком.',
    },
    cues: [
      {
        en: 'Lift the right knee and curl your left ribs towards it. Lower, and change.',
        nl: 'Til je rechterknie op en draai je linkerschouder ernaartoe. Zak en wissel.',
        ru: 'Поднимите правое колено и потянитесь к нему левым плечом. Теперь наоборот.',
      },
      {
        en: 'Elbows stay wide. The hands carry the head and never pull it.',
        nl: 'Ellebogen blijven wijd. Je handen dragen je hoofd en trekken niet.',
        ru: 'Локти широко. Ладони поддерживают голову, но не тянут её.',
      },
      {
        en: 'Breathe out on the way up. You have more in you.',
        nl: 'Adem uit als je omhoogkomt. Je kunt er nog een paar.',
        ru: 'Выдыхайте на подъёме. Силы ещё есть.',
      },
    ],
    easier: {
      en: 'Leave your head down and lift only the knee.',
      nl: 'Laat je hoofd liggen en til alleen je knie op.',
      ru: 'Оставьте голову на полу и поднимайте только колено.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      poster: 2,
      keys: alternating(4, [at(0, handsBehindHead), at(2, diagonalCurl, { hold: 0.5 })]),
    },
  },
  {
    id: 'single-leg-stretch-in-a-curl',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'legs'],
    cautions: ['back'],
    title: { en: 'One knee in, one leg long', nl: 'Eén knie in, één been lang', ru: 'Смена ног в скручивании' },
    aliases: ['single leg stretch', 'pilates', 'пилатес', 'пресс'],
    setup: {
      en: 'Lie on your back and bring both bent knees above your hips.',
      nl: 'Ga op je rug liggen en breng je gebogen knieën boven je heupen.',
      ru: 'Лягте на спину и поднимите согнутые ноги над тазом.',
    },
    cues: [
      {
        en: 'Curl up, hold the right shin and stretch the left leg. And change.',
        nl: 'Rol op, pak je rechterscheen en strek je linkerbeen. En wissel.',
        ru: 'Оторвите лопатки, возьмитесь за правую голень, левую ногу вытяните. И смена.',
      },
      {
        en: 'Your shoulders stay at one height while the legs pass each other.',
        nl: 'Je schouders blijven op één hoogte terwijl je benen elkaar passeren.',
        ru: 'Ноги меняются, а плечи остаются на одной высоте.',
      },
      {
        en: 'Stretch each leg right to the toes. A few more like that.',
        nl: 'Strek elk been tot in je tenen. Nog een paar zo.',
        ru: 'Каждый раз дотягивайте ногу до кончиков пальцев. Ещё несколько таких же.',
      },
    ],
    easier: {
      en: 'Rest your head and send the long leg higher.',
      nl: 'Leg je hoofd neer en strek je lange been hoger uit.',
      ru: 'Положите голову и вытягивайте ногу повыше.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 10,
      view: 'side',
      poster: 0,
      start: lie.tabletop,
      keys: alternating(2, [at(0, kneeHugged, { hold: 0.5 })]),
    },
  },
  {
    id: 'hundred-in-first-position',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: ['back'],
    title: { en: "The dancer's hundred", nl: 'De honderd voor dansers', ru: 'Балетная сотня' },
    aliases: ['the hundred', 'pilates', 'пилатес', 'пресс'],
    termIds: ['first-position'],
    setup: {
      en: 'Lie on your back, knees up, arms long by your sides.',
      nl: 'Ga op je rug liggen, knieën in de lucht, armen lang naast je.',
      ru: 'Лягте на спину, колени подняты, руки вытянуты вдоль тела.',
    },
    cues: [
      {
        en: 'Curl up, legs long in first position. Pump your straight arms up and down.',
        nl: 'Schouders van de vloer, benen lang in de eerste positie. Pomp met gestrekte armen op en neer.',
        ru: 'Плечи над полом, ноги в первой позиции. Пружиньте прямыми руками вверх и вниз.',
      },
      {
        en: 'Breathe in for four beats, and out for four.',
        nl: 'Adem vier tellen in en vier tellen uit.',
        ru: 'Вдох на четыре счёта, выдох на четыре.',
      },
      {
        en: 'If the belly bulges or the back lifts, raise your legs.',
        nl: 'Bolt je buik op of komt je rug los, breng je benen dan hoger.',
        ru: 'Если живот выпирает или поясница отрывается, поднимите ноги выше.',
      },
      {
        en: 'You are warm to the fingertips now. Stay with it.',
        nl: 'Nu ben je warm tot in je vingertoppen. Houd vol.',
        ru: 'Тепло уже до кончиков пальцев. Продержитесь ещё.',
      },
    ],
    easier: {
      en: 'Keep your knees bent, and put your head down when the neck tires.',
      nl: 'Houd je knieën gebogen en leg je hoofd neer als je nek moe wordt.',
      ru: 'Оставьте колени согнутыми, а если устанет шея, положите голову.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 1,
      repeats: 56,
      view: 'side',
      poster: 0.5,
      start: lie.tabletop,
      keys: [at(0, createHundredPose(-0.05)), at(0.5, createHundredPose(0.36))],
    },
  },
];
