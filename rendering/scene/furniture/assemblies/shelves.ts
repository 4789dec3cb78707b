import {
  addBox,
  addLathe,
  addOpenBox,
  addPrism,
  addRoundedBox,
  countParts,
  darkenColor,
  getCenter,
  getLength,
  insetRange,
  sliceRange,
  spanAround,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
} from '../../parts';
import type { Box, MeshBuilder, Point2, Point3, Range } from '../../parts';
import { COLORS, getAccentColor, getVariation } from '../colors';
import { addPanel, createRectangleInlay } from './inlays';

const BOARD_THICKNESS = 0.026;
/** Cells beyond this count stay empty, which bounds the triangles of a very large case. */
const MAX_FILLED_CELL_COUNT = 20;

type ShelfCase = Box & { color: string; rowCount?: number; columnCount?: number };

/** Adds an open case with a back, and returns its cells column by column from the bottom. */
export function addShelfCase(mesh: MeshBuilder, shelfCase: ShelfCase): Box[] {
  const { x, y, color } = shelfCase;
  const { rowCount = countParts(y, 0.39, 8), columnCount = countParts(x, 0.75, 6) } = shelfCase;
  const rows = splitRange(insetRange(y, BOARD_THICKNESS), rowCount, BOARD_THICKNESS);
  const columns = splitRange(insetRange(x, BOARD_THICKNESS), columnCount, BOARD_THICKNESS);
  const z = insetRange(shelfCase.z, 0.015, 0);
  const innerColor = darkenColor(color, 0.1);

  addBox(mesh, { x, y, z: [shelfCase.z[0], z[0]], color: darkenColor(color, 0.24) });
  for (const board of takeEnds(y, BOARD_THICKNESS)) addBox(mesh, { x, y: board, z, color, darkening: 0.05 });
  for (const left of [x[0], ...columns.map((column) => column[1])]) {
    addOpenBox(mesh, { x: [left, left + BOARD_THICKNESS], y: insetRange(y, BOARD_THICKNESS), z, color });
  }
  for (const row of rows.slice(1)) {
    const board: Range = [row[0] - BOARD_THICKNESS, row[0]];
    addBox(mesh, {
      x: insetRange(x, BOARD_THICKNESS),
      y: board,
      z: insetRange(z, 0, 0.01),
      color: innerColor,
    });
  }
  return columns.flatMap((column) => rows.map((row) => ({ x: column, y: row, z })));
}

/** Puts objects in a cell; `index` varies them. */
export type CellFiller = (mesh: MeshBuilder, cell: Box, index: number) => void;

/** Fills the cells with each of `fillers` in turn. */
export function fillCells(mesh: MeshBuilder, cells: Box[], fillers: CellFiller[]): void {
  cells
    .slice(0, MAX_FILLED_CELL_COUNT)
    .forEach((cell, index) => fillers[index % fillers.length](mesh, cell, index));
}

export function fillWithBooks(mesh: MeshBuilder, cell: Box, index: number): void {
  const rowLength = Math.min(0.48, getLength(cell.x) * 0.66);
  const row = takeEnds(insetRange(cell.x, 0.01), rowLength)[index % 2];
  const maxHeight = Math.min(0.27, getLength(cell.y) * 0.88);
  const z = takeEnd(insetRange(cell.z, 0.02), Math.min(0.2, getLength(cell.z) - 0.04));
  splitRange(row, countParts(row, 0.055, 7), 0.004).forEach((x, bookIndex) => {
    const variation = getVariation(bookIndex + index * 3);
    const y = takeStart(cell.y, maxHeight * (0.72 + 0.28 * variation));
    addOpenBox(mesh, { x, y, z, color: getAccentColor(bookIndex + index * 2), darkening: 0.3 });
  });
}

/** Books, and a vase at the other end of the cell. */
export function fillWithDisplay(mesh: MeshBuilder, cell: Box, index: number): void {
  const halves = splitRange(cell.x, 2);
  fillWithBooks(mesh, { ...cell, x: halves[index % 2] }, index);
  fillWithVase(mesh, { ...cell, x: halves[1 - (index % 2)] }, index);
}

