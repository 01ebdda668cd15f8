import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, through, type Pose } from '../../poses';
import { createCurlPose, createLeg } from '../../poses/floorWork';

const handsBehindHead: Pose = { ...lie.kneesBent, ...arms(arm.behindHead) };
/** The head and the tops of the shoulders lift, and the shoulder blades stay on the floor. */
const smallCurl: Pose = {
  ...handsBehindHead,
  on: ['hips', 'shoulders'],
  upperBack: { forward: 18 },
  head: { forward: 20 },
};
const diagonalCurl: Pose = {
  ...lie.curledUp,
  ...arms(arm.behindHead),
  rightLeg: leg.tabletop,
  upperBack: { forward: 36, turn: 26 },
};
const smallDiagonalCurl: Pose = { ...smallCurl, rightLeg: leg.tabletop, upperBack: { forward: 22, turn: 20 } };
const kneeHugged: Pose = {
  ...createCurlPose({ lift: 110, knee: 118, point: 1 }, createLeg({ flexion: 18 })),
  ...arms(arm.on('shin', 'right')),
};
const kneeHeldHeadDown: Pose = {
  ...lie.onBack,
  ...legs({ lift: 116, knee: 112, point: 1 }, createLeg({ flexion: 62, turnout: 30 })),
  ...arms(arm.on('knee', 'right')),
};
const curlInFirst = createCurlPose(createLeg({ flexion: 42 }));

