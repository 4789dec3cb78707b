import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '@/index';

jest.mock('three', () => {
  throw new Error('three was evaluated');
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// Jest has no native side for these packages.
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@/test/fakes/fakeSpeechModule').fakeSpeechModule,
}));
jest.mock('@/services/storage/nativeDatabase', () => ({
  nativeDatabase: jest.requireActual('@/test/fakes/fakeDatabase').createFakeDatabase(),
}));

it('shows Home from the phone entry point without evaluating three', async () => {
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);
  expect(
    await screen.findByRole('button', { name: 'New blank plan' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
