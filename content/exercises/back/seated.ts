import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, plank, sit, spine, through, type Pose } from '../../poses';

const softKneeSit: Pose = {
  ...sit.long,
  ...legs({ lift: 108, toward: 8, knee: 44, point: -0.3, floor: 'foot' }),
  ...arms(arm.on('knee')),
};
const seatedSlump: Pose = { ...softKneeSit, pelvis: { forward: -52 }, ...spine({ forward: 70 }) };

const seatedArmsOverhead: Pose = { ...sit.long, ...arms(arm.overhead) };
const seatedArmsWide: Pose = { ...sit.long, ...arms(arm.wide) };

const straddleArmsWide: Pose = { ...sit.long, ...legs({ ...leg.along(24), point: -0.6 }), ...arms(arm.wide) };
const sawTwist: Pose = { ...straddleArmsWide, ...spine({ turn: 50 }) };
const sawReach: Pose = {
  ...sawTwist,
  pelvis: { forward: 42 },
  ...spine({ forward: 30, right: 20, turn: 48 }),
  ...arms(arm.allongeBack, { ...arm.straight([-0.7, -0.22, 1], [0, -1, 0]), inRoom: true }),
};

const reverseTable: Pose = { ...plank.reverseTable, ...arms({ ...arm.palmDown, fingersToward: 45 }) };
const reverseTableSeat: Pose = {
  ...reverseTable,
  on: ['hips'],
  pelvis: { forward: 55 },
  ...legs({ ...reverseTable.rightLeg, lift: 45, knee: 95 }),
};

const softKneesArmsFirst: Pose = { ...softKneeSit, ...arms({ ...arm.front, reach: [0, -0.15, 1], inRoom: true }) };
const softKneesArmsOpen: Pose = { ...softKneeSit, ...arms(arm.wide) };

const softSawStart: Pose = {
  ...straddleArmsWide,
  ...legs({ ...softKneeSit.rightLeg, lift: 99, knee: 24, toward: 24, turnout: 24 }),
};
const softSawTwist: Pose = { ...softSawStart, ...spine({ turn: 24 }), head: { turn: 35 } };
const softSawReach: Pose = {
  ...softSawStart,
  pelvis: { forward: 21 },
  ...spine({ forward: 14, right: 8, turn: 24 }),
  ...arms(arm.allongeBack, arm.on('leg', 'right')),
};

