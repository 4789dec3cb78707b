import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';
import type { CameraController } from './camera/cameraController';

const ZOOM_FACTOR = 1.6;

/** The zoom buttons are the one-finger alternative to a pinch. */
export function ZoomControls({ controller }: { controller: CameraController }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        isRepeatable
        icon="minus"
        label={t('canvas.zoomOut')}
        onPress={() => controller.zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        isRepeatable
        icon="plus"
        label={t('canvas.zoomIn')}
        onPress={() => controller.zoomBy(ZOOM_FACTOR)}
      />
      <IconButton icon="fit-to-screen-outline" label={t('canvas.fit')} onPress={controller.fitFloor} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...SHADOWS.floating,
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADII.medium,
    backgroundColor: COLORS.card,
  },
});
