import type { viewer as en } from '../en/viewer';

export const viewer: typeof en = {
  loading: 'Dein Zuhause wird aufgebaut …',
  backToPlan: 'Zurück zum Plan',
  hideWalls: 'Wände aus',
  fitView: 'Einpassen',
  outside: 'Außen',
  joystick: 'Joystick zum Gehen',
  minimap: 'Karte. Deine Position: {{room}}',
  modes: {
    dollhouse: 'Modell',
    walk: 'Rundgang',
  },
  stage: {
    dollhouse: '3D-Ansicht von oben',
    walk: '3D-Ansicht auf Augenhöhe',
  },
  actions: {
    stepForward: 'Vorwärts gehen',
    stepBack: 'Rückwärts gehen',
    turnLeft: 'Nach links drehen',
    turnRight: 'Nach rechts drehen',
    chooseMaterials: 'Material: {{room}}',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
  floors: {
    title: 'Etage wechseln',
    all: 'Ganzes Haus',
    onlyOne: 'Dieser Plan hat eine Etage. Weitere kannst du in 2D hinzufügen.',
  },
  materials: {
    title: 'Material',
    mixed: 'Mehrere Materialien',
    map: 'Karte. Wähle einen Raum, um sein Material zu ändern',
    noRoom: 'Diese Etage hat noch keinen Raum. Tippe auf eine Wand, um ihr Material zu ändern.',
    nothingToUndo: 'Es gibt nichts rückgängig zu machen.',
    scopes: {
      floor: 'Boden',
      wall: 'Wand',
      allWalls: 'Alle Wände',
    },
  },
  empty: {
    title: 'Diese Etage ist noch leer',
    message: 'Zeichne einen Raum und komm dann zum Rundgang zurück.',
    action: 'Raum zeichnen',
  },
  unsupported: {
    title: '3D ist auf diesem Gerät nicht verfügbar',
    message:
      'Seine Grafik ist zu alt für die 3D-Ansicht. In 2D kannst du weiter zeichnen, einrichten und exportieren.',
  },
  failed: {
    title: 'Die 3D-Ansicht konnte nicht starten',
    message: 'Dein Plan ist unverändert. Schließe andere Apps und versuche es erneut.',
  },
};
