import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, View } from 'react-native';

import { FormField, type RowFormValues, usesKeyboard } from '@/components/add-row/form-field';
import { UnconfirmedNotice } from '@/components/add-row/unconfirmed-notice';
import { formatSourcePath } from '@/components/project-detail/source-path';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { SourceErrorNotice } from '@/components/widget-detail/source-error-notice';
import type { Project } from '@/engine/configuration';
import { createNewCells, isBlankNewRow, listNewRowFields } from '@/engine/rows/new-row';
import { isRatingColumn } from '@/engine/rows/rating-columns';
import { getLocalDay } from '@/engine/table/calendar-days';
import type { Table } from '@/engine/table/table';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { useRowSubmission } from '@/hooks/use-row-submission';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/stores/toast-store';

interface AddRowFormProps {
  readonly project: Project;
  /** Must not change while the form is mounted. */
  readonly table: Table;
}

export function AddRowForm({ project, table }: AddRowFormProps): ReactElement {
  const { t } = useTranslation('widget-detail', { keyPrefix: 'addRow' });
  const { locale } = useLocale();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { submitRow, isPending, error, clearError, arrivalStatus, checkArrival } =
    useRowSubmission(project);
  const [fields] = useState(() =>
    listNewRowFields(table, getLocalDay(clock.getNow())).map((field) => ({
      ...field,
      isRating: field.kind === 'number' && isRatingColumn(field.column, project.widgets),
    })),
  );
  const { control, formState, getValues, handleSubmit, setError, setFocus } =
    useForm<RowFormValues>({
      mode: 'onTouched',
      defaultValues: { texts: fields.map((field) => field.defaultText) },
    });
  const { discardSheet, allowNavigation } = useDiscardGuard(formState.isDirty);
  const [isRepeatSheetOpen, setIsRepeatSheetOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const keyboardIndexes = fields.flatMap((field, index) => (usesKeyboard(field) ? index : []));
  const computedNames = table.columns.filter((column) => column.isComputed).map(({ name }) => name);

  useEffect(() => {
    if (error || arrivalStatus) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [arrivalStatus, error]);

  function closeForm(): void {
    showToast(t('added'), 'success');
    allowNavigation();
    navigation.goBack();
  }

  function sendRow(): void {
    Keyboard.dismiss();
    setIsRepeatSheetOpen(false);
    submitRow(createNewCells(fields, getValues('texts'), locale), closeForm);
  }

  function rejectBlankRow(): void {
    if (keyboardIndexes.length > 0) {
      setError(
        `texts.${keyboardIndexes[0]}`,
        { message: t('errors.blankRow') },
        { shouldFocus: true },
      );
    } else {
      showToast(t('errors.blankRow'), 'error');
    }
  }

  const submitForm = handleSubmit(({ texts }) => {
    if (isBlankNewRow(fields, texts)) {
      rejectBlankRow();
    } else if (arrivalStatus === null) {
      sendRow();
    } else {
      setIsRepeatSheetOpen(true);
    }
  });

  return (
    <>
      <ScreenScrollView ref={scrollViewRef} contentContainerClassName="gap-4">
        <View className="flex-row items-center justify-center gap-2">
          <ProviderIcon provider={project.provider} size={22} />
          <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {formatSourcePath(project) || project.name}
          </Text>
        </View>
        <OfflineNotice message={t('offline')} />
        {error && (
          <SourceErrorNotice
            provider={project.provider}
            title={t('failed')}
            error={error}
            onSignedIn={clearError}
          />
        )}
        {arrivalStatus && (
          <UnconfirmedNotice
            project={project}
            status={arrivalStatus}
            onCheck={checkArrival}
            onDone={closeForm}
          />
        )}
        {fields.map((field, index) => {
          const nextIndex = keyboardIndexes.find((candidate) => candidate > index);
          return (
            <FormField
              key={field.column.name}
              control={control}
              index={index}
              field={field}
              table={table}
              autoFocus={index === keyboardIndexes[0]}
              enterKeyHint={nextIndex === undefined ? 'done' : 'next'}
              submitBehavior={nextIndex === undefined ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => nextIndex !== undefined && setFocus(`texts.${nextIndex}`)}
            />
          );
        })}
        {computedNames.length > 0 && (
          <Text variant="caption" color="textMuted" className="px-1">
            {t('computedColumns', { columns: computedNames.join(', ') })}
          </Text>
        )}
      </ScreenScrollView>
      <View className="border-t border-border px-4 py-2.5">
        <Button
          label={t('submit')}
          icon="add"
          isLoading={isPending}
          isDisabled={!isOnline || arrivalStatus === 'checking'}
          onPress={submitForm}
        />
      </View>
      <ConfirmSheet
        isOpen={isRepeatSheetOpen}
        onClose={() => setIsRepeatSheetOpen(false)}
        title={t('unconfirmed.repeatTitle')}
        message={t('unconfirmed.repeatMessage')}
        confirmLabel={t('unconfirmed.repeat')}
        onConfirm={sendRow}
      />
      {discardSheet}
    </>
  );
}
