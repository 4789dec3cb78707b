import { toDegrees } from '@/domain/geometry/angle';
import {
  addBox,
  addCylinder,
  addFace,
  addLathe,
  addPillow,
  addRoundedBox,
  addShell,
  CENTER_INSET,
  countParts,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
} from '../../parts';
import type { MeshBuilder, Point2, Range } from '../../parts';
import {
  addBall,
  addCarcass,
  addDrawers,
  addLegs,
  addPanel,
  addRadially,
  addShelfCase,
  addSlab,
  createDiscInlay,
  createLandscapeInlay,
  createRectangleInlay,
  fillCells,
  fillWithLinen,
} from '../assemblies';
import type { CellFiller } from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

function buildChangingTable(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const deck = height - 0.1;
  const y: Range = [0.1, deck - 0.02];
  const face = addCarcass(mesh, { x: insetRange(x, 0.015), y, z, color });
  const tray = insetRange(z, 0, 0.015);
  const well = { x: insetRange(x, 0.02), z: insetRange(tray, 0.02, 0) };
  addLegs(mesh, { x: insetRange(x, 0.03), z: [z[0] + 0.02, face], height: y[0], color: COLORS.oak });
  addDrawers(mesh, { x: insetRange(x, 0.035), y: insetRange(y, 0.02), face, color, handleColor: COLORS.oak });
  addBox(mesh, { x, y: [y[1], deck], z: tray, color: COLORS.oak });
  addBox(mesh, { x: well.x, y: [deck, height], z: takeStart(z, 0.02), color: COLORS.oak });
  for (const side of takeEnds(x, 0.02))
    addBox(mesh, { x: side, y: [deck, height], z: tray, color: COLORS.oak });
  const profile: Point2[] = [
    [0, deck],
    [0.01, deck + 0.06],
    [0.04, deck + 0.075],
    [0.09, deck + 0.03],
    [CENTER_INSET, deck + 0.03],
  ];
  addShell(mesh, {
    x: sliceRange(well.x, 0.02, 0.68),
    z: insetRange(well.z, 0.015),
    cornerRadius: 0.08,
    profile,
    color: COLORS.white,
    darkening: 0.3,
  });
  fillWithLinen(
    mesh,
    { x: sliceRange(well.x, 0.69, 1), y: [deck, height + 0.03], z: sliceRange(well.z, 0, 0.6) },
    0,
  );
}

function addHighChair(mesh: MeshBuilder, color: string): void {
  addLegs(mesh, {
    x: [-0.275, 0.275],
    z: [-0.3, 0.28],
    height: 0.55,
    splay: 0.13,
    radius: 0.018,
    taper: 0.85,
    color,
  });
  addBox(mesh, { x: [-0.19, 0.19], y: [0.3, 0.32], z: [0.15, 0.26], color });
  addRoundedBox(mesh, {
    x: [-0.17, 0.17],
    y: [0.53, 0.58],
    z: [-0.18, 0.17],
    radius: 0.02,
    color: COLORS.white,
  });
  addRoundedBox(mesh, {
    x: [-0.17, 0.17],
    y: [0.55, 0.9],
    z: [-0.2, -0.16],
    radius: 0.06,
    segmentCount: 2,
    color: COLORS.white,
  });
  addPillow(mesh, { position: [0, 0.73, -0.135], width: 0.27, thickness: 0.07, color: COLORS.sage });
  mesh.addSymmetric(() =>
    addRoundedBox(mesh, {
      x: [0.15, 0.18],
      y: [0.55, 0.72],
      z: [-0.18, 0.13],
      radius: 0.015,
      color: COLORS.white,
    }),
  );
  addSlab(mesh, { x: [-0.22, 0.22], y: [0.71, 0.735], z: [0.06, 0.3], cornerRadius: 0.07, color });
  addLathe(mesh, {
    center: [0, 0.735, 0.18],
    profile: [
      [0.035, 0],
      [0.06, 0.04],
      [0, 0.015],
    ],
    color: COLORS.clay,
    segmentCount: 8,
  });
}

