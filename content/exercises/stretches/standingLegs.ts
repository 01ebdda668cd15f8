import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, stand, through, type Leg, type Pose } from '../../poses';
import { createStride, SQUARE_HIPS_VIEW } from './poses';

const heelForward: Pose = {
  ...stand.parallel,
  ...legs({ ...leg.standingParallel(0.09, 0.4), heel: -38, knee: 0 }, leg.standingParallel(0.09)),
  weightOnRight: 0.25,
  plie: 30,
  ...arms(arm.onHip),
};
const hamstringHinge: Pose = {
  ...heelForward,
  plie: 54,
  ...arms(arm.on('thigh')),
  pelvis: { forward: 50 },
  head: { forward: -8 },
};

const splitStance = createStride(0.72, 26, 12);
const hipExtension: Pose = {
  ...legs(
    { ...leg.standingParallel(0.09, 0.36), knee: 54 },
    { ...leg.standingParallel(0.09, -0.36), heel: 50, knee: 32 },
  ),
  ...arms(arm.onHip, arm.up),
  tuck: 6,
};

const wideLeg: Leg = { ...leg.standingParallel(0.42), turnout: 34 };
const wideStance: Pose = { ...legs(wideLeg), ...arms(arm.onHip) };
const shallowSideLunge: Pose = {
  ...legs({ ...wideLeg, knee: 66 }, wideLeg),
  ...arms(arm.on('thigh'), arm.onHip),
  weightOnRight: 0.7,
  pelvis: { forward: 24, right: 5 },
};

const wideHinge: Pose = {
  ...stand.wide,
  plie: 14,
  ...arms(arm.on('knee')),
  pelvis: { forward: 68 },
  head: { forward: -6 },
};

const heelToSeat: Pose = {
  ...stand.together,
  rightLeg: { lift: 2, toward: 180, knee: 150, point: 0.8 },
  ...arms({ ...arm.on('ankle'), elbow: [0.4, 0, -1] }, arm.allongeFront),
};

const heelRaised: Pose = {
  ...stand.together,
  rightLeg: { lift: 6, toward: 180, knee: 95, point: 0.6 },
  ...arms(arm.onHip),
  tuck: 6,
};

