import { fireEvent, screen } from '@testing-library/react-native';
import { buildRectangleFloor } from '@/test/builders/floors';
import { addItems } from '@/test/builders/furniture';
import type { ItemValues } from '@/test/builders/furniture';
import { buildPlan } from '@/test/builders/workloads';
import { pressButton, renderEditor } from '@/test/renderApp';

async function openSofaPanel(values: ItemValues = {}): Promise<void> {
  await renderEditor(buildPlan([addItems(buildRectangleFloor(5, 4), { x: 2, y: 2, ...values })]));
  const summary = screen.queryByRole('button', { name: /^1 room/ });
  if (summary) fireEvent.press(summary);
  await pressButton(/^Room 1/);
  await pressButton('Contents');
  await pressButton(/^Three-seat sofa, \d/);
}

function typeInField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

describe('FurniturePanel', () => {
  it('refuses a size out of range beside the field', async () => {
    await openSofaPanel();
    typeInField('Depth', '0.05');
    expect(screen.getByText('Enter a size from 0.10 m to 10.00 m.')).toBeOnTheScreen();
  });

  it('moves the item to a typed distance', async () => {
    await openSofaPanel();
    await pressButton('Distances');
    typeInField('Distance left', '0.3');
    expect(screen.getByLabelText('Distance right')).toHaveDisplayValue('2.50');
  });

  it('returns to the original colour', async () => {
    await openSofaPanel({ tint: '#93A995' });
    fireEvent.press(screen.getByRole('radio', { name: 'Original colour' }));
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Original colour');
  });

  it('offers the elevation of a wall-mounted item', async () => {
    await openSofaPanel({ mount: 'wall', elevation: 1.2 });
    expect(screen.getByLabelText('Above the floor')).toHaveDisplayValue('1.20');
  });

  it('duplicates with the width that is still being typed', async () => {
    await openSofaPanel();
    fireEvent.changeText(screen.getByLabelText('Width'), '1.5');
    await pressButton('Duplicate');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1.50');
  });

  it('says in words that the item does not fit', async () => {
    await openSofaPanel({ width: 5.25 });
    expect(screen.getByText('Does not fit: it needs 0.25 m more.')).toBeOnTheScreen();
  });

  it('names the deleted item in a toast', async () => {
    await openSofaPanel();
    await pressButton('Delete');
    expect(await screen.findByText('Deleted: Three-seat sofa.')).toBeOnTheScreen();
  });
});
