import type { furnitureMessages as en } from '../en/furnitureMessages';

export const furnitureMessages: typeof en = {
  errors: {
    furnitureDoesNotFit: 'Das wäre {{shortfall}} zu groß: Nötig sind {{needed}}, der Raum hat {{available}}.',
    furnitureNotFound: 'Dieses Möbelstück ist nicht mehr im Plan.',
    furnitureSizeOutOfRange: 'Gib ein Maß von {{min}} bis {{max}} ein.',
    furnitureAngleInvalid: 'Gib einen Winkel in Grad ein, zum Beispiel 90.',
    furnitureElevationOutOfRange: 'Gib eine Höhe über dem Boden von 0 bis {{max}} ein.',
    furnitureClearanceOutOfRange: 'Der Platz reicht für einen Abstand von 0 bis {{max}}.',
    furnitureTooFarFromOrigin: 'Möbel dürfen höchstens {{max}} von der Planmitte entfernt stehen.',
    furnitureLimitReached:
      'Eine Etage fasst höchstens {{count}} Möbelstücke. Lösche eines, um ein neues hinzuzufügen.',
  },
  notices: {
    furnitureLeftRecess:
      'Die Nische ist {{shortfall}} zu schmal, darum steht das Möbelstück jetzt außerhalb.',
    furnitureMarkedAsNotFitting: 'Ein Möbelstück passt nicht: Der Raum ist {{shortfall}} zu klein.',
  },
};
