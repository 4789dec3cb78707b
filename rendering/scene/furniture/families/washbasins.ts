import {
  addBox,
  addCylinder,
  addLathe,
  addRoundedBox,
  countParts,
  getCenter,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
  traceRectangle,
} from '../../parts';
import type { MeshBuilder, Outline, Point2, Range } from '../../parts';
import {
  addBasin,
  addDrain,
  addDrawers,
  addInsetBowl,
  addLegs,
  addPole,
  addSlab,
  addTap,
  FRONT_DEPTH,
} from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

const TAP_HEIGHT = 0.15;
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
  lightShadow: { basinPedestal: buildPedestalBasin, utilitySink: buildUtilitySink },
  noShadow: { basinWall: buildWallBasin },
};
