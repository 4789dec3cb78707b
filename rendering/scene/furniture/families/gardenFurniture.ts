import {
  addBox,
  addCushion,
  addLathe,
  addPillow,
  addPrism,
  addTube,
  darkenColor,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  takeEnd,
  takeEnds,
  takeStart,
} from '../../parts';
import type { Box, MeshBuilder, Point2 } from '../../parts';
import { addDisc, addPosts, addRadially, addSlats } from '../assemblies';
import { COLORS } from '../colors';
import { splitSeats } from '../layout';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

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

export const GARDEN_FURNITURE_MODELS: ModelFamily = {
  lightShadow: {
    gardenTable: buildGardenTable,
    bistroTable: scaleToBox(addBistroTable),
    gardenChair: buildSlattedSeat,
    gardenBench: buildSlattedSeat,
    gardenSofa: buildGardenSofa,
    picnicTable: buildPicnicTable,
  },
};
