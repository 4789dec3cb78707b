export type { Drawing, DrawingLabel, DrawingText } from './drawingTypes';
export { buildFloorDrawing, buildFurnitureDrawing, buildOpeningDrawing } from './floorDrawing';
export type { FloorDrawingOptions } from './floorDrawing';
export { getDrawnBounds } from './floorGeometry';
export { measureTextWidth } from './labels/textMetrics';
export { buildWallPreviewDrawing } from './wallPreview';
