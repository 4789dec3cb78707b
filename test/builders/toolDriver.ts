import { configureStore } from '@reduxjs/toolkit';
import { OVERSCAN } from '@/components/pages/editor/canvas/overscan';
import { createPreviewChannel } from '@/components/pages/editor/canvas/previewChannel';
import { startTouchSession } from '@/components/pages/editor/canvas/touchSession';
import { selectToolState } from '@/components/pages/editor/tools/planToolContext';
import type { PlanToolContext, ToolPreview } from '@/components/pages/editor/tools/planToolContext';
import { pressTool } from '@/components/pages/editor/tools/pressTool';
import { createFloor, createPlan, measureRooms } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { buildFloorDrawing } from '@/rendering/drawing';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import { selectionChanged, toolChosen } from '@/services/redux/editorSlice';
import type { EditorTool } from '@/services/redux/editorSlice';
import { floorEdited, planOpened, plansLoaded } from '@/services/redux/planSlice';
import { rootReducer } from '@/services/redux/rootReducer';
import { formatArea, formatDecimal, formatLength } from '@/utils/formatNumber';
import { toPoint } from './floors';
import type { Coordinates } from './floors';

const TRANSFORM = { scale: 40, offsetX: 200, offsetY: 200 };
const CANVAS_SIZE = 800;
const TEXT = {
  formatOverallLength: (metres: number) => formatLength(metres, 'en'),
  formatDecimal: (value: number) => formatDecimal(value, 'en'),
  formatLength: (metres: number) => formatLength(metres, 'en'),
  formatArea: (squareMetres: number) => formatArea(squareMetres, 'en'),
  getRoomName: () => 'Room',
};

function buildBaseDrawing(floor: Floor) {
  return buildFloorDrawing(floor, {
    transform: { ...TRANSFORM, offsetX: TRANSFORM.offsetX + OVERSCAN, offsetY: TRANSFORM.offsetY + OVERSCAN },
    size: { width: CANVAS_SIZE + 2 * OVERSCAN, height: CANVAS_SIZE + 2 * OVERSCAN },
    text: TEXT,
    showsGrid: false,
    showsFurniture: false,
    showsLabels: true,
  });
}

/** Drives the canvas's tools with touches in plan metres, at 40 points per metre, on a real store without React. */
export function createToolDriver(tool: EditorTool, floor: Floor = createFloor()) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefault) => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
  const plan = createPlan({ name: 'Test', now: '2026-01-01T00:00:00.000Z', floors: [floor] });
  [plansLoaded([plan]), planOpened(plan.id), toolChosen(tool)].forEach((action) => store.dispatch(action));
  const record = { previews: [] as ToolPreview[], errorCodes: [] as string[], hapticCount: 0, panCount: 0 };
  const getState = () => selectToolState(store.getState());

  function createContext(): PlanToolContext {
    return {
      ...getState(),
      ...TEXT,
      transform: TRANSFORM,
      canvasSize: { width: CANVAS_SIZE, height: CANVAS_SIZE },
      visibleBounds: { minX: 0, minY: 0, maxX: CANVAS_SIZE, maxY: CANVAS_SIZE },
      drawing: buildBaseDrawing(getState().floor),
      dispatch: store.dispatch,
      select: (selection) => store.dispatch(selectionChanged(selection)),
      commitEdit(result, editKind) {
        if (result.ok) store.dispatch(floorEdited({ floor: result.floor, editKind }));
        else record.errorCodes.push(result.error.code);
        return result.ok;
      },
      showPreview: (preview) => preview && record.previews.push(preview),
      furniturePreview: createPreviewChannel(),
      playSnapHaptic: () => record.hapticCount++,
      playContactHaptic: () => record.hapticCount++,
      showFurniturePanelView: () => undefined,
    };
  }

  /** Puts a finger down on the first of `path` and moves it through the rest. */
  function press(...path: Coordinates[]) {
    const [startPoint, ...movePoints] = path.map((point) => toScreenPoint(toPoint(point), TRANSFORM));
    const session = startTouchSession({
      startPoint,
      transform: TRANSFORM,
      pressTool: (pointer) => pressTool(store.getState().editor.tool, createContext(), pointer),
      onPan: () => record.panCount++,
    });
    movePoints.forEach(session.move);
    return session;
  }

  return {
    store,
    record,
    getState,
    createContext,
    press,
    drag: (...path: Coordinates[]) => press(...path).release(),
    tap: (...points: Coordinates[]) => points.forEach((point) => press(point).release()),
    getAreas: () => measureRooms(getState().floor).map(({ area }) => Number(area.toFixed(2))),
    getUndoStepCount: () => store.getState().plan.past.length,
    getPreviewTexts: () =>
      record.previews[record.previews.length - 1].annotations.pills.map(({ text }) => text),
  };
}
