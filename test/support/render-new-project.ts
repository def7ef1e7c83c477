import { PROVIDERS } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { writeConnection } from '@/services/sources/connections';
import { createConnection } from '@/test/factories/connection';
import { pressButton } from '@/test/support/interactions';
import { createSignedInServices, renderApp } from '@/test/support/render-app';

interface NewProjectOptions {
  readonly start?: 'myData';
  readonly isPremium?: boolean;
  readonly connectedProviders?: readonly Provider[];
}

export async function renderNewProject({
  start,
  isPremium,
  connectedProviders = PROVIDERS,
}: NewProjectOptions = {}) {
  const services = await createSignedInServices({ isPremium });
  for (const provider of connectedProviders) {
    await writeConnection(services, createConnection(provider));
  }
  await renderApp(services, { name: 'NewProject', params: { start } });
  return services;
}

export async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}
