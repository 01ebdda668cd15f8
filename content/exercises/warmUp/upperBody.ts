import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, legs, spine, stand, through, type Pose } from '../../poses';

/** `up` and `forward` give the direction of the shoulders and elbows on their circle, each from -1 to 1. */
function createShoulderPose(up: number, forward: number): Pose {
  const elbowOut = 0.9 - 0.25 * forward;
  const elbowUp = 0.75 * up - 0.25;
  const elbowForward = 0.25 + 0.6 * forward;
  return {
    ...stand.parallel,
    ...arms({
      ...arm.bent([elbowOut, elbowUp, elbowForward], [-elbowOut, 0.7 - elbowUp, 0.1 - elbowForward], [-0.5, -1, 0]),
      wrist: 70,
      fingers: 1.5,
      shrug: 0.3 + 0.7 * up,
      shoulderForward: forward,
    }),
    upperBack: { forward: 7 * forward },
    head: { forward: -7 * forward },
  };
}

const wristsCrossed: Pose = {
  ...stand.parallel,
  plie: 22,
  ...arms(arm.straight([-0.48, -1, 0.55], [0, 0, -1]), arm.straight([-0.48, -1, 0.42], [0, 0, -1])),
  head: { forward: 10 },
};
const armsLevel: Pose = { ...stand.parallel, plie: 12, ...arms(arm.allongeSide), head: {} };
const armsHigh: Pose = { ...stand.parallel, ...arms(arm.allongeHigh), head: { forward: -12 } };

const rightArmReach: Pose = {
  ...stand.wide,
  ...arms(
    { ...arm.straight([0.05, 1, 0.08], [0, 0, 1]), shrug: 0.4 },
    arm.bent([0.8, -0.6, 0.2], [-0.1, 1, 0.1], [0, 0, 1]),
  ),
  weightOnRight: 0.58,
  ...spine({ right: -16 }),
  head: { forward: -12 },
};

const looseTwist: Pose = {
  ...legs(stand.wide.rightLeg, { ...stand.wide.leftLeg, heel: 38, knee: 46, turnout: -24 }),
  ...arms(arm.bent([0.45, -1, -0.45], [-0.7, -0.6, -0.5]), arm.bent([-0.2, -1, 0.6], [-1, -0.2, 0])),
  plie: 16,
  weightOnRight: 0.62,
  pelvis: { turn: 20 },
  ...spine({ turn: 34 }),
};

