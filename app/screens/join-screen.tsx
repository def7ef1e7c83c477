import type { ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function JoinScreen(): ReactElement {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
