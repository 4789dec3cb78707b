import { mixColors } from '@/utils/mixColors';
import {
  addBox,
  addCylinder,
  addLathe,
  addPrism,
  addTube,
  darkenColor,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  takeEnd,
  takeStart,
  traceEllipse,
  traceRectangle,
} from '../../parts';
import type { Box, MeshBuilder, Point2, Point3, Range } from '../../parts';
import {
  addCarcass,
  addCastors,
  addDrawers,
  addGlass,
  addLegs,
  addMirrorGlass,
  addPosts,
  addSlab,
  CASTOR_HEIGHT,
  createMagazineInlay,
  createRectangleInlay,
  fillWithDisplay,
  fillWithVase,
} from '../assemblies';
import { COLORS } from '../colors';
import { countDoors, getRingPoints } from '../layout';
import type { ModelFamily, ModelSpec } from '../model';

const TOP_THICKNESS = 0.03;

function addBookStack(mesh: MeshBuilder, [x, y, z]: Point3): void {
  addBox(mesh, { x: spanAround(x, 0.26), y: [y, y + 0.03], z: spanAround(z, 0.19), color: COLORS.clay });
  addBox(mesh, {
    x: spanAround(x + 0.01, 0.22),
    y: [y + 0.03, y + 0.055],
    z: spanAround(z, 0.16),
    color: COLORS.linen,
  });
}

function buildCoffeeTable(mesh: MeshBuilder, { x, y, z, width, depth, height, color }: ModelSpec): void {
  const top = takeEnd(y, TOP_THICKNESS);
  const cornerRadius = Math.min(width, depth) * 0.45;
  const shelf = spanAround(height * 0.38, 0.018);
  const frame = { x: insetRange(x, cornerRadius * 0.4), z: insetRange(z, cornerRadius * 0.22) };
  addSlab(mesh, {
    x,
    y: top,
    z,
    cornerRadius,
    color,
    inlays: [createMagazineInlay([-width * 0.18, 0], COLORS.blue)],
  });
  addLegs(mesh, { ...frame, height: top[0], splay: 0.04, color: darkenColor(color, 0.2) });
  addBox(mesh, {
    x: insetRange(frame.x, 0.04),
    y: shelf,
    z: insetRange(frame.z, 0.04),
    color: darkenColor(color, 0.18),
  });
  addBookStack(mesh, [width * 0.1, shelf[1], depth * 0.08]);
}

function buildRoundCoffeeTable(mesh: MeshBuilder, { x, y, z, width, color }: ModelSpec): void {
  const top = takeEnd(y, 0.04);
  addPrism(mesh, {
    axis: 'y',
    range: top,
    outline: traceEllipse(x, z, 24),
    color,
    inlays: [createMagazineInlay([-width * 0.12, 0], COLORS.ochre)],
  });
  const flutes = getRingPoints(sliceRange(x, 0.18, 0.82), sliceRange(z, 0.18, 0.82), 22);
  addPrism(mesh, { axis: 'y', range: [0, top[0]], outline: flutes, color: darkenColor(color, 0.4) });
  for (const [fluteX, fluteZ] of flutes) {
    addCylinder(mesh, {
      from: [fluteX, 0, fluteZ],
      to: [fluteX, top[0], fluteZ],
      radius: 0.026,
      color,
      segmentCount: 4,
      isOpen: true,
    });
  }
}

/** Adds four slim posts under a rim. */
function addMetalFrame(mesh: MeshBuilder, { x, y, z }: Box, color: string): void {
  const rim = takeEnd(y, 0.022);
  addPosts(mesh, { x, y: [y[0], rim[0]], z, thickness: 0.022, color });
  addSlab(mesh, { x, y: rim, z, color, holes: [traceRectangle(insetRange(x, 0.022), insetRange(z, 0.022))] });
}

function buildGlassCoffeeTable(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height, color } = spec;
  const shelf = spanAround(height * 0.3, 0.02);
  addMetalFrame(mesh, spec, color);
  addGlass(mesh, { x: insetRange(x, 0.022), y: takeEnd(y, 0.012), z: insetRange(z, 0.022) });
  addBox(mesh, { x: insetRange(x, 0.01), y: shelf, z: insetRange(z, 0.01), color: COLORS.oak });
  addBookStack(mesh, [x[1] * 0.3, shelf[1], 0]);
}

function buildSideTable(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  addPrism(mesh, { axis: 'y', range: takeEnd(y, 0.04), outline: traceEllipse(x, z, 20), color });
  for (const [footX, footZ] of getRingPoints(insetRange(x, 0.02), insetRange(z, 0.02), 3)) {
    addCylinder(mesh, {
      from: [footX * 0.5, height - 0.03, footZ * 0.5],
      to: [footX, 0, footZ],
      radius: 0.018,
      endRadius: 0.011,
      color: COLORS.oak,
      isOpen: true,
    });
  }
}

