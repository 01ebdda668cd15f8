import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, legs, lie, mirror, through, type Pose } from '../../poses';
import { createCurlPose, createLeg, createSupinePose, VIEW_FROM_HEAD } from '../../poses/floorWork';

const scissors: Pose = {
  ...createCurlPose(createLeg({ flexion: 78, abduction: 1 }), createLeg({ flexion: 12, abduction: 1 })),
  ...arms(arm.behindHead),
};
const smallScissors = createSupinePose(
  createLeg({ flexion: 84, abduction: 1, turnout: 25, knee: 36 }),
  createLeg({ flexion: 48, abduction: 1, turnout: 25, knee: 36 }),
);
const kneesToChest: Pose = { ...createCurlPose({ lift: 112, knee: 118, point: 1 }), ...arms(arm.on('shin')) };
const legsExtended = createCurlPose(createLeg({ flexion: 18 }));
const kneesHeldHeadDown: Pose = { ...lie.onBack, ...legs({ lift: 116, knee: 116, point: 1 }), ...arms(arm.on('knee')) };
const legsRaised = createSupinePose(createLeg({ flexion: 72, turnout: 35 }));
const bentKnees = { knee: 90, turnout: 0 };

function createFifthPose(flexion: number): Pose {
  return createSupinePose(
    createLeg({ flexion: flexion + 5, abduction: -7 }),
    createLeg({ flexion: flexion - 5, abduction: -7 }),
  );
}

function createOpenPose(flexion: number): Pose {
  return createSupinePose(createLeg({ flexion, abduction: 11 }));
}

/** Both legs together, inclined to the right by `incline` degrees, or to the left when it is negative. */
function createCorkscrewPose(flexion: number, incline: number, shape = { knee: 0, turnout: 30 }): Pose {
  return {
    ...createSupinePose(
      createLeg({ flexion, abduction: incline - 3, ...shape }),
      createLeg({ flexion, abduction: -incline - 3, ...shape }),
    ),
    ...arms(arm.restingWide),
  };
}

