import { DirectionalLight, Group, HemisphereLight } from 'three';

export type SceneMode = 'dollhouse' | 'walk';

const SKY_COLOR = '#FFFDF9';
/** Walk mode has a brighter lower hemisphere, which lights the ceilings. */
const HEMISPHERES: Record<SceneMode, { groundColor: string; intensity: number }> = {
  dollhouse: { groundColor: '#E6E0D8', intensity: 2.4 },
  walk: { groundColor: '#F3EEE7', intensity: 2.6 },
};
const SUN = { color: '#FFF8EE', intensity: 1, x: 0.3, y: 0.75, z: 0.6 };

export function createLights(mode: SceneMode): Group {
  const { groundColor, intensity } = HEMISPHERES[mode];
  const sun = new DirectionalLight(SUN.color, SUN.intensity);
  sun.position.set(SUN.x, SUN.y, SUN.z);
  return new Group().add(new HemisphereLight(SKY_COLOR, groundColor, intensity), sun);
}
