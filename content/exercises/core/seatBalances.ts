import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, legs, lie, sit, spine, through, type Arm, type Leg, type Pose } from '../../poses';
import { createCurlPose, createLeg, createRollBackPose } from '../../poses/floorWork';
import { holdingThighs } from './poses';

const shinLevel: Leg = { lift: 142, knee: 58, point: 1 };
const legUnfolded: Leg = { ...shinLevel, knee: 0, turnout: 25 };
const teaserCurl: Pose = { ...createCurlPose(createLeg({ flexion: 34 })), ...arms(arm.front) };
const teaserRoll: Pose = {
  ...createSeatBalancePose({ ...arm.front, reach: [-0.03, 0.2, 1] }, createLeg({ flexion: 136 })),
  pelvis: { forward: -80 },
  ...spine({ forward: 68 }),
};
const onForearms: Pose = {
  ...sit.onForearms,
  ...legs({ lift: 140, toward: 2, knee: 104, floor: 'sole' }),
  pelvis: { forward: -68 },
  ...spine({ forward: 24 }),
  head: { forward: 26 },
};
const kneeLiftedOnForearms: Pose = { ...onForearms, rightLeg: shinLevel };
const halfV: Pose = { ...holdingThighs, rightLeg: createLeg({ flexion: 128, abduction: 1, turnout: 25 }) };

function createSeatBalancePose(armShape: Arm, rightLeg: Leg, leftLeg?: Leg): Pose {
  return {
    on: ['hips'],
    ...legs(rightLeg, leftLeg),
    ...arms(armShape),
    pelvis: { forward: -44 },
    ...spine({ forward: 18 }),
    head: { forward: 14 },
  };
}

