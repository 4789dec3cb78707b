import { FONTS } from '@/constants/theme';
import type { ImageCapture, ImageFile, PixelSize } from '@/services/export/types';

const FONT_FAMILIES: string[] = Object.values(FONTS);

/** Rasterizes with a canvas. A captured view must hold one SVG that fills it; files are object URLs. */
export function createBrowserImageCapture(): ImageCapture {
  return {
    async captureView(view, size) {
      const svg = (view as unknown as HTMLElement).querySelector('svg');
      if (!svg) throw new Error('captureView: `view` contains no svg element.');
      return resizeImage(await createSvgUrl(svg, size), size);
    },
    resizeImage,
    deleteImage: (uri) => URL.revokeObjectURL(uri),
  };
}

async function resizeImage(uri: string, { width, height }: PixelSize): Promise<ImageFile> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('resizeImage: the browser has no 2D canvas context.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  URL.revokeObjectURL(uri);
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' })), width, height };
}

/** An SVG image cannot load the page's fonts, so they are embedded. */
async function createSvgUrl(svg: SVGSVGElement, { width, height }: PixelSize): Promise<string> {
  const copy = svg.cloneNode(true) as SVGSVGElement;
  copy.setAttribute('width', String(width));
  copy.setAttribute('height', String(height));
  const style = document.createElementNS(copy.namespaceURI, 'style');
  style.textContent = (await Promise.all(findFontFaceRules().map(embedFontFace))).join('\n');
  copy.prepend(style);
  return URL.createObjectURL(
    new Blob([new XMLSerializer().serializeToString(copy)], { type: 'image/svg+xml' }),
  );
}

function findFontFaceRules(): CSSFontFaceRule[] {
  return Array.from(document.styleSheets)
    .flatMap((sheet) => Array.from(sheet.cssRules))
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .filter((rule) => FONT_FAMILIES.some((family) => rule.style.fontFamily.includes(family)));
}

async function embedFontFace({ cssText }: CSSFontFaceRule): Promise<string> {
  const fontUrl = /url\("(.+?)"\)/.exec(cssText)?.[1];
  if (!fontUrl) return cssText;
  const response = await fetch(fontUrl);
  return cssText.replace(fontUrl, await readAsDataUrl(await response.blob()));
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}
