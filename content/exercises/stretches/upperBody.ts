import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, spine, stand, through, type Arm, type Pose } from '../../poses';

const handsOnSacrum: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.on('lowerBack'), elbow: [1, 0, -0.1], shoulderForward: 0.3 }),
};
const elbowsRetracted: Pose = {
  ...stand.parallel,
  ...arms({ ...arm.on('lowerBack'), elbow: [0.35, 0, -1], shoulderForward: -1, shrug: -0.3 }),
  upperBack: { forward: -20 },
  head: { forward: 4 },
};

const armForward: Pose = { ...stand.parallel, rightArm: arm.forward };
const armAcrossChest: Pose = {
  ...stand.parallel,
  ...arms(
    { ...arm.straight([-1, -0.04, 0.42], [0, 0, -1]), shoulderForward: 0.8 },
    { ...arm.bent([-0.15, -0.65, 0.8], [0.22, 1, 0], [0, 0, -1]), shoulderForward: 0.6, fingers: 1.5 },
  ),
  head: { turn: 25 },
};

const wristGrip: Arm = { ...arm.on('wrist'), reach: [0, 1, 0], elbow: [1, 0, 0] };
const wristHeldOverhead: Pose = {
  ...stand.parallel,
  ...arms(wristGrip, { ...arm.straight([-0.2, 1, 0.1], [0, 0, 1]), bend: 18, elbow: [1, 0, 0] }),
};
const lateralFlexion: Pose = { ...wristHeldOverhead, pelvis: { right: 4 }, ...spine({ right: 28 }) };

export const UPPER_BODY: ExerciseEntry[] = [
  {
    id: 'elbows-back-chest-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: {
      en: 'Chest stretch, elbows back',
      nl: 'Borstrek met ellebogen naar achteren',
      ru: 'Растяжка груди, локти назад',
    },
    aliases: ['pec stretch', 'borstspieren', 'грудные мышцы'],
    setup: {
      en: 'Stand with your palms on the back of your hips.',
      nl: 'Leg je handen achter op je bekken.',
      ru: 'Встаньте и положите ладони на крестец.',
    },
    cues: [
      {
        en: 'Draw the elbows towards each other and lift your breastbone.',
        nl: 'Breng je ellebogen naar elkaar toe en til je borstbeen op.',
        ru: 'Сведите локти за спиной и приподнимите грудь.',
      },
      {
        en: 'Only your gaze rises. Do not drop the head back.',
        nl: 'Alleen je blik gaat omhoog, je hoofd valt niet achterover.',
        ru: 'Поднимается только взгляд, голову не запрокидывайте.',
      },
      {
        en: 'Let go for a moment, then take the elbows back again.',
        nl: 'Even los, en dan gaan je ellebogen weer naar achteren.',
        ru: 'Короткая передышка, и снова уведите локти назад.',
      },
      {
        en: 'Notice how much more freely you breathe now.',
        nl: 'Merk je hoeveel vrijer je nu ademt?',
        ru: 'Заметьте, насколько глубже стал вдох.',
      },
    ],
    easier: {
      en: 'Sit down and hold the sides of the chair behind you.',
      nl: 'Ga zitten en pak achter je de zijkanten van de stoel.',
      ru: 'Сядьте и возьмитесь за края стула позади себя.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      view: 'side',
      alternateView: { yaw: 172, closeUp: 'upperBody' },
      poster: 4,
      keys: [
        at(0, handsOnSacrum),
        at(1.5, elbowsRetracted, { hold: 6.75 }),
        at(9, handsOnSacrum),
        at(9.75, elbowsRetracted, { hold: 5.5 }),
      ],
    },
  },
  {
    id: 'cross-body-shoulder-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Arm across the chest', nl: 'Arm voor de borst langs', ru: 'Рука поперёк груди' },
    aliases: ['shoulder stretch', 'schouder rekken', 'растяжка плеч'],
    setup: {
      en: 'Stand relaxed, with the arms loose by your sides.',
      nl: 'Sta ontspannen, met je armen los langs je lijf.',
      ru: 'Встаньте свободно, руки вдоль тела.',
    },
    cues: [
      {
        en: 'Take the right arm across your chest and hug it in with the left forearm.',
        nl: 'Breng je rechterarm voor je borst langs en haak je linkeronderarm ervoor.',
        ru: 'Уведите прямую правую руку влево и прижмите её левым предплечьем.',
      },
      {
        en: 'Look to the right, and let that shoulder drop from your ear.',
        nl: 'Kijk naar rechts en laat die schouder zakken.',
        ru: 'Посмотрите вправо и опустите правое плечо.',
      },
      {
        en: 'Left arm across. Keep it long, and draw it in gently.',
        nl: 'Nu je linkerarm. Houd hem lang en trek hem zacht naar je toe.',
        ru: 'Теперь левая рука. Не сгибайте её и прижимайте мягко.',
      },
      {
        en: 'Your shoulders have earned this.',
        nl: 'Dit hebben je schouders verdiend.',
        ru: 'Ваши плечи заслужили этот отдых.',
      },
    ],
    easier: {
      en: 'Hold the arm lower, across your waist.',
      nl: 'Houd je arm lager, ter hoogte van je middel.',
      ru: 'Держите руку ниже, на уровне талии.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 1,
      twoSided: true,
      view: 'front',
      alternateView: { yaw: -18, closeUp: 'upperBody' },
      poster: 4,
      keys: [
        at(0, stand.parallel),
        through(0.75, armForward),
        at(1.5, armAcrossChest, { hold: 5.5 }),
        through(7.5, armForward),
      ],
    },
  },
  {
    id: 'wrist-hold-side-stretch',
    level: 'beginner',
    phase: 'stretch',
    position: 'standing',
    bodyParts: ['back', 'core', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Long side stretch', nl: 'Lange flankrek', ru: 'Вытяжение бока с захватом' },
    aliases: ['standing crescent', 'zij rekken', 'боковое вытяжение'],
    setup: {
      en: 'Arms overhead. Take your left wrist in your right hand.',
      nl: 'Armen boven je hoofd. Pak met rechts je linkerpols.',
      ru: 'Руки над головой. Правой рукой возьмите левое запястье.',
    },
    cues: [
      {
        en: 'Draw the wrist up and over to the right, and stay there.',
        nl: 'Trek je pols omhoog en naar rechts, en blijf daar.',
        ru: 'Потяните запястье вверх и вправо и останьтесь в наклоне.',
      },
      {
        en: 'Your chest faces the front, and both feet carry you.',
        nl: 'Je borst blijft naar voren en je staat op beide voeten.',
        ru: 'Грудь смотрит вперёд, вес на обеих стопах.',
      },
      {
        en: 'Hold the right wrist and curve over to the left.',
        nl: 'Pak je rechterpols en buig in een boog naar links.',
        ru: 'Возьмите правое запястье и дугой уйдите влево.',
      },
      {
        en: 'Breathe into the long side. You will stand taller for it.',
        nl: 'Adem naar de kant die rekt. Straks sta je vanzelf rechter.',
        ru: 'Дышите в растянутый бок. После этого легче держать осанку.',
      },
    ],
    easier: {
      en: 'Raise one arm only, with the other hand on your hip.',
      nl: 'Hef maar één arm en zet je andere hand in je zij.',
      ru: 'Поднимите только одну руку, другую поставьте на пояс.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 1,
      twoSided: true,
      view: 'front',
      alternateView: { yaw: 35, pitch: 5 },
      poster: 4,
      keys: [at(0, wristHeldOverhead), at(1.5, lateralFlexion, { hold: 5.25 })],
    },
  },
];
