import { Image, StyleSheet } from 'react-native';
import { JOINERY_THUMBNAILS } from '@/assets/thumbnails/joinery';
import { COLORS, RADII, SIZES } from '@/constants/theme';

export function JoineryThumbnail({ styleId }: { styleId: string }) {
  return <Image source={JOINERY_THUMBNAILS[styleId]} aria-hidden style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZES.iconChip,
    height: SIZES.iconChip,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.chip,
  },
});
