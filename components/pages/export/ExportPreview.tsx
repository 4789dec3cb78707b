import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState, LoadingState } from '@/components/common/EmptyState';
import { SPACING } from '@/constants/theme';
import { ImagePreview } from './ImagePreview';
import type { ExportImageState } from './useExportImage';

type Props = { state: ExportImageState; onRetry: () => void; onChoosePlan: () => void };

export function ExportPreview({ state, onRetry, onChoosePlan }: Props) {
  const { t } = useTranslation();
  if (state.status === 'ready') return <ImagePreview image={state.image} />;
  return (
    <Card style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        {state.status === 'rendering' ? (
          <LoadingState message={t('export.rendering')} />
        ) : (
          <EmptyState
            isError
            icon="alert"
            title={t('export.renderFailure.title')}
            message={t(`export.renderFailure.${state.failure}`)}
          >
            {state.failure === 'unsupported' ? (
              <Button variant="secondary" icon="floor-plan" label={t('export.plan')} onPress={onChoosePlan} />
            ) : (
              <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
            )}
          </EmptyState>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: SPACING.md },
  content: { flexGrow: 1 },
});
