import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, legs, lie, through, type Arm, type Pose } from '../../poses';
import { BOTH_ARMS } from '../../poses/limbs';
import { armWide, createPronePose, lowSphinx, PRONE_DIAGONAL_VIEW, proneArmsOverhead, proneArmsWide } from './poses';

const swanPrepared: Pose = {
  ...lie.onFront,
  ...arms({ ...arm.propped('palm', [0.7, -0.6, 0.8]), bend: 125, elbow: [0.6, 0.1, -1] }),
  head: { forward: -8 },
};
const swanRaised: Pose = {
  ...lie.cobra,
  lowerBack: { forward: -28 },
  upperBack: { forward: -22 },
  pelvis: { forward: -14 },
};

const swimmingStroke: Pose = {
  ...lie.chestLifted(32),
  ...arms(arm.straight([0.18, 1, -0.05], [0, 0, 1]), arm.straight([0.18, 1, 0.65], [0, 0, 1])),
  ...legs({ lift: 6, toward: 180, point: 1 }, { lift: 22, toward: 180, point: 1 }),
};

const legsTogether = legs({ ...lie.onFront.rightLeg, lift: 3, toward: -90 });

/** `arm.overhead` moved back in line with the ears, so that it does not cover the face. */
const armOverCrown: Arm = { ...arm.overhead, reach: [0.12, 1, -0.05] };
const createHighLiftPose = (armShape: Arm): Pose => ({
  ...lie.chestLifted(54),
  ...legsTogether,
  ...arms(armShape),
  pelvis: { forward: -5 },
});

const proneLegsTogether: Pose = { ...proneArmsOverhead, ...legsTogether };

const fish: Pose = {
  ...lie.chestLifted(50),
  ...arms(armOverCrown, armWide),
  ...legs({ lift: 17, toward: 190, turnout: 40, point: 1 }),
};

const forearmsAhead = createPronePose({
  ...arm.bent([0.6, 0.7, 0.4], [-0.2, 1, 0.03], [0, 0, 1]),
  floor: 'forearm',
  fingers: 0,
});
const oneLegLifted: Pose = { ...lie.onFront, rightLeg: { lift: 13, toward: 180, point: 1 } };
const armsHoveringWide = createPronePose({ ...armWide, reach: [1, 0, -0.25] });
const armsHoveringBack = createPronePose(arm.straight([0.45, -1, -0.28], [0, 0, 1]));

