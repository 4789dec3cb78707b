import { WebGLRenderer } from 'three';
import { configureRenderer } from './rendererSettings';

class SceneUnsupportedError extends Error {
  override name = 'SceneUnsupportedError';
}

/** Throws `SceneUnsupportedError` for the WebGL 1 context that expo-gl creates without OpenGL ES 3. */
export function createRenderer(
  context: WebGLRenderingContext | WebGL2RenderingContext | null,
): WebGLRenderer {
  if (!context || !('texStorage2D' in context))
    throw new SceneUnsupportedError('`context` is not a WebGL 2 context.');
  // three expects a canvas element, from which it needs only a size, a style and context-loss events.
  const canvas = { width: 1, height: 1, style: {}, addEventListener() {}, removeEventListener() {} };
  const renderer = new WebGLRenderer({
    canvas: canvas as unknown as HTMLCanvasElement,
    context: context as WebGLRenderingContext,
  });
  configureRenderer(renderer);
  return renderer;
}
