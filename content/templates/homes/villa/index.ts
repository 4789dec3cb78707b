import type { HomeDefinition } from '../../builder/definitions';
import { firstFloor } from './firstFloor';
import { groundFloor } from './groundFloor';

export const villa: HomeDefinition = {
  id: 'villa',
  names: { en: 'Pool villa', fr: 'Villa', de: 'Villa', es: 'Villa', it: 'Villa', pt: 'Moradia' },
  descriptions: {
    en: 'A white three-bedroom villa whose living room slides open to a pergola and a pool.',
    fr: 'Une villa blanche de trois chambres, dont le séjour s’ouvre sur une pergola et une piscine.',
    de: 'Eine weiße Villa mit drei Schlafzimmern, deren Wohnraum sich zu Pergola und Pool öffnet.',
    es: 'Una villa blanca de tres dormitorios, con el salón abierto a la pérgola y la piscina.',
    it: 'Una villa bianca con tre camere, il cui soggiorno si apre su pergola e piscina.',
    pt: 'Uma moradia branca de três quartos, com a sala aberta para a pérgula e a piscina.',
  },
  area: 146,
  floors: [groundFloor, firstFloor],
};
