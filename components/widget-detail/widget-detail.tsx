import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, RefreshControl, View } from 'react-native';

import { MissingColumnsNotice } from '@/components/project-detail/missing-columns-notice';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { SearchField } from '@/components/ui/search-field';
import { SectionLabel } from '@/components/ui/section-label';
import { EmptyRows, RowsSkeleton } from '@/components/widget-detail/empty-rows';
import { RowListItem } from '@/components/widget-detail/row-list-item';
import { RowSheet } from '@/components/widget-detail/row-sheet';
import { StatusNotices } from '@/components/widget-detail/status-notices';
import { WidgetOverview } from '@/components/widget-detail/widget-overview';
import type { Project, Widget } from '@/engine/configuration';
import { type ListItem, listRowItems } from '@/engine/rows/row-list';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCompleteSnapshot } from '@/hooks/use-complete-snapshot';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRefreshStatus } from '@/hooks/use-refresh';
import { useSpeech } from '@/hooks/use-speech';
import { useViewRows } from '@/hooks/use-view-rows';
import { useWidgetData } from '@/hooks/use-widget-data';
import { useWidgetLink } from '@/hooks/use-widget-link';
import type { RootStackParamList } from '@/types/navigation';

interface WidgetDetailProps {
  readonly project: Project;
  readonly widget: Widget;
  readonly params: RootStackParamList['WidgetDetail'];
}

export function WidgetDetail({ project, widget, params }: WidgetDetailProps): ReactElement {
  const { t } = useTranslation(['widget-detail', 'common']);
  const navigation = useAppNavigation();
  const data = useWidgetData(project, widget);
  const speakUtterance = useSpeech();
  const rows = useViewRows(project, data, speakUtterance);
  const { isRefreshing } = useCompleteSnapshot(project, 'latest');
  const refreshControlProps = usePullToRefresh([project.id]);
  const isOwnerSnapshot = useRefreshStatus(project.id).data?.isOwnerSnapshot;
  useWidgetLink(params, project, data, speakUtterance);

  const listRef = useRef<FlatList<ListItem>>(null);
  const rowsOffsetRef = useRef(0);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  // Null while the user is not searching.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isLoading = rows === null && (data.isPending || isRefreshing);
  const canEdit = project.role !== 'viewer';
  const query = searchText?.trim() ?? '';
  const items = useMemo(
    () =>
      rows
        ? listRowItems(rows.result, (groupRows) => rows.searchRows(groupRows, query), rows.context)
        : [],
    [query, rows],
  );

  function openEditor(): void {
    navigation.navigate('WidgetEditor', {
      projectId: project.id,
      widgetId: widget.id,
      viewId: data.view.id,
    });
  }

  /** Hides the overview, so that the matches have the space above the keyboard. */
  function startSearch(): void {
    setSearchText(searchText ?? '');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function cancelSearch(): void {
    Keyboard.dismiss();
    setSearchText(null);
  }

  function renderItem({ item }: { readonly item: ListItem }): ReactElement | null {
    if (item.type === 'group') {
      return (
        <View className="px-4">
          <SectionLabel>{`${item.label} · ${item.rowCount}`}</SectionLabel>
        </View>
      );
    }
    return (
      rows && (
        <RowListItem
          rows={rows}
          row={item.row}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onOpen={setOpenRowId}
        />
      )
    );
  }

  const header = (
    <View>
      {searchText === null && (
        <WidgetOverview
          data={data}
          rows={rows}
          isLoading={isLoading}
          onShowRows={() => listRef.current?.scrollToOffset({ offset: rowsOffsetRef.current })}
        />
      )}
      <View onLayout={({ nativeEvent }) => void (rowsOffsetRef.current = nativeEvent.layout.y)}>
        <StatusNotices project={project} />
        {/* EmptyRows explains a filter's missing column. */}
        {rows?.result.missingFilterColumn === null && (
          <MissingColumnsNotice
            project={project}
            widgetId={widget.id}
            view={data.view}
            table={data.table}
            className="mx-4 mt-4"
          />
        )}
        {(Boolean(rows?.result.rows.length) || searchText !== null) && (
          <View className="px-4 pt-4">
            <View className="flex-row items-center">
              <SearchField
                label={t('search')}
                value={searchText ?? ''}
                onChangeText={setSearchText}
                onFocus={startSearch}
                className="flex-1"
              />
              {searchText !== null && (
                <Button
                  label={t('common:cancel')}
                  variant="text"
                  size="pill"
                  className="-mr-3"
                  onPress={cancelSearch}
                />
              )}
            </View>
            {items[0]?.type === 'row' && (
              <SectionLabel>
                {t(query === '' ? 'rowCount' : 'matchCount', { count: items.length })}
              </SectionLabel>
            )}
          </View>
        )}
      </View>
    </View>
  );

  return (
    <>
      <Header
        title={widget.name}
        trailing={
          canEdit && (
            <Button label={t('common:edit')} variant="tonal" size="pill" onPress={openEditor} />
          )
        }
      />
      <FlatList
        ref={listRef}
        testID="row-list"
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isLoading ? (
            <RowsSkeleton />
          ) : (
            <EmptyRows rows={rows} onEdit={canEdit ? openEditor : undefined} />
          )
        }
        refreshControl={<RefreshControl {...refreshControlProps} />}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping the header would take the focus from the search field.
        removeClippedSubviews={false}
        windowSize={7}
        className="flex-1"
        contentContainerClassName="grow pb-6"
      />
      {rows && !isOwnerSnapshot && searchText === null && (
        // A floating button would cover the values and controls at the end of each row.
        <View className="border-t border-border px-4 py-1.5">
          <Button
            label={t('addRow.title')}
            icon="add"
            size="pill"
            onPress={() => navigation.navigate('AddRow', { projectId: project.id })}
          />
        </View>
      )}
      {rows && openRowId !== null && (
        <RowSheet
          project={project}
          rows={rows}
          rowId={openRowId}
          onClose={() => setOpenRowId(null)}
        />
      )}
    </>
  );
}
