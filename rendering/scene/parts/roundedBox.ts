import { getDarkening } from './meshBuilder';
import type { Finish, MeshBuilder } from './meshBuilder';
import { getCenter, getLength } from './range';
import type { Box } from './range';

type RoundedBox = Box &
  Finish & {
    /** Limited to half of the box's extent on each axis. */
    radius: number;
    /** Facets per rounded edge: 1 gives 44 triangles, 2 gives 108 and 3 gives 204. */
    segmentCount?: number;
  };

/** Each vertex is the corner `sign` of the inner box, moved by the radius along `normal`. */
type TemplateVertex = { signX: number; signY: number; signZ: number; nx: number; ny: number; nz: number };
type Template = { vertices: TemplateVertex[]; indices: number[] };

const QUADRANT_SIGNS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];
const templates: Template[] = [];

/** Appends one horizontal ring and returns its vertex indices; at a pole, a corner repeats one vertex. */
function appendRing(vertices: TemplateVertex[], segmentCount: number, signY: number, step: number): number[] {
  const latitude = (signY * step * Math.PI) / 2 / segmentCount;
  return QUADRANT_SIGNS.flatMap(([signX, signZ], quadrant) =>
    Array.from({ length: segmentCount + 1 }, (_, segment) => {
      if (step < segmentCount || segment === 0) {
        const longitude = ((quadrant + segment / segmentCount) * Math.PI) / 2;
        const nx = Math.sin(longitude) * Math.cos(latitude);
        const nz = Math.cos(longitude) * Math.cos(latitude);
        vertices.push({ signX, signY, signZ, nx, ny: Math.sin(latitude), nz });
      }
      return vertices.length - 1;
    }),
  );
}

function createTemplate(segmentCount: number): Template {
  const vertices: TemplateVertex[] = [];
  const rings: number[][] = [];
  for (let step = segmentCount; step >= 0; step--) rings.push(appendRing(vertices, segmentCount, -1, step));
  for (let step = 0; step <= segmentCount; step++) rings.push(appendRing(vertices, segmentCount, 1, step));

  const top = vertices.length - 4;
  const indices = [0, 2, 1, 0, 3, 2, top, top + 1, top + 2, top, top + 2, top + 3];
  rings.slice(1).forEach((upper, ringIndex) => {
    const lower = rings[ringIndex];
    upper.forEach((_, index) => {
      const next = (index + 1) % upper.length;
      if (lower[index] !== lower[next]) indices.push(lower[index], lower[next], upper[next]);
      if (upper[index] !== upper[next]) indices.push(lower[index], upper[next], upper[index]);
    });
  });
  return { vertices, indices };
}

/** Adds a box with rounded edges and smooth normals. */
export function addRoundedBox(mesh: MeshBuilder, part: RoundedBox): void {
  const segmentCount = part.segmentCount ?? 1;
  const { vertices, indices } = (templates[segmentCount] ??= createTemplate(segmentCount));
  const buffer = mesh.beginPart(part);
  buffer.addTriangles(indices, buffer.vertexCount);

  const height = getLength(part.y);
  const radiusX = Math.min(part.radius, getLength(part.x) / 2);
  const radiusY = Math.min(part.radius, height / 2);
  const radiusZ = Math.min(part.radius, getLength(part.z) / 2);
  const innerX = getLength(part.x) / 2 - radiusX;
  const innerY = height / 2 - radiusY;
  const innerZ = getLength(part.z) / 2 - radiusZ;
  const centerX = getCenter(part.x);
  const centerY = getCenter(part.y);
  const centerZ = getCenter(part.z);
  const top = part.y[1];
  const darkeningPerMetre = getDarkening(part) / height;
  for (let index = 0; index < vertices.length; index++) {
    const { signX, signY, signZ, nx, ny, nz } = vertices[index];
    const x = centerX + signX * innerX + nx * radiusX;
    const y = centerY + signY * innerY + ny * radiusY;
    const z = centerZ + signZ * innerZ + nz * radiusZ;
    buffer.addVertex(x, y, z, nx, ny, nz, 1 - (top - y) * darkeningPerMetre);
  }
}

const CUSHION_RADIUS = 0.06;
const CUSHION_DARKENING = 0.38;

/** Adds an upholstered block: a rounded box with softer edges and deeper shading. */
export function addCushion(mesh: MeshBuilder, part: Box & Finish & { radius?: number }): void {
  const { x, y, z, color, radius = CUSHION_RADIUS, darkening = CUSHION_DARKENING } = part;
  addRoundedBox(mesh, { x, y, z, color, radius, darkening, segmentCount: 2 });
}
