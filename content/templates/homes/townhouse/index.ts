import type { HomeDefinition } from '../../builder/definitions';
import { firstFloor } from './firstFloor';
import { groundFloor } from './groundFloor';
import { secondFloor } from './secondFloor';

export const townhouse: HomeDefinition = {
  id: 'townhouse',
  names: {
    en: 'Townhouse',
    fr: 'Maison de ville',
    de: 'Stadthaus',
    es: 'Adosado',
    it: 'Casa a schiera',
    pt: 'Casa em banda',
  },
  descriptions: {
    en: 'Three narrow brick storeys around one staircase, topped by a studio and a roof terrace.',
    fr: 'Trois niveaux en brique autour d’un escalier, couronnés d’un atelier et d’un toit-terrasse.',
    de: 'Drei schmale Backsteinetagen um eine Treppe, ganz oben Atelier und Dachterrasse.',
    es: 'Tres plantas de ladrillo en torno a una escalera, con un estudio y una azotea arriba.',
    it: 'Tre piani in mattoni attorno a una scala, con uno studio e una terrazza sul tetto.',
    pt: 'Três pisos de tijolo em redor de uma escada, com um ateliê e um terraço no topo.',
  },
  area: 125,
  floors: [groundFloor, firstFloor, secondFloor],
};
