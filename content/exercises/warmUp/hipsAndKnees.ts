import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, spine, stand, through, type Leg, type Pose } from '../../poses';
import { parallelHandsOnHips } from './poses';

/** The turnout is moderate, so that the bend needs no `knees` caution. */
const swayCentre: Pose = { ...legs({ ...leg.standing(0.24), turnout: 26 }), ...arms(arm.low), plie: 50 };
const swayRight: Pose = {
  ...swayCentre,
  plie: 0,
  leftLeg: leg.tendu('side'),
  ...arms({ ...arm.allongeSide, reach: [1, 0.25, 0.35] }, { ...arm.allongeFront, reach: [-0.5, -0.2, 1], bend: 24 }),
  ...spine({ right: 5, turn: 24 }),
};

/** `right` and `forward` give the direction of the pelvis's shift, each from -1 to 1. */
const createHipShiftPose = (right: number, forward: number): Pose => ({
  ...legs(
    { ...leg.standingParallel(0.2), knee: 24 - 6 * right },
    { ...leg.standingParallel(0.2), knee: 24 + 6 * right },
  ),
  ...arms(arm.onHip),
  weightOnRight: 0.5 + 0.34 * right,
  pelvis: { right: -16 * right, forward: 9 - 21 * forward },
  head: { right: 12 * right, forward: 10 * forward - 4 },
});

const hipsCentred = createHipShiftPose(0, 0);

const halfSquat: Pose = {
  ...stand.parallel,
  plie: 58,
  pelvis: { forward: 32 },
  head: { forward: -14 },
  ...arms({ ...arm.forward, inRoom: true }),
};
const overheadReach: Pose = { ...stand.parallel, ...arms(arm.up) };

const kneeFront: Pose = { ...parallelHandsOnHips, rightLeg: leg.kneeUp(84) };
const kneeSide: Pose = { ...parallelHandsOnHips, rightLeg: { ...leg.kneeUp(76), toward: 68, turnout: 60 } };
const bentLegOnToes: Leg = { lift: 36, knee: 42, point: 1, floor: 'foot' };

const parallelArmsSide: Pose = { ...stand.parallel, ...arms(arm.allongeSide) };
const createLegSwingPose = (lift: number, toward: number, knee: number): Pose => ({
  ...parallelArmsSide,
  rightLeg: { lift, toward, knee, point: 0.4 },
});

