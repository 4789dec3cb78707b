import type { tutorial as en } from '../en/tutorial';

export const tutorial: typeof en = {
  titles: {
    tutorial2d: '2D-Tutorial',
    tutorial3d: '3D-Tutorial',
  },
  progress: '{{done}} von {{total}} erledigt',
  dismiss: 'Tutorial ausblenden',
  dismissed: 'Du kannst das Tutorial in den Einstellungen fortsetzen.',
  showToolbar: 'Tippe erst auf Fertig, um die Werkzeuge zu sehen.',
  finished: 'Alle sechs erledigt',
  continueIn: {
    tutorial2d: 'Tippe auf 2D für die anderen sechs Aufgaben.',
    tutorial3d: 'Tippe auf 3D für die anderen sechs Aufgaben.',
  },
  allFinished: 'Jetzt kannst du dein Zuhause zeichnen.',
  tasks: {
    drawRectangle: {
      title: 'Rechteckigen Raum zeichnen',
      hint: 'Tippe auf Raum und ziehe über das Raster.',
    },
    drawFreeShape: {
      title: 'Freiform-Raum zeichnen',
      hint: 'Tippe auf Freiform, jede Ecke, dann wieder die erste.',
    },
    typeLength: {
      title: 'Wandlänge eingeben',
      hint: 'Tippe auf eine Wand und gib dein Maß ein.',
    },
    addOpening: {
      title: 'Tür oder Fenster einsetzen',
      hint: 'Tippe auf Öffnung, eine Tür, dann auf eine Wand.',
    },
    addFurniture: {
      title: 'Möbel hinzufügen',
      hint: 'Tippe auf Möbel und wähle ein Stück.',
    },
    transformFurniture: {
      title: 'Drehen oder Größe ändern',
      hint: 'Wähle ein Möbel und ziehe an einem Griff.',
    },
    orbit: {
      title: 'Das Modell drehen',
      hint: 'Ziehe mit einem Finger über das Haus.',
    },
    hideWalls: {
      title: 'Wände ausblenden',
      hint: 'Tippe auf die markierte Taste, um alles zu sehen.',
    },
    changeMaterial: {
      title: 'Ein Material ändern',
      hint: 'Tippe auf Boden oder Wand und wähle ein Muster.',
    },
    walk: {
      title: 'Losgehen',
      hint: 'Wechsle zum Rundgang und bewege den Stick.',
    },
    lookAround: {
      title: 'Umsehen',
      hint: 'Ziehe beim Rundgang neben dem Stick.',
    },
    passDoor: {
      title: 'Durch eine Tür gehen',
      hint: 'Geh auf eine Tür zu und einfach weiter.',
    },
  },
};
