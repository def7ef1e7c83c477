import { randomUUID } from 'node:crypto';

import {
  buildTemplate,
  type TemplateKey,
  type TemplateOptions,
} from '@/engine/templates/build-template';
import labels from '@/locales/en/templates.json';
import { PREMIUM_LIMITS } from '@/test/factories/configuration';

export const TEMPLATE_NOW = new Date(2027, 0, 9, 9, 41);

export function createTemplate(key: TemplateKey, overrides: Partial<TemplateOptions> = {}) {
  return buildTemplate(key, {
    labels,
    now: TEMPLATE_NOW,
    currency: { code: 'GBP', symbol: '£' },
    limits: PREMIUM_LIMITS,
    createId: randomUUID,
    ...overrides,
  });
}
