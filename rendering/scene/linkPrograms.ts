import type { Camera, Scene, WebGLRenderer } from 'three';

/**
 * Compiles the shaders of `scene` together and reads their uniforms. Otherwise three does both between its
 * draw calls, where each query blocks JavaScript until the GPU has finished the draws before it.
 */
export function linkPrograms(renderer: WebGLRenderer, scene: Scene, camera: Camera): void {
  scene.children
    .filter(({ visible }) => visible)
    .forEach((object) => renderer.compile(object, camera, scene));
  renderer.info.programs?.forEach((program) => program.getUniforms());
}
