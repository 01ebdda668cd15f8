import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, demiPlie, leg, legs, stand, through, type Arm, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { firstArmsFront, firstArmsSide, firstDemiSeconde, ROUNDED_ARMS_VIEW, UPPER_BODY_PROFILE_VIEW } from './poses';

const thirdLeftHandOnHip: Pose = { ...stand.third, leftArm: arm.onHip };

const swayStance: Pose = { ...legs({ ...leg.standing(0.24), turnout: 26 }), ...arms(arm.side) };
/** Higher than `arm.front`, with a lower elbow that offsets the lean of the trunk. */
const breastboneArm: Arm = {
  ...arm.front,
  reach: [-0.06, -0.22, 1],
  bend: 68,
  elbow: [1, -0.25, 0],
  wrist: 18,
  staysCentred: true,
};
const swayRight: Pose = {
  ...swayStance,
  leftLeg: leg.tendu('side'),
  ...arms({ ...arm.side, reach: [1, 0, 0.22] }, breastboneArm),
  lowerBack: { right: 3 },
  upperBack: { right: 5 },
  head: { turn: 24, right: 6 },
};

/** Flatter in the hand than `arm.offered`, so that the palm is visible from the front. */
const palmUpDemiBras: Arm = { ...arm.offered, bend: 42, palm: [-0.1, 1, 0.3], wrist: -18, fingers: 0.4 };

