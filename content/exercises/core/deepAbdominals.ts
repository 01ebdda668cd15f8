import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, lie, through, type Pose } from '../../poses';
import { OVERHEAD_VIEW } from '../../poses/floorWork';

const armsOpen: Pose = { ...lie.kneesBent, ...arms(arm.side) };
const armsRounded: Pose = { ...lie.kneesBent, ...arms(arm.front), tuck: 5 };
const heelExtended: Pose = { ...lie.kneesBent, rightLeg: { ...leg.long, point: -0.8 } };
const heelDrawnIn: Pose = {
  ...lie.kneesBent,
  rightLeg: { lift: 50, toward: 2, knee: 100, point: -0.4, floor: 'foot' },
};
const toeTap: Pose = { ...lie.tabletop, rightLeg: { lift: 50, knee: 90, point: 1, floor: 'foot' } };
const tabletopArmsUp: Pose = { ...lie.tabletop, ...arms(arm.forward) };
const oppositeLimbsExtended: Pose = {
  ...tabletopArmsUp,
  rightLeg: { lift: 32, point: 1 },
  leftArm: arm.straight([0.1, 1, 0.3], [-1, 0, 0]),
};
const kneePress: Pose = {
  ...lie.kneesBent,
  rightLeg: { ...leg.tabletop, lift: 108, toward: -4, knee: 106 },
  leftArm: arm.on('knee', 'right'),
};

