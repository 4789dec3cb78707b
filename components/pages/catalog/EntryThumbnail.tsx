import { Image, StyleSheet } from 'react-native';
import { FURNITURE_THUMBNAILS } from '@/assets/thumbnails/furniture';
import { COLORS, RADII } from '@/constants/theme';
import type { CatalogEntry } from '@/content/catalog';

type Props = { entry: CatalogEntry; width: number };

const ASPECT_RATIO = 1.22;

/** Decorative: the control that contains it carries the entry's name. */
export function EntryThumbnail({ entry, width }: Props) {
  return (
    <Image
      aria-hidden
      source={FURNITURE_THUMBNAILS[entry.icon]}
      resizeMode="contain"
      fadeDuration={0}
      style={[styles.image, { width, height: Math.round(width / ASPECT_RATIO) }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.medium, backgroundColor: COLORS.page },
});
