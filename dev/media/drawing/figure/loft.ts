import { CubicInterpolant, MathUtils, Vector3 } from 'three';
import { type Pixels, sampleBilinear } from '../raster/pixels';
import { darkenColour } from '../raster/shading';
import type { Fill } from '../raster/triangle';
import type { Edge, Face, Mesh, Vertex } from './mesh';
import { type Texture, toTexel } from './texture';

/** An elliptical cross-section at height `y`, centred on `z`, in metres. */
export type Section = readonly [y: number, halfWidth: number, halfDepth: number, z: number];

export interface LoftShape {
  /** In ascending order of y. Both ends get a rounded cap. */
  sections: readonly Section[];
  /** The number of rings from one section to the next, and of faces round a ring, at `BASE_RESOLUTION`. */
  ringsPerSection: number;
  segmentCount: number;
  /** From 0 to 1: how much the segments are concentrated at the front. */
  frontBias?: number;
  /** Flattens the caps to at most this many metres. */
  maxCapHeight?: number;
  /** Moves a point of the surface in place. Lighting ignores it. */
  sculpt?: (point: Vector3) => void;
  /** Returns `Vertex.seamWeight`. A higher weight also fades the outline against nearby surfaces. */
  getSeamWeight?: (point: Vector3) => number;
}

/** In pixels per metre: about the scale of a clip that shows the whole dancer. */
const BASE_RESOLUTION = 512;

const OUTLINE_DIMMING = 0.44;
const OUTLINE_FADE_METRES = { open: 0.008, seam: 0.11 };

/** Returns a function that interpolates `sections` smoothly at any height. */
export function createSectionSampler(sections: readonly Section[]): (y: number) => Section {
  const heights = Float64Array.from(sections, ([y]) => y);
  const interpolant = new CubicInterpolant(heights, Float64Array.from(sections.flat()), 4);
  return (y) => {
    const [, halfWidth = 0, halfDepth = 0, z = 0] = interpolant.evaluate(y);
    return [y, halfWidth, halfDepth, z];
  };
}

function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index) => items.slice(index + 1, index + 2).map((next): [Item, Item] => [item, next]));
}

/** Returns the section of every ring, caps included. */
function subdivideSections(
  { sections, ringsPerSection, segmentCount, maxCapHeight = Infinity }: LoftShape,
  density: number,
) {
  const stepCount = Math.ceil(ringsPerSection * density);
  const capRingCount = Math.round(Math.min(4, segmentCount / 3.5) * density);
  const createCap = ([y, halfWidth, halfDepth, z]: Section, direction: number) =>
    Array.from({ length: capRingCount }, (_, index): Section => {
      // The last ring stops just short of the pole, where a normal is undefined.
      const angle = MathUtils.degToRad((89.9 * (index + 1)) / capRingCount);
      const height = Math.min(halfWidth, halfDepth, maxCapHeight) * Math.sin(angle);
      return [y + direction * height, halfWidth * Math.cos(angle), halfDepth * Math.cos(angle), z];
    });
  const heights = getAdjacentPairs(sections).flatMap(([[from], [to]]) =>
    Array.from({ length: stepCount }, (_, step) => MathUtils.lerp(from, to, step / stepCount)),
  );
  return [
    ...sections.slice(0, 1).flatMap((first) => createCap(first, -1).reverse()),
    ...heights.map(createSectionSampler(sections)),
    ...sections.slice(-1).flatMap((last) => [last, ...createCap(last, 1)]),
  ];
}

/** Returns the angle of each vertex of a ring, from -180° to 180°. The first and the last coincide. */
function getRingAngles({ segmentCount, frontBias = 0 }: LoftShape, density: number): number[] {
  const halfCount = Math.ceil((segmentCount * density) / 2);
  return Array.from({ length: 2 * halfCount + 1 }, (_, index) => {
    const fraction = index / halfCount - 1;
    return 180 * fraction * MathUtils.lerp(1, Math.abs(fraction), frontBias);
  });
}

