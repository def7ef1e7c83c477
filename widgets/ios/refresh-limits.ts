// The extension may use about 30 MB, of which the script gets half. `npm run benchmark:widget`
// measures its memory at these limits.
import { Mutex } from 'async-mutex';

import { loadRefreshStatus } from '@/services/sync/refresh-status';
import type { SyncOptions } from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

export const EXTENSION_LIMITS = {
  /** A row costs nearly as much with two columns as with five, so cells alone are no measure. */
  maxRowCount: 3_000,
  maxCellCount: 15_500,
  /** A page takes several times its size while it is parsed. Smaller ones need more requests. */
  pageByteCount: 200_000,
};

/** The limits hold for one source at a time. */
export const refreshMutex = new Mutex();

/**
 * A source past the limits is left to the app. When its last snapshot shows that, the refresh
 * still pulls the configuration, and stops at the source's first page.
 */
export async function loadRefreshOptions(
  services: WidgetServices,
  projectId: string,
): Promise<SyncOptions> {
  const { rowCount } = await loadRefreshStatus(services, projectId);
  const isTooLarge = (rowCount ?? 0) > EXTENSION_LIMITS.maxRowCount;
  return { mode: 'background', maxCellCount: isTooLarge ? 0 : EXTENSION_LIMITS.maxCellCount };
}
