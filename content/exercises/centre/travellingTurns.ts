import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, releve, stand, through, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { createLeftLegPose, createRightLegPose, fondu } from './poses';

const tenduPreparation: Pose = { ...createRightLegPose(leg.tendu('side')), rightArm: arm.front, head: gaze.right };
const chaineFacingFront: Pose = {
  ...legs({ ...leg.standing(0), turnout: 40 }),
  ...releve,
  ...arms(arm.front),
  head: { turn: 50 },
};
const chaineFacingBack: Pose = { ...chaineFacingFront, head: { turn: -50 } };
const secondPlie: Pose = { ...legs(leg.standing(0.15)), plie: 30, ...arms(arm.side) };
const piquePreparation: Pose = { ...tenduPreparation, ...fondu, rightLeg: leg.extended(45, 42) };
const piqueStep: Pose = {
  ...legs({ ...leg.standing(0.12, 0.04), knee: 0, heel: 52 }, { ...leg.standing(0.12, -0.04), knee: 25, heel: 30 }),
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
    cautions: ['balance'],
    title: { en: 'Slow chaînés', nl: 'Langzame chaînés', ru: 'Шене в медленном темпе' },
    aliases: ['tours chaînés déboulés', 'chaines', 'petits tours', 'шэнэ', 'туры шене'],
    setup: {
      en: 'Clear two metres to your right. Point the right foot there, and look that way.',
      nl: 'Maak rechts twee meter vrij. Wijs er met je rechtervoet heen en kijk die kant op.',
      ru: 'Освободите два метра справа. Направьте туда правый носок и взгляд.',
    },
    cues: [
      {
        en: 'Step up, and turn right: half, half, half, half. Step out and settle. Then come back to the left.',
        nl: 'Stap op en draai rechtsom: half, half, half, half. Stap uit en kom tot rust. Dan terug naar links.',
        ru: 'На полупальцы, и вправо по полкруга: раз, два, три, четыре. Шаг, остановка. Затем обратно влево.',
      },
      {
        en: 'Keep the heels close. Wide steps throw you off the line.',
        nl: 'Houd je hielen dicht bij elkaar. Met grote stappen raak je van je lijn.',
        ru: 'Пятки рядом: широкий шаг уводит с линии.',
      },
      {
        en: 'Find the side wall every time. Even links make the chain.',
        nl: 'Zoek elke keer de zijmuur. Gelijke schakels maken de ketting.',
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
      keys: alternating(8, [
        at(0, tenduPreparation),
        through(1, { ...chaineFacingFront, ...arms(arm.side) }),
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
    cautions: ['balance'],
    title: { en: 'Piqué turns', nl: 'Tours piqués', ru: 'Туры пике' },
    aliases: ['tours piqués en dedans', 'posé turns', 'тур пике', 'пике ан дедан'],
    setup: {
      en: 'Right foot pointed out, right arm rounded. You need two metres to that side.',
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
        en: 'Reach out onto a straight leg. Do not climb up through a bent knee.',
        nl: 'Stap ver uit op een gestrekt been. Klim niet op via een gebogen knie.',
        ru: 'Шагайте на натянутую ногу, не взбирайтесь через согнутое колено.',
      },
      {
        en: 'Eyes to the side wall, sharp and bright. You are flying.',
        nl: 'Ogen naar de zijmuur, scherp en helder. Je vliegt.',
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
