import { useFocusEffect } from '@react-navigation/native';
import { Fragment, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { PROVIDERS } from '@/constants/providers';
import { type ConnectionSummary, useConnections } from '@/hooks/use-connections';

interface ConnectionListProps {
  readonly renderConnection: (connection: ConnectionSummary) => ReactElement;
}

export function ConnectionList({ renderConnection }: ConnectionListProps): ReactElement {
  const { t } = useTranslation('sources');
  const { data: connections, error, refetch } = useConnections();

  // A request from another screen may have found that a sign-in has expired.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (error) {
    return <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} />;
  }
  return (
    <View className="gap-3">
      {connections
        ? connections.map((connection) => (
            <Fragment key={connection.provider}>{renderConnection(connection)}</Fragment>
          ))
        : PROVIDERS.map((provider) => (
            <Card key={provider}>
              <RowSkeleton className="h-[76px]" />
            </Card>
          ))}
    </View>
  );
}
