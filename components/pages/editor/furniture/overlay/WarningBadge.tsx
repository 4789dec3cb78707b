import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import { BADGE_HEIGHT, BADGE_ICON_GAP, BADGE_ICON_SIZE } from './badgeLayout';
import type { BadgeLayout } from './badgeLayout';

type Props = BadgeLayout & { isError: boolean };

const TAIL_SIZE = 8;

export const WarningBadge = memo(function WarningBadge({
  x,
  y,
  width,
  text,
  tailSide,
  tailX,
  isError,
}: Props) {
  const transform = [{ translateX: x }, { translateY: y }];
  return (
    <View testID="fit-warning-badge" style={[styles.badge, getToneStyle(isError), { width, transform }]}>
      <BadgeTail tailSide={tailSide} tailX={tailX} isError={isError} />
      <BadgeContent text={text} isError={isError} />
    </View>
  );
});

function getToneStyle(isError: boolean) {
  return isError ? styles.error : styles.warning;
}

const BadgeTail = memo(function BadgeTail({
  tailSide,
  tailX,
  isError,
}: Pick<Props, 'tailSide' | 'tailX' | 'isError'>) {
  if (tailSide === 'none') return null;
  return (
    <View style={[styles.tail, getToneStyle(isError), styles[tailSide], { left: tailX - TAIL_SIZE / 2 }]} />
  );
});

const BadgeContent = memo(function BadgeContent({ text, isError }: Pick<Props, 'text' | 'isError'>) {
  return (
    <>
      <Icon
        name={isError ? 'alert-octagon' : 'alert'}
        color={isError ? 'error' : 'warning'}
        size={BADGE_ICON_SIZE}
      />
      {text !== '' && (
        <Text
          variant="captionStrong"
          color={isError ? 'error' : 'warningText'}
          allowFontScaling={false}
          isCompact
        >
          {text}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: BADGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BADGE_ICON_GAP,
    borderWidth: SIZES.border,
    borderRadius: RADII.pill,
  },
  warning: { borderColor: COLORS.warning, backgroundColor: COLORS.warningSurface },
  error: { borderColor: COLORS.error, backgroundColor: COLORS.errorSurface },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRightWidth: SIZES.border,
    borderBottomWidth: SIZES.border,
  },
  top: { top: -TAIL_SIZE / 2 - SIZES.border / 2, transform: [{ rotate: '225deg' }] },
  bottom: { bottom: -TAIL_SIZE / 2 - SIZES.border / 2, transform: [{ rotate: '45deg' }] },
});
