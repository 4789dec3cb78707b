import { useCallback, useEffect, useMemo, useState } from 'react';
import { findRoomAt } from '@/domain/plan';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import type { Surface } from '@/rendering/scene/surface';
import { useAppDispatch } from '@/services/redux/hooks';
import { wallsHiddenChanged } from '@/services/redux/viewerSlice';
import type { ViewerContent } from '@/services/redux/viewerSlice';
import type { ViewerController } from '../viewerController';
import { resolveMaterialTarget } from './materialTarget';
import type { MaterialScope, MaterialSelection, MaterialTarget } from './materialTarget';

export type MaterialSelector = {
  target: MaterialTarget | null;
  selectAt: (point: ScreenPoint) => void;
  selectRoom: (roomId: string, floorId: string) => void;
  /** Selects the floor of the room that the walker is in, or else of the largest room. */
  selectCurrentRoom: () => void;
  setScope: (scope: MaterialScope) => void;
  clear: () => void;
};

const NO_SURFACES: Surface[] = [];

/** Holds the surface whose material the user is choosing, and highlights it in the scene. */
export function useMaterialSelection(controller: ViewerController, content: ViewerContent): MaterialSelector {
  const dispatch = useAppDispatch();
  const [selection, setSelection] = useState<MaterialSelection | null>(null);
  const target = useMemo(
    () => selection && resolveMaterialTarget(content.framedFloors, selection),
    [content.framedFloors, selection],
  );

  useEffect(() => controller.setHighlight(target?.surfaces ?? NO_SURFACES), [controller, target]);

  const selectAt = useCallback(
    (point: ScreenPoint) => {
      // A short look with the second finger must not open the panel over the joystick.
      if (controller.isWalkerMoving()) return;
      const surface = controller.pickSurface(point);
      setSelection(surface && { surface, scope: surface.kind });
    },
    [controller],
  );

  const selectRoom = useCallback(
    (roomId: string, floorId: string) =>
      setSelection({ surface: { kind: 'floor', floorId, roomId }, scope: 'floor' }),
    [],
  );

  function selectCurrentRoom() {
    const { activeFloor, mode, startRoomId } = content;
    const currentRoomId =
      mode === 'walk' ? findRoomAt(activeFloor, controller.getWalker().position)?.id : startRoomId;
    const roomId = currentRoomId ?? [...activeFloor.rooms].sort((a, b) => b.area - a.area)[0]?.id;
    if (roomId) selectRoom(roomId, activeFloor.id);
  }

  function setScope(scope: MaterialScope) {
    if (scope !== 'floor' && content.areWallsHidden) dispatch(wallsHiddenChanged(false));
    setSelection(selection && { ...selection, scope });
  }

  return { target, selectAt, selectRoom, selectCurrentRoom, setScope, clear: () => setSelection(null) };
}
