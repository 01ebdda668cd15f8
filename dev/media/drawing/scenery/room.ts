import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Size } from '../raster/pixels';
import type { Light } from './light';
import { fillPolygon, gradient, paintGlow } from './shapes';

/** What shows of the room, in metres from the middle of the line where wall meets floor, with y up. */
interface Extent {
  half: number;
  top: number;
  bottom: number;
}

const PANELLING = { height: 1, width: 0.62, inset: 0.07, skirting: 0.055, rail: 0.022 };
const WINDOW = { width: 0.5, sill: 1.1, height: 0.84, frame: 0.022, bar: 0.011, nearest: 0.66 };
const FOUR_WINDOWS_FROM = 1.6;
const BOARD_WIDTH = 0.15;
/** How fast floorboards spread as they come towards the camera. */
const BOARD_SPREAD = 1.5;

function paintWall(context: SKRSContext2D, { half, top }: Extent, light: Light) {
  context.fillStyle = gradient(context, { x: -half, y: top }, { x: half, y: 0.6 }, light.wall);
  context.fillRect(-half, 0, 2 * half, top);
  context.fillStyle = gradient(context, { x: -half, y: 0 }, { x: half, y: 0 }, light.panelling);
  context.fillRect(-half, 0, 2 * half, PANELLING.height);

  const { width, height, inset, skirting, rail } = PANELLING;
  context.save();
  context.fillStyle = context.strokeStyle = light.woodwork;
  context.lineWidth = 0.006;
  context.globalAlpha = 0.2;
  for (let panel = -Math.ceil(half / width); panel <= Math.ceil(half / width); panel++) {
    context.strokeRect(
      (panel - 0.5) * width + inset / 2,
      skirting + inset,
      width - inset,
      height - skirting - 2 * inset,
    );
  }
  context.globalAlpha = 0.35;
  context.fillRect(-half, 0, 2 * half, skirting);
  context.fillRect(-half, height - rail, 2 * half, rail);
  context.restore();
}

function paintWindow(context: SKRSContext2D, centre: number, light: Light) {
  const { width, sill, height, frame, bar } = WINDOW;
  const spring = sill + height - width / 2;
  paintGlow(context, { x: centre, y: sill + height / 2 }, { x: 0.9, y: 1 }, light.sky[1], 0.35);
  context.beginPath();
  context.moveTo(centre + width / 2, sill);
  context.arc(centre, spring, width / 2, 0, Math.PI);
  context.lineTo(centre - width / 2, sill);
  context.closePath();
  context.fillStyle = gradient(context, { x: 0, y: sill + height }, { x: 0, y: sill }, light.sky);
  context.fill();
  context.fillStyle = context.strokeStyle = light.woodwork;
  context.lineWidth = frame;
  context.stroke();
  context.fillRect(centre - bar / 2, sill, bar, height);
  for (const y of [spring, (sill + spring) / 2]) context.fillRect(centre - width / 2, y, width, bar);
}

function paintFloor(context: SKRSContext2D, { half, bottom }: Extent, light: Light) {
  const onFloor = (x: number, y: number) => ({ x: x * (1 - y * BOARD_SPREAD), y });
  context.fillStyle = gradient(context, { x: -half / 3, y: bottom }, { x: 0, y: 0.1 }, light.floor);
  context.fillRect(-half, bottom, 2 * half, -bottom + 0.01);
  context.save();
  context.fillStyle = light.glow;
  for (let board = -Math.ceil(half / BOARD_WIDTH); board < half / BOARD_WIDTH; board++) {
    const [from, to] = [board * BOARD_WIDTH, (board + 0.98) * BOARD_WIDTH];
    context.globalAlpha = 0.05 + 0.025 * Math.sin(board * 2.4);
    fillPolygon(context, [onFloor(from, 0), onFloor(to, 0), onFloor(to, bottom), onFloor(from, bottom)]);
  }
  context.restore();
  paintGlow(context, { x: -0.35, y: -0.3 }, { x: 1.3, y: 0.3 }, light.glow, 0.22);
}

/** A panelled room with arched windows, always square to the camera. Wall meets floor on the `horizon` pixel row. */
export function paintRoom(
  context: SKRSContext2D,
  { width, height }: Size,
  horizon: number,
  pixelsPerMetre: number,
  light: Light,
) {
  const extent = {
    half: width / 2 / pixelsPerMetre,
    top: horizon / pixelsPerMetre,
    bottom: (horizon - height) / pixelsPerMetre,
  };
  context.save();
  context.transform(pixelsPerMetre, 0, 0, -pixelsPerMetre, width / 2, horizon);
  paintFloor(context, extent, light);
  paintWall(context, extent, light);
  const offsets =
    extent.half < FOUR_WINDOWS_FROM
      ? [Math.max(WINDOW.nearest, extent.half * 0.6)]
      : [extent.half * 0.26, extent.half * 0.76];
  for (const centre of offsets.flatMap((offset) => [-offset, offset])) paintWindow(context, centre, light);
  context.restore();
}
