import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { COLORS, SIZES } from '@/constants/theme';
import { getUnitVector } from '@/domain/geometry/angle';
import { scaleVector } from '@/domain/geometry/vector';
import { findRoom, findRoomAt } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import type { Walker } from '@/domain/walk/types';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';
import type { ViewerController } from '../viewerController';
import { MINIMAP } from '../viewerStyle';
import { FloorMap } from './FloorMap';

type Props = {
  controller: ViewerController;
  floor: Floor;
  showsLabels?: boolean;
  style?: StyleProp<ViewStyle>;
};

const { coneRadius, markerRadius } = MINIMAP;
const CONE_CORNER = scaleVector(getUnitVector(MINIMAP.coneHalfAngleDeg), coneRadius);
const CONE_PATH = `M0 0L${CONE_CORNER.x} ${-CONE_CORNER.y}A${coneRadius} ${coneRadius} 0 0 1 ${CONE_CORNER.x} ${CONE_CORNER.y}Z`;

/** Shows where the walker is and goes to a tapped room. It renders only when the walker changes room. */
export function Minimap({ controller, floor, showsLabels = false, style }: Props) {
  const { t } = useTranslation();
  const { getRoomName } = usePlanNames();
  const subscribe = useCallback(
    (listener: () => void) => controller.subscribeToWalker(listener),
    [controller],
  );
  const roomId = useSyncExternalStore(
    subscribe,
    () => findRoomAt(floor, controller.getWalker().position)?.id,
  );
  const room = findRoom(floor, roomId);

  return (
    <FloorMap
      floor={floor}
      label={t('viewer.minimap', { room: room ? getRoomName(room) : t('viewer.outside') })}
      showsLabels={showsLabels}
      onRoomPress={(pressedRoomId) => controller.goToRoom(floor, pressedRoomId)}
      renderMarker={(transform, size) => (
        <WalkerMarker controller={controller} transform={transform} size={size} />
      )}
      style={[styles.map, style]}
    />
  );
}

function WalkerMarker({
  controller,
  transform,
  size,
}: {
  controller: ViewerController;
  transform: ViewTransform;
  size: Size;
}) {
  const pose = useSharedValue({ x: 0, y: 0, headingDeg: 0 });

  useEffect(() => {
    function moveMarker({ position, headingDeg }: Walker) {
      const { x, y } = toScreenPoint(position, transform);
      // Outdoors the marker stays on the map's edge.
      pose.set({
        x: clamp(x, markerRadius, size.width - markerRadius),
        y: clamp(y, markerRadius, size.height - markerRadius),
        headingDeg,
      });
    }
    moveMarker(controller.getWalker());
    return controller.subscribeToWalker(moveMarker);
  }, [controller, pose, transform, size]);

  const scale = clamp(Math.min(size.width, size.height) / MINIMAP.tabletSize, 1, MINIMAP.maxMarkerScale);
  const markerStyle = useAnimatedStyle(() => {
    const { x, y, headingDeg } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${headingDeg}deg` }, { scale }] };
  });

  return (
    <Animated.View testID="walker-marker" style={[styles.marker, markerStyle]}>
      <Svg
        width={2 * coneRadius}
        height={2 * coneRadius}
        viewBox={`${-coneRadius} ${-coneRadius} ${2 * coneRadius} ${2 * coneRadius}`}
      >
        <Path d={CONE_PATH} fill={COLORS.accent} fillOpacity={MINIMAP.coneOpacity} />
        <Circle r={markerRadius} fill={COLORS.accent} stroke={COLORS.card} strokeWidth={SIZES.focusBorder} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', left: -coneRadius, top: -coneRadius, pointerEvents: 'none' },
});
