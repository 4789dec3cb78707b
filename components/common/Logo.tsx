import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_SIZE } from '@/constants/logo';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`} aria-hidden>
      {LOGO_PATHS.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
    </Svg>
  );
}
