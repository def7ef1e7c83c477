import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteLinkButtons } from '@/components/sharing/invite-link-buttons';
import { InviteQrCode } from '@/components/sharing/invite-qr-code';
import { INVITE_ROLES, useRoleDescriptions } from '@/components/sharing/use-role-descriptions';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Project } from '@/engine/configuration';
import { useRequestInvite, useRevokeInvites } from '@/hooks/use-invites';
import { hasErrorCode } from '@/services/api/api-error';
import type { InviteRole } from '@/services/api/invites';
import { showToast } from '@/stores/toast-store';

export interface InvitePanelProps {
  readonly project: Project;
  readonly onRevoked: () => void;
  readonly onUpgrade: () => void;
}

export function InvitePanel({ project, onRevoked, onUpgrade }: InvitePanelProps): ReactElement {
  const { t } = useTranslation('sharing');
  const [role, setRole] = useState<InviteRole>('viewer');
  const roleDescriptions = useRoleDescriptions(project);
  const { mutate: requestInvite, data: latestInvite, error } = useRequestInvite(project.id);
  const revocation = useRevokeInvites(project.id);
  // A revocation that reports a failure may still have revoked this code.
  const invite = latestInvite?.role === role && revocation.isIdle ? latestInvite : null;
  const needsPremium = hasErrorCode(error, 'premium_required');

  useEffect(() => requestInvite(role), [requestInvite, role]);

  function selectRole(nextRole: InviteRole): void {
    if (nextRole !== role && !revocation.isPending) {
      revocation.reset();
      setRole(nextRole);
    }
  }

  function retryInvite(): void {
    if (!revocation.isPending) {
      revocation.reset();
      requestInvite(role);
    }
  }

  function revokeInvites(): void {
    revocation.mutate(undefined, {
      onSuccess: () => {
        onRevoked();
        showToast(t('share.revoked'), 'success');
      },
    });
  }

  return (
    <>
      {!error && !revocation.error && (
        <InviteQrCode invite={invite} isLoading={invite === null && revocation.isIdle} />
      )}
      <ErrorNotice title={t('share.revokeFailed')} error={revocation.error} />
      {needsPremium ? (
        <Notice
          message={t('share.premiumRequired')}
          actions={[{ label: t('share.seePremium'), onPress: onUpgrade }]}
        />
      ) : (
        <ErrorNotice error={error} onRetry={retryInvite} />
      )}
      {!needsPremium && (
        <View className="gap-2">
          <SegmentedControl
            label={t('share.role')}
            options={INVITE_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
            value={role}
            onChange={selectRole}
          />
          <Text aria-live="polite" variant="caption" color="textMuted" className="px-2 text-center">
            {roleDescriptions[role]}
          </Text>
        </View>
      )}
      <View className="gap-1">
        {!needsPremium && <InviteLinkButtons invite={invite} projectName={project.name} />}
        <Button
          label={t('share.revoke')}
          variant="dangerText"
          isLoading={revocation.isPending}
          onPress={revokeInvites}
        />
      </View>
    </>
  );
}
