import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import { SHADOWS } from '@/constants/theme';

const POSITION_STYLE = { position: 'absolute', bottom: 20, right: 20 } as const;
const RAISED_OFFSET = 80;

interface FloatingButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  /** Moves the button up by the height of a two-line toast. */
  readonly isRaised?: boolean;
}

/** The round button at its parent's bottom right. A list beneath it needs `pb-24`. */
export function FloatingButton({
  label,
  onPress,
  icon = 'add',
  isRaised = false,
}: FloatingButtonProps): ReactElement {
  const raisedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isRaised ? -RAISED_OFFSET : 0) }],
  }));
  return (
    <Animated.View style={[POSITION_STYLE, raisedStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        style={SHADOWS.floating}
        className="h-[58px] w-[58px] items-center justify-center rounded-full bg-primary active:opacity-80"
      >
        <Icon name={icon} size={28} color="onPrimary" />
      </Pressable>
    </Animated.View>
  );
}
