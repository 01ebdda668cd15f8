import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, releve, stand, type Pose } from '../../poses';
import { parallelFlat, rightBallOfFoot } from './poses';

const tandemStance: Pose = {
  ...legs(leg.standingParallel(0.01, 0.125), leg.standingParallel(0.01, -0.125)),
  ...arms(arm.allongeSide),
  head: {},
};

const parallelArmsOpen: Pose = { ...stand.parallel, ...arms(arm.allongeLow) };
const createRaisedFootPose = (point: number): Pose => ({
  ...parallelArmsOpen,
  rightLeg: { lift: 68, knee: 58, point },
});

const oneLegStand: Pose = { ...parallelFlat, rightLeg: leg.kneeUp(52) };
const createReachPose = (toward: number, pelvisForward: number): Pose => ({
  ...parallelFlat,
  plie: 54,
  rightLeg: { lift: 38, toward, point: 1, floor: 'foot' },
  pelvis: { forward: pelvisForward },
  head: { forward: -0.7 * pelvisForward },
});

const rightLegSupport: Pose = {
  ...stand.parallel,
  leftLeg: { lift: 6, knee: 72, point: 0.6 },
  ...arms(arm.onHip),
};

const leftToesBehind = {
  ...legs(leg.standingParallel(0.09, 0.11), {
    ...leg.standingParallel(0.09, -0.11),
    heel: 52,
    knee: 36,
    isKneeFree: true,
  }),
  weightOnRight: 0.85,
};

const twoFootRise: Pose = { ...stand.first, ...releve, ...arms(arm.front) };
const oneFootRise: Pose = { ...twoFootRise, rightLeg: leg.degage('side'), ...arms(arm.side) };

