import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorWorkspace } from '@/components/editor/editor-workspace';
import { SourceFailureState, SourceLoadingState } from '@/components/editor/source-states';
import { Header } from '@/components/ui/header';
import { EditorContext } from '@/hooks/use-editor';
import { type EditorTarget, useEditorDraft } from '@/hooks/use-editor-draft';
import { hasSourceFailed, useEditorSource } from '@/hooks/use-editor-source';

interface WidgetEditorProps {
  readonly target: EditorTarget;
  readonly opensSheetPicker?: boolean;
}

export function WidgetEditor({
  target,
  opensSheetPicker = false,
}: WidgetEditorProps): ReactElement {
  const { t } = useTranslation('editor');
  const { project } = target;
  const source = useEditorSource(project);
  const store = useEditorDraft(target, source);

  if (store === null) {
    return (
      <>
        <Header title={t('title')} leading="close" />
        {hasSourceFailed(source) ? (
          <SourceFailureState project={project} source={source} />
        ) : (
          <SourceLoadingState source={source} />
        )}
      </>
    );
  }
  return (
    <EditorContext value={store}>
      <EditorWorkspace project={project} source={source} opensSheetPicker={opensSheetPicker} />
    </EditorContext>
  );
}
