/** For a screen that is not in front: the stack's `options`, and its own `style`. A phone needs neither. */
export const COVERED_SCREENS = { options: {}, style: null };
