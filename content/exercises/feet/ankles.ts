import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { alternating, arm, arms, at, leg, legs, lie, sit, through, type Leg, type Pose } from '../../poses';

const createAnklePose = (point: number, wing: number): Pose => ({
  ...sit.onForearms,
  rightLeg: { lift: 122, knee: 30, point, wing },
});

const createLongSitPose = (foot: Leg): Pose => ({ ...sit.long, ...legs({ ...leg.along(), ...foot }) });

/** From `seated`, flexes the feet, turns the legs out by `turnout` degrees and points. */
function createTurnoutKeys(seated: Pose, turnout: number): Movement['keys'] {
  const createKey = (count: number, foot: Leg) =>
    at(count, { ...seated, ...legs({ ...seated.rightLeg, toward: -2, ...foot }) }, { hold: 0.75 });
  return [
    createKey(0, { point: 1 }),
    createKey(2, { point: -1 }),
    createKey(4, { point: -1, turnout }),
    // The legs part slightly, or the heels would intersect.
    createKey(6, { point: 1, turnout, toward: 0 }),
  ];
}

const rightFootPointed: Pose = {
  ...lie.onBack,
  ...legs({ lift: 94, knee: 62, point: 1 }, { lift: 90, knee: 18, point: -1 }),
};

const seatedOnHands: Pose = { ...sit.onHands, ...legs({ ...sit.kneesBent.rightLeg, lift: 142, knee: 110 }) };

/** From `seated`, lifts the heels by `heelAngle` and then the forefeet by `forefootAngle`, in degrees. */
function createFootRockKeys(seated: Pose, heelAngle: number, forefootAngle: number): Movement['keys'] {
  const tiltFeet = (heel: number): Pose => ({ ...seated, ...legs({ ...seated.rightLeg, heel }) });
  return [
    through(0, tiltFeet(0)),
    at(1, tiltFeet(heelAngle), { hold: 0.25 }),
    through(2, tiltFeet(0)),
    at(3, tiltFeet(-forefootAngle), { hold: 0.25 }),
  ];
}

const thighHeld: Pose = {
  ...lie.kneesBent,
  ...arms(arm.on('backOfThigh', 'right')),
  rightLeg: { lift: 104, knee: 100, point: 1 },
};
const createHeldLegPose = (knee: number, point: number, toes?: number): Pose => ({
  ...thighHeld,
  rightLeg: { ...thighHeld.rightLeg, knee, point, toes },
});

