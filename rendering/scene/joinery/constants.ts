import type { Range } from '../parts';
import type { JoineryFinish } from './joineryBuilder';

export const FINISHES = {
  glass: { color: '#B9DCF5', material: 'glass' },
  frostedGlass: { color: '#DDEBF2' },
  darkMetal: { color: '#30343A' },
  lightMetal: { color: '#AEB5BB' },
  sill: { color: '#FBFAF7' },
} satisfies Record<string, JoineryFinish>;

export const SHUTTER_COLOR = '#8CA48F';

/** Metres. */
export const FRAME_WIDTH = 0.035;
export const PANEL_THICKNESS = 0.04;
export const GLASS_DEPTH: Range = [-0.004, 0.004];
