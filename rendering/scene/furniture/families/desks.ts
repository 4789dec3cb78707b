import {
  addBox,
  addCushion,
  addCylinder,
  addPrism,
  addRoundedBox,
  addTube,
  countParts,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
  traceRoundedRectangle,
  type Box,
  type Inlay,
  type MeshBuilder,
  type Range,
} from '../../parts';
import {
  addBand,
  addCarcass,
  addCastor,
  addDrawers,
  addFrame,
  addLegs,
  addPole,
  addRadially,
  addShelfCase,
  addSlab,
  addSledLegs,
  createRectangleInlay,
  fillCells,
  fillWithBasket,
  fillWithBooks,
  fillWithVase,
} from '../assemblies';
import { COLORS } from '../colors';
import { countDoors, getCornerRunDepth, getPlateCenters, traceCornerRun } from '../layout';
import { scaleToBox, type ModelFamily, type ModelSpec } from '../model';

const TOP_THICKNESS = 0.028;

/** Returns a desk pad with a sheet of paper, and a notebook beside it. */
function createDeskInlays(x: Range, z: Range): Inlay[] {
  const pad = spanAround(getCenter(x), Math.min(0.6, getLength(x) * 0.42));
  const paper = createRectangleInlay(sliceRange(pad, 0.32, 0.68), sliceRange(z, 0.48, 0.84), COLORS.white);
  const notebook = createRectangleInlay(
    takeEnd(insetRange(x, 0.06), Math.min(0.15, getLength(x) * 0.14)),
    sliceRange(z, 0.35, 0.7),
    COLORS.clay,
  );
  return [
    {
      outline: traceRoundedRectangle(pad, sliceRange(z, 0.4, 0.92), 0.02, 1),
      color: COLORS.blue,
      inlays: [paper],
    },
    notebook,
  ];
}

function addDeskTop(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): number {
  addSlab(mesh, {
    x,
    y: takeEnd(y, TOP_THICKNESS),
    z,
    cornerRadius: 0.025,
    color,
    inlays: createDeskInlays(x, z),
  });
  return y[1] - TOP_THICKNESS;
}

function buildDesk(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z } = spec;
  const underside = addDeskTop(mesh, spec);
  const y: Range = [underside - 0.085, underside];
  const apron = { x: insetRange(x, 0.06), y, z: insetRange(z, 0.06, 0.01) };
  addLegs(mesh, {
    x: insetRange(x, 0.015),
    z: insetRange(z, 0.015),
    height: underside,
    splay: 0.03,
    color: COLORS.oak,
  });
  const face = addCarcass(mesh, { ...apron, color: COLORS.oak });
  addDrawers(mesh, {
    x: insetRange(apron.x, 0.05),
    y,
    face,
    color: COLORS.oak,
    rowCount: 1,
    columnCount: countDoors(apron.x),
  });
}

function addDrawerBlock(mesh: MeshBuilder, { x, y, z }: Box): void {
  const face = addCarcass(mesh, { x, y, z, color: COLORS.white });
  addDrawers(mesh, {
    x: insetRange(x, 0.012),
    y: insetRange(y, 0.05, 0.01),
    face,
    color: COLORS.white,
    rowCount: countParts(y, 0.2, 6),
  });
}

function buildDeskWithDrawers(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z } = spec;
  const y: Range = [0, addDeskTop(mesh, spec)];
  const block = takeEnd(insetRange(x, 0.02), Math.min(0.42, spec.width * 0.35));
  addDrawerBlock(mesh, { x: block, y, z: insetRange(z, 0.02, 0) });
  addBox(mesh, { x: takeStart(insetRange(x, 0.02), 0.03), y, z: insetRange(z, 0.02), color: COLORS.white });
  addBox(mesh, {
    x: [x[0] + 0.05, block[0]],
    y: sliceRange(y, 0.5, 1),
    z: takeStart(insetRange(z, 0.06), 0.02),
    color: COLORS.stone,
  });
}

function buildCornerDesk(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const runDepth = getCornerRunDepth(x, z);
  const top = takeEnd(y, TOP_THICKNESS);
  const run = takeStart(z, runDepth);
  const under: Range = [0, top[0]];
  addPrism(mesh, {
    axis: 'y',
    range: top,
    outline: traceCornerRun(x, z, runDepth),
    color,
    inlays: createDeskInlays(insetRange(x, runDepth * 0.6, 0), run),
  });
  addDrawerBlock(mesh, { x: takeEnd(insetRange(x, 0.02), 0.36), y: under, z: insetRange(run, 0.02, 0) });
  for (const end of takeEnds(insetRange(z, 0.03), 0.035)) {
    addFrame(mesh, {
      x: insetRange(takeStart(x, runDepth), 0.03),
      y: under,
      z: end,
      border: 0.035,
      color: COLORS.charcoal,
    });
  }
}

function buildStandingDesk(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z } = spec;
  const underside = addDeskTop(mesh, spec);
  const column = x[1] - 0.16;
  const color = COLORS.charcoal;
  mesh.addSymmetric(() => {
    addRoundedBox(mesh, {
      x: spanAround(column, 0.08),
      y: [0, 0.035],
      z: insetRange(z, 0.02),
      radius: 0.012,
      color,
    });
    addBox(mesh, {
      x: spanAround(column, 0.065),
      y: [0.03, underside * 0.55],
      z: spanAround(0, 0.09),
      color,
    });
    addBox(mesh, {
      x: spanAround(column, 0.044),
      y: [underside * 0.55, underside],
      z: spanAround(0, 0.068),
      color: COLORS.pewter,
    });
  });
  addBox(mesh, { x: [-column, column], y: [underside - 0.05, underside], z: spanAround(0, 0.045), color });
  addBox(mesh, {
    x: spanAround(column - 0.1, 0.12),
    y: [underside - 0.03, underside],
    z: takeEnd(z, 0.06),
    color,
  });
}

