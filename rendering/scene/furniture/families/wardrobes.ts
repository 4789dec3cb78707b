import { mixColors } from '@/utils/mixColors';
import {
  addBox,
  addCushion,
  addCylinder,
  addLathe,
  addRoundedBox,
  addTube,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
} from '../../parts';
import type { Box, MeshBuilder, Point3, Range } from '../../parts';
import {
  addCarcass,
  addDoors,
  addDrawers,
  addFrame,
  addHangingClothes,
  addMirrorGlass,
  addPlinth,
  addPole,
  addRadially,
  addRail,
  addShelfCase,
  addSlats,
  fillCells,
  fillWithBasket,
  fillWithLinen,
} from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import { countDoors } from '../layout';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

const PLINTH_HEIGHT = 0.06;

function buildWardrobe(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [PLINTH_HEIGHT, height];
  const face = addCarcass(mesh, { x, y, z, color });
  const fronts = { x: insetRange(x, 0.022), face, color: mixColors(color, COLORS.linen, 0.55) };
  const drawerTop = PLINTH_HEIGHT + 0.26;
  addPlinth(mesh, { x, z, height: PLINTH_HEIGHT, color: darkenColor(color, 0.35) });
  addDoors(mesh, { ...fronts, y: [drawerTop, height - 0.025], handleLength: 0.3 });
  addDrawers(mesh, {
    ...fronts,
    y: [PLINTH_HEIGHT + 0.02, drawerTop],
    rowCount: 1,
    columnCount: countDoors(fronts.x),
  });
}

function buildSlidingWardrobe(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, color } = spec;
  const face = addCarcass(mesh, spec);
  const opening = { x: insetRange(x, 0.025), y: insetRange(y, 0.025) };
  addFrame(mesh, { x, y, z: [face, z[1]], border: 0.025, color });
  splitRange(opening.x, Math.max(2, countParts(x, 0.9, 8))).forEach((door, index) => {
    const track: Range = index % 2 ? [face, face + 0.02] : [face + 0.02, face + 0.04];
    const leaf = { x: insetRange(door, 0.02), y: insetRange(opening.y, 0.02) };
    addFrame(mesh, { x: door, y: opening.y, z: track, border: 0.02, color: COLORS.graphite });
    if (index % 2) addMirrorGlass(mesh, { ...leaf, offset: face + 0.012 });
    else
      addSlats(mesh, {
        ...leaf,
        z: track,
        along: 'y',
        pitch: 0.55,
        gap: 0.008,
        maxCount: 5,
        color: lightenColor(color, 0.25),
      });
  });
}

function addClothesOnRail(mesh: MeshBuilder, { x, y, z }: Box, color: string): void {
  addRail(mesh, { x, y: y[1], z: getCenter(z), radius: 0.013, color });
  addHangingClothes(mesh, { x: insetRange(x, 0.07), y, z: insetRange(z, 0.02) });
}

function buildOpenWardrobe(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const hanging = sliceRange(x, 0, 0.64);
  const shelves = addShelfCase(mesh, { x: [hanging[1], x[1]], y, z, color, columnCount: 1 });
  fillCells(mesh, shelves, [fillWithBasket, fillWithLinen, fillWithLinen]);
  const [bay] = addShelfCase(mesh, { x: hanging, y, z, color, rowCount: 1, columnCount: 1 });
  addClothesOnRail(mesh, { ...bay, y: insetRange(bay.y, 0.35, 0.22) }, COLORS.steel);
  fillWithBasket(mesh, bay, 1);
}

function buildClothesRail(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const top = height - 0.013;
  mesh.addSymmetric(() => {
    const side = x[1] - 0.013;
    addTube(mesh, {
      path: [
        [side, 0, z[0] + 0.013],
        [side, top, 0],
      ],
      radius: 0.013,
      color,
    });
    addTube(mesh, {
      path: [
        [side, 0, z[1] - 0.013],
        [side, top, 0],
      ],
      radius: 0.013,
      color,
    });
  });
  addBox(mesh, { x: insetRange(x, 0.013), y: [0.14, 0.16], z: insetRange(z, 0.03), color: COLORS.oak });
  addClothesOnRail(mesh, { x: insetRange(x, 0.013), y: [0.4, top], z }, color);
}

