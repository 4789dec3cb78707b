import type { ImageSourcePropType } from 'react-native';

export const TEMPLATE_THUMBNAILS: Record<string, ImageSourcePropType> = {};
