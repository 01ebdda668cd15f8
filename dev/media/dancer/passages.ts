import { MathUtils } from 'three';
import { FRAMES_PER_SECOND, type Frame, type Passage, type Shot } from './performance';

export const BREATH_CYCLE_SEC = { waiting: 2.5, holding: 4 };

export function toFrames(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SECOND);
}

export function countFrames(passages: Passage[]): number {
  return passages.reduce((sum, { frames, repeats }) => sum + frames * repeats, 0);
}

export function createPassage(frames: number, frameAt: Passage['frameAt']): Passage {
  return { frames, repeats: 1, frameAt };
}

/** Frame `index` of a dissolve that lasts `frameCount` frames. */
export function createDissolveFrame(from: Shot, into: Shot, index: number, frameCount: number): Frame {
  return { ...from, dissolve: { into, amount: MathUtils.smoothstep(index + 1, 0, frameCount + 1) } };
}

/** Holds `shot` for `frameCount` frames: whole breaths, each drawn once, and then a still for the remainder. */
export function holdShot(shot: Shot, frameCount: number, breathSec = BREATH_CYCLE_SEC.waiting): Passage[] {
  if (frameCount < toFrames(BREATH_CYCLE_SEC.waiting)) return [createPassage(frameCount, () => shot)];
  const repeats = Math.round(frameCount / toFrames(breathSec));
  const frames = Math.floor(frameCount / repeats);
  const frameAt = (index: number) => ({
    ...shot,
    skeleton: { ...shot.skeleton, breath: Math.sin((Math.PI * index) / frames) ** 2 },
  });
  return [{ frames, repeats, frameAt }, createPassage(frameCount - frames * repeats, () => shot)];
}
