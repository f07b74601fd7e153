export const SAMPLING_RATES = [1, 2, 5, 10];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

export const MIN_EDA_MICRO_S = 0.01;
export const MAX_EDA_MICRO_S = 200;
/** Stored conductance is a whole number of these units, so that sums are exact. */
export const EDA_UNITS_PER_MICRO_S = 10_000;
export const MAX_STRESS = 100;

export const MAX_BATCH_SAMPLES = 5000;

export const slotMs = (rateHz) => 1000 / rateHz;
export const floorTo = (ts, stepMs) => Math.floor(ts / stepMs) * stepMs;
