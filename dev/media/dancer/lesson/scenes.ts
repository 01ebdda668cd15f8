import { MathUtils } from 'three';
import type { Lesson, LessonSegment, Presentation } from '../../../../content/lesson';
import type { Dance } from '../dance';
import type { Motion } from '../motion/motion';
import type { GuideLine, Shot } from '../performance';
import { createShotFactory } from '../shots';
import { isFromBehind, resolveEntryView } from '../views';
import { createGuide, type GuideContext } from './guides';
import { solveMistake } from './mistake';

/** The annotated shots of one stretch of a lesson, for `progress` from 0 to 1. */
export type Scene = (progress: number) => Shot;

export interface LessonScenes {
  explanation: { segment: LessonSegment; scene: Scene }[];
  /** One of the two tries. */
  practice: Scene;
}

export function createLessonScenes(dance: Dance, lesson: Lesson): LessonScenes {
  const practice = createPhraseScene(dance, lesson.practice);
  const mistake = createMistakeScene(dance, lesson);
  const sceneFactories: Record<LessonSegment['kind'], (segment: LessonSegment) => Scene> = {
    watch: (segment) => createPhraseScene(dance, segment),
    hold: (segment) => createHoldScene(dance, segment),
    mistake: () => (progress) => addVerdict(mistake, progress, false),
    // The cross stays until she is back in the correct pose.
    correction: () => (progress) => addVerdict(mistake, 1 - progress, progress === 1),
    invitation: () => () => practice(0),
  };
  const explanation = dance.timeline.lessonSegments.map((segment) => ({
    segment,
    scene: sceneFactories[segment.kind](segment),
  }));
  return { explanation, practice };
}

function slicePhrase({ phrase, timeline }: Dance, fromCount: number, toCount: number): Motion {
  return (progress) => phrase(MathUtils.lerp(fromCount, toCount, progress) * timeline.countSec);
}

function createPhraseScene(dance: Dance, presentation: Presentation): Scene {
  const { counts, poster } = dance.entry.movement;
  const motion = slicePhrase(dance, 0, counts);
  return createScene(dance, presentation, motion, { target: motion(poster / counts), tracedMotion: motion });
}

/** A hold can pause a gesture partway, so its paths extend to the stops on either side. */
function createHoldScene(dance: Dance, segment: LessonSegment): Scene {
  const { fromCount, toCount } = segment;
  const stops = dance.sequence.keyframes
    .filter(({ kind }) => kind === 'arrival')
    .map(({ posture }) => posture.key.count);
  const gestureStart = stops.findLast((count) => count <= fromCount) ?? fromCount;
  const gestureEnd = stops.find((count) => count >= toCount) ?? toCount;
  const motion = slicePhrase(dance, fromCount, toCount);
  return createScene(dance, segment, motion, {
    target: motion(1),
    tracedMotion: slicePhrase(dance, gestureStart, gestureEnd),
  });
}

function createMistakeScene(dance: Dance, { mistake }: Lesson): Scene {
  const { motion } = solveMistake(dance, mistake);
  return createScene(dance, mistake, motion, { target: motion(0), tracedMotion: (progress) => motion(1 - progress) });
}

function createScene({ entry }: Dance, presentation: Presentation, motion: Motion, context: GuideContext): Scene {
  const view = resolveEntryView(entry, presentation.view);
  const createShot = createShotFactory(entry, view);
  const guides = (presentation.guides ?? []).map((name) => createGuide(name, context));
  return (progress) => {
    const instant = motion(progress);
    const lines = guides.flatMap((getLines) => getLines(instant.body));
    return { ...createShot(instant), annotation: { lines: isFromBehind(view) ? lines.map(mirrorLine) : lines } };
  };
}

function mirrorLine(line: GuideLine): GuideLine {
  return { ...line, points: line.points.map((point) => point.clone().setX(-point.x)) };
}

function addVerdict(scene: Scene, progress: number, isCorrect: boolean): Shot {
  const shot = scene(progress);
  const verdict = { isCorrect, skeletons: [scene(0).skeleton, scene(1).skeleton] };
  return { ...shot, annotation: { lines: shot.annotation?.lines ?? [], verdict } };
}
