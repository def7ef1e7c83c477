import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Text } from '@/components/ui/text';
import type { Provider } from '@/engine/configuration';
import type { Template } from '@/engine/templates/build-template';
import { useConnections } from '@/hooks/use-connections';

interface TemplateSummaryProps {
  readonly template: Template;
  readonly provider: Provider;
  readonly baseName?: string;
}

/** States what a template creates, and where. */
export function TemplateSummary({
  template: { table, widgets },
  provider,
  baseName,
}: TemplateSummaryProps): ReactElement {
  const { t } = useTranslation('new-project', { keyPrefix: 'template' });
  const connection = useConnections().data?.find((summary) => summary.provider === provider);
  const name = provider === 'airtable' ? table.sheetName : table.title;
  return (
    <ListGroup>
      <ListRow
        leading={<ProviderIcon provider={provider} />}
        title={t(`destinations.${provider}`, { name, baseName })}
        subtitle={connection?.accountLabel ?? undefined}
      />
      <View className="gap-2 p-3.5">
        <Text variant="caption" color="textMuted">
          {t('columns', { count: table.rows.length })}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {table.columns.map((column) => (
            <Badge key={column.name} tone="neutral" label={column.name} />
          ))}
        </View>
      </View>
      <View className="gap-2 p-3.5">
        <Text variant="caption" color="textMuted">
          {t('widgets', { count: widgets.length })}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {widgets.map((widget) => (
            <Badge key={widget.id} icon="widgets" label={widget.name} />
          ))}
        </View>
      </View>
    </ListGroup>
  );
}
