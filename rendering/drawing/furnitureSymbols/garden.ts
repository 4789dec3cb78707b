import { getRingPoints } from '@/rendering/scene/furniture/layout';
import { traceEllipse } from '@/rendering/scene/parts/outline';
import {
  countParts,
  getCenter,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnds,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { Point2 } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  BODY_LINE,
  DARK_PART,
  DETAIL,
  drawCircle,
  drawColumns,
  drawDiagonals,
  drawEllipse,
  drawLine,
  drawPolygon,
  drawRectangle,
  drawRows,
  drawSpokes,
  MARK,
  PART,
  SHADED_BODY,
  SHADED_PART,
  shrinkRange,
  TOP_PART,
  WATER,
} from './shapes';
import type { Footprint, ShapeStyle, SymbolBuilder } from './shapes';

const FOLIAGE: ShapeStyle = { layer: 0, fill: 'leaf', stroke: 'outline' };
const POTTED_FOLIAGE: ShapeStyle = { ...FOLIAGE, layer: 1 };

function drawLeaves(
  { x, z }: Footprint,
  count: number,
  widthFraction: number,
  style: ShapeStyle,
): SymbolShape[] {
  const [centerX, centerZ] = [getCenter(x), getCenter(z)];
  return getRingPoints(x, z, count).map(([tipX, tipZ]) => {
    const [u, v] = [tipX - centerX, tipZ - centerZ];
    const getPoint = (along: number, across: number): Point2 => [
      centerX + u * along - v * across * widthFraction,
      centerZ + v * along + u * across * widthFraction,
    ];
    return drawPolygon(
      [
        getPoint(0.08, 0),
        getPoint(0.4, -0.9),
        getPoint(0.68, -0.9),
        getPoint(1, 0),
        getPoint(0.68, 0.9),
        getPoint(0.4, 0.9),
      ],
      style,
    );
  });
}

function drawPlant({ x, z }: Footprint, leafCount = 7, widthFraction = 0.2): SymbolShape[] {
  const heart = { x: shrinkRange(x, 0.58), z: shrinkRange(z, 0.58) };
  return [
    ...drawLeaves({ x, z }, leafCount, widthFraction, FOLIAGE),
    ...drawLeaves(heart, 4, widthFraction * 1.2, POTTED_FOLIAGE),
  ];
}

/** Draws a scalloped crown with its branches. */
function drawTree({ x, z }: Footprint): SymbolShape[] {
  const crown = traceEllipse(x, z, 44).map(([u, v], index): Point2 => {
    const fraction = [0.86, 0.97, 1, 0.97][index % 4];
    return [u * fraction, v * fraction];
  });
  return [
    drawPolygon(crown, FOLIAGE),
    ...drawSpokes(shrinkRange(x, 0.6), shrinkRange(z, 0.6), 5),
    drawEllipse(shrinkRange(x, 0.08), shrinkRange(z, 0.08), TOP_PART),
  ];
}

function drawPlanter({ x, z }: Footprint): SymbolShape[] {
  const plants = splitRange(insetRange(x, 0.03), countParts(x, 0.32, 10)).flatMap((bay) =>
    drawLeaves({ x: bay, z: insetRange(z, 0.03) }, 6, 0.28, POTTED_FOLIAGE),
  );
  return [drawRectangle(x, z, SHADED_BODY), ...plants];
}

function drawHedge({ x, z }: Footprint): SymbolShape[] {
  const steps = getEvenPositions(insetRange(x, 0.06), countParts(x, 0.3, 20) * 3 + 1);
  const traceEdge = (edge: number, inwards: number) =>
    steps.map((step, index): Point2 => [step, edge + (index % 3 ? 0 : inwards)]);
  const outline: Point2[] = [
    [x[0], 0],
    ...traceEdge(z[0], 0.07),
    [x[1], 0],
    ...traceEdge(z[1], -0.07).reverse(),
  ];
  return [
    drawPolygon(outline, FOLIAGE),
    drawLine(steps.slice(1, -1).map((step, index) => [step, index % 2 ? 0.05 : -0.05])),
  ];
}

/** The canopy has no fill, so that the table below stays visible. */
function drawParasol({ x, z }: Footprint): SymbolShape[] {
  return [
    drawPolygon(getRingPoints(x, z, 8), BODY_LINE),
    ...drawSpokes(x, z, 8),
    drawCircle([0, 0], 0.04, MARK),
  ];
}

