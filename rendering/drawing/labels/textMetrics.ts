import type { LabelStyle } from '../drawingTypes';
import { ADVANCE_UNITS_PER_EM, FIRST_ASCII_CODE, FIRST_LATIN_CODE, ROBOTO_ADVANCES } from './robotoAdvances';

const ELLIPSIS = '…';

/** A character outside the table counts as one em, which errs on the side of leaving space. */
export function measureTextWidth(text: string, style: Pick<LabelStyle, 'fontSize' | 'fontWeight'>): number {
  const { ascii, latin } = ROBOTO_ADVANCES[style.fontWeight];
  let advance = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const tableAdvance =
      code < FIRST_LATIN_CODE ? ascii[code - FIRST_ASCII_CODE] : latin[code - FIRST_LATIN_CODE];
    advance += tableAdvance ?? ADVANCE_UNITS_PER_EM;
  }
  return (advance * style.fontSize) / ADVANCE_UNITS_PER_EM;
}

/** Shortens `text` with an ellipsis until it is at most `maxWidth` wide. */
export function truncateText(text: string, style: LabelStyle, maxWidth: number): string {
  if (measureTextWidth(text, style) <= maxWidth) return text;
  const characters = Array.from(text);
  let truncated = text;
  while (characters.length > 0 && measureTextWidth(truncated, style) > maxWidth) {
    characters.pop();
    truncated = characters.join('').trimEnd() + ELLIPSIS;
  }
  return truncated;
}

/** Breaks `text` at the space nearest its middle. Text without a space stays on one line. */
export function splitIntoTwoLines(text: string): string[] {
  const middle = text.length / 2;
  let breakIndex = text.indexOf(' ');
  for (let index = breakIndex; index !== -1; index = text.indexOf(' ', index + 1)) {
    if (Math.abs(index - middle) < Math.abs(breakIndex - middle)) breakIndex = index;
  }
  return breakIndex === -1 ? [text] : [text.slice(0, breakIndex), text.slice(breakIndex + 1)];
}
