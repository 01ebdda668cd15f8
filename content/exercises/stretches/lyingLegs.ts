import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, lie, through, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';
import { createFigureFourLeg, SUPINE_STRADDLE_VIEWS } from './poses';

const thighHeld: Pose = {
  ...lie.kneesBent,
  rightLeg: { lift: 104, knee: 105, point: 0.3 },
  ...arms(arm.on('backOfThigh', 'right')),
};
const kneeExtended: Pose = { ...thighHeld, rightLeg: { lift: 98, knee: 22, point: -0.4 } };

const createFigureFourPose = (kneeHeight: number): Pose => ({
  ...lie.kneesBent,
  rightLeg: createFigureFourLeg(leg.hooked.lift, kneeHeight),
});
const rightKneeRaised: Pose = { ...lie.kneesBent, rightLeg: { ...leg.tabletop, point: 0 } };
const figureFourStart: Pose = { ...createFigureFourPose(0.1), ...arms(arm.on('belly')) };
const figureFourLifted: Pose = {
  ...lie.kneesBent,
  ...legs(createFigureFourLeg(96, 0.05), { lift: 96, knee: 96, point: 0.4 }),
  ...arms(arm.on('backOfThigh', 'left')),
};

const proneKneeBent: Pose = {
  ...lie.onFront,
  rightLeg: { lift: 0, knee: 90, point: 0.8 },
  rightArm: arm.straight([0.9, -0.7, -0.15]),
};
const proneHeelToSeat: Pose = {
  ...lie.onFront,
  rightLeg: { lift: 0, knee: 148, point: 0.8 },
  rightArm: { ...arm.on('ankle'), elbow: [0.6, 0, -1] },
};

const tabletopHeld: Pose = {
  ...lie.tabletop,
  ...legs({ ...leg.tabletop, lift: 100, knee: 110 }),
  ...arms(arm.on('backOfThigh')),
};
const legsVertical: Pose = { ...tabletopHeld, ...legs({ lift: 96, point: 1 }) };
const supineStraddle: Pose = {
  ...tabletopHeld,
  ...legs({ lift: 98, toward: 60, turnout: 80, point: 1 }),
  ...arms(arm.on('thigh')),
};

const kneeToChest: Pose = {
  ...lie.onBack,
  rightLeg: { lift: 132, knee: 125, point: 1 },
  ...arms(arm.on('shin', 'right')),
};
const supineSplit: Pose = {
  ...kneeToChest,
  ...arms(arm.on('calf', 'right')),
  rightLeg: { lift: 146, toward: 4, point: 1 },
};

const proneHeelRaised: Pose = { ...lie.onFront, rightLeg: { lift: 0, knee: 95, point: 0.6 } };
const softLegsVertical: Pose = { ...tabletopHeld, ...legs({ lift: 104, knee: 45, point: 0.5 }) };
const softSupineStraddle: Pose = {
  ...tabletopHeld,
  ...legs(createLeg({ flexion: 84, abduction: 24, turnout: 50, knee: 50, point: 0.5 })),
  ...arms(arm.on('thigh')),
};
const thighHeldOverLongLeg: Pose = { ...thighHeld, leftLeg: leg.long };

