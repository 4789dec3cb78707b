import {
  addBox,
  addCushion,
  addCylinder,
  addLathe,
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
  lightenColor,
  splitRange,
  traceArc,
  traceRibbon,
} from '../../parts';
import type { MeshBuilder, Point2, Range } from '../../parts';
import { addDisc, addLegs, addRadially } from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

function buildWingback(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const seatHeight = Math.min(0.46, height * 0.45);
  const legHeight = seatHeight * 0.42;
  const seat = insetRange(x, 0.12);
  addLegs(mesh, {
    x: insetRange(x, 0.04),
    z: insetRange(z, 0.06),
    height: legHeight + 0.02,
    splay: 0.03,
    color: COLORS.walnut,
  });
  addRoundedBox(mesh, {
    x: insetRange(x, 0.03),
    y: [legHeight, seatHeight - 0.1],
    z: insetRange(z, 0.08, 0.03),
    radius: 0.03,
    color: darkenColor(color, 0.1),
  });
  addCushion(mesh, {
    x: seat,
    y: [seatHeight - 0.12, seatHeight],
    z: insetRange(z, 0.2, 0),
    color: lightenColor(color, 0.06),
  });
  mesh.addSymmetric(() =>
    addCushion(mesh, {
      x: [seat[1], x[1]],
      y: [legHeight, seatHeight + 0.17],
      z: insetRange(z, 0.1, 0.05),
      color,
    }),
  );
  const backHeight = height - legHeight;
  mesh.addTransformed({ pitch: -6 / backHeight, position: [0, legHeight, z[0] + 0.11] }, () => {
    addCushion(mesh, { x: insetRange(x, 0.08), y: [0, backHeight], z: [0, 0.17], radius: 0.08, color });
    mesh.addSymmetric(() =>
      mesh.addTransformed({ yaw: 12, position: [seat[1] - 0.01, 0, 0.04] }, () =>
        addCushion(mesh, {
          x: [-0.03, 0.06],
          y: [backHeight * 0.42, backHeight - 0.04],
          z: [0, 0.32],
          radius: 0.11,
          color,
        }),
      ),
    );
  });
  addPillow(mesh, {
    position: [0, seatHeight + 0.13, z[0] + 0.33],
    width: 0.38,
    height: 0.28,
    pitch: -18,
    color: COLORS.linen,
  });
}

function addTubChair(mesh: MeshBuilder, color: string): void {
  addLegs(mesh, { x: [-0.28, 0.28], z: [-0.26, 0.28], height: 0.2, splay: 0.03, color: COLORS.oak });
  const path: Point2[] = [
    [-0.32, 0.24],
    ...traceArc({ center: [0, -0.02], radius: 0.32, radiusV: 0.28, angles: [180, 360], segmentCount: 8 }),
    [0.32, 0.24],
  ];
  addPrism(mesh, { axis: 'y', range: [0.18, 0.69], outline: traceRibbon(path, 0.1), color, darkening: 0.4 });
  addTube(mesh, {
    path: path.map(([x, z]) => [x, 0.69, z]),
    radius: 0.05,
    color,
    segmentCount: 8,
    isOpen: true,
  });
  mesh.addSymmetric(() =>
    addLathe(mesh, {
      center: [0.32, 0.18, 0.24],
      profile: [
        [0.05, 0],
        [0.05, 0.51],
        [0.035, 0.545],
        [0, 0.56],
      ],
      color,
      segmentCount: 8,
      darkening: 0.4,
    }),
  );
  const profile: Point2[] = [
    [0.02, 0.18],
    [0.02, 0.32],
    [0, 0.35],
    [0, 0.42],
    [0.04, 0.46],
    [CENTER_INSET, 0.47],
  ];
  addShell(mesh, {
    x: [-0.29, 0.29],
    z: [-0.27, 0.34],
    cornerRadius: 0.17,
    profile,
    color: lightenColor(color, 0.08),
    darkening: 0.4,
  });
  addPillow(mesh, { position: [0, 0.58, -0.13], width: 0.34, height: 0.27, pitch: -20, color: COLORS.linen });
}

