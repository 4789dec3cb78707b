import { addOpening, addWall, getWallShapes } from '@/domain/plan';
import type { Floor, OpeningKind } from '@/domain/plan/types';
import { buildRectangleFloor, unwrapFloor } from './floors';

type OpeningOptions = { kind?: OpeningKind; width?: number; height?: number; sillHeight?: number };

/** An 8 x 4 room divided at x = 4 by a 0.20 partition, which has one opening centred at y = 2. */
export function buildPartitionedFloor({
  kind = 'door',
  width = 0.8,
  height = 2.04,
  sillHeight = 0,
}: OpeningOptions = {}): Floor {
  const partition = { start: { x: 4, y: -0.075 }, end: { x: 4, y: 4.075 }, thickness: 0.2 };
  const floor = unwrapFloor(addWall(buildRectangleFloor(8, 4), partition));
  const [{ wall }] = getWallShapes(floor).filter((shape) => shape.wall.thickness === partition.thickness);
  const style = {
    id: 'door-single',
    kind,
    defaultWidth: width,
    defaultHeight: height,
    sillHeight,
    swingLeafCount: 0 as const,
  };
  return unwrapFloor(
    addOpening(floor, { wallId: wall.id, position: { x: 4, y: 2 }, style, swingSide: 'inside' }),
  );
}
