import type { JoineryDesign } from '@/content/joinery/types';
import { createFrame, createLine, createPolyline, createRectangle, getDivisions } from './parts';
import type { JoineryShape, OpeningExtent } from './parts';

/** Metres. */
const MAX_TRACK_DEPTH = 0.06;
const PANEL_OVERLAP = 0.06;
const FRAME_POST_WIDTH = 0.06;
const AWNING_PROJECTION = 0.18;

export function createCasementWindow({ panelCount }: JoineryDesign, extent: OpeningExtent): JoineryShape[] {
  return [createFrame(extent), createGlass(extent, 0), ...createMullions(extent, panelCount)];
}

/** Solid posts mark glazing that does not open. */
export function createFixedWindow({ paneColumnCount }: JoineryDesign, extent: OpeningExtent): JoineryShape[] {
  const { halfWidth } = extent;
  const halfDepth = getTrackDepth(extent) / 2;
  return [
    createFrame(extent),
    createGlass({ ...extent, halfWidth: halfWidth - FRAME_POST_WIDTH }, 0),
    createRectangle('solidLeaf', -halfWidth, -halfDepth, FRAME_POST_WIDTH - halfWidth, halfDepth),
    createRectangle('solidLeaf', halfWidth - FRAME_POST_WIDTH, -halfDepth, halfWidth, halfDepth),
    ...createMullions(extent, paneColumnCount),
  ];
}

export function createSashWindow(_design: JoineryDesign, extent: OpeningExtent): JoineryShape[] {
  const trackY = getTrackDepth(extent) / 2;
  return [createFrame(extent), createGlass(extent, -trackY), createGlass(extent, trackY)];
}

export function createAwningWindow(_design: JoineryDesign, extent: OpeningExtent): JoineryShape[] {
  const { halfWidth, halfThickness } = extent;
  const openSash = [
    { x: -halfWidth, y: -halfThickness },
    { x: 0, y: -halfThickness - AWNING_PROJECTION },
    { x: halfWidth, y: -halfThickness },
  ];
  return [createFrame(extent), createGlass(extent, 0), createPolyline('overhead', openSash)];
}

/** Overlapping panels on two alternating tracks: glass lines in a window, and leaves in a bay. */
export function createSlidingPanels(
  { panelCount, trim }: JoineryDesign,
  extent: OpeningExtent,
): JoineryShape[] {
  const { halfWidth } = extent;
  const panelWidth = (2 * halfWidth) / panelCount;
  const panels = Array.from({ length: panelCount }, (_, index) => {
    const left = Math.max(-halfWidth + index * panelWidth - PANEL_OVERLAP, -halfWidth);
    const right = Math.min(-halfWidth + (index + 1) * panelWidth + PANEL_OVERLAP, halfWidth);
    const trackY = (index % 2 === 0 ? -1 : 1) * getTrackDepth(extent);
    return trim === 'sill'
      ? createLine('glass', left, trackY / 2, right, trackY / 2)
      : createRectangle('leaf', left, 0, right, trackY);
  });
  return [createFrame(extent), ...panels];
}

function getTrackDepth({ halfThickness }: OpeningExtent): number {
  return Math.min(halfThickness, MAX_TRACK_DEPTH);
}

function createGlass({ halfWidth }: OpeningExtent, y: number): JoineryShape {
  return createLine('glass', -halfWidth, y, halfWidth, y);
}

function createMullions({ halfWidth, halfThickness }: OpeningExtent, partCount: number): JoineryShape[] {
  return getDivisions(-halfWidth, halfWidth, partCount).map((x) =>
    createLine('divider', x, -halfThickness, x, halfThickness),
  );
}
