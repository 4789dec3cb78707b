import { Color, Uniform } from 'three';
import { getLightValues } from '../lighting';
import type { SceneMode } from '../lighting';
import { SCENE_COLORS } from '../sceneStyle';
import { createNoiseTexture } from './noiseTexture';

/** The uniforms that all materials of one scene share. */
export type SceneUniforms = ReturnType<typeof createSceneUniforms>;

/** From above, glass is more opaque so that windows read as such against the plain backdrop. */
const GLASS_OPACITIES: Record<SceneMode, number> = { dollhouse: 0.6, walk: 0.14 };
const CEILING_OCCLUSIONS: Record<SceneMode, number> = { dollhouse: 0, walk: 0.22 };

export function createSceneUniforms() {
  const { skyLight, groundLight, sunLight, sunDirection } = getLightValues('dollhouse');
  return {
    skyLight: new Uniform(skyLight),
    groundLight: new Uniform(groundLight),
    sunLight: new Uniform(sunLight),
    sunDirection: new Uniform(sunDirection),
    noiseTexture: new Uniform(createNoiseTexture()),
    capColor: new Uniform(new Color(SCENE_COLORS.wallCap)),
    skirtingColor: new Uniform(new Color(SCENE_COLORS.skirting)),
    slabColor: new Uniform(new Color(SCENE_COLORS.slab)),
    highlightColor: new Uniform(new Color(SCENE_COLORS.highlight)),
    ceilingOcclusion: new Uniform(CEILING_OCCLUSIONS.dollhouse),
    glassOpacity: new Uniform(GLASS_OPACITIES.dollhouse),
  };
}

export function updateSceneUniforms(uniforms: SceneUniforms, mode: SceneMode, areWallsHidden: boolean): void {
  const { skyLight, groundLight } = getLightValues(mode);
  uniforms.skyLight.value = skyLight;
  uniforms.groundLight.value = groundLight;
  uniforms.capColor.value.set(mode === 'walk' || areWallsHidden ? SCENE_COLORS.coping : SCENE_COLORS.wallCap);
  uniforms.ceilingOcclusion.value = CEILING_OCCLUSIONS[mode];
  uniforms.glassOpacity.value = GLASS_OPACITIES[mode];
}
