import {
  addBox,
  addPrism,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  lightenColor,
  sliceRange,
  spanAround,
  getEvenPositions,
  takeEnd,
  traceArc,
} from '../../parts';
import type { MeshBuilder, Point2, Point3, Range } from '../../parts';
import {
  addBand,
  addDisc,
  addFlames,
  addFrame,
  addLegs,
  addPanel,
  addPole,
  addRail,
  addSlab,
  addSlats,
  createDiscInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

function addLogFire(mesh: MeshBuilder, [x, y, z]: Point3, size: number): void {
  addRail(mesh, {
    x: spanAround(x, size * 1.3),
    y: y + size * 0.11,
    z: z + size * 0.14,
    radius: size * 0.11,
    color: COLORS.tabletop,
  });
  addFlames(mesh, [x, y + size * 0.1, z], size);
}

function buildWoodStove(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [0.16, Math.min(0.82, height * 0.5)];
  const body = insetRange(x, 0.02);
  const firebox: Range = [getCenter(z), z[1] - 0.03];
  addLegs(mesh, { x: body, z: insetRange(z, 0.02), height: y[0], splay: 0.03, color });
  addBox(mesh, { x: body, y, z: [z[0] + 0.02, firebox[0]], color: darkenColor(color, 0.3) });
  addFrame(mesh, { x: body, y, z: firebox, border: 0.07, color });
  addSlab(mesh, { x, y: [y[1], y[1] + 0.03], z, cornerRadius: 0.03, color: lightenColor(color, 0.08) });
  addLogFire(mesh, [0, y[0] + 0.07, getCenter(firebox)], Math.min(0.3, getLength(body) * 0.55));
  addBox(mesh, {
    x: spanAround(body[1] - 0.035, 0.02),
    y: sliceRange(y, 0.4, 0.65),
    z: [firebox[1], z[1]],
    color: COLORS.brass,
  });
  addDisc(mesh, { center: [0, y[1], interpolateRange(z, 0.4)], radius: 0.075, height: height - y[1], color });
}

function buildFireplace(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const surround = { x: insetRange(x, 0.05), z: sliceRange(z, 0, 0.72) };
  const mantel = takeEnd(y, 0.05);
  const [left, right] = sliceRange(x, 0.22, 0.78);
  const spring = y[1] * 0.56;
  const arch = traceArc({
    center: [0, spring],
    radius: right,
    radiusV: y[1] * 0.14,
    angles: [180, 0],
    segmentCount: 6,
  });
  const outline: Point2[] = [
    [surround.x[0], 0.04],
    [left, 0.04],
    ...arch,
    [right, 0.04],
    [surround.x[1], 0.04],
    [surround.x[1], mantel[0]],
    [surround.x[0], mantel[0]],
  ];
  addBox(mesh, { x, y: [0, 0.04], z, color: COLORS.graphite });
  addPrism(mesh, { axis: 'z', range: surround.z, outline, color });
  addBox(mesh, {
    x: insetRange([left, right], -0.02),
    y: [0.04, y[1] * 0.75],
    z: sliceRange(z, 0.04, 0.25),
    color: COLORS.black,
  });
  addBox(mesh, { x, y: mantel, z: sliceRange(z, 0, 0.85), color: COLORS.oak });
  addLogFire(mesh, [0, 0.04, interpolateRange(z, 0.52)], Math.min(0.4, right, spring * 0.7, getLength(z)));
}

function buildBoiler(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const body = sliceRange(y, 0.14, 0.88);
  const strip = sliceRange(body, 0.05, 0.2);
  const dials = sliceRange(x, 0.2, 0.8).map((center) =>
    createDiscInlay([center, getCenter(strip)], Math.min(0.024, getLength(strip) * 0.24), COLORS.mist),
  );
  const controls = createRectangleInlay(insetRange(x, 0.025), strip, COLORS.graphite, [
    ...dials,
    createRectangleInlay(sliceRange(x, 0.37, 0.63), sliceRange(strip, 0.28, 0.72), COLORS.water),
  ]);
  addPanel(mesh, { x, y: body, z, cornerRadius: 0.02, color, inlays: [controls] });
  addDisc(mesh, {
    center: [0, body[1], z[0] * 0.2],
    radius: 0.055,
    height: y[1] - body[1],
    color: COLORS.steel,
  });
  getEvenPositions(sliceRange(x, 0.2, 0.8), 4).forEach((pipe, index) =>
    addPole(mesh, {
      x: pipe,
      y: [0, body[0]],
      z: z[1] * 0.3,
      radius: 0.012,
      color: index % 2 ? COLORS.brass : COLORS.clay,
    }),
  );
}

function buildAirConditioner(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const [back, front] = z;
  const lip = interpolateRange(z, 0.55);
  const outline: Point2[] = [
    [back, 0],
    [lip, 0],
    [front - 0.015, height * 0.3],
    [front, height * 0.45],
    [front, height - 0.03],
    [front - 0.03, height],
    [back, height],
  ];
  addPrism(mesh, { axis: 'x', range: x, outline, color });
  addBox(mesh, {
    x: insetRange(x, 0.04),
    y: sliceRange(y, 0.08, 0.28),
    z: [lip, front - 0.014],
    color: COLORS.graphite,
  });
  addBand(mesh, {
    x: insetRange(x, 0.05),
    path: [
      [lip, height * 0.2],
      [front - 0.004, height * 0.06],
    ],
    thickness: 0.01,
    color,
  });
  addSlats(mesh, {
    x: insetRange(x, 0.05),
    y: [height - 0.01, height + 0.008],
    z: sliceRange(z, 0.15, 0.75),
    along: 'z',
    pitch: 0.04,
    gap: 0.016,
    maxCount: 4,
    color: COLORS.steel,
  });
}

export const HEATING_MODELS: ModelFamily = {
  fullShadow: { fireplace: buildFireplace },
  lightShadow: { woodStove: buildWoodStove },
  noShadow: { boiler: buildBoiler, airConditioner: buildAirConditioner },
};
