import { countDoors } from '@/rendering/scene/furniture/layout';
import {
  countParts,
  getCenter,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnd,
} from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  BODY_LINE,
  DARK_PART,
  DETAIL,
  drawColumns,
  drawDiagonals,
  drawEllipse,
  drawLine,
  drawLineAlongX,
  drawLineAlongZ,
  drawRectangle,
  drawSpokes,
  MARK,
  PART,
  SHADED_PART,
  shrinkRange,
  WATER,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

const FRONT_THICKNESS = 0.05;

/** Draws a carcass with a strip of `count` doors or drawers along its front. */
export function drawCabinet({ x, z }: Footprint, count = countDoors(x)): SymbolShape[] {
  const fronts = takeEnd(z, FRONT_THICKNESS);
  return [drawRectangle(x, z, BODY), drawLineAlongX(x, fronts[0]), ...drawColumns(x, fronts, count)];
}

function drawChest({ x, z }: Footprint, pitch = 0.75): SymbolShape[] {
  const body = insetRange(z, 0, 0.025);
  const columns = splitRange(x, countParts(x, pitch, 12));
  const handles = columns.map((column) =>
    drawRectangle(spanAround(getCenter(column), 0.14), [body[1], z[1]], DARK_PART),
  );
  return [...drawCabinet({ x, z: body }, columns.length), ...handles];
}

function drawHangers({ x, z }: Footprint): SymbolShape[] {
  const [back, front] = shrinkRange(z, 0.72);
  const hangers = getEvenPositions(insetRange(x, 0.1), countParts(x, 0.13, 30)).map((center, index) => {
    const skew = index % 3 === 1 ? -0.025 : 0.025;
    return drawLine([
      [center + skew, back],
      [center - skew, front],
    ]);
  });
  return [drawLineAlongX(x, getCenter(z), MARK), ...hangers];
}

function drawWardrobe({ x, z }: Footprint): SymbolShape[] {
  return [...drawCabinet({ x, z }), ...drawHangers({ x, z: insetRange(z, 0, FRONT_THICKNESS) })];
}

function drawSlidingWardrobe({ x, z }: Footprint): SymbolShape[] {
  const tracks = splitRange(takeEnd(z, 0.08), 2);
  const doors = splitRange(x, Math.max(2, countParts(x, 0.9, 8))).map((door, index) =>
    drawRectangle(door, tracks[1 - (index % 2)], PART),
  );
  return [drawRectangle(x, z, BODY), ...doors, ...drawHangers({ x, z: insetRange(z, 0, 0.08) })];
}

function drawOpenWardrobe({ x, z }: Footprint): SymbolShape[] {
  return [
    drawRectangle(x, z, BODY),
    drawRectangle(sliceRange(x, 0.64, 1), z, SHADED_PART),
    ...drawHangers({ x: sliceRange(x, 0, 0.64), z }),
  ];
}

function drawBookcase({ x, z }: Footprint, pitch = 0.75): SymbolShape[] {
  const bays = splitRange(insetRange(x, 0.025), countParts(x, pitch, 8), 0.025);
  const books = sliceRange(z, 0.1, 0.8);
  const contents = bays.flatMap((bay) => {
    const row = sliceRange(bay, 0, 0.65);
    return [drawRectangle(row, books, SHADED_PART), ...drawColumns(row, books, countParts(row, 0.1, 6))];
  });
  return [drawRectangle(x, z, BODY), ...contents];
}

function drawRack({ x, z }: Footprint): SymbolShape[] {
  return [
    drawRectangle(x, z, BODY),
    ...splitRange(x, countParts(x, 0.9, 8)).flatMap((bay) => drawDiagonals(bay, z)),
  ];
}

function drawDresser({ x, z }: Footprint): SymbolShape[] {
  return [...drawCabinet({ x, z }), drawRectangle(x, sliceRange(z, 0, 0.55), SHADED_PART)];
}

function drawBins({ x, z }: Footprint): SymbolShape[] {
  const bins = splitRange(insetRange(x, 0.04), countParts(x, 0.32, 8), 0.03);
  return [
    drawRectangle(x, z, BODY),
    ...bins.map((bin) => drawRectangle(bin, insetRange(z, 0.04), SHADED_PART, 0.03)),
  ];
}

function drawHooks({ x, z }: Footprint): SymbolShape[] {
  const hooks = getEvenPositions(insetRange(x, 0.1), countParts(x, 0.16, 11)).map((center) =>
    drawLineAlongZ(center, sliceRange(z, 0.2, 0.9), MARK),
  );
  return [drawRectangle(x, sliceRange(z, 0, 0.2), BODY), ...hooks];
}

export const STORAGE_SYMBOLS: Record<string, SymbolBuilder> = {
  wardrobe: drawWardrobe,
  wardrobeSliding: drawSlidingWardrobe,
  wardrobeOpen: drawOpenWardrobe,
  clothesRail: ({ x, z }) => [
    ...x.map((end) => drawLineAlongZ(end, z, BODY_LINE)),
    drawLineAlongX(x, 0, BODY_LINE),
    ...drawHangers({ x, z }),
  ],
  bedsideTable: drawChest,
  chestOfDrawers: drawChest,
  drawerPedestal: drawChest,
  filingCabinet: drawChest,
  shoeCabinet: drawChest,
  sideboard: (footprint) => drawChest(footprint, 0.4),
  tvUnit: ({ x, z }) => [
    ...drawCabinet({ x, z }, 3),
    drawRectangle(shrinkRange(x, 0.2), sliceRange(z, 0.3, 0.7), SHADED_PART),
  ],
  displayCabinet: ({ x, z }) => [
    ...drawCabinet({ x, z }),
    drawRectangle(insetRange(x, 0.04), insetRange(z, 0.04, 0.09), { ...WATER, stroke: 'detail' }),
  ],
  dresser: drawDresser,
  bookcase: drawBookcase,
  ladderShelf: drawBookcase,
  wallShelf: drawBookcase,
  cubeShelving: (footprint) => drawBookcase(footprint, 0.36),
  utilityShelving: drawRack,
  toyStorage: drawBins,
  coatRack: drawHooks,
  coatStand: ({ x, z }) => [drawEllipse(x, z, { ...BODY, stroke: 'detail' }), ...drawSpokes(x, z, 8, MARK)],
  changingTable: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    drawRectangle(sliceRange(x, 0.05, 0.68), insetRange(z, 0.04), SHADED_PART, 0.08),
    drawRectangle(sliceRange(x, 0.73, 0.95), sliceRange(z, 0.1, 0.5), DETAIL),
  ],
};
