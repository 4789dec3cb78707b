import { test as base, expect } from '@playwright/test';

const CALLS_MISSING_FROM_EXPO_GL = [
  'renderbufferStorageMultisample',
  'getBufferSubData',
  'fenceSync',
  'clientWaitSync',
  'waitSync',
  'getSyncParameter',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
];

/** Every test fails on an uncaught error, a GL call that a phone lacks, or a request beyond the app's files. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        console.error(`Browser console: ${message.text().slice(0, 600)}`);
      }
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(`${baseURL}/`)) errors.push(`Request: ${url}`);
    });
    // A development server's socket would reload the page in the middle of a test.
    await page.routeWebSocket(/./, () => undefined);
    await page.addInitScript((methodNames) => {
      for (const methodName of methodNames) {
        Reflect.set(WebGL2RenderingContext.prototype, methodName, () => {
          throw new Error(`expo-gl does not implement ${methodName}`);
        });
      }
    }, CALLS_MISSING_FROM_EXPO_GL);

    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
