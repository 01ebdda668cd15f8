import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  leg,
  mirror,
  releve,
  spine,
  stand,
  through,
  type Leg,
  type Pose,
} from '../../poses';
import { oppositionArms } from './poses';

const armsSide: Pose = { ...stand.parallel, ...arms(arm.allongeSide), head: {} };
const frontKick: Pose = {
  ...stand.parallel,
  rightLeg: { lift: 88, point: -0.6 },
  ...arms({ ...arm.allongeBack, reach: [0.55, -0.5, -0.7] }, arm.straight([0.05, -0.3, 1], [0, -1, 0])),
  ...spine({ turn: 14 }),
  head: { turn: -12 },
};
const lowKickLeg: Leg = { lift: 56, knee: 10, point: -0.6 };

const reachBack: Pose = {
  ...stand.parallel,
  plie: 50,
  rightLeg: { lift: 42, toward: 180, knee: 16, point: 0.1, toes: -1, floor: 'foot' },
  ...arms(oppositionArms.leftArm, oppositionArms.rightArm),
  pelvis: { forward: 38 },
  head: { forward: -16 },
};
/** The back foot bears weight, which keeps the front knee over its foot. */
const reverseLunge: Pose = {
  ...reachBack,
  leftLeg: { ...stand.parallel.leftLeg, knee: 66 },
  rightLeg: { ...leg.standingParallel(0.09, -0.78), knee: 40, isKneeFree: true, heel: 55 },
  weightOnRight: 0.3,
  pelvis: { forward: 24 },
};
const kneePassing: Pose = { ...stand.parallel, plie: 6, rightLeg: leg.kneeUp(55), pelvis: { forward: 6 } };
const kneeDrive: Pose = { ...stand.parallel, ...releve, rightLeg: leg.kneeUp(98), ...oppositionArms };

const secondArmsOverhead: Pose = { ...stand.second, ...arms(arm.overhead) };
const sideTilt: Pose = { ...secondArmsOverhead, plie: 34, pelvis: { forward: 8 }, ...spine({ right: 48 }) };
const lowSweep: Pose = { ...secondArmsOverhead, plie: 78, pelvis: { forward: 58 }, ...spine({ forward: 52 }) };
const smallSideTilt: Pose = { ...secondArmsOverhead, plie: 24, pelvis: { right: 6 }, ...spine({ right: 19 }) };
const smallBow: Pose = { ...secondArmsOverhead, plie: 34, pelvis: { forward: 28 }, head: { forward: -8 } };

