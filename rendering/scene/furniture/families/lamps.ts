import { mixColors } from '@/utils/mixColors';

import {
  addBox,
  addCylinder,
  addEllipsoid,
  addLathe,
  addPrism,
  addTube,
  countParts,
  getCenter,
  getLength,
  spanAround,
  splitRange,
  takeEnd,
  traceArc,
  type MeshBuilder,
  type Outline,
  type Point2,
  type Point3,
} from '../../parts';
import { addBall, addDisc, addPanel, addPole, addRadially } from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox, type ModelFamily, type ModelSpec } from '../model';

const SHADE_SEGMENT_COUNT = 18;
const LIT_GLASS_COLOR = '#FFDFA3';
const GLOW = { color: COLORS.glow, material: 'unlit', darkening: 0.12 } as const;

type Shade = { center: Point3; radius: number; height: number; color: string };

/** Adds a fabric shade, lit from within, that stands on `center`. */
function addFabricShade(mesh: MeshBuilder, { center, radius, height, color }: Shade, taper = 0.68): void {
  const topRadius = radius * taper;
  addLathe(mesh, {
    center,
    profile: [
      [radius, 0],
      [topRadius, height],
    ],
    color: mixColors(color, LIT_GLASS_COLOR, 0.45),
    material: 'unlit',
    segmentCount: SHADE_SEGMENT_COUNT,
  });
  addLathe(mesh, {
    ...GLOW,
    center,
    profile: [
      [0, 0],
      [radius, 0],
    ],
    segmentCount: SHADE_SEGMENT_COUNT,
  });
  addLathe(mesh, {
    ...GLOW,
    center,
    profile: [
      [topRadius, height],
      [0, height],
    ],
    segmentCount: SHADE_SEGMENT_COUNT,
  });
}

/** Adds an opaque dome with a glowing underside, whose rim lies at `center`. */
function addDomeShade(mesh: MeshBuilder, { center, radius, height, color }: Shade): void {
  const profile: Point2[] = [
    [radius, 0],
    [radius * 0.9, height * 0.42],
    [radius * 0.62, height * 0.78],
    [radius * 0.22, height * 0.97],
    [0, height],
  ];
  addLathe(mesh, { center, profile, color, segmentCount: SHADE_SEGMENT_COUNT });
  addLathe(mesh, {
    ...GLOW,
    center,
    profile: [
      [0, 0],
      [radius, 0],
    ],
    segmentCount: SHADE_SEGMENT_COUNT,
  });
}

/** Adds a bulb that hangs from `top` down to y = 0. */
function addBulb(mesh: MeshBuilder, x: number, top: number, radius: number): void {
  addEllipsoid(mesh, {
    ...GLOW,
    color: LIT_GLASS_COLOR,
    x: spanAround(x, radius * 2),
    y: [0, top * 1.1],
    z: spanAround(0, radius * 2),
  });
}

/** Adds a ceiling rose and a cord down to `bottom`. */
function addCord(
  mesh: MeshBuilder,
  x: number,
  bottom: number,
  ceiling: number,
  color: string = COLORS.charcoal,
): void {
  addDisc(mesh, { center: [x, ceiling - 0.025, 0], radius: 0.05, height: 0.025, color, segmentCount: 8 });
  addPole(mesh, { x, y: [bottom - 0.01, ceiling - 0.02], z: 0, radius: 0.006, color });
}

function addFloorLamp(mesh: MeshBuilder, color: string): void {
  addDisc(mesh, { center: [0, 0, 0], radius: 0.15, height: 0.025, color: COLORS.charcoal });
  addPole(mesh, { x: 0, y: [0.02, 1.32], z: 0, radius: 0.012, color: COLORS.charcoal });
  addFabricShade(mesh, { center: [0, 1.3, 0], radius: 0.21, height: 0.3, color });
}

function addTripodLamp(mesh: MeshBuilder, color: string): void {
  addRadially(mesh, 3, () =>
    addCylinder(mesh, {
      from: [0, 1.23, -0.03],
      to: [0, 0, 0.29],
      radius: 0.018,
      endRadius: 0.012,
      color: COLORS.tabletop,
    }),
  );
  addFabricShade(mesh, { center: [0, 1.22, 0], radius: 0.27, height: 0.28, color }, 0.94);
}

function addArcLamp(mesh: MeshBuilder, color: string): void {
  const arc = traceArc({
    center: [0.03, 1.3],
    radius: 0.62,
    radiusV: 0.74,
    angles: [180, 38],
    segmentCount: 8,
  });
  const [tipZ, tipY] = arc[arc.length - 1];
  addDisc(mesh, { center: [0, 0, -0.59], radius: 0.17, height: 0.07, color: COLORS.charcoal });
  addTube(mesh, {
    path: [[0, 0.05, -0.59], ...arc.map(([z, y]): Point3 => [0, y, z])],
    radius: 0.014,
    color: COLORS.pewter,
    segmentCount: 5,
  });
  addDomeShade(mesh, { center: [0, tipY - 0.19, tipZ], radius: 0.21, height: 0.2, color });
}

