import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Project } from '@/engine/configuration';
import { isSafeUrl } from '@/engine/rows/cell-links';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';
import { getSourceLocation } from '@/services/storage/source-location';
import { showToast } from '@/stores/toast-store';

async function openSafeUrl(url: string): Promise<void> {
  if (!isSafeUrl(url)) {
    throw new Error('url must use the http, https, mailto or tel scheme');
  }
  // Android matches schemes by case, and a keyboard capitalises "Https".
  await Linking.openURL(url.replace(/^\w+/, (scheme) => scheme.toLowerCase()));
}

/** Returns a function that opens a URL in another app. A toast reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation('widget-detail');
  return (url) => void openSafeUrl(url).catch(() => showToast(t('linkFailed'), 'error'));
}

/** Opens a row, or with null the whole table, at the provider. */
export function useOpenInSource(project: Project): UseMutationResult<string, Error, string | null> {
  const { sources } = useServices();
  const getErrorMessage = useErrorMessage();
  const openUrl = useOpenUrl();
  return useMutation({
    mutationFn: (rowId) =>
      sources[project.provider].getSourceUrl(getSourceLocation(project), rowId),
    onSuccess: (url) => openUrl(url),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
