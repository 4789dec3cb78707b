import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { changeAppState } from '@/test/appState';
import { buildRectangleFloor } from '@/test/builders/floors';
import { buildPlan } from '@/test/builders/workloads';
import type { FakeSpeechRecognizer, SpeechScript } from '@/test/fakes/fakeSpeechRecognizer';
import { createFakeServices } from '@/test/fakes/services';
import { pressButton, renderEditor } from '@/test/renderApp';

async function openCatalog(script: SpeechScript = {}, isDenied = false): Promise<FakeSpeechRecognizer> {
  const services = createFakeServices();
  Object.assign(services.speechRecognizer, { script, isDenied });
  await renderEditor(buildPlan([buildRectangleFloor(4, 3)]), services);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Furniture' })));
  return services.speechRecognizer;
}

async function startListening(): Promise<FakeSpeechRecognizer> {
  const speechRecognizer = await openCatalog({ words: 'bunk', staysOpen: true });
  await pressButton('Search by voice');
  await screen.findByDisplayValue('bunk');
  return speechRecognizer;
}

function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Search furniture'), query);
}

function getTileLabels(): string[] {
  return screen.queryAllByLabelText(/×/).map((tile) => tile.props.accessibilityLabel);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
});

test('a category tab lists its items with their sizes', async () => {
  await openCatalog();
  fireEvent.press(screen.getByRole('tab', { name: 'Laundry' }));
  expect(getTileLabels()[0]).toBe('Washing machine, 0.60 × 0.60 m');
});

test('a search covers every category, whichever tab is selected', async () => {
  await openCatalog();
  fireEvent.press(screen.getByRole('tab', { name: 'Laundry' }));
  typeQuery('bidet');
  expect(getTileLabels()).toEqual(['Bidet, 0.37 × 0.54 m']);
});

test('a search without results leads back to all items', async () => {
  await openCatalog();
  typeQuery('xylophone');
  expect(screen.getByText('Nothing found for “xylophone”')).toBeOnTheScreen();
  await pressButton('Show all pieces');
  expect(getTileLabels()[0]).toBe('Three-seat sofa, 2.20 × 0.95 m');
});

test('partial words filter the grid while the microphone is open', async () => {
  const speechRecognizer = await startListening();
  expect(speechRecognizer.activeLanguage).toBe('en');
  expect(getTileLabels()).toEqual(['Bunk bed, 1.00 × 2.05 m']);
});

test('closing the sheet stops the microphone', async () => {
  const speechRecognizer = await startListening();
  await pressButton('Close');
  expect(speechRecognizer.activeLanguage).toBeNull();
});

test('typing stops the microphone', async () => {
  const speechRecognizer = await startListening();
  typeQuery('desk');
  expect(speechRecognizer.activeLanguage).toBeNull();
});

test('leaving the foreground stops the microphone', async () => {
  const speechRecognizer = await startListening();
  await changeAppState('inactive');
  expect(speechRecognizer.activeLanguage).toBeNull();
});

test.each([
  ['unavailable', /can’t recognise English offline/],
  ['silence', /Nothing was heard/],
  ['failed', /couldn’t be used/],
] as const)('the %s error shows its message and keeps the microphone button', async (error, message) => {
  await openCatalog({ error });
  await pressButton('Search by voice');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search by voice')).toBeOnTheScreen();
});

test('refusing the prompt hides the microphone button', async () => {
  await openCatalog({ error: 'denied' });
  await pressButton('Search by voice');
  await screen.findByText(/The microphone is off/);
  expect(screen.queryByLabelText('Search by voice')).toBeNull();
});

test('the microphone button returns once the permission is granted in the system settings', async () => {
  const speechRecognizer = await openCatalog({}, true);
  await screen.findByText(/The microphone is off/);
  speechRecognizer.isDenied = false;
  await changeAppState('active');
  expect(screen.getByLabelText('Search by voice')).toBeOnTheScreen();
});
