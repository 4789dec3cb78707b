import { useEffect, useState } from 'react';
import type { ComponentType } from 'react';

/** Lets the editor's opening transition finish before three is evaluated. */
const PRELOAD_DELAY_MS = 700;

let loadedHomeViewer: ComponentType | null = null;

/** The import is dynamic so that three is not evaluated at start-up. */
async function loadHomeViewer(): Promise<void> {
  loadedHomeViewer = (await import('./HomeViewer')).HomeViewer;
}

/**
 * Returns the 3D view's component, or null while it loads. `React.lazy` would suspend even after a
 * preload, and React shows a Suspense fallback for at least 300 ms.
 */
export function useHomeViewer(): ComponentType | null {
  const [state, setState] = useState<{ component: ComponentType | null; error?: unknown }>({
    component: loadedHomeViewer,
  });
  useEffect(() => {
    if (state.component) return;
    loadHomeViewer().then(
      () => setState({ component: loadedHomeViewer }),
      (error: unknown) => setState({ component: null, error }),
    );
  }, [state.component]);
  if (state.error) throw state.error;
  return state.component;
}

/** Evaluates the 3D view's modules in the background, so that the tap on "3D" does not wait for them. */
export function useHomeViewerPreload(): void {
  useEffect(() => {
    // A failure here recurs in `useHomeViewer`, which reports it.
    const timeout = setTimeout(() => Promise.allSettled([loadHomeViewer()]), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
}
