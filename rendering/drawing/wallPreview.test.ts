import { moveWallFace } from '@/domain/plan';
import { DRAWING_TEXT } from '@/test/builders/drawingText';
import { buildTwoRoomFloor, getFaceAt, unwrapFloor } from '@/test/builders/floors';
import { buildWallPreviewDrawing } from '.';

const OPTIONS = {
  transform: { scale: 100, offsetX: 100, offsetY: 100 },
  size: { width: 1000, height: 1000 },
  text: DRAWING_TEXT,
  showsGrid: true,
  showsFurniture: true,
  showsLabels: true,
};

function previewRightWallDrag(distance: number) {
  const floor = buildTwoRoomFloor();
  const faceId = getFaceAt(floor, 6.1, 1.5).id;
  return buildWallPreviewDrawing(
    floor,
    unwrapFloor(moveWallFace(floor, { faceId, distance }, { isPreview: true })),
    OPTIONS,
  );
}

test('an unchanged floor needs no patch', () => {
  const floor = buildTwoRoomFloor();
  expect(buildWallPreviewDrawing(floor, floor, OPTIONS)).toEqual({ paths: [], labels: [] });
});

test('the patch covers the old position of a wall that moved inwards', () => {
  expect(previewRightWallDrag(1).clipBounds?.maxX).toBeGreaterThanOrEqual(730);
});

test('the patch excludes an unchanged room', () => {
  expect(previewRightWallDrag(1).clipBounds?.minX).toBeGreaterThan(390);
});

test('the patch is opaque', () => {
  expect(previewRightWallDrag(1).paths[0].style).toEqual({ fill: '#F8FAFC' });
});

test('the patch ends at the edge of the surface', () => {
  expect(previewRightWallDrag(-8).clipBounds?.maxX).toBe(1000);
});
