import { countDividerPanels, traceGrandPiano } from '@/rendering/scene/furniture/layout';
import { traceEllipse } from '@/rendering/scene/parts/outline';
import {
  countParts,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnd,
  takeEnds,
  takeStart,
} from '@/rendering/scene/parts/range';
import type { Point2, Range } from '@/rendering/scene/parts/range';
import type { SymbolShape } from '../symbolTypes';
import {
  BODY,
  BODY_LINE,
  DARK_PART,
  drawCircle,
  drawColumns,
  drawEllipse,
  drawLine,
  drawLineAlongX,
  drawLineAlongZ,
  drawPolygon,
  drawRectangle,
  drawRows,
  MARK,
  OVERHEAD,
  PART,
  SHADED_BODY,
  SHADED_PART,
  shrinkRange,
  TOP_PART,
} from './shapes';
import type { Footprint, SymbolBuilder } from './shapes';

function drawRug({ x, z }: Footprint): SymbolShape[] {
  const border = Math.min(0.12, getLength(z) * 0.12, getLength(x) * 0.12);
  return [
    drawRectangle(x, z, BODY),
    drawRectangle(insetRange(x, border), insetRange(z, border), { ...SHADED_PART, stroke: 'none' }),
  ];
}

function drawPatternedRug({ x, z }: Footprint): SymbolShape[] {
  const diamond = traceEllipse(shrinkRange(x, 0.55), shrinkRange(z, 0.55), 4);
  return [...drawRug({ x, z }), drawPolygon(diamond, { ...TOP_PART, stroke: 'none' })];
}

function drawRunner({ x, z }: Footprint): SymbolShape[] {
  const stripes = splitRange(insetRange(x, 0.12), countParts(x, 0.3, 20), 0.14);
  return [
    drawRectangle(x, z, BODY),
    ...stripes.map((stripe) =>
      drawRectangle(stripe, insetRange(z, 0.04), { ...SHADED_PART, stroke: 'none' }),
    ),
  ];
}

function drawTelevision({ x, z }: Footprint): SymbolShape[] {
  return [
    drawRectangle(shrinkRange(x, 0.36), z, BODY, 0.03),
    drawRectangle(x, spanAround(0, 0.045), DARK_PART),
  ];
}

function drawKeyboard(x: Range, z: Range): SymbolShape[] {
  return [drawRectangle(x, z, PART), ...drawRows(x, z, 3)];
}

function drawPianoKeys(x: Range, z: Range): SymbolShape[] {
  const keys = insetRange(x, 0.08);
  return [drawRectangle(keys, z, PART), ...drawColumns(keys, z, 18)];
}

function drawPictures({ x, z }: Footprint, count = 1): SymbolShape[] {
  const frame = takeStart(z, 0.05);
  return splitRange(x, count, 0.05).flatMap((picture) => [
    drawRectangle(picture, frame, BODY),
    drawRectangle(insetRange(picture, 0.04), sliceRange(frame, 0.5, 1), SHADED_PART),
  ]);
}

function drawZigzag(x: Range, z: Range, foldCount: number): SymbolShape {
  return drawLine(
    getEvenPositions(x, foldCount + 1).map((fold, index) => [fold, z[index % 2]]),
    BODY_LINE,
  );
}

function drawCurtains({ x, z }: Footprint): SymbolShape[] {
  const panels = takeEnds(x, Math.min(0.6, getLength(x) * 0.24));
  return [drawLineAlongX(x, 0), ...panels.map((panel) => drawZigzag(panel, shrinkRange(z, 0.7), 9))];
}

function drawFireplace({ x, z }: Footprint): SymbolShape[] {
  const [left, right] = shrinkRange(x, 0.6);
  const hearth: Point2[] = [
    [left * 0.7, interpolateRange(z, 0.2)],
    [right * 0.7, interpolateRange(z, 0.2)],
    [right, interpolateRange(z, 0.75)],
    [left, interpolateRange(z, 0.75)],
  ];
  return [
    drawRectangle(x, z, BODY),
    drawPolygon(hearth, DARK_PART),
    drawLineAlongX(x, interpolateRange(z, 0.75), MARK),
  ];
}

