import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';

interface ListGroupProps {
  readonly children: ReactNode;
  readonly className?: string;
}

/** A card with a divider between its direct children. */
export function ListGroup({ children, className }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={className}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </View>
      ))}
    </Card>
  );
}
