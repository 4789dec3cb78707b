import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Definições',
  language: 'Idioma',
  systemLanguage: 'Sistema',
  units: 'Unidades',
  metres: 'Metros',
  metresDetail: 'Medidos entre as faces interiores das paredes',
  tutorial: 'Tutorial',
  resumeTutorial: 'Retomar o tutorial',
  resetTutorial: 'Repor o tutorial',
  tutorialWasReset: 'O tutorial foi reposto.',
  nothingToReset: 'Ainda não há tarefas concluídas.',
  about: 'Acerca de',
  diagnostics: 'Diagnóstico anónimo',
  diagnosticsDetail: 'Conta arranques e erros. Sem identificador nem dados da sua planta.',
  privacy: 'Privacidade',
  privacyStatement:
    'A sua planta e a sua voz ficam neste telemóvel. Não há conta, rastreio nem cópia na nuvem, por isso guarde uma cópia das plantas importantes.',
  version: 'Versão {{version}}',
  licenses: 'Licenças de código aberto',
};
