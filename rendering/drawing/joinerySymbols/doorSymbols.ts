import type { JoineryDesign } from '@/content/joinery/types';
import { getDirection, getNormal, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { createLine, createPolyline, createRectangle, createSlideArrow, getDivisions } from './parts';
import type { JoineryShape, OpeningExtent } from './parts';

/** Metres. */
const LEAF_THICKNESS = 0.045;
const HEAVY_LEAF_THICKNESS = 0.07;
const TRACK_GAP = 0.02;
const ARROW_GAP = 0.1;
const GARAGE_PANEL_DEPTH = 0.22;

const ARC_SEGMENT_COUNT = 16;
/** How far sliding and folding leaves are drawn open, as a fraction of the opening's width. */
const OPEN_RATIO = 0.4;

export function createHingedDoor(design: JoineryDesign, extent: OpeningExtent): JoineryShape[] {
  const radius = (2 * extent.halfWidth) / design.panelCount;
  const hingeSigns = design.panelCount === 1 ? [-1] : [-1, 1];
  return hingeSigns.flatMap((sign) => {
    const hinge = { x: sign * extent.halfWidth, y: extent.halfThickness };
    const arc = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
      const angle = (Math.PI / 2) * (index / ARC_SEGMENT_COUNT);
      return { x: hinge.x - sign * radius * Math.cos(angle), y: hinge.y + radius * Math.sin(angle) };
    });
    const swingArea: JoineryShape = { paint: 'swingArea', points: [hinge, ...arc], isClosed: true };
    return [swingArea, createPolyline('guide', arc), ...createOpenLeaf(design, hinge, radius, -sign)];
  });
}

/** `latchSign` is the x direction from the hinge into the opening. */
function createOpenLeaf(
  design: JoineryDesign,
  hinge: Point,
  length: number,
  latchSign: number,
): JoineryShape[] {
  const { infill, paneColumnCount } = design;
  const isHeavy = infill === 'panelled' && paneColumnCount > 1;
  const backX = hinge.x + latchSign * (isHeavy ? HEAVY_LEAF_THICKNESS : LEAF_THICKNESS);
  const tipY = hinge.y + length;
  const leaf = createRectangle(infill === 'flush' ? 'solidLeaf' : 'leaf', hinge.x, hinge.y, backX, tipY);
  if (infill !== 'glazed' && infill !== 'halfGlazed') return [leaf];
  const glassX = (hinge.x + backX) / 2;
  const glassStartY = infill === 'glazed' ? hinge.y : hinge.y + length / 2;
  return [leaf, createLine('glass', glassX, glassStartY, glassX, tipY)];
}

export function createPocketDoor(
  _design: JoineryDesign,
  { halfWidth, halfThickness }: OpeningExtent,
): JoineryShape[] {
  const shift = 2 * halfWidth * OPEN_RATIO;
  return [
    createRectangle('leaf', -halfWidth - shift, -LEAF_THICKNESS / 2, halfWidth - shift, LEAF_THICKNESS / 2),
    ...createSlideArrow(halfWidth - shift, shift / 2 - halfWidth, halfThickness + ARROW_GAP),
  ];
}

export function createBarnDoor(
  _design: JoineryDesign,
  { halfWidth, halfThickness }: OpeningExtent,
): JoineryShape[] {
  const shift = 2 * halfWidth * OPEN_RATIO;
  const trackY = halfThickness + TRACK_GAP;
  const frontY = trackY + LEAF_THICKNESS;
  return [
    createLine('guide', halfWidth - shift, trackY, halfWidth, trackY),
    createRectangle('leaf', -halfWidth - shift, trackY, halfWidth - shift, frontY),
    ...createSlideArrow(halfWidth - shift, shift / 2 - halfWidth, frontY + ARROW_GAP),
  ];
}

/** A zigzag of partly folded panels, on a track across the opening. */
export function createFoldingDoor(
  { panelCount, infill }: JoineryDesign,
  { halfWidth }: OpeningExtent,
): JoineryShape[] {
  const panelWidth = (2 * halfWidth) / panelCount;
  const run = panelWidth * (1 - OPEN_RATIO / 2);
  const projection = Math.sqrt(panelWidth * panelWidth - run * run);
  const getJoint = (index: number) => ({ x: -halfWidth + index * run, y: index % 2 === 0 ? 0 : projection });
  const panels = Array.from({ length: panelCount }, (_, index) => {
    const [start, end] = [getJoint(index), getJoint(index + 1)];
    const leaf = createSlantedLeaf(start, end);
    return infill === 'glazed' ? [leaf, createPolyline('glass', [start, end])] : [leaf];
  });
  return [createLine('overhead', -halfWidth, 0, halfWidth, 0), ...panels.flat()];
}

function createSlantedLeaf(start: Point, end: Point): JoineryShape {
  const normal = getNormal(getDirection(start, end));
  const half = LEAF_THICKNESS / 2;
  const points = [
    offsetPoint(start, normal, -half),
    offsetPoint(end, normal, -half),
    offsetPoint(end, normal, half),
    offsetPoint(start, normal, half),
  ];
  return { paint: 'leaf', points, isClosed: true };
}

/** The closed door, and its raised panels under the ceiling. */
export function createSectionalDoor(
  { panelCount }: JoineryDesign,
  { halfWidth, halfThickness }: OpeningExtent,
): JoineryShape[] {
  const farY = halfThickness + panelCount * GARAGE_PANEL_DEPTH;
  const tracks = [
    { x: -halfWidth, y: halfThickness },
    { x: -halfWidth, y: farY },
    { x: halfWidth, y: farY },
    { x: halfWidth, y: halfThickness },
  ];
  const dividerY = halfThickness - HEAVY_LEAF_THICKNESS;
  return [
    createRectangle('leaf', -halfWidth, dividerY, halfWidth, halfThickness),
    ...getDivisions(-halfWidth, halfWidth, panelCount).map((x) =>
      createLine('divider', x, dividerY, x, halfThickness),
    ),
    createPolyline('overhead', tracks),
  ];
}
