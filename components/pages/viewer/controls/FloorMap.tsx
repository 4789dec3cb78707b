import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FloorPreview } from '@/components/common/FloorPreview';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { getRingEdges } from '@/domain/geometry/polygon';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import type { Point } from '@/domain/geometry/vector';
import { findRoomAt, measureRooms } from '@/domain/plan';
import type { RoomMeasurement } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { getDrawnBounds } from '@/rendering/drawing';
import { createUniformInsets, fitBounds, toPlanPoint } from '@/rendering/drawing/viewTransform';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { findMinBy } from '@/utils/findMinBy';
import { getAccessibilityActionProps } from '../accessibilityActions';
import { MINIMAP } from '../viewerStyle';

type Props = {
  floor: Floor;
  label: string;
  showsLabels: boolean;
  onRoomPress: (roomId: string) => void;
  renderMarker?: (transform: ViewTransform, size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** More furniture than this is noise at the size of a map. */
const MAX_DRAWN_FURNITURE_COUNT = 150;

/** A plan of `floor` whose rooms can be tapped. */
export function FloorMap({ floor, label, showsLabels, onRoomPress, renderMarker, style }: Props) {
  const { getRoomName } = usePlanNames();
  const [size, setSize] = useState<Size | null>(null);
  const showsFurniture = floor.furniture.length <= MAX_DRAWN_FURNITURE_COUNT;

  const transform = useMemo(() => {
    const bounds = getDrawnBounds(floor, showsFurniture);
    return size && bounds && fitBounds(bounds, size, createUniformInsets(MINIMAP.padding));
  }, [floor, showsFurniture, size]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((point, isSuccessful) => {
      const roomId = isSuccessful && transform && findNearestRoomId(floor, toPlanPoint(point, transform));
      if (roomId) onRoomPress(roomId);
    });

  const roomActions = floor.rooms.map((room) => ({
    label: getRoomName(room),
    run: () => onRoomPress(room.id),
  }));

  return (
    <GestureDetector gesture={tap}>
      <View
        role="img"
        aria-label={label}
        {...getAccessibilityActionProps(roomActions)}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        style={style}
      >
        <FloorPreview
          floor={floor}
          showsLabels={showsLabels}
          showsFurniture={showsFurniture}
          padding={MINIMAP.padding}
          style={StyleSheet.absoluteFill}
        />
        {size && transform && renderMarker?.(transform, size)}
      </View>
    </GestureDetector>
  );
}

/** A room is a small target on a map, so a tap on a wall or outside counts for the nearest one. */
function findNearestRoomId(floor: Floor, point: Point): string | undefined {
  const getRoomDistance = ({ outline }: RoomMeasurement) =>
    Math.min(...getRingEdges(outline).map((edge) => getDistanceToSegment(point, edge)));
  return (findRoomAt(floor, point) ?? findMinBy(measureRooms(floor), getRoomDistance))?.id;
}
