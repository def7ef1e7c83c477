import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useTheme } from '@/hooks/use-theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor="white"
          trackColor={{ false: colors.textMuted, true: colors.primary }}
        />
      }
    />
  );
}
