import { getDarkening } from './meshBuilder';
import type { Finish, MeshBuilder } from './meshBuilder';
import type { Box } from './range';

function addBoxFaces(mesh: MeshBuilder, part: Box & Finish, isClosed: boolean): void {
  const buffer = mesh.beginPart(part);
  const first = buffer.vertexCount;
  const left = part.x[0];
  const right = part.x[1];
  const bottom = part.y[0];
  const top = part.y[1];
  const back = part.z[0];
  const front = part.z[1];
  const dim = 1 - getDarkening(part);

  buffer.addVertex(left, bottom, front, 0, 0, 1, dim);
  buffer.addVertex(right, bottom, front, 0, 0, 1, dim);
  buffer.addVertex(right, top, front, 0, 0, 1, 1);
  buffer.addVertex(left, top, front, 0, 0, 1, 1);

  buffer.addVertex(right, bottom, front, 1, 0, 0, dim);
  buffer.addVertex(right, bottom, back, 1, 0, 0, dim);
  buffer.addVertex(right, top, back, 1, 0, 0, 1);
  buffer.addVertex(right, top, front, 1, 0, 0, 1);

  buffer.addVertex(left, bottom, back, -1, 0, 0, dim);
  buffer.addVertex(left, bottom, front, -1, 0, 0, dim);
  buffer.addVertex(left, top, front, -1, 0, 0, 1);
  buffer.addVertex(left, top, back, -1, 0, 0, 1);

  buffer.addVertex(left, top, front, 0, 1, 0, 1);
  buffer.addVertex(right, top, front, 0, 1, 0, 1);
  buffer.addVertex(right, top, back, 0, 1, 0, 1);
  buffer.addVertex(left, top, back, 0, 1, 0, 1);

  if (isClosed) {
    buffer.addVertex(right, bottom, back, 0, 0, -1, dim);
    buffer.addVertex(left, bottom, back, 0, 0, -1, dim);
    buffer.addVertex(left, top, back, 0, 0, -1, 1);
    buffer.addVertex(right, top, back, 0, 0, -1, 1);

    buffer.addVertex(left, bottom, back, 0, -1, 0, dim);
    buffer.addVertex(right, bottom, back, 0, -1, 0, dim);
    buffer.addVertex(right, bottom, front, 0, -1, 0, dim);
    buffer.addVertex(left, bottom, front, 0, -1, 0, dim);
  }

  for (let corner = first; corner < buffer.vertexCount; corner += 4) {
    buffer.addQuad(corner, corner + 1, corner + 2, corner + 3);
  }
}

/** Adds a sharp-edged box of 12 triangles. */
export function addBox(mesh: MeshBuilder, part: Box & Finish): void {
  addBoxFaces(mesh, part, true);
}

/** Adds a box without its back and bottom faces, for parts that hide them: fronts, handles and books. */
export function addOpenBox(mesh: MeshBuilder, part: Box & Finish): void {
  addBoxFaces(mesh, part, false);
}
