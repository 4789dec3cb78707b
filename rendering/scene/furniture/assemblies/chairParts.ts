import { addPrism, insetRange, spanAround, traceArc, traceRectangle, traceRibbon } from '../../parts';
import type { Box, MeshBuilder, Range } from '../../parts';
import { COLORS } from '../colors';
import { addSlab } from './inlays';

/** Adds a board that curves around the sitter's back, with its middle at `back`. */
export function addCurvedBack(
  mesh: MeshBuilder,
  { x, y, back, color }: { x: Range; y: Range; back: number; color: string },
): void {
  const path = traceArc({
    center: [0, back + 0.11],
    radius: x[1] * 1.15,
    radiusV: 0.1,
    angles: [210, 330],
    segmentCount: 4,
  });
  addPrism(mesh, { axis: 'y', range: y, outline: traceRibbon(path, 0.02), color, darkening: 0.12 });
}

export function addFootRest(mesh: MeshBuilder, { x, z }: Box, height: number): void {
  const hole = traceRectangle(insetRange(x, 0.04), insetRange(z, 0.04));
  addSlab(mesh, {
    x: insetRange(x, 0.024),
    y: spanAround(height, 0.016),
    z: insetRange(z, 0.024),
    holes: [hole],
    color: COLORS.charcoal,
  });
}
