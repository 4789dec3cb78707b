import { renderApp } from '@/test/renderApp';

jest.mock('three', () => {
  throw new Error('three was evaluated');
});

it('shows Home without evaluating three', async () => {
  await expect(renderApp()).resolves.toBeDefined();
});
