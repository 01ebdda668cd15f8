import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, through, type Pose } from '../../poses';
import { createLeg, createSupinePose, createTabletopLeg, OVERHEAD_VIEW, VIEW_FROM_HEAD } from '../../poses/floorWork';

const topKneeForward = { ...leg.bent([-0.36, -0.15, 0.92], [-0.05, -1, -0.15]), floor: 'foot' } as const;
const bottomLegDown: Pose = { ...lie.onSide, ...legs(topKneeForward, { ...leg.long, point: -0.6 }) };
const bottomLegLifted: Pose = { ...bottomLegDown, leftLeg: { lift: 22, toward: -90, point: -0.6 } };
const topKneeLow: Pose = {
  ...bottomLegDown,
  rightLeg: { ...leg.bent([-0.28, -0.58, 0.76], [-0.2, -0.95, 0.1]), floor: 'foot' },
};
const kneesApart = createSupinePose(createTabletopLeg(44));
const softKneesApart = createSupinePose(createLeg({ flexion: 84, abduction: 10, turnout: 40, knee: 20 }));
const smallFrog: Pose = {
  ...createSupportedStraddlePose(0),
  ...legs(createLeg({ flexion: 62, abduction: -1, knee: 92, turnout: 38 })),
};

/** The legs are vertical, with the right one in front. */
function createFifthPose(knee: number): Pose {
  return createSupinePose(
    createLeg({ flexion: 89, abduction: -8, knee }),
    createLeg({ flexion: 82, abduction: -8, knee }),
  );
}

function createStraddlePose(abduction: number, point = 1): Pose {
  return createSupinePose(createLeg({ flexion: 86, abduction, turnout: 40, point }));
}

/** `createStraddlePose` with soft knees and the hands supporting the thighs. */
function createSupportedStraddlePose(abduction: number, point = 1): Pose {
  const raisedLeg = createLeg({ flexion: 80, abduction, turnout: 25, knee: 22, point });
  return { ...createSupinePose(raisedLeg), ...arms(arm.on('thigh')) };
}

