import type { EntryDefinitions } from '../types';

export const laundry = {
  'washing-machine': { model: 'washingMachine', size: [0.6, 0.6, 0.85], color: 'white', group: 'builtIn' },
  'washing-machine-top': { model: 'washingMachineTop', size: [0.4, 0.6, 0.9], color: 'white' },
  'tumble-dryer': { model: 'tumbleDryer', size: [0.6, 0.6, 0.85], color: 'white', group: 'builtIn' },
  'laundry-tower': { model: 'laundryTower', size: [0.6, 0.62, 1.72], color: 'white' },
  'utility-sink': { model: 'utilitySink', size: [0.6, 0.5, 1.1], color: 'steel' },
  'laundry-basket': { model: 'laundryBasket', size: [0.42, 0.42, 0.6], color: 'sand' },
  'drying-rack': { model: 'dryingRack', size: [1.6, 0.55, 1], color: 'steel' },
  'ironing-board': { model: 'ironingBoard', size: [1.25, 0.4, 1.03], color: 'blue' },
  'water-heater': { model: 'waterHeater', size: [0.56, 0.58, 1.5], color: 'white' },
} satisfies EntryDefinitions;
