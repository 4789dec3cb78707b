import {
  addBox,
  addCylinder,
  addLathe,
  addPrism,
  addRoundedBox,
  addTube,
  countParts,
  getCenter,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnd,
  takeEnds,
  traceArc,
  traceRibbon,
} from '../../parts';
import type { MeshBuilder, Point2, Range } from '../../parts';
import {
  addCarcass,
  addCastors,
  addDoors,
  addFlames,
  addFoliageClump,
  addHandle,
  addPanel,
  addPole,
  addPosts,
  addRadially,
  addRail,
  addSlats,
  CASTOR_HEIGHT,
  createDiscInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

function buildPergola(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const frame = { x: insetRange(x, 0.12), z: insetRange(z, 0.12) };
  const rafters = takeEnd(y, 0.1);
  const beams: Range = [rafters[0] - 0.14, rafters[0]];
  addPosts(mesh, { ...frame, y: [0, beams[0]], thickness: 0.1, color });
  for (const beam of takeEnds(frame.z, 0.1)) {
    addBox(mesh, { x, y: beams, z: beam, color });
    const brace: Point2[] = [
      [frame.x[1] - 0.05, beams[0] - 0.4],
      [frame.x[1] - 0.48, beams[0] + 0.03],
    ];
    mesh.addSymmetric(() =>
      addPrism(mesh, { axis: 'z', range: insetRange(beam, 0.02), outline: traceRibbon(brace, 0.06), color }),
    );
  }
  for (const rafter of getEvenPositions(insetRange(frame.x, 0.05), countParts(x, 0.36, 14) + 1))
    addBox(mesh, { x: spanAround(rafter, 0.05), y: rafters, z, color: lightenColor(color, 0.1) });
  getEvenPositions([0.3, 0.92], 7).forEach((level, index) =>
    addFoliageClump(mesh, {
      center: [
        frame.x[0] + 0.05 + (index % 2) * 0.06 + (index === 6 ? 0.25 : 0),
        height * level,
        frame.z[1] - 0.05,
      ],
      radius: 0.12 + index * 0.007,
      color: COLORS.leaf,
      index,
    }),
  );
}

function addBarbecue(mesh: MeshBuilder, color: string): void {
  const cabinet = { x: [-0.32, 0.32], y: [CASTOR_HEIGHT - 0.01, 0.76] } as const;
  const face = addCarcass(mesh, { ...cabinet, z: [-0.26, 0.27], color });
  const knobs = getEvenPositions([-0.22, 0.22], 4).map((x) =>
    createDiscInlay([x, 0.82], 0.026, COLORS.black),
  );
  addCastors(mesh, cabinet.x, [-0.26, face]);
  addDoors(mesh, { ...cabinet, face, color, count: 2, handleAt: 'top', handleColor: COLORS.steel });
  addPanel(mesh, { x: [-0.33, 0.33], y: [0.76, 0.88], z: [-0.28, 0.27], color: COLORS.steel, inlays: knobs });
  addPrism(mesh, {
    axis: 'x',
    range: [-0.32, 0.32],
    outline: traceArc({
      center: [-0.02, 0.88],
      radius: 0.26,
      radiusV: 0.27,
      angles: [0, 180],
      segmentCount: 7,
    }),
    color: lightenColor(color, 0.08),
  });
  addTube(mesh, {
    path: [
      [-0.24, 0.97, 0.21],
      [-0.23, 0.97, 0.28],
      [0.23, 0.97, 0.28],
      [0.24, 0.97, 0.21],
    ],
    radius: 0.015,
    color: COLORS.steel,
  });
  mesh.addSymmetric(() =>
    addSlats(mesh, {
      x: [0.33, 0.625],
      y: [0.84, 0.875],
      z: [-0.22, 0.22],
      along: 'z',
      pitch: 0.11,
      gap: 0.012,
      color: COLORS.oak,
    }),
  );
}

function addFirePit(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0.2, 0],
      [0.15, 0.1],
      [0.29, 0.17],
      [0.375, 0.3],
      [0.355, 0.3],
      [0.3, 0.22],
      [0, 0.2],
    ],
    color,
    segmentCount: 18,
  });
  addRadially(mesh, 5, () =>
    addCylinder(mesh, {
      from: [0, 0.25, 0.26],
      to: [0.03, 0.33, 0.04],
      radius: 0.034,
      color: COLORS.tabletop,
    }),
  );
  addFlames(mesh, [0, 0.28, 0], 0.24);
}

