import type { Floor } from '@/domain/plan/types';
import { getFloorMeshData, stackFloors } from './floorMeshData';
import { getFurnitureMesh } from './furniture';

/** The last task would hold the thread too long for a floor with more items or walls than this. */
const MAX_RECORD_COUNT = 150;

/** Returns short tasks that fill the caches which the first 3D frame of `floor` reads. */
export function createPreloadTasks(floors: Floor[], floor: Floor): (() => void)[] {
  const modelTasks = floor.furniture.slice(0, MAX_RECORD_COUNT).map((item) => () => getFurnitureMesh(item));
  if (Math.max(floor.furniture.length, floor.walls.length) > MAX_RECORD_COUNT) return modelTasks;
  return [...modelTasks, () => getFloorMeshData(stackFloors(floors)[floors.indexOf(floor)])];
}
