import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Lets the row slide over the screen margin instead of being clipped at it. */
const CONTAINER_STYLE = { overflow: 'visible' } as const;

interface SwipeActionProps {
  readonly label: string;
  readonly icon: IconName;
  readonly onSwipe: () => void;
  /** Receives true when a drag starts, and false once the row is back at rest. */
  readonly onDragChange: (isDragging: boolean) => void;
  /** Must also offer the action to users who cannot swipe. */
  readonly children: ReactNode;
}

/** Reveals a destructive action during a swipe to the left, and triggers it on release. */
export function SwipeAction({
  label,
  icon,
  onSwipe,
  onDragChange,
  children,
}: SwipeActionProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function triggerAction(): void {
    playSelectionHaptic();
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={CONTAINER_STYLE}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => onDragChange(true)}
      onSwipeableWillOpen={triggerAction}
      onSwipeableClose={() => onDragChange(false)}
      renderRightActions={() => (
        <View aria-hidden className="pl-3">
          <View className="min-w-24 flex-1 items-center justify-center gap-1 rounded-card bg-danger px-3">
            <Icon name={icon} size={26} color="onPrimary" />
            <Text variant="label" color="onPrimary">
              {label}
            </Text>
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
