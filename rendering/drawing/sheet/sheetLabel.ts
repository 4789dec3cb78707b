import type { DrawingLabel, LabelStyle } from '../drawingTypes';
import type { Annotations } from '../labels/annotations';
import { measureTextWidth } from '../labels/textMetrics';
import type { ScreenPoint } from '../viewTransform';

const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

/** Adds horizontal text at a position that the caller has kept free. */
export function addSheetLabel(
  { labels }: Annotations,
  text: string,
  { x, y }: ScreenPoint,
  style: LabelStyle,
  anchor?: DrawingLabel['anchor'],
): void {
  const width = measureTextWidth(text, style);
  const minX = x - width * ANCHOR_RATIOS[anchor ?? 'middle'];
  const hitBox = { minX, minY: y - style.fontSize / 2, maxX: minX + width, maxY: y + style.fontSize / 2 };
  labels.push({ key: `sheet-${labels.length}`, text, x, y, anchor, angleDeg: 0, style, hitBox });
}
