import { Color, DirectionalLight, Group, HemisphereLight, Vector3 } from 'three';

export type SceneMode = 'dollhouse' | 'walk';

const SKY_COLOR = '#FFFDF9';
/** Walk mode has a brighter lower hemisphere, which lights the ceilings. */
const HEMISPHERES: Record<SceneMode, { groundColor: string; intensity: number }> = {
  dollhouse: { groundColor: '#E6E0D8', intensity: 2.4 },
  walk: { groundColor: '#F3EEE7', intensity: 2.6 },
};
const SUN = { color: '#FFF8EE', intensity: 1, x: 0.3, y: 0.75, z: 0.6 };
/** A weaker light from the opposite side, so that the faces turned from the sun differ from each other. */
export const FILL_LIGHT_RATIO = 0.7;

/** The lights for three's own materials. */
export function createLights(mode: SceneMode): Group {
  const { groundColor, intensity } = HEMISPHERES[mode];
  const sun = new DirectionalLight(SUN.color, SUN.intensity);
  sun.position.set(SUN.x, SUN.y, SUN.z);
  const fill = new DirectionalLight(SUN.color, SUN.intensity * FILL_LIGHT_RATIO * Math.hypot(SUN.x, SUN.z));
  fill.position.set(-SUN.x, 0, -SUN.z);
  return new Group().add(new HemisphereLight(SKY_COLOR, groundColor, intensity), sun, fill);
}

/** The same lights as shader uniforms. Dividing by π is the Lambert term. */
export function getLightValues(mode: SceneMode) {
  const { groundColor, intensity } = HEMISPHERES[mode];
  return {
    skyLight: new Color(SKY_COLOR).multiplyScalar(intensity / Math.PI),
    groundLight: new Color(groundColor).multiplyScalar(intensity / Math.PI),
    sunLight: new Color(SUN.color).multiplyScalar(SUN.intensity / Math.PI),
    sunDirection: new Vector3(SUN.x, SUN.y, SUN.z).normalize(),
  };
}