export const INNER_THIGHS: ExerciseEntry[] = [
  {
    id: 'inner-thigh-lifts',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips'],
    cautions: ['hips'],
    title: { en: 'Inner thigh lifts', nl: 'Onderste been heffen', ru: 'Подъёмы нижней ноги' },
    aliases: ['adductor lifts', 'binnenkant dijen', 'приведение бедра'],
    setup: {
      en: 'Lie on your left side and rest the right knee on the floor in front.',
      nl: 'Ga op je linkerzij liggen en leg je rechterknie voor je op de vloer.',
      ru: 'Лягте на левый бок, правое колено положите на пол перед собой.',
    },
    cues: [
      {
        en: 'Lift the straight bottom leg, pause, and lower it softly.',
        nl: 'Til je gestrekte onderste been op, wacht even en leg het zacht neer.',
        ru: 'Поднимите прямую нижнюю ногу, задержите и мягко опустите.',
      },
      {
        en: 'Lead with the inside of the heel, and keep your neck loose.',
        nl: 'De binnenkant van je hiel gaat voorop. Houd je nek los.',
        ru: 'Тянитесь вверх внутренней стороной пятки, шея свободна.',
      },
      {
        en: 'The bottom leg again. Push the heel away so the knee stays straight.',
        nl: 'Weer het onderste been. Duw je hiel weg, dan blijft je knie gestrekt.',
        ru: 'Снова нижняя нога. Тянитесь пяткой вдаль, чтобы колено не сгибалось.',
      },
      {
        en: 'A small lift is plenty. This muscle closes every tendu.',
        nl: 'Een klein stukje is genoeg. Deze spier sluit elke tendu.',
        ru: 'Высоко не нужно. Эта мышца закрывает ногу в каждом тандю.',
      },
    ],
    easier: {
      en: 'Draw the top knee up less, and lift just clear of the floor.',
      nl: 'Trek je bovenste knie minder ver op en kom maar net los van de vloer.',
      ru: 'Не подтягивайте верхнее колено высоко и едва отрывайте ногу от пола.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: { yaw: 80, pitch: 22 },
      alternateView: OVERHEAD_VIEW,
      poster: 2,
      keys: [at(0, bottomLegDown), at(1.5, bottomLegLifted, { hold: 1 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, topKneeLow),
          at(1.5, { ...topKneeLow, leftLeg: { ...bottomLegLifted.leftLeg, lift: 13 } }, { hold: 0.5 }),
          at(3.5, topKneeLow, { hold: 0.5 }),
        ],
      },
      setup: {
        en: 'Lie on your left side, with the right leg a little bent in front.',
        nl: 'Ga op je linkerzij liggen en leg je rechterbeen licht gebogen voor je.',
        ru: 'Лягте на левый бок, чуть согнутую правую ногу положите впереди.',
      },
      cues: [
        {
          en: 'Lift the straight bottom leg just off the floor. Lay it down, and let go.',
          nl: 'Til je gestrekte onderste been net van de vloer. Leg het neer en ontspan.',
          ru: 'Чуть приподнимите прямую нижнюю ногу. Положите и расслабьте.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'bent-knee-straddle-on-the-back',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: [],
    title: { en: 'Knees open and close', nl: 'Knieën open en dicht', ru: 'Разведение согнутых ног' },
    aliases: ['bent-knee straddle', 'side split preparation', 'подготовка к поперечному шпагату'],
    setup: {
      en: 'Lie on your back, knees above your hips, shins level.',
      nl: 'Ga op je rug liggen, knieën boven je heupen, onderbenen horizontaal.',
      ru: 'Лягте на спину, колени над тазом, голени параллельны полу.',
    },
    cues: [
      {
        en: 'Let both legs open slowly, feet as wide as the knees. Now draw them together.',
        nl: 'Open langzaam beide benen, je voeten even wijd als je knieën. Breng ze weer samen.',
        ru: 'Медленно разведите ноги, стопы на ширине колен. Теперь соедините.',
      },
      {
        en: 'Carry their weight all the way. Never let them fall open.',
        nl: 'Houd de hele tijd controle. Laat je benen niet openvallen.',
        ru: 'Ведите ноги плавно, не роняйте их в стороны.',
      },
      {
        en: 'Close as if squeezing a big, soft ball.',
        nl: 'Sluit alsof je een grote, zachte bal samenknijpt.',
        ru: 'Сводите ноги, будто сжимаете большой мягкий мяч.',
      },
      {
        en: 'Flexibility needs strength. A side split starts here.',
        nl: 'Lenigheid vraagt kracht. Hier begint je zijwaartse split.',
        ru: 'Гибкости нужна сила. Отсюда начинается поперечный шпагат.',
      },
    ],
    easier: {
      en: 'Support the outside of each thigh with a hand.',
      nl: 'Steun je bovenbenen aan de buitenkant met je handen.',
      ru: 'Поддерживайте бёдра ладонями снаружи.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 135, pitch: 8 },
      alternateView: { yaw: 168, pitch: 14 },
      poster: 4,
      keys: [at(0, createSupinePose(createTabletopLeg(-3))), at(4, kneesApart, { hold: 1 })],
    },
  },
  {
    id: 'straddle-openings-on-the-back',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'The fan', nl: 'De waaier', ru: 'Веер' },
    aliases: ['straddle openings', 'écart', 'side split', 'разведение ног', 'поперечный шпагат'],
    termIds: ['pointed-foot', 'flex'],
    setup: {
      en: 'Lie on your back with both legs straight up and turned out.',
      nl: 'Ga op je rug liggen met beide benen recht omhoog en uitgedraaid.',
      ru: 'Лягте на спину, поднимите прямые выворотные ноги вверх.',
    },
    cues: [
      {
        en: 'Open the legs wide with pointed feet. Flex, and press the heels together.',
        nl: 'Open je benen wijd met gestrekte voeten. Flex, en duw je hielen naar elkaar.',
        ru: 'Раскройте ноги широко, стопы натянуты. Стопы на себя, и сведите пятки.',
      },
      {
        en: 'Keep your feet in line with your hips, or the back will arch.',
        nl: 'Houd je voeten op één lijn met je heupen, anders trekt je rug hol.',
        ru: 'Держите стопы на линии таза, иначе прогнётся поясница.',
      },
      {
        en: 'Stop at the first pull, with no bounce. The fan widens with time.',
        nl: 'Stop bij de eerste rek, zonder te veren. De waaier wordt vanzelf wijder.',
        ru: 'Остановитесь на первом натяжении, не пружиньте. Со временем веер станет шире.',
      },
    ],
    easier: {
      en: 'Soften the knees, support your thighs with your hands and open less widely.',
      nl: 'Buig je knieën licht, steun je dijen met je handen en open minder wijd.',
      ru: 'Слегка согните колени, придерживайте бёдра руками и раскрывайте ноги не так широко.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 6,
      view: VIEW_FROM_HEAD,
      alternateView: { yaw: 112, pitch: 14 },
      poster: 1.75,
      keys: [
        at(0, createStraddlePose(-2)),
        at(1.75, createStraddlePose(58)),
        at(2.25, createStraddlePose(58, -1)),
        at(3.6, createStraddlePose(-2, -1)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, createSupportedStraddlePose(-2)),
          at(1.75, createSupportedStraddlePose(24)),
          at(2.25, createSupportedStraddlePose(24, -1)),
          at(3.6, createSupportedStraddlePose(-2, -1)),
        ],
      },
      setup: {
        en: 'Lie on your back, legs up with soft knees, hands on your thighs.',
        nl: 'Ga op je rug liggen, benen licht gebogen omhoog, handen aan je dijen.',
        ru: 'Лягте на спину, поднимите чуть согнутые ноги, ладони на бёдрах.',
      },
      cues: [
        {
          en: 'Open to a narrow V with pointed feet. Flex, and bring the heels together.',
          nl: 'Open tot een smalle V met gestrekte voeten. Flex, en breng je hielen samen.',
          ru: 'Раскройте ноги нешироко, стопы натянуты. Стопы на себя, и соедините пятки.',
        },
        'same',
        {
          en: 'Let the thighs lean into your hands. Half a fan is plenty.',
          nl: 'Laat je dijen in je handen leunen. Een halve waaier is ruim genoeg.',
          ru: 'Пусть бёдра опираются на ладони. Половины веера вполне достаточно.',
        },
      ],
    },
  },
  {
    id: 'changements-on-the-ceiling',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['hips'],
    title: { en: 'Changements on the ceiling', nl: 'Changements tegen het plafond', ru: 'Шанжман лёжа на спине' },
    aliases: ['batterie', 'entrechat', 'beats', 'заноски', 'антраша'],
    termIds: ['changement', 'fifth-position'],
    setup: {
      en: 'Lie on your back, legs up and crossed, the right nearer to you.',
      nl: 'Ga op je rug liggen, benen omhoog en gekruist, rechts het dichtst bij je.',
      ru: 'Лягте на спину, поднимите ноги и скрестите, правая ближе к вам.',
    },
    cues: [
      {
        en: 'Open a little and cross the left in front. Open, and cross the right.',
        nl: 'Open een stukje en kruis links voor. Open, en kruis rechts voor.',
        ru: 'Чуть разведите ноги и скрестите: левая впереди. Ещё раз, впереди правая.',
      },
      {
        en: 'Cross from the tops of the thighs, with the knees pulled straight.',
        nl: 'Kruis vanuit je bovenbenen, met strak gestrekte knieën.',
        ru: 'Скрещивайте ноги от самых бёдер, колени натянуты.',
      },
      {
        en: 'Crisp and even. These are jumps with no landing.',
        nl: 'Scherp en gelijkmatig. Dit is springen zonder landing.',
        ru: 'Чётко и ровно. Это прыжки, только без приземления.',
      },
    ],
    easier: {
      en: 'Soften the knees and cross at half the speed.',
      nl: 'Buig je knieën licht en kruis half zo snel.',
      ru: 'Слегка согните колени и меняйте ноги вдвое медленнее.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 12,
      view: { yaw: 172, pitch: 22 },
      alternateView: { yaw: 105, pitch: 12 },
      poster: 0,
      keys: alternating(2, [at(0, createFifthPose(0), { hold: 0.4 }), at(1.2, createStraddlePose(16))]),
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        slowdown: 2,
        keys: alternating(2, [at(0, createFifthPose(20), { hold: 0.4 }), at(1.2, softKneesApart)]),
      },
      setup: 'same',
      cues: [
        'same',
        {
          en: 'Take your time, and leave the knees a little soft.',
          nl: 'Neem de tijd en houd je knieën een beetje zacht.',
          ru: 'Не торопитесь, колени пусть остаются чуть мягкими.',
        },
        {
          en: 'Calm and even. Your legs are learning the pattern of the jump.',
          nl: 'Rustig en gelijkmatig. Zo leren je benen het patroon van de sprong.',
          ru: 'Спокойно и ровно. Так ноги запоминают рисунок прыжка.',
        },
      ],
    },
  },
  {
    id: 'double-developpe-to-straddle',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips'],
    title: { en: 'Frog into side split', nl: 'Van kikker naar split', ru: 'Из лягушки в поперечный шпагат' },
    aliases: ['double développé', 'grand écart', 'straddle', 'middle split'],
    termIds: ['developpe', 'first-position'],
    setup: {
      en: 'Lie on your back and stretch both legs to the ceiling in first.',
      nl: 'Ga op je rug liggen en strek beide benen naar het plafond, in de eerste positie.',
      ru: 'Лягте на спину и вытяните ноги к потолку в первой позиции.',
    },
    cues: [
      {
        en: 'Bend into a frog. Unfold both legs wide. Stay, and bring them up straight.',
        nl: 'Buig je benen als een kikker. Strek ze wijd uit. Houd vast, en sluit ze gestrekt.',
        ru: 'Согните ноги «лягушкой». Выпрямите в стороны. Задержите и сведите наверху.',
      },
      {
        en: 'The thighs wait where they are while the shins open out.',
        nl: 'Je bovenbenen wachten op hun plek terwijl je onderbenen openen.',
        ru: 'Бёдра остаются на месте, раскрываются голени.',
      },
      {
        en: 'Hold the width with your muscles. Do not hang in the joints.',
        nl: 'Houd de wijdte vast met je spieren. Ga niet in je gewrichten hangen.',
        ru: 'Держите ширину мышцами, не висите на связках.',
      },
      {
        en: 'A split that you can close by yourself is one you own.',
        nl: 'Een split die je zelf kunt sluiten, is echt van jou.',
        ru: 'Шпагат, из которого вы сами сводите ноги, по-настоящему ваш.',
      },
    ],
    easier: {
      en: 'Bend only a little and unfold into a narrow V, with your hands on your thighs.',
      nl: 'Buig maar een beetje en strek uit tot een smalle V, met je handen aan je dijen.',
      ru: 'Сгибайте ноги неглубоко и раскрывайте нешироко, придерживая бёдра руками.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 7,
      view: VIEW_FROM_HEAD,
      alternateView: { yaw: 120, pitch: 40 },
      poster: 4,
      keys: [
        at(0, createStraddlePose(-2)),
        through(1, createSupinePose(createLeg({ flexion: 76, abduction: -1, knee: 60, turnout: 52 }))),
        at(2, createSupinePose(createLeg({ flexion: 62, abduction: 5, knee: 116, turnout: 62 }))),
        at(4, createStraddlePose(76), { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, createSupportedStraddlePose(-2)),
          at(2, smallFrog),
          at(4, createSupportedStraddlePose(24), { hold: 1 }),
        ],
      },
      setup: {
        en: 'Lie on your back, legs up with soft knees, and hold your thighs.',
        nl: 'Ga op je rug liggen, til je licht gebogen benen op en houd je dijen vast.',
        ru: 'Лягте на спину, поднимите мягкие в коленях ноги и возьмитесь за бёдра.',
      },
      cues: [
        {
          en: 'Bend into a small frog. Unfold to a narrow V. Stay, and bring the legs together.',
          nl: 'Buig tot een kleine kikker. Strek uit tot een smalle V. Houd vast, en sluit je benen.',
          ru: 'Согните ноги маленькой «лягушкой». Раскройте нешироко. Задержите и соедините.',
        },
        'same',
        {
          en: 'Your hands are there to stop the legs from opening too far.',
          nl: 'Je handen zorgen dat je benen niet te ver opengaan.',
          ru: 'Руки не дают ногам раскрыться слишком широко.',
        },
        {
          en: 'Control comes first. The width will follow.',
          nl: 'Eerst de controle. De wijdte komt later wel.',
          ru: 'Сначала контроль, а ширина придёт потом.',
        },
      ],
    },
  },
];
