/** The navigator's `linking`, given the name of its first screen. A phone's Back reaches the navigator without it. */
export const historyFrom = (_home) => undefined;