function buildBureau(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const top = height * 0.71;
  const y: Range = [top - 0.12, top];
  const face = addCarcass(mesh, { x, y, z, color });
  addLegs(mesh, { x, z: [z[0], face], height: y[0], splay: 0.025, color });
  addDrawers(mesh, {
    x: insetRange(x, 0.025),
    y: insetRange(y, 0.015),
    face,
    color: COLORS.oak,
    handleColor: COLORS.walnut,
    rowCount: 1,
    columnCount: countDoors(x),
  });
  const hutch = sliceRange(z, 0, 0.42);
  for (const side of takeEnds(x, 0.02)) {
    addPrism(mesh, {
      axis: 'x',
      range: side,
      outline: [
        [z[0], top],
        [face, top],
        [face, top + 0.03],
        [hutch[1], height],
        [z[0], height],
      ],
      color,
    });
  }
  const cells = addShelfCase(mesh, {
    x: insetRange(x, 0.02),
    y: [top, height],
    z: hutch,
    color: COLORS.oak,
    columnCount: countParts(x, 0.3, 8),
  });
  fillCells(mesh, cells, [fillWithBooks, fillWithVase, fillWithBasket]);
}

function buildMeetingTable(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const top = takeEnd(y, 0.035);
  const notepads = getPlateCenters(insetRange(x, 0.15), z).map(([u, v]) =>
    createRectangleInlay(spanAround(u, 0.24), spanAround(v, 0.17), COLORS.sand),
  );
  const cableTray =
    getLength(z) > 0.8
      ? [createRectangleInlay(sliceRange(x, 0.38, 0.62), spanAround(0, 0.1), COLORS.graphite)]
      : [];
  addSlab(mesh, { x, y: top, z, cornerRadius: 0.28, color, inlays: [...notepads, ...cableTray] });
  addSledLegs(mesh, { x: insetRange(x, 0.3), y: [0, top[0]], z: insetRange(z, 0.14) }, COLORS.charcoal);
  addBox(mesh, {
    x: insetRange(x, 0.34),
    y: [top[0] - 0.06, top[0]],
    z: spanAround(0, 0.05),
    color: COLORS.charcoal,
  });
}

function addSwivelChair(mesh: MeshBuilder, color: string, backHeight: number): void {
  addRadially(mesh, 5, () => {
    addCylinder(mesh, {
      from: [0, 0.12, 0],
      to: [0, 0.07, 0.3],
      radius: 0.024,
      endRadius: 0.016,
      color: COLORS.pewter,
      segmentCount: 4,
    });
    addCastor(mesh, [0, 0.29]);
  });
  addPole(mesh, { x: 0, y: [0.09, 0.42], z: 0, radius: 0.028, color: COLORS.black });
  addCushion(mesh, { x: [-0.24, 0.24], y: [0.41, 0.5], z: [-0.21, 0.27], color });
  addBand(mesh, {
    x: [-0.03, 0.03],
    path: [
      [0, 0.39],
      [-0.22, 0.4],
      [-0.265, 0.46],
      [-0.3, 0.75],
    ],
    thickness: 0.022,
    color: COLORS.black,
  });
  mesh.addTransformed({ pitch: -7, position: [0, 0.55, -0.26] }, () =>
    addCushion(mesh, { x: [-0.225, 0.225], y: [0, backHeight], z: [0, 0.075], radius: 0.09, color }),
  );
  mesh.addSymmetric(() => {
    addTube(mesh, {
      path: [
        [0.18, 0.41, 0],
        [0.27, 0.44, 0],
        [0.28, 0.66, 0],
      ],
      radius: 0.014,
      color: COLORS.black,
      segmentCount: 4,
      isOpen: true,
    });
    addRoundedBox(mesh, {
      x: [0.25, 0.31],
      y: [0.655, 0.685],
      z: [-0.11, 0.15],
      radius: 0.014,
      color: COLORS.black,
    });
  });
}

function addExecutiveChair(mesh: MeshBuilder, color: string): void {
  addSwivelChair(mesh, color, 0.56);
  addCushion(mesh, {
    x: [-0.17, 0.17],
    y: [1.07, 1.25],
    z: [-0.335, -0.22],
    color: lightenColor(color, 0.1),
  });
  for (const y of splitRange([0.58, 1.02], 3)) {
    const front = -0.15 - (y[0] - 0.55) * 0.12;
    addRoundedBox(mesh, {
      x: [-0.18, 0.18],
      y,
      z: [front - 0.07, front],
      radius: 0.03,
      color: lightenColor(color, 0.1),
    });
  }
}

export const DESK_MODELS: ModelFamily = {
  lightShadow: {
    desk: buildDesk,
    deskWithDrawers: buildDeskWithDrawers,
    deskCorner: buildCornerDesk,
    deskStanding: buildStandingDesk,
    deskBureau: buildBureau,
    meetingTable: buildMeetingTable,
    officeChair: scaleToBox((mesh, color) => addSwivelChair(mesh, color, 0.45)),
    executiveChair: scaleToBox(addExecutiveChair),
  },
};
