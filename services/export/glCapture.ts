import type { PixelSize } from './types';

/** A GL context without a view, and the means to save what is drawn in it. */
export interface GlCapture {
  createContext(): Promise<WebGL2RenderingContext>;
  /** Writes `framebuffer` to a temporary PNG and returns its URI. iOS can make it a few pixels smaller than `size`. */
  takeSnapshot(gl: WebGL2RenderingContext, framebuffer: WebGLFramebuffer, size: PixelSize): Promise<string>;
  /** Releases every GPU resource of `gl`. */
  destroyContext(gl: WebGL2RenderingContext): Promise<void>;
}
