import type { GlCapture } from '@/services/export/glCapture';

type FakeGlCapture = GlCapture & { liveContextCount: number };

/** Jest has no GL, so this fake is a device without WebGL 2. The end-to-end tests cover real captures. */
export function createFakeGlCapture(): FakeGlCapture {
  const fake: FakeGlCapture = {
    liveContextCount: 0,
    async createContext() {
      fake.liveContextCount += 1;
      return {} as WebGL2RenderingContext;
    },
    takeSnapshot: () => Promise.reject(new Error('takeSnapshot: the fake context cannot draw.')),
    async destroyContext() {
      fake.liveContextCount -= 1;
    },
  };
  return fake;
}
