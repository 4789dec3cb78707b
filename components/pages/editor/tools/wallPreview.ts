import type { Segment } from '@/domain/geometry/segment';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { getWallFaces } from '@/domain/plan';
import type { WallFace } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { annotateDistance, annotateGuides } from '../canvas/annotations/measurements';
import { mergeAnnotations } from '../canvas/annotations/types';
import type { Annotations } from '../canvas/annotations/types';
import { dropOverlappingPills } from '../canvas/pillLayout';
import { createSnapFeedback } from './planToolContext';
import type { PlanToolContext } from './planToolContext';
import type { CanvasPointer } from './types';

const MAX_READOUT_COUNT = 4;

/** Metres. A smaller change does not show in two decimals. */
const MIN_LENGTH_CHANGE = 0.001;

export type WallPreview = { floor: Floor; guides: Segment[]; highlight: Partial<Annotations> };

/** Returns a function that shows a floor whose walls a drag has moved, with the lengths that changed. */
export function createWallPreviewer(
  context: PlanToolContext,
): (preview: WallPreview, pointer: CanvasPointer) => void {
  const initialLengths = new Map(getWallFaces(context.floor).map(({ id, length }) => [id, length]));
  const reportSnaps = createSnapFeedback(context);

  const hasChanged = ({ id, length }: WallFace) =>
    Math.abs((initialLengths.get(id) ?? 0) - length) > MIN_LENGTH_CHANGE;

  return ({ floor, guides, highlight }, pointer) => {
    const dimensions = getWallFaces(floor)
      .filter(hasChanged)
      .map((face) => ({ face, distance: getDistanceToSegment(pointer.plan, face) }))
      .sort((a, b) => a.distance - b.distance)
      .map(({ face }) => face)
      .filter(isFirstOfLength)
      .slice(0, MAX_READOUT_COUNT)
      .map((face) => annotateDistance(face, { side: face.normal, finger: pointer.screen }, context));
    reportSnaps(guides.length);
    const annotations = mergeAnnotations([annotateGuides(guides, context), highlight, ...dimensions]);
    context.showPreview({
      floor,
      annotations: { ...annotations, pills: dropOverlappingPills(annotations.pills) },
    });
  };
}

/** Parallel walls change alike, and one readout serves them all. */
function isFirstOfLength({ length }: WallFace, index: number, faces: WallFace[]): boolean {
  return index === faces.findIndex((other) => Math.abs(other.length - length) < MIN_LENGTH_CHANGE);
}
