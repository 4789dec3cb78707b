/** What a module in `sets/` exports as `thumbnailSet`. It runs in Chromium. */
export type ThumbnailSet = {
  /** Name of the record that the generated `index.ts` exports. */
  exportName: string;
  ids: string[];
  /** Size of the written image in pixels. */
  width: number;
  height: number;
  /** Returns an image of the same aspect ratio, larger for supersampling. */
  renderThumbnail(id: string): HTMLCanvasElement;
};
