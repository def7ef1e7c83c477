import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteCard, InviteCardSkeleton } from '@/components/join/invite-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useInvitePreview, useJoinProject } from '@/hooks/use-invites';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/services/api/api-error';
import { showToast } from '@/stores/toast-store';

const PERMANENT_ERROR_CODES = ['invite_not_found', 'invite_expired', 'invite_revoked'] as const;

interface InviteConfirmationProps {
  readonly code: string;
  readonly onScanAgain: () => void;
}

export function InviteConfirmation({ code, onScanAgain }: InviteConfirmationProps): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'join' });
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: preview, error, isLoadingError, refetch } = useInvitePreview(code);
  const join = useJoinProject(code);
  const permanentErrorCode = PERMANENT_ERROR_CODES.find((errorCode) =>
    hasErrorCode(join.error ?? error, errorCode),
  );

  function openProject(project: Project): void {
    if (!preview?.isMember) {
      showToast(t('joined', { name: project.name }), 'success');
    }
    navigation.replace('ProjectDetail', { projectId: project.id });
  }

  if (permanentErrorCode) {
    return (
      <ErrorState title={t(`unusable.${permanentErrorCode}`)} error={join.error ?? error}>
        <Button label={t('scanAgain')} icon="qr-code-scanner" onPress={onScanAgain} />
      </ErrorState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState icon="cloud-off" title={t('offline.title')} message={t('offline.message')} />
    );
  }
  if (isLoadingError) {
    return (
      <ErrorState error={error} onRetry={refetch}>
        <Button label={t('scanAgain')} variant="tonal" onPress={onScanAgain} />
      </ErrorState>
    );
  }
  return (
    <View className="w-full max-w-md grow gap-4 self-center">
      <View className="grow justify-center">
        {preview ? <InviteCard preview={preview} /> : <InviteCardSkeleton />}
      </View>
      {hasErrorCode(join.error, 'limit_exceeded') ? (
        <Notice tone="danger" message={t('projectFull')} shouldAnnounce />
      ) : (
        <ErrorNotice error={join.error} />
      )}
      <View className="gap-1">
        <Button
          label={t(preview?.isMember ? 'open' : 'confirm')}
          isDisabled={!preview}
          isLoading={join.isPending}
          onPress={() => join.mutate(undefined, { onSuccess: openProject })}
        />
        <Button label={t('scanAgain')} variant="text" onPress={onScanAgain} />
      </View>
    </View>
  );
}
