import { Keyboard } from 'react-native';
import { isSecondTap, recordTap } from '@/components/common/doubleTapGuard';
import type { Tap } from '@/components/common/doubleTapGuard';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { draftLengthCommitRequested, selectHasDraft } from '@/services/redux/draftSlice';
import { selectActiveFloor } from '@/services/redux/selectors';
import type { AppStore } from '@/services/redux/store';
import type { PlanToolContext } from '../tools/planToolContext';
import { pressTool } from '../tools/pressTool';
import type { CanvasPointer, PressHandler } from '../tools/types';
import type { Camera } from './camera/useCamera';
import { startTouchSession } from './touchSession';
import type { TouchSession } from './touchSession';
import type { TouchListener } from './useCanvasGesture';
import type { CanvasChannels } from './useToolContext';

type ToolContextFactory = (transform: ViewTransform) => PlanToolContext;

type CanvasTouchListener = TouchListener & { setToolContextFactory: (factory: ToolContextFactory) => void };

type Options = {
  store: AppStore;
  camera: Camera;
  channels: CanvasChannels;
  createToolContext: ToolContextFactory;
};

/** Connects the canvas's touches to the active tool and to the camera. */
export function createTouchListener(options: Options): CanvasTouchListener {
  const { store, camera, channels } = options;
  let { createToolContext } = options;
  let session: TouchSession | null = null;
  let tap: Tap | null = null;
  let unsubscribeFromStore: (() => void) | null = null;

  function cancelSession(): void {
    session?.cancel();
    session = null;
    unsubscribeFromStore?.();
    unsubscribeFromStore = null;
    channels.toolPreview.setPreview(null);
    channels.furniturePreview.setPreview(null);
  }

  /** A drag edits the floor that it started on, so it ends if another finger presses Undo or changes tool. */
  function pressActiveTool(pointer: CanvasPointer, transform: ViewTransform): PressHandler {
    const context = createToolContext(transform);
    const { tool } = store.getState().editor;
    unsubscribeFromStore = store.subscribe(() => {
      const state = store.getState();
      if (selectActiveFloor(state) !== context.floor || state.editor.tool !== tool) cancelSession();
    });
    return pressTool(tool, context, pointer);
  }

  /** A field commits when it loses the focus. A draft keeps the keyboard for the length of its next edge. */
  function commitTypedText(): void {
    if (selectHasDraft(store.getState())) store.dispatch(draftLengthCommitRequested());
    else Keyboard.dismiss();
  }

  return {
    setToolContextFactory(factory) {
      createToolContext = factory;
    },
    onTouchStart({ canvasPoint: startPoint, windowPoint }, transform, onPan) {
      camera.controller.beginTouch(transform);
      camera.redrawAt(transform);
      tap = { position: windowPoint, repeatKey: 'canvas' };
      if (isSecondTap(tap)) return;
      commitTypedText();
      const pressToolAt = (pointer: CanvasPointer) => pressActiveTool(pointer, transform);
      session = startTouchSession({ startPoint, transform, onPan, pressTool: pressToolAt });
    },
    onFingerMove: (point) => session?.move(point),
    onFingerCancel: cancelSession,
    onTouchEnd(transform) {
      if (session && tap) recordTap(tap);
      session?.release();
      cancelSession();
      camera.redrawAt(transform);
      camera.controller.endTouch(transform);
    },
  };
}
