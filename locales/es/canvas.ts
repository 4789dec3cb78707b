import type { canvas as en } from '../en/canvas';

export const canvas: typeof en = {
  label_one: 'Plano con {{count}} habitación',
  label_other: 'Plano con {{count}} habitaciones',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  fit: 'Ajustar el plano a la pantalla',
  empty: {
    title: 'Dibuja tu primera habitación',
    message: 'Trázala con un dedo y luego escribe las medidas de tu cinta.',
    action: 'Dibujar una habitación',
  },
  hints: {
    rectangle: 'Arrastra de una esquina a la opuesta',
    adjacentRectangle: 'Arrastra desde una pared para adosar otra',
    firstCorner: 'Toca la primera esquina de la habitación',
    nextCorner: 'Toca la siguiente esquina',
    closeRoom: 'Toca otra esquina, o la primera para cerrar',
    wallStart: 'Traza una pared o toca donde empieza',
    wallEnd: 'Toca donde termina la pared',
    opening: 'Toca una pared para colocarla',
    openingWithoutWall: 'Dibuja primero una habitación',
  },
  draft: {
    titles: {
      freeRoom: 'Nueva habitación',
      wall: 'Nueva pared',
    },
    finish: 'Terminar',
    length: 'Longitud de la última pared',
    typingTip: 'Tras cada punto, puedes escribir la longitud exacta de la pared.',
    discarded: 'Dibujo sin terminar descartado.',
    undoPoint: 'Deshacer punto',
    crossing: 'El contorno se cruza. Deshaz el último punto o arrastra una esquina.',
    lengthOutOfRange: 'Escribe una longitud entre {{min}} y {{max}}.',
    tooFewPoints: {
      freeRoom: 'Una habitación necesita al menos tres esquinas.',
      wall: 'Toca primero donde termina la pared.',
    },
  },
};
