import type { Segment } from '@/domain/geometry/segment';
import type { WallFace } from '@/domain/plan/measurementTypes';
import type { DrawingText } from '../drawingTypes';
import type { Annotations } from '../labels/annotations';
import type { FloorScene } from '../floorScene';
import {
  addDimension,
  addDimensionLabel,
  addDimensionLine,
  chooseDimension,
  placeDimension,
} from '../labels/dimension';
import type { Dimension, DimensionLine } from '../labels/dimension';
import { getInsideLine, getOutsideLine } from '../labels/faceDimensions';
import type { LabelSpace } from '../labels/labelSpace';
import type { OpeningChains } from './openingChains';
import { SHEET_TEXT_STYLES } from './sheetStyle';

export type SheetLayout = {
  scene: FloorScene;
  annotations: Annotations;
  text: DrawingText;
  chains: OpeningChains;
};

/** `behind` is beyond the face's wall, outside the building; `front` is in the face's room. */
type FaceSide = 'behind' | 'front';

/** Sheet points from the wall to the first row, which has the openings, and to the second. */
const ROW_OFFSETS = { behind: [15, 36], front: [10, 23] };

/** Sheet points. A figure beside a shorter span would not show which wall it measures. */
const MIN_OVERHANG_SPAN = 10;

/** A figure that has no space is left out, because the table repeats each opening's width and position. */
export function placeOpeningChain(
  layout: SheetLayout,
  space: LabelSpace,
  face: WallFace,
  side: FaceSide,
): void {
  const { annotations, text, chains } = layout;
  const links = chains.linksByFaceId.get(face.id) ?? [];
  const openingsFirst = [...links].sort((a, b) => Number(b.isOpening) - Number(a.isOpening));
  const dimensions = openingsFirst.map((link, index): Dimension => ({
    line: getRowLine(layout, face, side, 0, link),
    key: `chain-${face.id}-${index}`,
    texts: [text.formatDecimal(link.length)],
    style: link.isOpening ? SHEET_TEXT_STYLES.openingWidth : SHEET_TEXT_STYLES.openingDistance,
    allowsOverhang: true,
  }));
  dimensions.forEach((dimension) => {
    if (!placeDimension(annotations, space, dimension))
      addDimensionLine(annotations, space, dimension.line, null);
  });
}

/** Lengths prefer the second row, so that those along one facade line up. Returns whether one was placed. */
export function placeOutsideLength(layout: SheetLayout, outside: LabelSpace, face: WallFace): boolean {
  const rowIndices = hasOpeningChain(layout, face) ? [1] : [1, 0];
  return rowIndices.some((rowIndex) =>
    placeDimension(layout.annotations, outside, createFaceDimension(layout, face, 'behind', rowIndex)),
  );
}

/** Dimensions one of `faces`, which have the same span, and returns it; null when none has space. */
export function placeInsideLength(
  layout: SheetLayout,
  space: LabelSpace,
  faces: WallFace[],
): WallFace | null {
  const getRowIndex = (face: WallFace) => (hasOpeningChain(layout, face) ? 1 : 0);
  const sortedFaces = [...faces].sort((a, b) => getRowIndex(a) - getRowIndex(b));
  const choice = chooseDimension(
    space,
    sortedFaces.map((face) => createFaceDimension(layout, face, 'front', getRowIndex(face))),
  );
  addDimension(layout.annotations, space, choice);
  return faces.find(({ id }) => id === choice?.dimension.faceId) ?? null;
}

/** Repeats the figure of the opposite wall without a second line, where that covers nothing. */
export function placeRepeatedLength(layout: SheetLayout, space: LabelSpace, face: WallFace): void {
  const dimension = {
    ...createFaceDimension(layout, face, 'front', 0),
    isOptional: true,
    allowsOverhang: false,
  };
  const choice = chooseDimension(space, [dimension]);
  if (choice) addDimensionLabel(layout.annotations, space, choice);
}

export function hasOpeningChain({ chains }: SheetLayout, face: WallFace): boolean {
  return chains.linksByFaceId.has(face.id);
}

function createFaceDimension(
  layout: SheetLayout,
  face: WallFace,
  side: FaceSide,
  rowIndex: number,
): Dimension {
  return {
    line: getRowLine(layout, face, side, rowIndex, face),
    key: `face-${face.id}`,
    texts: [layout.text.formatDecimal(face.length)],
    style: side === 'behind' ? SHEET_TEXT_STYLES.outsideDimension : SHEET_TEXT_STYLES.insideDimension,
    allowsOverhang: face.length * layout.scene.transform.scale >= MIN_OVERHANG_SPAN,
    faceId: face.id,
  };
}

function getRowLine(
  { scene }: SheetLayout,
  face: WallFace,
  side: FaceSide,
  rowIndex: number,
  span: Segment,
): DimensionLine {
  const offset = ROW_OFFSETS[side][rowIndex];
  return side === 'behind'
    ? getOutsideLine(scene, face, offset, span)
    : getInsideLine(scene, face, offset, span);
}
