import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { PickerRow, PickerSkeleton } from '@/components/new-project/picker-row';
import { SourceErrorState } from '@/components/new-project/source-error-state';
import { StepHeading, StepLayout } from '@/components/new-project/step-layout';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { isSpreadsheetProvider } from '@/constants/providers';
import type { ProjectConfiguration } from '@/engine/configuration';
import { useSourceSheets } from '@/hooks/use-source-files';
import { buildNewProject, suggestProjectName } from '@/services/projects/new-project';
import type { SourceSheet } from '@/services/sources/source-provider';
import type { NewProjectStepProps } from '@/types/navigation';

export function SheetStep({ navigation, route }: NewProjectStepProps<'SheetStep'>): ReactElement {
  const { t } = useTranslation(['new-project', 'common']);
  const { provider, file } = route.params;
  const isFocused = useIsFocused();
  const { data, error, isSuccess, isFetching, refetch } = useSourceSheets(provider, file.sourceRef);
  const sheets = isSuccess ? data : [];
  const isSkipped = !isSpreadsheetProvider(provider) && sheets.length === 1;

  function buildProject(sheet: SourceSheet): ProjectConfiguration {
    const name = suggestProjectName(file, sheet, sheets.length);
    return buildNewProject({ name, provider, file, sheet });
  }

  const skipStep = useEffectEvent(() =>
    navigation.replace('FetchStep', { newProject: buildProject(sheets[0]) }),
  );
  useEffect(() => {
    if (isSkipped && isFocused && !isFetching) {
      skipStep();
    }
  }, [isFetching, isFocused, isSkipped]);

  function renderEmptyList(): ReactElement {
    if (isFetching || isSkipped) {
      return <PickerSkeleton />;
    }
    if (error) {
      return (
        <SourceErrorState
          provider={provider}
          error={error}
          onRetry={refetch}
          onChooseAnother={navigation.goBack}
        />
      );
    }
    return (
      <EmptyState icon="grid-off" title={t('sheet.emptyTitle')} message={t('sheet.emptyMessage')}>
        <Button label={t('common:retry')} onPress={refetch} />
        <Button label={t('chooseAnother')} variant="tonal" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <StepLayout remainingStepCount={0}>
      <FlatList
        data={isSkipped ? [] : sheets}
        keyExtractor={({ sheetId }) => sheetId}
        contentContainerClassName="px-4 pb-6"
        ListHeaderComponent={
          <StepHeading
            title={t(`sheet.titles.${provider}`)}
            subtitle={t('sheet.hint', { name: file.name })}
          />
        }
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item: sheet, index }) => (
          <PickerRow
            rowIndex={index}
            rowCount={sheets.length}
            icon="grid-on"
            title={sheet.name || t('untitled')}
            onPress={() => navigation.navigate('FetchStep', { newProject: buildProject(sheet) })}
          />
        )}
      />
    </StepLayout>
  );
}
