import { MathUtils } from 'three';
import { roundCount } from '../../../../content/movement/movement';
import { getUndersides, type Underside } from '../body/surface';
import type { Dance } from '../dance';
import type { Keyframe } from '../motion/keyframes';
import { createInstant, type Instant } from '../motion/motion';

export interface Sample extends Instant {
  /** Where an author finds the frame, such as "count 2.5". */
  location: string;
  undersides: Underside[];
}

/** A measurement that is a problem when `value` exceeds `limit`. */
export interface Measure {
  description: string;
  value: number;
  limit: number;
  unit: '°' | ' cm';
}

export function formatCount(count: number): string {
  return `count ${roundCount(count)}`;
}

export function createSample(instant: Instant, location: string): Sample {
  return { ...instant, location, undersides: getUndersides(instant.body) };
}

export function sampleKeyframes({ sequence }: Dance, kinds: Keyframe['kind'][]): Sample[] {
  return sequence.keyframes
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ posture }) => createSample(createInstant(posture), formatCount(posture.key.count)));
}

export function measureAngle(description: string, radians: number, limitDegrees: number): Measure {
  return { description, value: MathUtils.radToDeg(radians), limit: limitDegrees, unit: '°' };
}

export function measureDistance(description: string, metres: number, limitCm: number): Measure {
  return { description, value: metres * 100, limit: limitCm, unit: ' cm' };
}

/** Returns one message for each description that exceeds its limit, at the item where the excess is greatest. */
export function findViolations<Item extends { location: string }>(
  items: Item[],
  measure: (item: Item, index: number) => Measure[],
): string[] {
  const violations = new Map<string, { excess: number; message: string }>();
  items.forEach((item, index) => {
    for (const { description, value, limit, unit } of measure(item, index)) {
      const excess = Math.round(value) - limit;
      if (excess <= (violations.get(description)?.excess ?? 0)) continue;
      const message = `${item.location}: ${description} ${Math.round(value)}${unit} (at most ${limit}${unit})`;
      violations.set(description, { excess, message });
    }
  });
  return [...violations.values()].map(({ message }) => message);
}

/** Returns `message` in a list if `isProblem`, and an empty list otherwise. */
export function reportIf(isProblem: unknown, message: string): string[] {
  return isProblem ? [message] : [];
}
