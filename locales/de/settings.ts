import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Einstellungen',
  language: 'Sprache',
  systemLanguage: 'System',
  units: 'Einheiten',
  metres: 'Meter',
  metresDetail: 'Zwischen den Wandinnenseiten gemessen',
  tutorial: 'Tutorial',
  resumeTutorial: 'Tutorial fortsetzen',
  resetTutorial: 'Tutorial zurücksetzen',
  tutorialWasReset: 'Das Tutorial wurde zurückgesetzt.',
  nothingToReset: 'Noch keine Aufgabe ist abgehakt.',
  about: 'Über die App',
  diagnostics: 'Anonyme Diagnose',
  diagnosticsDetail: 'Zählt Starts und Fehler. Keine Kennung, nichts aus deinem Plan.',
  privacy: 'Datenschutz',
  privacyStatement:
    'Dein Plan und deine Stimme bleiben auf diesem Gerät. Es gibt kein Konto, kein Tracking und kein Cloud-Backup. Sichere wichtige Pläne daher als Kopie.',
  version: 'Version {{version}}',
  licenses: 'Open-Source-Lizenzen',
};
