import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, stand, through, type Arm, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { firstDemiSeconde, UPPER_BODY_DIAGONAL_VIEW } from './poses';

/** The hand is beside her face, so that a close-up of both hands frames her head too. */
const raisedHand: Arm = { ...arm.bent([0.16, -0.32, 0.85], [0.02, 1, 0.1], [-0.25, 0, 1]), fingers: 0 };
const softHand: Arm = { ...raisedHand, wrist: 4, fingers: 1.1 };
const wristFlexedFront: Arm = { reach: [0.15, -0.2, 1], bend: 28, elbow: [1, -0.4, 0], palm: [0, -1, 0], wrist: 55 };
const wristExtendedFront: Arm = { ...wristFlexedFront, bend: 40, elbow: [0.6, -1, 0], wrist: -55, fingers: 0.4 };
/** `arm.side` with a deeper curve, so that it differs from `arm.allongeSide` when seen from the front. */
const armRoundedSide: Arm = { ...arm.side, reach: [1, -0.22, 0.36], bend: 36, elbow: [0.2, 0.35, -1], wrist: 20 };
const mimeHandHigh: Arm = { ...arm.overhead, reach: [-0.12, 1, 0.2], bend: 44 };
const mimeHandLow: Arm = { ...arm.overhead, reach: [-0.12, 1, 0.34], bend: 76 };
const mimeHandForward: Arm = { ...arm.overhead, reach: [-0.12, 1, 0.44], bend: 50 };
const mimeHandBack: Arm = { ...arm.overhead, reach: [-0.12, 1, 0.1], bend: 66 };
const mimeDance: Pose = { ...stand.third, ...arms(mimeHandHigh, mimeHandLow), head: gaze.up };

