/** The navigator's `linking`. A phone's Back reaches the navigator without it. */
export const HISTORY = undefined;
