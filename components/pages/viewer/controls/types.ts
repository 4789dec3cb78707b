import type { SceneMode } from '@/rendering/scene/lighting';
import type { ViewerContent } from '@/services/redux/viewerSlice';
import type { MaterialSelector } from '../materials/useMaterialSelection';
import type { ViewerController } from '../viewerController';

/** What every arrangement of the 3D view's controls works with. */
export type ControlsProps = {
  controller: ViewerController;
  content: ViewerContent;
  materialSelector: MaterialSelector;
  onModeChange: (mode: SceneMode) => void;
};
