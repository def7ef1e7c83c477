import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** One scrolling line of chips, which extends through the screen margin. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mb-1 mt-1"
      contentContainerClassName="gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
