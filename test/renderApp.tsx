import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { Plan } from '@/domain/plan';
import { createPlanRepository } from '@/services/storage/planRepository';
import { createFakeServices } from './fakes/services';
import type { FakeServices } from './fakes/services';

const LAUNCH_TIMEOUT_MS = 30_000;

type Options = { services?: FakeServices; plans?: Plan[] };

/** Renders the whole app on fakes, with `plans` already stored, and waits for its first screen. */
export async function renderApp({
  services = createFakeServices(),
  plans,
}: Options = {}): Promise<FakeServices> {
  if (plans) {
    const repository = createPlanRepository(services.database);
    await repository.loadPlans();
    await repository.savePlans(() => plans);
  }
  render(<App services={services} />);
  await screen.findAllByRole('heading', {}, { timeout: LAUNCH_TIMEOUT_MS });
  return services;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function renderEditor(plan: Plan, services?: FakeServices): Promise<FakeServices> {
  const appServices = await renderApp({ services, plans: [plan] });
  await pressButton('Open');
  await screen.findByRole('tab', { name: '3D' });
  return appServices;
}
