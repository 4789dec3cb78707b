import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getStage } from './viewer';

export type Rgb = [red: number, green: number, blue: number];

const CHANNEL_COUNT = 3;

/** Returns the RGB pixels of the 3D view without the controls over it. */
export async function captureStage(page: Page): Promise<Buffer> {
  const png = await getStage(page).screenshot({
    style:
      'body * { visibility: hidden } canvas, [data-testid=viewer-stage] { visibility: visible !important }',
  });
  return sharp(png).removeAlpha().raw().toBuffer();
}

export function isHighlight([red, , blue]: Rgb): boolean {
  return red < 40 && blue > 220;
}

export function countPixels(pixels: Buffer, matches: (color: Rgb) => boolean): number {
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    if (matches([pixels[offset], pixels[offset + 1], pixels[offset + 2]])) count += 1;
  }
  return count;
}

/** Returns the mean absolute difference per channel, from 0 to 255. */
export function measureDifference(a: Buffer, b: Buffer): number {
  if (a.length !== b.length) throw new Error(`Pixel buffers differ in length: ${a.length} and ${b.length}`);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}
