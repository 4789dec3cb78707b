import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { formatDate, formatTime } from '@/utils/formatDate';

export function getEditedLabel(updatedAt: Date, now: Date, t: TFunction, language: Language): string {
  const dayCount = differenceInCalendarDays(now, updatedAt);
  if (dayCount === 0) return t('home.editedToday', { time: formatTime(updatedAt, language) });
  if (dayCount === 1) return t('home.editedYesterday', { time: formatTime(updatedAt, language) });
  return t('home.editedOn', { date: formatDate(updatedAt, language) });
}
