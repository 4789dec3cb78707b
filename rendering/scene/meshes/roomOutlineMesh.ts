import { BufferGeometry, MeshBasicMaterial, Vector3 } from 'three';
import { getBoxCorners, createSegmentBox } from '@/domain/geometry/orientedBox';
import { offsetPoint } from '@/domain/geometry/vector';
import type { RoomMeasurement, WallFace } from '@/domain/plan/measurementTypes';
import { findOccludedEnds } from '../building/faceCorners';
import { triangulatePolygon } from '../building/triangulate';
import { SCENE_COLORS } from '../sceneStyle';
import { createSceneMesh } from './sceneMesh';
import type { SceneMesh } from './sceneMesh';

/** Metres. A strip overruns an outside corner by its width, to meet the next strip. */
const STRIP_WIDTH = 0.07;

function getStripVertices(face: WallFace, room: RoomMeasurement): Vector3[] {
  const { center, axis, halfWidth } = createSegmentBox(face);
  const overrun = findOccludedEnds(face, room).isEndOccluded ? 0 : STRIP_WIDTH;
  const outline = getBoxCorners({
    center: offsetPoint(offsetPoint(center, face.normal, STRIP_WIDTH / 2), axis, overrun / 2),
    axis,
    halfWidth: halfWidth + overrun / 2,
    halfDepth: STRIP_WIDTH / 2,
  });
  const { points, indices } = triangulatePolygon({ outline, holes: [] }, 'up');
  return indices.map((index) => new Vector3(points[index].x, 0, points[index].y));
}

/** Returns the line around the floors of the highlighted rooms. It shows through walls and furniture. */
export function createRoomOutlineMesh(rooms: RoomMeasurement[]): SceneMesh {
  const vertices = rooms.flatMap((room) => room.faces.flatMap((face) => getStripVertices(face, room)));
  const material = new MeshBasicMaterial({
    color: SCENE_COLORS.highlight,
    transparent: true,
    depthTest: false,
  });
  return createSceneMesh('highlight', new BufferGeometry().setFromPoints(vertices), material);
}
