import { splitPillows, splitSeats } from '@/rendering/scene/furniture/layout';
import {
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  takeEnd,
  takeEnds,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { Range } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  DARK_PART,
  drawColumns,
  drawLineAlongX,
  drawLineAlongZ,
  drawRectangle,
  MARK,
  PART,
  SHADED_BODY,
  SHADED_PART,
  shrinkRange,
  TOP_PART,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

function drawBedding({ x, z }: Footprint): SymbolShape[] {
  const pillows = takeStart(insetRange(z, 0.05, 0), Math.min(0.36, getLength(z) * 0.19));
  const duvet: Range = [pillows[1] + 0.08, z[1]];
  return [
    ...splitPillows(x).map((pillow) => drawRectangle(pillow, pillows, TOP_PART, 0.07)),
    drawRectangle(x, duvet, PART, 0.04),
    drawLineAlongX(x, interpolateRange(duvet, 0.16), MARK),
    drawRectangle(x, sliceRange(duvet, 0.54, 0.84), { ...SHADED_PART, layer: 2 }),
  ];
}

function drawBed({ x, z }: Footprint): SymbolShape[] {
  const mattress = insetRange(z, 0.08, 0);
  return [
    drawRectangle(x, takeStart(z, 0.08), SHADED_BODY),
    drawRectangle(x, mattress, BODY, 0.04),
    ...drawBedding({ x, z: mattress }),
  ];
}

function drawFramedBed({ x, z }: Footprint, border = 0.05): SymbolShape[] {
  const mattress = { x: insetRange(x, border), z: insetRange(z, border) };
  return [
    drawRectangle(x, z, SHADED_BODY),
    drawRectangle(mattress.x, mattress.z, { ...PART, stroke: 'detail' }, 0.04),
    ...drawBedding(mattress),
  ];
}

function drawPostedBed({ x, z }: Footprint): SymbolShape[] {
  const posts = takeEnds(x, 0.07).flatMap((postX) =>
    takeEnds(z, 0.07).map((postZ) => drawRectangle(postX, postZ, { ...DARK_PART, layer: 2 })),
  );
  return [...drawFramedBed({ x, z }), ...posts];
}

function drawHighBed({ x, z }: Footprint): SymbolShape[] {
  const ladder = { x: takeEnd(x, 0.12), z: sliceRange(z, 0.66, 0.88) };
  return [
    ...drawPostedBed({ x: insetRange(x, 0, 0.08), z }),
    drawRectangle(ladder.x, ladder.z, TOP_PART),
    ...drawColumns(ladder.x, ladder.z, 3),
  ];
}

function drawCot({ x, z }: Footprint, cornerRadius = 0.02): SymbolShape[] {
  const mattress = { x: insetRange(x, 0.05), z: insetRange(z, 0.05) };
  return [
    drawRectangle(x, z, SHADED_BODY, cornerRadius),
    drawRectangle(mattress.x, mattress.z, PART, cornerRadius),
    drawRectangle(sliceRange(mattress.x, 0.08, 0.26), shrinkRange(mattress.z, 0.6), TOP_PART, 0.05),
    drawLineAlongZ(interpolateRange(mattress.x, 0.36), mattress.z),
    drawLineAlongZ(interpolateRange(mattress.x, 0.46), mattress.z),
  ];
}

function drawDaybed({ x, z }: Footprint): SymbolShape[] {
  const mattress = insetRange(x, 0.05);
  const pillows = splitSeats(mattress).map((seat) =>
    drawRectangle(shrinkRange(seat, 0.9), takeStart(insetRange(z, 0.08), 0.2), TOP_PART, 0.06),
  );
  return [
    drawRectangle(x, z, SHADED_BODY),
    drawRectangle(mattress, insetRange(z, 0.05, 0), PART, 0.04),
    ...pillows,
  ];
}

export const BED_SYMBOLS: Record<string, SymbolBuilder> = {
  daybed: drawDaybed,
  bed: drawBed,
  bedStorage: drawBed,
  bedUpholstered: drawFramedBed,
  bedMetal: drawFramedBed,
  bedToddler: drawFramedBed,
  bedFuton: (footprint) => drawFramedBed(footprint, 0.13),
  bedFourPoster: drawPostedBed,
  bedHouse: drawPostedBed,
  bunkBed: drawHighBed,
  loftBed: drawHighBed,
  cot: drawCot,
  cradle: (footprint) => drawCot(footprint, 0.24),
};
