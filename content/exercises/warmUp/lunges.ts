import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, mirror, releve, spine, stand, through, type Pose } from '../../poses';
import { oppositionArms } from './poses';

const straddleStand: Pose = { ...legs({ ...leg.standing(0.42), turnout: 25 }), ...arms(arm.wide) };
const sideLungeReach: Pose = {
  ...stand.sideLunge,
  weightOnRight: 0.7,
  pelvis: { forward: 44, turn: 10 },
  ...spine({ forward: 8, turn: 34 }),
  ...arms(arm.allongeBack, arm.on('knee', 'right')),
};

const wideTurnedOut: Pose = { ...legs({ ...leg.standing(0.26), turnout: 32 }), ...arms(arm.lowSide), plie: 14 };
const crossedBehind: Pose = {
  ...wideTurnedOut,
  plie: 58,
  leftLeg: { lift: 34, toward: 232, knee: 24, turnout: 10, point: 0.5, toes: -0.7, floor: 'foot' },
  ...arms(arm.allongeSide, arm.front),
  pelvis: { forward: 24 },
  ...spine({ turn: 18 }),
};

const armsSide: Pose = { ...stand.parallel, ...arms(arm.allongeSide) };
const frontKick: Pose = {
  ...stand.parallel,
  rightLeg: { lift: 88, point: -0.6 },
  ...arms(arm.allongeBack, arm.straight([0.05, -0.3, 1], [0, -1, 0])),
  ...spine({ turn: 14 }),
  head: { turn: -12 },
};

const reverseLunge: Pose = {
  ...stand.parallel,
  plie: 74,
  rightLeg: { lift: 42, toward: 180, knee: 16, point: 0.1, toes: -1, floor: 'foot' },
  ...arms(oppositionArms.leftArm, oppositionArms.rightArm),
  pelvis: { forward: 34 },
  head: { forward: -16 },
};
const kneeDrive: Pose = { ...stand.parallel, ...releve, rightLeg: leg.kneeUp(98), ...oppositionArms };

