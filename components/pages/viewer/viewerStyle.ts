/** Tokens of the controls that are drawn over the 3D view. Sizes are in points. */
export const JOYSTICK = {
  size: 128,
  knobSize: 54,
  /** Clears the screen edges, where Android's system gestures start. */
  edgeMargin: 28,
  trackColor: 'rgba(30, 35, 43, 0.32)',
  borderColor: 'rgba(255, 255, 255, 0.75)',
} as const;

export const MINIMAP = {
  phoneSize: 108,
  tabletSize: 176,
  minSize: 68,
  padding: 7,
  markerRadius: 5,
  maxMarkerScale: 1.6,
  coneRadius: 30,
  coneHalfAngleDeg: 27,
  coneOpacity: 0.3,
} as const;

export const TOOLBAR = { itemSize: 60, railWidth: 88, maxWidth: 420 } as const;

export const SWATCH = { size: 58, width: 74, checkSize: 20 } as const;
