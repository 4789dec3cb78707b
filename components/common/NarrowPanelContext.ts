import { createContext } from 'react';

/** True in a panel so narrow that its buttons and header leave out their icons to keep their text whole. */
export const NarrowPanelContext = createContext(false);
