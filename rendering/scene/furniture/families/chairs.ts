import {
  addBox,
  addCushion,
  addCylinder,
  addPillow,
  addPrism,
  addRoundedBox,
  addShell,
  addTube,
  CENTER_INSET,
  countParts,
  darkenColor,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  spreadOver,
  takeEnd,
  traceArc,
  traceEllipse,
  traceRectangle,
  traceRibbon,
  type Box,
  type MeshBuilder,
  type Point2,
  type Point3,
  type Range,
} from '../../parts';
import { addBand, addLegs, addRail, addSlab, addSlats } from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox, type ModelFamily, type ModelSpec } from '../model';

const SEAT_HEIGHT_SHARE = 0.56;

/** Adds a board that curves around the sitter's back, with its middle at `back`. */
function addCurvedBack(
  mesh: MeshBuilder,
  { x, y, back, color }: { x: Range; y: Range; back: number; color: string },
): void {
  const path = traceArc({
    center: [0, back + 0.11],
    radius: x[1] * 1.15,
    radiusV: 0.1,
    angles: [210, 330],
    segmentCount: 4,
  });
  addPrism(mesh, { axis: 'y', range: y, outline: traceRibbon(path, 0.02), color, darkening: 0.12 });
}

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
  const seatHeight = height * SEAT_HEIGHT_SHARE;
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

function addShellChair(mesh: MeshBuilder, color: string): void {
  addLegs(mesh, {
    x: [-0.22, 0.22],
    z: [-0.22, 0.24],
    height: 0.42,
    splay: 0.09,
    radius: 0.016,
    color: COLORS.oak,
  });
  mesh.addSymmetric(() =>
    addCylinder(mesh, {
      from: [-0.16, 0.2, 0.18],
      to: [0.11, 0.4, -0.11],
      radius: 0.005,
      color: COLORS.black,
      segmentCount: 4,
      isOpen: true,
    }),
  );
  const dish: Point2[] = [
    [CENTER_INSET, 0],
    [0.07, 0],
    [0, 0.045],
    [0.012, 0.055],
    [0.08, 0.022],
    [CENTER_INSET, 0.02],
  ];
  mesh.addTransformed({ position: [0, 0.42, 0.03] }, () =>
    addShell(mesh, {
      x: [-0.235, 0.235],
      z: [-0.22, 0.23],
      cornerRadius: 0.13,
      profile: dish,
      color,
      darkening: 0.2,
    }),
  );
  mesh.addTransformed({ pitch: 78, position: [0, 0.62, -0.225] }, () =>
    addShell(mesh, {
      x: [-0.215, 0.215],
      z: [-0.2, 0.21],
      cornerRadius: 0.14,
      profile: dish,
      color,
      darkening: 0.2,
    }),
  );
}

/** Adds a fan of spindles under a curved crest rail. */
function addSpindleBack(mesh: MeshBuilder, { x, y, z }: Box, color: string): void {
  addCurvedBack(mesh, { x, y: takeEnd(y, 0.07), back: z[0], color });
  for (const top of spreadOver(insetRange(x, 0.03), countParts(x, 0.075, 12))) {
    const bend = 0.045 * (top / x[1]) ** 2;
    addCylinder(mesh, {
      from: [top * 0.8, y[0], z[0] + 0.09 + bend],
      to: [top, y[1] - 0.05, z[0] + 0.012 + bend],
      radius: 0.009,
      color,
      segmentCount: 4,
      isOpen: true,
    });
  }
}

function buildSpindleChair(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const seatHeight = height * 0.52;
  addLegs(mesh, {
    x,
    z: insetRange(z, 0.03, 0),
    height: seatHeight - 0.02,
    splay: 0.06,
    radius: 0.018,
    color,
  });
  addSlab(mesh, {
    x: insetRange(x, 0.01),
    y: [seatHeight - 0.035, seatHeight],
    z: insetRange(z, 0.06, 0.01),
    cornerRadius: 0.08,
    color,
  });
  addSpindleBack(mesh, { x, y: [seatHeight, height], z }, color);
}

function buildFoldingChair(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const seatHeight = height * 0.58;
  const [back, front] = insetRange(z, 0.012);
  const tube = { radius: 0.011, color: COLORS.pewter };
  mesh.addSymmetric(() => {
    addCylinder(mesh, { ...tube, from: [x[1] - 0.011, 0, front], to: [x[1] - 0.011, height - 0.01, back] });
    addCylinder(mesh, {
      ...tube,
      from: [x[1] - 0.034, 0, back],
      to: [x[1] - 0.034, seatHeight - 0.02, front - 0.06],
    });
  });
  addRail(mesh, {
    ...tube,
    x: insetRange(x, 0.011),
    y: height * 0.12,
    z: interpolateRange([back, front], 0.88),
  });
  addSlats(mesh, {
    x: insetRange(x, 0.025),
    y: [seatHeight - 0.02, seatHeight],
    z: sliceRange(z, 0.26, 0.98),
    along: 'z',
    pitch: 0.07,
    gap: 0.01,
    color,
  });
  addBand(mesh, {
    x: insetRange(x, 0.02),
    path: [
      [interpolateRange([back, front], 0.2), height * 0.8],
      [back + 0.005, height - 0.01],
    ],
    thickness: 0.018,
    color,
  });
}

