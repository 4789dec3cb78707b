import type { viewer as en } from '../en/viewer';

export const viewer: typeof en = {
  loading: 'Costruzione della tua casa…',
  backToPlan: 'Torna alla pianta',
  hideWalls: 'Senza pareti',
  fitView: 'Inquadra',
  outside: 'Esterno',
  joystick: 'Levetta per camminare',
  minimap: 'Mappa. La tua posizione: {{room}}',
  modes: {
    dollhouse: 'Plastico',
    walk: 'Visita',
  },
  stage: {
    dollhouse: 'Vista 3D dall’alto',
    walk: 'Vista 3D ad altezza degli occhi',
  },
  actions: {
    stepForward: 'Vai avanti',
    stepBack: 'Vai indietro',
    turnLeft: 'Gira a sinistra',
    turnRight: 'Gira a destra',
    chooseMaterials: 'Materiali: {{room}}',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
  },
  floors: {
    title: 'Cambia piano',
    all: 'Tutta la casa',
    onlyOne: 'Questa pianta ha un solo piano. Puoi aggiungerne altri in 2D.',
  },
  materials: {
    title: 'Materiali',
    mixed: 'Più materiali',
    map: 'Mappa. Scegli una stanza per cambiarne i materiali',
    noRoom: 'Questo piano non ha ancora stanze. Tocca una parete per cambiarne il materiale.',
    nothingToUndo: 'Non c’è nulla da annullare.',
    scopes: {
      floor: 'Pavimento',
      wall: 'Parete',
      allWalls: 'Pareti',
    },
  },
  empty: {
    title: 'Questo piano è ancora vuoto',
    message: 'Disegna una stanza, poi torna a visitarla.',
    action: 'Disegna una stanza',
  },
  unsupported: {
    title: 'Il 3D non è disponibile su questo dispositivo',
    message:
      'La sua grafica è troppo datata per la vista 3D. Puoi comunque disegnare, arredare ed esportare in 2D.',
  },
  failed: {
    title: 'Impossibile avviare la vista 3D',
    message: 'La tua pianta è intatta. Chiudi altre app e riprova.',
  },
};
