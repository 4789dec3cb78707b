import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useSceneExport } from '@/components/pages/viewer/useSceneExport';
import { SPACING } from '@/constants/theme';
import { toSafeFileName } from '@/services/export/fileName';
import type { RootStackParamList } from '@/services/navigation';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectIsPremium, selectPlan } from '@/services/redux/selectors';
import { ExportActions } from './ExportActions';
import { ExportLayout } from './ExportLayout';
import { ExportPreview } from './ExportPreview';
import { SheetCaptureView } from './SheetCaptureView';
import { useExportImage } from './useExportImage';
import { usePlanSheet } from './usePlanSheet';
import { useSheetCapture } from './useSheetCapture';

type ExportSource = RootStackParamList['Export']['source'];

export function ExportPage({ initialSource }: { initialSource: ExportSource }) {
  const hasWalls = useAppSelector((state) => selectActiveFloor(state).walls.length > 0);
  return hasWalls ? <FloorExport initialSource={initialSource} /> : <EmptyFloor />;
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
  const fileName = toSafeFileName(
    `${planName} - ${isPlan ? getFloorName(floor) : t('common.view3d')}`,
    'png',
  );

  const sourceOptions = [
    { value: '2d', label: t('export.plan'), icon: 'floor-plan' },
    { value: '3d', label: t('export.scene'), icon: 'cube-outline' },
  ] as const;

  return (
    <>
      {sheet && <SheetCaptureView ref={viewRef} sheet={sheet} onLayout={handleLayout} />}
      <ExportLayout
        tabs={<SegmentedTabs options={[...sourceOptions]} value={source} onChange={setSource} />}
        preview={<ExportPreview state={state} onRetry={retry} onChoosePlan={() => setSource('2d')} />}
        controls={
          <View style={styles.controls}>
            {isPlan && floor.furniture.length > 0 && (
              <SwitchRow
                title={t('export.showFurniture')}
                icon="sofa-outline"
                isOn={showsFurniture}
                onChange={setShowsFurniture}
              />
            )}
            <ExportActions image={state.status === 'ready' ? state.image : null} fileName={fileName} />
          </View>
        }
      />
    </>
  );
}

function EmptyFloor() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={t('export.title')} />}>
      <EmptyState icon="floor-plan" title={t('export.empty.title')} message={t('export.empty.message')}>
        <Button label={t('export.empty.action')} onPress={() => navigation.popTo('Editor')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
