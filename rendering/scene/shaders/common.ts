import { FILL_LIGHT_RATIO } from '../lighting';

/** Texels in each line of a `DataTable` texture. */
export const TABLE_WIDTH = 256;

export const CUT_FUNCTIONS = /* glsl */ `
// Outside the clip volume, so that a triangle of three such vertices is not drawn.
const vec4 HIDDEN_POSITION = vec4(0.0, 0.0, 2.0, 1.0);

vec4 readTexel(highp sampler2D table, int index) {
  return texelFetch(table, ivec2(index % ${TABLE_WIDTH}, index / ${TABLE_WIDTH}), 0);
}
`;

export const LIGHT_FUNCTIONS = /* glsl */ `
uniform vec3 skyLight;
uniform vec3 groundLight;
uniform vec3 sunLight;
uniform vec3 sunDirection;

// Lambert shading for each vertex, which costs a phone far less than for each pixel.
vec3 getLight(vec3 worldNormal) {
  vec3 ambient = mix(groundLight, skyLight, 0.5 + 0.5 * worldNormal.y);
  float fill = ${FILL_LIGHT_RATIO} * max(-dot(worldNormal.xz, sunDirection.xz), 0.0);
  return ambient + sunLight * (max(dot(worldNormal, sunDirection), 0.0) + fill);
}
`;

export const NOISE_SIZE = 128;

export const NOISE_FUNCTIONS = /* glsl */ `
uniform sampler2D noiseTexture;

// Four independent values in [0, 1] for a grid cell.
vec4 getCellRandom(vec2 cell) {
  return texelFetch(noiseTexture, ivec2(mod(cell, ${NOISE_SIZE}.0)), 0);
}

// Four value noises in [-0.5, 0.5] with one feature per unit. The mipmaps fade out features
// that are smaller than footprint, the size of a pixel in the same units.
vec4 getNoise(vec2 point, float footprint) {
  vec2 fraction = fract(point);
  vec2 eased = floor(point) + fraction * fraction * (3.0 - 2.0 * fraction) + 0.5;
  return textureLod(noiseTexture, eased / ${NOISE_SIZE}.0, log2(max(footprint * 1.5, 1.0))) - 0.5;
}
`;

/** Returns GLSL integer constants named `PREFIX_VALUE`, numbered by their index in `values`. */
export function declareEnum(prefix: string, values: readonly string[]): string {
  return values.map((value, index) => `const int ${prefix}_${value.toUpperCase()} = ${index};`).join('\n');
}
