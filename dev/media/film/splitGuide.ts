import { createCanvas, loadImage, type SKRSContext2D } from '@napi-rs/canvas';
import { Vector3 } from 'three';
import { arm, arms, kneel, legs, type Pose, spine } from '../../../content/poses';
import type { Split } from '../../../src/domain/catalogue/vocabulary';
import { palettes } from '../../../src/theme/tokens';
import { createStillShot } from '../dancer/perform';
import type { View } from '../dancer/performance';
import { computeFraming, getStage } from '../drawing/framing';
import { type Format, renderStill } from './still';

const FORMAT: Format = {
  width: 1080,
  height: 600,
  margins: { left: 0.07, right: 0.07, top: 0.06, bottom: 0.13 },
  metresHigh: 0.9,
};
const WEBP_QUALITY = 88;
/** From the centre of the pelvis to the underside of the body. */
const PELVIS_RADIUS_METRES = 0.085;
const RULER = { widthPx: 34, capWidthPx: 84, capHeightPx: 12, tickSpacingPx: 14, lineWidthPx: 3 };

const GUIDES: Record<Split, { pose: Pose; view: View }> = {
  front: { pose: kneel.split(112), view: { yaw: 90, pitch: 6 } },
  side: {
    pose: {
      ...legs({ lift: 62, toward: 90, floor: 'foot' }),
      ...arms(arm.propped('fingertips', [0.45, -1, 0.1])),
      pelvis: { forward: 58 },
      ...spine({ forward: -8 }),
      head: { forward: -35 },
    },
    view: { yaw: 0, pitch: 6 },
  },
};

function drawRuler(context: SKRSContext2D, x: number, top: number, bottom: number) {
  const { widthPx, capWidthPx, capHeightPx, tickSpacingPx, lineWidthPx } = RULER;
  const left = x - widthPx / 2;
  context.fillStyle = palettes.light.card;
  context.fillRect(left, top, widthPx, bottom - top);

  context.fillStyle = palettes.light.accent;
  context.strokeStyle = palettes.light.accent;
  context.lineWidth = lineWidthPx;
  context.strokeRect(left, top, widthPx, bottom - top);
  for (let index = 1; bottom - index * tickSpacingPx > top; index++) {
    const tickWidth = widthPx * (index % 2 === 0 ? 0.6 : 0.35);
    context.fillRect(left, bottom - index * tickSpacingPx, tickWidth, lineWidthPx);
  }

  context.fillStyle = palettes.light.card;
  for (const y of [top, bottom]) {
    context.beginPath();
    context.roundRect(x - capWidthPx / 2, y - capHeightPx / 2, capWidthPx, capHeightPx, capHeightPx / 2);
    context.fill();
    context.stroke();
  }
}

/** Draws the dancer partway into `split`, with a ruler between her pelvis and the floor. Returns a WebP image. */
export async function drawSplitGuide(split: Split): Promise<Uint8Array> {
  const { pose, view } = GUIDES[split];
  const poster = createStillShot(pose, view);
  const canvas = createCanvas(FORMAT.width, FORMAT.height);
  const context = canvas.getContext('2d');
  context.drawImage(await loadImage(await renderStill({ poster, scenery: 'mat' }, FORMAT)), 0, 0);

  const { projection } = getStage(view, computeFraming([poster], { ...FORMAT, scenery: 'mat' })).camera;
  const { x, y, z } = poster.skeleton.pelvis.position;
  const top = new Vector3(x, y - PELVIS_RADIUS_METRES, z).applyMatrix4(projection);
  const bottom = new Vector3(x, 0, z).applyMatrix4(projection);
  drawRuler(context, top.x, top.y, bottom.y);
  return canvas.encode('webp', WEBP_QUALITY);
}
