import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WidgetProps } from '@/components/project-detail/add-to-home-button';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_NAME_LENGTH, truncateText } from '@/engine/configuration-limits';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProjectOperation } from '@/hooks/use-project-operation';
import { useWidgetGate } from '@/hooks/use-widget-gate';

export function WidgetEditActions({ project, widget }: WidgetProps): ReactElement {
  const { t } = useTranslation('projects', { keyPrefix: 'widgets' });
  const navigation = useAppNavigation();
  const runOperation = useProjectOperation(project.id);
  const runWidgetAddition = useWidgetGate(project);
  const [isConfirming, setIsConfirming] = useState(false);
  const getActionLabel = (action: string): string =>
    t('actionLabel', { action, name: widget.name });

  function duplicateWidget(): void {
    const name = truncateText(t('copyName', { name: widget.name }), MAX_NAME_LENGTH).trim();
    // The ids of views and rules need to be unique only within their parent.
    const copy = { ...widget, id: randomUUID(), name };
    runWidgetAddition(
      () => runOperation({ type: 'saveWidget', widget: copy, baseWidget: null }, t('duplicated')),
      copy,
    );
  }

  function deleteWidget(): void {
    setIsConfirming(false);
    runOperation({ type: 'deleteWidget', widgetId: widget.id }, t('deleted'));
  }

  return (
    <>
      <Button
        label={t('edit')}
        accessibilityLabel={getActionLabel(t('edit'))}
        icon="edit"
        variant="text"
        size="pill"
        onPress={() =>
          navigation.navigate('WidgetEditor', { projectId: project.id, widgetId: widget.id })
        }
        className="-mx-2"
      />
      <View className="ml-auto flex-row">
        <IconButton
          icon="content-copy"
          label={getActionLabel(t('duplicate'))}
          color="textMuted"
          size={19}
          onPress={duplicateWidget}
        />
        <IconButton
          icon="delete-outline"
          label={getActionLabel(t('delete'))}
          color="textMuted"
          size={22}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deleteTitle', { name: widget.name })}
        message={t('deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        onConfirm={deleteWidget}
      />
    </>
  );
}
