/** The playing order of a whole piece, as phrase indices, by its number of written phrases. */
const FULL_FORMS: Partial<Record<number, number[]>> = {
  3: [0, 2, 1, 2],
  4: [0, 1, 2, 3],
  5: [0, 1, 0, 4, 2, 3, 0, 4],
};

/**
 * Returns the indices of the `length` phrases of one side. The last is always the closing phrase. A side that is too
 * short for every phrase takes the start of the piece, or on the second side its end, so that the two sides differ.
 */
export function selectPhrases(writtenCount: number, length: number, isSecondSide: boolean): number[] {
  const form = FULL_FORMS[writtenCount];
  if (!form) throw new Error(`A piece has 3 to 5 phrases, not ${writtenCount}`);
  if (length > form.length) {
    // A repeat of one phrase would play the close twice running.
    const repeatLength = Math.max(2, length - form.length);
    return [
      ...selectPhrases(writtenCount, length - repeatLength, false),
      ...selectPhrases(writtenCount, repeatLength, true),
    ];
  }
  if (length >= writtenCount) return removeReprises(form, form.length - length);
  return isSecondSide ? form.slice(-length) : [...form.slice(0, length - 1), writtenCount - 1];
}

/** Removes the first `count` phrases that are either a reprise or an early close. */
function removeReprises(form: number[], count: number): number[] {
  const closingPhrase = form.at(-1);
  const removedIndices = form
    .flatMap((phrase, index) => (phrase === closingPhrase || form.indexOf(phrase) < index ? index : []))
    .slice(0, count);
  return form.filter((_, index) => !removedIndices.includes(index));
}
