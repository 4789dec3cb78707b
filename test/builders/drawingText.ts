import type { DrawingText } from '@/rendering/drawing';
import type { SheetText } from '@/rendering/drawing/sheet';
import { formatArea, formatDecimal, formatLength } from '@/utils/formatNumber';

/** English drawing text without i18next, which also runs on the benchmark's Hermes. */
export const DRAWING_TEXT: DrawingText = {
  formatDecimal: (length) => formatDecimal(length, 'en'),
  formatLength: (length) => formatLength(length, 'en'),
  formatOverallLength: (length) => `${formatLength(length, 'en')} overall`,
  formatArea: (area) => formatArea(area, 'en'),
  getRoomName: ({ name, ordinal }) => name || `Room ${ordinal}`,
};

export const SHEET_TEXT: SheetText = {
  ...DRAWING_TEXT,
  formatOverallLength: (length) => `${formatDecimal(length, 'en')} overall`,
  title: 'Maple Street',
  subtitles: ['Ground floor', 'Inside dimensions in metres'],
  getTerm: (term) => term,
  getJoineryName: (styleId) => styleId,
};
