import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollaboratorRow } from '@/components/sharing/collaborator-row';
import { LeaveProjectRow } from '@/components/sharing/leave-project-row';
import { MemberRow } from '@/components/sharing/member-row';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ErrorNotice } from '@/components/ui/notice';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import type { Project } from '@/engine/configuration';
import { useMembers } from '@/hooks/use-members';
import { useAccount } from '@/hooks/use-session';

interface PeopleSectionProps {
  readonly project: Project;
}

export function PeopleSection({ project }: PeopleSectionProps): ReactElement {
  const { t } = useTranslation('sharing');
  const user = useAccount()?.user;
  return (
    <>
      <SectionLabel>{t('people.section')}</SectionLabel>
      {/* A sole member needs no request, so this also works while the project's creation is queued. */}
      {project.memberCount === 1 && user && (
        <Card>
          <MemberRow
            member={{ userId: user.id, displayName: user.displayName, role: project.role }}
          />
        </Card>
      )}
      {project.memberCount > 1 && <MemberList project={project} />}
      {project.role !== 'owner' && (
        <Card className="mt-3">
          <LeaveProjectRow project={project} />
        </Card>
      )}
    </>
  );
}

function MemberList({ project }: PeopleSectionProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { data: members, error, isPaused, refetch } = useMembers(project);

  if (members) {
    return (
      <ListGroup>
        {members.map((member) =>
          project.role === 'owner' && member.role !== 'owner' ? (
            <CollaboratorRow
              key={member.userId}
              project={project}
              member={member}
              role={member.role}
            />
          ) : (
            <MemberRow key={member.userId} member={member} />
          ),
        )}
      </ListGroup>
    );
  }
  if (isPaused) {
    return <OfflineNotice message={t('people.offline')} />;
  }
  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return <Skeleton className="h-[103px]" />;
}
