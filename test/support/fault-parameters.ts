/** The fast-check parameters of the fault sequences. `FAULT_RUN_COUNT` sets how many run. */
export const FAULT_PARAMETERS = {
  seed: 20270109,
  numRuns: Number(process.env.FAULT_RUN_COUNT ?? 8),
};

export const FAULT_TIMEOUT_MS = 60_000 + FAULT_PARAMETERS.numRuns * 2000;
