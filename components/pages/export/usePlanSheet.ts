import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/components/hooks/useFormatters';
import { buildPlanSheet } from '@/rendering/drawing/sheet';
import type { PlanSheet } from '@/rendering/drawing/sheet';
import { createSheetText } from '@/services/export/sheetText';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectFloorBelow, selectPlan } from '@/services/redux/selectors';

type Options = { isEnabled: boolean; showsFurniture: boolean; showsMark: boolean };

/** Returns the active floor's sheet; null when it is not enabled or the floor is empty. */
export function usePlanSheet({ isEnabled, showsFurniture, showsMark }: Options): PlanSheet | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const planName = useAppSelector((state) => selectPlan(state).name);
  const floor = useAppSelector(selectActiveFloor);
  const floorBelow = useAppSelector(selectFloorBelow);
  const [date] = useState(() => new Date());
  return useMemo(() => {
    if (!isEnabled) return null;
    const text = createSheetText({ planName, floor, date }, t, language);
    return buildPlanSheet(floor, { text, floorBelow, showsFurniture, showsMark });
  }, [isEnabled, planName, floor, floorBelow, date, t, language, showsFurniture, showsMark]);
}
