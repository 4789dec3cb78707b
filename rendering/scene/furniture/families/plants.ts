import { mixColors } from '@/utils/mixColors';
import { clamp } from '@/utils/numbers';
import {
  addCylinder,
  addFace,
  addLathe,
  addLeaf,
  addShell,
  addTube,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  spanAround,
  splitRange,
  getEvenPositions,
  traceRectangle,
} from '../../parts';
import type { MeshBuilder, Point2, Point3 } from '../../parts';
import {
  addFlower,
  addFoliageClump,
  addPot,
  addRosette,
  getLeafColor,
  LEAF_TURN_DEGREES,
} from '../assemblies';
import { COLORS, getVariation } from '../colors';
import { getRingPoints } from '../layout';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

function addRubberPlant(mesh: MeshBuilder, color: string): void {
  addPot(mesh, { radius: 0.15, height: 0.28, color });
  addCylinder(mesh, {
    from: [0, 0.24, 0],
    to: [0, 1.08, 0],
    radius: 0.014,
    endRadius: 0.008,
    color: COLORS.walnut,
    segmentCount: 4,
    isOpen: true,
  });
  getEvenPositions([0, 1], 26).forEach((level, index) =>
    addLeaf(mesh, {
      base: [0, 0.44 + level * 0.62, 0],
      azimuth: index * LEAF_TURN_DEGREES,
      elevation: 32 + level * level * 48,
      droop: 48,
      length: 0.36 - level * 0.05,
      width: 0.19,
      color: getLeafColor(index),
    }),
  );
}

function addPalmFrond(mesh: MeshBuilder, height: number, reach: number, colorIndex: number): void {
  const getStemPoint = (fraction: number): Point3 => [
    0,
    0.3 + (height - 0.3) * Math.sin(fraction * 1.75),
    reach * fraction * fraction,
  ];
  addTube(mesh, {
    path: getEvenPositions([0, 1], 4).map(getStemPoint),
    radius: 0.009,
    endRadius: 0.004,
    color: COLORS.lime,
    segmentCount: 3,
    isOpen: true,
  });
  const leaflet = { width: 0.085, droop: 50, color: getLeafColor(colorIndex) };
  for (const fraction of getEvenPositions([0.5, 0.95], 3)) {
    for (const side of [-1, 1])
      addLeaf(mesh, {
        ...leaflet,
        base: getStemPoint(fraction),
        azimuth: side * (85 - fraction * 50),
        elevation: 60 - fraction * 55,
        length: 0.32,
      });
  }
  addLeaf(mesh, { ...leaflet, base: getStemPoint(1), azimuth: 0, elevation: 0, length: 0.24 });
}

function addPalm(mesh: MeshBuilder, color: string): void {
  addPot(mesh, { radius: 0.19, height: 0.34, color });
  getEvenPositions([0.85, 1.72], 8).forEach((height, index) =>
    mesh.addTransformed({ yaw: index * LEAF_TURN_DEGREES }, () =>
      addPalmFrond(mesh, height, 0.32 - index * 0.022, index),
    ),
  );
}

function addSnakePlant(mesh: MeshBuilder, color: string): void {
  addPot(mesh, { radius: 0.125, height: 0.22, color });
  addRosette(mesh, {
    base: [0, 0.16, 0],
    leafCount: 14,
    length: 0.7,
    width: 0.085,
    elevations: [70, 87],
    droop: -4,
  });
}

function addSmallPlant(mesh: MeshBuilder, color: string): void {
  addPot(mesh, { radius: 0.065, height: 0.11, color });
  addRosette(mesh, {
    base: [0, 0.1, 0],
    leafCount: 13,
    length: 0.19,
    width: 0.065,
    elevations: [55, 88],
    droop: 42,
  });
}

function addOliveTree(mesh: MeshBuilder, color: string): void {
  const wood = { color: COLORS.walnut, isOpen: true };
  const leafColors = [COLORS.olive, darkenColor(COLORS.olive, 0.22), lightenColor(COLORS.olive, 0.18)];
  addPot(mesh, { radius: 0.19, height: 0.36, color });
  addTube(mesh, {
    ...wood,
    path: [
      [0, 0.3, 0],
      [0.025, 0.6, 0],
      [-0.015, 0.9, 0.01],
      [0, 1.3, 0],
    ],
    radius: 0.028,
    endRadius: 0.012,
    segmentCount: 5,
  });
  getEvenPositions([0, 1], 11).forEach((level, index) =>
    mesh.addTransformed({ yaw: index * LEAF_TURN_DEGREES }, () => {
      const base: Point3 = [0, 1 + level * 0.5, 0.2 * Math.cos(level * 1.45)];
      addCylinder(mesh, {
        ...wood,
        from: [0, 0.8 + level * 0.4, 0],
        to: base,
        radius: 0.008,
        segmentCount: 3,
      });
      getEvenPositions([-10, 80], 6).forEach((elevation, leaf) =>
        addLeaf(mesh, {
          base,
          azimuth: leaf * LEAF_TURN_DEGREES,
          elevation,
          droop: 12,
          length: 0.22,
          width: 0.065,
          color: leafColors[(index + leaf) % 3],
        }),
      );
    }),
  );
}

