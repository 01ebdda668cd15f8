import { Box2, MathUtils, Matrix4, Vector2, Vector3 } from 'three';
import type { Bone } from '../../dancer/skeleton';
import type { Camera } from '../camera';
import { type Stroke, strokeEdge } from '../raster/outline';
import { markDirty, type Picture, type ScreenVertex } from '../raster/picture';
import { type Fill, fillTriangle } from '../raster/triangle';

/** The fields of `ScreenVertex`, except `u` and `v`, are overwritten each time the mesh is drawn. */
export interface Vertex extends ScreenVertex {
  /** In the frame of its ring. */
  position: Vector3;
  normal: Vector3;
  /** From 0 to 1. Near 1 the lighting is flat, so that two meshes that intersect there have the same tone. */
  seamWeight: number;
}

/** A quadrilateral, anticlockwise from the lower left as seen from outside. */
export interface Face {
  a: Vertex;
  b: Vertex;
  c: Vertex;
  d: Vertex;
  fill: Fill;
  isFrontFacing: boolean;
}

/** Runs in the winding direction of `face`. */
export interface Edge extends Stroke {
  from: Vertex;
  to: Vertex;
  face: Face;
  neighbour: Face;
}

/** A tube of rings along the y axis. Each ring is posed rigidly. */
export interface Mesh {
  rings: { y: number; vertices: Vertex[] }[];
  faces: Face[];
  edges: Edge[];
  /** However the mesh bends, its vertices stay within `radius` metres of the ring at height `centreY`. */
  bounds: { centreY: number; radius: number };
}

export interface RingPose extends Bone {
  scale?: Vector3;
  /** As in `ScreenVertex`. */
  dimming?: number;
  /** Returns the dimming that one vertex has in addition to `dimming`. */
  getVertexDimming?: (localPosition: Vector3) => number;
  /** Adjusts `worldPosition` in place. */
  deform?: (worldPosition: Vector3, localPosition: Vector3) => void;
}

export interface PosedMesh {
  mesh: Mesh;
  getRingPose: (y: number) => RingPose;
}

/** In the camera's frame: above and to the left. */
const LIGHT_DIRECTION = new Vector3(-0.56, 0.32, 0.76).normalize();
const SEAM_LIGHT = 0.8;
const OUTLINE = { widthMetres: 0.0018, minWidthPx: 1.2 };
const MAX_DEFORMATION_METRES = 0.05;
const UNIT_SCALE = new Vector3(1, 1, 1);

const ringMatrix = new Matrix4();
const point = new Vector3();
const localLight = new Vector3();

function isOnScreen({ mesh, getRingPose }: PosedMesh, { width, height }: Picture, camera: Camera): boolean {
  const { x, y } = getRingPose(mesh.bounds.centreY).position.clone().applyMatrix4(camera.projection);
  const radiusPx = (mesh.bounds.radius + MAX_DEFORMATION_METRES) * camera.pixelsPerMetre;
  return Math.min(x, y, width - x, height - y) > -radiusPx;
}

/** Updates the screen fields of the mesh's vertices. */
function projectMesh({ mesh, getRingPose }: PosedMesh, camera: Camera) {
  const worldLight = LIGHT_DIRECTION.clone().applyMatrix3(camera.rotation.clone().transpose());
  for (const { y, vertices } of mesh.rings) {
    const { position, rotation, scale = UNIT_SCALE, dimming = 0, getVertexDimming, deform } = getRingPose(y);
    ringMatrix.compose(position, rotation, scale);
    localLight.copy(worldLight).applyQuaternion(rotation.clone().invert());
    for (const vertex of vertices) {
      point.copy(vertex.position).applyMatrix4(ringMatrix);
      deform?.(point, vertex.position);
      // The body flattens against the floor and never passes through it.
      if (point.y < 0) point.y = 0;
      point.applyMatrix4(camera.projection);
      // Rounding makes the two ends of a ring equal, so no pixel falls between them.
      vertex.x = Math.fround(point.x);
      vertex.y = Math.fround(point.y);
      vertex.depth = point.z;
      vertex.light = MathUtils.lerp((vertex.normal.dot(localLight) + 1) / 2, SEAM_LIGHT, vertex.seamWeight);
      vertex.dimming = dimming + (getVertexDimming?.(vertex.position) ?? 0);
    }
  }
}

/** Marks the bounds of each pair of adjacent rings, which cover a slanted limb more tightly than one box. */
function markMeshDirty(picture: Picture, { rings }: Mesh, marginPx: number) {
  let previousBounds = new Box2();
  for (const { vertices } of rings) {
    let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
    for (const { x, y } of vertices) {
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
    const bounds = new Box2(new Vector2(left, top), new Vector2(right, bottom));
    const { min, max } = previousBounds.union(bounds).expandByScalar(marginPx);
    markDirty(picture, min.x, max.x, min.y, max.y);
    previousBounds = bounds;
  }
}

/** Returns twice the triangle's area on screen: positive if it faces the camera. */
function getSignedArea(a: Vertex, b: Vertex, c: Vertex): number {
  return (b.y - a.y) * (c.x - a.x) - (b.x - a.x) * (c.y - a.y);
}

/** Culls each triangle separately, because the two halves of a face in a folded joint can face opposite ways. */
function fillFrontFaces(picture: Picture, { faces }: Mesh) {
  for (const face of faces) {
    const { a, b, c, d, fill } = face;
    const firstArea = getSignedArea(a, b, c);
    const secondArea = getSignedArea(a, c, d);
    face.isFrontFacing = firstArea + secondArea > 0;
    if (firstArea > 0) fillTriangle(picture, a, b, c, fill);
    if (secondArea > 0) fillTriangle(picture, a, c, d, fill);
  }
}

function strokeSilhouette(picture: Picture, { edges }: Mesh, lineWidth: number) {
  for (const edge of edges) {
    const { from, to, face, neighbour } = edge;
    if (face.isFrontFacing === neighbour.isFrontFacing) continue;
    if (face.isFrontFacing) strokeEdge(picture, from, to, edge, lineWidth);
    else strokeEdge(picture, to, from, edge, lineWidth);
  }
}

/** Draws the meshes depth-tested against each other. A `Mesh` may occur only once in `posedMeshes`. */
export function drawMeshes(picture: Picture, posedMeshes: PosedMesh[], camera: Camera): void {
  const lineWidth = Math.max(OUTLINE.minWidthPx, OUTLINE.widthMetres * camera.pixelsPerMetre);
  const visibleMeshes = posedMeshes.filter((posedMesh) => isOnScreen(posedMesh, picture, camera));
  for (const posedMesh of visibleMeshes) {
    projectMesh(posedMesh, camera);
    markMeshDirty(picture, posedMesh.mesh, lineWidth + 2);
    fillFrontFaces(picture, posedMesh.mesh);
  }
  // Outlines need the finished depth buffer.
  for (const { mesh } of visibleMeshes) strokeSilhouette(picture, mesh, lineWidth);
}
