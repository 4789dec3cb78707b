import {
  addBox,
  addFace,
  addOpenBox,
  addRoundedBox,
  countParts,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
} from '../../parts';
import type { Box, MeshBuilder, Point2, Range } from '../../parts';
import {
  addBand,
  addCarcass,
  addCastors,
  addDoors,
  addDrawers,
  addFrame,
  addGlassDoors,
  addHandle,
  addLegs,
  addShelfCase,
  CASTOR_HEIGHT,
  createDiscInlay,
  fillCells,
  fillWithBooks,
  fillWithCrockery,
  fillWithDisplay,
  FRONT_DEPTH,
} from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { countDoors } from '../layout';
import type { ModelFamily, ModelSpec } from '../model';

const BORDER = 0.022;

/** Adds a body on short legs, and returns the area that its fronts cover. */
function addRaisedCarcass(
  mesh: MeshBuilder,
  { x, z, height, color }: ModelSpec,
  maxLegHeight: number,
): { x: Range; y: Range; face: number } {
  const y: Range = [Math.min(maxLegHeight, height * 0.3), height];
  const face = addCarcass(mesh, { x, y, z, color });
  addLegs(mesh, {
    x: insetRange(x, 0.02),
    z: [z[0] + 0.015, face - 0.01],
    height: y[0],
    splay: 0.015,
    radius: 0.022,
    color: COLORS.walnut,
  });
  return { x: insetRange(x, BORDER), y: insetRange(y, BORDER), face };
}

function buildBedsideTable(mesh: MeshBuilder, spec: ModelSpec): void {
  addDrawers(mesh, {
    ...addRaisedCarcass(mesh, spec, 0.15),
    color: lightenColor(spec.color, 0.12),
    rowCount: countParts(spec.y, 0.26, 6),
  });
}

function buildChestOfDrawers(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, color } = spec;
  const top = takeEnd(y, 0.025);
  const area = addRaisedCarcass(mesh, { ...spec, x: insetRange(x, 0.012), height: top[0] }, 0.11);
  addBox(mesh, { x, y: top, z: insetRange(z, 0, 0.012), color: COLORS.oak });
  addDrawers(mesh, { ...area, color, handleColor: COLORS.brass });
}

function buildSideboard(mesh: MeshBuilder, spec: ModelSpec): void {
  const area = addRaisedCarcass(mesh, spec, 0.18);
  addDoors(mesh, {
    ...area,
    x: sliceRange(area.x, 0, 0.64),
    color: COLORS.linen,
    count: countParts(area.x, 0.6, 10),
  });
  addDrawers(mesh, {
    ...area,
    x: sliceRange(area.x, 0.64, 1),
    color: COLORS.linen,
    rowCount: countParts(area.y, 0.19, 6),
  });
}

function buildTvUnit(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [Math.min(0.13, height * 0.28), height];
  const [left, middle, right] = splitRange(x, 3);
  const face = z[1] - FRONT_DEPTH;
  addLegs(mesh, {
    x: insetRange(x, 0.06),
    z: [z[0] + 0.02, face],
    height: y[0],
    splay: 0.02,
    color: COLORS.charcoal,
  });
  for (const side of [left, right]) {
    addCarcass(mesh, { x: side, y, z, color });
    addDrawers(mesh, {
      x: insetRange(side, BORDER),
      y: insetRange(y, BORDER),
      face,
      color: lightenColor(color, 0.12),
      handleColor: COLORS.brass,
      rowCount: 1,
    });
  }
  const [lower, upper] = addShelfCase(mesh, {
    x: middle,
    y,
    z: [z[0], face],
    color,
    rowCount: 2,
    columnCount: 1,
  });
  addOpenBox(mesh, {
    x: sliceRange(upper.x, 0.15, 0.85),
    y: sliceRange(upper.y, 0, 0.4),
    z: insetRange(upper.z, 0.03),
    color: COLORS.black,
  });
  addOpenBox(mesh, {
    x: sliceRange(lower.x, 0.25, 0.75),
    y: sliceRange(lower.y, 0, 0.5),
    z: insetRange(lower.z, 0.03),
    color: COLORS.linen,
  });
}

function buildShoeCabinet(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const body = insetRange(y, 0.06, 0.025);
  const face = z[1] - Math.min(0.1, getLength(z) * 0.4);
  const rows = splitRange(insetRange(body, 0.015), countParts(body, 0.33, 6));
  const fronts = insetRange(x, BORDER);
  addBox(mesh, { x, y: [0, body[1]], z: [z[0], face], color });
  addBox(mesh, { x, y: [body[1], y[1]], z: [z[0], face + 0.03], color: COLORS.oak });
  rows.slice(0, -1).forEach((row) => addDrawers(mesh, { x: fronts, y: row, face, color, rowCount: 1 }));
  const openRow = rows[rows.length - 1];
  const flapHeight = getLength(openRow) - 0.02;
  addBand(mesh, {
    x: fronts,
    path: [
      [face + 0.01, openRow[0]],
      [z[1] - 0.01, openRow[0] + flapHeight * 0.85],
    ],
    thickness: 0.018,
    color,
  });
  splitRange(insetRange(fronts, 0.03), countParts(fronts, 0.13, 10), 0.025).forEach((shoe, index) =>
    addRoundedBox(mesh, {
      x: shoe,
      y: [openRow[0] + flapHeight * 0.55, openRow[1] - 0.02],
      z: [face - 0.02, face + 0.045],
      radius: 0.03,
      color: getAccentColor((index >> 1) * 2),
    }),
  );
}

