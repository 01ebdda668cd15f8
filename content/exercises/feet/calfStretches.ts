import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, kneel, leg, legs, plank, sit, stand, through, type Pose } from '../../poses';
import { parallelFlat } from './poses';

const shortLunge: Pose = { ...stand.lunge, rightLeg: { ...stand.lunge.rightLeg, knee: 22 }, pelvis: { forward: 4 } };
const calfLunge: Pose = {
  ...stand.lunge,
  weightOnRight: 0.62,
  pelvis: { forward: 24 },
  head: { forward: -12 },
  ...arms(arm.on('thigh', 'right')),
};

const splitStance: Pose = {
  ...parallelFlat,
  ...legs(leg.standingParallel(0.08, -0.13), leg.standingParallel(0.08, 0.13)),
};

const instepTucked: Pose = {
  ...parallelFlat,
  rightLeg: { lift: 6, toward: 180, knee: 44, point: 1, toes: 1.6, floor: 'foot' },
};
const instepPressed: Pose = {
  ...instepTucked,
  plie: 48,
  rightLeg: { ...instepTucked.rightLeg, lift: 6, knee: 64, point: 1.2, toes: 2 },
};

const kneelingOnToes: Pose = {
  ...kneel.tall,
  ...legs({ ...leg.kneeling, knee: 102, point: -1, toes: -1 }),
  ...arms(arm.onHip),
};
const sittingOnToes: Pose = {
  ...kneelingOnToes,
  ...legs({ ...kneelingOnToes.rightLeg, lift: 54, knee: 156 }),
  pelvis: { forward: 8 },
};

const seatedFeetBack: Pose = { ...sit.onChair, ...legs({ ...sit.onChair.rightLeg, knee: 104 }) };
const seatedOnToes: Pose = {
  ...seatedFeetBack,
  ...legs({ ...seatedFeetBack.rightLeg, lift: 92, knee: 112, heel: 58 }),
  pelvis: { forward: 12 },
};

const downwardDog: Pose = { ...plank.downwardDog, ...legs({ ...plank.downwardDog.rightLeg, heel: 30 }) };
const rightHeelPressed: Pose = {
  ...downwardDog,
  ...legs({ ...downwardDog.rightLeg, heel: 4 }, { ...downwardDog.leftLeg, lift: 72, knee: 52, heel: 58 }),
};

const hingedAtChair: Pose = { ...stand.parallel, pelvis: { forward: 14 } };
const rightHeelPressedAtChair: Pose = {
  ...hingedAtChair,
  ...legs({ ...leg.standingParallel(0.09, -0.25), knee: 0 }, { ...leg.standingParallel(0.09, 0.25), knee: 32 }),
  weightOnRight: 0.35,
  pelvis: { forward: 28 },
  head: { forward: -12 },
};

