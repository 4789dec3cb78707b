import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildRectangleFloor } from './builders/floors';
import { buildPlan } from './builders/workloads';
import { tapCanvas } from './canvasTouch';
import type { FakeServices } from './fakes/services';
import { pressButton, renderEditor } from './renderApp';

export const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

/** Opens a plan with one 5 x 4 room, and lays out the canvas so that it takes touches. */
export async function openEditor(): Promise<FakeServices> {
  const services = await renderEditor(buildPlan([buildRectangleFloor(5, 4)]));
  const layout = { width: PORTRAIT.width, height: 700 };
  fireEvent(screen.getByTestId('plan-canvas'), 'layout', { nativeEvent: { layout } });
  return services;
}

export async function openRoomPanel(): Promise<FakeServices> {
  const services = await openEditor();
  await pressButton(/^1 room/);
  await pressButton(/^Room 1/);
  return services;
}

/** Starts a free-shape room and taps two corners. */
export async function startDraft(): Promise<void> {
  await openEditor();
  await pressButton('Free room');
  await tapCanvas({ x: 60, y: 80 }, { x: 200, y: 80 });
}

export async function submitField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

export async function rotateToLandscape(): Promise<void> {
  await act(async () => Dimensions.set({ window: LANDSCAPE, screen: LANDSCAPE }));
}
