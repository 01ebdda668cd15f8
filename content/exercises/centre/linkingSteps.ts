import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createLeftLegPose,
  createRightLegPose,
  fondu,
  leanForward,
  leanRight,
  leg,
  legs,
  mirror,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { narrowSecondOnDemiPointe } from './poses';

const inclinedBack = { ...arms(arm.frontCentred, arm.allongeBack), upperBack: { forward: 12 }, head: gaze.hands };
const rightFondu: Pose = { ...createLeftLegPose(leg.couDePied('back')), plie: 38 };
const leftFondu = mirror(rightFondu);
const crossedOnDemiPointe: Pose = {
  ...legs(leg.standing(-0.085, 0.055), leg.standing(-0.085, -0.055)),
  ...arms(arm.low),
  rise: 0.8,
};
const fourthPlie: Pose = {
  ...legs(leg.standing(0, 0.25), leg.standing(0, -0.25)),
  ...arms(arm.offered, arm.allongeBack),
  plie: 38,
};
const piqueLeftRetire: Pose = { ...createLeftLegPose(leg.lowRetire()), ...releve, ...arms(arm.front) };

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
    termIds: ['pas-de-bourree'],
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
      en: 'Walk the three steps on flat feet.',
      nl: 'Loop de drie stappen op de hele voet.',
      ru: 'Делайте все три шага на всей стопе.',
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'front',
      poster: 1,
      alternateView: 'back',
      start: { ...createRightLegPose(leg.tendu('side')), ...arms(arm.lowSide) },
      keys: alternating(4, [
        at(0, { ...createRightLegPose(leg.tendu('side')), plie: 35, ...arms(arm.allongeLow), head: gaze.downRight }),
        at(1, { ...mirror(crossedOnDemiPointe), ...arms(arm.lowSide) }),
        at(2, { ...narrowSecondOnDemiPointe, ...legs(leg.standing(0.13)), rise: 0.8 }, { steps: ['leftLeg'] }),
        at(3, { ...stand.third, ...fondu }, { steps: ['rightLeg'] }),
      ]),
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
    termIds: ['balance', 'pointed-foot', 'arms-side'],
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
        en: 'Lean the way you are going, and let the arms swing along.',
        nl: 'Buig mee in de richting van je stap en laat je armen meezwieren.',
        ru: 'Наклоняйтесь в сторону шага, и пусть руки плывут следом.',
      },
    ],
    easier: {
      en: 'Step to the side and just tap the other foot behind.',
      nl: 'Stap opzij en tik met je andere voet alleen achter aan.',
      ru: 'Шагните в сторону и просто коснитесь пола другой ногой сзади.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 2,
      repeats: 10,
      view: 'front',
      poster: 0.67,
      start: createRightLegPose(leg.tendu('side')),
      keys: alternating(1, [
        through(0, { ...stand.second, ...arms(arm.side), plie: 38, weightOnRight: 0.65 }),
        at(0.36, { ...crossedOnDemiPointe, ...leanRight }, { steps: ['leftLeg'] }),
        at(0.64, { ...rightFondu, ...leanRight }),
        through(0.85, { ...rightFondu, leftLeg: leg.extended('side', 32), leftArm: arm.offered }),
      ]),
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
    termIds: ['pas-de-bourree', 'pique'],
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
      en: 'Lift each foot only to the ankle, on a low rise.',
      nl: 'Til je voet maar tot je enkel en blijf op een lage halve teen.',
      ru: 'Поднимайте носок до щиколотки, на низких полупальцах.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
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
      en: 'Take short steps with your hands on your hips.',
      nl: 'Neem kleine stappen, met je handen in je zij.',
      ru: 'Шагайте коротко, держа руки на поясе.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 4,
      twoSided: true,
      view: { yaw: 38, pitch: 10 },
      poster: 0.64,
      start: { ...createRightLegPose(leg.tendu('front')), rightArm: arm.front },
      keys: [
        through(0, { ...fourthPlie, weightOnRight: 0.65 }),
        at(0.36, { ...crossedOnDemiPointe, ...leanForward }, { steps: ['leftLeg'] }),
        at(0.64, { ...rightFondu, ...leanForward }),
        through(0.85, { ...rightFondu, ...leanForward, leftLeg: leg.extended('back', 30) }),
        through(1, { ...fourthPlie, weightOnRight: 0.35 }),
        at(1.36, { ...crossedOnDemiPointe, ...inclinedBack }, { steps: ['rightLeg'] }),
        at(1.64, { ...leftFondu, ...inclinedBack, rightLeg: leg.couDePied('front') }),
        through(1.85, { ...leftFondu, ...inclinedBack, rightLeg: leg.extended('front', 36) }),
      ],
    },
  },
];
