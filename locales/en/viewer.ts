export const viewer = {
  loading: 'Building your home…',
  backToPlan: 'Back to the plan',
  hideWalls: 'Hide walls',
  fitView: 'Fit view',
  outside: 'Outside',
  joystick: 'Joystick for walking',
  minimap: 'Map. Your position: {{room}}',
  modes: {
    dollhouse: 'Dollhouse',
    walk: 'Walk',
  },
  stage: {
    dollhouse: '3D view from above',
    walk: '3D view at eye level',
  },
  actions: {
    stepForward: 'Step forward',
    stepBack: 'Step back',
    turnLeft: 'Turn left',
    turnRight: 'Turn right',
    chooseMaterials: 'Materials: {{room}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  floors: {
    title: 'Change floor',
    all: 'Whole house',
    onlyOne: 'This plan has one floor. You can add more in 2D.',
  },
  materials: {
    title: 'Materials',
    mixed: 'Several materials',
    map: 'Map. Choose a room to change its materials',
    noRoom: 'This floor has no room yet. Tap a wall to change its material.',
    nothingToUndo: 'There is nothing to undo.',
    scopes: {
      floor: 'Floor',
      wall: 'This wall',
      allWalls: 'All walls',
    },
  },
  empty: {
    title: 'Nothing on this floor yet',
    message: 'Draw a room, then come back to walk through it.',
    action: 'Draw a room',
  },
  unsupported: {
    title: '3D is not available on this device',
    message: 'Its graphics are too old for the 3D view. You can still draw, furnish and export in 2D.',
  },
  failed: {
    title: 'The 3D view could not start',
    message: 'Your plan is unchanged. Close other apps and try again.',
  },
};
