import { act, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { startSession, storeUser } from '@/services/account/session-lifecycle';
import { createPurchase, createUser } from '@/services/api/accounts';
import type { AppServices } from '@/services/app-services';
import { createFakeAppServices } from '@/test/fakes/app-services';
import { createFakeSourceProvider } from '@/test/fakes/source-provider';
import { createInMemoryHttp } from '@/test/support/in-memory-http';
import type { RootStackParamList } from '@/types/navigation';

export const TEST_USER = {
  displayName: 'Alex',
  email: 'alex@example.com',
  password: 'correct-password',
};

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Services on a new in-memory API. Pass another device's `http` to share its API. */
export function createTestServices(overrides: Partial<AppServices> = {}) {
  const source = createFakeSourceProvider();
  const services = createFakeAppServices({
    http: createInMemoryHttp(),
    sources: { gsheets: source, excel: source, notion: source, airtable: source },
    ...overrides,
  });
  return { ...services, source };
}

export async function createSignedInServices({
  isPremium = false,
  user = {},
  ...overrides
}: Partial<AppServices> & { isPremium?: boolean; user?: Partial<typeof TEST_USER> } = {}) {
  const services = createTestServices(overrides);
  await startSession(services, await createUser(services, { ...TEST_USER, ...user }), 'session-1');
  if (isPremium) {
    await storeUser(services, await createPurchase(services, 'fake-receipt:lifetime:1'));
  }
  return services;
}

/** Renders the whole app without waiting for a screen. `routes` are stacked above the tabs. */
export function mountApp(services: AppServices, ...routes: Route[]) {
  const stackRoutes = routes[0]?.name === 'Tabs' ? routes : [{ name: 'Tabs' }, ...routes];
  render(
    <Root
      services={services}
      initialState={routes.length > 0 ? { routes: stackRoutes } : undefined}
    />,
  );
}

/** Calls `mountApp` and waits for the first screen. */
export async function renderApp(services: AppServices, ...routes: Route[]) {
  mountApp(services, ...routes);
  await screen.findAllByRole('button');
  await act(async () => undefined);
}
