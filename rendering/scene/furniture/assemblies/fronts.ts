import {
  addBox,
  addFace,
  addOpenBox,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  spanAround,
  splitRange,
  takeEnd,
  takeStart,
  traceRectangle,
} from '../../parts';
import type { Box, MeshBuilder, Range } from '../../parts';
import { COLORS } from '../colors';
import { countDoors } from '../layout';
import { addFrame } from './frames';
import { addPanel, createRectangleInlay } from './inlays';

/** Depth that doors or drawers and their handles take in front of a carcass. */
export const FRONT_DEPTH = 0.045;

const LEAF_DEPTH = 0.024;
const GAP = 0.011;
const HANDLE_WIDTH = 0.016;

/** An area of a carcass's front, which lies at z = `face`. */
export type FrontArea = { x: Range; y: Range; face: number; color: string; handleColor?: string };

/** Adds a cabinet's body, leaving `FRONT_DEPTH` free, and returns the z of its face. */
export function addCarcass(mesh: MeshBuilder, { x, y, z, color }: Box & { color: string }): number {
  const face = z[1] - FRONT_DEPTH;
  addBox(mesh, { x, y, z: [z[0], face], color });
  return face;
}

/** Adds the leaves in one plane with the dark gaps between them, so that the gaps show from any angle. */
function addLeaves(
  mesh: MeshBuilder,
  { x, y, face, color }: FrontArea,
  columns: Range[],
  rows: Range[],
): void {
  const inlays = columns.flatMap((column) =>
    rows.map((row) => createRectangleInlay(insetRange(column, GAP / 2), insetRange(row, GAP / 2), color)),
  );
  addPanel(mesh, {
    x,
    y,
    z: [face, face + LEAF_DEPTH],
    color: darkenColor(color, 0.36),
    inlays,
    darkening: 0.16,
  });
}

export function addHandle(
  mesh: MeshBuilder,
  x: Range,
  y: Range,
  area: Pick<FrontArea, 'face' | 'handleColor'>,
): void {
  const { face, handleColor = COLORS.charcoal } = area;
  addOpenBox(mesh, { x, y, z: [face + LEAF_DEPTH, face + FRONT_DEPTH], color: handleColor });
}

type Doors = FrontArea & { count?: number; handleAt?: 'top' | 'middle' | 'bottom'; handleLength?: number };

/** Adds the handle of a door; doors open in pairs, so it alternates sides with `index`. */
function addDoorHandle(mesh: MeshBuilder, door: Range, index: number, doors: Doors): void {
  const { y, handleAt = 'middle' } = doors;
  const length = Math.min(doors.handleLength ?? 0.14, getLength(y) * 0.5);
  const reach = insetRange(y, Math.min(0.06, getLength(y) * 0.15));
  const heights = {
    top: takeEnd(reach, length),
    middle: spanAround(getCenter(y), length),
    bottom: takeStart(reach, length),
  };
  addHandle(
    mesh,
    spanAround(index % 2 === 0 ? door[1] - 0.045 : door[0] + 0.045, HANDLE_WIDTH),
    heights[handleAt],
    doors,
  );
}

export function addDoors(mesh: MeshBuilder, doors: Doors): void {
  const columns = splitRange(doors.x, doors.count ?? countDoors(doors.x));
  addLeaves(mesh, doors, columns, [doors.y]);
  columns.forEach((door, index) => addDoorHandle(mesh, door, index, doors));
}

export function addGlassDoors(mesh: MeshBuilder, doors: Doors): void {
  const { y, face, color } = doors;
  const border = 0.05;
  splitRange(doors.x, doors.count ?? countDoors(doors.x), GAP / 2).forEach((x, index) => {
    addFrame(mesh, { x, y, z: [face, face + LEAF_DEPTH], border, color });
    const outline = traceRectangle(insetRange(x, border), insetRange(y, border));
    addFace(mesh, {
      axis: 'z',
      offset: face + LEAF_DEPTH / 2,
      outline,
      color: COLORS.glass,
      material: 'glass',
    });
    addDoorHandle(mesh, insetRange(x, -0.02), index, doors);
  });
}

export function addDrawers(
  mesh: MeshBuilder,
  drawers: FrontArea & { rowCount?: number; columnCount?: number },
): void {
  const { rowCount = countParts(drawers.y, 0.23, 7), columnCount = countParts(drawers.x, 0.75, 6) } = drawers;
  const columns = splitRange(drawers.x, columnCount);
  const rows = splitRange(drawers.y, rowCount);
  addLeaves(mesh, drawers, columns, rows);
  for (const x of columns) {
    for (const y of rows) {
      const handleHeight = Math.max(interpolateRange(y, 0.62), y[1] - 0.09);
      addHandle(
        mesh,
        spanAround(getCenter(x), Math.min(0.16, getLength(x) * 0.35)),
        spanAround(handleHeight, HANDLE_WIDTH),
        drawers,
      );
    }
  }
}

/** Adds a recessed plinth under a cabinet. */
export function addPlinth(
  mesh: MeshBuilder,
  { x, z, height, color }: { x: Range; z: Range; height: number; color: string },
): void {
  addBox(mesh, { x, y: [0, height], z: insetRange(z, 0, FRONT_DEPTH + 0.04), color });
}
