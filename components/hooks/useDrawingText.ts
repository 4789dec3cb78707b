import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrawingText } from '@/rendering/drawing/drawingTypes';
import { createDrawingText } from '@/services/localization/drawingText';
import { useLanguage } from './useFormatters';

/** The result keeps its identity until the language changes. */
export function useDrawingText(): DrawingText {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createDrawingText(t, language), [t, language]);
}
