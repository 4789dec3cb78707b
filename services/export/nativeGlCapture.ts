import { GLView } from 'expo-gl';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { AppState } from 'react-native';
import type { GlCapture } from './glCapture';

export function createNativeGlCapture(): GlCapture {
  return {
    async createContext() {
      const gl = await GLView.createContextAsync();
      // iOS stops flushing GL while the app is inactive, and a GL query would then block JavaScript.
      await waitUntilAppIsActive();
      return gl;
    },
    async takeSnapshot(gl, framebuffer, size) {
      const expoGl = gl as ExpoWebGLRenderingContext;
      // The snapshot runs only the batches of GL calls that have been closed.
      expoGl.endFrameEXP();
      const rect = { x: 0, y: 0, ...size };
      const { localUri } = await GLView.takeSnapshotAsync(expoGl, { framebuffer, rect, format: 'png' });
      return localUri;
    },
    async destroyContext(gl) {
      await GLView.destroyContextAsync(gl as ExpoWebGLRenderingContext);
    },
  };
}

function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
