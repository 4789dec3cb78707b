import { PerspectiveCamera } from 'three';
import { EXPORT_LONG_EDGE_PIXELS } from '@/constants/export';
import { applyCameraPose } from '@/rendering/scene/camera/applyCameraPose';
import { CameraRig } from '@/rendering/scene/camera/cameraRig';
import type { SavedCamera } from '@/rendering/scene/camera/types';
import type { Viewport } from '@/rendering/scene/camera/viewport';
import { createRenderer } from '@/rendering/scene/createRenderer';
import { createHomeScene } from '@/rendering/scene/homeScene';
import { renderMark } from '@/rendering/scene/renderMark';
import type { ViewerContent } from '../redux/viewerSlice';
import type { GlCapture } from './glCapture';
import type { ImageCapture, ImageFile, PixelSize } from './types';

export type SceneCaptureRequest = { content: ViewerContent; camera: SavedCamera | null; showsMark: boolean };

/** Downscaling from this size smooths edges, as expo-gl has no multisampled framebuffers. */
const RENDER_LONG_EDGE_PIXELS = 3072;

/** Frames the export when the 3D view has not been opened. The bottom inset leaves room for the mark. */
const DEFAULT_VIEWPORT: Viewport = {
  width: 800,
  height: 600,
  insets: { top: 24, right: 24, bottom: 32, left: 24 },
};

/** Renders the 3D view, without controls or selection, to a PNG of `EXPORT_LONG_EDGE_PIXELS`. */
export async function captureScene(
  { glCapture, imageCapture }: { glCapture: GlCapture; imageCapture: ImageCapture },
  request: SceneCaptureRequest,
): Promise<ImageFile> {
  const viewport = request.camera?.viewport ?? DEFAULT_VIEWPORT;
  const renderSize = scaleToLongEdge(viewport, RENDER_LONG_EDGE_PIXELS);
  const gl = await glCapture.createContext();
  try {
    const framebuffer = renderScene(gl, request, viewport, renderSize);
    const snapshotUri = await glCapture.takeSnapshot(gl, framebuffer, renderSize);
    return await imageCapture.resizeImage(snapshotUri, scaleToLongEdge(viewport, EXPORT_LONG_EDGE_PIXELS));
  } finally {
    await glCapture.destroyContext(gl);
  }
}

function scaleToLongEdge({ width, height }: PixelSize, longEdge: number): PixelSize {
  const scale = longEdge / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

function renderScene(
  gl: WebGL2RenderingContext,
  request: SceneCaptureRequest,
  viewport: Viewport,
  size: PixelSize,
): WebGLFramebuffer {
  const { content, showsMark } = request;
  const renderer = createRenderer(gl);
  const home = createHomeScene();
  try {
    const aspect = viewport.width / viewport.height;
    const camera = new PerspectiveCamera();
    home.update({ ...content, activeFloorId: content.activeFloor.id });
    applyCameraPose(
      camera,
      new CameraRig({ ...content, viewport }, request.camera).getPose(),
      aspect,
      home.getBounds(),
    );
    home.prepareFrame(camera);

    const framebuffer = bindNewFramebuffer(gl, size);
    renderer.setSize(size.width, size.height);
    renderer.render(home.scene, camera);
    if (showsMark) renderMark(renderer, aspect);
    return framebuffer;
  } finally {
    home.dispose();
    renderer.dispose();
  }
}

/**
 * three draws into the bound framebuffer as if it were the screen. Its own `WebGLRenderTarget` blends in
 * linear space, which would make shadows and glass differ from the 3D view.
 */
function bindNewFramebuffer(gl: WebGL2RenderingContext, { width, height }: PixelSize): WebGLFramebuffer {
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  const attachRenderbuffer = (attachment: GLenum, format: GLenum) => {
    const renderbuffer = gl.createRenderbuffer();
    gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
    gl.renderbufferStorage(gl.RENDERBUFFER, format, width, height);
    gl.framebufferRenderbuffer(gl.FRAMEBUFFER, attachment, gl.RENDERBUFFER, renderbuffer);
  };
  attachRenderbuffer(gl.COLOR_ATTACHMENT0, gl.RGBA8);
  attachRenderbuffer(gl.DEPTH_ATTACHMENT, gl.DEPTH_COMPONENT24);
  const status = gl.checkFramebufferStatus(gl.FRAMEBUFFER);
  if (status !== gl.FRAMEBUFFER_COMPLETE)
    throw new Error(`Framebuffer of ${width} x ${height} has status ${status}.`);
  return framebuffer;
}
