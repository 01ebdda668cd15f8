import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, mirror, stand, through, type Pose } from '../../poses';
import { oppositionArms, parallelHandsOnHips } from './poses';

const marching: Pose = { ...stand.parallel, rightLeg: leg.kneeUp(65), ...oppositionArms };

const rightToeTouch: Pose = {
  ...legs({ lift: 30, toward: 6, knee: 54, point: 0.5, toes: -1, floor: 'foot' }, leg.standingParallel(0.25)),
  ...arms(arm.low),
  plie: 12,
  head: {},
};
const sideStep: Pose = { ...legs(leg.standingParallel(0.25)), ...arms(arm.side), plie: 24, head: {} };

const heelForward: Pose = {
  ...stand.parallel,
  plie: 46,
  pelvis: { forward: 6 },
  rightLeg: { ...leg.heelDig(0), lift: 36, turnout: 0 },
  ...arms(arm.forward),
};
const elbowsBack: Pose = { ...stand.parallel, ...arms(arm.bent([0.25, -1, -0.75], [0, -0.2, 1], [-1, 0, 0])) };

const wideKneesSoft: Pose = { ...legs(leg.standingParallel(0.18)), ...arms(arm.forward), plie: 26 };
const heelToSeat: Pose = {
  ...elbowsBack,
  ...legs({ lift: 10, toward: 150, knee: 124, point: 0.7 }, leg.standingParallel(0.18)),
  plie: 8,
};

const toeBehind: Pose = {
  ...stand.parallel,
  plie: 44,
  rightLeg: { lift: 32, toward: 180, floor: 'foot', point: 0.4, toes: -0.8 },
  ...arms(arm.up),
  pelvis: { forward: 24 },
  head: { forward: -8 },
};

/** `rightKnee` must give both legs the same height at `leftHeel`, or the pelvis leaves the middle of the stance. */
const createPedalPose = (rightKnee: number, leftHeel: number): Pose => ({
  ...parallelHandsOnHips,
  ...legs(
    { ...leg.standingParallel(0.09), heel: 48, knee: rightKnee },
    { ...leg.standingParallel(0.09), heel: leftHeel },
  ),
});
const rightHeelLifted = createPedalPose(48, 0);
const heelsPassing = createPedalPose(22, 33);
const bothHeelsLifted = createPedalPose(0, 48);