export const STANDING_LEGS: ExerciseEntry[] = [
  {
    id: 'standing-hamstring-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Standing hamstring stretch', nl: 'Staande hamstringrek', ru: 'Наклон к прямой ноге' },
    aliases: ['back of the thigh', 'hamstrings rekken', 'задняя поверхность бедра'],
    setup: {
      en: 'Soften the left knee and put the right heel forward, toes up.',
      nl: 'Buig je linkerknie licht en zet je rechterhiel voor, tenen omhoog.',
      ru: 'Чуть согните левое колено, правую ногу вперёд на пятку.',
    },
    cues: [
      {
        en: 'Send your hips back and tip forward, hands on your thighs.',
        nl: 'Duw je billen naar achteren en kantel voorover, handen op je bovenbenen.',
        ru: 'Отведите таз назад и наклонитесь, ладони на бёдрах.',
      },
      {
        en: 'Keep your back long. Dropping the head adds nothing.',
        nl: 'Houd je rug lang. Je hoofd laten hangen helpt niet.',
        ru: 'Важна ровная спина, а не низко опущенная голова.',
      },
      {
        en: 'Left heel in front now. Sit back and lean over it.',
        nl: 'Nu staat je linkerhiel voor. Billen naar achteren en leun eroverheen.',
        ru: 'Теперь впереди левая пятка. Таз назад, корпус вперёд.',
      },
      {
        en: 'A mild pull behind the thigh means you have it.',
        nl: 'Trekt het licht aan de achterkant van je been? Dan doe je het goed.',
        ru: 'Слегка тянет под бедром? Значит, всё верно.',
      },
    ],
    easier: {
      en: 'Sit on the edge of a chair with one leg straight, and lean from there.',
      nl: 'Ga op de rand van een stoel zitten, strek één been en leun naar voren.',
      ru: 'Сядьте на край стула, вытяните одну ногу и наклонитесь к ней.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: SQUARE_HIPS_VIEW,
      poster: 8,
      keys: [at(0, heelForward), at(3, hamstringHinge, { hold: 11 })],
    },
  },
  {
    id: 'standing-hip-flexor-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Standing hip opener', nl: 'Heupbuigers rekken in stand', ru: 'Растяжка бедра в шаге' },
    aliases: ['hip flexor stretch', 'psoas', 'сгибатели бедра'],
    setup: {
      en: 'Right foot in front, the left a long step behind with its heel up.',
      nl: 'Rechtervoet voor, de linker een grote stap achter, hiel van de vloer.',
      ru: 'Правая нога впереди, левая на большой шаг сзади, пятка поднята.',
    },
    cues: [
      {
        en: 'Bend both knees a little, tuck your tailbone and raise the left arm.',
        nl: 'Buig beide knieën iets, richt je stuitje omlaag en hef je linkerarm.',
        ru: 'Чуть согните колени, подкрутите таз и поднимите левую руку.',
      },
      {
        en: 'Keep the ribs over the hips, without leaning back.',
        nl: 'Je ribben blijven boven je heupen, hang niet achterover.',
        ru: 'Рёбра над тазом, назад не отклоняйтесь.',
      },
      {
        en: 'With the right foot behind, sink, tuck and reach the right arm up.',
        nl: 'Rechtervoet achter: zak iets, kantel je bekken, rechterarm omhoog.',
        ru: 'Сзади правая нога. Присядьте, копчик под себя, правая рука вверх.',
      },
      {
        en: 'This is just what hips need after hours in a chair.',
        nl: 'Precies wat je heupen nodig hebben na uren zitten.',
        ru: 'После долгого сидения это именно то, что нужно.',
      },
    ],
    easier: {
      en: 'Take a shorter step and keep one hand on a wall.',
      nl: 'Maak de stap kleiner en houd één hand tegen de muur.',
      ru: 'Сделайте шаг короче и придерживайтесь за стену.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: { yaw: 35, pitch: 8 },
      poster: 4,
      keys: [at(0, splitStance), at(1.5, hipExtension, { hold: 5.5 })],
    },
  },
  {
    id: 'standing-inner-thigh-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees'],
    title: { en: 'Standing inner thigh stretch', nl: 'Staande liesrek', ru: 'Внутренняя сторона бедра стоя' },
    aliases: ['adductor stretch', 'groin stretch', 'binnenbeen', 'приводящие мышцы'],
    setup: {
      en: 'Stand wide, toes slightly out, hands on your hips.',
      nl: 'Voeten wijd, tenen iets naar buiten, handen in je zij.',
      ru: 'Ноги широко, носки чуть наружу, руки на поясе.',
    },
    cues: [
      {
        en: 'Bend the right knee a little and lean on that thigh. The left leg stays long.',
        nl: 'Buig je rechterknie iets en steun op dat bovenbeen. Links blijft gestrekt.',
        ru: 'Немного согните правое колено и обопритесь на бедро. Левая нога прямая.',
      },
      {
        en: 'Both soles stay flat, and the knee points over the toes.',
        nl: 'Beide voeten blijven plat en je knie wijst naar je tenen.',
        ru: 'Обе стопы прижаты, колено смотрит на носок.',
      },
      {
        en: 'Shift over to the left and let the right leg lengthen.',
        nl: 'Verplaats je gewicht naar links en laat je rechterbeen lang worden.',
        ru: 'Перенесите вес влево, правую ногу выпрямите.',
      },
      {
        en: 'You do not have to go low for this to work.',
        nl: 'Je hoeft niet diep te gaan, zo werkt het al.',
        ru: 'Низко садиться не нужно, мышцы уже тянутся.',
      },
    ],
    easier: {
      en: 'Hold the back of a chair and barely bend the knee.',
      nl: 'Houd een stoelleuning vast en buig je knie maar licht.',
      ru: 'Держитесь за спинку стула и едва сгибайте колено.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: { yaw: 16, pitch: 6 },
      alternateView: { yaw: 55, pitch: 8 },
      poster: 10,
      keys: [at(0, wideStance), at(4, shallowSideLunge, { hold: 17 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: { grip: 'oneHand', hand: 'right', chair: { right: 0.63, forward: 0.06, facing: 90 } },
        stanceScale: 0.92,
        view: { yaw: 24, pitch: 6 },
        alternateView: { yaw: 58, pitch: 8 },
        maxPlie: 34,
      },
      setup: {
        en: 'Stand wide, right hand on a chair or a wall.',
        nl: 'Voeten wijd, je rechterhand op een stoel of muur.',
        ru: 'Ноги широко, правая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Just unlock the right knee and let your hips drift that way. The left leg stays long.',
          nl: 'Buig je rechterknie heel licht en schuif je heupen die kant op. Links blijft lang.',
          ru: 'Едва согните правое колено и сместите к нему таз. Левая нога прямая.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'wide-half-fold',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'back'],
    cautions: [],
    title: { en: 'Wide half fold', nl: 'Halve buiging in spreidstand', ru: 'Полунаклон в широкой стойке' },
    aliases: ['half forward bend', 'hamstring stretch', 'полунаклон'],
    setup: {
      en: 'Feet wider than your shoulders, knees unlocked.',
      nl: 'Voeten breder dan je schouders, knieën van het slot.',
      ru: 'Стопы шире плеч, колени мягкие.',
    },
    cues: [
      {
        en: 'Slide your hands down to your knees, back flat, and rest there.',
        nl: 'Schuif je handen naar je knieën, rug recht, en blijf daar.',
        ru: 'С прямой спиной скользите ладонями до колен и задержитесь.',
      },
      {
        en: 'Look at the floor and tip your sitting bones upwards.',
        nl: 'Kijk naar de vloer en draai je zitbotten omhoog.',
        ru: 'Смотрите в пол и тяните седалищные кости вверх.',
      },
      {
        en: 'Good. One more breath, then press on your legs to come up.',
        nl: 'Goed zo. Nog één ademhaling, en duw jezelf dan omhoog.',
        ru: 'Хорошо. Ещё один вдох, и поднимайтесь с опорой на руки.',
      },
    ],
    easier: {
      en: 'Stop higher, with your hands on your thighs.',
      nl: 'Stop hoger, met je handen op je bovenbenen.',
      ru: 'Остановитесь выше, опираясь ладонями о бёдра.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 32,
      repeats: 1,
      view: { yaw: 56, pitch: 5 },
      alternateView: { yaw: 15, pitch: 8 },
      poster: 12,
      keys: [at(0, { ...stand.wide, ...arms(arm.on('leg')) }), at(5, wideHinge, { hold: 22 })],
    },
  },
  {
    id: 'standing-quad-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'balance'],
    title: { en: 'Standing thigh stretch', nl: 'Hiel naar de bil in stand', ru: 'Пятка к ягодице стоя' },
    aliases: ['quad stretch', 'quadriceps', 'bovenbeen rekken', 'квадрицепс'],
    setup: {
      en: 'Feet together. Face a wall if you would like its support.',
      nl: 'Voeten bij elkaar. Ga voor een muur staan als je steun wilt.',
      ru: 'Стопы вместе. Для опоры можно встать лицом к стене.',
    },
    cues: [
      {
        en: 'Left arm forward. Lift the right heel behind you and take the ankle.',
        nl: 'Linkerarm naar voren. Breng je rechterhiel naar je bil en pak je enkel.',
        ru: 'Левая рука вперёд. Согните правую ногу назад и возьмитесь за щиколотку.',
      },
      {
        en: 'Knees side by side, and no hollow in your back.',
        nl: 'Knieën naast elkaar, en trek je rug niet hol.',
        ru: 'Колени рядом, поясница не прогибается.',
      },
      {
        en: 'Catch the left ankle and aim that knee at the floor.',
        nl: 'Pak je linkerenkel en richt die knie naar de vloer.',
        ru: 'Возьмитесь за левую щиколотку и направьте колено в пол.',
      },
      {
        en: 'If you wobble, touch the wall. The stretch counts just the same.',
        nl: 'Wiebel je? Raak de muur aan, de rek telt evengoed.',
        ru: 'Качнуло? Коснитесь стены, растяжке это не мешает.',
      },
    ],
    easier: {
      en: 'Hold a chair and lift the heel only to knee height, without taking the ankle.',
      nl: 'Houd een stoel vast en til je hiel tot kniehoogte, zonder je enkel te pakken.',
      ru: 'Держитесь за стул и поднимайте пятку до уровня колена, не берясь за щиколотку.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -35, pitch: 6 },
      poster: 10,
      keys: [
        at(0, stand.together),
        through(2, { ...heelToSeat, rightLeg: { lift: 10, knee: 85, point: 0.8 }, rightArm: arm.hanging }),
        at(4, heelToSeat, { hold: 16 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        keys: [at(0, { ...stand.together, ...arms(arm.onHip) }), at(4, heelRaised, { hold: 16 })],
      },
      setup: {
        en: 'Feet together, with your left hand on a chair or a wall.',
        nl: 'Voeten bij elkaar, je linkerhand op een stoel of tegen de muur.',
        ru: 'Стопы вместе, левая рука на спинке стула или на стене.',
      },
      cues: [
        {
          en: 'Lift the right heel behind you to knee height, and tuck your tailbone under.',
          nl: 'Til je rechterhiel achter je tot kniehoogte en trek je stuitje onder je.',
          ru: 'Поднимите правую пятку сзади до уровня колена и подкрутите копчик.',
        },
        'same',
        {
          en: 'Left heel up. Squeeze that buttock and aim the knee at the floor.',
          nl: 'Linkerhiel omhoog. Span die bil aan en richt je knie naar de vloer.',
          ru: 'Левая пятка вверх. Напрягите ягодицу и направьте колено в пол.',
        },
        {
          en: 'A mild pull along the front of the thigh is all you need.',
          nl: 'Een lichte rek voor op je bovenbeen is al genoeg.',
          ru: 'Лёгкого натяжения спереди по бедру уже достаточно.',
        },
      ],
    },
  },
];
