import {
  addCylinder,
  addPillow,
  addRoundedBox,
  addShell,
  CENTER_INSET,
  countParts,
  insetRange,
  interpolateRange,
  sliceRange,
  getEvenPositions,
  takeEnd,
  traceArc,
} from '../../parts';
import type { Box, MeshBuilder, Point2 } from '../../parts';
import { addBand, addCurvedBack, addLegs, addRail, addSlab, addSlats } from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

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
  for (const top of getEvenPositions(insetRange(x, 0.03), countParts(x, 0.075, 12))) {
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

export const ACCENT_CHAIR_MODELS: ModelFamily = {
  lightShadow: {
    chairShell: scaleToBox(addShellChair),
    chairSpindle: buildSpindleChair,
    chairFolding: buildFoldingChair,
    rockingChair: scaleToBox(addRockingChair),
  },
};
