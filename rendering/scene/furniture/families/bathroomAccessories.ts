import {
  addBox,
  addCylinder,
  addTube,
  countParts,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnd,
  takeStart,
  traceRoundedRectangle,
} from '../../parts';
import type { MeshBuilder, Range } from '../../parts';
import {
  addCarcass,
  addDoors,
  addLegs,
  addMirrorGlass,
  addPanel,
  addRail,
  addShelfCase,
  addTowel,
  fillCells,
  fillWithLinen,
  fillWithVase,
} from '../assemblies';
import { COLORS, getAccentColor } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

function buildLitMirror(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const y: Range = [0, height - 0.06];
  const frame = takeStart(z, 0.03);
  const glass = { x: insetRange(x, 0.015), y: insetRange(y, 0.015) };
  addPanel(mesh, { x, y, z: frame, cornerRadius: 0.07, color });
  addMirrorGlass(mesh, {
    ...glass,
    offset: frame[1] + 0.01,
    outline: traceRoundedRectangle(glass.x, glass.y, 0.058, 2),
  });
  addBox(mesh, { x: spanAround(0, 0.05), y: [y[1], height - 0.01], z: insetRange(z, 0, 0.03), color });
  addBox(mesh, { x: sliceRange(x, 0.2, 0.8), y: [height - 0.012, height], z: takeEnd(z, 0.04), color });
  addBox(mesh, {
    x: sliceRange(x, 0.2, 0.8),
    y: [height - 0.04, height - 0.012],
    z: takeEnd(z, 0.04),
    color: COLORS.glow,
    material: 'unlit',
  });
}

function buildMirrorCabinet(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const doors = sliceRange(y, 0.3, 1);
  const body = insetRange(z, 0, 0.012);
  addBox(mesh, { x, y: doors, z: body, color });
  for (const door of splitRange(insetRange(x, 0.012), countParts(x, 0.32, 8), 0.012))
    addMirrorGlass(mesh, { x: door, y: insetRange(doors, 0.012), offset: z[1] });
  const [niche] = addShelfCase(mesh, { x, y: [0, doors[0]], z: body, color, rowCount: 1, columnCount: 1 });
  fillCells(
    mesh,
    splitRange(sliceRange(niche.x, 0.05, 0.7), 3).map((slot) => ({ ...niche, x: slot })),
    [fillWithVase],
  );
}

function buildBathroomCabinet(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const lower = sliceRange(y, 0.07, 0.44);
  const upper = sliceRange(y, 0.76, 1);
  const face = addCarcass(mesh, { x, y: lower, z, color });
  addLegs(mesh, {
    x: insetRange(x, 0.01),
    z: [z[0], face],
    height: lower[0],
    radius: 0.016,
    color: COLORS.charcoal,
  });
  addDoors(mesh, { x, y: lower, face, color, handleAt: 'top' });
  fillCells(
    mesh,
    addShelfCase(mesh, { x, y: [lower[1], upper[0]], z: [z[0], face], color: COLORS.oak, rowCount: 2 }),
    [fillWithLinen, fillWithVase],
  );
  addCarcass(mesh, { x, y: upper, z, color });
  addDoors(mesh, { x, y: upper, face, color, handleAt: 'bottom' });
}

function buildTowelRail(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const top = height - 0.022;
  const railZ = z[1] - 0.025;
  const [left, right] = insetRange(x, 0.01);
  addTube(mesh, {
    path: [
      [left, top, z[0]],
      [left, top, railZ - 0.015],
      [left + 0.015, top, railZ],
      [right - 0.015, top, railZ],
      [right, top, railZ - 0.015],
      [right, top, z[0]],
    ],
    radius: 0.01,
    color: COLORS.charcoal,
  });
  splitRange(insetRange(x, 0.05), countParts(x, 0.3, 8), 0.025).forEach((towel, index) =>
    addTowel(mesh, {
      x: towel,
      top,
      z: railZ,
      length: top * (index % 2 ? 0.72 : 1),
      color: index % 2 ? COLORS.linen : color,
    }),
  );
}

function buildTowelLadder(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const getRailZ = (level: number) => interpolateRange(insetRange(z, 0.025), 1 - level / height);
  for (const side of insetRange(x, 0.018))
    addCylinder(mesh, {
      from: [side, 0, getRailZ(0)],
      to: [side, height, getRailZ(height)],
      radius: 0.018,
      color,
    });
  getEvenPositions(sliceRange(y, 0.2, 0.92), countParts(y, 0.32, 10)).forEach((level, index) => {
    addRail(mesh, { x: insetRange(x, 0.018), y: level, z: getRailZ(level), radius: 0.012, color });
    if (index % 2)
      addTowel(mesh, {
        x: insetRange(x, 0.08),
        top: level,
        z: getRailZ(level) + 0.01,
        length: 0.27,
        color: getAccentColor(index + 1),
      });
  });
}

export const BATHROOM_ACCESSORY_MODELS: ModelFamily = {
  fullShadow: { bathroomCabinet: buildBathroomCabinet },
  lightShadow: { towelLadder: buildTowelLadder },
  noShadow: { mirrorLit: buildLitMirror, mirrorCabinet: buildMirrorCabinet, towelRail: buildTowelRail },
};
