import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { EditorProject } from '@/hooks/use-editor';
import { useAffectedWidgets, useEditorSave, useHasUnsavedEdits } from '@/hooks/use-editor-save';
import { useErrorMessage } from '@/hooks/use-error-message';
import { showToast } from '@/stores/toast-store';

/** Saves the draft and leaves the editor. It also asks before navigation drops the draft. */
export function SaveButton({ project }: { readonly project: EditorProject }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const save = useEditorSave(project);
  const affectedWidgets = useAffectedWidgets(project);
  const { discardSheet, allowNavigation } = useDiscardGuard(useHasUnsavedEdits(project));
  const [isConfirming, setIsConfirming] = useState(false);

  function saveDraft(): void {
    setIsConfirming(false);
    save.mutate(undefined, {
      onError: (error) => showToast(getErrorMessage(error), 'error'),
      onSuccess: () => {
        allowNavigation();
        showToast(t('saved'), 'success');
        // `popTo` replaces the editor when the stack has no Project Detail, as after a link.
        const showScreen = project.isNew ? navigation.replace : navigation.popTo;
        showScreen('ProjectDetail', { projectId: project.id });
      },
    });
  }

  return (
    <>
      <Button
        label={t('common:save')}
        size="pill"
        isLoading={save.isPending}
        onPress={affectedWidgets.length > 0 ? () => setIsConfirming(true) : saveDraft}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('affectedWidgets.title')}
        message={t('affectedWidgets.message')}
        confirmLabel={t('affectedWidgets.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={saveDraft}
      >
        <ListGroup>
          {affectedWidgets.map(({ id, name, missingColumns }) => (
            <ListRow
              key={id}
              icon="widgets"
              title={name}
              subtitle={t('affectedWidgets.columns', { columns: missingColumns.join(', ') })}
            />
          ))}
        </ListGroup>
      </ConfirmSheet>
      {discardSheet}
    </>
  );
}
