import type { canvas as en } from '../en/canvas';

export const canvas: typeof en = {
  label_one: 'Grundriss mit {{count}} Raum',
  label_other: 'Grundriss mit {{count}} Räumen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  fit: 'Plan einpassen',
  empty: {
    title: 'Zeichne deinen ersten Raum',
    message: 'Skizziere ihn mit einem Finger und gib dann die gemessenen Längen ein.',
    action: 'Raum zeichnen',
  },
  hints: {
    rectangle: 'Ziehe von einer Ecke zur gegenüberliegenden',
    adjacentRectangle: 'Ziehe von einer Wand aus einen Nachbarraum',
    firstCorner: 'Tippe auf die erste Ecke des Raums',
    nextCorner: 'Tippe auf die nächste Ecke',
    closeRoom: 'Nächste Ecke, oder die erste zum Schließen',
    wallStart: 'Ziehe eine Wand oder tippe auf ihren Anfang',
    wallEnd: 'Tippe auf das Ende der Wand',
    opening: 'Tippe zum Einsetzen auf eine Wand',
    openingWithoutWall: 'Zeichne zuerst einen Raum',
  },
  draft: {
    titles: {
      freeRoom: 'Neuer Raum',
      wall: 'Neue Wand',
    },
    finish: 'Fertig',
    length: 'Länge der letzten Wand',
    typingTip: 'Nach jedem Punkt kannst du die genaue Wandlänge eingeben.',
    discarded: 'Unfertige Zeichnung verworfen.',
    undoPoint: 'Punkt zurücknehmen',
    crossing: 'Der Umriss kreuzt sich. Nimm den letzten Punkt zurück oder verschiebe eine Ecke.',
    lengthOutOfRange: 'Gib eine Länge von {{min}} bis {{max}} ein.',
    tooFewPoints: {
      freeRoom: 'Ein Raum braucht mindestens drei Ecken.',
      wall: 'Tippe zuerst auf das Ende der Wand.',
    },
  },
};
