import type { furnitureMessages as en } from '../en/furnitureMessages';

export const furnitureMessages: typeof en = {
  errors: {
    furnitureDoesNotFit: 'Il manquerait {{shortfall}} : il faut {{needed}} et la pièce offre {{available}}.',
    furnitureNotFound: 'Ce meuble n’est plus sur le plan.',
    furnitureSizeOutOfRange: 'Saisissez une dimension entre {{min}} et {{max}}.',
    furnitureAngleInvalid: 'Saisissez un angle en degrés, par exemple 90.',
    furnitureElevationOutOfRange: 'Saisissez une hauteur de pose entre 0 et {{max}}.',
    furnitureClearanceOutOfRange: 'Il y a la place pour une distance entre 0 et {{max}}.',
    furnitureTooFarFromOrigin: 'Les meubles doivent rester à moins de {{max}} du centre du plan.',
    furnitureLimitReached:
      'Un étage contient au plus {{count}} meubles. Supprimez-en un pour en ajouter un autre.',
  },
  notices: {
    furnitureLeftRecess: 'Il manque {{shortfall}} dans le renfoncement : le meuble en est sorti.',
    furnitureMarkedAsNotFitting: 'Un meuble ne tient pas : il manque {{shortfall}} dans la pièce.',
  },
};
