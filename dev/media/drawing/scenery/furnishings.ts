import type { SKRSContext2D } from '@napi-rs/canvas';
import type { RoomPalette } from './palettes';
import { fillBox, fillCircle, fillTrapezium, paintGlow } from './shapes';

/** Paints an object as seen from the front, in metres from the middle of its base, with y up. */
export type Furnishing = (context: SKRSContext2D, palette: RoomPalette) => void;

function paintLegs(context: SKRSContext2D, colour: string, spacing: number, height: number) {
  for (const x of [-spacing / 2, spacing / 2]) fillTrapezium(context, colour, [x, 0, 0.022, height], 0.042);
}

export const paintBarre: Furnishing = (context, { trim, wood }) => {
  for (const x of [-0.42, 0.42]) {
    fillBox(context, trim, [x, 0, 0.028, 0.92]);
    fillBox(context, trim, [x, 0, 0.16, 0.025], 0.012);
  }
  for (const y of [0.68, 0.9]) fillBox(context, wood, [0, y, 1.1, 0.04], 0.02);
};

export const paintPlant: Furnishing = (context, { foliage, trim }) => {
  const leaves = [
    [-0.75, 0.46],
    [-0.42, 0.64],
    [-0.12, 0.8],
    [0.2, 0.72],
    [0.5, 0.58],
    [0.85, 0.4],
  ] as const;
  context.fillStyle = foliage;
  for (const [radians, length] of leaves) {
    context.save();
    context.translate(0, 0.22);
    context.rotate(radians);
    context.beginPath();
    context.moveTo(0, 0);
    context.bezierCurveTo(0.01, 0.4 * length, 0.14, 0.7 * length, 0, length);
    context.bezierCurveTo(-0.14, 0.7 * length, -0.01, 0.4 * length, 0, 0);
    context.fill();
    context.restore();
  }
  fillTrapezium(context, trim, [0, 0, 0.19, 0.28], 0.27);
};

export const paintSofa: Furnishing = (context, { upholstery, accent, trim, wood }) => {
  const highlight = `${trim}48`;
  paintLegs(context, wood, 1.14, 0.13);
  fillBox(context, upholstery, [0, 0.12, 1.2, 0.68], 0.1);
  fillBox(context, upholstery, [0, 0.12, 1.4, 0.46], 0.07);
  for (const sign of [-1, 1]) {
    fillBox(context, highlight, [sign * 0.625, 0.12, 0.15, 0.46], 0.07);
    fillBox(context, highlight, [sign * 0.272, 0.28, 0.53, 0.14], 0.05);
  }
  fillBox(context, accent, [-0.36, 0.42, 0.3, 0.28], 0.06);
  fillBox(context, trim, [0.37, 0.42, 0.28, 0.25], 0.06);
};

export const paintPicture: Furnishing = (context, { wood, trim, accent, upholstery, foliage }) => {
  fillBox(context, wood, [0, 0, 0.6, 0.44]);
  fillBox(context, trim, [0, 0.016, 0.568, 0.408]);
  fillCircle(context, accent, { x: 0.13, y: 0.3 }, 0.055);
  fillTrapezium(context, upholstery, [-0.07, 0.07, 0.32, 0.22], 0);
  fillTrapezium(context, foliage, [0.09, 0.07, 0.28, 0.13], 0);
};

function paintLamp(context: SKRSContext2D, { glow, trim, wood }: RoomPalette, bottom: number, height: number) {
  paintGlow(context, { x: 0, y: bottom + height + 0.08 }, { x: 0.6, y: 0.6 }, glow, 0.8);
  fillBox(context, wood, [0, bottom, 0.02, height]);
  fillBox(context, wood, [0, bottom, 0.16, 0.022], 0.01);
  fillTrapezium(context, trim, [0, bottom + height, 0.3, 0.21], 0.18);
}

export const paintFloorLamp: Furnishing = (context, palette) => paintLamp(context, palette, 0, 1.32);

