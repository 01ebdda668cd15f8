import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, seatedOnChair, spine, stand, through, type Pose } from '../../poses';

const upperBackRounded: Pose = {
  ...stand.parallel,
  plie: 22,
  tuck: 12,
  upperBack: { forward: 30 },
  head: { forward: 22 },
  ...arms({ ...arm.front, reach: [-0.02, 0.2, 1], shoulderForward: 1 }),
};
const chestOpen: Pose = {
  ...stand.parallel,
  upperBack: { forward: -16 },
  head: { forward: -10 },
  ...arms({ ...arm.side, reach: [1, -0.3, -0.25], shoulderForward: -1 }),
};

const chinLowered: Pose = {
  ...stand.parallel,
  plie: 8,
  upperBack: { forward: 20 },
  head: { forward: 38 },
  ...arms(arm.dangling),
};
const halfRolled: Pose = {
  ...chinLowered,
  plie: 18,
  pelvis: { forward: 16 },
  lowerBack: { forward: 24 },
  upperBack: { forward: 36 },
  head: { forward: 28 },
};
const rolledDown: Pose = {
  ...stand.hangingOver,
  plie: 34,
  pelvis: { forward: 62 },
  ...spine({ forward: 72 }),
  head: { forward: 36 },
};

const headSupported: Pose = { ...stand.first, ...arms(arm.behindHead) };
const noddingElbowsForward: Pose = {
  ...headSupported,
  ...arms({ ...arm.behindHead, elbow: [0.4, 0, 1] }),
  upperBack: { forward: 12 },
  head: { forward: 12 },
};

const armsOverhead: Pose = { ...stand.parallel, ...arms(arm.up), upperBack: { forward: -8 } };
const waveDive: Pose = {
  ...stand.parallel,
  plie: 16,
  pelvis: { forward: 58 },
  ...spine({ forward: -22 }),
  ...arms(arm.allongeBack),
};
const waveCurl: Pose = {
  ...stand.parallel,
  plie: 56,
  pelvis: { forward: 30 },
  ...spine({ forward: 62 }),
  ...arms(arm.dangling),
};
const waveRise: Pose = {
  ...stand.parallel,
  plie: 40,
  pelvis: { forward: -16 },
  upperBack: { forward: 22 },
  head: { forward: 22 },
  ...arms(arm.forward),
};

const handsOnThighs: Pose = { ...stand.parallel, ...arms(arm.on('leg')) };
const supportedNod: Pose = { ...chinLowered, ...arms(arm.on('leg')), upperBack: { forward: 14 } };
const supportedCurl: Pose = {
  ...handsOnThighs,
  plie: 34,
  pelvis: { forward: 17 },
  lowerBack: { forward: 8 },
  upperBack: { forward: 21 },
  head: { forward: 28 },
};
const smallDive: Pose = { ...handsOnThighs, plie: 12, pelvis: { forward: 35 }, ...spine({ forward: -19 }) };
const smallRise: Pose = { ...waveRise, ...arms(arm.on('leg')), plie: 34, pelvis: { forward: -14 } };

