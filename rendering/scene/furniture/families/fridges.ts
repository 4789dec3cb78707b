import { mixColors } from '@/utils/mixColors';
import {
  addBox,
  addOpenBox,
  addRoundedBox,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  traceCircle,
} from '../../parts';
import type { Box, Inlay, MeshBuilder, Point2, Range } from '../../parts';
import {
  addPanel,
  APPLIANCE_FOOT_HEIGHT,
  createDiscInlay,
  createRectangleInlay,
  createStripeInlays,
} from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

const DOOR_THICKNESS = 0.045;
const GRIP_DEPTH = 0.035;

/** Adds the body of a fridge, and returns the depth range of its doors. */
function addFridgeBody(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): Range {
  const doors = takeEnd(insetRange(z, 0, GRIP_DEPTH), DOOR_THICKNESS);
  addBox(mesh, {
    x: insetRange(x, 0.02),
    y: [0, APPLIANCE_FOOT_HEIGHT],
    z: [z[0], doors[0]],
    color: COLORS.charcoal,
  });
  addBox(mesh, {
    x,
    y: [APPLIANCE_FOOT_HEIGHT, height],
    z: [z[0], doors[0] - 0.012],
    color: darkenColor(color, 0.05),
  });
  addOpenBox(mesh, {
    x: insetRange(x, 0.012),
    y: [APPLIANCE_FOOT_HEIGHT, height - 0.012],
    z: [doors[0] - 0.012, doors[1] - 0.014],
    color: COLORS.graphite,
  });
  return doors;
}

function addFridgeDoor(
  mesh: MeshBuilder,
  door: Box & { color: string; inlays?: Inlay[] },
  grip: { x: number; y: Range },
): void {
  addPanel(mesh, { ...door, cornerRadius: 0.015, darkening: 0.14 });
  addBox(mesh, {
    x: spanAround(grip.x, 0.022),
    y: grip.y,
    z: [door.z[1], door.z[1] + GRIP_DEPTH],
    color: COLORS.charcoal,
  });
}

function buildFridgeFreezer(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, height, color } = spec;
  const z = addFridgeBody(mesh, spec);
  const freezer: Range = [APPLIANCE_FOOT_HEIGHT, height * 0.37];
  const fridge: Range = [freezer[1] + 0.02, height];
  const notes = [
    createRectangleInlay(sliceRange(x, 0.42, 0.62), sliceRange(fridge, 0.6, 0.73), COLORS.white),
    createRectangleInlay(sliceRange(x, 0.67, 0.82), sliceRange(fridge, 0.54, 0.62), COLORS.ochre),
  ];
  addFridgeDoor(mesh, { x, y: freezer, z, color }, { x: x[0] + 0.06, y: sliceRange(freezer, 0.52, 0.93) });
  addFridgeDoor(
    mesh,
    { x, y: fridge, z, color, inlays: notes },
    { x: x[0] + 0.06, y: sliceRange(fridge, 0.05, 0.42) },
  );
}

function buildAmericanFridge(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, height, color } = spec;
  const z = addFridgeBody(mesh, spec);
  const y: Range = [APPLIANCE_FOOT_HEIGHT, height];
  const [left, right] = splitRange(x, 2, 0.024);
  const recess = createRectangleInlay(
    sliceRange(left, 0.28, 0.62),
    sliceRange(y, 0.52, 0.63),
    COLORS.graphite,
  );
  const dispenser = createRectangleInlay(
    sliceRange(left, 0.22, 0.68),
    sliceRange(y, 0.5, 0.7),
    COLORS.black,
    [recess],
  );
  addFridgeDoor(
    mesh,
    { x: left, y, z, color, inlays: [dispenser] },
    { x: left[1] - 0.045, y: sliceRange(y, 0.36, 0.78) },
  );
  addFridgeDoor(mesh, { x: right, y, z, color }, { x: right[0] + 0.045, y: sliceRange(y, 0.36, 0.78) });
}

/** Returns the three crossed bars of a snowflake badge. */
function createSnowflakeInlay(center: Point2, radius: number): Inlay {
  const star = traceCircle(center, radius * 0.78, 18).map(([u, v], index): Point2 => {
    const fraction = index % 3 === 0 ? 0.25 : 1;
    return [center[0] + (u - center[0]) * fraction, center[1] + (v - center[1]) * fraction];
  });
  return createDiscInlay(center, radius, COLORS.blue, [{ outline: star, color: COLORS.white }]);
}

function buildUnderCounterFridge(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, height, color } = spec;
  const z = addFridgeBody(mesh, spec);
  const y: Range = [APPLIANCE_FOOT_HEIGHT, height];
  const inlays = [createSnowflakeInlay([x[1] - 0.11, height - 0.12], 0.06)];
  addFridgeDoor(mesh, { x, y, z, color, inlays }, { x: x[0] + 0.06, y: sliceRange(y, 0.55, 0.92) });
}

function buildChestFreezer(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const body = insetRange(z, 0, 0.03);
  const lid = takeEnd(y, 0.07);
  const vent = createStripeInlays([x[1] - 0.28, x[1] - 0.07], [0.09, 0.21], 4, COLORS.pewter);
  addBox(mesh, {
    x: insetRange(x, 0.012),
    y: [0, lid[0]],
    z: insetRange(body, 0.012),
    color: COLORS.graphite,
  });
  addPanel(mesh, {
    x,
    y: [0.03, lid[0] - 0.016],
    z: body,
    color,
    inlays: [...vent, createSnowflakeInlay([x[0] + 0.16, lid[0] - 0.16], 0.07)],
  });
  addRoundedBox(mesh, { x, y: lid, z: body, radius: 0.02, color });
  addBox(mesh, {
    x: spanAround(0, 0.3),
    y: spanAround(lid[0] + 0.015, 0.035),
    z: [body[1], z[1]],
    color: COLORS.pewter,
  });
}

function buildWineCooler(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, height, color } = spec;
  const z = addFridgeBody(mesh, spec);
  const y: Range = [APPLIANCE_FOOT_HEIGHT, height];
  const pane = { x: insetRange(x, 0.04), y: insetRange(y, 0.04) };
  const rack = insetRange(pane.x, 0.008);
  const contents = splitRange(insetRange(pane.y, 0.01), countParts(pane.y, 0.14, 6)).flatMap((row) => [
    createRectangleInlay(rack, sliceRange(row, 0, 0.2), COLORS.oak),
    ...splitRange(rack, countParts(rack, 0.1, 4)).map((slot, index) =>
      createDiscInlay(
        [getCenter(slot), interpolateRange(row, 0.56)],
        Math.min(0.029, getLength(row) * 0.3),
        index % 2 ? '#9C4A50' : COLORS.olive,
      ),
    ),
  ]);
  const inlays = [createRectangleInlay(pane.x, pane.y, COLORS.black, contents)];
  addFridgeDoor(
    mesh,
    { x, y, z, color: mixColors(color, COLORS.steel, 0.5), inlays },
    { x: x[0] + 0.02, y: sliceRange(y, 0.45, 0.9) },
  );
}

export const FRIDGE_MODELS: ModelFamily = {
  fullShadow: {
    fridgeFreezer: buildFridgeFreezer,
    fridgeAmerican: buildAmericanFridge,
    fridgeUnderCounter: buildUnderCounterFridge,
    chestFreezer: buildChestFreezer,
    wineCooler: buildWineCooler,
  },
};
