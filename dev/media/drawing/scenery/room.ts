import type { SKRSContext2D } from '@napi-rs/canvas';
import type { RoomId } from '../../../../content/programmes/entry';
import type { Size } from '../raster/pixels';
import {
  type Furnishing,
  paintBarre,
  paintBed,
  paintBookshelf,
  paintDesk,
  paintDresser,
  paintFloorLamp,
  paintNightstand,
  paintPicture,
  paintPlant,
  paintSofa,
  paintSuitcase,
} from './furnishings';
import type { RoomPalette } from './palettes';
import { fillBox, fillPolygon } from './shapes';
import { paintArchedWindow, paintCityWindow, paintCurtainedWindow } from './windows';

/** `x` is in metres from the centre of the group, and `y` from the foot of the wall. */
type Placement = readonly [paint: Furnishing, x: number, y: number];

/** A room has a group of furnishings on each side of the dancer. */
interface Room {
  hasPanelling?: boolean;
  left: Placement[];
  right: Placement[];
}

/** Where the room is in the picture. The wall meets the floor on the pixel row `horizon`. */
export interface RoomViewport extends Size {
  horizon: number;
  pixelsPerMetre: number;
}

/** Furniture stands a little in front of the wall. */
const FLOOR_Y = -0.05;
const ARCHED_WINDOW: Placement = [paintArchedWindow, 0, 1.1];

// prettier-ignore
const ROOMS: Record<RoomId, Room> = {
  studio: { hasPanelling: true, left: [ARCHED_WINDOW], right: [ARCHED_WINDOW] },
  barreStudio: {
    hasPanelling: true,
    left: [ARCHED_WINDOW, [paintBarre, 0, FLOOR_Y]],
    right: [ARCHED_WINDOW, [paintBarre, 0, FLOOR_Y]],
  },
  livingRoom: {
    left: [[paintPicture, -0.1, 1.15], [paintSofa, -0.1, FLOOR_Y]],
    right: [[paintCurtainedWindow, -0.1, 0.85], [paintFloorLamp, 0.52, FLOOR_Y], [paintPlant, -0.05, FLOOR_Y]],
  },
  bedroom: {
    left: [[paintCurtainedWindow, 0.1, 0.85], [paintNightstand, -0.3, FLOOR_Y]],
    right: [[paintDresser, 0, FLOOR_Y]],
  },
  office: {
    left: [[paintBookshelf, 0, 1.42], [paintDesk, 0, FLOOR_Y]],
    right: [[paintCityWindow, 0, 0.85], [paintPlant, 0.25, FLOOR_Y]],
  },
  hotelRoom: {
    left: [[paintPicture, 0, 1.22], [paintBed, 0, FLOOR_Y]],
    right: [[paintCityWindow, 0, 0.85], [paintSuitcase, 0, FLOOR_Y - 0.05]],
  },
};

/** The centre of a group lies at this fraction of half the picture's width, and at least `minMetres` from its middle. */
const GROUP_OFFSET = { fraction: 0.6, minMetres: 0.66 };
const PANELLING = { height: 1, railHeight: 0.022 };
const SKIRTING_HEIGHT = 0.055;
const BOARD_WIDTH = 0.15;
/** The rate at which the floorboards widen towards the camera, per metre. */
const BOARD_DIVERGENCE = 1.5;

/** Has no mouldings, because a video encoder smears faint lines behind a moving limb. */
function paintPanelling(context: SKRSContext2D, halfWidth: number, { panelling, trim }: RoomPalette) {
  const { height, railHeight } = PANELLING;
  fillBox(context, panelling, [0, 0, 2 * halfWidth, height]);
  fillBox(context, `${trim}90`, [0, height - railHeight, 2 * halfWidth, railHeight]);
}

function paintFloor(context: SKRSContext2D, halfWidth: number, bottom: number, { floor, glow }: RoomPalette) {
  const project = (x: number, y: number) => ({ x: x * (1 - y * BOARD_DIVERGENCE), y });
  fillBox(context, floor, [0, bottom, 2 * halfWidth, -bottom]);
  context.save();
  context.fillStyle = glow;
  for (let index = -Math.ceil(halfWidth / BOARD_WIDTH); index < halfWidth / BOARD_WIDTH; index++) {
    const [left, right] = [index * BOARD_WIDTH, (index + 1) * BOARD_WIDTH];
    context.globalAlpha = 0.08 + 0.07 * Math.sin(index * 2.4);
    fillPolygon(context, [project(left, 0), project(right, 0), project(right, bottom), project(left, bottom)]);
  }
  context.restore();
}

/** Paints a room whose back wall is square to the camera, whatever the view. */
export function paintRoom(context: SKRSContext2D, viewport: RoomViewport, roomId: RoomId, palette: RoomPalette) {
  const { width, height, horizon, pixelsPerMetre } = viewport;
  const { hasPanelling, left, right } = ROOMS[roomId];
  const halfWidth = width / 2 / pixelsPerMetre;
  context.fillStyle = palette.wall;
  context.fillRect(0, 0, width, height);

  context.save();
  context.transform(pixelsPerMetre, 0, 0, -pixelsPerMetre, width / 2, horizon);
  paintFloor(context, halfWidth, Math.min(0, horizon - height) / pixelsPerMetre, palette);
  if (hasPanelling) paintPanelling(context, halfWidth, palette);
  fillBox(context, `${palette.trim}90`, [0, 0, 2 * halfWidth, SKIRTING_HEIGHT]);
  const groupX = Math.max(GROUP_OFFSET.minMetres, halfWidth * GROUP_OFFSET.fraction);
  paintGroup(context, left, -groupX, palette);
  paintGroup(context, right, groupX, palette);
  context.restore();
}

function paintGroup(context: SKRSContext2D, placements: Placement[], centreX: number, palette: RoomPalette) {
  for (const [paint, x, y] of placements) {
    context.save();
    context.translate(centreX + x, y);
    paint(context, palette);
    context.restore();
  }
}
