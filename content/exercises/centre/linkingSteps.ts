import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  createLeftLegPose,
  createReach,
  createRightLegPose,
  fondu,
  leg,
  legs,
  linkingStep,
  mirror,
  mirrorStep,
  releve,
  stand,
  through,
  type Pose,
  type Step,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { crossedOnDemiPointe, handsOnHips, narrowSecondOnDemiPointe } from './poses';
import { withToesOnFloor } from './steps';

const rightFondu: Pose = { ...createLeftLegPose(leg.couDePied('back')), plie: 38 };
const leftFondu = mirror(rightFondu);
const piqueLeftRetire: Pose = { ...createLeftLegPose(leg.lowRetire()), ...releve, ...arms(arm.front) };

/** Chains `balances` into a loop that flows through `reach`, the pose in which it starts and ends. */
function createBalanceKeys(reach: Pose, balances: Step[]): Movement['keys'] {
  return [through(0, reach), ...chainSteps(reach, balances).keys.slice(1, -1)];
}

/** With the right foot and then the left. `behind` is the first step, with the right foot behind. */
function createPasDeBourreeKeys(behind: Pose): Movement['keys'] {
  return alternating(4, [
    at(0, { ...createRightLegPose(leg.tendu('side')), plie: 35, ...arms(arm.allongeLow), head: gaze.right }),
    at(1, { ...behind, ...arms(arm.lowSide) }),
    at(2, { ...narrowSecondOnDemiPointe, ...legs(leg.standing(0.13)), rise: 0.8 }, { steps: ['leftLeg'] }),
    at(3, { ...stand.third, ...fondu }, { steps: ['rightLeg'] }),
  ]);
}

const sideBalances = [linkingStep.balanceSide, mirrorStep(linkingStep.balanceSide)];
const forwardAndBackBalances = [linkingStep.balanceForward, mirrorStep(linkingStep.balanceBack)];

