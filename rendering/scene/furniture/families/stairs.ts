import {
  addBox,
  addCylinder,
  addPrism,
  addRoundedBox,
  addTube,
  countParts,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
} from '../../parts';
import type { MeshBuilder, Point2, Point3, Range } from '../../parts';
import { addDisc, addSpindles } from '../assemblies';
import { COLORS } from '../colors';
import { mirrorModel } from '../model';
import type { ModelBuilder, ModelFamily, ModelSpec } from '../model';
import {
  layOutHalfTurnStairs,
  layOutQuarterTurnStairs,
  layOutSpiralStairs,
  layOutStraightStairs,
} from '../stairLayout';
import type { StairLayout } from '../stairLayout';

const TREAD_THICKNESS = 0.04;
const HANDRAIL_HEIGHT = 0.88;
const HANDRAIL_RADIUS = 0.022;
/** Height of the body under a closed tread, in risers. */
const BODY_RISER_COUNT = 2.2;

/** Adds the treads and their railings. A handrail levels off at the top of the box, where the floor above begins. */
function addStairs(
  mesh: MeshBuilder,
  { treads, railings }: StairLayout,
  { height, color }: ModelSpec,
  isClosed: boolean,
): void {
  const rise = height / treads.length;
  const thickness = Math.min(TREAD_THICKNESS, rise / 2);
  treads.forEach((outline, index) => {
    const top = rise * (index + 1);
    addPrism(mesh, { axis: 'y', range: [top - thickness, top], outline, color });
    if (isClosed)
      addPrism(mesh, {
        axis: 'y',
        range: [Math.max(0, top - rise * BODY_RISER_COUNT), top - thickness],
        outline,
        color: COLORS.white,
        darkening: 0.12,
      });
  });
  const railingColor = isClosed ? COLORS.white : COLORS.charcoal;
  for (const railing of railings) {
    const path = railing
      .slice(0, -1)
      .map(([x, z], index): Point3 => [
        x,
        Math.min(rise * (index + 1) + HANDRAIL_HEIGHT, height - HANDRAIL_RADIUS),
        z,
      ]);
    addTube(mesh, {
      path,
      radius: HANDRAIL_RADIUS,
      color: isClosed ? color : railingColor,
      segmentCount: 5,
      darkening: 0,
    });
    path.forEach((top, index) => {
      const radius = index === 0 ? HANDRAIL_RADIUS : 0.013;
      addCylinder(mesh, {
        from: [top[0], rise * (index + 1), top[2]],
        to: top,
        radius,
        color: railingColor,
        segmentCount: 4,
        isOpen: true,
      });
    });
  }
}

function createClosedStairsBuilder(layOutStairs: (x: Range, z: Range) => StairLayout): ModelBuilder {
  return (mesh, spec) => addStairs(mesh, layOutStairs(spec.x, spec.z), spec, true);
}

function buildOpenStairs(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height } = spec;
  const layout = layOutStraightStairs(x, z);
  const count = layout.treads.length;
  const getStepCorner = (column: number, row: number): Point2 => [
    interpolateRange(z, 1 - column / count),
    Math.max(0, (height * row) / count - TREAD_THICKNESS),
  ];
  const steps = layout.treads.flatMap((_, index) => [
    getStepCorner(index + 0.25, index),
    getStepCorner(index + 0.25, index + 1),
  ]);
  const outline = [
    ...steps,
    getStepCorner(count, count),
    getStepCorner(count, count - 1.2),
    getStepCorner(1.4, 0),
  ];
  addStairs(mesh, layout, spec, false);
  addPrism(mesh, { axis: 'x', range: spanAround(0, 0.12), outline, color: COLORS.charcoal });
}

function buildSpiralStairs(mesh: MeshBuilder, spec: ModelSpec): void {
  addStairs(mesh, layOutSpiralStairs(spec.x, spec.z), spec, false);
  addDisc(mesh, {
    center: [0, 0, 0],
    radius: Math.min(spec.width, spec.depth) * 0.04,
    height: spec.height - 0.01,
    color: COLORS.charcoal,
    segmentCount: 8,
  });
}

/** A level balustrade that guards a stairwell. */
function buildRailing(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const handrail = takeEnd(y, HANDRAIL_RADIUS * 2);
  const baseRail = takeStart(y, 0.03);
  const balusters: Range = [baseRail[1], handrail[0]];
  addBox(mesh, { x, y: baseRail, z, color });
  addRoundedBox(mesh, { x, y: handrail, z: sliceRange(z, 0.12, 0.88), radius: 0.012, color });
  for (const post of takeEnds(insetRange(x, 0.01), 0.05))
    addBox(mesh, { x: post, y: balusters, z: sliceRange(z, 0.25, 0.75), color });
  for (const bay of splitRange(insetRange(x, 0.06), countParts(x, 1.5, 7))) {
    addSpindles(mesh, { x: bay, y: balusters, z: 0, pitch: 0.12, radius: 0.015, color: COLORS.white });
  }
}

export const STAIR_MODELS: ModelFamily = {
  noShadow: { stairRailing: buildRailing },
  lightShadow: {
    stairsStraight: createClosedStairsBuilder(layOutStraightStairs),
    stairsOpen: buildOpenStairs,
    stairsQuarterLeft: createClosedStairsBuilder(layOutQuarterTurnStairs),
    stairsQuarterRight: mirrorModel(createClosedStairsBuilder(layOutQuarterTurnStairs)),
    stairsHalfTurn: createClosedStairsBuilder(layOutHalfTurnStairs),
    stairsSpiral: buildSpiralStairs,
  },
};
