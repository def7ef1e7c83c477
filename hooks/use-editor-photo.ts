import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useEditorActions } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { pickBackgroundPhoto } from '@/services/device/photo-library';
import { storeBackgroundImage } from '@/services/sync/background-images';

/** Lets the user pick a photo, and makes it the edited view's background. */
export function usePickBackground(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { updateStyle } = useEditorActions();
  return useMutation({
    mutationFn: async () => {
      const base64 = await pickBackgroundPhoto();
      if (base64 !== null) {
        const bgImageUri = await storeBackgroundImage(services, { imageId: randomUUID(), base64 });
        updateStyle({ bgImageUri });
      }
    },
  });
}
