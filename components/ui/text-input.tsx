import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import {
  type FocusEvent,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export interface TextInputProps extends NativeTextInputProps {
  readonly ref?: Ref<NativeTextInput>;
}

/**
 * The borderless input inside TextField and SearchField. In a sheet it reports its focus, as
 * @gorhom/bottom-sheet requires of a custom input, so that the sheet moves above the keyboard.
 */
export function TextInput({ onFocus, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    keyboardState?.set({ ...keyboardState.get(), target: event.nativeEvent.target });
    onFocus?.(event);
  }

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      onFocus={handleFocus}
      className="min-h-11 min-w-0 flex-1 py-3 font-regular text-[16px] text-text outline-none"
      {...props}
    />
  );
}