export const CALF_STRETCHES: ExerciseEntry[] = [
  {
    id: 'standing-calf-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Long calf stretch', nl: 'Lange kuitrek', ru: 'Растяжка икры в выпаде' },
    aliases: ['gastrocnemius stretch', 'kuiten rekken', 'икроножная мышца'],
    setup: {
      en: 'Right foot forward, left foot a long step behind.',
      nl: 'Rechtervoet voor, je linker een flinke stap naar achteren.',
      ru: 'Правая нога впереди, левая на большой шаг позади.',
    },
    cues: [
      {
        en: 'Bend the right knee and lean in, with the left heel on the floor.',
        nl: 'Buig je rechterknie en leun naar voren. Je linkerhiel blijft staan.',
        ru: 'Согните правое колено и подайтесь вперёд. Левая пятка на полу.',
      },
      {
        en: 'The back toes point straight ahead.',
        nl: 'Je achterste tenen wijzen recht vooruit.',
        ru: 'Носок задней ноги смотрит прямо.',
      },
      {
        en: 'Left foot in front. Bend that knee and keep the right heel down.',
        nl: 'Linkervoet voor. Buig die knie en houd je rechterhiel op de vloer.',
        ru: 'Впереди левая. Согните колено, правую пятку прижмите к полу.',
      },
      {
        en: 'A mild pull is enough. Your calves have earned it.',
        nl: 'Een milde rek is genoeg. Je kuiten hebben het verdiend.',
        ru: 'Лёгкого натяжения достаточно. Икры это заслужили.',
      },
    ],
    easier: {
      en: 'Shorten the step and lean on a wall.',
      nl: 'Maak de stap kleiner en leun tegen een muur.',
      ru: 'Сделайте шаг короче и обопритесь о стену.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'side',
      alternateView: { yaw: 20, pitch: 10 },
      poster: 10,
      keys: [at(0, shortLunge), at(4, calfLunge, { hold: 17 })],
    },
  },
  {
    id: 'bent-knee-achilles-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Low calf stretch', nl: 'Lage kuitrek', ru: 'Растяжка ахиллова сухожилия' },
    aliases: ['soleus stretch', 'Achilles stretch', 'achillespees', 'камбаловидная мышца'],
    setup: {
      en: 'Put the right foot half a step behind the left.',
      nl: 'Zet je rechtervoet een halve stap naar achteren.',
      ru: 'Отставьте правую ногу на полшага назад.',
    },
    cues: [
      {
        en: 'Bend both knees and sit over the back foot. Stay there.',
        nl: 'Buig beide knieën en zak boven je achterste voet. Blijf daar.',
        ru: 'Согните оба колена, вес ближе к задней ноге. Задержитесь.',
      },
      {
        en: 'Stop just before that heel wants to lift.',
        nl: 'Stop net voordat die hiel wil loskomen.',
        ru: 'Приседайте, только пока пятка остаётся на полу.',
      },
      {
        en: 'With the left behind, look for the pull just above the heel.',
        nl: 'Nu met links achter. Zoek de rek vlak boven je hiel.',
        ru: 'Теперь сзади левая. Натяжение ищите прямо над пяткой.',
      },
      {
        en: 'This is where a deeper plié comes from.',
        nl: 'Hier komt een diepere plié vandaan.',
        ru: 'Именно отсюда берётся глубокое плие.',
      },
    ],
    easier: {
      en: 'Hold a chair and bend only slightly.',
      nl: 'Houd een stoel vast en buig maar heel licht.',
      ru: 'Держитесь за стул и сгибайте колени едва заметно.',
    },
    music: { style: 'lullaby', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: 'feet',
      poster: 4,
      keys: [
        at(0, splitStance),
        at(1.5, { ...splitStance, plie: 52, weightOnRight: 0.75, pelvis: { forward: 8 } }, { hold: 5.5 }),
      ],
    },
  },
  {
    id: 'standing-instep-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['feet'],
    cautions: ['balance'],
    title: { en: 'Instep stretch', nl: 'Wreef rekken', ru: 'Растяжка подъёма' },
    aliases: ['top of the foot stretch', 'cou-de-pied', 'wreefrek', 'подъём стопы'],
    setup: {
      en: 'Rest the tops of your right toes on the floor behind you.',
      nl: 'Zet je rechtervoet achter je, met de bovenkant van je tenen op de vloer.',
      ru: 'Отведите правую стопу назад и опустите пальцы на пол тыльной стороной.',
    },
    cues: [
      {
        en: 'Bend the standing knee until the top of the right foot lengthens.',
        nl: 'Buig je standbeen tot je rechterwreef lang wordt.',
        ru: 'Сгибайте опорную ногу, пока не потянется правый подъём.',
      },
      {
        en: 'Hardly any weight goes on those toes. Hold a wall if you like.',
        nl: 'Er komt bijna geen gewicht op die tenen. Steun gerust tegen een muur.',
        ru: 'На пальцах почти нет веса. Можно придерживаться за стену.',
      },
      {
        en: 'Now the left instep. Do not let the heel fall to one side.',
        nl: 'Nu je linkerwreef. Laat je hiel niet opzij vallen.',
        ru: 'Теперь левый подъём. Не заваливайте пятку вбок.',
      },
      {
        en: 'Gently does it. An arch opens little by little.',
        nl: 'Rustig aan. Een wreef wordt beetje bij beetje soepeler.',
        ru: 'Не торопитесь. Подъём разрабатывается понемногу.',
      },
    ],
    easier: {
      en: 'Hold a chair and bend the standing knee only a little.',
      nl: 'Houd een stoel vast en buig je standbeen maar een beetje.',
      ru: 'Держитесь за стул и лишь слегка сгибайте опорную ногу.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      poster: 4,
      alternateView: 'feet',
      keys: [at(0, instepTucked), at(2, instepPressed, { hold: 4.5 })],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxPlie: 32 },
      setup: {
        en: 'Left hand on a chair or wall. Rest the tops of your right toes behind you.',
        nl: 'Linkerhand aan een stoel of muur. Leg je rechtertenen omgekeerd achter je neer.',
        ru: 'Левая рука на стуле или стене. Правая стопа сзади, на тыльной стороне пальцев.',
      },
      cues: [
        {
          en: 'Soften the standing knee, just until you feel the top of the right foot.',
          nl: 'Buig je standbeen licht, net tot je je rechterwreef voelt.',
          ru: 'Чуть согните опорную ногу, до первого натяжения в правом подъёме.',
        },
        {
          en: 'Your standing leg and your hand carry you. Those toes only rest.',
          nl: 'Je standbeen en je hand dragen je. Die tenen liggen er alleen maar.',
          ru: 'Вас держат опорная нога и рука. Пальцы сзади просто лежат.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'kneeling-toe-stretch',
    level: 'intermediate',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['feet'],
    cautions: ['knees'],
    title: { en: 'Sole and toe stretch', nl: 'Voetzolen en tenen rekken', ru: 'Растяжка подошвы на коленях' },
    aliases: ['toe sit', 'plantar fascia stretch', 'tenenzit', 'растяжка пальцев ног'],
    termIds: ['demi-pointe'],
    setup: {
      en: 'Kneel upright and tuck all your toes under.',
      nl: 'Kom rechtop op je knieën en zet je tenen in de mat.',
      ru: 'Встаньте на колени и упритесь в пол подушечками пальцев ног.',
    },
    cues: [
      {
        en: 'Sit slowly back towards your heels and breathe calmly.',
        nl: 'Zak langzaam naar je hielen en adem rustig door.',
        ru: 'Медленно опустите таз к пяткам и спокойно дышите.',
      },
      {
        en: 'Keep the heels from splaying. Then come up for a rest.',
        nl: 'Laat je hielen niet uit elkaar vallen. Kom daarna even omhoog.',
        ru: 'Не разводите пятки. Затем поднимитесь и отдохните.',
      },
      {
        en: 'Once more, and only as far as you can without pain.',
        nl: 'Nog een keer, zo ver als het zonder pijn gaat.',
        ru: 'Ещё раз, и только пока нет боли.',
      },
      {
        en: 'Supple toes give you a higher demi-pointe.',
        nl: 'Met soepele tenen kom je hoger op halve teen.',
        ru: 'Чем гибче пальцы, тем выше полупальцы.',
      },
    ],
    easier: {
      en: 'Sit on a chair with your feet drawn back, and lift the heels until the toes bend.',
      nl: 'Ga op een stoel zitten, voeten naar achteren, en til je hielen op tot je tenen buigen.',
      ru: 'Сядьте на стул, отведите стопы назад и поднимайте пятки, пока не согнутся пальцы.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'side',
      poster: 8,
      alternateView: 'feet',
      keys: [at(0, kneelingOnToes, { hold: 1 }), at(4, sittingOnToes, { hold: 9.5 })],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: { keys: [at(0, seatedFeetBack, { hold: 1 }), at(4, seatedOnToes, { hold: 9.5 })] },
      setup: {
        en: 'Sit on the front of a chair or sofa, with your feet behind your knees.',
        nl: 'Zit voor op een stoel of bank, met je voeten iets achter je knieën.',
        ru: 'Сядьте на край стула или дивана, стопы отведите чуть назад.',
      },
      cues: [
        {
          en: 'Lift the heels high and lean in a little, until the soles stretch.',
          nl: 'Til je hielen hoog op en leun iets naar voren, tot je voetzolen rekken.',
          ru: 'Высоко поднимите пятки и чуть подайтесь вперёд, чтобы потянулись подошвы.',
        },
        {
          en: 'All ten toes stay flat. Then lower the heels for a rest.',
          nl: 'Alle tien je tenen blijven plat. Laat je hielen daarna even zakken.',
          ru: 'Все пальцы лежат на полу. Затем опустите пятки и отдохните.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'downward-dog-heel-presses',
    level: 'intermediate',
    phase: 'stretch',
    position: 'kneeling',
    bodyParts: ['feet', 'legs', 'back'],
    cautions: ['wrists', 'back'],
    title: { en: 'Heel presses in downward dog', nl: 'Trappelen in de hondhouding', ru: 'Шаги в «собаке мордой вниз»' },
    aliases: ['downward-facing dog', 'calf pedals', 'neerwaartse hond', 'горка'],
    setup: {
      en: 'On hands and feet, lift your hips into an upside-down V.',
      nl: 'Kom op handen en voeten en duw je heupen hoog, als een dakje.',
      ru: 'Обопритесь на ладони и стопы и поднимите таз «горкой».',
    },
    cues: [
      {
        en: 'Bend the left knee and let the right heel sink. Stay, then change.',
        nl: 'Buig je linkerknie en laat je rechterhiel zakken. Blijf even, en wissel.',
        ru: 'Согните левое колено и опустите правую пятку. Задержитесь и поменяйте.',
      },
      {
        en: 'Push the mat away, so that your back stays long.',
        nl: 'Duw de mat van je af, zodat je rug lang blijft.',
        ru: 'Отталкивайтесь ладонями, чтобы спина оставалась длинной.',
      },
      {
        en: 'Let the heel go down by its own weight, without bouncing.',
        nl: 'Laat je hiel vanzelf zakken, zonder te veren.',
        ru: 'Пятка опускается под своим весом, без рывков.',
      },
      {
        en: 'Touching the floor is a bonus. The stretch is already there.',
        nl: 'De vloer halen is een extraatje. De rek heb je al.',
        ru: 'Достать до пола не главное. Икра уже тянется.',
      },
    ],
    easier: {
      en: 'Stand holding a chair, and step one foot back at a time to press its heel down.',
      nl: 'Houd staand een stoel vast, zet om de beurt een voet naar achteren en duw die hiel omlaag.',
      ru: 'Стоя у стула, по очереди отставляйте ноги назад и прижимайте пятку к полу.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'side',
      poster: 4,
      alternateView: 'feet',
      keys: alternating(8, [through(0, downwardDog), at(1.5, rightHeelPressed, { hold: 5 })]),
    },
    easierVariant: {
      cautions: ['back'],
      position: 'standing',
      movement: {
        barre: 'bothHands',
        view: 'otherSide',
        keys: alternating(8, [
          at(0, hingedAtChair),
          at(1.5, rightHeelPressedAtChair, { hold: 4.75, steps: ['rightLeg'] }),
          at(7.5, hingedAtChair, { steps: ['rightLeg'] }),
        ]),
      },
      setup: {
        en: 'Stand with parallel feet, and both hands on a chair or wall.',
        nl: 'Sta met je voeten parallel, beide handen aan een stoel of muur.',
        ru: 'Встаньте, стопы параллельно, обе руки на стуле или стене.',
      },
      cues: [
        {
          en: 'Step the right foot back and sink its heel, left knee soft. Stay, then change.',
          nl: 'Stap met rechts naar achteren, hiel omlaag, linkerknie licht gebogen. Blijf, en wissel.',
          ru: 'Шаг правой назад, пятка в пол, левое колено мягкое. Задержитесь и поменяйте.',
        },
        {
          en: 'Tip from the hips, and let your hands rest lightly.',
          nl: 'Kantel vanuit je heupen en laat je handen licht rusten.',
          ru: 'Наклон идёт от бёдер, руки лежат на опоре легко.',
        },
        'same',
        {
          en: 'One calf lengthens while the other takes a rest.',
          nl: 'De ene kuit wordt lang, de andere rust even uit.',
          ru: 'Одна икра тянется, а другая пока отдыхает.',
        },
      ],
    },
  },
];
