import { FURNITURE_PALETTE } from '@/content/catalog/palette';

export const COLORS = {
  ...FURNITURE_PALETTE,
  black: '#22252A',
  graphite: '#565D66',
  pewter: '#8E979E',
  mist: '#DDE1E3',
  brass: '#C9A45C',
  wicker: '#C2A273',
  stone: '#E6E1D8',
  soil: '#4B392B',
  lime: '#7BA566',
  olive: '#8A9F7A',
  blush: '#E2B3A2',
  glass: '#BFDDE8',
  mirror: '#D3E3EA',
  water: '#A6D5DE',
  screen: '#1F2630',
  glow: '#FFF0CF',
  flame: '#F29A3E',
};

const ACCENT_COLORS = [
  COLORS.clay,
  COLORS.linen,
  COLORS.blue,
  COLORS.ochre,
  COLORS.sage,
  COLORS.white,
  COLORS.graphite,
];

/** Returns a repeating sequence of colours for books, clothes and toys. */
export function getAccentColor(index: number): string {
  return ACCENT_COLORS[index % ACCENT_COLORS.length];
}

/** Returns a repeatable, evenly spread value in [0, 1) for `index`: the golden-ratio sequence. */
export function getVariation(index: number): number {
  return (index * 0.618034 + 0.3) % 1;
}
