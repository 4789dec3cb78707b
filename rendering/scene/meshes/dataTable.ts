import { DataTexture, FloatType, RGBAFormat } from 'three';
import { TABLE_WIDTH } from '../shaders/common';

/** Records that a vertex shader looks up by index, four floats to a texel. */
export class DataTable {
  readonly texture: DataTexture;
  private readonly values: Float32Array;

  constructor(texelCount: number) {
    const lineCount = Math.max(1, Math.ceil(texelCount / TABLE_WIDTH));
    this.values = new Float32Array(TABLE_WIDTH * lineCount * 4);
    this.texture = new DataTexture(this.values, TABLE_WIDTH, lineCount, RGBAFormat, FloatType);
    this.markChanged();
  }

  writeTexel(index: number, x: number, y = 0, z = 0, w = 0): void {
    const offset = index * 4;
    this.values[offset] = x;
    this.values[offset + 1] = y;
    this.values[offset + 2] = z;
    this.values[offset + 3] = w;
  }

  /** Schedules an upload before the next frame. */
  markChanged(): void {
    this.texture.needsUpdate = true;
  }
}
