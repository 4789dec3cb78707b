import type { OrientedBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import type { Facing } from '../building/triangulate';

/** Change of linear brightness, in stops. */
type Exposure = readonly [red: number, green: number, blue: number];

export const WARM_SHADE: Exposure = [-1, -1.08, -1.2];
export const COOL_SHADE: Exposure = [-1, -0.92, -0.72];
export const DAYLIGHT: Exposure = [0.85, 1, 1.25];

/** On a `horizontal` plane, points are plan points. On a `wall`, x runs along `direction` and y is the height. */
export type DecalPlane =
  | { kind: 'horizontal'; height: number; facing: Facing }
  | {
      kind: 'wall';
      origin: Point;
      direction: Point;
      cutIndex: number;
      /** The decal is hidden while the wall's cut height is at or below this value. */
      base: number;
    };

/** A blurred rectangle that darkens or brightens the surface under it. */
export type Decal = {
  plane: DecalPlane;
  box: OrientedBox;
  /** Metres over which the edge fades, to each side. */
  blur: number;
  exposure: Exposure;
  /** Factor of `exposure` where the rectangle covers fully. */
  strength: number;
  /** The clockwise outline of the surface, so that the decal does not pass under a wall or over a doorway. */
  outline: Point[] | undefined;
};
