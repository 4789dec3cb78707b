import { toDegrees } from '@/domain/geometry/angle';
import {
  addBox,
  addCushion,
  addCylinder,
  addLathe,
  addPillow,
  addPrism,
  addRoundedBox,
  darkenColor,
  insetRange,
  interpolateRange,
  sliceRange,
  splitRange,
  getEvenPositions,
  traceArc,
  traceRibbon,
} from '../../parts';
import type { MeshBuilder, Point2, Range } from '../../parts';
import { addBand, addPole, addPosts, addRadially, addRail } from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

function buildSunLounger(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const deck = height * 0.38;
  const hinge = interpolateRange(z, 0.36);
  const pad = insetRange(x, 0.04);
  const run = hinge - z[0] - 0.05;
  const rise = height - deck - 0.1;
  const backLength = Math.hypot(run, rise);
  addPosts(mesh, { x, y: [0, deck - 0.06], z: insetRange(z, 0.15), thickness: 0.05, color: COLORS.tabletop });
  addBox(mesh, { x, y: [deck - 0.06, deck], z, color: COLORS.tabletop });
  for (const section of splitRange([hinge, z[1] - 0.02], 2))
    addCushion(mesh, { x: pad, y: [deck, deck + 0.07], z: section, color });
  addRoundedBox(mesh, {
    x: insetRange(pad, 0.08),
    y: [deck + 0.07, deck + 0.12],
    z: sliceRange(z, 0.8, 0.93),
    radius: 0.025,
    color: COLORS.white,
  });
  mesh.addTransformed({ pitch: toDegrees(Math.atan2(rise, run)), position: [0, deck, hinge] }, () => {
    addBox(mesh, { x: pad, y: [-0.025, 0], z: [-backLength, 0], color: COLORS.tabletop });
    addCushion(mesh, { x: pad, y: [0, 0.07], z: [-backLength, 0], color });
    addRoundedBox(mesh, {
      x: insetRange(pad, 0.1),
      y: [0.06, 0.13],
      z: [0.04 - backLength, 0.24 - backLength],
      radius: 0.035,
      color: COLORS.white,
    });
  });
}

/** Adds cloth in stripes across `x` that follows a `[z, y]` path. */
function addStripedCloth(mesh: MeshBuilder, x: Range, path: Point2[], color: string): void {
  splitRange(x, 5).forEach((stripe, index) =>
    addBand(mesh, { x: stripe, path, thickness: 0.012, color: index % 2 ? COLORS.white : color }),
  );
}

function addDeckchair(mesh: MeshBuilder, color: string): void {
  const timber = { thickness: 0.04, color: COLORS.oak };
  mesh.addSymmetric(() => {
    addBand(mesh, {
      ...timber,
      x: [0.255, 0.278],
      path: [
        [0.38, 0.01],
        [-0.44, 0.87],
      ],
    });
    addBand(mesh, {
      ...timber,
      x: [0.232, 0.255],
      path: [
        [-0.52, 0.02],
        [0.52, 0.36],
      ],
    });
    addBand(mesh, {
      ...timber,
      x: [0.278, 0.3],
      path: [
        [-0.38, 0.06],
        [-0.2, 0.62],
      ],
    });
  });
  for (const [z, y] of [
    [-0.42, 0.85],
    [0.5, 0.355],
    [-0.38, 0.07],
  ])
    addRail(mesh, { x: [-0.26, 0.26], y, z, radius: 0.016, color: COLORS.oak });
  addStripedCloth(
    mesh,
    [-0.225, 0.225],
    [
      [-0.42, 0.87],
      [-0.2, 0.52],
      [0, 0.31],
      [0.16, 0.25],
      [0.33, 0.28],
      [0.51, 0.375],
    ],
    color,
  );
}

function addHammock(mesh: MeshBuilder, color: string): void {
  const stand = traceArc({ center: [0, 1.7], radius: 1.62, angles: [202, 338], segmentCount: 10 });
  const cloth = traceArc({ center: [0, 1.95], radius: 1.55, angles: [236, 304], segmentCount: 6 });
  const [barX, barY] = cloth[cloth.length - 1];
  addPrism(mesh, {
    axis: 'z',
    range: [-0.04, 0.04],
    outline: traceRibbon(stand, 0.08),
    color: COLORS.tabletop,
  });
  mesh.addTransformed({ yaw: 90 }, () => addStripedCloth(mesh, [-0.42, 0.42], cloth, color));
  mesh.addSymmetric(() => {
    addBox(mesh, { x: [0.4, 0.5], y: [0, 0.11], z: [-0.5, 0.5], color: COLORS.tabletop });
    addCylinder(mesh, {
      from: [barX, barY, -0.44],
      to: [barX, barY, 0.44],
      radius: 0.018,
      color: COLORS.oak,
    });
    for (const z of getEvenPositions([-0.4, 0.4], 4))
      addCylinder(mesh, {
        from: [barX, barY, z],
        to: [1.47, 1.06, 0],
        radius: 0.007,
        color: COLORS.sand,
        segmentCount: 3,
        isOpen: true,
      });
  });
  addPillow(mesh, {
    position: [-0.62, 0.61, 0],
    width: 0.5,
    height: 0.3,
    pitch: -62,
    yaw: 90,
    color: COLORS.linen,
  });
}

function addParasol(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0.26, 0],
      [0.25, 0.06],
      [0.04, 0.09],
      [0.035, 0.3],
    ],
    color: COLORS.graphite,
  });
  addPole(mesh, { x: 0, y: [0.1, 2.35], z: 0, radius: 0.024, color: COLORS.tabletop });
  const [halfEdge, reach, rise] = [0.478, 1.155, 0.4];
  addRadially(mesh, 8, (index) => {
    const panelColor = index % 2 ? color : darkenColor(color, 0.1);
    mesh.addTransformed({ pitch: toDegrees(Math.atan2(rise, reach)), position: [0, 2.3, 0] }, () => {
      const length = Math.hypot(reach, rise);
      addPrism(mesh, {
        axis: 'y',
        range: [-0.01, 0],
        outline: [
          [0, 0],
          [halfEdge, length],
          [-halfEdge, length],
        ],
        color: panelColor,
      });
    });
    addBox(mesh, { x: [-halfEdge, halfEdge], y: [1.8, 1.9], z: [reach - 0.01, reach], color: panelColor });
  });
}

export const LOUNGER_MODELS: ModelFamily = {
  lightShadow: {
    sunLounger: buildSunLounger,
    deckchair: scaleToBox(addDeckchair),
  },
  faintShadow: { hammock: scaleToBox(addHammock), parasol: scaleToBox(addParasol) },
};
