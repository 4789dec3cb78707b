import { useCallback } from 'react';
import { useServices } from '@/components/hooks/useServices';
import type { ImageFile } from '@/services/export/types';
import { useAppStore } from '@/services/redux/hooks';
import { selectViewerContent } from '@/services/redux/viewerSlice';

/** Returns a function that renders the 3D view to a PNG. It rejects with `SceneUnsupportedError` without WebGL 2. */
export function useSceneExport(): (options: { showsMark: boolean }) => Promise<ImageFile> {
  const services = useServices();
  const store = useAppStore();
  return useCallback(
    async ({ showsMark }) => {
      // The import is dynamic so that three is not evaluated at start-up.
      const { captureScene } = await import('@/services/export/captureScene');
      const state = store.getState();
      return captureScene(services, {
        content: selectViewerContent(state),
        camera: state.viewer.camera,
        showsMark,
      });
    },
    [services, store],
  );
}
