import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/services/redux/hooks';
import { selectSelection } from '@/services/redux/selectors';
import type { CameraController } from './camera/cameraController';
import type { CameraScene } from './camera/cameraTarget';
import { hasSpaceForControls } from './controlLayout';
import { EmptyFloorGuide } from './EmptyFloorGuide';
import { usePreviewValue } from './previewChannel';
import { ToolHint } from './ToolHint';
import type { CanvasChannels } from './useToolContext';
import { ZoomControls } from './ZoomControls';

type Props = {
  scene: CameraScene;
  controller: CameraController;
  previewChannel: CanvasChannels['toolPreview'];
};

/** The hint, the empty state and the zoom buttons, in the part of the canvas that no panel covers. */
export function CanvasControls({ scene, controller, previewChannel }: Props) {
  const tool = useAppSelector((state) => state.editor.tool);
  // The handles and clearances of a furniture item reach far enough to fall under the zoom controls.
  const isFurnitureSelected = useAppSelector((state) => selectSelection(state)?.kind === 'furniture');
  const isDragging = usePreviewValue(previewChannel, (preview) => preview !== null);
  const { minX, minY, maxX, maxY } = scene.visibleBounds;
  if (isDragging || isFurnitureSelected || !hasSpaceForControls(scene.visibleBounds)) return null;

  const isEmpty = scene.floorBounds === null && scene.focus === null;
  return (
    <View style={[styles.area, { left: minX, top: minY, width: maxX - minX, height: maxY - minY }]}>
      {isEmpty && <EmptyFloorGuide tool={tool} />}
      {tool !== 'select' && <ToolHint tool={tool} />}
      {!(isEmpty && tool === 'select') && <ZoomControls controller={controller} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
});
