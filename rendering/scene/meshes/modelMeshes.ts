import { BufferAttribute, BufferGeometry, NoBlending, ShaderMaterial, Uniform } from 'three';
import { sumValues } from '@/utils/numbers';
import type { Placement } from '../building/placements';
import type { MeshData } from '../meshData';
import { MODEL_FRAGMENT_SHADER, MODEL_VERTEX_SHADER, PLACEMENT_TEXELS } from '../shaders/modelShader';
import { DataTable } from './dataTable';
import { createSceneMesh } from './sceneMesh';
import type { SceneMesh } from './sceneMesh';
import type { SceneUniforms } from './sceneUniforms';

type Batch = 'solid' | 'unlit' | 'glass';
type MeshPart = {
  data: MeshData;
  placementIndex: number;
  isLit: boolean;
  partBases: Float32Array | undefined;
};

function collectParts(placements: Placement[], batch: Batch): MeshPart[] {
  return placements
    .map(({ mesh }, placementIndex) => ({
      data: mesh[batch],
      placementIndex,
      isLit: batch === 'solid',
      partBases: mesh.partBases?.[batch],
    }))
    .filter((part) => part.data.indices.length > 0);
}

function copyIndices(
  target: Uint32Array,
  start: number,
  source: MeshData['indices'],
  firstVertex: number,
): void {
  for (let index = 0, count = source.length; index < count; index++) {
    target[start + index] = source[index] + firstVertex;
  }
}

/** Vertices are copied untransformed by native calls. An unlit part keeps normals of zero. */
function mergeParts(parts: MeshPart[]): BufferGeometry {
  const vertexCount = sumValues(parts.map(({ data }) => data.positions.length / 3));
  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const colors = new Float32Array(vertexCount * 3);
  const placementIndices = new Float32Array(vertexCount);
  const bases = new Float32Array(vertexCount);
  const indices = new Uint32Array(sumValues(parts.map(({ data }) => data.indices.length)));
  let firstVertex = 0;
  let firstIndex = 0;
  parts.forEach(({ data, placementIndex, isLit, partBases }) => {
    const endVertex = firstVertex + data.positions.length / 3;
    positions.set(data.positions, firstVertex * 3);
    colors.set(data.colors, firstVertex * 3);
    if (isLit) normals.set(data.normals, firstVertex * 3);
    if (partBases) bases.set(partBases, firstVertex);
    placementIndices.fill(placementIndex, firstVertex, endVertex);
    copyIndices(indices, firstIndex, data.indices, firstVertex);
    firstVertex = endVertex;
    firstIndex += data.indices.length;
  });
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('albedo', new BufferAttribute(colors, 3))
    .setAttribute('placementIndex', new BufferAttribute(placementIndices, 1))
    .setAttribute('partBase', new BufferAttribute(bases, 1))
    .setIndex(new BufferAttribute(indices, 1));
}

export function createPlacementTable(placements: Placement[]): DataTable {
  const table = new DataTable(placements.length * PLACEMENT_TEXELS.count);
  placements.forEach(({ position, axis }, index) =>
    table.writeTexel(
      index * PLACEMENT_TEXELS.count + PLACEMENT_TEXELS.pose,
      position.x,
      position.y,
      axis.x,
      axis.y,
    ),
  );
  return table;
}

export function writePlacementHeights(
  table: DataTable,
  index: number,
  elevation: number,
  cutHeight: number,
): void {
  table.writeTexel(index * PLACEMENT_TEXELS.count + PLACEMENT_TEXELS.heights, elevation, cutHeight);
}

/** Returns one opaque and one glass mesh for all `placements`. */
export function createModelMeshes(
  placements: Placement[],
  table: DataTable,
  uniforms: SceneUniforms,
): SceneMesh[] {
  const createMaterial = (opacity: Uniform<number>) =>
    new ShaderMaterial({
      vertexShader: MODEL_VERTEX_SHADER,
      fragmentShader: MODEL_FRAGMENT_SHADER,
      uniforms: { ...uniforms, opacity, placementTable: new Uniform(table.texture) },
    });
  // Unlike the default blending, `NoBlending` lets three use one compiled program for both materials.
  const opaqueMaterial = createMaterial(new Uniform(1));
  opaqueMaterial.blending = NoBlending;
  const glassMaterial = createMaterial(uniforms.glassOpacity);
  glassMaterial.transparent = true;
  glassMaterial.depthWrite = false;
  const opaqueParts = collectParts(placements, 'solid').concat(collectParts(placements, 'unlit'));
  return [
    createSceneMesh('models', mergeParts(opaqueParts), opaqueMaterial),
    createSceneMesh('glass', mergeParts(collectParts(placements, 'glass')), glassMaterial),
  ];
}
