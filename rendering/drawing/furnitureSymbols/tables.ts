import {
  getCornerRunDepth,
  getPlateCenters,
  getRingPoints,
  splitSeats,
  traceCornerRun,
} from '@/rendering/scene/furniture/layout';
import { traceArc } from '@/rendering/scene/parts/outline';
import {
  countParts,
  getCenter,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  takeEnd,
  takeEnds,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { Point2 } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  DETAIL,
  drawCircle,
  drawColumns,
  drawEllipse,
  drawLine,
  drawLineAlongZ,
  drawPolygon,
  drawRectangle,
  drawRows,
  MARK,
  PART,
  SHADED_BODY,
  SHADED_PART,
  shrinkRange,
  WATER,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

const PLATE_RADIUS = 0.1;

function drawPlate(center: Point2): SymbolShape {
  return drawCircle(center, PLATE_RADIUS, DETAIL);
}

function drawEllipticalTable({ x, z }: Footprint): SymbolShape[] {
  const plates = getRingPoints(insetRange(x, 0.22), insetRange(z, 0.2), getLength(x) > 1.5 ? 6 : 4);
  return [drawEllipse(x, z, BODY), ...plates.map(drawPlate)];
}

function drawRimmedTable({ x, z }: Footprint): SymbolShape[] {
  return [drawRectangle(x, z, BODY, 0.04), drawRectangle(insetRange(x, 0.045), insetRange(z, 0.045), DETAIL)];
}

function drawRoundTable({ x, z }: Footprint): SymbolShape[] {
  return [drawEllipse(x, z, BODY), drawEllipse(insetRange(x, 0.035), insetRange(z, 0.035), DETAIL)];
}

function drawCoffeeTable({ x, z }: Footprint): SymbolShape[] {
  const cornerRadius = Math.min(getLength(x), getLength(z)) * 0.45;
  return [
    drawRectangle(x, z, BODY, cornerRadius),
    drawRectangle(spanAround(x[0] * 0.36, 0.17), spanAround(0, 0.21), SHADED_PART),
  ];
}

function drawGlassTable({ x, z }: Footprint): SymbolShape[] {
  const glints = [-0.05, 0.05].map((shift) =>
    drawLine([
      [shift - 0.08, 0.08],
      [shift + 0.08, -0.08],
    ]),
  );
  return [
    drawRectangle(x, z, BODY),
    drawRectangle(insetRange(x, 0.03), insetRange(z, 0.03), { ...WATER, stroke: 'detail' }),
    ...glints,
  ];
}

function drawDropLeafTable({ x, z }: Footprint): SymbolShape[] {
  const leaf = traceArc({ center: [0, 0], radius: x[1], radiusV: z[1], angles: [90, 270], segmentCount: 12 });
  return [
    drawPolygon([...leaf, [x[1], z[0]], [x[1], z[1]]], BODY),
    drawLineAlongZ(0, z),
    drawLineAlongZ(x[1] - 0.035, z),
  ];
}

function drawDeskItems({ x, z }: Footprint): SymbolShape[] {
  const pad = drawRectangle(
    spanAround(getCenter(x), Math.min(0.6, getLength(x) * 0.45)),
    sliceRange(z, 0.42, 0.9),
    SHADED_PART,
    0.02,
  );
  return [pad, drawRectangle(takeEnd(insetRange(x, 0.06), 0.14), sliceRange(z, 0.3, 0.65), DETAIL)];
}

function drawDesk(footprint: Footprint): SymbolShape[] {
  return [drawRectangle(footprint.x, footprint.z, BODY), ...drawDeskItems(footprint)];
}

function drawCornerDesk({ x, z }: Footprint): SymbolShape[] {
  const runDepth = getCornerRunDepth(x, z);
  return [
    drawPolygon(traceCornerRun(x, z, runDepth), BODY),
    ...drawDeskItems({ x: insetRange(x, runDepth * 0.6, 0), z: takeStart(z, runDepth) }),
  ];
}

function drawBureau({ x, z }: Footprint): SymbolShape[] {
  const hutch = sliceRange(z, 0, 0.4);
  return [
    drawRectangle(x, z, BODY),
    drawRectangle(x, hutch, SHADED_PART),
    ...drawColumns(x, hutch, countParts(x, 0.3, 8)),
  ];
}

function drawSlattedTable({ x, z }: Footprint): SymbolShape[] {
  return [drawRectangle(x, z, BODY), ...drawRows(x, z, countParts(z, 0.13, 14))];
}

function drawPicnicTable({ x, z }: Footprint): SymbolShape[] {
  const bearers = takeEnds(shrinkRange(x, 0.76), 0.05).map((bearer) => drawRectangle(bearer, z, SHADED_BODY));
  const boards = [sliceRange(z, 0, 0.17), sliceRange(z, 0.25, 0.75), sliceRange(z, 0.83, 1)];
  return [
    ...bearers,
    ...boards.flatMap((board) => [
      drawRectangle(x, board, PART),
      ...drawRows(x, board, countParts(board, 0.13, 6)),
    ]),
  ];
}

export const TABLE_SYMBOLS: Record<string, SymbolBuilder> = {
  diningTable: ({ x, z }) => [drawRectangle(x, z, BODY, 0.06), ...getPlateCenters(x, z).map(drawPlate)],
  diningTableRound: drawEllipticalTable,
  diningTableOval: drawEllipticalTable,
  tableDropLeaf: drawDropLeafTable,
  barTable: drawRimmedTable,
  consoleTable: drawRimmedTable,
  kidsTable: drawRimmedTable,
  barCart: ({ x, z }) => [
    ...drawRimmedTable({ x: insetRange(x, 0, 0.07), z }),
    drawRectangle(takeEnd(x, 0.07), shrinkRange(z, 0.75), MARK),
  ],
  breakfastBar: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    ...splitSeats(x).map((seat) => drawPlate([getCenter(seat), 0])),
  ],
  coffeeTable: drawCoffeeTable,
  coffeeTableGlass: drawGlassTable,
  coffeeTableRound: drawRoundTable,
  sideTable: drawRoundTable,
  bistroTable: drawRoundTable,
  nestingTables: ({ x, z }) => [
    drawRectangle(sliceRange(x, 0.42, 1), shrinkRange(z, 0.8), BODY, 0.04),
    ...[BODY, PART].map((style) => drawRectangle(sliceRange(x, 0, 0.66), z, style, 0.04)),
  ],
  dressingTable: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    drawRectangle(shrinkRange(x, 0.6), takeStart(insetRange(z, 0.02), 0.04), WATER),
    drawCircle([x[1] - 0.12, z[0] + 0.13], 0.045, DETAIL),
  ],
  desk: drawDesk,
  deskWithDrawers: drawDesk,
  deskStanding: drawDesk,
  deskCorner: drawCornerDesk,
  deskBureau: drawBureau,
  meetingTable: ({ x, z }) => [
    drawRectangle(x, z, BODY, 0.3),
    drawRectangle(shrinkRange(x, 0.25), spanAround(0, 0.1), SHADED_PART),
  ],
  gardenTable: drawSlattedTable,
  kitchenTrolley: drawSlattedTable,
  picnicTable: drawPicnicTable,
};
