import { useEffect } from 'react';
import type * as PreloadTasksModule from '@/rendering/scene/preloadTasks';
import { useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor, selectPlan } from '@/services/redux/selectors';
import { loadHomeViewer } from './loadHomeViewer';

/** Lets the editor's opening transition finish first. */
const PRELOAD_DELAY_MS = 700;
/** One task runs per interval, which leaves the thread free for gestures. */
const TASK_INTERVAL_MS = 10;

function loadPreloadTasks(): typeof PreloadTasksModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate every model at start-up
  return require('@/rendering/scene/preloadTasks');
}

/** Evaluates three and caches the active floor's meshes, so that the tap on "3D" does not wait for them. */
export function useHomeViewerPreload(): void {
  const store = useAppStore();
  useEffect(() => {
    let timeout = setTimeout(() => {
      loadHomeViewer();
      const state = store.getState();
      scheduleTasks(
        loadPreloadTasks().createPreloadTasks(selectPlan(state).floors, selectActiveFloor(state)),
      );
    }, PRELOAD_DELAY_MS);

    function scheduleTasks([task, ...laterTasks]: (() => void)[]): void {
      if (!task) return;
      timeout = setTimeout(() => {
        task();
        scheduleTasks(laterTasks);
      }, TASK_INTERVAL_MS);
    }
    return () => clearTimeout(timeout);
  }, [store]);
}
