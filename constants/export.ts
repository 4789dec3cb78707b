export const EXPORT_LONG_EDGE_PIXELS = 2048;

/** The app mark's width, and its distance from the bottom and right edges, as fractions of the image width. */
export const MARK_WIDTH_RATIO = 0.04;
export const MARK_MARGIN_RATIO = 0.03;
