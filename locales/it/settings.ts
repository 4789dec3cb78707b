import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Impostazioni',
  language: 'Lingua',
  systemLanguage: 'Sistema',
  units: 'Unità',
  metres: 'Metri',
  metresDetail: 'Misurati tra i lati interni dei muri',
  tutorial: 'Tutorial',
  resumeTutorial: 'Riprendi il tutorial',
  resetTutorial: 'Azzera il tutorial',
  tutorialWasReset: 'Il tutorial è stato azzerato.',
  nothingToReset: 'Nessun passo è ancora completato.',
  about: 'Informazioni',
  diagnostics: 'Diagnostica anonima',
  diagnosticsDetail: 'Conta avvii ed errori. Nessun identificativo, nulla della tua pianta.',
  privacy: 'Privacy',
  privacyStatement:
    'La tua pianta e la tua voce restano su questo telefono. Niente account, tracciamento o backup nel cloud: salva una copia delle piante importanti.',
  version: 'Versione {{version}}',
  licenses: 'Licenze open source',
};
