import { getFloorMaterial } from '@/content/materials';
import type { FurnitureItem } from '@/domain/furniture/types';
import { doBoundsOverlap, expandBounds } from '@/domain/geometry/bounds';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import type { Drawing, DrawingPath, DrawingText, Viewport } from './drawingTypes';
import { getFloorGeometry } from './floorGeometry';
import type { FloorGeometry } from './floorGeometry';
import { buildAnnotationPaths } from './labels/annotations';
import { layoutCanvasLabels } from './labels/canvasLabels';
import type { LabelScene } from './labels/createSpaces';
import { buildFloorLayer, buildRoomOutline } from './layers/floorLayer';
import { buildFurnitureLayer, findVisibleItems } from './layers/furnitureLayer';
import { buildGridLayer } from './layers/gridLayer';
import { buildOpeningLayer, getFrontSide, getOpeningBounds } from './layers/openingLayer';
import { buildFloorBelowLayer, buildWallLayer } from './layers/wallLayer';
import { PLAN_COLORS } from './planStyle';
import { getVisibleBounds } from './viewTransform';
import type { Size, ViewTransform } from './viewTransform';

export type LayerOptions = {
  showsGrid: boolean;
  showsFurniture: boolean;
  /** Drawn faintly beneath the floor. */
  floorBelow?: Floor | null;
  selectedRoomId?: string;
  /** Left out while a drag draws them on a layer of their own. */
  hiddenItemId?: string;
  hiddenOpeningId?: string;
};

export type FloorDrawingOptions = LayerOptions & {
  transform: ViewTransform;
  size: Size;
  text: DrawingText;
  showsLabels: boolean;
  /** With `showsLabels`, false keeps only the room names and areas. */
  showsDimensions?: boolean;
  /** The face whose dimension the caller draws itself. */
  hiddenFaceId?: string;
};

/** Screen points beyond the surface within which a stroke can still reach it. */
const CULLING_MARGIN = 2;

/** The one 2D drawing of a floor, for the canvas, the thumbnails and the minimap. */
export function buildFloorDrawing(floor: Floor, options: FloorDrawingOptions): Drawing {
  const {
    transform,
    size,
    text,
    showsLabels,
    showsDimensions = true,
    selectedRoomId,
    hiddenFaceId,
  } = options;
  const viewport = {
    transform,
    bounds: expandBounds(getVisibleBounds(transform, size), CULLING_MARGIN / transform.scale),
  };
  const { paths, scene } = buildLayers(floor, viewport, options);
  if (!showsLabels) return { paths, labels: [] };
  const annotations = layoutCanvasLabels(scene, viewport.bounds, {
    text,
    showsDimensions,
    selectedRoomId,
    hiddenFaceId,
  });
  return { paths: paths.concat(buildAnnotationPaths(annotations)), labels: annotations.labels };
}

/** Returns everything except the labels, from the bottom layer up, and the scene that labels are laid out in. */
export function buildLayers(
  floor: Floor,
  viewport: Viewport,
  options: LayerOptions,
): { paths: DrawingPath[]; scene: LabelScene } {
  const { showsGrid, showsFurniture, floorBelow, selectedRoomId, hiddenItemId, hiddenOpeningId } = options;
  const { transform } = viewport;
  const geometry = getFloorGeometry(floor);
  const items = showsFurniture ? findVisibleItems(floor.furniture, viewport) : [];
  const openings = geometry.openingShapes.filter((shape) =>
    doBoundsOverlap(getOpeningBounds(shape), viewport.bounds),
  );
  const selectedRoom = selectedRoomId
    ? geometry.rooms.find(({ room }) => room.id === selectedRoomId)
    : undefined;
  const paths = [
    showsGrid ? buildGridLayer(viewport) : [],
    floorBelow ? buildFloorBelowLayer(floorBelow, viewport) : [],
    buildFloorLayer(geometry, viewport, selectedRoomId),
    buildFurnitureLayer(hiddenItemId ? items.filter(({ id }) => id !== hiddenItemId) : items, transform),
    buildWallLayer(geometry, viewport),
    buildOpeningLayer(
      hiddenOpeningId ? openings.filter(({ opening }) => opening.id !== hiddenOpeningId) : openings,
      transform,
      (shape) => getThresholdColor(geometry, shape),
    ),
    selectedRoom ? buildRoomOutline(selectedRoom, transform) : [],
  ].flat();
  // Hidden records stay in the scene, so that labels do not jump when a drag starts.
  return { paths, scene: { geometry, transform, items, openings } };
}

export function buildFurnitureDrawing(item: FurnitureItem, transform: ViewTransform): Drawing {
  return { paths: buildFurnitureLayer([item], transform), labels: [] };
}

export function buildOpeningDrawing(shape: OpeningShape, transform: ViewTransform): Drawing {
  return { paths: buildOpeningLayer([shape], transform, () => PLAN_COLORS.threshold), labels: [] };
}

/** Between two rooms, the floor of the room that the door swings away from runs through the doorway. */
function getThresholdColor({ roomsById }: FloorGeometry, shape: OpeningShape): string {
  const { inside, outside } = shape.wallShape;
  const { roomId } = getFrontSide(shape) === 'inside' ? outside : inside;
  const room = inside.roomId && outside.roomId && roomId ? roomsById.get(roomId) : undefined;
  return room ? getFloorMaterial(room.floorMaterial).planFill : PLAN_COLORS.threshold;
}
