import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Project, View } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { getMissingColumns } from '@/engine/views/used-columns';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface MissingColumnsNoticeProps {
  readonly project: Project;
  readonly widgetId: string;
  readonly view: View;
  readonly table: Table | null;
  readonly className?: string;
}

/** Explains the blanks that a widget shows for the columns of `view` that `table` lacks. */
export function MissingColumnsNotice({
  project,
  widgetId,
  view,
  table,
  className,
}: MissingColumnsNoticeProps): ReactElement | null {
  const { t } = useTranslation('editor', { keyPrefix: 'missingColumns' });
  const navigation = useAppNavigation();
  const names = table ? getMissingColumns([view], table.columns) : [];
  if (names.length === 0) {
    return null;
  }
  const editAction = {
    label: t('fix'),
    onPress: () =>
      navigation.navigate('WidgetEditor', { projectId: project.id, widgetId, viewId: view.id }),
  };
  return (
    <Notice
      tone="warning"
      message={t('message', { count: names.length, columns: names.join(', ') })}
      actions={project.role === 'viewer' ? [] : [editAction]}
      className={className}
    />
  );
}
