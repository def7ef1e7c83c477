import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-widget border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-widget border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-widget border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-widget border-b-4 border-r-4',
];

interface FramedViewfinderProps {
  readonly hasPermission: boolean;
  readonly onScan: (text: string) => void;
}

export function FramedViewfinder({ hasPermission, onScan }: FramedViewfinderProps): ReactElement {
  const { Viewfinder } = useServices().qrScanner;
  // The camera would keep running under a screen that a link opens.
  const isFocused = useIsFocused();
  return (
    <View className="min-h-[280px] grow items-center justify-center overflow-hidden rounded-sheet bg-black">
      {hasPermission && isFocused && <Viewfinder onScan={onScan} />}
      <View aria-hidden className="pointer-events-none h-56 w-56">
        {CORNER_CLASSES.map((cornerClasses) => (
          <View
            key={cornerClasses}
            className={clsx('absolute h-12 w-12 border-premium', cornerClasses)}
          />
        ))}
      </View>
    </View>
  );
}
