import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface DiscardGuard {
  /** The screen renders this. */
  readonly discardSheet: ReactElement;
  /** Disables the guard. Call it after a save, before navigating away. */
  readonly allowNavigation: () => void;
}

/** Asks for confirmation before any navigation removes a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNavigationAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isNavigationAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowNavigation: () => {
      isNavigationAllowedRef.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
        onConfirm={discardChanges}
      />
    ),
  };
}
