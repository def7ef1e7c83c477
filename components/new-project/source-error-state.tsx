import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryButton, type RetryButtonProps } from '@/components/new-project/retry-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PROVIDER_NAMES } from '@/constants/providers';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/engine/table/table';
import { hasSourceErrorCode } from '@/services/sources/source-error';

const READ_ERRORS = [
  { code: 'signInNeeded', icon: 'lock-clock' },
  { code: 'noAccess', icon: 'lock-outline' },
  { code: 'notFound', icon: 'search-off' },
  { code: 'rateLimited', icon: 'hourglass-empty' },
  { code: 'tooLarge', icon: 'table-rows' },
  { code: 'unavailable', icon: 'cloud-off' },
  { code: 'unsupportedFile', icon: 'description' },
] as const;

interface SourceErrorStateProps extends Omit<RetryButtonProps, 'onSignedIn'> {
  readonly onChooseAnother?: () => void;
}

/** Explains why a provider's files, sheets or rows could not be read, and what to do next. */
export function SourceErrorState({
  provider,
  error,
  onRetry,
  onChooseAnother,
}: SourceErrorStateProps): ReactElement {
  const { t } = useTranslation('new-project');
  const readError = READ_ERRORS.find(({ code }) => hasSourceErrorCode(error, code));
  const needsOtherSource = readError?.code === 'tooLarge' || readError?.code === 'unsupportedFile';
  const chooseButton = onChooseAnother && (
    <Button
      label={t('chooseAnother')}
      variant={needsOtherSource ? 'filled' : 'tonal'}
      onPress={onChooseAnother}
    />
  );
  if (!readError) {
    return (
      <ErrorState error={error} onRetry={onRetry}>
        {chooseButton}
      </ErrorState>
    );
  }

  const { code, icon } = readError;
  const values = {
    provider: PROVIDER_NAMES[provider],
    maxRowCount: MAX_ROW_COUNT,
    maxColumnCount: MAX_COLUMN_COUNT,
  };
  const message =
    code === 'unsupportedFile'
      ? t(`errors.${code}.${provider}`)
      : t(`errors.${code}.message`, values);
  const hasRetry = !needsOtherSource || !onChooseAnother;
  return (
    <EmptyState icon={icon} title={t(`errors.${code}.title`, values)} message={message}>
      {hasRetry && <RetryButton provider={provider} error={error} onRetry={onRetry} />}
      {chooseButton}
    </EmptyState>
  );
}