export const FULL_RANGE: ExerciseEntry[] = [
  {
    id: 'toy-soldier-kicks',
    level: 'advanced',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['hips', 'balance'],
    title: { en: 'Toy soldier', nl: 'Tinnen soldaatje', ru: 'Оловянный солдатик' },
    aliases: ['straight-leg march', 'high kicks', 'махи прямой ногой'],
    termIds: ['flex'],
    setup: {
      en: 'Feet parallel, arms wide, with room in front.',
      nl: 'Voeten parallel, armen opzij, met ruimte voor je.',
      ru: 'Стопы параллельно, руки в стороны, впереди свободно.',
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
      en: 'Hold a chair and kick to knee height, with a soft knee.',
      nl: 'Houd een stoel vast en zwaai tot kniehoogte, met een zachte knie.',
      ru: 'Держитесь за стул и делайте мах до высоты колена, не выпрямляя ногу до конца.',
    },
    music: { style: 'march', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 10,
      view: { yaw: 62, pitch: 2 },
      alternateView: { yaw: 20 },
      poster: 2,
      keys: alternating(4, [at(0, armsSide, { hold: 0.5 }), at(2, frontKick)]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: { grip: 'oneHand', hand: 'left' },
        view: { yaw: -62 },
        alternateView: 'diagonal',
        keys: [
          at(0, stand.parallel, { hold: 0.5 }),
          at(2, { ...stand.parallel, rightLeg: lowKickLeg, rightArm: arm.behind }),
          at(4, stand.parallel, { hold: 0.5 }),
          at(6, { ...stand.parallel, leftLeg: lowKickLeg, rightArm: frontKick.leftArm }),
        ],
      },
      setup: {
        en: 'Feet parallel, left hand on a chair or a wall.',
        nl: 'Voeten parallel, linkerhand op een stoel of aan de muur.',
        ru: 'Стопы параллельно, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'A low kick with the right leg, then the left. Your free arm swings the opposite way.',
          nl: 'Zwaai je rechterbeen laag op, dan je linker. Je vrije arm zwaait mee.',
          ru: 'Невысокий мах правой, затем левой. Свободная рука движется, как на марше.',
        },
        {
          en: 'Flex the foot, and let the knee stay a little soft.',
          nl: 'Flex je voet en laat je knie een beetje los.',
          ru: 'Стопа на себя, колено чуть мягкое.',
        },
        {
          en: 'Stand to attention: your back does not move as the leg lifts.',
          nl: 'Sta in de houding: je rug beweegt niet mee met je been.',
          ru: 'Стойте по стойке смирно: нога идёт вверх, спина неподвижна.',
        },
        'same',
      ],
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
    termIds: ['rise'],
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
        en: 'Keep most of your weight on the front foot.',
        nl: 'Houd je gewicht vooral op je voorste voet.',
        ru: 'Вес в основном на передней ноге.',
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
      en: 'Hold a chair, shorten the lunge and keep the standing heel down.',
      nl: 'Houd een stoel vast, maak de uitval korter en laat je hiel staan.',
      ru: 'Держитесь за стул, укоротите выпад и не отрывайте опорную пятку.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      view: { yaw: -70, pitch: 5 },
      alternateView: { yaw: -20 },
      poster: 5,
      keys: [
        at(0, stand.parallel),
        through(1.25, reachBack),
        at(2, reverseLunge),
        through(2.75, reachBack),
        through(4, kneePassing),
        at(5, kneeDrive, { hold: 1 }),
        at(7.5, stand.parallel, { hold: 0.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        view: { yaw: -48, pitch: 4 },
        alternateView: 'otherSide',
        keys: [
          at(0, stand.parallel),
          at(
            2,
            {
              ...reachBack,
              plie: 35,
              rightLeg: { ...reachBack.rightLeg, lift: 26, knee: 8 },
              pelvis: { forward: 14 },
              head: { forward: -6 },
            },
            { hold: 0.5 },
          ),
          at(4, { ...stand.parallel, rightLeg: leg.kneeUp(55), ...oppositionArms }, { hold: 1.5 }),
          at(7, stand.parallel, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Left hand on a chair or a wall, with some room behind you.',
        nl: 'Linkerhand op een stoel of aan de muur, met ruimte achter je.',
        ru: 'Левая рука на стуле или стене, позади место для шага.',
      },
      cues: [
        {
          en: 'Take a short step back with the right foot, then lift that knee in front.',
          nl: 'Zet rechts een kleine stap naar achteren en til die knie dan voor je op.',
          ru: 'Короткий шаг правой назад, затем поднимите колено перед собой.',
        },
        'same',
        {
          en: 'Left leg back, and up. Pump the free arm like a runner.',
          nl: 'Links naar achteren, en op. Je vrije arm doet mee als bij hardlopen.',
          ru: 'Левая назад и вверх. Свободная рука работает, как в беге.',
        },
        'same',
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
      en: 'Keep your hands on your waist and draw a small circle, with soft knees.',
      nl: 'Houd je handen in je zij en maak een kleine cirkel, met zachte knieën.',
      ru: 'Оставьте руки на поясе и рисуйте небольшой круг, чуть сгибая колени.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 15, pitch: 5 },
      alternateView: { yaw: 70 },
      poster: 1,
      keys: [at(0, secondArmsOverhead), through(1, sideTilt), through(2, lowSweep), through(3, mirror(sideTilt))],
    },
    easierVariant: {
      cautions: [],
      movement: {
        everyPose: arms(arm.onHip),
        keys: [
          at(0, secondArmsOverhead),
          through(1, smallSideTilt),
          through(2, smallBow),
          through(3, mirror(smallSideTilt)),
        ],
      },
      setup: {
        en: 'Second position, hands on your waist.',
        nl: 'Tweede positie, handen in je zij.',
        ru: 'Вторая позиция ног, руки на поясе.',
      },
      cues: [
        {
          en: 'Lean a little to the right, forward over soft knees, and up on the left.',
          nl: 'Leun iets naar rechts, met zachte knieën naar voren, en kom links omhoog.',
          ru: 'Чуть вправо, вперёд на мягких коленях, и поднимитесь через левую сторону.',
        },
        {
          en: 'Your head stays well above your heart the whole way round.',
          nl: 'Je hoofd blijft de hele cirkel ruim boven je hart.',
          ru: 'Весь круг голова остаётся выше сердца.',
        },
        {
          en: 'Start to the left now. The knees bend towards the toes.',
          nl: 'Begin nu naar links. Je knieën buigen richting je tenen.',
          ru: 'Теперь начните влево. Колени направлены к носкам.',
        },
        {
          en: 'Small and smooth, like stirring a cup of tea.',
          nl: 'Klein en soepel, alsof je in een kopje thee roert.',
          ru: 'Мягко и плавно, словно размешиваете чай.',
        },
      ],
    },
  },
];
