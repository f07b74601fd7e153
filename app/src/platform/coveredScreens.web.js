// A detached screen collapses. A list on it then finds every row 0 high, and draws more of them until React gives up.
export const COVERED_SCREENS = { options: { detachPreviousScreen: false }, style: { visibility: "hidden" } };
