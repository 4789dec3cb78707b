import {
  layOutHalfTurnStairs,
  layOutQuarterTurnStairs,
  layOutSpiralStairs,
  layOutStraightStairs,
} from '@/rendering/scene/furniture/stairLayout';
import type { StairLayout } from '@/rendering/scene/furniture/stairLayout';
import type { Outline } from '@/rendering/scene/parts/outline';
import { takeEnds } from '@/rendering/scene/parts/range';
import type { Point2, Range } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  DARK_PART,
  drawCircle,
  drawLine,
  drawLineAlongX,
  drawPolygon,
  drawRectangle,
  MARK,
  mirrorSymbol,
  shrinkRange,
  TOP_PART,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

const ARROW_LENGTH = 0.16;
const ARROW_HALF_WIDTH = 0.07;

function getTreadCenter(tread: Outline): Point2 {
  const getMean = (axis: number) => tread.reduce((sum, corner) => sum + corner[axis], 0) / tread.length;
  return [getMean(0), getMean(1)];
}

function drawArrowHead(from: Point2, tip: Point2): SymbolShape {
  const distance = Math.hypot(tip[0] - from[0], tip[1] - from[1]);
  const [u, v] = [(tip[0] - from[0]) / distance, (tip[1] - from[1]) / distance];
  const getBarb = (side: number): Point2 => [
    tip[0] - u * ARROW_LENGTH - v * side,
    tip[1] - v * ARROW_LENGTH + u * side,
  ];
  return drawPolygon([tip, getBarb(ARROW_HALF_WIDTH), getBarb(-ARROW_HALF_WIDTH)], {
    ...DARK_PART,
    layer: 2,
  });
}

/** Draws the treads, and the walking line from a circle at the foot to an arrow at the top. */
function createStairSymbol(layOutStairs: (x: Range, z: Range) => StairLayout): SymbolBuilder {
  return ({ x, z }) => {
    const { treads, railings } = layOutStairs(x, z);
    const walkingLine = treads.map(getTreadCenter);
    const last = walkingLine.length - 1;
    return [
      ...treads.map((tread) => drawPolygon(tread, BODY)),
      ...railings.map((railing) => drawLine(railing)),
      drawLine(walkingLine, { ...MARK, layer: 1 }),
      drawCircle(walkingLine[0], 0.04, TOP_PART),
      drawArrowHead(walkingLine[last - 1], walkingLine[last]),
    ];
  };
}

function drawRailing({ x, z }: Footprint): SymbolShape[] {
  const handrail = shrinkRange(z, 0.7);
  const posts = takeEnds(x, 0.07).map((post) => drawRectangle(post, handrail, DARK_PART));
  return [drawRectangle(x, handrail, BODY), drawLineAlongX(x, 0), ...posts];
}

export const STAIR_SYMBOLS: Record<string, SymbolBuilder> = {
  stairRailing: drawRailing,
  stairsStraight: createStairSymbol(layOutStraightStairs),
  stairsOpen: createStairSymbol(layOutStraightStairs),
  stairsQuarterLeft: createStairSymbol(layOutQuarterTurnStairs),
  stairsQuarterRight: mirrorSymbol(createStairSymbol(layOutQuarterTurnStairs)),
  stairsHalfTurn: createStairSymbol(layOutHalfTurnStairs),
  stairsSpiral: createStairSymbol(layOutSpiralStairs),
};
