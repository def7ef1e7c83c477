import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { DEVICE_KEY, SYNC_KEY } from '@/hooks/query-keys';
import { usePublishProjectChanges } from '@/hooks/use-project-changes';
import { useServices } from '@/hooks/use-services';
import { useAccount } from '@/hooks/use-session';
import { ApiError, hasErrorCode } from '@/services/api/api-error';
import type { ProjectOperation } from '@/services/projects/project-operations';
import { discardSave, keepLocalVersion, replaySaves } from '@/services/projects/replay-saves';
import { enqueueSave, type QueuedSave, readQueuedSaves } from '@/services/projects/save-queue';
import type { DiscardReason } from '@/services/projects/send-save';
import { releaseIdempotencyKey } from '@/services/storage/template-creations';

const REPLAY_KEY = [...SYNC_KEY, 'replay'];
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SaveRequest {
  readonly projectId: string;
  readonly operation: ProjectOperation;
}

interface SaveResolution {
  readonly save: QueuedSave;
  readonly choice: 'keepLocal' | 'discard';
}

/** Exponential backoff. The jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** The saves that the server has not taken yet, oldest first. */
export function useQueuedSaves(): readonly QueuedSave[] {
  const services = useServices();
  const userId = useAccount()?.user.id;
  const { data: saves } = useQuery({
    queryKey: [...DEVICE_KEY, 'queuedSaves', userId],
    queryFn: async () => (userId === undefined ? [] : readQueuedSaves(services, userId)),
  });
  return saves ?? [];
}

/** Returns a function that replays the queue now, blocked saves included. */
export function useRetrySaves(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: REPLAY_KEY });
}

function useQueueChange(): (projectId: string) => Promise<void> {
  const retrySaves = useRetrySaves();
  const publishProjectChanges = usePublishProjectChanges();
  return async (projectId) => {
    await publishProjectChanges([projectId]);
    retrySaves();
  };
}

/** Succeeds once the operation is stored on the device, whether or not there is a network. */
export function useSaveProject(): UseMutationResult<void, Error, SaveRequest> {
  const services = useServices();
  const account = useAccount();
  const handleQueueChange = useQueueChange();
  return useMutation({
    mutationFn: async (request) => {
      if (account === null) {
        throw new ApiError({ code: 'unauthenticated' });
      }
      await enqueueSave(services, { ...request, userId: account.user.id });
      if (request.operation.type === 'createProject') {
        await releaseIdempotencyKey(services, request.operation.configuration);
      }
      await handleQueueChange(request.projectId);
    },
  });
}

export function useResolveBlockedSave(): UseMutationResult<void, Error, SaveResolution> {
  const services = useServices();
  const handleQueueChange = useQueueChange();
  return useMutation({
    mutationFn: async ({ save, choice }) => {
      await (choice === 'discard' ? discardSave(services, save) : keepLocalVersion(services, save));
      await handleQueueChange(save.projectId);
    },
  });
}

/** Replays the queue at launch, on foregrounding, on reconnection and after each save. */
export function useSaveReplay(userId: string, onDiscard: (reason: DiscardReason) => void): void {
  const services = useServices();
  const publishProjectChanges = usePublishProjectChanges();

  async function replayQueue(): Promise<null> {
    const changedIds = new Set<string>();
    try {
      await replaySaves(services, userId, (save, result) => {
        changedIds.add(save.projectId);
        if (result.status === 'discarded') {
          onDiscard(result.reason);
        }
      });
    } finally {
      await publishProjectChanges([...changedIds]);
    }
    return null;
  }

  useQuery({
    queryKey: REPLAY_KEY,
    queryFn: replayQueue,
    staleTime: 0,
    // An invalidation restarts a running query only when it has data.
    initialData: null,
    retry: (_failureCount, error) => !hasErrorCode(error, 'unauthenticated'),
    retryDelay: getRetryDelayMs,
  });
}
