import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three';
import { NOISE_SIZE } from '../shaders/common';

/** Fixed, so that a plan looks the same each time it opens. */
const NOISE_SEED = 0x2545f491;

/** Returns white noise in all four channels, from a 32-bit xorshift generator. */
export function createNoiseTexture(): DataTexture {
  const texels = new Int32Array(NOISE_SIZE * NOISE_SIZE);
  let state = NOISE_SEED;
  for (let index = 0; index < texels.length; index++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    texels[index] = state;
  }
  const texture = new DataTexture(new Uint8Array(texels.buffer), NOISE_SIZE, NOISE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
