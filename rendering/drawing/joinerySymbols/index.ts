import { getJoineryStyle } from '@/content/joinery';
import type { JoineryDesign, JoineryOperation } from '@/content/joinery/types';
import { createBoundedCache } from '@/utils/createBoundedCache';
import type { SymbolPart } from '../symbolTracing';
import {
  createBarnDoor,
  createFoldingDoor,
  createHingedDoor,
  createPocketDoor,
  createSectionalDoor,
} from './doorSymbols';
import { createArch, createLine, createRectangle, JOINERY_PAINTS } from './parts';
import type { JoineryPaint, JoineryShape, OpeningExtent } from './parts';
import {
  createAwningWindow,
  createCasementWindow,
  createFixedWindow,
  createSashWindow,
  createSlidingPanels,
} from './windowSymbols';

type ShapeBuilder = (design: JoineryDesign, extent: OpeningExtent) => JoineryShape[];

/** Metres. */
const CASING_WIDTH = 0.06;
const CASING_PROJECTION = 0.025;
const COUNTER_PROJECTION = 0.1;
const SHUTTER_THICKNESS = 0.05;

const MAX_CACHED_SYMBOL_COUNT = 300;

const SHAPE_BUILDERS: Record<JoineryOperation, ShapeBuilder> = {
  hinged: createHingedDoor,
  pocket: createPocketDoor,
  barn: createBarnDoor,
  folding: createFoldingDoor,
  sectional: createSectionalDoor,
  sliding: createSlidingPanels,
  casement: createCasementWindow,
  sash: createSashWindow,
  awning: createAwningWindow,
  fixed: createFixedWindow,
  none: createPassage,
};

const getCachedSymbol = createBoundedCache<SymbolPart<JoineryPaint>[]>(MAX_CACHED_SYMBOL_COUNT);

/** Equal arguments return the same array. `JoineryShape` describes the coordinates. */
export function getJoinerySymbol(
  styleId: string,
  width: number,
  wallThickness: number,
): SymbolPart<JoineryPaint>[] {
  return getCachedSymbol(`${styleId} ${width} ${wallThickness}`, () =>
    createSymbol(getJoineryStyle(styleId), { halfWidth: width / 2, halfThickness: wallThickness / 2 }),
  );
}

function createSymbol(design: JoineryDesign, extent: OpeningExtent): SymbolPart<JoineryPaint>[] {
  const shapes = [
    ...SHAPE_BUILDERS[design.operation](design, extent),
    ...(design.isArched ? [createArch(extent)] : []),
    ...(design.trim === 'shutters' ? createShutters(extent) : []),
  ];
  return JOINERY_PAINTS.map((paint) => ({
    paint,
    outlines: shapes.filter((shape) => shape.paint === paint),
  })).filter(({ outlines }) => outlines.length > 0);
}

function createPassage({ trim }: JoineryDesign, { halfWidth, halfThickness }: OpeningExtent): JoineryShape[] {
  if (trim === 'counter') {
    const halfDepth = halfThickness + COUNTER_PROJECTION;
    return [createRectangle('frame', -halfWidth, -halfDepth, halfWidth, halfDepth)];
  }
  const lintel = [-halfThickness, halfThickness].map((y) =>
    createLine('overhead', -halfWidth, y, halfWidth, y),
  );
  if (trim !== 'casing') return lintel;
  const casingY = halfThickness + CASING_PROJECTION;
  const casings = [-1, 1].map((sign) =>
    createRectangle('leaf', sign * halfWidth, -casingY, sign * (halfWidth - CASING_WIDTH), casingY),
  );
  return [...lintel, ...casings];
}

/** Open shutters lie against the outside of the wall. */
function createShutters({ halfWidth, halfThickness }: OpeningExtent): JoineryShape[] {
  return [-1, 1].map((sign) =>
    createRectangle(
      'leaf',
      sign * halfWidth,
      -halfThickness,
      sign * 2 * halfWidth,
      -halfThickness - SHUTTER_THICKNESS,
    ),
  );
}
