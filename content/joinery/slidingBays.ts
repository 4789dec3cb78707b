import { JOINERY_COLORS } from './colors';
import type { JoineryStyle } from './types';

const SLIDING_BAY_DEFAULTS: Omit<JoineryStyle, 'id' | 'names'> = {
  kind: 'slidingBay',
  defaultWidth: 2.2,
  defaultHeight: 2.15,
  sillHeight: 0,
  swingLeafCount: 0,
  operation: 'sliding',
  panelCount: 2,
  infill: 'glazed',
  paneColumnCount: 1,
  paneRowCount: 1,
  isArched: false,
  trim: 'none',
  frameColor: JOINERY_COLORS.anthracite,
  panelColor: JOINERY_COLORS.anthracite,
};

export const SLIDING_BAY_STYLES: JoineryStyle[] = [
  {
    ...SLIDING_BAY_DEFAULTS,
    id: 'sliding-bay-two',
    names: {
      en: 'Two-panel sliding bay',
      fr: 'Baie à deux vantaux',
      de: 'Schiebetür, zweiteilig',
      es: 'Corredera de dos hojas',
      it: 'Scorrevole a due ante',
      pt: 'Porta de correr de duas folhas',
    },
  },
  {
    ...SLIDING_BAY_DEFAULTS,
    id: 'sliding-bay-three',
    names: {
      en: 'Three-panel sliding bay',
      fr: 'Baie à trois vantaux',
      de: 'Schiebetür, dreiteilig',
      es: 'Corredera de tres hojas',
      it: 'Scorrevole a tre ante',
      pt: 'Porta de correr de três folhas',
    },
    defaultWidth: 3,
    panelCount: 3,
    frameColor: JOINERY_COLORS.white,
    panelColor: JOINERY_COLORS.white,
  },
  {
    ...SLIDING_BAY_DEFAULTS,
    id: 'sliding-bay-four',
    names: {
      en: 'Four-panel sliding bay',
      fr: 'Baie à quatre vantaux',
      de: 'Schiebetür, vierteilig',
      es: 'Corredera de cuatro hojas',
      it: 'Scorrevole a quattro ante',
      pt: 'Porta de correr de quatro folhas',
    },
    defaultWidth: 3.6,
    panelCount: 4,
    frameColor: JOINERY_COLORS.oak,
    panelColor: JOINERY_COLORS.oak,
  },
  {
    ...SLIDING_BAY_DEFAULTS,
    id: 'sliding-bay-folding',
    names: {
      en: 'Folding glass wall',
      fr: 'Baie accordéon',
      de: 'Glas-Faltwand',
      es: 'Cristalera plegable',
      it: 'Vetrata a libro',
      pt: 'Porta de vidro em harmónio',
    },
    defaultWidth: 2.8,
    operation: 'folding',
    panelCount: 4,
    frameColor: JOINERY_COLORS.black,
    panelColor: JOINERY_COLORS.black,
  },
];
