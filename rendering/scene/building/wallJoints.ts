import { clipRing } from '@/domain/geometry/clipRing';
import { fromBoxPoint } from '@/domain/geometry/orientedBox';
import { getRingEdges, getSignedArea, isPointInRing } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import {
  EPSILON,
  getDirection,
  getDistance,
  getDotProduct,
  getNormal,
  interpolatePoints,
  offsetPoint,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { SegmentEnd } from '@/domain/plan/types';
import { addTop, createTags, getSectionEdge, WALL_BOTTOM } from './wallContext';
import type { CrossSection, WallContext } from './wallContext';
import type { Junction } from './wallLayout';

/** Metres in front of a face at which a wall body is looked for. */
const PROBE_DISTANCE = 0.0005;
/** Fractions of a face's length. A thinner neighbour covers only the middle, or one half, of a wall's end. */
const PROBE_RATIOS = [0.02, 0.98];

/** A face inside the junction must be left out: its edge would show through in a 16-bit depth buffer. */
function isFaceInsideJunction(face: Segment, normal: Point, { shapes }: Junction): boolean {
  return PROBE_RATIOS.every((ratio) => {
    const probe = offsetPoint(interpolatePoints(face.start, face.end, ratio), normal, PROBE_DISTANCE);
    return shapes.some((shape) => isPointInRing(probe, shape.outline));
  });
}

function addJointFace(context: WallContext, face: Segment, junction: Junction): void {
  const { builder, height, styles, wall } = context;
  const normal = getNormal(getDirection(face.start, face.end));
  if (getDistance(face.start, face.end) < EPSILON || isFaceInsideJunction(face, normal, junction)) return;
  const alignment = getDotProduct(normal, wall.shape.normal);
  const side = alignment > 0 ? 'inside' : 'outside';
  const styleIndex = Math.abs(alignment) > 1 - EPSILON ? styles[side] : styles.edge;
  const heights = [WALL_BOTTOM, height];
  builder.addUpright(face, heights, heights, createTags(styleIndex, junction.cutIndex));
}

/**
 * Adds the mitred part of the body beyond `section`. It is cut at the junction's height, so that a high wall
 * ends square beside a lowered one, and a lowered partition leaves no notch in the wall that it meets.
 */
export function addJoint(
  context: WallContext,
  localOutline: Point[],
  section: CrossSection,
  end: SegmentEnd,
): void {
  const { builder, frame, height, styles, wall } = context;
  const junction = wall.junctions[end];
  const junctionTags = createTags(styles.edge, junction.cutIndex);
  const minX = end === 'start' ? -Infinity : section.distance;
  const maxX = end === 'start' ? section.distance : Infinity;
  const joint = clipRing(localOutline, { minX, maxX, minY: -Infinity, maxY: Infinity }).map((point) =>
    fromBoxPoint(frame, point),
  );
  if (getSignedArea(joint) > EPSILON) {
    addTop(context, joint, height, junctionTags);
    getRingEdges(joint.slice().reverse()).forEach((face) => addJointFace(context, face, junction));
  } else {
    addJointFace(context, getSectionEdge(section, end), junction);
  }
  if (junction.shapes.length > 1) {
    const stepFace = getSectionEdge(section, end === 'start' ? 'end' : 'start');
    builder.addStep(stepFace, height, createTags(styles.edge, wall.cutIndex), junctionTags);
  }
}
