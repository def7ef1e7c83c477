import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteConfirmation } from '@/components/join/invite-confirmation';
import { InviteScanner } from '@/components/join/invite-scanner';
import { Header } from '@/components/ui/header';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import type { RootStackParamList } from '@/types/navigation';

export function JoinScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Join'>): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'join' });
  const code = route.params?.code;
  return (
    <Screen>
      <Header leading="close" title={t(code ? 'invitationTitle' : 'title')} />
      <ScreenScrollView>
        {code ? (
          <InviteConfirmation
            key={code}
            code={code}
            onScanAgain={() => navigation.setParams({ code: undefined })}
          />
        ) : (
          <InviteScanner onCode={(scannedCode) => navigation.setParams({ code: scannedCode })} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
