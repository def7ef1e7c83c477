import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly illustration?: ReactNode;
  /** The buttons for the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-6 px-5 py-8">
      {illustration}
      {icon && (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-widget bg-primary-container">
          <Icon name={icon} size={34} color="primary" />
        </View>
      )}
      <View className="w-full max-w-sm gap-2.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textMuted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View className="w-full max-w-sm gap-3">{children}</View>}
    </View>
  );
}