export const ANKLES: ExerciseEntry[] = [
  {
    id: 'point-and-flex-through-the-foot',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['feet'],
    cautions: [],
    isFree: true,
    title: { en: 'Point and flex', nl: 'Strekken en flexen', ru: 'Стопы от себя и на себя' },
    aliases: ['foot articulation', 'pointe', 'voeten strekken', 'натянуть и сократить стопу'],
    termIds: ['pointed-foot', 'flex'],
    setup: {
      en: 'Sit with your legs long and your toes pulled towards you.',
      nl: 'Ga zitten met gestrekte benen en trek je tenen naar je toe.',
      ru: 'Сядьте, вытяните ноги, носки потяните на себя.',
    },
    cues: [
      {
        en: 'Press the balls of the feet away, then point the toes. Toes back, then the whole foot.',
        nl: 'Duw de bal van je voeten weg en strek dan je tenen. Tenen terug, dan de hele voet.',
        ru: 'Вытяните сначала подъём, потом пальцы. Пальцы на себя, за ними всю стопу.',
      },
      {
        en: 'Keep the toes long. Curling them invites a cramp.',
        nl: 'Houd je tenen lang. Van krullen krijg je kramp.',
        ru: 'Пальцы длинные: если их поджимать, стопу может свести.',
      },
      {
        en: 'Aim each big toe straight along the line of the shin.',
        nl: 'Je grote teen blijft in één lijn met je scheenbeen.',
        ru: 'Большой палец продолжает линию голени.',
      },
      {
        en: 'Every beautiful pointed foot began like this.',
        nl: 'Zo is elke mooie balletvoet begonnen.',
        ru: 'С этого начинается любая красивая стопа.',
      },
    ],
    easier: {
      en: 'Lean against a wall with your knees slightly bent.',
      nl: 'Leun tegen een muur en buig je knieën een beetje.',
      ru: 'Прислонитесь спиной к стене и чуть согните колени.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      poster: 4,
      alternateView: 'feet',
      keys: [
        at(0, createLongSitPose({ point: -1 }), { hold: 0.75 }),
        at(2, createLongSitPose({ point: 0.9, toes: -1 }), { hold: 0.75 }),
        at(4, createLongSitPose({ point: 1 }), { hold: 0.75 }),
        at(6, createLongSitPose({ point: 0.9, toes: -1 }), { hold: 0.75 }),
      ],
    },
  },
  {
    id: 'seated-ankle-circles',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['feet'],
    cautions: [],
    isFree: true,
    title: { en: 'Seated ankle circles', nl: 'Enkelcirkels in zit', ru: 'Круги стопой сидя' },
    aliases: ['ankle rolls', 'вращение стопой'],
    termIds: ['pointed-foot', 'flex'],
    setup: {
      en: 'Lean back on your forearms and lift the right leg a little.',
      nl: 'Ga zitten, steun op je onderarmen en til je rechterbeen iets op.',
      ru: 'Сядьте с опорой на предплечья и приподнимите правую ногу.',
    },
    cues: [
      {
        en: 'Circle the right foot: point, out, flex and in.',
        nl: 'Draai rondjes met je rechtervoet: strek, naar buiten, flex en naar binnen.',
        ru: 'Ведите правую стопу по кругу: от себя, наружу, на себя и внутрь.',
      },
      {
        en: 'Only the ankle moves. The knee stays still.',
        nl: 'Alleen je enkel beweegt. Je knie blijft stil.',
        ru: 'Работает только голеностоп, колено неподвижно.',
      },
      {
        en: 'Lift the left leg and draw a round circle with the big toe.',
        nl: 'Til je linkerbeen op en teken met je grote teen een ronde cirkel.',
        ru: 'Приподнимите левую ногу и рисуйте большим пальцем ровный круг.',
      },
      {
        en: 'The slower you go, the more the ankle learns.',
        nl: 'Hoe langzamer je draait, hoe meer je enkel eraan heeft.',
        ru: 'Чем медленнее круг, тем больше пользы суставу.',
      },
    ],
    easier: {
      en: 'Leave the heel on the floor and draw smaller circles.',
      nl: 'Laat je hiel op de vloer en maak de cirkels kleiner.',
      ru: 'Оставьте пятку на полу и рисуйте круги поменьше.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: { yaw: -62, pitch: 14 },
      alternateView: { yaw: 6, pitch: 52, closeUp: 'feet' },
      poster: 2,
      start: sit.onForearms,
      keys: [
        through(0, createAnklePose(1, 0)),
        through(1, createAnklePose(0.3, 28)),
        through(2, createAnklePose(-1, 0)),
        through(3, createAnklePose(0.3, -28)),
      ],
    },
  },
  {
    id: 'pedalling-on-the-ceiling',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Walking on the ceiling', nl: 'Lopen op het plafond', ru: 'Шаги по потолку' },
    aliases: ['ankle pumps', 'enkelpomp', 'работа стоп лёжа'],
    termIds: ['pointed-foot', 'flex'],
    setup: {
      en: 'Lie on your back with both legs up and the knees loose.',
      nl: 'Ga op je rug liggen, benen omhoog en knieën los.',
      ru: 'Лягте на спину и поднимите ноги, колени свободны.',
    },
    cues: [
      {
        en: 'Push the left heel up, while the right knee bends and that foot points. Keep swapping.',
        nl: 'Duw je linkerhiel omhoog, buig je rechterknie en strek die voet. En wissel steeds.',
        ru: 'Левая пятка в потолок, правое колено согнуто, носок вытянут. Меняйте ноги.',
      },
      {
        en: 'Keep your knees above your hips, so that your back can rest.',
        nl: 'Houd je knieën boven je heupen, dan kan je rug rusten.',
        ru: 'Держите колени над тазом, тогда поясница отдыхает.',
      },
      {
        en: 'Go to the very end of each movement.',
        nl: 'Maak elke beweging helemaal af.',
        ru: 'Доводите каждое движение до конца.',
      },
      {
        en: 'Tired feet love being upside down.',
        nl: 'Vermoeide voeten vinden dit heerlijk.',
        ru: 'Для уставших ног это настоящий подарок.',
      },
    ],
    easier: {
      en: 'Keep both knees bent and hold behind your thighs.',
      nl: 'Houd beide knieën gebogen en pak de achterkant van je bovenbenen vast.',
      ru: 'Не выпрямляйте колени и придерживайте бёдра руками.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 10,
      view: 'side',
      alternateView: 'feet',
      poster: 0,
      start: { ...lie.onBack, ...legs({ lift: 92, knee: 36, point: 0.4 }) },
      keys: alternating(2, [at(0, rightFootPointed, { hold: 0.5 })]),
    },
  },
  {
    id: 'seated-heel-and-toe-rocks',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['feet', 'legs'],
    cautions: ['wrists'],
    title: { en: 'Heel and toe see-saw', nl: 'Wipwap met je voeten', ru: 'Качели для стоп' },
    aliases: ['seated calf raise', 'shin raise', 'hiel-teen', 'с пятки на носок'],
    setup: {
      en: 'Sit with bent knees and flat feet, leaning on your hands.',
      nl: 'Ga zitten, knieën gebogen, voeten plat, en steun op je handen.',
      ru: 'Сядьте с опорой на руки, колени согнуты, стопы на полу.',
    },
    cues: [
      {
        en: 'Lift both heels high. Put them down and lift the fronts of the feet.',
        nl: 'Til beide hielen hoog op. Zet ze neer en til je voorvoeten op.',
        ru: 'Высоко поднимите пятки. Опустите их и поднимите носки.',
      },
      {
        en: 'Your knees stay the same distance apart.',
        nl: 'Je knieën blijven even ver uit elkaar.',
        ru: 'Расстояние между коленями не меняется.',
      },
      {
        en: 'Warm shins? Those muscles keep you from tripping.',
        nl: 'Warme schenen? Die spieren zorgen dat je niet struikelt.',
        ru: 'Голени потеплели? Эти мышцы не дают вам спотыкаться.',
      },
    ],
    easier: {
      en: 'Do the same sitting on a chair.',
      nl: 'Doe hetzelfde zittend op een stoel.',
      ru: 'Делайте то же самое, сидя на стуле.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 10,
      view: 'side',
      poster: 3,
      alternateView: 'feet',
      keys: createFootRockKeys(seatedOnHands, 34, 44),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createFootRockKeys(sit.onChair, 42, 24) },
      setup: {
        en: 'Sit tall on the front of a chair or sofa, feet flat, hands on your thighs.',
        nl: 'Ga rechtop voor op een stoel of bank zitten, voeten plat, handen op je bovenbenen.',
        ru: 'Сядьте прямо на край стула или дивана. Стопы на полу, ладони на бёдрах.',
      },
      cues: ['same', 'same', 'same'],
    },
  },
  {
    id: 'flex-open-point-close',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['feet', 'hips'],
    cautions: [],
    title: { en: 'Flex, open, point, close', nl: 'Flex, open, strek, sluit', ru: 'Стопы через первую позицию' },
    aliases: ['seated turnout', 'en dehors', 'uitdraai in zit', 'выворотность сидя'],
    termIds: ['pointed-foot', 'flex', 'first-position', 'turnout'],
    setup: {
      en: 'Sit tall with straight legs together and pointed feet.',
      nl: 'Ga rechtop zitten met gesloten benen en gestrekte voeten.',
      ru: 'Сядьте прямо. Ноги вместе, колени и стопы вытянуты.',
    },
    cues: [
      {
        en: 'Flex both feet and open them to first. Point there, and turn back to parallel.',
        nl: 'Flex je voeten en open ze naar de eerste positie. Strek ze, en draai terug.',
        ru: 'Сократите стопы и раскройте в первую позицию. Вытяните и соберите вместе.',
      },
      {
        en: 'The whole leg turns, so the kneecaps roll out with the toes.',
        nl: 'Je hele been draait, dus je knieschijven rollen mee naar buiten.',
        ru: 'Разворачивается вся нога: колени идут за носками.',
      },
      {
        en: 'Hold the turnout while you point. That is where it slips.',
        nl: 'Houd je uitdraai vast terwijl je strekt. Juist daar glipt hij weg.',
        ru: 'Вытягивая стопы, держите выворотность: здесь её обычно теряют.',
      },
      {
        en: 'You will feel this in every tendu.',
        nl: 'Dit voel je straks terug in elke tendu.',
        ru: 'Это пригодится в каждом тандю.',
      },
    ],
    easier: {
      en: 'Lean back on your forearms and open the feet less.',
      nl: 'Leun achterover op je onderarmen en open je voeten minder ver.',
      ru: 'Откиньтесь на предплечья и раскрывайте стопы меньше.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 32, pitch: 26 },
      alternateView: { yaw: 15, pitch: 30, closeUp: 'feet' },
      poster: 4,
      keys: createTurnoutKeys(sit.long, 55),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createTurnoutKeys(sit.onForearms, 32) },
      setup: {
        en: 'Lean back on your forearms, with your legs long and your feet pointed.',
        nl: 'Leun achterover op je onderarmen, met lange benen en gestrekte voeten.',
        ru: 'Сядьте и откиньтесь на предплечья. Ноги и стопы вытянуты.',
      },
      cues: [
        {
          en: 'Flex both feet and open them to a narrow V. Point there, and turn back to parallel.',
          nl: 'Flex je voeten en open ze tot een smalle V. Strek ze, en draai terug.',
          ru: 'Сократите стопы и немного разведите носки. Вытяните их и соберите вместе.',
        },
        'same',
        {
          en: 'Keep that small opening while you point, and your neck long.',
          nl: 'Houd die kleine opening vast terwijl je strekt, en je nek lang.',
          ru: 'Вытягивая стопы, сохраняйте этот небольшой разворот. Шея длинная.',
        },
        'same',
      ],
    },
  },
  {
    id: 'heel-press-and-point',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Heel up, toes over', nl: 'Hiel omhoog, tenen erachteraan', ru: 'Пяткой в потолок' },
    aliases: ['leg extension with flex', 'flex en strek liggend', 'разгибание ноги лёжа'],
    termIds: ['pointed-foot', 'flex'],
    setup: {
      en: 'On your back, knees bent. Hold behind the right thigh.',
      nl: 'Op je rug, knieën gebogen. Pak je rechterbovenbeen vast.',
      ru: 'Лягте на спину, согните ноги и обхватите правое бедро.',
    },
    cues: [
      {
        en: 'Push the heel to the ceiling, point through the foot, and bend the knee.',
        nl: 'Duw je hiel naar het plafond, strek je voet helemaal en buig je knie.',
        ru: 'Толкните пятку в потолок, вытяните стопу и согните колено.',
      },
      {
        en: 'The thigh stays still in your hands.',
        nl: 'Je bovenbeen ligt stil in je handen.',
        ru: 'Бедро неподвижно лежит в ладонях.',
      },
      {
        en: 'Left heel up. Then the instep, and the toes last of all.',
        nl: 'Linkerhiel omhoog. Dan je wreef, en als laatste je tenen.',
        ru: 'Левая пятка вверх. Затем подъём и в самом конце пальцы.',
      },
      {
        en: 'Do not let the foot curve inwards. What a long line.',
        nl: 'Laat je voet niet naar binnen krommen. Wat een lange lijn.',
        ru: 'Не косите стопу внутрь. Какая длинная линия!',
      },
    ],
    easier: {
      en: 'Stop before the knee is straight.',
      nl: 'Stop voordat je knie helemaal gestrekt is.',
      ru: 'Не выпрямляйте колено до конца.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -118, pitch: 10 },
      poster: 3,
      keys: [
        at(0, thighHeld),
        through(1, createHeldLegPose(96, -1)),
        at(3, createHeldLegPose(6, -1), { hold: 0.25 }),
        through(4.25, createHeldLegPose(6, 0.85, -1)),
        at(5, createHeldLegPose(6, 1), { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { minKneeBend: 42 },
      setup: 'same',
      cues: [
        {
          en: 'Push the heel up, leaving the knee bent. Point the foot, and fold the leg.',
          nl: 'Duw je hiel omhoog, je knie blijft gebogen. Strek je voet en vouw je been.',
          ru: 'Толкните пятку вверх, не выпрямляя колено. Вытяните стопу и согните ногу.',
        },
        'same',
        'same',
        {
          en: 'A mild pull behind the thigh is far enough.',
          nl: 'Een lichte rek achter je bovenbeen is ver genoeg.',
          ru: 'Лёгкого натяжения под бедром вполне достаточно.',
        },
      ],
    },
  },
];
