export const tutorial = {
  titles: {
    tutorial2d: '2D tutorial',
    tutorial3d: '3D tutorial',
  },
  progress: '{{done}} of {{total}} done',
  dismiss: 'Hide tutorial',
  dismissed: 'You can resume the tutorial in Settings.',
  showToolbar: 'First tap Done, to get the tools back.',
  finished: 'All six done',
  continueIn: {
    tutorial2d: 'Tap 2D for the other six tasks.',
    tutorial3d: 'Tap 3D for the other six tasks.',
  },
  allFinished: 'You are ready to draw your own home.',
  tasks: {
    drawRectangle: {
      title: 'Draw a rectangular room',
      hint: 'Tap Room, then drag across the grid.',
    },
    drawFreeShape: {
      title: 'Draw a free-shape room',
      hint: 'Tap Free room, each corner, then the first one again.',
    },
    typeLength: {
      title: 'Type a wall’s length',
      hint: 'Tap a wall and type what your tape says.',
    },
    addOpening: {
      title: 'Add a door or a window',
      hint: 'Tap Opening, pick a door, then tap a wall.',
    },
    addFurniture: {
      title: 'Add furniture',
      hint: 'Tap Furniture and pick a piece.',
    },
    transformFurniture: {
      title: 'Rotate or resize it',
      hint: 'Select a piece and drag one of its handles.',
    },
    orbit: {
      title: 'Turn the dollhouse',
      hint: 'Drag across the home with one finger.',
    },
    hideWalls: {
      title: 'Hide the walls',
      hint: 'Tap the marked button to see the whole layout.',
    },
    changeMaterial: {
      title: 'Change a material',
      hint: 'Tap a floor or a wall and pick a swatch.',
    },
    walk: {
      title: 'Take a walk',
      hint: 'Switch to walking and push the stick.',
    },
    lookAround: {
      title: 'Look around',
      hint: 'While walking, drag anywhere but on the stick.',
    },
    passDoor: {
      title: 'Go through a door',
      hint: 'Walk towards a door and keep going.',
    },
  },
};
