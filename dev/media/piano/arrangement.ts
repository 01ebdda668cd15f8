import type { Accompaniment } from '../../../content/mediaIds';
import { lastChord, leadIn } from './framing';
import { leftHand, rightHand, VARIATIONS, type Keystroke } from './hands';
import { delayed, type Phrase } from './notation';
import { scoreOf, type Score } from './score';

/** A phrase swells by this much towards a peak a little past its middle. */
const SWELL = { depth: 0.16, lateness: 1.4 };
/** No two strokes of a real hand are equally hard. */
const UNEVENNESS = 0.03;

/** Fits a piece to an exercise: a lead-in before each side, a close at the end of each, and a last chord. */
export function arrange(accompaniment: Accompaniment): Keystroke[] {
  const { style, piece, preparationCounts, sideCounts, changeCounts } = accompaniment;
  const score = scoreOf(style, piece);
  const leadIns = changeCounts > 0 ? [preparationCounts, changeCounts] : [preparationCounts];
  const timesPlayed = new Map<Phrase, number>();
  const keystrokes: Keystroke[] = [];
  let now = 0;

  function play(passage: Keystroke[], ticks: number) {
    keystrokes.push(...delayed(passage, now));
    now += ticks;
  }

  for (const [side, counts] of leadIns.entries()) {
    const phrases = phrasesFor(score, sideCounts * score.countTicks, side > 0);
    play(leadIn(score, counts, phrases[0]), counts * score.countTicks);
    for (const phrase of phrases) {
      const times = timesPlayed.get(phrase) ?? 0;
      timesPlayed.set(phrase, times + 1);
      play(perform(phrase, score, times), phrase.ticks);
    }
  }
  play(lastChord(score), 0);

  return keystrokes
    .sort((a, b) => a.at - b.at)
    .map((key, index) => ({ ...key, force: key.force * (1 + UNEVENNESS * Math.sin(index * index)) }));
}

/**
 * A side always ends with the closing phrase, or with as much of its end as there is room for. The first side starts
 * from the top; the second takes the phrases that lead up to the close, so that a short exercise hears both halves.
 */
function phrasesFor({ phrases }: Score, ticks: number, isSecondSide: boolean): Phrase[] {
  const closing = phrases.at(-1);
  if (!closing) return [];
  const before = Math.ceil(ticks / closing.ticks) - 1;
  const start = isSecondSide ? -1 - before : 0;
  const phraseAt = (place: number) => phrases.at((start + place) % phrases.length) ?? closing;
  const opening = Array.from({ length: before }, (_, place) => {
    const wouldCloseTwice = place === before - 1 && phraseAt(place) === closing;
    return phraseAt(wouldCloseTwice ? place + 1 : place);
  });
  return [...opening, endOf(closing, ticks - before * closing.ticks)];
}

function endOf(phrase: Phrase, ticks: number): Phrase {
  const cut = phrase.ticks - ticks;
  if (cut === 0) return phrase;
  return {
    ticks,
    melody: delayed(phrase.melody, -cut).filter(({ at }) => at >= 0),
    harmony: delayed(phrase.harmony, -cut)
      .map((span) => (span.at < 0 ? { ...span, at: 0, ticks: span.at + span.ticks } : span))
      .filter((span) => span.ticks > 0),
  };
}

function perform(phrase: Phrase, score: Score, timesPlayed: number): Keystroke[] {
  const variation = VARIATIONS[timesPlayed % VARIATIONS.length] ?? 'plain';
  return [...leftHand(phrase, score), ...rightHand(phrase, score, variation)].map((key) => {
    const swell = Math.sin(Math.PI * (key.at / phrase.ticks) ** SWELL.lateness);
    return { ...key, force: key.force * (1 + SWELL.depth * swell) };
  });
}
