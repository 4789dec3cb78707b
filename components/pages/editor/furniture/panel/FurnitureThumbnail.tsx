import { Image, StyleSheet, View } from 'react-native';
import { FURNITURE_THUMBNAILS } from '@/assets/thumbnails/furniture';
import { IconChip } from '@/components/common/IconChip';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import { findCatalogEntry } from '@/content/catalog';

export function FurnitureThumbnail({ catalogId }: { catalogId: string }) {
  const entry = findCatalogEntry(catalogId);
  const source = entry && FURNITURE_THUMBNAILS[entry.icon];
  if (!source) return <IconChip icon="sofa-outline" />;
  return (
    <View style={styles.chip} aria-hidden>
      <Image source={source} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { overflow: 'hidden', borderRadius: RADII.medium, backgroundColor: COLORS.page },
  image: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
