import { DOOR_STYLES } from './doors';
import { PLAIN_OPENING_STYLES } from './plainOpenings';
import { SLIDING_BAY_STYLES } from './slidingBays';
import type { JoineryStyle } from './types';
import { WINDOW_STYLES } from './windows';

export type { JoineryStyle } from './types';

/** Grouped by kind. The first style of each kind is its default. */
export const joineryStyles: JoineryStyle[] = [
  ...DOOR_STYLES,
  ...WINDOW_STYLES,
  ...SLIDING_BAY_STYLES,
  ...PLAIN_OPENING_STYLES,
];

const stylesById = new Map(joineryStyles.map((style) => [style.id, style]));

/** An unknown `id`, as in an imported plan file, returns the plain opening. */
export function getJoineryStyle(id: string): JoineryStyle {
  return stylesById.get(id) ?? PLAIN_OPENING_STYLES[0];
}
