import {
  addPrism,
  countParts,
  getCenter,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  traceRectangle,
  traceRoundedRectangle,
} from '../../parts';
import type { Box, Inlay, MeshBuilder, Outline, Range } from '../../parts';
import {
  addCarcass,
  addDoors,
  addDrawers,
  addGlassDoors,
  addInsetBowl,
  addOvenFront,
  addPlinth,
  addShelfCase,
  addSlab,
  addTap,
  createHobInlay,
  createPlateInlay,
  createStripeInlays,
  fillCells,
  fillWithCrockery,
  FRONT_DEPTH,
  KITCHEN_PLINTH_HEIGHT,
  WORKTOP_THICKNESS,
} from '../assemblies';
import type { FrontArea } from '../assemblies';
import { COLORS } from '../colors';
import { countDoors, getCornerRunDepth, getSinkRange, ISLAND_OVERHANG, traceCornerRun } from '../layout';
import { addFacingRight } from '../model';
import type { ModelBuilder, ModelFamily, ModelSpec } from '../model';

const TAP_HEIGHT = 0.28;
const WORKTOP_COLOR = '#F3EFE6';

type Counter = Box & { color: string; inlays?: Inlay[]; holes?: Outline[]; backOverhang?: number };

/** Adds a plinth, a carcass and a worktop, and returns the area that the fronts cover. */
function addCounter(
  mesh: MeshBuilder,
  { x, y, z, color, inlays, holes, backOverhang = 0 }: Counter,
): FrontArea {
  const body: Range = [KITCHEN_PLINTH_HEIGHT, y[1] - WORKTOP_THICKNESS];
  const face = z[1] - FRONT_DEPTH;
  const back = z[0] + backOverhang;
  addPlinth(mesh, { x, z: [back, z[1]], height: body[0], color: COLORS.charcoal });
  if (holes) addSlab(mesh, { x, y: body, z: [back, face], color, holes });
  else addCarcass(mesh, { x, y: body, z: [back, z[1]], color });
  addSlab(mesh, {
    x,
    y: takeEnd(y, WORKTOP_THICKNESS),
    z: insetRange(z, 0, 0.008),
    color: WORKTOP_COLOR,
    inlays,
    holes,
    darkening: 0.1,
  });
  return { x, y: body, face, color };
}

function buildBaseUnit(mesh: MeshBuilder, spec: ModelSpec): void {
  const area = addCounter(mesh, spec);
  addDoors(mesh, { ...area, y: sliceRange(area.y, 0, 0.78), handleAt: 'top' });
  addDrawers(mesh, { ...area, y: sliceRange(area.y, 0.78, 1), rowCount: 1, columnCount: countDoors(area.x) });
}

function buildPullOut(mesh: MeshBuilder, spec: ModelSpec): void {
  addDrawers(mesh, { ...addCounter(mesh, spec), rowCount: 1, columnCount: countParts(spec.x, 0.3, 12) });
}

function createChoppingBoardInlay(x: Range, z: Range): Inlay {
  return {
    outline: traceRoundedRectangle(
      spanAround(getCenter(x), Math.min(0.32, getLength(x) * 0.55)),
      sliceRange(z, 0.35, 0.72),
      0.03,
      2,
    ),
    color: COLORS.oak,
  };
}

function buildDrawerUnit(mesh: MeshBuilder, spec: ModelSpec): void {
  addDrawers(mesh, addCounter(mesh, { ...spec, inlays: [createChoppingBoardInlay(spec.x, spec.z)] }));
}

