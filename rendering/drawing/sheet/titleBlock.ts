import type { Bounds } from '@/domain/geometry/bounds';
import type { LabelStyle } from '../drawingTypes';
import type { Annotations } from '../labels/annotations';
import { measureTextWidth } from '../labels/textMetrics';
import { traceScreenBounds, traceScreenLine } from '../pathData';
import type { ScreenPoint } from '../viewTransform';
import { addSheetLabel } from './sheetLabel';
import { SHEET_TEXT_STYLES } from './sheetStyle';
import type { SheetText } from './sheetTypes';

const MIN_HEIGHT = 66;
const MIN_GAP_ABOVE_MARK = 14;

/** Sheet points from the block's top to the centre of each line. */
const TITLE_Y = 22;
const FIRST_SUBTITLE_Y = 43;
const SUBTITLE_LINE_HEIGHT = 16;

const GAP = 24;
const SCALE_BAR = { maxWidth: 164, height: 4, labelOffset: 8, bottomInset: 3 };
/** Whole metres, so that the labels need no decimal separator. The bar shows two steps. */
const SCALE_BAR_STEPS = [200, 100, 50, 20, 10, 5, 2, 1];

export function getTitleBlockHeight(markWidth: number): number {
  return Math.max(MIN_HEIGHT, markWidth + MIN_GAP_ABOVE_MARK);
}

/** `markWidth` is kept free at the right of `bounds`. `scale` is in sheet points per metre. */
export function addTitleBlock(
  annotations: Annotations,
  text: SheetText,
  bounds: Bounds,
  { scale, markWidth }: { scale: number; markWidth: number },
): void {
  const { minX, minY, maxX, maxY } = bounds;
  annotations.marks.add('dimensionTick', traceScreenLine({ x: minX, y: minY }, { x: maxX, y: minY }));
  const right = maxX - markWidth - GAP;
  const scaleBarLeft = addScaleBar(annotations, { x: right, y: maxY - SCALE_BAR.bottomInset }, scale);
  const addLine = (line: string, y: number, style: LabelStyle, maxWidth: number) =>
    addSheetLabel(annotations, line, { x: minX, y: minY + y }, shrinkToFit(line, style, maxWidth), 'start');
  addLine(text.title, TITLE_Y, SHEET_TEXT_STYLES.title, right - minX);
  text.subtitles.forEach((subtitle, index) =>
    addLine(
      subtitle,
      FIRST_SUBTITLE_Y + index * SUBTITLE_LINE_HEIGHT,
      SHEET_TEXT_STYLES.subtitle,
      scaleBarLeft - GAP - minX,
    ),
  );
}

/** Names appear as typed, so a long one gets smaller instead of shorter. */
function shrinkToFit(text: string, style: LabelStyle, maxWidth: number): LabelStyle {
  const width = measureTextWidth(text, style);
  return width <= maxWidth ? style : { ...style, fontSize: (style.fontSize * maxWidth) / width };
}

/** Returns the bar's left edge. */
function addScaleBar(annotations: Annotations, bottomRight: ScreenPoint, scale: number): number {
  const step = SCALE_BAR_STEPS.find((metres) => 2 * metres * scale <= SCALE_BAR.maxWidth);
  const distances = step ? [0, step, 2 * step] : [0, 1];
  const length = distances[distances.length - 1];
  const bar = {
    minX: bottomRight.x - length * scale,
    minY: bottomRight.y - SCALE_BAR.height,
    maxX: bottomRight.x,
    maxY: bottomRight.y,
  };
  annotations.marks.add('scaleBarOutline', traceScreenBounds(bar));
  annotations.marks.add('scaleBarFill', traceScreenBounds({ ...bar, maxX: (bar.minX + bar.maxX) / 2 }));
  distances.forEach((metres) => {
    const position = { x: bar.minX + metres * scale, y: bar.minY - SCALE_BAR.labelOffset };
    addSheetLabel(
      annotations,
      metres === length ? `${metres} m` : String(metres),
      position,
      SHEET_TEXT_STYLES.scaleBar,
    );
  });
  return bar.minX;
}
