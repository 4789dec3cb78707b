import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormatters, useLanguage } from '@/components/hooks/useFormatters';
import { FONTS, SPACING } from '@/constants/theme';
import type { CatalogEntry } from '@/content/catalog';
import { EntryThumbnail } from './EntryThumbnail';

type Props = { entry: CatalogEntry; width: number; onPress: (entry: CatalogEntry) => void };

export const EntryTile = memo(function EntryTile({ entry, width, onPress }: Props) {
  const name = entry.names[useLanguage()];
  const size = useFormatters().formatSize(entry.defaultW, entry.defaultD);
  return (
    <Touchable label={`${name}, ${size}`} style={[styles.tile, { width }]} onPress={() => onPress(entry)}>
      <EntryThumbnail entry={entry} width={width} />
      <Text variant="caption" style={styles.name}>
        {name}
      </Text>
      <Text variant="captionStrong" color="textSecondary" style={styles.size}>
        {size}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { marginBottom: SPACING.md },
  name: { marginTop: SPACING.xs, fontFamily: FONTS.medium },
  size: { fontFamily: FONTS.regular },
});