/** Adds an L-shaped carcass with a door on each inner face. */
function addCornerCabinet(
  mesh: MeshBuilder,
  { x, y, z, color }: Box & { color: string },
  runDepth: number,
  handleAt: 'top' | 'bottom',
): void {
  const bodyDepth = runDepth - FRONT_DEPTH;
  addPrism(mesh, { axis: 'y', range: y, outline: traceCornerRun(x, z, bodyDepth), color });
  addDoors(mesh, { x: insetRange(x, bodyDepth + 0.024, 0), y, face: z[0] + bodyDepth, color, handleAt });
  addFacingRight(mesh, { x, y, z }, (turned) =>
    addDoors(mesh, {
      x: insetRange(turned.x, 0, bodyDepth + 0.024),
      y,
      face: x[0] + bodyDepth,
      color,
      handleAt,
    }),
  );
}

function buildCornerUnit(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const runDepth = getCornerRunDepth(x, z);
  const worktop = takeEnd(y, WORKTOP_THICKNESS);
  addPrism(mesh, {
    axis: 'y',
    range: [0, KITCHEN_PLINTH_HEIGHT],
    outline: traceCornerRun(x, z, runDepth - 0.085),
    color: COLORS.charcoal,
  });
  addCornerCabinet(mesh, { x, y: [KITCHEN_PLINTH_HEIGHT, worktop[0]], z, color }, runDepth, 'top');
  addPrism(mesh, {
    axis: 'y',
    range: worktop,
    outline: traceCornerRun(x, z, runDepth - 0.008),
    color: WORKTOP_COLOR,
    darkening: 0.1,
  });
}

/** Adds a counter below the tap, with bowls and a drainer within `sinkX`. */
function addSinkCounter(
  mesh: MeshBuilder,
  spec: ModelSpec,
  sinkX: Range,
  bowlCount: number,
  backOverhang = 0,
): FrontArea {
  const rimHeight = spec.height - TAP_HEIGHT;
  const back = spec.z[0] + backOverhang;
  const z: Range = [back + 0.13, spec.z[1] - 0.1];
  const bowlsX = getSinkRange(sinkX, bowlCount);
  const bowls = splitRange(bowlsX, bowlCount, 0.06);
  const inlays = createStripeInlays([bowlsX[1] + 0.05, sinkX[1] - 0.04], z, 6, COLORS.steel);
  const holes = bowls.map((x) => traceRectangle(x, z));
  for (const x of bowls) addInsetBowl(mesh, { x, z, rimHeight, depth: 0.15, color: COLORS.steel });
  addTap(mesh, { base: [getCenter(bowlsX), rimHeight, back + 0.065], height: TAP_HEIGHT, reach: 0.18 });
  return addCounter(mesh, { ...spec, y: [0, rimHeight], holes, inlays, backOverhang });
}

function createSinkUnitBuilder(bowlCount: number): ModelBuilder {
  return (mesh, spec) =>
    addDoors(mesh, { ...addSinkCounter(mesh, spec, spec.x, bowlCount), handleAt: 'top' });
}

function addHobCounter(mesh: MeshBuilder, spec: ModelSpec, backOverhang = 0): FrontArea {
  const hobX = spanAround(0, Math.min(0.76, spec.width - 0.07));
  const hob = createHobInlay(
    hobX,
    takeEnd(insetRange(spec.z, 0.06), Math.min(0.5, spec.depth - backOverhang - 0.12)),
  );
  return addCounter(mesh, { ...spec, inlays: [hob], backOverhang });
}

function buildHobAndOven(mesh: MeshBuilder, spec: ModelSpec): void {
  const area = addHobCounter(mesh, spec);
  addDrawers(mesh, { ...area, y: sliceRange(area.y, 0, 0.22), rowCount: 1 });
  addOvenFront(mesh, { ...area, y: sliceRange(area.y, 0.22, 1), color: COLORS.steel });
}

function buildIsland(mesh: MeshBuilder, spec: ModelSpec): void {
  const inlays = [
    createChoppingBoardInlay(sliceRange(spec.x, 0.5, 1), insetRange(spec.z, ISLAND_OVERHANG, 0)),
    createPlateInlay([spec.x[0] * 0.5, spec.z[0] + 0.17]),
  ];
  addDrawers(mesh, addCounter(mesh, { ...spec, inlays, backOverhang: ISLAND_OVERHANG }));
}

