import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Size } from '@/rendering/drawing/viewTransform';
import { NO_INSETS } from '@/rendering/scene/camera/viewport';
import { useAppStore } from '@/services/redux/hooks';
import { activityOccurred } from '@/services/redux/settingsSlice';
import { cameraSaved } from '@/services/redux/viewerSlice';
import type { ViewerContent } from '@/services/redux/viewerSlice';
import { ViewerController } from './viewerController';

/** Creates the controller from the saved camera, and saves the camera when the screen loses focus. */
export function useViewerController(initialContent: ViewerContent, initialSize: Size): ViewerController {
  const store = useAppStore();
  const [controller] = useState(
    () =>
      new ViewerController(
        { content: initialContent, viewport: { ...initialSize, insets: NO_INSETS }, isMotionReduced: false },
        store.getState().viewer.camera,
        (activity) => store.dispatch(activityOccurred(activity)),
      ),
  );

  const saveCamera = useCallback(() => {
    controller.stop();
    store.dispatch(cameraSaved(controller.saveCamera()));
  }, [controller, store]);
  useFocusEffect(useCallback(() => saveCamera, [saveCamera]));

  return controller;
}
