import { MathUtils, Vector3 } from 'three';
import type { Camera } from '../camera';
import { Corner, type Picture } from '../raster/picture';
import { strokeEdge } from '../raster/outline';
import { LIGHT_LEVELS } from '../raster/shading';
import { fillTriangle } from '../raster/triangle';
import { type Fabric, inkAt, type Spot, texelAt } from './fabric';

/** Towards the lamp, as the camera sees it: above and to the left. */
const LAMP = new Vector3(-0.52, 0.46, 0.72).normalize();
const EVEN_LIGHT = 0.84;
const OUTLINE = { metres: 0.0028, leastPixels: 1.1, fadeDepth: 0.012, fadeDepthAtJoin: 0.22 };

export class Vertex {
  readonly position = new Vector3();
  readonly normal = new Vector3();
  readonly corner = new Corner();
  readonly ink: number;

  /** Where two parts join, a `blend` near 1 evens out their light and fades the line between them. */
  constructor(
    fabric: Fabric,
    spot: Spot,
    readonly blend = 0,
  ) {
    const texel = texelAt(fabric.pattern, spot);
    this.corner.u = texel.x;
    this.corner.v = texel.y;
    this.ink = inkAt(fabric, texel);
  }
}

/** Anticlockwise from the lower left, seen from outside. */
interface Facet {
  a: Corner;
  b: Corner;
  c: Corner;
  d: Corner;
  facesCamera: boolean;
}

/** Runs the way of its facet. A hem has no neighbour. */
interface Edge {
  from: Vertex;
  to: Vertex;
  facet: Facet;
  neighbour: Facet | undefined;
}

const seen = new Vector3();
const lamp = new Vector3();

function pairsOf<Item>(items: Item[]) {
  return items.flatMap((item, index) => {
    const next = items[index + 1];
    return next ? [[item, next] as const] : [];
  });
}

function bandBetween([lower, upper]: readonly [Vertex[], Vertex[]]) {
  return pairsOf(lower).flatMap(([a, b], column) => {
    const [d, c] = upper.slice(column);
    if (!c || !d) return [];
    return [{ a, b, c, facet: { a: a.corner, b: b.corner, c: c.corner, d: d.corner, facesCamera: false } }];
  });
}

/** A tube of rings from the bottom up. Each ring runs from -180° to 180°, so it ends where it began. */
export class Surface {
  private readonly vertices: Vertex[];
  private readonly facets: Facet[];
  private readonly edges: Edge[];

  constructor(
    rings: Vertex[][],
    private readonly fabric: Fabric,
  ) {
    const bands = pairsOf(rings).map(bandBetween);
    this.vertices = rings.flat();
    this.facets = bands.flat().map(({ facet }) => facet);
    this.edges = bands.flatMap((band, row) =>
      band.flatMap(({ a, b, c, facet }, column) => [
        { from: a, to: b, facet, neighbour: bands[row - 1]?.[column]?.facet },
        { from: b, to: c, facet, neighbour: band[(column + 1) % band.length]?.facet },
      ]),
    );
  }

  /** Comes before filling and outlining. `lift` brings the surface that many metres nearer than it is. */
  project({ projection, rotation }: Camera, lift = 0) {
    lamp.copy(LAMP).applyMatrix3(rotation.clone().transpose());
    for (const { position, normal, corner, blend } of this.vertices) {
      seen.copy(position).applyMatrix4(projection);
      corner.x = seen.x;
      corner.y = seen.y;
      corner.nearness = seen.z + lift;
      corner.light = MathUtils.lerp((normal.dot(lamp) + 1) / 2, EVEN_LIGHT, blend) * (LIGHT_LEVELS - 1);
    }
    for (const facet of this.facets) {
      const { a, b, c, d } = facet;
      facet.facesCamera = (c.x - a.x) * (d.y - b.y) < (c.y - a.y) * (d.x - b.x);
    }
  }

  fill(picture: Picture, side: 'outside' | 'inside') {
    const { colours } = this.fabric;
    const isOutside = side === 'outside';
    for (const { a, b, c, d, facesCamera } of this.facets) {
      if (facesCamera !== isOutside) continue;
      fillTriangle(picture, a, b, c, colours);
      fillTriangle(picture, a, c, d, colours);
    }
  }

  /** Draws a line wherever the surface ends or turns away. Whatever may hide the line is filled first. */
  outline(picture: Picture, { pixelsPerMetre }: Camera) {
    const width = Math.max(OUTLINE.leastPixels, OUTLINE.metres * pixelsPerMetre);
    for (const { from, to, facet, neighbour } of this.edges) {
      if (facet.facesCamera === neighbour?.facesCamera) continue;
      const pen = {
        colour: from.ink,
        width,
        fadeDepth: MathUtils.lerp(OUTLINE.fadeDepth, OUTLINE.fadeDepthAtJoin, from.blend ** 3),
      };
      if (facet.facesCamera) strokeEdge(picture, from.corner, to.corner, pen);
      else strokeEdge(picture, to.corner, from.corner, pen);
    }
  }
}
