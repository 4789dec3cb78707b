import {
  addBox,
  addCylinder,
  addPillow,
  addPrism,
  addRoundedBox,
  addShell,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnd,
  takeEnds,
  takeStart,
  traceArc,
  traceRibbon,
} from '../../parts';
import type { Box, MeshBuilder, Range } from '../../parts';
import { addBand, addBasin, addBedding, addPosts, addSlab, addSpindles } from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

const POST_THICKNESS = 0.05;
const LADDER_DEPTH = 0.07;

function addBarredSide(mesh: MeshBuilder, x: Range, y: Range, z: Range, color: string): void {
  for (const rail of takeEnds(y, 0.04)) addBox(mesh, { x, y: rail, z, color });
  addSpindles(mesh, { x, y: insetRange(y, 0.04), z: getCenter(z), pitch: 0.085, radius: 0.012, color });
}

function addBabyBedding(mesh: MeshBuilder, { x, y, z }: Box, cornerRadius = 0.03): void {
  addSlab(mesh, { x, y, z, cornerRadius, color: COLORS.white });
  addRoundedBox(mesh, {
    x: sliceRange(x, 0.4, 0.88),
    y: [y[1] - 0.01, y[1] + 0.03],
    z: insetRange(z, 0.03),
    radius: 0.02,
    color: COLORS.sage,
  });
  addPillow(mesh, {
    position: [interpolateRange(x, 0.22), y[1] + 0.025, 0],
    width: 0.18,
    height: getLength(z) * 0.55,
    thickness: 0.07,
    pitch: -90,
    color: COLORS.blush,
  });
}

function buildCot(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const sides: Range = [height * 0.24, height - 0.02];
  const inner = { x: insetRange(x, 0.04), z: insetRange(z, 0.04) };
  addPosts(mesh, { x, y, z, thickness: 0.04, color: COLORS.oak });
  for (const side of takeEnds(insetRange(z, 0.01), 0.022)) addBarredSide(mesh, inner.x, sides, side, color);
  for (const end of takeEnds(insetRange(x, 0.01), 0.022))
    addBox(mesh, { x: end, y: sides, z: inner.z, color });
  addBabyBedding(mesh, { ...inner, y: [sides[0] + 0.02, sides[0] + 0.18] });
}

function addCradle(mesh: MeshBuilder, color: string): void {
  const rocker = traceArc({ center: [0, 0.62], radius: 0.6, angles: [245, 295], segmentCount: 4 });
  mesh.addSymmetric(() => {
    addBand(mesh, { x: [0.26, 0.29], path: rocker, thickness: 0.04, color: COLORS.oak });
    for (const side of [-1, 1])
      addCylinder(mesh, {
        from: [0.275, 0.05, side * 0.18],
        to: [0.25, 0.42, side * 0.1],
        radius: 0.015,
        color: COLORS.oak,
      });
  });
  addBasin(mesh, {
    x: [-0.45, 0.45],
    y: [0.38, 0.62],
    z: [-0.24, 0.24],
    color: COLORS.wicker,
    cornerRadius: 0.23,
    taper: 0.06,
  });
  addShell(mesh, {
    x: [-0.46, 0.46],
    z: [-0.25, 0.25],
    cornerRadius: 0.24,
    segmentCount: 4,
    profile: [
      [0.005, 0.56],
      [0, 0.63],
      [0.04, 0.63],
      [0.05, 0.52],
    ],
    color,
  });
  addBabyBedding(mesh, { x: [-0.41, 0.41], y: [0.5, 0.54], z: [-0.2, 0.2] }, 0.19);
  const hood = traceArc({
    center: [0, 0.62],
    radius: 0.225,
    radiusV: 0.19,
    angles: [0, 180],
    segmentCount: 8,
  });
  addBand(mesh, { x: [-0.36, -0.16], path: hood, thickness: 0.016, color });
  addPrism(mesh, { axis: 'x', range: [-0.375, -0.36], outline: hood, color: darkenColor(color, 0.1) });
}

/** Adds side rails, a made mattress and two end boards between the corner posts of `x` and `z`. */
function addBerth(
  mesh: MeshBuilder,
  { x, z, deck, color, frameColor }: { x: Range; z: Range; deck: number; color: string; frameColor: string },
): void {
  addBox(mesh, {
    x: insetRange(x, 0.012),
    y: [deck - 0.1, deck + 0.02],
    z: insetRange(z, 0.012),
    color: frameColor,
  });
  addBedding(mesh, {
    x: insetRange(x, 0.04),
    y: [deck, deck + 0.16],
    z: insetRange(z, POST_THICKNESS),
    color,
    hasCushions: false,
  });
  for (const end of takeEnds(insetRange(z, 0.012), 0.025))
    addBox(mesh, {
      x: insetRange(x, POST_THICKNESS),
      y: [deck + 0.12, deck + 0.26],
      z: end,
      color: frameColor,
    });
}

