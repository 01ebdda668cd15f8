import type { Exercise } from '../catalogue/exercise';

/** An unhurried teacher's pace. */
export const SPOKEN_CHARACTERS_PER_SEC = 14;
export const BREATH_SEC = 0.5;

const DIPPED_LEVEL = 0.45;
const DIP_SEC = 0.3;
const SWELL_SEC = 0.9;

/** Something that the teacher says, and the caption that goes with it. */
export interface Line {
  fromSec: number;
  toSec: number;
  spoken: string;
  caption: string;
}

/** All that is said during an exercise, in order: title and set-up, each cue, and the change of side. */
export function scriptOf(
  { setup, cues, sides }: Pick<Exercise, 'setup' | 'cues' | 'sides'>,
  words: { title: string; otherSide: string },
): Line[] {
  const changes = sides.slice(0, -1).map(({ toSec }) => lineOf(toSec, words.otherSide));
  return [
    lineOf(0, `${words.title}. ${setup}`, setup),
    ...changes,
    ...cues.map(({ atSec, text }) => lineOf(atSec, text)),
  ].sort((a, b) => a.fromSec - b.fromSec);
}

function lineOf(fromSec: number, spoken: string, caption = spoken): Line {
  return { fromSec, toSec: fromSec + spoken.length / SPOKEN_CHARACTERS_PER_SEC + BREATH_SEC, spoken, caption };
}

function latestLine(script: readonly Line[], positionSec: number): Line | undefined {
  return script.findLast(({ fromSec }) => fromSec <= positionSec);
}

/** A caption stays until the next one, so a glance at any time finds something to read. */
export function captionAt(script: readonly Line[], positionSec: number): string {
  return latestLine(script, positionSec)?.caption ?? '';
}

export function lineSpokenAt(script: readonly Line[], positionSec: number): Line | undefined {
  const line = latestLine(script, positionSec);
  return line && positionSec < line.toSec ? line : undefined;
}

/** The share of its volume that the piano plays at: it dips just before each line and swells again after it. */
export function pianoLevelAt(script: readonly Line[], positionSec: number): number {
  const clearances = script.map(({ fromSec, toSec }) =>
    Math.max(0, (fromSec - positionSec) / DIP_SEC, (positionSec - toSec) / SWELL_SEC),
  );
  return DIPPED_LEVEL + (1 - DIPPED_LEVEL) * Math.min(1, ...clearances);
}
