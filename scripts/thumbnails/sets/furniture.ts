import { catalogEntries, getCatalogEntry } from '@/content/catalog';
import { getFurnitureMesh } from '@/rendering/scene/furniture';
import { renderModel, THUMBNAIL_SIZE } from '../studio';
import type { ThumbnailSet } from '../types';

export const thumbnailSet: ThumbnailSet = {
  exportName: 'FURNITURE_THUMBNAILS',
  ids: catalogEntries.map((entry) => entry.id),
  ...THUMBNAIL_SIZE,
  renderThumbnail(catalogId) {
    const { defaultW: width, defaultD: depth, defaultH: height } = getCatalogEntry(catalogId);
    return renderModel(getFurnitureMesh({ catalogId, width, depth, height, tint: null }));
  },
};
