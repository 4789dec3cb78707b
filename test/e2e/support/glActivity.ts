import type { Page } from '@playwright/test';

export type GlActivity = {
  frameCount: number;
  /** Of the last frame. */
  drawCallCount: number;
  triangleCount: number;
  /** `performance.now()` at the end of the script task that submitted the first frame. */
  firstFrameTime: number | null;
  liveContextCount: number;
};

declare global {
  interface Window {
    readGlActivity?: () => GlActivity;
  }
}

/** The scene rests once this many display frames in a row have drawn nothing. */
const REST_FRAME_COUNT = 10;

/** Starts counting the page's GL calls. A later call changes nothing. */
export async function watchGlActivity(page: Page): Promise<void> {
  await page.evaluate(() => {
    if (window.readGlActivity) return;
    const counts = {
      frameCount: 0,
      drawCallCount: 0,
      triangleCount: 0,
      firstFrameTime: null as number | null,
    };
    const contexts = new Map<Element | OffscreenCanvas, WebGL2RenderingContext>();
    const { prototype } = WebGL2RenderingContext;

    function watchCalls(
      methodName: string,
      onCall: (gl: WebGL2RenderingContext, callArguments: number[]) => void,
    ) {
      const method = Reflect.get(prototype, methodName);
      Reflect.set(prototype, methodName, function (this: WebGL2RenderingContext, ...callArguments: number[]) {
        onCall(this, callArguments);
        return method.apply(this, callArguments);
      });
    }
    function countDrawCall(vertexCount: number) {
      counts.drawCallCount += 1;
      counts.triangleCount += vertexCount / 3;
    }
    function removeLostContexts() {
      contexts.forEach((gl, canvas) => gl.isContextLost() && contexts.delete(canvas));
    }

    watchCalls('clear', (gl) => {
      contexts.set(gl.canvas, gl);
      Object.assign(counts, { frameCount: counts.frameCount + 1, drawCallCount: 0, triangleCount: 0 });
      queueMicrotask(() => (counts.firstFrameTime ??= performance.now()));
    });
    watchCalls('drawElements', (_gl, [, indexCount]) => countDrawCall(indexCount));
    watchCalls('drawArrays', (_gl, [, , vertexCount]) => countDrawCall(vertexCount));
    window.readGlActivity = () => {
      removeLostContexts();
      return { ...counts, liveContextCount: contexts.size };
    };
  });
}

export function readGlActivity(page: Page): Promise<GlActivity> {
  return page.evaluate(() => window.readGlActivity!());
}

/** Waits until the scene has been drawn and its camera has stopped. */
export async function waitForSceneRest(page: Page): Promise<void> {
  await page.waitForFunction(() => window.readGlActivity!().liveContextCount > 0);
  await page.evaluate(async (restFrameCount) => {
    for (let idleCount = 0; idleCount < restFrameCount;) {
      const { frameCount } = window.readGlActivity!();
      await new Promise(requestAnimationFrame);
      idleCount = window.readGlActivity!().frameCount === frameCount ? idleCount + 1 : 0;
    }
  }, REST_FRAME_COUNT);
}