function buildKidsTable(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const drawing = createLandscapeInlay(sliceRange(x, 0.15, 0.58), sliceRange(z, 0.25, 0.75), {
    sky: COLORS.water,
    sun: COLORS.ochre,
    farHill: COLORS.lime,
    nearHill: COLORS.leaf,
  });
  const crayons = splitRange(sliceRange(x, 0.66, 0.86), 4, getLength(x) * 0.03).map((crayon, index) =>
    createRectangleInlay(crayon, sliceRange(z, 0.4, 0.65), getAccentColor(index * 2)),
  );
  addSlab(mesh, { x, y: takeEnd(y, 0.03), z, cornerRadius: 0.09, color, inlays: [drawing, ...crayons] });
  addLegs(mesh, {
    x: insetRange(x, 0.03),
    z: insetRange(z, 0.03),
    height: y[1] - 0.03,
    splay: 0.04,
    radius: 0.027,
    taper: 0.8,
    color: COLORS.oak,
  });
}

function buildToyStorage(mesh: MeshBuilder, spec: ModelSpec): void {
  const cells = addShelfCase(mesh, {
    ...spec,
    rowCount: countParts(spec.y, 0.3, 6),
    columnCount: countParts(spec.x, 0.32, 8),
  });
  const addBin: CellFiller = (_, { x, y, z }, index) => {
    const bin = { x: insetRange(x, 0.012), y: sliceRange(y, 0, 0.66) };
    const label = createDiscInlay(
      [getCenter(x), getCenter(bin.y)],
      Math.min(0.032, getLength(bin.y) * 0.3),
      COLORS.white,
    );
    addPanel(mesh, { ...bin, z, color: getAccentColor(index * 2), inlays: [label] });
    if (index % 2 === 0)
      addBall(mesh, {
        center: [interpolateRange(x, 0.4), bin.y[1], z[1] - 0.07],
        radius: 0.055,
        color: getAccentColor(index * 2 + 3),
      });
  };
  fillCells(mesh, cells, [addBin]);
}

function addPlayTent(mesh: MeshBuilder, color: string): void {
  const apex = 1.3;
  const half = 0.5;
  const slant = Math.hypot(half, apex);
  const trim = createRectangleInlay([-0.42, 0.42], [0.08, 0.16], COLORS.clay);
  const doorway = {
    outline: [
      [-0.3, 0.012],
      [0.3, 0.012],
      [0, 0.95],
    ] as const,
    color: COLORS.walnut,
  };
  const flaps = [-1, 1].map((side) => ({
    outline: [
      [side * 0.315, 0.012],
      [side * 0.4, 0.2],
      [side * 0.015, 0.95],
    ] as const,
    color: COLORS.clay,
  }));
  addRadially(mesh, 4, (index) => {
    addCylinder(mesh, {
      from: [half + 0.015, 0, half + 0.015],
      to: [-0.1, 1.55, -0.1],
      radius: 0.014,
      color: COLORS.oak,
      segmentCount: 5,
    });
    mesh.addTransformed({ pitch: -toDegrees(Math.atan2(half, apex)), position: [0, 0, half] }, () =>
      addFace(mesh, {
        axis: 'z',
        offset: 0,
        outline: [
          [-half, 0],
          [half, 0],
          [0, slant],
        ],
        color,
        inlays: index === 0 ? [doorway, ...flaps] : [trim],
      }),
    );
  });
  addPillow(mesh, { position: [0, 0.13, 0.51], width: 0.28, height: 0.24, pitch: -25, color: COLORS.ochre });
}

export const NURSERY_MODELS: ModelFamily = {
  fullShadow: { changingTable: buildChangingTable, toyStorage: buildToyStorage },
  lightShadow: {
    highChair: scaleToBox(addHighChair),
    kidsTable: buildKidsTable,
    playTent: scaleToBox(addPlayTent),
  },
};
