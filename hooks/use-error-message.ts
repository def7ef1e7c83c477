import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api/api-error';
import { SourceError } from '@/services/sources/source-error';
import { StorageError } from '@/services/storage/stored-file';

/** Returns a function that translates any thrown value into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (error instanceof ApiError) {
        // A newer server can send a code that this build has no translation for.
        return t([`api.${error.code}`, 'unknown']);
      }
      if (error instanceof SourceError) {
        return t(`source.${error.code}`);
      }
      return t(error instanceof StorageError ? 'storage' : 'unknown');
    },
    [t],
  );
}
