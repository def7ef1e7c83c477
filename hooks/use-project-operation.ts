import { useErrorMessage } from '@/hooks/use-error-message';
import { useSaveProject } from '@/hooks/use-project-saves';
import type { ProjectOperation } from '@/services/projects/project-operations';
import { showToast } from '@/stores/toast-store';

/** Returns a function that queues an operation and reports the outcome in a toast. */
export function useProjectOperation(
  projectId: string,
): (operation: ProjectOperation, successMessage?: string) => void {
  const { mutateAsync } = useSaveProject();
  const getErrorMessage = useErrorMessage();
  // A delete unmounts its caller, and the callbacks of `mutate` would then not run.
  return (operation, successMessage) => {
    mutateAsync({ projectId, operation }).then(
      () => successMessage && showToast(successMessage, 'success'),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  };
}
