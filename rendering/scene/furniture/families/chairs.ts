import {
  addBox,
  addCushion,
  addCylinder,
  addRoundedBox,
  addTube,
  insetRange,
  sliceRange,
  spanAround,
  traceArc,
} from '../../parts';
import type { Box, MeshBuilder, Point3 } from '../../parts';
import { addBand, addCurvedBack, addFootRest, addLegs } from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

const SEAT_HEIGHT_FRACTION = 0.56;

/** Adds four legs, of which the rear two continue up to `backHeight`. */
function addChairFrame(
  mesh: MeshBuilder,
  { x, z }: Box,
  seatHeight: number,
  backHeight: number,
  color: string,
): void {
  mesh.addSymmetric(() => {
    const side = x[1] - 0.035;
    addCylinder(mesh, {
      from: [side - 0.01, seatHeight, z[1] - 0.06],
      to: [side + 0.015, 0, z[1] - 0.025],
      radius: 0.019,
      endRadius: 0.012,
      color,
      isOpen: true,
    });
    addTube(mesh, {
      path: [
        [side + 0.015, 0, z[0] + 0.015],
        [side - 0.01, seatHeight, z[0] + 0.075],
        [side - 0.01, backHeight, z[0] + 0.03],
      ],
      radius: 0.014,
      endRadius: 0.017,
      color,
      isOpen: true,
    });
  });
}

function addPaddedSeat(
  mesh: MeshBuilder,
  { x, z, color }: ModelSpec,
  seatHeight: number,
  frameColor: string,
): void {
  addBox(mesh, {
    x: insetRange(x, 0.035),
    y: [seatHeight - 0.075, seatHeight - 0.04],
    z: insetRange(z, 0.07, 0.04),
    color: frameColor,
  });
  addRoundedBox(mesh, {
    x: insetRange(x, 0.01),
    y: [seatHeight - 0.045, seatHeight],
    z: insetRange(z, 0.06, 0),
    radius: 0.022,
    color,
  });
}

function buildDiningChair(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height } = spec;
  const seatHeight = height * SEAT_HEIGHT_FRACTION;
  addChairFrame(mesh, spec, seatHeight - 0.04, height - 0.02, COLORS.oak);
  addPaddedSeat(mesh, spec, seatHeight, COLORS.oak);
  addCurvedBack(mesh, { x: insetRange(x, 0.008), y: sliceRange(y, 0.83, 1), back: z[0], color: COLORS.oak });
}

function buildUpholsteredChair(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const seatHeight = height * 0.53;
  const backHeight = height - seatHeight + 0.08;
  addLegs(mesh, {
    x,
    z: insetRange(z, 0.02),
    height: seatHeight - 0.08,
    splay: 0.035,
    radius: 0.02,
    color: COLORS.walnut,
  });
  addCushion(mesh, { x, y: [seatHeight - 0.11, seatHeight], z: insetRange(z, 0.07, 0), radius: 0.04, color });
  mesh.addTransformed({ pitch: -3.6 / backHeight, position: [0, seatHeight - 0.085, z[0] + 0.062] }, () =>
    addCushion(mesh, { x: insetRange(x, 0.01), y: [0, backHeight], z: [0, 0.075], color }),
  );
}

function buildChairWithArms(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, width, depth, height, color } = spec;
  const seatHeight = height * 0.59;
  const railHeight = height - 0.02;
  const side = x[1] - 0.02;
  const bow = traceArc({
    center: [0, 0],
    radius: side,
    radiusV: depth / 2 - 0.02,
    angles: [180, 360],
    segmentCount: 8,
  });
  const path: Point3[] = [
    [-side, railHeight - 0.08, z[1] * 0.6],
    ...bow.map(([u, v]): Point3 => [u, railHeight - 0.06 * (1 + v / z[1]), v]),
    [side, railHeight - 0.08, z[1] * 0.6],
  ];
  addTube(mesh, { path, radius: 0.019, color });
  mesh.addSymmetric(() => {
    addCylinder(mesh, {
      from: [side, 0, z[1] - 0.03],
      to: [side, railHeight - 0.08, z[1] * 0.5],
      radius: 0.013,
      endRadius: 0.018,
      color,
      isOpen: true,
    });
    addCylinder(mesh, {
      from: [side * 0.75, 0, z[0] + 0.02],
      to: [side * 0.707, railHeight - 0.02, bow[6][1]],
      radius: 0.013,
      endRadius: 0.018,
      color,
      isOpen: true,
    });
  });
  addBand(mesh, {
    x: spanAround(0, width * 0.2),
    path: [
      [z[0] + 0.09, seatHeight - 0.04],
      [z[0] + 0.022, railHeight],
    ],
    thickness: 0.014,
    color,
  });
  addPaddedSeat(mesh, { ...spec, color: COLORS.linen }, seatHeight, color);
}

function buildBarChair(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height, color } = spec;
  const seatHeight = height * 0.7;
  addChairFrame(mesh, spec, seatHeight - 0.04, height - 0.03, COLORS.charcoal);
  addPaddedSeat(mesh, spec, seatHeight, COLORS.charcoal);
  addFootRest(mesh, { x, y, z: insetRange(z, 0.008) }, height * 0.26);
  addCushion(mesh, { x, y: sliceRange(y, 0.8, 1), z: [z[0] + 0.025, z[0] + 0.085], color });
}

export const CHAIR_MODELS: ModelFamily = {
  lightShadow: {
    diningChair: buildDiningChair,
    chairUpholstered: buildUpholsteredChair,
    chairWithArms: buildChairWithArms,
    barChair: buildBarChair,
  },
};
