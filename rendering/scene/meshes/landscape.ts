import { BufferGeometry, Float32BufferAttribute, ShaderMaterial, Uniform, Vector3 } from 'three';
import type { Box3 } from 'three';
import { LANDSCAPE_FRAGMENT_SHADER, LANDSCAPE_VERTEX_SHADER } from '../shaders/landscapeShader';
import { createSceneMesh } from './sceneMesh';
import type { SceneMesh } from './sceneMesh';
import type { SceneUniforms } from './sceneUniforms';

type Landscape = { mesh: SceneMesh; surroundBuilding(bounds: Box3): void };

/** In clip coordinates. */
const SCREEN_TRIANGLE = [-1, -1, 0, 3, -1, 0, -1, 3, 0];

export function createLandscape({ noiseTexture }: SceneUniforms): Landscape {
  const siteCenter = new Uniform(new Vector3());
  const siteRadius = new Uniform(0);
  const geometry = new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute(SCREEN_TRIANGLE, 3),
  );
  const material = new ShaderMaterial({
    vertexShader: LANDSCAPE_VERTEX_SHADER,
    fragmentShader: LANDSCAPE_FRAGMENT_SHADER,
    uniforms: { noiseTexture, siteCenter, siteRadius },
    depthWrite: false,
  });
  return {
    mesh: createSceneMesh('landscape', geometry, material),
    surroundBuilding(bounds) {
      bounds.getCenter(siteCenter.value).setY(bounds.isEmpty() ? 0 : bounds.min.y);
      siteRadius.value = bounds.getSize(new Vector3()).setY(0).length() / 2;
    },
  };
}