export const DEEP_ABDOMINALS: ExerciseEntry[] = [
  {
    id: 'breath-and-deep-abdominals',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: [],
    isFree: true,
    title: { en: 'Finding your centre', nl: 'Je centrum vinden', ru: 'Дыхание и мышцы центра' },
    aliases: ['core breathing', 'transverse abdominis', 'diepe buikspieren', 'поперечная мышца живота'],
    setup: {
      en: 'Lie on your back, knees bent, arms rounded above your ribs.',
      nl: 'Ga op je rug liggen, knieën gebogen, armen rond boven je ribben.',
      ru: 'Лягте на спину, согните ноги, руки округлите над рёбрами.',
    },
    cues: [
      {
        en: 'Breathe in and open your arms. Breathe out slowly and close them.',
        nl: 'Adem in en open je armen. Adem langzaam uit en sluit ze.',
        ru: 'Вдох, раскройте руки. Долгий выдох, и соберите их.',
      },
      {
        en: 'As the air leaves, let the low belly sink, like a belt drawn in one notch.',
        nl: 'Laat bij het uitademen je onderbuik zakken, als een riem die een gaatje strakker gaat.',
        ru: 'На выдохе подтяните низ живота, будто затянули пояс на одну дырочку.',
      },
      {
        en: 'Your jaw and buttocks stay loose. Never hold the breath.',
        nl: 'Je kaken en billen blijven los. Houd je adem niet in.',
        ru: 'Челюсть и ягодицы расслаблены. Не задерживайте дыхание.',
      },
      {
        en: 'That gentle firmness is your centre. Every step starts from it.',
        nl: 'Die zachte stevigheid is je centrum. Daar begint elke pas.',
        ru: 'Эта мягкая собранность и есть ваш центр. С него начинается любое движение.',
      },
    ],
    easier: {
      en: 'Rest your hands on your belly and breathe at your own pace.',
      nl: 'Leg je handen op je buik en adem in je eigen tempo.',
      ru: 'Положите ладони на живот и дышите в своём темпе.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 150, pitch: 16 },
      alternateView: { yaw: 90, pitch: 6 },
      poster: 1.5,
      keys: [at(0, armsRounded), at(1.5, armsOpen), at(3.75, armsRounded, { hold: 0.25 })],
    },
  },
  {
    id: 'heel-slides',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Heel slides', nl: 'Hiel wegschuiven', ru: 'Скольжение пяткой' },
    aliases: ['leg slides', 'onderbuik', 'нижний пресс'],
    setup: {
      en: 'Lie on your back with both feet flat and your arms beside you.',
      nl: 'Ga op je rug liggen met beide voeten plat en je armen naast je.',
      ru: 'Лягте на спину, обе стопы на полу, руки вдоль тела.',
    },
    cues: [
      {
        en: 'Slide the right heel away until the leg is long. Draw it home, and change.',
        nl: 'Schuif je rechterhiel weg tot je been lang is. Haal hem terug en wissel.',
        ru: 'Скользите правой пяткой, пока нога не выпрямится. Верните и смените ногу.',
      },
      {
        en: 'Breathe out as it goes, and keep the lower back just as it is.',
        nl: 'Adem uit bij het wegschuiven en houd je onderrug precies zoals hij ligt.',
        ru: 'Вытягивайте ногу на выдохе, поясница неподвижна.',
      },
      {
        en: 'Picture a glass of water on your belly, perfectly still.',
        nl: 'Stel je een glas water voor op je buik, zonder één rimpeling.',
        ru: 'Представьте на животе стакан, и вода в нём даже не дрожит.',
      },
      {
        en: 'Quiet work, and it reaches the deepest muscles.',
        nl: 'Het lijkt weinig, maar je traint juist je diepste spieren.',
        ru: 'Движение неброское, зато работают самые глубокие мышцы.',
      },
    ],
    easier: {
      en: 'Slide only halfway out.',
      nl: 'Schuif maar tot halverwege.',
      ru: 'Скользите только до середины пути.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 70, pitch: 20 },
      alternateView: OVERHEAD_VIEW,
      poster: 12,
      keys: alternating(8, [
        at(0, lie.kneesBent),
        through(1, heelDrawnIn),
        at(4, heelExtended),
        through(7, heelDrawnIn),
      ]),
    },
  },
  {
    id: 'hand-and-knee-press',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: [],
    title: { en: 'Hand against knee', nl: 'Hand tegen knie', ru: 'Упор ладонью в колено' },
    aliases: ['abdominal press', 'isometric', 'buikspieren', 'статика на пресс'],
    setup: {
      en: 'Lie down with your knees bent. Your head stays on the floor.',
      nl: 'Ga liggen met gebogen knieën. Je hoofd blijft op de vloer.',
      ru: 'Лягте на спину и согните ноги. Голова всё время на полу.',
    },
    cues: [
      {
        en: 'Lift the right knee and press your left hand against it. Hold. Lower, and change.',
        nl: 'Til je rechterknie op en duw je linkerhand ertegen. Houd vast. Zak en wissel.',
        ru: 'Поднимите правое колено и упритесь в него левой ладонью. Держите. Теперь наоборот.',
      },
      {
        en: 'Hand and leg push equally hard, so that neither wins.',
        nl: 'Hand en been duwen even hard, zodat geen van beide wint.',
        ru: 'Рука и нога давят одинаково: никто не побеждает.',
      },
      {
        en: 'Breathe out for the whole press, and keep your neck relaxed.',
        nl: 'Blaas uit zolang je duwt, met een ontspannen nek.',
        ru: 'Выдыхайте всё время, пока давите. Шея свободна.',
      },
      {
        en: 'Feel the belly firm up by itself. No sit-up needed.',
        nl: 'Voel hoe je buik vanzelf stevig wordt. Daar is geen sit-up voor nodig.',
        ru: 'Чувствуете, как живот включается сам? И никаких скручиваний.',
      },
    ],
    easier: {
      en: 'Press lightly, for one short breath.',
      nl: 'Duw licht, één korte uitademing lang.',
      ru: 'Давите слегка, на один короткий выдох.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: 92, pitch: 28 },
      alternateView: { yaw: 150, pitch: 36 },
      poster: 4,
      keys: alternating(8, [at(0, lie.kneesBent), at(2, kneePress, { hold: 4 })]),
    },
  },
  {
    id: 'tabletop-toe-taps',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: [],
    isFree: true,
    title: { en: 'Toe dips', nl: 'Tenen tikken in ruglig', ru: 'Касания пола носком' },
    aliases: ['toe taps', 'piqué', 'onderbuik', 'нижний пресс'],
    setup: {
      en: 'On your back, lift one leg at a time until your shins are level.',
      nl: 'Ga op je rug liggen en til je gebogen benen één voor één op, knieën boven je heupen.',
      ru: 'Лёжа на спине, по очереди поднимите согнутые ноги: колени над тазом.',
    },
    cues: [
      {
        en: 'Dip the right toes to the floor, and lift. Now the left.',
        nl: 'Tik met de tenen van je rechtervoet de vloer aan en kom terug. Nu links.',
        ru: 'Коснитесь пола правым носком и поднимите ногу. Теперь левым.',
      },
      {
        en: 'Move from the hip. The bend in the knee does not change.',
        nl: 'Beweeg vanuit je heup. Je knie houdt zijn rechte hoek.',
        ru: 'Движение идёт от бедра, в колене всё тот же прямой угол.',
      },
      {
        en: 'If your back starts to arch, do not go so low.',
        nl: 'Trekt je rug hol, ga dan minder laag.',
        ru: 'Если поясница начинает прогибаться, не опускайте ногу так низко.',
      },
      {
        en: 'So lightly, as if testing cold water.',
        nl: 'Heel licht, alsof je voelt of het water koud is.',
        ru: 'Легко-легко, будто пробуете холодную воду.',
      },
    ],
    easier: {
      en: 'Keep one foot on the floor and lift the other.',
      nl: 'Laat één voet op de vloer staan en til de andere op.',
      ru: 'Оставьте одну стопу на полу и поднимайте другую.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 5,
      view: 'side',
      alternateView: { yaw: 125, pitch: 36 },
      poster: 3,
      keys: alternating(2, [at(0, lie.tabletop), at(1, toeTap)]),
    },
  },
  {
    id: 'opposite-arm-and-leg-on-the-back',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: [],
    isFree: true,
    title: { en: 'Long diagonal on the back', nl: 'Lange diagonaal op je rug', ru: 'Диагональ лёжа на спине' },
    aliases: ['dead bug', 'мёртвый жук'],
    setup: {
      en: 'Lie on your back, arms to the ceiling, knees bent above your hips.',
      nl: 'Ga op je rug liggen, armen naar het plafond, knieën gebogen boven je heupen.',
      ru: 'Лягте на спину, руки к потолку, согнутые колени над тазом.',
    },
    cues: [
      {
        en: 'Reach the right leg away and the left arm overhead. Come back, and swap.',
        nl: 'Strek je rechterbeen weg en je linkerarm langs je oor. Kom terug en wissel.',
        ru: 'Вытяните правую ногу вперёд, а левую руку назад. Вернитесь и смените стороны.',
      },
      {
        en: 'Keep the back of your ribs on the floor as the arm travels.',
        nl: 'Houd de achterkant van je ribben op de vloer als je arm weggaat.',
        ru: 'Рука уходит назад, а рёбра остаются на полу.',
      },
      {
        en: 'The other knee waits right above its hip.',
        nl: 'Je andere knie blijft recht boven je heup.',
        ru: 'Второе колено остаётся точно над тазом.',
      },
      {
        en: 'If arms and legs get muddled, smile and catch the next one.',
        nl: 'Raak je in de war met armen en benen? Lach erom en pak de volgende.',
        ru: 'Перепутали руку и ногу? Улыбнитесь и вступайте со следующего раза.',
      },
    ],
    easier: {
      en: 'Move only the legs, and aim them higher.',
      nl: 'Beweeg alleen je benen en richt ze hoger.',
      ru: 'Двигайте только ногами и направляйте их выше.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 12,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: 125, pitch: 24 },
      poster: 3,
      keys: alternating(6, [at(0, tabletopArmsUp), at(2.5, oppositeLimbsExtended, { hold: 1 })]),
    },
  },
];
