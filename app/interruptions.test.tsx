import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildRectangleFloor } from '@/test/builders/floors';
import { buildPlan } from '@/test/builders/workloads';
import {
  PORTRAIT,
  openEditor,
  openRoomPanel,
  rotateToLandscape,
  startDraft,
  submitField,
} from '@/test/editorActions';
import { pressButton, renderApp } from '@/test/renderApp';

const DELETION_NOTICE = /deleted/;

/** The toast comes after the floor bar's Undo button in the tree. */
async function pressToastUndo(): Promise<void> {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Undo' }).pop()!));
}

async function deleteRoom(): Promise<void> {
  await openRoomPanel();
  await pressButton('Delete');
  await screen.findByText(DELETION_NOTICE);
}

beforeEach(() => Dimensions.set({ window: PORTRAIT, screen: PORTRAIT }));

describe("a toast's Undo", () => {
  it('closes at the next edit', async () => {
    await deleteRoom();
    await pressButton('Add floor');
    expect(screen.queryByText(DELETION_NOTICE)).toBeNull();
  });

  it('closes when the editor is left', async () => {
    await deleteRoom();
    await pressButton('Back');
    expect(screen.queryByText(DELETION_NOTICE)).toBeNull();
  });

  it('survives text that was typed in the deleted room', async () => {
    await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '6');
    await pressButton('Delete');
    expect(screen.getByText(DELETION_NOTICE)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('drops typed text before it reverts an edit', async () => {
    await openRoomPanel();
    await submitField('Width', '6');
    fireEvent.changeText(screen.getByLabelText('Width'), '7');
    await pressButton('Undo');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('6.00');
  });

  it('replaces refused text with the restored value', async () => {
    await openRoomPanel();
    await submitField('Width', '6');
    await submitField('Width', '0.05');
    await pressButton('Undo');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('5.00');
  });
});

describe('a floor change', () => {
  it('commits typed text to the floor that it was typed on', async () => {
    await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '6');
    await pressButton('Add floor');
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Ground floor' })));
    expect(screen.getByRole('button', { name: /^1 room.*24\.00/ })).toBeOnTheScreen();
  });

  it('ends a draft that Undo restores on its own floor', async () => {
    await startDraft();
    await pressButton('Add floor');
    await pressToastUndo();
    expect(screen.getByLabelText('Length of the last wall')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Ground floor' })).toBeSelected();
  });
});

it("ends a draft on the header's Back, and offers to restore it", async () => {
  await startDraft();
  await pressButton('Back');
  expect(screen.getByText('Unfinished drawing discarded.')).toBeOnTheScreen();
});

describe('the tutorial', () => {
  it('asks for Done while a panel hides the tool of its next task', async () => {
    await renderApp({ plans: [buildPlan([buildRectangleFloor(5, 4)])] });
    await pressButton('Start tutorial');
    await pressButton(/^1 room/);
    await pressButton(/^Room 1/);
    await pressButton('Contents');
    await pressButton(/^Wall 1/);
    expect(screen.getByText('First tap Done, to get the tools back.')).toBeOnTheScreen();
  });
});

describe('a rotation', () => {
  it('keeps a typed length', async () => {
    await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '6');
    await rotateToLandscape();
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('6.00');
  });

  it('keeps a draft', async () => {
    await startDraft();
    await rotateToLandscape();
    expect(screen.getByLabelText('Length of the last wall')).toBeOnTheScreen();
  });

  it('keeps the catalogue search', async () => {
    await openEditor();
    await pressButton('Furniture');
    fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'bed');
    await rotateToLandscape();
    expect(screen.getByPlaceholderText(/^Search/)).toHaveDisplayValue('bed');
  });
});
