import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, spine, stand, through, type Pose } from '../../poses';

const tallArmsOpen: Pose = { ...stand.parallel, ...arms(arm.side) };
const contraction: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.front, reach: [-0.03, 0.15, 1] }),
  plie: 44,
  tuck: 24,
  lowerBack: { forward: 4 },
  upperBack: { forward: 20 },
  head: { forward: 10 },
};
const highDiagonal: Pose = {
  ...stand.wide,
  ...arms({ ...arm.overhead, reach: [0.6, 1, 0.4], bend: 30 }, { ...arm.overhead, reach: [-0.3, 1, 0.6], bend: 36 }),
  ...spine({ right: 12, turn: 28 }),
  head: { forward: -14, turn: 14 },
  weightOnRight: 0.6,
};
const midDiagonal: Pose = { ...stand.wide, ...arms(arm.front), plie: 18 };
const lowDiagonal: Pose = {
  ...stand.wide,
  ...arms({ ...arm.low, reach: [-0.45, -1, 0.9], bend: 28 }, { ...arm.low, reach: [0.5, -1, 0.6], bend: 28 }),
  plie: 40,
  ...spine({ forward: 16, turn: -34 }),
  weightOnRight: 0.45,
};
const handsBehindHead: Pose = { ...stand.parallel, ...arms(arm.behindHead) };
const twistToKnee: Pose = { ...handsBehindHead, rightLeg: leg.kneeUp(82), ...spine({ forward: 22, turn: 36 }) };
const sideReach: Pose = {
  ...stand.first,
  rightLeg: leg.tendu('side'),
  ...arms(arm.overhead, arm.onHip),
  ...spine({ right: -18 }),
};
const sideCrunch: Pose = {
  ...sideReach,
  rightLeg: leg.retire('side'),
  rightArm: arm.bent([1, -0.55, 0.2], [0.3, 1, 0.1], [-1, 0, 0]),
  ...spine({ right: 28 }),
};
const kneeRaised: Pose = { ...stand.together, rightLeg: leg.kneeUp(88), ...arms(arm.front) };
const levelBalance: Pose = {
  ...stand.together,
  plie: 14,
  rightLeg: { lift: 76, toward: 180, point: 1 },
  pelvis: { forward: 70 },
  ...arms(arm.overhead),
};
const backwardHinge: Pose = {
  ...stand.together,
  plie: 18,
  rightLeg: { lift: 48, turnout: 25, point: 1 },
  pelvis: { forward: -18 },
  head: { forward: 10 },
  ...arms(arm.side),
};

