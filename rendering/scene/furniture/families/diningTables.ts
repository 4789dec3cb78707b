import {
  addBox,
  addLathe,
  addPrism,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  traceArc,
  traceEllipse,
} from '../../parts';
import type { MeshBuilder, Point2 } from '../../parts';
import {
  addLegs,
  addPole,
  addRail,
  addSlab,
  addSledLegs,
  createPlateInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS } from '../colors';
import { getPlateCenters, getRingPoints } from '../layout';
import type { ModelFamily, ModelSpec } from '../model';

const TOP_THICKNESS = 0.035;

function addApronAndLegs(mesh: MeshBuilder, { x, z, height, color }: ModelSpec, inset: number): void {
  const underside = height - TOP_THICKNESS;
  const legColor = darkenColor(color, 0.08);
  addLegs(mesh, {
    x: insetRange(x, inset),
    z: insetRange(z, inset),
    height: underside,
    radius: 0.032,
    splay: 0.025,
    color: legColor,
  });
  addBox(mesh, {
    x: insetRange(x, inset + 0.045),
    y: [underside - 0.06, underside],
    z: insetRange(z, inset + 0.045),
    color: darkenColor(color, 0.2),
  });
}

function buildDiningTable(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, depth, color } = spec;
  const inlays = getPlateCenters(x, z).map(createPlateInlay);
  if (depth > 0.84) inlays.push(createRectangleInlay(insetRange(x, 0.1), spanAround(0, 0.2), COLORS.sand));
  addSlab(mesh, { x, y: takeEnd(y, TOP_THICKNESS), z, cornerRadius: 0.06, color, inlays });
  addApronAndLegs(mesh, spec, 0.04);
}

function addEllipticalTop(mesh: MeshBuilder, { x, y, z, color }: ModelSpec, plateCount: number): void {
  const hasRoom = Math.min(getLength(x), getLength(z)) > 0.85;
  const plates = hasRoom
    ? getRingPoints(insetRange(x, 0.22), insetRange(z, 0.2), plateCount)
    : [[0, 0] as const];
  addPrism(mesh, {
    axis: 'y',
    range: takeEnd(y, TOP_THICKNESS),
    outline: traceEllipse(x, z, 28),
    color,
    inlays: plates.map(createPlateInlay),
  });
}

function addPedestal(mesh: MeshBuilder, x: number, { width, depth, height, color }: ModelSpec): void {
  const foot = Math.min(width, depth) * 0.27;
  const profile: Point2[] = [
    [foot, 0],
    [foot, 0.02],
    [foot * 0.4, 0.07],
    [0.055, height * 0.3],
    [0.055, height * 0.7],
    [0.14, height - TOP_THICKNESS],
  ];
  addLathe(mesh, { center: [x, 0, 0], profile, color: darkenColor(color, 0.1), segmentCount: 14 });
}

function buildRoundTable(mesh: MeshBuilder, spec: ModelSpec): void {
  addEllipticalTop(mesh, spec, 4);
  addPedestal(mesh, 0, spec);
}

function buildOvalTable(mesh: MeshBuilder, spec: ModelSpec): void {
  addEllipticalTop(mesh, spec, spec.width > 1.5 ? 6 : 4);
  for (const x of sliceRange(spec.x, 0.28, 0.72)) addPedestal(mesh, x, spec);
}

function buildDropLeafTable(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height, color } = spec;
  const [raisedLeaf, middle] = splitRange(insetRange(x, 0, 0.03), 2, 0.008);
  const top = takeEnd(y, TOP_THICKNESS);
  const curve = traceArc({
    center: [raisedLeaf[1], 0],
    radius: getLength(raisedLeaf),
    radiusV: z[1],
    angles: [90, 270],
    segmentCount: 12,
  });
  addPrism(mesh, { axis: 'y', range: top, outline: curve, color });
  addSlab(mesh, { x: middle, y: top, z, color, inlays: [createPlateInlay([getCenter(middle), 0])] });
  const hanging = traceArc({
    center: [0, height - 0.02],
    radius: z[1],
    radiusV: height * 0.52,
    angles: [180, 360],
    segmentCount: 12,
  });
  addPrism(mesh, { axis: 'x', range: takeEnd(x, 0.024), outline: hanging, color });
  addApronAndLegs(mesh, { ...spec, x: insetRange(middle, -0.04, 0), color: COLORS.oak }, 0.02);
  addPole(mesh, {
    x: interpolateRange(raisedLeaf, 0.35),
    y: [0, top[0]],
    z: 0,
    radius: 0.022,
    color: COLORS.oak,
  });
}

function buildBarTable(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const top = takeEnd(y, 0.045);
  addSlab(mesh, { x, y: top, z, cornerRadius: 0.02, color });
  addSledLegs(mesh, { x: insetRange(x, 0.05), y: [0, top[0]], z: insetRange(z, 0.03) }, COLORS.charcoal);
  for (const railZ of insetRange(z, 0.048))
    addRail(mesh, {
      x: insetRange(x, 0.07),
      y: height * 0.28,
      z: railZ,
      radius: 0.014,
      color: COLORS.charcoal,
    });
}

export const DINING_TABLE_MODELS: ModelFamily = {
  lightShadow: {
    diningTable: buildDiningTable,
    diningTableRound: buildRoundTable,
    diningTableOval: buildOvalTable,
    tableDropLeaf: buildDropLeafTable,
    barTable: buildBarTable,
  },
};
