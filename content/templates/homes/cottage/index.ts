import type { HomeDefinition } from '../../builder/definitions';
import { firstFloor } from './firstFloor';
import { groundFloor } from './groundFloor';

export const cottage: HomeDefinition = {
  id: 'cottage',
  names: {
    en: 'Cottage',
    fr: 'Cottage',
    de: 'Landhaus',
    es: 'Casa de campo',
    it: 'Casale',
    pt: 'Casa de campo',
  },
  descriptions: {
    en: 'A stone house with a fireside lounge, a farmhouse kitchen and a fenced garden.',
    fr: 'Une maison en pierre avec un salon au coin du feu, une cuisine de campagne et un jardin clos.',
    de: 'Ein Steinhaus mit Kaminzimmer, Landhausküche und eingezäuntem Garten.',
    es: 'Una casa de piedra con salón con chimenea, cocina rústica y jardín vallado.',
    it: 'Una casa in pietra con salotto con camino, cucina rustica e giardino recintato.',
    pt: 'Uma casa de pedra com sala com lareira, cozinha rústica e jardim vedado.',
  },
  area: 96,
  floors: [groundFloor, firstFloor],
};