export const MARCHES: ExerciseEntry[] = [
  {
    id: 'marching-on-the-spot',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Marching on the spot', nl: 'Marcheren op de plaats', ru: 'Шаг на месте' },
    aliases: ['march', 'ходьба на месте', 'марш'],
    setup: {
      en: 'Stand tall, feet under your hips and arms loose.',
      nl: 'Sta rechtop, voeten onder je heupen en armen los.',
      ru: 'Встаньте прямо, стопы под тазом, руки свободны.',
    },
    cues: [
      {
        en: 'Lift the right knee, then the left, and keep going with the music.',
        nl: 'Til je rechterknie op, dan je linker, en ga door op de muziek.',
        ru: 'Поднимите правое колено, затем левое и шагайте под музыку.',
      },
      {
        en: 'Let the opposite arm swing forward.',
        nl: 'Laat je andere arm mee naar voren zwaaien.',
        ru: 'Противоположная рука свободно идёт вперёд.',
      },
      {
        en: 'Stay upright. The knee comes to you, so there is no need to lean.',
        nl: 'Blijf rechtop. De knie komt naar jou toe, dus leunen hoeft niet.',
        ru: 'Не наклоняйтесь к колену: оно само поднимается к вам.',
      },
      {
        en: 'Put each foot down quietly, toes first.',
        nl: 'Zet elke voet zacht neer, de tenen eerst.',
        ru: 'Ставьте стопу тихо, с носка на пятку.',
      },
      {
        en: 'Good. You should be feeling warmer already.',
        nl: 'Goed zo. Je wordt vast al wat warmer.',
        ru: 'Хорошо. Тело уже начинает согреваться.',
      },
    ],
    easier: {
      en: 'Keep the knees low, with a hand on a wall.',
      nl: 'Houd je knieën laag, met een hand tegen de muur.',
      ru: 'Поднимайте колени невысоко, держась за стену.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 22,
      view: { yaw: 74, pitch: 4 },
      alternateView: { yaw: 25 },
      poster: 1,
      keys: alternating(2, [at(0, stand.parallel), at(1, marching)]),
    },
  },
  {
    id: 'step-and-touch',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Step and touch', nl: 'Stap en tik', ru: 'Приставной шаг' },
    aliases: ['step touch', 'side step', 'aansluitpas', 'шаг в сторону'],
    setup: {
      en: 'Feet together, with room for one step to the right.',
      nl: 'Voeten bij elkaar, met rechts ruimte voor één stap.',
      ru: 'Стопы вместе. Справа нужно место для одного шага.',
    },
    cues: [
      {
        en: 'Step to the right and tap the left foot in. Step to the left and tap the right.',
        nl: 'Stap naar rechts en tik links aan. Stap naar links en tik rechts aan.',
        ru: 'Шаг вправо, левую приставьте на носок. Шаг влево, приставьте правую.',
      },
      {
        en: 'The arms open as you step and come down as you tap.',
        nl: 'Bij de stap gaan je armen open, bij de tik weer omlaag.',
        ru: 'На шаг руки раскрываются, на приставку опускаются.',
      },
      {
        en: 'Give a little in the knees. Stiff legs stay cold.',
        nl: 'Veer een beetje door je knieën. Stijve benen blijven koud.',
        ru: 'Слегка пружиньте в коленях: на прямых ногах не согреться.',
      },
      {
        en: 'Eyes off the floor. Your feet know the way now.',
        nl: 'Kijk maar vooruit. Je voeten weten de weg nu wel.',
        ru: 'Не смотрите в пол: ноги уже запомнили дорогу.',
      },
      {
        en: 'A step and some music: you are dancing.',
        nl: 'Een stap en wat muziek: je danst al.',
        ru: 'Шаг и музыка, и вот вы уже танцуете.',
      },
    ],
    easier: {
      en: 'Take small steps with your hands on your waist.',
      nl: 'Neem kleine stappen met je handen in je zij.',
      ru: 'Делайте шаги короче, а руки оставьте на поясе.',
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 20,
      view: { yaw: -20 },
      alternateView: 'back',
      poster: 1,
      keys: alternating(2, [at(0, rightToeTouch), through(1, sideStep)]),
    },
  },
  {
    id: 'heel-digs-with-a-reach',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: [],
    title: { en: 'Heel digs', nl: 'Hielen tikken', ru: 'Нога на пятку' },
    aliases: ['heel taps', 'hakken tikken', 'выставление на пятку'],
    setup: {
      en: 'Feet parallel, elbows bent beside your waist.',
      nl: 'Voeten parallel, ellebogen gebogen naast je middel.',
      ru: 'Стопы параллельно, согнутые локти у талии.',
    },
    cues: [
      {
        en: 'Put the right heel out in front and bring it back. Now the left.',
        nl: 'Zet je rechterhiel voor je neer en haal hem terug. Nu links.',
        ru: 'Поставьте правую ногу вперёд на пятку и верните. Теперь левую.',
      },
      {
        en: 'Bend the standing knee each time, and send both arms forward.',
        nl: 'Buig steeds je standbeen en strek beide armen naar voren.',
        ru: 'Каждый раз сгибайте опорное колено и вытягивайте руки вперёд.',
      },
      {
        en: 'Pull the toes up towards you until the calf wakes up.',
        nl: 'Trek je tenen naar je toe tot je kuit wakker wordt.',
        ru: 'Тяните носок на себя, чтобы почувствовать икру.',
      },
      {
        en: 'The heel only touches. Your weight stays on the back leg.',
        nl: 'Je hiel tikt alleen. Je gewicht blijft op je achterste been.',
        ru: 'Пятка лишь касается пола, вес остаётся на опорной ноге.',
      },
      {
        en: 'That is a fine, steady rhythm.',
        nl: 'Dat is een lekker vast ritme.',
        ru: 'Отличный ровный ритм.',
      },
    ],
    easier: {
      en: 'Hold a chair with one hand and keep the heel close.',
      nl: 'Houd met één hand een stoel vast en zet je hiel dichtbij.',
      ru: 'Держитесь одной рукой за стул и ставьте пятку ближе.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 18,
      view: { yaw: 60, pitch: 5 },
      alternateView: 'feet',
      poster: 1,
      keys: alternating(2, [at(0, elbowsBack), at(1, heelForward)]),
    },
  },
  {
    id: 'heels-to-seat',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    title: { en: 'Heel curls', nl: 'Hielen naar de billen', ru: 'Захлёст голени' },
    aliases: ['hamstring curls', 'butt kicks', 'hakken-billen', 'захлест'],
    setup: {
      en: 'Feet a little wider than your hips, arms in front.',
      nl: 'Voeten iets breder dan je heupen, armen naar voren.',
      ru: 'Стопы чуть шире таза, руки перед собой.',
    },
    cues: [
      {
        en: 'Fold the right heel up behind you and set it down. Then the left.',
        nl: 'Breng je rechterhiel naar je bil en zet hem neer. Dan je linker.',
        ru: 'Поднимите правую пятку к ягодице и опустите. Затем левую.',
      },
      {
        en: 'As the heel comes up, pull both elbows back.',
        nl: 'Gaat je hiel omhoog, trek dan je ellebogen naar achteren.',
        ru: 'Пятка идёт вверх, а локти назад.',
      },
      {
        en: 'The lifted knee points at the floor, so the front of the hip opens.',
        nl: 'Je knie blijft naar de vloer wijzen, zo rek je de voorkant van je heup.',
        ru: 'Колено смотрит в пол: так тянется передняя поверхность бедра.',
      },
      {
        en: 'Keep your belly lightly in, with no dip in the lower back.',
        nl: 'Houd je buik licht aangespannen en trek je rug niet hol.',
        ru: 'Живот слегка подтянут, поясница не прогибается.',
      },
      {
        en: 'Feel that glow in your thighs? That is what we came for.',
        nl: 'Voel je je bovenbenen gloeien? Daar doen we het voor.',
        ru: 'Чувствуете тепло в бёдрах? Оно нам и нужно.',
      },
    ],
    easier: {
      en: 'Face a wall for support and lift the heels halfway.',
      nl: 'Steun tegen een muur en til je hielen half zo hoog.',
      ru: 'Обопритесь о стену и поднимайте пятки лишь наполовину.',
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 20,
      view: { yaw: 60, pitch: 5 },
      alternateView: { yaw: 15 },
      poster: 3,
      keys: alternating(2, [at(0, wideKneesSoft), at(1, heelToSeat)]),
    },
  },
  {
    id: 'tap-back-and-reach',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'arms'],
    cautions: [],
    title: { en: 'Tap back and reach', nl: 'Tik achter en reik omhoog', ru: 'Носок назад, руки вверх' },
    aliases: ['toe taps behind', 'step back', 'отведение ноги назад'],
    setup: {
      en: 'Stand with parallel feet and some space behind you.',
      nl: 'Sta met je voeten parallel en wat ruimte achter je.',
      ru: 'Стопы параллельно, позади немного свободного места.',
    },
    cues: [
      {
        en: 'Tap the right foot far behind as both arms rise. Come back, and change legs.',
        nl: 'Tik met rechts ver achter je en zwaai je armen op. Kom terug en wissel van been.',
        ru: 'Правая нога далеко назад на носок, руки вверх. Вернитесь и смените ногу.',
      },
      {
        en: 'Bend the front knee and keep that heel heavy.',
        nl: 'Buig je voorste knie en houd die hiel op de vloer.',
        ru: 'Переднее колено сгибается, пятка плотно стоит на полу.',
      },
      {
        en: 'Make one long line from the back toes to your fingers.',
        nl: 'Maak één lange lijn van je achterste tenen tot je vingers.',
        ru: 'Вытянитесь в одну линию от носка до пальцев рук.',
      },
      {
        en: 'If your ribs poke forward, stop the arms a little lower.',
        nl: 'Steken je ribben uit? Til je armen dan minder hoog.',
        ru: 'Если рёбра выходят вперёд, поднимайте руки не так высоко.',
      },
      {
        en: 'Your hips will thank you after all that sitting.',
        nl: 'Na al dat zitten zijn je heupen hier blij mee.',
        ru: 'После долгого сидения бёдра скажут вам спасибо.',
      },
    ],
    easier: {
      en: 'Tap close behind you and raise the arms to shoulder height.',
      nl: 'Tik vlak achter je en til je armen tot schouderhoogte.',
      ru: 'Ставьте носок недалеко, а руки поднимайте до уровня плеч.',
    },
    music: { style: 'march', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 13,
      view: { yaw: 62, pitch: 5 },
      alternateView: { yaw: 18 },
      poster: 2,
      keys: alternating(4, [
        at(0, stand.parallel),
        through(1, {
          ...stand.parallel,
          plie: 16,
          rightLeg: { lift: 6, toward: 180, knee: 30, point: 0.3 },
          ...arms(arm.forward),
        }),
        at(2, toeBehind),
      ]),
    },
  },
  {
    id: 'pedalling-feet',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Pedalling feet', nl: 'Trappelen', ru: 'Перекаты с ноги на ногу' },
    aliases: ['prances', 'treading', 'voeten afrollen', 'переминание'],
    setup: {
      en: 'Feet parallel, right heel lifted, hands on your waist or a wall.',
      nl: 'Voeten parallel, rechterhiel omhoog, handen in je zij of aan de muur.',
      ru: 'Стопы параллельно, правая пятка поднята, руки на поясе или на стене.',
    },
    cues: [
      {
        en: 'Rise on both feet and lower the right heel. Rise again and lower the left.',
        nl: 'Kom op twee voeten omhoog en laat rechts zakken. Weer omhoog, en laat links zakken.',
        ru: 'Поднимитесь на обеих ногах и опустите правую пятку. Снова вверх, и опустите левую.',
      },
      {
        en: 'The toes never leave the floor, and the free knee bends straight ahead.',
        nl: 'Je tenen blijven op de vloer en je vrije knie buigt recht naar voren.',
        ru: 'Пальцы не отрываются от пола, свободное колено идёт точно вперёд.',
      },
      {
        en: 'Keep your hips from swinging side to side.',
        nl: 'Laat je heupen niet heen en weer zwaaien.',
        ru: 'Не раскачивайте таз из стороны в сторону.',
      },
      {
        en: 'Soft as a cat. Your ankles are ready for class.',
        nl: 'Zacht als een kat. Je enkels zijn klaar voor de les.',
        ru: 'Мягко, по-кошачьи. Стопы готовы к уроку.',
      },
    ],
    easier: {
      en: 'Hold a chair and change heels without rising in between.',
      nl: 'Houd een stoel vast en wissel van hiel zonder omhoog te komen.',
      ru: 'Держитесь за стул и меняйте пятки без подъёма.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 12,
      view: { yaw: 55, pitch: 5 },
      poster: 0,
      alternateView: 'feet',
      keys: alternating(2, [
        at(0, rightHeelLifted),
        through(0.55, heelsPassing),
        through(1, bothHeelsLifted),
        through(1.45, mirror(heelsPassing)),
      ]),
    },
  },
];
