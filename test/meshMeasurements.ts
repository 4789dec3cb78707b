import { Box3, Triangle, Vector3 } from 'three';
import type { MeshData, ModelMesh } from '@/rendering/scene/meshData';

type MeshTriangle = { shape: Triangle; faceNormal: Vector3; vertexNormal: Vector3 };

function getBatches({ solid, unlit, glass }: ModelMesh): MeshData[] {
  return [solid, unlit, glass];
}

export function countTriangles(model: ModelMesh): number {
  return getBatches(model).reduce((count, batch) => count + batch.indices.length / 3, 0);
}

export function measureBounds(model: ModelMesh): Box3 {
  return getBatches(model).reduce(
    (bounds, batch) => bounds.union(new Box3().setFromArray(batch.positions)),
    new Box3(),
  );
}

export function hasFiniteAttributes(model: ModelMesh): boolean {
  return getBatches(model).every(({ positions, normals, colors }) =>
    [positions, normals, colors].every((values) => values.every(Number.isFinite)),
  );
}

export function getTriangles({ positions, normals, indices }: MeshData): MeshTriangle[] {
  return Array.from({ length: indices.length / 3 }, (_, index) => {
    const offsets = [0, 1, 2].map((corner) => indices[index * 3 + corner] * 3);
    const shape = new Triangle(...offsets.map((offset) => new Vector3().fromArray(positions, offset)));
    const vertexNormal = offsets.reduce(
      (sum, offset) => sum.add(new Vector3().fromArray(normals, offset)),
      new Vector3(),
    );
    return { shape, faceNormal: shape.getNormal(new Vector3()), vertexNormal: vertexNormal.normalize() };
  });
}

/** Returns the signed volume, which is exact only for a closed surface whose triangles all face outwards. */
export function measureVolume(meshData: MeshData): number {
  return getTriangles(meshData).reduce(
    (volume, { shape: { a, b, c } }) => volume + a.dot(b.clone().cross(c)) / 6,
    0,
  );
}

/** Returns the area of the triangles that face straight up at `height`. */
export function measureLevelArea(meshData: MeshData, height: number): number {
  return getTriangles(meshData)
    .filter(({ shape, faceNormal }) => faceNormal.y > 0.999 && Math.abs(shape.a.y - height) < 0.001)
    .reduce((area, { shape }) => area + shape.getArea(), 0);
}
