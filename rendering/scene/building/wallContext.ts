import { fromBoxPoint } from '@/domain/geometry/orientedBox';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import type { Segment } from '@/domain/geometry/segment';
import type { Point } from '@/domain/geometry/vector';
import type { SegmentEnd } from '@/domain/plan/types';
import { SLAB_THICKNESS } from '../sceneStyle';
import { ALWAYS_VISIBLE } from './surfaceBuilder';
import type { FaceTags, SurfaceBuilder } from './surfaceBuilder';
import type { WallNode } from './wallLayout';
import type { WallStyles } from './wallStyles';

/** What the faces of one wall are built from. */
export type WallContext = {
  builder: SurfaceBuilder;
  wall: WallNode;
  height: number;
  styles: WallStyles;
  /** The floor that continues through the wall's doorways. */
  thresholdStyleIndex: number;
  /** Local coordinates: the origin is the wall's start, x runs along it and y towards its inside. */
  frame: OrientedBox;
};

/** A line across the wall at `distance` from its start, with the heights of the side vertices on it. */
export type CrossSection = { distance: number; inside: Point; outside: Point; heights: number[] };

/** Walls run down through the slab and form its edge. */
export const WALL_BOTTOM = -SLAB_THICKNESS;

export function createTags(styleIndex: number, cutIndex: number, base = ALWAYS_VISIBLE): FaceTags {
  return { styleIndex, cutIndex, base };
}

export function createSection({ frame }: WallContext, distance: number, heights: number[]): CrossSection {
  return {
    distance,
    inside: fromBoxPoint(frame, { x: distance, y: frame.halfDepth }),
    outside: fromBoxPoint(frame, { x: distance, y: -frame.halfDepth }),
    heights,
  };
}

/** Returns the edge of the section whose front faces the wall's `end`. */
export function getSectionEdge({ inside, outside }: CrossSection, end: SegmentEnd): Segment {
  return end === 'end' ? { start: inside, end: outside } : { start: outside, end: inside };
}

export function addTop({ builder }: WallContext, outline: Point[], height: number, tags: FaceTags): void {
  builder.addHorizontal({ outline, holes: [] }, height, 'up', tags);
}
