import { API_TIMEOUT_MS } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';

type ClockServices = Pick<PlatformServices, 'clock'>;

/** `background` is Android's headless task or the iOS extension, which have little time. */
export type SyncMode = 'app' | 'background';

export interface SyncOptions {
  readonly mode: SyncMode;
  /** See `FetchRowsOptions.maxCellCount`. */
  readonly maxCellCount?: number;
  readonly signal?: AbortSignal;
  readonly onProgress?: (fetchedRowCount: number) => void;
}

/** One wake-up, tap or refresh in the app. All of its requests share the deadline. */
export interface SyncRun extends SyncOptions {
  /** Epoch milliseconds; `Infinity` in the app. */
  readonly deadline: number;
}

export const BACKGROUND_DURATION_MS = 20_000;
/** Outlasts a background run, including the file writes after its last request. */
export const NETWORK_LEASE_MS = BACKGROUND_DURATION_MS + 2000;
export const FILE_LEASE_MS = 5000;

export function getNowMs({ clock }: ClockServices): number {
  return clock.getNow().getTime();
}

export function startRun(services: ClockServices, options: SyncOptions): SyncRun {
  const durationMs = options.mode === 'background' ? BACKGROUND_DURATION_MS : Infinity;
  return { ...options, deadline: getNowMs(services) + durationMs };
}

export function isRunOver(services: ClockServices, run: SyncRun): boolean {
  return run.signal?.aborted === true || getNowMs(services) >= run.deadline;
}

/** The result is at least 1, because axios reads 0 as no timeout. */
export function getRequestTimeoutMs(
  services: ClockServices,
  run: SyncRun,
  maxTimeoutMs = API_TIMEOUT_MS,
): number {
  return Math.max(1, Math.min(maxTimeoutMs, run.deadline - getNowMs(services)));
}

/** A `startMs` after `nowMs` means that the clock was set back, so the delay counts as over. */
export function getDelayEnd(startMs: number, delayMs: number, nowMs: number): number {
  return startMs > nowMs ? 0 : startMs + delayMs;
}

/**
 * The rejection handler of a request to Pinrow's API that every refresh repeats. No network, a
 * refusal or a locked Keychain must not keep the source's data from the widgets.
 */
export function deferToNextRefresh(): null {
  return null;
}
