import { FURNITURE_THUMBNAILS } from '@/assets/thumbnails/furniture';
import { Thumbnail } from '@/components/common/Thumbnail';
import type { CatalogEntry } from '@/content/catalog';

type Props = { entry: CatalogEntry; width: number };

const ASPECT_RATIO = 1.22;

export function EntryThumbnail({ entry, width }: Props) {
  return (
    <Thumbnail
      source={FURNITURE_THUMBNAILS[entry.icon]}
      width={width}
      height={Math.round(width / ASPECT_RATIO)}
    />
  );
}
