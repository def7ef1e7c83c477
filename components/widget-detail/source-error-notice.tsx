import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import { hasSourceErrorCode } from '@/services/sources/source-error';

interface SourceErrorNoticeProps {
  readonly provider: Provider;
  readonly error: Error;
  readonly title?: string;
  readonly onRetry?: () => void;
  readonly isRetrying?: boolean;
  readonly onSignedIn?: () => void;
}

/** Says why a request to the source failed, and offers the sign-in when that resolves it. */
export function SourceErrorNotice({
  provider,
  error,
  title,
  onRetry,
  isRetrying,
  onSignedIn,
}: SourceErrorNoticeProps): ReactElement {
  const { t } = useTranslation(['common', 'sources']);
  const getErrorMessage = useErrorMessage();
  const { signIn, pendingProvider } = useSourceSignIn();
  const signInAction = {
    label: t('sources:actionLabels.expired', { provider: PROVIDER_NAMES[provider] }),
    isLoading: pendingProvider !== null,
    onPress: async () => {
      if (await signIn(provider)) {
        onSignedIn?.();
      }
    },
  };
  const retryActions = onRetry
    ? [{ label: t('retry'), isLoading: isRetrying, onPress: onRetry }]
    : [];
  return (
    <Notice
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      actions={hasSourceErrorCode(error, 'signInNeeded') ? [signInAction] : retryActions}
    />
  );
}
