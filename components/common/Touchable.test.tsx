import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

function renderButtons() {
  const pressedLabels: string[] = [];
  render(
    <>
      {['Delete', 'Done', 'Undo'].map((label) => (
        <Touchable
          key={label}
          label={label}
          isRepeatable={label === 'Undo'}
          onPress={() => pressedLabels.push(label)}
        />
      ))}
    </>,
  );
  return pressedLabels;
}

function pressAt(label: string, pageX: number): void {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 0 } });
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

describe('a double tap', () => {
  it('presses a control once', () => {
    const pressedLabels = renderButtons();
    pressAt('Delete', 100);
    pressAt('Delete', 105);
    expect(pressedLabels).toEqual(['Delete']);
  });

  it('misses a control that appeared under the finger', () => {
    const pressedLabels = renderButtons();
    pressAt('Done', 100);
    pressAt('Undo', 100);
    expect(pressedLabels).toEqual(['Done']);
  });

  it('presses a repeatable control twice', () => {
    const pressedLabels = renderButtons();
    pressAt('Undo', 100);
    pressAt('Undo', 100);
    expect(pressedLabels).toEqual(['Undo', 'Undo']);
  });
});

describe('a second press', () => {
  it('counts at once on a neighbouring control', () => {
    const pressedLabels = renderButtons();
    pressAt('Done', 100);
    pressAt('Delete', 144);
    expect(pressedLabels).toEqual(['Done', 'Delete']);
  });

  it('counts at the same position after 400 ms', () => {
    const pressedLabels = renderButtons();
    pressAt('Delete', 100);
    jest.advanceTimersByTime(400);
    pressAt('Delete', 100);
    expect(pressedLabels).toEqual(['Delete', 'Delete']);
  });
});
