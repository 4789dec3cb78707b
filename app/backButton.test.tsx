import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { sendTouch } from '@/test/canvasTouch';
import { PORTRAIT, openEditor, openRoomPanel, startDraft } from '@/test/editorActions';
import { pressButton } from '@/test/renderApp';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(() => Dimensions.set({ window: PORTRAIT, screen: PORTRAIT }));

describeOnAndroid("Android's Back button", () => {
  it.each([
    ['Furniture', 'Furniture'],
    ['Opening', 'Doors and windows'],
    ['Rename', 'Name this room'],
  ])('closes the sheet of "%s" before it clears the selection', async (buttonName, title) => {
    await openRoomPanel();
    await pressButton(buttonName);
    await screen.findByRole('heading', { name: title });
    await pressBack();
    expect(screen.queryByRole('heading', { name: title })).toBeNull();
    expect(screen.getByLabelText('Width')).toBeOnTheScreen();
  });

  it('keeps a name typed in a sheet', async () => {
    await openRoomPanel();
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Study');
    await pressBack();
    expect(screen.getByText('Study')).toBeOnTheScreen();
  });

  it('clears the selection and keeps a typed length', async () => {
    await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '6');
    await pressBack();
    expect(screen.getByRole('button', { name: /^1 room.*24\.00/ })).toBeOnTheScreen();
  });

  it('ends a draft and offers to restore it', async () => {
    await startDraft();
    await pressBack();
    expect(screen.getByText('Unfinished drawing discarded.')).toBeOnTheScreen();
  });

  it('cancels a room that is being dragged', async () => {
    await openEditor();
    await pressButton('Room');
    await sendTouch('onTouchesDown', { x: 40, y: 40 });
    await sendTouch('onTouchesMove', { x: 140, y: 120 });
    await pressBack();
    await sendTouch('onTouchesUp', { x: 140, y: 120 });
    expect(screen.getByLabelText('Undo. Nothing to undo.')).toBeOnTheScreen();
  });

  it('leaves the editor when nothing is selected', async () => {
    await openEditor();
    await pressBack();
    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});
