import type { PatternLayout, SurfaceGrain } from '@/content/materials/types';
import { declareEnum, NOISE_FUNCTIONS } from './common';

/** A style table stores a layout or a grain as its index in these lists. */
export const PATTERN_LAYOUTS: PatternLayout[] = [
  'plain',
  'grid',
  'runningBond',
  'planks',
  'slats',
  'herringbone',
  'checker',
  'hexagon',
];
export const SURFACE_GRAINS: SurfaceGrain[] = [
  'none',
  'wood',
  'mottled',
  'veined',
  'speckled',
  'fibrous',
  'grass',
];

/**
 * Joints are computed for each pixel, not stored in a texture: they stay sharp at any distance, cost no
 * generation time, and all materials share one draw call. Lengths are in metres.
 */
export const PATTERN_FUNCTIONS = /* glsl */ `
${NOISE_FUNCTIONS}
${declareEnum('LAYOUT', PATTERN_LAYOUTS)}
${declareEnum('GRAIN', SURFACE_GRAINS)}

// The plank, tile or brick under a pixel. The x components run along its length.
struct Unit {
  vec2 cell;
  vec2 point;
  vec2 edgeDistance;
  vec2 pixelSize;
};

vec2 getPixelSize(vec2 point) {
  vec2 horizontal = dFdx(point);
  vec2 vertical = dFdy(point);
  return max(sqrt(horizontal * horizontal + vertical * vertical), 1e-5);
}

vec2 getEdgeDistance(vec2 point, vec2 size) {
  return min(point, size - point);
}

Unit findRowUnit(vec2 point, vec2 pixelSize, vec2 size, int layoutId) {
  float row = floor(point.y / size.y);
  if (layoutId == LAYOUT_RUNNINGBOND) point.x += size.x * 0.5 * row;
  if (layoutId == LAYOUT_PLANKS) point.x += size.x * (0.382 * row + 0.2 * getCellRandom(vec2(7.0, row)).x);
  vec2 cell = floor(point / size);
  vec2 local = point - cell * size;
  return Unit(cell, local, getEdgeDistance(local, size), pixelSize);
}

// In a grid of squares as wide as a plank, each diagonal holds planks of one direction.
Unit findHerringboneUnit(vec2 point, vec2 pixelSize, vec2 size) {
  float span = floor(size.x / size.y + 0.5);
  vec2 grid = point / size.y;
  vec2 square = floor(grid);
  vec2 fraction = grid - square;
  float diagonal = floor(mod(square.x - square.y + 0.5, 2.0 * span));
  bool isAlongX = diagonal < span;
  float index = isAlongX ? diagonal : 2.0 * span - 1.0 - diagonal;
  vec2 cell = square - (isAlongX ? vec2(index, 0.0) : vec2(0.0, index));
  vec2 local = (vec2(index, 0.0) + (isAlongX ? fraction : fraction.yx)) * size.y;
  return Unit(cell, local, getEdgeDistance(local, vec2(span, 1.0) * size.y), isAlongX ? pixelSize : pixelSize.yx);
}

// The hexagons' centres form two rectangular grids, and the nearer centre wins.
Unit findHexagonUnit(vec2 point, vec2 pixelSize, float width) {
  vec2 period = vec2(1.0, 1.7320508) * width;
  vec2 firstCell = floor(point / period) + 0.5;
  vec2 secondCell = floor(point / period + 0.5);
  vec2 first = point - firstCell * period;
  vec2 second = point - secondCell * period;
  bool isFirst = dot(first, first) < dot(second, second);
  vec2 local = isFirst ? first : second;
  vec2 edgeDistance = 0.5 * width - vec2(abs(local.x), dot(abs(local), vec2(0.5, 0.8660254)));
  return Unit(2.0 * (isFirst ? firstCell : secondCell), local, edgeDistance, pixelSize);
}

Unit findUnit(vec2 point, vec2 pixelSize, vec2 size, int layoutId) {
  if (layoutId == LAYOUT_HERRINGBONE) return findHerringboneUnit(point, pixelSize, size);
  if (layoutId == LAYOUT_HEXAGON) return findHexagonUnit(point, pixelSize, size.x);
  return findRowUnit(point, pixelSize, size, layoutId);
}

// Turns surface coordinates so that x runs along the units.
vec2 orientPattern(vec2 point, int layoutId) {
  if (layoutId == LAYOUT_SLATS) return point.yx + vec2(1.0, 0.0);
  if (layoutId == LAYOUT_HERRINGBONE) return vec2(point.x + point.y, point.y - point.x) * 0.70710678;
  return point;
}

// The fraction of the pixel that joints cover. A joint stays about half a pixel wide for legibility,
// and fades to its average where the units are too small to resolve.
float getJointCoverage(Unit unit, vec2 size, float jointWidth) {
  vec2 pixel = unit.pixelSize * 1.2;
  vec2 halfWidth = 0.5 * max(vec2(jointWidth), min(0.45 * pixel, 2.5 * jointWidth));
  vec2 overlap = min(unit.edgeDistance + 0.5 * pixel, halfWidth) - max(unit.edgeDistance - 0.5 * pixel, -halfWidth);
  vec2 coverage = mix(clamp(overlap / pixel, 0.0, 1.0), jointWidth / size, smoothstep(0.2, 0.6, pixel / size));
  return max(coverage.x, coverage.y);
}

// Falls to 0 across the pixel at a unit's edge, which smooths the step between two tones.
float getToneWeight(Unit unit, vec2 size) {
  vec2 weight = min(2.0 * unit.edgeDistance / unit.pixelSize, 1.0) * (1.0 - smoothstep(0.4, 1.2, unit.pixelSize / size));
  return weight.x * weight.y;
}

vec4 getScaledNoise(vec2 point, vec2 pixelSize, vec2 frequency) {
  vec2 footprint = pixelSize * frequency;
  return getNoise(point * frequency, max(footprint.x, footprint.y));
}

// One stone chip of random size, position and colour in each grid cell, as a factor for the linear colour.
vec3 getChips(vec2 point, float pixel, float cellSize) {
  vec2 cell = floor(point / cellSize);
  vec4 random = getCellRandom(cell);
  float radius = 0.08 + 0.26 * random.z * random.z;
  vec2 offset = point / cellSize - cell - mix(vec2(radius), vec2(1.0 - radius), random.xy);
  float coverage = clamp((radius - length(offset)) * cellSize / pixel, 0.0, 1.0);
  vec3 color = random.w < 0.35 ? vec3(0.42, 0.46, 0.5) : random.w < 0.65 ? vec3(0.85, 0.56, 0.46) : vec3(1.18);
  return mix(vec3(1.0), color, coverage);
}

// Returns a factor for the linear colour.
vec3 getGrain(vec2 point, vec2 pixelSize, int grainId) {
  if (grainId == GRAIN_NONE) return vec3(1.0);
  if (grainId == GRAIN_WOOD) {
    vec4 figure = getScaledNoise(point, pixelSize, vec2(1.6, 16.0));
    vec2 warped = point + vec2(0.0, 0.022 * figure.y);
    float streaks = getScaledNoise(warped, pixelSize, vec2(2.5, 75.0)).x;
    float pores = getScaledNoise(warped, pixelSize, vec2(14.0, 320.0)).z;
    return 1.0 + (0.13 * figure.x + 0.15 * streaks + 0.1 * pores) * vec3(0.85, 1.0, 1.2);
  }
  vec4 coarse = getScaledNoise(point, pixelSize, vec2(1.9));
  vec4 medium = getScaledNoise(point + 0.15 * coarse.yz, pixelSize, vec2(8.0));
  vec4 fine = getScaledNoise(point + 0.02 * medium.yz, pixelSize, vec2(60.0));
  if (grainId == GRAIN_VEINED) {
    float ridge = abs(fract(dot(point, vec2(0.9, 1.3)) + 0.9 * coarse.x + 0.14 * medium.x + 0.02 * fine.x) - 0.5);
    float vein = 0.26 * exp(-ridge / (0.012 + pixelSize.x)) + 0.14 * exp(-ridge / 0.09);
    return vec3(1.0 - vein * (0.75 + 1.4 * coarse.w) + 0.05 * medium.w);
  }
  if (grainId == GRAIN_SPECKLED) {
    float pixel = max(pixelSize.x, pixelSize.y);
    vec2 warped = point + 0.008 * fine.yz;
    return getChips(warped, pixel, 0.06) * getChips(warped.yx + 3.0, pixel, 0.023) * (1.0 + 0.06 * fine.x);
  }
  if (grainId == GRAIN_MOTTLED) return vec3(1.0 + 0.1 * coarse.x + 0.07 * medium.x + 0.07 * fine.x);
  float fibers = getScaledNoise(point + 0.012 * fine.yz, pixelSize, vec2(190.0, 140.0)).x;
  if (grainId == GRAIN_FIBROUS) return vec3(1.0 + 0.04 * coarse.x + 0.05 * medium.x + 0.08 * fine.x + 0.3 * fibers);
  return 1.0 + 0.16 * coarse.x * vec3(1.4, 0.8, 0.6) + 0.14 * medium.x + 0.28 * fine.x + 0.7 * fibers;
}

// Each argument from base on is one texel of the style table.
vec3 getPatternColor(vec2 point, vec2 pixelSize, vec4 base, vec4 joint, vec4 pattern) {
  int layoutId = int(pattern.x);
  int grainId = int(pattern.y);
  vec2 size = pattern.zw;
  if (layoutId == LAYOUT_PLAIN) return base.rgb * getGrain(point, pixelSize, grainId);

  Unit unit = findUnit(point, pixelSize, size, layoutId);
  vec4 random = getCellRandom(unit.cell);
  float toneWeight = getToneWeight(unit, size);
  vec3 color = base.rgb * (1.0 + base.a * toneWeight * (random.x - 0.5) * vec3(1.6, 1.8, 2.1));
  vec3 grain = getGrain(unit.point + 40.0 * random.yz, unit.pixelSize, grainId);
  if (layoutId == LAYOUT_CHECKER) {
    float parity = mod(unit.cell.x + unit.cell.y, 2.0) - 0.5;
    return mix(color, joint.rgb, 0.5 + parity * toneWeight) * grain;
  }
  return mix(color * grain, joint.rgb, getJointCoverage(unit, size, joint.a));
}
`;
