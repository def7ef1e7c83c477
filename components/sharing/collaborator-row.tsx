import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '@/components/sharing/member-row';
import { INVITE_ROLES, useRoleDescriptions } from '@/components/sharing/use-role-descriptions';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Spinner } from '@/components/ui/spinner';
import type { Project } from '@/engine/configuration';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useChangeRole, useRemoveMember } from '@/hooks/use-members';
import type { InviteRole } from '@/services/api/invites';
import type { Member } from '@/services/api/members';
import { showToast } from '@/stores/toast-store';

interface CollaboratorRowProps {
  readonly project: Project;
  readonly member: Member;
  /** `member.role`, narrowed to exclude the owner. */
  readonly role: InviteRole;
}

/** A member's row as the owner sees it: a press offers a role change and removal. */
export function CollaboratorRow({ project, member, role }: CollaboratorRowProps): ReactElement {
  const { t } = useTranslation('sharing');
  const getErrorMessage = useErrorMessage();
  const roleDescriptions = useRoleDescriptions(project);
  const [openSheet, setOpenSheet] = useState<'role' | 'removal' | null>(null);
  const roleChange = useChangeRole(project.id);
  const removal = useRemoveMember(project.id);
  const { userId, displayName: name } = member;

  function changeRole(nextRole: InviteRole): void {
    if (nextRole === role) {
      return;
    }
    roleChange.mutate(
      { userId, role: nextRole },
      {
        onSuccess: () => showToast(t(`people.roleChanged.${nextRole}`, { name }), 'success'),
        onError: (error) => showToast(getErrorMessage(error), 'error'),
      },
    );
  }

  function openRemovalSheet(): void {
    removal.reset();
    setOpenSheet('removal');
  }

  return (
    <>
      <MemberRow
        member={member}
        isDisabled={roleChange.isPending}
        trailing={roleChange.isPending && <Spinner />}
        onPress={() => setOpenSheet('role')}
      />
      <OptionSheet
        isOpen={openSheet === 'role'}
        onClose={() => setOpenSheet(null)}
        title={name}
        options={INVITE_ROLES.map((value) => ({
          value,
          label: t(`roles.${value}`),
          subtitle: roleDescriptions[value],
        }))}
        value={role}
        onSelect={changeRole}
      >
        <Button label={t('people.remove.action')} variant="dangerText" onPress={openRemovalSheet} />
      </OptionSheet>
      <ConfirmSheet
        isOpen={openSheet === 'removal'}
        onClose={() => setOpenSheet(null)}
        title={t('people.remove.title', { name })}
        message={t('people.remove.message')}
        confirmLabel={t('people.remove.confirm')}
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
        // A successful removal unmounts this row, and the sheet with it.
        onConfirm={() => removal.mutate(userId)}
      />
    </>
  );
}
