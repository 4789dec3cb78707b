import type { canvas as en } from '../en/canvas';

export const canvas: typeof en = {
  label_one: 'Planta com {{count}} divisão',
  label_other: 'Planta com {{count}} divisões',
  zoomIn: 'Ampliar',
  zoomOut: 'Reduzir',
  fit: 'Ajustar a planta ao ecrã',
  empty: {
    title: 'Desenhe a primeira divisão',
    message: 'Esboce-a com um dedo e depois escreva as medidas da fita.',
    action: 'Desenhar uma divisão',
  },
  hints: {
    rectangle: 'Arraste de um canto até ao canto oposto',
    adjacentRectangle: 'Arraste de uma parede para juntar uma divisão',
    firstCorner: 'Toque no primeiro canto da divisão',
    nextCorner: 'Toque no canto seguinte',
    closeRoom: 'Toque noutro canto, ou no primeiro para fechar',
    wallStart: 'Trace uma parede ou toque onde começa',
    wallEnd: 'Toque onde a parede termina',
    opening: 'Toque numa parede para a colocar',
    openingWithoutWall: 'Desenhe primeiro uma divisão',
  },
  draft: {
    titles: {
      freeRoom: 'Nova divisão',
      wall: 'Nova parede',
    },
    finish: 'Concluir',
    length: 'Comprimento da última parede',
    typingTip: 'Depois de cada ponto, pode escrever o comprimento exato da parede.',
    discarded: 'Desenho inacabado descartado.',
    undoPoint: 'Anular ponto',
    crossing: 'O contorno cruza-se. Anule o último ponto ou arraste um canto.',
    lengthOutOfRange: 'Introduza um comprimento entre {{min}} e {{max}}.',
    tooFewPoints: {
      freeRoom: 'Uma divisão precisa de pelo menos três cantos.',
      wall: 'Toque primeiro onde a parede termina.',
    },
  },
};
