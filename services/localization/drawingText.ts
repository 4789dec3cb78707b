import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import type { Room } from '@/domain/plan/types';
import type { DrawingText } from '@/rendering/drawing/drawingTypes';
import { formatArea, formatDecimal, formatLength } from '@/utils/formatNumber';
import { memoizeByIdentity } from '@/utils/memoize';
import { getRoomName } from './planNames';

export function createDrawingText(t: TFunction, language: Language): DrawingText {
  return {
    formatDecimal: (length) => formatDecimal(length, language),
    formatLength: (length) => formatLength(length, language),
    formatOverallLength: (length) =>
      t('export.sheet.overallLength', { length: formatLength(length, language) }),
    formatArea: (area) => formatArea(area, language),
    getRoomName: memoizeByIdentity((room: Room) => getRoomName(room, t)),
  };
}
