import type { Accompaniment } from '../../../content/mediaIds';
import { selectPhrases } from './form';
import { leftHand, rightHand, VARIATIONS, type Keystroke } from './hands';
import { playIntroduction } from './introduction';
import { delayed, OCTAVE, parseChord, type Phrase } from './notation';
import { getScore, type Score } from './score';
import { voice } from './voicing';

/** A phrase gets louder by `depth` towards a peak, which `skew` moves past its middle. */
const SWELL = { depth: 0.16, skew: 1.4 };
/** Varies the force of each keystroke, as a pianist's hand does. */
const FORCE_JITTER = 0.03;
const FINAL_CHORD = { force: 0.46, melodyForce: 0.6, arpeggioTicks: 0.4 };

/** Fits a piece to an exercise: an introduction before each side, a cadence at the end of each, and a final chord. */
export function arrangePiece(accompaniment: Accompaniment): Keystroke[] {
  const { style, piece, preparationCounts, sideCounts, changeCounts } = accompaniment;
  const score = getScore(style, piece);
  const introductionCounts = changeCounts > 0 ? [preparationCounts, changeCounts] : [preparationCounts];
  const playCounts = new Map<Phrase, number>();
  const keystrokes: Keystroke[] = [];
  let positionTicks = 0;

  function appendPassage(passage: Keystroke[], ticks: number) {
    keystrokes.push(...delayed(passage, positionTicks));
    positionTicks += ticks;
  }

  for (const [sideIndex, counts] of introductionCounts.entries()) {
    const phrases = listSidePhrases(score, sideCounts * score.countTicks, sideIndex > 0);
    appendPassage(playIntroduction(score, counts, phrases[0]), counts * score.countTicks);
    for (const phrase of phrases) {
      const playCount = playCounts.get(phrase) ?? 0;
      playCounts.set(phrase, playCount + 1);
      appendPassage(playPhrase(phrase, score, playCount), phrase.ticks);
    }
  }
  appendPassage(playFinalChord(score), 0);

  return keystrokes
    .sort((a, b) => a.at - b.at)
    .map((key, index) => ({ ...key, force: key.force * (1 + FORCE_JITTER * Math.sin(index * index)) }));
}

/** Where `ticks` is not a whole number of phrases, the closing phrase loses its start. */
function listSidePhrases({ phrases }: Score, ticks: number, isSecondSide: boolean): Phrase[] {
  const phraseTicks = phrases[0]?.ticks ?? ticks;
  return selectPhrases(phrases.length, Math.ceil(ticks / phraseTicks), isSecondSide)
    .flatMap((phraseIndex) => phrases[phraseIndex] ?? [])
    .map((phrase, index) => trimStart(phrase, (index + 1) * phraseTicks - ticks));
}

function trimStart(phrase: Phrase, trimTicks: number): Phrase {
  if (trimTicks <= 0) return phrase;
  return {
    ticks: phrase.ticks - trimTicks,
    melody: delayed(phrase.melody, -trimTicks).filter(({ at }) => at >= 0),
    harmony: delayed(phrase.harmony, -trimTicks)
      .map((span) => (span.at < 0 ? { ...span, at: 0, ticks: span.at + span.ticks } : span))
      .filter((span) => span.ticks > 0),
  };
}

function playPhrase(phrase: Phrase, score: Score, playCount: number): Keystroke[] {
  const variation = VARIATIONS[playCount % VARIATIONS.length] ?? 'plain';
  return [...leftHand(phrase, score), ...rightHand(phrase, score, variation)].map((key) => {
    const swell = Math.sin(Math.PI * (key.at / phrase.ticks) ** SWELL.skew);
    return { ...key, force: key.force * (1 + SWELL.depth * swell) };
  });
}

/** The tonic under the melody's last note, arpeggiated in the pedalled styles and held to the end of the track. */
function playFinalChord({ key, pedalled, phrases }: Score): Keystroke[] {
  const harmony = [{ at: 0, ticks: Infinity, chord: parseChord(key) }];
  const chordKeys = voice({ ticks: Infinity, melody: [], harmony })
    .flatMap(({ bass, inner }) => [bass - OCTAVE, bass, ...inner])
    .map((pitch) => ({ pitch, force: FINAL_CHORD.force }));
  const melodyKeys = phrases
    .flatMap(({ melody }) => melody)
    .slice(-1)
    .map(({ pitch }) => ({ pitch, force: FINAL_CHORD.melodyForce }));
  return [...chordKeys, ...melodyKeys].map((keystroke, index) => ({
    ...keystroke,
    at: pedalled ? index * FINAL_CHORD.arpeggioTicks : 0,
    ticks: Infinity,
  }));
}
