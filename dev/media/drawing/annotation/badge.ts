import { Path2D } from '@napi-rs/canvas';
import { Box2, Vector2 } from 'three';
import type { Annotation } from '../../dancer/performance';
import type { Skeleton } from '../../dancer/skeleton';
import type { Camera } from '../camera';
import type { Size } from '../raster/pixels';
import { getSubject } from '../subject';
import { COLOURS, getUnitPixels, projectPoint, RESERVED_CORNER_RATIO, type Shape } from './shape';

/** Lengths in this file are in the units of `getUnitPixels`, and the glyphs are SVG paths about the centre. */
const RADIUS = 8.5;
const EDGE_GAP = 3;
const RING_WIDTH = 0.7;
const GLYPH_WIDTH = 1.9;
const GLYPHS = { tick: 'M-4 0.3L-1.3 3.1L4.1-2.9', cross: 'M-3.2-3.2L3.2 3.2M3.2-3.2L-3.2 3.2' };
const CANDIDATE_ROW_COUNT = 6;

export function createBadgeShape(
  { isCorrect, skeletons }: NonNullable<Annotation['verdict']>,
  colour: string,
  camera: Camera,
  size: Size,
): Shape {
  const unit = getUnitPixels(size);
  const centre = findClearPosition(skeletons, camera, size, (RADIUS + EDGE_GAP) * unit);
  return {
    layer: 'foreground',
    bounds: new Box2().setFromPoints([centre]).expandByScalar((RADIUS + RING_WIDTH) * unit),
    draw(context) {
      context.translate(centre.x, centre.y);
      context.scale(unit, unit);
      context.fillStyle = colour;
      context.strokeStyle = COLOURS.halo;
      context.lineWidth = RING_WIDTH;
      context.arc(0, 0, RADIUS, 0, 2 * Math.PI);
      context.fill();
      context.stroke();
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.lineWidth = GLYPH_WIDTH;
      context.stroke(new Path2D(isCorrect ? GLYPHS.tick : GLYPHS.cross));
    },
  };
}

/** The highest position at either edge that is `inset` pixels clear of `skeletons`, or else the clearest one. */
function findClearPosition(skeletons: Skeleton[], camera: Camera, { width, height }: Size, inset: number): Vector2 {
  const spheres = skeletons.flatMap(getSubject({ ...camera.view, closeUp: undefined }).getSpheres);
  const getClearance = (position: Vector2) =>
    Math.min(
      inset,
      ...spheres.map(
        ({ center, radius }) => projectPoint(center, camera).distanceTo(position) - radius * camera.pixelsPerMetre,
      ),
    );
  const top = Math.min(width, height) * RESERVED_CORNER_RATIO + inset;
  const rowHeight = (height - inset - top) / (CANDIDATE_ROW_COUNT - 1);
  return Array.from({ length: CANDIDATE_ROW_COUNT }, (_, row) => top + row * rowHeight)
    .flatMap((y) => [new Vector2(width - inset, y), new Vector2(inset, y)])
    .reduce((best, next) => (getClearance(next) > getClearance(best) ? next : best));
}
