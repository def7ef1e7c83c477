/** Queries under this key read the device's files, which the widget process can also change. */
export const DEVICE_KEY = ['device'] as const;

/** Queries under this key hold API responses, and are persisted for offline use. */
export const API_KEY = ['api'] as const;

/** Queries under this key send or fetch changes and write the result to the device's files. */
export const SYNC_KEY = ['sync'] as const;
