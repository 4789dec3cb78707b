import { getTemplate, templates } from '@/content/templates';
import { renderDollhouse } from '../homeStudio';
import type { ThumbnailSet } from '../types';

const SIZE = { width: 900, height: 720 };

export const thumbnailSet: ThumbnailSet = {
  exportName: 'TEMPLATE_THUMBNAILS',
  ids: templates.map(({ id }) => id),
  ...SIZE,
  renderThumbnail: (id) => renderDollhouse(getTemplate(id).planJson, SIZE),
};
