const VARYINGS = /* glsl */ `
varying vec2 vBoxPoint;
// Half width, half depth and blur.
flat varying vec3 vBoxShape;
flat varying vec3 vExposure;
`;

export const DECAL_VERTEX_SHADER = /* glsl */ `
${VARYINGS}
attribute vec2 boxPoint;
attribute vec3 boxShape;
attribute vec3 exposure;

void main() {
  vBoxPoint = boxPoint;
  vBoxShape = boxShape;
  vExposure = exposure;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
}
`;

/**
 * The blend multiplies the frame by `rgb + a`. A product looks the same on screen, where blending is in sRGB,
 * and in an exported picture, where it is linear.
 */
export const DECAL_FRAGMENT_SHADER = /* glsl */ `
${VARYINGS}

float getCoverage(float blur) {
  vec2 coverage = smoothstep(-blur, blur, vBoxPoint + vBoxShape.xy) - smoothstep(-blur, blur, vBoxPoint - vBoxShape.xy);
  return coverage.x * coverage.y;
}

void main() {
  float coverage = mix(getCoverage(vBoxShape.z), getCoverage(0.4 * vBoxShape.z), 0.35);
  vec3 factor = linearToOutputTexel(vec4(exp2(vExposure * coverage), 1.0)).rgb;
  float isLight = step(0.0, vExposure.g);
  gl_FragColor = vec4(factor - isLight, isLight);
}
`;
