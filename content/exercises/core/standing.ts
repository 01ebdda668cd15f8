import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, spine, stand, through, type Pose } from '../../poses';

const tallArmsOpen: Pose = { ...stand.parallel, ...arms(arm.side) };
const contraction: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.front, reach: [-0.03, 0.15, 1] }),
  plie: 44,
  tuck: 28,
  lowerBack: { forward: 10 },
  upperBack: { forward: 22 },
  head: { forward: -4 },
};
const sweepStance = legs({ ...leg.standing(0.26), turnout: 28 });
const highDiagonal: Pose = {
  ...sweepStance,
  ...arms({ ...arm.overhead, reach: [0.45, 1, 0.15], bend: 36 }, { ...arm.overhead, reach: [-0.05, 1, 0.05] }),
  ...spine({ right: 16, turn: 22 }),
  head: { forward: -14, turn: 14 },
  weightOnRight: 0.6,
};
const midDiagonal: Pose = { ...sweepStance, ...arms(arm.front), plie: 20 };
const lowDiagonal: Pose = {
  ...sweepStance,
  ...arms({ ...arm.low, reach: [-0.45, -1, 0.9], bend: 28 }, { ...arm.low, reach: [0.5, -1, 0.6], bend: 28 }),
  plie: 38,
  ...spine({ forward: 16, turn: -34 }),
  weightOnRight: 0.45,
};
const handsBehindHead: Pose = { ...stand.parallel, ...arms(arm.behindHead) };
const twistToKnee: Pose = {
  ...handsBehindHead,
  rightLeg: leg.kneeUp(82),
  ...spine({ forward: 22, turn: 36 }),
  head: { forward: -6 },
};
const handOnHip: Pose = { ...stand.parallel, ...arms(arm.onHip) };
const smallTwist: Pose = { ...handOnHip, rightLeg: leg.kneeUp(64), ...spine({ forward: 6, turn: 23 }) };
const sideReach: Pose = {
  ...stand.first,
  rightLeg: leg.tendu('side'),
  ...arms(arm.overhead, arm.onHip),
  ...spine({ right: -18 }),
};
const footAtAnkle: Pose = {
  ...stand.first,
  rightLeg: leg.couDePied('side'),
  ...arms({ ...arm.cactus, palm: [-1, 0, 0] }, arm.onHip),
  head: {},
};
const sideCrunch: Pose = {
  ...sideReach,
  rightLeg: leg.retire('side'),
  rightArm: arm.bent([1, -0.55, 0.2], [0.3, 1, 0.1], [-1, 0, 0]),
  ...spine({ right: 28 }),
};
const feetTogether: Pose = { ...stand.together, ...arms(arm.front) };
const kneeRaised: Pose = { ...feetTogether, rightLeg: leg.kneeUp(88) };
const feetTogetherHandsOnHips: Pose = { ...stand.together, ...arms(arm.onHip) };
const kneeRaisedLow: Pose = { ...feetTogetherHandsOnHips, rightLeg: leg.kneeUp(58) };

/** The trunk and the right leg tip as one line, by `tilt` degrees. */
function createForwardHingePose(tilt: number): Pose {
  return {
    ...stand.together,
    plie: 14,
    rightLeg: { lift: tilt + 6, toward: 180, point: 1 },
    pelvis: { forward: tilt },
    head: { forward: -8 },
    ...arms(arm.overhead),
  };
}

