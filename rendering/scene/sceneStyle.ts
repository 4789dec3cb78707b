import { COLORS } from '@/constants/theme';

export const SCENE_COLORS = {
  backdrop: COLORS.backdrop3d,
  highlight: COLORS.accent,
  wallCap: '#2B3038',
  /** Wall tops and roofs in walk mode, and the footprints of hidden walls. */
  coping: '#E9E5DE',
  plaster: '#F6F4F0',
  ceiling: '#FDFCFA',
  skirting: '#FFFEFC',
  slab: '#DDD8D0',
} as const;

/** Metres. A slab hangs below its floor's elevation. */
export const SLAB_THICKNESS = 0.18;
