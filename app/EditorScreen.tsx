import { EditorPage } from '@/components/pages/editor/EditorPage';
import { useHomeViewerPreload } from '@/components/pages/viewer/useHomeViewerPreload';

export function EditorScreen() {
  useHomeViewerPreload();
  return <EditorPage />;
}
