import {
  addCushion,
  addCylinder,
  addPillow,
  addRoundedBox,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  sliceRange,
  spreadOver,
  takeEnd,
  takeEnds,
  takeStart,
  type Box,
  type MeshBuilder,
  type Range,
} from '../../parts';
import { addLegs, addPanel, createDiscInlay } from '../assemblies';
import { COLORS } from '../colors';
import { getArmWidth, getSofaRunDepth, SOFA_BACK_DEPTH, splitSeats } from '../layout';
import { addFacingRight, mirrorModel, type ModelFamily, type ModelSpec } from '../model';

const LEG_HEIGHT = 0.1;
const BACK_CUSHION_DEPTH = 0.18;

type Upholstery = Box & { color: string };

function getSeatHeight(y: Range): number {
  return Math.min(0.46, y[1] * 0.54);
}

function addBase(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  addLegs(mesh, {
    x: insetRange(x, 0.04),
    z: insetRange(z, 0.05),
    height: LEG_HEIGHT + 0.01,
    radius: 0.028,
    color: COLORS.walnut,
  });
  const baseY: Range = [LEG_HEIGHT, getSeatHeight(y) - 0.12];
  addRoundedBox(mesh, {
    x: insetRange(x, 0.015),
    y: baseY,
    z: insetRange(z, 0.015, 0.025),
    radius: 0.025,
    color: darkenColor(color, 0.12),
  });
}

function addArm(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  const seatHeight = getSeatHeight(y);
  addCushion(mesh, { x, y: [LEG_HEIGHT, seatHeight + (y[1] - seatHeight) * 0.45], z, color });
}

function addBack(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  addRoundedBox(mesh, {
    x: insetRange(x, 0.03),
    y: [LEG_HEIGHT, y[1] - 0.09],
    z: takeStart(z, SOFA_BACK_DEPTH),
    radius: 0.045,
    color,
    darkening: 0.38,
  });
}

function addSeatCushion(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  const seatHeight = getSeatHeight(y);
  addCushion(mesh, {
    x,
    y: [seatHeight - 0.14, seatHeight],
    z: insetRange(z, SOFA_BACK_DEPTH, 0),
    radius: 0.05,
    color: lightenColor(color, 0.05),
  });
}

function addBackCushion(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  const bottom = getSeatHeight(y) - 0.03;
  const cushionHeight = y[1] - bottom;
  const pitch = -Math.min(12, 5 / cushionHeight);
  mesh.addTransformed({ pitch, position: [0, bottom, z[0] + SOFA_BACK_DEPTH] }, () =>
    addCushion(mesh, {
      x,
      y: [0, cushionHeight - 0.02],
      z: [0, BACK_CUSHION_DEPTH],
      radius: 0.075,
      color: lightenColor(color, 0.05),
    }),
  );
}

/** Leans scatter cushions against the back: one on an armchair, three on a sofa. */
function addScatterCushions(mesh: MeshBuilder, { x, y, z }: Box): void {
  const seatHeight = getSeatHeight(y);
  const width = Math.min(0.38, (y[1] - seatHeight) * 0.95, getLength(x) * 0.62);
  const centerY = seatHeight + width * 0.44;
  const centerZ = z[0] + SOFA_BACK_DEPTH + BACK_CUSHION_DEPTH + 0.07;
  if (getLength(x) < 0.95) {
    addPillow(mesh, {
      position: [getCenter(x), centerY - 0.03, centerZ],
      width,
      height: width * 0.85,
      pitch: -22,
      color: COLORS.linen,
    });
    return;
  }
  addPillow(mesh, {
    position: [x[0] + 0.2, centerY, centerZ],
    width,
    pitch: -20,
    yaw: 22,
    color: COLORS.linen,
  });
  addPillow(mesh, {
    position: [x[0] + 0.42, centerY - 0.03, centerZ + 0.08],
    width: width * 0.84,
    pitch: -26,
    yaw: 8,
    color: COLORS.clay,
  });
  addPillow(mesh, {
    position: [x[1] - 0.2, centerY, centerZ],
    width,
    pitch: -20,
    yaw: -24,
    color: COLORS.ochre,
  });
}

