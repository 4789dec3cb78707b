import { createLoadedStore } from '@/test/createLoadedStore';
import { diagnosticsToggled } from '../settingsSlice';
import { saveFailed } from '../storageSlice';

it('sends nothing by default', async () => {
  const { store, services } = await createLoadedStore();
  store.dispatch(saveFailed('unknown'));
  expect(services.diagnostics.events).toEqual([]);
});

it('sends only the name of an event once switched on', async () => {
  const { store, services } = await createLoadedStore();
  store.dispatch(diagnosticsToggled(true));
  store.dispatch(saveFailed('unknown'));
  expect(services.diagnostics.events).toEqual([{ name: 'saveFailed' }]);
});

it('clears the queue when switched off', async () => {
  const { store, services } = await createLoadedStore();
  store.dispatch(diagnosticsToggled(true));
  store.dispatch(saveFailed('unknown'));
  store.dispatch(diagnosticsToggled(false));
  expect(services.diagnostics.events).toEqual([]);
});
