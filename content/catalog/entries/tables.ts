import type { EntryDefinitions } from '../types';

export const tables = {
  'dining-table': { model: 'diningTable', size: [1.5, 0.85, 0.75], color: 'tabletop', group: 'table' },
  'dining-table-six': { model: 'diningTable', size: [1.8, 0.9, 0.75], color: 'oak', group: 'table' },
  'dining-table-eight': { model: 'diningTable', size: [2.4, 1, 0.75], color: 'walnut', group: 'table' },
  'dining-table-square': { model: 'diningTable', size: [0.8, 0.8, 0.75], color: 'oak', group: 'table' },
  'dining-table-round': { model: 'diningTableRound', size: [1.1, 1.1, 0.75], color: 'oak', group: 'table' },
  'dining-table-oval': { model: 'diningTableOval', size: [1.9, 1.05, 0.75], color: 'walnut', group: 'table' },
  'table-drop-leaf': { model: 'tableDropLeaf', size: [0.9, 0.8, 0.75], color: 'white', group: 'table' },
  'bar-table': { model: 'barTable', size: [1.2, 0.6, 1.05], color: 'tabletop', group: 'table' },
  'coffee-table': { model: 'coffeeTable', size: [1.1, 0.6, 0.4], color: 'oak', group: 'table' },
  'coffee-table-round': { model: 'coffeeTableRound', size: [0.8, 0.8, 0.4], color: 'walnut', group: 'table' },
  'coffee-table-glass': {
    model: 'coffeeTableGlass',
    size: [1, 0.55, 0.4],
    color: 'charcoal',
    group: 'table',
  },
  'side-table': { model: 'sideTable', size: [0.45, 0.45, 0.52], color: 'ochre', group: 'table' },
  'nesting-tables': { model: 'nestingTables', size: [0.75, 0.5, 0.48], color: 'tabletop', group: 'table' },
  'console-table': { model: 'consoleTable', size: [1.1, 0.35, 0.8], color: 'walnut', group: 'table' },
  'dressing-table': { model: 'dressingTable', size: [1, 0.45, 1.35], color: 'white', group: 'table' },
  'bar-cart': { model: 'barCart', size: [0.7, 0.42, 0.8], color: 'ochre' },
} satisfies EntryDefinitions;
