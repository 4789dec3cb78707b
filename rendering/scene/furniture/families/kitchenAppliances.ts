import { mixColors } from '@/utils/mixColors';
import {
  addBox,
  addCylinder,
  addFrustum,
  addLathe,
  addOpenBox,
  addRoundedBox,
  countParts,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeStart,
} from '../../parts';
import type { MeshBuilder, Point2, Range } from '../../parts';
import {
  addCarcass,
  addDisc,
  addDrawers,
  addHandle,
  addOvenFront,
  addPanel,
  addPlinth,
  APPLIANCE_FOOT_HEIGHT,
  createDiscInlay,
  createRectangleInlay,
  KITCHEN_PLINTH_HEIGHT,
} from '../assemblies';
import { COLORS } from '../colors';
import { countDoors, getBurners } from '../layout';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

function buildCooker(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [APPLIANCE_FOOT_HEIGHT, height - 0.03];
  const face = addCarcass(mesh, { x, y, z, color });
  const hob = { x: insetRange(x, 0.02), z: [z[0] + 0.04, face] as const };
  addPlinth(mesh, { x: insetRange(x, 0.02), z, height: APPLIANCE_FOOT_HEIGHT, color: COLORS.black });
  addOpenBox(mesh, { x, y: [y[1], height], z: takeStart(z, 0.03), color });
  addDrawers(mesh, {
    x,
    y: sliceRange(y, 0, 0.22),
    face,
    color,
    handleColor: COLORS.steel,
    rowCount: 1,
    columnCount: countDoors(x),
  });
  for (const oven of splitRange(x, countParts(x, 0.55, 4)))
    addOvenFront(mesh, {
      x: oven,
      y: sliceRange(y, 0.22, 1),
      face,
      color: mixColors(color, COLORS.steel, 0.25),
    });
  addOpenBox(mesh, { ...hob, y: [y[1], y[1] + 0.01], color: COLORS.steel });
  for (const {
    center: [u, v],
    radius,
  } of getBurners(hob.x, hob.z)) {
    const grate = { y: [y[1] + 0.01, height] as const, color: COLORS.black };
    addLathe(mesh, {
      center: [u, grate.y[0], v],
      profile: [
        [radius * 0.6, 0],
        [radius * 0.5, 0.01],
        [0, 0.01],
      ],
      color: COLORS.graphite,
      segmentCount: 8,
    });
    addOpenBox(mesh, { ...grate, x: spanAround(u, radius * 2), z: spanAround(v, 0.012) });
    addOpenBox(mesh, { ...grate, x: spanAround(u, 0.012), z: spanAround(v, radius * 2) });
  }
}

function buildDishwasher(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [KITCHEN_PLINTH_HEIGHT, height];
  const face = addCarcass(mesh, { x, y, z, color });
  const strip = sliceRange(y, 0.86, 0.98);
  const buttons = getEvenPositions(sliceRange(x, 0.6, 0.88), 4).map((center) =>
    createDiscInlay([center, getCenter(strip)], 0.011, COLORS.mist),
  );
  const display = createRectangleInlay(sliceRange(x, 0.1, 0.34), sliceRange(strip, 0.3, 0.7), COLORS.water);
  const plateRadius = Math.min(getLength(x), getLength(y)) * 0.13;
  const plateCenter: Point2 = [0, interpolateRange(y, 0.4)];
  const badge = createDiscInlay(plateCenter, plateRadius, COLORS.white, [
    createDiscInlay(plateCenter, plateRadius * 0.6, COLORS.water),
  ]);
  addPlinth(mesh, { x, z, height: y[0], color: COLORS.charcoal });
  addPanel(mesh, {
    x,
    y,
    z: [face, face + 0.024],
    color,
    inlays: [
      createRectangleInlay(insetRange(x, 0.012), strip, COLORS.charcoal, [display, ...buttons]),
      badge,
    ],
  });
  addHandle(mesh, insetRange(x, 0.06), spanAround(interpolateRange(y, 0.78), 0.022), { face });
}

/** Adds a canopy under a flue that stands at `flueZ`. */
function addHood(mesh: MeshBuilder, { x, z, height, color }: ModelSpec, flueZ: Range): void {
  const flueX = spanAround(0, Math.min(0.26, getLength(x) * 0.45));
  const canopyTop = Math.min(0.26, height * 0.4);
  const buttons = getEvenPositions([-0.06, 0.06], 4).map((center) =>
    createDiscInlay([center, 0.025], 0.009, COLORS.mist),
  );
  addPanel(mesh, { x, y: [0, 0.05], z, color: COLORS.graphite, inlays: buttons });
  addFrustum(mesh, { bottom: { x, z }, top: { x: flueX, z: flueZ }, y: [0.05, canopyTop], color });
  addBox(mesh, {
    x: flueX,
    y: [canopyTop, height],
    z: flueZ,
    color: lightenColor(color, 0.2),
    darkening: 0.15,
  });
}

