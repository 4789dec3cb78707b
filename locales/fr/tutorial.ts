import type { tutorial as en } from '../en/tutorial';

export const tutorial: typeof en = {
  titles: {
    tutorial2d: 'Tutoriel 2D',
    tutorial3d: 'Tutoriel 3D',
  },
  progress: '{{done}} sur {{total}}',
  dismiss: 'Masquer le tutoriel',
  dismissed: 'Vous pouvez reprendre le tutoriel dans les Réglages.',
  showToolbar: 'Touchez d’abord OK pour revoir les outils.',
  finished: 'Les six étapes sont faites',
  continueIn: {
    tutorial2d: 'Touchez 2D pour les six autres étapes.',
    tutorial3d: 'Touchez 3D pour les six autres étapes.',
  },
  allFinished: 'À vous de dessiner votre logement.',
  tasks: {
    drawRectangle: {
      title: 'Dessiner une pièce rectangulaire',
      hint: 'Touchez Pièce, puis glissez sur la grille.',
    },
    drawFreeShape: {
      title: 'Dessiner une pièce libre',
      hint: 'Touchez Libre, chaque angle, puis le premier.',
    },
    typeLength: {
      title: 'Saisir la longueur d’un mur',
      hint: 'Touchez un mur et saisissez votre mesure.',
    },
    addOpening: {
      title: 'Ajouter une porte ou une fenêtre',
      hint: 'Touchez Ouverture, une porte, puis un mur.',
    },
    addFurniture: {
      title: 'Ajouter un meuble',
      hint: 'Touchez Meubles et faites votre choix.',
    },
    transformFurniture: {
      title: 'Le tourner ou le redimensionner',
      hint: 'Touchez un meuble et tirez une de ses poignées.',
    },
    orbit: {
      title: 'Faire tourner la maquette',
      hint: 'Glissez un doigt sur le logement.',
    },
    hideWalls: {
      title: 'Masquer les murs',
      hint: 'Touchez le bouton indiqué pour tout voir.',
    },
    changeMaterial: {
      title: 'Changer un matériau',
      hint: 'Touchez un sol ou un mur, puis un échantillon.',
    },
    walk: {
      title: 'Se promener',
      hint: 'Passez en visite et poussez le joystick.',
    },
    lookAround: {
      title: 'Regarder autour de soi',
      hint: 'En visite, glissez ailleurs que sur le joystick.',
    },
    passDoor: {
      title: 'Passer une porte',
      hint: 'Avancez vers une porte et continuez.',
    },
  },
};
