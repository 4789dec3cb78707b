import { useWindowDimensions } from 'react-native';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { clamp } from '@/utils/numbers';

const MIN_HEIGHT = 170;
const MAX_HEIGHT = 380;
const WINDOW_FRACTIONS = { compact: 0.26, wide: 0.48 };

/** A plan's card leaves room for the ready plans below it, unless it has a column of its own. */
export function usePlanPreviewHeight(): number {
  const { height } = useWindowDimensions();
  const windowFraction =
    usePaneLayout().kind === 'compact' ? WINDOW_FRACTIONS.compact : WINDOW_FRACTIONS.wide;
  return Math.round(clamp(height * windowFraction, MIN_HEIGHT, MAX_HEIGHT));
}
