import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFloor } from '@/domain/plan';
import { buildFurnishedFlat } from '@/test/builders/furnishedFlat';
import { buildPlan } from '@/test/builders/workloads';
import { createFakeServices } from '@/test/fakes/services';
import type { FakeServices } from '@/test/fakes/services';
import { pressButton, renderEditor } from '@/test/renderApp';

jest.mock('@/components/pages/viewer/useSceneExport', () => {
  const exportScene = () =>
    Promise.reject(Object.assign(new Error('No WebGL 2'), { name: 'SceneUnsupportedError' }));
  return { useSceneExport: () => exportScene };
});

const DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

/** Jest has no layout engine, so the capture starts only at `layOutSheet`. */
async function openExport(services = createFakeServices()): Promise<FakeServices> {
  await renderEditor(buildPlan([buildFurnishedFlat()]), services);
  await pressButton('Export');
  return services;
}

async function layOutSheet(): Promise<void> {
  fireEvent(await screen.findByTestId('sheet-capture', { includeHiddenElements: true }), 'layout');
}

async function openReadyExport(services?: FakeServices): Promise<FakeServices> {
  const appServices = await openExport(services);
  await layOutSheet();
  await screen.findByLabelText('Preview of the image');
  return appServices;
}

test('an empty floor says what to do next', async () => {
  await renderEditor(buildPlan([createFloor()]));
  await pressButton('Export');
  expect(await screen.findByRole('button', { name: 'Back to the plan' })).toBeTruthy();
});

test('sharing waits for the image', async () => {
  await openExport();
  expect(await screen.findByText('Preparing the image…')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Share/ })).toBeDisabled();
});

test('the previewed file is shared under the names of the plan and the floor', async () => {
  const { fileSharing, imageCapture } = await openReadyExport();
  await pressButton('Share');
  const expected = {
    type: 'png',
    fileName: 'Test plan - Ground floor.png',
    uri: imageCapture.storedImages[0].uri,
  };
  await waitFor(() => expect(fileSharing.sharedFiles).toEqual([expected]));
});

test('saving to Photos is confirmed', async () => {
  await openReadyExport();
  await pressButton('Save to Photos');
  expect(await screen.findByText('Saved to Photos.')).toBeTruthy();
});

test('a denied permission leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { fileSharing } = await openReadyExport();
  fileSharing.isPhotoPermissionGranted = false;
  await pressButton('Save to Photos');
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a save to a full device says that nothing was saved', async () => {
  const { fileSharing } = await openReadyExport();
  fileSharing.error = DISK_FULL_ERROR;
  await pressButton('Save to Photos');
  expect(await screen.findByText(/device is full, so nothing was saved/)).toBeTruthy();
});

test('Files is offered where the share sheet lacks it', async () => {
  const services = createFakeServices();
  services.fileSharing.canSaveToFiles = true;
  await openReadyExport(services);
  await pressButton('Save to Files');
  expect(await screen.findByText('Saved to the folder you chose.')).toBeTruthy();
});

test('a capture that failed on a full device can be retried', async () => {
  const { imageCapture } = await openExport();
  imageCapture.error = DISK_FULL_ERROR;
  await layOutSheet();
  await screen.findByText(/Your device is full/);
  imageCapture.error = null;
  await pressButton('Retry');
  expect(await screen.findByLabelText('Preview of the image')).toBeTruthy();
});

test('switching the furniture off replaces the temporary file', async () => {
  const { imageCapture } = await openReadyExport();
  fireEvent.press(screen.getByRole('switch', { name: 'Show furniture' }));
  await screen.findByLabelText('Preview of the image');
  expect(imageCapture.storedImages.map(({ uri }) => uri)).toEqual(['file:///cache/image-2.png']);
});

test('leaving the screen deletes the temporary file', async () => {
  const { imageCapture } = await openReadyExport();
  await pressButton('Back');
  await waitFor(() => expect(imageCapture.storedImages).toEqual([]));
});

test('a device without 3D is pointed to the 2D plan', async () => {
  await openExport();
  fireEvent.press(await screen.findByRole('tab', { name: '3D view' }));
  expect(await screen.findByText(/cannot draw in 3D/)).toBeTruthy();
});
