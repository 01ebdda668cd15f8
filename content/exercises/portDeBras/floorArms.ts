import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  kneel,
  leg,
  legs,
  lie,
  plank,
  sit,
  spine,
  through,
  type Arm,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { createFallingSwanArm, createRisingSwanArm, swanArm } from './poses';

const seatedArmsFront: Pose = { ...sit.crossLegged, ...arms(arm.front) };
const supportBehind: Arm = { ...arm.propped('palm', [0.12, -1, -0.25]), elbow: [0.15, 0, -1] };
const seatedOnHands: Pose = {
  ...sit.kneesBent,
  ...arms(supportBehind),
  tuck: 0,
  pelvis: { forward: -26 },
  head: { forward: 14 },
};
const armToCeiling: Arm = { ...arm.front, reach: [0, 0.25, 1], bend: 35 };
const pushUpArm: Arm = { ...arm.palmDown, bend: 85, elbow: [0.7, 0, -1] };
const swanKneel: Pose = {
  ...legs({ ...leg.tendu(4), lift: 62, turnout: 25 }, leg.kneeling),
  ...arms(swanArm.low),
};
const swanHalfFold: Pose = {
  ...legs({ ...swanKneel.rightLeg, lift: 66 }, { ...leg.kneeling, lift: 36, knee: 126 }),
  ...arms({ ...swanArm.high, reach: [-0.1, 1, 0.15] }),
  pelvis: { forward: 24 },
  ...spine({ forward: 14 }),
};
const swanFold: Pose = {
  ...legs({ ...leg.tendu(4), lift: 76, turnout: 25 }, kneel.onHeels.leftLeg),
  ...arms(swanArm.crossedAbove, swanArm.crossedBelow),
  pelvis: { forward: 42 },
  ...spine({ forward: 42 }),
};
const seatedSwan: Pose = { ...sit.long, leftLeg: { lift: 112, toward: 8, knee: 50, point: 0.8, floor: 'foot' } };

const supineArmsUp: Pose = { ...lie.kneesBent, ...arms(arm.forward) };
const supinePress: Pose = { ...lie.kneesBent, ...arms(arm.straight([0.1, 0, 1], [0, -1, 0])) };