function buildDisplayCabinet(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [0.14, height];
  const face = z[1] - FRONT_DEPTH;
  addLegs(mesh, { x: insetRange(x, 0.02), z: [z[0] + 0.02, face], height: y[0], color });
  const cells = addShelfCase(mesh, {
    x: insetRange(x, 0.012),
    y: insetRange(y, 0.012),
    z: [z[0] + 0.012, face],
    color: COLORS.oak,
  });
  addFrame(mesh, { x, y, z: [z[0], face], border: 0.012, color });
  fillCells(mesh, cells, [fillWithBooks, fillWithCrockery, fillWithDisplay, fillWithCrockery]);
  addGlassDoors(mesh, { x, y, face, color, handleColor: COLORS.brass });
}

function buildDresser(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, depth, height, color } = spec;
  const counter = spanAround(height * 0.44, 0.03);
  const area = addRaisedCarcass(mesh, { ...spec, x: insetRange(x, 0.015), height: counter[0] }, 0.08);
  const fronts = { ...area, color, handleColor: COLORS.brass };
  addDoors(mesh, { ...fronts, y: sliceRange(area.y, 0, 0.75), handleAt: 'top' });
  addDrawers(mesh, {
    ...fronts,
    y: sliceRange(area.y, 0.75, 1),
    rowCount: 1,
    columnCount: countDoors(area.x),
  });
  addBox(mesh, { x, y: counter, z: insetRange(z, 0, 0.01), color: COLORS.oak });
  const rack = {
    x: insetRange(x, 0.03),
    y: [counter[1], height - 0.04] as const,
    z: takeStart(z, depth * 0.55),
  };
  const cells = addShelfCase(mesh, { ...rack, color, columnCount: 1 });
  fillCells(mesh, cells, [fillWithCrockery, fillWithStandingPlates, fillWithCrockery]);
  addBox(mesh, { x, y: [rack.y[1], height], z: insetRange(rack.z, 0, -0.03), color });
}

function fillWithStandingPlates(mesh: MeshBuilder, cell: Box): void {
  const radius = Math.min(0.11, getLength(cell.y) * 0.42);
  for (const slot of splitRange(cell.x, countParts(cell.x, 0.3, 6))) {
    const center: Point2 = [getCenter(slot), cell.y[0] + radius];
    const plate = createDiscInlay(center, radius, COLORS.white, [
      createDiscInlay(center, radius * 0.55, COLORS.blue),
    ]);
    addFace(mesh, { ...plate, axis: 'z', offset: getCenter(cell.z) });
  }
}

function buildDrawerPedestal(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [CASTOR_HEIGHT - 0.01, height];
  const face = addCarcass(mesh, { x, y, z, color });
  addCastors(mesh, insetRange(x, 0.01), [z[0], face]);
  addDrawers(mesh, {
    x: insetRange(x, 0.012),
    y: insetRange(y, 0.015),
    face,
    color,
    rowCount: countParts(y, 0.18, 7),
  });
}

function buildFilingCabinet(mesh: MeshBuilder, spec: ModelSpec): void {
  const face = addCarcass(mesh, spec);
  const area = { x: insetRange(spec.x, 0.02), y: insetRange(spec.y, 0.06, 0.02) };
  const rowCount = countParts(area.y, 0.31, 7);
  const columnCount = countParts(area.x, 0.45, 6);
  addDrawers(mesh, { ...area, face, color: spec.color, rowCount, columnCount });
  for (const column of splitRange(area.x, columnCount)) {
    for (const row of splitRange(area.y, rowCount)) {
      addHandle(mesh, spanAround(getCenter(column), 0.1), sliceRange(row, 0.36, 0.52), {
        face,
        handleColor: COLORS.white,
      });
    }
  }
}

export const CABINET_MODELS: ModelFamily = {
  fullShadow: {
    bedsideTable: buildBedsideTable,
    chestOfDrawers: buildChestOfDrawers,
    sideboard: buildSideboard,
    tvUnit: buildTvUnit,
    shoeCabinet: buildShoeCabinet,
    displayCabinet: buildDisplayCabinet,
    dresser: buildDresser,
    drawerPedestal: buildDrawerPedestal,
    filingCabinet: buildFilingCabinet,
  },
};
