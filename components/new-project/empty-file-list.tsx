import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSkeleton } from '@/components/new-project/picker-row';
import { SourceErrorState } from '@/components/new-project/source-error-state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import { hasSourceErrorCode } from '@/services/sources/source-error';
import type { SourceFile } from '@/services/sources/source-provider';

interface EmptyFileListProps {
  readonly provider: Provider;
  readonly searchText: string;
  readonly query: UseInfiniteQueryResult<SourceFile[]>;
}

/** The loading, error and empty states of the file list. */
export function EmptyFileList({ provider, searchText, query }: EmptyFileListProps): ReactElement {
  const { t } = useTranslation('new-project', { keyPrefix: 'file' });
  const { signIn, pendingProvider } = useSourceSignIn();
  const { isFetching, error, refetch } = query;
  const isSearching = searchText !== '';

  if (isFetching) {
    return <PickerSkeleton />;
  }
  // A search by name has an empty result instead, so `searchText` is a link.
  if (isSearching && hasSourceErrorCode(error, 'notFound')) {
    const message = t('invalidLinkMessage', { provider: PROVIDER_NAMES[provider] });
    return <EmptyState icon="link-off" title={t('invalidLinkTitle')} message={message} />;
  }
  if (error) {
    return <SourceErrorState provider={provider} error={error} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon={isSearching ? 'search-off' : 'folder-open'}
      title={t(isSearching ? 'noMatches' : `${provider}.emptyTitle`)}
      message={t(`${provider}.${isSearching ? 'noMatchesMessage' : 'emptyMessage'}`)}
    >
      {/* Notion's consent page is also its page picker. */}
      {provider === 'notion' && (
        <Button
          label={t('notion.choosePages')}
          isLoading={pendingProvider !== null}
          onPress={() => void signIn(provider)}
        />
      )}
      <Button label={t('reload')} variant="tonal" onPress={refetch} />
    </EmptyState>
  );
}