function createBackwardHingePose(tilt: number): Pose {
  return {
    ...stand.together,
    plie: 18,
    rightLeg: { lift: tilt + 30, turnout: 25, point: 1 },
    pelvis: { forward: -tilt },
    head: { forward: tilt / 2 },
    ...arms(arm.side),
  };
}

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
      view: { yaw: 56 },
      alternateView: { yaw: 90 },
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
      alternateView: 'otherDiagonal',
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
      en: 'Hold a chair, lift the knee less and make the turn small.',
      nl: 'Houd een stoel vast, til je knie minder hoog en draai maar een klein stukje.',
      ru: 'Держитесь за стул, колено поднимайте ниже и поворачивайтесь совсем немного.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 7,
      view: 'otherDiagonal',
      alternateView: 'front',
      poster: 2,
      keys: alternating(4, [at(0, handsBehindHead, { hold: 0.25 }), at(2, twistToKnee, { hold: 0.25 })]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: { grip: 'oneHand', hand: 'left' },
        keys: alternating(4, [at(0, handOnHip, { hold: 0.25 }), at(2, smallTwist, { hold: 0.25 })]),
      },
      setup: {
        en: 'Left hand on a chair or wall, right hand on your hip.',
        nl: 'Linkerhand op een stoel of tegen de muur, rechter in je zij.',
        ru: 'Левая рука на спинке стула или на стене, правая на поясе.',
      },
      cues: [
        {
          en: 'Lift the right knee a little and turn gently towards it. Foot down. Now the left.',
          nl: 'Til je rechterknie een stukje op en draai er rustig naartoe. Voet neer. Nu links.',
          ru: 'Приподнимите правое колено и мягко повернитесь к нему. Поставьте стопу. Теперь левое.',
        },
        {
          en: 'Stay tall. Your breastbone turns, and your hips stay square.',
          nl: 'Blijf lang. Je borstbeen draait en je heupen blijven recht.',
          ru: 'Не сутультесь. Поворачивается грудь, а таз стоит ровно.',
        },
        'same',
        {
          en: 'Rest the hand lightly, and let your waist do the steadying.',
          nl: 'Steun maar licht op je hand en laat je taille het werk doen.',
          ru: 'Рука едва касается опоры, а держат вас мышцы живота.',
        },
      ],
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
      en: 'Hold a chair, lift the toes only to the calf and bend less.',
      nl: 'Houd een stoel vast, til je tenen maar tot je kuit en buig minder ver.',
      ru: 'Держитесь за стул, носок поднимайте лишь до икры и наклоняйтесь меньше.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 2,
      keys: [
        at(0, sideReach),
        through(0.9, footAtAnkle),
        at(1.75, sideCrunch, { hold: 0.5 }),
        through(3.1, footAtAnkle),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxRetire: 0.45, trunkScale: 0.7 },
      setup: {
        en: 'Left hand on a chair or wall. Right foot to the side, right arm overhead.',
        nl: 'Linkerhand aan een stoel of muur. Rechtervoet opzij, rechterarm omhoog.',
        ru: 'Левая рука на стуле или стене, правая над головой. Правая нога в сторону.',
      },
      cues: [
        {
          en: 'Bring the right toes to your calf and lower the elbow. Then reach long again.',
          nl: 'Breng je rechtervoet naar je kuit en laat je elleboog zakken. Reik dan weer uit.',
          ru: 'Правый носок к икре, локоть опускается. И снова потянитесь вверх.',
        },
        'same',
        {
          en: 'Left toes to the calf, with a small bend. The standing leg stays tall.',
          nl: 'Linkervoet naar je kuit, en buig een klein stukje. Je standbeen blijft lang.',
          ru: 'Левый носок к икре, наклон небольшой. Опорная нога вытянута.',
        },
        'same',
      ],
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
    termIds: ['parallel', 'standing-leg'],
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
      en: 'Hold a chair and tip only half as far.',
      nl: 'Houd een stoel vast en kantel maar half zo ver.',
      ru: 'Держитесь за стул и наклоняйтесь вдвое меньше.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -66 },
      alternateView: 'front',
      poster: 4,
      start: feetTogether,
      keys: [
        at(0, kneeRaised),
        at(4, createForwardHingePose(70), { hold: 1 }),
        at(8.5, kneeRaised),
        at(12, createBackwardHingePose(18), { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        view: { yaw: -56 },
        start: feetTogetherHandsOnHips,
        keys: [
          at(0, kneeRaisedLow),
          at(4, { ...createForwardHingePose(40), ...arms(arm.onHip) }, { hold: 1 }),
          at(8.5, kneeRaisedLow),
          at(12, { ...createBackwardHingePose(13), ...arms(arm.onHip) }, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Feet together, left hand on a chair or wall, right hand on your hip.',
        nl: 'Voeten tegen elkaar, linkerhand op een stoel of muur, rechterhand op je heup.',
        ru: 'Стопы вместе, левая рука на стуле или стене, правая на поясе.',
      },
      cues: [
        'same',
        'same',
        'same',
        {
          en: 'A small tilt is enough. Keep one line from your crown to your toes.',
          nl: 'Een beetje kantelen is genoeg. Houd één lijn van je kruin tot je tenen.',
          ru: 'Небольшого наклона достаточно. От макушки до носка одна линия.',
        },
      ],
    },
  },
];
