import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { LanguagePreference } from '@/locales/languages';
import { writeWidgetLanguage } from '@/services/storage/widget-language';
import { updatePreferences } from '@/stores/preferences-store';

/** Changes the language of the app and of its home-screen widgets. */
export function useChangeLanguage(): UseMutationResult<void, Error, LanguagePreference> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (language) => {
      await writeWidgetLanguage(services, language === 'system' ? null : language);
      updatePreferences({ language });
      await services.homeScreen.redrawWidgets();
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICE_KEY }),
  });
}
