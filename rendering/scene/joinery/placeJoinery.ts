import { getJoineryStyle } from '@/content/joinery';
import { rotateVector } from '@/domain/geometry/angle';
import { getDotProduct, getMidpoint, offsetPoint, subtractVectors } from '@/domain/geometry/vector';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import { createBoundedCache } from '@/utils/createBoundedCache';
import { clamp } from '@/utils/numbers';
import type { CuttableMesh, Placement } from '../building/placements';
import type { WallNode } from '../building/wallLayout';
import { buildFrameMesh } from './frame';
import type { JoinerySpec } from './frame';
import { buildPanelMesh } from './panel';
import { layOutPanels } from './panelLayout';

const BARN_OPEN_FRACTION = 0.8;
const MAX_CACHED_MESH_COUNT = 200;

const getCachedMesh = createBoundedCache<CuttableMesh>(MAX_CACHED_MESH_COUNT);

/** A barn leaf stops at the end of the wall side on which it hangs. */
function getSlideDistance(shape: OpeningShape): number {
  const { opening, wallShape } = shape;
  const toCorner = subtractVectors(wallShape[opening.swingSide][opening.hingeSide], shape[opening.hingeSide]);
  const freeLength = Math.abs(getDotProduct(toCorner, wallShape.direction));
  return clamp(freeLength, 0, opening.width * BARN_OPEN_FRACTION);
}

function createSpec(shape: OpeningShape, wall: WallNode): JoinerySpec {
  const { opening, wallShape } = shape;
  const style = getJoineryStyle(opening.styleId);
  return {
    style,
    width: opening.width,
    height: opening.height,
    wallThickness: wallShape.wall.thickness,
    hingeSign: opening.hingeSide === 'start' ? -1 : 1,
    swingSign: opening.swingSide === 'inside' ? 1 : -1,
    outdoorSign: wall.outwardNormal && getDotProduct(wall.outwardNormal, wallShape.normal) > 0 ? 1 : -1,
    slideDistance: style.operation === 'barn' ? getSlideDistance(shape) : 0,
  };
}

/** Returns the frame, then each leaf or sash. */
export function placeJoinery(shape: OpeningShape, wall: WallNode): Placement[] {
  const { direction, normal } = shape.wallShape;
  const { sillHeight } = shape.opening;
  const spec = createSpec(shape, wall);
  const center = getMidpoint(shape.start, shape.end);
  const frameKey = JSON.stringify({ ...spec, style: spec.style.id });
  const frame: Placement = {
    mesh: getCachedMesh(frameKey, () => buildFrameMesh(spec)),
    position: center,
    axis: direction,
    elevation: sillHeight,
    cutRule: { kind: 'joinery', wall, isDoorLeaf: false },
  };
  const panels = layOutPanels(spec).map(({ panel, x, y, z, angleDeg }): Placement => ({
    mesh: getCachedMesh(JSON.stringify(panel), () => buildPanelMesh(panel)),
    position: offsetPoint(offsetPoint(center, direction, x), normal, z),
    axis: rotateVector(direction, angleDeg),
    elevation: sillHeight + y,
    cutRule: { kind: 'joinery', wall, isDoorLeaf: spec.style.operation === 'hinged' },
  }));
  return [frame, ...panels];
}
