import type { LabelStyle } from '../drawingTypes';
import type { Size } from '../viewTransform';
import { measureTextWidth, splitIntoTwoLines, truncateText } from './textMetrics';

type CaptionLine = { text: string; style: LabelStyle };

/** A room's name and area as centred lines. The size is on screen, and includes the padding. */
export type Caption = Size & { lines: CaptionLine[]; isVertical: boolean; isCompact: boolean };

export type CaptionContent = { name: string; area: string; nameStyle: LabelStyle; areaStyle: LabelStyle };

export const CAPTION_LINE_HEIGHT_EM = 1.22;
export const CAPTION_PADDING: Size = { width: 2.5, height: 1 };

const COMPACT_FONT_RATIO = 0.86;
/** Keeps the number of "Bedroom 2" on the name's line. */
const MIN_WRAPPED_LINE_LENGTH = 3;
/** A name is cut short only if at least this many characters remain, the ellipsis included. */
const MIN_TRUNCATED_LENGTH = 5;

/** Returns the layouts that show the whole name and the area, the preferred one first. */
export function createFullCaptions({ name, area, nameStyle, areaStyle }: CaptionContent): Caption[] {
  const lines = splitIntoTwoLines(name);
  const canWrap = lines.length > 1 && lines.every(({ length }) => length >= MIN_WRAPPED_LINE_LENGTH);
  const nameLayouts = canWrap ? [[name], lines] : [[name]];
  const createLayout = (texts: string[], isCompact: boolean) => {
    const [style, lastStyle] = isCompact
      ? [toCompactStyle(nameStyle), toCompactStyle(areaStyle)]
      : [nameStyle, areaStyle];
    return createCaption(
      texts.map((text) => ({ text, style })).concat({ text: area, style: lastStyle }),
      isCompact,
    );
  };
  return nameLayouts.flatMap((texts) => [createLayout(texts, false), createLayout(texts, true)]);
}

/** Returns the layouts for a room that is `maxWidth` wide and too small for a full caption. */
export function createReducedCaptions(
  { name, area, nameStyle, areaStyle }: CaptionContent,
  maxWidth: number,
): Caption[] {
  const style = toCompactStyle(nameStyle);
  const text = truncateText(name, style, maxWidth - 2 * CAPTION_PADDING.width);
  const areaLine = { text: area, style: toCompactStyle(areaStyle) };
  const isReadable = text === name || text.length >= MIN_TRUNCATED_LENGTH;
  const layouts = isReadable ? [[{ text, style }, areaLine], [{ text, style }], [areaLine]] : [[areaLine]];
  return layouts.map((lines) => createCaption(lines, true));
}

/** Turns `caption` to read from the bottom up, for a corridor that runs down the screen. */
export function toVerticalCaption({ lines, isCompact, width, height }: Caption): Caption {
  return { lines, isCompact, isVertical: true, width: height, height: width };
}

function toCompactStyle({ fontSize, fontWeight, color }: LabelStyle): LabelStyle {
  return { fontSize: Math.round(fontSize * COMPACT_FONT_RATIO * 2) / 2, fontWeight, color };
}

function createCaption(lines: CaptionLine[], isCompact: boolean): Caption {
  let width = 0;
  let height = 0;
  lines.forEach(({ text, style }) => {
    width = Math.max(width, measureTextWidth(text, style));
    height += style.fontSize * CAPTION_LINE_HEIGHT_EM;
  });
  return {
    lines,
    isCompact,
    isVertical: false,
    width: width + 2 * CAPTION_PADDING.width,
    height: height + 2 * CAPTION_PADDING.height,
  };
}
