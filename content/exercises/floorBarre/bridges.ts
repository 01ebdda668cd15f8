import type { ExerciseEntry } from '../../entry';
import { at, leg, legs, lie, mirror, through, type Pose } from '../../poses';
import { createLeg } from '../../poses/floorWork';

const heelsNearSeat: Pose = { ...lie.kneesBent, ...legs({ ...leg.hooked, lift: 62, knee: 130 }) };
const highBridge: Pose = { ...lie.bridge, ...legs({ ...leg.hooked, lift: 0, knee: 115 }) };
const bridgeOnDemiPointe: Pose = { ...highBridge, ...legs({ ...highBridge.rightLeg, heel: 52 }) };
const bridgeKneeUp: Pose = { ...lie.bridge, rightLeg: { ...leg.tabletop, lift: 72, point: 1 } };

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
      poster: 3,
      keys: [
        at(0, lie.kneesBent),
        through(1, { ...lie.kneesBent, tuck: 12 }),
        at(3, lie.bridge, { hold: 2 }),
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
    termIds: ['releve'],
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
      en: 'Raise one heel at a time, and come down if a calf cramps.',
      nl: 'Hef één hiel tegelijk en kom omlaag als je kuit verkrampt.',
      ru: 'Поднимайте пятки по одной. Если сводит икру, опуститесь.',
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
      en: 'Lie on your back with your knees bent and your feet close together.',
      nl: 'Ga op je rug liggen, knieën gebogen, voeten dicht bij elkaar.',
      ru: 'Лягте на спину, колени согнуты, стопы близко друг к другу.',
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
      en: 'Do the leg movement with your hips on the floor.',
      nl: 'Doe de beenbeweging met je heupen op de vloer.',
      ru: 'Выполняйте движение ногой, не поднимая таз.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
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
  },
];