function addGuardRails(
  mesh: MeshBuilder,
  x: Range,
  y: Range,
  z: Range,
  openFraction: number,
  color: string,
): void {
  const [left, right] = takeEnds(insetRange(x, 0.012), 0.022);
  const span = insetRange(z, POST_THICKNESS);
  const guard = sliceRange(span, 0, 1 - openFraction);
  addBox(mesh, { x: left, y, z: span, color });
  addBox(mesh, { x: right, y, z: guard, color });
  addBox(mesh, { x: right, y: [y[1] - 0.25, y[0]], z: takeEnd(guard, 0.05), color });
}

function buildToddlerBed(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const deck = Math.max(0.12, height - 0.38);
  addPosts(mesh, { x, y: [0, deck + 0.28], z, thickness: POST_THICKNESS, color: COLORS.oak });
  addBerth(mesh, { x, z, deck, color, frameColor: COLORS.white });
  const crest = traceArc({
    center: [0, deck + 0.26],
    radius: x[1] - POST_THICKNESS,
    radiusV: height - deck - 0.26,
    angles: [0, 180],
    segmentCount: 8,
  });
  addPrism(mesh, {
    axis: 'z',
    range: takeStart(insetRange(z, 0.012), 0.025),
    outline: crest,
    color: COLORS.white,
    darkening: 0,
  });
  addGuardRails(mesh, x, [deck + 0.19, deck + 0.26], z, 0.45, COLORS.white);
}

function buildHouseBed(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const eaves = height * 0.68;
  const ridge = height - 0.03;
  const eavesX = x[1] - POST_THICKNESS / 2;
  addPosts(mesh, { x, y: [0, eaves], z, thickness: POST_THICKNESS, color: COLORS.oak });
  addBerth(mesh, { x, z, deck: 0.18, color, frameColor: COLORS.oak });
  for (const range of takeEnds(z, POST_THICKNESS)) {
    addPrism(mesh, {
      axis: 'z',
      range,
      outline: traceRibbon(
        [
          [-eavesX, eaves - 0.015],
          [0, ridge],
          [eavesX, eaves - 0.015],
        ],
        0.06,
      ),
      color: COLORS.oak,
    });
  }
  for (const [beamX, beamY] of [
    [-eavesX, eaves - 0.025],
    [0, ridge],
    [eavesX, eaves - 0.025],
  ]) {
    addBox(mesh, {
      x: spanAround(beamX, 0.04),
      y: spanAround(beamY, 0.04),
      z: insetRange(z, POST_THICKNESS),
      color: COLORS.oak,
    });
  }
  splitRange(insetRange(z, 0.1), countParts(z, 0.22, 12), 0.03).forEach(([start, end], index) => {
    const top = eaves - 0.045;
    addPrism(mesh, {
      axis: 'x',
      range: spanAround(eavesX, 0.01),
      outline: [
        [start, top],
        [end, top],
        [(start + end) / 2, top - 0.17],
      ],
      color: getAccentColor(index),
    });
  });
}

/** Adds posts, an upper berth and its ladder, and returns the width that the frame takes. */
function addHighBed(
  mesh: MeshBuilder,
  { x: fullX, y, z, height, color }: ModelSpec,
  frameColor: string,
): Range {
  const x = insetRange(fullX, 0, LADDER_DEPTH);
  const deck = height - 0.36;
  const ladder = { x: [x[1], fullX[1]] as const, z: sliceRange(z, 0.66, 0.88) };
  addPosts(mesh, { x, y, z, thickness: POST_THICKNESS, color: frameColor });
  addBerth(mesh, { x, z, deck, color, frameColor });
  addGuardRails(mesh, x, [deck + 0.2, deck + 0.28], z, 0.34, frameColor);
  for (const stile of takeEnds(ladder.z, 0.03))
    addBox(mesh, { x: insetRange(ladder.x, -0.012, 0), y: [0, deck + 0.28], z: stile, color: COLORS.oak });
  for (const level of getEvenPositions([0.26, deck - 0.08], countParts(y, 0.4, 12))) {
    addBox(mesh, {
      x: ladder.x,
      y: spanAround(level, 0.03),
      z: insetRange(ladder.z, 0.03),
      color: COLORS.oak,
    });
  }
  return x;
}

function buildBunkBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const x = addHighBed(mesh, spec, COLORS.white);
  addBerth(mesh, { x, z: spec.z, deck: spec.height * 0.15, color: COLORS.ochre, frameColor: COLORS.white });
}

function buildLoftBed(mesh: MeshBuilder, spec: ModelSpec): void {
  const { z, height } = spec;
  const x = addHighBed(mesh, spec, COLORS.oak);
  const brace = spanAround(height * 0.3, 0.07);
  addBox(mesh, {
    x: takeStart(insetRange(x, 0.012), 0.025),
    y: brace,
    z: insetRange(z, POST_THICKNESS),
    color: COLORS.oak,
  });
  for (const end of takeEnds(insetRange(z, 0.012), 0.025))
    addBox(mesh, { x: insetRange(x, POST_THICKNESS), y: brace, z: end, color: COLORS.oak });
}

export const CHILDRENS_BED_MODELS: ModelFamily = {
  fullShadow: { bedToddler: buildToddlerBed, bedHouse: buildHouseBed, bunkBed: buildBunkBed },
  lightShadow: { cot: buildCot, cradle: scaleToBox(addCradle), loftBed: buildLoftBed },
};
