import { toDegrees, toRadians } from '@/domain/geometry/angle';
import {
  addBox,
  addPrism,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  splitRange,
  getEvenPositions,
  takeEnds,
  takeStart,
  traceArc,
  traceCircle,
  traceEllipse,
  traceRibbon,
} from '../../parts';
import type { Box, Inlay, MeshBuilder, Outline, Point2, Range } from '../../parts';
import {
  addBand,
  addFrame,
  addMirrorGlass,
  addPanel,
  createDiscInlay,
  createLandscapeInlay,
  createRectangleInlay,
} from '../assemblies';
import { COLORS } from '../colors';
import { countDividerPanels } from '../layout';
import type { ModelFamily, ModelSpec } from '../model';

const FRAME_DEPTH = 0.035;

type Artwork = (x: Range, y: Range, color: string) => Inlay;

const createLandscape: Artwork = (x, y, color) =>
  createLandscapeInlay(x, y, {
    sky: COLORS.linen,
    sun: COLORS.ochre,
    farHill: color,
    nearHill: darkenColor(color, 0.35),
  });

const createArchPrint: Artwork = (x, y, color) => {
  const radius = Math.min(getLength(x) * 0.3, getLength(y) * 0.28);
  const base = interpolateRange(y, 0.14);
  const curve = traceArc({
    center: [getCenter(x), base + radius * 0.4],
    radius,
    angles: [0, 180],
    segmentCount: 8,
  });
  const arch = traceRibbon(
    [[getCenter(x) + radius, base], ...curve, [getCenter(x) - radius, base]],
    radius * 0.5,
  );
  const sun = createDiscInlay(
    [interpolateRange(x, 0.6), interpolateRange(y, 0.79)],
    radius * 0.48,
    COLORS.clay,
  );
  return createRectangleInlay(x, y, COLORS.linen, [{ outline: arch, color }, sun]);
};

function addPicture(
  mesh: MeshBuilder,
  { x, y, z, color }: Box & { color: string },
  createArtwork: Artwork,
  frameColor: string = COLORS.oak,
): void {
  const margin = Math.min(getLength(x), getLength(y)) * 0.08;
  const artwork = createArtwork(insetRange(x, 0.02 + margin), insetRange(y, 0.02 + margin), color);
  const mount = createRectangleInlay(insetRange(x, 0.02), insetRange(y, 0.02), COLORS.white, [artwork]);
  addPanel(mesh, { x, y, z: takeStart(z, FRAME_DEPTH), color: frameColor, inlays: [mount], darkening: 0.08 });
}

function buildPictureSet(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  addPicture(mesh, { x: sliceRange(x, 0, 0.34), y: sliceRange(y, 0.12, 0.9), z, color }, createArchPrint);
  addPicture(
    mesh,
    { x: sliceRange(x, 0.38, 0.78), y: sliceRange(y, 0.53, 1), z, color },
    createLandscape,
    COLORS.charcoal,
  );
  addPicture(
    mesh,
    { x: sliceRange(x, 0.38, 0.62), y: sliceRange(y, 0, 0.47), z, color: COLORS.ochre },
    createArchPrint,
    COLORS.walnut,
  );
  addPicture(
    mesh,
    { x: sliceRange(x, 0.66, 1), y: sliceRange(y, 0.08, 0.47), z, color: COLORS.blue },
    createLandscape,
  );
  addPicture(
    mesh,
    { x: sliceRange(x, 0.82, 1), y: sliceRange(y, 0.53, 0.88), z, color: COLORS.blue },
    createArchPrint,
  );
}

function buildRoundMirror(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const glass = traceEllipse(insetRange(x, 0.025), insetRange(y, 0.025), 28);
  addPrism(mesh, {
    axis: 'z',
    range: takeStart(z, 0.045),
    outline: traceEllipse(x, y, 28),
    holes: [glass],
    color,
  });
  addMirrorGlass(mesh, { x, y, offset: z[0] + 0.03, outline: glass });
}

