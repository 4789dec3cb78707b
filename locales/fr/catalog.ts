import type { catalog as en } from '../en/catalog';

export const catalog: typeof en = {
  title: 'Meubles',
  search: 'Rechercher un meuble',
  searchPlaceholder: 'Chercher ({{total}} meubles)',
  clearSearch: 'Effacer la recherche',
  categories: 'Catégories',
  all: 'Tout',
  recent: 'Récents',
  allPieces: 'Tous les meubles',
  addAgain: 'Ajouter à nouveau : {{name}}',
  noResults: 'Aucun résultat pour « {{query}} »',
  noResultsHint:
    'Essayez un mot plus simple, comme « table », ou choisissez un meuble proche : tous se redimensionnent.',
  showAll: 'Voir tous les meubles',
  searchByVoice: 'Recherche vocale',
  stopListening: 'Arrêter l’écoute',
  listening: 'À l’écoute…',
  allowMicrophone: 'Autoriser',
  voice: {
    listening: 'Dites un nom, comme « lit double ». Votre voix reste sur cet appareil.',
    silence: 'Rien n’a été entendu. Touchez le micro pour réessayer.',
    denied: 'Le micro est désactivé pour cette app. Saisissez un nom pour chercher.',
    unavailable:
      'Cet appareil ne reconnaît pas le français hors ligne. Vérifiez ses réglages de dictée, ou saisissez un nom.',
    failed: 'Le micro n’a pas pu être utilisé. Réessayez, ou saisissez un nom.',
  },
};
