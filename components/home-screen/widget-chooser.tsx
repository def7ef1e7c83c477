import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Linking } from 'react-native';

import { WidgetChoiceCard } from '@/components/home-screen/widget-choice-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LargeHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { WidgetReference } from '@/engine/configuration';
import { LINK_PREFIX } from '@/engine/links';
import type { Size } from '@/engine/scene/scene';
import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { listWidgetChoices } from '@/services/sync/widget-choices';

interface WidgetChooserProps {
  /** The size of the placement, at which each choice is previewed. */
  readonly size: Size;
  readonly onChoose: (widget: WidgetReference) => Promise<void>;
  readonly onCancel: () => void;
}

export function WidgetChooser({ size, onChoose, onCancel }: WidgetChooserProps): ReactElement {
  const { t } = useTranslation(['home-screen', 'common']);
  const services = useServices();
  const choices = useQuery({
    queryKey: [...DEVICE_KEY, 'widget-choices'],
    queryFn: () => listWidgetChoices(services),
  });
  const selection = useMutation({ mutationFn: onChoose });

  function chooseWidget(widget: WidgetReference): void {
    if (!selection.isPending) {
      selection.mutate(widget);
    }
  }

  async function openApp(): Promise<void> {
    await Linking.openURL(LINK_PREFIX);
    onCancel();
  }

  function renderWithoutChoices(): ReactElement {
    if (choices.isPending) {
      return <Skeleton className="h-64 rounded-card" />;
    }
    if (choices.isError) {
      return <ErrorState error={choices.error} onRetry={choices.refetch} />;
    }
    return (
      <EmptyState icon="widgets" title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('empty.openApp')} onPress={openApp} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <LargeHeader
        title={t('picker.title')}
        trailing={<IconButton icon="close" label={t('common:cancel')} onPress={onCancel} />}
      />
      <ErrorNotice error={selection.error} className="mx-4 mb-3" />
      <FlatList
        data={choices.data}
        keyExtractor={(choice) => choice.widgetId}
        renderItem={({ item }) => (
          <WidgetChoiceCard
            choice={item}
            size={size}
            isPlacing={selection.isPending && selection.variables.widgetId === item.widgetId}
            onPress={() => chooseWidget(item)}
          />
        )}
        ListEmptyComponent={renderWithoutChoices()}
        initialNumToRender={4}
        contentContainerClassName="grow gap-4 px-4 pb-6"
      />
    </Screen>
  );
}
