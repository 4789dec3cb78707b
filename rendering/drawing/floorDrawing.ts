import { getFloorMaterial } from '@/content/materials';
import type { FurnitureItem } from '@/domain/furniture/types';
import { expandBounds } from '@/domain/geometry/bounds';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { concatArrays } from '@/utils/concatArrays';
import type { Drawing, DrawingPath, DrawingText } from './drawingTypes';
import type { FloorGeometry } from './floorGeometry';
import { createScene } from './floorScene';
import type { FloorScene } from './floorScene';
import { buildAnnotationPaths } from './labels/annotations';
import { layoutCanvasLabels } from './labels/canvasLabels';
import { buildFloorLayer, buildRoomOutline } from './layers/floorLayer';
import { buildFurnitureLayer, buildStairwellLayer } from './layers/furnitureLayer';
import { buildGridLayer } from './layers/gridLayer';
import { buildOpeningLayer, getFrontSide } from './layers/openingLayer';
import { buildFloorBelowLayer, buildWallLayer } from './layers/wallLayer';
import { PLAN_COLORS } from './planStyle';
import { getVisibleBounds } from './viewTransform';
import type { Size, ViewTransform } from './viewTransform';

type LayerOptions = {
  showsGrid: boolean;

  /** Its stairs show through the floor, and its walls faintly beneath it unless `showsWallsBelow` is false. */
  floorBelow?: Floor | null;
  showsWallsBelow?: boolean;
  selectedRoomId?: string;
  /** Left out while a drag draws them on a layer of their own. */
  hiddenItemId?: string;
  hiddenOpeningId?: string;
};

export type FloorDrawingOptions = LayerOptions & {
  transform: ViewTransform;
  size: Size;
  text: DrawingText;
  showsFurniture: boolean;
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
  const scene = createScene(floor, viewport, options);
  if (!showsLabels) return { paths: buildLayers(scene, options), labels: [] };
  const annotations = layoutCanvasLabels(scene, { text, showsDimensions, selectedRoomId, hiddenFaceId });
  const { lines, overlays } = buildAnnotationPaths(annotations);
  return { paths: buildLayers(scene, options, lines).concat(overlays), labels: annotations.labels };
}

/** Returns the paths of `scene` from the bottom layer up. `floorMarks` lie on the floor, under the furniture. */
export function buildLayers(
  scene: FloorScene,
  options: LayerOptions,
  floorMarks: DrawingPath[] = [],
): DrawingPath[] {
  const {
    showsGrid,
    floorBelow,
    showsWallsBelow = true,
    selectedRoomId,
    hiddenItemId,
    hiddenOpeningId,
  } = options;
  const { geometry, transform, items, openings } = scene;
  // Hidden records stay in the scene, so that labels do not jump when a drag starts.
  const drawnItems = hiddenItemId ? items.filter(({ id }) => id !== hiddenItemId) : items;
  const drawnOpenings = hiddenOpeningId
    ? openings.filter(({ opening }) => opening.id !== hiddenOpeningId)
    : openings;
  const selectedRoom = selectedRoomId
    ? geometry.rooms.find(({ room }) => room.id === selectedRoomId)
    : undefined;
  return concatArrays([
    showsGrid ? buildGridLayer(scene) : [],
    floorBelow && showsWallsBelow ? buildFloorBelowLayer(floorBelow, scene) : [],
    buildFloorLayer(geometry, scene, selectedRoomId),
    buildStairwellLayer(scene.stairwells, transform),
    floorMarks,
    buildFurnitureLayer(drawnItems, transform),
    buildWallLayer(geometry, scene),
    buildOpeningLayer(drawnOpenings, transform, (shape) => getThresholdColor(geometry, shape)),
    selectedRoom ? buildRoomOutline(selectedRoom, transform) : [],
  ]);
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
