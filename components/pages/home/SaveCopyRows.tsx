import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { useServices } from '@/components/hooks/useServices';
import type { Plan } from '@/domain/plan/types';
import { usePlanFiles } from './usePlanFiles';

export function SaveCopyRows({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { shareCopy, saveCopyToFiles } = usePlanFiles();
  return (
    <>
      <ListRow
        icon="export-variant"
        title={t('home.saveCopy')}
        subtitle={t('home.saveCopyHint')}
        onPress={() => shareCopy(plan)}
      />
      {fileSharing.canSaveToFiles && (
        <ListRow
          icon="tray-arrow-down"
          title={t('home.saveCopyToFiles')}
          onPress={() => saveCopyToFiles(plan)}
        />
      )}
    </>
  );
}
