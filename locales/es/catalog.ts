import type { catalog as en } from '../en/catalog';

export const catalog: typeof en = {
  title: 'Muebles',
  search: 'Buscar muebles',
  searchPlaceholder: 'Buscar en {{total}} muebles',
  clearSearch: 'Borrar búsqueda',
  categories: 'Categorías',
  all: 'Todo',
  recent: 'Recientes',
  allPieces: 'Todos los muebles',
  addAgain: 'Añadir de nuevo: {{name}}',
  noResults: 'Sin resultados para «{{query}}»',
  noResultsHint:
    'Prueba con una palabra más sencilla, como «mesa», o elige un mueble parecido: puedes cambiar las medidas de todos.',
  showAll: 'Ver todos los muebles',
  searchByVoice: 'Buscar por voz',
  stopListening: 'Dejar de escuchar',
  listening: 'Escuchando…',
  allowMicrophone: 'Permitir',
  voice: {
    listening: 'Di un nombre, como «cama doble». Tu voz no sale de este dispositivo.',
    silence: 'No se ha oído nada. Toca el micrófono para volver a intentarlo.',
    denied: 'El micrófono está desactivado para esta app. Escribe un nombre para buscar.',
    unavailable:
      'Este dispositivo no reconoce el español sin conexión. Revisa sus ajustes de dictado o escribe un nombre.',
    failed: 'No se ha podido usar el micrófono. Vuelve a intentarlo o escribe un nombre.',
  },
};
