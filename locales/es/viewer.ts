import type { viewer as en } from '../en/viewer';

export const viewer: typeof en = {
  loading: 'Construyendo tu casa…',
  backToPlan: 'Volver al plano',
  hideWalls: 'Sin paredes',
  fitView: 'Encuadrar',
  outside: 'Exterior',
  joystick: 'Palanca para caminar',
  minimap: 'Mapa. Tu posición: {{room}}',
  modes: {
    dollhouse: 'Maqueta',
    walk: 'Paseo',
  },
  stage: {
    dollhouse: 'Vista 3D desde arriba',
    walk: 'Vista 3D a la altura de los ojos',
  },
  actions: {
    stepForward: 'Avanzar',
    stepBack: 'Retroceder',
    turnLeft: 'Girar a la izquierda',
    turnRight: 'Girar a la derecha',
    chooseMaterials: 'Materiales: {{room}}',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  floors: {
    title: 'Cambiar de planta',
    all: 'Toda la casa',
    onlyOne: 'Este plano tiene una planta. Puedes añadir más en 2D.',
  },
  materials: {
    title: 'Materiales',
    mixed: 'Varios materiales',
    map: 'Mapa. Elige una estancia para cambiar sus materiales',
    noRoom: 'Esta planta aún no tiene estancias. Toca una pared para cambiar su material.',
    nothingToUndo: 'No hay nada que deshacer.',
    scopes: {
      floor: 'Suelo',
      wall: 'Pared',
      allWalls: 'Paredes',
    },
  },
  empty: {
    title: 'Esta planta aún está vacía',
    message: 'Dibuja una estancia y vuelve para recorrerla.',
    action: 'Dibujar una estancia',
  },
  unsupported: {
    title: 'El 3D no está disponible en este dispositivo',
    message:
      'Sus gráficos son demasiado antiguos para la vista 3D. Puedes seguir dibujando, amueblando y exportando en 2D.',
  },
  failed: {
    title: 'No se pudo iniciar la vista 3D',
    message: 'Tu plano no ha cambiado. Cierra otras apps e inténtalo de nuevo.',
  },
};
