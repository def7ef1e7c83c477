import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/engine/configuration';
import { buildTemplate, type Template, type TemplateKey } from '@/engine/templates/build-template';
import { createCurrency, type Currency } from '@/engine/templates/currency';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { useAccount } from '@/hooks/use-session';
import type { CreatedTable, TemplateTableRequest } from '@/services/sources/source-provider';
import { acquireIdempotencyKey } from '@/services/storage/template-creations';

// A locale without a region has no currency.
const DEFAULT_CURRENCY = { code: 'EUR', symbol: '€' };
const SIGNED_OUT_LIMITS = { maxWidgetCount: 1, maxViewCount: 1 };

function getDeviceCurrency(): Currency {
  const [{ currencyCode: code, currencySymbol: symbol, languageTag }] = getLocales();
  return code ? createCurrency(code, symbol ?? code, languageTag) : DEFAULT_CURRENCY;
}

/** Builds a template in the user's language and currency, within their plan's limits. */
export function useTemplate(templateKey: TemplateKey): Template {
  const { i18n } = useTranslation();
  const { language } = useLocale();
  const { clock } = useServices();
  const { maxWidgetCount, maxViewCount } = useAccount()?.user.limits ?? SIGNED_OUT_LIMITS;
  return useMemo(
    () =>
      buildTemplate(templateKey, {
        labels: i18n.getResourceBundle(language, 'templates'),
        now: clock.getNow(),
        currency: getDeviceCurrency(),
        limits: { maxWidgetCount, maxViewCount },
        createId: randomUUID,
      }),
    [clock, i18n, language, maxViewCount, maxWidgetCount, templateKey],
  );
}

/** A retry completes the table of the failed attempt. */
export function useCreateTemplateTable(
  provider: Provider,
  templateKey: TemplateKey,
): UseMutationResult<CreatedTable, Error, Omit<TemplateTableRequest, 'idempotencyKey'>> {
  const services = useServices();
  return useMutation({
    mutationFn: async (request) => {
      const target = { provider, templateKey };
      const idempotencyKey = await acquireIdempotencyKey(services, target, randomUUID);
      return services.sources[provider].createTemplateTable({ ...request, idempotencyKey });
    },
    // An attempt continues after its screen closes, and a concurrent one would not find its table.
    scope: { id: `create-template-table/${provider}` },
  });
}
