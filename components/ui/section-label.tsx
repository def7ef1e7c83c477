import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** Includes the spacing above and below it. */
export function SectionLabel({ children }: { readonly children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textMuted" className="px-1 pb-2 pt-5">
      {children}
    </Text>
  );
}
