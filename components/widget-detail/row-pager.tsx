import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getPaging } from '@/engine/layouts/layout';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import type { WidgetAction } from '@/engine/scene/scene';

export interface RowPagerProps {
  readonly result: PipelineResult;
  readonly onAction: (action: WidgetAction) => void;
}

export function RowPager({ result, onAction }: RowPagerProps): ReactElement | null {
  const { t } = useTranslation(['widget-detail', 'widget']);
  const { pageIndex, pageCount } = getPaging(result);
  if (pageCount < 2) {
    return null;
  }

  function movePage(offset: number): void {
    onAction({ type: 'selectPage', pageIndex: (pageIndex + offset + pageCount) % pageCount });
  }

  return (
    <View className="flex-row items-center justify-center gap-4">
      <IconButton
        icon="arrow-back"
        label={t('pager.previous')}
        className="bg-primary-container"
        onPress={() => movePage(-1)}
      />
      <Text variant="label" className="min-w-20 shrink text-center">
        {t('widget:page', { page: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon="arrow-forward"
        label={t('pager.next')}
        className="bg-primary-container"
        onPress={() => movePage(1)}
      />
    </View>
  );
}
