import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import { hasSourceErrorCode } from '@/services/sources/source-error';

export interface RetryButtonProps {
  readonly provider: Provider;
  readonly error: Error;
  readonly onRetry: () => void;
  /** A query needs none, because a sign-in refetches the provider's queries. */
  readonly onSignedIn?: () => void;
}

/** Offers the provider's sign-in when `error` asks for one, and otherwise a retry. */
export function RetryButton({
  provider,
  error,
  onRetry,
  onSignedIn,
}: RetryButtonProps): ReactElement {
  const { t } = useTranslation(['common', 'sources']);
  const { signIn, pendingProvider } = useSourceSignIn();

  async function handleSignIn(): Promise<void> {
    if (await signIn(provider)) {
      onSignedIn?.();
    }
  }

  if (!hasSourceErrorCode(error, 'signInNeeded')) {
    return <Button label={t('retry')} onPress={onRetry} />;
  }
  return (
    <Button
      label={t('sources:actionLabels.expired', { provider: PROVIDER_NAMES[provider] })}
      isLoading={pendingProvider !== null}
      onPress={handleSignIn}
    />
  );
}
