import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SourceErrorNotice } from '@/components/widget-detail/source-error-notice';
import type { EditorProject } from '@/hooks/use-editor';
import type { EditorSource } from '@/hooks/use-editor-source';
import { useSourceSheets } from '@/hooks/use-source-files';
import type { SourceSheet } from '@/services/sources/source-provider';

export interface SourceProps {
  readonly project: EditorProject;
  readonly source: EditorSource;
}

interface SheetListProps extends SourceProps {
  readonly onClose: () => void;
}

export function SourceSheetPicker({
  isOpen,
  ...listProps
}: SheetListProps & { readonly isOpen: boolean }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'source' });
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose} title={t('sheet')}>
      <SheetList {...listProps} />
      <Text variant="caption" color="textMuted" className="px-1">
        {t('sheetNote')}
      </Text>
    </Sheet>
  );
}

function SheetList({ project, source, onClose }: SheetListProps): ReactElement {
  const { data: sheets, error, refetch } = useSourceSheets(project.provider, project.sourceRef);
  const currentSheetId = source.location.sheetId;

  function selectSheet({ sheetId, name }: SourceSheet): void {
    onClose();
    if (sheetId !== currentSheetId) {
      const headerRowIndex = sheetId === project.sheetId ? project.headerRowIndex : null;
      source.requestSheet({ sheetId, sheetName: name, headerRowIndex });
    }
  }

  if (error) {
    return (
      <SourceErrorNotice
        provider={project.provider}
        error={error}
        onRetry={refetch}
        onSignedIn={refetch}
      />
    );
  }
  if (!sheets) {
    return <Skeleton className="h-[102px]" />;
  }
  return (
    <ListGroup>
      {sheets.map((sheet) => (
        <ListRow
          key={sheet.sheetId}
          role="radio"
          aria-checked={sheet.sheetId === currentSheetId}
          icon="grid-on"
          title={sheet.name}
          hasChevron={false}
          trailing={sheet.sheetId === currentSheetId && <Icon name="check" color="primary" />}
          onPress={() => selectSheet(sheet)}
        />
      ))}
    </ListGroup>
  );
}
