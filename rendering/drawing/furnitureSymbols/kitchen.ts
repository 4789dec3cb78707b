import {
  countDoors,
  getBurners,
  getCornerRunDepth,
  getSinkRange,
  ISLAND_OVERHANG,
  traceCornerRun,
  traceIroningBoard,
} from '@/rendering/scene/furniture/layout';
import {
  getCenter,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
} from '@/rendering/scene/parts/range';
import type { Point2, Range } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import { drawBowl, drawTap } from './fixtures';
import {
  BODY,
  DARK_PART,
  DETAIL,
  drawCircle,
  drawDiagonals,
  drawEllipse,
  drawLine,
  drawLineAlongX,
  drawLineAlongZ,
  drawPolygon,
  drawRectangle,
  drawRows,
  drawSpokes,
  getCenterSquare,
  MARK,
  OVERHEAD,
  PART,
  SHADED_PART,
  shrinkRange,
  TOP_PART,
  WATER,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';
import { drawCabinet } from './storage';

function drawBaseUnit({ x, z }: Footprint): SymbolShape[] {
  const handles = splitRange(x, countDoors(x)).map((door) =>
    drawRectangle(shrinkRange(door, 0.28), [z[1] - 0.036, z[1] - 0.014], DARK_PART),
  );
  return [...drawCabinet({ x, z }), ...handles];
}

function drawHob({ x, z }: Footprint): SymbolShape[] {
  return [
    drawRectangle(x, z, SHADED_PART),
    ...getBurners(x, z).map(({ center, radius }) => drawCircle(center, radius, TOP_PART)),
  ];
}

function drawHobUnit({ x, z }: Footprint): SymbolShape[] {
  return [...drawCabinet({ x, z }, 1), ...drawHob({ x: insetRange(x, 0.04), z: insetRange(z, 0.05, 0.08) })];
}

function drawSink({ x, z }: Footprint, bowlCount: number): SymbolShape[] {
  const bowls = splitRange(getSinkRange(x, bowlCount), bowlCount, 0.06);
  const bowlZ = insetRange(z, 0.13, 0.1);
  const drainer: Range = [bowls[bowlCount - 1][1] + 0.05, x[1] - 0.04];
  return [
    ...bowls.flatMap((bowl) => drawBowl(bowl, bowlZ, 0.05)),
    ...drawTap([getCenter(getSinkRange(x, bowlCount)), z[0] + 0.07]),
    ...drawRows(drainer, bowlZ, 5),
  ];
}

function drawIsland({ x, z }: Footprint): SymbolShape[] {
  return [
    ...drawCabinet({ x, z }),
    drawLineAlongX(x, z[0] + ISLAND_OVERHANG, { ...DETAIL, stroke: 'dashed' }),
  ];
}

function drawWallUnit({ x, z }: Footprint): SymbolShape[] {
  const diagonals = splitRange(x, countDoors(x)).map((door) =>
    drawLine(
      [
        [door[0], z[1]],
        [door[1], z[0]],
      ],
      OVERHEAD,
    ),
  );
  return [drawRectangle(x, z, OVERHEAD), ...diagonals];
}

function drawTallUnit({ x, z }: Footprint): SymbolShape[] {
  return [...drawCabinet({ x, z }), ...drawDiagonals(x, insetRange(z, 0, 0.05))];
}

function drawHood({ x, z }: Footprint, flue: Range): SymbolShape[] {
  return [drawRectangle(x, z, OVERHEAD), drawRectangle(shrinkRange(x, 0.4), flue, OVERHEAD)];
}

/** The six-pointed star is the drafting mark for refrigeration. */
function drawFridge(footprint: Footprint, doorCount = 1): SymbolShape[] {
  return [...drawCabinet(footprint, doorCount), ...drawSpokes(...getCenterSquare(footprint, 0.42), 6, MARK)];
}

function drawDrumAppliance(footprint: Footprint): SymbolShape[] {
  return [...drawCabinet(footprint, 1), drawEllipse(...getCenterSquare(footprint, 0.62), PART)];
}

function drawWasher(footprint: Footprint): SymbolShape[] {
  return [
    ...drawDrumAppliance(footprint),
    drawEllipse(...getCenterSquare(footprint, 0.4), { ...WATER, layer: 2, stroke: 'detail' }),
  ];
}

function drawDryer(footprint: Footprint): SymbolShape[] {
  return [...drawDrumAppliance(footprint), ...drawSpokes(...getCenterSquare(footprint, 0.44), 3, MARK)];
}

function drawDishwasher(footprint: Footprint): SymbolShape[] {
  const falls = drawDiagonals(footprint.x, insetRange(footprint.z, 0, 0.05), { ...DETAIL, layer: 1 });
  return [
    ...drawCabinet(footprint, 1),
    ...falls,
    drawEllipse(...getCenterSquare(footprint, 0.36), { ...WATER, layer: 2 }),
  ];
}

function drawLiddedBin({ x, z }: Footprint): SymbolShape[] {
  return [
    drawEllipse(x, z, BODY),
    drawEllipse(shrinkRange(x, 0.78), shrinkRange(z, 0.78), SHADED_PART),
    drawLineAlongX(shrinkRange(x, 0.3), 0, MARK),
  ];
}

function drawIroningBoard({ x, z }: Footprint): SymbolShape[] {
  const iron: Point2[] = [
    [x[1] * 0.25, 0],
    [x[1] * 0.45, -0.055],
    [x[1] * 0.7, -0.055],
    [x[1] * 0.7, 0.055],
    [x[1] * 0.45, 0.055],
  ];
  return [drawPolygon(traceIroningBoard(x, z), BODY), drawPolygon(iron, SHADED_PART)];
}

export const KITCHEN_SYMBOLS: Record<string, SymbolBuilder> = {
  kitchenBase: drawBaseUnit,
  kitchenPullOut: drawBaseUnit,
  kitchenDrawers: drawBaseUnit,
  kitchenWorktop: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    ...insetRange(x, 0.04).map((side) => drawLineAlongZ(side, z)),
  ],
  kitchenCorner: ({ x, z }) => {
    const runDepth = getCornerRunDepth(x, z);
    return [
      drawPolygon(traceCornerRun(x, z, runDepth), BODY),
      drawLine(traceCornerRun(x, z, runDepth - 0.05).slice(2, 5)),
    ];
  },
  kitchenSink: (footprint) => [...drawCabinet(footprint), ...drawSink(footprint, 1)],
  kitchenSinkDouble: (footprint) => [...drawCabinet(footprint), ...drawSink(footprint, 2)],
  kitchenHob: drawHobUnit,
  kitchenHobOven: drawHobUnit,
  cooker: drawHobUnit,
  rangeCooker: drawHobUnit,
  kitchenWall: drawWallUnit,
  kitchenWallGlass: drawWallUnit,
  kitchenShelves: drawWallUnit,
  kitchenWallCorner: ({ x, z }) => [
    drawPolygon(traceCornerRun(x, z, getCornerRunDepth(x, z) * 0.8), OVERHEAD),
  ],
  kitchenLarder: drawTallUnit,
  bathroomCabinet: drawTallUnit,
  kitchenOvenTower: ({ x, z }) => [
    ...drawTallUnit({ x, z }),
    drawRectangle(insetRange(x, 0.06), takeEnd(z, 0.05), DARK_PART),
  ],
  kitchenIsland: drawIsland,
  kitchenIslandSink: ({ x, z }) => [
    ...drawIsland({ x, z }),
    ...drawSink({ x: shrinkRange(x, 0.5), z: insetRange(z, ISLAND_OVERHANG, 0) }, 1),
  ],
  kitchenIslandHob: ({ x, z }) => [
    ...drawIsland({ x, z }),
    ...drawHob({ x: spanAround(0, 0.76), z: insetRange(z, ISLAND_OVERHANG + 0.04, 0.08) }),
  ],
  cookerHood: (footprint) => drawHood(footprint, sliceRange(footprint.z, 0, 0.5)),
  islandHood: (footprint) => drawHood(footprint, shrinkRange(footprint.z, 0.45)),
  fridgeFreezer: drawFridge,
  fridgeUnderCounter: drawFridge,
  chestFreezer: drawFridge,
  wineCooler: drawFridge,
  fridgeAmerican: (footprint) => drawFridge(footprint, 2),
  dishwasher: drawDishwasher,
  microwave: (footprint) => [
    ...drawCabinet(footprint, 1),
    drawEllipse(...getCenterSquare(footprint, 0.55), DETAIL),
    drawRectangle(sliceRange(footprint.x, 0.05, 0.7), takeEnd(footprint.z, 0.04), DARK_PART),
  ],
  coffeeMachine: ({ x, z }) => [
    drawRectangle(x, z, BODY, 0.03),
    drawRectangle(x, sliceRange(z, 0, 0.6), SHADED_PART, 0.03),
    drawCircle([0, z[1] * 0.6], 0.04, MARK),
  ],
  pedalBin: drawLiddedBin,
  laundryBasket: drawLiddedBin,
  washingMachine: drawWasher,
  washingMachineTop: drawWasher,
  laundryTower: drawWasher,
  tumbleDryer: drawDryer,
  dryingRack: ({ x, z }) => [
    drawRectangle(x, z, BODY, 0.03),
    ...drawRows(x, z, 5),
    ...sliceRange(x, 0.22, 0.78).map((hinge) => drawLineAlongZ(hinge, z, MARK)),
  ],
  ironingBoard: drawIroningBoard,
  waterHeater: ({ x, z }) => [
    drawEllipse(x, z, BODY),
    drawEllipse(shrinkRange(x, 0.75), shrinkRange(z, 0.75), { ...WATER, stroke: 'detail' }),
    ...[-0.08, 0.08].map((pipe) => drawCircle([pipe, 0], 0.025, TOP_PART)),
  ],
};