export const STANDING: ExerciseEntry[] = [
  {
    id: 'standing-contraction',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['core', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Standing contraction', nl: 'Staande contractie', ru: 'Округление корпуса стоя' },
    aliases: ['contraction and release', 'standing abs', 'buikspieren staand', 'контракшн', 'пресс стоя'],
    termIds: ['parallel'],
    setup: {
      en: 'Stand with your feet parallel, hip-width apart, arms open.',
      nl: 'Sta met je voeten parallel op heupbreedte, armen open.',
      ru: 'Встаньте, стопы параллельно на ширине таза, руки раскрыты.',
    },
    cues: [
      {
        en: 'Breathe out, soften the knees and hollow your belly as the arms close. Breathe in and grow.',
        nl: 'Adem uit, buig je knieën, trek je buik in en sluit je armen. Adem in en maak je lang.',
        ru: 'Выдох: чуть присядьте, втяните живот и соберите руки. Вдох: вытянитесь вверх.',
      },
      {
        en: 'Curl the tailbone under, as if curving around a big ball.',
        nl: 'Kantel je stuitje naar voren, alsof je een grote bal omarmt.',
        ru: 'Подкрутите копчик, будто обнимаете большой мяч.',
      },
      {
        en: 'It begins in the belly. The shoulders do not slump.',
        nl: 'Het begint in je buik. Je schouders zakken niet naar voren.',
        ru: 'Движение начинается с живота. Плечи не сутулятся.',
      },
      {
        en: 'Each time you open, you stand a little taller.',
        nl: 'Elke keer dat je opent, word je iets langer.',
        ru: 'Каждый раз, раскрываясь, вы становитесь чуть выше.',
      },
    ],
    easier: {
      en: 'Do it sitting on the front of a chair.',
      nl: 'Doe het zittend, op het puntje van een stoel.',
      ru: 'Выполняйте сидя на краю стула.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 7,
      view: { yaw: 58, pitch: 5 },
      poster: 4,
      keys: [at(0, tallArmsOpen), at(3.5, contraction, { hold: 1.5 })],
    },
  },
  {
    id: 'standing-diagonal-sweep',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['core', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Diagonal sweep', nl: 'Diagonale zwaai', ru: 'Диагональ с поворотом корпуса' },
    aliases: ['woodchop', 'standing obliques', 'houthakker', 'дровосек'],
    setup: {
      en: 'Stand with your feet wide. Lift rounded arms up to your right.',
      nl: 'Sta met je voeten wijd. Hef je ronde armen naar rechtsboven.',
      ru: 'Поставьте ноги широко. Поднимите округлые руки вверх и вправо.',
    },
    cues: [
      {
        en: 'Sweep both arms down to the left hip, with soft knees. Rise up to the right.',
        nl: 'Zwaai je armen naar je linkerheup en buig licht. En weer naar rechtsboven.',
        ru: 'Ведите руки вниз к левому бедру, чуть приседая. И снова вверх вправо.',
      },
      {
        en: 'The ribs turn. Hips and knees keep facing the same way.',
        nl: 'Je ribben draaien. Heupen en knieën blijven waar ze zijn.',
        ru: 'Поворачивается только корпус. Таз и колени остаются на месте.',
      },
      {
        en: 'Now down to the right hip, and high to the left. Breathe out going down.',
        nl: 'Nu omlaag naar je rechterheup, en hoog naar links. Adem uit als je zakt.',
        ru: 'Теперь вниз к правому бедру и вверх влево. Вниз на выдохе.',
      },
      {
        en: 'Move as if through water, and feel your waist wake up.',
        nl: 'Beweeg als door water en voel je taille wakker worden.',
        ru: 'Двигайтесь словно в воде и почувствуйте, как просыпается талия.',
      },
    ],
    easier: {
      en: 'Keep the arms below your shoulders and turn less.',
      nl: 'Houd je armen onder schouderhoogte en draai minder ver.',
      ru: 'Не поднимайте руки выше плеч и поворачивайтесь меньше.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 6,
      twoSided: true,
      view: 'front',
      poster: 1,
      keys: [at(0, highDiagonal), through(0.5, midDiagonal), at(1, lowDiagonal), through(1.5, midDiagonal)],
    },
  },
  {
    id: 'standing-twist-to-the-knee',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['core', 'legs'],
    cautions: ['balance', 'back'],
    title: { en: 'Standing twist to the knee', nl: 'Staand draaien naar de knie', ru: 'Поворот к колену стоя' },
    aliases: ['knee to elbow', 'standing crunch', 'buikspieren staand', 'пресс стоя'],
    termIds: ['parallel'],
    setup: {
      en: 'Stand with your feet parallel and your hands behind your head.',
      nl: 'Sta met je voeten parallel en je handen achter je hoofd.',
      ru: 'Встаньте, стопы параллельно, ладони на затылке.',
    },
    cues: [
      {
        en: 'Lift the right knee and turn your chest towards it. Stand tall. Now the left.',
        nl: 'Til je rechterknie op en draai je borst ernaartoe. Kom weer rechtop. Nu links.',
        ru: 'Поднимите правое колено и повернитесь к нему грудью. Выпрямитесь. Теперь левое.',
      },
      {
        en: 'Lead with the shoulder. Elbow and knee need not meet.',
        nl: 'Draai vanuit je schouder. Elleboog en knie hoeven elkaar niet te raken.',
        ru: 'Тянитесь плечом. Локтю и колену встречаться не обязательно.',
      },
      {
        en: 'Breathe out on every twist, and place the foot quietly.',
        nl: 'Adem uit bij elke draai en zet je voet stil neer.',
        ru: 'Выдох на каждый поворот. Стопу ставьте тихо.',
      },
      {
        en: 'Waist and balance in one go. Keep that easy rhythm.',
        nl: 'Taille en balans in één keer. Houd dat rustige ritme vast.',
        ru: 'Сразу и талия, и равновесие. Держите этот спокойный ритм.',
      },
    ],
    easier: {
      en: 'Keep one hand on a wall and lift the knee less.',
      nl: 'Houd één hand tegen de muur en til je knie minder hoog.',
      ru: 'Придерживайтесь рукой за стену и поднимайте колено ниже.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 7,
      view: 'front',
      poster: 2,
      keys: alternating(4, [at(0, handsBehindHead, { hold: 0.25 }), at(2, twistToKnee, { hold: 0.25 })]),
    },
  },
  {
    id: 'side-crunch-in-retire',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['core', 'hips'],
    cautions: ['balance', 'back'],
    title: { en: 'Side curl in retiré', nl: 'Zijwaarts inbuigen in retiré', ru: 'Боковое скручивание в ретире' },
    aliases: ['passé crunch', 'standing side crunch', 'taille', 'косые мышцы стоя'],
    termIds: ['retire'],
    setup: {
      en: 'Point the right foot to the side, right arm overhead, left hand on your hip.',
      nl: 'Strek je rechtervoet opzij, rechterarm boven je hoofd, linkerhand in je zij.',
      ru: 'Правая нога в сторону на носок, правая рука над головой, левая на поясе.',
    },
    cues: [
      {
        en: 'Draw the right knee up and the elbow down towards it. Then reach them apart.',
        nl: 'Trek je rechterknie op en je elleboog ernaartoe. Maak je dan weer lang.',
        ru: 'Правое колено вверх, локоть вниз ему навстречу. И снова вытянитесь.',
      },
      {
        en: 'Bend straight sideways, as if between two panes of glass.',
        nl: 'Buig recht opzij, alsof je tussen twee glasplaten staat.',
        ru: 'Наклон точно вбок, словно вы между двумя стёклами.',
      },
      {
        en: 'Left elbow towards left knee. Stay lifted out of the standing hip.',
        nl: 'Linkerelleboog naar linkerknie. Zak niet in de heup van je standbeen.',
        ru: 'Левый локоть к левому колену. Не садитесь на опорное бедро.',
      },
      {
        en: 'Short, then long. Make the reach as generous as the squeeze.',
        nl: 'Kort, en dan lang. Het reiken is net zo belangrijk als het inbuigen.',
        ru: 'Собрались и вытянулись. Вытяжение так же важно, как наклон.',
      },
    ],
    easier: {
      en: 'Hold a chair with the free hand and lift the toes only to the calf.',
      nl: 'Houd met je vrije hand een stoel vast en til je tenen maar tot je kuit.',
      ru: 'Свободной рукой держитесь за стул, носок поднимайте лишь до икры.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: 'front',
      poster: 2,
      keys: [at(0, sideReach), at(1.75, sideCrunch, { hold: 0.5 })],
    },
  },
  {
    id: 'standing-see-saw',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['core', 'legs', 'back'],
    cautions: ['balance', 'back'],
    title: { en: 'The see-saw', nl: 'De weegschaal', ru: 'Качели на одной ноге' },
    aliases: ['single-leg hinge', 'T-balance', 'zweefstand', 'ласточка'],
    termIds: ['arms-front', 'standing-leg'],
    setup: {
      en: 'Stand with your feet together and parallel, arms rounded in front.',
      nl: 'Sta met je voeten parallel tegen elkaar, armen rond voor je.',
      ru: 'Встаньте, стопы вместе и параллельно, руки округлены перед собой.',
    },
    cues: [
      {
        en: 'Right knee up. Tip forward, leg behind. Knee up again. Lean back, leg in front.',
        nl: 'Rechterknie op. Kantel voorover, been achter. Knie weer op. Achterover, been voor.',
        ru: 'Правое колено вверх. Корпус вперёд, нога назад. Снова колено. Корпус назад, нога вперёд.',
      },
      {
        en: 'Ribs and pelvis tip as one piece, with no bend at the waist.',
        nl: 'Ribben en bekken kantelen als één geheel, zonder knik in je taille.',
        ru: 'Рёбра и таз наклоняются как одно целое, без излома в талии.',
      },
      {
        en: 'The left leg goes back, then through to the front. Keep the standing knee soft.',
        nl: 'Je linkerbeen gaat naar achteren en dan naar voren. Je standbeen blijft licht gebogen.',
        ru: 'Левая нога уходит назад, потом вперёд. Опорное колено мягкое.',
      },
      {
        en: 'Touch down if you must, and carry on. Recovering is the skill.',
        nl: 'Tik gerust even de vloer aan en ga door. Herstellen is de kunst.',
        ru: 'Коснулись пола? Продолжайте. Вернуть равновесие — тоже мастерство.',
      },
    ],
    easier: {
      en: 'Tip half as far, with your fingertips on a wall.',
      nl: 'Kantel half zo ver, met je vingertoppen tegen de muur.',
      ru: 'Наклоняйтесь вдвое меньше, касаясь пальцами стены.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'side',
      poster: 4,
      start: { ...stand.together, ...arms(arm.front) },
      keys: [
        at(0, kneeRaised),
        at(4, levelBalance, { hold: 1 }),
        at(8.5, kneeRaised),
        at(12, backwardHinge, { hold: 1 }),
      ],
    },
  },
];
