import type { ExerciseEntry } from '../../../../content/entry';
import type { Movement } from '../../../../content/movement/movement';
import { arm, arms, kneel, lie, plank, sit, stand, type Pose } from '../../../../content/poses';
import { createSkeleton } from '../body/body';
import { solveDance } from '../dance';
import type { Instant } from '../motion/motion';
import { createStillShot } from '../perform';
import type { Scenery, Shot } from '../performance';

export interface Picture {
  label: string;
  shot: Shot;
  /** A picture between two keys, which is left out when there is no room. */
  isBetween?: boolean;
}

/** A row of pictures under a few lines of text. */
export interface Strip {
  heading: string;
  lines: string[];
  scenery: Scenery;
  pictures: Picture[];
}

export function stripOf(entry: ExerciseEntry): Strip {
  const { id, title, level, setup, cues, music, movement } = entry;
  const { timeline, sequence, phrase, approach, view, scenery } = solveDance(entry);
  const pictureOf = (instant: Instant, label: string, isBetween = false) => ({
    label,
    isBetween,
    shot: { skeleton: createSkeleton(instant), view },
  });
  const countAt = (sec: number) => Number((sec / timeline.countSec).toFixed(2));

  const marks = sequence.keyframes.filter(({ kind }) => kind !== 'spring');
  const danced = marks.flatMap(({ sec, kind, posture: { key } }, index) => {
    if (kind === 'held') return [];
    const before = marks[index - 1];
    const middle = ((before?.sec ?? 0) + sec) / 2;
    const between = before ? [pictureOf(phrase(middle), `(${countAt(middle)})`, true)] : [];
    if (key.count === movement.counts && key.pose === sequence.first.key.pose) return between;
    return [
      ...between,
      pictureOf(phrase(sec), key.hold ? `${countAt(sec)}–${key.count + key.hold}` : `${countAt(sec)}`),
    ];
  });
  const entering = approach
    ? [pictureOf(approach.entering(0), 'start'), pictureOf(approach.entering(0.5), '', true)]
    : [];
  const length = `${movement.counts} counts × ${movement.repeats}${movement.twoSided ? ' × 2 sides' : ''}, ${timeline.durationSec} s`;
  return {
    heading: `${title.en} · ${id} · ${level} · ${music.style} ${music.bpm}, ${length}`,
    lines: [setup.en, cues.map(({ en }) => en).join('  |  ')],
    scenery,
    pictures: [...entering, ...danced],
  };
}

/** Every named pose and arm shape that takes no argument. */
export function vocabularyStrips(): Strip[] {
  const shapes = Object.entries(arm).flatMap(([name, shape]): [string, Pose][] =>
    typeof shape === 'function' || 'floor' in shape ? [] : [[name, { ...stand.first, ...arms(shape) }]],
  );
  return [
    posesStrip('stand', stand, 'front', 'studio'),
    posesStrip('arm', Object.fromEntries(shapes), { yaw: 20, pitch: 5 }, 'studio'),
    posesStrip('sit', sit, 'diagonal', 'mat'),
    ...Object.entries({ kneel, plank, lie }).map(([name, poses]) => posesStrip(name, poses, 'side', 'mat')),
  ];
}

function posesStrip(
  heading: string,
  poses: Record<string, Pose | ((amount: number) => Pose)>,
  view: Movement['view'],
  scenery: Scenery,
): Strip {
  const pictures = Object.entries(poses).flatMap(([label, pose]) =>
    typeof pose === 'function' ? [] : { label, shot: createStillShot(pose, view, 'intermediate') },
  );
  return { heading, lines: [], scenery, pictures };
}
