import { getRingPoints } from '@/rendering/scene/furniture/layout';
import { traceRibbon } from '@/rendering/scene/parts/outline';
import {
  countParts,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  DETAIL,
  drawCircle,
  drawEllipse,
  drawLineAlongX,
  drawLineAlongZ,
  drawPolygon,
  drawRectangle,
  drawSpokes,
  getCenterSquare,
  MARK,
  OVERHEAD,
  SHADED_BODY,
  shrinkRange,
  TOP_PART,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

/** A crossed circle is the drafting mark for a light. */
function drawLamp({ x, z }: Footprint): SymbolShape[] {
  return [
    drawEllipse(x, z, BODY),
    ...drawSpokes(x, z, 4, { ...DETAIL, layer: 1 }),
    drawEllipse(shrinkRange(x, 0.36), shrinkRange(z, 0.36), TOP_PART),
  ];
}

/** Ceiling lights have no fill, so that the table below stays visible. */
function drawCeilingLight({ x, z }: Footprint): SymbolShape[] {
  return [drawEllipse(x, z, OVERHEAD), ...drawSpokes(shrinkRange(x, 0.6), shrinkRange(z, 0.6), 4)];
}

function drawLightRow({ x, z }: Footprint): SymbolShape[] {
  const lights = splitRange(x, countParts(x, 0.36, 8)).flatMap((bay) => {
    const [lightX, lightZ] = getCenterSquare({ x: bay, z }, 1);
    return drawCeilingLight({ x: lightX, z: lightZ });
  });
  return [drawLineAlongX(x, 0, OVERHEAD), ...lights];
}

function drawReachingLamp({ x, z }: Footprint): SymbolShape[] {
  const diameter = Math.min(getLength(x), getLength(z) / 2);
  const base = drawEllipse(spanAround(0, diameter * 0.8), takeStart(z, diameter * 0.8), SHADED_BODY);
  return [
    base,
    drawLineAlongZ(0, insetRange(z, diameter * 0.4, diameter), MARK),
    ...drawLamp({ x: spanAround(0, diameter), z: takeEnd(z, diameter) }),
  ];
}

function drawChandelier({ x, z }: Footprint): SymbolShape[] {
  const ring = { x: insetRange(x, 0.06), z: insetRange(z, 0.06) };
  return [
    ...drawSpokes(ring.x, ring.z, 6),
    ...getRingPoints(ring.x, ring.z, 6).map((center) => drawCircle(center, 0.055, OVERHEAD)),
  ];
}

function drawCeilingFan({ x, z }: Footprint): SymbolShape[] {
  const blades = getRingPoints(shrinkRange(x, 0.98), shrinkRange(z, 0.98), 4).map(([u, v]) =>
    drawPolygon(
      traceRibbon(
        [
          [u * 0.2, v * 0.2],
          [u, v],
        ],
        Math.min(x[1], z[1]) * 0.2,
      ),
      OVERHEAD,
    ),
  );
  return [...blades, drawEllipse(shrinkRange(x, 0.18), shrinkRange(z, 0.18), DETAIL)];
}

export const LIGHTING_SYMBOLS: Record<string, SymbolBuilder> = {
  floorLamp: drawLamp,
  floorLampTripod: drawLamp,
  tableLamp: drawLamp,
  bollardLight: drawLamp,
  floorLampArc: drawReachingLamp,
  deskLamp: drawReachingLamp,
  pendantDome: drawCeilingLight,
  pendantGlobe: drawCeilingLight,
  ceilingLight: drawCeilingLight,
  pendantLinear: drawLightRow,
  spotlightTrack: drawLightRow,
  chandelier: drawChandelier,
  ceilingFan: drawCeilingFan,
  wallLight: ({ x, z }) => [
    drawRectangle(shrinkRange(x, 0.6), sliceRange(z, 0, 0.15), SHADED_BODY),
    ...drawLamp({ x, z: sliceRange(z, 0.15, 1) }),
  ],
};
