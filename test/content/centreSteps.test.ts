import { expect, test } from 'vitest';
import { simplifyMovement } from '../../content/movement/simplification';
import {
  arm,
  at,
  chainSteps,
  createReach,
  createLeftLegPose,
  createRightLegPose,
  fifthRightBehind,
  jumpStep,
  leg,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  plieRightBehind,
  plieRightFront,
  stand,
  turnStep,
  withCounts,
  withPortDeBras,
  withPose,
} from '../../content/poses';
import { findLayoutProblems } from '../../dev/media/dancer/checks/keys';
import { solveDance } from '../../dev/media/dancer/dance';
import { createEntry } from '../support/entries';
import { findMotionProblems } from '../support/motion';

const POLKA = { style: 'polka', bpm: 80 };
const WALTZ = { style: 'waltz', bpm: 120 };

const moveTo = (pose, counts = 1) => link(counts, [at(counts, pose)]);
const withFacing = (facing, steps) => steps.map((step) => withPose(step, { facing }));
const createChainEntry = (start, steps, music = POLKA) =>
  createEntry({ ...chainSteps(start, steps), repeats: 1, poster: 0 }, { level: 'intermediate', music });

test('64 counts of jumps and turns with travel and changes of facing pass the motion checks', () => {
  const { glissade, assemble } = jumpStep;
  const entry = createChainEntry(fifthRightBehind, [
    moveTo(plieRightBehind, 2),
    glissade,
    assemble,
    mirrorStep(glissade),
    mirrorStep(assemble),
    glissade,
    jumpStep.jete,
    jumpStep.tempsLeve,
    mirrorStep(assemble),
    mirrorStep(jumpStep.changement),
    mirrorStep(jumpStep.pasDeChat),
    ...withFacing(-40, [jumpStep.sissonneForward, jumpStep.sissonneBack]),
    moveTo(stand.fifth),
    turnStep.soutenu,
    turnStep.pirouetteFromFifth(),
    ...[moveTo(createReach('side')), linkingStep.tombeSide, linkingStep.pasDeBourree].map(mirrorStep),
    moveTo(createReach('side')),
    turnStep.chaines(2),
    moveTo(createRightLegPose(leg.tendu('side'))),
    turnStep.pirouetteFromFourth(),
    moveTo(createReach('side')),
    turnStep.piqueTurn,
    ...withFacing(-80, [moveTo(createReach('front')), linkingStep.chasseSaute, mirrorStep(jumpStep.grandJete)]),
    mirrorStep(linkingStep.pasDeBourree),
    moveTo(stand.fifth, 2),
  ]);
  expect(findMotionProblems(entry)).toEqual([]);
});

test('a waltz of balancés, waltz steps and a waltz turn passes the motion checks', () => {
  const { balanceSide, balanceForward, balanceBack, waltzStep, waltzTurn } = linkingStep;
  const steps = [
    balanceSide,
    mirrorStep(balanceSide),
    ...withFacing(45, [moveTo(createReach('front')), balanceForward, mirrorStep(balanceBack), waltzTurn, waltzStep]),
  ];
  expect(findMotionProblems(createChainEntry(createReach('side'), steps, WALTZ))).toEqual([]);
});

test('chassés, small jumps and a pirouette en dedans pass the motion checks', () => {
  const steps = [
    linkingStep.chasseForward,
    moveTo(stand.fifth),
    linkingStep.chasseSide,
    turnStep.pirouetteEnDedans(),
    jumpStep.glissadeChangee,
    jumpStep.soubresaut,
    jumpStep.echappe,
    mirrorStep(jumpStep.sissonneSide),
    jumpStep.saute,
    moveTo(createReach('front')),
    linkingStep.tombeForward,
  ];
  expect(findMotionProblems(createChainEntry(stand.fifth, steps))).toEqual([]);
});

test.each([
  ['a glissade', 'x', plieRightBehind, jumpStep.glissade],
  ['chaînés', 'x', createReach('side'), turnStep.chaines(2)],
  ['a sissonne forward', 'z', plieRightFront, jumpStep.sissonneForward],
  ['a waltz turn', 'z', createReach('front'), linkingStep.waltzTurn],
])('%s travels along +%s', (_name, axis, start, step) => {
  const { phrase } = solveDance(createChainEntry(start, [step]));
  const travel = phrase(Infinity).body.pelvis.position.clone().sub(phrase(0).body.pelvis.position);
  expect(travel[axis]).toBeGreaterThan(Math.max(0.35, 0.9 * travel.length()));
});

test('a change of supporting leg needs a key on both feet or in the air', () => {
  const onRightLeg = createLeftLegPose(leg.tendu('side'));
  const { movement } = createChainEntry(mirror(onRightLeg), [moveTo(onRightLeg)]);
  expect(findLayoutProblems(movement)).toEqual([expect.stringMatching(/^count 1: she changes legs/)]);
});

test.each([
  ['a glissade', plieRightBehind, jumpStep.glissade],
  ['a jeté onto the left leg', plieRightFront, mirrorStep(jumpStep.jete)],
])('riseForJump turns %s into a step', (_name, start, step) => {
  const entry = createChainEntry(start, [step]);
  const movement = simplifyMovement(entry.movement, { riseForJump: true });
  expect(findMotionProblems({ ...entry, movement })).toEqual([]);
});

test('withCounts scales the counts and holds of the keys', () => {
  const { keys } = withCounts(link(2, [at(1, stand.first, { hold: 0.5 })]), 4);
  expect(keys).toMatchObject([{ count: 2, hold: 1 }]);
});

test('withPortDeBras keeps the arm moving through a key where the legs stop', () => {
  const pause = link(2, [at(1, stand.first), at(2, stand.first)]);
  const step = withPortDeBras(pause, [arm.front, arm.side]);
  const { phrase, timeline } = solveDance(createChainEntry({ ...stand.first, rightArm: arm.front }, [step]));
  const [before, after] = [0.95, 1.05].map((count) => phrase(count * timeline.countSec).body.arms.right.hand.position);
  expect(before.distanceTo(after)).toBeGreaterThan(0.025);
});
