/** A hinge or fold, in points from the window's top-left corner. */
export type Fold = {
  x: number;
  y: number;
  width: number;
  height: number;
  orientation: 'vertical' | 'horizontal';
  /** True when the fold divides the window into two logical panes. */
  isSeparating: boolean;
};

export type WindowLayout = {
  /** Returns the same object until the fold changes. */
  getFold(): Fold | null;
  /** Returns the unsubscribe function. */
  subscribeToFold(onChange: () => void): () => void;
};
