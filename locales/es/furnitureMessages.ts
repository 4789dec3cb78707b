import type { furnitureMessages as en } from '../en/furnitureMessages';

export const furnitureMessages: typeof en = {
  errors: {
    furnitureDoesNotFit:
      'No cabría por {{shortfall}}: necesita {{needed}} y la habitación tiene {{available}}.',
    furnitureNotFound: 'Este mueble ya no está en el plano.',
    furnitureSizeOutOfRange: 'Escribe una medida entre {{min}} y {{max}}.',
    furnitureAngleInvalid: 'Escribe un ángulo en grados, por ejemplo 90.',
    furnitureElevationOutOfRange: 'Escribe una altura desde el suelo entre 0 y {{max}}.',
    furnitureClearanceOutOfRange: 'Hay espacio para una distancia entre 0 y {{max}}.',
    furnitureTooFarFromOrigin: 'Los muebles deben quedar a menos de {{max}} del centro del plano.',
    furnitureLimitReached: 'Una planta admite como máximo {{count}} muebles. Elimina uno para añadir otro.',
  },
  notices: {
    furnitureLeftRecess: 'Al hueco le faltan {{shortfall}}, así que el mueble ha salido de él.',
    furnitureMarkedAsNotFitting: 'Un mueble no cabe: a la habitación le faltan {{shortfall}}.',
  },
};
