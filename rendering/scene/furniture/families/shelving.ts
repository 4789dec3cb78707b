import { addBox, countParts, insetRange, splitRange, takeEnd, takeEnds, takeStart } from '../../parts';
import type { Box, MeshBuilder } from '../../parts';
import {
  addBand,
  addPosts,
  addShelfCase,
  fillCells,
  fillWithBasket,
  fillWithBooks,
  fillWithCrockery,
  fillWithDisplay,
  fillWithLinen,
  fillWithVase,
} from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

const SHELF_THICKNESS = 0.025;

function buildBookcase(mesh: MeshBuilder, spec: ModelSpec): void {
  fillCells(mesh, addShelfCase(mesh, spec), [
    fillWithBasket,
    fillWithBooks,
    fillWithDisplay,
    fillWithBooks,
    fillWithDisplay,
  ]);
}

function buildCubeShelving(mesh: MeshBuilder, spec: ModelSpec): void {
  const cells = addShelfCase(mesh, {
    ...spec,
    rowCount: countParts(spec.y, 0.36, 8),
    columnCount: countParts(spec.x, 0.36, 8),
  });
  fillCells(mesh, cells, [
    fillWithBasket,
    fillWithBooks,
    fillWithVase,
    fillWithBooks,
    fillWithBasket,
    fillWithVase,
    fillWithBooks,
  ]);
}

/** Adds a board at the bottom of `level`, and returns the space above it. */
function addShelf(mesh: MeshBuilder, { x, y, z }: Box, color: string): Box {
  addBox(mesh, { x, y: takeStart(y, SHELF_THICKNESS), z, color });
  return { x: insetRange(x, 0.02), y: insetRange(y, SHELF_THICKNESS, 0), z };
}

function buildLadderShelf(mesh: MeshBuilder, { x, y, z, depth, height, color }: ModelSpec): void {
  for (const side of takeEnds(x, 0.025)) {
    addBand(mesh, {
      x: side,
      path: [
        [z[1] - 0.025, 0.004],
        [z[0] + 0.1, height - 0.004],
      ],
      thickness: 0.045,
      color,
    });
    addBox(mesh, { x: side, y, z: takeStart(z, 0.035), color });
  }
  const cells = splitRange(insetRange(y, 0.16, 0), countParts(y, 0.36, 8)).map((level) => {
    const shelfDepth = 0.14 + (depth - 0.14) * (1 - level[0] / height);
    return addShelf(mesh, { x: insetRange(x, 0.025), y: level, z: takeStart(z, shelfDepth) }, color);
  });
  fillCells(mesh, cells, [fillWithBasket, fillWithBooks, fillWithDisplay, fillWithBooks, fillWithVase]);
}

function buildWallShelf(mesh: MeshBuilder, spec: ModelSpec): void {
  const space = addShelf(mesh, spec, spec.color);
  const cells = splitRange(space.x, countParts(space.x, 0.45, 10)).map((x) => ({ ...space, x }));
  fillCells(mesh, cells, [fillWithBooks, fillWithDisplay]);
}

function buildKitchenShelves(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const levels = splitRange(insetRange(y, 0.06, 0), countParts(y, 0.3, 6));
  fillCells(
    mesh,
    levels.map((level) => addShelf(mesh, { x, y: level, z }, color)),
    [fillWithCrockery],
  );
  for (const upright of takeEnds(insetRange(x, 0.1), 0.02)) {
    addBox(mesh, { x: upright, y, z: takeStart(z, 0.012), color: COLORS.charcoal });
  }
}

function buildUtilityShelving(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  const shelf = { x: insetRange(x, 0.01), z: insetRange(z, 0.01) };
  addPosts(mesh, { x, y: insetRange(y, 0, SHELF_THICKNESS), z, thickness: 0.035, color });
  addShelf(mesh, { x, y: takeEnd(y, SHELF_THICKNESS), z }, color);
  const cells = splitRange(insetRange(y, 0.1, SHELF_THICKNESS), countParts(y, 0.43, 7)).flatMap((level) => {
    const space = addShelf(mesh, { ...shelf, y: level }, color);
    return splitRange(insetRange(space.x, 0.02), countParts(x, 0.45, 5)).map((cellX) => ({
      ...space,
      x: cellX,
    }));
  });
  fillCells(mesh, cells, [fillWithBasket, fillWithBasket, fillWithCrockery, fillWithBasket, fillWithLinen]);
}

export const SHELVING_MODELS: ModelFamily = {
  fullShadow: { bookcase: buildBookcase, cubeShelving: buildCubeShelving },
  lightShadow: { ladderShelf: buildLadderShelf, utilityShelving: buildUtilityShelving },
  noShadow: { wallShelf: buildWallShelf, kitchenShelves: buildKitchenShelves },
};