export const STANDING_SPINE: ExerciseEntry[] = [
  {
    id: 'round-and-open',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Round and open', nl: 'Rond en open', ru: 'Округлиться и раскрыться' },
    aliases: ['standing cat and cow', 'chest opener', 'borst openen', 'кошка стоя'],
    setup: {
      en: 'Stand with easy knees and imagine a big tree in front of you.',
      nl: 'Sta met losse knieën en stel je een dikke boom voor.',
      ru: 'Колени свободны. Представьте перед собой большое дерево.',
    },
    cues: [
      {
        en: 'Breathe out, hug the tree and round your back. Breathe in and open wide.',
        nl: 'Adem uit, omhels de boom en maak je rug rond. Adem in en open wijd.',
        ru: 'На выдохе обнимите дерево и округлите спину. На вдохе широко раскройтесь.',
      },
      {
        en: 'Let the shoulder blades drift apart, then together.',
        nl: 'Laat je schouderbladen uit elkaar glijden, en weer naar elkaar toe.',
        ru: 'Лопатки то расходятся, то сближаются.',
      },
      {
        en: 'Lift the breastbone rather than pushing the belly out.',
        nl: 'Til je borstbeen op en duw je buik niet naar voren.',
        ru: 'Поднимайте грудь, не выпячивая живот.',
      },
      {
        en: 'There is more room for breath already.',
        nl: 'Je ademt nu al vrijer.',
        ru: 'Дышать уже стало свободнее.',
      },
    ],
    easier: {
      en: 'Do it seated, with the arms low.',
      nl: 'Doe het zittend, met je armen laag.',
      ru: 'Выполняйте сидя и не поднимайте руки высоко.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 58, pitch: 5 },
      alternateView: { yaw: 15, pitch: 5 },
      poster: 0,
      start: stand.parallel,
      keys: [at(0, upperBackRounded, { hold: 0.75 }), at(2.25, chestOpen, { hold: 0.4 })],
    },
  },
  {
    id: 'standing-roll-down',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'legs'],
    cautions: ['back'],
    title: { en: 'Standing roll-down', nl: 'Staand afrollen', ru: 'Скручивание вниз стоя' },
    aliases: ['spinal roll', 'roll down', 'wervel voor wervel', 'позвонок за позвонком'],
    setup: {
      en: 'Feet parallel, knees unlocked, arms heavy.',
      nl: 'Voeten parallel, knieën van het slot, armen zwaar.',
      ru: 'Стопы параллельно, колени не зажаты, руки тяжёлые.',
    },
    cues: [
      {
        en: 'Nod, and roll down one vertebra at a time. Hang, and roll back up.',
        nl: 'Kin naar je borst, en rol wervel voor wervel af. Hang even, en rol weer op.',
        ru: 'Опустите подбородок и скручивайтесь позвонок за позвонком. Повисите и поднимайтесь.',
      },
      {
        en: 'Bend the knees as you go. The floor is not the goal.',
        nl: 'Buig je knieën mee. De vloer is niet het doel.',
        ru: 'По пути сгибайте колени. Доставать до пола не нужно.',
      },
      {
        en: 'Keep your weight in the middle of the feet. The head comes up last.',
        nl: 'Houd je gewicht midden op je voeten. Je hoofd komt als laatste op.',
        ru: 'Вес на середине стоп. Голова поднимается последней.',
      },
      {
        en: "Once more, and leave the day's tension down there.",
        nl: 'Nog één keer, en laat de spanning van de dag daar beneden.',
        ru: 'Ещё раз, и оставьте внизу всё напряжение дня.',
      },
    ],
    easier: {
      en: 'Slide your hands down your thighs, and roll only the head and upper back.',
      nl: 'Schuif je handen over je bovenbenen en rol alleen je hoofd en bovenrug af.',
      ru: 'Скользите ладонями по бёдрам и скручивайте только шею и верх спины.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: 35, pitch: 6 },
      poster: 4.5,
      keys: [
        at(0, stand.parallel),
        through(2, chinLowered),
        through(4.5, halfRolled),
        at(7, rolledDown, { hold: 1.5 }),
        through(11, halfRolled),
        through(13.5, chinLowered),
        at(15.25, stand.parallel, { hold: 0.75 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, handsOnThighs),
          through(3, supportedNod),
          at(7, supportedCurl, { hold: 1.5 }),
          through(12.5, supportedNod),
          at(15.25, handsOnThighs, { hold: 0.75 }),
        ],
        poster: 7,
      },
      setup: {
        en: 'Feet parallel, knees unlocked, hands on your thighs.',
        nl: 'Voeten parallel, knieën los, handen op je bovenbenen.',
        ru: 'Стопы параллельно, колени мягкие, ладони на бёдрах.',
      },
      cues: [
        {
          en: 'Nod, and roll down as far as your shoulder blades. Pause, and roll back up.',
          nl: 'Kin naar je borst, en rol af tot je schouderbladen. Wacht even, en rol weer op.',
          ru: 'Опустите подбородок и скрутитесь до лопаток. Задержитесь и поднимайтесь.',
        },
        {
          en: 'Bend the knees a little, and let your hands take some weight.',
          nl: 'Buig je knieën iets en laat je handen wat gewicht dragen.',
          ru: 'Чуть согните колени и перенесите часть веса на руки.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'supported-upper-back-arch',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back'],
    cautions: ['back'],
    title: { en: 'Upper back lift', nl: 'Borstbeen naar het plafond', ru: 'Прогиб под лопатками' },
    aliases: ['high release', 'thoracic extension', 'cambré', 'bovenrug strekken', 'перегиб назад', 'камбре'],
    termIds: ['cambre', 'first-position'],
    setup: {
      en: 'First position. Cradle your head in your hands.',
      nl: 'Eerste positie. Leg je achterhoofd in je handen.',
      ru: 'Первая позиция. Положите затылок в ладони.',
    },
    cues: [
      {
        en: 'Grow, then turn your breastbone up to the ceiling. Stay, and come upright.',
        nl: 'Maak je lang en richt je borstbeen naar het plafond. Houd vast, en kom rechtop.',
        ru: 'Вытянитесь и направьте грудь в потолок. Задержитесь и выпрямитесь.',
      },
      {
        en: 'The hips stay over your feet. Bend in the upper back, not at the waist.',
        nl: 'Je heupen blijven boven je voeten. Buig in je bovenrug, niet in je taille.',
        ru: 'Таз остаётся над стопами. Прогиб под лопатками, а не в пояснице.',
      },
      {
        en: 'Let your hands carry the weight of your head.',
        nl: 'Laat je handen het gewicht van je hoofd dragen.',
        ru: 'Голова всем весом лежит в ладонях.',
      },
      {
        en: 'This is the beginning of every lovely cambré.',
        nl: 'Zo begint elke mooie cambré.',
        ru: 'Так начинается каждый красивый перегиб.',
      },
    ],
    easier: {
      en: 'Sit on a chair and lift only your gaze and chest.',
      nl: 'Ga op een stoel zitten en til alleen je blik en borst op.',
      ru: 'Сядьте на стул и поднимайте только взгляд и грудь.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: { yaw: 66, pitch: 5 },
      alternateView: { yaw: 25, closeUp: 'upperBody' },
      poster: 4,
      keys: [
        at(0, headSupported, { hold: 1 }),
        at(
          3.5,
          { ...headSupported, lowerBack: { forward: -6 }, upperBack: { forward: -30 }, head: { forward: -2 } },
          { hold: 2 },
        ),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        everyPose: seatedOnChair,
        view: { yaw: 38, pitch: 5 },
        alternateView: { yaw: 72, pitch: 5 },
        keys: [
          at(0, noddingElbowsForward, { hold: 1 }),
          at(3.5, { ...headSupported, upperBack: { forward: -19 }, head: { forward: -14 } }, { hold: 2 }),
        ],
      },
      setup: {
        en: 'Sit on a chair, hands behind your head, elbows forward.',
        nl: 'Zit op een stoel, handen achter je hoofd, ellebogen voor.',
        ru: 'Сядьте на стул: ладони на затылке, локти вперёд.',
      },
      cues: [
        {
          en: 'Open the elbows, and lift your gaze and breastbone. Stay, then close and nod.',
          nl: 'Open je ellebogen en til je blik en borstbeen op. Blijf, sluit dan en knik.',
          ru: 'Раскройте локти, поднимите взгляд и грудь. Задержитесь и вернитесь.',
        },
        {
          en: 'Stay on your sitting bones, with no hollow at the waist.',
          nl: 'Blijf op je zitbotten, zonder je onderrug hol te trekken.',
          ru: 'Сидите ровно на седалищных костях, поясницу не прогибайте.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'standing-body-wave',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'core', 'legs'],
    cautions: ['back'],
    title: { en: 'Body wave', nl: 'Golf door je lichaam', ru: 'Волна корпусом' },
    aliases: ['spinal wave', 'body roll', 'lichaamsgolf', 'волна'],
    setup: {
      en: 'Feet parallel and arms high above you.',
      nl: 'Voeten parallel en je armen hoog boven je.',
      ru: 'Стопы параллельно, руки высоко над головой.',
    },
    cues: [
      {
        en: 'Open the arms and dive forward with your chest. Bend the knees, round, and ripple up.',
        nl: 'Open je armen en duik met je borst naar voren. Buig je knieën, maak je rond en golf omhoog.',
        ru: 'Раскройте руки и нырните грудью вперёд. Согните колени, округлитесь и волной вверх.',
      },
      {
        en: 'On the way up the hips lead, then the ribs, then the head.',
        nl: 'Omhoog gaan eerst je heupen, dan je ribben, dan je hoofd.',
        ru: 'Наверх сначала идёт таз, за ним рёбра, потом голова.',
      },
      {
        en: 'Do not rush past the stiff places. Give them time.',
        nl: 'Sla de stijve stukjes niet over. Geef ze de tijd.',
        ru: 'Не проскакивайте зажатые места, дайте им время.',
      },
      {
        en: 'No beginning and no end, like water.',
        nl: 'Geen begin en geen eind, net water.',
        ru: 'Без начала и конца, как вода.',
      },
    ],
    easier: {
      en: 'Keep your hands on your thighs and the wave small.',
      nl: 'Houd je handen op je bovenbenen en de golf klein.',
      ru: 'Оставьте ладони на бёдрах и делайте волну небольшой.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 72, pitch: 5 },
      alternateView: { yaw: 30, pitch: 5 },
      poster: 1.3,
      keys: [
        at(0, armsOverhead),
        through(0.6, { ...chestOpen, pelvis: { forward: 20 } }),
        through(1.3, waveDive),
        through(2.2, waveCurl),
        through(3.1, waveRise),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [at(0, handsOnThighs), through(1.3, smallDive), through(2.2, supportedCurl), through(3.1, smallRise)],
      },
      setup: {
        en: 'Feet parallel, with your hands on your thighs.',
        nl: 'Voeten parallel en je handen op je bovenbenen.',
        ru: 'Стопы параллельно, ладони лежат на бёдрах.',
      },
      cues: [
        {
          en: 'Lean a little, chest first. Soften the knees, round, and ripple up.',
          nl: 'Leun iets naar voren, je borst voorop. Knieën zacht, maak je rond en golf omhoog.',
          ru: 'Чуть подайтесь грудью вперёд. Смягчите колени, округлитесь и волной вверх.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
];
