import { useFocusEffect } from '@react-navigation/native';
import { Fragment, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { Skeleton } from '@/components/ui/skeleton';
import { PROVIDERS } from '@/constants/providers';
import { type ConnectionSummary, useConnections } from '@/hooks/use-connections';

interface ConnectionListProps {
  readonly renderConnection: (connection: ConnectionSummary) => ReactElement;
}

export function ConnectionList({ renderConnection }: ConnectionListProps): ReactElement {
  const { data: connections, error, refetch } = useConnections();

  // A request from another screen may have found that a sign-in has expired.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <View className="gap-3">
      {connections
        ? connections.map((connection) => (
            <Fragment key={connection.provider}>{renderConnection(connection)}</Fragment>
          ))
        : PROVIDERS.map((provider) => <Skeleton key={provider} className="h-[78px]" />)}
    </View>
  );
}
