import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useErrorMessage } from '@/hooks/use-error-message';

interface ErrorStateProps {
  readonly error: unknown;
  readonly title?: string;
  readonly onRetry?: () => void;
  readonly isRetrying?: boolean;
  /** Further buttons. */
  readonly children?: ReactNode;
}

export function ErrorState({
  error,
  title,
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="error-outline"
      title={title ?? t('errors:loadFailed')}
      message={getErrorMessage(error)}
    >
      {onRetry && <Button label={t('retry')} isLoading={isRetrying} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
