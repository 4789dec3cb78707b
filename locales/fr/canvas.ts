import type { canvas as en } from '../en/canvas';

export const canvas: typeof en = {
  label_one: 'Plan de {{count}} pièce',
  label_other: 'Plan de {{count}} pièces',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  fit: 'Ajuster le plan à l’écran',
  empty: {
    title: 'Dessinez votre première pièce',
    message: 'Esquissez-la d’un doigt, puis saisissez les longueurs mesurées.',
    action: 'Dessiner une pièce',
  },
  hints: {
    rectangle: 'Glissez d’un angle à l’angle opposé',
    adjacentRectangle: 'Glissez depuis un mur pour accoler une pièce',
    firstCorner: 'Touchez le premier angle de la pièce',
    nextCorner: 'Touchez l’angle suivant',
    closeRoom: 'Angle suivant, ou le premier pour fermer',
    wallStart: 'Tracez un mur, ou touchez son point de départ',
    wallEnd: 'Touchez l’extrémité du mur',
    opening: 'Touchez un mur pour la placer',
    openingWithoutWall: 'Dessinez d’abord une pièce',
  },
  draft: {
    titles: {
      freeRoom: 'Nouvelle pièce',
      wall: 'Nouveau mur',
    },
    finish: 'Terminer',
    length: 'Longueur du dernier mur',
    typingTip: 'Après chaque point, vous pouvez saisir la longueur exacte du mur.',
    discarded: 'Tracé inachevé abandonné.',
    undoPoint: 'Annuler le point',
    crossing: 'Le contour se croise. Annulez le dernier point ou déplacez un angle.',
    lengthOutOfRange: 'Saisissez une longueur de {{min}} à {{max}}.',
    tooFewPoints: {
      freeRoom: 'Une pièce a au moins trois angles.',
      wall: 'Touchez d’abord l’extrémité du mur.',
    },
  },
};
