import { mixColors } from '@/utils/mixColors';
import {
  addBox,
  addFace,
  addFrustum,
  addPrism,
  addRoundedBox,
  addShell,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
  traceRectangle,
  traceRibbon,
  traceRoundedRectangle,
} from '../../parts';
import type { Box, MeshBuilder, Outline, Point2, Range } from '../../parts';
import {
  addBasin,
  addFrame,
  addPanel,
  addPole,
  addShowerColumn,
  addSlab,
  addTap,
  addWater,
  createDiscInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS } from '../colors';
import { traceQuadrant } from '../layout';
import { addFacingRight } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

const BATH_TAP_HEIGHT = 0.14;
const TRAY_HEIGHT = 0.06;
const PROFILE_WIDTH = 0.025;

function addBathCaddy(mesh: MeshBuilder, x: number, rimHeight: number, z: Range): void {
  const deck: Range = [rimHeight, rimHeight + 0.018];
  addBox(mesh, { x: spanAround(x, 0.2), y: deck, z: insetRange(z, 0.02), color: COLORS.oak });
  addRoundedBox(mesh, {
    x: spanAround(x, 0.14),
    y: [deck[1], deck[1] + 0.045],
    z: sliceRange(z, 0.45, 0.75),
    radius: 0.02,
    color: COLORS.sage,
  });
}

function addBuiltInBath(mesh: MeshBuilder, { x, z, color }: ModelSpec, rimHeight: number): void {
  const well = { x: insetRange(x, 0.07), z: insetRange(z, 0.08) };
  const cornerRadius = Math.min(0.26, getLength(well.z) * 0.45);
  const waterLevel = rimHeight - 0.11;
  const segmentCount = 4;
  const opening = traceRoundedRectangle(well.x, well.z, cornerRadius, segmentCount);
  const body = { x: insetRange(x, 0.015), z: insetRange(z, 0.015) };
  addFrustum(mesh, { bottom: body, top: body, y: [0, rimHeight - 0.04], color, darkening: 0.32 });
  addSlab(mesh, { x, y: [rimHeight - 0.04, rimHeight], z, color, holes: [opening], darkening: 0.1 });
  addShell(mesh, {
    ...well,
    cornerRadius,
    segmentCount,
    profile: [
      [0, rimHeight - 0.04],
      [0.02, waterLevel - 0.01],
    ],
    color: darkenColor(color, 0.05),
  });
  addWater(mesh, opening, waterLevel);
  addTap(mesh, { base: [0, rimHeight, z[0] + 0.04], height: BATH_TAP_HEIGHT, reach: 0.14 });
}

function buildBathtub(mesh: MeshBuilder, spec: ModelSpec): void {
  const rimHeight = spec.height - BATH_TAP_HEIGHT;
  addBuiltInBath(mesh, spec, rimHeight);
  addBathCaddy(mesh, spec.x[1] * 0.45, rimHeight, spec.z);
}

function buildFreestandingBath(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const rimHeight = height * 0.7;
  const tub = insetRange(z, 0.05, 0);
  const cornerRadius = Math.min(0.38, getLength(tub) * 0.49);
  const taper = Math.min(0.11, cornerRadius * 0.4);
  addBasin(mesh, { x, y: [0, rimHeight], z: tub, color, cornerRadius, taper, rimWidth: 0.035 });
  addWater(
    mesh,
    traceRoundedRectangle(insetRange(x, 0.035), insetRange(tub, 0.035), cornerRadius - 0.035, 4),
    rimHeight * 0.76,
  );
  addTap(mesh, { base: [0, 0, z[0] + 0.02], height, reach: 0.2, color: COLORS.brass });
  addBathCaddy(mesh, x[1] * 0.35, rimHeight, tub);
}

function buildCornerBath(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const rimHeight = height - BATH_TAP_HEIGHT;
  const well = traceQuadrant(sliceRange(x, 0.1, 0.93), sliceRange(z, 0.1, 0.93), 0.72);
  addPrism(mesh, {
    axis: 'y',
    range: [0, rimHeight],
    outline: traceQuadrant(x, z, 0.72),
    holes: [well],
    color,
    darkening: 0.36,
  });
  addWater(mesh, well, rimHeight - 0.1);
  addTap(mesh, {
    base: [x[0] + 0.35, rimHeight, interpolateRange(z, 0.05)],
    height: BATH_TAP_HEIGHT,
    reach: 0.16,
  });
  addRoundedBox(mesh, {
    x: takeStart(insetRange(x, 0.01), 0.13),
    y: [rimHeight, rimHeight + 0.05],
    z: sliceRange(z, 0.5, 0.75),
    radius: 0.022,
    color: COLORS.sage,
  });
}

/** Adds a framed pane whose front lies at `front`. */
function addScreen(
  mesh: MeshBuilder,
  { x, y, front, color }: { x: Range; y: Range; front: number; color: string },
): void {
  const z: Range = [front - PROFILE_WIDTH, front];
  addFrame(mesh, { x, y, z, border: PROFILE_WIDTH * 0.8, color });
  addGlassSheet(
    mesh,
    [
      [x[0], getCenter(z)],
      [x[1], getCenter(z)],
    ],
    insetRange(y, 0.01),
  );
}

