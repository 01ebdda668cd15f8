import { getSecondsPerCount, type AuthoredExercise } from '../src/domain/catalogue/exercise';
import { listVariants } from './easierVariant';
import type { Cue, ExerciseEntry, Translations } from './entry';
import { getMinExplanationSec, scheduleLesson, type LessonSegment } from './lesson';
import { MUSIC_STYLES } from './music';
import { estimateSpeechSec } from './speech';

const MIN_PREPARATION_SEC = 6;
const MIN_CHANGE_SEC = { standing: 3, floor: 6 };
const MIN_ENDING_SEC = 1.5;

export interface TimedCue {
  atSec: number;
  text: Translations;
}

/** The timing that the dancer, the voice and the piano share. Only `cues` and `lessonSegments` differ between variants. */
export interface Timeline extends Pick<AuthoredExercise, 'durationSec' | 'sides'> {
  countSec: number;
  /** The length of a musical phrase. */
  phraseCounts: number;
  preparationCounts: number;
  /** A lesson has one side, which covers all four parts. */
  sideCounts: number;
  /** Zero when there is one side. */
  changeCounts: number;
  cues: TimedCue[];
  /** Empty unless the entry is a lesson. */
  lessonSegments: LessonSegment[];
}

type Span = Timeline['sides'][number];

export function computeTimeline(entry: ExerciseEntry): Timeline {
  const { cues, movement, lesson } = entry;
  const { explanationCounts, ...counts } = computeCounts(entry.standard ?? entry);
  const { countSec, preparationCounts, sideCounts, changeCounts } = counts;

  const lastStart = preparationCounts + (movement.twoSided ? sideCounts + changeCounts : 0);
  const sides = [...new Set([preparationCounts, lastStart])].map((count) => ({
    fromSec: roundSec(count * countSec),
    toSec: roundSec((count + sideCounts) * countSec),
  }));
  const [startSec, explanationSec] = [preparationCounts * countSec, explanationCounts * countSec];
  const lessonSegments = lesson
    ? scheduleLesson(lesson, { counts: movement.counts, countSec }, startSec, startSec + explanationSec)
    : [];
  const dancedSpans = sides.map(({ fromSec, toSec }) => ({ fromSec: fromSec + explanationSec, toSec }));
  const timedCues = [
    ...lessonSegments.map(({ fromSec, say }) => ({ atSec: fromSec, text: say })),
    ...(cues.some(isPinned) ? pinCues(cues, dancedSpans, countSec) : spreadCues(cues, dancedSpans)),
  ];

  return {
    ...counts,
    sides,
    lessonSegments,
    durationSec: Math.ceil((lastStart + sideCounts) * countSec + MIN_ENDING_SEC),
    cues: timedCues.map(({ atSec, text: { en, nl, ru } }) => ({ atSec: roundSec(atSec), text: { en, nl, ru } })),
  };
}

export function isPinned({ count }: Cue): boolean {
  return count !== undefined;
}

/** Each length covers the variant that needs the most time, so that the player can switch variants at any position. */
function computeCounts(standard: ExerciseEntry) {
  const { music, movement } = standard;
  const { metre } = MUSIC_STYLES[music.style];
  const countSec = getSecondsPerCount({ metre, tempoBpm: music.bpm });
  const phraseCounts = metre === '3/4' ? 4 : 8;
  const variants = listVariants(standard);
  const toCounts = (getSec: (variant: ExerciseEntry) => number, multiple: number) =>
    Math.ceil(Math.max(...variants.map(getSec)) / countSec / multiple) * multiple;

  const explanationCounts = toCounts(
    ({ lesson }) => (lesson ? getMinExplanationSec(lesson, { counts: movement.counts, countSec }) : 0),
    phraseCounts,
  );
  return {
    countSec,
    phraseCounts,
    explanationCounts,
    preparationCounts: toCounts(getMinPreparationSec, phraseCounts / 2),
    sideCounts: explanationCounts + movement.counts * movement.repeats,
    changeCounts: movement.twoSided ? toCounts(getMinChangeSec, phraseCounts / 2) : 0,
  };
}

function getMinPreparationSec({ title, setup, cues }: ExerciseEntry): number {
  return Math.max(MIN_PREPARATION_SEC, estimateSpeechSec(title, setup) + getOpeningCueSec(cues));
}

function getMinChangeSec({ position, cues }: ExerciseEntry): number {
  return (position === 'standing' ? MIN_CHANGE_SEC.standing : MIN_CHANGE_SEC.floor) + getOpeningCueSec(cues);
}

/** A cue pinned to count 0 is spoken before its side starts. */
function getOpeningCueSec(cues: Cue[]): number {
  const cue = cues.find(({ count }) => count === 0);
  return cue ? Math.max(estimateSpeechSec(cue), estimateSpeechSec(cue.secondSide ?? cue)) : 0;
}

/** Every cue is spoken on every side, and ends on its count. */
function pinCues(cues: Cue[], sides: Span[], countSec: number): TimedCue[] {
  return sides.flatMap(({ fromSec }, sideIndex) =>
    cues.map((cue) => {
      const text = sideIndex === 0 ? cue : (cue.secondSide ?? cue);
      return { atSec: fromSec + (cue.count ?? 0) * countSec - estimateSpeechSec(text), text };
    }),
  );
}

/** The sides share the cues. A side's first cue starts with it, and each cue is followed by an equal pause. */
function spreadCues(cues: Cue[], sides: Span[]): TimedCue[] {
  const cuesPerSide = Math.ceil(cues.length / sides.length);
  const sumSpeechSec = (texts: Cue[]) => texts.reduce((sum, text) => sum + estimateSpeechSec(text), 0);
  return sides.flatMap(({ fromSec, toSec }, sideIndex) => {
    const sideCues = cues.slice(sideIndex * cuesPerSide, (sideIndex + 1) * cuesPerSide);
    const pauseSec = (toSec - fromSec - sumSpeechSec(sideCues)) / sideCues.length;
    return sideCues.map((text, index) => ({
      atSec: fromSec + sumSpeechSec(sideCues.slice(0, index)) + pauseSec * index,
      text,
    }));
  });
}

function roundSec(seconds: number): number {
  return Math.round(seconds * 100) / 100;
}
