import { JOINERY_COLORS } from './colors';
import type { JoineryStyle } from './types';

const PLAIN_OPENING_DEFAULTS: Omit<JoineryStyle, 'id' | 'names'> = {
  kind: 'opening',
  defaultWidth: 1,
  defaultHeight: 2.1,
  sillHeight: 0,
  swingLeafCount: 0,
  operation: 'none',
  panelCount: 0,
  infill: 'flush',
  paneColumnCount: 1,
  paneRowCount: 1,
  isArched: false,
  trim: 'none',
  frameColor: JOINERY_COLORS.white,
  panelColor: JOINERY_COLORS.white,
};

export const PLAIN_OPENING_STYLES: JoineryStyle[] = [
  {
    ...PLAIN_OPENING_DEFAULTS,
    id: 'opening-plain',
    names: {
      en: 'Plain opening',
      fr: 'Ouverture simple',
      de: 'Durchgang',
      es: 'Hueco de paso',
      it: 'Apertura semplice',
      pt: 'Vão simples',
    },
  },
  {
    ...PLAIN_OPENING_DEFAULTS,
    id: 'opening-cased',
    names: {
      en: 'Framed opening',
      fr: 'Ouverture encadrée',
      de: 'Durchgang mit Zarge',
      es: 'Hueco con marco',
      it: 'Apertura con cornice',
      pt: 'Vão com aro',
    },
    defaultWidth: 1.5,
    trim: 'casing',
    frameColor: JOINERY_COLORS.oak,
    panelColor: JOINERY_COLORS.oak,
  },
  {
    ...PLAIN_OPENING_DEFAULTS,
    id: 'opening-arch',
    names: { en: 'Archway', fr: 'Arche', de: 'Rundbogen', es: 'Arco', it: 'Arco', pt: 'Arco' },
    defaultWidth: 1.2,
    defaultHeight: 2.2,
    isArched: true,
  },
  {
    ...PLAIN_OPENING_DEFAULTS,
    id: 'opening-hatch',
    names: {
      en: 'Serving hatch',
      fr: 'Passe-plat',
      de: 'Durchreiche',
      es: 'Pasaplatos',
      it: 'Passavivande',
      pt: 'Passa-pratos',
    },
    defaultWidth: 1.2,
    defaultHeight: 0.9,
    sillHeight: 1.05,
    trim: 'counter',
    frameColor: JOINERY_COLORS.oak,
    panelColor: JOINERY_COLORS.oak,
  },
];
