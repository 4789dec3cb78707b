import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PLAN_COLORS } from '@/rendering/drawing/planStyle';
import type { Insets, Size } from '@/rendering/drawing/viewTransform';
import { useAppSelector, useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor, selectSelection } from '@/services/redux/selectors';
import { CameraView } from './camera/CameraView';
import { useCamera } from './camera/useCamera';
import { useCameraScene } from './camera/useCameraScene';
import { CanvasControls } from './CanvasControls';
import { PlanLayers } from './PlanLayers';
import { createPreviewChannel } from './previewChannel';
import { createTouchListener } from './touchListener';
import { useBaseDrawing } from './useBaseDrawing';
import { useCanvasGesture } from './useCanvasGesture';
import { useToolContext } from './useToolContext';
import type { CanvasChannels } from './useToolContext';

type Props = {
  /** Points of the canvas that panels and the keyboard cover. The selection is kept clear of them. */
  obscuredInsets: Insets;
};

/** Fills its parent with the active floor, and passes touches to the active tool. */
export function PlanCanvas({ obscuredInsets }: Props) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that another one covers can report an empty layout.
    const isNewSize = width > 0 && height > 0 && (width !== size?.width || height !== size.height);
    if (isNewSize) setSize({ width, height });
  }

  return (
    <View testID="plan-canvas" style={styles.canvas} onLayout={handleLayout}>
      {size && <MeasuredCanvas size={size} obscuredInsets={obscuredInsets} />}
    </View>
  );
}

function MeasuredCanvas({ size, obscuredInsets }: Props & { size: Size }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const floor = useAppSelector(selectActiveFloor);
  const selection = useAppSelector(selectSelection);
  const [channels] = useState<CanvasChannels>(() => ({
    toolPreview: createPreviewChannel(),
    furniturePreview: createPreviewChannel(),
  }));
  const scene = useCameraScene(size, obscuredInsets);
  const { visibleBounds } = scene;
  const { camera, drawnTransform } = useCamera(scene);
  const baseDrawing = useBaseDrawing(drawnTransform, size, channels);

  const createToolContext = useToolContext({
    channels,
    canvasSize: size,
    visibleBounds,
    drawing: baseDrawing.drawing,
  });
  // The listener holds the state of a touch, so it outlives the renders that the touch causes.
  const [listener] = useState(() => createTouchListener({ store, camera, channels, createToolContext }));
  useLayoutEffect(() => listener.setToolContextFactory(createToolContext));
  const gesture = useCanvasGesture(camera.liveTransform, listener);

  const overlayProps = { floor, selection, transform: drawnTransform, visibleBounds };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('canvas.label', { count: floor.rooms.length })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <CameraView liveTransform={camera.liveTransform} drawnTransform={drawnTransform}>
            <PlanLayers {...overlayProps} baseDrawing={baseDrawing} size={size} channels={channels} />
          </CameraView>
        </View>
      </GestureDetector>
      <CanvasControls scene={scene} controller={camera.controller} previewChannel={channels.toolPreview} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: PLAN_COLORS.canvas },
});
