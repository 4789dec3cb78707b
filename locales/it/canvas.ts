import type { canvas as en } from '../en/canvas';

export const canvas: typeof en = {
  label_one: 'Pianta con {{count}} stanza',
  label_other: 'Pianta con {{count}} stanze',
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  fit: 'Adatta la pianta allo schermo',
  empty: {
    title: 'Disegna la tua prima stanza',
    message: 'Tracciala con un dito, poi digita le misure che hai preso.',
    action: 'Disegna una stanza',
  },
  hints: {
    rectangle: 'Trascina da un angolo a quello opposto',
    adjacentRectangle: 'Trascina da un muro per affiancare una stanza',
    firstCorner: 'Tocca il primo angolo della stanza',
    nextCorner: 'Tocca l’angolo successivo',
    closeRoom: 'Tocca un altro angolo, o il primo per chiudere',
    wallStart: 'Traccia un muro o tocca dove inizia',
    wallEnd: 'Tocca dove finisce il muro',
    opening: 'Tocca un muro per inserirla',
    openingWithoutWall: 'Disegna prima una stanza',
  },
  draft: {
    titles: {
      freeRoom: 'Nuova stanza',
      wall: 'Nuovo muro',
    },
    finish: 'Fine',
    length: 'Lunghezza dell’ultimo muro',
    typingTip: 'Dopo ogni punto puoi digitare la lunghezza esatta del muro.',
    discarded: 'Disegno incompleto scartato.',
    undoPoint: 'Annulla punto',
    crossing: 'Il contorno si incrocia. Annulla l’ultimo punto o trascina un angolo.',
    lengthOutOfRange: 'Inserisci una lunghezza tra {{min}} e {{max}}.',
    tooFewPoints: {
      freeRoom: 'Una stanza ha almeno tre angoli.',
      wall: 'Tocca prima dove finisce il muro.',
    },
  },
};
