import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FetchProgress } from '@/components/editor/source-states';
import { SourceErrorState } from '@/components/new-project/source-error-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSourceTable } from '@/hooks/use-source-table';
import type { NewProjectStepProps } from '@/types/navigation';

/** Fetches the chosen table, then replaces the whole New Project screen with the editor. */
export function FetchStep({ route }: NewProjectStepProps<'FetchStep'>): ReactElement {
  const { t } = useTranslation(['new-project', 'common']);
  const { newProject } = route.params;
  const { provider, sourceName, sheetName, tableName, templateKey } = newProject;
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  // The editor mounts in the commit that unmounts this step, and so finds this query cached.
  const { query, fetchedRowCount } = useSourceTable(provider, newProject);
  const hasColumns = query.isSuccess && query.data.table.columns.length > 0;

  useEffect(() => {
    if (hasColumns && isFocused) {
      navigation.replace('WidgetEditor', { projectId: randomUUID(), newProject });
    }
  }, [hasColumns, isFocused, navigation, newProject]);

  function renderStatus(): ReactElement {
    if (query.isFetching || hasColumns) {
      return (
        <EmptyState icon="downloading" title={t('fetch.title')}>
          <FetchProgress rowCount={fetchedRowCount} />
          <Button label={t('common:cancel')} variant="text" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    const chooseAnother = templateKey === null ? navigation.goBack : undefined;
    if (query.error) {
      return (
        <SourceErrorState
          provider={provider}
          error={query.error}
          onRetry={query.refetch}
          onChooseAnother={chooseAnother}
        />
      );
    }
    return (
      <EmptyState icon="grid-off" title={t('fetch.emptyTitle')} message={t('fetch.emptyMessage')}>
        <Button label={t('common:retry')} onPress={query.refetch} />
        {chooseAnother && (
          <Button label={t('chooseAnother')} variant="tonal" onPress={chooseAnother} />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenScrollView contentContainerClassName="pt-2">
        <Card>
          <ListRow
            variant="strong"
            leading={<ProviderIcon provider={provider} />}
            title={sourceName}
            subtitle={sheetName ?? tableName ?? undefined}
          />
        </Card>
        {renderStatus()}
      </ScreenScrollView>
    </Screen>
  );
}