export const SWANS: ExerciseEntry[] = [
  {
    id: 'swan-press',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back', 'wrists'],
    title: { en: 'Swan press', nl: 'De zwaan richt zich op', ru: 'Лебедь с опорой на руки' },
    aliases: ['Pilates swan', 'cobra', 'zwaan', 'кобра'],
    setup: {
      en: 'On your front, hands on the mat just ahead of your shoulders.',
      nl: 'Op je buik, je handen net voor je schouders op de mat.',
      ru: 'Лёжа на животе, поставьте ладони чуть впереди плеч.',
    },
    cues: [
      {
        en: 'Lift your head, then your chest, and only then press with the hands. Roll down.',
        nl: 'Til je hoofd op, dan je borst, en duw dan pas met je handen. Rol weer af.',
        ru: 'Поднимите голову, затем грудь и лишь потом помогите руками. Плавно лягте.',
      },
      {
        en: 'Keep the elbows soft and the hips on the floor.',
        nl: 'Houd je ellebogen zacht en je heupen op de vloer.',
        ru: 'Локти мягкие, таз лежит на полу.',
      },
      {
        en: 'If the lower back pinches, you have gone too high.',
        nl: 'Knelt het in je onderrug, dan ben je te hoog.',
        ru: 'Если в пояснице давит, вы поднялись слишком высоко.',
      },
      {
        en: 'One even curve, from tailbone to crown. Beautiful.',
        nl: 'Eén gelijkmatige boog, van stuit tot kruin. Prachtig.',
        ru: 'Одна ровная дуга от копчика до макушки. Прекрасно.',
      },
    ],
    easier: {
      en: 'Leave your forearms on the mat, and lift only your head and breastbone.',
      nl: 'Laat je onderarmen op de mat liggen en til alleen je hoofd en borstbeen op.',
      ru: 'Не отрывайте предплечья от коврика и поднимайте только голову и грудь.',
    },
    music: { style: 'waltz', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: 35, pitch: 14 },
      poster: 2,
      keys: [at(0, swanPrepared, { hold: 0.3 }), at(1.8, swanRaised, { hold: 0.7 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, forearmsAhead, { hold: 0.3, slides: BOTH_ARMS }),
          at(1.8, lowSphinx, { hold: 0.7, slides: BOTH_ARMS }),
        ],
      },
      setup: {
        en: 'On your front, with your forearms on the mat on either side of your head.',
        nl: 'Op je buik, je onderarmen op de mat, aan weerszijden van je hoofd.',
        ru: 'Лёжа на животе, положите предплечья на коврик по сторонам от головы.',
      },
      cues: [
        {
          en: 'Lift your head and breastbone, drawing the elbows in to lean on. Roll down.',
          nl: 'Til je hoofd en borstbeen op en trek je ellebogen bij als steun. Rol weer af.',
          ru: 'Поднимите голову и грудь, подтягивая локти для опоры. Плавно лягте.',
        },
        {
          en: 'Your elbows and your belly stay on the mat.',
          nl: 'Je ellebogen en je buik blijven op de mat.',
          ru: 'Локти и живот остаются на коврике.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'face-down-swimming',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'hips', 'core'],
    cautions: ['back'],
    title: { en: 'Swimming', nl: 'Zwemmen op het droge', ru: 'Плавание на коврике' },
    aliases: ['Pilates swimming', 'flutter', 'borstcrawl', 'пловец'],
    setup: {
      en: 'Lie on your front and stretch out to your full length.',
      nl: 'Ga op je buik liggen en maak je zo lang als je kunt.',
      ru: 'Лягте на живот и вытянитесь во всю длину.',
    },
    cues: [
      {
        en: 'Lift your chest, arms and legs. Beat opposite arm and leg up and down.',
        nl: 'Til borst, armen en benen op. Beweeg ze om en om op en neer.',
        ru: 'Оторвите от пола руки и ноги и попеременно двигайте ими вверх и вниз.',
      },
      {
        en: 'The legs move from the hips, with straight knees.',
        nl: 'Je benen bewegen vanuit je heupen, met gestrekte knieën.',
        ru: 'Ноги работают от бедра, колени вытянуты.',
      },
      {
        en: 'Breathe in for four beats and out for four.',
        nl: 'Adem vier slagen in en vier slagen uit.',
        ru: 'Четыре удара на вдох, четыре на выдох.',
      },
      {
        en: 'The shore is in sight. Stay long.',
        nl: 'De overkant is in zicht. Blijf reiken.',
        ru: 'Берег уже близко. Тянитесь!',
      },
    ],
    easier: {
      en: 'Rest your forehead on your hands and move only the legs, at half the speed.',
      nl: 'Leg je voorhoofd op je handen en beweeg alleen je benen, half zo snel.',
      ru: 'Положите лоб на ладони и работайте только ногами, вдвое медленнее.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 24,
      view: 'side',
      alternateView: PRONE_DIAGONAL_VIEW,
      poster: 0,
      start: proneArmsOverhead,
      keys: alternating(1, [at(0, swimmingStroke)]),
    },
    easierVariant: {
      cautions: [],
      movement: { counts: 4, poster: 1, keys: alternating(2, [at(0, lie.onFront), at(1, oneLegLifted)]) },
      setup: {
        en: 'Lie on your front, legs long, forehead on your hands.',
        nl: 'Ga op je buik liggen, benen lang, voorhoofd op je handen.',
        ru: 'Лягте на живот, вытяните ноги, лоб на ладонях.',
      },
      cues: [
        {
          en: 'Lift one leg a little and put it down, then the other. Your chest rests.',
          nl: 'Til één been een stukje op en leg het neer, dan het andere. Je borst rust.',
          ru: 'Приподнимите и опустите одну ногу, затем другую. Грудь лежит.',
        },
        'same',
        {
          en: 'Breathe evenly, and rest if you need to.',
          nl: 'Adem gelijkmatig en rust als het nodig is.',
          ru: 'Дышите ровно и отдыхайте, если нужно.',
        },
        'same',
      ],
    },
  },
  {
    id: 'face-down-port-de-bras',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Port de bras in flight', nl: 'Port de bras op je buik', ru: 'Пор де бра лёжа на животе' },
    aliases: ['prone port de bras', 'breaststroke', 'schoolslag', 'партерная гимнастика'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Face down, legs together, arms beyond your head.',
      nl: 'Op je buik, benen gesloten, armen voorbij je hoofd.',
      ru: 'Лягте на живот: ноги вместе, руки вытянуты вперёд.',
    },
    cues: [
      {
        en: 'Rise with the arms round your head. Open them, sweep them back, return them, and lower.',
        nl: 'Kom omhoog, armen rond boven je hoofd. Open ze, breng ze naar achteren, terug, en zak.',
        ru: 'Поднимитесь с руками над головой. Раскройте их, уведите назад, верните и лягте.',
      },
      {
        en: 'The chest stays at its height while the arms travel.',
        nl: 'Je borst blijft op hoogte terwijl je armen rondgaan.',
        ru: 'Пока руки идут по кругу, грудь не опускается.',
      },
      {
        en: 'Draw the belly in to protect your lower back.',
        nl: 'Trek je buik van de mat om je onderrug te steunen.',
        ru: 'Подтягивайте живот, чтобы поберечь поясницу.',
      },
      {
        en: 'Hard work, soft hands. That is ballet.',
        nl: 'Hard werken met zachte handen. Dat is ballet.',
        ru: 'Спине трудно, а кисти мягкие. Это и есть балет.',
      },
    ],
    easier: {
      en: 'Leave your chest on the mat, and leave out the arms overhead.',
      nl: 'Laat je borst op de mat en sla de armen boven je hoofd over.',
      ru: 'Не поднимайте грудь с коврика и не выводите руки вперёд.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 46, pitch: 28 },
      alternateView: { yaw: 88, pitch: 12 },
      poster: 3,
      keys: [
        at(0, proneLegsTogether, { hold: 0.5 }),
        at(3, createHighLiftPose(armOverCrown)),
        through(5, createHighLiftPose(armWide)),
        at(7, createHighLiftPose(arm.straight([0.35, -1, -0.5], [0, 0, 1])), { hold: 0.5 }),
        through(9.5, createHighLiftPose(armWide)),
        at(11.5, createHighLiftPose(armOverCrown)),
        at(14, proneLegsTogether, { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 42, pitch: 22 },
        alternateView: { yaw: 84, pitch: 56 },
        everyPose: legsTogether,
        keys: [
          at(0, proneArmsWide, { hold: 0.5 }),
          at(3, armsHoveringWide),
          at(7, armsHoveringBack, { hold: 0.5 }),
          at(11.5, armsHoveringWide),
          at(14, proneArmsWide, { hold: 2 }),
        ],
      },
      setup: {
        en: 'Face down, legs together, arms out to the sides.',
        nl: 'Op je buik, benen gesloten, je armen opzij.',
        ru: 'Лягте на живот: ноги вместе, руки в стороны.',
      },
      cues: [
        {
          en: 'Float your arms off the floor. Sweep them back, open them again, and lower.',
          nl: 'Laat je armen boven de vloer zweven. Breng ze naar achteren, weer opzij, en leg ze neer.',
          ru: 'Приподнимите руки над полом. Уведите их назад, снова раскройте и опустите.',
        },
        {
          en: 'Your chest rests, and your nose points at the mat.',
          nl: 'Je borst blijft liggen en je neus wijst naar de mat.',
          ru: 'Грудь лежит спокойно, лицо обращено к коврику.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'face-down-fish',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'hips', 'legs'],
    cautions: ['back'],
    title: { en: 'The fish', nl: 'De vis', ru: 'Рыбка' },
    aliases: ['poisson', 'superman', 'locust', 'zweefhouding', 'лодочка'],
    setup: {
      en: 'Lie face down, heels together and arms ahead.',
      nl: 'Op je buik, hielen tegen elkaar en armen naar voren.',
      ru: 'Лягте на живот, пятки вместе, руки впереди.',
    },
    cues: [
      {
        en: 'Lift chest and legs, right arm overhead and left to the side. Hold, lower, and change arms.',
        nl: 'Til borst en benen op, rechterarm hoog, links opzij. Houd vast, zak en wissel van arm.',
        ru: 'Поднимите грудь и ноги: правая рука вверх, левая в сторону. Лягте и смените руки.',
      },
      {
        en: 'Squeeze the legs into one tail, knees straight.',
        nl: 'Houd je benen tegen elkaar als één staart, knieën gestrekt.',
        ru: 'Ноги собраны в один хвост, колени вытянуты.',
      },
      {
        en: 'Do not hold your breath at the top.',
        nl: 'Houd bovenin je adem niet in.',
        ru: 'Наверху не задерживайте дыхание.',
      },
      {
        en: 'On stage, this is the shape that gets the applause.',
        nl: 'Op het toneel krijgt deze pose het applaus.',
        ru: 'На сцене этой позе всегда аплодируют.',
      },
    ],
    easier: {
      en: 'Leave your forearms down, and lift the chest a little with one leg at a time.',
      nl: 'Laat je onderarmen liggen en til je borst iets op, met één been tegelijk.',
      ru: 'Оставьте предплечья на полу, приподнимайте грудь и только одну ногу.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: 48, pitch: 18 },
      alternateView: { yaw: 88, pitch: 10 },
      poster: 4,
      keys: alternating(8, [at(0, proneLegsTogether, { hold: 1 }), at(3, fish, { hold: 3 })]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: 'side',
        alternateView: PRONE_DIAGONAL_VIEW,
        keys: alternating(8, [
          at(0, forearmsAhead, { hold: 1, slides: BOTH_ARMS }),
          at(3, { ...lowSphinx, rightLeg: oneLegLifted.rightLeg }, { hold: 3, slides: BOTH_ARMS }),
        ]),
      },
      setup: {
        en: 'Lie face down, with your forearms on the mat beside your head.',
        nl: 'Op je buik, met je onderarmen naast je hoofd op de mat.',
        ru: 'Лягте на живот, предплечья на коврике по сторонам от головы.',
      },
      cues: [
        {
          en: 'Come up a little on your forearms and lift the right leg. Hold, lower, and change legs.',
          nl: 'Kom iets omhoog op je onderarmen en til je rechterbeen op. Houd vast, zak en wissel.',
          ru: 'Приподнимитесь на предплечьях и поднимите правую ногу. Задержитесь, лягте и смените ногу.',
        },
        {
          en: 'The forearms and both hip bones stay on the mat.',
          nl: 'Je onderarmen en beide heupen blijven op de mat.',
          ru: 'Предплечья и таз не отрываются от коврика.',
        },
        'same',
        {
          en: 'This small curve is where the big one starts.',
          nl: 'Met deze kleine boog begint de grote.',
          ru: 'С этой маленькой дуги начинается большая.',
        },
      ],
    },
  },
];
