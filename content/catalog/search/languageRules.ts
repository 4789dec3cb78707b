import type { Language } from '@/constants/languages';

export type Replacement = [pattern: RegExp, replacement: string];

/** All words and patterns are in lower case, without accents. */
type LanguageRules = {
  /** Applied to the whole text before it is split into words. */
  phraseReplacements: Replacement[];
  /** Applied in order to reduce the plural and gender forms of a word to one stem. */
  suffixReplacements: Replacement[];
  /** The words for 2 to 8, which speech recognition spells out. */
  numberWords: string[];
  /** Articles, prepositions, the phrasing of a spoken request, and colours, since any entry can be tinted. */
  stopWords: string[];
  /** Where the noun that says what a thing is stands in its name: "table lamp", but "lampe de table". */
  headNounPosition: 'first' | 'last';
  /** Nouns that end compounds, in a language that writes those as one word. */
  compoundHeads: string[];
};

function splitWords(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(' '));
}

const IBERIAN_ENDING: Replacement = [/[aeo]?s?$/, ''];

export const RULES_BY_LANGUAGE: Record<Language, LanguageRules> = {
  en: {
    phraseReplacements: [[/'[sdm]\b/g, '']],
    suffixReplacements: [
      [/lves$/, 'lf'],
      [/ies$/, 'y'],
      [/e?s?$/, ''],
    ],
    numberWords: splitWords('two three four five six seven eight'),
    stopWords: splitWords(
      'a an the some my our for of with and in on to',
      'i we me am want need would like looking look find show add search put please new',
      'white black grey gray brown beige red blue green yellow pink',
    ),
    headNounPosition: 'last',
    compoundHeads: [],
  },
  fr: {
    phraseReplacements: [
      [/\b[dlj]'/g, ''],
      [/\bune (?=place|personne)/g, '1 '],
      [/\bs'il (vous|te) plait/g, ''],
    ],
    suffixReplacements: [[/e*[sx]?$/, '']],
    numberWords: splitWords('deux trois quatre cinq six sept huit'),
    stopWords: splitWords(
      'un une le la les des du de a au aux en et pour avec sur mon ma mes',
      'je moi veux voudrais aimerais cherche chercher ajoute ajouter montre trouve',
      'blanc blanche noir noire gris grise marron beige rouge bleu bleue vert jaune rose',
    ),
    headNounPosition: 'first',
    compoundHeads: [],
  },
  de: {
    // "Kuehlschrank" is the spelling of "Kühlschrank" without umlauts.
    phraseReplacements: [[/([aou])e/g, '$1']],
    suffixReplacements: [[/(ern|en|er|es|em|e|s)$/, '']],
    numberWords: splitWords('zwei drei vier funf sechs sieben acht'),
    stopWords: splitWords(
      'ein eine einen einem der die das den dem mit fur furs und im in aus zum mein meine meinen',
      'ich mir suche brauche mochte will zeig zeige finde bitte',
      'weiss schwarz grau braun beige rot blau grun gelb rosa',
    ),
    headNounPosition: 'last',
    compoundHeads: splitWords(
      'tisch couchtisch esstisch schreibtisch waschtisch stuhl sessel hocker bank sofa couch liege bett',
      'schrank kleiderschrank unterschrank kuhlschrank regal kommode vitrine garderobe stander wagen korb',
      'eimer insel spule haube herd maschine trockner wanne badewanne dusche becken waschbecken',
      'lampe leuchte strahler ventilator heizkorper heizung teppich matte spiegel bild uhr vase pflanze',
      'palme baum schirm grill haus zelt fernseher treppe',
    ),
  },
  es: {
    phraseReplacements: [[/\buna (?=plaza|persona)/g, '1 ']],
    suffixReplacements: [IBERIAN_ENDING],
    numberWords: splitWords('dos tres cuatro cinco seis siete ocho'),
    stopWords: splitWords(
      'un una unos unas el la los las de del a al en y con para por mi',
      'quiero busco buscar necesito anade anadir muestra muestrame pon favor',
      'blanco blanca negro negra gris marron beige rojo roja azul verde amarillo amarilla rosa',
    ),
    headNounPosition: 'first',
    compoundHeads: [],
  },
  it: {
    phraseReplacements: [
      [/\b(d|l|un|dell|dall|all)'/g, ''],
      [/\buna (?=piazza)/g, '1 '],
    ],
    suffixReplacements: [[/h?i?[aeio]$/, '']],
    numberWords: splitWords('due tre quattro cinque sei sette otto'),
    stopWords: splitWords(
      'un uno una il lo la i gli le di del della dei da a ad al in e con per mio mia',
      'voglio vorrei cerco cerca aggiungi mostra mostrami trova mi serve favore',
      'bianco bianca nero nera grigio grigia marrone beige rosso rossa blu verde giallo gialla rosa',
    ),
    headNounPosition: 'first',
    compoundHeads: [],
  },
  pt: {
    phraseReplacements: [[/\bduas\b/g, '2']],
    suffixReplacements: [[/oes$/, 'ao'], [/([ae])is$/, '$1l'], [/ns$/, 'm'], IBERIAN_ENDING],
    numberWords: splitWords('dois tres quatro cinco seis sete oito'),
    stopWords: splitWords(
      'um uma uns umas o a os as de do da dos das em no na e com para por meu minha',
      'eu me quero queria procuro procurar preciso adiciona adicionar mostra favor',
      'branco branca preto preta cinzento cinza castanho bege vermelho vermelha azul verde amarelo rosa',
    ),
    headNounPosition: 'first',
    compoundHeads: [],
  },
};