export const LYING_LEGS: ExerciseEntry[] = [
  {
    id: 'lying-hamstring-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'lying',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Lying hamstring stretch', nl: 'Hamstringrek op de rug', ru: 'Нога к потолку лёжа' },
    aliases: ['supine leg stretch', 'hamstrings rekken', 'задняя поверхность бедра'],
    setup: {
      en: 'On your back, knees bent. Hold behind the right thigh.',
      nl: 'Op je rug, knieën gebogen. Pak je rechterbovenbeen van achteren vast.',
      ru: 'Лягте на спину, согните ноги и обхватите правое бедро сзади.',
    },
    cues: [
      {
        en: 'Push the heel towards the ceiling until you feel the back of the leg.',
        nl: 'Duw je hiel naar het plafond tot je de achterkant van je been voelt.',
        ru: 'Тяните пятку к потолку, пока не почувствуете натяжение под бедром.',
      },
      {
        en: 'The knee may stay bent. Your hips stay on the floor.',
        nl: 'Je knie mag gebogen blijven, als je bekken maar blijft liggen.',
        ru: 'Колено можно не выпрямлять до конца, главное не отрывать таз.',
      },
      {
        en: 'Hands behind the left thigh, and slowly unfold that leg.',
        nl: 'Handen achter je linkerbovenbeen, en strek dat been langzaam.',
        ru: 'Обхватите левое бедро и медленно разогните ногу.',
      },
      {
        en: 'One side is often tighter. That is perfectly normal.',
        nl: 'Eén kant is vaak stijver. Dat is heel normaal.',
        ru: 'Одна нога часто тянется хуже другой, это нормально.',
      },
    ],
    easier: {
      en: 'Keep the knee well bent, and the thigh further from your chest.',
      nl: 'Houd je knie flink gebogen en je bovenbeen verder van je borst.',
      ru: 'Оставьте колено заметно согнутым и не притягивайте бедро к груди.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -125, pitch: 32 },
      poster: 10,
      keys: [at(0, thighHeld), at(4, kneeExtended, { hold: 17 })],
    },
  },
  {
    id: 'lying-figure-four',
    level: 'beginner',
    phase: 'stretch',
    position: 'lying',
    bodyParts: ['hips', 'back'],
    cautions: ['hips'],
    title: { en: 'Figure four', nl: 'Het viertje', ru: 'Четвёрка лёжа' },
    aliases: ['glute stretch', 'piriformis', 'bilspier rekken', 'растяжка ягодиц'],
    setup: {
      en: 'On your back, knees bent. Cross the right ankle over the left thigh.',
      nl: 'Op je rug, knieën gebogen. Leg je rechterenkel op je linkerbovenbeen.',
      ru: 'Лёжа на спине, согните ноги и положите правую щиколотку на левое бедро.',
    },
    cues: [
      {
        en: 'Lift the left foot, hold behind that thigh and draw it in.',
        nl: 'Til je linkervoet op, pak dat bovenbeen en haal het naar je toe.',
        ru: 'Оторвите левую стопу от пола и руками подтяните бедро к себе.',
      },
      {
        en: 'Keep the crossed foot flexed, to look after the knee.',
        nl: 'Houd je bovenste voet in flex, dat spaart je knie.',
        ru: 'Верхнюю стопу держите на себя: это бережёт колено.',
      },
      {
        en: 'Left ankle on top. Bring the right thigh towards your chest.',
        nl: 'Linkerenkel boven. Breng je rechterbovenbeen naar je borst.',
        ru: 'Сверху левая щиколотка. Притяните правое бедро к груди.',
      },
      {
        en: 'Deep in the buttock is just where you should feel it.',
        nl: 'Diep in je bil: precies daar hoor je het te voelen.',
        ru: 'Тянет глубоко в ягодице? Именно там и должно.',
      },
    ],
    easier: {
      en: 'Leave the lower foot on the floor, and let the crossed knee open by itself.',
      nl: 'Laat je onderste voet op de vloer en laat je gekruiste knie vanzelf openen.',
      ru: 'Оставьте нижнюю стопу на полу, и пусть верхнее колено раскрывается само.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: { yaw: -144, pitch: 28 },
      alternateView: { yaw: -95, pitch: 28 },
      poster: 0,
      keys: [at(0, figureFourStart), at(2, figureFourLifted, { hold: 8.5 })],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        alternateView: { yaw: 48, pitch: 42 },
        poster: 5,
        keys: [
          at(0, lie.kneesBent),
          through(0.6, rightKneeRaised),
          through(1.3, createFigureFourPose(0.3)),
          at(2.5, createFigureFourPose(0.06), { hold: 7.5 }),
          through(10.8, createFigureFourPose(0.3)),
          through(11.4, rightKneeRaised),
        ],
      },
      setup: {
        en: 'Lie on your back with your knees bent and both feet down.',
        nl: 'Lig op je rug met gebogen knieën en beide voeten op de vloer.',
        ru: 'Лягте на спину, колени согнуты, обе стопы на полу.',
      },
      cues: [
        {
          en: 'Right ankle on the left thigh. Let that knee drift away from you.',
          nl: 'Rechterenkel op je linkerdij. Laat die knie van je af zakken.',
          ru: 'Правую лодыжку на левое бедро. Колено уходит от вас.',
        },
        'same',
        {
          en: 'Left ankle on top. That knee opens, while the pelvis stays level.',
          nl: 'Linkerenkel boven. Die knie opent en je bekken blijft recht liggen.',
          ru: 'Сверху левая щиколотка. Колено раскрывается, таз лежит ровно.',
        },
        'same',
      ],
    },
  },
  {
    id: 'prone-quad-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'lying',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    title: { en: 'Face-down thigh stretch', nl: 'Bovenbeenrek op de buik', ru: 'Пятка к ягодице лёжа' },
    aliases: ['quad stretch', 'quadriceps', 'квадрицепс'],
    setup: {
      en: 'Lie on your front, with your forehead on your hands.',
      nl: 'Ga op je buik liggen, voorhoofd op je handen.',
      ru: 'Лягте на живот и опустите лоб на ладони.',
    },
    cues: [
      {
        en: 'Bend the right knee, reach back for the ankle and ease the heel in.',
        nl: 'Buig je rechterknie, pak je enkel en breng je hiel rustig naar je bil.',
        ru: 'Согните правую ногу, возьмитесь за щиколотку и подведите пятку к ягодице.',
      },
      {
        en: 'Press both hip bones into the floor.',
        nl: 'Druk beide heupbotten in de vloer.',
        ru: 'Прижмите обе тазовые косточки к полу.',
      },
      {
        en: 'Now the left hand takes the left ankle. Keep the knees close.',
        nl: 'Nu pakt je linkerhand je linkerenkel. Houd je knieën bij elkaar.',
        ru: 'Теперь левая рука берёт левую щиколотку. Колени не разводите.',
      },
      {
        en: 'There is no balancing to do here, so let the thigh relax.',
        nl: 'Je hoeft niet te balanceren, dus ontspan je bovenbeen maar.',
        ru: 'Равновесие держать не нужно, просто расслабьте бедро.',
      },
    ],
    easier: {
      en: 'Keep both hands under your forehead and bend the knee only to a right angle.',
      nl: 'Laat beide handen onder je voorhoofd en buig je knie maar tot een rechte hoek.',
      ru: 'Оставьте обе ладони подо лбом и сгибайте колено только до прямого угла.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -45, pitch: 32 },
      poster: 10,
      keys: [
        at(0, lie.onFront),
        through(2, proneKneeBent),
        at(4, proneHeelToSeat, { hold: 16 }),
        through(22, proneKneeBent),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { keys: [at(0, lie.onFront), at(4, proneHeelRaised, { hold: 16 })] },
      setup: 'same',
      cues: [
        {
          en: 'Bend the right knee until the foot points at the ceiling, and leave it there.',
          nl: 'Buig je rechterknie tot je voet naar het plafond wijst, en blijf zo.',
          ru: 'Согните правую ногу, чтобы стопа смотрела в потолок, и задержитесь.',
        },
        'same',
        {
          en: 'Now the left foot rises. Tighten that buttock to find the stretch.',
          nl: 'Nu gaat je linkervoet omhoog. Span die bil aan, dan voel je de rek.',
          ru: 'Теперь поднимите левую стопу. Напрягите ягодицу, и бедро потянется.',
        },
        'same',
      ],
    },
  },
  {
    id: 'lying-straddle',
    level: 'intermediate',
    phase: 'stretch',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'Straddle on your back', nl: 'Spreidrek op de rug', ru: 'Ноги врозь лёжа на спине' },
    aliases: ['supine straddle', 'side split', 'V stretch', 'поперечный шпагат лёжа'],
    setup: {
      en: 'Lie with your knees over your hips and hold the outer thighs.',
      nl: 'Op je rug, knieën boven je heupen, handen tegen je dijen.',
      ru: 'Лягте, колени над тазом, ладони на бёдрах снаружи.',
    },
    cues: [
      {
        en: 'Straighten both legs upwards, then let them open into your hands.',
        nl: 'Strek beide benen omhoog en open ze. Je handen steunen ze van buiten.',
        ru: 'Выпрямите ноги вверх и разведите их, поддерживая руками.',
      },
      {
        en: 'If your back arches, bring the feet a little towards your head.',
        nl: 'Trekt je rug hol, breng je voeten dan iets richting je hoofd.',
        ru: 'Если поясница отрывается, сместите стопы чуть ближе к голове.',
      },
      {
        en: 'The weight of your legs is all the help you need.',
        nl: 'Meer dan het gewicht van je benen heb je niet nodig.',
        ru: 'Собственного веса ног вполне достаточно.',
      },
      {
        en: 'Use your hands to close the legs, and bend the knees.',
        nl: 'Sluit je benen met je handen en buig je knieën.',
        ru: 'Руками сведите ноги и согните колени.',
      },
    ],
    easier: {
      en: 'Keep your knees bent and open the legs only halfway.',
      nl: 'Houd je knieën gebogen en open je benen maar half.',
      ru: 'Не выпрямляйте колени и разводите ноги только наполовину.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 20,
      repeats: 1,
      ...SUPINE_STRADDLE_VIEWS,
      poster: 8,
      keys: [at(0, tabletopHeld), at(1.5, legsVertical), at(4, supineStraddle, { hold: 12 }), at(18.5, legsVertical)],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        keys: [
          at(0, tabletopHeld),
          at(1.5, softLegsVertical),
          at(4, softSupineStraddle, { hold: 12 }),
          at(18.5, softLegsVertical),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Raise your feet, knees still bent, and let the legs roll open into your hands.',
          nl: 'Til je voeten op met gebogen knieën en laat je benen openrollen, tegen je handen.',
          ru: 'Поднимите стопы, не выпрямляя колен, и немного разведите ноги, придерживая их.',
        },
        'same',
        'same',
        {
          en: 'Close the legs with your hands, and let the feet drop.',
          nl: 'Sluit je benen met je handen en laat je voeten zakken.',
          ru: 'Руками сведите ноги и опустите стопы.',
        },
      ],
    },
  },
  {
    id: 'lying-split',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'lying',
    bodyParts: ['legs', 'hips'],
    cautions: ['hips'],
    title: { en: 'Split on your back', nl: 'Spagaat op de rug', ru: 'Шпагат лёжа на спине' },
    aliases: ['supine split', 'leg to shoulder', 'splits', 'затяжка лёжа'],
    setup: {
      en: 'Lie with the left leg long and hug the right knee.',
      nl: 'Op je rug, linkerbeen gestrekt. Pak je rechterknie.',
      ru: 'Лягте, вытяните левую ногу и обнимите правое колено.',
    },
    cues: [
      {
        en: 'Hold the calf and slowly straighten the leg towards your shoulder.',
        nl: 'Pak je kuit en strek je been langzaam richting je schouder.',
        ru: 'Держась за голень, медленно выпрямите ногу и направьте её к плечу.',
      },
      {
        en: 'The bottom leg presses down. If it lifts, you have gone too far.',
        nl: 'Je onderste been drukt in de vloer. Komt het los, dan ga je te ver.',
        ru: 'Нижняя нога прижата. Если она поднимается, ослабьте натяжение.',
      },
      {
        en: 'One more breath, then bend the knee to release.',
        nl: 'Nog één ademhaling, en buig dan rustig je knie.',
        ru: 'Ещё один выдох, и плавно согните колено.',
      },
      {
        en: 'Unfold the left leg, and guide it closer only as you breathe out.',
        nl: 'Strek je linkerbeen en haal het alleen op een uitademing dichterbij.',
        ru: 'Выпрямите левую ногу и приближайте её только на выдохе.',
      },
      {
        en: 'This is what makes room for a high développé.',
        nl: 'Hier ontstaat de ruimte voor een hoge développé.',
        ru: 'Так появляется запас для высокого девлоппе.',
      },
      {
        en: 'Ease off the pull, and fold the knee back to your chest.',
        nl: 'Laat de rek vieren en breng je knie terug naar je borst.',
        ru: 'Ослабьте натяжение и верните колено к груди.',
      },
    ],
    easier: {
      en: 'Hold behind the thigh and raise the leg only to upright, with a soft knee.',
      nl: 'Pak je bovenbeen en strek je been niet verder dan recht omhoog, met een zachte knie.',
      ru: 'Держитесь под бедром и поднимайте ногу только до вертикали, колено мягкое.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -120, pitch: 28 },
      poster: 14,
      keys: [at(0, kneeToChest), at(7, supineSplit, { hold: 21 })],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        keys: [
          at(0, thighHeldOverLongLeg),
          at(7, { ...thighHeldOverLongLeg, rightLeg: { lift: 98, knee: 36, point: 0.8 } }, { hold: 21 }),
        ],
      },
      setup: {
        en: 'Lie with the left leg long, and hold behind the right thigh.',
        nl: 'Op je rug, links gestrekt. Pak je rechterbovenbeen.',
        ru: 'Лягте, вытяните левую ногу и обхватите правое бедро.',
      },
      cues: [
        {
          en: 'Unfold the right leg towards the ceiling, leaving the knee soft.',
          nl: 'Strek je rechterbeen richting het plafond. Je knie blijft zacht.',
          ru: 'Разогните правую ногу к потолку, колено оставьте мягким.',
        },
        'same',
        'same',
        {
          en: 'Unfold the left leg, and stop at the first mild pull.',
          nl: 'Strek je linkerbeen en stop bij de eerste lichte rek.',
          ru: 'Разогните левую ногу до первого лёгкого натяжения.',
        },
        'same',
        'same',
      ],
    },
  },
];
