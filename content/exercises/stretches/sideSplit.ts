import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, kneel, leg, legs, spine, type Leg, type Pose } from '../../poses';
import { ALL_LIMBS } from './limbs';

const abductedLeg: Leg = { lift: 88, toward: 60, turnout: 60, point: 0.3, floor: 'foot' };
const halfFrog: Pose = { ...kneel.allFours, rightLeg: abductedLeg, head: { forward: -15 } };
const halfFrogHipsBack: Pose = {
  ...kneel.allFours,
  ...legs({ ...abductedLeg, lift: 108, toward: 66 }, { ...leg.underHip, lift: 130, knee: 132 }),
  ...arms(arm.propped('palm', [0.05, -1, 0.75])),
  head: { forward: -20 },
};

const narrowFrog: Pose = {
  ...kneel.allFours,
  ...legs({ ...leg.bent([0.5, 0, 0.87], [0, -1, 0]), point: 0.3, floor: 'shin' }),
};
const wideFrog: Pose = {
  ...kneel.allFours,
  ...legs({ ...leg.bent([0.88, 0, 0.47], [0, -1, 0]), point: 0, floor: 'shin' }),
  ...arms(arm.forearmDown),
  head: { forward: -25 },
};

const wideStanceOnPalms: Pose = {
  ...legs({ lift: 40, toward: 90, turnout: 45, floor: 'sole' }),
  ...arms(arm.palmDown),
  pelvis: { forward: 102 },
  ...spine({ forward: 24 }),
  head: { forward: -20 },
};
const highSideSplit: Pose = {
  ...wideStanceOnPalms,
  ...legs({ lift: 59, toward: 90, turnout: 45, floor: 'sole' }),
  pelvis: { forward: 86 },
  ...spine({ forward: 0 }),
  head: { forward: -25 },
};

const sideSplitOnPalms: Pose = {
  ...highSideSplit,
  ...legs({ lift: 64, toward: 90, turnout: 30, point: 0.5, floor: 'foot' }),
  pelvis: { forward: 80 },
};
const sideSplitOnForearms: Pose = {
  ...legs({ lift: 86, toward: 90, turnout: 30, point: 0.9, floor: 'foot' }),
  ...arms(arm.forearmDown),
  pelvis: { forward: 74 },
  ...spine({ forward: -16 }),
  head: { forward: -22 },
};

