import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/constants/languages';
import { formatArea, formatDecimal, formatLength, formatSize } from '@/utils/formatNumber';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Number formatters for the active language. The result keeps its identity until the language changes. */
export function useFormatters() {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatDecimal: (value: number, fractionDigits?: number) =>
        formatDecimal(value, language, fractionDigits),
      formatLength: (metres: number) => formatLength(metres, language),
      formatArea: (squareMetres: number, fractionDigits?: number) =>
        formatArea(squareMetres, language, fractionDigits),
      formatSize: (width: number, depth: number) => formatSize(width, depth, language),
    }),
    [language],
  );
}
