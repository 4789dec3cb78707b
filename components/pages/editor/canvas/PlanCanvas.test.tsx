import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import * as doubleTapGuard from '@/components/common/doubleTapGuard';
import { ServicesContext } from '@/components/hooks/useServices';
import { createFloor } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import * as floorDrawing from '@/rendering/drawing/floorDrawing';
import { createUniformInsets } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { i18n } from '@/services/localization/i18n';
import { planOpened, plansLoaded } from '@/services/redux/planSlice';
import { createAppStore } from '@/services/redux/store';
import { buildRectangleFloor } from '@/test/builders/floors';
import { buildPlan } from '@/test/builders/workloads';
import { sendTouch, tapCanvas } from '@/test/canvasTouch';
import { createFakeServices } from '@/test/fakes/services';
import { PlanCanvas } from './PlanCanvas';

/** A 4 x 3 room fits this canvas at 80 points per metre, with its right wall at x = 466. */
const CANVAS_LAYOUT = { width: 600, height: 652 };
const RIGHT_WALL = { x: 466, y: 300 };
const EMPTY_SPACE = { x: 300, y: 40 };

function renderCanvas(floor: Floor = buildRectangleFloor(4, 3)) {
  const services = createFakeServices();
  const store = createAppStore(services);
  const plan = buildPlan([floor]);
  store.dispatch(plansLoaded([plan]));
  store.dispatch(planOpened(plan.id));
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <Profiler id="canvas" onRender={onRender}>
              <PlanCanvas obscuredInsets={createUniformInsets(0)} />
            </Profiler>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('plan-canvas'), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  return { store, onRender };
}

async function moveRight(start: ScreenPoint, ...distances: number[]): Promise<void> {
  for (const distance of distances) await sendTouch('onTouchesMove', { x: start.x + distance, y: start.y });
}

afterEach(() => jest.restoreAllMocks());

describe('PlanCanvas', () => {
  it('does not render during a one-finger pan', async () => {
    const { onRender } = renderCanvas();
    await sendTouch('onTouchesDown', EMPTY_SPACE);
    onRender.mockClear();
    await moveRight(EMPTY_SPACE, 20, 40, 60, 80);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('does not render during a pinch', async () => {
    const { onRender } = renderCanvas();
    await sendTouch('onTouchesDown', EMPTY_SPACE, RIGHT_WALL);
    onRender.mockClear();
    for (const x of [480, 500, 520]) await sendTouch('onTouchesMove', EMPTY_SPACE, { x, y: 340 });
    expect(onRender).not.toHaveBeenCalled();
  });

  it('redraws the floor once when a pan ends', async () => {
    renderCanvas();
    const buildFloorDrawing = jest.spyOn(floorDrawing, 'buildFloorDrawing');
    await sendTouch('onTouchesDown', EMPTY_SPACE);
    await moveRight(EMPTY_SPACE, 20, 40, 60, 80);
    await sendTouch('onTouchesUp', { x: 380, y: 40 });
    expect(buildFloorDrawing).toHaveBeenCalledTimes(1);
  });

  it('redraws the floor only at the start of a wall drag', async () => {
    renderCanvas();
    const buildFloorDrawing = jest.spyOn(floorDrawing, 'buildFloorDrawing');
    await sendTouch('onTouchesDown', RIGHT_WALL);
    await moveRight(RIGHT_WALL, 20, 40, 60, 80);
    expect(buildFloorDrawing).toHaveBeenCalledTimes(1);
  });

  it('shows the new length without changing the store during a wall drag', async () => {
    const { store } = renderCanvas();
    await sendTouch('onTouchesDown', RIGHT_WALL);
    const initialState = store.getState();
    await moveRight(RIGHT_WALL, 40, 80);
    expect(screen.getByText('5.00 m')).toBeTruthy();
    expect(store.getState()).toBe(initialState);
  });

  it('drops a wall drag when a second finger lands', async () => {
    const { store } = renderCanvas();
    await sendTouch('onTouchesDown', RIGHT_WALL);
    await moveRight(RIGHT_WALL, 80);
    await sendTouch('onTouchesDown', RIGHT_WALL, EMPTY_SPACE);
    await sendTouch('onTouchesUp', RIGHT_WALL, EMPTY_SPACE);
    expect(store.getState().plan.past).toEqual([]);
  });

  it('ignores the second tap of a double tap on a control', async () => {
    const { store } = renderCanvas();
    jest.spyOn(doubleTapGuard, 'isSecondTap').mockReturnValue(true);
    await tapCanvas(RIGHT_WALL);
    expect(store.getState().editor.selection).toBeNull();
  });

  it('offers the room tool on an empty floor', async () => {
    renderCanvas(createFloor());
    fireEvent.press(await screen.findByRole('button', { name: 'Draw a room' }));
    expect(screen.getByText('Drag from one corner to the opposite one')).toBeTruthy();
  });
});
