import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, kneel, leg, legs, lie, spine, stand, through, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';

const proneFirst = createPronePose(-1);
const proneArabesque: Pose = { ...proneFirst, rightLeg: createLeg({ flexion: -22, abduction: 1, turnout: 40 }) };
const kneelingTendu: Pose = {
  ...kneel.allFours,
  rightLeg: createLeg({ flexion: 24, abduction: 0, turnout: 35, floor: 'foot' }),
};
const kneelingArabesque: Pose = { ...kneel.allFours, rightLeg: createLeg({ flexion: -4, abduction: 0, turnout: 45 }) };
const lowAttitude: Pose = {
  ...kneel.allFours,
  rightLeg: createLeg({ flexion: 12, abduction: -8, knee: 82, turnout: 62 }),
};
const highAttitude: Pose = {
  ...kneel.allFours,
  tuck: -12,
  rightLeg: createLeg({ flexion: -36, abduction: -8, knee: 82, turnout: 74 }),
};
const onForearms: Pose = {
  ...kneel.allFours,
  ...arms(arm.forearmDown),
  pelvis: { forward: 24 },
  head: { forward: -14 },
};
const kneeTucked: Pose = { ...onForearms, rightLeg: { lift: 112, toward: 6, knee: 135, point: 1 } };
const kneelingPenche: Pose = { ...onForearms, tuck: -16, rightLeg: createLeg({ flexion: -62, abduction: 4 }) };
const proneArmReaching: Pose = { ...proneFirst, leftArm: arm.resting([0.2, 1, 0.1], [0, 0, 1]) };
const facingChair: Pose = { ...stand.first, head: {} };
const standingLowAttitude: Pose = {
  ...facingChair,
  rightLeg: { ...leg.attitude('back', 20), knee: 58 },
  pelvis: { forward: 6 },
};
const standingHighAttitude: Pose = {
  ...facingChair,
  rightLeg: { ...leg.attitude('back', 48), knee: 58 },
  pelvis: { forward: 22 },
};
const lowPenche: Pose = {
  ...stand.first,
  rightLeg: leg.extended('back', 54),
  pelvis: { forward: 44 },
  ...spine({ forward: -10 }),
  head: { forward: -14 },
};

function createHeelBeatPose(abduction: number): Pose {
  return { ...lie.onFront, ...legs(createLeg({ flexion: -16, abduction, point: -0.6 })) };
}

function createPronePose(abduction: number): Pose {
  return { ...lie.onFront, ...legs(createLeg({ abduction, turnout: 35, floor: 'foot' })) };
}

