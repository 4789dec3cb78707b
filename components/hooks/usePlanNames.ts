import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Floor, Room } from '@/domain/plan/types';
import { getFloorName, getRoomName } from '@/services/localization/planNames';

export function usePlanNames() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      getRoomName: (room: Room) => getRoomName(room, t),
      getFloorName: (floor: Floor) => getFloorName(floor, t),
    }),
    [t],
  );
}
