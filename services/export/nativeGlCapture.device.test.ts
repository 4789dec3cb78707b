import { GLView } from 'expo-gl';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { createNativeGlCapture } from './nativeGlCapture';

jest.mock('expo-gl', () => ({ GLView: { createContextAsync: jest.fn(), takeSnapshotAsync: jest.fn() } }));

const FRAMEBUFFER = { id: 7 };
const SIZE = { width: 1500, height: 3072 };
const endFrameEXP = jest.fn();
const gl = { endFrameEXP } as unknown as Awaited<ReturnType<typeof GLView.createContextAsync>>;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(GLView.createContextAsync).mockResolvedValue(gl);
  jest
    .mocked(GLView.takeSnapshotAsync)
    .mockResolvedValue({ uri: null, localUri: 'file:///snapshot.png', ...SIZE });
});

it('snapshots the whole given framebuffer as a PNG', async () => {
  const uri = await createNativeGlCapture().takeSnapshot(gl, FRAMEBUFFER, SIZE);

  expect(uri).toBe('file:///snapshot.png');
  expect(GLView.takeSnapshotAsync).toHaveBeenCalledWith(gl, {
    framebuffer: FRAMEBUFFER,
    rect: { x: 0, y: 0, width: 1500, height: 3072 },
    format: 'png',
  });
});

it('submits the pending GL calls before the snapshot', async () => {
  await createNativeGlCapture().takeSnapshot(gl, FRAMEBUFFER, SIZE);

  expect(endFrameEXP.mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(GLView.takeSnapshotAsync).mock.invocationCallOrder[0],
  );
});

it('withholds the context until the app is active', async () => {
  const listeners: ((status: AppStateStatus) => void)[] = [];
  AppState.currentState = 'inactive';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.push(listener);
    return { remove: jest.fn() };
  });
  const onContext = jest.fn();

  const context = createNativeGlCapture().createContext().then(onContext);
  await new Promise((resolve) => setTimeout(resolve));
  expect(onContext).not.toHaveBeenCalled();

  listeners.forEach((listener) => listener('active'));
  await context;
  expect(onContext).toHaveBeenCalledWith(gl);
});