function drawFluedHeater({ x, z }: Footprint): SymbolShape[] {
  const flue = drawCircle([0, interpolateRange(z, 0.4)], Math.min(0.075, z[1] * 0.5), DARK_PART);
  return [drawRectangle(x, z, BODY, 0.04), flue, drawLineAlongX(insetRange(x, 0.04), z[1] - 0.05)];
}

export const DECOR_SYMBOLS: Record<string, SymbolBuilder> = {
  rug: drawRug,
  bathMat: drawRug,
  rugPatterned: drawPatternedRug,
  rugRunner: drawRunner,
  rugRound: ({ x, z }) => [
    drawEllipse(x, z, BODY),
    drawEllipse(shrinkRange(x, 0.84), shrinkRange(z, 0.84), { ...SHADED_PART, stroke: 'none' }),
  ],
  television: drawTelevision,
  televisionWall: ({ x, z }) => [
    drawRectangle(shrinkRange(x, 0.3), sliceRange(z, 0, 0.5), BODY),
    drawRectangle(x, sliceRange(z, 0.4, 0.9), DARK_PART),
  ],
  monitor: ({ x, z }) => [
    drawEllipse(shrinkRange(x, 0.34), sliceRange(z, 0, 0.45), BODY),
    drawRectangle(x, sliceRange(z, 0.22, 0.32), DARK_PART),
    ...drawKeyboard(sliceRange(x, 0.1, 0.75), sliceRange(z, 0.68, 1)),
  ],
  laptop: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    drawRectangle(x, sliceRange(z, 0, 0.16), DARK_PART),
    ...drawKeyboard(shrinkRange(x, 0.84), sliceRange(z, 0.28, 0.68)),
  ],
  printer: ({ x, z }) => [
    drawRectangle(x, sliceRange(z, 0, 0.78), SHADED_BODY, 0.03),
    drawRectangle(shrinkRange(x, 0.5), sliceRange(z, 0.5, 1), PART),
  ],
  speaker: ({ x, z }) => [
    drawRectangle(x, z, BODY),
    drawPolygon(
      [
        [x[0] * 0.25, 0],
        [x[1] * 0.25, 0],
        [x[1] * 0.75, z[1]],
        [x[0] * 0.75, z[1]],
      ],
      DARK_PART,
    ),
  ],
  wallArt: drawPictures,
  poster: drawPictures,
  pictureSet: (footprint) => drawPictures(footprint, 3),
  wallClock: ({ x, z }) => [
    drawRectangle(x, takeStart(z, 0.05), BODY, 0.024),
    drawLineAlongZ(0, takeStart(z, 0.05)),
  ],
  curtains: drawCurtains,
  rollerBlind: ({ x, z }) => [drawRectangle(x, shrinkRange(z, 0.7), OVERHEAD), drawLineAlongX(x, 0)],
  roomDivider: ({ x, z }) => [
    drawZigzag(x, insetRange(z, 0, 0.03), countDividerPanels(x)),
    drawZigzag(x, insetRange(z, 0.03, 0), countDividerPanels(x)),
  ],
  pianoUpright: ({ x, z }) => [
    drawRectangle(x, z, SHADED_BODY),
    drawLineAlongX(x, interpolateRange(z, 0.55), MARK),
    ...drawPianoKeys(x, sliceRange(z, 0.68, 0.96)),
  ],
  pianoGrand: ({ x, z }) => [
    drawPolygon(traceGrandPiano(x, z), SHADED_BODY),
    drawLineAlongX(x, z[1] - 0.28, MARK),
    ...drawPianoKeys(x, takeEnd(insetRange(z, 0.02), 0.16)),
  ],
  fireplace: drawFireplace,
  woodStove: drawFluedHeater,
  boiler: drawFluedHeater,
  airConditioner: ({ x, z }) => [
    drawRectangle(x, z, OVERHEAD, 0.03),
    ...drawRows(insetRange(x, 0.05), sliceRange(z, 0.4, 1), 3),
  ],
};
