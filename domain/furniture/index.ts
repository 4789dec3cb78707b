export {
  addFurniture,
  duplicateFurniture,
  measureRoomShortfall,
  moveFurnitureToRoom,
  placeFurniture,
} from './addFurniture';
export { measureClearances } from './clearances';
export { getSwingPoint } from './doorSwing';
export { dragItem } from './dragItem';
export {
  deleteFurniture,
  findFurnitureItem,
  moveFurniture,
  replaceFurniture,
  resizeFurniture,
  rotateFurniture,
  setFurnitureClearance,
  setFurnitureElevation,
  setFurnitureTint,
} from './editFurniture';
export { getFootprint, getFootprintBounds, getFootprintBox, getSideDirection } from './footprint';
export { findFurnitureAt, getMissDistance } from './picking';
export { findRoomIdNear } from './region';
export { getBaseElevation } from './stacking';
export { stretchItem } from './stretchItem';
export { getFitWarnings, getItemWarnings } from './warnings';