export const ARABESQUES: ExerciseEntry[] = [
  {
    id: 'face-down-arabesque-lifts',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: [],
    title: {
      en: 'Arabesque legs, face down',
      nl: 'Been naar arabesque in buiklig',
      ru: 'Нога в арабеск лёжа на животе',
    },
    aliases: ['dégagé derrière', 'prone leg lifts', 'арабеск лёжа'],
    termIds: ['arabesque'],
    setup: {
      en: 'Lie on your front, forehead on your hands, legs a little turned out.',
      nl: 'Ga op je buik liggen, voorhoofd op je handen, benen licht uitgedraaid.',
      ru: 'Лягте на живот, лоб на ладонях, ноги слегка развёрнуты.',
    },
    cues: [
      {
        en: 'Lengthen the right leg until it lifts. Lower it, and take the left.',
        nl: 'Maak je rechterbeen zo lang dat het loskomt. Leg het neer, en dan links.',
        ru: 'Вытяните правую ногу так, чтобы она поднялась. Опустите, теперь левую.',
      },
      {
        en: 'Both hip bones stay on the floor, and the knee stays straight.',
        nl: 'Beide heupbotten blijven op de vloer en je knie blijft gestrekt.',
        ru: 'Обе тазовые косточки на полу, колено не сгибается.',
      },
      {
        en: 'Draw the belly in, so the buttock works and the lower back is spared.',
        nl: 'Trek je buik in, dan werkt je bil en spaar je je onderrug.',
        ru: 'Подтяните живот: пусть работает ягодица, а не поясница.',
      },
      {
        en: 'Low and long. Every arabesque grows from this.',
        nl: 'Laag en lang. Zo begint elke arabesque.',
        ru: 'Тянитесь в длину, а не в высоту. Так начинается любой арабеск.',
      },
    ],
    easier: {
      en: "Lift the leg only a finger's width, and rest between lifts.",
      nl: 'Til je been maar een vingerbreedte op en rust tussendoor.',
      ru: 'Поднимайте ногу лишь на палец от пола и отдыхайте между подъёмами.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'side',
      alternateView: { yaw: 50, pitch: 34 },
      poster: 6,
      keys: alternating(4, [at(0, proneFirst), at(1.5, proneArabesque, { hold: 1 })]),
    },
  },
  {
    id: 'arabesque-on-all-fours',
    level: 'beginner',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['knees', 'wrists'],
    title: { en: 'Arabesque on all fours', nl: 'Arabesque op handen en knieën', ru: 'Арабеск на четвереньках' },
    aliases: ['kneeling leg lifts', 'tendu derrière', 'махи назад'],
    termIds: ['arabesque'],
    setup: {
      en: 'On hands and knees, stretch the right leg back, toes on the floor.',
      nl: 'Kom op handen en knieën en strek rechts naar achter, tenen op de vloer.',
      ru: 'Встаньте на четвереньки, правую ногу вытяните назад на носок.',
    },
    cues: [
      {
        en: 'Lift the straight leg to hip height. Lower until the toes just touch.',
        nl: 'Til je gestrekte been tot heuphoogte. Zak tot je tenen net de vloer raken.',
        ru: 'Поднимите прямую ногу до уровня таза. Опустите, едва коснувшись носком пола.',
      },
      {
        en: 'Keep your belly lifted, so the back does not sag.',
        nl: 'Houd je buik ingetrokken, zodat je rug niet doorzakt.',
        ru: 'Живот подтянут, поясница не провисает.',
      },
      {
        en: 'Up with the left leg. Your weight stays even on both hands.',
        nl: 'Omhoog met links. Verdeel je gewicht over beide handen.',
        ru: 'Левая нога вверх. Вес поровну на обеих ладонях.',
      },
      {
        en: 'Reach from your crown to your toes. There is your line.',
        nl: 'Reik van je kruin tot je tenen. Daar is je lijn.',
        ru: 'Тянитесь от макушки до носка. Вот она, ваша линия.',
      },
    ],
    easier: {
      en: 'Lie on your front and lift the leg from there, to spare knees and wrists.',
      nl: 'Ga op je buik liggen en hef je been van daaruit, zo ontzie je knieën en polsen.',
      ru: 'Лягте на живот и поднимайте ногу лёжа, чтобы поберечь колени и запястья.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 2,
      repeats: 6,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -45, pitch: 36 },
      poster: 1,
      keys: [at(0, kneelingTendu), at(0.8, kneelingArabesque, { hold: 0.3 })],
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        keys: [
          at(0, proneArmReaching),
          at(
            0.8,
            { ...proneArmReaching, rightLeg: createLeg({ flexion: -18, abduction: 1, turnout: 35 }) },
            { hold: 0.3 },
          ),
        ],
      },
      setup: {
        en: 'Lie on your front, head on your right hand, left arm long in front.',
        nl: 'Ga op je buik liggen, hoofd op je rechterhand, linkerarm naar voren.',
        ru: 'Лягте на живот, голова на правой ладони, левая рука вытянута вперёд.',
      },
      cues: [
        {
          en: 'Lift the straight right leg a little way. Lower until the toes touch.',
          nl: 'Til je gestrekte rechterbeen een stukje op. Zak tot je tenen de vloer raken.',
          ru: 'Невысоко поднимите прямую правую ногу. Опустите до касания носком.',
        },
        {
          en: 'Press your hip bones into the floor and draw the navel up.',
          nl: 'Duw je heupbotten in de vloer en trek je navel op.',
          ru: 'Прижмите таз к полу и подтяните пупок.',
        },
        {
          en: 'Now the left leg lifts, while the right arm reaches forward.',
          nl: 'Nu gaat je linkerbeen omhoog en reikt je rechterarm naar voren.',
          ru: 'Теперь поднимается левая нога, а вперёд тянется правая рука.',
        },
        'same',
      ],
    },
  },
  {
    id: 'face-down-heel-beats',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['back'],
    title: { en: 'Heel beats, face down', nl: 'Hielen tikken in buiklig', ru: 'Пятка о пятку лёжа на животе' },
    aliases: ['batterie', 'prone heel beats', 'заноски'],
    termIds: ['batterie', 'flex'],
    setup: {
      en: 'Lie on your front, head on your hands, heels together, toes apart.',
      nl: 'Ga op je buik liggen, hoofd op je handen, hielen samen, tenen uit elkaar.',
      ru: 'Лягте на живот, голова на ладонях, пятки вместе, носки врозь.',
    },
    cues: [
      {
        en: 'Hover both legs with flexed feet. Open, and beat the heels together.',
        nl: 'Laat beide benen zweven, voeten in flex. Open, en tik je hielen tegen elkaar.',
        ru: 'Держите ноги над полом, стопы на себя. Разведите и ударьте пяткой о пятку.',
      },
      {
        en: 'Press the pubic bone down. If your back pinches, go lower.',
        nl: 'Duw je schaambeen in de vloer. Voel je het in je onderrug, ga dan lager.',
        ru: 'Прижмите таз к полу. Если давит в пояснице, опустите ноги ниже.',
      },
      {
        en: 'Shoulders soft, knees straight. Keep that bright rhythm to the end.',
        nl: 'Schouders los, knieën gestrekt. Houd dat vrolijke ritme vast.',
        ru: 'Плечи мягкие, колени прямые. Держите этот бодрый ритм до конца.',
      },
    ],
    easier: {
      en: 'Slide the legs open and closed along the floor.',
      nl: 'Schuif je benen over de vloer open en dicht.',
      ru: 'Разводите и сводите ноги, скользя по полу.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 24,
      view: { yaw: 76, pitch: 44 },
      alternateView: { yaw: 88, pitch: 6 },
      poster: 1,
      start: proneFirst,
      keys: [at(0, createHeelBeatPose(-2)), at(1, createHeelBeatPose(8))],
    },
    easierVariant: {
      cautions: [],
      movement: { slowdown: 2, keys: [at(0, proneFirst), at(1, createPronePose(9))] },
      setup: 'same',
      cues: [
        {
          en: 'Leave your legs on the floor. Slide them apart, and close the heels together.',
          nl: 'Laat je benen op de vloer. Schuif ze uit elkaar en sluit je hielen weer.',
          ru: 'Ноги лежат на полу. Скользите ими в стороны и соединяйте пятки.',
        },
        {
          en: 'Close from the inner thighs. Your back has nothing to do.',
          nl: 'Sluit vanuit de binnenkant van je dijen. Je rug hoeft niets te doen.',
          ru: 'Сводите ноги внутренними мышцами бёдер. Спина отдыхает.',
        },
        {
          en: 'Long legs and an easy swing, all the way to the end.',
          nl: 'Lange benen en een rustig ritme, helemaal tot het eind.',
          ru: 'Ноги длинные, ритм спокойный, и так до самого конца.',
        },
      ],
    },
  },
  {
    id: 'attitude-on-all-fours',
    level: 'intermediate',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['knees', 'wrists'],
    title: { en: 'Attitude on all fours', nl: 'Attitude op handen en knieën', ru: 'Аттитюд на четвереньках' },
    aliases: ['attitude derrière', 'donkey kick', 'аттитюд назад'],
    termIds: ['attitude'],
    setup: {
      en: 'Come onto all fours, hands under your shoulders.',
      nl: 'Kom op handen en knieën, je handen onder je schouders.',
      ru: 'Встаньте на четвереньки, ладони под плечами.',
    },
    cues: [
      {
        en: 'Right leg behind you, bent and turned out. Lift the knee high, and lower halfway.',
        nl: 'Rechterbeen achter je, gebogen en uitgedraaid. Til je knie hoog op en zak half.',
        ru: 'Правая нога сзади, согнута и развёрнута. Колено вверх, и наполовину вниз.',
      },
      {
        en: 'The bend in the knee never changes. The whole shape rises.',
        nl: 'De hoek van je knie verandert niet. De hele vorm gaat omhoog.',
        ru: 'Угол в колене не меняется: поднимается вся нога целиком.',
      },
      {
        en: 'Lift the left thigh, with straight elbows and level shoulders.',
        nl: 'Til je linkerbovenbeen op. Armen gestrekt, schouders op één hoogte.',
        ru: 'Поднимайте левое бедро. Локти прямые, плечи на одном уровне.',
      },
      {
        en: 'Think of the knee, and the foot will follow. That is a true attitude.',
        nl: 'Denk aan je knie, dan volgt je voet vanzelf. Zo hoort een attitude.',
        ru: 'Думайте о колене, стопа пойдёт следом. Вот это настоящий аттитюд.',
      },
    ],
    easier: {
      en: 'Stand with both hands on a chair, and lift the bent leg low behind you.',
      nl: 'Sta met beide handen op een stoel en til je gebogen been laag achter je op.',
      ru: 'Встаньте, держась за стул, и невысоко поднимайте согнутую ногу назад.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: { yaw: -86, pitch: 14 },
      alternateView: { yaw: -60, pitch: 55 },
      poster: 2,
      start: kneel.allFours,
      keys: [at(0, lowAttitude), at(1.5, highAttitude, { hold: 1 })],
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: {
        barre: { grip: 'bothHands', chair: { right: 0, forward: 0.47, facing: 0 } },
        view: { yaw: -98 },
        alternateView: { yaw: -130 },
        start: facingChair,
        keys: [at(0, standingLowAttitude), at(1.5, standingHighAttitude, { hold: 1 })],
      },
      setup: {
        en: 'Face a chair or a wall, with both hands on it.',
        nl: 'Sta met beide handen op een stoel of muur.',
        ru: 'Встаньте, положив обе руки на стул или стену.',
      },
      cues: [
        {
          en: 'Right leg behind you, bent and turned out. Lift the knee a little, and lower it.',
          nl: 'Rechterbeen achter je, gebogen en uitgedraaid. Til je knie iets op en laat hem zakken.',
          ru: 'Правая нога сзади, согнута и развёрнута. Чуть поднимите колено и опустите.',
        },
        'same',
        {
          en: 'Lift the left thigh, with the standing knee straight.',
          nl: 'Til je linkerbovenbeen op. Je standbeen blijft gestrekt.',
          ru: 'Поднимайте левое бедро. Опорное колено прямое.',
        },
        'same',
      ],
    },
  },
  {
    id: 'penche-on-the-forearms',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['knees', 'hips', 'back'],
    title: { en: 'Penché on the forearms', nl: 'Penché op je onderarmen', ru: 'Панше на предплечьях' },
    aliases: ['arabesque penchée', 'développé derrière', 'махи назад'],
    termIds: ['penche'],
    setup: {
      en: 'Kneel with your forearms on the floor and your hips over your knees.',
      nl: 'Kniel met je onderarmen op de vloer en je heupen boven je knieën.',
      ru: 'Встаньте на колени и предплечья, таз над коленями.',
    },
    cues: [
      {
        en: 'Draw the right knee in. Unfold the leg back and high. Stay, and return.',
        nl: 'Trek je rechterknie in. Strek je been hoog naar achter. Blijf, en kom terug.',
        ru: 'Подтяните правое колено. Раскройте ногу назад и вверх. Задержите и верните.',
      },
      {
        en: 'Lift it, never fling it, and keep pushing the floor away.',
        nl: 'Til je been op, gooi het niet, en blijf de vloer wegduwen.',
        ru: 'Поднимайте ногу без рывка и не проваливайтесь в плечах.',
      },
      {
        en: 'Left knee in, and away. The supporting hip stays over its knee.',
        nl: 'Linkerknie in, en strek uit. Je steunheup blijft boven de knie.',
        ru: 'Левое колено к себе, и вверх. Опорное бедро стоит вертикально.',
      },
      {
        en: 'Reach a little further at the top. This is the back leg of your split.',
        nl: 'Groei bovenin nog een centimeter. Dit is het achterste been van je spagaat.',
        ru: 'Наверху дотянитесь ещё чуть-чуть. Так крепнет задняя нога вашего шпагата.',
      },
    ],
    easier: {
      en: 'Stand with both hands on a chair, and tip only a little as the leg lifts.',
      nl: 'Sta met beide handen aan een stoel en kantel maar een beetje mee met je been.',
      ru: 'Стоя, держитесь обеими руками за стул и лишь слегка наклоняйтесь, поднимая ногу.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -42, pitch: 20 },
      poster: 2,
      keys: [
        at(0, onForearms),
        at(0.7, kneeTucked),
        through(1.4, { ...onForearms, rightLeg: { lift: 15, toward: 150, turnout: 25, knee: 70, point: 1 } }),
        at(2, kneelingPenche, { hold: 0.7 }),
      ],
    },
    easierVariant: {
      cautions: ['back'],
      position: 'standing',
      movement: {
        barre: { grip: 'bothHands', chair: { right: 0, forward: 0.47, facing: 0 } },
        alternateView: { yaw: -125 },
        keys: [
          at(0, facingChair),
          at(0.7, { ...facingChair, rightLeg: leg.couDePied('back') }),
          through(1.35, {
            ...facingChair,
            rightLeg: { ...leg.attitude('back', 22), knee: 50 },
            pelvis: { forward: 16 },
          }),
          at(2, lowPenche, { hold: 0.7 }),
          through(3.4, { ...facingChair, rightLeg: leg.tendu('back'), pelvis: { forward: 8 } }),
        ],
      },
      setup: {
        en: 'Stand in first position, facing a chair or wall, with both hands on it.',
        nl: 'Sta in de eerste positie voor een stoel of muur, met beide handen erop.',
        ru: 'Встаньте в первую позицию лицом к стулу или стене, обе руки на опоре.',
      },
      cues: [
        {
          en: 'Right foot to the ankle. Unfold it behind as you tip forward. Stay, and come up.',
          nl: 'Rechtervoet naar je enkel. Strek naar achter en kantel mee. Blijf, en kom omhoog.',
          ru: 'Правая стопа к щиколотке. Раскройте ногу назад и наклонитесь. Задержитесь и вернитесь.',
        },
        {
          en: 'The leg and your back tip together, like a see-saw.',
          nl: 'Je been en je rug kantelen samen, als een wip.',
          ru: 'Нога и спина наклоняются вместе, как качели.',
        },
        {
          en: 'Left foot in, and away behind you. The standing knee stays long.',
          nl: 'Linkervoet erbij, en strek naar achter. Je standbeen blijft lang.',
          ru: 'Левая стопа к щиколотке, и назад. Опорное колено вытянуто.',
        },
        {
          en: 'Reach your toes away from your crown. Every penché starts this small.',
          nl: 'Reik met je tenen weg van je kruin. Zo klein begint elke penché.',
          ru: 'Тянитесь носком прочь от макушки. Любое панше начинается с малого.',
        },
      ],
    },
  },
];