function buildShed(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const walls = { x: insetRange(x, 0.1), z: insetRange(z, 0.1) };
  const eaves = height * 0.76;
  const front = walls.z[1];
  addSlats(mesh, { ...walls, y: [0, eaves], along: 'y', pitch: 0.14, gap: 0, maxCount: 14, color });
  addPrism(mesh, {
    axis: 'z',
    range: walls.z,
    outline: [
      [walls.x[0], eaves],
      [walls.x[1], eaves],
      [0, height - 0.08],
    ],
    color,
  });
  addPrism(mesh, {
    axis: 'z',
    range: z,
    outline: traceRibbon(
      [
        [x[0] + 0.015, eaves - 0.02],
        [0, height - 0.04],
        [x[1] - 0.015, eaves - 0.02],
      ],
      0.08,
    ),
    color: COLORS.graphite,
  });
  addPosts(mesh, {
    x: insetRange(walls.x, -0.015),
    y: [0, eaves],
    z: insetRange(walls.z, -0.015),
    thickness: 0.07,
    color: COLORS.white,
  });
  const door = { x: sliceRange(walls.x, 0.12, 0.5), y: [0.02, eaves - 0.04] as const };
  const planks = splitRange(insetRange(door.x, 0.05), 4, 0.012).map((plank) =>
    createRectangleInlay(plank, insetRange(door.y, 0.05), COLORS.oak),
  );
  addPanel(mesh, { ...door, z: [front, front + 0.024], color: COLORS.white, inlays: planks });
  addHandle(mesh, spanAround(door.x[1] - 0.1, 0.025), sliceRange(door.y, 0.48, 0.58), { face: front });
  const window = { x: sliceRange(walls.x, 0.6, 0.88), y: sliceRange(door.y, 0.55, 0.9) };
  const panes = splitRange(insetRange(window.x, 0.04), 2, 0.025).flatMap((u) =>
    splitRange(insetRange(window.y, 0.04), 2, 0.025).map((v) => createRectangleInlay(u, v, COLORS.glass)),
  );
  addPanel(mesh, { ...window, z: [front, front + 0.024], color: COLORS.white, inlays: panes });
}

function buildSwing(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const beam = height - 0.045;
  addRail(mesh, { x, y: beam, z: 0, radius: 0.045, color });
  mesh.addSymmetric(() => {
    const end = x[1] - 0.05;
    for (const foot of insetRange(z, 0.04))
      addCylinder(mesh, { from: [end, 0, foot], to: [end - 0.04, beam, 0], radius: 0.04, color });
    addCylinder(mesh, {
      from: [end - 0.016, beam * 0.4, z[0] * 0.58],
      to: [end - 0.016, beam * 0.4, z[1] * 0.58],
      radius: 0.028,
      color,
    });
  });
  splitRange(insetRange(x, 0.2), countParts(x, 1.1, 5)).forEach((bay, index) => {
    const seat = spanAround(getCenter(bay), 0.45);
    const seatHeight = height * 0.22;
    addRoundedBox(mesh, {
      x: seat,
      y: spanAround(seatHeight, 0.04),
      z: spanAround(0, 0.2),
      radius: 0.015,
      color: getAccentColor(index * 2),
    });
    for (const rope of insetRange(seat, 0.03))
      addPole(mesh, { x: rope, y: [seatHeight, beam], z: 0, radius: 0.009, color: COLORS.graphite });
  });
}

export const GARDEN_STRUCTURE_MODELS: ModelFamily = {
  fullShadow: { gardenShed: buildShed },
  lightShadow: {
    barbecueGas: scaleToBox(addBarbecue),
    firePit: scaleToBox(addFirePit),
  },
  faintShadow: { pergola: buildPergola, swing: buildSwing },
};
