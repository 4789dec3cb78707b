import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { SwitchRow } from '@/components/common/SwitchRow';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useSceneExport } from '@/components/pages/viewer/useSceneExport';
import { SPACING } from '@/constants/theme';
import { toSafeFileName } from '@/services/export/fileName';
import type { RootStackParamList } from '@/services/navigation';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectIsPremium, selectPlan } from '@/services/redux/selectors';
import { isViewerContentEmpty, selectViewerContent } from '@/services/redux/viewerSlice';
import { EmptyFloorState } from './EmptyFloorState';
import { ExportActions } from './ExportActions';
import { ExportLayout } from './ExportLayout';
import { ExportPreview } from './ExportPreview';
import { SheetCaptureView } from './SheetCaptureView';
import { useExportImage } from './useExportImage';
import { usePlanSheet } from './usePlanSheet';
import { useSheetCapture } from './useSheetCapture';

type ExportSource = RootStackParamList['Export']['source'];

export function ExportPage({ initialSource }: { initialSource: ExportSource }) {
  const { t } = useTranslation();
  const isEmpty = useAppSelector((state) => isViewerContentEmpty(selectViewerContent(state)));
  if (!isEmpty) return <FloorExport initialSource={initialSource} />;
  return (
    <Screen header={<Header title={t('export.title')} />}>
      <EmptyFloorState />
    </Screen>
  );
}

function FloorExport({ initialSource }: { initialSource: ExportSource }) {
  const { t } = useTranslation();
  const { getFloorName } = usePlanNames();
  const planName = useAppSelector((state) => selectPlan(state).name);
  const floor = useAppSelector(selectActiveFloor);
  const showsMark = !useAppSelector(selectIsPremium);
  const [source, setSource] = useState(initialSource);
  const [showsFurniture, setShowsFurniture] = useState(true);
  const isPlan = source === '2d';

  const sheet = usePlanSheet({ isEnabled: isPlan, showsFurniture, showsMark });
  const { captureSheet, viewRef, handleLayout } = useSheetCapture(sheet);
  const exportScene = useSceneExport();
  const captureScene = useCallback(() => exportScene({ showsMark }), [exportScene, showsMark]);
  const { state, retry } = useExportImage(isPlan ? captureSheet : captureScene);
  const image = state.status === 'ready' ? state.image : null;
  const fileName = toSafeFileName(
    `${planName} - ${isPlan ? getFloorName(floor) : t('common.view3d')}`,
    'png',
  );

  const sourceOptions: { value: ExportSource; label: string; icon: IconName }[] = [
    { value: '2d', label: t('export.plan'), icon: 'floor-plan' },
    { value: '3d', label: t('export.scene'), icon: 'cube-outline' },
  ];

  return (
    <>
      {sheet && <SheetCaptureView ref={viewRef} sheet={sheet} onLayout={handleLayout} />}
      <ExportLayout
        tabs={<SegmentedTabs options={sourceOptions} value={source} onChange={setSource} />}
        preview={
          isPlan && !sheet ? (
            <EmptyFloorState />
          ) : (
            <ExportPreview state={state} onRetry={retry} onChoosePlan={() => setSource('2d')} />
          )
        }
        controls={
          state.status !== 'failed' && (
            <View style={styles.controls}>
              {isPlan && floor.furniture.length > 0 && (
                <Card style={styles.optionCard}>
                  <SwitchRow
                    title={t('export.showFurniture')}
                    isOn={showsFurniture}
                    onChange={setShowsFurniture}
                  />
                </Card>
              )}
              {/* The key clears a failure notice when the image is replaced. */}
              <ExportActions key={image?.uri} image={image} fileName={fileName} />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingTop: SPACING.xs },
  optionCard: { paddingHorizontal: SPACING.lg },
});
