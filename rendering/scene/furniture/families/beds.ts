import {
  addBox,
  addCushion,
  addPillow,
  addRoundedBox,
  addTube,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
  traceRectangle,
} from '../../parts';
import type { MeshBuilder, Point3, Range } from '../../parts';
import {
  addBedding,
  addCarcass,
  addDrawers,
  addLegs,
  addPosts,
  addSlab,
  addSlats,
  addSpindles,
  FRONT_DEPTH,
} from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { splitSeats } from '../layout';
import { addFacingRight } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

const HEADBOARD_DEPTH = 0.08;
const BEDDING_THICKNESS = 0.24;

/** Returns the height of the underside of the mattress. */
function getDeckHeight(height: number): number {
  return Math.min(0.32, height * 0.32);
}

function addMadeBed(mesh: MeshBuilder, { x, z, height, color }: ModelSpec, footInset = 0.015): void {
  const deck = getDeckHeight(height);
  addBedding(mesh, {
    x: insetRange(x, 0.01),
    y: [deck, deck + BEDDING_THICKNESS],
    z: insetRange(z, HEADBOARD_DEPTH, footInset),
    color,
  });
}

function addBedFrame(mesh: MeshBuilder, { x, z, height }: ModelSpec, color: string): void {
  const deck = getDeckHeight(height);
  addLegs(mesh, {
    x: insetRange(x, 0.04),
    z: insetRange(z, 0.04),
    height: deck * 0.5,
    radius: 0.034,
    color: darkenColor(color, 0.2),
  });
  addRoundedBox(mesh, { x, y: [deck * 0.42, deck + 0.02], z: insetRange(z, 0.02, 0), radius: 0.018, color });
}

function buildBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height } = spec;
  addBedFrame(mesh, spec, COLORS.oak);
  addCushion(mesh, {
    x,
    y: [getDeckHeight(height) * 0.6, height],
    z: takeStart(z, HEADBOARD_DEPTH),
    radius: 0.05,
    color: COLORS.sand,
  });
  addMadeBed(mesh, spec);
}

function buildUpholsteredBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  for (const channel of splitRange(x, countParts(x, 0.25, 12))) {
    addRoundedBox(mesh, {
      x: channel,
      y: [0.04, height],
      z: takeStart(z, 0.12),
      radius: 0.04,
      color,
      darkening: 0.4,
    });
  }
  addLegs(mesh, {
    x: insetRange(x, 0.08),
    z: insetRange(z, 0.06),
    height: 0.06,
    radius: 0.035,
    color: COLORS.walnut,
  });
  addCushion(mesh, {
    x: insetRange(x, 0.03),
    y: [0.05, getDeckHeight(height) + 0.04],
    z: insetRange(z, 0.06, 0),
    radius: 0.05,
    color,
  });
  addMadeBed(mesh, { ...spec, x: insetRange(x, 0.06), z: insetRange(z, 0.04), color: COLORS.sand });
}

function buildStorageBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height } = spec;
  const base: Range = [0, getDeckHeight(height) + 0.02];
  const drawers = { y: insetRange(base, 0.03), color: COLORS.linen, rowCount: 1 };
  const face = addCarcass(mesh, {
    x: insetRange(x, FRONT_DEPTH),
    y: base,
    z: insetRange(z, HEADBOARD_DEPTH, 0),
    color: COLORS.oak,
  });
  addDrawers(mesh, { ...drawers, x: insetRange(x, 0.08), face });
  mesh.addSymmetric(() =>
    addFacingRight(mesh, spec, (side) =>
      addDrawers(mesh, { ...drawers, x: insetRange(side.x, 0.08, 0.4), face: side.z[1] - FRONT_DEPTH }),
    ),
  );
  addRoundedBox(mesh, {
    x: insetRange(x, 0.02),
    y,
    z: takeStart(z, HEADBOARD_DEPTH),
    radius: 0.015,
    color: COLORS.oak,
  });
  addMadeBed(mesh, { ...spec, x: insetRange(x, 0.03) }, FRONT_DEPTH);
}

function buildFourPosterBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height } = spec;
  const thickness = 0.055;
  const color = COLORS.walnut;
  const inner = { x: insetRange(x, thickness), z: insetRange(z, thickness) };
  const canopy = takeEnd(y, thickness);
  addPosts(mesh, { x, y: [0, canopy[0]], z, thickness, color });
  addSlab(mesh, { x, y: canopy, z, color, holes: [traceRectangle(inner.x, inner.z)] });
  addBox(mesh, {
    x: insetRange(x, 0.012),
    y: [0.16, getDeckHeight(height) + 0.02],
    z: insetRange(z, 0.012),
    color,
  });
  addBox(mesh, { x: inner.x, y: [0.3, height * 0.55], z: [z[0] + 0.022, inner.z[0]], color });
  mesh.addSymmetric(() =>
    addSlats(mesh, {
      x: takeEnd(insetRange(x, 0.012), 0.03),
      y: [0.36, canopy[0]],
      z: takeStart(inner.z, 0.3),
      along: 'z',
      pitch: 0.075,
      gap: 0.006,
      color: COLORS.white,
    }),
  );
  addMadeBed(mesh, { ...spec, x: insetRange(x, 0.04) }, thickness);
}

function addMetalBedEnd(mesh: MeshBuilder, x: Range, height: number, z: number): void {
  const color = COLORS.charcoal;
  const [left, right] = insetRange(x, 0.018);
  const top = height - 0.018;
  const path: Point3[] = [
    [left, 0, z],
    [left, top - 0.14, z],
    [left + 0.04, top - 0.04, z],
    [left + 0.14, top, z],
    [right - 0.14, top, z],
    [right - 0.04, top - 0.04, z],
    [right, top - 0.14, z],
    [right, 0, z],
  ];
  addTube(mesh, { path, radius: 0.018, color, isOpen: true });
  addSpindles(mesh, { x: insetRange(x, 0.08), y: [0.25, top], z, pitch: 0.14, radius: 0.01, color });
}

function buildMetalBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height } = spec;
  const deck = getDeckHeight(height);
  addMetalBedEnd(mesh, x, height, z[0] + 0.018);
  addMetalBedEnd(mesh, x, height * 0.7, z[1] - 0.018);
  addBox(mesh, {
    x: insetRange(x, 0.015),
    y: [deck - 0.08, deck + 0.01],
    z: insetRange(z, 0.01),
    color: COLORS.charcoal,
  });
  addMadeBed(mesh, spec, 0.05);
}

function buildFuton(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const deck = Math.max(0.07, height - 0.35);
  addBox(mesh, { x: insetRange(x, 0.15), y: [0, deck / 2], z: insetRange(z, 0.15), color: COLORS.walnut });
  addSlats(mesh, { x, y: [deck / 2, deck], z, along: 'z', pitch: 0.16, gap: 0.025, color: COLORS.oak });
  addBedding(mesh, {
    x: insetRange(x, 0.14),
    y: [deck, deck + 0.15],
    z: insetRange(z, 0.1),
    color,
    hasCushions: false,
  });
}

function buildDaybed(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const inner = insetRange(x, 0.05);
  const deck = height * 0.4;
  const seatHeight = deck + 0.16;
  const face = addCarcass(mesh, {
    x: inner,
    y: [0.03, deck],
    z: insetRange(z, 0.04, 0),
    color: COLORS.white,
  });
  addDrawers(mesh, {
    x: insetRange(inner, 0.02),
    y: [0.05, deck - 0.03],
    face,
    color: COLORS.white,
    rowCount: 1,
  });
  addSlats(mesh, {
    x: inner,
    y: [0.03, height - 0.04],
    z: takeStart(z, 0.04),
    along: 'x',
    pitch: 0.14,
    gap: 0.008,
    color: COLORS.white,
  });
  addBox(mesh, { x, y: [height - 0.04, height], z: takeStart(z, 0.06), color: COLORS.white });
  for (const end of takeEnds(x, 0.05))
    addBox(mesh, { x: end, y: [0, height - 0.04], z: insetRange(z, 0, 0.02), color: COLORS.white });
  addCushion(mesh, { x: inner, y: [deck, seatHeight], z: insetRange(z, 0.04, 0.02), color });
  const pillowHeight = Math.min(0.4, height - seatHeight);
  splitSeats(inner).forEach((seat, index) =>
    addPillow(mesh, {
      position: [getCenter(seat), seatHeight + pillowHeight * 0.45, z[0] + 0.18],
      width: getLength(seat) * 0.92,
      height: pillowHeight,
      pitch: -24,
      color: getAccentColor(index + 1),
    }),
  );
}

export const BED_MODELS: ModelFamily = {
  fullShadow: {
    bed: buildBed,
    bedUpholstered: buildUpholsteredBed,
    bedStorage: buildStorageBed,
    bedFourPoster: buildFourPosterBed,
    bedMetal: buildMetalBed,
    bedFuton: buildFuton,
    daybed: buildDaybed,
  },
};
