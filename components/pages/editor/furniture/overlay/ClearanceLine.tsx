import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PLAN_COLORS, PLAN_STROKES } from '@/rendering/drawing/planStyle';

type Props = { x: number; y: number; angleDeg: number; length: number };

const TICK_LENGTH = 10;
const MIN_LENGTH = 1;
/** Spans a tablet's canvas, and at three pixels per point stays within a 4096 px texture. */
const MAX_LENGTH = 1300;
const DASHES = [4, 3];

/** Drawn once: a drag changes only the view that clips it, so no Svg is repainted. */
const Dashes = memo(function Dashes() {
  return (
    <Svg width={MAX_LENGTH} height={TICK_LENGTH} style={styles.dashes}>
      <Path
        d={`M0 ${TICK_LENGTH / 2}H${MAX_LENGTH}`}
        stroke={PLAN_COLORS.selection}
        strokeWidth={PLAN_STROKES.clearance}
        strokeDasharray={DASHES}
      />
    </Svg>
  );
});

/** A dashed line from (`x`, `y`) that ends in a tick. Sizes are in screen points. */
export const ClearanceLine = memo(function ClearanceLine({ x, y, angleDeg, length }: Props) {
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${angleDeg}deg` }];
  // A short line stays mounted, or a drag would create its Svg again on leaving each wall.
  return (
    <View
      style={
        length < MIN_LENGTH
          ? styles.hidden
          : [styles.line, { width: Math.min(length, MAX_LENGTH), transform }]
      }
    >
      <Dashes />
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    top: -TICK_LENGTH / 2,
    height: TICK_LENGTH,
    overflow: 'hidden',
    transformOrigin: 'left center',
    borderRightWidth: PLAN_STROKES.clearance,
    borderColor: PLAN_COLORS.selection,
  },
  hidden: { display: 'none' },
  dashes: { position: 'absolute', left: 0, top: 0 },
});
