export interface Piece {
  title: string;
  /** The tonic chord, such as `Eb` or `F#m`. */
  key: string;
  /**
   * The accompanying figure, which starts again with each chord. Spaces part the beats, and a beat's signs share it
   * equally: `B` is the bass, `F` the other bass (usually the fifth), `O` the bass in octaves, `C` the chord, `1` to `3`
   * its notes from the lowest, `-` holds and `.` rests.
   */
  leftHand: string;
  /** Eight counts each. The last one closes on the tonic. */
  phrases: string[];
}
