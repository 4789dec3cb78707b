import type { DrawingPath, PathStyle } from './drawingTypes';

export function createPath(key: string, data: string, style: PathStyle): DrawingPath[] {
  return data === '' ? [] : [{ key, data, style }];
}

/** Collects path data by paint, so that a layer becomes one path for each style. */
export class PathBatch<Paint> {
  private readonly dataByPaint = new Map<Paint, string[]>();

  add(paint: Paint, data: string): void {
    const parts = this.dataByPaint.get(paint);
    if (parts) parts.push(data);
    else this.dataByPaint.set(paint, [data]);
  }

  /** Returns the paints in the order of their first use. */
  getPaints(): Paint[] {
    return Array.from(this.dataByPaint.keys());
  }

  getData(paint: Paint): string {
    return this.dataByPaint.get(paint)?.join('') ?? '';
  }
}
