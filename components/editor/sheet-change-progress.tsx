import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourceProps } from '@/components/editor/source-sheet-picker';
import { FetchProgress } from '@/components/editor/source-states';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useEditor } from '@/hooks/use-editor';
import { useSourceRecovery } from '@/hooks/use-editor-recovery';
import { hasSourceFailed } from '@/hooks/use-editor-source';
import { isSameLocation } from '@/services/storage/source-location';

/** Stays open from the request for another sheet or header row until the draft has its table. */
export function SheetChangeProgress({ project, source }: SourceProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const draftSheet = useEditor((state) => state.sheet);
  const draftLocation = useEditor((state) => state.snapshot.location);
  const recovery = useSourceRecovery(project.provider, source);
  const isPending = source.sheet !== draftSheet && !isSameLocation(source.location, draftLocation);
  const hasFailed = hasSourceFailed(source);
  const cancelChange = (): void => source.requestSheet(draftSheet);

  return (
    <Sheet
      isOpen={isPending}
      onClose={cancelChange}
      title={t(hasFailed ? 'source.failedTitle' : 'source.loading')}
    >
      {hasFailed ? (
        <>
          {source.error ? (
            <ErrorNotice error={source.error} />
          ) : (
            <Notice tone="warning" message={t('source.emptyChoice')} />
          )}
          <Button {...recovery} />
        </>
      ) : (
        <FetchProgress rowCount={source.fetchedRowCount} />
      )}
      <Button label={t('common:cancel')} variant="text" onPress={cancelChange} />
    </Sheet>
  );
}
