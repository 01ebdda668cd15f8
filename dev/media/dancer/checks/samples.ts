import { getUndersides, type Underside } from '../body/surface';
import { APPROACH_SEC, type Dance } from '../dance';
import type { Instant, Motion } from '../motion/motion';
import { FRAMES_PER_SECOND } from '../performance';

/** One frame, and where an author finds it. */
export interface Sample extends Instant {
  location: string;
  undersides: Underside[];
}

/** Something measured, which is a problem when it is more than `most`. */
export interface Measure {
  what: string;
  amount: number;
  most: number;
  unit: '°' | ' cm';
}

export function formatCount(count: number): string {
  return `count ${Number(count.toFixed(2))}`;
}

export function createSample(instant: Instant, location: string): Sample {
  return { ...instant, location, undersides: getUndersides(instant.body) };
}

/** Every frame that differs from the one before, in unbroken runs. The first run is the phrase. */
export function sampleRuns({ entry, timeline, phrase, approach }: Dance): Sample[][] {
  const { counts } = entry.movement;
  const phraseSec = counts * timeline.countSec;
  const danced = runOf(
    (share) => phrase(share * phraseSec),
    phraseSec,
    (share) => formatCount(share * counts),
  );
  if (!approach) return [danced];
  return [
    danced,
    runOf(approach.entering, APPROACH_SEC, (share) => (share === 0 ? 'start' : 'from start to the first key')),
    runOf(approach.leaving, APPROACH_SEC, () => 'from the last key back to start'),
  ];
}

function runOf(motion: Motion, seconds: number, whereAt: (share: number) => string): Sample[] {
  const frames = Math.round(seconds * FRAMES_PER_SECOND);
  const instants = Array.from({ length: frames + 1 }, (_, frame) => motion(frame / frames));
  return instants.flatMap((instant, frame) =>
    instant.angles === instants[frame - 1]?.angles ? [] : createSample(instant, whereAt(frame / frames)),
  );
}

export function measureAngle(what: string, angle: number, most: number): Measure {
  return { what, amount: (angle * 180) / Math.PI, most, unit: '°' };
}

export function measureDistance(what: string, metres: number, most: number): Measure {
  return { what, amount: metres * 100, most, unit: ' cm' };
}

/** One problem for each thing that goes over its limit, at its worst moment. */
export function findViolations<Item extends { location: string }>(
  items: Item[],
  measure: (item: Item, index: number) => Measure[],
): string[] {
  const worst = new Map<string, { excess: number; problem: string }>();
  items.forEach((item, index) => {
    for (const { what, amount, most, unit } of measure(item, index)) {
      const excess = Math.round(amount) - most;
      if (excess <= (worst.get(what)?.excess ?? 0)) continue;
      worst.set(what, {
        excess,
        problem: `${item.location}: ${what} ${Math.round(amount)}${unit} (at most ${most}${unit})`,
      });
    }
  });
  return [...worst.values()].map(({ problem }) => problem);
}
