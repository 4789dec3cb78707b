import {
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  sliceRange,
  spanAround,
  takeEnd,
  traceCircle,
} from '../../parts';
import type { Inlay, MeshBuilder, Range } from '../../parts';
import { COLORS } from '../colors';
import { getBurners } from '../layout';
import { addHandle } from './fronts';
import { addPanel, createDiscInlay, createRectangleInlay } from './inlays';

export const WORKTOP_THICKNESS = 0.04;
export const APPLIANCE_FOOT_HEIGHT = 0.05;
export const KITCHEN_PLINTH_HEIGHT = 0.1;

/** Returns a black glass hob with its cooking zones, flush with the top. */
export function createHobInlay(x: Range, z: Range): Inlay {
  const zones = getBurners(x, z).map(({ center, radius }) => ({
    outline: traceCircle(center, radius, 10),
    color: COLORS.pewter,
    inlays: [{ outline: traceCircle(center, radius * 0.84, 10), color: COLORS.charcoal }],
  }));
  return createRectangleInlay(x, z, COLORS.black, zones);
}

/** Adds an oven's front: a control strip over a glazed door with a bar handle. */
export function addOvenFront(
  mesh: MeshBuilder,
  { x, y, face, color }: { x: Range; y: Range; face: number; color: string },
): void {
  const strip = takeEnd(y, Math.min(0.11, getLength(y) * 0.24));
  const door: Range = [y[0] + 0.025, strip[0]];
  const pane = createRectangleInlay(sliceRange(x, 0.18, 0.82), sliceRange(door, 0.15, 0.68), COLORS.graphite);
  const knobs = sliceRange(x, 0.17, 0.83).map((center) =>
    createDiscInlay([center, getCenter(strip)], getLength(strip) * 0.2, COLORS.black),
  );
  const display = createRectangleInlay(
    sliceRange(x, 0.38, 0.62),
    sliceRange(strip, 0.32, 0.68),
    COLORS.black,
  );
  const inlays = [createRectangleInlay(insetRange(x, 0.025), door, COLORS.black, [pane]), display, ...knobs];
  addPanel(mesh, { x, y, z: [face, face + 0.024], color, inlays, darkening: 0.1 });
  addHandle(mesh, insetRange(x, 0.06), spanAround(interpolateRange(door, 0.87), 0.02), {
    face,
    handleColor: COLORS.mist,
  });
}
