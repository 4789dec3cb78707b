import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pt } from 'date-fns/locale/pt';
import type { Language } from '@/constants/languages';

const DATE_LOCALES = { en: enGB, fr, de, es, it, pt };

export function formatDate(date: Date, language: Language): string {
  return format(date, 'PP', { locale: DATE_LOCALES[language] });
}

export function formatTime(date: Date, language: Language): string {
  return format(date, 'p', { locale: DATE_LOCALES[language] });
}