/** Adds a coat that hangs flat from a hook at `top`. */
function addCoat(
  mesh: MeshBuilder,
  { top, length, color }: { top: Point3; length: number; color: string },
): void {
  mesh.addTransformed({ position: top, scale: [1, length, 0.45] }, () => {
    addLathe(mesh, {
      profile: [
        [0, -1],
        [0.135, -1],
        [0.12, -0.3],
        [0.1, -0.14],
        [0.03, -0.04],
        [0, 0],
      ],
      color,
      segmentCount: 8,
      darkening: 0.3,
    });
    mesh.addSymmetric(() =>
      addCylinder(mesh, {
        from: [0.085, -0.17, 0.04],
        to: [0.125, -0.74, 0.08],
        radius: 0.042,
        color: darkenColor(color, 0.1),
        segmentCount: 5,
      }),
    );
  });
}

function addCoatStand(mesh: MeshBuilder, color: string): void {
  addPole(mesh, { x: 0, y: [0.25, 1.78], z: 0, radius: 0.022, color });
  addRadially(mesh, 4, () => {
    addCylinder(mesh, { from: [0, 0.4, 0], to: [0, 0, 0.24], radius: 0.018, endRadius: 0.013, color });
    addTube(mesh, {
      path: [
        [0, 1.55, 0],
        [0, 1.63, 0.13],
        [0, 1.76, 0.18],
      ],
      radius: 0.012,
      color,
      segmentCount: 5,
    });
  });
  addCoat(mesh, { top: [0, 1.63, 0.12], length: 0.9, color: COLORS.ochre });
  addLathe(mesh, {
    center: [0.14, 1.72, 0],
    profile: [
      [0, 0],
      [0.12, 0],
      [0.07, 0.02],
      [0.06, 0.08],
      [0, 0.09],
    ],
    color: COLORS.blue,
    segmentCount: 10,
  });
}

function buildCoatRack(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const hookHeight = height - 0.09;
  addBox(mesh, { x, y: takeEnd(y, 0.022), z, color });
  addBox(mesh, { x, y: [height - 0.14, height - 0.022], z: takeStart(z, 0.02), color });
  splitRange(insetRange(x, 0.1), countParts(x, 0.16, 11)).forEach((slot, index) => {
    const center = getCenter(slot);
    addCylinder(mesh, {
      from: [center, hookHeight, z[0]],
      to: [center, hookHeight + 0.02, z[0] + 0.09],
      radius: 0.011,
      color: COLORS.charcoal,
    });
    if (index % 3 === 2) return;
    addCoat(mesh, {
      top: [center, hookHeight, z[0] + 0.062 + (index % 2) * 0.02],
      length: hookHeight * (index % 3 ? 0.8 : 1),
      color: getAccentColor(index * 2),
    });
  });
}

function buildHallBench(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const cushion = takeEnd(y, 0.06);
  addCushion(mesh, {
    x: insetRange(x, 0.01),
    y: cushion,
    z: insetRange(z, 0.01),
    radius: 0.03,
    color: COLORS.sage,
  });
  const cells = addShelfCase(mesh, {
    x,
    y: [0, cushion[0] + 0.005],
    z,
    color,
    rowCount: 2,
    columnCount: countDoors(x),
  });
  fillCells(mesh, cells, [fillWithShoes]);
}

function fillWithShoes(mesh: MeshBuilder, cell: Box, index: number): void {
  const y = takeStart(cell.y, Math.min(0.075, getLength(cell.y) * 0.7));
  for (const x of splitRange(spanAround(getCenter(cell.x), 0.21), 2, 0.02)) {
    addRoundedBox(mesh, {
      x,
      y,
      z: insetRange(cell.z, 0.04, 0.015),
      radius: 0.035,
      color: getAccentColor(index * 2),
    });
  }
}

export const WARDROBE_MODELS: ModelFamily = {
  fullShadow: {
    wardrobe: buildWardrobe,
    wardrobeSliding: buildSlidingWardrobe,
    wardrobeOpen: buildOpenWardrobe,
    hallBench: buildHallBench,
  },
  lightShadow: { clothesRail: buildClothesRail, coatStand: scaleToBox(addCoatStand) },
  noShadow: { coatRack: buildCoatRack },
};
