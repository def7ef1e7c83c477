import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SourceProps, SourceSheetPicker } from '@/components/editor/source-sheet-picker';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { isSpreadsheetProvider } from '@/constants/providers';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSourceRecovery } from '@/hooks/use-editor-recovery';
import { useErrorMessage } from '@/hooks/use-error-message';
import { hasSourceErrorCode } from '@/services/sources/source-error';

/** The failures that another sheet of the same file may not have. */
const SHEET_ERROR_CODES = ['notFound', 'tooLarge', 'unsupportedFile'] as const;

export function FetchProgress({ rowCount }: { readonly rowCount: number }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View className="flex-row items-center justify-center gap-2.5">
      <Spinner />
      {rowCount > 0 && (
        <Text aria-live="polite" color="textMuted">
          {t('source.progress', { count: rowCount })}
        </Text>
      )}
    </View>
  );
}

export function PreviewSkeleton(): ReactElement {
  return (
    <PreviewBackdrop className="items-center gap-2 px-4 pb-2.5 pt-3.5">
      <Skeleton className="h-[158px] w-full max-w-[338px]" />
      <Skeleton className="h-9 w-[228px]" />
    </PreviewBackdrop>
  );
}

export function SourceLoadingState({ source }: Pick<SourceProps, 'source'>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();

  function cancelLoading(): void {
    source.cancel();
    navigation.goBack();
  }

  return (
    <>
      <PreviewSkeleton />
      <ScreenScrollView>
        <EmptyState title={t('source.loading')}>
          <FetchProgress rowCount={source.fetchedRowCount} />
          <Button label={t('common:cancel')} variant="text" onPress={cancelLoading} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}

/** The source could not be read, or has no columns. */
export function SourceFailureState({ project, source }: SourceProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'source' });
  const getErrorMessage = useErrorMessage();
  const recovery = useSourceRecovery(project.provider, source);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { error } = source;
  const canChangeSheet = isSpreadsheetProvider(project.provider) && project.role === 'owner';
  const isSheetFailure =
    !error || SHEET_ERROR_CODES.some((code) => hasSourceErrorCode(error, code));
  return (
    <ScreenScrollView>
      <EmptyState
        icon={error ? 'error-outline' : 'grid-off'}
        title={t(error ? 'failedTitle' : 'emptyTitle')}
        message={error ? getErrorMessage(error) : t('emptyMessage')}
      >
        <Button {...recovery} />
        {canChangeSheet && isSheetFailure && (
          <Button label={t('chooseSheet')} variant="tonal" onPress={() => setIsPickerOpen(true)} />
        )}
      </EmptyState>
      <SourceSheetPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        project={project}
        source={source}
      />
    </ScreenScrollView>
  );
}
