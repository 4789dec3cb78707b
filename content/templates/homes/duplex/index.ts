import type { HomeDefinition } from '../../builder/definitions';
import { firstFloor } from './firstFloor';
import { groundFloor } from './groundFloor';

export const duplex: HomeDefinition = {
  id: 'duplex',
  names: { en: 'Duplex', fr: 'Duplex', de: 'Maisonette', es: 'Dúplex', it: 'Duplex', pt: 'Duplex' },
  descriptions: {
    en: 'Two levels in teal and mustard, joined by an open staircase in the living room.',
    fr: 'Deux niveaux bleu canard et moutarde, reliés par un escalier ouvert sur le séjour.',
    de: 'Zwei Ebenen in Petrol und Senfgelb, verbunden durch eine offene Treppe im Wohnraum.',
    es: 'Dos niveles en azul petróleo y mostaza, unidos por una escalera abierta al salón.',
    it: 'Due livelli in ottanio e senape, uniti da una scala a giorno nel soggiorno.',
    pt: 'Dois pisos em azul-petróleo e mostarda, ligados por uma escada aberta para a sala.',
  },
  area: 85,
  floors: [groundFloor, firstFloor],
};
