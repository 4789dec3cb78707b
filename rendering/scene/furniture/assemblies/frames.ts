import {
  addBox,
  addCylinder,
  addEllipsoid,
  addLathe,
  addPrism,
  countParts,
  darkenColor,
  getCenter,
  insetRange,
  spanAround,
  splitRange,
  takeEnds,
  traceRectangle,
  traceRibbon,
} from '../../parts';
import type { Axis, Box, Finish, MeshBuilder, Point2, Point3, Range } from '../../parts';
import { COLORS } from '../colors';
import { addFacingRight } from '../model';

type Legs = {
  /** Outer extents of the feet. */
  x: Range;
  z: Range;
  height: number;
  color: string;
  radius?: number;
  /** Radius at the floor, as a fraction of `radius`. */
  taper?: number;
  /** How far each leg leans inwards from its foot to its top. */
  splay?: number;
};

/** Adds four round legs. */
export function addLegs(mesh: MeshBuilder, legs: Legs): void {
  const { height, color, radius = 0.024, taper = 0.62, splay = 0 } = legs;
  const endRadius = radius * taper;
  const topsX = insetRange(legs.x, radius + splay);
  const topsZ = insetRange(legs.z, radius + splay);
  insetRange(legs.x, radius).forEach((footX, column) =>
    insetRange(legs.z, radius).forEach((footZ, row) => {
      const from: Point3 = [topsX[column], height, topsZ[row]];
      addCylinder(mesh, { from, to: [footX, 0, footZ], radius, endRadius, color, isOpen: true });
    }),
  );
}

/** Adds a square post in each corner of the box. */
export function addPosts(mesh: MeshBuilder, posts: Box & { thickness: number; color: string }): void {
  const { y, thickness, color } = posts;
  for (const x of takeEnds(posts.x, thickness)) {
    for (const z of takeEnds(posts.z, thickness)) addBox(mesh, { x, y, z, color });
  }
}

type Slats = Box & { along: Axis; pitch: number; gap: number; color: string; maxCount?: number };

/** Fills the box with boards that repeat along one axis. */
export function addSlats(mesh: MeshBuilder, slats: Slats): void {
  const { x, y, z, along, pitch, gap, maxCount = 20 } = slats;
  const shades = [slats.color, darkenColor(slats.color, 0.06)];
  splitRange(slats[along], countParts(slats[along], pitch, maxCount), gap).forEach((range, index) =>
    addBox(mesh, { x, y, z, [along]: range, color: shades[index % 2] }),
  );
}

type Rod = { radius: number; color: string };

/** Adds a horizontal rod across `x`. */
export function addRail(
  mesh: MeshBuilder,
  { x, y, z, radius, color }: Rod & { x: Range; y: number; z: number },
): void {
  addCylinder(mesh, { from: [x[0], y, z], to: [x[1], y, z], radius, color });
}

/** Adds a vertical rod over `y`. */
export function addPole(
  mesh: MeshBuilder,
  { x, y, z, radius, color }: Rod & { x: number; y: Range; z: number },
): void {
  addCylinder(mesh, { from: [x, y[0], z], to: [x, y[1], z], radius, color });
}

/** Adds vertical rods spread over `x`, whose ends other parts hide. */
export function addSpindles(
  mesh: MeshBuilder,
  spindles: Rod & { x: Range; y: Range; z: number; pitch: number },
): void {
  const { x, y, z, radius, color, pitch } = spindles;
  for (const part of splitRange(x, countParts(x, pitch, 16))) {
    const center = getCenter(part);
    addCylinder(mesh, {
      from: [center, y[0], z],
      to: [center, y[1], z],
      radius,
      color,
      segmentCount: 4,
      isOpen: true,
    });
  }
}

/** Adds an upright rectangular frame. */
export function addFrame(
  mesh: MeshBuilder,
  { x, y, z, border, color }: Box & { border: number; color: string },
): void {
  const hole = traceRectangle(insetRange(x, border), insetRange(y, border));
  addPrism(mesh, { axis: 'z', range: z, outline: traceRectangle(x, y), holes: [hole], color });
}

type Band = { x: Range; path: readonly Point2[]; thickness: number; color: string };

/** Adds a band across `x` that follows a `[z, y]` path: a slanted leg, a bent seat or hanging cloth. */
export function addBand(mesh: MeshBuilder, { x, path, thickness, color }: Band): void {
  addPrism(mesh, { axis: 'x', range: x, outline: traceRibbon(path, thickness), color });
}

type Disc = Finish & { center: Point3; radius: number; height: number; segmentCount?: number };

/** Adds an upright cylinder that stands on `center`. */
export function addDisc(mesh: MeshBuilder, disc: Disc): void {
  const { radius, height } = disc;
  addLathe(mesh, {
    ...disc,
    profile: [
      [0, 0],
      [radius, 0],
      [radius, height],
      [0, height],
    ],
  });
}

export function addBall(
  mesh: MeshBuilder,
  ball: Finish & { center: Point3; radius: number; segmentCount?: number },
): void {
  const [x, y, z] = ball.center.map((coordinate) => spanAround(coordinate, ball.radius * 2));
  addEllipsoid(mesh, { segmentCount: 6, ...ball, x, y, z });
}

export const CASTOR_HEIGHT = 0.06;

export function addCastor(mesh: MeshBuilder, [x, z]: Point2): void {
  const radius = CASTOR_HEIGHT / 2;
  addRail(mesh, { x: spanAround(x, 0.03), y: radius, z, radius, color: COLORS.black });
}

export function addCastors(mesh: MeshBuilder, x: Range, z: Range): void {
  for (const corner of traceRectangle(insetRange(x, 0.03), insetRange(z, 0.03))) addCastor(mesh, corner);
}

/** Calls `addParts` `count` times, each turned further about the vertical axis. */
export function addRadially(mesh: MeshBuilder, count: number, addParts: (index: number) => void): void {
  for (let index = 0; index < count; index++)
    mesh.addTransformed({ yaw: (index * 360) / count }, () => addParts(index));
}

/** Adds a closed steel loop under each end of a top. */
export function addSledLegs(mesh: MeshBuilder, box: Box, color: string): void {
  addFacingRight(mesh, box, ({ x, y, z }) => {
    for (const end of takeEnds(z, 0.04)) addFrame(mesh, { x, y, z: end, border: 0.035, color });
  });
}
