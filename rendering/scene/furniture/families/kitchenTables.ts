import {
  addBox,
  getCenter,
  insetRange,
  lightenColor,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
} from '../../parts';
import type { MeshBuilder, Range } from '../../parts';
import {
  addCarcass,
  addCastors,
  addDisc,
  addDrawers,
  addPole,
  addPosts,
  addSlab,
  CASTOR_HEIGHT,
  createPlateInlay,
  createStripeInlays,
  fillCells,
  fillWithBasket,
  fillWithCrockery,
  WORKTOP_THICKNESS,
} from '../assemblies';
import { COLORS } from '../colors';
import { splitSeats } from '../layout';
import type { ModelFamily, ModelSpec } from '../model';

function buildWorktop(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const top = takeEnd(y, WORKTOP_THICKNESS);
  addSlab(mesh, {
    x,
    y: top,
    z,
    color,
    inlays: createStripeInlays(insetRange(x, 0.01), insetRange(z, 0.06), 4, lightenColor(color, 0.1)),
  });
  for (const end of takeEnds(x, 0.02))
    addBox(mesh, { x: end, y: [0, top[0]], z: insetRange(z, 0, 0.02), color: COLORS.linen });
}

function buildBreakfastBar(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const top = takeEnd(y, 0.05);
  const plates = splitSeats(x).map((seat) => createPlateInlay([getCenter(seat), 0]));
  addSlab(mesh, { x, y: top, z, color, inlays: plates });
  addBox(mesh, { x: takeEnd(x, 0.05), y: [0, top[0]], z, color });
  addPole(mesh, { x: x[0] + 0.12, y: [0, top[0]], z: 0, radius: 0.03, color: COLORS.charcoal });
  addDisc(mesh, { center: [x[0] + 0.12, 0, 0], radius: 0.09, height: 0.015, color: COLORS.charcoal });
}

function buildTrolley(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const top = takeEnd(y, 0.05);
  const drawer: Range = [top[0] - 0.13, top[0]];
  const frame = { x: insetRange(x, 0.02), z: insetRange(z, 0.02) };
  const inner = { x: insetRange(frame.x, 0.012), z: insetRange(frame.z, 0.012) };
  addCastors(mesh, x, z);
  addPosts(mesh, { ...frame, y: [CASTOR_HEIGHT - 0.01, top[0]], thickness: 0.04, color: COLORS.white });
  addSlab(mesh, { x, y: top, z, color, cornerRadius: 0.02 });
  const face = addCarcass(mesh, { x: inner.x, y: drawer, z: [inner.z[0], z[1]], color: COLORS.white });
  addDrawers(mesh, { x: insetRange(frame.x, 0.04), y: drawer, face, color: COLORS.white, rowCount: 1 });
  const cells = splitRange([0.12, drawer[0]], 2).map((level) => {
    addBox(mesh, { ...inner, y: takeStart(level, 0.02), color });
    return { ...inner, x: insetRange(inner.x, 0.04), y: insetRange(level, 0.02, 0) };
  });
  fillCells(mesh, cells, [fillWithBasket, fillWithCrockery]);
}

export const KITCHEN_TABLE_MODELS: ModelFamily = {
  lightShadow: {
    kitchenWorktop: buildWorktop,
    breakfastBar: buildBreakfastBar,
    kitchenTrolley: buildTrolley,
  },
};
