import { Image, StyleSheet, View } from 'react-native';
import { TEMPLATE_THUMBNAILS } from '@/assets/thumbnails/templates';
import { COLORS } from '@/constants/theme';

const ASPECT_RATIO = 5 / 4;
const MAX_HEIGHT = 300;

export function TemplateThumbnail({ templateId }: { templateId: string }) {
  return (
    <View style={styles.frame}>
      <Image source={TEMPLATE_THUMBNAILS[templateId]} resizeMode="contain" aria-hidden style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', backgroundColor: COLORS.backdrop3d },
  image: { width: '100%', maxWidth: MAX_HEIGHT * ASPECT_RATIO, height: 'auto', aspectRatio: ASPECT_RATIO },
});
