import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { premiumEntitlements } from '@/dev/premiumEntitlements';
import { serializePlan } from '@/services/export/planFile';
import { changeAppState } from '@/test/appState';
import { buildFurnishedPlan } from '@/test/builders/plans';
import { createFakeServices } from '@/test/fakes/services';
import { pressButton, renderApp, renderEditor } from '@/test/renderApp';

async function createServicesWithNewerDatabase() {
  const services = createFakeServices();
  await services.database.open();
  services.database.exec('PRAGMA user_version = 99');
  return services;
}

describe('Home', () => {
  it('shows the saved plan with its floor count and last edit', async () => {
    await renderApp({ plans: [buildFurnishedPlan()] });
    expect(screen.getByText('2 floors · Edited 4 Mar 2026')).toBeOnTheScreen();
  });

  it('renames the plan', async () => {
    await renderApp({ plans: [buildFurnishedPlan()] });
    await pressButton('Plan options');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), '  Elm\nRoad ');
    await pressButton('Done');
    expect(await screen.findByText('Elm Road')).toBeOnTheScreen();
  });

  it('refuses a name of more than 60 characters as it is typed', async () => {
    await renderApp({ plans: [buildFurnishedPlan()] });
    await pressButton('Plan options');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(61));
    expect(screen.getByText('A name can have at most 60 characters.')).toBeOnTheScreen();
  });

  it('deletes the plan after a confirmation', async () => {
    await renderApp({ plans: [buildFurnishedPlan()] });
    await pressButton('Plan options');
    await pressButton('Delete plan');
    await pressButton('Delete');
    expect(await screen.findByRole('button', { name: 'New blank plan' })).toBeOnTheScreen();
  });

  it('lists every plan with the premium entitlement', async () => {
    const services = { ...createFakeServices(), entitlements: premiumEntitlements };
    await renderApp({ services, plans: [buildFurnishedPlan('One'), buildFurnishedPlan('Two')] });
    expect(screen.getAllByRole('button', { name: 'Plan options' })).toHaveLength(2);
  });
});

describe('plan files', () => {
  it('shares a copy under a safe file name', async () => {
    const { fileSharing } = await renderApp({ plans: [buildFurnishedPlan('../A/B')] });
    await pressButton('Plan options');
    await pressButton(/^Save a copy,/);
    expect(fileSharing.sharedFiles[0].fileName).toMatch(/^A.B\.json$/);
  });

  it('asks before an opened file replaces the plan', async () => {
    const { fileSharing } = await renderApp({ plans: [buildFurnishedPlan('Old')] });
    fileSharing.pickedFile = { status: 'picked', text: serializePlan(buildFurnishedPlan('New')) };
    await pressButton(/^Open a plan file/);
    expect(await screen.findByText(/“Old” will be deleted to make room for “New”/)).toBeOnTheScreen();
  });

  it('names the limit for an oversized file', async () => {
    const { fileSharing } = await renderApp();
    fileSharing.pickedFile = { status: 'tooLarge' };
    await pressButton(/^Open a plan file/);
    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('saves at once when the app leaves the foreground', async () => {
    const { database } = await renderEditor(buildFurnishedPlan());
    database.statements.length = 0;
    await pressButton('Add floor');
    await changeAppState('inactive');
    expect(database.statements).toContain('COMMIT');
  });

  it('shows "Not saved" until Retry succeeds', async () => {
    const { database } = await renderEditor(buildFurnishedPlan());
    database.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
    await pressButton('Add floor');
    await screen.findByText(/^Not saved: the storage is full/);
    database.beforeWrite = async () => undefined;
    await pressButton('Retry');
    await waitFor(() => expect(screen.queryByText(/^Not saved/)).toBeNull());
  });

  it('says that a newer database needs a newer app', async () => {
    await renderApp({ services: await createServicesWithNewerDatabase() });
    expect(screen.getByText('Your plan needs a newer Tapewalk')).toBeOnTheScreen();
  });

  it('reaches an empty Home through "Start again"', async () => {
    await renderApp({ services: await createServicesWithNewerDatabase() });
    await pressButton('Start again');
    expect(await screen.findByRole('button', { name: 'New blank plan' })).toBeOnTheScreen();
  });
});

it('changes language at once', async () => {
  await renderApp();
  await pressButton('Settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});
