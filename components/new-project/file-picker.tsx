import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, type ListRenderItemInfo, RefreshControl, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { EmptyFileList } from '@/components/new-project/empty-file-list';
import { PickerRow } from '@/components/new-project/picker-row';
import { StepHeading } from '@/components/new-project/step-layout';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { SearchField } from '@/components/ui/search-field';
import { isSpreadsheetProvider } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { getLocalDay } from '@/engine/table/calendar-days';
import { useConnections } from '@/hooks/use-connections';
import { useLocale } from '@/hooks/use-locale';
import { useSourceFiles } from '@/hooks/use-source-files';
import { useTheme } from '@/hooks/use-theme';
import type { SourceFile } from '@/services/sources/source-provider';

const SEARCH_DEBOUNCE_MS = 300;

interface FilePickerProps {
  readonly provider: Provider;
  /** Defaults to the connected account. */
  readonly subtitle?: string;
  /** Disables the files in which the user cannot create a table. */
  readonly requiresTableCreation?: boolean;
  readonly onSelect: (file: SourceFile) => void;
}

export function FilePicker({
  provider,
  subtitle,
  requiresTableCreation = false,
  onSelect,
}: FilePickerProps): ReactElement {
  const { t } = useTranslation('new-project');
  const { locale } = useLocale();
  const { colors } = useTheme();
  const connection = useConnections().data?.find((summary) => summary.provider === provider);
  const [inputText, setInputText] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useSourceFiles(provider, searchText);
  const files = query.isRefetchError ? [] : (query.data ?? []);

  async function refreshFiles(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function formatModifiedAt({ modifiedAt }: SourceFile): string | undefined {
    if (modifiedAt === null) {
      return undefined;
    }
    const day = getLocalDay(new Date(modifiedAt));
    return t('file.modified', { date: formatCalendarDay(day, 'dayMonthYear', locale) });
  }

  function renderFile({ item, index }: ListRenderItemInfo<SourceFile>): ReactElement {
    const file = { ...item, name: item.name.trim() || t('untitled') };
    const isDisabled = requiresTableCreation && !file.canCreateTable;
    return (
      <PickerRow
        rowIndex={index}
        rowCount={files.length}
        variant="strong"
        leading={
          <View aria-hidden>
            <ProviderIcon provider={provider} size={32} />
          </View>
        }
        title={file.name}
        subtitle={isDisabled ? t('base.noPermission') : formatModifiedAt(file)}
        isDisabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onSelect(file);
        }}
      />
    );
  }

  return (
    <FlatList
      data={files}
      keyExtractor={({ sourceRef }) => sourceRef}
      renderItem={renderFile}
      onEndReached={handleEndReached}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshFiles}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-4 pb-6"
      ListHeaderComponent={
        <>
          <StepHeading
            title={t(`file.${provider}.title`)}
            subtitle={subtitle ?? connection?.accountLabel}
          />
          <SearchField
            label={t(isSpreadsheetProvider(provider) ? 'file.searchOrPaste' : 'file.search')}
            value={inputText}
            onChangeText={setInputText}
            className="mb-3"
          />
        </>
      }
      ListEmptyComponent={
        <EmptyFileList provider={provider} searchText={searchText} query={query} />
      }
      ListFooterComponent={
        query.hasNextPage && !query.isRefetchError ? (
          <View className="gap-3 pt-3">
            <ErrorNotice error={query.error} />
            <Button
              label={t('file.showMore')}
              variant="tonal"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          </View>
        ) : null
      }
    />
  );
}