export const HANDS: ExerciseEntry[] = [
  {
    id: 'shaping-the-ballet-hand',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms'],
    cautions: [],
    title: { en: 'The ballet hand', nl: 'De ballethand', ru: 'Постановка кисти' },
    aliases: ['les mains', 'fingers', 'vingers', 'пальцы', 'кисти'],
    setup: {
      en: 'Bend your elbows and hold up both hands, palms forward.',
      nl: 'Buig je ellebogen en houd je handen op, palmen naar voren.',
      ru: 'Согните локти и поднимите кисти ладонями вперёд.',
    },
    cues: [
      {
        en: 'Make fists. Stretch the fingers long. Now soften them, and turn the palms inwards.',
        nl: 'Maak vuisten. Strek je vingers. Laat ze zacht worden en draai je handpalmen naar elkaar.',
        ru: 'Сожмите кулаки. Вытяните пальцы. Смягчите их и поверните ладони внутрь.',
      },
      {
        en: 'The thumb rests towards the middle finger instead of sticking out.',
        nl: 'Je duim steekt niet uit, maar wijst naar je middelvinger.',
        ru: 'Большой палец не торчит, а тянется к среднему.',
      },
      {
        en: 'Neither stiff nor limp. Keep this shape for the whole class.',
        nl: 'Niet stijf en niet slap. Zo houd je je handen de hele les.',
        ru: 'Кисть не жёсткая и не вялая. Сохраните её такой на весь урок.',
      },
    ],
    easier: {
      en: 'If your fingers are stiff, close them only halfway.',
      nl: 'Heb je stijve vingers, sluit ze dan maar half.',
      ru: 'Если пальцы гнутся плохо, сжимайте их наполовину.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 4,
      view: { yaw: 0, pitch: 0, closeUp: 'hands' },
      alternateView: { yaw: -62, closeUp: 'upperBody' },
      poster: 6,
      keys: [
        at(0, { ...stand.first, ...arms(raisedHand) }),
        at(0.75, { ...stand.first, ...arms({ ...raisedHand, fingers: 4 }) }, { hold: 0.75 }),
        at(2, { ...stand.first, ...arms(raisedHand) }, { hold: 1 }),
        at(4, { ...stand.first, ...arms(softHand) }, { hold: 0.5 }),
        at(
          5.5,
          { ...stand.first, ...arms({ ...softHand, palm: [-1, 0, -0.6], wrist: 14 }), head: { right: -5 } },
          { hold: 1.5 },
        ),
      ],
    },
  },
  {
    id: 'wrist-brushstrokes',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms'],
    cautions: [],
    title: { en: 'Brushstrokes for the wrists', nl: 'Penseelstreken met je polsen', ru: 'Мягкие запястья' },
    aliases: ['poignets', 'soft wrists', 'soepele polsen', 'кисти'],
    setup: {
      en: 'Hold both hands out in front, as if to paint a wall.',
      nl: 'Houd je handen voor je, alsof je een muur gaat schilderen.',
      ru: 'Вытяните руки вперёд, будто собираетесь красить стену.',
    },
    cues: [
      {
        en: 'The right wrist strokes up while the left strokes down. Then change.',
        nl: 'Je rechterpols strijkt omhoog, je linker omlaag. En wissel.',
        ru: 'Правое запястье плывёт вверх, левое вниз. Затем наоборот.',
      },
      {
        en: 'The wrist goes first, and the fingers trail behind like bristles.',
        nl: 'Je pols gaat voorop, je vingers slepen erachteraan.',
        ru: 'Ведёт запястье, а пальцы чуть запаздывают.',
      },
      {
        en: 'Long, quiet strokes. Your hands are getting softer.',
        nl: 'Lange, rustige streken. Je handen worden al zachter.',
        ru: 'Мазки длинные и спокойные. Руки уже мягче.',
      },
    ],
    easier: {
      en: 'Keep your elbows by your waist and make short strokes.',
      nl: 'Houd je ellebogen bij je middel en maak korte streken.',
      ru: 'Держите локти у талии и делайте короткие мазки.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 62, closeUp: 'upperBody' },
      alternateView: 'front',
      poster: 1,
      keys: alternating(2, [
        through(0, { ...stand.first, ...arms(wristFlexedFront, wristExtendedFront) }),
        at(1, {
          ...stand.first,
          ...arms(
            { ...wristFlexedFront, reach: [0.15, 0.65, 1] },
            { ...wristExtendedFront, reach: [0.2, -1.2, 1], bend: 20 },
          ),
          head: gaze.up,
        }),
      ]),
    },
  },
  {
    id: 'arrondi-and-allonge',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Allongé at three heights', nl: 'Allongé op drie hoogtes', ru: 'Аллонже на трёх уровнях' },
    aliases: ['allongé', 'arrondi', 'алонже', 'арронди'],
    termIds: ['allonge', 'demi-seconde', 'arms-side', 'arms-overhead'],
    setup: {
      en: 'Heels together. Round the arms a little way from your sides.',
      nl: 'Hielen tegen elkaar. Houd je armen rond, een stukje van je lichaam.',
      ru: 'Пятки вместе. Округлые руки чуть отведены в стороны.',
    },
    cues: [
      {
        en: 'Turn the palms down and lengthen. Round the arms at shoulder height, and lengthen. Round them high, and lengthen.',
        nl: 'Draai je handpalmen omlaag en verleng. Rond op schouderhoogte, en verleng. Rond boven je hoofd, en verleng.',
        ru: 'Поверните ладони вниз и удлините руки. Округлите на уровне плеч и удлините. Округлите наверху и удлините.',
      },
      {
        en: 'Reach from the fingertips, without locking the elbows.',
        nl: 'Reik vanuit je vingertoppen en zet je ellebogen niet op slot.',
        ru: 'Тянитесь кончиками пальцев, локти остаются мягкими.',
      },
      {
        en: 'Each allongé is a small breath in. Let it show.',
        nl: 'Elke allongé is een kleine inademing. Laat het maar zien.',
        ru: 'Каждое аллонже похоже на лёгкий вздох.',
      },
    ],
    easier: {
      en: 'Use only the two lower heights.',
      nl: 'Doe alleen de twee laagste hoogtes.',
      ru: 'Ограничьтесь двумя нижними уровнями.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 3,
      view: 'front',
      alternateView: UPPER_BODY_DIAGONAL_VIEW,
      poster: 5,
      keys: [
        at(0, firstDemiSeconde),
        at(1, { ...stand.first, ...arms(arm.allongeLow), head: gaze.downRight }),
        at(2, { ...stand.first, ...arms(armRoundedSide), head: {} }),
        at(3, { ...stand.first, ...arms(arm.allongeSide), head: gaze.left }),
        at(4.25, { ...stand.first, ...arms(arm.overhead) }),
        at(5, { ...stand.first, ...arms(arm.allongeHigh), head: gaze.upRight }, { hold: 0.75 }),
        through(7, { ...stand.first, ...arms(arm.allongeSide), head: gaze.right }),
      ],
    },
  },
  {
    id: 'mime-invitation-to-dance',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms'],
    cautions: [],
    title: { en: 'Ballet mime: dance with me', nl: 'Balletmime: dans met mij', ru: 'Пантомима: приглашение к танцу' },
    aliases: ['pantomime', 'mime', 'gebaren', 'балетные жесты'],
    setup: {
      en: 'Right foot in front. Your hands will say three words.',
      nl: 'Rechtervoet voor. Je handen gaan drie woorden zeggen.',
      ru: 'Правая нога впереди. Сейчас руки скажут три слова.',
    },
    cues: [
      {
        en: 'Right hand to your chest: I. Offer it forward: you. Circle the hands overhead: dance. And open.',
        nl: 'Rechterhand op je borst: ik. Reik hem aan: jij. Draai je handen boven je hoofd om elkaar: dansen. En open.',
        ru: 'Правая рука к груди: я. Протяните её: вы. Покружите кистями над головой: танцуем. И раскройте руки.',
      },
      {
        en: 'Finish each gesture before you start the next.',
        nl: 'Maak elk gebaar af voor je aan het volgende begint.',
        ru: 'Договаривайте каждый жест, прежде чем начать новый.',
      },
      {
        en: 'Say it so that the back row understands.',
        nl: 'Vertel het zo dat de achterste rij het begrijpt.',
        ru: 'Смелее! Пусть вас поймут и на галёрке.',
      },
    ],
    easier: {
      en: 'Circle the hands in front of your chest.',
      nl: 'Draai je handen voor je borst om elkaar.',
      ru: 'Кружите кистями перед грудью.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 3,
      view: { yaw: 20, closeUp: 'upperBody' },
      alternateView: { yaw: 55 },
      poster: 1,
      keys: [
        at(0, stand.third),
        at(1, { ...stand.third, ...arms(arm.on('chest'), arm.lowSide), head: gaze.hands }, { hold: 0.25 }),
        at(
          2,
          {
            ...stand.third,
            ...arms({ ...arm.offered, reach: [0.55, -0.3, 1] }, arm.lowSide),
            head: { turn: 25, right: 6 },
          },
          { hold: 0.5 },
        ),
        through(3, { ...stand.third, ...arms(arm.front) }),
        through(3.75, mimeDance),
        through(4.15, { ...mimeDance, ...arms(mimeHandForward, mimeHandBack) }),
        through(4.55, { ...mimeDance, ...arms(mimeHandLow, mimeHandHigh) }),
        through(4.95, { ...mimeDance, ...arms(mimeHandBack, mimeHandForward) }),
        through(5.35, mimeDance),
        at(6.5, { ...stand.third, ...arms(arm.side) }, { hold: 0.5 }),
      ],
    },
  },
];
