import type { ExerciseEntry } from '../../entry';
import type { LegHold } from '../../movement/pose';
import { arm, arms, at, kneel, leg, legs, lie, sit, spine, type Leg, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';
import { ALL_LIMBS } from '../../poses/limbs';
import { createGlidingArm, createSoftStraddle, fingertipsBehind, handOnThigh, SUPINE_STRADDLE_VIEWS } from './poses';

const abductedLeg: Leg = { lift: 88, toward: 60, turnout: 60, point: 0.3, floor: 'foot' };
const halfFrog: Pose = { ...kneel.allFours, rightLeg: abductedLeg, head: { forward: -24 } };
const halfFrogHipsBack: Pose = {
  ...kneel.allFours,
  ...legs({ ...abductedLeg, lift: 112, toward: 70 }, { ...leg.underHip, lift: 138, knee: 140 }),
  ...arms(arm.propped('palm', [0.05, -1, 0.92])),
  head: { forward: -24 },
};

const narrowFrog: Pose = {
  ...kneel.allFours,
  ...legs({ ...leg.bent([0.5, 0, 0.87], [0, -1, 0]), point: 1, floor: 'shin' }),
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

const halfStraddle: Pose = {
  ...sit.long,
  ...legs(
    { ...leg.along(52), point: -0.2 },
    createLeg({ flexion: 86, turnout: 66, knee: 116, point: 0.4, floor: 'foot' }),
  ),
  ...arms(handOnThigh),
};
const halfStraddleHinge: Pose = {
  ...halfStraddle,
  ...arms(createGlidingArm(0.9), arm.on('knee')),
  pelvis: { forward: 28 },
  ...spine({ forward: 8 }),
  head: { forward: -8 },
};

/** `hold` is the part of the thigh that faces outwards: its back in parallel, and its front once the legs roll open. */
const createSupineHold = (legShape: Leg, hold: LegHold): Pose => ({
  ...lie.onBack,
  ...legs(legShape),
  ...arms(arm.on(hold)),
});
const supineFrogClosed = createSupineHold(createLeg({ flexion: 54, turnout: 0, knee: 108, point: 0.6 }), 'backOfThigh');
const supineFrogOpen = createSupineHold(createLeg({ flexion: 54, turnout: 62, knee: 108, point: 0.6 }), 'thigh');
const supineTabletop = createSupineHold(leg.tabletop, 'backOfThigh');
const supineLegsVertical = createSupineHold(
  createLeg({ flexion: 92, abduction: 0, turnout: 15, knee: 12 }),
  'backOfThigh',
);
const supineSideSplit = createSupineHold(createLeg({ flexion: 92, abduction: 45, turnout: 40, knee: 12 }), 'thigh');

const createSeatedSideSplit = (angle: number): Pose => ({
  ...createSoftStraddle(angle, 12),
  ...arms(fingertipsBehind),
});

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
      en: 'Sit on the floor with one leg out to the side, and lean forward from there.',
      nl: 'Ga op de vloer zitten met één been opzij en leun zo naar voren.',
      ru: 'Сядьте на пол, отведите одну ногу в сторону и наклоняйтесь вперёд сидя.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: { yaw: 30, pitch: 38 },
      alternateView: { yaw: 72, pitch: 14 },
      poster: 10,
      keys: [at(0, halfFrog), at(4, halfFrogHipsBack, { hold: 17 })],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'seated',
      movement: {
        view: { yaw: 26, pitch: 32 },
        alternateView: { yaw: 80, pitch: 24 },
        keys: [at(0, halfStraddle), at(4, halfStraddleHinge, { hold: 17 })],
      },
      setup: {
        en: 'Sit with the right leg out to the side and the left loosely bent.',
        nl: 'Ga zitten, je rechterbeen opzij en je linker losjes gebogen.',
        ru: 'Сядьте: правая нога отведена в сторону, левая свободно согнута.',
      },
      cues: [
        {
          en: 'Put the right hand on the floor and tip forward until the inner thigh stretches.',
          nl: 'Leg je rechterhand op de vloer en kantel naar voren tot je binnenbeen rekt.',
          ru: 'Опустите правую руку на пол и наклоняйтесь, пока не потянет бедро изнутри.',
        },
        {
          en: 'Lean only as far as your back stays long.',
          nl: 'Leun niet verder dan lukt met een lange rug.',
          ru: 'Наклоняйтесь, только пока спина остаётся ровной.',
        },
        {
          en: 'Left leg out to the side, kneecap up. Tip slowly forward again.',
          nl: 'Linkerbeen opzij, knieschijf omhoog. Kantel weer rustig naar voren.',
          ru: 'В сторону отведена левая нога, колено вверх. Снова плавно наклонитесь.',
        },
        'same',
      ],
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
      en: 'On all fours on your mat, with the knees apart.',
      nl: 'Op handen en knieën op je mat, knieën uit elkaar.',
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
      en: 'Lie on your back and let the bent knees open into your hands.',
      nl: 'Ga op je rug liggen en laat je gebogen knieën openvallen, tegen je handen.',
      ru: 'Лягте на спину и разводите согнутые колени, поддерживая их руками.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 40,
      repeats: 1,
      view: { yaw: 22, pitch: 50 },
      alternateView: { yaw: 72, pitch: 16 },
      poster: 16,
      keys: [at(0, narrowFrog, { hold: 1, slides: ALL_LIMBS }), at(6, wideFrog, { hold: 27, slides: ALL_LIMBS })],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'lying',
      movement: {
        ...SUPINE_STRADDLE_VIEWS,
        keys: [at(0, supineFrogClosed), at(6, supineFrogOpen, { hold: 27 })],
      },
      setup: {
        en: 'Lie on your back, knees over your hips, hands on the outer thighs.',
        nl: 'Op je rug, knieën boven je heupen, handen buiten tegen je dijen.',
        ru: 'Лягте на спину, колени над тазом, ладони на бёдрах снаружи.',
      },
      cues: [
        {
          en: 'Keep the knees bent, and let them sink apart into your hands.',
          nl: 'Houd je knieën gebogen en laat ze uit elkaar zakken, in je handen.',
          ru: 'Не разгибая ног, дайте коленям разойтись и лечь в ладони.',
        },
        {
          en: 'Your feet stay together, and your back stays heavy on the mat.',
          nl: 'Je voeten blijven bij elkaar en je rug blijft zwaar op de mat.',
          ru: 'Стопы остаются вместе, поясница лежит на коврике.',
        },
        'same',
        {
          en: 'Let your hands bring the knees back together.',
          nl: 'Laat je handen je knieën weer naar elkaar brengen.',
          ru: 'Помогите себе руками и снова соедините колени.',
        },
      ],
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
      en: 'Sit on the floor and slide your heels apart, with no weight on your legs or hands.',
      nl: 'Ga op de vloer zitten en schuif je hielen uit elkaar, zonder gewicht op je benen of handen.',
      ru: 'Сядьте на пол и разводите пятки, не нагружая ни ноги, ни руки.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 1,
      view: { yaw: 24, pitch: 12 },
      alternateView: { yaw: 62, pitch: 14 },
      poster: 8,
      keys: [at(0, wideStanceOnPalms, { slides: ALL_LIMBS }), at(3.5, highSideSplit, { hold: 9.5, slides: ALL_LIMBS })],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'seated',
      movement: {
        view: { yaw: 6, pitch: 36 },
        alternateView: { yaw: 78, pitch: 26 },
        keys: [at(0, createSeatedSideSplit(30)), at(3.5, createSeatedSideSplit(96), { hold: 9.5 })],
      },
      setup: {
        en: 'Sit with your legs long and a little apart, fingertips behind you.',
        nl: 'Ga zitten, benen lang en iets uit elkaar, vingertoppen achter je.',
        ru: 'Сядьте, вытяните и чуть разведите ноги, пальцы рук на полу сзади.',
      },
      cues: [
        {
          en: 'Sit tall and inch the heels apart, until you first feel a stretch.',
          nl: 'Zit rechtop en schuif je hielen uit elkaar tot je rek voelt.',
          ru: 'Сидите прямо и понемногу разводите пятки до первого натяжения.',
        },
        {
          en: 'The knees stay soft and face up. If it pulls inside them, go narrower.',
          nl: 'Je knieën blijven zacht en wijzen omhoog. Trekt het daar, ga dan smaller.',
          ru: 'Колени мягкие и смотрят вверх. Если их тянет изнутри, сведите ноги.',
        },
        {
          en: 'That is plenty. Breathe out, and slide the heels back in.',
          nl: 'Dat is ruim genoeg. Adem uit en schuif je hielen weer naar elkaar.',
          ru: 'Этого вполне хватит. Выдохните и снова сведите пятки.',
        },
      ],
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
      en: 'Lie on your back and open the legs in the air, supporting them with your hands.',
      nl: 'Ga op je rug liggen en open je benen in de lucht, gesteund door je handen.',
      ru: 'Лягте на спину и разводите ноги на весу, поддерживая их руками.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 40,
      repeats: 1,
      view: { yaw: 16, pitch: 16 },
      alternateView: { yaw: 55, pitch: 30 },
      poster: 16,
      keys: [
        at(0, sideSplitOnPalms, { hold: 1, slides: ALL_LIMBS }),
        at(8, sideSplitOnForearms, { hold: 25, slides: ALL_LIMBS }),
      ],
    },
    easierVariant: {
      cautions: ['hips'],
      position: 'lying',
      movement: {
        ...SUPINE_STRADDLE_VIEWS,
        start: supineTabletop,
        keys: [at(0, supineLegsVertical), at(8, supineSideSplit, { hold: 25 })],
      },
      setup: {
        en: 'Lie on your back, hold your outer thighs and raise both legs.',
        nl: 'Ga op je rug liggen, pak je dijen van buiten en hef beide benen.',
        ru: 'Лягте на спину, возьмитесь за бёдра снаружи и поднимите ноги.',
      },
      cues: [
        {
          en: 'Let the legs drift apart, with your hands taking their weight.',
          nl: 'Laat je benen uit elkaar zweven. Je handen dragen het gewicht.',
          ru: 'Ноги плавно расходятся, а руки принимают их вес.',
        },
        {
          en: 'Keep your heels over the line of your hips. If anything hurts, close a little.',
          nl: 'Houd je hielen boven de lijn van je heupen. Pijn? Sluit dan een stukje.',
          ru: 'Пятки на линии таза. Если где-то больно, немного сведите ноги.',
        },
        {
          en: 'This is the same split, turned over, with no weight on your knees.',
          nl: 'Dit is dezelfde split, maar omgekeerd, zonder gewicht op je knieën.',
          ru: 'Это тот же шпагат, только перевёрнутый и без нагрузки на колени.',
        },
        {
          en: 'Now press with your hands, and bring the legs together.',
          nl: 'Duw nu met je handen je benen weer naar elkaar.',
          ru: 'Теперь надавите ладонями и соедините ноги.',
        },
      ],
    },
  },
];
