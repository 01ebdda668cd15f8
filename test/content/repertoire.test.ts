import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MUSIC_STYLES } from '../../content/music';
import { choosePieces } from '../../content/repertoire';

const PIECE_COUNT = MUSIC_STYLES.tango.pieces;
const ids = Array.from({ length: 4 * PIECE_COUNT }, (_, index) => `tango-${index}`);
const exercises = ids.map((id) => ({ id, music: { style: 'tango' } }));
const anyClass = (length) => fc.shuffledSubarray(ids, { minLength: length, maxLength: length });

function listPieces(plan) {
  const pieces = choosePieces(exercises, [{ plan }]);
  return plan.map((classIds) => classIds.map((id) => pieces.get(id)));
}

test('classes repeat no piece while the style has enough', () => {
  fc.assert(
    fc.property(fc.array(anyClass(PIECE_COUNT), { maxLength: 4 }), (plan) => {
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
