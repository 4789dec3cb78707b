import type { catalog as en } from '../en/catalog';

export const catalog: typeof en = {
  title: 'Arredi',
  search: 'Cerca arredi',
  searchPlaceholder: 'Cerca tra {{total}} arredi',
  clearSearch: 'Cancella ricerca',
  categories: 'Categorie',
  all: 'Tutti',
  recent: 'Recenti',
  allPieces: 'Tutti gli arredi',
  addAgain: 'Aggiungi di nuovo: {{name}}',
  noResults: 'Nessun risultato per «{{query}}»',
  noResultsHint:
    'Prova una parola più semplice, come «tavolo», o scegli un arredo simile: puoi ridimensionarli tutti.',
  showAll: 'Mostra tutti gli arredi',
  searchByVoice: 'Cerca con la voce',
  stopListening: 'Interrompi l’ascolto',
  listening: 'In ascolto…',
  allowMicrophone: 'Consenti',
  voice: {
    listening: 'Di’ un nome, come «letto singolo». La tua voce resta su questo dispositivo.',
    silence: 'Non si è sentito nulla. Tocca il microfono per riprovare.',
    denied: 'Il microfono è disattivato per questa app. Scrivi un nome per cercare.',
    unavailable:
      'Questo dispositivo non riconosce l’italiano offline. Controlla le impostazioni di dettatura o scrivi un nome.',
    failed: 'Impossibile usare il microfono. Riprova o scrivi un nome.',
  },
};
