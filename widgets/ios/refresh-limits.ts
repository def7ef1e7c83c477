import { Mutex } from 'async-mutex';

/**
 * The extension may use about 30 MB, of which the script gets half. A larger source is left to
 * the app. `npm run benchmark:widget` measures the memory at this limit.
 */
export const EXTENSION_REFRESH_OPTIONS = { mode: 'background', maxCellCount: 50_000 } as const;

/** The limit above holds for one source at a time. */
export const refreshMutex = new Mutex();