function getSectionPoint([y, halfWidth, halfDepth, z]: Section, degrees: number): Vector3 {
  const angle = MathUtils.degToRad(degrees);
  return new Vector3(halfWidth * Math.sin(angle), y, z + halfDepth * Math.cos(angle));
}

/** Returns a solid colour if all the texels between two opposite corners of a face are equal. */
function selectFill(pixels: Pixels, min: Vertex, max: Vertex): Fill {
  const colour = sampleBilinear(pixels, min.u, min.v);
  for (let row = Math.floor(min.v); row <= Math.ceil(max.v); row++) {
    for (let column = Math.floor(min.u); column <= Math.ceil(max.u); column++) {
      if (pixels.data[row * pixels.width + column] !== colour) return pixels;
    }
  }
  return colour;
}

function createFaces(lowerRing: Vertex[], upperRing: Vertex[], pixels: Pixels): Face[] {
  return getAdjacentPairs(lowerRing).flatMap(([a, b], column) => {
    const [d, c] = upperRing.slice(column, column + 2);
    return c && d ? [{ a, b, c, d, fill: selectFill(pixels, a, c), isFrontFacing: false }] : [];
  });
}

function createEdges(faceRows: Face[][], pixels: Pixels): Edge[] {
  const createEdge = (from: Vertex, to: Vertex, face: Face, neighbour: Face | undefined): Edge[] => {
    const colour = darkenColour(sampleBilinear(pixels, (from.u + to.u) / 2, (from.v + to.v) / 2), OUTLINE_DIMMING);
    const fadeDepth = MathUtils.lerp(OUTLINE_FADE_METRES.open, OUTLINE_FADE_METRES.seam, from.seamWeight ** 6);
    return neighbour ? [{ from, to, face, neighbour, colour, fadeDepth }] : [];
  };
  return faceRows.flatMap((faces, row) =>
    faces.flatMap((face, column) => [
      ...createEdge(face.a, face.b, face, faceRows[row - 1]?.[column]),
      ...createEdge(face.b, face.c, face, faces[(column + 1) % faces.length]),
    ]),
  );
}

function getBounds(sections: Section[]): Mesh['bounds'] {
  const heights = sections.map(([y]) => y);
  const centreY = (Math.min(...heights) + Math.max(...heights)) / 2;
  const distances = sections.map(
    ([y, halfWidth, halfDepth, z]) => Math.abs(y - centreY) + Math.abs(z) + Math.max(halfWidth, halfDepth),
  );
  return { centreY, radius: Math.max(...distances) };
}

/** Builds a mesh over the cross-sections of `shape`, fine enough to look smooth at `resolution` pixels per metre. */
export function createLoft(shape: LoftShape, { layout, pixels }: Texture, resolution: number): Mesh {
  const density = Math.sqrt(Math.max(1, resolution / BASE_RESOLUTION));
  const sections = subdivideSections(shape, density);
  const angles = getRingAngles(shape, density);
  const rings = sections.map((section, row) => {
    const [y] = section;
    const [below, above] = [sections[row - 1] ?? section, sections[row + 1] ?? section];
    const vertices = angles.map((degrees): Vertex => {
      const tangent = getSectionPoint(section, degrees + 1).sub(getSectionPoint(section, degrees - 1));
      const normal = tangent.cross(getSectionPoint(above, degrees).sub(getSectionPoint(below, degrees))).normalize();
      const position = getSectionPoint(section, degrees);
      const seamWeight = shape.getSeamWeight?.(position) ?? 0;
      shape.sculpt?.(position);
      position.y -= y;
      const { x: u, y: v } = toTexel(layout, [degrees, MathUtils.clamp(y, layout.minY, layout.maxY)]);
      return { x: NaN, y: NaN, depth: NaN, light: NaN, dimming: NaN, u, v, position, normal, seamWeight };
    });
    return { y, vertices };
  });
  const faceRows = getAdjacentPairs(rings).map(([lower, upper]) => createFaces(lower.vertices, upper.vertices, pixels));
  return { rings, faces: faceRows.flat(), edges: createEdges(faceRows, pixels), bounds: getBounds(sections) };
}
