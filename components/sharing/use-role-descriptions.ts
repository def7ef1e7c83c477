import { useTranslation } from 'react-i18next';

import type { Project } from '@/engine/configuration';
import { getUsedColumns } from '@/engine/views/used-columns';
import type { InviteRole } from '@/services/api/invites';

export const INVITE_ROLES: readonly InviteRole[] = ['viewer', 'editor'];

/** Describes to the owner which of the source's data each role receives. */
export function useRoleDescriptions(project: Project): Record<InviteRole, string> {
  const { t } = useTranslation('sharing', { keyPrefix: 'access' });
  const columnNames = getUsedColumns(project.widgets);
  const firstColumns = columnNames.slice(0, -1).join(', ');
  const lastColumn = columnNames.at(-1);
  const columns =
    columnNames.length > 1 ? t('columnList', { firstColumns, lastColumn }) : lastColumn;
  return {
    viewer: columns === undefined ? t('viewerWithoutColumns') : t('viewer', { columns }),
    editor: t('editor'),
  };
}
