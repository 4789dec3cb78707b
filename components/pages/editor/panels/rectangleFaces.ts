import { EPSILON, getDotProduct } from '@/domain/geometry/vector';
import type { RoomMeasurement, WallFace } from '@/domain/plan';

/** The two opposite faces that give each of a rectangular room's dimensions. */
export type SizeFaces = { widthFaces: WallFace[]; depthFaces: WallFace[] };

/** Returns null unless the room is a rectangle. */
export function findSizeFaces({ faces, outline }: RoomMeasurement): SizeFaces | null {
  const isRectangle =
    outline.length === 4 &&
    faces.length === 4 &&
    faces.every(
      (face, index) => Math.abs(getDotProduct(face.normal, faces[(index + 1) % 4].normal)) < EPSILON,
    );
  if (!isRectangle) return null;

  const evenFaces = [faces[0], faces[2]];
  const oddFaces = [faces[1], faces[3]];
  const isFirstFaceHorizontal = Math.abs(faces[0].normal.y) >= Math.abs(faces[0].normal.x);
  return isFirstFaceHorizontal
    ? { widthFaces: evenFaces, depthFaces: oddFaces }
    : { widthFaces: oddFaces, depthFaces: evenFaces };
}
