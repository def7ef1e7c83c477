import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { useOpenInSource } from '@/hooks/use-open-url';
import type { ArrivalStatus } from '@/hooks/use-row-submission';

interface UnconfirmedNoticeProps {
  readonly project: Project;
  readonly status: ArrivalStatus;
  readonly onCheck: () => void;
  readonly onDone: () => void;
}

export function UnconfirmedNotice({
  project,
  status,
  onCheck,
  onDone,
}: UnconfirmedNoticeProps): ReactElement {
  const { t } = useTranslation(['widget-detail', 'common', 'projects']);
  const openInSource = useOpenInSource(project);
  const provider = PROVIDER_NAMES[project.provider];
  const texts = {
    title: t(`addRow.unconfirmed.${status}.title`),
    message: t(`addRow.unconfirmed.${status}.message`, { provider }),
  };
  if (status === 'found') {
    return (
      <Notice
        {...texts}
        icon="check-circle"
        actions={[{ label: t('common:done'), onPress: onDone }]}
      />
    );
  }
  return (
    <Notice
      {...texts}
      tone="warning"
      actions={[
        {
          label: t('addRow.unconfirmed.checkAgain'),
          isLoading: status === 'checking',
          onPress: onCheck,
        },
        {
          label: t('projects:menu.openSource', { provider }),
          isLoading: openInSource.isPending,
          onPress: () => openInSource.mutate(null),
        },
      ]}
    />
  );
}