/** Adds upright glass along an `[x, z]` path. */
function addGlassSheet(mesh: MeshBuilder, path: Point2[], y: Range): void {
  addPrism(mesh, {
    axis: 'y',
    range: y,
    outline: traceRibbon(path, 0.004),
    color: COLORS.glass,
    material: 'glass',
    darkening: 0,
  });
}

function buildShowerBath(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height } = spec;
  const rimHeight = Math.min(0.58, height * 0.3);
  addBuiltInBath(mesh, spec, rimHeight);
  addScreen(mesh, {
    x: sliceRange(x, 0, 0.48),
    y: [rimHeight, height - 0.08],
    front: z[1] - 0.02,
    color: COLORS.charcoal,
  });
  addFacingRight(mesh, spec, (turned) =>
    addShowerColumn(mesh, { x: -0.05, y: [0.2, height], back: turned.z[0] }),
  );
}

function addShowerTray(
  mesh: MeshBuilder,
  { x, z, height }: ModelSpec,
  outline: Outline,
  floor: Outline,
  color: string = COLORS.white,
): void {
  addPrism(mesh, { axis: 'y', range: [0, TRAY_HEIGHT], outline, holes: [floor], color });
  addFace(mesh, {
    axis: 'y',
    offset: TRAY_HEIGHT / 2,
    outline: floor,
    color: mixColors(color, COLORS.steel, 0.3),
    inlays: [createDiscInlay([getCenter(x), 0], 0.05, COLORS.graphite)],
  });
  addShowerColumn(mesh, { x: x[0] + Math.min(0.42, getLength(x) * 0.42), y: [0.15, height], back: z[0] });
}

function addRectangularTray(mesh: MeshBuilder, spec: ModelSpec, color?: string): void {
  const floor = traceRoundedRectangle(insetRange(spec.x, 0.06), insetRange(spec.z, 0.06), 0.05, 2);
  addShowerTray(mesh, spec, traceRectangle(spec.x, spec.z), floor, color);
}

function addSideScreen(mesh: MeshBuilder, box: Box, y: Range, color: string): void {
  addFacingRight(mesh, box, (turned) =>
    addScreen(mesh, { x: insetRange(turned.x, PROFILE_WIDTH, 0), y, front: turned.z[1], color }),
  );
}

function buildShowerEnclosure(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const y: Range = [TRAY_HEIGHT, height - 0.08];
  const front = z[1] - 0.02;
  const enclosure = { x, y, z: [z[0], front] as const };
  addRectangularTray(mesh, spec);
  addScreen(mesh, { x, y, front, color });
  addSideScreen(mesh, enclosure, y, color);
  mesh.addMirrored(() => addSideScreen(mesh, enclosure, y, color));
  addBox(mesh, {
    x: spanAround(x[1] - 0.1, 0.018),
    y: sliceRange(y, 0.44, 0.6),
    z: [front - 0.012, z[1]],
    color,
  });
}

function buildQuadrantShower(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const y: Range = [TRAY_HEIGHT, height - 0.08];
  const path = traceQuadrant(insetRange(x, 0.02), insetRange(z, 0.02), 0.6).slice(1);
  addShowerTray(
    mesh,
    spec,
    traceQuadrant(x, z, 0.6),
    traceQuadrant(insetRange(x, 0.06), insetRange(z, 0.06), 0.6),
  );
  addGlassSheet(mesh, path, insetRange(y, 0.01));
  for (const range of takeEnds(y, 0.035))
    addPrism(mesh, { axis: 'y', range, outline: traceRibbon(path, 0.028), color });
  for (const [postX, postZ] of [path[0], path[1], path[path.length - 2], path[path.length - 1]])
    addPole(mesh, { x: postX, y: insetRange(y, 0.01), z: postZ, radius: 0.012, color });
  for (const [gripX, gripZ] of path.slice(4, 6))
    addPole(mesh, { x: gripX, y: sliceRange(y, 0.45, 0.58), z: gripZ, radius: 0.014, color });
}

function buildWalkInShower(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const screen = sliceRange(x, 0, 0.62);
  const top = height - 0.08;
  addRectangularTray(mesh, spec, COLORS.stone);
  addScreen(mesh, { x: screen, y: [TRAY_HEIGHT, top], front: z[1], color });
  addBox(mesh, {
    x: takeEnd(screen, 0.018),
    y: [top - 0.018, top],
    z: insetRange(z, 0, PROFILE_WIDTH),
    color,
  });
}

function buildOpenShower(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const panel = { x: sliceRange(x, 0, 0.7), y: [TRAY_HEIGHT, height] as const };
  const tiles = splitRange(insetRange(panel.x, 0.01), 3, 0.012).flatMap((column) =>
    splitRange(insetRange(panel.y, 0.01), 7, 0.012).map((row) =>
      createRectangleInlay(column, row, COLORS.glass),
    ),
  );
  addRectangularTray(mesh, spec, color);
  addPanel(mesh, { ...panel, z: takeStart(z, 0.014), color: COLORS.white, inlays: tiles });
}

export const BATH_MODELS: ModelFamily = {
  fullShadow: { bathtub: buildBathtub, showerBath: buildShowerBath },
  lightShadow: {
    bathtubFreestanding: buildFreestandingBath,
    bathtubCorner: buildCornerBath,
    showerEnclosure: buildShowerEnclosure,
    showerQuadrant: buildQuadrantShower,
    showerWalkIn: buildWalkInShower,
    showerTray: buildOpenShower,
  },
};
