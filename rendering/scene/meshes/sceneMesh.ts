import { Mesh, Sphere } from 'three';
import type { BufferGeometry, Material } from 'three';

/**
 * Models follow the walls so that they win ties in depth. The landscape then shades only uncovered pixels.
 * The blended layers come last.
 */
const RENDER_ORDER = ['surfaces', 'models', 'landscape', 'decals', 'glass', 'highlight'] as const;

export type SceneMesh = Mesh<BufferGeometry, Material>;

export function createSceneMesh(
  layer: (typeof RENDER_ORDER)[number],
  geometry: BufferGeometry,
  material: Material,
): SceneMesh {
  // three would otherwise loop over every vertex for a sphere to cull and sort by.
  geometry.boundingSphere = new Sphere();
  const mesh = new Mesh(geometry, material);
  mesh.name = layer;
  mesh.frustumCulled = false;
  mesh.renderOrder = RENDER_ORDER.indexOf(layer);
  mesh.visible = geometry.getAttribute('position').count > 0;
  return mesh;
}

export function disposeSceneMesh(mesh: SceneMesh): void {
  mesh.removeFromParent();
  mesh.geometry.dispose();
  mesh.material.dispose();
}
