/** Points drawn beyond each edge of the canvas, which a pan uncovers before the redraw on release. */
export const OVERSCAN = 200;
