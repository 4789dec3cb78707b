import type { WallSide } from '@/domain/plan/types';

/** A part of the building that takes a material. */
export type Surface =
  | { kind: 'floor'; floorId: string; roomId: string }
  | { kind: 'wall'; floorId: string; wallId: string; side: WallSide; roomId: string | null };

export function getSurfaceKey(surface: Surface): string {
  return surface.kind === 'floor'
    ? `${surface.floorId}/${surface.roomId}`
    : `${surface.floorId}/${surface.wallId}/${surface.side}`;
}