function buildFloorMirror(mesh: MeshBuilder, { x, z, depth, height, color }: ModelSpec): void {
  const lean = Math.min(depth * 0.55, height * 0.14);
  const y: Range = [0, Math.hypot(height, lean) - 0.01];
  const traceArch = (inset: number): Outline => {
    const radius = x[1] - inset;
    const rise = Math.min(x[1], y[1] * 0.3);
    return [
      [-radius, inset],
      [radius, inset],
      ...traceArc({
        center: [0, y[1] - rise],
        radius,
        radiusV: rise - inset,
        angles: [0, 180],
        segmentCount: 10,
      }),
    ];
  };
  mesh.addTransformed({ pitch: -toDegrees(Math.atan2(lean, height)), position: [0, 0, z[1] - 0.04] }, () => {
    addPrism(mesh, { axis: 'z', range: [0, 0.025], outline: traceArch(0), color });
    addMirrorGlass(mesh, { x, y, offset: 0.037, outline: traceArch(0.035) });
  });
  for (const leg of takeEnds(insetRange(x, 0.04), 0.03)) {
    addBand(mesh, {
      x: leg,
      path: [
        [z[0] + 0.015, 0.002],
        [z[1] - 0.055 - lean * 0.65, height * 0.65],
      ],
      thickness: 0.025,
      color,
    });
  }
}

function buildWallClock(mesh: MeshBuilder, { z, width, height, color }: ModelSpec): void {
  const getDialPoint = (hour: number, radius: number): Point2 => [
    Math.sin(toRadians(hour * 30)) * radius,
    Math.cos(toRadians(hour * 30)) * radius,
  ];
  const createStroke = (path: Point2[], thickness: number) => ({
    outline: traceRibbon(path, thickness),
    color: COLORS.black,
  });
  const marks = getEvenPositions([1, 12], 12).map((hour) =>
    createStroke([getDialPoint(hour, 0.34), getDialPoint(hour, 0.4)], 0.02),
  );
  const hands = createStroke([getDialPoint(10, 0.2), [0, 0], getDialPoint(2, 0.3)], 0.036);
  const dial = { outline: traceCircle([0, 0], 0.445, 24), color: COLORS.white, inlays: [...marks, hands] };
  mesh.addTransformed({ scale: [width, height, 1], position: [0, height / 2, 0] }, () =>
    addPrism(mesh, {
      axis: 'z',
      range: takeStart(z, 0.045),
      outline: traceCircle([0, 0], 0.5, 24),
      color,
      inlays: [dial],
      darkening: 0.1,
    }),
  );
}

function buildRoomDivider(mesh: MeshBuilder, { x, z, height, color }: ModelSpec): void {
  const run = getLength(z) - 0.04;
  splitRange(insetRange(x, 0.012), countDividerPanels(x)).forEach((bay, index) => {
    const leaf = spanAround(0, Math.hypot(getLength(bay), run));
    const yaw = toDegrees(Math.atan2(run, getLength(bay))) * (index % 2 ? 1 : -1);
    mesh.addTransformed({ yaw, position: [getCenter(bay), 0, 0] }, () => {
      addFrame(mesh, { x: leaf, y: [0, height], z: [-0.016, 0.016], border: 0.035, color });
      addBox(mesh, {
        x: insetRange(leaf, 0.03),
        y: [0.03, height - 0.03],
        z: [-0.004, 0.004],
        color: COLORS.linen,
      });
      for (const level of getEvenPositions([height * 0.2, height * 0.8], 4))
        addBox(mesh, { x: insetRange(leaf, 0.035), y: spanAround(level, 0.018), z: [-0.016, 0.016], color });
    });
  });
}

export const WALL_DECOR_MODELS: ModelFamily = {
  lightShadow: { mirrorFloor: buildFloorMirror, roomDivider: buildRoomDivider },
  noShadow: {
    wallArt: (mesh, spec) => addPicture(mesh, spec, createLandscape),
    poster: (mesh, spec) => addPicture(mesh, spec, createArchPrint),
    pictureSet: buildPictureSet,
    mirrorRound: buildRoundMirror,
    wallClock: buildWallClock,
  },
};
