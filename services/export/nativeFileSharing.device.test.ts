import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { disk, resetDisk } from '@/test/fakes/fakeFileSystem';
import { createNativeFileSharing } from './nativeFileSharing';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeFileSystem'));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IMAGE = { type: 'png', fileName: 'Flat.png', uri: 'file:///cache/exports/capture.png' } as const;
const PLAN_FILE = { type: 'json', fileName: 'Flat.json', text: '{}' } as const;

function setPhotoPermission(granted: boolean): void {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  disk.files.set(IMAGE.uri, 'pixels');
});

describe('sharing', () => {
  test('an image is shared under its own name and type', async () => {
    await createNativeFileSharing().shareFile(IMAGE);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Flat.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  test('the shared copy outlives the share sheet', async () => {
    await createNativeFileSharing().shareFile(PLAN_FILE);
    expect(disk.files.get('file:///cache/exports/Flat.json')).toBe('{}');
  });

  test('a second call while the sheet is open does not open another', async () => {
    const fileSharing = createNativeFileSharing();
    await Promise.all([fileSharing.shareFile(IMAGE), fileSharing.shareFile(IMAGE)]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('the same image can be shared again', async () => {
    const fileSharing = createNativeFileSharing();
    await fileSharing.shareFile(IMAGE);
    await fileSharing.shareFile(IMAGE);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('the clean-up deletes the export files and nothing else', async () => {
    disk.files.set('file:///cache/other.txt', 'other');
    const fileSharing = createNativeFileSharing();
    await fileSharing.shareFile(IMAGE);
    fileSharing.deleteTemporaryFiles();
    expect([...disk.files.keys()]).toEqual(['file:///cache/other.txt']);
  });
});

describe('saving to Photos', () => {
  test('only the permission to add photos is requested', async () => {
    setPhotoPermission(true);
    await createNativeFileSharing().saveToPhotos(IMAGE);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('the image is added under its own name, and the copy is deleted', async () => {
    setPhotoPermission(true);
    await expect(createNativeFileSharing().saveToPhotos(IMAGE)).resolves.toBe('saved');
    expect(Asset.create).toHaveBeenCalledWith('file:///cache/exports/Flat.png');
    expect([...disk.files.keys()]).toEqual([IMAGE.uri]);
  });

  test('a denied permission saves nothing', async () => {
    setPhotoPermission(false);
    await expect(createNativeFileSharing().saveToPhotos(IMAGE)).resolves.toBe('permissionDenied');
    expect(Asset.create).not.toHaveBeenCalled();
  });
});

describe('saving to Files', () => {
  test('it is offered only on Android, whose share sheet lacks it', () => {
    expect(createNativeFileSharing().canSaveToFiles).toBe(Platform.OS === 'android');
  });

  test('the image is written into the chosen directory', async () => {
    disk.pickedUri = 'content://documents';
    await createNativeFileSharing().saveToFiles(IMAGE);
    expect(disk.files.get('content://documents/Flat.png')).toBe('pixels');
  });

  test('closing the picker is a cancellation', async () => {
    await expect(createNativeFileSharing().saveToFiles(IMAGE)).resolves.toBe('cancelled');
  });

  test('a full disk leaves no empty file behind', async () => {
    Object.assign(disk, { pickedUri: 'content://documents', isFull: true });
    await expect(createNativeFileSharing().saveToFiles(PLAN_FILE)).rejects.toThrow('ENOSPC');
    expect(disk.files.has('content://documents/Flat.json')).toBe(false);
  });
});

describe('picking a text file', () => {
  test('a file at the limit is read', async () => {
    disk.pickedUri = IMAGE.uri;
    await expect(createNativeFileSharing().pickTextFile(6)).resolves.toEqual({
      status: 'picked',
      text: 'pixels',
    });
  });

  test('a larger file is refused', async () => {
    disk.pickedUri = IMAGE.uri;
    await expect(createNativeFileSharing().pickTextFile(5)).resolves.toEqual({ status: 'tooLarge' });
  });

  test('closing the picker is a cancellation', async () => {
    await expect(createNativeFileSharing().pickTextFile(5)).resolves.toEqual({ status: 'cancelled' });
  });
});
