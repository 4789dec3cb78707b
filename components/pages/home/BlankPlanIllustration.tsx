import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { useFormatters } from '@/components/hooks/useFormatters';
import { COLORS, FONTS, TYPOGRAPHY } from '@/constants/theme';

const GRID_STEP = 22;
const GRID_PATH = Array.from({ length: 40 }, (_, index) => {
  const offset = (index - 12) * GRID_STEP + 3;
  return `M${offset} -260V620M-260 ${offset - 2}H620`;
}).join('');
const ILLUSTRATED_LENGTH = 4.2;

/** A room half drawn on the grid. */
export function BlankPlanIllustration() {
  const { formatLength } = useFormatters();
  return (
    <Svg viewBox="0 0 358 200" aria-hidden style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Path d={GRID_PATH} stroke={COLORS.card} strokeOpacity={0.7} />
      <Path d="M91 67H267V177H91Z" fill={COLORS.card} />
      <Path
        d="M267 111V67H205M153 67H91V177H113M149 177H179"
        fill="none"
        stroke={COLORS.toast}
        strokeWidth={7}
      />
      <Path d="M153 64H205V70H153Z" fill={COLORS.chip} stroke={COLORS.toast} />
      <Path d="M113 174V138A36 36 0 0 1 149 174" fill="none" stroke={COLORS.textSecondary} />
      <Path d="M267 111V177H179" fill="none" stroke={COLORS.accent} strokeWidth={2} strokeDasharray="6 5" />
      <Circle cx={267} cy={177} r={15} fill={COLORS.accent} fillOpacity={0.16} />
      <Circle cx={267} cy={177} r={6} fill={COLORS.card} stroke={COLORS.accent} strokeWidth={3} />
      <Path d="M94 38H264M94 31V45M264 31V45" stroke={COLORS.accent} strokeWidth={1.5} />
      <Path d="M157 26H201A12 12 0 0 1 201 50H157A12 12 0 0 1 157 26Z" fill={COLORS.accent} />
      <Text
        x={179}
        y={42.5}
        textAnchor="middle"
        fill={COLORS.textOnPrimary}
        fontFamily={FONTS.medium}
        fontSize={TYPOGRAPHY.caption.fontSize}
      >
        {formatLength(ILLUSTRATED_LENGTH)}
      </Text>
    </Svg>
  );
}
