import {
  addBox,
  addCylinder,
  addLathe,
  addRoundedBox,
  addShell,
  countParts,
  getCenter,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
  traceEllipse,
  traceRectangle,
  traceRoundedRectangle,
  type MeshBuilder,
  type Outline,
  type Point2,
  type Range,
} from '../../parts';
import {
  addBasin,
  addDisc,
  addDrain,
  addDrawers,
  addInsetBowl,
  addLegs,
  addPanel,
  addPole,
  addSlab,
  addTap,
  addWater,
  createDiscInlay,
  createRectangleInlay,
  FRONT_DEPTH,
} from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox, type ModelFamily, type ModelSpec } from '../model';

const TAP_HEIGHT = 0.15;
const PAN_X: Range = [-0.185, 0.185];

function addSeat(mesh: MeshBuilder, z: Range, height: number): void {
  const profile: Point2[] = [
    [0, height],
    [0, height + 0.018],
    [0.012, height + 0.026],
    [0.055, height + 0.026],
    [0.06, height],
  ];
  addShell(mesh, { x: PAN_X, z, cornerRadius: 0.18, profile, color: COLORS.oak, segmentCount: 4 });
  addWater(mesh, traceRoundedRectangle(insetRange(PAN_X, 0.04), insetRange(z, 0.04), 0.14), height - 0.09);
}

function addToilet(mesh: MeshBuilder, color: string): void {
  const pan: Range = [-0.15, 0.33];
  addRoundedBox(mesh, { x: [-0.1, 0.1], y: [0, 0.2], z: [-0.3, 0.05], radius: 0.04, color, darkening: 0.38 });
  addRoundedBox(mesh, {
    x: [-0.12, 0.12],
    y: [0, 0.39],
    z: [-0.31, -0.115],
    radius: 0.04,
    color,
    darkening: 0.38,
  });
  addBasin(mesh, { x: PAN_X, y: [0, 0.4], z: pan, color, cornerRadius: 0.18, taper: 0.08, rimWidth: 0.04 });
  addSeat(mesh, pan, 0.4);
  addRoundedBox(mesh, { x: [-0.18, 0.18], y: [0.37, 0.76], z: [-0.325, -0.16], radius: 0.03, color });
  addRoundedBox(mesh, { x: [-0.19, 0.19], y: [0.75, 0.788], z: [-0.33, -0.15], radius: 0.014, color });
  addDisc(mesh, {
    center: [0, 0.788, -0.24],
    radius: 0.028,
    height: 0.012,
    color: COLORS.pewter,
    segmentCount: 8,
  });
}

function addWallHungToilet(mesh: MeshBuilder, color: string): void {
  const pan: Range = [-0.14, 0.36];
  const buttons = [
    createDiscInlay([-0.035, 0.93], 0.036, COLORS.mist),
    createDiscInlay([0.055, 0.93], 0.024, COLORS.mist),
  ];
  const flushPlate = createRectangleInlay([-0.11, 0.11], [0.865, 0.995], COLORS.charcoal, buttons);
  addPanel(mesh, {
    x: [-0.25, 0.25],
    y: [0, 1.1],
    z: [-0.36, -0.19],
    color: COLORS.sand,
    inlays: [flushPlate],
  });
  addBox(mesh, { x: [-0.25, 0.25], y: [1.1, 1.12], z: [-0.36, -0.18], color: COLORS.oak });
  addRoundedBox(mesh, {
    x: [-0.17, 0.17],
    y: [0.13, 0.41],
    z: [-0.21, -0.105],
    radius: 0.03,
    color,
    darkening: 0.36,
  });
  addBasin(mesh, {
    x: PAN_X,
    y: [0.12, 0.41],
    z: pan,
    color,
    cornerRadius: 0.18,
    taper: 0.08,
    rimWidth: 0.04,
  });
  addSeat(mesh, pan, 0.41);
}

function addBidet(mesh: MeshBuilder, color: string): void {
  addRoundedBox(mesh, {
    x: [-0.165, 0.165],
    y: [0, 0.412],
    z: [-0.27, -0.1],
    radius: 0.03,
    color,
    darkening: 0.36,
  });
  addBasin(mesh, {
    x: PAN_X,
    y: [0, 0.4],
    z: [-0.18, 0.27],
    color,
    cornerRadius: 0.18,
    taper: 0.06,
    rimWidth: 0.035,
  });
  addWater(mesh, traceEllipse([-0.15, 0.15], [-0.145, 0.235], 14), 0.3);
  addTap(mesh, { base: [0, 0.41, -0.19], height: 0.11, reach: 0.11 });
}

function addVanityBody(mesh: MeshBuilder, { x, z, color }: ModelSpec, top: number, holes?: Outline[]): void {
  const y: Range = [top * 0.3, top - 0.03];
  const face = z[1] - FRONT_DEPTH;
  addLegs(mesh, {
    x: insetRange(x, 0.02),
    z: [z[0] + 0.02, face],
    height: y[0],
    radius: 0.016,
    color: COLORS.charcoal,
  });
  addSlab(mesh, { x, y, z: [z[0], face], color, holes });
  addDrawers(mesh, {
    x: insetRange(x, 0.012),
    y: insetRange(y, 0.012),
    face,
    color,
    rowCount: 2,
    handleColor: COLORS.charcoal,
  });
  addSlab(mesh, { x, y: [y[1], top], z: insetRange(z, 0, 0.01), color: COLORS.white, holes, darkening: 0.1 });
}

