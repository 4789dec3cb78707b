import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { disk, File, resetDisk } from '@/test/fakes/fakeFileSystem';
import { createNativeImageCapture } from './nativeImageCapture';
import type { PixelSize } from './types';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1448, height: 2048 };
const releaseNativeObject = jest.fn();

/** The saved file's content names its source, size and format. */
function createManipulatorContext(sourceUri: string) {
  const createImage = ({ width, height }: PixelSize) => ({
    release: releaseNativeObject,
    async saveAsync({ format }: { format: string }) {
      const file = new File('file:///cache/ImageManipulator/result');
      file.write(`${await new File(sourceUri).text()} ${width}x${height} ${format}`);
      return file;
    },
  });
  return {
    release: releaseNativeObject,
    resize: (size: PixelSize) => ({ renderAsync: async () => createImage(size) }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createManipulatorContext);
  jest.mocked(captureRef).mockImplementation(async () => {
    disk.files.set('file:///tmp/capture.png', 'capture');
    return Platform.OS === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png';
  });
});

test('a capture is normalized to a PNG of the exact size', async () => {
  const { uri } = await createNativeImageCapture().captureView(VIEW, SIZE);
  expect(disk.files.get(uri)).toBe('capture 1448x2048 png');
});

test('the capture renders in context, and passes view-shot no size', async () => {
  await createNativeImageCapture().captureView(VIEW, SIZE);
  expect(captureRef).toHaveBeenCalledWith(VIEW, {
    format: 'png',
    result: 'tmpfile',
    useRenderInContext: true,
  });
});

test('only the result remains, in the directory that is cleaned at launch', async () => {
  await createNativeImageCapture().captureView(VIEW, SIZE);
  expect([...disk.files.keys()]).toEqual([expect.stringMatching(/^file:\/\/\/cache\/exports\/.+\.png$/)]);
});

test('a full disk leaves no file and no native image behind', async () => {
  disk.isFull = true;
  await expect(createNativeImageCapture().captureView(VIEW, SIZE)).rejects.toThrow('ENOSPC');
  expect(disk.files.size).toBe(0);
  expect(releaseNativeObject).toHaveBeenCalledTimes(2);
});

test('deleting an image that the system has already purged does nothing', () => {
  expect(() => createNativeImageCapture().deleteImage('file:///cache/exports/purged.png')).not.toThrow();
});