const secondArmsOverhead: Pose = { ...stand.second, ...arms(arm.overhead) };
const sideTilt: Pose = { ...secondArmsOverhead, plie: 34, pelvis: { forward: 8 }, ...spine({ right: 48 }) };
const lowSweep: Pose = { ...secondArmsOverhead, plie: 78, pelvis: { forward: 58 }, ...spine({ forward: 52 }) };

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
      en: 'Stand less wide and rest both hands on the bending thigh.',
      nl: 'Sta minder wijd en steun met beide handen op je gebogen been.',
      ru: 'Поставьте ноги ближе и опирайтесь руками о бедро.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 7,
      view: 'front',
      poster: 2,
      keys: alternating(4, [at(0, straddleStand), at(2, sideLungeReach)]),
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
      view: 'front',
      poster: 2,
      keys: alternating(4, [through(0, wideTurnedOut), at(2, crossedBehind)]),
    },
  },
  {
    id: 'toy-soldier-kicks',
    level: 'advanced',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['hips', 'balance'],
    title: { en: 'Toy soldier', nl: 'Tinnen soldaatje', ru: 'Оловянный солдатик' },
    aliases: ['straight-leg march', 'high kicks', 'махи прямой ногой'],
    termIds: ['parallel', 'flex'],
    setup: {
      en: 'Feet parallel, arms wide. Keep the first kicks low.',
      nl: 'Voeten parallel, armen opzij. Houd de eerste zwaaien laag.',
      ru: 'Стопы параллельно, руки в стороны. Первые махи невысокие.',
    },
    cues: [
      {
        en: 'Kick the right leg up towards the left hand. Close, and kick the left.',
        nl: 'Zwaai je rechterbeen naar je linkerhand. Sluit, en zwaai je linkerbeen.',
        ru: 'Мах правой ногой к левой руке. Приставьте, и мах левой.',
      },
      {
        en: 'Flex the foot and keep both knees straight.',
        nl: 'Flex je voet en houd beide knieën gestrekt.',
        ru: 'Стопа на себя, оба колена прямые.',
      },
      {
        en: 'Do not dive for the toes. Better a lower leg than a round back.',
        nl: 'Duik niet naar je tenen. Liever een lager been dan een ronde rug.',
        ru: 'Не ныряйте к стопе. Лучше нога ниже, чем круглая спина.',
      },
      {
        en: 'Crisp and proud, straight out of The Nutcracker.',
        nl: 'Strak en trots, zo uit De Notenkraker.',
        ru: 'Чётко и гордо, прямо как в «Щелкунчике».',
      },
    ],
    easier: {
      en: 'Kick to knee height with a soft knee.',
      nl: 'Zwaai tot kniehoogte met een zachte knie.',
      ru: 'Делайте мах до высоты колена, не выпрямляя ногу до конца.',
    },
    music: { style: 'march', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 10,
      view: { yaw: 58, pitch: 5 },
      poster: 2,
      keys: alternating(4, [at(0, armsSide, { hold: 0.5 }), at(2, frontKick)]),
    },
  },
  {
    id: 'lunge-to-knee-drive',
    level: 'advanced',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees', 'hips', 'balance'],
    title: { en: 'Lunge to knee drive', nl: 'Van uitval naar knie hoog', ru: 'Из выпада на полупальцы' },
    aliases: ['reverse lunge', 'runner lunge', 'uitvalspas', 'выпад с подъёмом колена'],
    termIds: ['rise', 'parallel'],
    setup: {
      en: 'Feet parallel, with a long step of room behind you.',
      nl: 'Voeten parallel, met een grote stap ruimte achter je.',
      ru: 'Стопы параллельно, позади место для большого шага.',
    },
    cues: [
      {
        en: 'Lunge back with the right leg, then drive that knee up and rise.',
        nl: 'Stap met rechts ver naar achteren, breng die knie hoog en kom op halve teen.',
        ru: 'Выпад правой назад, затем колено вверх и подъём на полупальцы.',
      },
      {
        en: 'Your weight stays over the front foot all the way.',
        nl: 'Je gewicht blijft steeds boven je voorste voet.',
        ru: 'Вес всё время над передней стопой.',
      },
      {
        en: 'Left leg back, and up. Pump the arms like a runner.',
        nl: 'Links naar achteren, en op. Je armen doen mee als bij hardlopen.',
        ru: 'Левая назад и вверх. Руки работают, как в беге.',
      },
      {
        en: 'Arrive upright without leaning back. That is power.',
        nl: 'Eindig rechtop, zonder achterover te hangen. Dat is kracht.',
        ru: 'Наверху не отклоняйтесь назад. Вот это сила!',
      },
    ],
    easier: {
      en: 'Shorten the lunge and keep the standing heel down.',
      nl: 'Maak de uitval korter en laat de hiel van je standbeen staan.',
      ru: 'Укоротите выпад и не отрывайте опорную пятку.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      view: { yaw: -70, pitch: 5 },
      poster: 4,
      keys: [
        at(0, stand.parallel),
        at(2, reverseLunge, { hold: 0.5 }),
        at(4, kneeDrive, { hold: 1.5 }),
        at(7, stand.parallel, { hold: 1 }),
      ],
    },
  },
  {
    id: 'sweeping-trunk-circles',
    level: 'advanced',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['back', 'core', 'legs'],
    cautions: ['knees', 'back'],
    title: { en: 'Sweeping trunk circles', nl: 'Grote rompcirkels', ru: 'Круги корпусом с плие' },
    aliases: ['torso circles', 'body circle', 'romp cirkelen', 'вращение корпусом'],
    termIds: ['demi-plie', 'second-position'],
    setup: {
      en: 'Second position, arms rounded above your head.',
      nl: 'Tweede positie, armen rond boven je hoofd.',
      ru: 'Вторая позиция ног, округлые руки над головой.',
    },
    cues: [
      {
        en: 'Tip to the right, sweep low through a plié, and come up on the left.',
        nl: 'Buig naar rechts, zwaai laag door een plié en kom links weer omhoog.',
        ru: 'Наклон вправо, через плие пройдите понизу и поднимитесь слева.',
      },
      {
        en: 'Your head stays framed by the arms the whole way round.',
        nl: 'Je hoofd blijft de hele cirkel tussen je armen.',
        ru: 'Весь круг голова остаётся между руками.',
      },
      {
        en: 'Start to the left now. Keep the knees open at the bottom.',
        nl: 'Begin nu naar links. Houd onderin je knieën open.',
        ru: 'Теперь начните влево. Внизу колени не сводите.',
      },
      {
        en: 'Let the fall carry you up. Big and generous.',
        nl: 'Gebruik de zwaai om omhoog te komen. Maak het groot.',
        ru: 'Пусть инерция сама несёт вас вверх. Широко и свободно.',
      },
    ],
    easier: {
      en: 'Keep your hands on your waist and your head above your hips.',
      nl: 'Houd je handen in je zij en je hoofd hoger dan je heupen.',
      ru: 'Оставьте руки на поясе и не опускайте голову ниже таза.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 15, pitch: 5 },
      poster: 1,
      keys: [at(0, secondArmsOverhead), through(1, sideTilt), through(2, lowSweep), through(3, mirror(sideTilt))],
    },
  },
];
