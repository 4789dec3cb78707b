import {
  addCushion,
  addPillow,
  addRoundedBox,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  takeStart,
} from '../../parts';
import type { Box, MeshBuilder, Range } from '../../parts';
import { COLORS } from '../colors';
import { SOFA_BACK_DEPTH } from '../layout';
import { addLegs } from './frames';

export const SOFA_LEG_HEIGHT = 0.1;

export const BACK_CUSHION_DEPTH = 0.18;

export type Upholstery = Box & { color: string };

export function getSeatHeight(y: Range): number {
  return Math.min(0.46, y[1] * 0.54);
}

export function addSofaBase(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  addLegs(mesh, {
    x: insetRange(x, 0.04),
    z: insetRange(z, 0.05),
    height: SOFA_LEG_HEIGHT + 0.01,
    radius: 0.028,
    color: COLORS.walnut,
  });
  const baseY: Range = [SOFA_LEG_HEIGHT, getSeatHeight(y) - 0.12];
  addRoundedBox(mesh, {
    x: insetRange(x, 0.015),
    y: baseY,
    z: insetRange(z, 0.015, 0.025),
    radius: 0.025,
    color: darkenColor(color, 0.12),
  });
}

export function addSofaArm(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  const seatHeight = getSeatHeight(y);
  addCushion(mesh, { x, y: [SOFA_LEG_HEIGHT, seatHeight + (y[1] - seatHeight) * 0.45], z, color });
}

export function addSofaBack(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  addRoundedBox(mesh, {
    x: insetRange(x, 0.03),
    y: [SOFA_LEG_HEIGHT, y[1] - 0.09],
    z: takeStart(z, SOFA_BACK_DEPTH),
    radius: 0.045,
    color,
    darkening: 0.38,
  });
}

export function addSeatCushion(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  const seatHeight = getSeatHeight(y);
  addCushion(mesh, {
    x,
    y: [seatHeight - 0.14, seatHeight],
    z: insetRange(z, SOFA_BACK_DEPTH, 0),
    radius: 0.05,
    color: lightenColor(color, 0.05),
  });
}

export function addBackCushion(mesh: MeshBuilder, { x, y, z, color }: Upholstery): void {
  const bottom = getSeatHeight(y) - 0.03;
  const cushionHeight = y[1] - bottom;
  const pitch = -Math.min(12, 5 / cushionHeight);
  mesh.addTransformed({ pitch, position: [0, bottom, z[0] + SOFA_BACK_DEPTH] }, () =>
    addCushion(mesh, {
      x,
      y: [0, cushionHeight - 0.02],
      z: [0, BACK_CUSHION_DEPTH],
      radius: 0.075,
      color: lightenColor(color, 0.05),
    }),
  );
}

/** Leans scatter cushions against the back: one on an armchair, three on a sofa. */
export function addScatterCushions(mesh: MeshBuilder, { x, y, z }: Box): void {
  const seatHeight = getSeatHeight(y);
  const width = Math.min(0.38, (y[1] - seatHeight) * 0.95, getLength(x) * 0.62);
  const centerY = seatHeight + width * 0.44;
  const centerZ = z[0] + SOFA_BACK_DEPTH + BACK_CUSHION_DEPTH + 0.07;
  if (getLength(x) < 0.95) {
    addPillow(mesh, {
      position: [getCenter(x), centerY - 0.03, centerZ],
      width,
      height: width * 0.85,
      pitch: -22,
      color: COLORS.linen,
    });
    return;
  }
  addPillow(mesh, {
    position: [x[0] + 0.2, centerY, centerZ],
    width,
    pitch: -20,
    yaw: 22,
    color: COLORS.linen,
  });
  addPillow(mesh, {
    position: [x[0] + 0.42, centerY - 0.03, centerZ + 0.08],
    width: width * 0.84,
    pitch: -26,
    yaw: 8,
    color: COLORS.clay,
  });
  addPillow(mesh, {
    position: [x[1] - 0.2, centerY, centerZ],
    width,
    pitch: -20,
    yaw: -24,
    color: COLORS.ochre,
  });
}
