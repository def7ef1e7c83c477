import type { ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function SignUpScreen(): ReactElement {
  return (
    <Screen>
      <Header />
    </Screen>
  );
}
