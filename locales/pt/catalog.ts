import type { catalog as en } from '../en/catalog';

export const catalog: typeof en = {
  title: 'Móveis',
  search: 'Procurar móveis',
  searchPlaceholder: 'Procurar em {{total}} móveis',
  clearSearch: 'Limpar pesquisa',
  categories: 'Categorias',
  all: 'Tudo',
  recent: 'Recentes',
  allPieces: 'Todos os móveis',
  addAgain: 'Adicionar de novo: {{name}}',
  noResults: 'Sem resultados para «{{query}}»',
  noResultsHint:
    'Experimente uma palavra mais simples, como «mesa», ou escolha um móvel parecido: pode mudar as medidas de todos.',
  showAll: 'Ver todos os móveis',
  searchByVoice: 'Procurar por voz',
  stopListening: 'Parar de ouvir',
  listening: 'A ouvir…',
  allowMicrophone: 'Permitir',
  voice: {
    listening: 'Diga um nome, como «cama de casal». A sua voz fica neste dispositivo.',
    silence: 'Não se ouviu nada. Toque no microfone para tentar de novo.',
    denied: 'O microfone está desativado para esta app. Escreva um nome para procurar.',
    unavailable:
      'Este dispositivo não reconhece português offline. Verifique as definições de ditado ou escreva um nome.',
    failed: 'Não foi possível usar o microfone. Tente de novo ou escreva um nome.',
  },
};
