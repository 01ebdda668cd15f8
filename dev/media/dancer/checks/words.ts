import type { ExerciseEntry } from '../../../../content/entry';
import { MUSIC_STYLES } from '../../../../content/music';
import { estimateSpeechSec } from '../../../../content/speech';
import { computeTimeline } from '../../../../content/timeline';
import { LANGUAGES } from '../../../../src/domain/language';

const LENGTH_SEC = { least: 30, most: 120 };
const FEWEST_CUES = 3;
const CYRILLIC = /\p{Script=Cyrillic}/u;

/** Faults in what is said and how long it all lasts. */
export function wordProblems(entry: ExerciseEntry): string[] {
  return [...languageProblems(entry), ...lengthProblems(entry), ...cueProblems(entry)];
}

function languageProblems({ title, setup, easier, cues }: ExerciseEntry): string[] {
  return [title, setup, easier, ...cues].flatMap((words) =>
    LANGUAGES.flatMap((language) => {
      const text = words[language];
      const isCopied = language !== 'en' && words !== title && text === words.en;
      return text && !isCopied && CYRILLIC.test(text) === (language === 'ru')
        ? []
        : `"${words.en}" has no proper ${language} text`;
    }),
  );
}

function lengthProblems(entry: ExerciseEntry): string[] {
  const { durationSec, sideCounts } = computeTimeline(entry);
  const phraseCounts = MUSIC_STYLES[entry.music.style].metre === '3/4' ? 4 : 8;
  const problems = [];
  if (durationSec < LENGTH_SEC.least || durationSec > LENGTH_SEC.most) {
    problems.push(`it lasts ${durationSec} s, and must last ${LENGTH_SEC.least} to ${LENGTH_SEC.most} s`);
  }
  if (sideCounts % phraseCounts !== 0) {
    problems.push(`counts × repeats is ${sideCounts}, and must be whole musical phrases of ${phraseCounts} counts`);
  }
  return problems;
}

function cueProblems(entry: ExerciseEntry): string[] {
  if (entry.cues.length < FEWEST_CUES) return [`it needs at least ${FEWEST_CUES} cues`];
  const { sides, cues } = computeTimeline(entry);
  return cues.flatMap(({ atSec, text }, index) => {
    const sideEnd = sides.find(({ toSec }) => atSec < toSec)?.toSec ?? atSec;
    const overrun = atSec + estimateSpeechSec(text) - Math.min(sideEnd, cues[index + 1]?.atSec ?? Infinity);
    return overrun > 0.02
      ? `the cue "${text.en}" runs ${overrun.toFixed(1)} s over its time in its longest language`
      : [];
  });
}
