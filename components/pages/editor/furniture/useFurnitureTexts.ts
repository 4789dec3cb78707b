import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/components/hooks/useFormatters';
import { findCatalogEntry } from '@/content/catalog';
import { findFurnitureItem, findRoomIdNear } from '@/domain/furniture';
import type { FitWarning, FurnitureItem } from '@/domain/furniture/types';
import { normalizeDegrees } from '@/domain/geometry/angle';
import { findRoom } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { getRoomName } from '@/services/localization/planNames';
import { formatLength } from '@/utils/formatNumber';

export function formatAngle(rotationDeg: number): string {
  return `${normalizeDegrees(Math.round(rotationDeg))}°`;
}

export function useFurnitureTexts() {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => {
    function getItemName(item: FurnitureItem | undefined): string {
      return (item && findCatalogEntry(item.catalogId)?.names[language]) ?? t('furniture.unknownItem');
    }

    function getItemRoomName(floor: Floor, item: FurnitureItem): string {
      const roomId = findRoomIdNear(floor, item);
      const room = findRoom(floor, roomId);
      return room ? getRoomName(room, t) : t('furniture.outside');
    }

    const badgeTexts = new Map<string, string>();

    /** A few words, for the plan. Cached, since a drag asks on every move. */
    function getBadgeText({ kind, shortfall = 0 }: FitWarning): string {
      const key = kind + shortfall;
      const text =
        badgeTexts.get(key) ??
        t(`furniture.badges.${kind}`, { shortfall: formatLength(shortfall, language) });
      badgeTexts.set(key, text);
      return text;
    }

    /** A sentence, for a panel. */
    function getWarningText(floor: Floor, { kind, shortfall = 0, otherItemId = '' }: FitWarning): string {
      const name = getItemName(findFurnitureItem(floor, otherItemId));
      return t(`furniture.warnings.${kind}`, { shortfall: formatLength(shortfall, language), name });
    }

    return { getItemName, getItemRoomName, getBadgeText, getWarningText };
  }, [language, t]);
}