/** A sofa whose seats reach the front of the box where `isExtended` says so, and otherwise end at `runDepth`. */
function addSofa(
  mesh: MeshBuilder,
  sofa: Upholstery,
  runDepth: number,
  isExtended: (index: number, count: number) => boolean,
): void {
  const { x, y, color } = sofa;
  const z = takeStart(sofa.z, runDepth);
  const armWidth = getArmWidth(x);
  const seating = insetRange(x, armWidth);
  addBase(mesh, { x, y, z, color });
  addBack(mesh, { x, y, z, color });
  for (const arm of takeEnds(x, armWidth)) addArm(mesh, { x: arm, y, z: insetRange(z, 0.012), color });
  splitSeats(seating).forEach((seat, index, seats) => {
    const isChaise = isExtended(index, seats.length);
    if (isChaise) addBase(mesh, { x: seat, y, z: [z[1] - 0.06, sofa.z[1]], color });
    addSeatCushion(mesh, { x: seat, y, z: isChaise ? sofa.z : z, color });
    addBackCushion(mesh, { x: seat, y, z, color });
  });
  addScatterCushions(mesh, { x: seating, y, z });
}

function buildSofa(mesh: MeshBuilder, spec: ModelSpec): void {
  addSofa(mesh, spec, spec.depth, () => false);
}

function buildChaiseSofa(mesh: MeshBuilder, spec: ModelSpec): void {
  addSofa(mesh, spec, getSofaRunDepth(spec.z), (index, count) => index === count - 1);
}

function buildUShapedSofa(mesh: MeshBuilder, spec: ModelSpec): void {
  addSofa(mesh, spec, getSofaRunDepth(spec.z), (index, count) => index === 0 || index === count - 1);
}

function buildSofaBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, color } = spec;
  const runDepth = getSofaRunDepth(z);
  const pullOut = { x: insetRange(x, getArmWidth(x)), z: insetRange(z, runDepth, 0) };
  const seatHeight = getSeatHeight(y);
  addSofa(mesh, spec, runDepth, () => false);
  addBase(mesh, { ...pullOut, y, color });
  addCushion(mesh, { ...pullOut, y: [seatHeight - 0.14, seatHeight], color: COLORS.white, darkening: 0.25 });
  const blanket = { x: insetRange(pullOut.x, -0.012), z: sliceRange(pullOut.z, 0.3, 0.85) };
  addRoundedBox(mesh, {
    ...blanket,
    y: [seatHeight - 0.18, seatHeight + 0.016],
    radius: 0.03,
    color: COLORS.sand,
  });
}

function buildCornerSofa(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const runDepth = Math.min(getSofaRunDepth(x), getSofaRunDepth(z));
  const armWidth = getArmWidth(x);
  const addSeats = (seating: Range, run: Range) => {
    for (const seat of splitSeats(seating)) {
      addSeatCushion(mesh, { x: seat, y, z: run, color });
      addBackCushion(mesh, { x: seat, y, z: run, color });
    }
  };
  const backRun = takeStart(z, runDepth);
  const cornerSeat: Range = [x[0] + SOFA_BACK_DEPTH, x[0] + runDepth];
  addBase(mesh, { x, y, z: backRun, color });
  addBack(mesh, { x, y, z, color });
  addArm(mesh, { x: takeEnd(x, armWidth), y, z: insetRange(backRun, 0.012), color });
  addSeats(cornerSeat, backRun);
  addSeats([cornerSeat[1], x[1] - armWidth], backRun);
  addScatterCushions(mesh, { x: insetRange(x, SOFA_BACK_DEPTH + BACK_CUSHION_DEPTH + 0.06, armWidth), y, z });

  addFacingRight(mesh, { x: takeStart(x, runDepth), y, z }, (turned) => {
    const cornerStart = turned.x[1] - runDepth;
    addBase(mesh, { ...turned, x: [turned.x[0], cornerStart + 0.06], color });
    addBack(mesh, { ...turned, color });
    addArm(mesh, { x: takeStart(turned.x, armWidth), y, z: insetRange(turned.z, 0.012), color });
    addSeats([turned.x[0] + armWidth, cornerStart], turned.z);
    addBackCushion(mesh, { ...turned, x: [cornerStart, turned.x[1] - SOFA_BACK_DEPTH - 0.1], color });
  });
}