function drawPergola({ x, z }: Footprint): SymbolShape[] {
  const frame = { x: insetRange(x, 0.12), z: insetRange(z, 0.12) };
  const posts = takeEnds(frame.x, 0.1).flatMap((postX) =>
    takeEnds(frame.z, 0.1).map((postZ) => drawRectangle(postX, postZ, DARK_PART)),
  );
  return [
    drawRectangle(frame.x, frame.z, BODY_LINE),
    ...drawColumns(frame.x, z, countParts(x, 0.36, 14)),
    ...posts,
  ];
}

function drawPool({ x, z }: Footprint): SymbolShape[] {
  const water = { x: insetRange(x, 0.3), z: insetRange(z, 0.3) };
  return [
    drawRectangle(x, z, BODY),
    drawRectangle(water.x, water.z, WATER, 0.1),
    ...drawColumns(takeStart(water.x, 1.1), water.z, 4),
  ];
}

function drawHotTub({ x, z }: Footprint): SymbolShape[] {
  const water = drawRectangle(insetRange(x, 0.14), insetRange(z, 0.14), WATER, 0.3);
  return [
    drawRectangle(x, z, BODY, 0.25),
    water,
    drawRectangle(shrinkRange(x, 0.42), shrinkRange(z, 0.42), DETAIL, 0.15),
  ];
}

function drawHammock({ x, z }: Footprint): SymbolShape[] {
  const bed = shrinkRange(x, 0.58);
  const cords = x.map((end, index) =>
    drawLine(
      [
        [bed[index], z[0] * 0.85],
        [end, 0],
        [bed[index], z[1] * 0.85],
      ],
      MARK,
    ),
  );
  return [
    drawRectangle(bed, shrinkRange(z, 0.85), BODY),
    ...drawRows(bed, shrinkRange(z, 0.85), 5),
    ...cords,
  ];
}

function drawSwing({ x, z }: Footprint): SymbolShape[] {
  const frames = takeEnds(x, 0.08).map((frame) => drawRectangle(frame, z, BODY));
  const seats = splitRange(insetRange(x, 0.2), countParts(x, 1.1, 5)).map((bay) =>
    drawRectangle(spanAround(getCenter(bay), 0.45), spanAround(0, 0.26), SHADED_BODY),
  );
  return [...frames, ...seats, drawRectangle(x, spanAround(0, 0.08), PART)];
}

function drawBarbecue({ x, z }: Footprint): SymbolShape[] {
  const grill = shrinkRange(x, 0.52);
  return [
    drawRectangle(x, shrinkRange(z, 0.75), BODY),
    drawRectangle(grill, z, { ...PART, fill: 'shade' }, 0.04),
    ...drawColumns(grill, insetRange(z, 0.06), 8),
  ];
}

export const GARDEN_SYMBOLS: Record<string, SymbolBuilder> = {
  plantRubber: drawPlant,
  plantSmall: drawPlant,
  plantPalm: (footprint) => drawPlant(footprint, 11, 0.12),
  plantSnake: (footprint) => [
    drawEllipse(shrinkRange(footprint.x, 0.7), shrinkRange(footprint.z, 0.7), BODY),
    ...drawPlant(footprint, 6, 0.13),
  ],
  vase: ({ x, z }) => [
    drawEllipse(shrinkRange(x, 0.6), shrinkRange(z, 0.6), BODY),
    ...drawLeaves({ x, z }, 5, 0.24, POTTED_FOLIAGE),
  ],
  plantOlive: drawTree,
  tree: drawTree,
  planter: drawPlanter,
  hedge: drawHedge,
  parasol: drawParasol,
  playTent: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    ...drawDiagonals(x, z, MARK),
    drawPolygon(
      [
        [0, z[1] * 0.3],
        [x[1] * 0.5, z[1]],
        [x[0] * 0.5, z[1]],
      ],
      SHADED_PART,
    ),
  ],
  pergola: drawPergola,
  swimmingPool: drawPool,
  hotTub: drawHotTub,
  hammock: drawHammock,
  swing: drawSwing,
  barbecueGas: drawBarbecue,
  firePit: ({ x, z }) => [
    drawEllipse(x, z, BODY),
    drawEllipse(shrinkRange(x, 0.8), shrinkRange(z, 0.8), SHADED_PART),
    ...drawSpokes(shrinkRange(x, 0.55), shrinkRange(z, 0.55), 6, MARK),
  ],
  gardenShed: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    drawRectangle(sliceRange(x, 0.5, 1), z, { ...PART, fill: 'shade' }),
    ...drawRows(x, z, countParts(z, 0.3, 16)),
  ],
};
