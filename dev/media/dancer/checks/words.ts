import type { Cue, ExerciseEntry, Translations } from '../../../../content/entry';
import { estimateSpeechSec } from '../../../../content/speech';
import { isPinned } from '../../../../content/timeline';
import { LANGUAGES } from '../../../../src/domain/language';
import { speakable } from '../../voice/engine';
import { replaceFrenchTerms } from '../../voice/lexicon/terms';
import type { Dance } from '../dance';
import { isChoreography } from './choreography';
import { reportIf } from './samples';

const MIN_CUE_COUNT = { lesson: 2, other: 3 };
/** The limit of the catalogue schema. */
const MAX_TIMED_CUE_COUNT = 40;
/** A longer call would start so early that it confuses the phrase before it. */
const MAX_CALL_SEC = 5;
/** A gap between calls must exceed both to be a problem. */
const MAX_CALL_GAP = { counts: 8, seconds: 10 };
const OVERRUN_TOLERANCE_SEC = 0.02;
const CYRILLIC = /\p{Script=Cyrillic}/u;
const ACCENTED_WORD = /\p{L}*[à-ÿ]\p{L}*/giu;
const SIDE_WORD = /\b(right|left)\b/i;

export function findWordProblems(dance: Dance): string[] {
  const { entry, timeline } = dance;
  const { title, setup, easier } = entry;
  const cueTexts = timeline.cues.map(({ text }) => text);
  const minCueCount = entry.lesson ? MIN_CUE_COUNT.lesson : MIN_CUE_COUNT.other;
  return [
    ...[title, setup, easier, ...cueTexts].flatMap((text) => findTranslationProblems(text, text === title)),
    ...[title, setup, ...cueTexts].flatMap(findPronunciationProblems),
    ...reportIf(entry.cues.length < minCueCount, `it needs at least ${minCueCount} cues`),
    ...reportIf(cueTexts.length > MAX_TIMED_CUE_COUNT, `both sides together have over ${MAX_TIMED_CUE_COUNT} cues`),
    ...findOverruns(dance),
    ...(isChoreography(entry)
      ? findCallProblems(dance)
      : reportIf(entry.cues.some(isPinned), 'only the cues of a combination or dance take a count')),
  ];
}

/** A French title may be the same in English and Dutch. */
function findTranslationProblems(text: Translations, isTitle: boolean): string[] {
  return LANGUAGES.flatMap((language) => {
    const isCopied = language !== 'en' && !isTitle && text[language] === text.en;
    const hasWrongScript = CYRILLIC.test(text[language]) !== (language === 'ru');
    return reportIf(!text[language] || isCopied || hasWrongScript, `"${text.en}" has no proper ${language} text`);
  });
}

function findPronunciationProblems({ en }: Translations): string[] {
  const unknownWords = replaceFrenchTerms(speakable(en), () => '').match(ACCENTED_WORD) ?? [];
  return unknownWords.map((word) => `add a pronunciation of "${word}" to dev/media/voice/lexicon/french.ts`);
}

function findOverruns({ timeline: { sides, cues } }: Dance): string[] {
  return cues.flatMap(({ atSec, text }, index) => {
    const sideEndSec = sides.find(({ toSec }) => atSec < toSec)?.toSec ?? atSec;
    const overrunSec = atSec + estimateSpeechSec(text) - Math.min(sideEndSec, cues[index + 1]?.atSec ?? Infinity);
    return reportIf(
      overrunSec > OVERRUN_TOLERANCE_SEC,
      `the cue "${text.en}" runs ${overrunSec.toFixed(1)} s over its time: shorten its longest language, or the next cue`,
    );
  });
}

function findCallProblems({ entry, timeline }: Dance): string[] {
  const { cues } = entry;
  if (!cues.every(isPinned)) return [`give every cue of a ${entry.kind} the count of the phrase that it calls`];
  return [
    ...reportIf(cues[0]?.count !== 0, 'the first cue must call the phrase at count 0'),
    ...cues.flatMap((cue, index) => [
      ...findCallTextProblems(cue, entry),
      ...findGapProblems(cue.count ?? 0, cues[index + 1]?.count ?? timeline.sideCounts, timeline.countSec),
    ]),
  ];
}

function findCallTextProblems(cue: Cue, { movement }: ExerciseEntry): string[] {
  return [
    ...reportIf(
      estimateSpeechSec(cue) > MAX_CALL_SEC,
      `the cue "${cue.en}" takes over ${MAX_CALL_SEC} s in its longest language: shorten it`,
    ),
    ...reportIf(
      movement.twoSided && SIDE_WORD.test(cue.en) && !cue.secondSide,
      `the cue "${cue.en}" names a side but is spoken on both: reword it, or add secondSide`,
    ),
  ];
}

function findGapProblems(count: number, nextCount: number, countSec: number): string[] {
  const gap = nextCount - count;
  return [
    ...reportIf(gap <= 0, `the cue at count ${count} is out of order, or past the end of the side`),
    ...reportIf(
      gap > MAX_CALL_GAP.counts && gap * countSec > MAX_CALL_GAP.seconds,
      `nothing is called between counts ${count} and ${nextCount}: add a cue`,
    ),
  ];
}
