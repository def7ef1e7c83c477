import { useTranslation } from 'react-i18next';

import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { useConnectSource } from '@/hooks/use-connections';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ConnectResult } from '@/services/sources/oauth/connect-source';
import type { ScopeOptions } from '@/services/sources/oauth/oauth-scopes';
import { showToast, type Toast } from '@/stores/toast-store';

const TOAST_TONES: Record<ConnectResult['status'], Toast['tone']> = {
  connected: 'success',
  cancelled: 'info',
  denied: 'error',
  scopesDeclined: 'error',
  stateMismatch: 'error',
  notConfigured: 'error',
  unavailable: 'error',
};

interface SourceSignIn {
  /** Resolves to whether `provider` was connected. Never rejects. */
  readonly signIn: (provider: Provider) => Promise<boolean>;
  readonly pendingProvider: Provider | null;
}

/** Opens a provider's sign-in and reports the outcome in a toast. */
export function useSourceSignIn(options?: ScopeOptions): SourceSignIn {
  const { t } = useTranslation('sources');
  const getErrorMessage = useErrorMessage();
  const connectSource = useConnectSource(options);

  async function signIn(provider: Provider): Promise<boolean> {
    try {
      const { status } = await connectSource.mutateAsync(provider);
      showToast(
        t(`outcomes.${status}`, { provider: PROVIDER_NAMES[provider] }),
        TOAST_TONES[status],
      );
      return status === 'connected';
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
  }

  return { signIn, pendingProvider: connectSource.isPending ? connectSource.variables : null };
}
