import { findRoomMeasurement, findWallFace } from '@/domain/plan';
import type { Floor, SegmentEnd } from '@/domain/plan/types';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { Selection } from '@/services/redux/editorSlice';
import { annotateFaceControls, annotateFaceHighlight } from './faceAnnotations';
import { annotateOpening, findOpeningShape } from './openingAnnotations';
import { mergeAnnotations } from './types';
import type { Annotations, AnnotationView } from './types';

/** Furniture has an overlay of its own, and the base drawing tints a selected room. */
export function annotateSelection(
  floor: Floor,
  { selection, movingEnd }: { selection: Selection; movingEnd: SegmentEnd | null },
  view: AnnotationView,
): Annotations | null {
  switch (selection.kind) {
    case 'face': {
      const face = findWallFace(floor, selection.faceId);
      if (!face || !movingEnd) return null;
      return mergeAnnotations([
        annotateFaceHighlight(face, view),
        annotateFaceControls(floor, { face, movingEnd }, view),
      ]);
    }
    case 'opening': {
      const shape = findOpeningShape(floor, selection.openingId);
      return shape && annotateOpening(floor, { shape, finger: null }, view);
    }
    case 'room': {
      const corners = findRoomMeasurement(floor, selection.roomId)?.outline ?? [];
      const centers = corners.map((corner) => toScreenPoint(corner, view.transform));
      return { strokes: [], pills: [], handles: centers.map((center) => ({ kind: 'corner', center })) };
    }
    case 'furniture':
      return null;
  }
}
