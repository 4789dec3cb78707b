import type { viewer as en } from '../en/viewer';

export const viewer: typeof en = {
  loading: 'Construction de votre logement…',
  backToPlan: 'Revenir au plan',
  hideWalls: 'Sans murs',
  fitView: 'Recadrer',
  outside: 'Extérieur',
  joystick: 'Manette de déplacement',
  minimap: 'Plan. Votre position : {{room}}',
  modes: {
    dollhouse: 'Maquette',
    walk: 'Visite',
  },
  stage: {
    dollhouse: 'Vue 3D de dessus',
    walk: 'Vue 3D à hauteur des yeux',
  },
  actions: {
    stepForward: 'Avancer',
    stepBack: 'Reculer',
    turnLeft: 'Tourner à gauche',
    turnRight: 'Tourner à droite',
    chooseMaterials: 'Matériaux : {{room}}',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
  },
  floors: {
    title: 'Changer d’étage',
    all: 'Toute la maison',
    onlyOne: 'Ce plan n’a qu’un étage. Vous pouvez en ajouter en 2D.',
  },
  materials: {
    title: 'Matériaux',
    mixed: 'Plusieurs matériaux',
    map: 'Plan. Choisissez une pièce pour changer ses matériaux',
    noRoom: 'Cet étage n’a pas encore de pièce. Touchez un mur pour changer son matériau.',
    nothingToUndo: 'Il n’y a rien à annuler.',
    scopes: {
      floor: 'Sol',
      wall: 'Ce mur',
      allWalls: 'Tous les murs',
    },
  },
  empty: {
    title: 'Cet étage est encore vide',
    message: 'Dessinez une pièce, puis revenez la visiter.',
    action: 'Dessiner une pièce',
  },
  unsupported: {
    title: 'La 3D n’est pas disponible sur cet appareil',
    message:
      'Sa puce graphique est trop ancienne pour la vue 3D. Vous pouvez toujours dessiner, meubler et exporter en 2D.',
  },
  failed: {
    title: 'La vue 3D n’a pas pu démarrer',
    message: 'Votre plan est intact. Fermez d’autres applications et réessayez.',
  },
};
