import type { PathStyle } from '@/rendering/drawing/drawingTypes';
import { PLAN_COLORS, PLAN_STROKES } from '@/rendering/drawing/planStyle';

const { selection, error, wall } = PLAN_COLORS;
const GUIDE_COLOR = '#D6249F';

/** In paint order. */
export const STROKE_STYLES = {
  area: { fill: selection, fillOpacity: 0.1 },
  wallBody: { fill: wall, fillOpacity: 0.75 },
  guide: { stroke: GUIDE_COLOR, strokeWidth: 1, strokeDasharray: [5, 4] },
  glow: { stroke: selection, strokeOpacity: 0.16, strokeWidth: 16, strokeLinecap: 'round' },
  dimension: { stroke: selection, strokeWidth: PLAN_STROKES.clearance },
  pending: { stroke: selection, strokeWidth: PLAN_STROKES.clearance, strokeDasharray: [4, 4] },
  movingWall: { stroke: selection, strokeWidth: 3, strokeDasharray: [6, 5] },
  outline: { stroke: selection, strokeWidth: 2.5, strokeLinejoin: 'round' },
  face: { stroke: selection, strokeWidth: PLAN_STROKES.selectedFace },
  error: { stroke: error, strokeWidth: 3, strokeLinejoin: 'round' },
} satisfies Record<string, PathStyle>;

export type StrokeKind = keyof typeof STROKE_STYLES;
