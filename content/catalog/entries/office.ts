import type { EntryDefinitions } from '../types';

export const office = {
  desk: { model: 'desk', size: [1.3, 0.6, 0.75], color: 'white', group: 'table' },
  'desk-with-drawers': { model: 'deskWithDrawers', size: [1.5, 0.7, 0.75], color: 'oak', group: 'table' },
  'desk-corner': { model: 'deskCorner', size: [1.6, 1.4, 0.75], color: 'oak', group: 'table' },
  'desk-standing': { model: 'deskStanding', size: [1.4, 0.7, 1.05], color: 'tabletop', group: 'table' },
  'desk-bureau': { model: 'deskBureau', size: [0.9, 0.5, 1.05], color: 'walnut', group: 'table' },
  'meeting-table': { model: 'meetingTable', size: [2.4, 1.1, 0.75], color: 'white', group: 'table' },
  'office-chair': { model: 'officeChair', size: [0.64, 0.64, 1], color: 'blue', group: 'seat' },
  'executive-chair': { model: 'executiveChair', size: [0.7, 0.7, 1.25], color: 'charcoal', group: 'seat' },
  'drawer-pedestal': { model: 'drawerPedestal', size: [0.42, 0.55, 0.6], color: 'ochre', group: 'seat' },
  'filing-cabinet': { model: 'filingCabinet', size: [0.47, 0.62, 1.32], color: 'steel' },
  monitor: { model: 'monitor', size: [0.62, 0.4, 0.46], color: 'charcoal', mount: 'surface' },
  laptop: { model: 'laptop', size: [0.34, 0.26, 0.22], color: 'steel', mount: 'surface' },
  printer: { model: 'printer', size: [0.44, 0.38, 0.26], color: 'white', mount: 'surface' },
} satisfies EntryDefinitions;
