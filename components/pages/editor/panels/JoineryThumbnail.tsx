import { JOINERY_THUMBNAILS } from '@/assets/thumbnails/joinery';
import { Thumbnail } from '@/components/common/Thumbnail';
import { SIZES } from '@/constants/theme';

export function JoineryThumbnail({ styleId }: { styleId: string }) {
  return <Thumbnail source={JOINERY_THUMBNAILS[styleId]} width={SIZES.iconChip} resizeMode="cover" />;
}
