import { FURNITURE_THUMBNAILS } from '@/assets/thumbnails/furniture';
import { IconChip } from '@/components/common/IconChip';
import { Thumbnail } from '@/components/common/Thumbnail';
import { SIZES } from '@/constants/theme';
import { findCatalogEntry } from '@/content/catalog';

export function FurnitureThumbnail({ catalogId }: { catalogId: string }) {
  const entry = findCatalogEntry(catalogId);
  const source = entry && FURNITURE_THUMBNAILS[entry.icon];
  if (!source) return <IconChip icon="sofa-outline" />;
  return <Thumbnail source={source} width={SIZES.touchTarget} />;
}
