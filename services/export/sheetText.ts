import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { getJoineryStyle } from '@/content/joinery';
import { getFloorArea } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import type { SheetText } from '@/rendering/drawing/sheet';
import { formatDate } from '@/utils/formatDate';
import { createDrawingText } from '../localization/drawingText';
import { getFloorName } from '../localization/planNames';

type SheetSubject = { planName: string; floor: Floor; date: Date };

const SEPARATOR = ' · ';

export function createSheetText(
  { planName, floor, date }: SheetSubject,
  t: TFunction,
  language: Language,
): SheetText {
  const text = createDrawingText(t, language);
  const wallHeight = t('export.sheet.wallHeight', { length: text.formatDecimal(floor.wallHeight) });
  return {
    ...text,
    formatOverallLength: (length) => t('export.sheet.overallLength', { length: text.formatDecimal(length) }),
    title: planName,
    subtitles: [
      [getFloorName(floor, t), text.formatArea(getFloorArea(floor)), formatDate(date, language)].join(
        SEPARATOR,
      ),
      [t('export.sheet.units'), wallHeight].join(SEPARATOR),
    ],
    getTerm: (term) => t(`export.sheet.${term}`),
    getJoineryName: (styleId) => getJoineryStyle(styleId).names[language],
  };
}
