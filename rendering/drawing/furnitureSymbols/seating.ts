import {
  getArmWidth,
  getSofaRunDepth,
  SOFA_BACK_DEPTH,
  splitSeats,
  traceCornerRun,
} from '@/rendering/scene/furniture/layout';
import { traceArc, traceRectangle, traceRibbon } from '@/rendering/scene/parts/outline';
import {
  countParts,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  takeEnds,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { Point2, Range } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  BODY_LINE,
  DETAIL,
  drawCircle,
  drawColumns,
  drawEllipse,
  drawLine,
  drawLineAlongX,
  drawPolygon,
  drawRectangle,
  drawRows,
  MARK,
  mirrorSymbol,
  PART,
  SHADED_BODY,
  SHADED_PART,
  shrinkRange,
  TOP_PART,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

const BACK_CUSHION_DEPTH = 0.15;

function drawScatterCushion([x, z]: Point2, tilt: number): SymbolShape {
  const corners = traceRectangle([-0.15, 0.15], [-0.055, 0.055]);
  return drawPolygon(
    corners.map(([u, v]) => [x + u * 0.9 - v * tilt, z + u * tilt + v * 0.9]),
    TOP_PART,
  );
}

function drawSeat(x: Range, z: Range): SymbolShape[] {
  const back = takeStart(insetRange(z, SOFA_BACK_DEPTH * 0.8, 0), BACK_CUSHION_DEPTH);
  return [drawRectangle(x, back, PART, 0.025), drawRectangle(x, [back[1], z[1]], PART, 0.04)];
}

function drawSofa(
  { x, z }: Footprint,
  runDepth = getLength(z),
  isExtended?: (index: number, count: number) => boolean,
): SymbolShape[] {
  const run = takeStart(z, runDepth);
  const seating = insetRange(x, getArmWidth(x));
  const seats = splitSeats(seating);
  const shapes = [drawRectangle(x, insetRange(run, 0, 0.02), SHADED_BODY, 0.06)];
  seats.forEach((seat, index) => {
    const isChaise = isExtended?.(index, seats.length);
    if (isChaise) shapes.push(drawRectangle(seat, [run[1] - 0.1, z[1]], SHADED_BODY, 0.04));
    shapes.push(...drawSeat(seat, isChaise ? z : run));
  });
  if (seats.length > 1) {
    const cushionZ = z[0] + Math.min(0.42, runDepth * 0.6);
    shapes.push(
      drawScatterCushion([seating[0] + 0.2, cushionZ], -0.44),
      drawScatterCushion([seating[1] - 0.2, cushionZ], 0.44),
    );
  }
  return shapes;
}

function drawChaiseSofa(footprint: Footprint): SymbolShape[] {
  return drawSofa(footprint, getSofaRunDepth(footprint.z), (index, count) => index === count - 1);
}

function drawUShapedSofa(footprint: Footprint): SymbolShape[] {
  return drawSofa(
    footprint,
    getSofaRunDepth(footprint.z),
    (index, count) => index === 0 || index === count - 1,
  );
}

function drawSofaBed({ x, z }: Footprint): SymbolShape[] {
  const runDepth = getSofaRunDepth(z);
  const mattress = insetRange(x, getArmWidth(x));
  const pullOut = insetRange(z, runDepth, 0);
  return [
    ...drawSofa({ x, z }, runDepth),
    drawRectangle(mattress, pullOut, BODY, 0.04),
    drawRectangle(mattress, sliceRange(pullOut, 0.3, 0.8), SHADED_PART),
  ];
}

function drawCornerSofa({ x, z }: Footprint): SymbolShape[] {
  const runDepth = Math.min(getSofaRunDepth(x), getSofaRunDepth(z));
  const armWidth = getArmWidth(x);
  const sideBack = takeStart(insetRange(x, SOFA_BACK_DEPTH * 0.8, 0), BACK_CUSHION_DEPTH);
  const sideSeat: Range = [sideBack[1], x[0] + runDepth];
  const run = takeStart(z, runDepth);
  const returnSeats = splitSeats([run[1], z[1] - armWidth]);
  return [
    drawPolygon(traceCornerRun(x, z, runDepth - 0.02), SHADED_BODY),
    ...[sideSeat, ...splitSeats([sideSeat[1], x[1] - armWidth])].flatMap((seat) => drawSeat(seat, run)),
    ...[insetRange(run, SOFA_BACK_DEPTH * 0.8, 0), ...returnSeats].map((seat) =>
      drawRectangle(sideBack, seat, PART, 0.025),
    ),
    ...returnSeats.map((seat) => drawRectangle(sideSeat, seat, PART, 0.04)),
  ];
}

function drawChaiseLongue({ x, z }: Footprint): SymbolShape[] {
  const seat = insetRange(x, getArmWidth(x), 0);
  return [
    drawRectangle(x, z, SHADED_BODY, 0.06),
    drawLineAlongX([x[0], seat[0]], interpolateRange(z, 0.6), MARK),
    ...drawSeat(seat, z),
    drawLineAlongX(seat, interpolateRange(z, 0.7)),
    drawLineAlongX(seat, interpolateRange(z, 0.88)),
  ];
}

function drawRecliner({ x, z }: Footprint): SymbolShape[] {
  const seat = insetRange(x, getArmWidth(x));
  const sections = [
    sliceRange(z, 0, 0.14),
    sliceRange(z, 0.14, 0.36),
    sliceRange(z, 0.36, 0.73),
    sliceRange(z, 0.75, 1),
  ];
  return [
    drawRectangle(x, sliceRange(z, 0.18, 0.72), SHADED_BODY, 0.06),
    drawRectangle(seat, z, SHADED_BODY, 0.05),
    ...sections.map((section) => drawRectangle(seat, section, PART, 0.05)),
  ];
}

/** Draws a back that curves around the rear of a seat, over `fraction` of the depth. */
function drawCurvedBack({ x, z }: Footprint, fraction: number, thickness: number): SymbolShape {
  const radiusV = getLength(z) * fraction;
  const center: Point2 = [0, z[0] + radiusV + thickness / 2];
  const path = traceArc({
    center,
    radius: x[1] - thickness / 2,
    radiusV,
    angles: [180, 360],
    segmentCount: 8,
  });
  return drawPolygon(traceRibbon(path, thickness), { ...PART, fill: 'shade' });
}

function drawChair({ x, z }: Footprint): SymbolShape[] {
  return [
    drawRectangle(insetRange(x, 0.015), insetRange(z, 0.05, 0), BODY, 0.07),
    drawRectangle(x, takeStart(z, 0.07), { ...PART, fill: 'shade' }, 0.03),
  ];
}

function drawRoundBackChair({ x, z }: Footprint, thickness = 0.045): SymbolShape[] {
  return [
    drawRectangle(insetRange(x, 0.03), insetRange(z, 0.04, 0), BODY, getLength(x) * 0.36),
    drawCurvedBack({ x, z }, 0.52, thickness),
  ];
}

function drawArmedChair({ x, z }: Footprint): SymbolShape[] {
  const arms = takeEnds(x, 0.055).map((arm) => drawRectangle(arm, sliceRange(z, 0.2, 0.85), PART));
  return [...drawChair({ x: insetRange(x, 0.04), z }), ...arms];
}

function drawSlattedSeat(footprint: Footprint): SymbolShape[] {
  return [
    ...drawArmedChair(footprint),
    ...drawRows(insetRange(footprint.x, 0.055), insetRange(footprint.z, 0.07, 0), 4),
  ];
}

function drawRockingChair({ x, z }: Footprint): SymbolShape[] {
  const rockers = takeEnds(insetRange(x, 0.01), 0.035).map((rocker) => drawRectangle(rocker, z, SHADED_BODY));
  return [...rockers, ...drawArmedChair({ x, z: sliceRange(z, 0.16, 0.84) })];
}

function drawOfficeChair({ x, z }: Footprint): SymbolShape[] {
  const seat = { x: shrinkRange(x, 0.74), z: sliceRange(z, 0.2, 0.86) };
  return [
    drawEllipse(x, z, { ...BODY, stroke: 'detail', fill: 'shade' }),
    drawRectangle(seat.x, seat.z, PART, 0.13),
    drawRectangle(seat.x, sliceRange(z, 0.1, 0.25), { ...TOP_PART, fill: 'shade' }, 0.05),
    ...takeEnds(shrinkRange(x, 0.9), 0.06).map((arm) =>
      drawRectangle(arm, sliceRange(z, 0.34, 0.72), TOP_PART, 0.025),
    ),
  ];
}

function drawRoundSeat({ x, z }: Footprint): SymbolShape[] {
  return [drawEllipse(x, z, BODY), drawEllipse(shrinkRange(x, 0.72), shrinkRange(z, 0.72), DETAIL)];
}

function drawPaddedBench({ x, z }: Footprint): SymbolShape[] {
  return [drawRectangle(x, z, BODY, 0.05), ...drawColumns(x, z, countParts(x, 0.24, 10))];
}

function drawLounger({ x, z }: Footprint): SymbolShape[] {
  const pad = insetRange(x, 0.045);
  const pillow = drawRectangle(shrinkRange(pad, 0.7), sliceRange(z, 0.05, 0.17), TOP_PART, 0.04);
  return [
    drawRectangle(x, z, SHADED_BODY),
    drawRectangle(pad, insetRange(z, 0.02), PART, 0.04),
    pillow,
    ...drawRows(pad, z, 3),
  ];
}

export const SEATING_SYMBOLS: Record<string, SymbolBuilder> = {
  sofa: drawSofa,
  sofaChesterfield: drawSofa,
  gardenSofa: drawSofa,
  armchair: drawSofa,
  armchairWingback: drawSofa,
  sofaChaiseRight: drawChaiseSofa,
  sofaChaiseLeft: mirrorSymbol(drawChaiseSofa),
  sofaUShaped: drawUShapedSofa,
  sofaCorner: drawCornerSofa,
  sofaBed: drawSofaBed,
  armchairTub: (footprint) => drawRoundBackChair(footprint, 0.11),
  armchairRecliner: drawRecliner,
  chaiseLongue: drawChaiseLongue,
  footstool: ({ x, z }) => [
    drawRectangle(x, z, SHADED_BODY, 0.06),
    drawRectangle(insetRange(x, 0.04), insetRange(z, 0.04), PART, 0.05),
  ],
  benchUpholstered: drawPaddedBench,
  hallBench: drawPaddedBench,
  bench: ({ x, z }) => [drawRectangle(x, z, BODY, 0.04), ...drawRows(x, z, 2)],
  diningChair: drawChair,
  chairUpholstered: drawChair,
  chairFolding: drawChair,
  barChair: drawChair,
  chairSpindle: drawRoundBackChair,
  chairShell: drawRoundBackChair,
  chairWithArms: drawRoundBackChair,
  highChair: ({ x, z }) => [
    ...drawArmedChair({ x: shrinkRange(x, 0.8), z: sliceRange(z, 0.1, 0.7) }),
    drawRectangle(shrinkRange(x, 0.85), sliceRange(z, 0.6, 0.95), TOP_PART, 0.06),
    ...traceRectangle(x, z).map(([u, v]) =>
      drawLine(
        [
          [u, v],
          [u * 0.72, v * 0.72],
        ],
        BODY_LINE,
      ),
    ),
  ],
  gardenChair: drawSlattedSeat,
  gardenBench: drawSlattedSeat,
  rockingChair: drawRockingChair,
  officeChair: drawOfficeChair,
  executiveChair: drawOfficeChair,
  barStool: drawRoundSeat,
  stool: drawRoundSeat,
  pouf: (footprint) => [...drawRoundSeat(footprint), drawCircle([0, 0], 0.025, DETAIL)],
  beanbag: ({ x, z }) => [
    drawEllipse(x, z, SHADED_BODY),
    drawEllipse(shrinkRange(x, 0.64), sliceRange(z, 0.36, 0.92), PART),
  ],
  sunLounger: drawLounger,
  deckchair: drawLounger,
};
