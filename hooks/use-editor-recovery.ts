import { useTranslation } from 'react-i18next';

import type { Provider } from '@/engine/configuration';
import { useConnectSource } from '@/hooks/use-connections';
import type { EditorSource } from '@/hooks/use-editor-source';
import { hasSourceErrorCode } from '@/services/sources/source-error';
import { showToast } from '@/stores/toast-store';

interface RecoveryButton {
  readonly label: string;
  readonly isLoading: boolean;
  readonly onPress: () => void;
}

/** Returns the button for a failed read: a sign-in when the provider asks for one, else a retry. */
export function useSourceRecovery(provider: Provider, source: EditorSource): RecoveryButton {
  const { t } = useTranslation(['editor', 'common']);
  const connection = useConnectSource();

  function signIn(): void {
    connection.mutate(provider, {
      onSettled: (result) => {
        if (result?.status === 'connected') {
          source.reload();
        } else if (result?.status !== 'cancelled') {
          showToast(t('source.signInFailed'), 'error');
        }
      },
    });
  }

  return hasSourceErrorCode(source.error, 'signInNeeded')
    ? { label: t('source.signIn'), isLoading: connection.isPending, onPress: signIn }
    : { label: t('common:retry'), isLoading: source.isLoading, onPress: source.reload };
}
