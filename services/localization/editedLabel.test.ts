import { getEditedLabel } from './editedLabel';
import { i18n } from './i18n';

const NOW = new Date(2026, 2, 4, 0, 10);

it.each([
  ['en', new Date(2026, 2, 4, 0, 5), 'Edited today, 00:05'],
  ['en', new Date(2026, 2, 3, 23, 55), 'Edited yesterday, 23:55'],
  ['en', new Date(2026, 1, 20), 'Edited 20 Feb 2026'],
  ['de', new Date(2026, 1, 20), 'Bearbeitet am 20. Feb. 2026'],
])('labels an edit in %s at %p as "%s"', (language, updatedAt, label) => {
  expect(getEditedLabel(updatedAt, NOW, i18n.getFixedT(language), language)).toBe(label);
});
