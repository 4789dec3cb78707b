import { NOISE_FUNCTIONS } from './common';

/** Draws a screen-filling triangle on the far plane, so that the landscape needs no depth range. */
export const LANDSCAPE_VERTEX_SHADER = /* glsl */ `
varying vec3 vRay;

void main() {
  vec2 slope = (position.xy + projectionMatrix[2].xy) / vec2(projectionMatrix[0].x, projectionMatrix[1].y);
  vRay = vec3(slope, -1.0) * mat3(viewMatrix);
  gl_Position = vec4(position.xy, 1.0, 1.0);
}
`;

/** The sky, a lawn, and rings of trees on cylinders around the home. Colours are linear. */
export const LANDSCAPE_FRAGMENT_SHADER = /* glsl */ `
${NOISE_FUNCTIONS}
// The home's centre at ground level.
uniform vec3 siteCenter;
uniform float siteRadius;
varying vec3 vRay;

const vec3 ZENITH_COLOR = vec3(0.3, 0.56, 0.92);
const vec3 HORIZON_COLOR = vec3(0.76, 0.88, 0.97);
const vec3 LAWN_COLOR = vec3(0.33, 0.49, 0.2);
const vec3 SHADED_LEAF_COLOR = vec3(0.11, 0.26, 0.12);
const vec3 SUNLIT_LEAF_COLOR = vec3(0.38, 0.56, 0.22);
const vec3 TRUNK_COLOR = vec3(0.19, 0.14, 0.1);
const float HAZE_DISTANCE = 110.0;
const float FULL_TURN = 6.2831853;

vec3 addHaze(vec3 color, float rayLength) {
  return mix(HORIZON_COLOR, color, exp(-rayLength / HAZE_DISTANCE));
}

vec3 getSkyColor(vec3 ray) {
  vec2 point = 2.2 * ray.xz / (ray.y + 0.22);
  float density = getNoise(point, 0.0).x + 0.45 * getNoise(2.7 * point, 0.0).y + 0.2 * getNoise(7.0 * point, 0.0).z;
  vec3 sky = mix(HORIZON_COLOR, ZENITH_COLOR, sqrt(ray.y));
  return mix(sky, vec3(0.98), 0.85 * smoothstep(0.05, 0.5, density) * smoothstep(0.0, 0.2, ray.y));
}

vec3 getLawnColor(vec3 eye, vec3 ray, float pixelAngle) {
  float rayLength = eye.y / max(-ray.y, 1e-4);
  vec2 point = eye.xz + ray.xz * rayLength;
  float footprint = rayLength * pixelAngle / sqrt(max(-ray.y, 1e-4));
  float patches = getNoise(0.4 * point, 0.4 * footprint).x + 0.6 * getNoise(5.0 * point, 5.0 * footprint).y;
  float blades = getNoise(45.0 * point, 45.0 * footprint).z;
  return addHaze(LAWN_COLOR * (1.0 + 0.2 * patches * vec3(1.4, 0.9, 0.6) + 0.4 * blades), rayLength);
}

// Paints one tree in each spacing metres of the ring of the given radius.
vec3 addTreeRing(vec3 background, vec3 eye, vec3 ray, float pixelAngle, float radius, float spacing, float trunkHeight) {
  float flatLengthSquared = max(dot(ray.xz, ray.xz), 1e-6);
  float approach = dot(eye.xz, ray.xz);
  float discriminant = approach * approach - flatLengthSquared * (dot(eye.xz, eye.xz) - radius * radius);
  float rayLength = (sqrt(max(discriminant, 0.0)) - approach) / flatLengthSquared;
  vec3 hit = eye + ray * rayLength;
  if (hit.y < 0.0 || hit.y > 1.6 * spacing + trunkHeight) return background;

  float treeCount = floor(FULL_TURN * radius / spacing);
  float turn = (atan(hit.z, hit.x) / FULL_TURN + 0.5) * treeCount;
  float pixelSize = rayLength * pixelAngle;
  vec2 ringPoint = vec2(turn * spacing, hit.y);
  vec4 clumps = getNoise(ringPoint * 5.0 / spacing, 0.0);
  vec4 leaves = getNoise(ringPoint * 22.0 / spacing, pixelSize * 22.0 / spacing);

  vec3 color = background;
  for (float neighbor = 0.0; neighbor < 2.0; neighbor++) {
    float index = floor(turn - 0.5) + neighbor;
    vec4 random = getCellRandom(vec2(mod(index, treeCount), floor(spacing)));
    float crownRadius = spacing * (0.3 + 0.32 * random.x);
    float crownHeight = (trunkHeight + 0.6 * crownRadius) * (0.7 + 0.6 * random.y);
    vec2 offset = vec2((turn - index - 0.35 - 0.3 * random.z) * spacing, hit.y - crownHeight);
    float trunk = clamp((0.055 * crownRadius - abs(offset.x)) / pixelSize, 0.0, 1.0) * step(offset.y, 0.0);
    float edge = crownRadius * (1.0 + 0.24 * clumps.x + 0.1 * leaves.x) - length(offset * vec2(1.0, 0.9));
    float light = 0.45 + dot(offset / crownRadius, vec2(0.2, 0.42)) + 0.35 * clumps.y + 0.25 * leaves.y;
    vec3 leafColor = mix(SHADED_LEAF_COLOR, SUNLIT_LEAF_COLOR, clamp(light, 0.0, 1.0)) * vec3(0.8 + 0.4 * random.w, 1.0, 1.0);
    color = mix(color, addHaze(TRUNK_COLOR, rayLength), trunk);
    color = mix(color, addHaze(leafColor, rayLength), clamp(edge / pixelSize, 0.0, 1.0));
  }
  return color;
}

void main() {
  vec3 ray = normalize(vRay);
  vec3 eye = cameraPosition - siteCenter;
  float pixelAngle = max(length(dFdy(ray)), 1e-5);
  vec3 color = ray.y > 0.0 ? getSkyColor(ray) : getLawnColor(eye, ray, pixelAngle);
  color = addTreeRing(color, eye, ray, pixelAngle, siteRadius + 55.0, 7.0, 0.0);
  color = addTreeRing(color, eye, ray, pixelAngle, siteRadius + 22.0, 5.0, 2.4);
  color = addTreeRing(color, eye, ray, pixelAngle, siteRadius + 15.0, 1.6, 0.0);
  gl_FragColor = linearToOutputTexel(vec4(color, 1.0));
}
`;