export const UPPER_BODY: ExerciseEntry[] = [
  {
    id: 'backward-shoulder-rolls',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Shoulder rolls', nl: 'Schouders rollen', ru: 'Круги плечами' },
    aliases: ['shoulder circles', 'вращение плечами'],
    setup: {
      en: 'Stand tall, fingertips on your shoulders.',
      nl: 'Sta rechtop, vingertoppen op je schouders.',
      ru: 'Встаньте прямо и положите кисти на плечи.',
    },
    cues: [
      {
        en: 'Circle your elbows and shoulders forward, up, back and down.',
        nl: 'Draai ellebogen en schouders naar voren, omhoog, naar achteren en omlaag.',
        ru: 'Ведите локти и плечи по кругу: вперёд, вверх, назад и вниз.',
      },
      {
        en: 'Your head stays still, with the chin level.',
        nl: 'Je hoofd blijft stil, je kin recht.',
        ru: 'Голова неподвижна, подбородок не тянется вперёд.',
      },
      {
        en: 'Each circle leaves your neck a little longer.',
        nl: 'Na elke cirkel is je nek een beetje langer.',
        ru: 'С каждым кругом шея становится чуть длиннее.',
      },
    ],
    easier: {
      en: 'Let your arms hang and roll only the shoulders.',
      nl: 'Laat je armen hangen en rol alleen je schouders.',
      ru: 'Опустите руки и вращайте только плечами.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 8,
      view: { yaw: 20, closeUp: 'upperBody' },
      alternateView: 'side',
      poster: 2,
      keys: [
        through(0, createShoulderPose(-1, 0)),
        through(1, createShoulderPose(0, 1)),
        through(2, createShoulderPose(1, 0)),
        through(3, createShoulderPose(0, -1)),
      ],
    },
  },
  {
    id: 'big-arm-sweeps',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Big arm sweeps', nl: 'Grote armzwaaien', ru: 'Широкие взмахи руками' },
    aliases: ['arm swings', 'armen zwaaien', 'махи руками'],
    setup: {
      en: 'Check that you can spread your arms without touching anything.',
      nl: 'Kijk even of je je armen vrij kunt spreiden.',
      ru: 'Проверьте, что разведённые руки ничего не заденут.',
    },
    cues: [
      {
        en: 'Cross your wrists low, knees soft. Sweep the arms out and up, and let them fall.',
        nl: 'Kruis je polsen laag, knieën los. Zwaai je armen opzij omhoog en laat ze vallen.',
        ru: 'Скрестите руки внизу, колени мягкие. Взмахните через стороны вверх и отпустите.',
      },
      {
        en: 'Breathe in on the way up and out on the way down.',
        nl: 'Omhoog adem je in, omlaag adem je uit.',
        ru: 'Руки вверх на вдохе, вниз на выдохе.',
      },
      {
        en: 'If a shoulder pinches, keep the arms further in front of you.',
        nl: 'Knelt er iets in je schouder? Houd je armen dan meer voor je.',
        ru: 'Если в плече неприятно, ведите руки чуть впереди корпуса.',
      },
      {
        en: 'Take up all the room you have.',
        nl: 'Neem gerust alle ruimte.',
        ru: 'Не стесняйтесь, машите во всю ширину.',
      },
    ],
    easier: {
      en: 'Bend the elbows and go no higher than your shoulders.',
      nl: 'Buig je ellebogen en ga niet hoger dan je schouders.',
      ru: 'Согните локти и не поднимайте руки выше плеч.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 10,
      view: 'front',
      alternateView: { yaw: -50 },
      poster: 0.8,
      start: stand.parallel,
      keys: [at(0, wristsCrossed), through(0.5, armsLevel), at(1, armsHigh), through(1.5, armsLevel)],
    },
  },
  {
    id: 'climb-the-ladder',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['back', 'arms', 'core'],
    cautions: [],
    title: { en: 'Climb the ladder', nl: 'Appels plukken', ru: 'Потягивания к потолку' },
    aliases: ['overhead reaches', 'apple picking', 'uitrekken', 'потягивание'],
    setup: {
      en: 'Feet wide, hands up beside your head.',
      nl: 'Voeten wijd, handen omhoog naast je hoofd.',
      ru: 'Ноги шире плеч, кисти подняты на уровень головы.',
    },
    cues: [
      {
        en: 'Stretch the right hand to a high rung. Draw it down and reach with the left.',
        nl: 'Pluk met rechts een appel hoog boven je. Haal hem omlaag en reik met links.',
        ru: 'Потянитесь правой рукой к потолку. Согните её и потянитесь левой.',
      },
      {
        en: 'Make space between your ribs and your hip.',
        nl: 'Maak ruimte tussen je ribben en je heup.',
        ru: 'Удлиняйте весь бок, от таза до подмышки.',
      },
      {
        en: 'Go up rather than over, with both heels on the floor.',
        nl: 'Ga vooral omhoog, niet opzij, en laat je hielen staan.',
        ru: 'Тянитесь вверх, а не вбок, пятки на полу.',
      },
      {
        en: 'One rung higher. You have more length than you think.',
        nl: 'De mooiste hangt nog iets hoger. Je bent langer dan je denkt.',
        ru: 'Ещё чуть-чуть. Вы выше, чем вам кажется.',
      },
    ],
    easier: {
      en: 'Sit down and reach diagonally forward.',
      nl: 'Ga zitten en reik schuin naar voren.',
      ru: 'Сядьте и тянитесь вперёд и вверх по диагонали.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      alternateView: 'back',
      poster: 2,
      keys: alternating(4, [
        through(0, { ...stand.wide, ...arms(arm.cactus) }),
        at(1.75, rightArmReach, { hold: 0.5 }),
      ]),
    },
  },
  {
    id: 'loose-waist-twists',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['core', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Loose twists', nl: 'Losjes draaien', ru: 'Свободные повороты корпуса' },
    aliases: ['trunk rotations', 'arm swings', 'romp draaien', 'повороты туловища'],
    setup: {
      en: 'Stand wide with soft knees and floppy arms.',
      nl: 'Voeten wijd, knieën zacht en armen slap.',
      ru: 'Ноги шире плеч, колени мягкие, руки расслаблены.',
    },
    cues: [
      {
        en: 'Turn to the right, then to the left, and let the arms wrap around you.',
        nl: 'Draai naar rechts, dan naar links, en laat je armen om je heen slingeren.',
        ru: 'Повернитесь вправо, затем влево. Руки сами обвивают корпус.',
      },
      {
        en: 'Let the opposite heel lift, so that the knee is not twisted.',
        nl: 'Laat de hiel van je andere been loskomen, dan verdraait je knie niet.',
        ru: 'Отрывайте противоположную пятку, чтобы не скручивать колено.',
      },
      {
        en: 'Your arms are empty sleeves. Enjoy doing less.',
        nl: 'Je armen zijn lege mouwen. Lekker, even niets vasthouden.',
        ru: 'Руки как пустые рукава. Чем меньше стараний, тем лучше.',
      },
    ],
    easier: {
      en: 'Turn half as far and keep looking ahead.',
      nl: 'Draai half zo ver en blijf vooruit kijken.',
      ru: 'Поворачивайтесь вдвое меньше и смотрите прямо.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 2,
      repeats: 12,
      view: 'front',
      alternateView: 'back',
      poster: 0.5,
      keys: alternating(1, [
        through(0, { ...stand.wide, plie: 20, ...arms(arm.straight([0.7, -1, 0.05])) }),
        at(0.5, looseTwist),
      ]),
    },
  },
];