/** `armRise` is the vertical component of the arms' direction: 0 is level with the shoulders. */
function createHundredPose(pose: Pose, armRise: number): Pose {
  return { ...pose, ...arms({ ...arm.straight([0.18, armRise, 1], [0, -1, 0]), inRoom: true }) };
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
      en: 'Rest your head in one hand, lift it only a little and move the other arm.',
      nl: 'Leg je hoofd in één hand, til het maar een beetje op en beweeg de andere arm.',
      ru: 'Одной ладонью поддерживайте затылок, поднимайтесь чуть-чуть и работайте другой рукой.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 122, pitch: 26 },
      alternateView: { yaw: 90, pitch: 8 },
      poster: 1.25,
      keys: [
        at(0, { ...lie.kneesBent, ...arms(arm.overhead) }),
        at(1.25, { ...lie.curledUp, ...arms(arm.front) }),
        at(2, { ...lie.curledUp, ...arms(arm.side) }),
        through(2.75, { ...lie.curledUp, ...arms(arm.front) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 138, pitch: 30 },
        alternateView: { yaw: 84, pitch: 8 },
        keys: [
          at(0, { ...handsBehindHead, rightArm: arm.overhead }),
          at(1.25, { ...smallCurl, rightArm: arm.front }),
          at(2, { ...smallCurl, rightArm: arm.side }),
          through(2.75, { ...smallCurl, rightArm: arm.front }),
        ],
      },
      setup: {
        en: 'On your back, knees bent. Left hand under your head, right arm overhead.',
        nl: 'Op je rug, knieën gebogen. Linkerhand onder je hoofd, rechterarm rond.',
        ru: 'Лягте, согните ноги. Левая ладонь под затылком, правая за головой.',
      },
      cues: [
        {
          en: 'Bring the arm forward and lift your head a little. Open the arm. Close, and rest back.',
          nl: 'Breng je arm naar voren en til je hoofd een stukje op. Open je arm. Sluit, en ga liggen.',
          ru: 'Рука вперёд, чуть приподнимите голову. Раскройте руку. Соберите и лягте.',
        },
        {
          en: 'Your head is heavy in your hand, and your shoulder blades stay down.',
          nl: 'Je hoofd ligt zwaar in je hand en je schouderbladen blijven op de vloer.',
          ru: 'Голова всем весом лежит на ладони, лопатки остаются на полу.',
        },
        {
          en: 'Breathe out as you lift. Even this small curl wakes the belly.',
          nl: "Adem uit als je optilt. Ook zo'n kleine beweging maakt je buik wakker.",
          ru: 'Поднимайтесь на выдохе. Даже такое маленькое движение будит пресс.',
        },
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
      en: 'Lift your head only a little, and keep the turn small.',
      nl: 'Til je hoofd maar een beetje op en houd de draai klein.',
      ru: 'Лишь слегка приподнимайте голову и поворачивайтесь совсем немного.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 112, pitch: 16 },
      alternateView: { yaw: 160, pitch: 24 },
      poster: 2,
      keys: alternating(4, [at(0, handsBehindHead), at(2, diagonalCurl, { hold: 0.5 })]),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: alternating(4, [at(0, handsBehindHead), at(2, smallDiagonalCurl, { hold: 0.5 })]) },
      setup: 'same',
      cues: [
        {
          en: 'Lift the right knee and ease the left shoulder off the floor. Lower, and change.',
          nl: 'Til je rechterknie op en maak je linkerschouder net los van de vloer. Zak en wissel.',
          ru: 'Поднимите правое колено и чуть оторвите от пола левое плечо. Теперь наоборот.',
        },
        'same',
        {
          en: 'Your lower back stays at rest. Small and slow does the job.',
          nl: 'Je onderrug blijft rustig liggen. Klein en langzaam is genoeg.',
          ru: 'Поясница спокойно лежит. Понемногу и не спеша, этого достаточно.',
        },
      ],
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
      en: 'Rest your head, keep your hands on the knee and send the long leg higher.',
      nl: 'Leg je hoofd neer, houd je handen op je knie en strek je lange been hoger uit.',
      ru: 'Положите голову, ладони держите на колене, а вторую ногу вытягивайте повыше.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 10,
      view: 'side',
      alternateView: { yaw: 125, pitch: 36 },
      poster: 0,
      start: lie.tabletop,
      keys: alternating(2, [at(0, kneeHugged, { hold: 0.5 })]),
    },
    easierVariant: {
      cautions: [],
      movement: { slowdown: 2, start: lie.tabletop, keys: alternating(2, [at(0, kneeHeldHeadDown, { hold: 0.5 })]) },
      setup: 'same',
      cues: [
        {
          en: 'Head down. Hands on the right knee, and stretch the left leg high. And change.',
          nl: 'Hoofd op de vloer. Handen op je rechterknie en strek links hoog uit. En wissel.',
          ru: 'Голова на полу. Ладони на правое колено, левую ногу вытяните повыше. И смена.',
        },
        {
          en: 'Keep the long leg high enough for your back to stay flat.',
          nl: 'Houd je lange been zo hoog dat je rug plat blijft liggen.',
          ru: 'Держите прямую ногу так высоко, чтобы спина не отрывалась от пола.',
        },
        'same',
      ],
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
      en: 'Keep your head down and your knees bent above your hips.',
      nl: 'Laat je hoofd liggen en houd je knieën gebogen boven je heupen.',
      ru: 'Не поднимайте голову и держите согнутые колени над тазом.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 1,
      repeats: 56,
      view: 'side',
      alternateView: { yaw: 140, pitch: 36 },
      poster: 0.5,
      start: lie.tabletop,
      keys: [at(0, createHundredPose(curlInFirst, -0.05)), at(0.5, createHundredPose(curlInFirst, 0.36))],
    },
    easierVariant: {
      cautions: [],
      movement: {
        start: lie.tabletop,
        keys: [at(0, createHundredPose(lie.tabletop, 0.1)), at(0.5, createHundredPose(lie.tabletop, 0.5))],
      },
      setup: 'same',
      cues: [
        {
          en: 'Leave your head down and your knees bent. Lift your straight arms and pump them.',
          nl: 'Je hoofd blijft liggen, je knieën blijven gebogen. Til je gestrekte armen op en pomp.',
          ru: 'Голова на полу, колени согнуты. Приподнимите прямые руки и пружиньте ими.',
        },
        'same',
        {
          en: 'If your back starts to lift, draw the knees closer.',
          nl: 'Komt je rug los, trek je knieën dan dichter naar je toe.',
          ru: 'Если поясница отрывается, подтяните колени ближе.',
        },
        'same',
      ],
    },
  },
];
