import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { InlineNotice } from '@/components/common/InlineNotice';
import { showToast } from '@/components/common/toast';
import { useServices } from '@/components/hooks/useServices';
import { SPACING } from '@/constants/theme';
import type { ImageFile } from '@/services/export/types';
import { isStorageFullError } from '@/utils/storageErrors';

type Props = { image: ImageFile | null; fileName: string };

type Destination = 'share' | 'photos' | 'files';
type SendFailure = 'permissionDenied' | 'storageFull' | 'unknown';

export function ExportActions({ image, fileName }: Props) {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);
  const [failure, setFailure] = useState<SendFailure | null>(null);

  async function sendImage({ uri }: ImageFile, destination: Destination): Promise<void> {
    const file = { type: 'png', fileName, uri } as const;
    // The share sheet resolves on cancel too, so sharing announces nothing.
    if (destination === 'share') return fileSharing.shareFile(file);
    const result = await (destination === 'photos'
      ? fileSharing.saveToPhotos(file)
      : fileSharing.saveToFiles(file));
    if (result === 'permissionDenied') setFailure(result);
    if (result === 'saved') {
      showToast({
        tone: 'success',
        message: t(destination === 'photos' ? 'export.savedToPhotos' : 'export.savedToFiles'),
      });
    }
  }

  function handlePress(destination: Destination): void {
    if (!image || pendingDestination) return;
    setFailure(null);
    setPendingDestination(destination);
    sendImage(image, destination)
      .catch((error: unknown) => setFailure(isStorageFullError(error) ? 'storageFull' : 'unknown'))
      .finally(() => setPendingDestination(null));
  }

  const getButtonProps = (destination: Destination) => ({
    disabledReason: image ? undefined : t('export.notReady'),
    isLoading: pendingDestination === destination,
    onPress: () => handlePress(destination),
  });

  return (
    <View style={styles.actions}>
      {failure && (
        <InlineNotice
          tone={failure === 'permissionDenied' ? 'warning' : 'error'}
          message={t(`export.sendFailure.${failure}`)}
        >
          {failure === 'permissionDenied' && (
            <Button
              variant="link"
              label={t('export.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </InlineNotice>
      )}
      <Button icon="export-variant" label={t('export.share')} {...getButtonProps('share')} />
      {fileSharing.canSaveToFiles ? (
        <ButtonRow>
          <Button
            variant="outline"
            icon="tray-arrow-down"
            isSmall
            label={t('export.saveToPhotosShort')}
            {...getButtonProps('photos')}
          />
          <Button
            variant="outline"
            icon="folder-download-outline"
            isSmall
            label={t('export.saveToFilesShort')}
            {...getButtonProps('files')}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="outline"
          icon="tray-arrow-down"
          label={t('export.saveToPhotos')}
          {...getButtonProps('photos')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
