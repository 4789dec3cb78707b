import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS } from '@/constants/theme';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { visibleBoundsChanged } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { createCameraController } from './cameraController';
import type { CameraController, CameraMove } from './cameraController';
import { areTransformsClose, toPlanBounds } from './cameraMath';
import { getInitialTransform } from './cameraTarget';
import type { CameraScene } from './cameraTarget';

export type Camera = {
  /** What is on screen. It changes on the UI thread during a pan, a pinch or an animation. */
  liveTransform: SharedValue<ViewTransform>;
  controller: CameraController;
  /** Redraws the plan for `transform`. */
  redrawAt: (transform: ViewTransform) => void;
};

const MOVE_TIMING = { duration: DURATIONS.medium, easing: Easing.out(Easing.cubic) };

/** `drawnTransform` is the one that the layers are laid out for. It catches up when the camera rests. */
export function useCamera(scene: CameraScene): { camera: Camera; drawnTransform: ViewTransform } {
  const [drawnTransform, setDrawnTransform] = useState(() => getInitialTransform(scene));
  const liveTransform = useSharedValue(drawnTransform);

  const [camera] = useState((): Camera => {
    const redrawAt = (transform: ViewTransform) =>
      setDrawnTransform((drawn) => (areTransformsClose(drawn, transform) ? drawn : transform));

    function moveCamera({ from, to, isAnimated }: CameraMove): void {
      // The wider of the two views is the one drawn during the move, so that no blank edge shows.
      if (!isAnimated || to.scale <= from.scale) redrawAt(to);
      if (!isAnimated) return liveTransform.set(to);
      liveTransform.set(
        withTiming(to, MOVE_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(redrawAt, to);
        }),
      );
    }
    return { liveTransform, redrawAt, controller: createCameraController(scene, drawnTransform, moveCamera) };
  });

  useLayoutEffect(() => camera.controller.setScene(scene), [camera, scene]);
  useFrameRequests(camera.controller);

  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(visibleBoundsChanged(toPlanBounds(scene.visibleBounds, drawnTransform)));
  }, [dispatch, drawnTransform, scene.visibleBounds]);

  return { camera, drawnTransform };
}

function useFrameRequests(controller: CameraController): void {
  const requestCount = useAppSelector((state) => state.editor.frameRequestCount);
  const handledCount = useRef(requestCount);
  useLayoutEffect(() => {
    if (requestCount > handledCount.current) controller.frameFocus();
    handledCount.current = requestCount;
  }, [controller, requestCount]);
}
