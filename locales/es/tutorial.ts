import type { tutorial as en } from '../en/tutorial';

export const tutorial: typeof en = {
  titles: {
    tutorial2d: 'Tutorial 2D',
    tutorial3d: 'Tutorial 3D',
  },
  progress: '{{done}} de {{total}}',
  dismiss: 'Ocultar el tutorial',
  dismissed: 'Puedes reanudar el tutorial en Ajustes.',
  showToolbar: 'Toca primero Listo para ver las herramientas.',
  finished: 'Las seis hechas',
  continueIn: {
    tutorial2d: 'Toca 2D para las otras seis tareas.',
    tutorial3d: 'Toca 3D para las otras seis tareas.',
  },
  allFinished: 'Ya puedes dibujar tu propia casa.',
  tasks: {
    drawRectangle: {
      title: 'Dibuja una estancia rectangular',
      hint: 'Toca Estancia y arrastra por la cuadrícula.',
    },
    drawFreeShape: {
      title: 'Dibuja una estancia libre',
      hint: 'Toca Libre, cada esquina y de nuevo la primera.',
    },
    typeLength: {
      title: 'Escribe la longitud de una pared',
      hint: 'Toca una pared y escribe tu medida.',
    },
    addOpening: {
      title: 'Añade una puerta o ventana',
      hint: 'Toca Hueco, elige una puerta y toca una pared.',
    },
    addFurniture: {
      title: 'Añade un mueble',
      hint: 'Toca Muebles y elige uno.',
    },
    transformFurniture: {
      title: 'Gíralo o cambia su tamaño',
      hint: 'Elige un mueble y arrastra un tirador.',
    },
    orbit: {
      title: 'Gira la maqueta',
      hint: 'Arrastra un dedo sobre la casa.',
    },
    hideWalls: {
      title: 'Oculta las paredes',
      hint: 'Toca el botón marcado para verlo todo.',
    },
    changeMaterial: {
      title: 'Cambia un material',
      hint: 'Toca un suelo o una pared y elige una muestra.',
    },
    walk: {
      title: 'Da un paseo',
      hint: 'Cambia al paseo y empuja el joystick.',
    },
    lookAround: {
      title: 'Mira alrededor',
      hint: 'Al pasear, arrastra fuera del joystick.',
    },
    passDoor: {
      title: 'Cruza una puerta',
      hint: 'Camina hacia una puerta y sigue.',
    },
  },
};
