import { addCylinder, addLathe, addTube, traceArc } from '../../parts';
import type { MeshBuilder, Point3 } from '../../parts';
import {
  addBall,
  addDisc,
  addDomeShade,
  addFabricShade,
  addPanel,
  addPole,
  addRadially,
  GLOW,
  LIT_GLASS_COLOR,
} from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily } from '../model';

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
    tableLamp: scaleToBox(addTableLamp),
    deskLamp: scaleToBox(addDeskLamp),
    bollardLight: scaleToBox(addBollardLight),
  },
  faintShadow: { floorLampArc: scaleToBox(addArcLamp) },
  noShadow: { wallLight: scaleToBox(addWallLight) },
};
