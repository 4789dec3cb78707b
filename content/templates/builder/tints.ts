import { FURNITURE_PALETTE } from '../../catalog/palette';

export const TINTS = {
  ...FURNITURE_PALETTE,
  ash: '#E3CFAE',
  blush: '#DDA99B',
  cognac: '#A5623A',
  forest: '#3F6355',
  grey: '#A9ACAE',
  navy: '#34496A',
  olive: '#8A8F5C',
  rust: '#B0533C',
  sky: '#A5C0D6',
  teal: '#3F8087',
  wine: '#833F4B',
} as const;

export type Tint = keyof typeof TINTS;
