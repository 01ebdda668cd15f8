import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, spine, stand, through, type Pose } from '../../poses';

const handsBehindHead: Pose = { ...stand.parallel, ...arms(arm.behindHead) };
const kneeToElbow: Pose = {
  ...handsBehindHead,
  plie: 12,
  rightLeg: { ...leg.kneeUp(100), toward: -8 },
  ...spine({ forward: 30, turn: 42 }),
};

const armsOverhead: Pose = { ...stand.parallel, ...arms(arm.up) };
const swingFront: Pose = {
  ...stand.parallel,
  plie: 26,
  pelvis: { forward: 16 },
  ...spine({ forward: 18 }),
  ...arms({ ...arm.forward, inRoom: true }),
};
const swingLow: Pose = {
  ...stand.parallel,
  plie: 62,
  pelvis: { forward: 46 },
  ...spine({ forward: 34 }),
  ...arms({ ...arm.straight([0.25, -1, 0], [-1, 0, 0]), inRoom: true }),
};
const swingBack: Pose = { ...swingLow, plie: 36, pelvis: { forward: 54 }, ...arms(arm.behind) };

const hamstringHinge: Pose = {
  ...stand.parallel,
  plie: 44,
  rightLeg: { ...leg.heelDig(0), lift: 34, turnout: 0 },
  pelvis: { forward: 48 },
  ...spine({ forward: 12 }),
  ...arms(arm.behind),
};
const scoopLow: Pose = {
  ...hamstringHinge,
  pelvis: { forward: 62 },
  ...arms({ ...arm.straight([0.12, -1, 0.25], [-1, 0, 0]), inRoom: true }),
};

const armsWide: Pose = { ...stand.parallel, ...arms(arm.wide) };
const createLateralSwingPose = (lift: number, toward: number): Pose => ({
  ...armsWide,
  rightLeg: { lift, toward, knee: 6, point: -0.3 },
});