function addRecliner(mesh: MeshBuilder, color: string): void {
  const seat: Range = [-0.27, 0.27];
  const cushionColor = lightenColor(color, 0.08);
  addBox(mesh, { x: [-0.36, 0.36], y: [0, 0.32], z: [-0.38, 0.26], color: darkenColor(color, 0.3) });
  mesh.addSymmetric(() => {
    addCushion(mesh, { x: [0.26, 0.425], y: [0.03, 0.62], z: [-0.44, 0.32], radius: 0.075, color });
    addCylinder(mesh, {
      from: [0.18, 0.2, 0.25],
      to: [0.18, 0.34, 0.55],
      radius: 0.012,
      color: COLORS.black,
    });
  });
  addCushion(mesh, { x: seat, y: [0.3, 0.47], z: [-0.3, 0.34], color: cushionColor });
  mesh.addTransformed({ pitch: -26, position: [0, 0.36, -0.4] }, () => {
    addCushion(mesh, { x: [-0.3, 0.3], y: [0, 0.52], z: [0, 0.19], radius: 0.08, color: cushionColor });
    addCushion(mesh, { x: [-0.28, 0.28], y: [0.46, 0.7], z: [0, 0.22], radius: 0.09, color: cushionColor });
  });
  mesh.addTransformed({ pitch: 12, position: [0, 0.35, 0.35] }, () =>
    addCushion(mesh, { x: seat, y: [0, 0.11], z: [0, 0.37], color: cushionColor }),
  );
}

function buildFootstool(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const legHeight = Math.min(0.16, height * 0.36);
  const seamHeight = interpolateRange([legHeight, height], 0.5);
  addLegs(mesh, {
    x: insetRange(x, 0.03),
    z: insetRange(z, 0.03),
    height: legHeight + 0.01,
    splay: 0.025,
    color: COLORS.walnut,
  });
  addRoundedBox(mesh, {
    x: insetRange(x, 0.01),
    y: [legHeight, seamHeight + 0.01],
    z: insetRange(z, 0.01),
    radius: 0.03,
    color: darkenColor(color, 0.08),
  });
  addCushion(mesh, { x, y: [seamHeight, height], z, color });
}

function buildUpholsteredBench(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const frame: Range = [height - 0.15, height - 0.11];
  addLegs(mesh, {
    x: insetRange(x, 0.03),
    z: insetRange(z, 0.01),
    height: frame[0],
    splay: 0.03,
    color: COLORS.walnut,
  });
  addBox(mesh, { x: insetRange(x, 0.02), y: frame, z: insetRange(z, 0.02), color: COLORS.walnut });
  for (const pad of splitRange(x, countParts(x, 0.24, 10))) {
    addCushion(mesh, { x: pad, y: [frame[1] - 0.01, height], z, radius: 0.04, color });
  }
}

function addPouf(mesh: MeshBuilder, color: string): void {
  const segmentCount = 20;
  const seamColor = darkenColor(color, 0.22);
  const profile: Point2[] = [
    [0.225, 0.05],
    [0.245, 0.09],
    [0.25, 0.2],
    [0.245, 0.3],
    [0.225, 0.35],
    [0.17, 0.375],
    [0.08, 0.378],
    [0, 0.36],
  ];
  addLathe(mesh, {
    profile: [
      [0.21, 0],
      [0.225, 0.05],
    ],
    color: COLORS.oak,
    segmentCount,
  });
  addLathe(mesh, { profile, color, segmentCount, darkening: 0.4 });
  addDisc(mesh, { center: [0, 0.36, 0], radius: 0.022, height: 0.02, color: seamColor, segmentCount: 8 });
  addRadially(mesh, 10, () =>
    addTube(mesh, {
      path: profile.map(([radius, y]) => [0, y, radius]),
      radius: 0.005,
      color: seamColor,
      segmentCount: 3,
      isOpen: true,
    }),
  );
}

function addBeanbag(mesh: MeshBuilder, color: string): void {
  const profile: Point2[] = [
    [0.3, 0],
    [0.39, 0.05],
    [0.425, 0.16],
    [0.41, 0.28],
    [0.36, 0.37],
    [0.29, 0.39],
    [0.2, 0.33],
    [0.1, 0.28],
    [0, 0.27],
  ];
  const backLift = 2.7;
  addLathe(mesh, { profile, color, segmentCount: 20, darkening: 0.5 });
  // The filling is pushed up behind the sitter: heights grow towards the back.
  const { positions, vertexCount } = mesh.solid;
  for (let index = 0; index < vertexCount * 3; index += 3) {
    positions[index + 1] *= 1 + backLift * Math.max(0, 0.25 - positions[index + 2]) ** 2;
  }
  addPillow(mesh, {
    position: [0.02, 0.48, -0.03],
    width: 0.3,
    height: 0.26,
    pitch: -42,
    roll: 8,
    color: COLORS.linen,
  });
}

export const ARMCHAIR_MODELS: ModelFamily = {
  fullShadow: { armchairWingback: buildWingback, footstool: buildFootstool },
  lightShadow: {
    armchairTub: scaleToBox(addTubChair),
    armchairRecliner: scaleToBox(addRecliner),
    benchUpholstered: buildUpholsteredBench,
    pouf: scaleToBox(addPouf),
    beanbag: scaleToBox(addBeanbag),
  },
};
