import { PerspectiveCamera, Vector3 } from 'three';
import { getJoineryStyle, joineryStyles } from '@/content/joinery';
import type { JoineryStyle } from '@/content/joinery';
import { toRadians } from '@/domain/geometry/angle';
import { findRoomAt, getWallShapes } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { createHomeScene } from '@/rendering/scene/homeScene';
import { addOpeningAt, addRectangle, buildRectangleFloor } from '@/test/builders/floors';
import { renderHome } from '../homeStudio';
import { THUMBNAIL_SIZE } from '../studio';
import type { ThumbnailSet } from '../types';

/** Metres. The opening is in the middle of the wall at y = 0, and the camera is in the room below it. */
const ROOM_SIZE = 14;
const WALL_HEIGHT = 3.4;
const BACK_ROOM_DEPTH = 2.5;
const WALL_THICKNESS = 0.15;
const OPENING_POSITION = { x: ROOM_SIZE / 2, y: -WALL_THICKNESS / 2 };

const FIELD_OF_VIEW_DEG = 26;
const VIEW_DIRECTION = new Vector3().setFromSphericalCoords(1, toRadians(85), toRadians(34));
/** Metres shown around the opening. */
const MARGIN = 0.29;
const OUTER_DOOR_IDS = ['door-entrance', 'door-french', 'door-garage'];

function opensToOutdoors({ id, kind }: JoineryStyle): boolean {
  return kind === 'window' || kind === 'slidingBay' || OUTER_DOOR_IDS.includes(id);
}

/** The camera's side of the wall is darker than white joinery, so that the frames stand out. */
function paintWalls(floor: Floor): Floor {
  const frontRoomId = findRoomAt(floor, { x: 1, y: 1 })?.id;
  const getPaint = (roomId: string | null) => (roomId === frontRoomId ? 'paint-sky' : 'paint-linen');
  const walls = getWallShapes(floor).map(({ wall, inside, outside }) => ({
    ...wall,
    materialInside: getPaint(inside.roomId),
    materialOutside: getPaint(outside.roomId),
  }));
  return { ...floor, walls };
}

/** Shutters hang outdoors, so for them the camera's room is a terrace in front of the back room. */
function buildShowroom(style: JoineryStyle): Floor {
  const hasShutters = style.trim === 'shutters';
  const frontRoom = { ...buildRectangleFloor(ROOM_SIZE, ROOM_SIZE), wallHeight: WALL_HEIGHT };
  const floor =
    opensToOutdoors(style) && !hasShutters
      ? frontRoom
      : addRectangle(frontRoom, 0, -WALL_THICKNESS - BACK_ROOM_DEPTH, ROOM_SIZE, BACK_ROOM_DEPTH);
  const rooms = floor.rooms.map((room) =>
    hasShutters && room.id === frontRoom.rooms[0].id ? { ...room, roomType: 'terrace' as const } : room,
  );
  return addOpeningAt(paintWalls({ ...floor, rooms }), OPENING_POSITION, style);
}

function createCamera({ defaultWidth, defaultHeight, sillHeight, trim }: JoineryStyle): PerspectiveCamera {
  const aspect = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;
  const width = trim === 'shutters' ? 2 * defaultWidth : defaultWidth;
  const halfHeight = Math.max(defaultHeight / 2, width / 2 / aspect) + MARGIN;
  const target = new Vector3(OPENING_POSITION.x, sillHeight + defaultHeight / 2 - MARGIN / 4, 0);
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, aspect, 1, 2 * ROOM_SIZE);
  camera.position
    .copy(target)
    .addScaledVector(VIEW_DIRECTION, halfHeight / Math.tan(toRadians(FIELD_OF_VIEW_DEG / 2)));
  camera.lookAt(target);
  return camera;
}

function renderJoinery(id: string): HTMLCanvasElement {
  const style = getJoineryStyle(id);
  const floor = buildShowroom(style);
  const home = createHomeScene();
  home.update({
    floors: [floor],
    activeFloorId: floor.id,
    mode: 'walk',
    showsAllFloors: false,
    areWallsHidden: false,
  });
  return renderHome(home, createCamera(style), THUMBNAIL_SIZE);
}

export const thumbnailSet: ThumbnailSet = {
  exportName: 'JOINERY_THUMBNAILS',
  ids: joineryStyles.map((style) => style.id),
  ...THUMBNAIL_SIZE,
  renderThumbnail: renderJoinery,
};
