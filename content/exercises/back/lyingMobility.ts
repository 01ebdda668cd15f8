import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, lie, spine, through, type Arm, type Pose } from '../../poses';

const createAngelPose = (out: number, up: number): Pose => ({
  ...lie.kneesBent,
  ...arms(arm.resting([out, up, -0.1], [0, 0, 1])),
});

const lowerArmForward = arm.resting([0, 0, 1], [-1, 0, 0]);
const bookClosed: Pose = { ...lie.onSideKneesBent, ...arms(arm.straight([-0.5, 0, 1], [-1, 0, 0]), lowerArmForward) };
/** The chest rolls back by `turn` degrees, while the left arm stays where it lies on the floor. */
function createOpenBookPose(turn: number, rightArm: Arm): Pose {
  const turnRadians = (turn * Math.PI) / 180;
  return {
    ...bookClosed,
    ...spine({ turn }),
    rightArm,
    leftArm: { ...lowerArmForward, reach: [Math.sin(turnRadians), 0, Math.cos(turnRadians)] },
  };
}
const bookHalfOpen = createOpenBookPose(20, arm.straight([1, 0, 0.4], [0, 0, 1]));
const bookOpen = createOpenBookPose(48, arm.straight([1, 0, -0.35], [0, 0, 1]));

export const LYING_MOBILITY: ExerciseEntry[] = [
  {
    id: 'floor-angels',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Snow angels', nl: 'Sneeuwengel', ru: 'Снежный ангел' },
    aliases: ['floor angels', 'arm slides', 'engeltjes', 'скольжение руками лёжа'],
    setup: {
      en: 'Lie on your back, knees bent, arms by your sides with the palms up.',
      nl: 'Lig op je rug, knieën gebogen, armen naast je met de handpalmen omhoog.',
      ru: 'Лягте на спину, согните колени. Руки вдоль тела ладонями вверх.',
    },
    cues: [
      {
        en: 'Sweep your arms along the floor, out and up past your ears. Sweep them down again.',
        nl: 'Veeg je armen over de vloer opzij en omhoog, langs je oren. En weer omlaag.',
        ru: 'Ведите руки по полу через стороны за голову. И обратно вниз.',
      },
      {
        en: 'Turn back where the ribs start to leave the mat.',
        nl: 'Keer om waar je ribben van de mat willen komen.',
        ru: 'Как только рёбра отрываются от коврика, возвращайтесь.',
      },
      {
        en: 'Let the backs of your hands brush the floor.',
        nl: 'Laat de rug van je handen over de vloer strijken.',
        ru: 'Тыльная сторона кистей гладит пол.',
      },
      {
        en: 'Gravity is opening your chest for you.',
        nl: 'De zwaartekracht opent je borst, jij hoeft niets te doen.',
        ru: 'Грудная клетка раскрывается сама, под собственным весом.',
      },
    ],
    easier: {
      en: 'Put a pillow under your head and stop at shoulder height.',
      nl: 'Leg een kussen onder je hoofd en stop op schouderhoogte.',
      ru: 'Подложите подушку под голову и доводите руки до уровня плеч.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 50, pitch: 48 },
      poster: 2,
      keys: [
        at(0, createAngelPose(0.35, -1)),
        through(1, createAngelPose(1, 0)),
        at(2, createAngelPose(0.4, 1)),
        through(3, createAngelPose(1, 0)),
      ],
    },
  },
  {
    id: 'side-lying-open-book',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Open book', nl: 'Open boek', ru: 'Раскрытая книга' },
    aliases: ['thoracic rotation', 'side-lying twist', 'boek openslaan', 'книжка'],
    setup: {
      en: 'Lie on your left side, knees bent, both arms in front.',
      nl: 'Lig op je linkerzij, knieën gebogen, beide armen voor je.',
      ru: 'Лягте на левый бок, колени согнуты, обе руки перед собой.',
    },
    cues: [
      {
        en: 'Carry the right arm up and over, and let your chest follow. Close again.',
        nl: 'Breng je rechterarm in een boog naar achteren, je borst draait mee. Sluit weer.',
        ru: 'Ведите правую руку по дуге назад, разворачивая грудь. И закройте.',
      },
      {
        en: 'The knees stay stacked, one on the other.',
        nl: 'Je knieën blijven op elkaar liggen.',
        ru: 'Колени лежат одно на другом.',
      },
      {
        en: 'Open with the left arm and watch the hand go.',
        nl: 'Open nu met links en kijk je hand na.',
        ru: 'Раскрывайте левую руку и смотрите ей вслед.',
      },
      {
        en: 'It need not reach the floor. Every page opens further.',
        nl: 'De vloer halen hoeft niet. Elke bladzijde valt verder open.',
        ru: 'До пола доставать не нужно. С каждой страницей будет легче.',
      },
    ],
    easier: {
      en: 'Rest your head on a pillow and your top hand on your ribs.',
      nl: 'Leg je hoofd op een kussen en je bovenste hand op je ribben.',
      ru: 'Положите голову на подушку, а верхнюю ладонь на рёбра.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 32, pitch: 42 },
      poster: 2,
      keys: [
        at(0, bookClosed),
        through(0.9, bookHalfOpen),
        at(1.8, bookOpen, { hold: 0.5 }),
        through(3.1, bookHalfOpen),
      ],
    },
  },
];