function addTableLamp(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0.045, 0],
      [0.08, 0.06],
      [0.078, 0.12],
      [0.03, 0.2],
      [0.015, 0.27],
    ],
    color,
    segmentCount: 10,
    darkening: 0.3,
  });
  addFabricShade(mesh, { center: [0, 0.25, 0], radius: 0.14, height: 0.2, color: COLORS.linen });
}

function addDeskLamp(mesh: MeshBuilder, color: string): void {
  const joints: Point3[] = [
    [0, 0.02, -0.09],
    [0, 0.27, -0.17],
    [0, 0.46, 0.05],
  ];
  addDisc(mesh, { center: [0, 0, -0.09], radius: 0.085, height: 0.022, color });
  joints.slice(1).forEach((joint, index) => {
    addCylinder(mesh, { from: joints[index], to: joint, radius: 0.008, color });
    addBall(mesh, { center: joint, radius: 0.017, color: COLORS.brass });
  });
  mesh.addTransformed({ pitch: -30, position: joints[2] }, () =>
    addDomeShade(mesh, { center: [0, -0.13, 0], radius: 0.085, height: 0.125, color }),
  );
}

function buildDomePendant(mesh: MeshBuilder, { width, height, color, depth }: ModelSpec): void {
  const radius = width / 2;
  const shadeHeight = Math.min(radius * 0.85, height * 0.35);
  const rim = shadeHeight * 0.75;
  addCord(mesh, 0, rim + shadeHeight, height);
  addDisc(mesh, {
    center: [0, rim + shadeHeight - 0.01, 0],
    radius: 0.025,
    height: 0.05,
    color: COLORS.oak,
    segmentCount: 8,
  });
  mesh.addTransformed({ scale: [1, 1, depth / width] }, () => {
    addDomeShade(mesh, { center: [0, rim, 0], radius, height: shadeHeight, color });
    addBulb(mesh, 0, rim, radius * 0.33);
  });
}

function buildGlobePendant(mesh: MeshBuilder, { x, z, width, height, color }: ModelSpec): void {
  const top = Math.min(width * 0.92, height * 0.8);
  addCord(mesh, 0, top, height, COLORS.brass);
  addDisc(mesh, {
    center: [0, top - 0.015, 0],
    radius: 0.04,
    height: 0.04,
    color: COLORS.brass,
    segmentCount: 8,
  });
  addEllipsoid(mesh, {
    x,
    y: [0, top],
    z,
    color: mixColors(color, LIT_GLASS_COLOR, 0.5),
    material: 'unlit',
    segmentCount: 16,
    darkening: 0.3,
  });
}

function buildLinearPendant(mesh: MeshBuilder, { x, y, depth, height, color }: ModelSpec): void {
  const bays = splitRange(x, countParts(x, 0.36, 8));
  const radius = Math.min(depth / 2, getLength(bays[0]) * 0.45, height * 0.25);
  addBox(mesh, { x, y: takeEnd(y, 0.025), z: spanAround(0, 0.06), color });
  for (const bay of bays) {
    addPole(mesh, { x: getCenter(bay), y: [radius, height - 0.02], z: 0, radius: 0.005, color });
    addDomeShade(mesh, { center: [getCenter(bay), radius * 0.8, 0], radius, height: radius * 1.1, color });
    addBulb(mesh, getCenter(bay), radius * 0.8, radius * 0.42);
  }
}

function addChandelier(mesh: MeshBuilder, color: string): void {
  addCord(mesh, 0, 0.3, 0.65, color);
  addLathe(mesh, {
    profile: [
      [0, 0],
      [0.045, 0.07],
      [0.015, 0.15],
      [0.03, 0.26],
      [0, 0.34],
    ],
    color,
    segmentCount: 8,
  });
  addRadially(mesh, 6, () => {
    addTube(mesh, {
      path: [
        [0, 0.1, 0.02],
        [0, 0.04, 0.13],
        [0, 0.06, 0.25],
        [0, 0.15, 0.31],
        [0, 0.24, 0.31],
      ],
      radius: 0.009,
      color,
      segmentCount: 4,
      isOpen: true,
    });
    addLathe(mesh, {
      ...GLOW,
      color: LIT_GLASS_COLOR,
      center: [0, 0.22, 0.31],
      profile: [
        [0, 0],
        [0.065, 0],
        [0.04, 0.11],
        [0, 0.11],
      ],
      segmentCount: 8,
    });
  });
}

function addCeilingLight(mesh: MeshBuilder, color: string): void {
  const segmentCount = SHADE_SEGMENT_COUNT;
  const globe: Point2[] = [
    [0, 0],
    [0.09, 0.008],
    [0.16, 0.035],
    [0.18, 0.075],
    [0.16, 0.115],
    [0.07, 0.14],
  ];
  addLathe(mesh, {
    profile: globe,
    color: mixColors(color, LIT_GLASS_COLOR, 0.6),
    material: 'unlit',
    segmentCount,
    darkening: 0.25,
  });
  addLathe(mesh, {
    profile: [
      [0.075, 0.135],
      [0.07, 0.155],
      [0.03, 0.165],
      [0.03, 0.19],
    ],
    color: COLORS.brass,
    segmentCount,
  });
  addDisc(mesh, { center: [0, 0.19, 0], radius: 0.085, height: 0.015, color: COLORS.brass, segmentCount });
}