function paintDrawers(context: SKRSContext2D, { wood, trim }: RoomPalette, width: number, drawerCount: number) {
  paintLegs(context, wood, width - 0.1, 0.13);
  fillBox(context, wood, [0, 0.12, width, drawerCount * 0.2 + 0.02], 0.015);
  for (let index = 0; index < drawerCount; index++) {
    fillBox(context, `${trim}48`, [0, 0.14 + index * 0.2, width - 0.04, 0.18], 0.008);
    fillCircle(context, trim, { x: 0, y: 0.23 + index * 0.2 }, 0.014);
  }
}

export const paintNightstand: Furnishing = (context, palette) => {
  paintLamp(context, palette, 0.54, 0.2);
  paintDrawers(context, palette, 0.42, 2);
};

export const paintDresser: Furnishing = (context, palette) => {
  paintDrawers(context, palette, 0.86, 3);
  fillCircle(context, palette.wood, { x: 0, y: 1.24 }, 0.3);
  fillCircle(context, palette.trim, { x: 0, y: 1.24 }, 0.282);
  fillBox(context, palette.accent, [0.3, 0.74, 0.09, 0.16], 0.03);
  fillBox(context, palette.upholstery, [-0.24, 0.74, 0.2, 0.06], 0.01);
};

/** Seen from its foot. */
export const paintBed: Furnishing = (context, { upholstery, panelling, accent, trim, wood }) => {
  paintLegs(context, wood, 0.96, 0.12);
  fillBox(context, upholstery, [0, 0.1, 1.16, 0.92], 0.07);
  for (const x of [-0.26, 0.26]) fillBox(context, trim, [x, 0.55, 0.46, 0.23], 0.08);
  fillBox(context, panelling, [0, 0.14, 1.1, 0.45], 0.08);
  fillBox(context, trim, [0, 0.1, 1.2, 0.47], 0.08);
  fillBox(context, accent, [0, 0.3, 1.21, 0.17], 0.012);
};

export const paintSuitcase: Furnishing = (context, { accent, trim, upholstery }) => {
  for (const sign of [-1, 1]) {
    fillCircle(context, upholstery, { x: sign * 0.13, y: 0.028 }, 0.028);
    fillBox(context, upholstery, [sign * 0.07, 0.58, 0.016, 0.26]);
  }
  fillBox(context, upholstery, [0, 0.82, 0.18, 0.035], 0.015);
  fillBox(context, accent, [0, 0.05, 0.4, 0.56], 0.05);
  for (const x of [-0.1, 0, 0.1]) fillBox(context, `${trim}80`, [x, 0.12, 0.016, 0.42], 0.008);
};

export const paintDesk: Furnishing = (context, { wood, trim, upholstery, accent }) => {
  paintLegs(context, wood, 0.98, 0.72);
  fillBox(context, wood, [0, 0.71, 1.14, 0.035], 0.012);
  fillBox(context, wood, [0.28, 0.6, 0.42, 0.12]);
  fillCircle(context, trim, { x: 0.28, y: 0.655 }, 0.013);
  // A monitor with lines of text, and a mug.
  fillTrapezium(context, upholstery, [-0.06, 0.745, 0.14, 0.1], 0.05);
  fillBox(context, upholstery, [-0.06, 0.83, 0.54, 0.34], 0.02);
  fillBox(context, trim, [-0.06, 0.855, 0.5, 0.295], 0.008);
  for (const y of [0.92, 0.99, 1.06]) fillBox(context, `${upholstery}80`, [-0.06, y, 0.36, 0.02], 0.01);
  fillBox(context, accent, [0.38, 0.745, 0.08, 0.1], 0.015);
};

export const paintBookshelf: Furnishing = (context, { wood, trim, upholstery, accent, foliage }) => {
  fillBox(context, wood, [0, 0, 0.8, 0.025], 0.008);
  for (const [index, colour] of [upholstery, accent, trim, foliage, upholstery, accent].entries()) {
    fillBox(context, colour, [-0.32 + index * 0.052, 0.025, 0.046, 0.23 - (index % 3) * 0.025], 0.004);
  }
  fillBox(context, trim, [0.24, 0.025, 0.12, 0.14], 0.04);
};
