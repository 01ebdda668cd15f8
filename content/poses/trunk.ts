import type { Bend, Pose } from '../movement/pose';

/** One even curve of the whole back, which the head continues. To spread into a pose. */
export function spine({ forward = 0, right = 0, turn = 0 }: Bend): Pick<Pose, 'lowerBack' | 'upperBack' | 'head'> {
  const share = (ofBend: number, ofTurn: number) => ({
    forward: forward * ofBend,
    right: right * ofBend,
    turn: turn * ofTurn,
  });
  return { lowerBack: share(0.5, 0.35), upperBack: share(0.5, 0.65), head: share(0.3, 0.5) };
}
