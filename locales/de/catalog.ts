import type { catalog as en } from '../en/catalog';

export const catalog: typeof en = {
  title: 'Möbel',
  search: 'Möbel suchen',
  searchPlaceholder: 'In {{total}} Möbeln suchen',
  clearSearch: 'Suche löschen',
  categories: 'Kategorien',
  all: 'Alle',
  recent: 'Zuletzt verwendet',
  allPieces: 'Alle Möbel',
  addAgain: 'Erneut hinzufügen: {{name}}',
  noResults: 'Keine Treffer für „{{query}}“',
  noResultsHint:
    'Versuche ein einfacheres Wort wie „Tisch“ oder nimm ein ähnliches Möbelstück: Die Maße kannst du immer ändern.',
  showAll: 'Alle Möbel anzeigen',
  searchByVoice: 'Per Sprache suchen',
  stopListening: 'Zuhören beenden',
  listening: 'Sprich jetzt…',
  allowMicrophone: 'Erlauben',
  voice: {
    listening: 'Sag einen Namen wie „Doppelbett“. Deine Stimme bleibt auf diesem Gerät.',
    silence: 'Es war nichts zu hören. Tippe auf das Mikrofon und versuche es noch einmal.',
    denied: 'Das Mikrofon ist für diese App aus. Gib zum Suchen einen Namen ein.',
    unavailable:
      'Dieses Gerät erkennt Deutsch nicht offline. Prüfe die Einstellungen zur Spracheingabe oder gib einen Namen ein.',
    failed: 'Das Mikrofon war nicht verfügbar. Versuche es noch einmal oder gib einen Namen ein.',
  },
};
