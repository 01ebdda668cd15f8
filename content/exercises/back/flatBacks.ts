import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, mirror, spine, stand, through, type Pose } from '../../poses';

const handsOnChestAndBack: Pose = { ...stand.parallel, ...arms(arm.on('chest'), arm.on('lowerBack')) };

const hingeArmsDown: Pose = { ...stand.parallel, plie: 24, pelvis: { forward: 58 }, ...arms(arm.dangling) };
const hingeArmsWide: Pose = {
  ...hingeArmsDown,
  ...arms({ ...arm.straight([1, 0, -0.15], [0, 0, 1]), shoulderForward: -1 }),
};

const wideArmsSide: Pose = { ...stand.wide, ...arms(arm.straight([1, 0, 0], [0, 0, 1])) };
const wideFlatBack: Pose = { ...wideArmsSide, plie: 8, pelvis: { forward: 80 } };
const flatBackSpiral: Pose = { ...wideFlatBack, ...spine({ turn: 62 }) };

const toeBehind: Pose = {
  ...stand.parallel,
  rightLeg: { lift: 20, toward: 180, point: 1, floor: 'foot' },
  ...arms(arm.wide),
};
const singleLegHinge: Pose = {
  ...toeBehind,
  plie: 8,
  rightLeg: { lift: 88, toward: 180, point: 1 },
  pelvis: { forward: 85 },
  ...arms(wideArmsSide.rightArm),
};

const wideHandsOnThighs: Pose = { ...stand.wide, ...arms(arm.on('leg')) };
const highHinge: Pose = { ...wideHandsOnThighs, plie: 22, pelvis: { forward: 28 } };
const highSpiral: Pose = { ...highHinge, ...spine({ turn: 24 }), rightArm: arm.straight([1, 0.3, 0], [0, 0, 1]) };

const halfHingeAtChair: Pose = {
  ...singleLegHinge,
  rightLeg: { lift: 42, toward: 180, point: 1 },
  pelvis: { forward: 40 },
};

