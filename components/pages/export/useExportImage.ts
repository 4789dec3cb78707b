import { useEffect, useState } from 'react';
import { useServices } from '@/components/hooks/useServices';
import type { ImageFile } from '@/services/export/types';
import { isStorageFullError } from '@/utils/storageErrors';

type RenderFailure = 'storageFull' | 'unsupported' | 'unknown';

export type ExportImageState =
  | { status: 'rendering' }
  | { status: 'ready'; image: ImageFile }
  | { status: 'failed'; failure: RenderFailure };

export type CreateImage = () => Promise<ImageFile>;

const RENDERING: ExportImageState = { status: 'rendering' };

/**
 * Runs `createImage` whenever it changes, and deletes each file once it is replaced or the screen closes.
 * While `createImage` is null, the state is `rendering`.
 */
export function useExportImage(createImage: CreateImage | null): {
  state: ExportImageState;
  retry: () => void;
} {
  const { imageCapture } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<ExportImageState>(RENDERING);

  useEffect(() => {
    if (!createImage) return;
    let isCurrent = true;
    const pendingState = createImage().then(
      (image): ExportImageState => ({ status: 'ready', image }),
      (error: unknown): ExportImageState => ({ status: 'failed', failure: classifyFailure(error) }),
    );
    void pendingState.then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
      setState(RENDERING);
      void pendingState.then(
        (result) => result.status === 'ready' && imageCapture.deleteImage(result.image.uri),
      );
    };
  }, [createImage, attemptCount, imageCapture]);

  return { state, retry: () => setAttemptCount((count) => count + 1) };
}

function classifyFailure(error: unknown): RenderFailure {
  if (isStorageFullError(error)) return 'storageFull';
  return error instanceof Error && error.name === 'SceneUnsupportedError' ? 'unsupported' : 'unknown';
}
