export { cropFloor } from './cropFloor';
export { addRoom } from './editing/addRoom';
export { addRoomAlongWalls } from './editing/addRoomAlongWalls';
export { addWall } from './editing/addWall';
export { deleteRoom, deleteWallFace, getMergeCandidates } from './editing/deletion';
export {
  MIN_OPENING_SIZE,
  addOpening,
  deleteOpening,
  flipOpeningHinge,
  flipOpeningSwing,
  moveOpening,
  setOpeningDistance,
  setOpeningSize,
  setOpeningStyle,
} from './editing/openings';
export type { OpeningStyle } from './editing/openings';
export {
  releaseLengthConstraint,
  renameRoom,
  setFloorMaterial,
  setRoomType,
  setWallHeight,
  setWallMaterial,
} from './editing/properties';
export { splitWallFace } from './editing/splitWallFace';
export type { EditError, EditNotice, EditResult, LengthConflict } from './editResult';
export { findFloorDefect } from './floorDefects';
export {
  addFloor,
  copyPlan,
  createFloor,
  createPlan,
  deleteFloor,
  duplicateFloor,
  renameFloor,
  reorderFloor,
  replaceFloor,
} from './floors';
export type { OpeningShape, RoomMeasurement, WallFace, WallShape } from './measurementTypes';
export { moveCorner } from './movement/moveCorner';
export { isRoomFreeStanding, moveRoom } from './movement/moveRoom';
export { moveWallFace } from './movement/moveWallFace';
export { setWallLength } from './movement/setWallLength';
export type { LengthResolution } from './movement/setWallLength';
export { setWallThickness } from './movement/setWallThickness';
export { getOppositeEnd } from './opposites';
export { getConstraintSpans } from './queries/constraintSpans';
export { getOpeningShapes, measureOpening } from './queries/openingShapes';
export {
  findRoom,
  findRoomAt,
  findRoomMeasurement,
  getFloorArea,
  getRoomSize,
  isOutdoorRoom,
  measureRooms,
} from './queries/rooms';
export { findWallFace, getDefaultMovingEnd, getWallFaces } from './queries/wallFaces';
export { getFloorBounds, getWallShapes, getWallSilhouette } from './queries/wallShapes';
export * from './types';