function getCellFloorCenter(cell: Box): Point3 {
  return [getCenter(cell.x), cell.y[0], Math.max(getCenter(cell.z), cell.z[1] - 0.13)];
}

export function fillWithVase(mesh: MeshBuilder, cell: Box, index: number): void {
  const height = Math.min(0.22, getLength(cell.y) * 0.8, getLength(cell.z));
  const profile: Point2[] = [
    [0.18, 0],
    [0.32, 0.35],
    [0.13, 0.78],
    [0.15, 1],
    [0, 0.95],
  ];
  const scaled = profile.map(([radius, y]): Point2 => [radius * height, y * height]);
  addLathe(mesh, {
    center: getCellFloorCenter(cell),
    profile: scaled,
    color: getAccentColor(index * 2 + 1),
    segmentCount: 7,
  });
}

export function fillWithBasket(mesh: MeshBuilder, cell: Box, index: number): void {
  const x = spanAround(getCenter(cell.x), Math.min(0.42, getLength(cell.x) - 0.03));
  const y = takeStart(cell.y, Math.min(0.3, getLength(cell.y) * 0.82));
  const grip = createRectangleInlay(sliceRange(x, 0.36, 0.64), sliceRange(y, 0.7, 0.8), COLORS.walnut);
  addPanel(mesh, {
    x,
    y,
    z: insetRange(cell.z, 0.02),
    color: index % 2 ? COLORS.sand : COLORS.wicker,
    inlays: [grip],
  });
}

export function fillWithLinen(mesh: MeshBuilder, cell: Box, index: number): void {
  const x = spanAround(getCenter(cell.x), Math.min(0.34, getLength(cell.x) - 0.04));
  const z = takeEnd(insetRange(cell.z, 0.02), Math.min(0.3, getLength(cell.z) - 0.04));
  splitRange(takeStart(cell.y, Math.min(0.18, getLength(cell.y) * 0.7)), 3).forEach((y, layer) =>
    addRoundedBox(mesh, { x, y, z, radius: 0.02, color: getAccentColor(index * 3 + layer + 1) }),
  );
}

const CROCKERY_PROFILES: Point2[][] = [
  [
    [0.035, 0],
    [0.08, 0.07],
    [0, 0.035],
  ],
  [
    [0.045, 0],
    [0.045, 0.15],
    [0, 0.16],
  ],
  [
    [0.03, 0],
    [0.042, 0.09],
    [0, 0.07],
  ],
];
const CROCKERY_COLORS = [COLORS.white, COLORS.clay, COLORS.linen, COLORS.blue, COLORS.white];

/** Bowls, jars and cups. */
export function fillWithCrockery(mesh: MeshBuilder, cell: Box, index: number): void {
  splitRange(cell.x, countParts(cell.x, 0.21, 4)).forEach((x, position) => {
    const profile = CROCKERY_PROFILES[(position + index) % CROCKERY_PROFILES.length];
    const color = CROCKERY_COLORS[(position + index * 2) % CROCKERY_COLORS.length];
    addLathe(mesh, { center: getCellFloorCenter({ ...cell, x }), profile, color, segmentCount: 8 });
  });
}

/** Adds garments that hang from the top of the box, edge on to the front. */
export function addHangingClothes(mesh: MeshBuilder, { x, y, z }: Box): void {
  splitRange(x, countParts(x, 0.11, 12), 0.045).forEach((range, index) => {
    const hem = y[1] - Math.min(1.15, getLength(y)) * (0.62 + 0.38 * getVariation(index));
    const [back, front] = spanAround(getCenter(z), Math.min(0.44, getLength(z)));
    const outline: Point2[] = [
      [back, hem],
      [front, hem],
      [front - 0.02, y[1] - 0.14],
      [getCenter(z), y[1] - 0.01],
      [back + 0.02, y[1] - 0.14],
    ];
    addPrism(mesh, { axis: 'x', range, outline, color: getAccentColor(index), darkening: 0.3 });
  });
}
