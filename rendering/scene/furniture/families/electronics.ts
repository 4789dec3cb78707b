import {
  addBox,
  addEllipsoid,
  addRoundedBox,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnds,
  takeStart,
} from '../../parts';
import type { Box, Inlay, MeshBuilder, Point2, Range } from '../../parts';
import {
  addBand,
  addPanel,
  addSlab,
  createDiscInlay,
  createLandscapeInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily, ModelSpec } from '../model';

/** Adds a bezel around a picture of hills at dusk. */
function addScreen(mesh: MeshBuilder, { x, y, z, color }: Box & { color: string }): void {
  const picture = { x: insetRange(x, 0.012), y: insetRange(y, 0.012) };
  const inlays = [
    createLandscapeInlay(picture.x, picture.y, {
      sky: '#2F4A68',
      sun: '#E9B98A',
      farHill: '#47688A',
      nearHill: '#1F3045',
    }),
  ];
  addPanel(mesh, { x, y, z, color, inlays, darkening: 0.1 });
}

function createKeyInlays(x: Range, z: Range, color: string): Inlay[] {
  return splitRange(z, 3, getLength(z) * 0.08).flatMap((row) =>
    splitRange(x, 7, getLength(x) * 0.025).map((key) => createRectangleInlay(key, row, color)),
  );
}

function buildTelevision(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  addScreen(mesh, { x, y: [0.06, height], z: spanAround(0, 0.035), color });
  for (const foot of takeEnds(sliceRange(x, 0.15, 0.85), 0.025)) {
    addBand(mesh, {
      x: foot,
      path: [
        [z[0], 0.008],
        [0, 0.062],
        [z[1], 0.008],
      ],
      thickness: 0.016,
      color,
    });
  }
}

function buildWallTelevision(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  addBox(mesh, {
    x: sliceRange(x, 0.35, 0.65),
    y: sliceRange(y, 0.3, 0.7),
    z: takeStart(z, 0.04),
    color: COLORS.black,
  });
  addScreen(mesh, { x, y, z: [z[0] + 0.04, z[1] - 0.02], color });
}

function addMonitor(mesh: MeshBuilder, color: string): void {
  addSlab(mesh, {
    x: [-0.11, 0.11],
    y: [0, 0.012],
    z: [-0.2, -0.03],
    cornerRadius: 0.04,
    color: COLORS.steel,
  });
  addBox(mesh, { x: [-0.03, 0.03], y: [0.012, 0.28], z: [-0.15, -0.125], color: COLORS.steel });
  addScreen(mesh, { x: [-0.31, 0.31], y: [0.1, 0.46], z: [-0.125, -0.1], color });
  addSlab(mesh, {
    x: [-0.24, 0.15],
    y: [0, 0.015],
    z: [0.07, 0.2],
    color: COLORS.steel,
    inlays: createKeyInlays([-0.23, 0.14], [0.08, 0.19], COLORS.white),
  });
  addEllipsoid(mesh, { x: [0.2, 0.26], y: [0, 0.03], z: [0.09, 0.19], color: COLORS.white, segmentCount: 6 });
}

function addLaptop(mesh: MeshBuilder, color: string): void {
  const trackpad = createRectangleInlay([-0.05, 0.05], [0.055, 0.115], COLORS.mist);
  addSlab(mesh, {
    x: [-0.17, 0.17],
    y: [0, 0.012],
    z: [-0.085, 0.13],
    cornerRadius: 0.012,
    color,
    inlays: [trackpad, ...createKeyInlays([-0.145, 0.145], [-0.06, 0.04], COLORS.charcoal)],
  });
  mesh.addTransformed({ pitch: -12, position: [0, 0.01, -0.085] }, () =>
    addScreen(mesh, { x: [-0.17, 0.17], y: [0, 0.215], z: [-0.005, 0.005], color }),
  );
}

function addPrinter(mesh: MeshBuilder, color: string): void {
  const inlays = [
    createRectangleInlay([-0.13, 0.15], [0.03, 0.085], COLORS.black),
    createRectangleInlay([-0.2, -0.11], [0.1, 0.14], COLORS.blue),
  ];
  addPanel(mesh, { x: [-0.22, 0.22], y: [0, 0.155], z: [-0.16, 0.11], cornerRadius: 0.018, color, inlays });
  addRoundedBox(mesh, {
    x: [-0.215, 0.215],
    y: [0.15, 0.18],
    z: [-0.135, 0.105],
    radius: 0.01,
    color: COLORS.graphite,
  });
  addBand(mesh, {
    x: [-0.105, 0.105],
    path: [
      [-0.145, 0.15],
      [-0.185, 0.26],
    ],
    thickness: 0.008,
    color: COLORS.white,
  });
  addSlab(mesh, {
    x: [-0.11, 0.13],
    y: [0.035, 0.045],
    z: [0.11, 0.21],
    color: COLORS.graphite,
    inlays: [createRectangleInlay([-0.09, 0.11], [0.115, 0.195], COLORS.white)],
  });
}

function buildSpeaker(mesh: MeshBuilder, { x, y, z, width, height, color }: ModelSpec): void {
  const cabinet = insetRange(x, 0.015);
  const radius = Math.min(getLength(cabinet) * 0.38, height * 0.08);
  const createDriver = (level: number, scale: number) => {
    const center: Point2 = [0, interpolateRange(y, level)];
    return createDiscInlay(center, radius * scale, COLORS.steel, [
      createDiscInlay(center, radius * scale * 0.8, COLORS.black, [
        createDiscInlay(center, radius * scale * 0.28, COLORS.brass),
      ]),
    ]);
  };
  const baffle = createRectangleInlay(
    insetRange(cabinet, width * 0.035),
    sliceRange(y, 0.08, 0.985),
    COLORS.charcoal,
    [createDriver(0.9, 0.5), createDriver(0.74, 1), createDriver(0.55, 1)],
  );
  addBox(mesh, { x, y: [0, 0.025], z, color: COLORS.black });
  addPanel(mesh, { x: cabinet, y: [0.025, height], z: insetRange(z, 0.015), color, inlays: [baffle] });
}

export const ELECTRONICS_MODELS: ModelFamily = {
  fullShadow: { speaker: buildSpeaker },
  lightShadow: {
    television: buildTelevision,
    monitor: scaleToBox(addMonitor),
    laptop: scaleToBox(addLaptop),
    printer: scaleToBox(addPrinter),
  },
  noShadow: { televisionWall: buildWallTelevision },
};
