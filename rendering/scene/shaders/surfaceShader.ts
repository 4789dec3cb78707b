import { CUT_FUNCTIONS, LIGHT_FUNCTIONS } from './common';
import { PATTERN_FUNCTIONS } from './patternFunctions';

/** The texels of one style, in the order in which the vertex shader reads them. */
export const STYLE_TEXELS = { base: 0, joint: 1, pattern: 2, frame: 3, flags: 4, count: 5 };

const VARYINGS = /* glsl */ `
// Colour and tone variation; joint colour and width; layout, grain and unit size.
flat varying vec4 vBase;
flat varying vec4 vJoint;
flat varying vec4 vPattern;
// Occlusion at the start and the end of a wall face, then isIndoorWall and isHighlighted.
flat varying vec4 vFlags;
flat varying float vIsUpright;
varying vec3 vLight;
varying vec2 vPatternPoint;
// Metres from an upright face's start, its end, the floor and the cut.
varying vec4 vEdgeDistances;
`;

export const SURFACE_VERTEX_SHADER = /* glsl */ `
${CUT_FUNCTIONS}
${LIGHT_FUNCTIONS}
${VARYINGS}
uniform highp sampler2D styleTable;
uniform highp sampler2D cutTable;
uniform vec3 capColor;
attribute float styleIndex;
attribute float cutIndex;
attribute float base;

// Stands in for the daylight that the floor and the walls bounce upwards.
const vec3 CEILING_LIGHT = vec3(0.92, 0.905, 0.875);

void main() {
  float cutHeight = readTexel(cutTable, int(cutIndex)).x;
  vec3 point = vec3(position.x, min(position.y, cutHeight), position.z);
  gl_Position = cutHeight <= base ? HIDDEN_POSITION : projectionMatrix * modelViewMatrix * vec4(point, 1.0);

  int style = int(styleIndex) * ${STYLE_TEXELS.count};
  vBase = readTexel(styleTable, style + ${STYLE_TEXELS.base});
  vJoint = readTexel(styleTable, style + ${STYLE_TEXELS.joint});
  vPattern = readTexel(styleTable, style + ${STYLE_TEXELS.pattern});
  vec4 frame = readTexel(styleTable, style + ${STYLE_TEXELS.frame});
  vec4 flags = readTexel(styleTable, style + ${STYLE_TEXELS.flags});
  vLight = normal.y < -0.5 ? CEILING_LIGHT : getLight(normal);
  vIsUpright = normal.y == 0.0 ? 1.0 : 0.0;

  float along = point.x * normal.z - point.z * normal.x;
  vec2 offset = point.xz - frame.xy;
  vec2 floorPoint = vec2(dot(offset, frame.zw), offset.y * frame.z - offset.x * frame.w);
  vPatternPoint = vIsUpright > 0.5 ? vec2(along, point.y) : floorPoint;
  vEdgeDistances = vec4(along - frame.x, frame.y - along, point.y, cutHeight - point.y);
  vFlags = vec4(frame.zw, flags.xy);

  // A parapet has no dark cap, but its footprint takes the cap colour when the walls are hidden.
  bool isCap = (flags.z > 0.5 || cutHeight == 0.0) && normal.y > 0.5 && position.y >= cutHeight - 0.001;
  if (isCap) {
    vBase = vec4(capColor, 0.0);
    vLight = vec3(1.0);
  }
}
`;

export const SURFACE_FRAGMENT_SHADER = /* glsl */ `
${PATTERN_FUNCTIONS}
${VARYINGS}
uniform vec3 skirtingColor;
uniform vec3 slabColor;
uniform vec3 highlightColor;
uniform float ceilingOcclusion;

const float SKIRTING_HEIGHT = 0.09;

// 1 below limit and 0 above it, smoothed over one pixel.
float isBelow(float value, float limit, float pixelSize) {
  return clamp((limit - value) / pixelSize + 0.5, 0.0, 1.0);
}

float getOcclusion(float edgeDistance, float strength, float radius) {
  return 1.0 - strength * exp(-max(edgeDistance, 0.0) / radius);
}

// The skirting is painted on the wall: as geometry it would flicker in a 16-bit depth buffer.
vec3 shadeIndoorWall(vec3 color, float pixelHeight) {
  float height = vEdgeDistances.z;
  color *= getOcclusion(height, 0.24, 0.32) * getOcclusion(vEdgeDistances.w, ceilingOcclusion, 0.55);
  color *= 1.0 - 0.16 * isBelow(height, SKIRTING_HEIGHT + 0.005, pixelHeight);
  float chamfer = 1.0 - isBelow(height, SKIRTING_HEIGHT - 0.012, pixelHeight);
  return mix(color, skirtingColor * (0.94 + 0.16 * chamfer), isBelow(height, SKIRTING_HEIGHT, pixelHeight));
}

void main() {
  vec2 point = orientPattern(vPatternPoint, int(vPattern.x));
  vec2 pixelSize = getPixelSize(point);
  vec2 wallPixelSize = getPixelSize(vEdgeDistances.xz);
  vec3 color = getPatternColor(point, pixelSize, vBase, vJoint, vPattern);
  float outline = 0.0;

  if (vIsUpright > 0.5) {
    if (vFlags.z > 0.5) color = shadeIndoorWall(color, wallPixelSize.y);
    color *= getOcclusion(vEdgeDistances.x, 0.26 * vFlags.x, 0.24) * getOcclusion(vEdgeDistances.y, 0.26 * vFlags.y, 0.24);
    bool isWallHidden = vEdgeDistances.z + vEdgeDistances.w < 0.001;
    color = mix(color, slabColor, isWallHidden ? 1.0 : isBelow(vEdgeDistances.z, 0.5 * wallPixelSize.y, wallPixelSize.y));
    vec2 edgeDistance = min(vEdgeDistances.xz, vEdgeDistances.yw);
    vec2 width = max(vec2(0.035), 3.0 * wallPixelSize);
    outline = max(isBelow(edgeDistance.x, width.x, wallPixelSize.x), isBelow(edgeDistance.y, width.y, wallPixelSize.y));
  }

  // An outline and no tint, so that the material is judged in its own colour.
  color = mix(color * vLight, highlightColor, vFlags.w * outline);
  gl_FragColor = linearToOutputTexel(vec4(color, 1.0));
}
`;
