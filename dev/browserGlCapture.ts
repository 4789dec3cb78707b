import type { GlCapture } from '@/services/export/glCapture';

/** expo-gl's web snapshot ignores `framebuffer`, so this one reads the pixels itself. Files are object URLs. */
export function createBrowserGlCapture(): GlCapture {
  return {
    async createContext() {
      const gl = document.createElement('canvas').getContext('webgl2');
      if (!gl) throw new Error('createContext: the browser has no WebGL 2 context.');
      return gl;
    },
    async takeSnapshot(gl, framebuffer, { width, height }) {
      const pixels = new ImageData(width, height);
      gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
      gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels.data);
      const canvas = new OffscreenCanvas(width, height);
      canvas
        .getContext('2d')
        ?.drawImage(await createImageBitmap(pixels, { imageOrientation: 'flipY' }), 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' }));
    },
    async destroyContext(gl) {
      gl.getExtension('WEBGL_lose_context')?.loseContext();
    },
  };
}
