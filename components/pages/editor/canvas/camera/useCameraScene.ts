import { useMemo } from 'react';
import { SPACING } from '@/constants/theme';
import { getFootprint } from '@/domain/furniture';
import { getBounds, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import { findRoomMeasurement, findWallFace, measureOpening } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { getDrawnBounds } from '@/rendering/drawing';
import { DIMENSION_MARGIN } from '@/rendering/drawing/planStyle';
import { createUniformInsets } from '@/rendering/drawing/viewTransform';
import type { Insets, Size } from '@/rendering/drawing/viewTransform';
import { selectDraftOutline } from '@/services/redux/draftSlice';
import type { EditorTool, Selection } from '@/services/redux/editorSlice';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectFloorBelow, selectSelection } from '@/services/redux/selectors';
import { hasSpaceForControls, HINT_INSET, ZOOM_CONTROLS_INSET } from '../controlLayout';
import { getSizeBounds, insetBounds } from './cameraMath';
import type { CameraFocus, CameraScene } from './cameraTarget';

/** Points that the handles and pills of each kind of focus need around it. */
const FOCUS_MARGINS = { room: 24, face: 48, opening: 40, furniture: 56, draft: 56 };

function getSelectionPoints(floor: Floor, selection: Selection): Point[] {
  switch (selection.kind) {
    case 'room':
      return findRoomMeasurement(floor, selection.roomId)?.outline ?? [];
    case 'face': {
      const face = findWallFace(floor, selection.faceId);
      return face ? [face.start, face.end] : [];
    }
    case 'opening': {
      const { startCorner, endCorner } = measureOpening(floor, selection.openingId);
      return [startCorner, endCorner];
    }
    case 'furniture':
      return floor.furniture.filter(({ id }) => id === selection.itemId).flatMap(getFootprint);
  }
}

function getFocus(
  floor: Floor,
  selection: Selection | null,
  draftPoints: Point[],
  showsControls: boolean,
): CameraFocus | null {
  const points = selection ? getSelectionPoints(floor, selection) : draftPoints;
  if (points.length === 0) return null;
  const margin = FOCUS_MARGINS[selection?.kind ?? 'draft'];
  const margins = createUniformInsets(margin);
  if (showsControls && selection?.kind !== 'furniture') {
    margins.bottom = Math.max(margin, ZOOM_CONTROLS_INSET + margin / 2);
    if (!selection) margins.top = HINT_INSET + margin / 2;
  }
  return { bounds: getBounds(points), margins };
}

/** The floor below shows faintly, so the fit includes it. */
function getFittedBounds(floor: Floor, floorBelow: Floor | null): Bounds | null {
  const bounds = getDrawnBounds(floor);
  const boundsBelow = floorBelow && getDrawnBounds(floorBelow);
  return bounds && boundsBelow ? mergeBounds(bounds, boundsBelow) : (bounds ?? boundsBelow);
}

function isRoomTool(tool: EditorTool): boolean {
  return tool === 'rectangleRoom' || tool === 'freeRoom';
}

function getFitInsets(tool: EditorTool): Insets {
  // The free space that a room tool leaves around the plan also holds the dimensions.
  const margin = isRoomTool(tool) ? SPACING.md : DIMENSION_MARGIN;
  return {
    ...createUniformInsets(margin),
    top: margin + (tool === 'select' ? 0 : HINT_INSET),
    bottom: margin + ZOOM_CONTROLS_INSET,
  };
}

export function useCameraScene(size: Size, { top, right, bottom, left }: Insets): CameraScene {
  const floor = useAppSelector(selectActiveFloor);
  const floorBelow = useAppSelector(selectFloorBelow);
  const selection = useAppSelector(selectSelection);
  const tool = useAppSelector((state) => state.editor.tool);
  const draftPoints = useAppSelector(selectDraftOutline).points;

  const visibleBounds = useMemo(
    () => insetBounds(getSizeBounds(size), { top, right, bottom, left }),
    [size, top, right, bottom, left],
  );
  return useMemo(() => {
    return {
      size,
      visibleBounds,
      fitArea: insetBounds(visibleBounds, getFitInsets(tool)),
      floorBounds: getFittedBounds(floor, floorBelow),
      needsDrawingSpace: isRoomTool(tool),
      focus: getFocus(floor, selection, draftPoints, hasSpaceForControls(visibleBounds)),
    };
  }, [draftPoints, floor, floorBelow, selection, size, tool, visibleBounds]);
}
