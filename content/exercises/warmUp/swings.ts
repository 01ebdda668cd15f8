import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, spine, stand, through, type Pose } from '../../poses';

const kneeHug: Pose = {
  ...stand.parallel,
  rightLeg: { lift: 122, toward: 2, knee: 128, point: 0.8 },
  ...arms(arm.on('knee', 'right')),
  tuck: 6,
};
const rightKneeLifted: Pose = { ...stand.parallel, rightLeg: leg.kneeUp(92), rightArm: arm.on('knee', 'right') };
const leftKneeLifted: Pose = { ...stand.parallel, leftLeg: leg.kneeUp(92), rightArm: arm.on('knee', 'left') };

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
  ...arms({ ...arm.straight([0.2, -1, 0], [-1, 0, 0]), inRoom: true }),
};

const armsWide: Pose = { ...stand.parallel, ...arms(arm.wide) };
const createLateralSwingPose = (lift: number, toward: number): Pose => ({
  ...armsWide,
  rightLeg: { lift, toward, knee: 6, point: -0.3 },
});

export const SWINGS: ExerciseEntry[] = [
  {
    id: 'knee-hugs-with-a-rise',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['balance'],
    title: { en: 'Knee hug and rise', nl: 'Knie naar de borst met élevé', ru: 'Колено к груди с подъёмом' },
    aliases: ['standing knee to chest', 'knie naar de borst', 'подтягивание колена'],
    termIds: ['rise'],
    setup: {
      en: 'Feet parallel. Fix your eyes on one spot ahead.',
      nl: 'Voeten parallel. Kijk naar één punt recht voor je.',
      ru: 'Стопы параллельно. Выберите взглядом точку перед собой.',
    },
    cues: [
      {
        en: 'Catch the right knee in both hands, rise, and step down. Then the left.',
        nl: 'Pak je rechterknie met twee handen, kom op halve teen en zet neer. Dan links.',
        ru: 'Обхватите правое колено, поднимитесь на полупальцы и опустите ногу. Теперь левое.',
      },
      {
        en: 'Draw the knee up to you and leave your chest where it is.',
        nl: 'Trek je knie naar je toe en laat je borst waar hij is.',
        ru: 'Подтягивайте колено к себе, не склоняясь ему навстречу.',
      },
      {
        en: 'Firm your belly before the heel leaves the floor.',
        nl: 'Span je buik aan voordat je hiel loskomt.',
        ru: 'Подтяните живот, прежде чем оторвать пятку.',
      },
      {
        en: 'One second up there is plenty. Well balanced.',
        nl: 'Eén tel daarboven is genoeg. Mooi in balans.',
        ru: 'Секунды наверху вполне достаточно. Равновесие поймано.',
      },
    ],
    easier: {
      en: 'Hold a chair, lift the knee to your free hand and rise only a little.',
      nl: 'Houd een stoel vast, til je knie naar je vrije hand en kom maar iets omhoog.',
      ru: 'Держитесь за стул, поднимайте колено к свободной руке и лишь слегка отрывайте пятку.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 60, pitch: 5 },
      alternateView: { yaw: 18 },
      poster: 2,
      keys: alternating(4, [
        at(0, stand.parallel),
        through(1.4, kneeHug),
        at(2.1, { ...kneeHug, rise: 0.8 }, { hold: 0.5 }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: { grip: 'oneHand', hand: 'left' },
        view: { yaw: 38 },
        alternateView: { yaw: -10 },
        keys: [
          at(0, stand.parallel),
          through(1.4, rightKneeLifted),
          at(2.1, { ...rightKneeLifted, rise: 0.4 }, { hold: 0.5 }),
          at(4, stand.parallel),
          through(5.4, leftKneeLifted),
          at(6.1, { ...leftKneeLifted, rise: 0.4 }, { hold: 0.5 }),
        ],
      },
      setup: {
        en: 'Stand beside a chair or a wall, with your left hand on it.',
        nl: 'Sta naast een stoel of muur en steun met je linkerhand.',
        ru: 'Встаньте боком к стулу или стене, левая рука на опоре.',
      },
      cues: [
        {
          en: 'Lift the right knee to your hand, rise a little, and step down. Then the left.',
          nl: 'Til je rechterknie naar je hand, kom iets omhoog en zet neer. Dan links.',
          ru: 'Поднимите правое колено к ладони, чуть привстаньте и опустите ногу. Теперь левое.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'hamstring-scoops',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['back'],
    title: { en: 'Hamstring scoops', nl: 'Scheppen langs je been', ru: 'Зачерпнуть воду' },
    aliases: ['hamstring sweeps', 'dynamic hamstring stretch', 'динамическая растяжка'],
    setup: {
      en: 'Feet parallel. Imagine standing in shallow water.',
      nl: 'Voeten parallel. Stel je voor dat je in ondiep water staat.',
      ru: 'Стопы параллельно. Представьте, что стоите на мелководье.',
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
        nl: 'Buig vanuit je heupen en maak je rug niet bol om lager te komen.',
        ru: 'Наклоняйтесь от бёдер и не горбитесь ради глубины.',
      },
      {
        en: 'Just pass through the stretch. Each scoop comes more easily.',
        nl: 'Blijf niet in de rek hangen. Het gaat elke keer makkelijker.',
        ru: 'Внизу не задерживайтесь. С каждым разом наклон даётся легче.',
      },
    ],
    easier: {
      en: 'Lean only a little, and scoop above the knee.',
      nl: 'Buig maar een beetje voorover en schep boven je knie.',
      ru: 'Наклоняйтесь совсем немного и ведите руки выше колена.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 76, pitch: 5 },
      alternateView: { yaw: 25 },
      poster: 1.6,
      keys: alternating(4, [
        at(0, stand.parallel),
        through(0.9, hamstringHinge),
        through(1.6, scoopLow),
        at(2.8, armsOverhead),
        through(3.4, armsWide),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { trunkScale: 0.38, maxPlie: 40, everyPose: { head: { forward: -10 } } },
      setup: 'same',
      cues: [
        {
          en: 'Right heel forward, and lean a little. Scoop past your thigh and up to the ceiling. Now the left.',
          nl: 'Rechterhiel voor, leun iets voorover. Schep langs je bovenbeen tot boven je hoofd. Nu links.',
          ru: 'Правая на пятку, лёгкий наклон. Зачерпните у бедра и поднимите руки. Теперь левая.',
        },
        'same',
        {
          en: 'A small tilt from the hips is enough. Keep your back long.',
          nl: 'Een beetje kantelen vanuit je heupen is genoeg. Houd je rug lang.',
          ru: 'Хватит небольшого наклона от бёдер. Спина длинная.',
        },
        'same',
      ],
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
        nl: 'Laat je romp vallen, buig je knieën en zwaai je armen naar achteren. Zwaai terug omhoog.',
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
      en: 'Stay nearly upright and swing the arms, with a small give in the knees.',
      nl: 'Blijf bijna rechtop en zwaai je armen, met een lichte vering in je knieën.',
      ru: 'Держите корпус почти прямо и делайте мах руками, слегка пружиня в коленях.',
    },
    music: { style: 'waltz', bpm: 80 },
    movement: {
      counts: 2,
      repeats: 8,
      view: { yaw: 68, pitch: 5 },
      alternateView: { yaw: 25 },
      poster: 0.9,
      keys: [
        at(0, armsOverhead),
        through(0.35, swingFront),
        through(0.6, swingLow),
        at(0.9, swingBack),
        through(1.2, swingLow),
        through(1.45, swingFront),
        at(1.85, armsOverhead, { hold: 0.15 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { trunkScale: 0.25, maxPlie: 32, everyPose: { head: { forward: -12 } } },
      setup: 'same',
      cues: [
        {
          en: 'Let the arms fall forward and swing behind you. Swing them back up.',
          nl: 'Laat je armen voorlangs vallen en naar achteren zwaaien. Zwaai ze terug omhoog.',
          ru: 'Уроните руки вперёд и махните ими назад. Тем же махом верните их наверх.',
        },
        {
          en: 'The knees give a little as the hands pass them.',
          nl: 'Je knieën veren licht mee als je handen langskomen.',
          ru: 'Когда руки проходят внизу, колени слегка пружинят.',
        },
        {
          en: 'Your head stays high, and your shoulders stay loose.',
          nl: 'Je hoofd blijft hoog en je schouders blijven los.',
          ru: 'Голову не опускайте, плечи свободны.',
        },
        'same',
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
      en: 'Hold a chair and swing the leg low to the side, without crossing.',
      nl: 'Houd een stoel vast en zwaai je been laag opzij, zonder te kruisen.',
      ru: 'Держитесь за стул и делайте невысокий мах в сторону, не заводя ногу накрест.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 8,
      twoSided: true,
      view: 'front',
      alternateView: 'otherDiagonal',
      poster: 2,
      start: armsWide,
      keys: [
        at(0, createLateralSwingPose(30, -48)),
        through(0.9, createLateralSwingPose(22, 20)),
        at(2, { ...createLateralSwingPose(48, 82), pelvis: { right: -6 }, lowerBack: { right: 7 } }),
        through(3.1, createLateralSwingPose(22, 20)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        start: armsWide,
        keys: [at(0, createLateralSwingPose(16, 15)), at(2, createLateralSwingPose(34, 80))],
      },
      setup: {
        en: 'Left hand on a chair or a wall, toes facing forward.',
        nl: 'Linkerhand op een stoel of muur, tenen naar voren.',
        ru: 'Левая рука на стуле или стене, носки смотрят вперёд.',
      },
      cues: [
        {
          en: 'Swing the right leg out to the side, and let it fall back in.',
          nl: 'Zwaai je rechterbeen opzij en laat het terugvallen.',
          ru: 'Махните правой ногой в сторону и дайте ей вернуться.',
        },
        {
          en: 'Keep your shoulders level, and do not lean on the hand.',
          nl: 'Houd je schouders recht en leun niet op je hand.',
          ru: 'Плечи на одной линии, на опору не наваливайтесь.',
        },
        {
          en: 'Left leg now: out and in, with the kneecap facing front.',
          nl: 'Nu je linkerbeen: opzij en terug, je knieschijf naar voren.',
          ru: 'Теперь левая: в сторону и обратно, колено смотрит вперёд.',
        },
        'same',
      ],
    },
  },
];
