import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-session';
import type { Member } from '@/services/api/members';

interface MemberRowProps extends Pick<ListRowProps, 'onPress' | 'isDisabled' | 'trailing'> {
  readonly member: Omit<Member, 'joinedAt'>;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation('sharing');
  const isCurrentUser = useAccount()?.user.id === member.userId;
  const name = member.displayName;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isCurrentUser ? t('people.you', { name }) : name}
      value={t(`roles.${member.role}`)}
      {...rowProps}
    />
  );
}
