import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DataTab } from '@/components/editor/data-tab';
import { EditorPreview } from '@/components/editor/editor-preview';
import { LayoutTab } from '@/components/editor/layout-tab';
import { SaveButton } from '@/components/editor/save-button';
import { SheetChangeProgress } from '@/components/editor/sheet-change-progress';
import { type SourceProps, SourceSheetPicker } from '@/components/editor/source-sheet-picker';
import { StyleTab } from '@/components/editor/style-tab';
import { Header } from '@/components/ui/header';
import { Tabs } from '@/components/ui/tabs';
import { getMissingColumns } from '@/engine/views/used-columns';
import { useEditorTable, useEditorView } from '@/hooks/use-editor';
import { useEditorPreview } from '@/hooks/use-editor-preview';
import { useLocale } from '@/hooks/use-locale';

const TABS = [
  { value: 'layout', icon: 'dashboard' },
  { value: 'data', icon: 'table-rows' },
  { value: 'style', icon: 'palette' },
] as const;
/** In a narrower window, or with larger text, the tabs' labels need the icons' space. */
const MIN_WIDTH_FOR_ICONS = 360;

type TabName = (typeof TABS)[number]['value'];

interface EditorWorkspaceProps extends SourceProps {
  readonly opensSheetPicker: boolean;
}

export function EditorWorkspace({
  project,
  source,
  opensSheetPicker,
}: EditorWorkspaceProps): ReactElement {
  const { t } = useTranslation('editor');
  const { locale } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const showsTabIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const preview = useEditorPreview(locale);
  const view = useEditorView();
  const { columns } = useEditorTable();
  const [tab, setTab] = useState<TabName>(() =>
    getMissingColumns([view], columns).length > 0 ? 'data' : 'layout',
  );
  // `source.sheet` is set when the user has already chosen one in SourceFailureState.
  const [isPickerOpen, setIsPickerOpen] = useState(
    opensSheetPicker && project.role === 'owner' && source.sheet === null,
  );

  return (
    <>
      <Header title={t('title')} leading="close" trailing={<SaveButton project={project} />} />
      <EditorPreview
        project={project}
        source={source}
        preview={preview}
        onShowDataTab={() => setTab('data')}
      />
      <View className="pt-2">
        <Tabs
          options={TABS.map(({ value, icon }) => ({
            value,
            label: t(`tabs.${value}`),
            icon: showsTabIcons ? icon : undefined,
          }))}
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
    </>
  );
}
