import type { Page } from '@playwright/test';

type GlActivity = {
  frameCount: number;
  /** `performance.now()` at the end of the script task that first drew geometry. */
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

/** Starts counting the page's frames and GL contexts. A later call changes nothing. */
export async function watchGlActivity(page: Page): Promise<void> {
  await page.evaluate(() => {
    if (window.readGlActivity) return;
    const counts = { frameCount: 0, firstFrameTime: null as number | null };
    const contexts = new Set<WebGL2RenderingContext>();
    const { clear, drawElements } = WebGL2RenderingContext.prototype;

    // three clears once per frame.
    WebGL2RenderingContext.prototype.clear = function (mask) {
      contexts.add(this);
      counts.frameCount += 1;
      clear.call(this, mask);
    };
    WebGL2RenderingContext.prototype.drawElements = function (...drawArguments) {
      queueMicrotask(() => (counts.firstFrameTime ??= performance.now()));
      drawElements.apply(this, drawArguments);
    };
    window.readGlActivity = () => {
      contexts.forEach((gl) => gl.isContextLost() && contexts.delete(gl));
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
