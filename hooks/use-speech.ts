import { maxSpeechInputLength, speak, stop } from 'expo-speech';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Utterance } from '@/engine/rows/row-fields';
import { showToast } from '@/stores/toast-store';

/** Null stands for a cell that no longer exists, which a toast reports. */
export type SpeakUtterance = (utterance: Utterance | null) => Promise<void>;

/** On Android, expo-speech passes the tag to `Locale(language)`, which takes no region. */
function getVoiceLanguage({ language }: Utterance): string | undefined {
  return Platform.OS === 'android' ? language?.split('-')[0] : (language ?? undefined);
}

/** Returns a function that speaks, interrupting earlier speech. Speech stops on unmount. */
export function useSpeech(): SpeakUtterance {
  const { t } = useTranslation('widget-detail');
  const currentUtteranceRef = useRef<Utterance>(null);

  useEffect(
    () => () => {
      if (currentUtteranceRef.current) {
        currentUtteranceRef.current = null;
        void stop();
      }
    },
    [],
  );

  return useCallback(
    async (utterance) => {
      if (utterance === null) {
        showToast(t('speech.missing'));
        return;
      }
      const isCurrent = (): boolean => currentUtteranceRef.current === utterance;
      currentUtteranceRef.current = utterance;
      await stop();
      if (!isCurrent()) {
        return;
      }
      speak(utterance.text.slice(0, maxSpeechInputLength), {
        language: getVoiceLanguage(utterance),
        // On iOS the silent switch mutes the app's own audio session.
        useApplicationAudioSession: false,
        onError: () => {
          if (isCurrent()) {
            showToast(t('speech.failed'), 'error');
          }
        },
      });
    },
    [t],
  );
}
