import { NoToneMapping, SRGBColorSpace } from 'three';
import type { WebGLRenderer } from 'three';

export function configureRenderer(renderer: WebGLRenderer): void {
  renderer.outputColorSpace = SRGBColorSpace;
  renderer.toneMapping = NoToneMapping;
}
