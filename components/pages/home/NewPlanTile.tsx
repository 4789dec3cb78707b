import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconChip } from '@/components/common/IconChip';
import { RowContent } from '@/components/common/RowContent';
import { Touchable } from '@/components/common/Touchable';
import { COLORS, SPACING } from '@/constants/theme';
import { BlankPlanIllustration } from './BlankPlanIllustration';
import { usePlanActions } from './usePlanActions';
import { usePlanPreviewHeight } from './usePlanPreviewHeight';

export function NewPlanTile() {
  const { t } = useTranslation();
  const { addBlankPlan } = usePlanActions();
  const previewHeight = usePlanPreviewHeight();
  return (
    <Card>
      <Touchable label={t('home.newBlankPlan')} onPress={addBlankPlan}>
        <View style={[styles.picture, { height: previewHeight }]}>
          <BlankPlanIllustration />
        </View>
        <View style={styles.caption}>
          <RowContent
            title={t('home.newBlankPlan')}
            titleVariant="title"
            subtitle={t('home.newBlankPlanHint')}
            trailing={<IconChip icon="plus" tone="selected" />}
          />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: COLORS.backdrop3d },
  caption: { padding: SPACING.lg },
});
