import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { Quaternion, Vector3 } from 'three';
import type { Movement } from '../../../content/movement/movement';
import type { Pose } from '../../../content/poses';
import { palettes } from '../../../src/theme/tokens';
import { createStillShot } from '../dancer/perform';
import type { Chair, Skeleton } from '../dancer/skeleton';
import { computeFraming, getStage } from '../drawing/framing';
import { drawShot } from '../drawing/painter';
import type { ArrowPath } from './arrows';

const SIZE_PX = 512;
const SUPERSAMPLING = 2;
const WEBP_QUALITY = 80;
const ARROW = { lineWidthPx: 13, headLengthPx: 44, headHalfWidthPx: 22 };
const WRIST_TO_RAIL_METRES = new Vector3(-0.07, -0.06, 0);

/** A negative margin puts that part of the dancer outside the image. */
const CROPS = {
  body: { metresHigh: 1.7, margins: { left: 0.05, right: 0.05, top: 0.05, bottom: 0.06 } },
  bodyAndFloor: { metresHigh: 1.9, margins: { left: 0.05, right: 0.05, top: 0.04, bottom: 0.2 } },
  arms: { metresHigh: 1.2, margins: { left: 0.03, right: 0.03, top: 0.07, bottom: -0.5 } },
  legs: { metresHigh: 1, margins: { left: -1, right: -1, top: -0.42, bottom: 0.22 } },
  feet: { metresHigh: 0.5, margins: { left: -1, right: -1, top: -1.36, bottom: 0.17 } },
};

export interface Illustration {
  pose: Pose;
  view?: Movement['view'];
  crop?: keyof typeof CROPS;
  /** Raises the dancer off the floor, for a jump. */
  elevationMetres?: number;
  /** Adds a chair whose top rail is under the left hand. */
  hasChair?: boolean;
  arrows?: ArrowPath[];
}

function createChair({ arms }: Skeleton): Chair {
  return {
    // The skeleton's sides are the dancer's own, and a pose's are mirrored.
    position: arms.right.hand.position.clone().add(WRIST_TO_RAIL_METRES),
    rotation: new Quaternion().setFromAxisAngle(new Vector3(0, 1, 0), -Math.PI / 2),
  };
}

function raiseSkeleton({ pelvis, spine, chest, neck, head, legs, arms }: Skeleton, metres: number) {
  const bones = [
    ...[pelvis, ...spine, chest, neck, head],
    ...[legs.left, legs.right].flatMap(({ thigh, shin, foot, toes }) => [thigh, shin, foot, toes]),
    ...[arms.left, arms.right].flatMap(({ upperArm, forearm, hand }) => [upperArm, forearm, hand]),
  ];
  // `spine` includes `pelvis` and `chest`, and each position must move once.
  for (const position of new Set(bones.map((bone) => bone.position))) position.y += metres;
}

/** `points` are in pixels. The head starts at the last point and continues the last segment. */
function drawArrow(context: SKRSContext2D, points: Vector3[]) {
  const [previous, last] = points.slice(-2);
  if (!previous || !last) throw new Error(`An arrow needs at least 2 points, but has ${points.length}.`);

  context.save();
  context.strokeStyle = palettes.light.accent;
  context.fillStyle = palettes.light.accent;
  context.lineWidth = ARROW.lineWidthPx;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.beginPath();
  for (const { x, y } of points) context.lineTo(x, y);
  context.stroke();

  context.translate(last.x, last.y);
  context.rotate(Math.atan2(last.y - previous.y, last.x - previous.x));
  context.beginPath();
  context.moveTo(ARROW.headLengthPx, 0);
  context.lineTo(0, ARROW.headHalfWidthPx);
  context.lineTo(0, -ARROW.headHalfWidthPx);
  context.fill();
  context.restore();
}

/** Returns a square WebP image. */
export function drawIllustration(illustration: Illustration): Promise<Uint8Array> {
  const { pose, view, crop = 'body', elevationMetres = 0, hasChair, arrows = [] } = illustration;
  const shot = createStillShot(pose, view);
  raiseSkeleton(shot.skeleton, elevationMetres);
  if (hasChair) shot.skeleton.chair = createChair(shot.skeleton);

  const sizePx = SIZE_PX * SUPERSAMPLING;
  const framing = computeFraming([shot], { ...CROPS[crop], scenery: 'studio', width: sizePx, height: sizePx });
  const { projection } = getStage(shot.view, framing).camera;
  const canvas = drawShot(shot, framing);
  const origin = shot.skeleton.pelvis.position.clone().setY(0);
  for (const offsets of arrows) {
    const points = offsets.map((offset) => new Vector3(...offset).add(origin).applyMatrix4(projection));
    drawArrow(canvas.getContext('2d'), points);
  }

  const output = createCanvas(SIZE_PX, SIZE_PX);
  output.getContext('2d').drawImage(canvas, 0, 0, SIZE_PX, SIZE_PX);
  return output.encode('webp', WEBP_QUALITY);
}
