import { useWindowDimensions } from 'react-native';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { clamp } from '@/utils/numbers';

const MIN_HEIGHT = 170;
const MAX_HEIGHT = 380;

/** A plan's card leaves room for the ready plans below it, unless it has a column of its own. */
export function usePlanPictureHeight(): number {
  const { height } = useWindowDimensions();
  const windowFraction = usePaneLayout().kind === 'compact' ? 0.26 : 0.48;
  return Math.round(clamp(height * windowFraction, MIN_HEIGHT, MAX_HEIGHT));
}
