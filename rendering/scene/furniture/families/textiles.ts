import { mixColors } from '@/utils/mixColors';
import {
  addBox,
  addCylinder,
  addPrism,
  countParts,
  darkenColor,
  getCenter,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeEnds,
  traceEllipse,
  traceRectangle,
  traceRoundedRectangle,
} from '../../parts';
import type { Inlay, MeshBuilder, Outline, Range } from '../../parts';
import {
  addBall,
  addPanel,
  addPole,
  addRail,
  addSlats,
  createRectangleInlay,
  createStripeInlays,
} from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

/** A rug keeps this pile whatever its stated height, which has a minimum of 0.1 m. */
const PILE: Range = [0, 0.016];

function addRug(mesh: MeshBuilder, outline: Outline, color: string, inlays: Inlay[]): void {
  addPrism(mesh, { axis: 'y', range: PILE, outline, color, inlays });
}

/** Returns concentric bands, from the outermost colour inwards, around `centerInlays`. */
function createBands(
  traceBand: (index: number) => Outline,
  colors: string[],
  centerInlays: Inlay[] = [],
): Inlay[] {
  return colors.reduceRight(
    (inlays, color, index) => [{ outline: traceBand(index), color, inlays }],
    centerInlays,
  );
}

function buildRug(mesh: MeshBuilder, { x, z, color }: ModelSpec): void {
  const field = lightenColor(color, 0.5);
  const lines = splitRange(insetRange(z, 0.26), countParts(z, 0.13, 16)).map((row) =>
    createRectangleInlay(insetRange(x, 0.26), spanAround(getCenter(row), 0.02), lightenColor(color, 0.15)),
  );
  const traceBand = (index: number) =>
    traceRectangle(insetRange(x, 0.1 + index * 0.06), insetRange(z, 0.1 + index * 0.06));
  addRug(mesh, traceRectangle(x, z), field, createBands(traceBand, [darkenColor(color, 0.06), field], lines));
}

function buildPatternedRug(mesh: MeshBuilder, { x, z, color }: ModelSpec): void {
  const field = { x: insetRange(x, 0.3), z: insetRange(z, 0.3) };
  const medallions = splitRange(field.x, countParts(field.x, 0.8, 6), 0.04).flatMap((bay) => {
    const traceDiamond = (index: number) =>
      traceEllipse(
        sliceRange(bay, index * 0.12, 1 - index * 0.12),
        sliceRange(field.z, index * 0.12, 1 - index * 0.12),
        4,
      );
    return createBands(traceDiamond, [COLORS.linen, COLORS.blue, COLORS.ochre, color]);
  });
  const traceBand = (index: number) =>
    traceRectangle(insetRange(x, 0.07 + index * 0.055), insetRange(z, 0.07 + index * 0.055));
  addRug(
    mesh,
    traceRectangle(x, z),
    darkenColor(color, 0.15),
    createBands(traceBand, [COLORS.linen, COLORS.blue, COLORS.linen, color], medallions),
  );
}

function buildRoundRug(mesh: MeshBuilder, { x, z, color }: ModelSpec): void {
  const traceRing = (index: number) =>
    traceEllipse(
      sliceRange(x, 0.06 + index * 0.07, 0.94 - index * 0.07),
      sliceRange(z, 0.06 + index * 0.07, 0.94 - index * 0.07),
      28,
    );
  const pale = lightenColor(color, 0.55);
  const soft = lightenColor(color, 0.25);
  addRug(mesh, traceEllipse(x, z, 28), color, createBands(traceRing, [pale, soft, pale, color, pale]));
}

function buildRunner(mesh: MeshBuilder, { x, z, color }: ModelSpec): void {
  const body = insetRange(x, 0.06);
  const stripes = splitRange(insetRange(body, 0.1), countParts(body, 0.2, 24)).map((bay, index) =>
    createRectangleInlay(
      spanAround(getCenter(bay), index % 2 ? 0.03 : 0.1),
      insetRange(z, 0.02),
      index % 4 === 1 ? COLORS.ochre : COLORS.linen,
    ),
  );
  addRug(mesh, traceRectangle(body, z), color, stripes);
  for (const fringe of takeEnds(x, 0.06))
    addSlats(mesh, {
      x: fringe,
      y: PILE,
      z,
      along: 'z',
      pitch: 0.08,
      gap: 0.04,
      maxCount: 12,
      color: COLORS.sand,
    });
}

function buildBathMat(mesh: MeshBuilder, { x, z, color }: ModelSpec): void {
  const traceBand = (index: number) =>
    traceRoundedRectangle(
      insetRange(x, 0.04 + index * 0.025),
      insetRange(z, 0.04 + index * 0.025),
      0.06 - index * 0.02,
    );
  const ribs = createStripeInlays(insetRange(x, 0.1), insetRange(z, 0.1), 5, lightenColor(color, 0.18));
  addRug(mesh, traceRoundedRectangle(x, z, 0.09), color, createBands(traceBand, [COLORS.white, color], ribs));
}

function buildCurtains(mesh: MeshBuilder, { x, z, width, height, color }: ModelSpec): void {
  const rodHeight = height - 0.025;
  const panel = takeEnd(insetRange(x, 0.05), Math.min(0.6, width * 0.22));
  const shades = [color, darkenColor(color, 0.1)];
  addRail(mesh, { x: insetRange(x, 0.02), y: rodHeight, z: 0, radius: 0.011, color: COLORS.charcoal });
  mesh.addSymmetric(() => {
    addBall(mesh, { center: [x[1] - 0.025, rodHeight, 0], radius: 0.025, color: COLORS.charcoal });
    splitRange(panel, 7).forEach((fold, index) => {
      const outline = traceEllipse(
        insetRange(fold, -0.012),
        index % 2 ? sliceRange(z, 0.15, 0.6) : sliceRange(z, 0.35, 0.95),
        8,
      );
      addPrism(mesh, { axis: 'y', range: [0, rodHeight - 0.012], outline, color: shades[index % 2] });
    });
  });
}

function buildRollerBlind(mesh: MeshBuilder, { x, height, color }: ModelSpec): void {
  const cloth = insetRange(x, 0.03);
  const roll = height - 0.04;
  const stripes = createStripeInlays(
    insetRange(cloth, 0.005),
    [0.06, Math.min(0.16, roll - 0.08)],
    2,
    mixColors(color, COLORS.clay, 0.55),
  );
  addCylinder(mesh, {
    from: [cloth[0], roll, 0],
    to: [cloth[1], roll, 0],
    radius: 0.034,
    color: darkenColor(color, 0.08),
    segmentCount: 10,
  });
  addPanel(mesh, { x: cloth, y: [0.02, roll], z: [-0.02, -0.008], color, inlays: stripes });
  addRail(mesh, { x: cloth, y: 0.014, z: -0.012, radius: 0.014, color: COLORS.oak });
  for (const bracket of takeEnds(x, 0.03))
    addBox(mesh, { x: bracket, y: [roll - 0.04, height], z: [-0.05, 0.04], color: COLORS.pewter });
  addPole(mesh, { x: x[1] - 0.012, y: [height * 0.1, roll], z: 0.03, radius: 0.005, color: COLORS.pewter });
}

export const TEXTILE_MODELS: ModelFamily = {
  noShadow: {
    rug: buildRug,
    rugPatterned: buildPatternedRug,
    rugRound: buildRoundRug,
    rugRunner: buildRunner,
    bathMat: buildBathMat,
    curtains: buildCurtains,
    rollerBlind: buildRollerBlind,
  },
};
