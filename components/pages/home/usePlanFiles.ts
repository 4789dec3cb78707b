import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/toast';
import { useServices } from '@/components/hooks/useServices';
import { MAX_PLAN_FILE_MEGABYTES } from '@/constants/limits';
import type { Plan } from '@/domain/plan/types';
import { toSafeFileName } from '@/services/export/fileName';
import { MAX_PLAN_FILE_BYTES, parsePlanFile, serializePlan } from '@/services/export/planFile';
import type { PlanFileError } from '@/services/export/planFile';
import type { OutgoingFile } from '@/services/export/types';
import { classifySaveFailure } from '@/services/redux/storageThunks';
import { usePlanActions } from './usePlanActions';

function toOutgoingFile(plan: Plan): OutgoingFile {
  return { type: 'json', fileName: toSafeFileName(plan.name, 'json'), text: serializePlan(plan) };
}

/** Saves and opens plan files. */
export function usePlanFiles() {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { addPlanCopy } = usePlanActions();
  const isDialogOpen = useRef(false);

  /** The system allows one share sheet or picker at a time. */
  async function runDialog(
    task: () => Promise<void>,
    getFailureMessage: (error: unknown) => string,
  ): Promise<void> {
    if (isDialogOpen.current) return;
    isDialogOpen.current = true;
    try {
      await task();
    } catch (error) {
      showToast({ message: getFailureMessage(error), tone: 'error' });
    } finally {
      isDialogOpen.current = false;
    }
  }

  function getCopyFailureMessage(error: unknown): string {
    return t(`home.copyFailures.${classifySaveFailure(error)}`);
  }

  function shareCopy(plan: Plan): Promise<void> {
    return runDialog(() => fileSharing.shareFile(toOutgoingFile(plan)), getCopyFailureMessage);
  }

  function saveCopyToFiles(plan: Plan): Promise<void> {
    return runDialog(async () => {
      const result = await fileSharing.saveToFiles(toOutgoingFile(plan));
      if (result === 'saved') showToast({ message: t('home.copySaved'), tone: 'success' });
    }, getCopyFailureMessage);
  }

  function showFileError({ code, detail = '' }: PlanFileError): void {
    showToast({
      message: t(`home.fileErrors.${code}`, { limit: MAX_PLAN_FILE_MEGABYTES, detail }),
      tone: 'error',
    });
  }

  function openPlanFile(): Promise<void> {
    return runDialog(
      async () => {
        const file = await fileSharing.pickTextFile(MAX_PLAN_FILE_BYTES);
        if (file.status === 'cancelled') return;
        if (file.status === 'tooLarge') return showFileError({ code: 'tooLarge' });
        const result = parsePlanFile(file.text);
        if (result.ok) addPlanCopy(result.plan, result.plan);
        else showFileError(result.error);
      },
      () => t('home.fileErrors.unreadable'),
    );
  }

  return { shareCopy, saveCopyToFiles, openPlanFile };
}
