import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueuedDiagnostics } from './queuedDiagnostics';
import type { DiagnosticsEvent } from './types';

const ENDPOINT = 'http://localhost/events';
const EVENT: DiagnosticsEvent = { name: 'appStarted' };

const fetchMock = jest.fn();

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true });
});
afterEach(() => jest.useRealTimers());

async function readQueue() {
  return JSON.parse((await AsyncStorage.getItem('diagnosticsQueue')) ?? '[]');
}

function waitForAbort(_url: string, { signal }: { signal: AbortSignal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

it('makes no request without an endpoint', async () => {
  await createQueuedDiagnostics(undefined).send(EVENT);
  expect(fetchMock).not.toHaveBeenCalled();
});

it('queues at most 50 events', async () => {
  const diagnostics = createQueuedDiagnostics(undefined);
  await Promise.all(Array.from({ length: 60 }, () => diagnostics.send(EVENT)));
  expect(await readQueue()).toHaveLength(50);
});

it('empties the queue on clear', async () => {
  const diagnostics = createQueuedDiagnostics(undefined);
  await Promise.all([diagnostics.send(EVENT), diagnostics.clear()]);
  expect(await readQueue()).toEqual([]);
});

it('posts event names and nothing else', async () => {
  await createQueuedDiagnostics(ENDPOINT).send(EVENT);
  expect(fetchMock.mock.calls[0][1].body).toBe('{"events":[{"name":"appStarted"}]}');
});

it('drops the events when the endpoint is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await createQueuedDiagnostics(ENDPOINT).send(EVENT);
  expect(await readQueue()).toEqual([]);
});

it('drops the events when the endpoint takes longer than 5 s', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(waitForAbort);
  void createQueuedDiagnostics(ENDPOINT).send(EVENT);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await readQueue()).toEqual([]);
});