export const SEATED: ExerciseEntry[] = [
  {
    id: 'seated-slump-and-grow',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['back', 'core'],
    cautions: [],
    title: { en: 'Up onto the sitting bones', nl: 'Boven op je zitbotten', ru: 'Перекаты таза сидя' },
    aliases: ['seated pelvic tilt', 'seated cat', 'bekken kantelen', 'наклон таза сидя'],
    setup: {
      en: 'Sit with your knees loosely bent and your hands on them.',
      nl: 'Ga zitten met licht gebogen knieën en leg je handen erop.',
      ru: 'Сядьте, слегка согните ноги и положите ладони на колени.',
    },
    cues: [
      {
        en: 'Roll back behind your sitting bones and curve. Roll up onto them and grow.',
        nl: 'Kantel je bekken achterover en maak je rond. Rol terug op je zitbotten en word lang.',
        ru: 'Откатите таз назад и округлитесь. Вернитесь на седалищные кости и вытянитесь.',
      },
      {
        en: 'The pelvis moves first, and the spine answers.',
        nl: 'Je bekken begint, je rug volgt.',
        ru: 'Начинает таз, а позвоночник откликается.',
      },
      {
        en: 'Use your back to sit up, with no pulling from the arms.',
        nl: 'Kom rechtop vanuit je rug, zonder met je armen te trekken.',
        ru: 'Выпрямляйтесь силой спины, не подтягивайтесь руками.',
      },
      {
        en: 'This is how to sit on any chair.',
        nl: 'Zo kun je op elke stoel zitten.',
        ru: 'Вот так и стоит сидеть на любом стуле.',
      },
    ],
    easier: {
      en: 'Sit on a chair, with your feet flat.',
      nl: 'Ga op een stoel zitten, met je voeten plat op de vloer.',
      ru: 'Сядьте на стул и поставьте стопы на пол.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      alternateView: { yaw: 45, pitch: 16 },
      poster: 6.5,
      keys: [
        at(0, softKneeSit),
        at(2.5, seatedSlump, { hold: 0.5 }),
        at(6, { ...softKneeSit, pelvis: { forward: 8 }, ...spine({ forward: -14 }) }, { hold: 1 }),
      ],
    },
  },
  {
    id: 'seated-hinge-arms-overhead',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['back', 'core', 'legs'],
    cautions: ['back'],
    title: { en: 'Seated flat back', nl: 'Rechte rug in langzit', ru: 'Прямая спина в наклоне сидя' },
    aliases: ['seated hinge', 'dandasana', 'langzit', 'наклон сидя'],
    setup: {
      en: 'Sit with straight legs and round your arms overhead.',
      nl: 'Ga zitten met gestrekte benen, armen rond boven je hoofd.',
      ru: 'Сядьте, вытяните ноги и округлите руки над головой.',
    },
    cues: [
      {
        en: 'Lean forward in one straight line. Open the arms there, sit up, and lift them again.',
        nl: 'Hel in één rechte lijn naar voren. Open daar je armen, kom rechtop en til ze weer op.',
        ru: 'Наклонитесь с ровной спиной. Раскройте руки, выпрямитесь и снова поднимите их.',
      },
      {
        en: 'Stop where the lower back would begin to round.',
        nl: 'Stop waar je onderrug rond wil worden.',
        ru: 'Остановитесь, как только поясница начнёт округляться.',
      },
      {
        en: 'Aim your breastbone beyond your toes.',
        nl: 'Richt je borstbeen voorbij je tenen.',
        ru: 'Тянитесь грудью дальше носков.',
      },
      {
        en: 'It looks small and it is hard work. Well done.',
        nl: 'Het lijkt klein, maar het is hard werken. Knap.',
        ru: 'С виду немного, а работа большая. Отлично.',
      },
    ],
    easier: {
      en: 'Bend your knees, lean less and take the arms no higher than your shoulders.',
      nl: 'Buig je knieën, hel minder ver en breng je armen niet hoger dan je schouders.',
      ru: 'Согните колени, наклоняйтесь меньше и не поднимайте руки выше плеч.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: { yaw: 54, pitch: 10 },
      alternateView: { yaw: 88, pitch: 10 },
      poster: 2.5,
      keys: [
        at(0, seatedArmsOverhead),
        at(2, { ...seatedArmsOverhead, pelvis: { forward: 34 } }, { hold: 1 }),
        at(4.5, { ...seatedArmsWide, pelvis: { forward: 34 } }),
        through(6.25, seatedArmsWide),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, softKneesArmsFirst),
          at(2, { ...softKneesArmsFirst, pelvis: { forward: 22 } }, { hold: 1 }),
          at(4.5, { ...softKneesArmsOpen, pelvis: { forward: 22 } }),
          through(6.25, softKneesArmsOpen),
        ],
      },
      setup: {
        en: 'Sit with bent knees and round your arms in front of you.',
        nl: 'Ga zitten met gebogen knieën, je armen rond voor je.',
        ru: 'Сядьте, согните колени и округлите руки перед собой.',
      },
      cues: [
        {
          en: 'Lean a little, in one straight line. Open the arms there, sit up, and round them again.',
          nl: 'Hel in één lijn iets naar voren. Open daar je armen, kom rechtop en maak ze weer rond.',
          ru: 'Чуть наклонитесь с ровной спиной. Раскройте руки, выпрямитесь и снова соберите их.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'seated-saw',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['back', 'core', 'legs'],
    cautions: ['back'],
    title: { en: 'The saw', nl: 'De zaag', ru: 'Пила' },
    aliases: ['Pilates saw', 'twist and reach', 'draaien en reiken', 'наклон с поворотом'],
    setup: {
      en: 'Sit with your legs in a narrow V and your arms out.',
      nl: 'Ga zitten met je benen in een smalle V, armen opzij.',
      ru: 'Сядьте, нешироко разведите ноги, руки в стороны.',
    },
    cues: [
      {
        en: 'Turn right and reach the left hand to the right foot. Sit up, and turn left.',
        nl: 'Draai naar rechts en reik met links naar je rechtervoet. Kom rechtop, en naar links.',
        ru: 'Поворот вправо, левая рука к правой стопе. Выпрямитесь и повернитесь влево.',
      },
      {
        en: 'Turn first, and only then bend.',
        nl: 'Eerst draaien, dan pas buigen.',
        ru: 'Сначала поворот и только потом наклон.',
      },
      {
        en: 'The opposite hip stays anchored to the floor.',
        nl: 'Je andere bil blijft zwaar op de vloer.',
        ru: 'Противоположная ягодица не отрывается от пола.',
      },
      {
        en: 'Breathe all the way out, and breathe in to come up.',
        nl: 'Adem helemaal uit, en adem in als je omhoogkomt.',
        ru: 'Выдыхайте до конца и поднимайтесь с новым вдохом.',
      },
    ],
    easier: {
      en: 'Soften the knees, turn less and reach only for the shin.',
      nl: 'Buig je knieën iets, draai minder ver en reik maar tot je scheenbeen.',
      ru: 'Смягчите колени, поворачивайтесь меньше и тянитесь только к голени.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 64, pitch: 28 },
      alternateView: { yaw: 0, pitch: 30 },
      poster: 4,
      keys: alternating(8, [
        through(0, straddleArmsWide),
        at(1.75, sawTwist),
        at(4, sawReach, { hold: 0.5 }),
        at(6.5, sawTwist),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 50, pitch: 30 },
        keys: alternating(8, [
          through(0, softSawStart),
          at(1.75, softSawTwist),
          at(4, softSawReach, { hold: 0.5 }),
          at(6.5, softSawTwist),
        ]),
      },
      setup: {
        en: 'Sit in a narrow V, with soft knees and your arms out.',
        nl: 'Zit in een smalle V met zachte knieën, armen opzij.',
        ru: 'Сядьте, чуть разведите и согните ноги, руки в стороны.',
      },
      cues: [
        {
          en: 'Turn a little right and take the left hand to that shin. Sit up, and turn left.',
          nl: 'Draai iets naar rechts en breng je linkerhand naar die scheen. Rechtop, en naar links.',
          ru: 'Лёгкий поворот вправо, левая рука к правой голени. Выпрямитесь, и влево.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'reverse-table-lifts',
    level: 'intermediate',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['back', 'arms', 'hips'],
    cautions: ['wrists', 'knees'],
    title: { en: 'Reverse table', nl: 'Omgekeerde tafel', ru: 'Обратный стол' },
    aliases: ['reverse tabletop', 'crab lift', 'tafeltje', 'поза стола'],
    setup: {
      en: 'Sit with bent knees and flat feet, hands on the floor behind you.',
      nl: 'Ga zitten, knieën gebogen, voeten plat en handen achter je.',
      ru: 'Сядьте, согните колени. Стопы на полу, ладони позади.',
    },
    cues: [
      {
        en: 'Press down and lift your hips until you are level. Stay, and lower softly.',
        nl: 'Duw je heupen omhoog tot je vlak bent als een tafel. Houd vast, en zak rustig.',
        ru: 'Оттолкнитесь и поднимите таз до линии плеч. Задержитесь и мягко сядьте.',
      },
      {
        en: 'Push the floor away, so that you do not sink between your shoulders.',
        nl: 'Duw de vloer weg, zodat je niet tussen je schouders zakt.',
        ru: 'Отталкивайте пол и не проваливайтесь в плечах.',
      },
      {
        en: 'Look up at the ceiling without dropping your head back.',
        nl: 'Kijk naar het plafond, maar laat je hoofd niet hangen.',
        ru: 'Смотрите в потолок, не запрокидывая голову.',
      },
      {
        en: 'A good answer to hours at a desk.',
        nl: 'Precies wat je nodig hebt na uren achter een bureau.',
        ru: 'То, что нужно после долгих часов за столом.',
      },
    ],
    easier: {
      en: 'Lie on your back and lift the hips from there, with no weight on your hands.',
      nl: 'Ga op je rug liggen en til zo je heupen op, zonder gewicht op je handen.',
      ru: 'Лягте на спину и поднимайте таз из этого положения, без опоры на кисти.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'side',
      alternateView: { yaw: 122, pitch: 24 },
      poster: 4,
      keys: [at(0, reverseTableSeat, { hold: 1 }), at(3, reverseTable, { hold: 2.5 })],
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: { keys: [at(0, lie.kneesBent, { hold: 1 }), at(3, lie.bridge, { hold: 2.5 })] },
      setup: {
        en: 'Lie on your back, knees bent, arms by your sides.',
        nl: 'Ga op je rug liggen, knieën gebogen, armen naast je.',
        ru: 'Лягте на спину, согните колени, руки вдоль тела.',
      },
      cues: [
        {
          en: 'Press your feet down and lift the hips into one slope. Stay, and lower softly.',
          nl: 'Duw je voeten in de mat en til je heupen op tot één schuine lijn. Houd vast, en zak.',
          ru: 'Упритесь стопами и поднимите таз в одну линию с корпусом. Задержитесь и лягте.',
        },
        {
          en: 'Your shoulders lie wide, and the knees stay over the feet.',
          nl: 'Je schouders liggen breed en je knieën blijven boven je voeten.',
          ru: 'Плечи широко лежат на полу, колени над стопами.',
        },
        {
          en: 'Look at the ceiling, and keep your head still.',
          nl: 'Kijk naar het plafond en houd je hoofd stil.',
          ru: 'Смотрите в потолок и не поворачивайте голову.',
        },
        'same',
      ],
    },
  },
];
