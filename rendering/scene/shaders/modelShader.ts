import { CUT_FUNCTIONS, LIGHT_FUNCTIONS } from './common';

/** `pose` is x, z and the plan's unit vector along the model's x axis; `heights` is the elevation and the cut. */
export const PLACEMENT_TEXELS = { pose: 0, heights: 1, count: 2 };

/** Placing the models here spares Hermes a loop over every vertex of every item. */
export const MODEL_VERTEX_SHADER = /* glsl */ `
${CUT_FUNCTIONS}
${LIGHT_FUNCTIONS}
uniform highp sampler2D placementTable;
attribute float placementIndex;
attribute float partBase;
attribute vec3 albedo;
varying vec3 vColor;

vec3 rotateToAxis(vec3 vector, vec2 axis) {
  return vec3(vector.x * axis.x - vector.z * axis.y, vector.y, vector.x * axis.y + vector.z * axis.x);
}

void main() {
  int placement = int(placementIndex) * ${PLACEMENT_TEXELS.count};
  vec4 pose = readTexel(placementTable, placement + ${PLACEMENT_TEXELS.pose});
  vec4 heights = readTexel(placementTable, placement + ${PLACEMENT_TEXELS.heights});
  vec3 point = rotateToAxis(position, pose.zw) + vec3(pose.x, heights.x, pose.y);
  point.y = min(point.y, heights.y);
  bool isHidden = heights.x + partBase >= heights.y;
  gl_Position = isHidden ? HIDDEN_POSITION : projectionMatrix * modelViewMatrix * vec4(point, 1.0);

  bool isUnlit = normal == vec3(0.0);
  vColor = isUnlit ? albedo : albedo * getLight(rotateToAxis(normal, pose.zw));
}
`;

export const MODEL_FRAGMENT_SHADER = /* glsl */ `
uniform float opacity;
varying vec3 vColor;

void main() {
  gl_FragColor = linearToOutputTexel(vec4(vColor, opacity));
}
`;
