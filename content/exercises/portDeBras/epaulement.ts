import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, mirror, stand, through, type Arm, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { firstArmsFront, firstArmsSide, firstDemiSeconde, openFourthLegs, UPPER_BODY_REAR_VIEW } from './poses';

const firstHandsOnHips: Pose = { ...stand.first, ...arms(arm.onHip) };
const leftTenduBack: Pose = { ...mirror(stand.arabesque(25)), leftLeg: leg.tendu('back'), ...arms(arm.front) };
/** Further back than `arm.allongeBack`, so that the trunk does not hide it in profile. */
const arabesqueBackArm: Arm = { ...arm.allongeBack, reach: [0.7, -0.24, -0.7] };
const allongeAtEyeLevel: Arm = { ...arm.allongeFront, reach: [0.12, 0.55, 1] };
const roundedBehindWaist: Arm = arm.bent([0.85, -1, -0.35], [-1, -0.55, -0.45], [0, 0, -1]);
const roundedAcrossWaist: Arm = { ...arm.bent([0.95, -1, 0.45], [-1, -0.3, 0.55], [0, 0, -1]), wrist: 25 };
const risingArm: Arm = { ...arm.front, reach: [0.7, 0.45, 1], elbow: [1, -0.4, -0.6], wrist: 30 };
const thirdLegs = legs(stand.third.rightLeg, stand.third.leftLeg);
const thirdArmsSide: Pose = { ...thirdLegs, ...arms(arm.side) };
const spanishWrap: Pose = {
  ...thirdLegs,
  ...arms(roundedAcrossWaist, roundedBehindWaist),
  plie: 48,
  upperBack: { turn: -12, right: 6 },
  head: { turn: 45, forward: 10 },
};
const spanishSweep: Pose = { ...thirdLegs, ...arms(risingArm, roundedBehindWaist), plie: 20, head: { turn: 15 } };
const spanishPose: Pose = {
  ...thirdLegs,
  ...arms({ ...arm.overhead, wrist: 45 }, roundedBehindWaist),
  upperBack: { turn: 20, forward: -12, right: -8 },
  head: { turn: -55, forward: 12 },
};
const lowDiagonal: Pose = {
  ...stand.first,
  ...arms({ ...arm.allongeSide, reach: [1, 0.35, 0.2] }, { ...arm.allongeSide, reach: [1, -0.45, 0.15] }),
};
const gazeAtHighHand = { ...gaze.upRight, turn: 48 };
const gazeAtLowHand = { ...gaze.downLeft, turn: -42 };

