import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DataTab } from '@/components/editor/data-tab';
import { EditorPreview } from '@/components/editor/editor-preview';
import { LayoutTab } from '@/components/editor/layout-tab';
import { SheetChangeProgress } from '@/components/editor/sheet-change-progress';
import { type SourceProps, SourceSheetPicker } from '@/components/editor/source-sheet-picker';
import { StyleTab } from '@/components/editor/style-tab';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Tabs } from '@/components/ui/tabs';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEditorPreview } from '@/hooks/use-editor-preview';
import { useEditorSave, useHasUnsavedEdits } from '@/hooks/use-editor-save';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLocale } from '@/hooks/use-locale';
import { showToast } from '@/stores/toast-store';

const TABS = [
  { value: 'layout', icon: 'dashboard' },
  { value: 'data', icon: 'table-rows' },
  { value: 'style', icon: 'palette' },
] as const;

type TabName = (typeof TABS)[number]['value'];

interface EditorWorkspaceProps extends SourceProps {
  readonly opensSheetPicker: boolean;
}

export function EditorWorkspace({
  project,
  source,
  opensSheetPicker,
}: EditorWorkspaceProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { locale } = useLocale();
  const preview = useEditorPreview(locale);
  const save = useEditorSave(project);
  const { discardSheet, allowNavigation } = useDiscardGuard(useHasUnsavedEdits(project));
  const [tab, setTab] = useState<TabName>('layout');
  const [isPickerOpen, setIsPickerOpen] = useState(opensSheetPicker && project.role === 'owner');

  function saveDraft(): void {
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
      <Header
        title={t('title')}
        leading="close"
        trailing={
          <Button
            label={t('common:save')}
            size="pill"
            isLoading={save.isPending}
            onPress={saveDraft}
          />
        }
      />
      <EditorPreview
        project={project}
        source={source}
        preview={preview}
        onShowDataTab={() => setTab('data')}
      />
      <View className="pt-2">
        <Tabs
          options={TABS.map((option) => ({ ...option, label: t(`tabs.${option.value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'layout' && <LayoutTab project={project} />}
      {tab === 'data' && <DataTab project={project} source={source} result={preview.result} />}
      {tab === 'style' && <StyleTab project={project} />}
      <SourceSheetPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        project={project}
        source={source}
      />
      <SheetChangeProgress project={project} source={source} />
      {discardSheet}
    </>
  );
}
