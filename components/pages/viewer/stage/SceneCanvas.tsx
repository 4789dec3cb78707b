import { useIsFocused } from '@react-navigation/native';
import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { memo, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { LoadingState } from '@/components/common/EmptyState';
import { createRenderer } from '@/rendering/scene/createRenderer';
import { createHomeScene } from '@/rendering/scene/homeScene';
import type { ViewerController } from '../viewerController';

type Props = { controller: ViewerController };

/** The native surface takes its new size a frame or two after the layout does. */
const RESIZE_FRAME_COUNT = 3;
/** A positive priority replaces fiber's own render call. */
const RENDER_PRIORITY = 1;

const createCanvasRenderer: ComponentProps<typeof Canvas>['gl'] = ({ canvas }) =>
  createRenderer((canvas as HTMLCanvasElement).getContext('webgl2', { antialias: true }));

/** iOS stops flushing GL while the app is inactive, and a GL query would then block JavaScript. */
function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Draws the controller's scene on demand. Touches go to a sibling view. */
export const SceneCanvas = memo(function SceneCanvas({ controller }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isDrawing = useSyncExternalStore(subscribeToAppState, isAppActive) && isFocused;
  const [hasDrawn, setHasDrawn] = useState(false);

  useEffect(() => {
    if (!isDrawing) controller.stop();
  }, [controller, isDrawing]);

  return (
    <View style={styles.container}>
      {!hasDrawn && <LoadingState message={t('viewer.loading')} />}
      <Canvas
        flat
        gl={createCanvasRenderer}
        frameloop={isDrawing ? 'demand' : 'never'}
        pointerEvents="none"
        style={styles.container}
      >
        <SceneRenderer controller={controller} onFirstFrame={() => setHasDrawn(true)} />
      </Canvas>
    </View>
  );
});

/** Mounts once for each GL context. Android creates a new one whenever it recreates the view's surface. */
function SceneRenderer({ controller, onFirstFrame }: Props & { onFirstFrame: () => void }) {
  const invalidate = useThree((state) => state.invalidate);
  const size = useThree((state) => state.size);
  const frameloop = useThree((state) => state.frameloop);
  const hasDrawn = useRef(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const home = createHomeScene();
    const detachOutput = controller.attachOutput({ home, requestFrame: invalidate });
    return () => {
      detachOutput();
      home.dispose();
    };
  }, [controller, invalidate]);

  useEffect(() => invalidate(hasDrawn.current ? RESIZE_FRAME_COUNT : 1), [invalidate, size, frameloop]);

  useFrame(({ gl }, elapsedSeconds) => {
    // A frame that was already scheduled still runs after `frameloop` changes.
    if (!isAppActive()) return;
    try {
      controller.renderFrame(gl, elapsedSeconds);
      if (!hasDrawn.current) onFirstFrame();
      hasDrawn.current = true;
    } catch (frameError) {
      setError(frameError);
    }
  }, RENDER_PRIORITY);

  // An error boundary sees only errors that are thrown while rendering.
  if (error) throw error;
  return null;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
