import type { QueuedSave } from '@/services/projects/save-queue';
import { getSyncState, type SyncState } from '@/services/projects/sync-state';
import type { RefreshStatus } from '@/services/sync/refresh-status';

const STATUS: RefreshStatus = {
  status: 'ok',
  cause: null,
  fetchedAt: 0,
  rowCount: 3,
  isOwnerSnapshot: false,
  isUploadTooLarge: false,
  reloadsOnlyInApp: false,
  pendingWriteCount: 0,
  writeRefusal: null,
};

const SAVE: QueuedSave = {
  sequenceNumber: 1,
  userId: 'user-1',
  projectId: 'project-1',
  operation: { type: 'updateSettings', settings: { name: 'Errands' } },
  queuedAt: '2027-01-09T09:00:00Z',
  blocker: null,
};

test.each<[Partial<RefreshStatus>, SyncState]>([
  [{}, 'synced'],
  [{ cause: 'unavailable' }, 'synced'],
  [{ cause: 'noAccess', isOwnerSnapshot: true }, 'synced'],
  [{ pendingWriteCount: 1 }, 'pending'],
  [{ cause: 'signInNeeded', pendingWriteCount: 1 }, 'needsAttention'],
  [{ writeRefusal: 'rowMissing' }, 'needsAttention'],
])('the refresh status %j gives the state %s', (overrides, expected) => {
  expect(getSyncState([], { ...STATUS, ...overrides })).toBe(expected);
});

test('a queued save is pending', () => {
  expect(getSyncState([SAVE], STATUS)).toBe('pending');
});

test('a blocked save needs attention', () => {
  expect(getSyncState([SAVE, { ...SAVE, blocker: { reason: 'invalid' } }], STATUS)).toBe(
    'needsAttention',
  );
});