export const FLOOR_ARMS: ExerciseEntry[] = [
  {
    id: 'seated-arm-carriage',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Ballet arms, cross-legged', nl: 'Balletarmen in kleermakerszit', ru: 'Позиции рук сидя по-турецки' },
    aliases: ['port de bras assis', 'seated port de bras', 'пор де бра сидя'],
    termIds: ['port-de-bras', 'arms-front', 'arms-overhead', 'arms-side'],
    setup: {
      en: 'Sit cross-legged and round your arms in front of you.',
      nl: 'Ga in kleermakerszit zitten, je armen rond voor je.',
      ru: 'Сядьте по-турецки и округлите руки перед собой.',
    },
    cues: [
      {
        en: 'Right arm overhead. The left joins it. Open the right, open the left, and gather in front.',
        nl: 'Rechterarm omhoog. De linker komt erbij. Open rechts, open links en sluit voor je.',
        ru: 'Правая рука наверх. К ней левая. Раскройте правую, затем левую, и соберите перед собой.',
      },
      {
        en: 'Stay on top of your sitting bones, without sinking at the waist.',
        nl: 'Blijf boven op je zitbotten en zak niet in.',
        ru: 'Сидите на седалищных костях, не оседайте в пояснице.',
      },
      {
        en: 'With the legs at rest, you can feel your back carry the arms.',
        nl: 'Nu je benen rusten, voel je hoe je rug je armen draagt.',
        ru: 'Ноги отдыхают, и хорошо чувствуется, как спина держит руки.',
      },
    ],
    easier: {
      en: 'Sit on a chair, with your feet flat on the floor.',
      nl: 'Ga op een stoel zitten, met je voeten plat op de vloer.',
      ru: 'Сядьте на стул и поставьте стопы на пол.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 12,
      repeats: 4,
      view: { yaw: -24, pitch: 5 },
      alternateView: 'otherSide',
      poster: 6,
      keys: [
        at(0, seatedArmsFront),
        at(2, { ...seatedArmsFront, rightArm: arm.overhead, head: { right: -6 } }),
        at(4, { ...seatedArmsFront, ...arms(arm.overhead), head: gaze.up }),
        at(6, { ...seatedArmsFront, ...arms(arm.side, arm.overhead), head: gaze.right }),
        at(8, { ...seatedArmsFront, ...arms(arm.side), head: gaze.left }, { hold: 1 }),
      ],
    },
  },
  {
    id: 'seated-arm-plies',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['arms', 'back'],
    cautions: ['wrists'],
    title: { en: 'Pliés for the arms', nl: 'Pliés voor je armen', ru: 'Плие для рук' },
    aliases: ['triceps dips', 'dips', 'обратные отжимания', 'трицепс'],
    setup: {
      en: 'Sit with bent knees. Hands on the floor behind you, fingers forward.',
      nl: 'Zit met gebogen knieën. Handen achter je op de vloer, vingers naar voren.',
      ru: 'Сядьте, согнув колени. Ладони на полу за спиной, пальцы вперёд.',
    },
    cues: [
      {
        en: 'Bend the elbows and lean back into your hands. Press the floor away and grow tall.',
        nl: 'Buig je ellebogen en leun in je handen. Duw de vloer weg en maak je lang.',
        ru: 'Согните локти, перенося вес на руки. Оттолкнитесь от пола и вытянитесь вверх.',
      },
      {
        en: 'The elbows point straight back, and the chest stays open.',
        nl: 'Je ellebogen wijzen recht naar achteren en je borst blijft open.',
        ru: 'Локти смотрят строго назад, грудь раскрыта.',
      },
      {
        en: 'As smooth as a plié, down and up. Well done.',
        nl: 'Zo vloeiend als een plié, omlaag en omhoog. Goed zo.',
        ru: 'Вниз и вверх слитно, как в настоящем плие. Хорошо.',
      },
    ],
    easier: {
      en: 'Lie on your back and bend the arms in the air, with no weight on the hands.',
      nl: 'Ga op je rug liggen en buig je armen in de lucht, zonder op je handen te steunen.',
      ru: 'Лягте на спину и сгибайте руки на весу, без опоры на ладони.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 12,
      view: 'side',
      alternateView: { yaw: 145 },
      poster: 2,
      keys: [
        at(0, seatedOnHands, { hold: 0.5 }),
        at(2, {
          ...seatedOnHands,
          ...arms({ ...supportBehind, bend: 75, reach: [0.12, -1, 0.1] }),
          pelvis: { forward: -48 },
          head: { forward: 24 },
        }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        alternateView: { yaw: 145, pitch: 26 },
        keys: [
          at(0, supineArmsUp, { hold: 0.5 }),
          at(2, { ...supineArmsUp, ...arms(arm.bent([0.03, 0.1, 1], [0, 1, -0.1], [-1, 0, 0])) }),
        ],
      },
      setup: {
        en: 'Lie on your back with bent knees, and reach both arms to the ceiling.',
        nl: 'Lig op je rug met gebogen knieën en strek je armen naar het plafond.',
        ru: 'Лягте на спину, согните колени и вытяните руки к потолку.',
      },
      cues: [
        {
          en: 'Bend the elbows until the hands are past your forehead. Stretch slowly, as if through water.',
          nl: 'Buig je ellebogen tot je handen voorbij je voorhoofd zijn. Strek traag, als door water.',
          ru: 'Согните локти, уводя кисти за лоб. Выпрямляйте медленно, словно в воде.',
        },
        {
          en: 'The elbows keep pointing at the ceiling, shoulder-width apart.',
          nl: 'Je ellebogen blijven op schouderbreedte naar het plafond wijzen.',
          ru: 'Локти смотрят в потолок и не расходятся шире плеч.',
        },
        'same',
      ],
    },
  },
  {
    id: 'kneeling-push-up-with-port-de-bras',
    level: 'intermediate',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['arms', 'core'],
    cautions: ['wrists', 'knees'],
    title: { en: 'Push-up and open', nl: 'Opdrukken en openen', ru: 'Отжимание с раскрытием руки' },
    aliases: ['pompes', 'press-up', 'push up', 'отжимания с колен'],
    termIds: ['allonge'],
    setup: {
      en: 'On hands and knees, walk the knees back until your body slopes in one line.',
      nl: 'Op handen en knieën. Zet je knieën naar achteren tot je één schuine lijn bent.',
      ru: 'Упор на ладони и колени, тело от колен до макушки в одну линию.',
    },
    cues: [
      {
        en: 'Lower, press up, and open the right arm to the side. Lower, press, and open the left.',
        nl: 'Zak, duw op en open je rechterarm opzij. Zak, duw op en open je linkerarm.',
        ru: 'Отожмитесь и раскройте правую руку в сторону. Ещё раз, и левую.',
      },
      {
        en: 'Hips travel with the chest, and stay level when the hand lifts.',
        nl: 'Je heupen gaan met je borst mee en blijven recht als je hand loskomt.',
        ru: 'Таз движется вместе с грудью и не заваливается, когда рука поднята.',
      },
      {
        en: 'One arm is strong so that the other can be light.',
        nl: 'De ene arm is sterk, zodat de andere licht kan zijn.',
        ru: 'Одна рука сильная, чтобы другая была лёгкой.',
      },
    ],
    easier: {
      en: 'Turn it over: lie on your back and press towards the ceiling.',
      nl: 'Draai het om: ga op je rug liggen en duw naar het plafond.',
      ru: 'Перевернитесь: лягте на спину и выжимайте руки к потолку.',
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 40, pitch: 8 },
      alternateView: { yaw: 85 },
      poster: 6,
      keys: alternating(8, [
        at(0, plank.onKnees),
        at(2, { ...plank.onKnees, ...legs({ ...plank.onKnees.rightLeg, knee: 26 }), ...arms(pushUpArm) }),
        at(4, plank.onKnees),
        at(
          5.75,
          { ...plank.onKnees, rightArm: { ...arm.allongeSide, reach: [1, 0.4, 0.1], inRoom: true }, head: gaze.right },
          { hold: 0.5 },
        ),
      ]),
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        view: { yaw: 172, pitch: 22 },
        alternateView: 'side',
        keys: alternating(8, [
          at(0, supinePress),
          at(2, { ...supinePress, ...arms(arm.bent([1, -0.7, 0.05], [0, 0, 1], [0, -1, 0])) }),
          at(4, supinePress),
          at(
            5.75,
            { ...supinePress, rightArm: { ...arm.side, reach: [1, -0.1, 0.25] }, head: gaze.right },
            { hold: 0.5 },
          ),
        ]),
      },
      setup: {
        en: 'Lie on your back, feet flat, with your hands high above your chest.',
        nl: 'Lig op je rug, voeten plat, met je handen hoog boven je borst.',
        ru: 'Лягте на спину, стопы на полу, прямые руки над грудью.',
      },
      cues: [
        {
          en: 'Lower the elbows, press up, and open the right arm to the side. Lower, press, and open the left.',
          nl: 'Laat je ellebogen zakken, duw op en open je rechterarm. Zak, duw op en open je linkerarm.',
          ru: 'Опустите локти, выжмите вверх и раскройте правую руку. Ещё раз, и левую.',
        },
        {
          en: 'Both shoulder blades stay on the floor as the arm opens.',
          nl: 'Beide schouderbladen blijven op de vloer als je arm opengaat.',
          ru: 'Рука раскрывается, а обе лопатки остаются на полу.',
        },
        {
          en: 'Press as if the air were heavy, and open lightly.',
          nl: 'Duw alsof de lucht zwaar is, en open heel licht.',
          ru: 'Выжимайте с усилием, а раскрывайте легко.',
        },
      ],
    },
  },
  {
    id: 'reverse-table-with-port-de-bras',
    level: 'advanced',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['arms', 'core', 'hips'],
    cautions: ['wrists'],
    title: { en: 'Table lift with one arm', nl: 'Tafelstand op één arm', ru: '«Стол» с опорой на одну руку' },
    aliases: ['reverse tabletop', 'crab reach', 'port de bras', 'обратная планка'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Sit with your feet flat and your hands behind your hips.',
      nl: 'Zit met je voeten plat en je handen achter je heupen.',
      ru: 'Сядьте, стопы на полу, ладони позади таза.',
    },
    cues: [
      {
        en: 'Lift the hips and carry the right arm up to the ceiling. Lower with control, then the left arm.',
        nl: 'Til je heupen op en breng je rechterarm naar het plafond. Zak beheerst, en dan je linkerarm.',
        ru: 'Поднимите таз и вытяните правую руку к потолку. Плавно сядьте, затем с левой рукой.',
      },
      {
        en: 'Push out of the supporting shoulder, and keep that elbow unlocked.',
        nl: 'Hang niet in je steunschouder en overstrek je elleboog niet.',
        ru: 'Не провисайте в опорном плече и не переразгибайте локоть.',
      },
      {
        en: 'However hard the work, the top hand stays soft.',
        nl: 'Hoe zwaar het ook is, je bovenste hand blijft zacht.',
        ru: 'Как бы ни было трудно, верхняя кисть остаётся мягкой.',
      },
    ],
    easier: {
      en: 'Lie on your back and lift into a bridge, with no weight on the hands.',
      nl: 'Ga op je rug liggen en maak een bruggetje, zonder op je handen te steunen.',
      ru: 'Лягте на спину и поднимайтесь в полумост, без опоры на ладони.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'side',
      alternateView: { yaw: 140, pitch: 20 },
      poster: 4,
      keys: alternating(8, [
        at(0, seatedOnHands),
        through(1.5, { ...seatedOnHands, rightArm: arm.front }),
        at(3.5, { ...plank.reverseTable, rightArm: armToCeiling }, { hold: 1 }),
        through(6.5, { ...seatedOnHands, rightArm: arm.front }),
      ]),
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: {
        keys: alternating(8, [
          at(0, lie.kneesBent, { hold: 0.5 }),
          at(3.5, { ...lie.bridge, rightArm: { ...armToCeiling, reach: [0, -0.3, 1] } }, { hold: 1 }),
        ]),
      },
      setup: {
        en: 'Lie on your back, feet flat, arms by your sides.',
        nl: 'Lig op je rug, voeten plat, armen langs je lichaam.',
        ru: 'Лягте на спину, стопы на полу.',
      },
      cues: [
        'same',
        {
          en: 'Rest on your shoulder blades, with no weight on the neck.',
          nl: 'Steun op je schouderbladen en niet op je nek.',
          ru: 'Опирайтесь на лопатки, а не на шею.',
        },
        'same',
      ],
    },
  },
  {
    id: 'kneeling-swan',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['arms', 'back', 'legs'],
    cautions: ['knees', 'back'],
    title: { en: 'The swan folds her wings', nl: 'De zwaan vouwt haar vleugels', ru: 'Лебедь складывает крылья' },
    aliases: ['la mort du cygne', 'dying swan', 'stervende zwaan', 'умирающий лебедь'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Kneel on the left knee and stretch the right leg in front.',
      nl: 'Kniel op je linkerknie en strek je rechterbeen naar voren.',
      ru: 'Встаньте на левое колено, правую ногу вытяните вперёд.',
    },
    cues: [
      {
        en: 'Lift the wings high. Sink towards your heel and fold, wrists crossed over the leg. Rise, and let the wings fall.',
        nl: 'Til je vleugels hoog. Zak naar je hiel en buig voorover, polsen gekruist. Kom omhoog en laat je vleugels dalen.',
        ru: 'Поднимите крылья. Опуститесь к пятке и склонитесь, скрестив запястья. Поднимитесь и опустите крылья.',
      },
      {
        en: 'Brake with the thigh, so you never drop onto the heel.',
        nl: 'Rem met je bovenbeen, zodat je niet op je hiel ploft.',
        ru: 'Сдерживайте спуск бедром, не падайте на пятку.',
      },
      {
        en: 'Wings up, and fold over the left leg. The head bows last.',
        nl: 'Vleugels omhoog en buig over je linkerbeen. Je hoofd buigt als laatste.',
        ru: 'Взмах, и наклон к левой ноге. Голова опускается последней.',
      },
      {
        en: 'Let the last movement fade out through your fingers.',
        nl: 'Laat de laatste beweging wegsterven in je vingers.',
        ru: 'Пусть движение затихнет в самых кончиках пальцев.',
      },
    ],
    easier: {
      en: 'Sit on the floor with your legs in front, and bow only a little.',
      nl: 'Ga op de vloer zitten met je benen naar voren en buig maar een beetje.',
      ru: 'Сядьте на пол, ноги вперёд, и склоняйтесь совсем немного.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: 48, pitch: 6 },
      alternateView: { yaw: 88 },
      poster: 7,
      keys: [
        at(0, swanKneel),
        through(1.5, { ...swanKneel, ...arms(createRisingSwanArm(0)) }),
        at(3, { ...swanKneel, ...arms(swanArm.high), upperBack: { forward: -14 }, head: gaze.up }),
        through(5, swanHalfFold),
        at(7, swanFold, { hold: 1.5 }),
        through(10.25, swanHalfFold),
        through(12, { ...swanKneel, ...arms(swanArm.high) }),
        through(14, { ...swanKneel, ...arms(createFallingSwanArm(0.1)), head: gaze.left }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        view: { yaw: -48, pitch: 14 },
        alternateView: { yaw: -88 },
        keys: [
          at(0, seatedSwan),
          through(1.5, { ...seatedSwan, ...arms(createRisingSwanArm(0)) }),
          at(3, { ...seatedSwan, ...arms(swanArm.high), head: gaze.up }),
          at(
            7,
            {
              ...seatedSwan,
              ...arms(swanArm.crossedAbove, swanArm.crossedBelow),
              pelvis: { forward: 8 },
              ...spine({ forward: 22 }),
              head: { forward: 18 },
            },
            { hold: 1.5 },
          ),
          through(12, { ...seatedSwan, ...arms(swanArm.high) }),
          through(14, { ...seatedSwan, ...arms(createFallingSwanArm(0.1)), head: gaze.left }),
        ],
      },
      setup: {
        en: 'Sit with the right leg long and the left knee a little bent.',
        nl: 'Zit met je rechterbeen lang en je linkerknie licht gebogen.',
        ru: 'Сядьте: правая нога вытянута, левая слегка согнута.',
      },
      cues: [
        {
          en: 'Lift the wings high. Bow your head and cross the wrists over the leg. Grow tall, and let the wings fall.',
          nl: 'Til je vleugels hoog. Buig je hoofd en kruis je polsen boven je been. Richt je op en laat je vleugels dalen.',
          ru: 'Поднимите крылья. Склоните голову, скрестив запястья над ногой. Выпрямитесь и опустите крылья.',
        },
        {
          en: 'The bow is small. Your waist stays lifted.',
          nl: 'De buiging is klein. Je taille blijft lang.',
          ru: 'Наклон небольшой, поясница не оседает.',
        },
        {
          en: 'Left leg long now. Wings up, and bow softly over it.',
          nl: 'Nu is je linkerbeen lang. Vleugels omhoog en buig er zacht naartoe.',
          ru: 'Теперь вытянута левая нога. Взмах, и мягкий поклон.',
        },
        'same',
      ],
    },
  },
];
