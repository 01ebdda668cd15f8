import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MUSIC_STYLES } from '../../content/music';
import { choosePieces } from '../../content/repertoire';

const PIECE_COUNT = MUSIC_STYLES.tango.pieces;
const GROUP_SIZE = 4;
const ids = Array.from({ length: GROUP_SIZE * PIECE_COUNT }, (_, index) => `tango-${index}`);
const exercises = ids.map((id) => ({ id, music: { style: 'tango' } }));
const anyClass = (length) => fc.shuffledSubarray(ids, { minLength: length, maxLength: length });

/** Takes one id from each run of `GROUP_SIZE`, so that giving each run its own piece repeats none. */
const anySolvableClass = fc
  .array(fc.nat(GROUP_SIZE - 1), { minLength: PIECE_COUNT, maxLength: PIECE_COUNT })
  .map((offsets) => offsets.map((offset, groupIndex) => ids[groupIndex * GROUP_SIZE + offset]));

function listPieces(plan) {
  const pieces = choosePieces(exercises, [{ plan }]);
  return plan.map((classIds) => classIds.map((id) => pieces.get(id)));
}

test('classes repeat no piece when such an assignment exists', () => {
  fc.assert(
    fc.property(fc.array(anySolvableClass, { maxLength: 4 }), (plan) => {
      for (const pieces of listPieces(plan)) expect(new Set(pieces).size).toBe(PIECE_COUNT);
    }),
  );
});

test('a class that must repeat pieces never plays one twice running', () => {
  fc.assert(
    fc.property(anyClass(3 * PIECE_COUNT), (classIds) => {
      const [pieces] = listPieces([classIds]);
      expect(pieces.filter((piece, index) => piece === pieces[index - 1])).toEqual([]);
    }),
  );
});

test('the pieces are spread evenly over the exercises', () => {
  fc.assert(
    fc.property(anyClass(PIECE_COUNT), (classIds) => {
      const pieces = [...choosePieces(exercises, [{ plan: [classIds] }]).values()];
      expect(pieces.filter((piece) => piece === 1)).toHaveLength(ids.length / PIECE_COUNT);
    }),
  );
});
