import { buildRectangleFloor } from '@/test/builders/floors';
import { createFakeGlCapture } from '@/test/fakes/fakeGlCapture';
import { createFakeImageCapture } from '@/test/fakes/fakeImageCapture';
import { captureScene } from './captureScene';
import type { SceneCaptureRequest } from './captureScene';

const floors = [buildRectangleFloor(4, 3)];
const REQUEST: SceneCaptureRequest = {
  content: {
    mode: 'dollhouse',
    floors,
    framedFloors: floors,
    activeFloor: floors[0],
    startRoomId: null,
    areWallsHidden: false,
    showsAllFloors: false,
  },
  camera: null,
  showsMark: true,
};

it('rejects with SceneUnsupportedError without WebGL 2', async () => {
  const services = { glCapture: createFakeGlCapture(), imageCapture: createFakeImageCapture() };

  await expect(captureScene(services, REQUEST)).rejects.toMatchObject({ name: 'SceneUnsupportedError' });
});

it('destroys its GL context after a failure', async () => {
  const services = { glCapture: createFakeGlCapture(), imageCapture: createFakeImageCapture() };

  await Promise.allSettled([captureScene(services, REQUEST)]);

  expect(services.glCapture.liveContextCount).toBe(0);
});
