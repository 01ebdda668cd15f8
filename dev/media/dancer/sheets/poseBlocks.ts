import type { ViewSpec } from '../../../../content/movement/movement';
import { arm, arms, kneel, lie, plank, sit, stand, type Pose } from '../../../../content/poses';
import { createStillShot } from '../perform';
import type { Scenery } from '../performance';
import { createCroppedCells } from './cells';
import type { Block } from './sheet';

/** Every named pose and arm shape that takes no argument. */
export function createPoseBlocks(zoom: number): Block[] {
  function createBlock(
    name: string,
    poses: Record<string, Pose | ((amount: number) => Pose)>,
    view: ViewSpec,
    scenery: Scenery,
  ): Block {
    const shots = Object.entries(poses).flatMap(([label, pose]) =>
      typeof pose === 'function' ? [] : { label, shot: createStillShot(pose, view, 'intermediate') },
    );
    return { caption: name, isHeading: true, cells: createCroppedCells(shots, scenery, zoom) };
  }

  const armPoses = Object.entries(arm).flatMap(([name, shape]): [string, Pose][] =>
    typeof shape === 'function' || 'floor' in shape ? [] : [[name, { ...stand.first, ...arms(shape) }]],
  );
  return [
    createBlock('stand', stand, 'front', 'studio'),
    createBlock('arm', Object.fromEntries(armPoses), { yaw: 20 }, 'studio'),
    createBlock('sit', sit, 'diagonal', 'mat'),
    ...Object.entries({ kneel, plank, lie }).map(([name, poses]) => createBlock(name, poses, 'side', 'mat')),
  ];
}