export const BALANCES: ExerciseEntry[] = [
  {
    id: 'tightrope-stand',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'core'],
    cautions: ['balance'],
    title: { en: 'On the tightrope', nl: 'Koorddansen', ru: 'На канате' },
    aliases: ['tandem stance', 'heel to toe', 'tandemstand', 'стопы в одну линию'],
    termIds: ['arms-side', 'arms-overhead'],
    setup: {
      en: 'Arms wide, right foot straight in front of the left, heel to toe.',
      nl: 'Armen opzij, rechtervoet recht voor je linker, hiel tegen teen.',
      ru: 'Руки в стороны, правая стопа перед левой, пяткой к носку.',
    },
    cues: [
      {
        en: 'Carry the arms overhead and open them. Then look right, and left.',
        nl: 'Breng je armen omhoog en open ze. Kijk dan naar rechts, en naar links.',
        ru: 'Поднимите руки над головой и раскройте. Посмотрите вправо, затем влево.',
      },
      {
        en: 'Spread your toes instead of gripping.',
        nl: 'Spreid je tenen, klauw ze niet vast.',
        ru: 'Расправьте пальцы ног, не цепляйтесь за пол.',
      },
      {
        en: 'With the left foot in front, arms up and open. Look left first, then right.',
        nl: 'Met links voor: armen op en open. Kijk eerst naar links, dan naar rechts.',
        ru: 'Впереди левая. Руки вверх и в стороны. Взгляд сначала влево, потом вправо.',
      },
      {
        en: 'Every tiny correction trains your balance.',
        nl: 'Elke kleine correctie traint je evenwicht.',
        ru: 'Каждое покачивание тренирует равновесие.',
      },
    ],
    easier: {
      en: "Hold a chair, and leave a hand's width between the feet.",
      nl: 'Houd een stoel vast en zet je voeten een handbreedte uit elkaar.',
      ru: 'Держитесь за стул и раздвиньте стопы на ширину ладони.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: { yaw: 55 },
      alternateView: 'front',
      poster: 2,
      keys: [
        at(0, tandemStance),
        at(2, { ...tandemStance, ...arms(arm.overhead) }, { hold: 1 }),
        at(5, tandemStance),
        at(6.5, { ...tandemStance, head: { turn: 55 } }, { hold: 1 }),
        at(9.5, { ...tandemStance, head: { turn: -55 } }, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        everyPose: legs(leg.standingParallel(0.07, 0.125), leg.standingParallel(0.07, -0.125)),
        view: { yaw: 8, pitch: 20 },
        alternateView: { yaw: -80, closeUp: 'feet' },
      },
      setup: {
        en: "Left hand on a chair or wall. Right foot a step ahead, with a hand's width between the feet.",
        nl: 'Linkerhand op een stoel of aan de muur. Rechtervoet een stap voor, een handbreedte opzij.',
        ru: 'Левая рука на стуле или стене. Правая стопа на шаг впереди и на ладонь в стороне от левой.',
      },
      cues: [
        {
          en: 'Carry the free arm overhead and open it. Then look right, and left.',
          nl: 'Breng je vrije arm omhoog en open hem. Kijk dan naar rechts, en naar links.',
          ru: 'Поднимите свободную руку над головой и раскройте. Посмотрите вправо, затем влево.',
        },
        'same',
        {
          en: 'Left foot ahead, left arm up and open. Look left first, then right.',
          nl: 'Links voor, linkerarm op en open. Kijk eerst naar links, dan naar rechts.',
          ru: 'Впереди левая. Левая рука вверх и в сторону. Взгляд сначала влево, потом вправо.',
        },
        'same',
      ],
    },
  },
  {
    id: 'flamingo-point-and-flex',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['balance'],
    title: { en: 'Flamingo', nl: 'Flamingo', ru: 'Фламинго' },
    aliases: ['one-leg stand', 'single-leg balance', 'op één been staan', 'стойка на одной ноге'],
    termIds: ['parallel', 'flex', 'pointed-foot', 'standing-leg'],
    setup: {
      en: 'Stand near a wall with parallel feet and open arms.',
      nl: 'Sta bij een muur, voeten parallel en armen open.',
      ru: 'Встаньте недалеко от стены: стопы параллельно, руки раскрыты.',
    },
    cues: [
      {
        en: 'Lift the right foot in front. Flex, point, flex, point, and put it down.',
        nl: 'Til je rechtervoet voor je op. Flex, strek, flex, strek, en zet neer.',
        ru: 'Поднимите правую ногу. Стопа на себя, от себя, ещё раз, и поставьте.',
      },
      {
        en: 'Stand on three points: under the big toe, the little toe and the heel.',
        nl: 'Sta op drie punten: de bal van je grote teen, van je kleine teen en je hiel.',
        ru: 'Три точки опоры: под большим пальцем, под мизинцем и под пяткой.',
      },
      {
        en: 'Up with the left foot. Keep the standing knee long but not locked.',
        nl: 'Nu je linkervoet. Je standbeen is gestrekt, maar niet op slot.',
        ru: 'Поднимите левую. Опорное колено прямое, но не зажатое.',
      },
      {
        en: 'Touch down whenever you need to, and simply go on.',
        nl: 'Tik gerust even de vloer aan en ga gewoon verder.',
        ru: 'Если нужно, коснитесь пола и спокойно продолжайте.',
      },
    ],
    easier: {
      en: 'Hold a chair and keep the lifted foot low.',
      nl: 'Houd een stoel vast en til je voet maar een stukje op.',
      ru: 'Держитесь за стул и поднимайте ногу невысоко.',
    },
    music: { style: 'adagio', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -56, pitch: 5 },
      alternateView: 'front',
      poster: 4,
      keys: [
        at(0, parallelArmsOpen),
        at(2, createRaisedFootPose(1), { hold: 0.5 }),
        at(4, createRaisedFootPose(-1), { hold: 0.5 }),
        at(6, createRaisedFootPose(1), { hold: 0.5 }),
        at(8, createRaisedFootPose(-1), { hold: 0.5 }),
        at(10, createRaisedFootPose(1), { hold: 2 }),
        at(14, parallelArmsOpen, { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxLegHeight: 48, view: { yaw: -40, pitch: 5 } },
      setup: {
        en: 'Parallel feet, left hand on a chair or wall, right arm open.',
        nl: 'Voeten parallel, linkerhand op een stoel of aan de muur, rechterarm open.',
        ru: 'Стопы параллельно. Левая рука на стуле или стене, правая раскрыта.',
      },
      cues: [
        {
          en: 'Lift the right foot just off the floor. Flex, point, flex, point, and put it down.',
          nl: 'Til je rechtervoet net van de vloer. Flex, strek, flex, strek, en zet neer.',
          ru: 'Чуть приподнимите правую ногу. Стопа на себя, от себя, ещё раз, и поставьте.',
        },
        'same',
        'same',
        {
          en: 'Feeling steady? Let the hand rest a little more lightly.',
          nl: 'Sta je stevig? Laat je hand dan wat lichter rusten.',
          ru: 'Стоите уверенно? Опирайтесь рукой чуть легче.',
        },
      ],
    },
  },
  {
    id: 'star-reaches',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'hips'],
    cautions: ['knees', 'balance'],
    title: { en: 'Star reaches', nl: 'De ster', ru: 'Звезда на одной ноге' },
    aliases: ['star excursion', 'clock taps', 'sterbalans', 'касания по кругу'],
    termIds: ['standing-leg'],
    setup: {
      en: 'Balance on the left leg, hands on your waist.',
      nl: 'Balanceer op je linkerbeen, handen in je zij.',
      ru: 'Стойте на левой ноге, руки на поясе.',
    },
    cues: [
      {
        en: 'Bend and reach the right toes forward. Come up. Then side, back, and side.',
        nl: 'Buig en tik met rechts ver naar voren. Kom terug. Dan opzij, achter en opzij.',
        ru: 'Присядьте и коснитесь пола правым носком впереди. Встаньте. Затем сбоку, сзади, сбоку.',
      },
      {
        en: 'The standing knee stays above the middle of its foot.',
        nl: 'De knie van je standbeen blijft midden boven je voet.',
        ru: 'Опорное колено остаётся над серединой стопы.',
      },
      {
        en: 'The left toes draw the star. Touch as if the floor were thin ice.',
        nl: 'Nu tekent links de ster. Tik alsof de vloer van dun ijs is.',
        ru: 'Звезду рисует левая. Касайтесь пола, как тонкого льда.',
      },
      {
        en: 'Feel how busy your arch is. It is doing well.',
        nl: 'Voel hoe hard je voetboog werkt. Dat gaat goed.',
        ru: 'Чувствуете, как трудится свод стопы? Он справляется.',
      },
    ],
    easier: {
      en: 'Hold a chair, bend only a little and reach less far.',
      nl: 'Houd een stoel vast, buig maar licht en reik minder ver.',
      ru: 'Держитесь за стул, приседайте слегка и тянитесь недалеко.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -44, pitch: 17 },
      alternateView: 'front',
      poster: 6,
      start: rightBallOfFoot,
      keys: [
        at(0, oneLegStand),
        at(2, createReachPose(0, 4)),
        at(4, oneLegStand),
        at(6, createReachPose(85, 14)),
        at(8, oneLegStand),
        at(10, createReachPose(175, 28)),
        at(12, oneLegStand),
        at(14, createReachPose(85, 14)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxPlie: 32, trunkScale: 0.5 },
      setup: {
        en: 'Stand on the left leg, left hand on a chair or wall.',
        nl: 'Sta op links, je linkerhand op een stoel of aan de muur.',
        ru: 'Вес на левой ноге, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Soften the knee and tap the right toes in front. Come up. Then side, back, and side.',
          nl: 'Buig licht en tik met rechts voor je aan. Kom terug. Dan opzij, achter en opzij.',
          ru: 'Смягчите колено и коснитесь пола правым носком впереди. Затем сбоку, сзади, сбоку.',
        },
        'same',
        {
          en: 'The left toes draw a small star. Your weight stays on the right.',
          nl: 'Links tekent een kleine ster. Je gewicht blijft op rechts.',
          ru: 'Левая рисует маленькую звезду. Вес остаётся на правой.',
        },
        'same',
      ],
    },
  },
  {
    id: 'one-leg-rises-in-parallel',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'One-leg rises', nl: 'Élevés op één been', ru: 'Подъёмы на одной ноге' },
    aliases: ['single-leg calf raise', 'élevé', 'kuitheffen', 'релеве на одной ноге'],
    termIds: ['rise', 'parallel', 'demi-pointe'],
    setup: {
      en: 'Both hands on a chair or wall. Stand on the right leg, with the left foot lifted behind you.',
      nl: 'Beide handen op een stoel of tegen de muur. Sta op rechts en til je linkervoet achter je op.',
      ru: 'Обе руки на стуле или стене. Встаньте на правую ногу, левую стопу приподнимите сзади.',
    },
    cues: [
      {
        en: 'Rise on the right foot with a straight knee, and lower without a bump.',
        nl: 'Kom op rechts omhoog met een gestrekte knie, en zak zonder te ploffen.',
        ru: 'Поднимитесь на правой, не сгибая колено, и опуститесь без стука.',
      },
      {
        en: 'Aim your weight between the first two toes.',
        nl: 'Houd je gewicht tussen je grote en je tweede teen.',
        ru: 'Вес приходится на большой и второй пальцы.',
      },
      {
        en: 'On the left now. No rocking forward to get up.',
        nl: 'Nu op links. Niet naar voren schommelen om boven te komen.',
        ru: 'Теперь на левой. Не помогайте себе раскачкой.',
      },
      {
        en: 'One side is often weaker. It will catch up.',
        nl: 'Eén kant is vaak zwakker. Die haalt het wel in.',
        ru: 'Одна нога часто слабее. Она догонит.',
      },
    ],
    easier: {
      en: 'Rise halfway, and leave the other toes on the floor to help.',
      nl: 'Kom half omhoog en laat je andere tenen op de vloer meehelpen.',
      ru: 'Поднимайтесь до середины, оставив пальцы второй ноги на полу.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      barre: 'bothHands',
      view: { yaw: -90 },
      alternateView: 'feet',
      poster: 2,
      keys: [at(0, rightLegSupport, { hold: 0.25 }), at(1.5, { ...rightLegSupport, ...releve }, { hold: 0.75 })],
    },
    easierVariant: {
      cautions: [],
      movement: { maxRise: 0.55, everyPose: leftToesBehind },
      setup: {
        en: 'Both hands on a chair or wall. Stand on the right leg, with the left toes on the floor behind you.',
        nl: 'Beide handen op een stoel of tegen de muur. Sta op rechts, je linkertenen achter je op de vloer.',
        ru: 'Обе руки на стуле или стене. Встаньте на правую ногу, пальцы левой оставьте сзади на полу.',
      },
      cues: [
        {
          en: 'Lift the right heel halfway, with a straight knee, and set it down softly.',
          nl: 'Til je rechterhiel half op, met een gestrekte knie, en zet hem zacht neer.',
          ru: 'Поднимите правую пятку до середины, не сгибая колено, и мягко опустите.',
        },
        'same',
        {
          en: 'On the left now. The back foot helps only as much as you need.',
          nl: 'Nu op links. Je achterste voet helpt alleen zoveel als nodig is.',
          ru: 'Теперь на левой. Нога сзади помогает лишь по необходимости.',
        },
        'same',
      ],
    },
  },
  {
    id: 'up-on-two-down-on-one',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: [],
    title: { en: 'Up on two, down on one', nl: 'Op twee omhoog, op één neer', ru: 'Вверх на двух, вниз на одной' },
    aliases: ['eccentric calf raise', 'élevé', 'excentrisch zakken', 'медленное опускание'],
    termIds: ['rise', 'first-position', 'demi-pointe'],
    setup: {
      en: 'First position, knees pulled up, left hand on a chair or wall.',
      nl: 'Eerste positie, knieën gestrekt, linkerhand aan een stoel of muur.',
      ru: 'Первая позиция, колени подтянуты, левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Rise, and float the right leg to the side. Lower the left heel slowly, and close.',
        nl: 'Kom omhoog en til je rechterbeen opzij. Linkerhiel traag omlaag, en sluit.',
        ru: 'Поднимитесь и отведите правую в сторону. Медленно опустите левую пятку и закройте.',
      },
      {
        en: 'Resist all the way, most of all in the last centimetre.',
        nl: 'Rem de hele weg af, vooral de laatste centimeter.',
        ru: 'Сдерживайте спуск до конца, особенно у самого пола.',
      },
      {
        en: 'The left leg lifts. Keep the standing heel forward as it lowers.',
        nl: 'Nu gaat links opzij. Houd de hiel van je standbeen naar voren terwijl je zakt.',
        ru: 'Открывается левая. Опускаясь, подавайте опорную пятку вперёд.',
      },
      {
        en: 'This control is what makes landings soft.',
        nl: 'Met deze beheersing worden je landingen zacht.',
        ru: 'Из такого контроля и рождаются мягкие приземления.',
      },
    ],
    easier: {
      en: 'Rise halfway and keep the free toes on the floor.',
      nl: 'Kom half omhoog en laat de tenen van je vrije voet op de vloer.',
      ru: 'Поднимайтесь до середины и не отрывайте свободный носок от пола.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -10 },
      alternateView: 'feet',
      poster: 3,
      keys: [at(0, stand.first), at(1.5, twoFootRise), at(3, oneFootRise), at(6.5, { ...oneFootRise, rise: 0 })],
    },
    easierVariant: {
      cautions: [],
      movement: { maxRise: 0.5, maxLegHeight: 'floor' },
      setup: 'same',
      cues: [
        {
          en: 'Rise halfway and slide the right toes to the side. Lower the left heel slowly, then close.',
          nl: 'Kom half omhoog en schuif je rechtertenen opzij. Laat je linkerhiel traag zakken en sluit.',
          ru: 'Приподнимитесь, правый носок скользит в сторону. Медленно опустите левую пятку и закройте.',
        },
        'same',
        {
          en: 'The left toes slide out. They may take a little of your weight.',
          nl: 'Nu schuift links opzij. Daar mag een beetje gewicht op rusten.',
          ru: 'В сторону скользит левый носок. На него можно слегка опереться.',
        },
        {
          en: 'Lowering slowly is what makes a calf strong.',
          nl: 'Juist van langzaam zakken wordt je kuit sterk.',
          ru: 'Именно медленный спуск делает икры сильными.',
        },
      ],
    },
  },
];