export const SWINGS: ExerciseEntry[] = [
  {
    id: 'knee-to-elbow-march',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['core', 'hips', 'legs'],
    cautions: ['back', 'balance'],
    title: { en: 'Cross-body march', nl: 'Kruislings marcheren', ru: 'Шаг со скручиванием' },
    aliases: ['standing crunch', 'knee to elbow', 'knie naar elleboog', 'колено к локтю'],
    setup: {
      en: 'Fingertips behind your head, elbows wide.',
      nl: 'Vingertoppen achter je hoofd, ellebogen wijd.',
      ru: 'Пальцы на затылке, локти разведены.',
    },
    cues: [
      {
        en: 'Right knee up, and turn the left elbow towards it. Stand tall, and change.',
        nl: 'Rechterknie op, en draai je linkerelleboog ernaartoe. Kom rechtop en wissel.',
        ru: 'Правое колено вверх, левый локоть ему навстречу. Выпрямитесь и поменяйте.',
      },
      {
        en: 'Turn from the ribs. Your hands never pull on your neck.',
        nl: 'Draai vanuit je ribben. Je handen trekken niet aan je nek.',
        ru: 'Поворот идёт от рёбер, руки на шею не давят.',
      },
      {
        en: 'Breathe out as they approach. They do not have to meet.',
        nl: 'Adem uit als ze naar elkaar toe gaan. Raken hoeft niet.',
        ru: 'Сближайте их на выдохе. Касаться не обязательно.',
      },
      {
        en: 'Your centre is switched on for the whole class.',
        nl: 'Je centrum staat nu aan voor de hele les.',
        ru: 'Теперь мышцы корпуса включены на весь урок.',
      },
    ],
    easier: {
      en: 'Stay upright and touch the knee with the opposite hand.',
      nl: 'Blijf rechtop en tik je knie aan met je andere hand.',
      ru: 'Не наклоняйтесь, просто касайтесь колена противоположной рукой.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 12,
      view: 'front',
      poster: 1,
      keys: alternating(2, [at(0, handsBehindHead), at(1, kneeToElbow)]),
    },
  },
  {
    id: 'hamstring-scoops',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['back'],
    title: { en: 'Hamstring scoops', nl: 'Scheppen langs je been', ru: 'Наклон с зачерпыванием' },
    aliases: ['hamstring sweeps', 'dynamic hamstring stretch', 'динамическая растяжка'],
    setup: {
      en: 'Feet parallel. Imagine standing in shallow water.',
      nl: 'Voeten parallel. Stel je voor dat je in ondiep water staat.',
      ru: 'Стопы параллельно. Представьте, что стоите по колено в воде.',
    },
    cues: [
      {
        en: 'Right heel forward, hips back. Scoop along the leg and up to the ceiling. Now the left.',
        nl: 'Rechterhiel voor, heupen naar achteren. Schep langs je been tot boven je hoofd. Nu links.',
        ru: 'Правая на пятку, таз назад. Зачерпните воду и поднимите над головой. Теперь левая.',
      },
      {
        en: 'The front leg is long and the standing knee bends.',
        nl: 'Je voorste been is lang, je standbeen buigt.',
        ru: 'Передняя нога прямая, опорная согнута.',
      },
      {
        en: 'Fold at the hips instead of hunching to get lower.',
        nl: 'Vouw vanuit je heupen en maak je niet krom om lager te komen.',
        ru: 'Наклоняйтесь от бёдер и не горбитесь ради глубины.',
      },
      {
        en: 'Just pass through the stretch. Each scoop comes more easily.',
        nl: 'Je gaat alleen even door de rek heen. Elke keer gaat het makkelijker.',
        ru: 'Внизу не задерживайтесь. С каждым разом наклон даётся легче.',
      },
    ],
    easier: {
      en: 'Scoop at knee height with the front knee slightly bent.',
      nl: 'Schep op kniehoogte en houd je voorste knie licht gebogen.',
      ru: 'Ведите руки на уровне колена, слегка согнув переднюю ногу.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 65, pitch: 5 },
      poster: 1.6,
      keys: alternating(4, [
        at(0, stand.parallel),
        through(0.9, hamstringHinge),
        through(1.6, scoopLow),
        at(2.8, armsOverhead),
        through(3.4, armsWide),
      ]),
    },
  },
  {
    id: 'whole-body-swings',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['back', 'legs', 'arms'],
    cautions: ['back'],
    title: { en: 'Body swings', nl: 'Zwaaien met je hele lijf', ru: 'Свинг корпусом' },
    aliases: ['drop swing', 'ski swing', 'rompzwaai', 'махи корпусом'],
    setup: {
      en: 'Feet under your hips, both arms reaching up.',
      nl: 'Voeten onder je heupen, beide armen gestrekt omhoog.',
      ru: 'Стопы под тазом, обе руки тянутся вверх.',
    },
    cues: [
      {
        en: 'Drop forward, bend the knees and swing the arms behind you. Swing back up.',
        nl: 'Val naar voren, buig je knieën en zwaai je armen naar achteren. Zwaai terug omhoog.',
        ru: 'Уроните корпус, согните колени и махните руками назад. Тем же махом вернитесь наверх.',
      },
      {
        en: 'The knees bounce twice: once going down and once coming back.',
        nl: 'Je knieën veren twee keer: op de heenweg en op de terugweg.',
        ru: 'Колени пружинят дважды: по пути вниз и по пути обратно.',
      },
      {
        en: 'Let your head go with it. Holding the neck stops the swing.',
        nl: 'Laat je hoofd meegaan. Een stijve nek remt de zwaai.',
        ru: 'Отпустите голову: зажатая шея гасит мах.',
      },
      {
        en: 'Enjoy that weightless moment at the top.',
        nl: 'Geniet van dat gewichtloze moment bovenin.',
        ru: 'Поймайте наверху мгновение невесомости.',
      },
    ],
    easier: {
      en: 'Keep your head above your heart and swing only the arms.',
      nl: 'Houd je hoofd boven je hart en zwaai alleen je armen.',
      ru: 'Не опускайте голову и делайте мах только руками.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 68, pitch: 5 },
      poster: 1.75,
      keys: [
        at(0, armsOverhead, { hold: 0.25 }),
        through(0.85, swingFront),
        through(1.3, swingLow),
        at(1.85, swingBack),
        through(2.4, swingLow),
        through(2.9, swingFront),
        at(3.6, armsOverhead, { hold: 0.4 }),
      ],
    },
  },
  {
    id: 'side-pendulum-swings',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips', 'balance'],
    title: { en: 'Side pendulum', nl: 'Slinger opzij', ru: 'Боковой маятник' },
    aliases: ['lateral leg swings', 'zijwaartse beenzwaai', 'махи в сторону'],
    setup: {
      en: 'Arms wide, weight on the left leg, toes facing forward.',
      nl: 'Armen wijd, gewicht op links, tenen naar voren.',
      ru: 'Руки в стороны, вес на левой ноге, носки смотрят вперёд.',
    },
    cues: [
      {
        en: 'Swing the right leg across in front of you, then out to the side.',
        nl: 'Zwaai je rechterbeen voorlangs en dan naar buiten.',
        ru: 'Махните правой ногой накрест перед собой, затем в сторону.',
      },
      {
        en: 'Keep the arms level, so that you do not tip away from the leg.',
        nl: 'Houd je armen waterpas, dan kantel je niet van je been weg.',
        ru: 'Держите руки на одной линии, чтобы корпус не заваливался.',
      },
      {
        en: 'Left leg now: across and out, with the kneecap facing front.',
        nl: 'Nu je linkerbeen: voorlangs en opzij, je knieschijf naar voren.',
        ru: 'Теперь левая: накрест и в сторону, колено смотрит вперёд.',
      },
      {
        en: 'The inner and outer thigh are both loosening nicely.',
        nl: 'De binnen- en buitenkant van je been worden mooi los.',
        ru: 'Бедро разогревается сразу и внутри, и снаружи.',
      },
    ],
    easier: {
      en: 'Put both hands on a wall and do not cross the midline.',
      nl: 'Zet beide handen tegen een muur en kruis niet voorlangs.',
      ru: 'Обопритесь руками о стену и не заводите ногу накрест.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 8,
      twoSided: true,
      view: 'front',
      poster: 2,
      start: armsWide,
      keys: [
        at(0, createLateralSwingPose(30, -48)),
        through(0.9, createLateralSwingPose(22, 20)),
        at(2, { ...createLateralSwingPose(48, 82), pelvis: { right: -6 }, lowerBack: { right: 7 } }),
        through(3.1, createLateralSwingPose(22, 20)),
      ],
    },
  },
];
