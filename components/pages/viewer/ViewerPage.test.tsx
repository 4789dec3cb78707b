import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { createFloor } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { addRectangle, buildRectangleFloor } from '@/test/builders/floors';
import { buildPlan } from '@/test/builders/workloads';
import { pressButton, renderEditor } from '@/test/renderApp';
import { loadHomeViewer } from './loadHomeViewer';

/** Room 1 is the larger. */
const FLOOR = addRectangle(buildRectangleFloor(4, 3), 4.15, 0, 3, 3);

async function renderViewer(floors: Floor[] = [FLOOR]) {
  const services = await renderEditor(buildPlan(floors));
  fireEvent.press(screen.getByRole('tab', { name: '3D' }));
  await screen.findByRole('tab', { name: 'Dollhouse' });
  return services;
}

function performAccessibilityAction(element: ReactTestInstance, label: string): void {
  const actions: { name: string; label: string }[] = element.props.accessibilityActions;
  const actionName = actions.find((action) => action.label === label)?.name;
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeAll(() => void loadHomeViewer());

it('offers to draw a room when the floor is empty', async () => {
  await renderEditor(buildPlan([createFloor()]));

  fireEvent.press(screen.getByRole('tab', { name: '3D' }));

  expect(await screen.findByRole('button', { name: 'Draw a room' })).toBeOnTheScreen();
});

it('shows the loading state until the first frame', async () => {
  await renderViewer();

  expect(screen.getByLabelText('Building your home…')).toBeOnTheScreen();
});

it('turns "Hide walls" on with a tap', async () => {
  await renderViewer();

  fireEvent.press(screen.getByRole('switch', { name: 'Hide walls' }));

  expect(screen.getByRole('switch', { name: 'Hide walls' })).toBeChecked();
});

it('paints all the walls of a room as one undo step', async () => {
  await renderViewer();
  await pressButton('Materials');
  fireEvent.press(screen.getByRole('tab', { name: 'All walls' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Sage' }));
  expect(screen.getByRole('radio', { name: 'Sage' })).toBeChecked();

  await pressButton('Undo');
  expect(screen.getByRole('radio', { name: 'White' })).toBeChecked();
});

it('lets a screen reader choose the room whose materials change', async () => {
  await renderViewer();

  performAccessibilityAction(screen.getByLabelText('3D view from above'), 'Materials: Room 2');

  expect(screen.getByText('Room 2')).toBeOnTheScreen();
});

it('starts the walk in the room whose materials are open', async () => {
  await renderViewer();
  performAccessibilityAction(screen.getByLabelText('3D view from above'), 'Materials: Room 2');

  fireEvent.press(screen.getByRole('tab', { name: 'Walk' }));

  expect(screen.getByLabelText('Map. Your position: Room 2')).toBeOnTheScreen();
});

it('keeps the controls reachable on a spanned dual screen', async () => {
  const { windowLayout } = await renderViewer();

  act(() =>
    windowLayout.setFold({
      x: 150,
      y: 0,
      width: 20,
      height: 640,
      orientation: 'vertical',
      isSeparating: true,
    }),
  );

  expect(screen.getByLabelText('Map. Choose a room to change its materials')).toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { name: 'Hide walls' })).toHaveLength(1);
});
