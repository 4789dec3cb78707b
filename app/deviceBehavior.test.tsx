import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Keyboard } from 'react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';
import { createPlanRepository } from '@/services/storage/planRepository';
import { changeAppState } from '@/test/appState';
import { PORTRAIT, openRoomPanel, rotateToLandscape } from '@/test/editorActions';
import { pressButton } from '@/test/renderApp';

function findStringsOutsideText(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

beforeEach(() => Dimensions.set({ window: PORTRAIT, screen: PORTRAIT }));

it('renders no string outside a Text in the editor', async () => {
  await openRoomPanel();
  expect([screen.toJSON()].flat().flatMap(findStringsOutsideText)).toEqual([]);
});

describe('a field with typed text', () => {
  it('is saved when the app enters the background', async () => {
    const { database } = await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '6');
    await changeAppState('background');
    const [plan] = await createPlanRepository(database).loadPlans();
    expect(plan.floors[0].rooms[0].area).toBeCloseTo(24);
  });

  it('stays uncommitted while the app is only inactive', async () => {
    await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '6');
    await changeAppState('inactive');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('6');
  });

  it('announces its error to a screen reader', async () => {
    await openRoomPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '0.05');
    fireEvent(screen.getByLabelText('Width'), 'submitEditing');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^A wall must be from/),
    );
  });

  it('releases its selection to a tap that places the caret', async () => {
    await openRoomPanel();
    fireEvent(screen.getByLabelText('Width'), 'submitEditing');
    expect(screen.getByLabelText('Depth')).toHaveProp('selection', { start: 0, end: 4 });
    fireEvent(screen.getByLabelText('Depth'), 'pressIn');
    expect(screen.getByLabelText('Depth').props.selection).toBeUndefined();
  });
});

describe('the keyboard', () => {
  it.each([
    ['a sheet opens', 'Rename'],
    ['another screen opens', 'Export'],
  ])('closes when %s', async (_cause, buttonName) => {
    await openRoomPanel();
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressButton(buttonName);
    expect(dismiss).toHaveBeenCalled();
  });
});

describe('a sheet', () => {
  it('mounts again after a rotation, to measure the keyboard against the new screen height', async () => {
    await openRoomPanel();
    await pressButton('Rename');
    const portraitField = screen.getByLabelText('Name');
    await rotateToLandscape();
    expect(screen.getByLabelText('Name') === portraitField).toBe(false);
  });

  it("closes on VoiceOver's escape gesture", async () => {
    await openRoomPanel();
    await pressButton('Rename');
    fireEvent(screen.getByLabelText('Name'), 'accessibilityEscape');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('hides the screens from a screen reader through a view that is never flattened', async () => {
    await openRoomPanel();
    await pressButton('Rename');
    expect(screen.UNSAFE_queryAllByProps({ 'aria-hidden': true, collapsable: false })).not.toEqual([]);
  });
});
