import type { DrawingText } from '@/rendering/drawing';
import { formatArea, formatDecimal, formatLength } from '@/utils/formatNumber';

/** English drawing text without i18next, which also runs on the benchmark's Hermes. */
export const DRAWING_TEXT: DrawingText = {
  formatDecimal: (length) => formatDecimal(length, 'en'),
  formatLength: (length) => formatLength(length, 'en'),
  formatOverallLength: (length) => `${formatLength(length, 'en')} overall`,
  formatArea: (area) => formatArea(area, 'en'),
  getRoomName: ({ name, ordinal }) => name || `Room ${ordinal}`,
};
