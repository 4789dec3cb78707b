import type { JoineryStyle } from '@/content/joinery';
import type { CuttableMesh } from '../building/placements';
import { darkenColor, insetRange, spanAround, spanBetween, takeEnd, takeEnds, takeStart } from '../parts';
import type { Box, Point2, Range } from '../parts';
import { getSpringHeight, traceArch } from './arch';
import { FINISHES, FRAME_WIDTH, GLASS_DEPTH, PANEL_THICKNESS } from './constants';
import { JoineryBuilder } from './joineryBuilder';
import type { JoineryFinish } from './joineryBuilder';

/** An opening in its own coordinates: the origin is the centre of the sill, +z is the wall's `inside` side. */
export type JoinerySpec = {
  style: JoineryStyle;
  width: number;
  height: number;
  wallThickness: number;
  /** The x direction of the hinge, and the z directions of the swing and of the outdoors. */
  hingeSign: 1 | -1;
  swingSign: 1 | -1;
  outdoorSign: 1 | -1;
  /** How far a barn leaf has slid towards the hinge side. */
  slideDistance: number;
};

/** The occlusion inside a reveal, which also sets a frame apart from its panels. */
const RECESS_DARKENING = 0.055;
const WINDOW_FRAME_DEPTH = 0.1;
const CASING = { width: 0.075, thickness: 0.016 };
const SILL = { overhang: 0.04, y: [-0.03, 0.012] } as const;
const COUNTER = { overhang: 0.16, y: [-0.025, 0.02] } as const;
const ARCH_FRAME_WIDTH = 0.075;
const FAN_BAR_HALF_WIDTH = 0.012;
/** Indices into the traced arch: 45°, 90° and 135°. */
const FAN_BAR_POINT_INDICES = [3, 6, 9];

function hasWindowFrame({ kind }: JoineryStyle): boolean {
  return kind === 'window' || kind === 'slidingBay';
}

function hasLining({ kind, operation, trim }: JoineryStyle): boolean {
  return trim === 'casing' || (kind === 'door' && operation !== 'barn');
}

/** Returns the rectangle inside the frame, which the panels fill. */
export function getClearRegion(spec: JoinerySpec): { x: Range; y: Range } {
  const top = spec.style.isArched ? getSpringHeight(spec) : spec.height;
  return {
    x: insetRange(spanAround(0, spec.width), FRAME_WIDTH),
    y: [hasWindowFrame(spec.style) ? FRAME_WIDTH : 0, top - FRAME_WIDTH],
  };
}

/** Adds two jambs and a head along the edges of `box`. */
function addPortal(builder: JoineryBuilder, box: Box, width: number, finish: JoineryFinish): void {
  takeEnds(box.x, width).forEach((x) => builder.addBox({ ...box, x }, finish));
  builder.addBox({ x: insetRange(box.x, width), y: takeEnd(box.y, width), z: box.z }, finish);
}

function addWindowFrame(builder: JoineryBuilder, spec: JoinerySpec, finish: JoineryFinish): void {
  const clear = getClearRegion(spec);
  const y: Range = [0, clear.y[1] + FRAME_WIDTH];
  const z = spanAround(0, WINDOW_FRAME_DEPTH);
  addPortal(builder, { x: spanAround(0, spec.width), y, z }, FRAME_WIDTH, finish);
  builder.addBox({ x: clear.x, y: takeStart(y, FRAME_WIDTH), z }, finish);
}

function addFanlight(builder: JoineryBuilder, spec: JoinerySpec, finish: JoineryFinish): void {
  const outer = traceArch(spec);
  const inner = traceArch(spec, ARCH_FRAME_WIDTH);
  for (let index = 1; index < outer.length; index++) {
    const outline = [outer[index - 1], inner[index - 1], inner[index], outer[index]];
    builder.addPrism(outline, spanAround(0, WINDOW_FRAME_DEPTH), finish);
  }
  const hub: Point2 = [0, getSpringHeight(spec)];
  FAN_BAR_POINT_INDICES.forEach((index) => {
    const offsetAlongX = ([x, y]: Point2, sign: number): Point2 => [x + sign * FAN_BAR_HALF_WIDTH, y];
    const outline = [
      offsetAlongX(hub, -1),
      offsetAlongX(hub, 1),
      offsetAlongX(outer[index], 1),
      offsetAlongX(outer[index], -1),
    ];
    builder.addPrism(outline, spanAround(0, PANEL_THICKNESS), finish);
  });
  builder.addPrism(inner, GLASS_DEPTH, FINISHES.glass);
}

function addCasings(builder: JoineryBuilder, spec: JoinerySpec, finish: JoineryFinish): void {
  const overlap = CASING.width - FRAME_WIDTH;
  const face = spec.wallThickness / 2;
  [-1, 1].forEach((sign) => {
    const z = spanBetween(sign * face, sign * (face + CASING.thickness));
    const box: Box = { x: spanAround(0, spec.width + 2 * overlap), y: [0, spec.height + overlap], z };
    addPortal(builder, box, CASING.width, finish);
  });
}

function addBoard(
  builder: JoineryBuilder,
  { width, wallThickness }: JoinerySpec,
  { overhang, y }: { overhang: number; y: Range },
  finish: JoineryFinish,
): void {
  const x = spanAround(0, width + 2 * SILL.overhang);
  builder.addBox({ x, y, z: spanAround(0, wallThickness + 2 * overhang) }, finish);
}

function addBarnRail(builder: JoineryBuilder, spec: JoinerySpec, finish: JoineryFinish): void {
  const { width, height, wallThickness, hingeSign, swingSign, slideDistance } = spec;
  const x = spanBetween((-hingeSign * width) / 2, hingeSign * (width / 2 + slideDistance));
  const z = spanBetween((swingSign * wallThickness) / 2, swingSign * (wallThickness / 2 + 0.07));
  builder.addBox({ x, y: [height + 0.02, height + 0.065], z }, finish);
}

/** Builds the parts that are fixed to the wall. */
export function buildFrameMesh(spec: JoinerySpec): CuttableMesh {
  const { style, width, height, wallThickness } = spec;
  const builder = new JoineryBuilder();
  const finish = { color: style.frameColor };
  const recessFinish = { color: darkenColor(style.frameColor, RECESS_DARKENING) };
  if (hasWindowFrame(style)) addWindowFrame(builder, spec, recessFinish);
  if (hasWindowFrame(style) && style.isArched) addFanlight(builder, spec, recessFinish);
  if (hasLining(style)) {
    const box: Box = { x: spanAround(0, width), y: [0, height], z: spanAround(0, wallThickness) };
    addPortal(builder, box, FRAME_WIDTH, recessFinish);
  }
  if (style.operation === 'barn') addBarnRail(builder, spec, finish);
  if (style.trim === 'casing') addCasings(builder, spec, finish);
  if (style.trim === 'sill' || style.trim === 'shutters') addBoard(builder, spec, SILL, FINISHES.sill);
  if (style.trim === 'counter') addBoard(builder, spec, COUNTER, finish);
  return builder.toCuttableMesh();
}
