import { OrthographicCamera } from 'three';
import { floorMaterials, getFloorMaterial, getWallMaterial, wallMaterials } from '@/content/materials';
import type { SurfaceMaterial } from '@/content/materials';
import { createHomeScene } from '@/rendering/scene/homeScene';
import { buildRectangleFloor } from '@/test/builders/floors';
import { clamp } from '@/utils/numbers';
import { renderHome } from '../homeStudio';
import type { ThumbnailSet } from '../types';

const SIZE = { width: 192, height: 192 };
/** Metres. The sample is taken far from the room's shaded corners. */
const ROOM_SIZE = 6;
const UNITS_PER_SWATCH = 6;
const SPAN_RANGE = { min: 0.6, max: 1.3 };

function createCamera({ pattern }: SurfaceMaterial): OrthographicCamera {
  const span = pattern.layout === 'plain' ? SPAN_RANGE.min : pattern.unitWidth * UNITS_PER_SWATCH;
  const halfSpan = clamp(span, SPAN_RANGE.min, SPAN_RANGE.max) / 2;
  return new OrthographicCamera(-halfSpan, halfSpan, halfSpan, -halfSpan, 0.1, ROOM_SIZE);
}

function renderSwatch(id: string): HTMLCanvasElement {
  const isFloorMaterial = floorMaterials.some((material) => material.id === id);
  const room = buildRectangleFloor(ROOM_SIZE, ROOM_SIZE);
  const floor = {
    ...room,
    wallHeight: ROOM_SIZE,
    rooms: room.rooms.map((record) => ({ ...record, floorMaterial: id })),
    walls: room.walls.map((wall) => ({ ...wall, materialInside: id, materialOutside: id })),
  };
  const home = createHomeScene();
  home.update({
    floors: [floor],
    activeFloorId: floor.id,
    mode: 'dollhouse',
    showsAllFloors: false,
    areWallsHidden: false,
  });

  const camera = createCamera(isFloorMaterial ? getFloorMaterial(id) : getWallMaterial(id));
  camera.position.setScalar(ROOM_SIZE / 2);
  if (isFloorMaterial) camera.rotateX(-Math.PI / 2);
  return renderHome(home, camera, SIZE);
}

export const thumbnailSet: ThumbnailSet = {
  exportName: 'MATERIAL_THUMBNAILS',
  ids: [...floorMaterials, ...wallMaterials].map((material) => material.id),
  ...SIZE,
  renderThumbnail: renderSwatch,
};
