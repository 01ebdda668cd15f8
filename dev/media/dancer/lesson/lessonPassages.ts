import type { Lesson, LessonSegment } from '../../../../content/lesson';
import type { Dance } from '../dance';
import { countFrames, createDissolveFrame, createPassage, holdShot, toFrames } from '../passages';
import type { Passage, Shot } from '../performance';
import { isSeamlessCut } from '../shots';
import { createLessonScenes, type Scene } from './scenes';

const DISSOLVE_FRAMES = 8;

export function createLessonPassages(dance: Dance, lesson: Lesson): Passage[] {
  const { preparationCounts, countSec, durationSec } = dance.timeline;
  const { counts, repeats } = dance.entry.movement;
  const { explanation, practice } = createLessonScenes(dance, lesson);

  let lastShot = (explanation[0]?.scene ?? practice)(0);
  const passages = holdShot({ ...lastShot, annotation: undefined }, toFrames(preparationCounts * countSec));
  for (const { segment, scene } of explanation) {
    passages.push(...createSegmentPassages(segment, scene, lastShot));
    lastShot = scene(1);
  }
  const phraseFrames = toFrames(counts * countSec);
  passages.push({ frames: phraseFrames, repeats, frameAt: (index) => practice(index / phraseFrames) });
  return [...passages, ...holdShot(practice(1), toFrames(durationSec) - countFrames(passages))];
}

/** Plays `scene` from the start of the segment's spoken line, and holds its last shot until the next line. */
function createSegmentPassages({ fromSec, toSec, motionSec }: LessonSegment, scene: Scene, lastShot: Shot): Passage[] {
  const dissolveFrames = isSeamlessCut(lastShot, scene(0)) ? 0 : DISSOLVE_FRAMES;
  const motionFrames = Math.max(toFrames(motionSec), dissolveFrames);
  const motion = createPassage(motionFrames, (index) => {
    const shot = scene(index / motionFrames);
    return index < dissolveFrames ? createDissolveFrame(lastShot, shot, index, dissolveFrames) : shot;
  });
  return [motion, ...holdShot(scene(1), toFrames(toSec) - toFrames(fromSec) - motionFrames)];
}