export const LINKING_STEPS: ExerciseEntry[] = [
  {
    id: 'first-pas-de-bourree',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['balance', 'knees'],
    title: { en: 'Pas de bourrée, step by step', nl: 'Pas de bourrée, stap voor stap', ru: 'Па де бурре по шагам' },
    aliases: ['pas de bourrée dessous', 'back side front', 'па-де-бурре', 'па де буре'],
    termIds: ['pas-de-bourree', 'demi-pointe'],
    setup: {
      en: 'Stand on the left leg and point the right foot to the side.',
      nl: 'Sta op je linkerbeen en strek je rechtervoet opzij.',
      ru: 'Встаньте на левую ногу, правую вытяните в сторону на носок.',
    },
    cues: [
      {
        en: 'Right foot behind, left to the side, right foot in front. Point the left: behind, side, front.',
        nl: 'Rechts achter, links opzij, rechts voor. Strek links: achter, opzij, voor.',
        ru: 'Правая назад, левая в сторону, правая вперёд. С левой: назад, в сторону, вперёд.',
      },
      {
        en: 'Up, up, down. Keep the side step small.',
        nl: 'Hoog, hoog, laag. Houd de zijstap klein.',
        ru: 'Вверх, вверх, вниз. Шаг в сторону совсем небольшой.',
      },
      {
        en: 'Everyone gets their feet tangled. Join in again when the foot points.',
        nl: 'Iedereen raakt weleens in de knoop. Haak gewoon weer aan.',
        ru: 'Ноги путаются у всех. Просто вступайте со следующего раза.',
      },
    ],
    easier: {
      en: 'Walk the three steps on flat feet, and bend only a little.',
      nl: 'Loop de drie stappen op de hele voet en buig maar een beetje.',
      ru: 'Делайте все три шага на всей стопе и приседайте совсем немного.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      poster: 1,
      alternateView: 'back',
      start: { ...createRightLegPose(leg.tendu('side')), ...arms(arm.lowSide) },
      keys: createPasDeBourreeKeys(mirror(crossedOnDemiPointe)),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createPasDeBourreeKeys(mirror(stand.third)), maxPlie: 33, maxRise: 0 },
      setup: 'same',
      cues: [
        'same',
        {
          en: 'Tall, tall, and a soft knee. Every step is on the whole foot.',
          nl: 'Lang, lang, en een zachte knie. Elke stap is op de hele voet.',
          ru: 'Два шага на прямых ногах, третий мягкий. Все на полной стопе.',
        },
        'same',
      ],
    },
  },
  {
    id: 'balance-de-cote',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'arms'],
    cautions: ['balance', 'knees'],
    title: { en: 'Balancé: the waltz step', nl: 'Balancé: de walspas', ru: 'Балансе из стороны в сторону' },
    aliases: ['balancé de côté', 'pas de valse', 'па балансе', 'балянсе'],
    termIds: ['balance', 'arms-side'],
    setup: {
      en: 'Arms wide, weight on the left leg, right foot pointed to the side.',
      nl: 'Armen wijd, gewicht op links, je rechtervoet gestrekt opzij.',
      ru: 'Руки раскрыты, вес на левой ноге, правая в стороне на носке.',
    },
    cues: [
      {
        en: 'Step right, behind, right. Step left, behind, left. Down, up, down, with the waltz.',
        nl: 'Rechts, achter, rechts. Links, achter, links. Laag, hoog, laag, op de wals.',
        ru: 'Шаг вправо, левая сзади, на месте. Шаг влево, правая сзади, на месте.',
      },
      {
        en: 'Step onto the ball of the back foot, and only for a moment.',
        nl: 'Op je achterste voet sta je maar even, en alleen op de bal.',
        ru: 'Вниз, вверх, вниз. Нога сзади встаёт на полупальцы лишь на миг.',
      },
      {
        en: 'Lean the way you are going, with the opposite arm overhead.',
        nl: 'Buig mee in de richting van je stap, met de andere arm boven je hoofd.',
        ru: 'Наклоняйтесь в сторону шага, противоположная рука над головой.',
      },
    ],
    easier: {
      en: 'Take small steps with a slight bend, and keep the toes on the floor.',
      nl: 'Neem kleine stappen, buig licht en houd je tenen aan de vloer.',
      ru: 'Шагайте нешироко, приседайте слегка и не отрывайте носки от пола.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 2,
      repeats: 10,
      view: 'front',
      alternateView: 'back',
      poster: 0.7,
      start: createRightLegPose(leg.tendu('side')),
      keys: createBalanceKeys(createReach('side'), sideBalances),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: createBalanceKeys(createReach('side'), sideBalances.map(withToesOnFloor)),
        start: createRightLegPose(leg.tendu('side')),
        maxPlie: 33,
        maxRise: 0.48,
        maxLegHeight: 'floor',
        stanceScale: 0.75,
        closeIn: 'third',
      },
      setup: 'same',
      cues: [
        {
          en: 'A small step right, behind, right. And left, behind, left. Soft, tall, soft.',
          nl: 'Een stapje rechts, achter, rechts. En links, achter, links. Zacht, lang, zacht.',
          ru: 'Шажок вправо, левая сзади, на месте. Шажок влево, правая сзади, на месте.',
        },
        {
          en: 'The back foot just presses the floor, and the knees hardly bend.',
          nl: 'Je achterste voet duwt alleen even af, en je knieën buigen nauwelijks.',
          ru: 'Нога сзади лишь слегка нажимает на пол, колени едва сгибаются.',
        },
        'same',
      ],
    },
  },
  {
    id: 'pas-de-bourree-pique',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Pas de bourrée piqué', nl: 'Pas de bourrée piqué', ru: 'Па де бурре с переменой ног' },
    aliases: ['picked-up pas de bourrée', 'па-де-бурре', 'па де бурре пике'],
    termIds: ['pas-de-bourree', 'pique', 'cou-de-pied', 'demi-pointe'],
    setup: {
      en: 'Stand on the left leg, with the right foot behind the ankle.',
      nl: 'Sta op links, je rechtervoet achter je enkel.',
      ru: 'Опора на левой ноге, правая на ку-де-пье сзади.',
    },
    cues: [
      {
        en: 'Up on the right, up on the left, melt onto the right. Pick each foot up to the shin. And back.',
        nl: 'Prik op rechts, prik op links, zak zacht op rechts. Trek elke voet op tot je scheen. En terug.',
        ru: 'На правую вверх, на левую вверх, на правую в плие. Свободный носок к голени. И обратно.',
      },
      {
        en: 'Two straight knees, then one soft one. Do not blur them.',
        nl: 'Twee keer een gestrekte knie, dan een zachte. Laat het verschil zien.',
        ru: 'Два шага на натянутую ногу, третий мягкий. Не смазывайте.',
      },
      {
        en: 'As neat as stitches. Your feet are getting clever.',
        nl: 'Zo precies als borduursteken. Je voeten worden al handig.',
        ru: 'Точно, как стежки иголкой. Стопы становятся ловкими.',
      },
    ],
    easier: {
      en: 'Hold a chair, and lift each foot only to the ankle on a low rise.',
      nl: 'Houd een stoel vast, blijf op een lage halve teen en til je voet maar tot je enkel.',
      ru: 'Держитесь за стул и поднимайте носок до щиколотки, на низких полупальцах.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'back',
      poster: 1,
      start: { ...leftFondu, plie: 0, ...arms(arm.lowSide) },
      keys: alternating(4, [
        at(0, { ...leftFondu, ...arms(arm.lowSide), head: gaze.left }),
        through(0.55, { ...mirror(stand.sousSus), ...arms(arm.low) }),
        at(1, piqueLeftRetire),
        through(1.55, { ...narrowSecondOnDemiPointe, ...arms(arm.front) }),
        at(2, mirror(piqueLeftRetire)),
        through(2.55, { ...stand.sousSus, rise: 0.7, ...arms(arm.offered) }),
        at(3.05, { ...rightFondu, ...arms(arm.lowSide), head: gaze.right }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 32,
        maxRise: 0.48,
        maxRetire: 0.06,
        closeIn: 'third',
        view: 'back',
        alternateView: 'feet',
      },
      setup: {
        en: 'Both hands on a chair or wall. Stand on the left leg, right foot behind the ankle.',
        nl: 'Beide handen op een stoel of tegen de muur. Sta op links, rechtervoet achter je enkel.',
        ru: 'Обе руки на стуле или стене. Опора на левой ноге, правая сзади у щиколотки.',
      },
      cues: [
        {
          en: 'A low rise on the right, on the left, and soften onto the right. Each foot comes to the ankle. And back.',
          nl: 'Hiel net los: op rechts, op links, en zak op rechts. Elke voet komt tot je enkel. En terug.',
          ru: 'На правую, на левую, пятки невысоко, и мягко на правую. Свободный носок у щиколотки. И обратно.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'balance-forward-and-back',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'back'],
    cautions: ['balance', 'knees'],
    title: { en: 'Balancé forward and back', nl: 'Balancé voor- en achteruit', ru: 'Балансе вперёд и назад' },
    aliases: ['balancé en avant', 'balancé en arrière', 'waltz', 'па балансе'],
    termIds: ['balance'],
    setup: {
      en: 'Point the right foot in front. Right arm rounded, left arm wide.',
      nl: 'Rechtervoet in tendu voor. Rechterarm rond, linkerarm opzij.',
      ru: 'Правая нога впереди на носке. Правая рука перед собой, левая в сторону.',
    },
    cues: [
      {
        en: 'Forward on the right, up, down. Back on the left, up, down.',
        nl: 'Naar voren op rechts, hoog, laag. Terug op links, hoog, laag.',
        ru: 'Вперёд на правую, вверх, вниз. Назад на левую, вверх, вниз.',
      },
      {
        en: 'Only the first step travels. The other two stay under you.',
        nl: 'Alleen de eerste stap is groot. De andere twee blijven onder je.',
        ru: 'Широкий только первый шаг, два других на месте.',
      },
      {
        en: 'Left foot and left arm go forward. Round the arm as you step back.',
        nl: 'Linkervoet en linkerarm naar voren. Haal je arm terug als je achteruit stapt.',
        ru: 'Левая нога и левая рука вперёд. На шаге назад руку соберите.',
      },
      {
        en: 'Roll in and draw back, like a wave on the sand.',
        nl: 'Kom en ga, als een golf op het strand.',
        ru: 'Вперёд и назад, как волна у берега.',
      },
    ],
    easier: {
      en: 'Take short steps with a slight bend and your hands on your hips.',
      nl: 'Neem kleine stappen en buig licht, met je handen in je zij.',
      ru: 'Шагайте коротко и приседайте слегка, держа руки на поясе.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 4,
      twoSided: true,
      view: { yaw: 42 },
      alternateView: { yaw: 150 },
      poster: 0.7,
      start: { ...createRightLegPose(leg.tendu('front')), rightArm: arm.front },
      keys: createBalanceKeys(createReach('front'), forwardAndBackBalances),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: createBalanceKeys(createReach('front'), forwardAndBackBalances.map(withToesOnFloor)),
        start: createRightLegPose(leg.tendu('front')),
        maxPlie: 33,
        maxRise: 0.48,
        maxLegHeight: 'floor',
        stanceScale: 0.75,
        closeIn: 'third',
        trunkScale: 0.3,
        everyPose: handsOnHips,
        view: 'side',
      },
      setup: {
        en: 'Hands on your hips, and the right foot pointed in front.',
        nl: 'Handen in je zij, je rechtervoet in tendu voor.',
        ru: 'Руки на поясе, правая нога впереди на носке.',
      },
      cues: [
        'same',
        {
          en: 'Keep the first step short, and the heels close to the floor.',
          nl: 'Houd de eerste stap kort en je hielen dicht bij de vloer.',
          ru: 'Первый шаг короткий, пятки остаются у самого пола.',
        },
        {
          en: 'Now the left foot goes forward, and the right steps back.',
          nl: 'Nu gaat links naar voren en stapt rechts terug.',
          ru: 'Теперь вперёд идёт левая, а назад правая.',
        },
        'same',
      ],
    },
  },
];
