import type { TermId } from '../terms';
import { mirrorKey } from './mirror';
import { at, type Key, type Movement } from './movement';
import type { Pose } from './pose';

/** A reusable part of a phrase. It starts from the pose in which the previous step ended. */
export interface Step {
  /** The glossary term that the step is. Omitted for a pause or a link. */
  termId?: TermId;
  counts: number;
  /** Counted from the start of the step, so none is at count 0. She holds the last one until the step ends. */
  keys: Key[];
}

export function step(termId: TermId, counts: number, keys: Key[]): Step {
  return { termId, counts, keys };
}

/** Movement between named steps, such as opening the arms. Without `keys` it is a pause. */
export function link(counts: number, keys: Key[] = []): Step {
  return { counts, keys };
}

/** The same step with right and left exchanged. */
export function mirrorStep(original: Step): Step {
  return { ...original, keys: original.keys.map(mirrorKey) };
}

/** The same step with `fields`, such as the arms, head or facing, replaced in every pose. */
export function withPose(original: Step, fields: Partial<Pose>): Step {
  return { ...original, keys: original.keys.map((key) => ({ ...key, pose: { ...key.pose, ...fields } })) };
}

/** The same step, slowed or quickened to last `counts`. */
export function withCounts(original: Step, counts: number): Step {
  const scale = (duration: number) => (duration * counts) / original.counts;
  const keys = original.keys.map((key) => ({ ...key, count: scale(key.count), hold: key.hold && scale(key.hold) }));
  return { ...original, counts, keys };
}

/** Places `steps` one after another from `startPose`. Spread the result into a movement. */
export function chainSteps(startPose: Pose, steps: Step[]): Required<Pick<Movement, 'counts' | 'keys' | 'namedSteps'>> {
  const keys: Movement['keys'] = [at(0, startPose)];
  const namedSteps: Movement['namedSteps'] = [];
  let counts = 0;
  for (const current of steps) {
    assertKeysFit(current);
    if (current.termId) namedSteps.push({ termId: current.termId, count: counts });
    keys.push(...current.keys.map((key) => ({ ...key, count: counts + key.count })));
    counts += current.counts;
    const lastKey = keys.at(-1);
    if (lastKey && lastKey.count < counts) lastKey.hold = counts - lastKey.count;
  }
  return { counts, keys, namedSteps };
}

function assertKeysFit({ termId, counts, keys }: Step): void {
  const misplaced = keys.find(({ count, hold = 0 }) => count <= 0 || count + hold > counts);
  if (misplaced) {
    throw new RangeError(
      `Step '${termId ?? 'link'}' has a key at count ${misplaced.count}: its keys and holds must be after count 0 and end by count ${counts}`,
    );
  }
}
