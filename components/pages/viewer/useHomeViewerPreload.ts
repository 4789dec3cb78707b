import { useEffect } from 'react';
import { loadHomeViewer } from './loadHomeViewer';

/** Lets the editor's opening transition finish first. */
const PRELOAD_DELAY_MS = 700;

/** Evaluates three and the 3D view's modules ahead of time, so that the tap on "3D" does not wait for them. */
export function useHomeViewerPreload(): void {
  useEffect(() => {
    const timeout = setTimeout(loadHomeViewer, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
}
