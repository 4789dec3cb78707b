import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { SIZES } from '@/constants/theme';
import type { Size } from '@/rendering/drawing/viewTransform';
import type { ImageFile } from '@/services/export/types';
import { usePreviewZoom } from './usePreviewZoom';

/** The exported file itself, zoomable, above its format and size. */
export function ImagePreview({ image }: { image: ImageFile }) {
  const { t } = useTranslation();
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  // An Image decodes to its layout size, so it is laid out at the file's resolution and then scaled down.
  const fullSize = { width: image.width / PixelRatio.get(), height: image.height / PixelRatio.get() };
  const fitScale = Math.min(viewportSize.width / fullSize.width, viewportSize.height / fullSize.height);
  const fittedSize = { width: fullSize.width * fitScale, height: fullSize.height * fitScale };
  const { gesture, zoomStyle, isZoomed, toggleZoom } = usePreviewZoom(fittedSize, viewportSize);

  const navigation = useAppNavigation();

  // Swipe-back covers the whole screen on iOS 26, and would take a pan of the zoomed image.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isZoomed });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isZoomed]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setViewportSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.fill}>
      <Card style={styles.fill}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} testID="export-viewport" style={styles.fill} onLayout={handleLayout}>
            <Animated.View style={[styles.frame, zoomStyle]}>
              <Image
                accessible
                role="img"
                aria-label={t('export.preview')}
                source={{ uri: image.uri }}
                resizeMethod="scale"
                style={[styles.image, fullSize, { transform: [{ scale: fitScale }] }]}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Card>
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary" isCompact style={styles.detailsText}>
          {t('export.fileDetails', { width: image.width, height: image.height })}
        </Text>
        <IconButton
          icon={isZoomed ? 'fit-to-screen-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'export.zoomOut' : 'export.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  details: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIZES.touchTarget },
  detailsText: { flex: 1, textAlign: 'center' },
});
