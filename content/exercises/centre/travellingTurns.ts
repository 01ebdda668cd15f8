import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createLeftLegPose,
  createRightLegPose,
  fondu,
  leg,
  legs,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

const tenduPreparation: Pose = { ...createRightLegPose(leg.tendu('side')), rightArm: arm.front, head: gaze.right };
const chaineFacingFront: Pose = {
  ...legs({ ...leg.standing(0), turnout: 40 }),
  ...releve,
  ...arms(arm.front),
  head: { turn: 50 },
};
const chaineFirstStep: Pose = {
  ...chaineFacingFront,
  ...legs({ ...leg.standing(0.13), turnout: 40 }),
  ...arms(arm.side),
  weightOnRight: 0.7,
};
const chaineFacingBack: Pose = { ...chaineFacingFront, head: { turn: -50 } };
const secondPlie: Pose = { ...legs(leg.standing(0.15)), plie: 30, ...arms(arm.side) };
const piquePreparation: Pose = { ...tenduPreparation, ...fondu, rightLeg: leg.extended(62, 46) };
const piqueStep: Pose = {
  ...legs({ ...leg.standing(0.2, 0.04), knee: 0, heel: 52 }, { ...leg.standing(0.2, -0.04), knee: 25, heel: 30 }),
  ...arms(arm.side),
  weightOnRight: 0.65,
  head: gaze.right,
};
const piqueRetire: Pose = { ...createLeftLegPose(leg.retire('back')), ...releve, ...arms(arm.front) };
const piqueRetireSpotting: Pose = { ...piqueRetire, head: { turn: 34 } };
const coupe: Pose = { ...stand.sousSus, rise: 0.6, plie: 15, ...arms(arm.front), head: gaze.right };

export const TRAVELLING_TURNS: ExerciseEntry[] = [
  {
    id: 'slow-chaines',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['feet', 'core', 'legs'],
    cautions: ['balance', 'knees'],
    title: { en: 'Slow chaînés', nl: 'Langzame chaînés', ru: 'Шене в медленном темпе' },
    aliases: ['tours chaînés déboulés', 'chaines', 'petits tours', 'шэнэ', 'туры шене'],
    termIds: ['chaines', 'spotting'],
    setup: {
      en: 'Clear two metres to your right. Point the right foot there, and look that way.',
      nl: 'Maak rechts twee meter vrij. Wijs er met je rechtervoet heen en kijk die kant op.',
      ru: 'Освободите два метра справа. Направьте туда правый носок и взгляд.',
    },
    cues: [
      {
        en: 'Bend, step up, and turn right: half, half, half, half. Step out and settle. Then come back to the left.',
        nl: 'Plié, stap op halve teen en draai rechtsom: half, half, half, half. Stap uit en kom tot rust. Dan terug naar links.',
        ru: 'Плие, шаг на полупальцы, и вправо по полкруга: раз, два, три, четыре. Шаг, остановка. Затем обратно влево.',
      },
      {
        en: 'Keep the heels close. Wide steps throw you off the line.',
        nl: 'Houd je hielen dicht bij elkaar. Met grote stappen raak je van je lijn.',
        ru: 'Пятки рядом: широкий шаг уводит с линии.',
      },
      {
        en: 'Find the side wall every time. Make every link of the chain the same.',
        nl: 'Zoek elke keer de zijmuur. Maak elke halve draai even groot.',
        ru: 'Ловите взглядом боковую стену. Цепочка выходит ровной.',
      },
    ],
    easier: {
      en: 'Do two half turns each way, with low heels.',
      nl: 'Doe twee halve draaien per kant, met je hielen laag.',
      ru: 'Делайте по два полуповорота на низких полупальцах.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      poster: 3,
      start: tenduPreparation,
      keys: alternating(8, [
        at(0, { ...tenduPreparation, plie: 30 }),
        through(1, chaineFirstStep),
        through(2, chaineFacingBack, { turn: 180, steps: ['leftLeg'], slides: ['leftLeg'] }),
        through(3, chaineFacingFront, { turn: 180, steps: ['rightLeg'], slides: ['rightLeg'] }),
        through(4, chaineFacingBack, { turn: 180, steps: ['leftLeg'], slides: ['leftLeg'] }),
        through(5, chaineFacingFront, { turn: 180, steps: ['rightLeg'], slides: ['rightLeg'] }),
        through(6, secondPlie, { steps: ['rightLeg'] }),
        at(7, createLeftLegPose(leg.tendu('side'))),
      ]),
    },
  },
  {
    id: 'pique-turns',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Piqué turns', nl: 'Tours piqués', ru: 'Туры пике' },
    aliases: ['tours piqués en dedans', 'posé turns', 'тур пике', 'пике ан дедан'],
    termIds: ['pique-turn', 'spotting'],
    setup: {
      en: 'Point the right foot side, right arm rounded. You need two metres that way.',
      nl: 'Rechtervoet in tendu, rechterarm rond. Je hebt opzij twee meter nodig.',
      ru: 'Правая нога на носке, правая рука перед собой. Справа нужно два метра.',
    },
    cues: [
      {
        en: 'Step up on the right and turn, left toes behind the knee. Down, and again. Step out, then two to the left.',
        nl: 'Prik op rechts en draai, linkertenen achter je knie. Neer, en nog eens. Stap uit, dan twee naar links.',
        ru: 'Шаг на правую и поворот, левый носок под коленом сзади. Плие, и ещё раз. Остановка, и два тура влево.',
      },
      {
        en: 'Step well out onto a straight leg. Do not climb up through a bent knee.',
        nl: 'Stap ver uit op een gestrekt been. Je knie buigt daarbij niet.',
        ru: 'Шагайте широко, сразу на натянутую ногу. Колено не сгибается.',
      },
      {
        en: 'Eyes to the side wall, sharp and bright. You are flying.',
        nl: 'Zoek met je ogen steeds vlug de zijmuur. Je vliegt.',
        ru: 'Точка на боковой стене, голова быстрая. Блестяще.',
      },
    ],
    easier: {
      en: 'Step up into the position sideways, without the turn.',
      nl: 'Prik zijwaarts in de houding, zonder te draaien.',
      ru: 'Делайте пике в сторону без поворота.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      poster: 2.4,
      keys: alternating(8, [
        at(0, tenduPreparation),
        at(0.8, piquePreparation),
        through(1.2, piqueStep),
        through(1.55, piqueRetire, { turn: 70 }),
        through(2.4, piqueRetireSpotting, { turn: 290 }),
        through(2.85, coupe),
        at(3.3, piquePreparation),
        through(3.7, piqueStep),
        through(4.05, piqueRetire, { turn: 70 }),
        through(4.9, piqueRetireSpotting, { turn: 290 }),
        through(5.35, coupe),
        through(6.1, secondPlie, { steps: ['rightLeg'] }),
        at(7, createLeftLegPose(leg.tendu('side'))),
      ]),
    },
  },
];