function buildSpotlightTrack(mesh: MeshBuilder, { x, y, height, color }: ModelSpec): void {
  const pivot = Math.min(0.07, height * 0.45);
  addBox(mesh, { x, y: takeEnd(y, 0.025), z: spanAround(0, 0.04), color });
  splitRange(x, countParts(x, 0.36, 8)).forEach((bay, index) => {
    addPole(mesh, { x: getCenter(bay), y: [pivot, height - 0.02], z: 0, radius: 0.007, color });
    mesh.addTransformed(
      { pitch: -68, yaw: (1 - (index % 3)) * -22 + 10, position: [getCenter(bay), pivot, 0] },
      () => {
        addLathe(mesh, {
          profile: [
            [0.036, -0.05],
            [0.044, -0.05],
            [0.036, 0.04],
            [0, 0.045],
          ],
          color,
          segmentCount: 10,
        });
        addLathe(mesh, {
          ...GLOW,
          profile: [
            [0, -0.05],
            [0.036, -0.05],
          ],
          segmentCount: 10,
        });
      },
    );
  });
}

function addCeilingFan(mesh: MeshBuilder, color: string): void {
  addDisc(mesh, { center: [0, 0.34, 0], radius: 0.07, height: 0.04, color: COLORS.charcoal });
  addPole(mesh, { x: 0, y: [0.18, 0.35], z: 0, radius: 0.014, color: COLORS.charcoal });
  addDisc(mesh, { center: [0, 0.08, 0], radius: 0.11, height: 0.11, color: COLORS.charcoal });
  addLathe(mesh, {
    ...GLOW,
    profile: [
      [0, 0],
      [0.07, 0.02],
      [0.1, 0.08],
    ],
  });
  const blade: Outline = [
    [-0.03, 0.1],
    [0.03, 0.1],
    [0.075, 0.3],
    [0.075, 0.55],
    [0.04, 0.6],
    [-0.04, 0.6],
    [-0.075, 0.55],
    [-0.075, 0.3],
  ];
  addRadially(mesh, 4, () => addPrism(mesh, { axis: 'y', range: [0.13, 0.143], outline: blade, color }));
}

function addWallLight(mesh: MeshBuilder, color: string): void {
  addPanel(mesh, { x: [-0.05, 0.05], y: [0.1, 0.3], z: [-0.11, -0.095], cornerRadius: 0.05, color });
  addTube(mesh, {
    path: [
      [0, 0.21, -0.1],
      [0, 0.27, -0.05],
      [0, 0.28, -0.01],
      [0, 0.25, 0.02],
      [0, 0.18, 0.02],
    ],
    radius: 0.007,
    color,
  });
  addDomeShade(mesh, { center: [0, 0.15, 0.02], radius: 0.045, height: 0.04, color });
  addBall(mesh, {
    ...GLOW,
    color: LIT_GLASS_COLOR,
    center: [0, 0.085, 0.02],
    radius: 0.085,
    segmentCount: 16,
    darkening: 0.3,
  });
}

function addBollardLight(mesh: MeshBuilder, color: string): void {
  addLathe(mesh, {
    profile: [
      [0.08, 0],
      [0.08, 0.02],
      [0.058, 0.02],
      [0.058, 0.6],
      [0, 0.6],
    ],
    color,
  });
  addLathe(mesh, {
    ...GLOW,
    color: LIT_GLASS_COLOR,
    profile: [
      [0.05, 0.6],
      [0.05, 0.76],
    ],
  });
  for (const level of [0.64, 0.7])
    addDisc(mesh, { center: [0, level, 0], radius: 0.062, height: 0.008, color });
  addLathe(mesh, {
    profile: [
      [0, 0.76],
      [0.08, 0.76],
      [0.07, 0.785],
      [0, 0.8],
    ],
    color,
  });
}

export const LAMP_MODELS: ModelFamily = {
  lightShadow: {
    floorLamp: scaleToBox(addFloorLamp),
    floorLampTripod: scaleToBox(addTripodLamp),
    floorLampArc: scaleToBox(addArcLamp),
    tableLamp: scaleToBox(addTableLamp),
    deskLamp: scaleToBox(addDeskLamp),
    bollardLight: scaleToBox(addBollardLight),
  },
  noShadow: {
    pendantDome: buildDomePendant,
    pendantGlobe: buildGlobePendant,
    pendantLinear: buildLinearPendant,
    chandelier: scaleToBox(addChandelier),
    ceilingLight: scaleToBox(addCeilingLight),
    spotlightTrack: buildSpotlightTrack,
    ceilingFan: scaleToBox(addCeilingFan),
    wallLight: scaleToBox(addWallLight),
  },
};
