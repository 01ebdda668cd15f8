import type { ExerciseEntry } from '../../entry';
import { at, leg, legs, lie, mirror, through, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';

const heelsNearSeat: Pose = { ...lie.kneesBent, ...legs({ ...leg.hooked, lift: 62, knee: 130 }) };
const halfRolledBridge: Pose = {
  ...lie.bridge,
  ...legs({ ...leg.hooked, lift: 36, knee: 103 }),
  tuck: 24,
  upperBack: { forward: 6 },
  head: { forward: 16 },
};
const highBridge: Pose = { ...lie.bridge, ...legs({ ...leg.hooked, lift: 0, knee: 115 }) };
const bridgeOnDemiPointe: Pose = { ...highBridge, ...legs({ ...highBridge.rightLeg, heel: 52 }) };
const bridgeKneeUp: Pose = { ...lie.bridge, rightLeg: { ...leg.tabletop, lift: 72, point: 1 } };
const heelsRaisedHipsDown: Pose = { ...heelsNearSeat, ...legs({ ...heelsNearSeat.rightLeg, lift: 70, heel: 38 }) };
const bridgeOneHeelUp: Pose = { ...highBridge, rightLeg: { ...bridgeOnDemiPointe.rightLeg, lift: 8 } };
const kneeUpHipsDown: Pose = { ...lie.kneesBent, rightLeg: { ...leg.tabletop, point: 1 } };
const legUpHipsDown: Pose = { ...lie.kneesBent, rightLeg: createLeg({ flexion: 80, abduction: 1, turnout: 40 }) };

export const BRIDGES: ExerciseEntry[] = [
  {
    id: 'rolling-bridge',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'back', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Rolling bridge', nl: 'Bruggetje', ru: 'Плечевой мост' },
    aliases: ['glute bridge', 'bruggetje', 'ягодичный мостик'],
    setup: {
      en: 'Lie on your back, knees bent, feet hip-width apart.',
      nl: 'Ga op je rug liggen, knieën gebogen, voeten op heupbreedte.',
      ru: 'Лягте на спину, колени согнуты, стопы на ширине таза.',
    },
    cues: [
      {
        en: 'Curl the tailbone and peel your back off the floor. Stay, then roll down.',
        nl: 'Kantel je bekken en rol je rug van de vloer. Blijf even en rol terug.',
        ru: 'Подкрутите копчик и плавно оторвите спину от пола. Задержитесь и опуститесь.',
      },
      {
        en: 'Stop at a straight line from shoulders to knees, with no weight on the neck.',
        nl: 'Stop bij een rechte lijn van schouders tot knieën, zonder druk op je nek.',
        ru: 'Поднимайтесь до прямой линии от плеч до колен, не опираясь на шею.',
      },
      {
        en: 'Lay the spine down like a string of pearls.',
        nl: 'Leg je wervels neer als een parelsnoer.',
        ru: 'Укладывайте позвонки, как нитку жемчуга.',
      },
    ],
    easier: {
      en: "Lift the hips only a hand's width.",
      nl: 'Til je heupen maar een handbreedte op.',
      ru: 'Поднимайте таз лишь на ширину ладони.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'side',
      alternateView: { yaw: 120, pitch: 44 },
      poster: 3,
      keys: [
        at(0, lie.kneesBent),
        through(1, { ...lie.kneesBent, tuck: 12 }),
        through(2, halfRolledBridge),
        at(3, lie.bridge, { hold: 2 }),
        through(6, halfRolledBridge),
        through(7, { ...lie.kneesBent, tuck: 12 }),
      ],
    },
  },
  {
    id: 'bridge-with-releve',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: [],
    title: { en: 'Bridge with relevé', nl: 'Brug met relevé', ru: 'Мост с релеве' },
    aliases: ['bridge heel raises', 'demi-pointe', 'мостик на полупальцах'],
    termIds: ['demi-pointe'],
    setup: {
      en: 'Lie on your back, knees bent, with your heels close to your seat.',
      nl: 'Ga op je rug liggen, knieën gebogen, hielen dicht bij je billen.',
      ru: 'Лягте на спину, согните ноги и поставьте пятки поближе к тазу.',
    },
    cues: [
      {
        en: 'Lift your hips. Raise both heels and lower them, twice. Then roll down.',
        nl: 'Til je heupen op. Hef je hielen en laat ze zakken, twee keer. Rol dan af.',
        ru: 'Поднимите таз. Дважды встаньте на полупальцы и опустите пятки. Затем лягте.',
      },
      {
        en: 'When the heels go down, the hips stay up.',
        nl: 'Als je hielen zakken, blijven je heupen hoog.',
        ru: 'Пятки опускаются, а таз остаётся наверху.',
      },
      {
        en: 'Press through the big toes, so the ankles do not roll out.',
        nl: 'Houd druk op je grote tenen, zodat je enkels niet naar buiten zwikken.',
        ru: 'Опирайтесь на большие пальцы, не заваливайте стопы на мизинцы.',
      },
      {
        en: 'The whole back of the leg is working. Your rises will thank you.',
        nl: 'De hele achterkant van je been werkt. Dat merk je straks in je relevés.',
        ru: 'Работает вся задняя поверхность ног. В релеве это пригодится.',
      },
    ],
    easier: {
      en: 'Bridge with flat feet, then raise the heels once your hips are down.',
      nl: 'Maak de brug op platte voeten en hef je hielen pas als je heupen weer liggen.',
      ru: 'Делайте мост на полной стопе, а пятки поднимайте, уже опустив таз.',
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'side',
      poster: 5,
      alternateView: 'feet',
      keys: [
        at(0, heelsNearSeat),
        at(3, highBridge, { hold: 0.5 }),
        at(5, bridgeOnDemiPointe, { hold: 0.5 }),
        at(7, highBridge, { hold: 0.5 }),
        at(9, bridgeOnDemiPointe, { hold: 0.5 }),
        at(11, highBridge, { hold: 1 }),
        at(15, heelsNearSeat, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        poster: 9,
        keys: [
          at(0, heelsNearSeat),
          at(3, highBridge, { hold: 1 }),
          at(7, heelsNearSeat, { hold: 0.5 }),
          at(9, heelsRaisedHipsDown, { hold: 0.5 }),
          at(11, heelsNearSeat, { hold: 0.5 }),
          at(13, heelsRaisedHipsDown, { hold: 0.5 }),
          at(15, heelsNearSeat, { hold: 1 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Lift your hips, and roll down. Now raise both heels and lower them, twice.',
          nl: 'Til je heupen op en rol af. Hef nu je hielen en laat ze zakken, twee keer.',
          ru: 'Поднимите таз и опуститесь. Теперь дважды поднимите и опустите пятки.',
        },
        {
          en: 'One thing at a time: first the hips, then the heels.',
          nl: 'Eén ding tegelijk: eerst je heupen, dan je hielen.',
          ru: 'Всё по очереди: сначала таз, потом пятки.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'marching-bridge',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: [],
    title: { en: 'Marching bridge', nl: 'Marcheren in de brug', ru: 'Мостик с шагами' },
    aliases: ['bridge march', 'bruggetje', 'ягодичный мостик'],
    setup: {
      en: 'Lie on your back, knees bent, arms firm on the floor.',
      nl: 'Ga op je rug liggen, knieën gebogen, armen stevig op de vloer.',
      ru: 'Лягте на спину, согните колени, руки прижмите к полу.',
    },
    cues: [
      {
        en: 'Hips up. Lift the right knee, and place the foot. Now the left. And roll down.',
        nl: 'Heupen omhoog. Til je rechterknie op en zet je voet terug. Nu links. En rol af.',
        ru: 'Таз вверх. Поднимите правое колено, поставьте стопу. Теперь левое. И опуститесь.',
      },
      {
        en: 'Push into the standing heel before the other foot leaves the floor.',
        nl: 'Duw in de hiel die blijft staan, voordat je andere voet loskomt.',
        ru: 'Упритесь опорной пяткой, прежде чем оторвать вторую стопу.',
      },
      {
        en: 'There is a full tray on your hips, and you are not spilling a drop.',
        nl: 'Er staat een vol dienblad op je heupen, en je morst geen druppel.',
        ru: 'Представьте на животе поднос с чашками. Не пролейте ни капли.',
      },
    ],
    easier: {
      en: 'Keep the toes down and lift only the heel.',
      nl: 'Laat je tenen staan en til alleen je hiel op.',
      ru: 'Отрывайте только пятку, оставляя носок на полу.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: 125, pitch: 36 },
      poster: 4,
      keys: [
        at(0, lie.kneesBent),
        at(2, lie.bridge),
        at(4, bridgeKneeUp),
        at(6, lie.bridge),
        at(8, mirror(bridgeKneeUp)),
        at(10, lie.bridge, { hold: 1 }),
        at(14, lie.kneesBent, { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        alternateView: 'feet',
        keys: [
          at(0, heelsNearSeat),
          at(2, highBridge),
          at(4, bridgeOneHeelUp),
          at(6, highBridge),
          at(8, mirror(bridgeOneHeelUp)),
          at(10, highBridge, { hold: 1 }),
          at(14, heelsNearSeat, { hold: 2 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Hips up. Peel the right heel off the floor, and lower it. Now the left. And roll down.',
          nl: 'Heupen omhoog. Til je rechterhiel op en zet hem terug. Nu de linker. En rol af.',
          ru: 'Таз вверх. Оторвите от пола правую пятку и опустите. Теперь левую. И лягте.',
        },
        {
          en: 'All ten toes stay on the floor, so you always have two supports.',
          nl: 'Al je tenen blijven op de vloer, dus je steunt steeds op twee voeten.',
          ru: 'Носки остаются на полу, так что у вас всегда две опоры.',
        },
        'same',
      ],
    },
  },
  {
    id: 'bridge-with-developpe',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: [],
    title: { en: 'Bridge with développé', nl: 'Brug met développé', ru: 'Мост с девлоппе' },
    aliases: ['single-leg bridge', 'shoulder bridge', 'мостик на одной ноге'],
    termIds: ['developpe'],
    setup: {
      en: 'Lie on your back with your knees bent and your feet flat.',
      nl: 'Lig op je rug met je knieën gebogen en je voeten plat op de vloer.',
      ru: 'Лягте на спину, согните колени и поставьте стопы на пол.',
    },
    cues: [
      {
        en: 'Bridge up. Right knee in, and unfold to the ceiling. Lower the leg, lift it, fold, and roll down.',
        nl: 'Kom in de brug. Rechterknie in en strek omhoog. Been omlaag, weer op, buig, en rol af.',
        ru: 'Мост. Правое колено к себе, ногу в потолок. Опустите её, поднимите, согните и лягте.',
      },
      {
        en: 'The leg comes down to the other knee. The hip does not follow it.',
        nl: 'Je been zakt tot naast je andere knie. Je heup zakt niet mee.',
        ru: 'Нога опускается до второго колена, а таз за ней не идёт.',
      },
      {
        en: 'Up again, and unfold the left. Rest on your shoulder blades, never your neck.',
        nl: 'Weer omhoog, en strek links uit. Steun op je schouderbladen, nooit op je nek.',
        ru: 'Снова вверх, раскройте левую. Опора на лопатки, а не на шею.',
      },
      {
        en: 'One leg carries you so that the other can dance.',
        nl: 'Het ene been draagt je, zodat het andere kan dansen.',
        ru: 'Одна нога держит, чтобы другая могла танцевать.',
      },
    ],
    easier: {
      en: 'Bridge on both feet, then do the leg movement with your hips on the floor.',
      nl: 'Maak de brug op twee voeten en doe de beenbeweging met je heupen op de vloer.',
      ru: 'Делайте мост на двух ногах, а движение ногой — опустив таз на пол.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: 150, pitch: 24 },
      poster: 5,
      keys: [
        at(0, lie.kneesBent),
        at(2, lie.bridge),
        through(3.5, bridgeKneeUp),
        at(5, { ...lie.bridge, rightLeg: createLeg({ flexion: 70 }) }, { hold: 0.5 }),
        at(7.5, { ...lie.bridge, rightLeg: createLeg({ flexion: 4, abduction: 1 }) }),
        at(9.5, { ...lie.bridge, rightLeg: createLeg({ flexion: 70 }) }),
        through(11, bridgeKneeUp),
        at(12.5, lie.bridge),
        at(15, lie.kneesBent, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        poster: 8,
        keys: [
          at(0, lie.kneesBent),
          at(2, lie.bridge, { hold: 0.5 }),
          at(5, lie.kneesBent),
          through(6.5, kneeUpHipsDown),
          at(8, legUpHipsDown, { hold: 0.5 }),
          at(10.5, { ...lie.kneesBent, rightLeg: createLeg({ flexion: 50, abduction: 1, turnout: 40 }) }),
          at(12.5, legUpHipsDown),
          through(14, kneeUpHipsDown),
          at(15.5, lie.kneesBent, { hold: 0.5 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Bridge up, and roll down. Right knee in, and unfold. Lower the leg, lift it, and fold.',
          nl: 'Kom in de brug en rol af. Rechterknie in en strek uit. Been omlaag, weer op, en buig.',
          ru: 'Мост, и лягте. Правое колено к себе, раскройте ногу. Опустите, поднимите, согните.',
        },
        {
          en: 'Lower the leg only as far as the other knee.',
          nl: 'Laat je been niet verder zakken dan je andere knie.',
          ru: 'Опускайте ногу не ниже второго колена.',
        },
        {
          en: 'Hips up and down again. Then the left leg unfolds, with your back at rest.',
          nl: 'Heupen weer op en neer. Dan strekt links uit, terwijl je rug rust.',
          ru: 'Снова таз вверх и вниз. Затем раскрывается левая нога, а спина отдыхает.',
        },
        {
          en: 'The floor carries you, so the leg is free to dance.',
          nl: 'De vloer draagt je, dus je been is vrij om te dansen.',
          ru: 'Вас держит пол, и нога может танцевать свободно.',
        },
      ],
    },
  },
];