export const ARM_POSITIONS: ExerciseEntry[] = [
  {
    id: 'opening-the-arms',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Opening the arms', nl: 'De armen openen', ru: 'Раскрываем руки' },
    aliases: ['port de bras', 'bras bas', 'arm positions', 'armposities', 'позиции рук'],
    termIds: ['port-de-bras', 'arms-low', 'arms-front', 'arms-side'],
    setup: {
      en: 'Heels together. Make a low oval with your arms.',
      nl: 'Hielen tegen elkaar. Maak met je armen een laag ovaal.',
      ru: 'Пятки вместе. Руки опущены и образуют овал.',
    },
    cues: [
      {
        en: 'Lift the oval to your lower ribs. Open it wide. Turn the palms down, and lower.',
        nl: 'Til het ovaal tot maaghoogte. Open wijd. Draai je handpalmen omlaag en laat zakken.',
        ru: 'Поднимите овал до диафрагмы. Раскройте руки. Ладони вниз, и опустите.',
      },
      {
        en: 'As you open, keep both hands just in sight.',
        nl: 'Open zo ver dat je beide handen nog net ziet.',
        ru: 'Не уводите руки за плечи: кисти видны краем глаза.',
      },
      {
        en: 'Use all the music. There is no hurry.',
        nl: 'Gebruik alle muziek. Je hebt de tijd.',
        ru: 'Не спешите, музыки хватит на всё движение.',
      },
    ],
    easier: {
      en: 'Keep the hands at the height of your hips.',
      nl: 'Houd je handen op heuphoogte.',
      ru: 'Не поднимайте кисти выше пояса.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: ROUNDED_ARMS_VIEW,
      alternateView: UPPER_BODY_PROFILE_VIEW,
      poster: 2,
      keys: [
        at(0, stand.first, { hold: 0.5 }),
        at(2, firstArmsFront, { hold: 0.5 }),
        at(4.5, { ...firstArmsSide, head: gaze.right }, { hold: 0.5 }),
        through(6, { ...stand.first, ...arms(arm.allongeSide), head: gaze.right }),
        through(7, { ...stand.first, ...arms(arm.allongeLow), head: gaze.downRight }),
      ],
    },
  },
  {
    id: 'demi-bras-and-demi-seconde',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms'],
    cautions: [],
    title: {
      en: 'Demi-bras: offering the hands',
      nl: 'Demi-bras: met open handpalmen',
      ru: 'Деми-бра: открытые ладони',
    },
    aliases: ['demi-bras', 'demi-seconde', 'деми бра', 'заниженная вторая позиция'],
    termIds: ['demi-bras', 'demi-seconde', 'arms-low'],
    setup: {
      en: 'Stand with your heels together and your arms softly rounded.',
      nl: 'Sta met je hielen tegen elkaar, je armen laag en zacht rond.',
      ru: 'Поставьте пятки вместе, руки мягко округлены внизу.',
    },
    cues: [
      {
        en: 'Offer both hands forward, palms up. Sweep them low to the sides, and close.',
        nl: 'Reik naar voren, handpalmen omhoog. Breng je armen laag opzij en sluit.',
        ru: 'Протяните руки ладонями вверх. Разведите их низко в стороны и соберите.',
      },
      {
        en: 'Leave some air under the arms, so the elbows never touch your waist.',
        nl: 'Houd lucht onder je oksels: je ellebogen raken je middel niet.',
        ru: 'Не прижимайте локти к талии, под мышками остаётся воздух.',
      },
      {
        en: 'Skim the edge of a tutu with your fingers. Lovely.',
        nl: 'Je vingers strijken over de rand van een tutu. Mooi zo.',
        ru: 'Пальцы словно скользят по краю пачки. Красиво.',
      },
    ],
    easier: {
      en: 'Do it sitting on the front of a chair.',
      nl: 'Doe het zittend, voor op een stoel.',
      ru: 'Выполняйте сидя на краю стула.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 0, pitch: 10, closeUp: 'upperBody' },
      alternateView: { yaw: -70 },
      poster: 1.5,
      keys: [
        at(0, stand.first),
        at(1.25, { ...stand.first, ...arms(palmUpDemiBras), head: { right: 9, forward: -4 } }, { hold: 0.5 }),
        at(2.75, { ...firstDemiSeconde, head: gaze.downLeft }, { hold: 0.25 }),
      ],
    },
  },
  {
    id: 'one-arm-port-de-bras',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'One arm, and the eyes follow', nl: 'Eén arm, je blik volgt', ru: 'Взгляд за рукой' },
    aliases: ['port de bras', 'single arm', 'пор де бра одной рукой'],
    termIds: ['port-de-bras', 'arms-low', 'arms-front', 'arms-overhead', 'arms-side'],
    setup: {
      en: 'Right foot in front, left hand on your hip, right arm low.',
      nl: 'Rechtervoet voor, linkerhand in je zij, rechterarm laag.',
      ru: 'Правая нога впереди, левая рука на поясе, правая внизу.',
    },
    cues: [
      {
        en: 'Lift the right arm in front and look into the palm. Take it overhead, out to the side, and down.',
        nl: 'Til je rechterarm naar voren en kijk in je hand. Ga door naar boven, opzij en omlaag.',
        ru: 'Поднимите правую руку перед собой, посмотрите в ладонь. Ведите её вверх, в сторону и вниз.',
      },
      {
        en: 'Only the head turns. Your chest stays facing front.',
        nl: 'Alleen je hoofd draait mee. Je bovenlichaam blijft stil.',
        ru: 'Поворачивается только голова, корпус неподвижен.',
      },
      {
        en: 'Now the left arm: forward, up, open and down.',
        nl: 'Nu je linkerarm: naar voren, omhoog, open en omlaag.',
        ru: 'Теперь левая: вперёд, наверх, в сторону и вниз.',
      },
      {
        en: 'Really look at your hand. That is what brings it to life.',
        nl: 'Kijk echt naar je hand. Zo komt de beweging tot leven.',
        ru: 'Смотрите на кисть с интересом, и движение оживёт.',
      },
    ],
    easier: {
      en: 'Lift the hand no higher than your forehead.',
      nl: 'Til je hand niet hoger dan je voorhoofd.',
      ru: 'Поднимайте кисть не выше лба.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 30 },
      alternateView: UPPER_BODY_PROFILE_VIEW,
      poster: 4,
      keys: [
        at(0, thirdLeftHandOnHip),
        at(2, { ...thirdLeftHandOnHip, rightArm: arm.front, head: gaze.hands }),
        through(4, { ...thirdLeftHandOnHip, rightArm: arm.overhead, head: { forward: -16, turn: 10 } }),
        through(5, { ...thirdLeftHandOnHip, rightArm: arm.highSide, head: { turn: 34, forward: -14 } }),
        through(6, { ...thirdLeftHandOnHip, rightArm: arm.side, head: { turn: 48 } }),
        through(7, { ...thirdLeftHandOnHip, rightArm: arm.allongeLow, head: { turn: 34, forward: 14 } }),
      ],
    },
  },
  {
    id: 'changing-arms-with-a-sway',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Waltzing arms', nl: 'Walsende armen', ru: 'Руки в ритме вальса' },
    aliases: ['port de bras', 'third position arms', 'bras en troisième', 'перевод рук'],
    termIds: ['port-de-bras', 'arms-front', 'arms-side'],
    setup: {
      en: 'Feet comfortably wide, arms open.',
      nl: 'Voeten ruim uit elkaar, armen wijd.',
      ru: 'Ноги шире плеч, руки в стороны.',
    },
    cues: [
      {
        en: 'Dip and sway right, rounding the left arm in front. Dip, sway left, and change arms.',
        nl: 'Veer door en wieg naar rechts, linkerarm rond voor. Veer, wieg naar links en wissel.',
        ru: 'Через плие качнитесь вправо, левая рука перед собой. Затем влево, и смените руки.',
      },
      {
        en: 'The front hand stops opposite your breastbone. Do not let it cross.',
        nl: 'Je voorste hand stopt voor je borstbeen en gaat er niet voorbij.',
        ru: 'Кисть останавливается напротив середины груди, не дальше.',
      },
      {
        en: 'Point the free foot, and let the waltz carry you.',
        nl: 'Strek je vrije voet en laat de wals je wiegen.',
        ru: 'Свободная нога на носке. Пусть вальс сам вас качает.',
      },
    ],
    easier: {
      en: 'Keep the legs still and move only your arms.',
      nl: 'Houd je benen stil en beweeg alleen je armen.',
      ru: 'Стойте на месте и переводите только руки.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 0, pitch: 10 },
      alternateView: { yaw: -42, pitch: 12 },
      poster: 1,
      start: swayStance,
      keys: alternating(2, [through(0, { ...swayStance, plie: 38, head: {} }), at(1, swayRight)]),
    },
  },
  {
    id: 'reverse-port-de-bras',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Reverse port de bras', nl: 'Port de bras andersom', ru: 'Обратное пор де бра' },
    aliases: ['port de bras en dedans', 'пор де бра ан дедан'],
    termIds: ['port-de-bras', 'arms-low', 'arms-overhead', 'arms-front', 'demi-plie'],
    setup: {
      en: 'Heels together, toes apart. Begin with the arms low.',
      nl: 'Hielen bij elkaar, tenen naar buiten. Je armen beginnen laag.',
      ru: 'Пятки вместе, носки врозь. Начинаем с опущенных рук.',
    },
    cues: [
      {
        en: 'Breathe in and lift the arms sideways and round them overhead. Bring them down in front as the knees bend.',
        nl: 'Adem in en til je armen zijwaarts op tot boven je hoofd. Breng ze voorlangs omlaag en buig je knieën.',
        ru: 'На вдохе поднимите руки через стороны и округлите над головой. Опускайте их перед собой, сгибая колени.',
      },
      {
        en: 'Keep the ribs soft at the top, with the hands just ahead of you.',
        nl: 'Duw je ribben niet naar voren. Je handen blijven iets voor je.',
        ru: 'Наверху не выпячивайте рёбра, кисти чуть впереди головы.',
      },
      {
        en: 'Gather the air, and let it settle.',
        nl: 'Schep de lucht omhoog en laat alles rustig dalen.',
        ru: 'Соберите воздух руками и бережно опустите.',
      },
    ],
    easier: {
      en: 'Gather the arms at chest height and keep the knees straight.',
      nl: 'Breng je armen op borsthoogte samen en houd je knieën gestrekt.',
      ru: 'Собирайте руки на уровне груди и не приседайте.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 3,
      view: { yaw: -20, pitch: 2 },
      alternateView: 'otherSide',
      poster: 3,
      keys: [
        at(0, stand.first),
        through(1, { ...stand.first, ...arms(arm.allongeLow) }),
        through(2, { ...stand.first, ...arms(arm.allongeSide), head: gaze.left }),
        through(3, { ...stand.first, ...arms(arm.highSide), head: gaze.upLeft }),
        at(4, { ...stand.first, ...arms(arm.overhead), head: gaze.up }),
        through(6, { ...firstArmsFront, ...demiPlie }),
      ],
    },
  },
];
