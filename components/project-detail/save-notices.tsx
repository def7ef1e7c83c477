import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSheet } from '@/components/project-detail/conflict-sheet';
import {
  RefusedSaveNotice,
  type SaveNoticeProps,
} from '@/components/project-detail/refused-save-notice';
import { Notice } from '@/components/ui/notice';
import type { Project } from '@/engine/configuration';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQueuedSaves, useRetrySaves } from '@/hooks/use-project-saves';

function BlockedSaveNotice({ project, save }: SaveNoticeProps): ReactElement {
  const { t } = useTranslation('projects', { keyPrefix: 'conflict' });
  const [isChoosing, setIsChoosing] = useState(false);
  const { operation, blocker } = save;
  if (blocker?.reason !== 'conflict' || operation.type !== 'saveWidget') {
    return <RefusedSaveNotice project={project} save={save} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="call-split"
        title={t('title', { name: operation.widget.name })}
        message={t(blocker.serverWidget ? 'changed' : 'deleted')}
        actions={[{ label: t('choose'), onPress: () => setIsChoosing(true) }]}
      />
      <ConflictSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        project={project}
        save={save}
        localWidget={operation.widget}
        serverWidget={blocker.serverWidget}
      />
    </>
  );
}

/** The project's saves that the server has not taken yet. */
export function SaveNotices({ project }: { readonly project: Project }): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const isOnline = useIsOnline();
  const retrySaves = useRetrySaves();
  const saves = useQueuedSaves().filter(({ projectId }) => projectId === project.id);
  const blockedSaves = saves.filter(({ blocker }) => blocker !== null);
  const pendingCount = saves.length - blockedSaves.length;
  const isSendDelayed = useDelayedFlag(pendingCount > 0);

  return (
    <>
      {blockedSaves.map((save) => (
        <BlockedSaveNotice key={save.sequenceNumber} project={project} save={save} />
      ))}
      {isSendDelayed && (
        <Notice
          icon="cloud-upload"
          title={t('saves.pendingTitle', { count: pendingCount })}
          message={t('saves.pendingMessage')}
          actions={isOnline ? [{ label: t('common:retry'), onPress: retrySaves }] : []}
        />
      )}
    </>
  );
}
