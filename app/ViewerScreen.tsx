import { ViewerPage } from '@/components/pages/viewer/ViewerPage';

export function ViewerScreen() {
  return <ViewerPage />;
}
