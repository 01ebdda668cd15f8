import { createCanvas } from '@napi-rs/canvas';
import { MathUtils } from 'three';
import type { CoverStyle } from '../../../../content/programmes/entry';
import type { Scenery } from '../../dancer/performance';
import type { Framing, Stage } from '../framing';
import { type Pixels, readPixels } from '../raster/pixels';
import { ROOM_PALETTES } from './palettes';
import { paintRoom } from './room';
import { paintSlab, projectSlice, type Slab } from './slab';
import { createBed, createMat } from './supports';

export type Decor = Pick<CoverStyle, 'room' | 'palette'>;

interface ScenerySettings {
  createSlabs: (stage: Stage) => Slab[];
  /** How far above the far edge of the mat's area the wall begins on screen, in metres. */
  wallOffset: number;
  defaultDecor: Decor;
}

const STUDIO: Decor = { room: 'studio', palette: 'day' };
const SCENERY_SETTINGS: Record<Scenery, ScenerySettings> = {
  studio: { createSlabs: () => [], wallOffset: 0.2, defaultDecor: STUDIO },
  mat: { createSlabs: (stage) => [createMat(stage)], wallOffset: 0.17, defaultDecor: STUDIO },
  bed: { createSlabs: createBed, wallOffset: -0.34, defaultDecor: { room: 'bedroom', palette: 'evening' } },
};

/** The wall is scaled down until this many metres of it fit in the picture, but not below `MIN_WALL_SCALE`. */
const WALL_HEIGHT_METRES = 2.05;
const MIN_WALL_SCALE = 0.4;

/** Renders everything behind and under the dancer. */
export function renderBackdrop(stage: Stage, { width, height, scenery }: Framing, decor?: Decor): Pixels {
  const { createSlabs, wallOffset, defaultDecor } = SCENERY_SETTINGS[scenery];
  const { room, palette } = decor ?? defaultDecor;
  const stageScale = stage.camera.pixelsPerMetre;
  const farEdge = Math.min(...projectSlice(createMat(stage), 0, stage).map(({ y }) => y));
  const horizon = Math.round(farEdge - wallOffset * stageScale);
  const pixelsPerMetre = MathUtils.clamp(horizon / WALL_HEIGHT_METRES, stageScale * MIN_WALL_SCALE, stageScale);

  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  paintRoom(context, { width, height, horizon, pixelsPerMetre }, room, ROOM_PALETTES[palette]);
  for (const slab of createSlabs(stage)) paintSlab(context, slab, stage);
  return readPixels(canvas);
}