export const HIPS_AND_KNEES: ExerciseEntry[] = [
  {
    id: 'waltz-sway',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Waltz sway', nl: 'Wiegen op de wals', ru: 'Покачивание под вальс' },
    aliases: ['weight shift', 'sways', 'gewicht verplaatsen', 'перенос веса'],
    setup: {
      en: 'Feet apart, toes a little out. Put your weight on the right foot.',
      nl: 'Voeten uit elkaar, tenen iets naar buiten. Je gewicht staat op rechts.',
      ru: 'Ноги врозь, носки чуть наружу. Перенесите вес на правую ногу.',
    },
    cues: [
      {
        en: 'Dip through both knees and sway onto the left leg. Dip, and back to the right.',
        nl: 'Zak door beide knieën en kom op je linkerbeen. Zak, en terug naar rechts.',
        ru: 'Мягко присядьте и перейдите на левую ногу. Присядьте и снова на правую.',
      },
      {
        en: 'Your arms swing down and up, in the direction that you go.',
        nl: 'Je armen zwaaien onderlangs mee naar dezelfde kant.',
        ru: 'Руки проходят понизу и летят в ту же сторону.',
      },
      {
        en: 'Stretch the free leg until only its toes touch.',
        nl: 'Strek je vrije been tot alleen je tenen de vloer raken.',
        ru: 'Свободную ногу вытягивайте на носок.',
      },
      {
        en: 'In the middle, the knees go over the toes and never inwards.',
        nl: 'In het midden gaan je knieën over je tenen, niet naar binnen.',
        ru: 'В середине колени идут к носкам, а не внутрь.',
      },
      {
        en: 'Let the waltz rock you. There is nothing to force.',
        nl: 'Laat je wiegen door de wals. Het gaat vanzelf.',
        ru: 'Пусть вальс сам вас качает, без усилия.',
      },
    ],
    easier: {
      en: 'Leave both feet flat and sway only a little.',
      nl: 'Laat beide voeten plat staan en wieg maar een klein stukje.',
      ru: 'Не отрывайте пятки и покачивайтесь совсем немного.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 14,
      view: 'front',
      alternateView: 'back',
      poster: 0,
      keys: alternating(1, [at(0, swayRight), through(0.5, swayCentre)]),
    },
  },
  {
    id: 'standing-hip-circles',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['hips', 'core', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Hip circles', nl: 'Heupen draaien', ru: 'Круги тазом' },
    aliases: ['pelvic circles', 'hula', 'bekken draaien', 'вращение тазом'],
    setup: {
      en: 'Feet apart, knees soft and hands on your waist.',
      nl: 'Voeten uit elkaar, knieën los en handen in je zij.',
      ru: 'Ноги на ширине плеч, колени мягкие, руки на поясе.',
    },
    cues: [
      {
        en: 'Send your hips to the right, back, to the left and forward.',
        nl: 'Duw je heupen naar rechts, naar achteren, naar links en naar voren.',
        ru: 'Ведите таз вправо, назад, влево и вперёд.',
      },
      {
        en: 'Your head stays over the middle while the hips travel round.',
        nl: 'Je hoofd blijft in het midden, alleen je heupen gaan rond.',
        ru: 'Голова остаётся в центре, по кругу идёт только таз.',
      },
      {
        en: 'Now reverse it: left, back, right and forward.',
        nl: 'Nu andersom: links, achter, rechts en voor.',
        ru: 'Теперь обратно: влево, назад, вправо и вперёд.',
      },
      {
        en: 'Round off the corners. It gets smoother with every turn.',
        nl: 'Maak de hoekjes rond. Het gaat elke keer soepeler.',
        ru: 'Сглаживайте углы. С каждым кругом выходит всё плавнее.',
      },
    ],
    easier: {
      en: 'Hold the back of a chair and draw a small circle.',
      nl: 'Houd een stoelleuning vast en maak een kleine cirkel.',
      ru: 'Держитесь за спинку стула и рисуйте небольшой круг.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 8,
      twoSided: true,
      view: { yaw: 20, pitch: 5 },
      alternateView: 'side',
      poster: 0,
      start: hipsCentred,
      keys: [
        through(0, createHipShiftPose(1, 0)),
        through(1, createHipShiftPose(0, -1)),
        through(2, createHipShiftPose(-1, 0)),
        through(3, createHipShiftPose(0, 1)),
      ],
    },
  },
  {
    id: 'sit-back-and-reach-up',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: [],
    title: { en: 'Sit back, reach up', nl: 'Zakken en uitrekken', ru: 'Присесть и потянуться' },
    aliases: ['half squat', 'mini squat', 'halve squat', 'полуприсед'],
    setup: {
      en: 'Feet hip-width apart, as if a high stool stood behind you.',
      nl: 'Voeten op heupbreedte, alsof er een hoge kruk achter je staat.',
      ru: 'Стопы на ширине таза. Представьте, что позади высокий табурет.',
    },
    cues: [
      {
        en: 'Sit back a little, arms forward. Stand and reach up, then open the arms and lower them.',
        nl: 'Zak iets naar achteren, armen voor. Ga staan, reik omhoog en laat je armen opzij zakken.',
        ru: 'Присядьте, руки вперёд. Встаньте, потянитесь вверх и опустите руки через стороны.',
      },
      {
        en: 'The hips go back first, and the heels stay down.',
        nl: 'Je heupen gaan eerst naar achteren en je hielen blijven staan.',
        ru: 'Сначала назад уходит таз, пятки остаются на полу.',
      },
      {
        en: 'Keep a fist of space between your knees.',
        nl: 'Houd een vuist ruimte tussen je knieën.',
        ru: 'Между коленями всё время помещается кулак.',
      },
      {
        en: 'These are your biggest muscles, and they warm you fastest.',
        nl: 'Dit zijn je grootste spieren: die maken je het snelst warm.',
        ru: 'Работают самые крупные мышцы, они согревают быстрее всего.',
      },
    ],
    easier: {
      en: 'Bend only a few centimetres, with your hands on a chair.',
      nl: 'Zak maar een paar centimeter, met je handen op een stoel.',
      ru: 'Приседайте на несколько сантиметров, держась за стул.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 11,
      view: { yaw: 56, pitch: 5 },
      alternateView: { yaw: 10 },
      poster: 2,
      keys: [
        at(0, stand.parallel),
        at(2, halfSquat),
        at(4, overheadReach, { hold: 0.5 }),
        through(6.25, { ...stand.parallel, ...arms(arm.wide) }),
      ],
    },
  },
  {
    id: 'open-the-gate',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: ['balance'],
    title: { en: 'Open the gate', nl: 'Het hekje openen', ru: 'Круг коленом наружу' },
    aliases: ['hip openers', 'knee circles', 'heupopener', 'разминка тазобедренных суставов'],
    setup: {
      en: 'Hands on your waist, or one hand on a wall.',
      nl: 'Handen in je zij, of één hand tegen de muur.',
      ru: 'Руки на поясе. Можно держаться за стену.',
    },
    cues: [
      {
        en: 'Lift the right knee, open it to the side and step down. Then the left.',
        nl: 'Til je rechterknie op, draai hem opzij en zet neer. Dan links.',
        ru: 'Поднимите правое колено, отведите в сторону и опустите. Затем левое.',
      },
      {
        en: 'Both hip bones keep facing the front while the thigh swings open.',
        nl: 'Je bekken blijft naar voren wijzen terwijl je been opendraait.',
        ru: 'Бедро уходит в сторону, а таз по-прежнему смотрит вперёд.',
      },
      {
        en: 'Grow tall on the standing leg.',
        nl: 'Maak je lang op je standbeen.',
        ru: 'Вытягивайтесь вверх на опорной ноге.',
      },
      {
        en: 'A small smooth circle oils the hip just as well.',
        nl: 'Ook een kleine, soepele cirkel maakt je heup los.',
        ru: 'Даже небольшой плавный круг хорошо разогревает сустав.',
      },
    ],
    easier: {
      en: 'Draw the circle with your toes on the floor.',
      nl: 'Teken de cirkel met je tenen op de vloer.',
      ru: 'Рисуйте круг, не отрывая носок от пола.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 11,
      view: { yaw: 22 },
      alternateView: { yaw: 65 },
      poster: 2.25,
      keys: alternating(4, [
        at(0, parallelHandsOnHips, { hold: 0.25 }),
        through(1.25, kneeFront),
        through(2.25, kneeSide),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: alternating(4, [
          at(0, parallelHandsOnHips, { hold: 0.25 }),
          through(1.25, { ...parallelHandsOnHips, rightLeg: bentLegOnToes }),
          through(2.5, { ...parallelHandsOnHips, rightLeg: { ...bentLegOnToes, toward: 62, turnout: 52 } }),
        ]),
        poster: 2.5,
      },
      setup: {
        en: 'Feet under your hips, hands on your waist.',
        nl: 'Voeten onder je heupen, handen in je zij.',
        ru: 'Стопы под тазом, руки на поясе.',
      },
      cues: [
        {
          en: 'Slide the right toes forward, open the knee to the side and close. Then the left.',
          nl: 'Schuif je rechtertenen naar voren, draai je knie opzij en sluit. Dan links.',
          ru: 'Правый носок скользит вперёд, колено уходит в сторону. Приставьте. Теперь левой.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'easy-leg-swings',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: ['balance'],
    title: { en: 'Easy leg swings', nl: 'Losse beenzwaaien', ru: 'Свободные махи ногой' },
    aliases: ['pendulum', 'leg swing', 'been zwaaien', 'маятник'],
    setup: {
      en: 'Stand on the left leg, arms wide or a hand on a wall.',
      nl: 'Sta op je linkerbeen, armen opzij of een hand aan de muur.',
      ru: 'Встаньте на левую ногу, руки в стороны или на опоре.',
    },
    cues: [
      {
        en: 'Swing the right leg forward and back, low and loose.',
        nl: 'Zwaai je rechterbeen naar voren en naar achteren, laag en los.',
        ru: 'Качайте правой ногой вперёд и назад, невысоко и свободно.',
      },
      {
        en: 'Only the leg swings. Your trunk does not rock with it.',
        nl: 'Alleen je been zwaait. Je romp schommelt niet mee.',
        ru: 'Качается только нога, корпус за ней не идёт.',
      },
      {
        en: 'Let the left leg drop and swing by its own weight.',
        nl: 'Laat je linkerbeen los zwaaien, door zijn eigen gewicht.',
        ru: 'Отпустите левую ногу: пусть её несёт собственный вес.',
      },
      {
        en: 'Height can wait. A free hip is all you need today.',
        nl: 'Hoogte komt later. Een losse heup is voor vandaag genoeg.',
        ru: 'Высота подождёт. Сегодня достаточно свободы в бедре.',
      },
    ],
    easier: {
      en: 'Hold a chair and touch the toes down at each end.',
      nl: 'Houd een stoel vast en tik voor en achter de vloer aan.',
      ru: 'Держитесь за стул и касайтесь носком пола впереди и сзади.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 10,
      twoSided: true,
      view: { yaw: -66, pitch: 5 },
      alternateView: { yaw: -20 },
      poster: 0,
      start: parallelArmsSide,
      keys: [
        at(0, createLegSwingPose(44, 0, 12)),
        through(1, createLegSwingPose(16, 0, 42)),
        at(2, { ...createLegSwingPose(24, 180, 22), pelvis: { forward: 7 } }),
        through(3, createLegSwingPose(16, 0, 42)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        view: { yaw: -46, pitch: 4 },
        alternateView: 'otherSide',
        slowdown: 2,
        start: parallelHandsOnHips,
        keys: [
          at(0, { ...parallelHandsOnHips, rightLeg: { lift: 28, point: 1, floor: 'foot' } }),
          through(1, { ...createLegSwingPose(16, 0, 42), ...arms(arm.onHip) }),
          at(2, {
            ...parallelHandsOnHips,
            rightLeg: { lift: 24, toward: 180, point: 1, floor: 'foot' },
            pelvis: { forward: 7 },
          }),
          through(3, { ...createLegSwingPose(16, 0, 42), ...arms(arm.onHip) }),
        ],
      },
      setup: {
        en: 'Left hand on a chair or wall, right hand on your waist.',
        nl: 'Linkerhand op een stoel of aan de muur, rechts in je zij.',
        ru: 'Левая рука на стуле или стене, правая на поясе.',
      },
      cues: [
        {
          en: 'Swing the right foot slowly, and touch the floor in front and behind.',
          nl: 'Zwaai je rechtervoet rustig heen en weer en tik voor en achter aan.',
          ru: 'Не спеша качайте правой ногой, касаясь пола впереди и сзади.',
        },
        'same',
        {
          en: 'Now the left foot: touch in front, swing through, touch behind.',
          nl: 'Nu je linkervoet: tik voor, zwaai door, tik achter.',
          ru: 'Теперь левая: носок впереди, мах, носок сзади.',
        },
        'same',
      ],
    },
  },
];
