import { MathUtils, SplineCurve, Vector2, Vector3 } from 'three';
import type { Appearance, Hairstyle } from './appearance';
import type { Offset } from './bones';
import { createLoft, type Section } from './loft';
import type { Mesh } from './mesh';
import { type Brush, createTexture, type Curve } from './texture';

/** Strands are traced on a sphere of this radius, in metres. */
const SKULL_RADIUS = 0.106;
/** How far the strands at the front curve away from the parting. */
const STRAND_SWEEP = 0.2;
const STRAND_COUNT = 15;
/** Points of a strand, as fractions of the way from the hairline to the bun. */
const STRAND_FRACTIONS = [0.02, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.85];

/** Lifts the hair off the skull, above a plane that runs from the forehead to the nape. */
export function sculptHair(point: Vector3, { volume }: Hairstyle): void {
  const heightAboveHairline = point.y - 0.6 * point.z;
  point.setLength(point.length() + volume * MathUtils.smoothstep(heightAboveHairline, -0.02, 0.04));
}

/** Returns arcs from `hairline` to the bun, which curve towards +x by `sweep`. */
function getStrands(hairline: Curve, bunCentre: Offset, sweep: number): Curve[] {
  const roots = new SplineCurve(hairline.map((point) => new Vector2(...point))).getSpacedPoints(STRAND_COUNT + 1);
  return roots.slice(1, -1).map(({ x: degrees, y }) => {
    const root = new Vector3().setFromSphericalCoords(
      SKULL_RADIUS,
      Math.acos(y / SKULL_RADIUS),
      MathUtils.degToRad(degrees),
    );
    return STRAND_FRACTIONS.map((fraction) => {
      const point = root.clone().lerp(new Vector3(...bunCentre), fraction);
      point.x += sweep * Math.max(0, root.z) * Math.sin(Math.PI * fraction ** 0.7);
      point.setLength(SKULL_RADIUS);
      return [MathUtils.radToDeg(Math.atan2(point.x, point.z)), point.y];
    });
  });
}

// prettier-ignore
export function paintHair(brush: Brush, { palette, hairstyle: { hairlines, bun } }: Appearance): void {
  const [left, right] = hairlines;
  brush.fill([right.toReversed(), left, [[184, 1], [-184, 1]]], { colour: palette.hair, isOneSided: true });
  brush.stroke([[12, 0.079], [50, 0.064], [100, 0.054]], 0.016, { colour: palette.hairHighlight, opacity: 0.4, blur: 0.008 });
  const line = { colour: palette.hairLine, isOneSided: true };
  for (const hairline of hairlines) {
    brush.stroke(hairline, 0.0014, line);
    for (const [index, strand] of getStrands(hairline, bun.centre, hairline === left ? STRAND_SWEEP : -STRAND_SWEEP).entries()) {
      if (index % 2 === 0) brush.stroke(strand, 0.0014, { ...line, opacity: 0.7 });
      else brush.stroke(strand.slice(1, -2), 0.004, { ...line, colour: palette.hairHighlight, opacity: 0.6, blur: 0.001 });
    }
  }
}

/** The bun's y axis points away from the skull. */
export function createBun({ palette, hairstyle }: Appearance, resolution: number): Mesh {
  const createSection = (y: number, scale: number): Section => [
    y,
    scale * hairstyle.bun.radius,
    scale * hairstyle.bun.radius,
    0,
  ];
  const sections = [
    createSection(-0.016, 0.78),
    createSection(-0.002, 0.88),
    createSection(0.006, 0.97),
    createSection(0.014, 1),
  ];
  const layout = { minY: -0.02, maxY: 0.045, circumference: 0.28, texelsPerMetre: resolution };
  const texture = createTexture(layout, palette.hair, (brush) => {
    for (let degrees = -240; degrees < 180; degrees += 60) {
      const coil: Curve = [
        [degrees, 0],
        [degrees + 50, 0.022],
        [degrees + 120, 0.038],
      ];
      brush.stroke(coil, 0.0014, { colour: palette.hairLine, isOneSided: true });
    }
    brush.fillBand(-0.006, 0.005, { colour: palette.leotard });
  });
  return createLoft({ sections, ringsPerSection: 1, segmentCount: 14, maxCapHeight: 0.028 }, texture, resolution);
}
