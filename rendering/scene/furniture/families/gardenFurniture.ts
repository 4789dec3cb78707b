import { toDegrees } from '@/domain/geometry/angle';

import {
  addBox,
  addCushion,
  addCylinder,
  addLathe,
  addPillow,
  addPrism,
  addRoundedBox,
  addTube,
  darkenColor,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  spreadOver,
  takeEnd,
  takeEnds,
  takeStart,
  traceArc,
  traceRibbon,
  type Box,
  type MeshBuilder,
  type Point2,
  type Range,
} from '../../parts';
import { addBand, addDisc, addPole, addPosts, addRadially, addRail, addSlats } from '../assemblies';
import { COLORS } from '../colors';
import { splitSeats } from '../layout';
import { scaleToBox, type ModelFamily, type ModelSpec } from '../model';

function buildGardenTable(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const top = takeEnd(y, 0.03);
  const frameColor = darkenColor(color, 0.2);
  addSlats(mesh, { x, y: top, z, along: 'z', pitch: 0.11, gap: 0.018, color });
  addPosts(mesh, {
    x: insetRange(x, 0.06),
    y: [0, top[0]],
    z: insetRange(z, 0.04),
    thickness: 0.06,
    color: frameColor,
  });
  addBox(mesh, {
    x: insetRange(x, 0.072),
    y: [top[0] - 0.07, top[0]],
    z: insetRange(z, 0.052),
    color: darkenColor(color, 0.4),
  });
}

function addBistroTable(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0, 0.695],
      [0.325, 0.695],
      [0.325, 0.72],
      [0.305, 0.72],
      [0.3, 0.712],
      [0, 0.712],
    ],
    color,
    segmentCount: 22,
  });
  addRadially(mesh, 3, () =>
    addTube(mesh, {
      path: [
        [0, 0.7, 0.2],
        [0, 0.58, 0.08],
        [0, 0.4, 0.03],
        [0, 0.18, 0.1],
        [0, 0.04, 0.24],
        [0, 0.01, 0.3],
      ],
      radius: 0.011,
      color,
      segmentCount: 5,
    }),
  );
  addDisc(mesh, { center: [0, 0.38, 0], radius: 0.05, height: 0.03, color, segmentCount: 8 });
}

/** Adds the two arm frames of a timber seat. */
function addTimberArms(
  mesh: MeshBuilder,
  { x, z }: Box,
  armHeight: number,
  backHeight: number,
  color: string,
): void {
  mesh.addSymmetric(() => {
    const post = takeEnd(insetRange(x, 0.008), 0.045);
    addBox(mesh, { x: post, y: [0, armHeight], z: takeEnd(insetRange(z, 0.02), 0.045), color });
    addBox(mesh, { x: post, y: [0, backHeight], z: takeStart(z, 0.045), color });
    addBox(mesh, {
      x: takeEnd(x, 0.062),
      y: [armHeight, armHeight + 0.025],
      z: insetRange(z, 0.045, 0),
      color,
    });
  });
}

function buildSlattedSeat(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const seatHeight = height * 0.5;
  const inner = insetRange(x, 0.053);
  const back = takeStart(insetRange(z, 0.01), 0.022);
  addTimberArms(mesh, spec, height * 0.72, height, color);
  addBox(mesh, {
    x: insetRange(x, 0.02),
    y: [seatHeight - 0.075, seatHeight - 0.022],
    z: insetRange(z, 0.012, 0.032),
    color: darkenColor(color, 0.3),
  });
  addSlats(mesh, {
    x: inner,
    y: [seatHeight - 0.022, seatHeight],
    z: insetRange(z, 0.045, 0.01),
    along: 'z',
    pitch: 0.1,
    gap: 0.016,
    color,
  });
  addBox(mesh, { x: inner, y: [height - 0.07, height - 0.01], z: back, color });
  addSlats(mesh, {
    x: insetRange(inner, 0.025),
    y: [seatHeight - 0.022, height - 0.07],
    z: back,
    along: 'x',
    pitch: 0.1,
    gap: 0.045,
    color,
  });
}

function buildGardenSofa(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, height, color } = spec;
  const deck = height * 0.36;
  const inner = insetRange(x, 0.065);
  addTimberArms(mesh, spec, height * 0.72, height * 0.86, COLORS.tabletop);
  addBox(mesh, {
    x: insetRange(x, 0.02),
    y: [deck - 0.07, deck],
    z: insetRange(z, 0.012, 0.032),
    color: COLORS.tabletop,
  });
  addSlats(mesh, {
    x: insetRange(x, 0.053),
    y: [deck + 0.05, height * 0.86],
    z: takeStart(insetRange(z, 0.01), 0.022),
    along: 'y',
    pitch: 0.12,
    gap: 0.04,
    color: COLORS.tabletop,
  });
  for (const seat of splitSeats(inner)) {
    addCushion(mesh, { x: seat, y: [deck, deck + 0.13], z: insetRange(z, 0.04, 0.01), radius: 0.045, color });
    addCushion(mesh, { x: seat, y: [deck + 0.11, height], z: takeStart(insetRange(z, 0.035), 0.15), color });
  }
  addPillow(mesh, {
    position: [inner[0] + 0.22, deck + 0.27, z[0] + 0.27],
    width: 0.32,
    pitch: -22,
    yaw: 18,
    color: COLORS.sage,
  });
}

function buildPicnicTable(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const seat = spanAround(height * 0.58, 0.04);
  const frameColor = darkenColor(color, 0.15);
  const boards = { x, along: 'z', pitch: 0.13, gap: 0.014, color } as const;
  addSlats(mesh, { ...boards, y: takeEnd(y, 0.04), z: sliceRange(z, 0.25, 0.75) });
  for (const bench of takeEnds(z, getLength(z) * 0.17)) addSlats(mesh, { ...boards, y: seat, z: bench });
  mesh.addSymmetric(() => {
    const frame = x[1] * 0.72;
    addBox(mesh, {
      x: [frame, frame + 0.04],
      y: [seat[0] - 0.08, seat[0]],
      z: insetRange(z, 0.03),
      color: frameColor,
    });
    addBox(mesh, {
      x: [frame, frame + 0.04],
      y: [height - 0.11, height - 0.04],
      z: sliceRange(z, 0.27, 0.73),
      color: frameColor,
    });
    for (const side of z) {
      const outline: Point2[] = [
        [side * 0.62, 0],
        [side * 0.76, 0],
        [side * 0.34, height - 0.04],
        [side * 0.2, height - 0.04],
      ];
      addPrism(mesh, { axis: 'x', range: [frame - 0.04, frame], outline, color: frameColor });
    }
  });
}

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
    for (const z of spreadOver([-0.4, 0.4], 4))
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

export const GARDEN_FURNITURE_MODELS: ModelFamily = {
  lightShadow: {
    gardenTable: buildGardenTable,
    bistroTable: scaleToBox(addBistroTable),
    gardenChair: buildSlattedSeat,
    gardenBench: buildSlattedSeat,
    gardenSofa: buildGardenSofa,
    picnicTable: buildPicnicTable,
    sunLounger: buildSunLounger,
    deckchair: scaleToBox(addDeckchair),
    hammock: scaleToBox(addHammock),
    parasol: scaleToBox(addParasol),
  },
};
