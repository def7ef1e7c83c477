import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProviderIcon } from '@/components/ui/provider-icon';
import { Text } from '@/components/ui/text';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { ConnectionSummary } from '@/hooks/use-connections';

const STATUS_STYLES = {
  connected: { dotClassName: 'bg-success', color: 'textMuted' },
  expired: { dotClassName: 'bg-danger', color: 'danger' },
  notConnected: { dotClassName: null, color: 'textMuted' },
  notConfigured: { dotClassName: null, color: 'textMuted' },
} as const;

interface ConnectionLabelProps {
  readonly connection: ConnectionSummary;
}

/** A provider's icon, name, connection state and account. */
export function ConnectionLabel({ connection }: ConnectionLabelProps): ReactElement {
  const { t } = useTranslation('sources');
  const { provider, state, accountLabel, isConfigured } = connection;
  const status = isConfigured ? state : 'notConfigured';
  const statusText = t(`states.${status}`, { account: accountLabel });
  const { dotClassName, color } = STATUS_STYLES[status];
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <View aria-hidden>
        <ProviderIcon provider={provider} />
      </View>
      <View className="flex-1">
        <Text variant="headline">{PROVIDER_NAMES[provider]}</Text>
        <View className="flex-row items-center gap-1.5">
          {dotClassName && <View className={clsx('h-2.5 w-2.5 rounded-full', dotClassName)} />}
          <Text
            aria-label={statusText}
            variant="caption"
            color={color}
            numberOfLines={status === 'connected' ? 1 : undefined}
            ellipsizeMode="middle"
            className="shrink"
          >
            {status === 'connected' ? accountLabel : statusText}
          </Text>
        </View>
        {status === 'expired' && (
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {accountLabel}
          </Text>
        )}
      </View>
    </View>
  );
}
