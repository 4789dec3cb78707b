import { toSafeFileName } from './fileName';

test.each([
  ['Maple Street - Ground floor', 'Maple Street - Ground floor.png'],
  ['Château d’été', 'Château d’été.png'],
  ['<b>A&B</b> "x"/..', 'b A&B b x.png'],
  ['../../plan', 'plan.png'],
  ['50% off #2', '50 off 2.png'],
  ['two\nlines', 'two lines.png'],
  ['.hidden.', 'hidden.png'],
  ['???', 'Tapewalk.png'],
  ['CON', 'Tapewalk.png'],
])('the name %j gives the file %j', (name, expected) => {
  expect(toSafeFileName(name, 'png')).toBe(expected);
});

test('a long name is cut between characters', () => {
  expect(toSafeFileName('🏠'.repeat(100), 'json')).toBe(`${'🏠'.repeat(60)}.json`);
});