export const FLAT_BACKS: ExerciseEntry[] = [
  {
    id: 'hip-hinge-with-a-long-back',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'hips', 'legs'],
    cautions: [],
    title: { en: 'Bow with a long back', nl: 'Buigen met een lange rug', ru: 'Наклон с прямой спиной' },
    aliases: ['hip hinge', 'good morning', 'heupscharnier', 'наклон от бедра'],
    setup: {
      en: 'Right hand on your breastbone, left on your lower back.',
      nl: 'Rechterhand op je borstbeen, linkerhand op je onderrug.',
      ru: 'Правая ладонь на груди, левая на пояснице.',
    },
    cues: [
      {
        en: 'Send your hips back and tip forward in one piece. Press the floor away to stand.',
        nl: 'Duw je heupen naar achteren en kantel met een rechte rug voorover. Kom weer rechtop.',
        ru: 'Уведите таз назад и наклонитесь всем корпусом. Оттолкнитесь от пола и выпрямитесь.',
      },
      {
        en: 'Your hands should feel no change in the shape of your back.',
        nl: 'Onder je handen verandert je rug niet van vorm.',
        ru: 'Ладони проверяют: форма спины не меняется.',
      },
      {
        en: 'Let your gaze travel down, so the neck stays in line.',
        nl: 'Laat je blik meezakken, dan blijft je nek in lijn.',
        ru: 'Взгляд опускается вместе с корпусом, шея продолжает спину.',
      },
      {
        en: 'Use this whenever you pick something up.',
        nl: 'Doe het voortaan ook zo als je iets oppakt.',
        ru: 'Наклоняйтесь так и в жизни, когда что-то поднимаете.',
      },
    ],
    easier: {
      en: 'Tip only a little, with your hands on your thighs.',
      nl: 'Kantel maar een klein stukje, met je handen op je bovenbenen.',
      ru: 'Наклоняйтесь совсем немного, опираясь ладонями о бёдра.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      alternateView: { yaw: 38, pitch: 6 },
      poster: 4,
      keys: [
        at(0, handsOnChestAndBack, { hold: 1 }),
        at(4, { ...handsOnChestAndBack, plie: 26, pelvis: { forward: 52 } }, { hold: 1 }),
      ],
    },
  },
  {
    id: 'flat-back-wings',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Flat-back wings', nl: 'Vleugels met een rechte rug', ru: 'Крылья в наклоне' },
    aliases: ['reverse fly', 'bent-over raise', 'разведение рук в наклоне'],
    setup: {
      en: 'Feet under your hips, knees soft, belly firm.',
      nl: 'Voeten onder je heupen, knieën zacht, buik stevig.',
      ru: 'Стопы под тазом, колени мягкие, живот подтянут.',
    },
    cues: [
      {
        en: 'Tip forward with a long back. Spread your wings three times, and stand up.',
        nl: 'Kantel met een lange rug naar voren. Spreid drie keer je vleugels en kom rechtop.',
        ru: 'Наклонитесь с прямой спиной. Трижды раскройте крылья и выпрямитесь.',
      },
      {
        en: 'Each wingbeat starts between the shoulder blades.',
        nl: 'Elke vleugelslag begint tussen je schouderbladen.',
        ru: 'Каждый взмах начинается между лопатками.',
      },
      {
        en: 'Your trunk does not bob up to help the arms.',
        nl: 'Je romp wipt niet mee omhoog om je armen te helpen.',
        ru: 'Корпус не подскакивает вслед за руками.',
      },
      {
        en: 'A back this strong makes arms look weightless.',
        nl: "Met zo'n sterke rug lijken je armen gewichtloos.",
        ru: 'С такой спиной руки кажутся невесомыми.',
      },
    ],
    easier: {
      en: 'Tip forward only half as far.',
      nl: 'Kantel maar half zo ver naar voren.',
      ru: 'Наклоняйтесь вдвое меньше.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 38, pitch: 8 },
      alternateView: 'side',
      poster: 4,
      keys: [
        at(0, { ...stand.parallel, plie: 14 }),
        at(2, hingeArmsDown),
        at(4, hingeArmsWide),
        at(6, hingeArmsDown),
        at(8, hingeArmsWide),
        at(10, hingeArmsDown),
        at(12, hingeArmsWide),
        at(14, hingeArmsDown),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { trunkScale: 0.48 },
      setup: 'same',
      cues: [
        {
          en: 'Tip forward just a little. Spread your wings three times, and stand up.',
          nl: 'Kantel maar een klein stukje. Spreid drie keer je vleugels en kom rechtop.',
          ru: 'Наклонитесь совсем немного. Трижды раскройте крылья и выпрямитесь.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'flat-back-spirals',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'core', 'legs'],
    cautions: ['back'],
    title: { en: 'Flat-back spirals', nl: 'Molenwieken in tafelstand', ru: 'Мельница с прямой спиной' },
    aliases: ['windmill', 'table top twist', 'molen', 'мельница'],
    setup: {
      en: 'Feet wide and nearly parallel, arms in one straight line.',
      nl: 'Voeten wijd en bijna parallel, je armen in één rechte lijn.',
      ru: 'Ноги широко, стопы почти параллельны, руки в одну линию.',
    },
    cues: [
      {
        en: 'Hinge to a flat back. Turn the right arm to the ceiling, then the left. Level out and rise.',
        nl: 'Kantel tot je rug vlak is. Draai je rechterarm omhoog, dan je linker. Weer vlak, en op.',
        ru: 'Наклон до горизонтали. Правая рука в потолок, затем левая. Выровняйтесь и встаньте.',
      },
      {
        en: 'Turn from the ribs, and the arms follow. Your pelvis stays level.',
        nl: 'Draai vanuit je ribben, je armen volgen. Je bekken blijft recht.',
        ru: 'Поворачивайте корпус, руки идут за ним. Таз остаётся ровным.',
      },
      {
        en: 'Keep pulling the crown away from the tailbone.',
        nl: 'Blijf je kruin van je stuitje wegtrekken.',
        ru: 'Всё время тянитесь макушкой от копчика.',
      },
      {
        en: 'Long and strong, right to the end.',
        nl: 'Lang en sterk, tot het eind.',
        ru: 'Спина длинная и сильная до самого конца.',
      },
    ],
    easier: {
      en: 'Tip only a little, lean on your thighs and open one arm at a time.',
      nl: 'Kantel maar een beetje, steun op je bovenbenen en open één arm tegelijk.',
      ru: 'Наклоняйтесь немного, опирайтесь о бёдра и раскрывайте руки по очереди.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 40, pitch: 8 },
      alternateView: 'side',
      poster: 5.5,
      keys: [
        at(0, wideArmsSide, { hold: 0.5 }),
        at(3, wideFlatBack),
        at(5, flatBackSpiral, { hold: 1 }),
        through(8, wideFlatBack),
        at(10, mirror(flatBackSpiral), { hold: 1 }),
        at(13, wideFlatBack),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, wideHandsOnThighs, { hold: 0.5 }),
          at(3, highHinge),
          at(5, highSpiral, { hold: 1 }),
          at(8, highHinge),
          at(10, mirror(highSpiral), { hold: 1 }),
          at(13, highHinge),
        ],
      },
      setup: {
        en: 'Feet wide and nearly parallel, hands on your thighs.',
        nl: 'Voeten wijd en bijna parallel, je handen op je bovenbenen.',
        ru: 'Ноги широко, стопы почти параллельны, ладони на бёдрах.',
      },
      cues: [
        {
          en: 'Soften the knees and tip a little. Turn and open the right arm, then the left. And rise.',
          nl: 'Knieën zacht en kantel iets. Draai en open je rechterarm, dan je linker. En kom op.',
          ru: 'Смягчите колени, чуть наклонитесь. Раскройте с поворотом правую руку, левую, и встаньте.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'aeroplane-to-arrow',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'legs', 'core'],
    cautions: ['back', 'balance'],
    title: { en: 'Aeroplane to arrow', nl: 'Van vliegtuig naar pijl', ru: 'Ласточка и стрела' },
    aliases: ['single-leg hinge', 'warrior three', 'zweefstand', 'ласточка'],
    setup: {
      en: 'On the left leg, right toes behind you, arms wide.',
      nl: 'Sta op links, rechtertenen achter je, armen wijd.',
      ru: 'Стойте на левой, правая сзади на носке, руки в стороны.',
    },
    cues: [
      {
        en: 'Tip until back and leg are level. Reach the arms past your ears, open them, and rise.',
        nl: 'Kantel tot rug en been vlak zijn. Strek je armen langs je oren, open ze en kom rechtop.',
        ru: 'Наклонитесь: спина и нога в одну линию. Руки вперёд, снова в стороны, и поднимитесь.',
      },
      {
        en: 'Both hip bones look at the floor.',
        nl: 'Beide heupen wijzen naar de vloer.',
        ru: 'Таз не раскрывается, он смотрит в пол.',
      },
      {
        en: 'Left leg behind. Trunk and leg move as one plank, with no sag at the waist.',
        nl: 'Nu links achter. Romp en been bewegen als één plank, zonder door te zakken.',
        ru: 'Сзади левая. Корпус и нога движутся как одно целое, поясница не провисает.',
      },
      {
        en: 'Your whole back is holding you in flight.',
        nl: 'Je hele rug houdt je in de lucht.',
        ru: 'В полёте вас держит вся спина.',
      },
    ],
    easier: {
      en: 'Keep one hand on a chair and tip halfway.',
      nl: 'Houd één hand op een stoel en kantel tot halverwege.',
      ru: 'Держитесь одной рукой за стул и наклоняйтесь наполовину.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -50, pitch: 16 },
      alternateView: { yaw: -86, pitch: 4 },
      poster: 8,
      keys: [
        at(0, toeBehind, { hold: 0.5 }),
        at(4, singleLegHinge, { hold: 0.5 }),
        at(7, { ...singleLegHinge, ...arms(arm.straight([0.15, 1, 0.05], [0, 0, 1])) }, { hold: 2 }),
        at(11, singleLegHinge),
        at(15, toeBehind, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        alternateView: { yaw: -15, pitch: 10 },
        keys: [
          at(0, toeBehind, { hold: 0.5 }),
          at(4, halfHingeAtChair, { hold: 0.5 }),
          at(7, { ...halfHingeAtChair, rightArm: arm.up }, { hold: 2 }),
          at(11, halfHingeAtChair),
          at(15, toeBehind, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Left hand on a chair or a wall, right toes behind you.',
        nl: 'Linkerhand op een stoel of muur, rechtertenen achter.',
        ru: 'Левая рука на стуле или стене, правая нога сзади на носке.',
      },
      cues: [
        {
          en: 'Tip halfway as the leg lifts. Reach the free arm past your ear, open it, and rise.',
          nl: 'Kantel half en til je been mee. Strek je vrije arm langs je oor, open hem en kom op.',
          ru: 'Наклонитесь наполовину, поднимая ногу. Свободная рука вперёд, в сторону, и встаньте.',
        },
        {
          en: 'Both hips stay at the same height.',
          nl: 'Beide heupen blijven op dezelfde hoogte.',
          ru: 'Таз остаётся ровным и не раскрывается.',
        },
        'same',
        'same',
      ],
    },
  },
];