function buildWashstand(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height } = spec;
  const top = height - 0.28;
  addVanityBody(mesh, spec, top);
  for (const bay of splitRange(x, countParts(x, 0.85, 4))) {
    const bowl = {
      x: spanAround(getCenter(bay), Math.min(0.44, getLength(bay) * 0.7)),
      z: takeEnd(insetRange(z, 0.04), Math.min(0.34, getLength(z) - 0.12)),
    };
    addBasin(mesh, {
      ...bowl,
      y: [top, top + 0.12],
      color: COLORS.white,
      cornerRadius: 0.17,
      taper: 0.06,
      rimWidth: 0.014,
    });
    addDrain(mesh, [getCenter(bay), top + 0.03, getCenter(bowl.z)]);
    addTap(mesh, { base: [getCenter(bay), top, bowl.z[0] - 0.035], height: 0.28, reach: 0.15 });
  }
}

function buildVanity(mesh: MeshBuilder, spec: ModelSpec, basinCount = 1): void {
  const rimHeight = spec.height - TAP_HEIGHT;
  const z = insetRange(spec.z, 0.11, 0.07);
  const bowls = splitRange(spec.x, basinCount).map((bay) =>
    spanAround(getCenter(bay), Math.min(0.44, getLength(bay) * 0.7)),
  );
  addVanityBody(
    mesh,
    spec,
    rimHeight,
    bowls.map((x) => traceRectangle(x, z)),
  );
  for (const x of bowls) {
    addInsetBowl(mesh, { x, z, rimHeight, depth: 0.1, color: COLORS.white });
    addTap(mesh, { base: [getCenter(x), rimHeight, spec.z[0] + 0.05], height: TAP_HEIGHT, reach: 0.13 });
  }
}

/** Adds a basin with a tap ledge along its back. */
function addLedgedBasin(mesh: MeshBuilder, { x, z, height, color }: ModelSpec, cornerRadius: number): number {
  const y: Range = [height - TAP_HEIGHT - Math.min(0.16, height * 0.25), height - TAP_HEIGHT];
  const ledge = sliceRange(z, 0, 0.27);
  const bowl = sliceRange(z, 0.02, 1);
  addRoundedBox(mesh, {
    x: insetRange(x, 0.01 + cornerRadius * 0.2),
    y: [y[0] + 0.02, y[1] + 0.012],
    z: ledge,
    radius: 0.015,
    color,
  });
  addBasin(mesh, {
    x,
    y,
    z: bowl,
    color,
    cornerRadius,
    taper: Math.min(cornerRadius * 0.6, getLength(z) * 0.15),
    rimWidth: 0.022,
  });
  addDrain(mesh, [0, y[0] + getLength(y) * 0.25, getCenter(bowl)]);
  addTap(mesh, {
    base: [0, y[1], getCenter(ledge)],
    height: TAP_HEIGHT,
    reach: Math.min(0.13, getLength(z) * 0.4),
  });
  return y[0];
}

function buildPedestalBasin(mesh: MeshBuilder, spec: ModelSpec): void {
  const underside = addLedgedBasin(mesh, spec, 0.16);
  const profile: Point2[] = [
    [0.115, 0],
    [0.085, underside * 0.15],
    [0.075, underside * 0.7],
    [0.105, underside + 0.01],
  ];
  addLathe(mesh, { profile, color: spec.color, darkening: 0.3 });
}

function buildWallBasin(mesh: MeshBuilder, spec: ModelSpec): void {
  const underside = addLedgedBasin(mesh, spec, 0.06);
  const trap = { radius: 0.016, color: COLORS.pewter };
  addPole(mesh, { ...trap, x: 0, y: [0, underside], z: 0 });
  addPole(mesh, { ...trap, x: 0, y: [0, underside * 0.55], z: 0, radius: 0.03 });
  addCylinder(mesh, { ...trap, from: [0, underside * 0.35, 0], to: [0, underside * 0.35, spec.z[0]] });
}

function buildUtilitySink(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const rimHeight = height - 0.22;
  const y: Range = [rimHeight * 0.62, rimHeight];
  addLegs(mesh, {
    x: insetRange(x, 0.02),
    z: insetRange(z, 0.02),
    height: rimHeight - 0.04,
    radius: 0.016,
    taper: 1,
    color: COLORS.pewter,
  });
  addBox(mesh, { x: insetRange(x, 0.03), y: [0.14, 0.16], z: insetRange(z, 0.03), color });
  addBasin(mesh, { x, y, z, color, cornerRadius: 0.04, taper: 0.02, rimWidth: 0.055 });
  addBox(mesh, { x, y: [rimHeight, rimHeight + 0.09], z: takeStart(z, 0.02), color });
  addTap(mesh, { base: [0, rimHeight, z[0] + 0.04], height: 0.22, reach: 0.17 });
  const bucketHeight = Math.min(0.22, y[0] - 0.18);
  addLathe(mesh, {
    center: [0, 0.16, 0.03],
    profile: [
      [0.085, 0],
      [0.115, bucketHeight],
      [0.105, bucketHeight],
      [0, 0.02],
    ],
    color: COLORS.blue,
    segmentCount: 10,
  });
}

export const WASHBASIN_MODELS: ModelFamily = {
  fullShadow: {
    washstand: buildWashstand,
    vanity: buildVanity,
    vanityDouble: (mesh, spec) => buildVanity(mesh, spec, 2),
  },
  lightShadow: {
    toilet: scaleToBox(addToilet),
    toiletWallHung: scaleToBox(addWallHungToilet),
    bidet: scaleToBox(addBidet),
    basinPedestal: buildPedestalBasin,
    utilitySink: buildUtilitySink,
  },
  noShadow: { basinWall: buildWallBasin },
};
