import { useEffect } from 'react';
import type * as FurnitureModule from '@/rendering/scene/furniture';
import { useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { loadHomeViewer } from './loadHomeViewer';

/** Lets the editor's opening transition finish first. */
const PRELOAD_DELAY_MS = 700;
/** One model is built per interval, which leaves the thread free for gestures. */
const MODEL_INTERVAL_MS = 20;
const MAX_PRELOADED_MODEL_COUNT = 150;

function loadFurnitureModels(): typeof FurnitureModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate every model at start-up
  return require('@/rendering/scene/furniture');
}

/** Evaluates three and caches the active floor's furniture meshes, so that the tap on "3D" does not wait for them. */
export function useHomeViewerPreload(): void {
  const store = useAppStore();
  useEffect(() => {
    const pendingItems = selectActiveFloor(store.getState()).furniture.slice(0, MAX_PRELOADED_MODEL_COUNT);
    let timeout = setTimeout(() => {
      loadHomeViewer();
      timeout = setTimeout(buildNextModel, MODEL_INTERVAL_MS);
    }, PRELOAD_DELAY_MS);

    function buildNextModel() {
      const item = pendingItems.pop();
      if (!item) return;
      loadFurnitureModels().getFurnitureMesh(item);
      timeout = setTimeout(buildNextModel, MODEL_INTERVAL_MS);
    }
    return () => clearTimeout(timeout);
  }, [store]);
}