function buildSinkIsland(mesh: MeshBuilder, spec: ModelSpec): void {
  addDoors(mesh, {
    ...addSinkCounter(mesh, spec, sliceRange(spec.x, 0.25, 0.75), 1, ISLAND_OVERHANG),
    handleAt: 'top',
  });
}

function buildWallUnit(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const face = addCarcass(mesh, { x, y, z, color: COLORS.oak });
  addDoors(mesh, { x, y, face, color, handleAt: 'bottom' });
}

function buildGlazedWallUnit(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const face = z[1] - FRONT_DEPTH;
  fillCells(mesh, addShelfCase(mesh, { x, y, z: [z[0], face], color: COLORS.oak }), [fillWithCrockery]);
  addGlassDoors(mesh, { x, y, face, color, handleAt: 'bottom' });
}

function buildCornerWallUnit(mesh: MeshBuilder, spec: ModelSpec): void {
  const runDepth = getCornerRunDepth(spec.x, spec.z) * 0.8;
  const top = takeEnd(spec.y, 0.015);
  addCornerCabinet(mesh, { ...spec, y: [0, top[0]] }, runDepth, 'bottom');
  addPrism(mesh, {
    axis: 'y',
    range: top,
    outline: traceCornerRun(spec.x, spec.z, runDepth - 0.02),
    color: COLORS.oak,
  });
}

function addTallUnit(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): FrontArea {
  const y: Range = [KITCHEN_PLINTH_HEIGHT, height];
  addPlinth(mesh, { x, z, height: y[0], color: COLORS.charcoal });
  return { x, y, face: addCarcass(mesh, { x, y, z, color }), color };
}

function buildLarder(mesh: MeshBuilder, spec: ModelSpec): void {
  const area = addTallUnit(mesh, spec);
  addDrawers(mesh, { ...area, y: sliceRange(area.y, 0, 0.37) });
  addDoors(mesh, {
    ...area,
    y: sliceRange(area.y, 0.37, 1),
    count: countParts(area.x, 0.34, 12),
    handleAt: 'bottom',
    handleLength: 0.3,
  });
}

function buildOvenTower(mesh: MeshBuilder, spec: ModelSpec): void {
  const area = addTallUnit(mesh, spec);
  addDrawers(mesh, { ...area, y: sliceRange(area.y, 0, 0.33), rowCount: 2 });
  addOvenFront(mesh, { ...area, y: sliceRange(area.y, 0.33, 0.61), color: COLORS.steel });
  addOvenFront(mesh, { ...area, y: sliceRange(area.y, 0.61, 0.8), color: COLORS.steel });
  addDoors(mesh, { ...area, y: sliceRange(area.y, 0.8, 1), handleAt: 'bottom' });
}

export const KITCHEN_UNIT_MODELS: ModelFamily = {
  fullShadow: {
    kitchenBase: buildBaseUnit,
    kitchenPullOut: buildPullOut,
    kitchenDrawers: buildDrawerUnit,
    kitchenCorner: buildCornerUnit,
    kitchenSink: createSinkUnitBuilder(1),
    kitchenSinkDouble: createSinkUnitBuilder(2),
    kitchenHobOven: buildHobAndOven,
    kitchenHob: (mesh, spec) => addDrawers(mesh, addHobCounter(mesh, spec)),
    kitchenLarder: buildLarder,
    kitchenOvenTower: buildOvenTower,
    kitchenIsland: buildIsland,
    kitchenIslandSink: buildSinkIsland,
    kitchenIslandHob: (mesh, spec) =>
      addDrawers(mesh, { ...addHobCounter(mesh, spec, ISLAND_OVERHANG), handleColor: COLORS.brass }),
  },
  noShadow: {
    kitchenWall: buildWallUnit,
    kitchenWallGlass: buildGlazedWallUnit,
    kitchenWallCorner: buildCornerWallUnit,
  },
};
