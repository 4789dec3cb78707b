import { CUT_FUNCTIONS } from './common';

const VARYINGS = /* glsl */ `
varying vec2 vBoxPoint;
// Half width, half depth and blur.
flat varying vec3 vBoxShape;
flat varying vec3 vExposure;
`;

export const DECAL_VERTEX_SHADER = /* glsl */ `
${CUT_FUNCTIONS}
${VARYINGS}
uniform highp sampler2D cutTable;
// The cut index and the base.
attribute vec2 cut;
attribute vec2 boxPoint;
attribute vec3 boxShape;
attribute vec3 exposure;

void main() {
  float cutHeight = readTexel(cutTable, int(cut.x)).x;
  float drop = max(position.y - cutHeight, 0.0);
  vec4 point = vec4(position.x, position.y - drop, position.z, 1.0);
  vBoxPoint = vec2(boxPoint.x, boxPoint.y - drop);
  vBoxShape = boxShape;
  vExposure = exposure;
  gl_Position = cutHeight <= cut.y ? HIDDEN_POSITION : projectionMatrix * modelViewMatrix * point;
}
`;

/**
 * The blend multiplies the frame by `rgb + a`. A product looks the same on screen, where blending is in sRGB,
 * and in an exported image, where it is linear.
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
