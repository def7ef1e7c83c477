import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { useProjectOperation } from '@/hooks/use-project-operation';

const DELETE_REMOVAL = {
  kind: 'delete',
  operationType: 'deleteProject',
  icon: 'delete-outline',
} as const;
const LEAVE_REMOVAL = { kind: 'leave', operationType: 'leaveProject', icon: 'logout' } as const;

/** The owner deletes a project; any other member leaves it. */
export function getRemoval({ role }: Project): typeof DELETE_REMOVAL | typeof LEAVE_REMOVAL {
  return role === 'owner' ? DELETE_REMOVAL : LEAVE_REMOVAL;
}

interface RemoveProjectSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  readonly project: Project;
  /** Called on confirmation, before the project disappears. */
  readonly onRemove?: () => void;
}

export function RemoveProjectSheet({
  project,
  onRemove,
  ...sheetProps
}: RemoveProjectSheetProps): ReactElement {
  const { t } = useTranslation('projects');
  const runOperation = useProjectOperation(project.id);
  const { kind, operationType } = getRemoval(project);
  const affectsMembers = kind === 'delete' && project.memberCount > 1;

  function removeProject(): void {
    sheetProps.onClose();
    onRemove?.();
    runOperation({ type: operationType }, t(`${kind}.done`));
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t(`${kind}.title`, { name: project.name })}
      message={t(affectsMembers ? 'delete.sharedMessage' : `${kind}.message`, {
        provider: PROVIDER_NAMES[project.provider],
      })}
      confirmLabel={t(`${kind}.action`)}
      onConfirm={removeProject}
    />
  );
}
