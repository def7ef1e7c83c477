import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewSkeleton } from '@/components/editor/source-states';
import { UnavailableState } from '@/components/editor/unavailable-state';
import { WidgetEditor } from '@/components/editor/widget-editor';
import { MissingProjectState } from '@/components/project-detail/missing-project-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useEditorTarget } from '@/hooks/use-editor-target';
import type { RootStackParamList } from '@/types/navigation';

type WidgetEditorScreenProps = NativeStackScreenProps<RootStackParamList, 'WidgetEditor'>;

export function WidgetEditorScreen({ route: { params } }: WidgetEditorScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenBody key={`${params.projectId}/${params.widgetId}`} {...params} />
    </Screen>
  );
}

function ScreenBody(params: RootStackParamList['WidgetEditor']): ReactElement {
  const { t } = useTranslation('editor');
  const result = useEditorTarget(params);
  if (result.status === 'ready') {
    return <WidgetEditor target={result.target} opensSheetPicker={params.opensSheetPicker} />;
  }
  return (
    <>
      <Header title={t('title')} leading="close" />
      {result.status === 'pending' && <PreviewSkeleton />}
      {result.status === 'missingProject' && <MissingProjectState query={result.projectQuery} />}
      {result.status === 'unavailable' && <UnavailableState reason={result.reason} />}
    </>
  );
}
