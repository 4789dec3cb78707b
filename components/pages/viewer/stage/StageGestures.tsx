import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import type { ViewerContent } from '@/services/redux/viewerSlice';
import { getAccessibilityActionProps } from '../accessibilityActions';
import type { MaterialSelector } from '../materials/useMaterialSelection';
import type { ViewerController } from '../viewerController';

type Props = { controller: ViewerController; content: ViewerContent; materialSelector: MaterialSelector };

/** Points that a finger moves before a tap becomes a drag. */
const DRAG_THRESHOLD = 6;
/** The drag, in points, and the zoom of one screen reader action. */
const ACTION_DRAG_DISTANCE = 110;
const ACTION_ZOOM_SCALE = 1.5;

/** The touch surface over the 3D view. The callbacks run on the JavaScript thread, which draws the scene. */
export function StageGestures({ controller, content: { mode, activeFloor }, materialSelector }: Props) {
  const { t } = useTranslation();
  const { getRoomName } = usePlanNames();
  const { selectAt, selectRoom } = materialSelector;

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onBegin(() => controller.beginDrag())
      .onChange(({ changeX, changeY, numberOfPointers }) =>
        controller.moveDrag(changeX, changeY, numberOfPointers),
      )
      .onEnd(({ velocityX, velocityY }) => controller.endDrag(velocityX, velocityY));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => controller.zoom(scaleChange, { x: focalX, y: focalY }));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(({ x, y }, isSuccessful) => isSuccessful && selectAt({ x, y }));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [controller, selectAt]);

  function turnView(deltaX: number) {
    controller.beginDrag();
    controller.moveDrag(deltaX, 0, 1);
  }

  const turnActions = [
    { label: t('viewer.actions.turnLeft'), run: () => turnView(-ACTION_DRAG_DISTANCE) },
    { label: t('viewer.actions.turnRight'), run: () => turnView(ACTION_DRAG_DISTANCE) },
  ];
  const zoomActions = [
    { label: t('viewer.actions.zoomIn'), run: () => controller.zoom(ACTION_ZOOM_SCALE) },
    { label: t('viewer.actions.zoomOut'), run: () => controller.zoom(1 / ACTION_ZOOM_SCALE) },
  ];
  const materialActions = activeFloor.rooms.map((room) => ({
    label: t('viewer.actions.chooseMaterials', { room: getRoomName(room) }),
    run: () => selectRoom(room.id, activeFloor.id),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="viewer-stage"
        role="img"
        aria-label={t(`viewer.stage.${mode}`)}
        {...getAccessibilityActionProps([
          ...turnActions,
          ...(mode === 'walk' ? [] : zoomActions),
          ...materialActions,
        ])}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
