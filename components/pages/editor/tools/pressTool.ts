import type { EditorTool } from '@/services/redux/editorSlice';
import { pressDraftTool } from './draftTool';
import { pressOpeningTool } from './openingTool';
import type { PlanToolContext } from './planToolContext';
import { pressRectangleTool } from './rectangleTool';
import { pressSelectTool } from './selectTool';
import type { CanvasPointer, PressHandler } from './types';

export function pressTool(tool: EditorTool, context: PlanToolContext, pointer: CanvasPointer): PressHandler {
  switch (tool) {
    case 'select':
      return pressSelectTool(context, pointer);
    case 'rectangleRoom':
      return pressRectangleTool(context, pointer);
    case 'freeRoom':
    case 'wall':
      return pressDraftTool(context, tool, pointer);
    case 'opening':
      return pressOpeningTool(context, pointer);
  }
}
