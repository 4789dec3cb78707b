import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Ajustes',
  language: 'Idioma',
  systemLanguage: 'Sistema',
  units: 'Unidades',
  metres: 'Metros',
  metresDetail: 'Medidos entre las caras interiores de las paredes',
  tutorial: 'Tutorial',
  resumeTutorial: 'Reanudar el tutorial',
  resetTutorial: 'Reiniciar el tutorial',
  tutorialWasReset: 'El tutorial se ha reiniciado.',
  nothingToReset: 'Aún no hay tareas marcadas.',
  about: 'Acerca de',
  diagnostics: 'Diagnóstico anónimo',
  diagnosticsDetail: 'Cuenta inicios y errores. Sin identificador ni datos de tu plano.',
  privacy: 'Privacidad',
  privacyStatement:
    'Tu plano y tu voz se quedan en este teléfono. No hay cuenta, rastreo ni copia en la nube, así que guarda una copia de los planos importantes.',
  version: 'Versión {{version}}',
  licenses: 'Licencias de código abierto',
};
