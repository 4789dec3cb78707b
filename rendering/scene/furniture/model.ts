import { mapMesh, measureMesh } from '../parts';
import type { Box, MeshBuilder } from '../parts';

/** The box to fill, centred on x and z with its underside at y = 0, and the colour of the main surface. */
export type ModelSpec = Box & { width: number; depth: number; height: number; color: string };

export type ModelBuilder = (mesh: MeshBuilder, spec: ModelSpec) => void;

/** Builders by `modelAsset`, grouped by the contact shadow that they cast. */
export type ModelFamily = {
  /** Bodies that cover their footprint close to the floor. */
  fullShadow?: Record<string, ModelBuilder>;
  /** Open frames, and shapes that leave much of their footprint free. */
  lightShadow?: Record<string, ModelBuilder>;
  /** Canopies and spreading plants, which touch little of their footprint. */
  faintShadow?: Record<string, ModelBuilder>;
  noShadow?: Record<string, ModelBuilder>;
};

/** For an item without repeating parts: `addParts` draws it at its usual size, and it is scaled as a whole. */
export function scaleToBox(addParts: (mesh: MeshBuilder, color: string) => void): ModelBuilder {
  return (mesh, spec) => {
    addParts(mesh, spec.color);
    mapMesh(mesh, measureMesh(mesh), spec);
  };
}

export function mirrorModel(buildModel: ModelBuilder): ModelBuilder {
  return (mesh, spec) => mesh.addMirrored(() => buildModel(mesh, spec));
}

/** Adds parts that face +x: `addParts` receives `box` in a frame whose front is that direction. */
export function addFacingRight(mesh: MeshBuilder, box: Box, addParts: (turnedBox: Box) => void): void {
  mesh.addTransformed({ yaw: 90 }, () => addParts({ x: [-box.z[1], -box.z[0]], y: box.y, z: box.x }));
}