function buildChesterfield(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const rollRadius = 0.115;
  const rollHeight = height - rollRadius;
  const seating = insetRange(x, rollRadius * 2);
  const backFront = z[0] + rollRadius * 2;
  const roll = { radius: rollRadius, color, segmentCount: 12 };
  const buttonColor = darkenColor(color, 0.4);
  addBase(mesh, { x: insetRange(x, 0.04), y, z, color });
  mesh.addSymmetric(() => {
    const center = x[1] - rollRadius;
    addRoundedBox(mesh, {
      x: [seating[1], x[1] - 0.05],
      y: [LEG_HEIGHT, rollHeight],
      z: insetRange(z, 0.04, 0.024),
      radius: 0.02,
      color,
      darkening: 0.38,
    });
    addCylinder(mesh, {
      ...roll,
      from: [center, rollHeight, z[0] + 0.02],
      to: [center, rollHeight, z[1] - 0.012],
    });
    addCylinder(mesh, {
      from: [center, rollHeight, z[1] - 0.02],
      to: [center, rollHeight, z[1]],
      radius: 0.06,
      color: darkenColor(color, 0.18),
      segmentCount: 8,
    });
  });
  addCylinder(mesh, {
    ...roll,
    from: [x[0] + rollRadius, rollHeight, z[0] + rollRadius],
    to: [x[1] - rollRadius, rollHeight, z[0] + rollRadius],
  });
  const buttons = spreadOver(insetRange(seating, 0.08), countParts(seating, 0.09, 25)).map((u, index) =>
    createDiscInlay([u, rollHeight - (index % 2 ? 0.13 : 0.04)], 0.014, buttonColor),
  );
  addPanel(mesh, {
    x: seating,
    y: [LEG_HEIGHT, rollHeight],
    z: [z[0] + 0.04, backFront + 0.01],
    color,
    inlays: buttons,
  });
  for (const seat of splitSeats(seating)) addSeatCushion(mesh, { x: seat, y, z, color });
  addPillow(mesh, {
    position: [seating[0] + 0.2, getSeatHeight(y) + 0.15, backFront + 0.12],
    width: 0.34,
    pitch: -22,
    yaw: 24,
    color: COLORS.ochre,
  });
}

function buildChaiseLongue(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, color } = spec;
  const armWidth = getArmWidth(x);
  const seat = insetRange(x, armWidth, 0);
  addBase(mesh, spec);
  addBack(mesh, spec);
  addArm(mesh, { x: takeStart(x, armWidth), y, z: sliceRange(z, 0.01, 0.6), color });
  addSeatCushion(mesh, { x: insetRange(x, 0.012, 0), y, z, color });
  addBackCushion(mesh, { x: seat, y, z, color });
  addScatterCushions(mesh, { x: seat, y, z });
  addRoundedBox(mesh, {
    x: insetRange(x, 0, -0.012),
    y: [0.2, getSeatHeight(y) + 0.014],
    z: sliceRange(z, 0.7, 0.88),
    radius: 0.035,
    color: COLORS.sand,
  });
}

export const SOFA_MODELS: ModelFamily = {
  fullShadow: {
    sofa: buildSofa,
    armchair: buildSofa,
    sofaBed: buildSofaBed,
    sofaChesterfield: buildChesterfield,
    chaiseLongue: buildChaiseLongue,
  },
  lightShadow: {
    sofaChaiseRight: buildChaiseSofa,
    sofaChaiseLeft: mirrorModel(buildChaiseSofa),
    sofaUShaped: buildUShapedSofa,
    sofaCorner: buildCornerSofa,
  },
};
