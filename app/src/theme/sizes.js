export const GUTTER = 16;
export const TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const RADIUS = { card: 20, group: 16, option: 12 };
export const TAB_BAR = { height: 64, inset: 10 };

/** Keeps content readable on a laptop. */
export const COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" };
