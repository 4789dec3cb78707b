import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Réglages',
  language: 'Langue',
  systemLanguage: 'Système',
  units: 'Unités',
  metres: 'Mètres',
  metresDetail: 'Mesurés entre les faces intérieures des murs',
  tutorial: 'Tutoriel',
  resumeTutorial: 'Reprendre le tutoriel',
  resetTutorial: 'Réinitialiser le tutoriel',
  tutorialWasReset: 'Le tutoriel est réinitialisé.',
  nothingToReset: 'Aucune étape n’est encore cochée.',
  about: 'À propos',
  diagnostics: 'Diagnostics anonymes',
  diagnosticsDetail: 'Compte les lancements et les erreurs. Aucun identifiant, rien de votre plan.',
  privacy: 'Confidentialité',
  privacyStatement:
    'Votre plan et votre voix restent sur ce téléphone. Pas de compte, pas de suivi, pas de sauvegarde en ligne : enregistrez une copie des plans qui comptent.',
  version: 'Version {{version}}',
  licenses: 'Licences open source',
};
