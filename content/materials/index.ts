import { floorMaterials } from './floorMaterials';
import type { FloorMaterial, SurfaceMaterial } from './types';
import { wallMaterials } from './wallMaterials';

export type { FloorMaterial, PlanPattern, SurfaceMaterial } from './types';
export { floorMaterials, wallMaterials };

const floorMaterialsById = new Map(floorMaterials.map((material) => [material.id, material]));
const wallMaterialsById = new Map(wallMaterials.map((material) => [material.id, material]));

/** An unknown `id`, as in an imported plan file, returns oak parquet. */
export function getFloorMaterial(id: string): FloorMaterial {
  return floorMaterialsById.get(id) ?? floorMaterials[0];
}

/** An unknown `id` returns white paint. */
export function getWallMaterial(id: string): SurfaceMaterial {
  return wallMaterialsById.get(id) ?? wallMaterials[0];
}