export const EPAULEMENT: ExerciseEntry[] = [
  {
    id: 'carriage-of-the-head',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Carriage of the head', nl: 'De houding van je hoofd', ru: 'Положения головы' },
    aliases: ['port de tête', 'head positions', 'hoofdposities', 'повороты головы'],
    termIds: ['demi-seconde', 'allonge'],
    setup: {
      en: 'Heels together, hands resting on an imaginary tutu.',
      nl: 'Hielen tegen elkaar, je handen rusten op een denkbeeldige tutu.',
      ru: 'Пятки вместе, кисти лежат на воображаемой пачке.',
    },
    cues: [
      {
        en: 'Look down at your right hand. Raise it to the side and look along it. Lift it high, look up, and return.',
        nl: 'Kijk omlaag naar je rechterhand. Til hem opzij en kijk erlangs. Breng hem hoog, kijk omhoog en kom terug.',
        ru: 'Посмотрите вниз на правую кисть. Рука в сторону, взгляд вдаль. Рука выше, взгляд вверх. И вернитесь.',
      },
      {
        en: 'Lift your face without letting the head fall back.',
        nl: 'Til je gezicht op zonder je hoofd in je nek te leggen.',
        ru: 'Приподнимайте лицо, но не запрокидывайте голову.',
      },
      {
        en: 'To the left: lowered, level, raised.',
        nl: 'Naar links: omlaag, opzij, omhoog.',
        ru: 'Теперь влево: вниз, вдаль, вверх.',
      },
      {
        en: 'Carry your head as if it wore a crown.',
        nl: 'Houd je hoofd alsof je een kroon draagt.',
        ru: 'Держите голову так, будто на ней корона.',
      },
    ],
    easier: {
      en: 'Turn the head only a little and let the eyes do the rest.',
      nl: 'Draai je hoofd maar een beetje en laat je ogen de rest doen.',
      ru: 'Поворачивайте голову едва заметно, остальное сделает взгляд.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 12,
      repeats: 2,
      twoSided: true,
      view: { yaw: 0, closeUp: 'upperBody' },
      alternateView: 'otherDiagonal',
      poster: 7.5,
      keys: [
        at(0, firstDemiSeconde),
        at(
          1.5,
          { ...firstDemiSeconde, rightArm: arm.allongeLow, head: { turn: 35, forward: 20, right: 10 } },
          { hold: 1 },
        ),
        at(4.5, { ...firstDemiSeconde, rightArm: arm.allongeSide, head: { turn: 55 } }, { hold: 1 }),
        at(
          7.5,
          { ...firstDemiSeconde, rightArm: arm.allongeHigh, head: { turn: 42, forward: -14, right: -12 } },
          { hold: 1 },
        ),
        through(10.5, { ...firstDemiSeconde, rightArm: arm.allongeSide, head: { turn: 18 } }),
      ],
    },
  },
  {
    id: 'first-epaulement',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms', 'core'],
    cautions: [],
    title: { en: 'First épaulement', nl: 'Kennismaken met épaulement', ru: 'Знакомство с эпольманом' },
    aliases: ['épaulement', 'shouldering', 'эпольман', 'эполеман'],
    termIds: ['epaulement', 'en-face'],
    setup: {
      en: 'Hands on your hips, elbows wide, heels together.',
      nl: 'Handen in je zij, ellebogen breed, hielen tegen elkaar.',
      ru: 'Руки на поясе, локти в стороны, пятки вместе.',
    },
    cues: [
      {
        en: 'Bring the right shoulder forward and look over it. Dip as you face front, then bring the left forward.',
        nl: 'Draai je rechterschouder naar voren en kijk eroverheen. Veer even door en wissel van schouder.',
        ru: 'Выведите правое плечо вперёд и посмотрите поверх него. Через лёгкое плие смените плечо.',
      },
      {
        en: 'The turn is above the waist. Both hips keep facing front.',
        nl: 'Je draait boven je middel. Je heupen blijven recht naar voren.',
        ru: 'Поворот идёт выше талии, таз остаётся на месте.',
      },
      {
        en: 'A little pride suits this one.',
        nl: 'Een beetje trots staat je hier goed.',
        ru: 'Немного гордости здесь вам к лицу.',
      },
    ],
    easier: {
      en: 'Turn the shoulders and keep looking straight ahead.',
      nl: 'Draai je schouders en blijf recht vooruit kijken.',
      ru: 'Поворачивайте плечи, а смотрите прямо.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      alternateView: 'upperBody',
      poster: 2,
      start: firstHandsOnHips,
      keys: alternating(4, [
        through(0, { ...firstHandsOnHips, plie: 28 }),
        at(
          1.5,
          {
            ...firstHandsOnHips,
            lowerBack: { turn: -10 },
            upperBack: { turn: -32, forward: -5 },
            head: { turn: 66, forward: -6 },
          },
          { hold: 1.25 },
        ),
      ]),
    },
  },
  {
    id: 'diagonal-arms-with-epaulement',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back', 'core'],
    cautions: [],
    title: { en: 'Long diagonals', nl: 'Lange diagonalen', ru: 'Руки по диагонали' },
    aliases: ['épaulement', 'allongé', 'эпольман', 'аллонже'],
    termIds: ['epaulement', 'allonge', 'arms-front', 'demi-plie', 'first-position'],
    setup: {
      en: 'First position, arms rounded in front of your ribs.',
      nl: 'Eerste positie, armen rond voor je ribben.',
      ru: 'Первая позиция, руки округлены перед собой.',
    },
    cues: [
      {
        en: 'Open the right arm high and the left low. Look up, then down at the low hand. Gather in plié, and change.',
        nl: 'Open rechts hoog en links laag. Kijk omhoog, dan naar je lage hand. Sluit je armen in plié en wissel.',
        ru: 'Правая рука вверх, левая вниз. Взгляд на верхнюю кисть, затем на нижнюю. На плие соберите руки и смените их.',
      },
      {
        en: 'Draw one line from hand to hand, with no break at the shoulders.',
        nl: 'Trek één lijn van hand tot hand, zonder knik bij je schouders.',
        ru: 'От кисти до кисти одна линия, без излома в плечах.',
      },
      {
        en: 'The same arms, two moods. Your eyes make the difference.',
        nl: 'Dezelfde armen, twee stemmingen. Je blik maakt het verschil.',
        ru: 'Руки те же, а настроение разное. Всё решает взгляд.',
      },
    ],
    easier: {
      en: 'Flatten the diagonal, and keep your back and legs straight.',
      nl: 'Maak de diagonaal vlakker en houd je rug en benen recht.',
      ru: 'Сделайте диагональ более пологой, не наклоняйтесь и не приседайте.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 3,
      view: { yaw: -18, pitch: 2 },
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 6.75,
      start: firstArmsFront,
      keys: alternating(4, [
        at(0, { ...firstArmsFront, plie: 45, head: { forward: 10 } }),
        at(
          1.25,
          {
            ...stand.first,
            ...arms(arm.allongeHigh, arm.allongeLow),
            upperBack: { forward: -6 },
            head: gazeAtHighHand,
          },
          { hold: 0.5 },
        ),
        at(
          2.5,
          {
            ...stand.first,
            ...arms({ ...arm.allongeHigh, reach: [1, 0.6, 0.15] }, { ...arm.allongeLow, reach: [1, -0.6, 0.15] }),
            upperBack: { right: -16, turn: -12 },
            head: gazeAtLowHand,
          },
          { hold: 0.5 },
        ),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: alternating(4, [
          at(0, { ...firstArmsFront, head: { forward: 6 } }),
          at(1.25, { ...lowDiagonal, head: gazeAtHighHand }, { hold: 0.5 }),
          at(2.5, { ...lowDiagonal, head: gazeAtLowHand }, { hold: 0.5 }),
        ]),
      },
      setup: 'same',
      cues: [
        {
          en: 'Open the right arm a little higher than the left. Look at the top hand, then the low one. Gather, and change.',
          nl: 'Open je rechterarm iets hoger dan je linker. Kijk naar je hoge hand, dan naar je lage. Sluit en wissel.',
          ru: 'Раскройте руки, правую чуть выше левой. Взгляд на верхнюю кисть, затем на нижнюю. Соберите и смените.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'arabesque-arms',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back', 'legs'],
    cautions: [],
    title: { en: 'The arms of the arabesques', nl: 'De armen van de arabesque', ru: 'Руки в арабесках' },
    aliases: ['arabesque à terre', 'first arabesque', 'second arabesque', 'third arabesque', 'арабеск носком в пол'],
    termIds: ['arabesque', 'arms-front'],
    setup: {
      en: 'Stand on the right leg, left toes on the floor behind, arms rounded in front.',
      nl: 'Sta op rechts, linkertenen achter je op de vloer, armen rond voor.',
      ru: 'Опора на правой ноге, левая сзади на носке, руки перед собой.',
    },
    cues: [
      {
        en: 'Right arm forward, left arm out. Change them over. Now both forward, the right one higher. Round them again.',
        nl: 'Rechterarm naar voren, linker opzij. Wissel ze om. Nu allebei voor, de rechter hoger. En weer rond.',
        ru: 'Правая рука вперёд, левая в сторону. Поменяйте их. Теперь обе вперёд, правая выше. Соберите.',
      },
      {
        en: 'Reach with the fingers, but keep the shoulder in place.',
        nl: 'Reik met je vingers, maar laat je schouder op zijn plek.',
        ru: 'Тянутся пальцы, а плечо за ними не уходит.',
      },
      {
        en: 'On the left leg, the left arm leads. Change, then both.',
        nl: 'Op je linkerbeen begint je linkerarm. Wissel, dan allebei.',
        ru: 'На левой ноге начинает левая рука. Смена, затем обе.',
      },
      {
        en: 'Look far beyond your hand. The line goes on.',
        nl: 'Kijk ver voorbij je hand. De lijn loopt door.',
        ru: 'Смотрите далеко за кисть: линия продолжается.',
      },
    ],
    easier: {
      en: 'Stand on both feet, one behind the other.',
      nl: 'Sta op twee voeten, de ene achter de andere.',
      ru: 'Стойте на двух ногах в четвёртой позиции.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 12,
      repeats: 2,
      twoSided: true,
      view: { yaw: 62, pitch: 8 },
      alternateView: { yaw: -78 },
      poster: 8,
      keys: [
        at(0, leftTenduBack),
        at(2, { ...leftTenduBack, ...arms(arm.allongeFront, arabesqueBackArm) }, { hold: 1 }),
        at(
          5,
          {
            ...leftTenduBack,
            ...arms(arabesqueBackArm, arm.allongeFront),
            upperBack: { turn: 20, forward: -4 },
            head: { turn: -46, right: -6 },
          },
          { hold: 1 },
        ),
        at(
          8,
          {
            ...leftTenduBack,
            ...arms(allongeAtEyeLevel, { ...arm.allongeFront, reach: [0.1, -0.05, 1] }),
            head: gaze.up,
          },
          { hold: 2 },
        ),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { everyPose: openFourthLegs },
      setup: {
        en: 'Stand with the right foot a small step ahead, arms rounded in front.',
        nl: 'Zet je rechtervoet een kleine stap naar voren, armen rond voor.',
        ru: 'Правая нога на небольшой шаг впереди, руки перед собой.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'Left foot in front now, and the left arm leads. Change, then both.',
          nl: 'Nu staat links voor en begint je linkerarm. Wissel, dan allebei.',
          ru: 'Теперь впереди левая нога, начинает левая рука. Смена, затем обе.',
        },
        'same',
      ],
    },
  },
  {
    id: 'spanish-port-de-bras',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back', 'core'],
    cautions: ['knees'],
    title: { en: 'Spanish arms', nl: 'Spaanse armen', ru: 'Испанские руки' },
    aliases: ['port de bras espagnol', 'Kitri', 'Don Quixote', 'Китри', 'Дон Кихот'],
    termIds: ['port-de-bras', 'epaulement', 'demi-plie', 'arms-side'],
    setup: {
      en: 'Right foot in front, arms wide, chest high.',
      nl: 'Rechtervoet voor, armen wijd, borst hoog.',
      ru: 'Правая нога впереди, руки раскрыты, грудь приподнята.',
    },
    cues: [
      {
        en: 'Dip and wrap: right arm in front, left behind. Sweep the right one overhead. Open, and change.',
        nl: 'Buig je knieën: rechterarm voor je middel, linker erachter. Zwaai rechts omhoog. Open en wissel.',
        ru: 'Плие: правая рука перед талией, левая за спиной. Взметните правую вверх. Раскройте и смените руки.',
      },
      {
        en: 'Lift from under the shoulder blades, and keep the elbows away from your body.',
        nl: 'Til je borstbeen op en houd je ellebogen van je af.',
        ru: 'Прогиб только под лопатками, локти не прижимайте.',
      },
      {
        en: 'Look down past your shoulder. This is Don Quixote, and the square is yours.',
        nl: 'Kijk langs je schouder omlaag. Dit is Don Quichot en het plein is van jou.',
        ru: 'Взгляд свысока, через плечо. Это «Дон Кихот», и вся площадь ваша.',
      },
    ],
    easier: {
      en: 'Keep the legs straight, put the back hand on your hip and leave out the twist.',
      nl: 'Houd je benen recht, zet je achterste hand in je zij en laat de draai weg.',
      ru: 'Не приседайте, ставьте руку на пояс, а не за спину, и не поворачивайте корпус.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 12,
      keys: [
        at(0, thirdArmsSide),
        at(2, spanishWrap),
        through(3, spanishSweep),
        at(4, spanishPose, { hold: 2 }),
        at(8, thirdArmsSide),
        at(10, { ...mirror(spanishWrap), ...thirdLegs }),
        through(11, { ...mirror(spanishSweep), ...thirdLegs }),
        at(12, { ...mirror(spanishPose), ...thirdLegs }, { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: alternating(8, [
          at(0, firstArmsSide),
          at(2, { ...firstHandsOnHips, rightArm: roundedAcrossWaist, head: gaze.downRight }),
          through(3, { ...firstHandsOnHips, rightArm: risingArm, head: {} }),
          at(
            4,
            { ...firstHandsOnHips, rightArm: spanishPose.rightArm, upperBack: { forward: -5 }, head: gaze.downLeft },
            { hold: 2 },
          ),
        ]),
      },
      setup: {
        en: 'Heels together, arms wide, chest high.',
        nl: 'Hielen tegen elkaar, armen wijd, borst hoog.',
        ru: 'Пятки вместе, руки раскрыты, грудь приподнята.',
      },
      cues: [
        {
          en: 'Left hand on your hip, right arm across your waist. Sweep it overhead. Open, and change.',
          nl: 'Linkerhand in je zij, rechterarm voor je middel. Zwaai hem omhoog. Open en wissel.',
          ru: 'Левая рука на пояс, правая перед талией. Взметните её вверх. Раскройте и смените руки.',
        },
        {
          en: 'Stand tall, and keep both elbows wide.',
          nl: 'Blijf lang en houd beide ellebogen breed.',
          ru: 'Спина прямая, оба локтя смотрят в стороны.',
        },
        'same',
      ],
    },
  },
];
