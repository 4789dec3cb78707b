import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { InlineNotice } from '@/components/common/InlineNotice';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { savePlans } from '@/services/redux/storageThunks';

/** Stays visible until a save succeeds. */
export function SaveFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveFailure = useAppSelector((state) => state.storage.saveFailure);
  if (!saveFailure) return null;
  return (
    <View style={styles.banner}>
      <InlineNotice tone="error" message={t(`home.saveFailures.${saveFailure}`)}>
        <Button variant="link" isSmall label={t('common.retry')} onPress={() => dispatch(savePlans())} />
      </InlineNotice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
