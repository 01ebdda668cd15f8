import type { Exercise } from '../catalogue/exercise';

/** An unhurried teacher's speaking rate. */
export const SPOKEN_CHARACTERS_PER_SEC = 14;
export const BREATH_SEC = 0.5;

const DUCKED_GAIN = 0.45;
const DUCK_ATTACK_SEC = 0.3;
const DUCK_RELEASE_SEC = 0.9;

/** One utterance of the teacher, with its caption. */
export interface ScriptLine {
  fromSec: number;
  toSec: number;
  spokenText: string;
  caption: string;
}

/** Every line of an exercise, in order: title and set-up, each cue, and the change of side. */
export function buildScript(
  { setup, cues, sides }: Pick<Exercise, 'setup' | 'cues' | 'sides'>,
  texts: { title: string; changeSide: string },
): ScriptLine[] {
  const sideChanges = sides.slice(0, -1).map(({ toSec }) => createLine(toSec, texts.changeSide));
  return [
    createLine(0, `${texts.title}. ${setup}`, setup),
    ...sideChanges,
    ...cues.map(({ atSec, text }) => createLine(atSec, text)),
  ].sort((a, b) => a.fromSec - b.fromSec);
}

function createLine(fromSec: number, spokenText: string, caption = spokenText): ScriptLine {
  return { fromSec, toSec: fromSec + spokenText.length / SPOKEN_CHARACTERS_PER_SEC + BREATH_SEC, spokenText, caption };
}

function findLatestLine(script: readonly ScriptLine[], positionSec: number): ScriptLine | undefined {
  return script.findLast(({ fromSec }) => fromSec <= positionSec);
}

/** A caption stays until the next one starts. */
export function getCaption(script: readonly ScriptLine[], positionSec: number): string {
  return findLatestLine(script, positionSec)?.caption ?? '';
}

export function findSpokenLine(script: readonly ScriptLine[], positionSec: number): ScriptLine | undefined {
  const line = findLatestLine(script, positionSec);
  return line && positionSec < line.toSec ? line : undefined;
}

/** The factor on the piano's volume, which ducks it under each line. */
export function getPianoGain(script: readonly ScriptLine[], positionSec: number): number {
  const fadeFractions = script.map(({ fromSec, toSec }) =>
    Math.max(0, (fromSec - positionSec) / DUCK_ATTACK_SEC, (positionSec - toSec) / DUCK_RELEASE_SEC),
  );
  return DUCKED_GAIN + (1 - DUCKED_GAIN) * Math.min(1, ...fadeFractions);
}