export const LEG_LOWERING: ExerciseEntry[] = [
  {
    id: 'turned-out-scissors',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'legs'],
    cautions: ['back'],
    title: { en: 'Turned-out scissors', nl: 'Scharen met uitdraai', ru: 'Выворотные ножницы' },
    aliases: ['ciseaux', 'scissor kicks', 'schaar', 'пресс'],
    termIds: ['turnout'],
    setup: {
      en: 'Lie on your back, legs to the ceiling, hands behind your head.',
      nl: 'Ga op je rug liggen, benen naar het plafond, handen achter je hoofd.',
      ru: 'Лягте на спину, ноги к потолку, ладони под затылком.',
    },
    cues: [
      {
        en: 'Curl up and lower the left leg. Now switch, and switch.',
        nl: 'Til hoofd en schouders op en laat je linkerbeen zakken. Wissel, en wissel.',
        ru: 'Оторвите лопатки от пола и опустите левую ногу. Теперь смена, и ещё смена.',
      },
      {
        en: 'The low leg stops before your back can leave the floor.',
        nl: 'Je lage been stopt voordat je rug van de vloer komt.',
        ru: 'Нижняя нога останавливается раньше, чем оторвётся поясница.',
      },
      {
        en: 'Two long blades, straight at the knee. Keep them cutting cleanly.',
        nl: 'Strek je knieën, als de bladen van een schaar. Blijf zo strak knippen.',
        ru: 'Два длинных лезвия, колени натянуты. Продолжайте так же чисто.',
      },
    ],
    easier: {
      en: 'Leave your head on the floor, soften the knees and make the scissors smaller.',
      nl: 'Laat je hoofd op de vloer, buig je knieën licht en maak de schaar kleiner.',
      ru: 'Не поднимайте голову, слегка согните колени и уменьшите размах.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 8,
      view: 'side',
      alternateView: { yaw: 140, pitch: 30 },
      poster: 0,
      start: { ...createSupinePose(createLeg({ flexion: 88 })), ...arms(arm.behindHead) },
      keys: alternating(2, [at(0, scissors, { hold: 0.5 })]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        start: createSupinePose(smallScissors.rightLeg),
        keys: alternating(2, [at(0, smallScissors, { hold: 0.5 })]),
      },
      setup: {
        en: 'Lie on your back, legs up with soft knees, arms on the floor.',
        nl: 'Ga op je rug liggen, benen licht gebogen omhoog, armen op de vloer.',
        ru: 'Лягте на спину, поднимите чуть согнутые ноги, руки на полу.',
      },
      cues: [
        {
          en: 'Head down. Lower the left leg just a little. Now switch, and switch.',
          nl: 'Je hoofd blijft liggen. Laat je linkerbeen een stukje zakken. Wissel, en wissel.',
          ru: 'Голова лежит. Немного опустите левую ногу. Теперь смена, и ещё смена.',
        },
        'same',
        {
          en: 'Small, neat snips, with the toes turned out. That is all it takes.',
          nl: 'Kleine, nette knipjes, met je tenen naar buiten. Meer hoeft niet.',
          ru: 'Стригите мелко и аккуратно, носки наружу. Большего и не нужно.',
        },
      ],
    },
  },
  {
    id: 'double-leg-stretch-with-port-de-bras',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'arms'],
    cautions: ['back'],
    title: { en: 'Bud and blossom', nl: 'Van knop tot bloem', ru: 'Бутон и цветок' },
    aliases: ['double leg stretch', 'hollow body', 'pilates', 'лодочка на спине'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Lie on your back and draw both knees up, ready to curl.',
      nl: 'Ga op je rug liggen en trek beide knieën op, klaar om op te rollen.',
      ru: 'Лягте на спину, подтяните колени и приготовьтесь оторвать лопатки.',
    },
    cues: [
      {
        en: 'From a tight ball, stretch the legs out and the arms overhead. Arms open, and gather in.',
        nl: 'Vanuit een balletje: benen lang, armen boven je hoofd. Open je armen en maak je weer klein.',
        ru: 'Из группировки вытяните ноги, руки над головой. Руки через стороны, и снова соберитесь.',
      },
      {
        en: 'Your head does not go back with the arms. Eyes on your thighs.',
        nl: 'Je hoofd gaat niet met je armen mee naar achter. Kijk naar je dijen.',
        ru: 'Голова не уходит назад за руками. Взгляд на бёдра.',
      },
      {
        en: 'However far you open, your waist stays on the floor. You can do this.',
        nl: 'Je onderrug blijft op de vloer, hoe ver je ook opent. Dat kun je.',
        ru: 'Как бы вы ни раскрылись, поясница на полу. Вам это по силам.',
      },
    ],
    easier: {
      en: 'Leave your head down and stretch the legs towards the ceiling.',
      nl: 'Laat je hoofd liggen en strek je benen naar het plafond.',
      ru: 'Оставьте голову на полу и вытягивайте ноги к потолку.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 7,
      view: { yaw: 66, pitch: 18 },
      alternateView: { yaw: 130, pitch: 44 },
      poster: 1.25,
      start: lie.tabletop,
      keys: [
        at(0, kneesToChest),
        at(1.25, { ...legsExtended, ...arms(arm.overhead) }, { hold: 0.75 }),
        through(2.9, { ...legsExtended, ...arms(arm.side) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        start: lie.tabletop,
        keys: [
          at(0, kneesHeldHeadDown),
          at(1.25, { ...legsRaised, ...arms(arm.overhead) }, { hold: 0.75 }),
          through(2.9, { ...legsRaised, ...arms(arm.side) }),
        ],
      },
      setup: {
        en: 'Lie on your back and draw both knees up. Your head stays down.',
        nl: 'Ga op je rug liggen en trek beide knieën op. Je hoofd blijft liggen.',
        ru: 'Лягте на спину и подтяните колени. Голова остаётся на полу.',
      },
      cues: [
        {
          en: 'Hands on your knees. Stretch the legs up and the arms overhead. Arms open, and gather in.',
          nl: 'Handen op je knieën. Benen omhoog, armen boven je hoofd. Open je armen en maak je klein.',
          ru: 'Ладони на коленях. Ноги вверх, руки за голову. Руки через стороны, и соберитесь.',
        },
        {
          en: 'Your ribs stay heavy as the arms go back.',
          nl: 'Je ribben blijven zwaar als je armen naar achteren gaan.',
          ru: 'Руки уходят за голову, а рёбра не поднимаются.',
        },
        'same',
      ],
    },
  },
  {
    id: 'leg-lowering-with-beats',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'legs'],
    cautions: ['back', 'hips'],
    title: { en: 'Staircase of beats', nl: 'Trapje van entrechats', ru: 'Лесенка из заносок' },
    aliases: ['entrechat', 'double leg lowering', 'антраша', 'нижний пресс'],
    termIds: ['batterie', 'fifth-position'],
    setup: {
      en: 'Lie on your back, legs up in fifth position, palms on the floor.',
      nl: 'Ga op je rug liggen, benen omhoog in de vijfde positie, handen op de vloer.',
      ru: 'Лягте на спину, ноги вверх в пятой позиции, ладони на полу.',
    },
    cues: [
      {
        en: 'Cross and recross the legs: four beats going down, and four coming up.',
        nl: 'Kruis je benen om en om: vier keer omlaag en vier keer omhoog.',
        ru: 'Меняйте ноги накрест: четыре заноски вниз и четыре наверх.',
      },
      {
        en: 'Your lowest step is wherever the back still lies flat.',
        nl: 'Je laagste tree is daar waar je rug nog plat ligt.',
        ru: 'Нижняя ступенька там, где поясница ещё прижата.',
      },
      {
        en: 'Keep breathing, and keep them neat. Your jumps will show it.',
        nl: 'Blijf ademen en houd ze netjes. Dat zie je terug in je sprongen.',
        ru: 'Дышите и сохраняйте чёткость. В прыжках это будет заметно.',
      },
    ],
    easier: {
      en: 'Go down only two small steps, at half the speed.',
      nl: 'Ga maar twee kleine treden omlaag, half zo snel.',
      ru: 'Спускайтесь лишь на две невысокие ступеньки и вдвое медленнее.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 125, pitch: 22 },
      alternateView: VIEW_FROM_HEAD,
      poster: 3,
      keys: [
        at(0, createFifthPose(88)),
        at(0.5, createOpenPose(81)),
        at(1, mirror(createFifthPose(74))),
        at(1.5, createOpenPose(67)),
        at(2, createFifthPose(60)),
        at(2.5, createOpenPose(53)),
        at(3, mirror(createFifthPose(46))),
        at(3.5, createOpenPose(39)),
        at(4, createFifthPose(32)),
        at(4.5, createOpenPose(39)),
        at(5, mirror(createFifthPose(46))),
        at(5.5, createOpenPose(53)),
        at(6, createFifthPose(60)),
        at(6.5, createOpenPose(67)),
        at(7, mirror(createFifthPose(74))),
        at(7.5, createOpenPose(81)),
      ],
    },
    easierVariant: {
      cautions: ['hips'],
      movement: {
        poster: 4,
        keys: [
          at(0, createFifthPose(88)),
          at(1, createOpenPose(83)),
          at(2, mirror(createFifthPose(78))),
          at(3, createOpenPose(73)),
          at(4, createFifthPose(67)),
          at(5, createOpenPose(73)),
          at(6, mirror(createFifthPose(78))),
          at(7, createOpenPose(83)),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Open and cross, slowly: two small steps down, and two back up.',
          nl: 'Open en kruis, heel rustig: twee kleine treden omlaag en twee omhoog.',
          ru: 'Не спеша разводите и скрещивайте ноги: две ступеньки вниз и две наверх.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'corkscrew-leg-circles',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'hips'],
    cautions: ['back'],
    title: { en: 'The corkscrew', nl: 'De kurkentrekker', ru: 'Штопор' },
    aliases: ['double leg circles', 'rond de jambe', 'круги двумя ногами'],
    setup: {
      en: 'Lie on your back, arms wide, legs together and straight up.',
      nl: 'Ga op je rug liggen, armen wijd, benen tegen elkaar recht omhoog.',
      ru: 'Лягте на спину, руки в стороны, сомкнутые ноги вертикально.',
    },
    cues: [
      {
        en: 'Circle both legs to the right, down, round and up. Then start to the left.',
        nl: 'Cirkel beide benen naar rechts, omlaag, rond en omhoog. Begin dan naar links.',
        ru: 'Обе ноги по кругу: вправо, вниз, влево и наверх. Затем в другую сторону.',
      },
      {
        en: 'The legs are glued together, and both shoulders stay down.',
        nl: 'Je benen zitten aan elkaar geplakt en beide schouders blijven liggen.',
        ru: 'Ноги словно склеены, оба плеча лежат на полу.',
      },
      {
        en: 'Breathe out to bring them home. Your waist is doing the steering.',
        nl: 'Adem uit om ze terug te halen. Je stuurt vanuit je buik.',
        ru: 'Возвращайте ноги на выдохе. Всем управляют мышцы живота.',
      },
    ],
    easier: {
      en: 'Bend your knees and draw smaller circles.',
      nl: 'Buig je knieën en teken kleinere cirkels.',
      ru: 'Согните колени и рисуйте круги поменьше.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 170, pitch: 6 },
      alternateView: 'side',
      poster: 1,
      keys: alternating(4, [
        at(0, createCorkscrewPose(90, 0)),
        through(1.1, createCorkscrewPose(62, 28)),
        through(2, createCorkscrewPose(30, 0)),
        through(2.9, createCorkscrewPose(62, -28)),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 155, pitch: 30 },
        keys: alternating(4, [
          at(0, createCorkscrewPose(58, 0, bentKnees)),
          through(1.1, createCorkscrewPose(42, 26, bentKnees)),
          through(2, createCorkscrewPose(22, 0, bentKnees)),
          through(2.9, createCorkscrewPose(42, -26, bentKnees)),
        ]),
      },
      setup: {
        en: 'Lie on your back, arms wide, bent knees together above your hips.',
        nl: 'Ga op je rug liggen, armen wijd, gebogen knieën samen boven je heupen.',
        ru: 'Лягте на спину, руки в стороны, согнутые колени вместе над тазом.',
      },
      cues: [
        {
          en: 'Circle both knees to the right, away from you, round and in. Then start to the left.',
          nl: 'Cirkel beide knieën naar rechts, van je af, rond en terug. Begin dan naar links.',
          ru: 'Оба колена по кругу: вправо, от себя, влево и к себе. Затем в другую сторону.',
        },
        'same',
        'same',
      ],
    },
  },
];
