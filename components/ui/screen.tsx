import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  readonly children: ReactNode;
  /** Lets the content extend behind the status bar. The screen then applies the top inset. */
  readonly isFullBleed?: boolean;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ children, isFullBleed = false }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View className="flex-1 bg-background" style={safeAreaPadding}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling body, with the screen margin. */
export function ScreenScrollView({
  contentContainerClassName,
  ...props
}: ScrollViewProps & { readonly ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={clsx('grow px-4 pb-6', contentContainerClassName)}
      {...props}
    />
  );
}

/** Keeps a screen's main action visible below its body. It scrolls when large text overflows it. */
export function ScreenFooter({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="max-h-[60%] shrink-0 grow-0 border-t border-border"
      contentContainerClassName="gap-3 px-4 py-3"
    >
      {children}
    </ScrollView>
  );
}
