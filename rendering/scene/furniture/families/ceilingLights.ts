import { mixColors } from '@/utils/mixColors';
import {
  addBox,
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
} from '../../parts';
import type { MeshBuilder, Outline, Point2 } from '../../parts';
import {
  addDisc,
  addDomeShade,
  addPole,
  addRadially,
  GLOW,
  LIT_GLASS_COLOR,
  SHADE_SEGMENT_COUNT,
} from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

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

export const CEILING_LIGHT_MODELS: ModelFamily = {
  noShadow: {
    pendantDome: buildDomePendant,
    pendantGlobe: buildGlobePendant,
    pendantLinear: buildLinearPendant,
    chandelier: scaleToBox(addChandelier),
    ceilingLight: scaleToBox(addCeilingLight),
    spotlightTrack: buildSpotlightTrack,
    ceilingFan: scaleToBox(addCeilingFan),
  },
};
