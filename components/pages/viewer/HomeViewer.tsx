import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import type { SceneMode } from '@/rendering/scene/lighting';
import { floorActivated } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectViewerContent, viewerModeChosen } from '@/services/redux/viewerSlice';
import { OverlayControls } from './controls/OverlayControls';
import { PaneControls } from './controls/PaneControls';
import { MaterialOverlay } from './materials/MaterialOverlay';
import { useMaterialSelection } from './materials/useMaterialSelection';
import { SceneCanvas } from './stage/SceneCanvas';
import { StageGestures } from './stage/StageGestures';
import { getStageInsets } from './stageLayout';
import { useStageLayout } from './useStageLayout';
import { useViewerController } from './useViewerController';
import { ViewerFrame } from './ViewerFrame';

/** The 3D view of a plan that has something to show. */
export function HomeViewer() {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectViewerContent);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [layout, handleStageLayout] = useStageLayout();
  const [sheetHeight, setSheetHeight] = useState(0);
  const controller = useViewerController(content, layout.size);
  const materialSelector = useMaterialSelection(controller, content);
  const { target } = materialSelector;
  const isPanelOpen = target !== null;

  useLayoutEffect(() => {
    const insets = getStageInsets(layout, { mode: content.mode, isPanelOpen, sheetHeight });
    controller.configure({ content, viewport: { ...layout.size, insets }, isMotionReduced });
  }, [controller, content, layout, isPanelOpen, sheetHeight, isMotionReduced]);

  useBackHandler(isPanelOpen && isFocused, materialSelector.clear);

  /** A walk starts in the selected room. */
  function changeMode(mode: SceneMode) {
    if (mode === 'walk' && target?.room) {
      controller.goToRoom(target.floor, target.room.id);
      dispatch(floorActivated(target.floor.id));
    }
    materialSelector.clear();
    dispatch(viewerModeChosen(mode));
  }

  const controlsProps = { controller, content, materialSelector, onModeChange: changeMode };
  const isSpanned = layout.paneKind === 'spanned';
  return (
    <ViewerFrame
      onStageLayout={handleStageLayout}
      paneContent={<PaneControls {...controlsProps} isStacked={layout.size.width > layout.size.height} />}
    >
      <SceneCanvas controller={controller} />
      <StageGestures controller={controller} content={content} materialSelector={materialSelector} />
      {!isSpanned && <OverlayControls {...controlsProps} layout={layout} />}
      {!isSpanned && target && (
        <MaterialOverlay
          target={target}
          selector={materialSelector}
          layout={layout}
          onSheetHeightChange={setSheetHeight}
        />
      )}
    </ViewerFrame>
  );
}
