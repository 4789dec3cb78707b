import { getCatalogEntry } from '@/content/catalog';
import type { FurnitureItem } from '@/domain/furniture/types';
import { createBoundedCache } from '@/utils/createBoundedCache';
import type { ModelMesh } from '../meshData';
import { mapMesh, measureMesh, MeshBuilder, spanAround } from '../parts';
import type { Box, Range } from '../parts';
import { getModel } from './families';
import { getLayoutLength } from './layout';

type FurnitureAppearance = Pick<FurnitureItem, 'catalogId' | 'width' | 'depth' | 'height' | 'tint'>;

const MAX_CACHED_MESH_COUNT = 400;

const getCachedMesh = createBoundedCache<ModelMesh>(MAX_CACHED_MESH_COUNT);

function createModelBox(width: number, depth: number, height: number): Box {
  return { x: spanAround(0, width), y: [0, height], z: spanAround(0, depth) };
}

function uniteRanges(first: Range, second: Range): Range {
  return [Math.min(first[0], second[0]), Math.max(first[1], second[1])];
}

function buildFurnitureMesh(item: FurnitureAppearance): ModelMesh {
  const entry = getCatalogEntry(item.catalogId);
  const model = getModel(entry.modelAsset);
  const width = getLayoutLength(item.width, entry.defaultW);
  const depth = getLayoutLength(item.depth, entry.defaultD);
  const height = getLayoutLength(item.height, entry.defaultH);
  const box = createModelBox(width, depth, height);
  const mesh = new MeshBuilder();
  model.build(mesh, { ...box, width, depth, height, color: item.tint ?? entry.defaultColor });

  // One mapping shrinks an item below its layout size, and pulls in any part that overhangs the box.
  const bounds = measureMesh(mesh);
  const source = {
    x: uniteRanges(box.x, bounds.x),
    y: uniteRanges(box.y, bounds.y),
    z: uniteRanges(box.z, bounds.z),
  };
  mapMesh(mesh, source, createModelBox(item.width, item.depth, item.height));
  return mesh.toModelMesh(model.shadowOpacity);
}

/** Returns the model of an item. Items that look the same share one mesh, which callers must not modify. */
export function getFurnitureMesh(item: FurnitureAppearance): ModelMesh {
  const key = `${item.catalogId}|${item.width}|${item.depth}|${item.height}|${item.tint}`;
  return getCachedMesh(key, () => buildFurnitureMesh(item));
}
