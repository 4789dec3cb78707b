import {
  addBox,
  addCylinder,
  addEllipsoid,
  addLathe,
  addPrism,
  addTube,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  splitRange,
  getEvenPositions,
  traceRoundedRectangle,
} from '../../parts';
import type { Box, MeshBuilder } from '../../parts';
import {
  addBand,
  addDisc,
  addPanel,
  addPole,
  addSlab,
  addTowel,
  createDiscInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { traceIroningBoard } from '../layout';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

type Porthole = { rimColor: string; glassColor: string };

const WASHER_PORTHOLE: Porthole = { rimColor: COLORS.steel, glassColor: '#4C6A86' };
const DRYER_PORTHOLE: Porthole = { rimColor: COLORS.charcoal, glassColor: COLORS.pewter };

function addFrontLoader(
  mesh: MeshBuilder,
  { x, y, z, color }: Box & { color: string },
  { rimColor, glassColor }: Porthole,
): void {
  const body = insetRange(y, 0.015, 0);
  const face = z[1] - 0.04;
  const strip = sliceRange(body, 0.86, 0.96);
  const inlays = [
    createRectangleInlay(sliceRange(x, 0.06, 0.32), strip, COLORS.mist),
    createDiscInlay([0, getCenter(strip)], Math.min(0.036, getLength(strip) * 0.45), COLORS.pewter),
    createRectangleInlay(sliceRange(x, 0.66, 0.93), sliceRange(strip, 0.15, 0.85), COLORS.black),
    createRectangleInlay(insetRange(x, 0.01), sliceRange(body, 0.82, 0.828), COLORS.steel),
    createRectangleInlay(sliceRange(x, 0.76, 0.93), sliceRange(body, 0.03, 0.11), COLORS.mist),
  ];
  addBox(mesh, {
    x: insetRange(x, 0.03),
    y: [y[0], body[0]],
    z: insetRange(z, 0.06),
    color: COLORS.charcoal,
  });
  addPanel(mesh, { x, y: body, z: [z[0], face], cornerRadius: 0.015, color, inlays });
  const radius = Math.min(getLength(x) * 0.37, getLength(y) * 0.28);
  mesh.addTransformed({ pitch: 90, position: [0, interpolateRange(body, 0.46), face] }, () => {
    addLathe(mesh, {
      profile: [
        [radius, 0],
        [radius * 0.96, 0.03],
        [radius * 0.84, 0.04],
        [radius * 0.72, 0.02],
      ],
      color: rimColor,
      segmentCount: 18,
    });
    addLathe(mesh, {
      profile: [
        [radius * 0.72, 0.02],
        [radius * 0.45, 0.034],
        [0, 0.04],
      ],
      color: glassColor,
      segmentCount: 18,
      darkening: 0.6,
    });
  });
}

function buildLaundryTower(mesh: MeshBuilder, spec: ModelSpec): void {
  const [washer, dryer] = splitRange(spec.y, 2);
  addFrontLoader(mesh, { ...spec, y: washer }, WASHER_PORTHOLE);
  addFrontLoader(mesh, { ...spec, y: dryer }, DRYER_PORTHOLE);
}

function buildTopLoader(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const deck = height - 0.08;
  const controls = sliceRange(z, 0, 0.22);
  const pane = {
    outline: traceRoundedRectangle(sliceRange(x, 0.2, 0.8), sliceRange(z, 0.34, 0.78), 0.06),
    color: WASHER_PORTHOLE.glassColor,
  };
  const dial = createDiscInlay([x[1] * 0.5, deck + 0.04], 0.027, COLORS.pewter);
  addPanel(mesh, {
    x,
    y: [0, deck],
    z,
    color,
    inlays: [
      createRectangleInlay(insetRange(x, 0.01), [0.1, 0.108], COLORS.steel),
      createRectangleInlay(sliceRange(x, 0.1, 0.35), [0.02, 0.08], COLORS.mist),
    ],
  });
  addPanel(mesh, {
    x,
    y: [deck, height],
    z: controls,
    color,
    inlays: [
      dial,
      createRectangleInlay(sliceRange(x, 0.12, 0.52), [deck + 0.022, deck + 0.058], COLORS.black),
    ],
  });
  addSlab(mesh, {
    x: insetRange(x, 0.02),
    y: [deck, deck + 0.02],
    z: [controls[1] + 0.01, z[1] - 0.015],
    cornerRadius: 0.04,
    color: COLORS.steel,
    inlays: [pane],
  });
}

function addLaundryBasket(mesh: MeshBuilder, color: string): void {
  const shades = [color, darkenColor(color, 0.14)];
  const getRadius = (height: number) => 0.16 + height * 0.08;
  splitRange([0, 0.48], 8).forEach(([bottom, top], index) => {
    addLathe(mesh, {
      profile: [
        [getRadius(bottom), bottom],
        [getRadius(top) + 0.005, (bottom + top) / 2],
        [getRadius(top), top],
      ],
      color: shades[index % 2],
    });
  });
  addLathe(mesh, {
    profile: [
      [0.2, 0.46],
      [0.21, 0.52],
      [0.185, 0.52],
      [0, 0.46],
    ],
    color: COLORS.white,
  });
  addEllipsoid(mesh, { x: [-0.16, 0.06], y: [0.46, 0.6], z: [-0.14, 0.08], color: COLORS.blue });
  addEllipsoid(mesh, { x: [-0.03, 0.17], y: [0.46, 0.57], z: [-0.07, 0.13], color: COLORS.ochre });
  addBand(mesh, {
    x: [-0.09, 0.03],
    path: [
      [0.05, 0.53],
      [0.17, 0.54],
      [0.212, 0.51],
      [0.214, 0.34],
    ],
    thickness: 0.018,
    color: COLORS.clay,
  });
}

function buildDryingRack(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const deck = height * 0.86;
  const hinge = x[1] * 0.56;
  const wire = { radius: 0.009, color, segmentCount: 4 };
  const [back, front] = insetRange(z, 0.009);
  const tip = x[1] - 0.009;
  const lines = getEvenPositions([back, front], 5);
  for (const line of lines)
    addTube(mesh, {
      ...wire,
      path: [
        [-tip, height - 0.01, line],
        [-hinge, deck, line],
        [hinge, deck, line],
        [tip, height - 0.01, line],
      ],
    });
  mesh.addSymmetric(() => {
    addCylinder(mesh, { ...wire, from: [tip, height - 0.01, back], to: [tip, height - 0.01, front] });
    addCylinder(mesh, { ...wire, from: [hinge, deck, back], to: [hinge, deck, front] });
    for (const side of [back, front])
      addCylinder(mesh, { ...wire, radius: 0.012, from: [hinge, deck, side], to: [-hinge * 0.8, 0, side] });
  });
  const spans = [sliceRange(x, 0.25, 0.6), sliceRange(x, 0.48, 0.75), sliceRange(x, 0.27, 0.5)];
  spans.forEach((span, index) =>
    addTowel(mesh, {
      x: span,
      top: deck,
      z: lines[index + 1],
      length: deck * (0.5 - index * 0.06),
      color: getAccentColor(index * 2),
    }),
  );
}

function buildIroningBoard(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const top = height - 0.13;
  addPrism(mesh, { axis: 'y', range: [top - 0.035, top], outline: traceIroningBoard(x, z), color });
  const tube = { radius: 0.013, color: COLORS.steel };
  mesh.addSymmetric(() => {
    const foot = x[1] * 0.66;
    for (const side of [-0.05, 0.05])
      addCylinder(mesh, { ...tube, from: [-foot * 0.7, top - 0.03, side], to: [foot, 0.013, side] });
    addCylinder(mesh, { ...tube, from: [foot, 0.013, z[0]], to: [foot, 0.013, z[1]] });
  });
  mesh.addTransformed({ position: [x[1] * 0.5, top, 0] }, () => {
    addPrism(mesh, {
      axis: 'y',
      range: [0, 0.06],
      outline: traceIroningBoard([-0.13, 0.11], [-0.055, 0.055]),
      color: COLORS.white,
    });
    addTube(mesh, {
      path: [
        [-0.07, 0.05, 0],
        [-0.03, 0.112, 0],
        [0.07, 0.112, 0],
        [0.09, 0.05, 0],
      ],
      radius: 0.017,
      color: COLORS.clay,
    });
  });
}

function addWaterHeater(mesh: MeshBuilder, color: string): void {
  addDisc(mesh, { center: [0, 0, 0], radius: 0.25, height: 0.08, color: COLORS.graphite });
  addLathe(mesh, {
    profile: [
      [0.25, 0.07],
      [0.28, 0.12],
      [0.28, 1.28],
      [0.25, 1.35],
      [0.14, 1.39],
      [0, 1.4],
    ],
    color,
    segmentCount: 18,
  });
  addPole(mesh, { x: -0.08, y: [1.38, 1.5], z: 0.03, radius: 0.022, color: COLORS.clay });
  addPole(mesh, { x: 0.08, y: [1.38, 1.5], z: 0.03, radius: 0.022, color: COLORS.blue });
  addPanel(mesh, {
    x: [-0.09, 0.09],
    y: [0.22, 0.48],
    z: [0.25, 0.3],
    cornerRadius: 0.03,
    color: COLORS.graphite,
    inlays: [createDiscInlay([0, 0.38], 0.04, COLORS.mist)],
  });
  addPanel(mesh, {
    x: [-0.055, 0.055],
    y: [1.02, 1.13],
    z: [0.25, 0.295],
    cornerRadius: 0.05,
    color: COLORS.pewter,
    inlays: [createDiscInlay([0, 1.075], 0.036, COLORS.white)],
  });
}

export const LAUNDRY_MODELS: ModelFamily = {
  fullShadow: {
    washingMachine: (mesh, spec) => addFrontLoader(mesh, spec, WASHER_PORTHOLE),
    tumbleDryer: (mesh, spec) => addFrontLoader(mesh, spec, DRYER_PORTHOLE),
    laundryTower: buildLaundryTower,
    washingMachineTop: buildTopLoader,
  },
  lightShadow: {
    laundryBasket: scaleToBox(addLaundryBasket),
    dryingRack: buildDryingRack,
    ironingBoard: buildIroningBoard,
    waterHeater: scaleToBox(addWaterHeater),
  },
};
