import {
  addBox,
  addRoundedBox,
  addShell,
  insetRange,
  traceEllipse,
  traceRoundedRectangle,
} from '../../parts';
import type { MeshBuilder, Point2, Range } from '../../parts';
import {
  addBasin,
  addDisc,
  addPanel,
  addTap,
  addWater,
  createDiscInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily } from '../model';

const PAN_X: Range = [-0.185, 0.185];

function addSeat(mesh: MeshBuilder, z: Range, height: number): void {
  const profile: Point2[] = [
    [0, height],
    [0, height + 0.018],
    [0.012, height + 0.026],
    [0.055, height + 0.026],
    [0.06, height],
  ];
  addShell(mesh, { x: PAN_X, z, cornerRadius: 0.18, profile, color: COLORS.oak, segmentCount: 4 });
  addWater(mesh, traceRoundedRectangle(insetRange(PAN_X, 0.04), insetRange(z, 0.04), 0.14), height - 0.09);
}

function addToilet(mesh: MeshBuilder, color: string): void {
  const pan: Range = [-0.15, 0.33];
  addRoundedBox(mesh, { x: [-0.1, 0.1], y: [0, 0.2], z: [-0.3, 0.05], radius: 0.04, color, darkening: 0.38 });
  addRoundedBox(mesh, {
    x: [-0.12, 0.12],
    y: [0, 0.39],
    z: [-0.31, -0.115],
    radius: 0.04,
    color,
    darkening: 0.38,
  });
  addBasin(mesh, { x: PAN_X, y: [0, 0.4], z: pan, color, cornerRadius: 0.18, taper: 0.08, rimWidth: 0.04 });
  addSeat(mesh, pan, 0.4);
  addRoundedBox(mesh, { x: [-0.18, 0.18], y: [0.37, 0.76], z: [-0.325, -0.16], radius: 0.03, color });
  addRoundedBox(mesh, { x: [-0.19, 0.19], y: [0.75, 0.788], z: [-0.33, -0.15], radius: 0.014, color });
  addDisc(mesh, {
    center: [0, 0.788, -0.24],
    radius: 0.028,
    height: 0.012,
    color: COLORS.pewter,
    segmentCount: 8,
  });
}

function addWallHungToilet(mesh: MeshBuilder, color: string): void {
  const pan: Range = [-0.14, 0.36];
  const buttons = [
    createDiscInlay([-0.035, 0.93], 0.036, COLORS.mist),
    createDiscInlay([0.055, 0.93], 0.024, COLORS.mist),
  ];
  const flushPlate = createRectangleInlay([-0.11, 0.11], [0.865, 0.995], COLORS.charcoal, buttons);
  addPanel(mesh, {
    x: [-0.25, 0.25],
    y: [0, 1.1],
    z: [-0.36, -0.19],
    color: COLORS.sand,
    inlays: [flushPlate],
  });
  addBox(mesh, { x: [-0.25, 0.25], y: [1.1, 1.12], z: [-0.36, -0.18], color: COLORS.oak });
  addRoundedBox(mesh, {
    x: [-0.17, 0.17],
    y: [0.13, 0.41],
    z: [-0.21, -0.105],
    radius: 0.03,
    color,
    darkening: 0.36,
  });
  addBasin(mesh, {
    x: PAN_X,
    y: [0.12, 0.41],
    z: pan,
    color,
    cornerRadius: 0.18,
    taper: 0.08,
    rimWidth: 0.04,
  });
  addSeat(mesh, pan, 0.41);
}

function addBidet(mesh: MeshBuilder, color: string): void {
  addRoundedBox(mesh, {
    x: [-0.165, 0.165],
    y: [0, 0.412],
    z: [-0.27, -0.1],
    radius: 0.03,
    color,
    darkening: 0.36,
  });
  addBasin(mesh, {
    x: PAN_X,
    y: [0, 0.4],
    z: [-0.18, 0.27],
    color,
    cornerRadius: 0.18,
    taper: 0.06,
    rimWidth: 0.035,
  });
  addWater(mesh, traceEllipse([-0.15, 0.15], [-0.145, 0.235], 14), 0.3);
  addTap(mesh, { base: [0, 0.41, -0.19], height: 0.11, reach: 0.11 });
}

export const TOILET_MODELS: ModelFamily = {
  lightShadow: {
    toilet: scaleToBox(addToilet),
    toiletWallHung: scaleToBox(addWallHungToilet),
    bidet: scaleToBox(addBidet),
  },
};
