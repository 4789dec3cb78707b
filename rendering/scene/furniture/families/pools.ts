import {
  addFace,
  addLathe,
  addRoundedBox,
  addShell,
  addTube,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  takeEnds,
  takeStart,
  traceArc,
  traceRoundedRectangle,
} from '../../parts';
import type { MeshBuilder } from '../../parts';
import { addSlab, createDiscInlay, createRectangleInlay } from '../assemblies';
import { COLORS, getVariation } from '../colors';
import { getRingPoints } from '../layout';
import type { ModelFamily, ModelSpec } from '../model';

function buildHotTub(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const rim = height - 0.04;
  const cornerRadius = 0.28;
  const waterLevel = rim - 0.13;
  splitRange([0, rim - 0.07], 5).forEach(([bottom, top], index) =>
    addShell(mesh, {
      x,
      z,
      cornerRadius,
      profile: [
        [0.02, bottom],
        [0.02, top],
      ],
      color: index % 2 ? color : lightenColor(color, 0.12),
    }),
  );
  addShell(mesh, {
    x,
    z,
    cornerRadius,
    profile: [
      [0.03, rim - 0.07],
      [0, rim - 0.07],
      [0, rim - 0.02],
      [0.02, rim],
      [0.14, rim],
      [0.19, waterLevel - 0.01],
    ],
    color: COLORS.white,
  });
  const bubbles = getRingPoints(sliceRange(x, 0.3, 0.7), sliceRange(z, 0.3, 0.7), 7).map((center, index) =>
    createDiscInlay(center, 0.04 + 0.05 * getVariation(index), '#D5EDF0'),
  );
  addFace(mesh, {
    axis: 'y',
    offset: waterLevel,
    outline: traceRoundedRectangle(insetRange(x, 0.12), insetRange(z, 0.12), 0.16),
    color: COLORS.water,
    inlays: bubbles,
  });
  for (const side of takeEnds(insetRange(z, 0.08), 0.13)) {
    for (const seat of sliceRange(x, 0.32, 0.68))
      addRoundedBox(mesh, {
        x: spanAround(seat, 0.28),
        y: [rim - 0.06, height],
        z: side,
        radius: 0.035,
        color: COLORS.graphite,
      });
  }
}

function buildPool(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const coping = height * 0.5;
  const basin = { x: insetRange(x, 0.3), z: insetRange(z, 0.3) };
  const opening = traceRoundedRectangle(basin.x, basin.z, 0.12, 2);
  const steps = splitRange(takeStart(insetRange(basin.x, 0.06), 0.9), 3, 0.01).map((step, index) =>
    createRectangleInlay(step, insetRange(basin.z, 0.06), lightenColor('#7EC3D6', 0.5 - index * 0.16)),
  );
  addSlab(mesh, { x, y: [0, coping], z, cornerRadius: 0.08, color, holes: [opening], darkening: 0.35 });
  addFace(mesh, { axis: 'y', offset: coping * 0.6, outline: opening, color: '#7EC3D6', inlays: steps });
  for (const rail of spanAround(basin.x[1] - 0.8, 0.45)) {
    const hoop = traceArc({
      center: [basin.z[0], coping],
      radius: 0.18,
      radiusV: height - coping - 0.02,
      angles: [180, -20],
      segmentCount: 6,
    });
    addTube(mesh, {
      path: hoop.map(([hoopZ, hoopY]) => [rail, hoopY, hoopZ]),
      radius: 0.02,
      color: COLORS.pewter,
      segmentCount: 5,
    });
  }
  const ring = traceArc({
    center: [0.24, 0],
    radius: 0.08,
    radiusV: coping * 0.28,
    angles: [-30, 210],
    segmentCount: 4,
  });
  addLathe(mesh, { center: [x[1] * 0.15, coping * 0.66, z[1] * 0.15], profile: ring, color: COLORS.clay });
}

export const POOL_MODELS: ModelFamily = {
  fullShadow: { hotTub: buildHotTub },
  lightShadow: { swimmingPool: buildPool },
};
