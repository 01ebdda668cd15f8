import type { Body } from '../body/body';
import { radians, SIDES } from '../body/geometry';
import { APPROACH_SEC, type Dance } from '../dance';
import type { Instant, Motion } from '../motion/motion';
import { toFrames } from '../passages';
import { FRAMES_PER_SECOND } from '../performance';
import { createSample, formatCount, type Sample } from './samples';

export interface SampledDance extends Dance {
  phraseSamples: Sample[];
  /** The phrase and the approach, in runs of consecutive frames. A frame that repeats the previous one is omitted. */
  runs: Sample[][];
}

interface FrameSource {
  getInstant: (frame: number) => Instant;
  getLocation: (frame: number) => string;
  /** In ascending order, from the first frame to the last. */
  keyFrames: number[];
}

/** No discontinuity that the physics check rejects can hide between two frames that are closer than this. */
const MAX_SKIPPED_CHANGE = { metres: 0.16, radians: radians(75) };

/**
 * Solves the frames of `dance` that the checks measure: all of them when `maxFrameGap` is 1. Otherwise it solves the
 * keys and bisects between them until neighbours are within `maxFrameGap` frames and `MAX_SKIPPED_CHANGE`.
 */
export function sampleDance(dance: Dance, maxFrameGap: number): SampledDance {
  const { timeline, sequence, phrase, approach } = dance;
  const phraseSource: FrameSource = {
    getInstant: (frame) => phrase(frame / FRAMES_PER_SECOND),
    getLocation: (frame) => formatCount(frame / FRAMES_PER_SECOND / timeline.countSec),
    keyFrames: sequence.keyframes.map(({ sec }) => toFrames(sec)),
  };
  const approachSources = approach
    ? [
        createApproachSource(approach.entering, 'from start to the first key'),
        createApproachSource(approach.leaving, 'from the last key back to start'),
      ]
    : [];
  const phraseRuns = sampleRuns(phraseSource, maxFrameGap);
  const approachRuns = approachSources.flatMap((source) => sampleRuns(source, maxFrameGap));
  return { ...dance, phraseSamples: phraseRuns.flat(), runs: [...phraseRuns, ...approachRuns] };
}

function createApproachSource(motion: Motion, location: string): FrameSource {
  const lastFrame = toFrames(APPROACH_SEC);
  return { getInstant: (frame) => motion(frame / lastFrame), getLocation: () => location, keyFrames: [0, lastFrame] };
}

function sampleRuns({ getInstant, getLocation, keyFrames }: FrameSource, maxFrameGap: number): Sample[][] {
  const instants = new Map<number, Instant>();
  const lastFrame = Math.max(...keyFrames);

  function solveFrame(frame: number): Instant {
    const instant = instants.get(frame) ?? getInstant(frame);
    instants.set(frame, instant);
    return instant;
  }

  function bisect(from: number, to: number): void {
    const isFast = isLargeChange(solveFrame(from).body, solveFrame(to).body);
    if (to - from > (isFast ? 1 : maxFrameGap)) {
      const middle = Math.floor((from + to) / 2);
      bisect(from, middle);
      bisect(middle, to);
    } else if (isFast) {
      // A change of velocity is measured against the frames on either side.
      solveFrame(Math.max(0, from - 1));
      solveFrame(Math.min(lastFrame, to + 1));
    }
  }

  keyFrames.forEach((frame, index) => bisect(keyFrames[index - 1] ?? 0, frame));
  const runs: Sample[][] = [];
  for (const [frame, instant] of [...instants].sort(([a], [b]) => a - b)) {
    const previous = instants.get(frame - 1);
    if (!previous) runs.push([]);
    if (previous?.angles !== instant.angles) runs.at(-1)?.push(createSample(instant, getLocation(frame)));
  }
  return runs;
}

function isLargeChange(from: Body, to: Body): boolean {
  const toBones = listBones(to);
  return listBones(from).some((bone, index) => {
    const { position, rotation } = toBones[index] ?? bone;
    return (
      position.distanceTo(bone.position) > MAX_SKIPPED_CHANGE.metres ||
      rotation.angleTo(bone.rotation) > MAX_SKIPPED_CHANGE.radians
    );
  });
}

function listBones({ pelvis, head, legs, arms }: Body) {
  const limbs = SIDES.flatMap((side) => [legs[side].shin, legs[side].foot, arms[side].forearm, arms[side].hand]);
  return [pelvis, head, ...limbs];
}