export const SEAT_BALANCES: ExerciseEntry[] = [
  {
    id: 'supported-seat-balance',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'hips'],
    cautions: ['back'],
    title: { en: 'First seated balance', nl: 'Eerste balans in zit', ru: 'Первый баланс сидя' },
    aliases: ['half boat', 'bootje', 'уголок с согнутыми ногами'],
    setup: {
      en: 'Sit with your knees bent, hold behind your thighs and lean back a little.',
      nl: 'Ga zitten met gebogen knieën, pak je dijen van achteren en leun iets achterover.',
      ru: 'Сядьте, согните ноги, обхватите бёдра снизу и слегка отклонитесь.',
    },
    cues: [
      {
        en: 'Lift the right foot, then the left. Balance here. Put them down one by one.',
        nl: 'Til je rechtervoet op, dan je linker. Blijf in balans. Zet ze één voor één neer.',
        ru: 'Поднимите правую стопу, затем левую. Держите баланс. Опустите по одной.',
      },
      {
        en: 'Lift your breastbone, and let the shoulders drop.',
        nl: 'Til je borstbeen op en laat je schouders zakken.',
        ru: 'Грудь тянется вверх, плечи опущены.',
      },
      {
        en: 'Every wobble that you catch makes you steadier.',
        nl: 'Wiebel je en vang je het op? Zo word je stabieler.',
        ru: 'Качнуло, а вы удержались? Так и приходит устойчивость.',
      },
    ],
    easier: {
      en: 'Lift one foot at a time and leave the other on the floor.',
      nl: 'Til één voet tegelijk op en laat de andere op de vloer.',
      ru: 'Поднимайте стопы по очереди: одна всегда остаётся на полу.',
    },
    music: { style: 'lullaby', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: 50, pitch: 36 },
      poster: 2,
      keys: [
        at(0, holdingThighs),
        at(0.6, { ...holdingThighs, rightLeg: shinLevel }),
        at(1.2, createSeatBalancePose(arm.on('backOfThigh'), shinLevel), { hold: 1.6 }),
        at(3.4, { ...holdingThighs, leftLeg: shinLevel }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        poster: 1,
        keys: alternating(2, [at(0, holdingThighs), at(0.6, { ...holdingThighs, rightLeg: shinLevel }, { hold: 0.8 })]),
      },
      setup: 'same',
      cues: [
        {
          en: 'Lift the right foot until the shin is level. Stay, and put it down. Now the left.',
          nl: 'Til je rechtervoet op tot kniehoogte. Blijf even en zet hem neer. Nu links.',
          ru: 'Поднимите правую стопу до уровня колена. Задержите и поставьте. Теперь левую.',
        },
        'same',
        {
          en: 'Sit just as still with one foot down as with two. That is balance.',
          nl: 'Zit met één voet op de vloer net zo stil als met twee. Dat is balans.',
          ru: 'С одной стопой на полу сидите так же ровно, как с двумя. Это и есть баланс.',
        },
      ],
    },
  },
  {
    id: 'seat-balance-with-developpe',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'legs'],
    cautions: ['back'],
    title: { en: 'Seated balance with développé', nl: 'Zitbalans met développé', ru: 'Баланс сидя с девлоппе' },
    aliases: ['boat pose', 'V-sit', 'bootje', 'уголок'],
    termIds: ['developpe'],
    setup: {
      en: 'Sit with your knees bent, lean back and open your arms.',
      nl: 'Ga zitten met gebogen knieën, leun naar achter en open je armen.',
      ru: 'Сядьте, согните ноги, отклонитесь и раскройте руки в стороны.',
    },
    cues: [
      {
        en: 'Feet off the floor. Unfold the right leg and fold it. Then the left.',
        nl: 'Voeten van de vloer. Strek je rechterbeen uit en buig het. Dan links.',
        ru: 'Стопы над полом. Раскройте правую ногу и согните. Затем левую.',
      },
      {
        en: 'The knees stay level with each other, and the chest stays up.',
        nl: 'Je knieën blijven naast elkaar en je borst blijft hoog.',
        ru: 'Колени остаются рядом, грудь не опускается.',
      },
      {
        en: 'Calm arms, calm face. Only you know how hard this is.',
        nl: 'Rustige armen, rustig gezicht. Alleen jij weet hoe zwaar dit is.',
        ru: 'Спокойные руки, спокойное лицо. Как это трудно, знаете только вы.',
      },
    ],
    easier: {
      en: 'Lean on your forearms and leave one foot on the floor.',
      nl: 'Leun op je onderarmen en laat één voet op de vloer.',
      ru: 'Обопритесь на предплечья и оставляйте одну стопу на полу.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 55, pitch: 10 },
      alternateView: { yaw: 90, pitch: 8 },
      poster: 2,
      start: { ...createRollBackPose(26), ...arms(arm.side) },
      keys: alternating(4, [
        at(0, createSeatBalancePose(arm.side, shinLevel)),
        at(1.75, createSeatBalancePose(arm.side, legUnfolded, shinLevel), { hold: 0.5 }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        counts: 16,
        poster: 4,
        keys: alternating(8, [
          at(0, onForearms),
          through(2, kneeLiftedOnForearms),
          at(3.5, { ...onForearms, rightLeg: legUnfolded }, { hold: 1 }),
          through(6, kneeLiftedOnForearms),
        ]),
      },
      setup: {
        en: 'Sit with your knees bent and lean back on your forearms.',
        nl: 'Ga zitten met gebogen knieën en leun achterover op je onderarmen.',
        ru: 'Сядьте, согните ноги и обопритесь сзади на предплечья.',
      },
      cues: [
        {
          en: 'Lift the right foot and unfold the leg. Fold it, and put it down. Then the left.',
          nl: 'Til je rechtervoet op en strek je been uit. Buig, en zet neer. Dan links.',
          ru: 'Поднимите правую стопу и раскройте ногу. Согните и поставьте. Затем левую.',
        },
        'same',
        {
          en: 'Press the elbows down and keep your neck long. Very elegant.',
          nl: 'Duw je ellebogen in de vloer en houd je nek lang. Heel elegant.',
          ru: 'Отталкивайтесь локтями, шея длинная. Очень изящно.',
        },
      ],
    },
  },
  {
    id: 'teaser-with-arms-overhead',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'legs'],
    cautions: ['back'],
    title: { en: 'Rising into a V', nl: 'Oprollen tot een V', ru: 'Подъём в уголок' },
    aliases: ['teaser', 'V-up', 'V-sit', 'складка на пресс'],
    setup: {
      en: 'Lie on your back, knees lifted, arms rounded overhead.',
      nl: 'Ga op je rug liggen, knieën opgetild, armen rond boven je hoofd.',
      ru: 'Лягте на спину, поднимите колени, округлые руки за головой.',
    },
    cues: [
      {
        en: 'Legs long on a diagonal. Roll up to a V and lift your arms. Roll down with the legs still up.',
        nl: 'Benen schuin omhoog. Rol op tot een V en hef je armen. Rol af en houd je benen hoog.',
        ru: 'Ноги по диагонали. Поднимитесь в уголок, руки вверх. Ложитесь, не опуская ног.',
      },
      {
        en: 'Peel up through a round back. A jerk will only tip you over.',
        nl: 'Rol op met een ronde rug. Met een zwaai verlies je alleen je balans.',
        ru: 'Поднимайтесь с круглой спиной. Рывок только собьёт равновесие.',
      },
      {
        en: 'Take a moment at the top. You have earned it.',
        nl: 'Neem bovenin even de tijd. Dat heb je verdiend.',
        ru: 'Замрите наверху на мгновение. Эту позу вы заслужили.',
      },
    ],
    easier: {
      en: 'Stay seated, hold your thighs and make the V with one leg and one arm.',
      nl: 'Blijf zitten, houd je dijen vast en maak de V met één been en één arm.',
      ru: 'Оставайтесь сидеть, держитесь за бёдра и поднимайте в уголок одну ногу и одну руку.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 72, pitch: 12 },
      alternateView: { yaw: 55, pitch: 45 },
      poster: 2,
      start: { ...lie.tabletop, ...arms(arm.overhead) },
      keys: [
        at(0, { ...lie.onBack, ...legs(createLeg({ flexion: 45 })), ...arms(arm.overhead) }),
        through(0.7, teaserCurl),
        through(1.25, teaserRoll),
        at(2, createSeatBalancePose(arm.overhead, createLeg({ flexion: 136 })), { hold: 0.4 }),
        through(2.95, teaserRoll),
        through(3.4, teaserCurl),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        poster: 1,
        keys: alternating(2, [
          at(0, holdingThighs),
          through(0.45, {
            ...halfV,
            rightLeg: createLeg({ flexion: 110, abduction: 1, turnout: 12, knee: 36 }),
            rightArm: arm.front,
          }),
          at(0.9, { ...halfV, rightArm: arm.overhead }, { hold: 0.2 }),
        ]),
      },
      setup: {
        en: 'Sit with bent knees, hold behind your thighs and lean back a little.',
        nl: 'Zit met gebogen knieën, pak je dijen vast en leun iets naar achter.',
        ru: 'Сядьте, согните ноги, возьмитесь за бёдра и чуть отклонитесь.',
      },
      cues: [
        {
          en: 'Stretch the right leg and lift the right arm: half a V. Bring them down, and change.',
          nl: 'Strek je rechterbeen en hef je rechterarm: een halve V. Kom terug en wissel.',
          ru: 'Вытяните правую ногу и поднимите правую руку: половина уголка. Опустите и смените.',
        },
        {
          en: 'The other foot stays down, and the other hand keeps you tall.',
          nl: 'Je andere voet blijft staan en je andere hand houdt je rechtop.',
          ru: 'Вторая стопа стоит на полу, вторая рука помогает держать спину.',
        },
        'same',
      ],
    },
  },
];