export const SIDE_SPLIT: ExerciseEntry[] = [
  {
    id: 'half-frog',
    level: 'beginner',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'Half frog', nl: 'Halve kikker', ru: 'Полулягушка' },
    aliases: ['adductor rock back', 'inner thigh stretch', 'liesrek', 'приводящие мышцы'],
    setup: {
      en: 'On all fours, stretch the right leg straight out to the side.',
      nl: 'Kom op handen en knieën en strek je rechterbeen opzij.',
      ru: 'Встаньте на четвереньки и вытяните правую ногу в сторону.',
    },
    cues: [
      {
        en: 'Push your hips back towards the left heel, and wait there.',
        nl: 'Duw je billen richting je linkerhiel en wacht daar.',
        ru: 'Отведите таз назад, к левой пятке, и задержитесь.',
      },
      {
        en: 'Go only as far as your back stays flat.',
        nl: 'Ga alleen zo ver als lukt met een rechte rug.',
        ru: 'Уходите назад, только пока спина остаётся ровной.',
      },
      {
        en: 'Left leg out to the side. Sit back slowly towards the right heel.',
        nl: 'Linkerbeen opzij. Zak langzaam terug naar je rechterhiel.',
        ru: 'В сторону вытянута левая нога. Медленно садитесь к правой пятке.',
      },
      {
        en: 'One leg at a time is how every side split begins.',
        nl: 'Been voor been: zo begint elke zijwaartse split.',
        ru: 'По одной ноге: так начинается любой поперечный шпагат.',
      },
    ],
    easier: {
      en: 'Lean your forearms on a chair and kneel on a cushion.',
      nl: 'Leun met je onderarmen op een stoel en kniel op een kussen.',
      ru: 'Обопритесь предплечьями на стул, под колено положите подушку.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: { yaw: 26, pitch: 30 },
      poster: 10,
      keys: [at(0, halfFrog), at(4, halfFrogHipsBack, { hold: 17 })],
    },
  },
  {
    id: 'frog-stretch',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees', 'hips', 'wrists'],
    title: { en: 'Frog on the forearms', nl: 'Kikker op de onderarmen', ru: 'Лягушка на предплечьях' },
    aliases: ['frog stretch', 'mandukasana', 'kikkerhouding', 'лягушка'],
    setup: {
      en: 'On all fours on something soft, with the knees apart.',
      nl: 'Op handen en knieën op iets zachts, knieën uit elkaar.',
      ru: 'Встаньте на четвереньки на коврике и расставьте колени.',
    },
    cues: [
      {
        en: 'Let the knees slide wider and come down onto your forearms.',
        nl: 'Laat je knieën verder uit elkaar glijden en zak op je onderarmen.',
        ru: 'Разведите колени шире и опуститесь на предплечья.',
      },
      {
        en: 'Hips in line with the knees, belly lifted. The knees must not hurt.',
        nl: 'Heupen op één lijn met je knieën, buik in. Je knieën mogen geen pijn doen.',
        ru: 'Таз на линии колен, живот подтянут. В коленях боли быть не должно.',
      },
      {
        en: 'Nobody finds this one easy. Slow breaths help most.',
        nl: 'Niemand vindt deze makkelijk. Rustig ademen helpt het meest.',
        ru: 'Лягушка никому не даётся легко. Выручает медленное дыхание.',
      },
      {
        en: 'Press up onto your hands and bring the knees back in.',
        nl: 'Kom terug op je handen en breng je knieën naar elkaar.',
        ru: 'Поднимитесь на прямые руки и сведите колени.',
      },
    ],
    easier: {
      en: 'Stay narrower, with a pillow under your chest.',
      nl: 'Spreid minder wijd en leg een kussen onder je borst.',
      ru: 'Не разводите колени широко и положите под грудь подушку.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 40,
      repeats: 1,
      view: { yaw: 22, pitch: 50 },
      poster: 16,
      keys: [at(0, narrowFrog, { slides: ALL_LIMBS }), at(6, wideFrog, { hold: 27, slides: ALL_LIMBS })],
    },
  },
  {
    id: 'high-side-split',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips', 'knees', 'wrists'],
    title: { en: 'High side split', nl: 'Hoge zijwaartse split', ru: 'Высокий поперечный шпагат' },
    aliases: ['middle split', 'box split', 'splits', 'middenspagaat'],
    termIds: ['turnout'],
    setup: {
      en: 'Feet wide and turned out, palms on the floor under your shoulders.',
      nl: 'Voeten wijd en uitgedraaid, handen onder je schouders op de vloer.',
      ru: 'Ноги широко, носки наружу, ладони на полу под плечами.',
    },
    cues: [
      {
        en: 'Lean on your hands and inch the feet apart, until you first feel a stretch.',
        nl: 'Steun op je handen en schuif je voeten uit elkaar tot je rek voelt.',
        ru: 'Перенесите вес на руки и понемногу разводите стопы до первого натяжения.',
      },
      {
        en: 'Keep the thighs firm. If it pulls inside the knees, come higher.',
        nl: 'Span je bovenbenen aan. Trekt de binnenkant van je knie, kom dan hoger.',
        ru: 'Бёдра в тонусе. Если тянет колени с внутренней стороны, поднимитесь.',
      },
      {
        en: 'That is wide enough for today. Lean on your hands and work the feet back in.',
        nl: 'Wijd genoeg voor vandaag. Steun op je handen en schuif je voeten terug.',
        ru: 'На сегодня достаточно. Обопритесь на руки и понемногу сводите стопы.',
      },
    ],
    easier: {
      en: 'Put your hands on the seat of a chair that cannot slide.',
      nl: 'Zet je handen op een stoel die niet kan wegschuiven.',
      ru: 'Обопритесь на сиденье устойчивого стула.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 1,
      view: { yaw: 24, pitch: 12 },
      poster: 8,
      keys: [at(0, wideStanceOnPalms, { slides: ALL_LIMBS }), at(3.5, highSideSplit, { hold: 9.5, slides: ALL_LIMBS })],
    },
  },
  {
    id: 'full-side-split',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'kneeling',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips', 'knees', 'wrists'],
    title: { en: 'Full side split', nl: 'Volledige zijwaartse split', ru: 'Поперечный шпагат' },
    aliases: ['middle split', 'box split', 'grand écart facial', 'splits', 'middenspagaat'],
    setup: {
      en: 'Begin in a high side split, with your weight on your hands.',
      nl: 'Begin in een hoge split, met je gewicht op je handen.',
      ru: 'Начните с высокого поперечного шпагата, вес на руках.',
    },
    cues: [
      {
        en: 'Let the feet glide away and lower yourself onto your forearms.',
        nl: 'Laat je voeten wegglijden en kom rustig op je onderarmen.',
        ru: 'Стопы скользят в стороны, а вы опускаетесь на предплечья.',
      },
      {
        en: 'Keep your hips in line with your heels. If a hip or knee hurts, come higher.',
        nl: 'Heupen op één lijn met je hielen. Pijn in je heup of knie? Kom dan hoger.',
        ru: 'Таз на линии пяток. Если больно в паху или в коленях, поднимитесь выше.',
      },
      {
        en: 'On the floor or just above it, the stretch does you the same good.',
        nl: 'Op de vloer of net erboven: de rek werkt even goed.',
        ru: 'На полу вы или на ладонь выше, польза одна и та же.',
      },
      {
        en: 'Now push up with your arms, and let the legs slide in.',
        nl: 'Duw jezelf nu omhoog en laat je benen terugglijden.',
        ru: 'Теперь поднимайтесь силой рук и понемногу сводите ноги.',
      },
    ],
    easier: {
      en: 'Stay on your hands, with firm cushions under your hips.',
      nl: 'Blijf op je handen, met stevige kussens onder je bekken.',
      ru: 'Останьтесь на ладонях и подложите под таз плотные подушки.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 40,
      repeats: 1,
      view: { yaw: 16, pitch: 16 },
      poster: 16,
      keys: [
        at(0, sideSplitOnPalms, { slides: ALL_LIMBS }),
        at(8, sideSplitOnForearms, { hold: 25, slides: ALL_LIMBS }),
      ],
    },
  },
];
