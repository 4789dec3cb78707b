import {
  addBox,
  addPrism,
  addRoundedBox,
  countParts,
  getCenter,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  takeEnd,
  takeEnds,
  takeStart,
  traceRoundedRectangle,
} from '../../parts';
import type { Box, Inlay, MeshBuilder, Range } from '../../parts';
import {
  addCarcass,
  addDrawers,
  addFrame,
  addLegs,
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
import type { ModelFamily, ModelSpec } from '../model';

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

export const DESK_MODELS: ModelFamily = {
  lightShadow: {
    desk: buildDesk,
    deskWithDrawers: buildDeskWithDrawers,
    deskCorner: buildCornerDesk,
    deskStanding: buildStandingDesk,
    deskBureau: buildBureau,
    meetingTable: buildMeetingTable,
  },
};
