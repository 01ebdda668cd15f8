import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { arm, arms, at, spine, stand, through, type Arm, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { cambreBack, CROISE_VIEW, fifthCroise, firstArmsFront, firstArmsSide, ROUNDED_ARMS_VIEW } from './poses';

const croiseArmsFront: Pose = { ...fifthCroise, ...arms(arm.front), head: gaze.hands };
const croiseLeftArmHigh: Pose = { ...fifthCroise, ...arms(arm.side, arm.overhead) };

const spiralFrontArm: Arm = { ...arm.allongeFront, reach: [0.4, 0.14, 1] };
const spiralBackArm: Arm = { ...arm.allongeBack, reach: [0.55, -0.35, -0.85] };

/** `twist` is how far the shoulders turn to the left of the pelvis, in degrees. */
function createSpiralKeys(stance: Pose, twist: number): Movement['keys'] {
  const armsFront: Pose = { ...stance, ...arms(arm.front), head: gaze.hands };
  return [
    at(0, stance),
    through(1.5, armsFront),
    at(3, { ...stance, ...arms(arm.side, arm.overhead), head: gaze.right }, { hold: 0.5 }),
    through(5.5, { ...stance, ...arms(arm.side), ...spine({ turn: -0.2 * twist }), head: { turn: -15 } }),
    at(
      8.5,
      {
        ...stance,
        ...arms(spiralFrontArm, spiralBackArm),
        ...spine({ turn: -twist }),
        head: { turn: twist + 28, right: 5, forward: -4 },
      },
      { hold: 2.5 },
    ),
    through(12.5, { ...stance, ...arms(arm.front, arm.side), ...spine({ turn: -0.3 * twist }) }),
    at(14, armsFront),
  ];
}

export const CLASSICAL_PORTS_DE_BRAS: ExerciseEntry[] = [
  {
    id: 'second-port-de-bras',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Second port de bras', nl: 'Tweede port de bras', ru: 'Второе пор де бра' },
    aliases: ['deuxième port de bras', 'Vaganova', 'Ваганова', '2 port de bras'],
    termIds: ['port-de-bras', 'croise', 'fifth-position', 'arms-front', 'arms-overhead', 'arms-side'],
    setup: {
      en: 'Fifth position, right foot in front. Face the left corner, arms rounded before you.',
      nl: 'Vijfde positie, rechts voor. Draai naar de linkerhoek, armen rond voor je.',
      ru: 'Пятая позиция, правая впереди. Корпус в левый угол, руки перед собой.',
    },
    cues: [
      {
        en: 'Left arm up, right arm out. Open the left as the right rises. Lower the left, and let them meet in front.',
        nl: 'Links omhoog, rechts opzij. Open links terwijl rechts omhooggaat. Laat links zakken en breng ze voor je samen.',
        ru: 'Левая наверх, правая в сторону. Левая открывается, правая поднимается. Левая вниз, и руки встречаются.',
      },
      {
        en: 'Neither arm waits for the other. They arrive together.',
        nl: 'Geen arm wacht op de andere. Ze komen samen aan.',
        ru: 'Руки не ждут друг друга и приходят вместе.',
      },
      {
        en: 'Face the right corner. The right arm goes up first. Change arms, and bring them together.',
        nl: 'Draai naar de rechterhoek, je rechterarm gaat eerst. Wissel en breng ze samen.',
        ru: 'Корпус в правый угол, первой поднимается правая рука. Смените руки и соберите их.',
      },
      {
        en: 'Let the head join in, and it all becomes one phrase.',
        nl: 'Laat je hoofd meedoen, dan wordt het één geheel.',
        ru: 'Добавьте повороты головы, и всё сольётся в одну фразу.',
      },
    ],
    easier: {
      en: 'Face the front with your heels together, and pause in each shape.',
      nl: 'Sta recht naar voren in de eerste positie en wacht even in elke vorm.',
      ru: 'Встаньте анфас в первую позицию и задерживайтесь в каждом положении.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: CROISE_VIEW,
      alternateView: { yaw: 44, closeUp: 'upperBody' },
      poster: 2,
      keys: [
        at(0, croiseArmsFront),
        at(1.5, croiseLeftArmHigh, { hold: 0.5 }),
        through(3, { ...fifthCroise, ...arms(arm.highSide), head: { forward: -6 } }),
        at(4, { ...fifthCroise, ...arms(arm.overhead, arm.side), head: { turn: -18 } }),
        through(5.5, { ...fifthCroise, ...arms(arm.overhead, arm.low), upperBack: { right: -5 }, head: gaze.right }),
        at(7, croiseArmsFront, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: ROUNDED_ARMS_VIEW,
        alternateView: 'back',
        keys: [
          at(0, firstArmsFront),
          at(1.25, { ...stand.first, ...arms(arm.side, arm.overhead), head: gaze.right }, { hold: 1 }),
          through(2.9, { ...stand.first, ...arms(arm.highSide), head: {} }),
          at(3.5, { ...stand.first, ...arms(arm.overhead, arm.side), head: { turn: -15 } }, { hold: 1 }),
          at(5.25, { ...stand.first, ...arms(arm.overhead, arm.low), head: {} }, { hold: 0.75 }),
          at(7, firstArmsFront, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Face the front with your heels together, arms rounded before you.',
        nl: 'Sta recht naar voren, hielen tegen elkaar, armen rond voor je.',
        ru: 'Встаньте анфас, пятки вместе, руки округлены перед собой.',
      },
      cues: [
        'same',
        {
          en: 'Stop in each shape, and check that the shoulders are down.',
          nl: 'Wacht in elke vorm en voel of je schouders laag zijn.',
          ru: 'Задержитесь в каждом положении и опустите плечи.',
        },
        {
          en: 'Now the right arm goes up first. Change arms, and bring them together.',
          nl: 'Nu gaat je rechterarm eerst omhoog. Wissel en breng ze samen.',
          ru: 'Теперь первой поднимается правая рука. Смените руки и соберите их.',
        },
        {
          en: 'One clear shape after another. The flow will come.',
          nl: 'De ene heldere vorm na de andere. Vloeiend komt later.',
          ru: 'Одно чёткое положение за другим. Слитность придёт.',
        },
      ],
    },
  },
  {
    id: 'third-port-de-bras',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms', 'legs'],
    cautions: ['back'],
    title: { en: 'Third port de bras', nl: 'Derde port de bras', ru: 'Третье пор де бра' },
    aliases: ['troisième port de bras', 'cambré', 'Vaganova', 'перегиб корпуса'],
    termIds: ['port-de-bras', 'cambre', 'first-position', 'arms-side', 'arms-overhead'],
    setup: {
      en: 'First position, legs straight, arms open wide.',
      nl: 'Eerste positie, benen recht, armen wijd open.',
      ru: 'Первая позиция, колени вытянуты, руки раскрыты.',
    },
    cues: [
      {
        en: 'Breathe, and bow forward, gathering the arms. Come up with them overhead. Arch the upper back, and open as you return.',
        nl: 'Adem in, buig voorover en breng je armen samen. Kom overeind met je armen hoog. Buig je bovenrug achterover, kom terug en open.',
        ru: 'Вздох, наклон вперёд, руки собираются. Поднимитесь с руками над головой. Перегнитесь назад и, возвращаясь, раскройте их.',
      },
      {
        en: 'Going back, keep the hips over the feet and the hands ahead of your face.',
        nl: 'Achterover blijven je heupen boven je voeten en je handen in zicht.',
        ru: 'В перегибе таз остаётся над стопами, руки не уходят за голову.',
      },
      {
        en: 'Reach as far coming up as you did going down. Beautiful.',
        nl: 'Reik op weg omhoog net zo ver als op weg omlaag. Prachtig.',
        ru: 'Поднимайтесь так же широко, как наклонялись. Прекрасно.',
      },
    ],
    easier: {
      en: 'Make a small bow with soft knees, and only lift the chest instead of arching.',
      nl: 'Buig een klein stukje, met zachte knieën, en til daarna alleen je borstbeen op.',
      ru: 'Наклоняйтесь неглубоко, чуть согнув колени, а вместо перегиба приподнимайте грудь.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: 50, pitch: 2 },
      alternateView: { yaw: 88 },
      poster: 11,
      keys: [
        at(0, firstArmsSide),
        through(1, { ...stand.first, ...arms(arm.allongeSide), head: gaze.up }),
        through(2.5, { ...firstArmsSide, pelvis: { forward: 45 } }),
        at(4, {
          ...stand.first,
          ...arms({ ...arm.front, reach: [0, 0.2, 1] }),
          ...spine({ forward: 28 }),
          pelvis: { forward: 78 },
        }),
        through(6, { ...stand.first, ...arms(arm.overhead), pelvis: { forward: 42 } }),
        through(8, { ...stand.first, ...arms(arm.overhead) }),
        at(
          10.5,
          { ...stand.first, ...arms({ ...arm.overhead, reach: [0.09, 1, 0.55] }), ...cambreBack, head: gaze.left },
          { hold: 0.5 },
        ),
        through(13, { ...stand.first, ...arms(arm.highSide), upperBack: { forward: -14 }, head: gaze.left }),
        at(15, firstArmsSide, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, firstArmsSide),
          through(1, { ...stand.first, ...arms(arm.allongeSide), head: gaze.up }),
          at(4, {
            ...stand.first,
            ...arms({ ...arm.front, reach: [0, -0.1, 1] }),
            plie: 20,
            pelvis: { forward: 22 },
            ...spine({ forward: 10 }),
          }),
          through(8, { ...stand.first, ...arms(arm.overhead) }),
          at(
            10.5,
            { ...stand.first, ...arms(arm.overhead), upperBack: { forward: -12 }, head: gaze.upLeft },
            { hold: 0.5 },
          ),
          through(13, { ...stand.first, ...arms(arm.highSide), head: gaze.left }),
          at(15, firstArmsSide, { hold: 1 }),
        ],
      },
      setup: {
        en: 'First position, knees easy, arms open wide.',
        nl: 'Eerste positie, knieën los, armen wijd open.',
        ru: 'Первая позиция, колени мягкие, руки раскрыты.',
      },
      cues: [
        {
          en: 'Breathe, and bow a little, gathering the arms. Come up with them overhead. Lift your breastbone, and open.',
          nl: 'Adem in, buig een stukje en breng je armen samen. Kom overeind met je armen hoog. Til je borstbeen op en open.',
          ru: 'Вздох, небольшой наклон, руки собираются. Поднимите их над головой. Потянитесь грудью вверх и раскройте руки.',
        },
        {
          en: 'Think up rather than back. The lower back stays long.',
          nl: 'Denk omhoog en niet achterover. Je onderrug blijft lang.',
          ru: 'Тянитесь вверх, а не назад. Поясница остаётся длинной.',
        },
        'same',
      ],
    },
  },
  {
    id: 'fourth-port-de-bras',
    level: 'advanced',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms', 'core'],
    cautions: ['back'],
    title: { en: 'Fourth port de bras: the spiral', nl: 'Vierde port de bras: de spiraal', ru: 'Четвёртое пор де бра' },
    aliases: ['quatrième port de bras', 'Vaganova', 'Ваганова', '4 port de bras'],
    termIds: ['port-de-bras', 'croise', 'epaulement', 'allonge', 'fifth-position'],
    setup: {
      en: 'Fifth croisé, right foot in front, arms low.',
      nl: 'Vijfde positie croisé, rechtervoet voor, armen laag.',
      ru: 'Пятая позиция, эпольман круазе, правая нога впереди.',
    },
    cues: [
      {
        en: 'Left arm up, right arm out. Open the left and turn that shoulder back. Lengthen: right arm forward, left behind. Round them in front.',
        nl: 'Links omhoog, rechts opzij. Open links en draai die schouder weg. Verleng: rechts naar voren, links naar achteren. Sluit rond.',
        ru: 'Левая наверх, правая в сторону. Раскройте левую, уводя плечо назад. Аллонже: правая вперёд, левая назад. Соберите.',
      },
      {
        en: 'The spiral is in the upper back. Hips and knees hold their fifth.',
        nl: 'De spiraal zit in je bovenrug. Heupen en knieën blijven in de vijfde.',
        ru: 'Разворачивается верх спины, таз и колени держат позицию.',
      },
      {
        en: 'Now the right arm rises, opens and draws its shoulder back. Look over your left shoulder.',
        nl: 'Nu gaat je rechterarm omhoog en neemt je schouder mee naar achteren. Kijk naar links.',
        ru: 'Теперь правая поднимается, раскрывается и уводит плечо. Взгляд через левое плечо.',
      },
      {
        en: 'Keep the shoulders level, and make one long line from hand to hand.',
        nl: 'Houd je schouders op één hoogte en maak één lange lijn van hand tot hand.',
        ru: 'Плечи на одном уровне. Руки вытянуты в одну длинную линию.',
      },
    ],
    easier: {
      en: 'Face the front with your heels together, and turn the shoulders half as far.',
      nl: 'Sta recht naar voren, hielen tegen elkaar, en draai je schouders half zo ver.',
      ru: 'Встаньте анфас, пятки вместе, и разворачивайте плечи вполовину.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -4, pitch: 2 },
      alternateView: { yaw: -50, closeUp: 'upperBody' },
      poster: 9,
      keys: createSpiralKeys(fifthCroise, 44),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 44, pitch: 2 },
        alternateView: { yaw: -66, closeUp: 'upperBody' },
        keys: createSpiralKeys(stand.first, 22),
      },
      setup: {
        en: 'Face the front, heels together, arms low.',
        nl: 'Recht naar voren, hielen bij elkaar, armen laag.',
        ru: 'Встаньте анфас, пятки вместе, руки внизу.',
      },
      cues: [
        'same',
        {
          en: 'A small turn is enough. Hips and knees keep facing front.',
          nl: 'Een kleine draai is genoeg. Heupen en knieën blijven waar ze zijn.',
          ru: 'Хватит небольшого поворота. Таз и колени неподвижны.',
        },
        'same',
        'same',
      ],
    },
  },
];
