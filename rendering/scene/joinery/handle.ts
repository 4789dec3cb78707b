import { spanAround, spanBetween } from '../parts';
import type { Range } from '../parts';
import { FINISHES, PANEL_THICKNESS } from './constants';
import type { JoineryBuilder, JoineryFinish } from './joineryBuilder';

/** A `latch` is a window handle on the closing stile; a `lift` is centred on the bottom rail. */
export type HandleType = 'none' | 'lever' | 'pull' | 'latch' | 'lift';

type HandledPanel = { width: number; height: number; stileWidth: number; handle: HandleType };
/** `projection` is the range of distances from the panel's face. */
type HandlePart = { x: Range; y: Range; projection: Range; finish: JoineryFinish };

const DOOR_HANDLE_HEIGHT = 1;

function getHandleParts({ width, height, stileWidth, handle }: HandledPanel): HandlePart[] {
  const x = width - stileWidth / 2;
  const y = Math.min(DOOR_HANDLE_HEIGHT, height / 2);
  const { darkMetal, lightMetal } = FINISHES;
  switch (handle) {
    case 'lever':
      return [
        { x: spanAround(x, 0.034), y: spanAround(y, 0.05), projection: [0, 0.035], finish: darkMetal },
        { x: [x - 0.12, x + 0.012], y: spanAround(y, 0.02), projection: [0.035, 0.052], finish: darkMetal },
      ];
    case 'pull':
      return [{ x: spanAround(x, 0.02), y: spanAround(y, 0.18), projection: [0, 0.014], finish: lightMetal }];
    case 'latch':
      return [{ x: spanAround(x, 0.018), y: spanAround(y, 0.12), projection: [0, 0.03], finish: lightMetal }];
    case 'lift':
      return [
        {
          x: spanAround(width / 2, 0.14),
          y: spanAround(stileWidth / 2, 0.018),
          projection: [0, 0.03],
          finish: lightMetal,
        },
      ];
    case 'none':
      return [];
  }
}

/** Adds the handle to both faces of the panel. */
export function addHandle(builder: JoineryBuilder, panel: HandledPanel): void {
  getHandleParts(panel).forEach(({ x, y, projection, finish }) => {
    [-1, 1].forEach((sign) => {
      const face = PANEL_THICKNESS / 2;
      const z = spanBetween(sign * (face + projection[0]), sign * (face + projection[1]));
      builder.addBox({ x, y, z }, finish);
    });
  });
}