function buildNestingTables(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const tables: Box[] = [
    { x: sliceRange(x, 0, 0.66), y: [0, height], z },
    { x: sliceRange(x, 0.42, 1), y: [0, height * 0.78], z: sliceRange(z, 0.1, 0.9) },
  ];
  for (const table of tables) {
    const top = takeEnd(table.y, TOP_THICKNESS);
    addSlab(mesh, { ...table, y: top, cornerRadius: 0.04, color });
    addLegs(mesh, {
      x: insetRange(table.x, 0.012),
      z: insetRange(table.z, 0.012),
      height: top[0],
      radius: 0.011,
      taper: 1,
      color: COLORS.charcoal,
    });
  }
}

/** Adds a shallow body with a row of drawers on tall legs. */
function addDrawerTable(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const body: Range = [height - 0.14, height - 0.025];
  const face = addCarcass(mesh, { x: insetRange(x, 0.02), y: body, z, color });
  addSlab(mesh, { x, y: [body[1], height], z: insetRange(z, 0, 0.012), cornerRadius: 0.015, color });
  addDrawers(mesh, {
    x: insetRange(x, 0.04),
    y: insetRange(body, 0.008),
    face,
    color,
    handleColor: COLORS.brass,
    rowCount: 1,
    columnCount: countDoors(x),
  });
  addLegs(mesh, {
    x: insetRange(x, 0.02),
    z: [z[0], face],
    height: body[0],
    splay: 0.015,
    color: mixColors(color, COLORS.oak, 0.5),
  });
}

function buildConsoleTable(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const shelf = { x: insetRange(x, 0.04), y: spanAround(height * 0.22, 0.02), z: insetRange(z, 0.02, 0.06) };
  addDrawerTable(mesh, spec);
  addBox(mesh, { ...shelf, color });
  fillWithDisplay(mesh, { ...shelf, x: insetRange(x, 0.1), y: [shelf.y[1], height - 0.16] }, 0);
}

function buildDressingTable(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, width, height } = spec;
  const topHeight = Math.min(0.75, height * 0.56);
  const mirrorY: Range = [topHeight + 0.02, height];
  const mirrorX = spanAround(0, Math.min(width * 0.7, getLength(mirrorY)));
  addDrawerTable(mesh, { ...spec, height: topHeight });
  addBox(mesh, {
    x: spanAround(0, 0.14),
    y: [topHeight, topHeight + 0.04],
    z: takeStart(z, 0.06),
    color: COLORS.oak,
  });
  addPrism(mesh, {
    axis: 'z',
    range: [z[0] + 0.012, z[0] + 0.035],
    outline: traceEllipse(mirrorX, mirrorY, 24),
    color: COLORS.oak,
  });
  addMirrorGlass(mesh, {
    x: mirrorX,
    y: mirrorY,
    offset: z[0] + 0.047,
    outline: traceEllipse(insetRange(mirrorX, 0.02), insetRange(mirrorY, 0.02), 24),
  });
  fillWithVase(mesh, { x: takeEnd(x, 0.25), y: [topHeight, topHeight + 0.18], z: takeStart(z, 0.25) }, 3);
}

function buildBarCart(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const frame = insetRange(x, 0, 0.07);
  const lowerShelf = CASTOR_HEIGHT + 0.09;
  addCastors(mesh, insetRange(frame, -0.015), z);
  addPosts(mesh, { x: frame, y: [CASTOR_HEIGHT - 0.01, height - 0.025], z, thickness: 0.02, color });
  addSlab(mesh, {
    x: frame,
    y: takeEnd(y, 0.025),
    z,
    color,
    inlays: [createRectangleInlay(insetRange(frame, 0.02), insetRange(z, 0.02), COLORS.white)],
  });
  addBox(mesh, {
    x: insetRange(frame, 0.01),
    y: [lowerShelf - 0.02, lowerShelf],
    z: insetRange(z, 0.01),
    color,
  });
  const gripHeight = height - 0.04;
  const [gripBack, gripFront] = insetRange(z, 0.01);
  addTube(mesh, {
    path: [
      [frame[1], gripHeight, gripBack],
      [x[1] - 0.01, gripHeight, gripBack + 0.04],
      [x[1] - 0.01, gripHeight, gripFront - 0.04],
      [frame[1], gripHeight, gripFront],
    ],
    radius: 0.01,
    color,
  });
  const bottleHeight = Math.min(0.3, height - lowerShelf - 0.06);
  const profile: Point2[] = [
    [0.04, 0],
    [0.04, bottleHeight * 0.58],
    [0.014, bottleHeight * 0.75],
    [0.014, bottleHeight],
    [0, bottleHeight],
  ];
  [COLORS.leaf, COLORS.clay, COLORS.mirror, COLORS.walnut].forEach((bottleColor, index) =>
    addLathe(mesh, {
      center: [interpolateRange(frame, 0.2 + index * 0.2), lowerShelf, index % 2 ? 0.07 : 0],
      profile,
      color: bottleColor,
      segmentCount: 7,
    }),
  );
}

export const OCCASIONAL_TABLE_MODELS: ModelFamily = {
  lightShadow: {
    coffeeTable: buildCoffeeTable,
    coffeeTableRound: buildRoundCoffeeTable,
    coffeeTableGlass: buildGlassCoffeeTable,
    sideTable: buildSideTable,
    nestingTables: buildNestingTables,
    consoleTable: buildConsoleTable,
    dressingTable: buildDressingTable,
    barCart: buildBarCart,
  },
};
