import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createFloor, measureRooms } from '@/domain/plan';
import { i18n } from '@/services/localization/i18n';
import { draftChanged, selectDraftOutline } from '@/services/redux/draftSlice';
import { toolChosen } from '@/services/redux/editorSlice';
import { planOpened, plansLoaded } from '@/services/redux/planSlice';
import { selectActiveFloor } from '@/services/redux/selectors';
import { createAppStore } from '@/services/redux/store';
import { getRectangleCorners } from '@/test/builders/floors';
import { buildPlan } from '@/test/builders/workloads';
import { createFakeServices } from '@/test/fakes/services';
import { DraftPanel } from './DraftPanel';

/** Three sides of a 4 x 3 room. Returns the store and the length field. */
async function renderPanel() {
  const store = createAppStore(createFakeServices());
  const plan = buildPlan([createFloor()]);
  store.dispatch(plansLoaded([plan]));
  store.dispatch(planOpened(plan.id));
  store.dispatch(toolChosen('freeRoom'));
  store.dispatch(draftChanged({ points: getRectangleCorners(0, 0, 4, 3), lockedEdgeIndices: [] }));
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <DraftPanel />
      </I18nextProvider>
    </Provider>,
  );
  return { store, field: await screen.findByDisplayValue('4.00') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DraftPanel', () => {
  it('refuses a length out of range beside the field', async () => {
    const { field } = await renderPanel();
    fireEvent.changeText(field, '0.05');
    fireEvent(field, 'submitEditing');
    expect(screen.getByText('Enter a length from 0.10 m to 50.00 m.')).toBeTruthy();
  });

  it('uses a length that is still being typed when it finishes', async () => {
    const { store, field } = await renderPanel();
    fireEvent.changeText(field, '4,1');
    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
    expect(measureRooms(selectActiveFloor(store.getState()))[0].area).toBeCloseTo(12.3);
  });

  it('undoes one point', async () => {
    const { store } = await renderPanel();
    fireEvent.press(screen.getByRole('button', { name: 'Undo point' }));
    expect(selectDraftOutline(store.getState()).points).toHaveLength(3);
  });
});