function addMicrowave(mesh: MeshBuilder, color: string): void {
  const door = createRectangleInlay([-0.225, 0.11], [0.03, 0.265], COLORS.black, [
    createRectangleInlay([-0.19, 0.05], [0.07, 0.225], COLORS.graphite),
  ]);
  const controls = [
    createRectangleInlay([0.135, 0.215], [0.215, 0.25], COLORS.black),
    createDiscInlay([0.175, 0.155], 0.026, COLORS.charcoal),
    createDiscInlay([0.175, 0.08], 0.026, COLORS.charcoal),
  ];
  addBox(mesh, { x: [-0.21, 0.21], y: [0, 0.012], z: [-0.15, 0.13], color: COLORS.black });
  addPanel(mesh, {
    x: [-0.24, 0.24],
    y: [0.012, 0.28],
    z: [-0.18, 0.16],
    cornerRadius: 0.012,
    color,
    inlays: [door, ...controls],
  });
  addBox(mesh, { x: [0.075, 0.092], y: [0.06, 0.235], z: [0.16, 0.18], color: COLORS.mist });
}

function addCoffeeMachine(mesh: MeshBuilder, color: string): void {
  const x: Range = [-0.13, 0.13];
  const gauge = createDiscInlay([0, 0.305], 0.028, COLORS.steel, [
    createDiscInlay([0, 0.305], 0.02, COLORS.white),
  ]);
  const buttons = [-0.075, 0.075].map((center) => createDiscInlay([center, 0.305], 0.013, COLORS.steel));
  addRoundedBox(mesh, { x, y: [0, 0.045], z: [-0.18, 0.15], radius: 0.012, color });
  addBox(mesh, { x: [-0.11, 0.11], y: [0.045, 0.056], z: [0, 0.135], color: COLORS.steel });
  addBox(mesh, { x, y: [0.04, 0.25], z: [-0.18, -0.01], color, darkening: 0.35 });
  addPanel(mesh, {
    x,
    y: [0.245, 0.36],
    z: [-0.18, 0.1],
    cornerRadius: 0.02,
    color,
    inlays: [gauge, ...buttons],
  });
  addDisc(mesh, {
    center: [0, 0.185, 0.055],
    radius: 0.036,
    height: 0.06,
    color: COLORS.steel,
    segmentCount: 8,
  });
  addCylinder(mesh, { from: [0, 0.2, 0.08], to: [-0.04, 0.195, 0.18], radius: 0.011, color: COLORS.black });
  addLathe(mesh, {
    center: [0, 0.056, 0.065],
    profile: [
      [0.022, 0],
      [0.038, 0.065],
      [0.033, 0.065],
      [0, 0.04],
    ],
    color: COLORS.white,
    segmentCount: 10,
  });
}

function addPedalBin(mesh: MeshBuilder, color: string): void {
  addDisc(mesh, { center: [0, 0, 0], radius: 0.16, height: 0.04, color: COLORS.charcoal, segmentCount: 16 });
  addLathe(mesh, {
    profile: [
      [0.153, 0.04],
      [0.153, 0.57],
    ],
    color,
    segmentCount: 16,
    darkening: 0.3,
  });
  addDisc(mesh, {
    center: [0, 0.565, 0],
    radius: 0.158,
    height: 0.018,
    color: COLORS.charcoal,
    segmentCount: 16,
  });
  addLathe(mesh, {
    profile: [
      [0.16, 0.583],
      [0.155, 0.612],
      [0.1, 0.64],
      [0, 0.65],
    ],
    color,
    segmentCount: 16,
  });
  addRoundedBox(mesh, {
    x: [-0.05, 0.05],
    y: [0.02, 0.04],
    z: [0.13, 0.21],
    radius: 0.008,
    color: COLORS.pewter,
  });
}

export const KITCHEN_APPLIANCE_MODELS: ModelFamily = {
  fullShadow: { cooker: buildCooker, rangeCooker: buildCooker, dishwasher: buildDishwasher },
  lightShadow: {
    microwave: scaleToBox(addMicrowave),
    coffeeMachine: scaleToBox(addCoffeeMachine),
    pedalBin: scaleToBox(addPedalBin),
  },
  noShadow: {
    cookerHood: (mesh, spec) => addHood(mesh, spec, sliceRange(spec.z, 0, 0.5)),
    islandHood: (mesh, spec) => addHood(mesh, spec, sliceRange(spec.z, 0.28, 0.72)),
  },
};
