import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FloorPreview } from '@/components/common/FloorPreview';
import { IconButton } from '@/components/common/IconButton';
import { RowContent } from '@/components/common/RowContent';
import { Touchable } from '@/components/common/Touchable';
import { useLanguage } from '@/components/hooks/useFormatters';
import { COLORS, SPACING } from '@/constants/theme';
import type { Plan } from '@/domain/plan/types';
import { getEditedLabel } from '@/services/localization/editedLabel';
import { useAppDispatch } from '@/services/redux/hooks';
import { getEntranceFloor } from '@/services/redux/selectors';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { usePlanActions } from './usePlanActions';
import { usePlanPreviewHeight } from './usePlanPreviewHeight';

/** Home stays mounted under the editor, where redrawing the preview on each edit would be wasted. */
function usePlanWhileFocused(plan: Plan): Plan {
  const [displayedPlan, setDisplayedPlan] = useState(plan);
  if (useIsFocused() && displayedPlan !== plan) setDisplayedPlan(plan);
  return displayedPlan;
}

export function PlanCard({ plan: currentPlan }: { plan: Plan }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { openPlan } = usePlanActions();
  const previewHeight = usePlanPreviewHeight();
  const plan = usePlanWhileFocused(currentPlan);
  const previewFloor = [getEntranceFloor(plan), ...plan.floors].find(({ walls }) => walls.length > 0);
  const floorCount = t('common.floorCount', { count: plan.floors.length });
  const editedLabel = getEditedLabel(new Date(plan.updatedAt), new Date(), t, language);

  return (
    <Card>
      <Touchable
        label={t('home.openPlan', { name: plan.name })}
        onPress={() => openPlan(plan.id)}
        style={[styles.picture, { minHeight: previewHeight }]}
      >
        {previewFloor ? (
          <FloorPreview floor={previewFloor} showsFurniture style={styles.preview} />
        ) : (
          <EmptyState icon="floor-plan" title={t('home.emptyPlan')} />
        )}
      </Touchable>
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('home.planOptions')}
        onPress={() => dispatch(sheetOpened({ key: 'planMenu', planId: plan.id }))}
        style={styles.menuButton}
      />
      <View style={styles.caption}>
        <RowContent
          title={plan.name}
          titleVariant="title"
          subtitle={`${floorCount} · ${editedLabel}`}
          trailing={<Button label={t('home.open')} onPress={() => openPlan(plan.id)} />}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { padding: SPACING.sm, backgroundColor: COLORS.backdrop3d },
  preview: { flex: 1 },
  menuButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
