import { Image, StyleSheet } from 'react-native';
import type { ImageSourcePropType } from 'react-native';
import { COLORS, RADII } from '@/constants/theme';

type Props = {
  source: ImageSourcePropType;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  resizeMode?: 'contain' | 'cover';
};

/** Decorative: the control or header that contains it carries the name. */
export function Thumbnail({ source, width, height = width, resizeMode = 'contain' }: Props) {
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode={resizeMode}
      fadeDuration={0}
      style={[styles.image, { width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.medium, backgroundColor: COLORS.page },
});
