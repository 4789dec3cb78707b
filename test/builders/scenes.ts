import { Mesh, PerspectiveCamera, Ray, Vector3 } from 'three';
import { toRadians } from '@/domain/geometry/angle';
import type { Floor } from '@/domain/plan';
import { createHomeScene } from '@/rendering/scene/homeScene';
import type { HomeScene, SceneOptions } from '@/rendering/scene/homeScene';
import type { SceneMesh } from '@/rendering/scene/meshes/sceneMesh';

type Coordinates3 = [x: number, y: number, z: number];

/** By default the dollhouse of the lowest floor, seen from the plan's lower edge. */
export function getSceneOptions(floors: Floor[], overrides: Partial<SceneOptions> = {}): SceneOptions {
  return {
    floors,
    activeFloorId: floors[0].id,
    mode: 'dollhouse',
    showsAllFloors: false,
    areWallsHidden: false,
    ...overrides,
  };
}

export function buildHomeScene(floors: Floor[], overrides: Partial<SceneOptions> = {}): HomeScene {
  const home = createHomeScene();
  home.update(getSceneOptions(floors, overrides));
  return home;
}

export function createOrbitCamera(azimuthDeg: number): PerspectiveCamera {
  const camera = new PerspectiveCamera();
  camera.rotation.set(toRadians(-45), toRadians(azimuthDeg), 0, 'YXZ');
  return camera;
}

export function createRay(origin: Coordinates3, direction: Coordinates3): Ray {
  return new Ray(new Vector3(...origin), new Vector3(...direction).normalize());
}

/** Each is one draw call. */
export function getDrawnMeshes({ scene }: HomeScene): SceneMesh[] {
  const meshes: SceneMesh[] = [];
  scene.traverseVisible((object) => {
    if (object instanceof Mesh) meshes.push(object);
  });
  return meshes;
}

export function countTriangles(home: HomeScene): number {
  return getDrawnMeshes(home).reduce((sum, { geometry }) => {
    const vertexCount = geometry.index?.count ?? geometry.getAttribute('position').count;
    return sum + Math.min(vertexCount, geometry.drawRange.count) / 3;
  }, 0);
}
