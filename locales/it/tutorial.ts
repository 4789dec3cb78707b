import type { tutorial as en } from '../en/tutorial';

export const tutorial: typeof en = {
  titles: {
    tutorial2d: 'Tutorial 2D',
    tutorial3d: 'Tutorial 3D',
  },
  progress: '{{done}} di {{total}}',
  dismiss: 'Nascondi il tutorial',
  dismissed: 'Puoi riprendere il tutorial dalle Impostazioni.',
  showToolbar: 'Tocca prima Fine per rivedere gli strumenti.',
  finished: 'Tutti e sei completati',
  continueIn: {
    tutorial2d: 'Tocca 2D per gli altri sei passi.',
    tutorial3d: 'Tocca 3D per gli altri sei passi.',
  },
  allFinished: 'Ora puoi disegnare casa tua.',
  tasks: {
    drawRectangle: {
      title: 'Disegna una stanza rettangolare',
      hint: 'Tocca Stanza e trascina sulla griglia.',
    },
    drawFreeShape: {
      title: 'Disegna una stanza libera',
      hint: 'Tocca Libera, ogni angolo e di nuovo il primo.',
    },
    typeLength: {
      title: 'Scrivi la lunghezza di un muro',
      hint: 'Tocca un muro e scrivi la tua misura.',
    },
    addOpening: {
      title: 'Aggiungi una porta o finestra',
      hint: 'Tocca Apertura, scegli una porta e tocca un muro.',
    },
    addFurniture: {
      title: 'Aggiungi un arredo',
      hint: 'Tocca Arredi e scegline uno.',
    },
    transformFurniture: {
      title: 'Ruotalo o ridimensionalo',
      hint: 'Scegli un arredo e trascina una maniglia.',
    },
    orbit: {
      title: 'Ruota il plastico',
      hint: 'Trascina un dito sulla casa.',
    },
    hideWalls: {
      title: 'Nascondi i muri',
      hint: 'Tocca il pulsante indicato per vedere tutto.',
    },
    changeMaterial: {
      title: 'Cambia un materiale',
      hint: 'Tocca un pavimento o un muro e scegli un campione.',
    },
    walk: {
      title: 'Fai due passi',
      hint: 'Passa alla visita e spingi il joystick.',
    },
    lookAround: {
      title: 'Guardati intorno',
      hint: 'Durante la visita, trascina fuori dal joystick.',
    },
    passDoor: {
      title: 'Attraversa una porta',
      hint: 'Cammina verso una porta e prosegui.',
    },
  },
};
