import type { EntryDefinitions } from '../types';

export const lighting = {
  'floor-lamp': { model: 'floorLamp', size: [0.42, 0.42, 1.6], color: 'linen' },
  'floor-lamp-tripod': { model: 'floorLampTripod', size: [0.6, 0.6, 1.5], color: 'ochre' },
  'floor-lamp-arc': { model: 'floorLampArc', size: [0.42, 1.5, 2.05], color: 'steel', group: 'rug' },
  'table-lamp': { model: 'tableLamp', size: [0.28, 0.28, 0.45], color: 'clay', mount: 'surface' },
  'desk-lamp': { model: 'deskLamp', size: [0.18, 0.38, 0.48], color: 'blue', mount: 'surface' },
  'pendant-dome': { model: 'pendantDome', size: [0.42, 0.42, 0.75], color: 'sage', mount: 'ceiling' },
  'pendant-globe': { model: 'pendantGlobe', size: [0.42, 0.42, 0.6], color: 'linen', mount: 'ceiling' },
  'pendant-linear': { model: 'pendantLinear', size: [1.1, 0.22, 0.8], color: 'charcoal', mount: 'ceiling' },
  chandelier: { model: 'chandelier', size: [0.75, 0.75, 0.65], color: 'ochre', mount: 'ceiling' },
  'ceiling-light': { model: 'ceilingLight', size: [0.36, 0.36, 0.2], color: 'white', mount: 'ceiling' },
  'spotlight-track': { model: 'spotlightTrack', size: [1, 0.12, 0.18], color: 'charcoal', mount: 'ceiling' },
  'ceiling-fan': { model: 'ceilingFan', size: [1.2, 1.2, 0.38], color: 'tabletop', mount: 'ceiling' },
  'wall-light': {
    model: 'wallLight',
    size: [0.2, 0.22, 0.3],
    color: 'ochre',
    mount: 'wall',
    elevation: 1.65,
  },
  'garden-light': { model: 'bollardLight', size: [0.16, 0.16, 0.8], color: 'charcoal' },
} satisfies EntryDefinitions;
