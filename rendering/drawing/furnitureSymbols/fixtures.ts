import { traceQuadrant } from '@/rendering/scene/furniture/layout';
import {
  countParts,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { Point2, Range } from '@/rendering/scene/parts/range';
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
  drawLineAlongX,
  drawLineAlongZ,
  drawPolygon,
  drawRectangle,
  drawRows,
  MARK,
  PART,
  shrinkRange,
  TOP_PART,
  WATER,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

/** Draws a tap at `base`, with its spout towards the front. */
export function drawTap([x, z]: Point2): SymbolShape[] {
  return [
    drawLineAlongX(spanAround(x, 0.11), z, MARK),
    drawRectangle(spanAround(x, 0.028), [z - 0.015, z + 0.12], TOP_PART),
  ];
}

function drawDrain(center: Point2): SymbolShape {
  return drawCircle(center, 0.024, MARK);
}

export function drawBowl(x: Range, z: Range, cornerRadius: number): SymbolShape[] {
  return [drawRectangle(x, z, WATER, cornerRadius), drawDrain([getCenter(x), interpolateRange(z, 0.55)])];
}

function drawBasins({ x, z }: Footprint, count = 1, cornerRadius = 0): SymbolShape[] {
  const basins = splitRange(x, count).flatMap((bay) => [
    ...drawBowl(
      spanAround(getCenter(bay), Math.min(0.46, getLength(bay) * 0.78)),
      sliceRange(z, 0.24, 0.9),
      0.14,
    ),
    ...drawTap([getCenter(bay), interpolateRange(z, 0.12)]),
  ]);
  return [drawRectangle(x, z, BODY, cornerRadius), ...basins];
}

function drawBathtub({ x, z }: Footprint, cornerRadius = 0.03): SymbolShape[] {
  return [
    drawRectangle(x, z, BODY, cornerRadius),
    drawRectangle(insetRange(x, 0.07), insetRange(z, 0.08), WATER, Math.max(0.24, cornerRadius - 0.07)),
    drawDrain([x[0] + 0.28, 0]),
    ...drawTap([0, z[0] + 0.04]),
  ];
}

function drawCornerBath({ x, z }: Footprint): SymbolShape[] {
  const water = traceQuadrant(insetRange(x, 0.14, 0.1), insetRange(z, 0.14, 0.1), 0.72);
  return [
    drawPolygon(traceQuadrant(x, z, 0.72), BODY),
    drawPolygon(water, WATER),
    drawDrain([0, 0]),
    ...drawTap([x[0] + 0.35, z[0] + 0.07]),
  ];
}

function drawShowerFloor({ x, z }: Footprint): SymbolShape[] {
  const falls = drawDiagonals(x, z, { ...DETAIL, layer: 1 });
  return [...falls, drawCircle([getCenter(x), getCenter(z)], 0.05, TOP_PART)];
}

function drawShower({ x, z }: Footprint): SymbolShape[] {
  const tray = { x: insetRange(x, 0.05), z: insetRange(z, 0.05) };
  return [
    drawRectangle(x, z, BODY),
    drawRectangle(tray.x, tray.z, { ...WATER, stroke: 'detail' }),
    ...drawShowerFloor(tray),
  ];
}

function drawQuadrantShower({ x, z }: Footprint): SymbolShape[] {
  const tray = { x: insetRange(x, 0.05), z: insetRange(z, 0.05) };
  const floor = drawShowerFloor({ x: sliceRange(tray.x, 0, 0.8), z: sliceRange(tray.z, 0, 0.8) });
  return [
    drawPolygon(traceQuadrant(x, z, 0.6), BODY),
    drawPolygon(traceQuadrant(tray.x, tray.z, 0.6), { ...WATER, stroke: 'detail' }),
    ...floor,
  ];
}

function drawScreen({ x, z }: Footprint, fraction: number): SymbolShape {
  return drawRectangle(sliceRange(x, 0, fraction), takeEnd(z, 0.03), { ...DARK_PART, layer: 2 });
}

function drawPan(x: Range, z: Range): SymbolShape[] {
  return [
    drawRectangle(x, z, BODY, 0.18),
    drawEllipse(insetRange(x, 0.06), insetRange(z, getLength(z) * 0.27, 0.06), {
      ...WATER,
      stroke: 'detail',
    }),
  ];
}

function drawToilet({ x, z }: Footprint, panFraction = 0.96): SymbolShape[] {
  const cistern = sliceRange(z, 0, 0.27);
  return [
    ...drawPan(shrinkRange(x, panFraction), sliceRange(z, 0.14, 1)),
    drawRectangle(x, cistern, TOP_PART, 0.03),
    drawCircle([0, getCenter(cistern)], 0.025, DETAIL),
  ];
}

function drawMirror({ x, z }: Footprint): SymbolShape[] {
  const frame = takeStart(z, Math.min(0.06, getLength(z)));
  return [
    drawRectangle(x, frame, BODY),
    drawRectangle(insetRange(x, 0.03), sliceRange(frame, 0.4, 1), WATER),
  ];
}

function drawRadiator({ x, z }: Footprint): SymbolShape[] {
  return [drawRectangle(x, z, BODY), ...drawColumns(x, z, countParts(x, 0.07, 30))];
}

function drawTowelRail({ x, z }: Footprint): SymbolShape[] {
  const rail = interpolateRange(z, 0.7);
  const bracket = drawLine(
    [
      [x[0], z[0]],
      [x[0], rail],
      [x[1], rail],
      [x[1], z[0]],
    ],
    BODY_LINE,
  );
  return [bracket, drawRectangle(shrinkRange(x, 0.65), sliceRange(z, 0.4, 1), { ...PART, fill: 'shade' })];
}

export const FIXTURE_SYMBOLS: Record<string, SymbolBuilder> = {
  bathtub: drawBathtub,
  bathtubFreestanding: (footprint) => drawBathtub(footprint, 0.4),
  bathtubCorner: drawCornerBath,
  showerBath: (footprint) => [...drawBathtub(footprint), drawScreen(footprint, 0.48)],
  showerTray: drawShower,
  showerEnclosure: (footprint) => [...drawShower(footprint), drawScreen(footprint, 1)],
  showerWalkIn: (footprint) => [...drawShower(footprint), drawScreen(footprint, 0.62)],
  showerQuadrant: drawQuadrantShower,
  toilet: drawToilet,
  toiletWallHung: (footprint) => drawToilet(footprint, 0.74),
  bidet: ({ x, z }) => [...drawPan(x, z), ...drawTap([0, z[0] + 0.07]), drawDrain([0, z[1] * 0.3])],
  washstand: drawBasins,
  vanity: drawBasins,
  vanityDouble: (footprint) => drawBasins(footprint, 2),
  basinPedestal: (footprint) => drawBasins(footprint, 1, 0.13),
  basinWall: (footprint) => drawBasins(footprint, 1, 0.06),
  utilitySink: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    ...drawBowl(insetRange(x, 0.05), insetRange(z, 0.11, 0.05), 0.04),
    ...drawTap([0, z[0] + 0.05]),
  ],
  mirrorLit: drawMirror,
  mirrorRound: drawMirror,
  mirrorCabinet: ({ x, z }) => [drawRectangle(x, z, BODY), drawRectangle(x, takeEnd(z, 0.035), WATER)],
  mirrorFloor: ({ x, z }) => [
    drawRectangle(x, sliceRange(z, 0.4, 1), BODY),
    drawRectangle(insetRange(x, 0.04), sliceRange(z, 0.5, 0.9), WATER),
    ...insetRange(x, 0.05).map((leg) => drawLineAlongZ(leg, sliceRange(z, 0, 0.4), MARK)),
  ],
  towelRail: drawTowelRail,
  radiatorTowel: drawTowelRail,
  towelLadder: ({ x, z }) => [drawRectangle(x, z, BODY), ...drawRows(x, z, 4)],
  radiatorPanel: drawRadiator,
  radiatorColumn: drawRadiator,
  radiatorVertical: drawRadiator,
  radiatorElectric: drawRadiator,
};
