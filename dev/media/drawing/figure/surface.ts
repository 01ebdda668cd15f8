import { Vector3 } from 'three';
import type { Camera } from '../camera';
import { Corner, type DepthLayer } from '../raster/depthLayer';
import { LIGHT_LEVELS } from '../raster/shading';
import { type Fabric, type Spot, texelAt } from './fabric';

/** Towards the lamp, as the camera sees it: above and to the left, where the studio's window is. */
const LAMP = new Vector3(-0.52, 0.46, 0.72).normalize();
const OUTLINE_METRES = 0.0028;
const THINNEST_OUTLINE_PIXELS = 0.7;
/** An outline slopes away from the camera, so it tapers to nothing where one part grows out of another. */
const OUTLINE_SLOPE_METRES = 0.035;

export class Vertex {
  readonly position = new Vector3();
  readonly normal = new Vector3();
  readonly corner = new Corner();
  /** The outer edge of the outline, where this vertex lies on one. */
  readonly rim = new Corner();

  constructor(fabric: Fabric, spot: Spot) {
    const { x, y } = texelAt(fabric.pattern, spot);
    this.corner.u = this.rim.u = x;
    this.corner.v = this.rim.v = y;
  }
}

interface Facet {
  a: Corner;
  b: Corner;
  c: Corner;
  d: Corner;
  facesCamera: boolean;
}

interface Edge {
  from: Vertex;
  to: Vertex;
  facet: Facet;
  neighbour: Facet;
}

const seen = new Vector3();
const lamp = new Vector3();

function pairsOf<Item>(items: Item[]) {
  return items.flatMap((item, index) => {
    const next = items[index + 1];
    return next ? [[item, next] as const] : [];
  });
}

/** A tube of rings from the bottom up. Each ring runs from -180° to 180°, so it ends where it began. */
export class Surface {
  private readonly vertices: Vertex[];
  private readonly facets: Facet[] = [];
  private readonly edges: Edge[] = [];

  constructor(
    rings: Vertex[][],
    private readonly fabric: Fabric,
  ) {
    this.vertices = rings.flat();
    const bands = pairsOf(rings).map(([lower, upper]) =>
      pairsOf(lower).flatMap(([a, b], column) => {
        const [d, c] = upper.slice(column);
        return c && d
          ? [{ a, b, c, facet: { a: a.corner, b: b.corner, c: c.corner, d: d.corner, facesCamera: false } }]
          : [];
      }),
    );
    bands.forEach((band, row) =>
      band.forEach(({ a, b, c, facet }, column) => {
        const beside = band[(column + 1) % band.length];
        const below = bands[row - 1]?.[column];
        this.facets.push(facet);
        if (beside) this.edges.push({ from: b, to: c, facet, neighbour: beside.facet });
        if (below) this.edges.push({ from: a, to: b, facet, neighbour: below.facet });
      }),
    );
  }

  /** Fills the side that faces the camera, and outlines it where it turns away. */
  drawSolid(layer: DepthLayer, camera: Camera) {
    this.project(camera, 0);
    this.fillSide(layer, true);
    for (const { from, to, facet, neighbour } of this.edges) {
      if (facet.facesCamera === neighbour.facesCamera) continue;
      placeRim(from, camera);
      placeRim(to, camera);
      layer.fill(from.corner, to.corner, to.rim, this.fabric.ink);
      layer.fill(from.corner, to.rim, from.rim, this.fabric.ink);
    }
  }

  /** Fills both sides, `lift` metres nearer than they are, so that what the cloth rests on doesn't break through. */
  drawSheer(layer: DepthLayer, camera: Camera, lift: number) {
    this.project(camera, lift);
    this.fillSide(layer, false);
    this.fillSide(layer, true);
  }

  private project({ projection, rotation }: Camera, lift: number) {
    lamp.copy(LAMP).applyMatrix3(rotation.clone().transpose());
    for (const { position, normal, corner } of this.vertices) {
      seen.copy(position).applyMatrix4(projection);
      corner.x = seen.x;
      corner.y = seen.y;
      corner.nearness = seen.z + lift;
      corner.light = ((normal.dot(lamp) + 1) / 2) * (LIGHT_LEVELS - 1);
    }
    for (const facet of this.facets) {
      const { a, b, c, d } = facet;
      facet.facesCamera = (c.x - a.x) * (d.y - b.y) < (c.y - a.y) * (d.x - b.x);
    }
  }

  private fillSide(layer: DepthLayer, facingCamera: boolean) {
    for (const { a, b, c, d, facesCamera } of this.facets) {
      if (facesCamera !== facingCamera) continue;
      layer.fill(a, b, c, this.fabric.colours);
      layer.fill(a, c, d, this.fabric.colours);
    }
  }
}

function placeRim({ normal, corner, rim }: Vertex, { rotation, pixelsPerMetre }: Camera) {
  const thickness = Math.max(THINNEST_OUTLINE_PIXELS, OUTLINE_METRES * pixelsPerMetre);
  seen.copy(normal).applyMatrix3(rotation).setZ(0).setLength(thickness);
  rim.x = corner.x + seen.x;
  rim.y = corner.y - seen.y;
  rim.nearness = corner.nearness - OUTLINE_SLOPE_METRES;
  rim.light = corner.light;
}
