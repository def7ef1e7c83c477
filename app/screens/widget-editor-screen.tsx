import type { ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function WidgetEditorScreen(): ReactElement {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
