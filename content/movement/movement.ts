export interface Movement {
  /** The length of the phrase. */
  counts: number;
  /** How often the phrase is danced on each side. */
  repeats: number;
  twoSided?: true;
}
