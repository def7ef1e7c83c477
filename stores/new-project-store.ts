import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ProjectConfiguration } from '@/engine/configuration';

type TemplateTarget = Pick<ProjectConfiguration, 'provider' | 'templateKey'>;

// The keys outlive the screen, so that starting again after a failure creates no second table.
const idempotencyKeyStore = createStore<Record<string, string | undefined>>(() => ({}));

function getTargetId({ provider, templateKey }: TemplateTarget): string {
  return `${provider}/${templateKey}`;
}

/** Returns the same key for `target` until it is released. */
export function acquireIdempotencyKey(target: TemplateTarget): string {
  const targetId = getTargetId(target);
  const idempotencyKey = idempotencyKeyStore.getState()[targetId] ?? randomUUID();
  idempotencyKeyStore.setState({ [targetId]: idempotencyKey });
  return idempotencyKey;
}

export function releaseIdempotencyKey(target: TemplateTarget): void {
  idempotencyKeyStore.setState({ [getTargetId(target)]: undefined });
}
