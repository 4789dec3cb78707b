export const canvas = {
  label_one: 'Floor plan with {{count}} room',
  label_other: 'Floor plan with {{count}} rooms',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fit: 'Fit plan to screen',
  empty: {
    title: 'Draw your first room',
    message: 'Sketch it with one finger, then type the lengths from your tape.',
    action: 'Draw a room',
  },
  hints: {
    rectangle: 'Drag from one corner to the opposite one',
    adjacentRectangle: 'Drag from a wall to add a room beside it',
    firstCorner: 'Tap the first corner of the room',
    nextCorner: 'Tap the next corner',
    closeRoom: 'Tap the next corner, or the first to close',
    wallStart: 'Drag to draw a wall, or tap where it starts',
    wallEnd: 'Tap where the wall ends',
    opening: 'Tap a wall to place it',
    openingWithoutWall: 'Draw a room first: openings go in walls',
  },
  draft: {
    titles: {
      freeRoom: 'New room',
      wall: 'New wall',
    },
    finish: 'Finish',
    length: 'Length of the last wall',
    typingTip: 'After each point, you can type the wall’s exact length.',
    undoPoint: 'Undo point',
    crossing: 'The outline crosses itself. Undo the last point, or drag a corner.',
    lengthOutOfRange: 'Enter a length from {{min}} to {{max}}.',
    tooFewPoints: {
      freeRoom: 'A room needs at least three corners.',
      wall: 'Tap where the wall ends first.',
    },
  },
};
