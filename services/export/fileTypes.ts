import type { OutgoingFile } from './types';

/** Android identifies a file's type by `mimeType`, and iOS by `UTI`. */
export const FILE_TYPES: Record<OutgoingFile['type'], { mimeType: string; UTI: string }> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};
