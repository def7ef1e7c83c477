import { useTranslation } from 'react-i18next';

import type { Provider } from '@/engine/configuration';
import type { EditorSource } from '@/hooks/use-editor-source';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import { hasSourceErrorCode } from '@/services/sources/source-error';

interface RecoveryButton {
  readonly label: string;
  readonly isLoading: boolean;
  readonly onPress: () => void;
}

/** Returns the button for a failed read: a sign-in when the provider asks for one, else a retry. */
export function useSourceRecovery(provider: Provider, source: EditorSource): RecoveryButton {
  const { t } = useTranslation(['editor', 'common']);
  const { signIn, pendingProvider } = useSourceSignIn();

  async function signInAndReload(): Promise<void> {
    if (await signIn(provider)) {
      source.reload();
    }
  }

  return hasSourceErrorCode(source.error, 'signInNeeded')
    ? { label: t('source.signIn'), isLoading: pendingProvider !== null, onPress: signInAndReload }
    : { label: t('common:retry'), isLoading: source.isLoading, onPress: source.reload };
}
