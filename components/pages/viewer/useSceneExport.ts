import { useCallback } from 'react';
import { useServices } from '@/components/hooks/useServices';
import type * as CaptureSceneModule from '@/services/export/captureScene';
import type { ImageFile } from '@/services/export/types';
import { useAppStore } from '@/services/redux/hooks';
import { selectViewerContent } from '@/services/redux/viewerSlice';

function loadCaptureScene(): typeof CaptureSceneModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate three at start-up
  return require('@/services/export/captureScene');
}

/** Returns a function that renders the 3D view to a PNG. It rejects with `SceneUnsupportedError` without WebGL 2. */
export function useSceneExport(): (options: { showsMark: boolean }) => Promise<ImageFile> {
  const services = useServices();
  const store = useAppStore();
  return useCallback(
    async ({ showsMark }) => {
      // The 3D view saves its camera on losing focus, which follows the Export screen's first effects.
      await new Promise((resolve) => setTimeout(resolve));
      const state = store.getState();
      return loadCaptureScene().captureScene(services, {
        content: selectViewerContent(state),
        camera: state.viewer.camera,
        showsMark,
      });
    },
    [services, store],
  );
}
