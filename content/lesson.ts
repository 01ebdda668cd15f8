import type { Translations } from './entry';
import type { CloseUp, ViewSpec } from './movement/movement';
import type { Pose } from './movement/pose';
import { estimateSpeechSec } from './speech';

export type GuideName =
  'plumbLine' | 'kneeOverToes' | 'hipLine' | 'shoulderLine' | 'legLine' | 'footPath' | 'handPath' | 'travelPath';

/** How a part of a lesson is filmed. */
export interface Presentation {
  /** Defaults to the movement's `view`. A bare close-up keeps the yaw of that view. */
  view?: ViewSpec | CloseUp;
  guides?: GuideName[];
}

interface Narrated extends Presentation {
  say: Translations;
}

/** A pause in the slow demonstration. Its `view` and `guides` default to the breakdown's. */
export interface LessonHold extends Narrated {
  /** The count of the movement at which it pauses. It may be in the air. */
  count: number;
}

/** The checks from which a mistake can be exempt. */
export type ExemptCheck = 'joints' | 'balance';

export interface LessonMistake extends Narrated {
  /** The count of the key that `pose` gets wrong. */
  count: number;
  pose: Pose;
  /** Spoken as she returns to the key. */
  correction: Translations;
  exemptFrom?: ExemptCheck[];
}

/** The four parts that teach the entry's `movement`. */
export interface Lesson {
  /** She dances the phrase once, while `say` gives the meaning of its name. */
  watch: Narrated;
  /** She dances the phrase slowly, pausing at each hold. */
  breakdown: Presentation & { holds: LessonHold[] };
  /** `say` and `correction` are also published as the mistake to avoid, so they must make sense without the picture. */
  mistake: LessonMistake;
  /** `say` invites the learner. The phrase is then danced twice, to the entry's `cues`. */
  practice: Narrated;
}

/** One spoken line of a lesson before the two tries, with what is shown during it. */
export interface LessonSegment extends Narrated {
  kind: 'watch' | 'hold' | 'mistake' | 'correction' | 'invitation';
  fromSec: number;
  toSec: number;
  /** She moves for this long, and is still for the rest of the segment. */
  motionSec: number;
  /** The part of the phrase that is shown. */
  fromCount: number;
  toCount: number;
}

type UntimedSegment = Omit<LessonSegment, 'fromSec' | 'toSec'>;

interface PhraseTiming {
  counts: number;
  countSec: number;
}

const SLOW_MOTION = { factor: 2, minSec: 1.5, maxSec: 4 };
const MISTAKE_MOTION_SEC = 1.25;
const MIN_STILL_SEC = 1.25;

export function getMinExplanationSec(lesson: Lesson, phrase: PhraseTiming): number {
  return listSegments(lesson, phrase).reduce((sum, segment) => sum + getMinDurationSec(segment), 0);
}

/** Times the segments of `lesson` to fill `fromSec` to `toSec`. Spare time goes equally to all but the mistake. */
export function scheduleLesson(lesson: Lesson, phrase: PhraseTiming, fromSec: number, toSec: number): LessonSegment[] {
  const segments = listSegments(lesson, phrase);
  const paddingSec = (toSec - fromSec - getMinExplanationSec(lesson, phrase)) / (segments.length - 1);
  let endSec = fromSec;
  return segments.map((segment) => {
    const startSec = endSec;
    endSec += getMinDurationSec(segment) + (segment.kind === 'mistake' ? 0 : paddingSec);
    return { ...segment, fromSec: startSec, toSec: endSec };
  });
}

function getMinDurationSec({ say, motionSec }: UntimedSegment): number {
  return Math.max(estimateSpeechSec(say), motionSec + MIN_STILL_SEC);
}

function listSegments({ watch, breakdown, mistake, practice }: Lesson, phrase: PhraseTiming): UntimedSegment[] {
  const holds = breakdown.holds.map(({ count, say, view = breakdown.view, guides = breakdown.guides }, index) => {
    const fromCount = breakdown.holds[index - 1]?.count ?? 0;
    const motionSec = getSlowMotionSec((count - fromCount) * phrase.countSec);
    return { kind: 'hold' as const, say, view, guides, fromCount, toCount: count, motionSec };
  });
  const { view, guides, count } = mistake;
  const mistakenKey = { view, guides, fromCount: count, toCount: count, motionSec: MISTAKE_MOTION_SEC };
  return [
    { ...watch, kind: 'watch', fromCount: 0, toCount: phrase.counts, motionSec: phrase.counts * phrase.countSec },
    ...holds,
    { ...mistakenKey, kind: 'mistake', say: mistake.say },
    { ...mistakenKey, kind: 'correction', say: mistake.correction },
    { ...practice, kind: 'invitation', fromCount: 0, toCount: 0, motionSec: 0 },
  ];
}

function getSlowMotionSec(realTimeSec: number): number {
  if (realTimeSec === 0) return 0;
  return Math.max(realTimeSec, SLOW_MOTION.minSec, Math.min(realTimeSec * SLOW_MOTION.factor, SLOW_MOTION.maxSec));
}
