import type { EntryDefinitions } from '../types';

export const radiators = {
  'radiator-panel': {
    model: 'radiatorPanel',
    size: [1, 0.1, 0.6],
    color: 'white',
    mount: 'wall',
    elevation: 0.15,
  },
  'radiator-column': { model: 'radiatorColumn', size: [0.8, 0.18, 0.72], color: 'charcoal' },
  'radiator-vertical': {
    model: 'radiatorVertical',
    size: [0.46, 0.1, 1.8],
    color: 'charcoal',
    mount: 'wall',
    elevation: 0.2,
  },
  'radiator-towel': {
    model: 'radiatorTowel',
    size: [0.5, 0.1, 1.2],
    color: 'steel',
    mount: 'wall',
    elevation: 0.5,
  },
  'radiator-electric': {
    model: 'radiatorElectric',
    size: [0.7, 0.12, 0.45],
    color: 'white',
    mount: 'wall',
    elevation: 0.2,
  },
  'wood-stove': { model: 'woodStove', size: [0.52, 0.45, 2.5], color: 'charcoal' },
  fireplace: { model: 'fireplace', size: [1.3, 0.4, 1.12], color: 'linen' },
  boiler: { model: 'boiler', size: [0.44, 0.34, 0.9], color: 'white', mount: 'wall', elevation: 1.1 },
  'air-conditioner': {
    model: 'airConditioner',
    size: [0.85, 0.22, 0.3],
    color: 'white',
    mount: 'wall',
    elevation: 2.05,
  },
} satisfies EntryDefinitions;