function addVase(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0.04, 0],
      [0.07, 0.06],
      [0.068, 0.12],
      [0.03, 0.19],
      [0.036, 0.23],
      [0.028, 0.23],
      [0, 0.18],
    ],
    color,
    darkening: 0.3,
  });
  const petalColors = [COLORS.blush, COLORS.ochre, COLORS.clay];
  getRingPoints([-0.085, 0.085], [-0.085, 0.085], 6).forEach(([x, z], index) =>
    addFlower(mesh, {
      base: [0, 0.19, 0],
      head: [x, 0.36 + getVariation(index) * 0.08, z],
      color: petalColors[index % petalColors.length],
    }),
  );
  addRosette(mesh, {
    base: [0, 0.21, 0],
    leafCount: 6,
    length: 0.19,
    width: 0.04,
    elevations: [58, 80],
    droop: 35,
  });
}

function buildPlanter(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const rim = height * 0.52;
  const soil = rim - 0.03;
  const plantHeight = Math.min(0.5, height - soil);
  addShell(mesh, {
    x,
    z,
    cornerRadius: 0.04,
    segmentCount: 2,
    profile: [
      [0.04, 0],
      [0.015, rim - 0.04],
      [0, rim - 0.04],
      [0, rim],
      [0.03, rim],
      [0.03, soil],
    ],
    color,
    darkening: 0.3,
  });
  addFace(mesh, {
    axis: 'y',
    offset: soil,
    outline: traceRectangle(insetRange(x, 0.02), insetRange(z, 0.02)),
    color: COLORS.soil,
  });
  splitRange(insetRange(x, 0.06), countParts(x, 0.26, 8)).forEach((bay, index) => {
    const base: Point3 = [getCenter(bay), soil, 0];
    addRosette(mesh, { base, leafCount: 7, length: 0.26, width: 0.09, elevations: [62, 85], droop: 45 });
    getRingPoints(spanAround(base[0], 0.16), spanAround(0, 0.14), 3).forEach(([headX, headZ], flower) =>
      addFlower(mesh, {
        base,
        head: [headX, soil + plantHeight * (0.65 + flower * 0.12), headZ],
        color: index % 2 ? COLORS.ochre : COLORS.blush,
      }),
    );
  });
}

function buildHedge(mesh: MeshBuilder, { x, z, depth, height, color }: ModelSpec): void {
  splitRange(x, countParts(x, 0.4, 14)).forEach((bay, index) => {
    const radius = getLength(bay) * 0.68;
    const top = height * (0.92 + 0.08 * getVariation(index));
    const widths = [0.6, 0.92, 0.88, 1, 0.9, 0.94, 0.74, 0.42, 0];
    const levels = [0, 0.12, 0.28, 0.42, 0.58, 0.72, 0.88, 0.97, 1];
    const profile = widths.map((fraction, level): Point2 => [radius * fraction, top * levels[level]]);
    const center = clamp(getCenter(bay), x[0] + radius, x[1] - radius);
    mesh.addTransformed({ scale: [1, 1, depth / 2 / radius], position: [center, 0, getCenter(z)] }, () =>
      addLathe(mesh, {
        profile,
        color: mixColors(color, COLORS.lime, 0.2 + (index % 2) * 0.3),
        segmentCount: 8,
        darkening: 0.6,
      }),
    );
  });
}

function addTree(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0.16, 0],
      [0.1, 0.2],
      [0.075, 1.9],
    ],
    color: COLORS.walnut,
    segmentCount: 7,
  });
  getEvenPositions([0, 1], 13).forEach((level, index) =>
    mesh.addTransformed({ yaw: index * LEAF_TURN_DEGREES }, () => {
      const center: Point3 = [0, 1.9 + level * 1, 0.74 * Math.sqrt(1 - level * level)];
      if (index < 3)
        addCylinder(mesh, {
          from: [0, 1.1, 0],
          to: center,
          radius: 0.05,
          endRadius: 0.03,
          color: COLORS.walnut,
          segmentCount: 4,
          isOpen: true,
        });
      addFoliageClump(mesh, { center, radius: 0.46 + getVariation(index) * 0.12, color, index });
    }),
  );
}

export const PLANT_MODELS: ModelFamily = {
  fullShadow: { planter: buildPlanter, hedge: buildHedge },
  faintShadow: {
    plantRubber: scaleToBox(addRubberPlant),
    plantPalm: scaleToBox(addPalm),
    plantSnake: scaleToBox(addSnakePlant),
    plantOlive: scaleToBox(addOliveTree),
    plantSmall: scaleToBox(addSmallPlant),
    vase: scaleToBox(addVase),
    tree: scaleToBox(addTree),
  },
};
