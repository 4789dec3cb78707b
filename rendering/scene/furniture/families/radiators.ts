import {
  addBox,
  addCylinder,
  addOpenBox,
  addPrism,
  addRoundedBox,
  countParts,
  darkenColor,
  getCenter,
  insetRange,
  interpolateRange,
  lightenColor,
  sliceRange,
  splitRange,
  getEvenPositions,
  takeEnd,
  takeEnds,
  takeStart,
  traceRectangle,
  traceRoundedRectangle,
} from '../../parts';
import type { Box, MeshBuilder } from '../../parts';
import {
  addLegs,
  addPanel,
  addPole,
  addRail,
  addSlab,
  addTowel,
  createDiscInlay,
  createRectangleInlay,
  createStripeInlays,
} from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

function addValve(mesh: MeshBuilder, { x, y, z }: Box): void {
  addRail(mesh, { x, y: y[1] - 0.06, z: getCenter(z), radius: 0.022, color: COLORS.pewter });
  addPole(mesh, {
    x: x[0] + 0.02,
    y: [y[0], y[1] - 0.06],
    z: getCenter(z),
    radius: 0.008,
    color: COLORS.steel,
  });
}

function buildPanelRadiator(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const body = insetRange(x, 0, 0.07);
  const core = insetRange(z, 0.02, 0.015);
  const grille = takeEnd(y, 0.02);
  addBox(mesh, { x: body, y: [0, grille[0]], z: core, color: darkenColor(color, 0.16) });
  addSlab(mesh, {
    x: body,
    y: grille,
    z: [core[0], z[1]],
    color,
    inlays: createStripeInlays(insetRange(body, 0.03), insetRange(core, 0.012, 0), 2, COLORS.pewter),
  });
  for (const rib of splitRange(body, countParts(body, 0.06, 40), 0.024))
    addOpenBox(mesh, { x: rib, y: [0, grille[0]], z: [core[1], z[1]], color });
  addValve(mesh, { x: [body[1], x[1]], y, z });
}

function buildColumnRadiator(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const body = insetRange(x, 0, 0.07);
  const fins = insetRange(y, 0.07, 0);
  const finColor = lightenColor(color, 0.16);
  const outline = traceRoundedRectangle(z, fins, 0.06, 2);
  const slot = traceRectangle(sliceRange(z, 0.36, 0.64), insetRange(fins, 0.09));
  for (const range of splitRange(body, countParts(body, 0.08, 30), 0.042)) {
    addPrism(mesh, { axis: 'x', range, outline, holes: [slot], color: finColor, darkening: 0.35 });
  }
  for (const level of insetRange(fins, 0.06))
    addRail(mesh, { x: insetRange(body, 0.01), y: level, z: 0, radius: 0.025, color });
  addLegs(mesh, { x: body, z, height: fins[0] + 0.03, radius: 0.02, splay: 0.005, color });
  addValve(mesh, { x: [body[1], x[1]], y, z });
}

function buildVerticalRadiator(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const bars = insetRange(y, 0.07, 0);
  for (const bar of splitRange(x, countParts(x, 0.078, 30), 0.022))
    addRoundedBox(mesh, {
      x: bar,
      y: bars,
      z: takeEnd(z, 0.035),
      radius: 0.012,
      color: lightenColor(color, 0.08),
    });
  for (const header of takeEnds(insetRange(bars, 0.06), 0.04))
    addBox(mesh, { x: insetRange(x, 0.01), y: header, z: insetRange(z, 0, 0.03), color });
  for (const valve of insetRange(x, 0.03))
    addPole(mesh, { x: valve, y: [0, bars[0] + 0.06], z: 0, radius: 0.016, color: COLORS.steel });
}

function buildTowelRadiator(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const railZ = z[1] - 0.031;
  for (const side of insetRange(x, 0.017)) {
    addPole(mesh, { x: side, y, z: railZ, radius: 0.017, color });
    for (const level of insetRange(y, 0.12))
      addCylinder(mesh, {
        from: [side, level, z[0]],
        to: [side, level, railZ],
        radius: 0.012,
        color,
        isOpen: true,
      });
  }
  getEvenPositions(insetRange(y, 0.05), countParts(y, 0.07, 30)).forEach((level, index) => {
    if (index % 6 !== 5) addRail(mesh, { x: insetRange(x, 0.017), y: level, z: railZ, radius: 0.011, color });
  });
  addTowel(mesh, {
    x: sliceRange(x, 0.2, 0.72),
    top: y[1] * 0.72,
    z: railZ + 0.006,
    length: y[1] * 0.36,
    color: COLORS.blue,
  });
}

function buildElectricRadiator(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const grille = createStripeInlays(sliceRange(x, 0.06, 0.76), sliceRange(y, 0.7, 0.91), 4, COLORS.graphite);
  const display = createRectangleInlay(sliceRange(x, 0.81, 0.94), sliceRange(y, 0.8, 0.91), COLORS.black, [
    createRectangleInlay(sliceRange(x, 0.84, 0.91), sliceRange(y, 0.835, 0.875), COLORS.flame),
  ]);
  const dial = createDiscInlay([interpolateRange(x, 0.875), interpolateRange(y, 0.69)], 0.02, COLORS.pewter);
  addBox(mesh, {
    x: insetRange(x, 0.08),
    y: insetRange(y, 0.05),
    z: takeStart(z, 0.035),
    color: COLORS.pewter,
  });
  addPanel(mesh, {
    x,
    y,
    z: insetRange(z, 0.035, 0),
    cornerRadius: 0.035,
    color,
    inlays: [...grille, display, dial],
  });
}

export const RADIATOR_MODELS: ModelFamily = {
  lightShadow: { radiatorColumn: buildColumnRadiator },
  noShadow: {
    radiatorPanel: buildPanelRadiator,
    radiatorVertical: buildVerticalRadiator,
    radiatorTowel: buildTowelRadiator,
    radiatorElectric: buildElectricRadiator,
  },
};
