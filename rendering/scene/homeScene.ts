import { Box3, Color, Scene, Vector3 } from 'three';
import type { Camera, Ray } from 'three';
import { arePointsEqual } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { Floor } from '@/domain/plan/types';
import { findMinBy } from '@/utils/findMinBy';
import type { StackedFloor } from './building/buildSurfaces';
import { areStackedFloorsEqual, stackFloors } from './floorMeshData';
import { FloorModel } from './floorModel';
import type { SceneMode } from './lighting';
import { createLandscape } from './meshes/landscape';
import { disposeSceneMesh } from './meshes/sceneMesh';
import { createSceneUniforms, updateSceneUniforms } from './meshes/sceneUniforms';
import { SCENE_COLORS, SLAB_THICKNESS } from './sceneStyle';
import { getSurfaceKey } from './surface';
import type { Surface } from './surface';

export type SceneOptions = {
  /** From the lowest floor up. */
  floors: Floor[];
  activeFloorId: string;
  /** Walk mode always shows all floors, for the view up a stairwell or from a garden. */
  mode: SceneMode;
  showsAllFloors: boolean;
  areWallsHidden: boolean;
};

export type HomeScene = {
  scene: Scene;
  /** Builds the displayed floors that are new or changed, and reuses the rest. */
  update(options: SceneOptions): void;
  /** Lowers the walls that face `camera`. The result depends on its azimuth alone, not on time. */
  prepareFrame(camera: Camera): void;
  setHighlight(surfaces: Surface[]): void;
  /** Passes through furniture, openings and the space above lowered walls. */
  pickSurface(ray: Ray): Surface | null;
  /** Holds the displayed floors; empty when they are. */
  getBounds(): Box3;
  dispose(): void;
};

/** The camera's right-hand axis gives its azimuth even when it looks straight down. */
function getCameraDirection(camera: Camera): Point {
  const right = new Vector3(1, 0, 0).applyQuaternion(camera.quaternion);
  return { x: -right.z, y: right.x };
}

export function createHomeScene(): HomeScene {
  const uniforms = createSceneUniforms();
  const landscape = createLandscape(uniforms);
  const scene = new Scene().add(landscape.mesh);
  scene.background = new Color(SCENE_COLORS.backdrop);
  landscape.mesh.visible = false;

  let options: SceneOptions | null = null;
  let models: FloorModel[] = [];
  let displayedModels: FloorModel[] = [];
  /** Disposing a material before its replacement has been drawn would make three compile the shader again. */
  let replacedModels: FloorModel[] = [];
  let highlightedKeys = new Set<string>();
  let cameraDirection: Point = { x: 0, y: 1 };
  let bounds = new Box3();

  function disposeReplacedModels(): void {
    replacedModels.forEach((model) => model.dispose());
    replacedModels = [];
  }
  scene.onAfterRender = disposeReplacedModels;

  function getModel(source: StackedFloor): FloorModel {
    const cachedModel = models.find((model) => areStackedFloorsEqual(model.source, source));
    if (cachedModel) return cachedModel;
    const model = new FloorModel(source, uniforms);
    if (highlightedKeys.size > 0) model.setHighlight(highlightedKeys);
    models.push(model);
    return model;
  }

  /**
   * Elevations leave no room for slabs, so a slab takes the top of the floor below it. The floor that is
   * walked keeps its whole height, and the floors above it are lifted instead.
   */
  function arrangeFloors(): void {
    if (!options) return;
    const { mode, areWallsHidden, activeFloorId } = options;
    const activeIndex = displayedModels.findIndex((model) => model.source.floor.id === activeFloorId);
    const walkedIndex = mode === 'walk' ? activeIndex : Infinity;
    displayedModels.forEach((model, index) => {
      const modelAbove: FloorModel | undefined = displayedModels[index + 1];
      const isCovered =
        index !== walkedIndex && modelAbove !== undefined && modelAbove.source.floor.walls.length > 0;
      model.group.position.y = model.source.floor.elevation + (index > walkedIndex ? SLAB_THICKNESS : 0);
      model.applyView({ mode, areWallsHidden, isCovered, isLowest: index === 0, cameraDirection });
    });
  }

  function update(nextOptions: SceneOptions): void {
    options = nextOptions;
    const { floors, activeFloorId, mode, showsAllFloors, areWallsHidden } = options;
    const sources = stackFloors(floors);
    const isCurrent = (model: FloorModel) =>
      sources.some((source) => areStackedFloorsEqual(model.source, source));
    replacedModels.push(...models.filter((model) => !isCurrent(model)));
    models = models.filter(isCurrent);

    displayedModels.forEach((model) => scene.remove(model.group));
    displayedModels = sources
      .filter(({ floor }) => mode === 'walk' || showsAllFloors || floor.id === activeFloorId)
      .map(getModel);
    displayedModels.forEach((model) => scene.add(model.group));
    arrangeFloors();

    bounds = displayedModels.reduce((union, model) => union.union(model.getBounds()), new Box3());
    updateSceneUniforms(uniforms, mode, areWallsHidden);
    landscape.surroundBuilding(bounds);
    landscape.mesh.visible = mode === 'walk';
  }

  return {
    scene,
    update,
    prepareFrame(camera) {
      const direction = getCameraDirection(camera);
      if (options?.mode !== 'dollhouse' || arePointsEqual(direction, cameraDirection)) return;
      cameraDirection = direction;
      arrangeFloors();
    },
    setHighlight(surfaces) {
      highlightedKeys = new Set(surfaces.map(getSurfaceKey));
      models.forEach((model) => model.setHighlight(highlightedKeys));
    },
    pickSurface(ray) {
      const hits = displayedModels.flatMap((model) => model.intersectRay(ray) ?? []);
      return findMinBy(hits, ({ distance }) => distance)?.style.pickTarget ?? null;
    },
    getBounds: () => bounds.clone(),
    dispose() {
      replacedModels.push(...models);
      disposeReplacedModels();
      models = [];
      displayedModels = [];
      disposeSceneMesh(landscape.mesh);
      uniforms.noiseTexture.value.dispose();
    },
  };
}
