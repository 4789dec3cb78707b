import { mixColors } from '@/utils/mixColors';

import {
  addCylinder,
  addEllipsoid,
  addFace,
  addLathe,
  addLeaf,
  addRoundedBox,
  addShell,
  addTube,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  spanAround,
  splitRange,
  spreadOver,
  traceRectangle,
  type MeshBuilder,
  type Point3,
} from '../../parts';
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
import { scaleToBox, type ModelFamily, type ModelSpec } from '../model';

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
  spreadOver([0, 1], 26).forEach((level, index) =>
    addLeaf(mesh, {
      base: [0, 0.44 + level * 0.62, 0],
      azimuth: index * LEAF_TURN_DEGREES,
      elevation: 32 + level * level * 48,
      droop: 48,
      length: 0.34 - level * 0.05,
      width: 0.17,
      color: getLeafColor(index),
    }),
  );
}

function addPalmFrond(mesh: MeshBuilder, height: number, reach: number, colorIndex: number): void {
  const getStemPoint = (share: number): Point3 => [
    0,
    0.3 + (height - 0.3) * Math.sin(share * 1.75),
    reach * share * share,
  ];
  addTube(mesh, {
    path: spreadOver([0, 1], 4).map(getStemPoint),
    radius: 0.009,
    endRadius: 0.004,
    color: COLORS.lime,
    segmentCount: 3,
    isOpen: true,
  });
  const leaflet = { width: 0.062, droop: 50, color: getLeafColor(colorIndex) };
  for (const share of spreadOver([0.5, 0.95], 3)) {
    for (const side of [-1, 1])
      addLeaf(mesh, {
        ...leaflet,
        base: getStemPoint(share),
        azimuth: side * (85 - share * 50),
        elevation: 60 - share * 55,
        length: 0.32,
      });
  }
  addLeaf(mesh, { ...leaflet, base: getStemPoint(1), azimuth: 0, elevation: 0, length: 0.24 });
}

function addPalm(mesh: MeshBuilder, color: string): void {
  addPot(mesh, { radius: 0.19, height: 0.34, color });
  spreadOver([0.85, 1.72], 8).forEach((height, index) =>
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
  addPot(mesh, { radius: 0.19, height: 0.36, color });
  addTube(mesh, {
    path: [
      [0, 0.3, 0],
      [0.025, 0.6, 0],
      [-0.015, 0.9, 0.01],
      [0, 1.3, 0],
    ],
    radius: 0.028,
    endRadius: 0.014,
    color: COLORS.walnut,
    segmentCount: 5,
    isOpen: true,
  });
  spreadOver([0, 1], 9).forEach((level, index) =>
    mesh.addTransformed({ yaw: index * LEAF_TURN_DEGREES }, () => {
      const center: Point3 = [0, 1.08 + level * 0.44, 0.23 * Math.cos(level * 1.5)];
      addCylinder(mesh, {
        from: [0, 0.85 + level * 0.3, 0],
        to: center,
        radius: 0.009,
        color: COLORS.walnut,
        segmentCount: 3,
        isOpen: true,
      });
      addFoliageClump(mesh, { center, radius: 0.135, color: COLORS.olive, index });
      for (const azimuth of [-65, 0, 65])
        addLeaf(mesh, {
          base: center,
          azimuth,
          elevation: 50 - Math.abs(azimuth) * 0.7,
          droop: 15,
          length: 0.23,
          width: 0.05,
          color: COLORS.olive,
        });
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
  addRoundedBox(mesh, {
    x: insetRange(x, 0.05),
    y: [0, height - 0.06],
    z: insetRange(z, depth * 0.1),
    radius: 0.12,
    color: darkenColor(color, 0.12),
    darkening: 0.5,
  });
  splitRange(x, countParts(x, 0.4, 12)).forEach((bay, column) =>
    splitRange([0, height], 3).forEach((y, row) => {
      const shade = mixColors(color, COLORS.lime, row * 0.16 + getVariation(column * 3 + row) * 0.22);
      const overlap = getLength(y) * 0.25;
      const clump = {
        x: [Math.max(x[0], bay[0] - 0.1), Math.min(x[1], bay[1] + 0.1)],
        y: [Math.max(0, y[0] - overlap), y[1]],
      } as const;
      addEllipsoid(mesh, { ...clump, z, color: shade, darkening: 0.4 });
    }),
  );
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
  spreadOver([0, 1], 13).forEach((level, index) =>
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
  lightShadow: {
    plantRubber: scaleToBox(addRubberPlant),
    plantPalm: scaleToBox(addPalm),
    plantSnake: scaleToBox(addSnakePlant),
    plantOlive: scaleToBox(addOliveTree),
    plantSmall: scaleToBox(addSmallPlant),
    vase: scaleToBox(addVase),
    tree: scaleToBox(addTree),
  },
};
