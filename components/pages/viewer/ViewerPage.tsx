import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectPlan } from '@/services/redux/selectors';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { isViewerContentEmpty, selectViewerContent } from '@/services/redux/viewerSlice';
import { loadHomeViewer } from './loadHomeViewer';
import { ViewerFrame } from './ViewerFrame';

/** The 3D view, or the state that stands in for it. Nothing here imports three. */
export function ViewerPage() {
  const isEmpty = useAppSelector((state) => isViewerContentEmpty(selectViewerContent(state)));
  const [isUnsupported, setIsUnsupported] = useState(false);
  if (isEmpty) return <EmptyFloorState />;
  return (
    <ErrorBoundary
      onError={(error) => setIsUnsupported(error.name === 'SceneUnsupportedError')}
      renderFallback={(retry) => <FailureState isUnsupported={isUnsupported} onRetry={retry} />}
    >
      <LazyHomeViewer />
    </ErrorBoundary>
  );
}

function LazyHomeViewer() {
  const { HomeViewer } = loadHomeViewer();
  return <HomeViewer />;
}

function EmptyFloorState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const hasOtherFloors = useAppSelector((state) => selectPlan(state).floors.length > 1);
  return (
    <ViewerFrame>
      <EmptyState icon="cube-outline" title={t('viewer.empty.title')} message={t('viewer.empty.message')}>
        <Button
          icon="vector-square"
          label={t('viewer.empty.action')}
          onPress={() => navigation.popTo('Editor')}
        />
        {hasOtherFloors && (
          <Button
            variant="outline"
            icon="layers-outline"
            label={t('viewer.floors.title')}
            onPress={() => dispatch(sheetOpened({ key: 'viewerFloor' }))}
          />
        )}
      </EmptyState>
    </ViewerFrame>
  );
}

function FailureState({ isUnsupported, onRetry }: { isUnsupported: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cause = isUnsupported ? 'unsupported' : 'failed';
  return (
    <ViewerFrame>
      <EmptyState
        isError
        icon="cube-off-outline"
        title={t(`viewer.${cause}.title`)}
        message={t(`viewer.${cause}.message`)}
      >
        {!isUnsupported && <Button label={t('common.retry')} onPress={onRetry} />}
        <Button
          variant={isUnsupported ? 'primary' : 'outline'}
          label={t('viewer.backToPlan')}
          onPress={() => navigation.popTo('Editor')}
        />
      </EmptyState>
    </ViewerFrame>
  );
}
