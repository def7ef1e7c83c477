import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useResolveBlockedSave, useRetrySaves } from '@/hooks/use-project-saves';
import type { PremiumFeature } from '@/services/api/api-error';
import type { QueuedSave } from '@/services/projects/save-queue';

export interface SaveNoticeProps {
  readonly project: Project;
  readonly save: QueuedSave;
}

interface Recovery {
  readonly message: string;
  readonly action: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A save that the server refused as invalid or as beyond the owner's plan. */
export function RefusedSaveNotice({ project, save }: SaveNoticeProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const runGatedAction = usePremiumGate();
  const retrySaves = useRetrySaves();
  const resolution = useResolveBlockedSave();
  const [isConfirming, setIsConfirming] = useState(false);
  const { operation, blocker } = save;
  const isCreation = operation.type === 'createProject';
  const widget = operation.type === 'saveWidget' ? operation.widget : null;
  const retryAction = { label: t('common:retry'), onPress: retrySaves };

  function getPremiumRecovery(feature: PremiumFeature | null): Recovery {
    const message = t(`saves.premium.${feature ?? 'unknown'}`);
    if (project.role !== 'owner') {
      return { message: `${message} ${t('saves.askOwner')}`, action: retryAction };
    }
    const openPaywall = (): void =>
      runGatedAction({ feature: feature ?? 'widgets', isAllowed: false, action: retrySaves });
    return { message, action: { label: t('saves.upgrade'), onPress: openPaywall } };
  }

  function getValidationRecovery(): Recovery {
    const editAction = widget && {
      label: t('common:edit'),
      onPress: () =>
        navigation.navigate('WidgetEditor', { projectId: project.id, widgetId: widget.id }),
    };
    return { message: t('saves.invalid'), action: editAction ?? retryAction };
  }

  const needsPremium = blocker?.reason === 'premiumRequired';
  const { message, action } = needsPremium
    ? getPremiumRecovery(blocker.feature)
    : getValidationRecovery();
  const projectTitle = t(isCreation ? 'saves.blockedProject' : 'saves.blockedChange');

  return (
    <>
      <Notice
        tone={needsPremium ? 'warning' : 'danger'}
        icon={needsPremium ? 'workspace-premium' : undefined}
        title={widget ? t('saves.blockedWidget', { name: widget.name }) : projectTitle}
        message={message}
        actions={[action, { label: t('saves.discard'), onPress: () => setIsConfirming(true) }]}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('saves.discardTitle')}
        message={t(isCreation ? 'saves.discardProjectMessage' : 'saves.discardMessage')}
        confirmLabel={t('saves.discardConfirm')}
        isLoading={resolution.isPending}
        error={resolution.error}
        onConfirm={() => resolution.mutate({ save, choice: 'discard' })}
      />
    </>
  );
}
