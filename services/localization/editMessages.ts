import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import type { EditError, EditNotice } from '@/domain/plan/editResult';
import { formatLength } from '@/utils/formatNumber';

function getInterpolationValues({ lengths = {}, count }: EditError | EditNotice, language: Language) {
  const formattedLengths = Object.entries(lengths).map(([name, metres]) => [
    name,
    // A message must not wrap between a number and its unit.
    formatLength(metres, language).replace(' ', '\u00a0'),
  ]);
  return { replace: { ...Object.fromEntries(formattedLengths), count }, count };
}

export function getErrorMessage(error: EditError, t: TFunction, language: Language): string {
  return t(`editErrors.${error.code}`, getInterpolationValues(error, language));
}

export function getNoticeMessage(notice: EditNotice, t: TFunction, language: Language): string {
  return t(`editNotices.${notice.code}`, getInterpolationValues(notice, language));
}
