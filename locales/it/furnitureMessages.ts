import type { furnitureMessages as en } from '../en/furnitureMessages';

export const furnitureMessages: typeof en = {
  errors: {
    furnitureDoesNotFit: 'Mancherebbero {{shortfall}}: servono {{needed}} e la stanza ne ha {{available}}.',
    furnitureNotFound: 'Questo arredo non è più nella pianta.',
    furnitureSizeOutOfRange: 'Inserisci una misura tra {{min}} e {{max}}.',
    furnitureAngleInvalid: 'Inserisci un angolo in gradi, ad esempio 90.',
    furnitureElevationOutOfRange: 'Inserisci un’altezza da terra tra 0 e {{max}}.',
    furnitureClearanceOutOfRange: 'C’è spazio per una distanza tra 0 e {{max}}.',
    furnitureTooFarFromOrigin: 'Gli arredi devono restare entro {{max}} dal centro della pianta.',
    furnitureLimitReached:
      'Un piano contiene al massimo {{count}} arredi. Eliminane uno per aggiungerne un altro.',
  },
  notices: {
    furnitureLeftRecess: 'Alla nicchia mancano {{shortfall}}, quindi l’arredo è stato spostato fuori.',
    furnitureMarkedAsNotFitting: 'Un arredo non ci sta: alla stanza mancano {{shortfall}}.',
  },
};
