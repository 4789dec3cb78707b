import earcut from 'earcut';
import type { MeshBuffer } from './meshBuffer';
import { getDarkening } from './meshBuilder';
import type { Finish, MeshBuilder } from './meshBuilder';
import { orientOutline } from './outline';
import type { Outline } from './outline';
import { computeShadedPoints } from './polyline';
import type { Range } from './range';

/** The normal of an outline's plane. Its `[u, v]` are `[z, y]` for x, `[x, z]` for y and `[x, y]` for z. */
export type Axis = 'x' | 'y' | 'z';

/**
 * A flat coloured region. `inlays` are cut out of it and filled in the same plane, which a 16-bit depth
 * buffer needs in place of decals. They lie inside `outline` and do not overlap one another.
 */
export type Inlay = Finish & { outline: Outline; holes?: readonly Outline[]; inlays?: readonly Inlay[] };

type Plane = { axis: Axis; offset: number; sign: 1 | -1 };

function addPlaneVertex(
  buffer: MeshBuffer,
  axis: Axis,
  u: number,
  v: number,
  w: number,
  nu: number,
  nv: number,
  nw: number,
  brightness: number,
): void {
  if (axis === 'z') buffer.addVertex(u, v, w, nu, nv, nw, brightness);
  else if (axis === 'y') buffer.addVertex(u, w, v, nu, nw, nv, brightness);
  else buffer.addVertex(w, v, u, nw, nv, nu, brightness);
}

/** Returns the brightness at a `v` coordinate of an upright outline. */
function createGradient(part: Inlay): (v: number) => number {
  const heights = part.outline.map((point) => point[1]);
  const top = Math.max(...heights);
  const darkeningPerMetre = getDarkening(part) / (top - Math.min(...heights));
  return (v) => 1 - (top - v) * darkeningPerMetre;
}

function addRegion(
  mesh: MeshBuilder,
  region: Inlay,
  plane: Plane,
  getBrightness: (v: number) => number,
): void {
  const { inlays = [], holes = [] } = region;
  const { axis, offset, sign } = plane;
  const buffer = mesh.beginPart(region);
  const first = buffer.vertexCount;
  const coordinates: number[] = [];
  const ringStarts: number[] = [];
  [region.outline]
    .concat(
      holes,
      inlays.map((inlay) => inlay.outline),
    )
    .forEach((ring) => {
      ringStarts.push(coordinates.length / 2);
      for (let index = 0; index < ring.length; index++) {
        const point = ring[index];
        coordinates.push(point[0], point[1]);
        addPlaneVertex(buffer, axis, point[0], point[1], offset, 0, 0, sign, getBrightness(point[1]));
      }
    });
  // earcut returns triangles of positive area, and only the [x, y] plane is right-handed with its axis.
  const indices = earcut(coordinates, ringStarts.slice(1));
  const keepsWinding = (axis === 'z') === sign > 0;
  buffer.addTriangles(keepsWinding ? indices : indices.reverse(), first);
  inlays.forEach((inlay) => addRegion(mesh, inlay, plane, getBrightness));
}

/** Adds a one-sided flat face at `offset` along `axis`, facing the positive direction unless `sign` is -1. */
export function addFace(
  mesh: MeshBuilder,
  part: Inlay & { axis: Axis; offset: number; sign?: 1 | -1 },
): void {
  const { axis, offset, sign = 1 } = part;
  addRegion(mesh, part, { axis, offset, sign }, axis === 'y' ? () => 1 : createGradient(part));
}

type Prism = Inlay & { axis: Axis; range: Range };

function addPrismSides(
  buffer: MeshBuffer,
  part: Prism,
  ring: Outline,
  getBrightness: (v: number) => number,
): void {
  const { axis, range } = part;
  const points = computeShadedPoints(ring, true);
  const first = buffer.vertexCount;
  const startDimming = axis === 'y' ? getDarkening(part) : 0;
  for (let index = 0; index < points.length; index++) {
    const { u, v, normalU, normalV, startsEdge } = points[index];
    const brightness = getBrightness(v);
    addPlaneVertex(buffer, axis, u, v, range[0], normalU, normalV, 0, brightness - startDimming);
    addPlaneVertex(buffer, axis, u, v, range[1], normalU, normalV, 0, brightness);
    if (!startsEdge) continue;
    const start = first + index * 2;
    const end = first + ((index + 1) % points.length) * 2;
    if (axis === 'z') buffer.addQuad(start, end, end + 1, start + 1);
    else buffer.addQuad(start, start + 1, end + 1, end);
  }
}

/** Extrudes `outline` over `range` along `axis`. Holes go through; inlays show on the positive end. */
export function addPrism(mesh: MeshBuilder, part: Prism): void {
  const { axis, range, outline, holes, color, material } = part;
  const getBrightness = axis === 'y' ? () => 1 : createGradient(part);
  const getStartBrightness = axis === 'y' ? () => 1 - getDarkening(part) : getBrightness;
  const buffer = mesh.beginPart(part);
  addPrismSides(buffer, part, orientOutline(outline), getBrightness);
  holes?.forEach((hole) => addPrismSides(buffer, part, orientOutline(hole).slice().reverse(), getBrightness));
  addRegion(
    mesh,
    { outline, holes, color, material },
    { axis, offset: range[0], sign: -1 },
    getStartBrightness,
  );
  addRegion(mesh, part, { axis, offset: range[1], sign: 1 }, getBrightness);
}