function addRockingChair(mesh: MeshBuilder, color: string): void {
  const rocker = traceArc({ center: [0, 1.12], radius: 1.1, angles: [246, 293], segmentCount: 6 });
  mesh.addSymmetric(() => {
    addBand(mesh, { x: [0.25, 0.29], path: rocker, thickness: 0.035, color });
    addCylinder(mesh, {
      from: [0.27, 0.05, 0.25],
      to: [0.27, 0.62, 0.22],
      radius: 0.017,
      color,
      isOpen: true,
    });
    addCylinder(mesh, {
      from: [0.27, 0.04, -0.22],
      to: [0.22, 0.4, -0.16],
      radius: 0.017,
      color,
      isOpen: true,
    });
    addBand(mesh, {
      x: [0.235, 0.32],
      path: [
        [-0.27, 0.6],
        [0.29, 0.63],
      ],
      thickness: 0.022,
      color,
    });
  });
  addSlab(mesh, { x: [-0.275, 0.275], y: [0.38, 0.415], z: [-0.24, 0.28], cornerRadius: 0.06, color });
  addRoundedBox(mesh, {
    x: [-0.23, 0.23],
    y: [0.41, 0.46],
    z: [-0.16, 0.26],
    radius: 0.025,
    color: COLORS.linen,
  });
  mesh.addTransformed({ pitch: -10, position: [0, 0.4, -0.2] }, () =>
    addSpindleBack(mesh, { x: [-0.29, 0.29], y: [0, 0.61], z: [-0.1, 0] }, color),
  );
  addPillow(mesh, { position: [0, 0.6, -0.15], width: 0.34, height: 0.3, pitch: -20, color: COLORS.sage });
}

function addFootRest(mesh: MeshBuilder, { x, z }: Box, height: number): void {
  const hole = traceRectangle(insetRange(x, 0.04), insetRange(z, 0.04));
  addSlab(mesh, {
    x: insetRange(x, 0.024),
    y: spanAround(height, 0.016),
    z: insetRange(z, 0.024),
    holes: [hole],
    color: COLORS.charcoal,
  });
}

function addRoundSeat(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  addPrism(mesh, {
    axis: 'y',
    range: takeEnd(y, 0.04),
    outline: traceEllipse(sliceRange(x, 0.04, 0.96), sliceRange(z, 0.04, 0.96), 18),
    color,
  });
}

function buildBarStool(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, width, depth, height } = spec;
  const splay = Math.min(width, depth) * 0.2;
  addRoundSeat(mesh, spec);
  addLegs(mesh, { x, z, height: height - 0.03, splay, radius: 0.012, taper: 1, color: COLORS.charcoal });
  addFootRest(mesh, { ...spec, x: insetRange(x, splay * 0.1), z: insetRange(z, splay * 0.1) }, height * 0.34);
}

function buildBarChair(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, y, z, height, color } = spec;
  const seatHeight = height * 0.7;
  addChairFrame(mesh, spec, seatHeight - 0.04, height - 0.03, COLORS.charcoal);
  addPaddedSeat(mesh, spec, seatHeight, COLORS.charcoal);
  addFootRest(mesh, { x, y, z: insetRange(z, 0.008) }, height * 0.26);
  addCushion(mesh, { x, y: sliceRange(y, 0.8, 1), z: [z[0] + 0.025, z[0] + 0.085], color });
}

function buildStool(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, width, depth, height, color } = spec;
  addRoundSeat(mesh, spec);
  addLegs(mesh, {
    x,
    z,
    height: height - 0.03,
    splay: Math.min(width, depth) * 0.2,
    radius: 0.02,
    color: darkenColor(color, 0.08),
  });
}

function buildBench(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const legColor = darkenColor(color, 0.12);
  addSlab(mesh, { x, y: takeEnd(y, 0.04), z, cornerRadius: 0.04, color });
  addLegs(mesh, {
    x: insetRange(x, 0.06),
    z,
    height: height - 0.03,
    splay: 0.045,
    radius: 0.026,
    color: legColor,
  });
  addBox(mesh, {
    x: insetRange(x, 0.12),
    y: [height - 0.09, height - 0.04],
    z: insetRange(z, 0.06),
    color: legColor,
  });
}

export const CHAIR_MODELS: ModelFamily = {
  lightShadow: {
    diningChair: buildDiningChair,
    chairUpholstered: buildUpholsteredChair,
    chairWithArms: buildChairWithArms,
    chairShell: scaleToBox(addShellChair),
    chairSpindle: buildSpindleChair,
    chairFolding: buildFoldingChair,
    rockingChair: scaleToBox(addRockingChair),
    barStool: buildBarStool,
    barChair: buildBarChair,
    stool: buildStool,
    bench: buildBench,
  },
};
