import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { COLORS, SIZES } from '@/constants/theme';
import { getUnitVector } from '@/domain/geometry/angle';

const STROKE_WIDTH = 3.5;
const CENTER = SIZES.iconChip / 2;
const RADIUS = CENTER - STROKE_WIDTH;
const GAP_DEG = 20;

function formatRingPoint(angleFromTopDeg: number): string {
  const { x, y } = getUnitVector(angleFromTopDeg - 90);
  return `${CENTER + x * RADIUS} ${CENTER + y * RADIUS}`;
}

/** One arc per task, around the number of finished tasks. */
export function ProgressRing({ ticks }: { ticks: boolean[] }) {
  const doneCount = ticks.filter(Boolean).length;
  const stepDeg = 360 / ticks.length;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZES.iconChip} height={SIZES.iconChip} style={StyleSheet.absoluteFill}>
        {ticks.map((isDone, index) => {
          const start = formatRingPoint(index * stepDeg + GAP_DEG / 2);
          const end = formatRingPoint((index + 1) * stepDeg - GAP_DEG / 2);
          return (
            <Path
              key={index}
              d={`M${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}`}
              fill="none"
              stroke={isDone ? COLORS.success : COLORS.handle}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      {doneCount === ticks.length ? (
        <Icon name="check" color="success" size={SIZES.iconSmall} />
      ) : (
        <Text variant="micro" color="primary" allowFontScaling={false}>
          {doneCount}/{ticks.length}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZES.iconChip, height: SIZES.iconChip, alignItems: 'center', justifyContent: 'center' },
});
