import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, spine, stand, through, type Pose } from '../../poses';

const straddleStand: Pose = { ...legs({ ...leg.standing(0.42), turnout: 25 }), ...arms(arm.wide) };
const sideLungeReach: Pose = {
  ...stand.sideLunge,
  weightOnRight: 0.7,
  pelvis: { forward: 44, turn: 10 },
  ...spine({ forward: 8, turn: 34 }),
  head: { forward: -18, turn: -10 },
  ...arms(arm.allongeBack, arm.on('knee', 'right')),
};
const narrowStraddle: Pose = { ...legs({ ...leg.standing(0.34), turnout: 45 }), ...arms(arm.wide) };
const shallowSideLunge: Pose = {
  ...legs({ ...narrowStraddle.rightLeg, knee: 35 }, { ...narrowStraddle.leftLeg, knee: 0 }),
  weightOnRight: 0.66,
  pelvis: { forward: 25 },
  ...spine({ right: 10 }),
  head: { forward: -14 },
  ...arms(arm.on('thigh'), arm.allongeSide),
};

const wideTurnedOut: Pose = { ...legs({ ...leg.standing(0.26), turnout: 32 }), ...arms(arm.lowSide), plie: 14 };
const armsSweptRight = arms(arm.allongeSide, {
  ...arm.bent([-0.3, -0.55, 0.8], [-1, 0.1, 0.25], [0, -1, 0]),
  inRoom: true,
});
const crossedBehind: Pose = {
  ...wideTurnedOut,
  plie: 62,
  leftLeg: { lift: 42, toward: 226, knee: 12, turnout: 10, point: 0.5, toes: -0.7, floor: 'foot' },
  ...armsSweptRight,
  pelvis: { forward: 24 },
  ...spine({ turn: 18 }),
  head: { forward: -14, turn: 8 },
};
const tappedBehind: Pose = {
  ...crossedBehind,
  plie: 35,
  leftLeg: { ...crossedBehind.leftLeg, lift: 22, toward: 170 },
  pelvis: { forward: 12 },
  head: { forward: -6, turn: 8 },
};

export const LUNGES: ExerciseEntry[] = [
  {
    id: 'side-lunge-and-reach',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['knees'],
    title: { en: 'Side lunge and reach', nl: 'Zijwaartse uitval met draai', ru: 'Боковые выпады с поворотом' },
    aliases: ['lateral lunge', 'side lunges', 'uitvalspas opzij', 'перекаты в выпаде'],
    setup: {
      en: 'Take a very wide stance with your arms spread.',
      nl: 'Ga heel wijd staan en spreid je armen.',
      ru: 'Поставьте ноги очень широко и разведите руки.',
    },
    cues: [
      {
        en: 'Bend the right knee and bring the left hand to it. Push up, and go to the left.',
        nl: 'Buig je rechterknie en breng je linkerhand erheen. Duw terug en ga naar links.',
        ru: 'Согните правое колено и коснитесь его левой рукой. Оттолкнитесь и уйдите влево.',
      },
      {
        en: 'Sit back into the hip, with the other leg straight.',
        nl: 'Duw je billen naar achteren, je andere been blijft gestrekt.',
        ru: 'Уводите таз назад, вторая нога остаётся прямой.',
      },
      {
        en: 'The bent knee follows its toes, and both soles stay flat.',
        nl: 'Je gebogen knie volgt je tenen en beide voeten blijven plat.',
        ru: 'Колено идёт по линии носка, обе стопы прижаты к полу.',
      },
      {
        en: 'Strong legs. Your inner thighs are opening already.',
        nl: 'Sterke benen. Je liezen worden al losser.',
        ru: 'Сильные ноги! Внутренняя сторона бедра уже податливее.',
      },
    ],
    easier: {
      en: 'Stand less wide, bend only a little and bring the hand to your thigh.',
      nl: 'Sta minder wijd, buig maar een beetje en breng je hand naar je bovenbeen.',
      ru: 'Поставьте ноги ближе, сгибайте колено чуть-чуть и касайтесь рукой бедра.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 7,
      view: 'front',
      alternateView: { yaw: 50 },
      poster: 2,
      keys: alternating(4, [at(0, straddleStand), at(2, sideLungeReach)]),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: alternating(4, [at(0, narrowStraddle), at(2, shallowSideLunge)]) },
      setup: {
        en: 'Stand comfortably wide, with your arms spread.',
        nl: 'Zet je voeten ruim uit elkaar en spreid je armen.',
        ru: 'Ноги шире плеч, руки в стороны.',
      },
      cues: [
        {
          en: 'Soften the right knee and rest the right hand on that thigh. Come up, and go to the left.',
          nl: 'Buig je rechterknie licht, rechterhand op dat bovenbeen. Kom terug en ga naar links.',
          ru: 'Чуть согните правое колено, правую ладонь на бедро. Выпрямитесь и уйдите влево.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'skater-steps',
    level: 'intermediate',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: { en: 'Skater steps', nl: 'Schaatspassen', ru: 'Шаг конькобежца' },
    aliases: ['skaters', 'curtsy lunge', 'schaatsen', 'конькобежец'],
    setup: {
      en: 'Feet apart and knees easy, with room on both sides.',
      nl: 'Voeten uit elkaar, knieën los, aan beide kanten wat ruimte.',
      ru: 'Ноги врозь, колени свободны. По бокам нужно место.',
    },
    cues: [
      {
        en: 'Sink onto the right leg and cross the left far behind. Step out and change.',
        nl: 'Zak op je rechterbeen en kruis links ver achterlangs. Stap uit en wissel.',
        ru: 'Присядьте на правой, левую уведите далеко назад накрест. Шаг, и в другую сторону.',
      },
      {
        en: 'Both arms sweep towards the leg that you stand on.',
        nl: 'Beide armen zwaaien naar de kant van je standbeen.',
        ru: 'Обе руки летят в сторону опорной ноги.',
      },
      {
        en: 'The back foot is light, and the front knee does not fall inwards.',
        nl: 'Je achterste voet is licht en je voorste knie valt niet naar binnen.',
        ru: 'На задней ноге почти нет веса, опорное колено не заваливается внутрь.',
      },
      {
        en: 'Long, gliding strokes. You have found your stride.',
        nl: 'Lange, glijdende slagen. Je hebt de slag te pakken.',
        ru: 'Длинно и плавно, как по льду. Вы поймали ход.',
      },
    ],
    easier: {
      en: 'Tap the foot straight behind you and bend less.',
      nl: 'Tik je voet recht naar achteren en buig minder diep.',
      ru: 'Ставьте ногу прямо назад и приседайте неглубоко.',
    },
    music: { style: 'march', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 10,
      view: { yaw: 0, pitch: 12 },
      alternateView: { yaw: 60 },
      poster: 2,
      keys: alternating(4, [through(0, wideTurnedOut), at(2, crossedBehind)]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 58 },
        alternateView: 'front',
        keys: alternating(4, [through(0, wideTurnedOut), at(2, tappedBehind)]),
        maxTurnout: 10,
      },
      setup: 'same',
      cues: [
        {
          en: 'Step onto the right leg and tap the left toes behind you. Step out and change.',
          nl: 'Stap op je rechterbeen en tik met links achter je. Stap uit en wissel.',
          ru: 'Шаг на правую, левый носок касается пола сзади. Шаг, и в другую сторону.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
];
