import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Furnishing } from './furnishings';
import type { RoomPalette } from './palettes';
import { createGradient, fillBox } from './shapes';

const ARCHED = { width: 0.5, height: 0.84 };
const CURTAINED = { width: 0.8, height: 0.98 };
const FRAME_WIDTH = 0.024;
const BAR_WIDTH = 0.012;
const SKYLINE_HEIGHTS = [0.3, 0.46, 0.24, 0.62, 0.38, 0.52, 0.28];

export const paintArchedWindow: Furnishing = (context, { sky, trim }) => {
  const { width, height } = ARCHED;
  const archY = height - width / 2;
  context.beginPath();
  context.moveTo(width / 2, 0);
  context.arc(0, archY, width / 2, 0, Math.PI);
  context.lineTo(-width / 2, 0);
  context.closePath();
  context.fillStyle = createGradient(context, { x: 0, y: height }, { x: 0, y: 0 }, sky);
  context.fill();
  context.strokeStyle = trim;
  context.lineWidth = FRAME_WIDTH;
  context.stroke();
  fillBox(context, trim, [0, 0, BAR_WIDTH, height]);
  for (const y of [archY, archY / 2]) fillBox(context, trim, [0, y, width, BAR_WIDTH]);
};

function paintWindow(context: SKRSContext2D, { sky, trim, upholstery, wood }: RoomPalette, buildingHeights: number[]) {
  const { width, height } = CURTAINED;
  fillBox(context, trim, [0, -FRAME_WIDTH, width + 2 * FRAME_WIDTH, height + 2 * FRAME_WIDTH]);
  fillBox(context, createGradient(context, { x: 0, y: height }, { x: 0, y: 0 }, sky), [0, 0, width, height]);
  for (const [index, buildingHeight] of buildingHeights.entries()) {
    const spacing = width / buildingHeights.length;
    fillBox(context, `${upholstery}b0`, [(index + 0.5) * spacing - width / 2, 0, 0.88 * spacing, buildingHeight]);
  }
  fillBox(context, trim, [0, 0, BAR_WIDTH, height]);
  fillBox(context, trim, [0, 0.7 * height, width, BAR_WIDTH]);
  for (const x of [-width / 2 - 0.04, width / 2 + 0.04]) {
    fillBox(context, upholstery, [x, -0.2, 0.2, height + 0.28], 0.02);
    for (const offset of [-0.04, 0.04]) fillBox(context, `${trim}48`, [x + offset, -0.2, 0.03, height + 0.28]);
  }
  fillBox(context, wood, [0, height + 0.07, width + 0.38, 0.02], 0.01);
}

export const paintCurtainedWindow: Furnishing = (context, palette) => paintWindow(context, palette, []);

export const paintCityWindow: Furnishing = (context, palette) => paintWindow(context, palette, SKYLINE_HEIGHTS);
