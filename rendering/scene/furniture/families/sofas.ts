import {
  addCushion,
  addCylinder,
  addPillow,
  addRoundedBox,
  countParts,
  darkenColor,
  insetRange,
  sliceRange,
  getEvenPositions,
  takeEnd,
  takeEnds,
  takeStart,
} from '../../parts';
import type { MeshBuilder, Range } from '../../parts';
import {
  addBackCushion,
  addPanel,
  addScatterCushions,
  addSeatCushion,
  addSofaArm,
  addSofaBack,
  addSofaBase,
  BACK_CUSHION_DEPTH,
  createDiscInlay,
  getSeatHeight,
  SOFA_LEG_HEIGHT,
} from '../assemblies';
import type { Upholstery } from '../assemblies';
import { COLORS } from '../colors';
import { getArmWidth, getSofaRunDepth, SOFA_BACK_DEPTH, splitSeats } from '../layout';
import { addFacingRight, mirrorModel } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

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
  addSofaBase(mesh, { x, y, z, color });
  addSofaBack(mesh, { x, y, z, color });
  for (const arm of takeEnds(x, armWidth)) addSofaArm(mesh, { x: arm, y, z: insetRange(z, 0.012), color });
  splitSeats(seating).forEach((seat, index, seats) => {
    const isChaise = isExtended(index, seats.length);
    if (isChaise) addSofaBase(mesh, { x: seat, y, z: [z[1] - 0.06, sofa.z[1]], color });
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
  addSofaBase(mesh, { ...pullOut, y, color });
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
  addSofaBase(mesh, { x, y, z: backRun, color });
  addSofaBack(mesh, { x, y, z, color });
  addSofaArm(mesh, { x: takeEnd(x, armWidth), y, z: insetRange(backRun, 0.012), color });
  addSeats(cornerSeat, backRun);
  addSeats([cornerSeat[1], x[1] - armWidth], backRun);
  addScatterCushions(mesh, { x: insetRange(x, SOFA_BACK_DEPTH + BACK_CUSHION_DEPTH + 0.06, armWidth), y, z });

  addFacingRight(mesh, { x: takeStart(x, runDepth), y, z }, (turned) => {
    const cornerStart = turned.x[1] - runDepth;
    addSofaBase(mesh, { ...turned, x: [turned.x[0], cornerStart + 0.06], color });
    addSofaBack(mesh, { ...turned, color });
    addSofaArm(mesh, { x: takeStart(turned.x, armWidth), y, z: insetRange(turned.z, 0.012), color });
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
  addSofaBase(mesh, { x: insetRange(x, 0.04), y, z, color });
  mesh.addSymmetric(() => {
    const center = x[1] - rollRadius;
    addRoundedBox(mesh, {
      x: [seating[1], x[1] - 0.05],
      y: [SOFA_LEG_HEIGHT, rollHeight],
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
  const buttons = getEvenPositions(insetRange(seating, 0.08), countParts(seating, 0.09, 25)).map((u, index) =>
    createDiscInlay([u, rollHeight - (index % 2 ? 0.13 : 0.04)], 0.014, buttonColor),
  );
  addPanel(mesh, {
    x: seating,
    y: [SOFA_LEG_HEIGHT, rollHeight],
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
  addSofaBase(mesh, spec);
  addSofaBack(mesh, spec);
  addSofaArm(mesh, { x: takeStart(x, armWidth), y, z: sliceRange(z, 0.01, 0.6), color });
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
