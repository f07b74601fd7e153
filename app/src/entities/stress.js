import { EDA_UNITS_PER_MICRO_S, MAX_STRESS } from "@els/core/samples/limits";

export const STRESS_WINDOW_MS = 30_000;
/** In 0.0001 µS. It stands in until the user's own range is known. */
export const STARTING_RANGE = { low: EDA_UNITS_PER_MICRO_S / 10, high: 20 * EDA_UNITS_PER_MICRO_S, learning: true };

// Without this floor a flat signal would divide by zero, or turn noise into peaks.
const MIN_SPAN = EDA_UNITS_PER_MICRO_S / 10;

/** The stress level of a window of `count` samples that add up to `edaSum`. One division only, so that a half is an exact half. */
export function stressLevel(edaSum, count, { low, high }) {
  const level = Math.round((MAX_STRESS * (edaSum - low * count)) / (Math.max(high - low, MIN_SPAN) * count));
  return level <= 0 ? 0 : Math.min(level, MAX_STRESS);
}
